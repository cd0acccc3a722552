import type { CustomField, CustomHost } from '@trace/domain/base/custom-fields/records';
import type { RowReader } from '../sheets/row-reader.ts';
import type { Field } from '../sheets/sheet.ts';
import type { Held } from './importer.ts';
import { finder } from './names.ts';

export const customFieldsOf = (held: Held, host: CustomHost): CustomField[] =>
  held.custom_fields.filter(({ applies_to }) => applies_to === host);

/** A label that one of the product's own fields has gets a prefix, so that an export's two columns stay apart. */
export const customColumns = (held: Held, host: CustomHost, own: readonly Field[]): Field[] =>
  customFieldsOf(held, host).map(({ key, label }) => ({
    key: `custom.${key}`,
    label: own.some((field) => field.label.toLowerCase() === label.toLowerCase()) ? `Custom ${label}` : label,
    names: key,
  }));

function valueOf(
  read: RowReader,
  { key, kind, choices }: CustomField,
): string | number | boolean | undefined {
  const column = `custom.${key}`;
  if (kind === 'number') return read.number(column);
  if (kind === 'date') return read.day(column);
  if (kind === 'yes_no') return read.yesNo(column);
  const text = read.text(column);
  if (kind === 'text' || !text) return text;
  return finder(choices, String)(text) ?? read.blame(column, 'cell_not_understood');
}

export function readCustom(read: RowReader, fields: readonly CustomField[]): object | undefined {
  const values = fields
    .map((field) => [field.key, valueOf(read, field)])
    .filter(([, value]) => value !== undefined);
  return values.length > 0 ? Object.fromEntries(values) : undefined;
}
