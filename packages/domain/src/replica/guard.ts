import type { Context } from '../engine/command.ts';
import type { Follower } from '../engine/follower.ts';
import { overlaps } from '../engine/part.ts';
import type { AnyRow } from '../engine/record-type.ts';
import { refuse } from '../engine/refusals.ts';
import { producers } from '../farms/producers/records.ts';
import { noteLateWork, unheardMoves } from '../ledger/late-work.ts';
import { homesOf } from './placements.ts';

/** The sections that the actor had until a move of which their device had not heard. None means all. */
const formerSections = (context: Context): (readonly string[])[] =>
  unheardMoves(context, 'section_ids').map(({ section_ids }) => section_ids);

function wasInReach(context: Context, homes: readonly string[], row?: AnyRow): boolean {
  const isMovedSince = (row?.moved_step ?? 0) > (context.seenStep ?? Infinity);
  const had = isMovedSince ? [...homes, ...(row?.former_homes ?? [])] : homes;
  return (
    overlaps(had, context.actor.section_ids ?? []) ||
    formerSections(context).some((former) => former.length === 0 || overlaps(had, former))
  );
}

/**
 * Whether a member has left the actor's reach by being merged into another section's record. The record that
 * was kept has not moved, so its own homes do not show that.
 */
function wasMergedAway(context: Context, row: AnyRow | undefined): boolean {
  const producerId = (row?.producer_id ?? row?.id) as string | undefined;
  return context
    .where(producers, 'merged_into', producerId)
    .some((merged) => wasInReach(context, [], merged));
}

/** Work from before a move, be it the officer's or the member's, has been done. It stands, and a manager is told. */
function admit(context: Context, homes: readonly string[], row?: AnyRow): void {
  const { section_ids = [], user_id } = context.actor;
  if (overlaps(homes, [...section_ids, context.orgId, user_id ?? ''])) return;
  if (!wasInReach(context, homes, row) && !wasMergedAway(context, row)) refuse('section_not_allowed');
  noteLateWork(context, {});
}

/** Keeps the commands of someone who was given sections to the rows of those. */
export const guardSections: Follower = {
  admitRow: (record, row, context) => admit(context, homesOf(record, row, context), row),
  admitSection: (sectionId, context) => admit(context, [sectionId]),
};
