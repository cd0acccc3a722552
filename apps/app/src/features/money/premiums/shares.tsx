import { skimRows } from '@trace/device/storage/replica';
import { producers } from '@trace/domain/farms/producers/records';
import { purchases } from '@trace/domain/ledger/records';
import { DELIVERY_COLUMNS, sharePremium, type Offer, type Sharing } from '@trace/domain/money/premium-shares';
import { useMemo, type ReactNode } from 'react';
import { useListed } from '~/data/listed';
import { useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { sayProducer } from '~/features/farms/producers/labels';
import { dotted, formatMoney } from '~/i18n/format';
import { t } from '~/i18n/t';
import { moneyCells } from '~/ui/exported';
import { RowsCard } from '~/ui/rows-card';
import { Text } from '~/ui/text';

/** Who would get what of a premium on these terms today. */
export function useSharing(commodityId: string, offer: Offer | undefined): Sharing | undefined {
  const found = useLocal(['deliveries of', commodityId], async (db) => ({
    calendar: await db.selectFrom('seasons').selectAll().execute(),
    delivered: await skimRows(db, purchases, 'commodity_id', [commodityId], DELIVERY_COLUMNS),
  }));
  // A form makes its offer anew at each render, and sharing goes through every purchase.
  const terms = JSON.stringify(offer ?? null);
  return useMemo(() => {
    const same = JSON.parse(terms) as Offer | null;
    return found && same ? sharePremium(found.delivered, found.calendar, same) : undefined;
  }, [found, terms]);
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
  const { org } = useWorkplace();
  const members = useLocal(['producer names'], (db) =>
    skimRows(db, producers, 'org_id', [org.id], ['id', 'name', 'code']),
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
      empty={t('Nobody gets a share on these terms.')}
    />
  );
}
