import { z } from 'zod';
import { partners } from '../base/organizations/records.ts';
import { defineCommand, type Books, type Context, type View } from '../engine/command.ts';
import type { Written } from '../engine/follower.ts';
import { input } from '../engine/input.ts';
import { refuse } from '../engine/refusals.ts';
import { producers } from '../farms/producers/records.ts';
import { walkStretch } from './downstream.ts';
import { lots, purchases, reworks, type Lot, type Rework } from './records.ts';

export type ReworkScope = Pick<Rework, 'cause'> &
  Partial<Pick<Rework, 'commodity_id' | 'from_day' | 'stage' | 'lot_ids'>>;

/** While one of these is open, no claim of the organization may be stated. A price changes none, and nor does telling buyers. */
export const unsettlesClaims = ({ state, cause }: Pick<Rework, 'state' | 'cause'>): boolean =>
  state === 'open' && cause !== 'price' && cause !== 'origin';

export const unsettlingRework = (view: View): Rework | undefined =>
  view.where(reworks, 'state', 'open').find(unsettlesClaims);

/** Has a change wait until the claims that it would pass on are true. */
export function awaitSettledClaims(view: View): void {
  const unsettled = unsettlingRework(view);
  if (unsettled) refuse('claims_in_rework', { id: unsettled.id });
}

/** Every other organization that may hold goods from this one, however many sales later. */
function buyersDownstream(seller: Books): Books[] {
  const reached = new Map([[seller.orgId, seller]]);
  for (const books of reached.values()) {
    for (const { partner_org_id: id, is_buyer } of books.all(partners)) {
      const buyer = is_buyer && !reached.has(id) && seller.otherOrganization(id);
      if (buyer) reached.set(id, buyer);
    }
  }
  return [...reached.values()].slice(1);
}

export function openRework(books: Books, scope: ReworkScope): void {
  const rework = books.insert(reworks, scope);
  if (unsettlesClaims(rework))
    for (const buyer of buyersDownstream(books)) buyer.insert(reworks, { id: rework.id, cause: 'supplier' });
}

/**
 * The producers whose purchases must be judged again now, after a change that bears on the whole
 * organization. For a large organization it opens a rework instead, and returns none.
 */
export function producersToRework(books: Books, scope: ReworkScope): string[] {
  if (!books.isLarge(purchases)) return books.all(purchases).map(({ producer_id }) => producer_id);
  openRework(books, scope);
  return [];
}

type Downstream = Extract<Rework['cause'], 'blend' | 'origin'>;

export const goesDownstream = (cause: Rework['cause']): cause is Downstream =>
  cause === 'blend' || cause === 'origin';

/**
 * These lots and all that contain any of them. If those are too many, as under a silo that is never emptied,
 * it leaves them to a rework and returns none.
 */
export function lotsToRework(books: Books, cause: Downstream, lotIds: readonly string[]): Lot[] {
  const stretch = walkStretch(books, lotIds);
  if (!stretch.isLong) return stretch.lots;
  const opened = books.where(reworks, 'state', 'open').find((rework) => rework.cause === cause);
  if (opened) books.update(reworks, opened.id, { lot_ids: [...new Set([...opened.lot_ids, ...lotIds])] });
  else openRework(books, { cause, lot_ids: [...lotIds] });
  return [];
}

/** The lots to handle in this step of a rework that goes downstream. The rework moves on past them. */
export function lotsOfStep(written: Written, context: Context, cause: Downstream): Lot[] {
  return written.revisited(reworks).flatMap((id) => {
    const rework = context.need(reworks, id);
    if (rework.cause !== cause) return [];
    const stretch = walkStretch(context, rework.lot_ids);
    context.update(reworks, id, { lot_ids: stretch.rest });
    return stretch.lots;
  });
}

/** Sent by the server alone. */
export const stepRework = defineCommand({
  type: 'rework.step',
  summary: 'Works out the verdicts of some producers or lots again. A step without any ends its stage.',
  schema: z.strictObject({ id: input.id, base_version: z.int(), ids: z.array(input.id) }),
  roles: ['admin'],
  reads: ({ id }, view) => void view.get(reworks, id),
  decide({ id, base_version, ids }, context) {
    const { version, stage, cause, lot_ids } = context.need(reworks, id, 'id');
    // Another server has taken this step.
    if (version !== base_version) return;
    if (lot_ids.length > 0) return context.revisit(reworks, id);
    for (const each of ids) context.revisit(stage === 'lots' ? lots : producers, each);
    if (ids.length > 0) return void context.update(reworks, id, { last_id: ids.at(-1) });
    // Judging a purchase also judges its lots. Only an upgrade goes through the lots as well, since only new
    // rules can change a lot whose purchases stay the same.
    if (cause === 'upgrade' && stage === 'producers')
      return void context.update(reworks, id, { stage: 'lots', last_id: null });
    for (const books of [context, ...(cause === 'upgrade' ? [] : buyersDownstream(context))]) {
      if (books.get(reworks, id)) books.update(reworks, id, { state: 'done' });
      books.announce(id);
    }
  },
});
