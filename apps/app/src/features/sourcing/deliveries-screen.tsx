import { BLOCKER_LABELS } from '@trace/domain/eudr/reports';
import {
  ASSURANCE_LABELS,
  ASSURANCES,
  type Assurance,
  type DeliveryFigures,
  type SourcingFigures,
} from '@trace/domain/sourcing/figures';
import { hasWords } from '@trace/domain/values/text';
import { sql } from 'kysely';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { useVerdict } from '~/data/eudr';
import { withFilters } from '~/data/with-filters';
import { dotted, formatDay, formatShare } from '~/i18n/format';
import { msg, plural, t } from '~/i18n/t';
import { facetOf } from '~/lists/list-definition';
import { ListScreen } from '~/lists/list-screen';
import { weighed } from '~/lists/measures';
import { useRowsAtHand } from '~/lists/use-rows-at-hand';
import { optionsOf } from '~/ui/choice';
import { dateCell } from '~/ui/exported';
import type { ItemProps } from '~/ui/item';
import { useListParams } from '~/ui/list-params';
import { Screen } from '~/ui/screen';
import { Online } from '~/ui/states';
import type { TableColumn } from '~/ui/table';
import { Text } from '~/ui/text';
import { useSourcing } from './dashboard';
import { figureCells, sayKg, sayOrigin, sayShares } from './words';

export const deliveryItem = (row: DeliveryFigures): ItemProps => ({
  title: row.supplier,
  detail: dotted(formatDay(row.date), row.code, row.commodity, sayShares(row)),
  trailing: <Text variant="strong">{sayKg(row.kg)}</Text>,
});

export const shareColumns = <Each extends Partial<SourcingFigures>>(): TableColumn<Each>[] =>
  ASSURANCES.map((assurance) => ({
    title: t(ASSURANCE_COLUMNS[assurance]),
    width: 80,
    isFigure: true,
    cell: (row) => (row.relevant_kg ? formatShare(row[`${assurance}_share`] ?? 0) : '—'),
  }));

const ASSURANCE_COLUMNS: Record<Assurance, string> = {
  traced: msg('Traced'),
  mapped: msg('Mapped'),
  clear: msg('Clear'),
  certified: msg('Certified'),
  verified: msg('Verified'),
};

/** The rows behind each figure of the sourcing dashboard. */
export function DeliveriesScreen(): ReactNode {
  const params = useListParams('');
  const { season, country, lacks, blocker, q = '' } = params.values;
  const choices = useSourcing({}).data?.data.choices;
  const query = useVerdict<{ items: DeliveryFigures[] }>(
    withFilters('/api/dashboards/sourcing/deliveries', { season, country, lacks, blocker }),
  );
  const rows = query.data?.items.filter((row) => hasWords(dotted(row.code, row.supplier, row.commodity), q));
  const list = useRowsAtHand(
    {
      path: '/sourcing/deliveries',
      rows,
      fields: ['date', 'supplier_id', 'supplier', 'commodity', 'kg'],
      dates: { column: 'date' },
      facets: [
        facetOf('supplier', t('Supplier'), 'supplier_id', { named: sql`supplier` }),
        facetOf('goods', t('Commodity'), 'commodity', { isRare: true }),
      ],
      measures: [weighed(t('Quantity'), sql`kg * 1000`)],
    },
    params,
  );
  if (query.isError)
    return (
      <Screen title={t('Deliveries')} back="/suppliers">
        <Online query={query}>{() => null}</Online>
      </Screen>
    );
  return (
    <ListScreen
      title={t('Deliveries')}
      back="/suppliers"
      count={(total) => plural(total, '{{count}} delivery', '{{count}} deliveries')}

      search={t('Search by lot code')}
      filters={[
        {
          name: 'country',
          label: t('Origin'),
          options: [...(choices?.countries ?? []), 'unknown', 'exempt'].map((value) => ({
            value,
            label: sayOrigin(value),
          })),
        },
        {
          name: 'lacks',
          label: t('Falls short'),
          options: ASSURANCES.map((value) => ({
            value,
            label: t('Not wholly: {{assurance}}', { assurance: t(ASSURANCE_LABELS[value]) }),
          })),
        },
        { name: 'blocker', label: t('Blocked by'), options: optionsOf(BLOCKER_LABELS) },
      ]}
      list={list}
      columns={[
        { title: t('Supplier'), width: 170, cell: (row) => row.supplier },
        { title: t('Lot'), width: 160, cell: (row) => row.code },
        { title: t('Date'), width: 95, isFigure: true, cell: (row) => formatDay(row.date) },
        { title: t('Quantity'), width: 90, isFigure: true, cell: (row) => sayKg(row.kg) },
        ...shareColumns<DeliveryFigures>(),
      ]}
      exported={(row) => ({
        [t('Supplier')]: row.supplier,
        [t('Lot')]: row.code,
        [t('Date')]: dateCell(row.date),
        [t('Commodity')]: row.commodity,
        ...figureCells(row),
        [t('Blocked by')]: row.blockers.map(({ kind }) => t(BLOCKER_LABELS[kind])).join(', '),
      })}
      item={deliveryItem}
      empty={{
        icon: Package,
        title: t('No deliveries yet'),
        text: t('Goods that you receive from a partner, or take in from a supplier, show here.'),
      }}
      href={({ id }) => `/lots/${id}?view=eudr`}
    />
  );
}
