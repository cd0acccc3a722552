import { column, open } from '../../engine/column.ts';
import { input } from '../../engine/input.ts';
import { defineRecord, type Row } from '../../engine/record-type.ts';
import { ROLES } from '../../engine/roles.ts';
import { msg } from '../../values/text.ts';

/** A named range of days, both ends included. An organization's seasons never overlap. */
export const seasons = defineRecord({
  name: 'seasons',
  columns: {
    name: open(column.text, msg('Name'), input.name),
    starts: open(column.day, msg('Start'), input.day),
    ends: open(column.day, msg('End'), input.day),
  },
  isEvidence: true,
  readers: ROLES,
});
export type Season = Row<typeof seasons>;
