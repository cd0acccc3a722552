import type { Context } from '../../engine/command.ts';
import { exceptions, type Exception, type ExceptionKind } from './records.ts';

export type ExceptionSubject = Partial<Pick<Exception, 'producer_id' | 'purchase_id' | 'lot_id'>>;

export function openException(
  context: Context,
  kind: ExceptionKind,
  subject: ExceptionSubject,
  details: Exception['details'] = {},
): void {
  context.insert(exceptions, { kind, change_id: context.changeId, ...subject, details });
}
