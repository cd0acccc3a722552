import { correctDelivery } from '@trace/domain/exchange/deliveries';
import { receiveLot } from '@trace/domain/exchange/receive';
import { checkSeals, isSealChecked } from '@trace/domain/exchange/seals';
import { raiseDisclosure, refuseShipment } from '@trace/domain/exchange/shipments';
import { useLocalSearchParams } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Package from 'lucide-react-native/icons/package';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageX from 'lucide-react-native/icons/package-x';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useContract } from '../contracts/queries';
import { QualityResults } from '../quality';
import { useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { CommodityField, FacilityField, useUsualFacility } from '~/features/base/fields';
import { DocumentsCard, SellersDocuments } from '~/features/documents/documents-card';
import { useClaimWords } from '~/features/ledger/claim-words';
import { useDeliveryNote } from '~/features/ledger/delivery-note';
import { HoldNotices } from '~/features/ledger/hold-notices';
import { DISCLOSURE_LABELS } from '~/features/ledger/labels';
import { takingBack } from '~/features/ledger/lot-corrections';
import { useLot } from '~/features/ledger/lot-rows';
import { MeasureFields, sayMeasures } from '~/features/ledger/measure-fields';
import {
  sayDifference,
  sayPartner,
  selectShipments,
  SHIPMENT_ROW_LOOKS,
  shipmentLook,
  type ShipmentRow,
} from '~/features/ledger/shipment-rows';
import { confirmArrival } from '~/features/ledger/weight-questions';
import { NumberField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { ReasonDialog } from '~/forms/reason-dialog';
import { weighedIn } from '~/forms/units';
import { useCommandForm } from '~/forms/use-command-form';
import { dotted, formatMoment, formatQuantity } from '~/i18n/format';
import { t } from '~/i18n/t';
import { useNewId } from '~/platform/ids';
import { Card } from '~/ui/card';
import { Facts } from '~/ui/facts';
import { Found } from '~/ui/found';
import { Item } from '~/ui/item';
import { Row } from '~/ui/layout';
import { Screen } from '~/ui/screen';
import { Badge, Notice } from '~/ui/status';
import { DisclosureField } from './buyer-fields';
import { PapersDialog } from './papers-dialog';
import { awaitsSealCheck, SealFields, SealNotice, SealsDialog } from './seals';

interface Props {
  shipment: ShipmentRow;
  onClose: () => void;
}

function AcceptDialog({ shipment, onClose }: Props): ReactNode {
  const { commodity, liveCommodities } = useWorkplace();
  const usualFacility = useUsualFacility('receiving');
  const form = useCommandForm({
    command: receiveLot,
    defaults: {
      lot_id: shipment.lot_id,
      new_lot_id: useNewId(),
      facility_id: shipment.to_facility ?? usualFacility,
    },
    shouldSave: ({ qty }) => confirmArrival(shipment.qty_g, qty, shipment.unit),
    remembers: ({ facility_id }) => ({ receiving_at: facility_id }),
    onSaved: onClose,
  });
  const goods = commodity(form.state.watch('commodity_id') as string | undefined) ?? shipment;
  return (
    <FormDialog
      form={form}
      title={t('Accept {{code}}', { code: shipment.lot_code })}
      save={t('Accept')}
      onClose={onClose}
    >
      <FacilityField form={form} label={t('Receiving at')} />
      <NumberField
        form={form}
        name="qty"
        label={t('Weight on the scale')}
        optional
        {...weighedIn(goods)}
        hint={t('{{quantity}} was sent. The seller sees any difference.', {
          quantity: formatQuantity(shipment.qty_g, shipment.unit),
        })}
      />
      <MeasureFields form={form} />
      {awaitsSealCheck(shipment) && <SealFields form={form} />}
      {liveCommodities.length > 0 && (
        <CommodityField
          form={form}
          label={t('Keep it as')}
          optional
          hint={t('Otherwise it stays {{name}}.', { name: shipment.commodity_name })}
        />
      )}
    </FormDialog>
  );
}

function DiscloseDialog({ shipment: { id, disclose }, onClose }: Props): ReactNode {
  const form = useCommandForm({ command: raiseDisclosure, defaults: { id, disclose }, onSaved: onClose });
  return (
    <FormDialog form={form} title={t('Disclose more')} save={t('Disclose')} onClose={onClose}>
      <DisclosureField form={form} least={disclose} />
      <Notice tone="warn">{t('This cannot be undone.')}</Notice>
    </FormDialog>
  );
}

function ShipmentPage({ shipment }: { shipment: ShipmentRow }): ReactNode {
  const { can } = useWorkplace();
  const sayClaim = useClaimWords();
  const deliveryNote = useDeliveryNote();
  const [open, setOpen] = useState<'accept' | 'refuse' | 'disclose' | 'take_back' | 'papers' | 'seals'>();
  const close = (): void => setOpen(undefined);
  const { id, direction, state, unit, received_g, delivery_id, taken_back_at } = shipment;
  const isOurs = direction === 'out';
  const lot = useLot(isOurs ? shipment.lot_id : shipment.received_lot_id);
  const contract = useContract(shipment.contract_id);
  const awaitsUs = !isOurs && state === 'sent' && can(receiveLot);
  const isLive = state === 'sent' || state === 'received';
  const isOut =
    isOurs && lot?.state === 'dispatched' && state !== 'received' && state !== 'cancelled' && !taken_back_at;
  const takeBack = isOut &&
    can(receiveLot) && { label: t('Take back into stock'), icon: Undo2, onPress: () => setOpen('take_back') };

  return (
    <Screen
      title={shipment.lot_code}
      subtitle={sayPartner(shipment)}
      back="/shipments"
      primary={
        awaitsUs
          ? { label: t('Weigh and accept'), icon: PackageCheck, onPress: () => setOpen('accept') }
          : state === 'refused'
            ? takeBack
            : isOurs && delivery_id !== null && deliveryNote(delivery_id)
      }
      actions={[
        awaitsUs && {
          label: t('Refuse'),
          icon: PackageX,
          destructive: true,
          onPress: () => setOpen('refuse'),
        },
        !isOurs &&
          state !== 'cancelled' &&
          can(checkSeals) && {
            label: t('Check the seals'),
            icon: ShieldCheck,
            onPress: () => setOpen('seals'),
          },
        isOurs &&
          (isLive || state === 'dispatched') &&
          delivery_id !== null &&
          can(correctDelivery) && {
            label: t('Edit the papers'),
            icon: Pencil,
            onPress: () => setOpen('papers'),
          },
        state !== 'refused' && takeBack,
        isOurs &&
          isLive &&
          shipment.disclose !== 'producers' &&
          can(raiseDisclosure) && {
            label: t('Disclose more'),
            icon: Eye,
            onPress: () => setOpen('disclose'),
          },
      ]}
    >
      {state === 'sent' && <HoldNotices recallIds={shipment.hold_ids} />}
      <SealNotice shipment={shipment} />
      {shipment.reason && (
        <Notice tone="warn" title={t(SHIPMENT_ROW_LOOKS[state].label)}>
          {shipment.reason}
        </Notice>
      )}
      <Card>
        <Row>
          <Badge {...shipmentLook(shipment)} />
        </Row>
        <Facts
          facts={[
            [t('Sent'), formatQuantity(shipment.qty_g, unit)],
            [t('Weight on the scale'), received_g !== null && formatQuantity(received_g, unit)],
            [t('Difference'), sayDifference(shipment)],
            [t('Commodity'), dotted(shipment.commodity_name, shipment.grade)],
            [t('Certification'), sayClaim(shipment)],
            [t('Bags and moisture'), sayMeasures(shipment)],
            [t('Origin disclosed'), shipment.partner_org_id && t(DISCLOSURE_LABELS[shipment.disclose])],
            [t('Waybill'), shipment.reference],
            [t('Vehicle'), shipment.vehicle],
            [t('Container'), shipment.container],
            [t('Bill of lading'), shipment.bill_of_lading],
            [t('Seals'), shipment.seals.join(', ')],
            [
              t('Seals found'),
              isSealChecked(shipment)
                ? shipment.seals_found?.join(', ')
                : state === 'received' && shipment.seals.length > 0 && t('Not checked'),
            ],
            [t('Dispatched'), formatMoment(shipment.at)],
            [t('Back in the seller’s stock'), taken_back_at && formatMoment(taken_back_at)],
          ]}
        />
      </Card>
      <QualityResults results={shipment.quality} />
      {contract && (
        <Card list>
          <Item
            icon={FilePenLine}
            title={t('Contract {{reference}}', { reference: contract.reference })}
            detail={t('{{quantity}} left', { quantity: formatQuantity(contract.left_g) })}
            href={`/contracts/${contract.id}`}
          />
        </Card>
      )}
      {lot && (
        <Card list>
          <Item
            icon={Package}
            title={t('Your lot {{code}}', { code: lot.code })}
            detail={lot.facility}
            href={`/lots/${lot.id}`}
          />
        </Card>
      )}
      {shipment.direction === 'in' && <SellersDocuments path={`shipments/${shipment.id}`} />}
      <DocumentsCard owner={{ shipment_id: shipment.id }} />
      {open === 'papers' && <PapersDialog shipment={shipment} onClose={close} />}
      {open === 'seals' && <SealsDialog shipment={shipment} onClose={close} />}
      {open === 'accept' && <AcceptDialog shipment={shipment} onClose={close} />}
      {open === 'disclose' && <DiscloseDialog shipment={shipment} onClose={close} />}
      {open === 'take_back' && <ReasonDialog {...takingBack(shipment.lot_id)} onClose={close} />}
      {open === 'refuse' && (
        <ReasonDialog
          label={t('Refuse the shipment')}
          text={t('It adds nothing to your stock. The seller reads your reason.')}
          command={refuseShipment}
          data={{ id }}
          onClose={close}
        />
      )}
    </Screen>
  );
}

export function ShipmentDetail({ id }: { id: string }): ReactNode {
  const found = useLocal(['shipment', id], (db) =>
    selectShipments(db).where('shipments.id', '=', id).executeTakeFirst(),
  );
  return (
    <Found record={found} back="/shipments">
      {(shipment) => <ShipmentPage key={id} shipment={shipment} />}
    </Found>
  );
}

export function ShipmentScreen(): ReactNode {
  return <ShipmentDetail id={useLocalSearchParams<{ id: string }>().id} />;
}
