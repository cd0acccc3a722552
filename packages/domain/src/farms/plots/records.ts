import { z } from 'zod';
import { customColumn } from '../../base/custom-fields/records.ts';
import { column, erasedTo, open, optional, personal, withDefault } from '../../engine/column.ts';
import { input } from '../../engine/input.ts';
import { defineRecord, type Row } from '../../engine/record-type.ts';
import { FIELD_ROLES } from '../../engine/roles.ts';
import { photoKeySchema } from '../../values/photo-key.ts';
import { msg } from '../../values/text.ts';
import { geometrySchema } from './geometry.ts';
import { looseGeometry } from './tidy.ts';

/** An erased boundary has no parts. */
export const boundaryColumn = erasedTo(column.json(geometrySchema), {
  type: 'MultiPolygon',
  coordinates: [],
});

export const plots = defineRecord({
  name: 'plots',
  columns: {
    producer_id: open(column.id, msg('Producer'), input.id),
    commodity_id: open(column.id, msg('Commodity'), input.id),
    /** The plot's own name or number, as on paper or in the file that it came from. */
    ref: personal(optional(column.text), msg('Plot name or number'), input.name.nullish()),
    geometry: personal(boundaryColumn, msg('Boundary'), looseGeometry),
    area_ha: open(
      column.real,
      msg('Area'),
      z.number().positive().nullish().describe('For a point. A polygon is measured.'),
    ),
    /** True for a point, whose area was typed and not measured. */
    area_declared: open(column.boolean),
    planting_year: open(optional(column.integer), msg('Planting year'), input.year.nullish()),
    trees: open(optional(column.integer), msg('Trees'), z.int().min(0).max(100_000_000).nullish()),
    photo_key: personal(optional(column.photo), msg('Photo'), photoKeySchema.nullish()),
    west: personal(erasedTo(column.real, 0)),
    south: personal(erasedTo(column.real, 0)),
    east: personal(erasedTo(column.real, 0)),
    north: personal(erasedTo(column.real, 0)),
    custom: customColumn,
    /** Archived as never having been the producer's field, so it counts for no purchase. */
    mistake: open(withDefault(column.boolean, false)),
    /** A manager's grounds for calling it a mistake, which a plot with forest loss needs. */
    evidence: personal(optional(column.text), msg('Evidence')),
    photo_keys: personal(withDefault(column.json(z.array(z.string())), [])),
  },
  isEvidence: true,
  readers: FIELD_ROLES,
  indexes: ['producer_id'],
  searchable: ['ref'],
});
export type Plot = Row<typeof plots>;

/** Whether a harvest bought at that instant may have come from the plot. One that is no longer farmed counts up to then. */
export const wasFarmedAt = (
  { deleted_at, mistake }: Pick<Plot, 'deleted_at' | 'mistake'>,
  at: string,
): boolean => !deleted_at || (!mistake && at < deleted_at);
