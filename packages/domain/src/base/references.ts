import type { Context } from '../engine/command.ts';
import type { RecordType, Row } from '../engine/record-type.ts';
import { refuse } from '../engine/refusals.ts';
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
