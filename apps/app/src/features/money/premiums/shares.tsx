import { certifiedGrams } from '@trace/domain/money/premiums';
import type { Premium } from '@trace/domain/money/records';
import type { ReactNode } from 'react';
import { useListed } from '~/data/listed';
import { useLocal } from '~/data/queries';
import { sayProducer } from '~/features/farms/producers/labels';
import { dotted, formatMoney } from '~/i18n/format';
import { t } from '~/i18n/t';
import { moneyCells } from '~/ui/exported';
import { RowsCard } from '~/ui/rows-card';
import { Text } from '~/ui/text';

export type Terms = Pick<Premium, 'commodity_id' | 'season' | 'standard_id'>;

/** The grams by which a premium on these terms would be shared today. */
export function useCertifiedGrams(terms: Terms): Map<string, number> | undefined {
  const entries = useLocal(['certified grams', terms], async (db) => {
    const delivered = await db
      .selectFrom('purchases')
      .select(['producer_id', 'date', 'net_g', 'certified_share', 'claims'])
      .where('commodity_id', '=', terms.commodity_id)
      .where('certified_share', '>', 0)
      .execute();
    return [...certifiedGrams(delivered, await db.selectFrom('seasons').selectAll().execute(), terms)];
  });
  return entries ? new Map(entries) : undefined;
}

export interface Portion {
  id: string;
  amount: string;
  detail?: string;
}

/** Each producer's part of a premium, largest first. */
export function SharesCard({
  portions,
  currency,
  isLinked,
}: {
  portions: Portion[];
  currency: string;
  isLinked?: boolean;
}): ReactNode {
  const members = useLocal(['producer names'], (db) =>
    db.selectFrom('producers').select(['id', 'name', 'code']).execute(),
  );
  const named = new Map(members?.map((member) => [member.id, member]));
  const rows = portions
    .map((portion) => ({ name: '', code: '', ...named.get(portion.id), ...portion }))
    .sort((a, b) => Number(b.amount) - Number(a.amount));
  return (
    <RowsCard
      title={t('Each producer’s share')}
      listing={useListed(rows, isLinked ? 25 : 5)}
      exported={({ code, name, amount, detail }) => ({
        [t('Code')]: code,
        [t('Name')]: sayProducer(name),
        [t('Details')]: detail,
        ...moneyCells(amount, currency),
      })}
      item={({ id, name, code, amount, detail }) => ({
        title: sayProducer(name),
        detail: dotted(code, detail),
        trailing: <Text variant="strong">{formatMoney(amount, currency)}</Text>,
        href: isLinked ? `/producers/${id}` : undefined,
      })}
      empty={t('Nobody delivered certified kilograms in this season.')}
    />
  );
}
