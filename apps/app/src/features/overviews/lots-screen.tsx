import { matches } from '@trace/device/search';
import { receiveLot } from '@trace/domain/exchange/receive';
import type { LotState } from '@trace/domain/ledger/records';
import { transformLots } from '@trace/domain/processing/transform';
import { sql } from 'kysely';
import Merge from 'lucide-react-native/icons/merge';
import Package from 'lucide-react-native/icons/package';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useListing } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { useCustomFilters } from '~/features/base/custom-fields/filters';
import { useSectionFilter } from '~/features/base/section-filter';
import { LOT_STATE_LOOKS } from '~/features/ledger/labels';
import { useLotCells } from '~/features/ledger/lot-cells';
import { usePrintLabels } from '~/features/ledger/lot-labels';
import { lookOf, lotItem, sayLotQuantity, selectLots } from '~/features/ledger/lot-rows';
import { formatDay, formatShare } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { namedOptions, optionsOf } from '~/ui/choice';
import { sortColumn, useListParams } from '~/ui/list-params';
import { ListScreen } from '~/ui/list-screen';
import { Badge } from '~/ui/status';
import { LotDetail } from './lot-screen';

const SORTS = {
  made: 'lots.made_at',
  code: 'lots.code',
  state: 'lots.state',
  quantity: 'lots.remaining_g',
  certified: 'lots.certified_share',
} as const;

export function LotsScreen(): ReactNode {
  const [{ can, liveFacilities, liveCommodities }, params] = [useWorkplace(), useListParams('-made')];
  const { q, state, facility, commodity } = params.values;
  const section = useSectionFilter(params);
  const custom = useCustomFilters('lots', params);
  const listing = useListing(['lots', params.key], (db) =>
    selectLots(db)
      .where(matches(q, 'lots.search', 'producers.search'))
      .where(custom.condition)
      .where(
        sql<boolean>`(${section.ofMembers('lots.producer_id')} or instr(lots.section_ids, ${params.values.section}))`,
      )
      .$if(Boolean(state), (select) =>
        select.where(
          'lots.state',
          'in',
          state === 'in_stock' ? ['created', 'received'] : [state as LotState],
        ),
      )
      .$if(Boolean(facility), (select) => select.where('lots.facility_id', '=', facility ?? ''))
      .$if(Boolean(commodity), (select) => select.where('lots.commodity_id', '=', commodity ?? ''))
      .orderBy(sortColumn(SORTS, params.sorting), params.sorting.direction),
  );

  const [printLabels, lotCells] = [usePrintLabels(listing.read), useLotCells()];

  return (
    <ListScreen
      title={t('Lots')}
      count={(total) => plural(total, '{{count}} lot', '{{count}} lots')}
      primary={can(receiveLot) && { label: t('Receive a lot'), icon: ScanLine, href: '/lots/receive' }}
      actions={[
        can(transformLots) && { label: t('Transform lots'), icon: Merge, href: '/lots/transform' },
        Boolean(listing.total) && printLabels,
      ]}
      params={params}
      search={t('Search by code or producer')}
      ages
      filters={[
        section.filter,
        {
          name: 'state',
          label: t('State'),
          options: [
            { value: 'in_stock', label: t('In stock'), icon: Package },
            ...optionsOf(LOT_STATE_LOOKS),
          ],
        },
        { name: 'facility', label: t('Facility'), options: namedOptions(liveFacilities) },
        { name: 'commodity', label: t('Commodity'), options: namedOptions(liveCommodities) },
        ...custom.filters,
      ]}
      listing={listing}
      columns={[
        { title: t('Code'), sort: 'code', width: 170, cell: (lot) => lot.code },
        {
          title: t('State'),
          sort: 'state',
          width: 115,
          cell: (lot) => <Badge {...lookOf(lot)} />,
        },
        { title: t('Commodity'), width: 140, cell: (lot) => lot.commodity },
        { title: t('Facility'), width: 180, cell: (lot) => lot.facility },
        {
          title: t('Quantity'),
          sort: 'quantity',
          width: 95,
          isFigure: true,
          cell: sayLotQuantity,
        },
        {
          title: t('Certified'),
          sort: 'certified',
          width: 80,
          isFigure: true,
          cell: (lot) => formatShare(lot.certified_share),
        },
        { title: t('Made'), sort: 'made', width: 100, isFigure: true, cell: (lot) => formatDay(lot.made_at) },
      ]}
      exported={lotCells}
      item={lotItem}
      empty={{
        icon: Package,
        title: t('No lots yet'),
        text: t('Each purchase, and each delivery that you take in, becomes a lot.'),
      }}
      href={({ id }) => `/lots/${id}`}
      detail={(id) => <LotDetail id={id} />}
    />
  );
}
