import type { PlotGeometry } from '@trace/domain/farms/plots/geometry';
import type { ReactNode } from 'react';
import { PlotShape } from '~/features/farms/plots/plot-shape';
import { Photo } from '~/features/photos/photo';
import { countryName, formatDay, formatEntry } from '~/i18n/format';
import { msg, t } from '~/i18n/t';
import { optionsOf } from '~/ui/choice';
import { Text } from '~/ui/text';
import type { Names } from './entry-names';
import { CHOICE_WORDS } from './field-words';
import { labelOfField } from './labels';

export const fieldLabel = (type: string, field: string): string =>
  t(labelOfField(type, field) ?? msg('Other details'));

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

  if (field === 'date' || field.startsWith('valid_')) return formatDay(text);
  return (
    names[text] ?? optionsOf(CHOICE_WORDS[field] ?? {}).find((option) => option.value === text)?.label ?? text
  );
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
  if (field === 'photo_key' && typeof value === 'string') return <Photo photoKey={value} />;
  return field === 'geometry' && value ? (
    <PlotShape geometry={value as PlotGeometry} size={96} />
  ) : (
    <Text style={{ flexShrink: 1 }}>{sayValue(field, value, names)}</Text>
  );
}
