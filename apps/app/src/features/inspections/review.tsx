import type { Status } from '@trace/domain/farms/producers/status';
import type { Inspection } from '@trace/domain/inspections/records';
import { idOfSubject } from '@trace/domain/inspections/subjects';
import { approveInspection, mayBeApprovedAs, rejectInspection } from '@trace/domain/standings/review';
import { currentStandings, dayOfEntry } from '@trace/domain/standings/standings';
import { useState, type ReactNode } from 'react';
import { STATUS_LOOKS } from '~/features/farms/producers/labels';
import { useStandings } from '~/features/standards/queries';
import { ChoiceField, FormFailure, saveAction, TextField } from '~/forms/fields';
import { NoteDialog } from '~/forms/note-dialog';
import { useCommandForm } from '~/forms/use-command-form';
import { formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import { HAS_KEYS, useKeys } from '~/platform/keys';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { Row } from '~/ui/layout';
import { toast } from '~/ui/overlays';
import { Notice } from '~/ui/status';
import { Text } from '~/ui/text';
import { useLayout } from '~/ui/theme';
import { useNewerVisit } from './queries';

/** In the order of their number keys. */
const VERDICTS: readonly Status[] = ['compliant', 'certified', 'in_conversion', 'suspended'];

/** The newest visit or decision gives the status, so the reviewer must know when this one is not it. */
function LaterNews({ inspection }: { inspection: Inspection }): ReactNode {
  const { id, family_id, date, at } = inspection;
  const newer = useNewerVisit(id, inspection, family_id, date, at);
  const decided = currentStandings(useStandings(inspection) ?? []).find(
    (entry) => entry.standard_id === family_id && dayOfEntry(entry) > date,
  );
  if (newer)
    return (
      <Notice
        tone="warn"
        title={t('There is a newer visit, of {{day}}', { day: formatDay(newer.date) })}
        action={{ label: t('Open it'), href: `/inspections/${newer.id}` }}
      >
        {t('The newest approved visit decides the status. This one counts only for the days before it.')}
      </Notice>
    );
  return (
    decided && (
      <Notice
        tone="warn"
        title={t('The status was decided again on {{day}}', { day: formatDay(dayOfEntry(decided)) })}
      >
        {t('Approving this older visit can lower the status, but cannot raise it.')}
      </Notice>
    )
  );
}

export function Review({
  inspection,
  producer,
  onDone,
}: {
  inspection: Inspection;
  producer: string;
  onDone: () => void;
}): ReactNode {
  const { isWide } = useLayout();
  const [isRejecting, setRejecting] = useState(false);
  const named = { inspection_id: inspection.id };
  const form = useCommandForm({
    command: approveInspection,
    // A single key press approves, so the draft never brings back a status that was chosen earlier.
    draft: { name: `review ${idOfSubject(inspection)} ${inspection.id}`, withhold: () => ['status'] },
    defaults: named,
    onSaved: () => (toast(t("{{name}}'s inspection is approved.", { name: producer })), onDone()),
  });
  const options = VERDICTS.map((value) => ({
    value,
    label: t(STATUS_LOOKS[value].label),
    icon: STATUS_LOOKS[value].icon,
    disabled: !mayBeApprovedAs(inspection, value),
  }));
  useKeys({
    ...Object.fromEntries(
      options.map(({ value, disabled }, index) => [
        index + 1,
        disabled ? undefined : () => form.state.setValue('status', value),
      ]),
    ),
    a: form.submit,
    r: () => setRejecting(true),
  });
  return (
    <Card title={t('Review')}>
      <LaterNews inspection={inspection} />
      <ChoiceField
        form={form}
        name="status"
        label={inspection.facility_id ? t('Site’s status') : t("Producer's status")}
        options={options}
        hint={
          inspection.critical_failures > 0
            ? t('After a critical failure, it can only be in conversion or suspended.')
            : undefined
        }
      />
      <TextField form={form} name="note" label={t('Note')} optional />
      <FormFailure form={form} />
      <Row wrap>
        <Button kind="primary" {...saveAction(form, t('Approve'))} />
        <Button label={t('Reject')} destructive onPress={() => setRejecting(true)} />
      </Row>
      {HAS_KEYS && isWide && (
        <Text variant="small">
          {t(
            'Keys: 1 to 4 choose the status, A approves, R rejects, C adds a corrective action, J and K move through the queue.',
          )}
        </Text>
      )}
      {isRejecting && (
        <NoteDialog
          command={rejectInspection}
          data={named}
          name="reason"
          title={t('Reject inspection')}
          label={t('Reason')}
          save={t('Reject')}
          onClose={() => setRejecting(false)}
          onSaved={() => (void form.draft?.forget(), onDone())}
        />
      )}
    </Card>
  );
}
