import { matches } from '@trace/device/search';
import { recordPurchase } from '@trace/domain/buying/purchase';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useListing } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { useCustomFilters } from '~/features/base/custom-fields/filters';
import { useSectionFilter } from '~/features/base/section-filter';
import { sayProducer } from '~/features/farms/producers/labels';
import { purchaseItem, sayAmount, sayNet, selectPurchases } from '~/features/ledger/purchase-rows';
import { formatDay } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { namedOptions } from '~/ui/choice';
import { sortColumn, useListParams } from '~/ui/list-params';
import { ListScreen } from '~/ui/list-screen';
import { LotDetail } from './lot-screen';

const SORTS = {
  date: 'purchases.at',
  producer: 'producers.search',
  net: 'purchases.net_g',
  lot: 'lots.code',
} as const;

export function PurchasesScreen(): ReactNode {
  const [{ can, facility, liveFacilities, liveCommodities }, params] = [
    useWorkplace(),
    useListParams('-date'),
  ];
  const { q, facility: facilityId, commodity: commodityId, state } = params.values;
  const section = useSectionFilter(params);
  const custom = useCustomFilters('purchases', params);
  const listing = useListing(['purchases', params.key], (db) =>
    selectPurchases(db, { voided: state === 'voided' })
      .where(matches(q, 'producers.search', 'lots.search'))
      .where(custom.condition)
      .where(section.ofMembers('purchases.producer_id'))
      .$if(Boolean(facilityId), (select) => select.where('purchases.facility_id', '=', facilityId ?? ''))
      .$if(Boolean(commodityId), (select) => select.where('purchases.commodity_id', '=', commodityId ?? ''))
      .orderBy(sortColumn(SORTS, params.sorting), params.sorting.direction),
  );
  // A purchase is shown by its lot's page, so the rows go by the lot's id.
  const rows = listing.rows?.map((purchase) => ({ ...purchase, id: purchase.lot_id }));

  return (
    <ListScreen
      title={t('Purchases')}
      count={(total) => plural(total, '{{count}} purchase', '{{count}} purchases')}
      primary={can(recordPurchase) && { label: t('Record purchase'), icon: Plus, href: '/purchases/new' }}
      actions={[can(recordPurchase) && { label: t('Import'), icon: FileUp, href: '/import/purchases' }]}
      records={state === 'voided' ? undefined : 'purchases'}
      params={params}
      search={t('Search by producer or lot')}
      ages
      filters={[
        section.filter,
        { name: 'facility', label: t('Facility'), options: namedOptions(liveFacilities) },
        { name: 'commodity', label: t('Commodity'), options: namedOptions(liveCommodities) },
        { name: 'state', label: t('State'), options: [{ value: 'voided', label: t('Voided') }] },
        ...custom.filters,
      ]}
      listing={{ ...listing, rows }}
      columns={[
        { title: t('Producer'), sort: 'producer', width: 170, cell: (row) => sayProducer(row.producer) },
        { title: t('Date'), sort: 'date', width: 100, cell: (row) => formatDay(row.date) },
        {
          title: t('Net weight'),
          sort: 'net',
          width: 100,
          isFigure: true,
          cell: sayNet,
        },
        { title: t('Amount'), width: 120, isFigure: true, cell: sayAmount },
        { title: t('Paid'), width: 50, cell: (row) => (row.paid ? t('Yes') : t('No')) },
        { title: t('Lot'), sort: 'lot', width: 160, cell: (row) => row.lot_code },
        { title: t('Facility'), width: 180, cell: (row) => facility(row.facility_id)?.name },
      ]}
      item={purchaseItem}
      empty={{
        icon: Scale,
        title: t('No purchases yet'),
        text: t('Each purchase makes a lot with its own label.'),
      }}
      href={({ id }) => `/lots/${id}`}
      detail={(id) => <LotDetail id={id} />}
    />
  );
}
