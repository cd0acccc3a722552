import type { LocalDb, Tables } from '@trace/device/storage/tables';
import { outsideShipments } from '@trace/domain/exchange/outside-shipments';
import { lots, shipments, type Shipment } from '@trace/domain/ledger/records';
import { sql, type SelectQueryBuilder } from 'kysely';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { dotted, formatQuantity } from '~/i18n/format';
import { msg, t } from '~/i18n/t';
import type { ItemProps } from '~/ui/item';
import { Badge, type StatusLook } from '~/ui/status';
import { Text } from '~/ui/text';
import { LOT_STATE_LOOKS, ON_HOLD, SHIPMENT_LOOKS } from './labels';

/** Nobody confirms the arrival of goods that leave the platform, so those stay `dispatched`. */
export const SHIPMENT_ROW_LOOKS = { ...SHIPMENT_LOOKS, dispatched: LOT_STATE_LOOKS.dispatched };

export const shipmentLook = ({ state, taken_back_at, hold_ids }: ShipmentRow): StatusLook => {
  if (state === 'sent' && hold_ids.length > 0) return ON_HOLD;
  return taken_back_at
    ? { ...SHIPMENT_LOOKS.cancelled, label: msg('Taken back') }
    : SHIPMENT_ROW_LOOKS[state];
};

/** To or from a partner, or to a buyer outside the platform. `partner` is the name of either. */
export type ShipmentRow = Omit<Shipment, 'state' | 'partner_org_id'> & {
  state: keyof typeof SHIPMENT_ROW_LOOKS;
  partner_org_id: string | null;
  buyer_id: string | null;
  partner: string | null;
};

const COLUMNS = ['id', 'search', ...Object.keys(shipments.columns)];

const OUTSIDE: Record<string, string> = {
  id: 'sale.id',
  search: 'sale.search',
  direction: `'out'`,
  state: `iif(sale.state = 'sent', 'dispatched', sale.state)`,
  to_facility: 'null',
  hold_ids: `'[]'`,
  claims: `coalesce(lots.claims, '{}')`,
  physical_claim: 'coalesce(lots.physical_claim, lots.held_claim)',
};

/**
 * The SQL for one column of a sale outside the platform. A column that the sale does not have is read from
 * its lot.
 */
const ofOutside = (name: string): string =>
  OUTSIDE[name] ??
  (name in outsideShipments.columns ? `sale.${name}` : name in lots.columns ? `lots.${name}` : 'null');

const BOTH_KINDS = sql.raw(`(
  select ${COLUMNS.map((name) => `sale.${name}`).join()}, null as buyer_id,
    (select name from partners where partner_org_id = sale.partner_org_id) as partner from shipments sale
  union all
  select ${COLUMNS.map(ofOutside).join()}, buyer_id, (select name from buyers where id = buyer_id)
  from outside_shipments sale left join lots on lots.id = sale.lot_id)`);

export const selectShipments = (
  db: LocalDb,
): SelectQueryBuilder<Omit<Tables, 'shipments'> & { shipments: ShipmentRow }, 'shipments', ShipmentRow> =>
  db.selectFrom(BOTH_KINDS.as('shipments')).selectAll('shipments') as never;

export const sayPartner = ({ direction, partner }: ShipmentRow): string =>
  direction === 'in'
    ? t('From {{partner}}', { partner })
    : partner === null
      ? t('A buyer without a name')
      : t('To {{partner}}', { partner });

/** The buyer's scale less the seller's. */
export function sayDifference({ qty_g, received_g, unit }: ShipmentRow): string | null {
  if (received_g === null) return null;
  const sign = received_g > qty_g ? '+' : received_g < qty_g ? '−' : '';
  return sign + formatQuantity(Math.abs(received_g - qty_g), unit);
}

export const shipmentItem = (shipment: ShipmentRow): ItemProps => ({
  icon: shipment.direction === 'in' ? ArrowDownLeft : ArrowUpRight,
  title: sayPartner(shipment),
  detail: dotted(
    shipment.lot_code,
    shipment.commodity_name,
    shipment.received_g !== shipment.qty_g && sayDifference(shipment),
  ),
  trailing: (
    <>
      <Text variant="strong">{formatQuantity(shipment.qty_g, shipment.unit)}</Text>
      <Badge {...shipmentLook(shipment)} />
    </>
  ),
});
