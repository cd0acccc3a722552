import { z } from 'zod';
import { exceptions } from '../base/exceptions/records.ts';
import { assessHarvest, assessPurchase, type ClaimFacts } from '../claims/assess.ts';
import { claimFactsOf, readHarvests } from '../claims/settle-purchases.ts';
import { defineCommand, type Context } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { refuse, refuseValue } from '../engine/refusals.ts';
import { producers } from '../farms/producers/records.ts';
import { claimKey } from '../ledger/claimed.ts';
import { purchases, type Purchase } from '../ledger/records.ts';
import { msg } from '../values/text.ts';
import { needPurchase, noteCorrection } from './corrections.ts';
import { purchaseCorrections } from './records.ts';

const rulingInput = z.enum(['restore', 'withdraw']);

/** Whether restoring would give the purchase a claim, from a producer who is in good standing again. */
function mayBeRestored(purchase: Purchase, facts: ClaimFacts, today: string): boolean {
  const restored = assessPurchase({ ...purchase, ruling: 'restore' }, facts).verdict;
  const current = assessHarvest(
    { ...facts, certificates: [] },
    { date: today, entry: 'live', arrived_on: null },
  );
  const isHeldAgain =
    current.certified_share > 0 && Object.keys(restored.claims).every((family) => current.claims[family]);
  return restored.certified_share > 0 && isHeldAgain;
}

export const wouldRestoreMore = (purchase: Purchase, facts: ClaimFacts, today: string): boolean =>
  mayBeRestored(purchase, facts, today) &&
  claimKey(assessPurchase({ ...purchase, ruling: 'restore' }, facts).verdict) !==
    claimKey(assessPurchase(purchase, facts).verdict);

function rule(context: Context, was: Purchase, ruling: z.output<typeof rulingInput>, reason: string): void {
  context.workAt(was.facility_id);
  if (was.deleted_at) refuse('purchase_voided');
  if (ruling === 'restore' && !mayBeRestored(was, claimFactsOf(context, was.producer_id), context.today))
    refuse('no_claim_to_restore', { field: 'claim' });
  if (ruling !== was.ruling)
    noteCorrection(context, was, context.update(purchases, was.id, { ruling }), ['ruling'], reason);
}

export const ruleOnClaim = defineCommand({
  type: 'purchase.rule',
  label: msg('Decision on certification'),
  summary:
    "Withdraws a purchase's claim, or restores it by vouching for when it was made. Either undoes the other.",
  schema: z.strictObject({ purchase_id: input.id, claim: rulingInput, reason: input.note }),
  writes: [purchaseCorrections],
  roles: ['ims_manager'],
  module: 'traceability',
  reads: ({ purchase_id }, view) => readHarvests(view, view.get(purchases, purchase_id)?.producer_id),
  decide: ({ purchase_id, claim, reason }, context) =>
    rule(context, context.need(purchases, purchase_id, 'purchase_id'), claim, reason),
});

export const resolveException = defineCommand({
  type: 'exception.resolve',
  label: msg('Exception resolved'),
  summary: 'Records what a manager did about an exception.',
  schema: z.strictObject({
    exception_id: input.id,
    resolution: input.note,
    claim: rulingInput.nullish().describe("Rules on the exception's purchase, as `purchase.rule` does."),
  }),
  writes: [exceptions],
  roles: ['ims_manager'],
  reads: ({ exception_id }, view) => void view.get(exceptions, exception_id),
  decide({ exception_id, resolution, claim }, context) {
    const { purchase_id, details } = context.need(exceptions, exception_id, 'exception_id');
    context.update(exceptions, exception_id, {
      state: 'resolved',
      resolution,
      details: claim ? { ...details, remedy: claim } : details,
    });
    if (claim)
      rule(context, context.get(purchases, purchase_id) ?? refuseValue('claim', 'absent'), claim, resolution);
  },
});

export const resolveExceptions = defineCommand({
  type: 'exception.resolve_many',
  label: msg('Exceptions resolved'),
  summary: 'Records one answer to several exceptions. Those that are already resolved keep theirs.',
  schema: z.strictObject({ exception_ids: z.array(input.id).min(1).max(20_000), resolution: input.note }),
  writes: [exceptions],
  roles: ['ims_manager'],
  reads: ({ exception_ids }, view) => exception_ids.forEach((id) => view.get(exceptions, id)),
  decide({ exception_ids, resolution }, context) {
    for (const id of exception_ids) {
      if (context.need(exceptions, id, 'exception_ids').state === 'open')
        context.update(exceptions, id, { state: 'resolved', resolution });
    }
  },
});

export const reopenException = defineCommand({
  type: 'exception.reopen',
  label: msg('Exception opened again'),
  summary: 'Takes back the answer to an exception whose cause is not gone. A ruling on its purchase stays.',
  schema: z.strictObject({ exception_id: input.id }),
  roles: ['ims_manager'],
  reads: ({ exception_id }, view) => void view.get(exceptions, exception_id),
  decide({ exception_id }, context) {
    const { state, cause_gone, purchase_id } = context.need(exceptions, exception_id, 'exception_id');
    if (state === 'open' || cause_gone) refuse('nothing_corrected');
    context.update(exceptions, exception_id, { state: 'open', resolution: null });
    // The purchase is judged again, since the exception's amounts were not updated while it was resolved.
    const purchase = context.get(purchases, purchase_id);
    if (purchase) context.revisit(producers, purchase.producer_id);
  },
});

export const acceptExcess = defineCommand({
  type: 'purchase.accept_excess',
  label: msg('Excess accepted'),
  summary:
    'Accepts the kilograms by which a purchase is now over its estimate, which gives them their claim.',
  schema: z.strictObject({ purchase_id: input.id, reason: input.note }),
  writes: [purchaseCorrections],
  roles: ['ims_manager'],
  module: 'payments',
  reads: ({ purchase_id }, view) => readHarvests(view, view.get(purchases, purchase_id)?.producer_id),
  decide({ purchase_id, reason }, context) {
    const was = needPurchase(context, purchase_id);
    if (was.over_g === 0) refuse('nothing_corrected');
    const now = context.update(purchases, purchase_id, {
      accepted_g: was.accepted_g + was.over_g,
      excess_accepted: true,
    });
    noteCorrection(context, was, { ...now, over_g: 0 }, ['over_kg'], reason);
    for (const { id, kind } of context.where(exceptions, 'purchase_id', purchase_id))
      if (kind === 'over_estimate') context.update(exceptions, id, { resolution: reason });
  },
});
