import type { ReactNode } from 'react';
import { useListed } from '~/data/listed';
import { sayProducer } from '~/features/farms/producers/labels';
import { dotted, formatMoney } from '~/i18n/format';
import { t } from '~/i18n/t';
import { moneyCells } from '~/ui/exported';
import { RowsCard } from '~/ui/rows-card';
import { Text } from '~/ui/text';
import { useProducerNames } from './queries';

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
  const members = useProducerNames();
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
