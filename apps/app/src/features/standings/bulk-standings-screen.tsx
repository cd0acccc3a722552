import { setManyStandings } from '@trace/domain/standings/set-status';
import type { ReactNode } from 'react';
import { STATUS_LOOKS } from '~/features/farms/producers/labels';
import { producerFamilyOptions, useStandards } from '~/features/standards/queries';
import { DayField } from '~/forms/day-field';
import { ChoiceField, DraftNotice, FormFailure, saveAction, TextField } from '~/forms/fields';
import { useCommandForm } from '~/forms/use-command-form';
import { plural, t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { optionsOf, type Option } from '~/ui/choice';
import { toast } from '~/ui/overlays';
import { goBack, Screen } from '~/ui/screen';
import { Notice } from '~/ui/status';
import { Members, type Chosen } from './members';

/** The chosen producers as a list of pairs. A draft is stored as JSON, which cannot hold a `Map`. */
type Entries = [producerId: string, day: string | null][];

function BulkForm({ families }: { families: Option[] }): ReactNode {
  const form = useCommandForm({
    command: setManyStandings,
    defaults: {
      status: 'certified',
      standard_id: families.length === 1 ? families[0]?.value : undefined,
      chosen: [],
    },
    toData: ({ inspected_on, chosen: entries, ...values }) => ({
      ...values,
      producers: (entries as Entries).map(([producer_id, day]) => ({
        producer_id,
        inspected_on: day ?? (inspected_on as string | null),
      })),
    }),
    onSaved() {
      toast(plural(chosen.size, '{{count}} status is set.', '{{count}} statuses are set.'));
      goBack('/compliance/certificates');
    },
  });
  const chosen: Chosen = new Map(form.state.watch('chosen') as Entries);
  return (
    <Screen
      kind="narrow"
      title={t('Set statuses in bulk')}
      back="/compliance/certificates"
      primary={{ ...saveAction(form, t('Set statuses')), disabled: chosen.size === 0 }}
    >
      <DraftNotice form={form} />
      <Notice>
        {t(
          'For members who were inspected before you used the platform. Each status counts from its inspection, also for purchases that are already recorded, and expires a year after it. A later decision stands.',
        )}
      </Notice>
      <FormFailure form={form} />
      <Card>
        <ChoiceField form={form} name="standard_id" label={t('Standard')} options={families} />
        <ChoiceField form={form} name="status" label={t('Status')} options={optionsOf(STATUS_LOOKS)} />
        <DayField
          form={form}
          name="inspected_on"
          label={t('Last inspected on')}
          optional
          hint={t('For everyone who has no date of their own below.')}
        />
        <TextField form={form} name="reason" label={t('Reason')} />
      </Card>
      <Members chosen={chosen} onChange={(next) => form.state.setValue('chosen', [...next])} />
    </Screen>
  );
}

export function BulkStandingsScreen(): ReactNode {
  const standards = useStandards();
  return standards && <BulkForm families={producerFamilyOptions(standards)} />;
}
