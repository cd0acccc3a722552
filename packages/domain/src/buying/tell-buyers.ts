import { exceptions } from '../base/exceptions/records.ts';
import { partners } from '../base/organizations/records.ts';
import type { Context } from '../engine/command.ts';
import { booksOf, type Follower } from '../engine/follower.ts';
import { reworks, type Lot } from '../ledger/records.ts';
import { lotsOfStep, lotsToRework } from '../ledger/reworks.ts';
import { idFromName } from '../values/ids.ts';

function tellHolders(context: Context, reached: readonly Lot[], occasionId: string): void {
  for (const lot of reached) {
    if (lot.made_by !== 'receipt' || lot.org_id === context.orgId) continue;
    // A rework may reach one lot by several paths. The exception's id is the same each time, so the buyer is
    // told once.
    const [buyer, id] = [booksOf(context, lot), idFromName(`${occasionId} ${lot.id} origin`)];
    if (!buyer.get(exceptions, id))
      buyer.insert(exceptions, {
        id,
        kind: 'origin_corrected',
        change_id: context.changeId,
        lot_id: lot.id,
        details: {},
      });
  }
}

/** Whoever has received some of a purchase's lot learns that what they were told of its origin has changed. */
export function tellBuyers(context: Context, lotId: string): void {
  if (context.all(partners).some(({ is_buyer }) => is_buyer))
    tellHolders(context, lotsToRework(context, 'origin', [lotId]), context.changeId);
}

/** Takes the steps of a rework that `tellBuyers` has opened. */
export const followOrigins: Follower = {
  follow(written, context) {
    for (const id of written.revisited(reworks))
      tellHolders(context, lotsOfStep(written, context, 'origin'), id);
  },
};
