import { cancelSending } from '@trace/domain/exchange/cancel';
import { correctReceipt, lastArrival, type Arrival } from '@trace/domain/exchange/correct-receipt';
import { issueRecall } from '@trace/domain/exchange/recall';
import { measureLot, standingWriteOffs, undoWriteOff, writeOffLot } from '@trace/domain/ledger/corrections';
import { isInStock } from '@trace/domain/ledger/ledger';
import type { LotEvent } from '@trace/domain/ledger/records';
import { isUntouched, reverseTransform } from '@trace/domain/processing/reverse';
import { toGrams } from '@trace/domain/values/quantity';
import { router } from 'expo-router';
import Droplets from 'lucide-react-native/icons/droplets';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import Scale from 'lucide-react-native/icons/scale';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { NumberField, TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { ReasonDialog, type Reasoned } from '~/forms/reason-dialog';
import { weighedIn } from '~/forms/units';
import { useCommandForm } from '~/forms/use-command-form';
import { dotted, formatDay, formatQuantity, shownUnit } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { OptionsDialog } from '~/ui/picker';
import { Notice } from '~/ui/status';
import { sayLotQuantity, type LotRow } from './lot-rows';
import { MeasureFields } from './measure-fields';
import { useEventsToCorrect } from './queries';
import { confirmArrival, confirmWriteOff, sayGain } from './weight-questions';

interface Props {
  lot: LotRow;
  onClose: () => void;
}

function MeasureDialog({ lot, onClose }: Props): ReactNode {
  const form = useCommandForm({
    command: measureLot,
    defaults: { lot_id: lot.id, bags: lot.bags, moisture: lot.moisture },
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title={t('Bags and moisture')} save={t('Save')} onClose={onClose}>
      <MeasureFields form={form} />
    </FormDialog>
  );
}

function WriteOffDialog({ lot, onClose }: Props): ReactNode {
  const form = useCommandForm({
    command: writeOffLot,
    defaults: { lot_id: lot.id },
    shouldSave: ({ qty }) => confirmWriteOff(lot.remaining_g, qty, shownUnit(lot)),
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title={t('Write off a loss')} save={t('Write off')} onClose={onClose}>
      <NumberField
        form={form}
        name="qty"
        label={t('Quantity lost')}
        {...weighedIn(lot)}
        hint={t('{{quantity}} left', { quantity: sayLotQuantity(lot) })}
        autoFocus
      />
      <TextField form={form} name="reason" label={t('Reason')} multiline />
    </FormDialog>
  );
}

function ReceiptDialog({ lot, arrival, onClose }: Props & { arrival: Arrival }): ReactNode {
  const form = useCommandForm({
    command: correctReceipt,
    defaults: { lot_id: lot.id },
    shouldSave: ({ qty }) => confirmArrival(arrival.sent_g, qty, shownUnit(lot)),
    onSaved: onClose,
  });
  return (
    <FormDialog
      form={form}
      title={t('Correct the received weight')}
      save={t('Save correction')}
      onClose={onClose}
    >
      <NumberField
        form={form}
        name="qty"
        label={t('Weight on the scale')}
        {...weighedIn(lot)}
        hint={t('{{sent}} was sent, and {{weighed}} was weighed.', {
          sent: formatQuantity(arrival.sent_g, shownUnit(lot)),
          weighed: formatQuantity(arrival.weighed_g, shownUnit(lot)),
        })}
        autoFocus
      />
      {toGrams(Number(form.state.watch('qty')) || 0) > arrival.sent_g && (
        <Notice tone="warn">{sayGain(arrival.sent_g, shownUnit(lot))}</Notice>
      )}
      <TextField form={form} name="reason" label={t('Reason')} multiline />
    </FormDialog>
  );
}

export const takingBack = (lot_id: string): Reasoned => ({
  label: t('Take back into stock'),
  text: t(
    'This cancels the sending, unless it has been received. The lot is in stock again where it left from.',
  ),
  command: cancelSending,
  data: { lot_id },
});

/** The rarer work on a lot, behind one button. */
export function LotCorrections({ lot, worksHere }: { lot: LotRow; worksHere: boolean }): ReactNode {
  const { can } = useWorkplace();
  const [open, setOpen] = useState<string | null>(null);
  const close = (): void => setOpen(null);
  const isSent = lot.state === 'in_transit' || lot.state === 'dispatched';
  const isIntake = lot.made_by === 'intake';
  const reversal = isIntake
    ? {
        label: t('Undo the intake'),
        text: t('The lot is closed for good. Take the goods in again with the right details.'),
      }
    : {
        label: t('Undo the processing'),
        text: t('Every lot that it made is closed, and its inputs are in stock again.'),
      };
  const events = useEventsToCorrect(lot.id) ?? [];
  const isReversible = (isIntake || lot.made_by === 'transform') && isUntouched(lot, events);
  const mayPutRight = worksHere && !isSent && lot.state !== 'reversed';
  const arrival = lastArrival(lot, events);
  const writeOffs = mayPutRight ? standingWriteOffs(events) : [];
  const undone = writeOffs.find(({ id }) => id === open);
  const sayWriteOff = ({ qty_g, at, note }: LotEvent): string =>
    dotted(formatQuantity(qty_g, shownUnit(lot)), formatDay(at), note);
  const options = [
    mayPutRight && arrival && { value: 'receipt', label: t('Correct the received weight'), icon: Scale },
    ...writeOffs.map((event) => ({
      value: event.id,
      label: t('Undo the write-off'),
      detail: sayWriteOff(event),
      icon: Undo2,
    })),
    worksHere && isInStock(lot) && { value: 'measure', label: t('Bags and moisture'), icon: Droplets },
    worksHere && isInStock(lot) && { value: 'write_off', label: t('Write off a loss'), icon: PackageMinus },
    worksHere && isSent && { value: 'cancel', label: t('Take back into stock'), icon: Undo2 },
    worksHere && isReversible && { value: 'reverse', label: reversal.label, icon: Undo2 },
    can(issueRecall) &&
      lot.state !== 'reversed' && { value: 'recall', label: t('Recall'), icon: OctagonAlert },
  ].flatMap((option) => option || []);
  if (options.length === 0) return null;

  return (
    <>
      <Button
        kind="quiet"
        label={can(issueRecall) ? t('Adjust or recall') : t('Adjust')}
        onPress={() => setOpen('menu')}
      />
      {open === 'menu' && (
        <OptionsDialog
          title={lot.code}
          options={options}
          onPick={(value) =>
            value === 'recall' ? router.push(`/recalls/new?lot=${lot.id}`) : setOpen(value)
          }
          onClose={() => setOpen((now) => (now === 'menu' ? null : now))}
        />
      )}
      {open === 'measure' && <MeasureDialog lot={lot} onClose={close} />}
      {open === 'write_off' && <WriteOffDialog lot={lot} onClose={close} />}
      {open === 'receipt' && arrival && <ReceiptDialog lot={lot} arrival={arrival} onClose={close} />}
      {undone && (
        <ReasonDialog
          label={t('Undo the write-off')}
          subject={sayWriteOff(undone)}
          text={t('The quantity is in stock again.')}
          command={undoWriteOff}
          data={{ lot_id: lot.id, event_id: undone.id }}
          onClose={close}
        />
      )}
      {open === 'cancel' && <ReasonDialog {...takingBack(lot.id)} onClose={close} />}
      {open === 'reverse' && (
        <ReasonDialog {...reversal} command={reverseTransform} data={{ lot_id: lot.id }} onClose={close} />
      )}
    </>
  );
}
