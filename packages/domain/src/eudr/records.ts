import { z } from 'zod';
import { column, open, optional, personal, withDefault } from '../engine/column.ts';
import { defineRecord } from '../engine/record-type.ts';
import { FIELD_ROLES } from '../engine/roles.ts';
import { boundaryColumn } from '../farms/plots/records.ts';
import { msg } from '../values/text.ts';

/** A manager's decision on a plot. It holds while the boundary is the same and no more is found than was seen. */
export const overrules = defineRecord({
  name: 'overrules',
  columns: {
    plot_id: open(column.id),
    /** A supplier's plot has none. */
    producer_id: open(optional(column.id)),
    result: open(column.oneOf(['clear', 'loss'])),
    reason: personal(column.text, msg('Reason')),
    photo_keys: personal(withDefault(column.json(z.array(z.string())), [])),
    geometry: personal(boundaryColumn),
    area_ha: open(column.real),
    loss_ha: open(column.real),
    protected_ha: open(column.real),
    actor_id: open(optional(column.id)),
  },
  readers: FIELD_ROLES,
  indexes: ['plot_id', 'producer_id'],
});
