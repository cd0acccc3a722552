import type { Context } from '../../engine/command.ts';
import { input } from '../../engine/input.ts';
import { classed } from '../../engine/personal-fields.ts';
import { plainCommands } from '../../engine/plain.ts';
import { inputsOf } from '../../engine/record-type.ts';
import { refuse } from '../../engine/refusals.ts';
import { msg } from '../../values/text.ts';
import { periodWithKey, seasonOn, type Period } from './periods.ts';
import { seasons } from './records.ts';

export const seasonCommands = plainCommands({
  noun: 'season',
  labels: { create: msg('New season'), update: msg('Season edited'), archive: msg('Season archived') },
  record: seasons,
  roles: ['admin'],
  fields: inputsOf(seasons),
  reads: (_, view) => view.all(seasons),
  settle(fields, context) {
    if (fields.ends < fields.starts) refuse('ends_before_start', { field: 'ends' });
    const overlapped = context
      .all(seasons)
      .find(
        ({ id, deleted_at, starts, ends }) =>
          id !== fields.id && !deleted_at && starts <= fields.ends && fields.starts <= ends,
      );
    if (overlapped) refuse('season_overlaps', { field: 'starts', name: overlapped.name });
    return fields;
  },
});

export const seasonInput = classed(input.code.toLowerCase(), 'open')
  .nullish()
  .describe("A season's id, or a calendar year. The current season by default.");

export function needSeason(context: Context, key: string | null | undefined): Period {
  if (!key) return seasonOn(context.all(seasons), context.today);
  return periodWithKey(context.all(seasons), key) ?? refuse('not_found', { id: key, field: 'season_id' });
}
