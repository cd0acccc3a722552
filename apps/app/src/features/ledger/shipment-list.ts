import { matches } from '@trace/device/search';
import { sql, type RawBuilder } from 'kysely';
import { plural, t } from '~/i18n/t';
import { facetOf, type ListDefinition } from '~/lists/list-definition';
import { weighed } from '~/lists/measures';
import { optionsOf } from '~/ui/choice';
import { sortColumn } from '~/ui/list-params';
import { selectShipments, SHIPMENT_ROW_LOOKS, type ShipmentRow } from './shipment-rows';

const SORTS = { sent: 'shipments.at', partner: 'shipments.partner', quantity: 'shipments.qty_g' } as const;

export const sayShipments = (count: number): string =>
  plural(count, '{{count}} shipment', '{{count}} shipments');

export function useShipmentList(): ListDefinition<ShipmentRow> {
  const papers = sql`lower(coalesce(partner, '') || ' ' || coalesce(container, '') || ' ' || coalesce(bill_of_lading, ''))`;
  const unlessUndone = (grams: RawBuilder<unknown>): RawBuilder<unknown> =>
    sql`iif(state in ('cancelled', 'refused'), 0, ${grams})`;
  return {
    path: '/shipments',
    select: (db, { q }, sorting) =>
      selectShipments(db)
        .where(
          sql<boolean>`(${matches(q, 'shipments.search')} or instr(${papers}, lower(${q?.trim() ?? ''})))`,
        )
        .orderBy(sortColumn(SORTS, sorting), sorting.direction),
    dates: { column: 'shipments.at', isInstant: true },
    facets: [
      facetOf('direction', t('Direction'), 'direction', {
        options: [
          { value: 'in', label: t('Incoming') },
          { value: 'out', label: t('Outgoing') },
        ],
      }),
      {
        name: 'buyer',
        label: t('Buyer or supplier'),
        key: sql`coalesce(buyer_id, partner_org_id)`,
        named: sql`partner`,
      },
      facetOf('state', t('State'), 'state', { options: optionsOf(SHIPMENT_ROW_LOOKS) }),
      facetOf('goods', t('Commodity'), 'commodity_name', { isRare: true }),
    ],
    measures: [
      weighed(t('Quantity'), unlessUndone(sql`qty_g`), sql`unit`),
      weighed(t('Difference'), unlessUndone(sql`received_g - qty_g`), sql`unit`),
    ],
  };
}
