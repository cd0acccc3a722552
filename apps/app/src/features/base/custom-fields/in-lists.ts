import type { CustomField, CustomHost, CustomValues } from '@trace/domain/base/custom-fields/records';
import { customCell } from '@trace/formats/grids/values';
import { sql } from 'kysely';
import type { Facet } from '~/lists/list-definition';
import type { TableColumn } from '~/ui/table';
import { sayValue, useCustomFields } from './fields';

const nameOf = ({ key }: CustomField): string => `custom_${key}`;

const useLiveFields = (host: CustomHost): CustomField[] =>
  useCustomFields(host).filter(({ retired }) => !retired);

export const useCustomFacets = (host: CustomHost): Facet[] =>
  useLiveFields(host).map((field) => ({
    name: nameOf(field),
    label: field.label,
    key: sql`cast(${sql.ref(`${host}.custom`)} ->> ${field.key} as text)`,
    say: (text) => sayValue(field, field.kind === 'yes_no' ? text === '1' : text),
  }));

export const useCustomColumns = (host: CustomHost): TableColumn<{ custom: CustomValues | null }>[] =>
  useLiveFields(host).map((field) => ({
    name: nameOf(field),
    title: field.label,
    width: 130,
    isExtra: true,
    isFigure: field.kind === 'number',
    cell: ({ custom }) =>
      custom?.[field.key] === undefined ? null : sayValue(field, custom[field.key] as CustomValues[string]),
    exported: ({ custom }) => customCell(field, custom),
  }));
