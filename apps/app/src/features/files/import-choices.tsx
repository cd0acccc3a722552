import { commodityCommands, facilityCommands } from '@trace/domain/base/organizations/commands';
import type { ImportKind } from '@trace/domain/imports/kinds';
import type { Choices } from '@trace/formats/imports/importer';
import type { Columns } from '@trace/formats/sheets/sheet';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { readingQuestions } from '~/features/base/reading-questions';
import { producerFamilyOptions, useStandards } from '~/features/standards/queries';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Checkbox, Choice, namedOptions } from '~/ui/choice';
import { Input } from '~/ui/input';
import { Grid } from '~/ui/layout';
import { Picker } from '~/ui/picker';
import { Notice } from '~/ui/status';
import type { OpenFile } from './import-file';
import type { Plan } from './use-plan';

export const asksWhatItIs = (code: string): boolean =>
  code.endsWith('_likely_same') || code.endsWith('_differs');

/** What rows must name, and a new organization does not have yet. */
export function MissingSettings({ kind }: { kind: ImportKind }): ReactNode {
  const { can, liveCommodities, ownFacilities } = useWorkplace();
  const missing =
    (kind === 'plots' || kind === 'purchases') && liveCommodities.length === 0
      ? {
          label: t('Add first commodity'),
          href: '/settings/commodities?edit=new',
          command: commodityCommands.create,
        }
      : kind === 'purchases' &&
        ownFacilities.length === 0 && {
          label: t('Add first facility'),
          href: '/settings/facilities?edit=new',
          command: facilityCommands.create,
        };
  if (!missing) return null;
  const { command, ...action } = missing;
  return (
    <Notice tone="warn" action={can(command) ? action : undefined}>
      {t('Plots need a commodity, and purchases a facility too. An admin adds them in Settings.')}
    </Notice>
  );
}

interface Props {
  kind: ImportKind;
  file: OpenFile;
  columns: Columns;
  plan: Plan;
  choices: Choices;
  onChange: (choices: Choices) => void;
}

/** Asks only what the file leaves open. */
export function ImportChoices({ kind, file, columns, plan, choices, onChange }: Props): ReactNode {
  const { liveCommodities, ownFacilities } = useWorkplace();
  const set = (change: Choices): void => onChange({ ...choices, ...change });
  const lacks = (key: string): boolean => columns[key] === undefined;
  const standards = producerFamilyOptions(useStandards());
  // A local unit whose size is remembered from an earlier file raises no problem. Its question is shown all
  // the same, so that the size can be changed.
  const raised = [
    ...(plan.summary?.raised ?? []),
    ...(plan.summary?.hasLocalUnit ? (['area_unit_unsized'] as const) : []),
  ];
  const hasUnfitCrs = file.crs !== undefined && plan.failure !== undefined;

  const questions = [
    kind === 'producers' && lacks('consent') && (
      <Checkbox
        key="consent"
        label={t('I state that each of these producers has consented to our keeping their data')}
        hint={t('This statement is recorded under your name.')}
        value={Boolean(choices.consent_held)}
        onChange={(consent_held) => set({ consent_held })}
      />
    ),
    kind === 'producers' && !lacks('status') && lacks('standard') && standards.length > 0 && (
      <Picker
        key="standard"
        optional
        label={t('Standard that the statuses are under')}
        options={standards}
        value={choices.standard_id}
        onChange={(id) => set({ standard_id: id ?? undefined })}
      />
    ),
    // Taking old purchases for unpaid would have their producers paid twice, so this has no default.
    kind === 'purchases' && lacks('paid') && (
      <Choice
        key="paid"
        label={t('Have these purchases been paid?')}
        options={[
          { value: 'true', label: t('All paid') },
          { value: 'false', label: t('Still owed') },
        ]}
        error={raised.includes('paid_not_stated') ? t('Answer this to import.') : undefined}
        value={choices.paid?.toString()}
        onChange={(answer) => set({ paid: answer === 'true' })}
      />
    ),
    (kind === 'plots' || kind === 'purchases') && lacks('commodity') && (
      <Picker
        key="commodity"
        label={t('Commodity')}
        options={namedOptions(liveCommodities)}
        value={choices.commodity_id}
        onChange={(id) => set({ commodity_id: id ?? undefined })}
      />
    ),
    kind === 'purchases' && lacks('facility') && (
      <Picker
        key="facility"
        label={t('Facility')}
        options={namedOptions(ownFacilities)}
        value={choices.facility_id}
        onChange={(id) => set({ facility_id: id ?? undefined })}
      />
    ),
    kind === 'purchases' && lacks('currency') && (
      <Input
        key="currency"
        label={t('Currency')}
        hint={t('Three letters, such as XOF')}
        autoCapitalize="characters"
        maxLength={3}
        defaultValue={choices.currency}
        onChangeText={(text) => set({ currency: text.length === 3 ? text : undefined })}
      />
    ),
    (choices.similar ?? raised.some(asksWhatItIs)) && (
      <Choice
        key="similar"
        optional
        label={t('Some rows resemble stored records. What are they?')}
        hint={t('Or tap a row to answer for it alone.')}
        options={[
          { value: 'add', label: t('Further ones') },
          {
            value: 'replace',
            label: kind === 'plots' ? t('The same plots, drawn anew') : t('Corrections of them'),
          },
        ]}
        value={choices.similar}
        onChange={(similar) => set({ similar: similar ?? undefined })}
      />
    ),
    ...readingQuestions(hasUnfitCrs ? ['crs_needed'] : raised, choices, set),
  ].filter(Boolean);
  return (
    questions.length > 0 && (
      <Card title={t('What the file does not say')}>
        <Grid min={230}>{questions}</Grid>
      </Card>
    )
  );
}
