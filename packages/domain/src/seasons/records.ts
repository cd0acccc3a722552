import { ROLES } from '../organizations/roles.ts';
import { column } from '../records/column.ts';
import { defineRecord, type Row } from '../records/record-type.ts';

/** A named range of days, both ends included. An organization's seasons never overlap. */
export const seasons = defineRecord({
  name: 'seasons',
  columns: { name: column.text, starts: column.day, ends: column.day },
  readers: ROLES,
});
export type Season = Row<typeof seasons>;
