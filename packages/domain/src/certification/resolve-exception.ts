import { z } from 'zod';
import { defineCommand, type Context } from '../commands/command.ts';
import { input } from '../commands/input.ts';
import { purchases, type Purchase } from '../lots/records.ts';
import { setPurchaseClaims } from '../lots/rework-claims.ts';
import { refuse } from '../refusals.ts';
import { claimsOf, coveredClaims, lowerClaims, NO_CLAIM, type Claimed } from './claims.ts';
import { certificates, exceptions, standings, type Exception } from './records.ts';

const CLAIM_REMEDIES = ['restore', 'withdraw'] as const;

/** Whether the exception is about a purchase that claims less than its officer saw. */
export const loweredAClaim = ({ kind }: Pick<Exception, 'kind'>): boolean =>
  kind === 'claim_lowered' || kind === 'bought_while_suspended';

/** What the producer held when the purchase was made, as far as they hold it again today. */
function restoredClaims(context: Context, { producer_id, at, date }: Purchase): Claimed {
  const history = context.where(standings, 'producer_id', producer_id);
  const then = history.filter((entry) => entry.created_at <= at && entry.decided_on <= date);
  const covered = (held: Claimed): Claimed =>
    coveredClaims(held, context.all(certificates), [date, context.today]);
  const restored = lowerClaims(covered(claimsOf(then, date)), covered(claimsOf(history, context.today)));
  return restored.certified_share > 0 ? restored : refuse('no_claim_to_restore', { field: 'claim' });
}

export const resolveException = defineCommand({
  type: 'exception.resolve',
  summary: 'Records what a manager did about an exception.',
  schema: z.strictObject({
    exception_id: input.id,
    resolution: input.note,
    claim: z
      .enum(CLAIM_REMEDIES)
      .nullish()
      .describe("Changes the claims of the exception's purchase, and of all that was made from it."),
  }),
  roles: ['ims_manager'],
  reads: ({ exception_id }, view) => void view.get(exceptions, exception_id),
  decide({ exception_id, resolution, claim }, context) {
    const exception = context.need(exceptions, exception_id, 'exception_id');
    context.update(exceptions, exception_id, { state: 'resolved', resolution });
    if (!claim) return;
    const purchase = context.get(purchases, exception.purchase_id);
    if (!purchase || (claim === 'restore' && !loweredAClaim(exception)))
      refuse('field_invalid', { field: 'claim' });
    const earned = claim === 'restore' ? restoredClaims(context, purchase) : NO_CLAIM;
    setPurchaseClaims(context, [{ purchase, earned }]);
    context.update(exceptions, exception_id, { details: { ...exception.details, remedy: claim } });
  },
});
