import { customColumn } from '../custom-fields/records.ts';
import { FIELD_ROLES } from '../organizations/roles.ts';
import { column, optional } from '../records/column.ts';
import { defineRecord, type Row } from '../records/record-type.ts';
import { geometrySchema } from './geometry.ts';

export const plots = defineRecord({
  name: 'plots',
  columns: {
    producer_id: column.id,
    commodity_id: column.id,
    /** The plot's own name or number, as on paper or in the file that it came from. */
    ref: optional(column.text),
    geometry: column.json(geometrySchema),
    area_ha: column.real,
    /** True for a point, whose area was typed and not measured. */
    area_declared: column.boolean,
    planting_year: optional(column.integer),
    trees: optional(column.integer),
    photo_key: optional(column.text),
    west: column.real,
    south: column.real,
    east: column.real,
    north: column.real,
    custom: customColumn,
  },
  readers: FIELD_ROLES,
  indexes: ['producer_id'],
  searchable: ['ref'],
});
export type Plot = Row<typeof plots>;
