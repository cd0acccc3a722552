import type { RefusalCode } from '@trace/domain/refusals';
import type { Choices } from '@trace/formats/imports/importer';
import type { ImportKind } from '@trace/formats/imports/kinds';
import type { Columns } from '@trace/formats/sheets/sheet';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { familyOptions, useStandards } from '~/features/certification/queries';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Checkbox, Choice, namedOptions } from '~/ui/choice';
import { Input } from '~/ui/input';
import { Picker } from '~/ui/picker';
import type { OpenFile } from './import-file';
import type { Plan } from './use-plan';

interface Props {
  kind: ImportKind;
  file: OpenFile;
  columns: Columns;
  plan: Plan;
  choices: Choices;
  onChange: (choices: Choices) => void;
}

/** Asks only what the file leaves open. A question stays once it has an answer. */
export function ImportChoices({ kind, file, columns, plan, choices, onChange }: Props): ReactNode {
  const { liveCommodities, ownFacilities } = useWorkplace();
  const set = (change: Choices): void => onChange({ ...choices, ...change });
  const raised = new Set(plan.summary?.raised);
  const asks = (code: RefusalCode, choice: keyof Choices): boolean => raised.has(code) || choice in choices;
  const lacks = (key: string): boolean => columns[key] === undefined;
  const standards = familyOptions(useStandards());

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
    (asks('crs_needed', 'crs') || (file.crs !== undefined && plan.failure !== undefined)) && (
      <Input
        key="crs"
        label={t('Coordinate system')}
        hint={t('Such as EPSG:32630 for UTM zone 30 north. Whoever mapped the plots knows it.')}
        autoCapitalize="none"
        onChangeText={(text) => set({ crs: /\d{4}|\+proj/.test(text) ? text : undefined })}
      />
    ),
    asks('coordinates_swapped', 'swap') && (
      <Choice
        key="swap"
        label={t('Are latitude and longitude swapped in this file?')}
        options={[
          { value: 'true', label: t('Yes, swap them') },
          { value: 'false', label: t('No, they are right') },
        ]}
        value={choices.swap?.toString()}
        onChange={(answer) => set({ swap: answer === 'true' })}
      />
    ),
    asks('cell_number_ambiguous', 'decimal') && (
      <Choice
        key="decimal"
        label={t('Decimal mark')}
        options={[
          { value: '.', label: t('Point: 1,234.5') },
          { value: ',', label: t('Comma: 1.234,5') },
        ]}
        value={choices.decimal}
        onChange={(decimal) => set({ decimal: decimal ?? undefined })}
      />
    ),
    asks('cell_date_ambiguous', 'dates') && (
      <Choice
        key="dates"
        label={t('Order of dates')}
        options={[
          { value: 'dmy', label: t('Day first: 31/12') },
          { value: 'mdy', label: t('Month first: 12/31') },
        ]}
        value={choices.dates}
        onChange={(dates) => set({ dates: dates ?? undefined })}
      />
    ),
  ].filter(Boolean);
  return questions.length > 0 && <Card title={t('What the file does not say')}>{questions}</Card>;
}
