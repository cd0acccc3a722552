import { z } from 'zod';
import { defineCommand, type Context } from '../commands/command.ts';
import { input } from '../commands/input.ts';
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

export const resolveException = defineCommand({
  type: 'exception.resolve',
  summary: 'Records what a manager did about an exception.',
  schema: z.strictObject({ exception_id: input.id, resolution: input.note }),
  roles: ['ims_manager'],
  reads: ({ exception_id }, view) => void view.get(exceptions, exception_id),
  decide({ exception_id, resolution }, context) {
    context.need(exceptions, exception_id, 'exception_id');
    context.update(exceptions, exception_id, { state: 'resolved', resolution });
  },
});
