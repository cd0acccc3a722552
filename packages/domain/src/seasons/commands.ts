import { z } from 'zod';
import { input } from '../commands/input.ts';
import { plainCommands } from '../commands/plain.ts';
import { refuse } from '../refusals.ts';
import { seasons } from './records.ts';

export const seasonCommands = plainCommands({
  noun: 'season',
  record: seasons,
  roles: ['admin'],
  fields: z.object({ name: input.name, starts: input.day, ends: input.day }),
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
