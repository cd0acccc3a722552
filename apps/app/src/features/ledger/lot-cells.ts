import { weightOf } from '@trace/domain/ledger/weight';
import { toKg } from '@trace/domain/values/quantity';
import { useCustomFields } from '~/features/base/custom-fields/fields';
import { sayProducer } from '~/features/farms/producers/labels';
import { t } from '~/i18n/t';
import { dateCell, inPercent, percentCell, quantityCells, withCustom, type Cells } from '~/ui/exported';
import { useClaimWords } from './claim-words';
import { lookOf, type LotRow } from './lot-rows';
import { useAreClaimsSettled } from './settled';
import { shipmentLook, type ShipmentRow } from './shipment-rows';

export function useLotCells(): (lot: LotRow) => Cells {
  const fields = useCustomFields('lots');
  const sayClaim = useClaimWords();
  const isSettled = useAreClaimsSettled();
  return (lot) =>
    withCustom(
      {
        [t('Code')]: lot.code,
        [t('State')]: t(lookOf(lot).label),
        [t('Commodity')]: lot.commodity,
        [t('Grade')]: lot.grade,
        [t('Facility')]: lot.facility,
        [t('Producer')]: sayProducer(lot.producer),
        ...quantityCells(weightOf(lot), lot.unit),
        [t('Started with')]: toKg(lot.started_g),
        [t('In stock')]: toKg(lot.remaining_g),
        [inPercent(t('Certified'))]: isSettled ? percentCell(lot.certified_share) : null,
        [t('Certification')]: sayClaim(lot),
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
  [t('Vehicle')]: shipment.vehicle,
  [t('Container')]: shipment.container,
  [t('Seals')]: shipment.seals.join(' '),
  [t('Bill of lading')]: shipment.bill_of_lading,
});
