import { columnOfField } from '@trace/domain/engine/record-type';
import { purchases, type Purchase } from '@trace/domain/ledger/records';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { sayProducer } from '~/features/farms/producers/labels';
import { dotted, formatDay, formatNumber } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Column } from '~/ui/layout';
import { Text } from '~/ui/text';
import { useCorrections } from './queries';

/** Each correction of a purchase: when, by whom and why, and what it changed. */
export function PurchaseHistory({ purchase }: { purchase: Purchase }): ReactNode {
  const { commodity, facility } = useWorkplace();
  const history = useCorrections(purchase.id);

  function sayValue(field: string, value: string | number | null | undefined): string | undefined {
    if (value === null || value === undefined) return '—';
    if (field === 'producer_id')
      return sayProducer(history?.sellers.find(({ id }) => id === value)?.name ?? '—');
    if (field === 'commodity_id') return commodity(String(value))?.name;
    if (field === 'facility_id') return facility(String(value))?.name;
    if (field === 'date') return formatDay(String(value));
    return field.endsWith('_kg') ? formatNumber(Number(value), 6) : String(value);
  }
  function sayChange(
    field: string,
    was: string | number | null,
    became?: string | number | null,
  ): string | undefined {
    const label = field === 'currency' ? t('Currency') : columnOfField([purchases], field)?.label;
    return field === 'plot_id' || field === 'custom' || !label
      ? label && t(label)
      : `${t(label)} ${sayValue(field, was)} → ${sayValue(field, became)}`;
  }

  return history?.corrections.map(({ id, date, actor, reason, was, became }) => {
    const day = formatDay(date);
    const changes = dotted(
      ...Object.entries(was).map(([field, value]) => sayChange(field, value, became[field])),
    );
    return (
      <Column key={id}>
        <Text variant="small">
          {dotted(
            became.deleted_at ? t('Voided on {{day}}', { day }) : t('Corrected on {{day}}', { day }),
            actor,
            reason,
          )}
        </Text>
        {changes ? (
          <Text variant="small" color="ink">
            {changes}
          </Text>
        ) : null}
      </Column>
    );
  });
}
