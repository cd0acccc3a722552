import { z } from 'zod';
import type { Context } from '../engine/command.ts';
import type { RecordType, Row } from '../engine/record-type.ts';
import { refuse } from '../engine/refusals.ts';
import { dayIn } from '../values/calendar.ts';
import { openException, type ExceptionSubject } from './exceptions/open.ts';

/**
 * A record that a change builds on. If it is archived, a device that knew so is refused; for one that could
 * not have known, the deed is already done, so it stands and a manager gets an exception.
 */
export function needLive<R extends RecordType>(
  context: Context,
  record: R,
  id: string,
  field: string,
  subject: ExceptionSubject = {},
): Row<R> {
  const row = context.need(record, id, field);
  if (row.deleted_at) {
    if (context.knew(row)) refuse('archived', { field });
    openException(context, 'archived_meanwhile', subject, { record: record.name, id });
  }
  return row;
}

export const ofArchivedInput = z
  .boolean()
  .optional()
  .describe('For a manager who enters the past: the producer or plot may have been archived since.');

/**
 * Like `needLive`, except that a manager who says that the work is of the past may name a record that was
 * archived on that day or later.
 */
export const needLiveOrPast =
  (isPast: boolean | undefined, day = ''): typeof needLive =>
  (context, record, id, field, subject) => {
    const row = context.need(record, id, field);
    const wasLive = (archivedAt: string): boolean => day <= dayIn(context.org.time_zone, archivedAt);
    return isPast && context.actor.roles.includes('ims_manager') && row.deleted_at && wasLive(row.deleted_at)
      ? row
      : needLive(context, record, id, field, subject);
  };
