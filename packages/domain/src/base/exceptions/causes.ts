import { z } from 'zod';
import { defineCommand, type Books, type Context } from '../../engine/command.ts';
import { storeVerdict } from '../../engine/follower.ts';
import { input } from '../../engine/input.ts';
import { idFromName } from '../../values/ids.ts';
import { openException, type ExceptionSubject } from './open.ts';
import { exceptions, type Exception, type ExceptionKind } from './records.ts';

/** Something that holds now, and that a manager must look at. */
export interface Cause {
  kind: ExceptionKind;
  details: Exception['details'];
  /** Whether it is worse than what a manager resolved, so that they must look again. */
  isWorseThan?: (resolved: Exception['details']) => boolean;
}

/** For an exception whose cause is gone. One that a manager resolved keeps their words. */
export function closeException(books: Books, exception: Exception): void {
  storeVerdict(books, exceptions, exception, { state: 'resolved', cause_gone: true });
}

/**
 * Keeps the open exception about an amount up to date, and closes it at zero. A new one is opened only if
 * `isNews`.
 */
export function reportAmount(
  context: Context,
  open: Exception | undefined,
  { kind, details, ...subject }: Pick<Cause, 'kind' | 'details'> & ExceptionSubject,
  { amount, isNews }: { amount: string; isNews: boolean },
): void {
  const isZero = Number(amount) === 0;
  if (open && isZero) closeException(context, open);
  else if (open) storeVerdict(context, exceptions, open, { details });
  else if (isNews && !isZero) openException(context, kind, subject, details);
}

/** A purchase can lack the certificates of several standards, and has an exception for each. */
const keyOf = ({ kind, details }: Pick<Cause, 'kind' | 'details'>): string =>
  `${kind} ${details.standard_id ?? ''}`;

/** Makes a purchase's exceptions of these kinds agree with the causes that hold now. */
export function followCauses(
  books: Books,
  change_id: string,
  subject: ExceptionSubject & { purchase_id: string },
  stored: readonly Exception[],
  causes: readonly Cause[],
): void {
  const unexplained = new Set(stored);
  for (const { isWorseThan, ...cause } of causes) {
    const id = idFromName(`${subject.purchase_id} ${keyOf(cause)}`);
    const exception =
      stored.find((each) => each.id === id) ?? stored.find((each) => keyOf(each) === keyOf(cause));
    if (!exception) {
      books.insert(exceptions, { id, change_id, ...subject, ...cause });
      continue;
    }
    unexplained.delete(exception);
    const isReopened =
      exception.cause_gone || (exception.state === 'resolved' && isWorseThan?.(exception.details));
    if (isReopened)
      books.update(exceptions, exception.id, {
        ...subject,
        ...cause,
        state: 'open',
        cause_gone: false,
        resolution: null,
      });
    // An erasure empties the details, and they stay empty.
    else if (exception.state === 'open' && Object.keys(exception.details).length > 0)
      storeVerdict(books, exceptions, exception, { ...subject, ...cause });
  }
  for (const exception of unexplained) closeException(books, exception);
}

/** Sent by the server alone, for causes that end with time or outside the records. */
export const closeExceptions = defineCommand({
  type: 'exception.close',
  summary: 'Closes exceptions whose cause is gone.',
  schema: z.strictObject({ ids: z.array(input.id) }),
  roles: ['admin'],
  reads: ({ ids }, view) => ids.forEach((id) => view.get(exceptions, id)),
  decide: ({ ids }, context) => ids.forEach((id) => closeException(context, context.need(exceptions, id))),
});
