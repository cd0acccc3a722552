import { column, open, optional } from '../engine/column.ts';
import { defineRecord } from '../engine/record-type.ts';
import { ROLES } from '../engine/roles.ts';

/** A withdrawal of consent, under the id of the producer or the person. An auditing body with findings on them gets a row too. */
export const erasures = defineRecord({
  name: 'erasures',
  columns: {
    owner_org_id: open(column.id),
    actor_id: open(optional(column.id)),
    /** Of the member code that was erased, so that an old file cannot bring the person back. */
    code_digest: open(optional(column.id)),
  },
  readers: ROLES,
});
