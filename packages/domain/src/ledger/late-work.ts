import { exceptions } from '../base/exceptions/records.ts';
import { users } from '../base/organizations/records.ts';
import { changes, type Follower } from '../engine/follower.ts';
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

/** A device that had not heard of its user's move has already bought or moved the goods. That stands, with an exception. */
export const followReassignments: Follower = {
  excuses(facilityId, context) {
    const user = context.get(users, context.actor.user_id);
    // A token has facilities of its own, which its maker's moves say nothing about.
    if (!user || !isSameValue(user.facility_ids, context.actor.facility_ids)) return false;
    const workedThere = context
      .where(reassignments, 'user_id', user.id)
      .filter((move) => !context.heardOf(move))
      .some(({ facility_ids }) => facility_ids.length === 0 || facility_ids.includes(facilityId));
    const id = exceptionIdOf(context.changeId);
    if (workedThere && !context.get(exceptions, id)) {
      const details = { agent_id: user.id, facility_id: facilityId };
      context.insert(exceptions, { id, kind: 'worked_after_move', change_id: context.changeId, details });
    }
    return workedThere;
  },
  follow(written, context) {
    for (const write of written.of(users)) {
      if (write.before && changes(write, 'facility_ids'))
        context.insert(reassignments, { user_id: write.after.id, facility_ids: write.before.facility_ids });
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
