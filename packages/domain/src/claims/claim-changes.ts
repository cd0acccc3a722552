import { z } from 'zod';
import { defineCommand, type Books, type Context } from '../engine/command.ts';
import { storeVerdict } from '../engine/follower.ts';
import { input } from '../engine/input.ts';
import { LOT_ROLES } from '../engine/roles.ts';
import { blendClaims, claimedBy, claimKey, NO_CLAIM, type Claimed } from '../ledger/claimed.ts';
import { MAX_INPUTS } from '../ledger/ledger.ts';
import { claimChanges, lots, type Lot } from '../ledger/records.ts';
import { msg } from '../values/text.ts';

/**
 * Tells whoever holds a lot that its claim is no longer `was`. If it changes again before they have dealt
 * with that, they still read the earliest claim.
 */
export function noteClaimChange(books: Books, lot: Lot, was: Claimed, at: string): void {
  if (claimKey(was) === claimKey(lot) || lot.state === 'reversed') return;
  const stored = books.get(claimChanges, lot.id);
  const change = { was: claimedBy(was), at, state: 'open' } as const;
  if (!stored) books.insert(claimChanges, { ...change, id: lot.id });
  else if (stored.state === 'done') books.update(claimChanges, lot.id, change);
  else
    books.update(claimChanges, lot.id, {
      at,
      state: claimKey(stored.was) === claimKey(lot) ? 'done' : 'open',
    });
}

/** A device that had not heard of a change has labelled what it made from those goods with their old claim. */
export function noteStaleLabel(context: Context, made: Lot): void {
  const unheard = made.sources.map(({ lot_id, disclose }) => {
    const change = disclose ? undefined : context.get(claimChanges, lot_id);
    return change?.state === 'open' && !context.hadPulled(change) ? change.was : undefined;
  });
  if (!unheard.some(Boolean)) return;
  const shown = made.sources.map(({ lot_id, mass_g }, index) => ({
    ...claimedBy(unheard[index] ?? context.get(lots, lot_id) ?? NO_CLAIM),
    mass_g: mass_g * (made.counted_shares[lot_id] ?? 1),
  }));
  noteClaimChange(context, made, blendClaims(shown.filter(({ mass_g }) => mass_g > 0)), context.now);
}

export const noteRelabelled = defineCommand({
  type: 'lot.note_relabelled',
  label: msg('Labels put right'),
  summary: 'Says that the labels and papers of lots whose claim changed have been put right.',
  schema: z.strictObject({ lot_ids: z.array(input.id).min(1).max(MAX_INPUTS) }),
  roles: LOT_ROLES,
  module: 'traceability',
  reads: ({ lot_ids }, view) => lot_ids.forEach((id) => [view.get(lots, id), view.get(claimChanges, id)]),
  decide({ lot_ids }, context) {
    for (const id of lot_ids) {
      const { facility_id, to_facility } = context.need(lots, id, 'lot_ids');
      if (!to_facility || !context.actor.facility_ids.includes(to_facility)) context.workAt(facility_id, id);
      const change = context.get(claimChanges, id);
      // A claim that has changed again meanwhile needs yet another label.
      if (change && context.knew(change)) storeVerdict(context, claimChanges, change, { state: 'done' });
    }
  },
});
