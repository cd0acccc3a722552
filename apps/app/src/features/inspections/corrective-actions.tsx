import {
  addCorrectiveAction,
  cancelCorrectiveAction,
  closeCorrectiveAction,
  editCorrectiveAction,
} from '@trace/domain/inspections/corrective-actions';
import type { CorrectiveAction, Inspection } from '@trace/domain/inspections/records';
import type { Requirement } from '@trace/domain/standards/records';
import { monthsAfter } from '@trace/domain/values/calendar';
import { useState, type ReactNode } from 'react';
import { useToday } from '~/data/today';
import { useWorkplace } from '~/data/workplace';
import { PhotosInput } from '~/features/photos/photos-input';
import { Entry } from '~/features/standards/entry';
import { ACTION_LOOKS } from '~/features/standards/labels';
import { DayField } from '~/forms/day-field';
import { PickerField, TextField, useField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { ReasonDialog } from '~/forms/reason-dialog';
import { useCommandForm } from '~/forms/use-command-form';
import { formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import { useNewId } from '~/platform/ids';
import { useKeys } from '~/platform/keys';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { NoItems } from '~/ui/item';
import { Column, Row } from '~/ui/layout';
import { Badge } from '~/ui/status';
import { Text } from '~/ui/text';
import { EvidencePhotos } from './evidence-photos';
import { useActionsOf } from './queries';

interface Props {
  inspection: Inspection;
  checklist: readonly Requirement[];
}

function AddDialog({ inspection, checklist, onClose }: Props & { onClose: () => void }): ReactNode {
  const form = useCommandForm({
    command: addCorrectiveAction,
    defaults: {
      id: useNewId(),
      inspection_id: inspection.id,
      requirement_id: inspection.failed_ids[0],
      due: monthsAfter(useToday(), 1),
    },
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title={t('Corrective action')} save={t('Add action')} onClose={onClose}>
      <PickerField
        form={form}
        name="requirement_id"
        label={t('Requirement')}
        optional
        hint={checklist.find(({ id }) => id === form.state.watch('requirement_id'))?.text}
        options={checklist.map(({ id, code, text }) => ({ value: id, label: code, detail: text }))}
      />
      <TextField form={form} name="text" label={t('What must be done')} multiline autoFocus />
      <DayField form={form} name="due" label={t('Due')} />
    </FormDialog>
  );
}

function CloseDialog({ action, onClose }: { action: CorrectiveAction; onClose: () => void }): ReactNode {
  const form = useCommandForm({
    command: closeCorrectiveAction,
    defaults: { id: action.id },
    onSaved: onClose,
  });
  const [photos] = useField<string[]>(form, 'photo_keys');
  return (
    <FormDialog form={form} title={t('Close corrective action')} save={t('Mark as done')} onClose={onClose}>
      <Text>{action.text}</Text>
      <TextField
        form={form}
        name="evidence"
        label={t('Evidence')}
        hint={t('What you saw that shows it is done.')}
        multiline
      />
      <PhotosInput {...photos} />
    </FormDialog>
  );
}

function EditDialog({
  action: { id, text, due },
  onClose,
}: {
  action: CorrectiveAction;
  onClose: () => void;
}): ReactNode {
  const form = useCommandForm({
    command: editCorrectiveAction,
    defaults: { id, text, due },
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title={t('Corrective action')} save={t('Save')} onClose={onClose}>
      <TextField form={form} name="text" label={t('What must be done')} multiline />
      <DayField form={form} name="due" label={t('Due')} />
    </FormDialog>
  );
}

function ActionButtons({ action }: { action: CorrectiveAction }): ReactNode {
  const { can } = useWorkplace();
  const [open, setOpen] = useState<'close' | 'edit' | 'cancel'>();
  const close = (): void => setOpen(undefined);
  const isDue = action.state === 'open' || action.state === 'overdue';
  return (
    <>
      {isDue && can(closeCorrectiveAction) && (
        <Button label={t('Close with evidence')} onPress={() => setOpen('close')} />
      )}
      {isDue && can(editCorrectiveAction) && (
        <Button kind="quiet" label={t('Edit')} onPress={() => setOpen('edit')} />
      )}
      {action.state !== 'cancelled' && can(cancelCorrectiveAction) && (
        <Button kind="quiet" label={t('Cancel the action')} destructive onPress={() => setOpen('cancel')} />
      )}
      {open === 'close' && <CloseDialog action={action} onClose={close} />}
      {open === 'edit' && <EditDialog action={action} onClose={close} />}
      {open === 'cancel' && (
        <ReasonDialog
          label={t('Cancel the action')}
          subject={action.text}
          text={t(
            'It is no longer asked for, and shows nothing put right. This cannot be undone, but you can add a new one.',
          )}
          command={cancelCorrectiveAction}
          data={{ id: action.id }}
          onClose={close}
        />
      )}
    </>
  );
}

export function ActionRow({
  action,
  children,
}: {
  action: CorrectiveAction;
  children?: ReactNode;
}): ReactNode {
  const { text, state, due, closed_on, evidence } = action;
  return (
    <Entry>
      <Text>{text}</Text>
      <Row wrap>
        <Column>
          <Badge {...ACTION_LOOKS[state]} />
        </Column>
        <Text variant="small" style={{ flexGrow: 1 }}>
          {closed_on
            ? t('Closed on {{day}}', { day: formatDay(closed_on) })
            : t('Due {{day}}', { day: formatDay(due) })}
        </Text>
        {children}
      </Row>
      {evidence ? <Text color="muted">{t('Evidence: {{evidence}}', { evidence })}</Text> : null}
      {action.cancel_reason ? <Text color="muted">{action.cancel_reason}</Text> : null}
      <EvidencePhotos keys={action.photo_keys} />
    </Entry>
  );
}

export function InspectionActions({ inspection, checklist }: Props): ReactNode {
  const { can } = useWorkplace();
  const [open, setOpen] = useState<'new'>();
  const close = (): void => setOpen(undefined);
  const actions = useActionsOf(inspection.id);
  const add = can(addCorrectiveAction) ? () => setOpen('new') : undefined;
  useKeys({ c: add });
  return (
    <>
      <Card
        list
        title={t('Corrective actions')}
        action={add && { label: t('Add corrective action'), onPress: add }}
      >
        {actions?.map((action) => (
          <ActionRow key={action.id} action={action}>
            <ActionButtons action={action} />
          </ActionRow>
        ))}
        {actions?.length === 0 && <NoItems>{t('None has been asked for yet.')}</NoItems>}
      </Card>
      {open === 'new' && <AddDialog inspection={inspection} checklist={checklist} onClose={close} />}
    </>
  );
}
