import { z } from 'zod';
import { column, open, optional } from '../engine/column.ts';
import { defineRecord } from '../engine/record-type.ts';
import { ROLES } from '../engine/roles.ts';

/** Where in a change's data a note stands. */
export const sentNote = z.strictObject({ change_id: z.guid(), field: z.string(), key: z.string() });
export type SentNote = z.output<typeof sentNote>;

/** A withdrawal of consent, under the id of the producer or the person. An auditing body with findings on them gets a row too. */
export const erasures = defineRecord({
  name: 'erasures',
  columns: {
    owner_org_id: open(column.id),
    actor_id: open(optional(column.id)),
    /** Of the member code that was erased, so that an old file cannot bring the person back. */
    code_digest: open(optional(column.id)),
    /** The notes in other changes that named them. The devices that sent those still have them, and blank them. */
    sent_notes: open(optional(column.json(z.array(sentNote)))),
  },
  readers: ROLES,
});
