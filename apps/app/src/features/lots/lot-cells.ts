import { toKg } from '@trace/domain/quantity';
import { useCustomFields } from '~/features/custom-fields/fields';
import {
  dateCell,
  inPercent,
  percentCell,
  quantityCells,
  withCustom,
  type Cells,
} from '~/features/files/exported';
import { sayProducer } from '~/features/producers/labels';
import { t } from '~/i18n/t';
import { useClaimWords } from './claim-words';
import { lookOf, type LotRow } from './lot-rows';
import { shipmentLook, type ShipmentRow } from './shipments/shipment-rows';

export function useLotCells(): (lot: LotRow) => Cells {
  const [fields, sayClaim] = [useCustomFields('lots'), useClaimWords()];
  return (lot) =>
    withCustom(
      {
        [t('Code')]: lot.code,
        [t('State')]: t(lookOf(lot).label),
        [t('Commodity')]: lot.commodity,
        [t('Grade')]: lot.grade,
        [t('Facility')]: lot.facility,
        [t('Producer')]: sayProducer(lot.producer),
        ...quantityCells(lot.qty_g, lot.unit),
        [t('In stock')]: toKg(lot.remaining_g),
        [inPercent(t('Certified'))]: percentCell(lot.certified_share),
        [t('Claim')]: sayClaim(lot),
        [t('Date')]: dateCell(lot.made_at),
      },
      fields,
      lot.custom,
    );
}

export const shipmentCells = (shipment: ShipmentRow): Cells => ({
  [t('Sent')]: dateCell(shipment.at),
  [t('Supplier')]: shipment.direction === 'in' ? shipment.partner : null,
  [t('Buyer')]: shipment.direction === 'in' ? null : shipment.partner,
  [t('State')]: t(shipmentLook(shipment).label),
  [t('Lot')]: shipment.lot_code,
  [t('Commodity')]: shipment.commodity_name,
  ...quantityCells(shipment.qty_g, shipment.unit),
  [t('Difference')]: shipment.received_g === null ? null : toKg(shipment.received_g - shipment.qty_g),
});
