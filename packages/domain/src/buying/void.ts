import { z } from 'zod';
import { closeException } from '../base/exceptions/causes.ts';
import { exceptions } from '../base/exceptions/records.ts';
import { commodities } from '../base/organizations/records.ts';
import { defineCommand, type Context } from '../engine/command.ts';
import { booksOf } from '../engine/follower.ts';
import { input } from '../engine/input.ts';
import { refuse } from '../engine/refusals.ts';
import { post } from '../ledger/ledger.ts';
import { lotEvents, lots, processes, purchases, type Lot } from '../ledger/records.ts';
import { addToOwed, costOf, markPaid } from '../money/account.ts';
import { reverseEntry } from '../money/entries.ts';
import { quantityOf, sum } from '../values/quantity.ts';
import { msg } from '../values/text.ts';
import { bookedWith, needPurchase, noteCorrection, readSpread } from './corrections.ts';
import { purchaseCorrections } from './records.ts';
import { spreadOf } from './reweigh.ts';
import { tellBuyers } from './tell-buyers.ts';

/**
 * Cuts one of the organization's own lots down to the mass that truly went into it. Parts that were split off
 * it count towards that mass.
 */
function cutTo(context: Context, lot: Lot, mass_g: number): void {
  if (lot.org_id !== context.orgId) return;
  const passed_g = sum(context.where(lotEvents, 'lot_id', lot.id), ({ kind, drawn_g }) =>
    kind === 'split' ? drawn_g : 0,
  );
  const qty_g = Math.max(0, quantityOf(context.need(commodities, lot.commodity_id), mass_g) - passed_g);
  if (lot.remaining_g <= qty_g) return;
  const event = {
    kind: 'correction',
    from_facility: lot.facility_id,
    qty_g,
    drawn_g: lot.remaining_g - qty_g,
  } as const;
  post(context, lot.id, event, qty_g === 0 ? { to_facility: null } : {});
}

/**
 * A blend's sources without the voided ones. Their booked weight is added to the first source's `booked_g`,
 * since the blend's first weight is checked against the sum of those.
 */
function sourcesWithout({ sources }: Lot, voided: ReadonlyMap<string, Lot>): Lot['sources'] {
  const gone_g = sum(sources, ({ lot_id, mass_g, booked_g = mass_g }) => (voided.has(lot_id) ? booked_g : 0));
  return sources
    .filter(({ lot_id }) => !voided.has(lot_id))
    .map((source, index) =>
      index === 0 ? { ...source, booked_g: (source.booked_g ?? source.mass_g) + gone_g } : source,
    );
}

/** The goods never existed: they leave the stock, and count for nothing in the blends that they were booked into. */
function takeOutGoods(context: Context, lotId: string): void {
  const { unblended, blends } = spreadOf(context, lotId);
  const inProcess = context
    .where(processes, 'state', 'open')
    .flatMap(({ draws }) => draws.flatMap(({ lot_id }) => unblended.get(lot_id) ?? []));
  if (inProcess[0]) refuse('lot_in_process', { code: inProcess[0].code });

  for (const lot of unblended.values()) if (lot.id !== lotId) cutTo(context, lot, 0);
  for (const blend of blends) {
    const sources = sourcesWithout(blend, unblended);
    const [books, true_g] = [booksOf(context, blend), sum(sources, ({ mass_g }) => mass_g)];
    const beyondReach_g = blend.qty_g - (blend.org_id === context.orgId ? blend.remaining_g : 0);
    // If more has left the blend than truly went into it, the excess was real goods of some kind. The voided
    // source then stays in the blend, with no claim or origin.
    if (beyondReach_g <= quantityOf(books.need(commodities, blend.commodity_id), true_g))
      books.update(lots, blend.id, { sources });
    cutTo(context, blend, true_g);
  }
  // What a buyer already has cannot be taken back. It stays theirs, with no claim and no known origin.
  const { state, facility_id, qty_g, remaining_g } = context.update(lots, lotId, { producer_id: null });
  if (state === 'dispatched') return;
  const event = { kind: 'reverse', from_facility: facility_id, qty_g, drawn_g: remaining_g } as const;
  post(context, lotId, event, { state: 'reversed', to_facility: null });
}

export const voidPurchase = defineCommand({
  type: 'purchase.void',
  writes: [purchaseCorrections],
  label: msg('Purchase voided'),
  summary:
    'Takes back a purchase that never happened, with its goods and the cash booked with it. This is final.',
  schema: z.strictObject({ purchase_id: input.id, reason: input.note }),
  roles: ['ims_manager'],
  module: 'traceability',
  reads: ({ purchase_id }, view) => readSpread(view, purchase_id),
  decide({ purchase_id, reason }, context) {
    const was = needPurchase(context, purchase_id);
    context.workAt(was.facility_id);
    const voided = { deleted_at: context.now, ruling: 'withdraw', paid: false, paid_on: null } as const;
    noteCorrection(context, was, context.update(purchases, purchase_id, voided), ['deleted_at'], reason);

    addToOwed(context, was.producer_id, was.currency, costOf(was).neg());
    for (const entry of bookedWith(context, was)) reverseEntry(context, entry, reason);
    markPaid(context, was.producer_id, was.currency);

    takeOutGoods(context, was.lot_id);
    for (const exception of context.where(exceptions, 'purchase_id', purchase_id))
      closeException(context, exception);
    tellBuyers(context, was.lot_id);
  },
});
