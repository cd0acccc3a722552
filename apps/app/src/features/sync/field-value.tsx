import type { PlotGeometry } from '@trace/domain/plots/geometry';
import type { ReactNode } from 'react';
import { FACILITY_KIND_LOOKS, ROLE_LABELS, UNIT_LABELS } from '~/features/organizations/labels';
import { PlotShape } from '~/features/plots/plot-shape';
import { GENDER_LABELS, STATUS_LOOKS } from '~/features/producers/labels';
import { LANGUAGE_NAMES } from '@trace/domain/locales/languages';
import { countryName, formatDay, formatEntry } from '~/i18n/format';
import { msg, t } from '~/i18n/t';
import { optionsOf } from '~/ui/choice';
import { Text } from '~/ui/text';
import type { Names } from './entry-names';
import { FIELD_LABELS } from './labels';

const WORDS: Record<string, Parameters<typeof optionsOf>[0]> = {
  gender: GENDER_LABELS,
  kind: FACILITY_KIND_LOOKS,
  unit: UNIT_LABELS,
  roles: ROLE_LABELS,
  status: STATUS_LOOKS,
  language: LANGUAGE_NAMES,
};

/** Fields that are only ever read here. Those of `FIELD_LABELS` can also be corrected. */
const READ_LABELS: Record<string, string> = {
  status: msg('Status'),
  consent: msg('Consent'),
  language: msg('Language'),
  photo_key: msg('Photo'),
  plot_id: msg('Plot'),
  standard_id: msg('Standard'),
  date: msg('Date'),
  paid: msg('Paid'),
  bags: msg('Bags'),
  moisture: msg('Moisture'),
  number: msg('Certificate number'),
  body: msg('Certification body'),
  valid_from: msg('Valid from'),
  valid_until: msg('Valid until'),
};

export const fieldLabel = (field: string): string =>
  t(FIELD_LABELS[field] ?? READ_LABELS[field] ?? msg('Other details'));

function sayValue(field: string, value: unknown, names: Names): string {
  if (value === null || value === undefined) return '—';
  if (typeof value === 'object')
    return Object.values(value)
      .map((item) => sayValue(field, item, names))
      .join(', ');
  if (typeof value === 'boolean') return value ? t('Yes') : t('No');
  if (typeof value === 'number') return formatEntry(value) + (field.endsWith('_kg') ? '\u00a0kg' : '');
  const text = value as string;
  if (field === 'country') return countryName(text);
  if (field === 'photo_key') return t('Photo');
  if (field === 'date' || field.startsWith('valid_')) return formatDay(text);
  return names[text] ?? optionsOf(WORDS[field] ?? {}).find((option) => option.value === text)?.label ?? text;
}

/** One field of a change's data, as a person reads it. */
export function FieldValue({
  field,
  value,
  names,
}: {
  field: string;
  value: unknown;
  names: Names;
}): ReactNode {
  return field === 'geometry' && value ? (
    <PlotShape geometry={value as PlotGeometry} size={96} />
  ) : (
    <Text style={{ flexShrink: 1 }}>{sayValue(field, value, names)}</Text>
  );
}
