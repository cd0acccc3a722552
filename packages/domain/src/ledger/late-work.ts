import { exceptions } from '../base/exceptions/records.ts';
import { users } from '../base/organizations/records.ts';
import type { Context } from '../engine/command.ts';
import { changes, type Follower } from '../engine/follower.ts';
import type { Row } from '../engine/record-type.ts';
import { replaceIds } from '../engine/redirect.ts';
import { isSameValue } from '../values/equality.ts';
import { idFromName } from '../values/ids.ts';
import { lotAliases, lots, purchases, reassignments } from './records.ts';

/** Work that a device did with its stand-in for a scanned lot goes to the lot itself, whose label is on the goods. */
export const followAliases: Follower = {
  redirect(data, view, command) {
    const made = new Set(command.makes?.(data));
    return replaceIds(data, ['lot_id', 'lot_ids'], (id) =>
      made.has(id) || view.get(lots, id) ? id : (view.get(lotAliases, id)?.lot_id ?? id),
    );
  },
};

const exceptionIdOf = (changeId: string): string => idFromName(`${changeId} worked_after_move`);

/**
 * The reassignments of the actor that their device had not heard of. A token with rights of its own has none.
 */
export function unheardMoves(
  context: Context,
  rights: 'facility_ids' | 'section_ids',
): Row<typeof reassignments>[] {
  const user = context.get(users, context.actor.user_id);
  if (!user || !isSameValue(user[rights], context.actor[rights])) return [];
  return context.where(reassignments, 'user_id', user.id).filter((move) => !context.heardOf(move));
}

/** Tells a manager, once for each change, of work that was done where its user no longer works. */
export function noteLateWork(context: Context, details: { facility_id?: string }): void {
  const id = exceptionIdOf(context.changeId);
  if (context.get(exceptions, id)) return;
  const agent_id = context.actor.user_id ?? '';
  context.insert(exceptions, {
    id,
    kind: 'worked_after_move',
    change_id: context.changeId,
    details: { agent_id, ...details },
  });
}

/** A device that had not heard of its user's move has already bought or moved the goods. That stands, with an exception. */
export const followReassignments: Follower = {
  excuses(facilityId, context) {
    const workedThere = unheardMoves(context, 'facility_ids').some(
      ({ facility_ids }) => facility_ids.length === 0 || facility_ids.includes(facilityId),
    );
    if (workedThere) noteLateWork(context, { facility_id: facilityId });
    return workedThere;
  },
  follow(written, context) {
    for (const write of written.of(users)) {
      if (!write.before || !changes(write, 'facility_ids', 'section_ids')) continue;
      const { id: user_id, facility_ids, section_ids } = write.before;
      context.insert(reassignments, { user_id, facility_ids, section_ids });
    }
    for (const { before, after } of written.of(exceptions)) {
      if (before || after.kind !== 'worked_after_move') continue;
      const bought = written.of(purchases)[0]?.after;
      context.update(exceptions, after.id, {
        purchase_id: bought?.id,
        producer_id: bought?.producer_id,
        lot_id: written.of(lots)[0]?.after.id,
      });
    }
  },
};
