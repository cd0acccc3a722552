import type { LocalDb, Tables } from '@trace/device/storage/tables';
import type { Shipment } from '@trace/domain/ledger/records';
import type { SelectQueryBuilder } from 'kysely';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { dotted, formatQuantity } from '~/i18n/format';
import { msg, t } from '~/i18n/t';
import type { ItemProps } from '~/ui/item';
import { Badge, type StatusLook } from '~/ui/status';
import { Text } from '~/ui/text';
import { ON_HOLD, SHIPMENT_LOOKS } from './labels';

export const shipmentLook = ({ state, taken_back_at, hold_ids }: Shipment): StatusLook => {
  if (state === 'sent' && hold_ids.length > 0) return ON_HOLD;
  return taken_back_at ? { ...SHIPMENT_LOOKS.cancelled, label: msg('Taken back') } : SHIPMENT_LOOKS[state];
};

export type ShipmentRow = Shipment & { partner: string | null };

export const selectShipments = (
  db: LocalDb,
): SelectQueryBuilder<Tables, 'shipments' | 'partners', ShipmentRow> =>
  db
    .selectFrom('shipments')
    .leftJoin('partners', 'partners.partner_org_id', 'shipments.partner_org_id')
    .selectAll('shipments')
    .select('partners.name as partner') as never;

export const sayPartner = ({ direction, partner }: ShipmentRow): string =>
  direction === 'in' ? t('From {{partner}}', { partner }) : t('To {{partner}}', { partner });

/** The buyer's scale less the seller's. */
export function sayDifference({ qty_g, received_g, unit }: Shipment): string | null {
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
