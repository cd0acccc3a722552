import type { Books } from '../engine/command.ts';
import { booksOf, changes, storeVerdict, type Follower } from '../engine/follower.ts';
import { holdsOf } from '../ledger/claimed.ts';
import { lots, processes, type Process } from '../ledger/records.ts';

function settleHolds(books: Books, process: Process): void {
  const inside =
    process.state === 'open' ? process.draws.flatMap(({ lot_id }) => books.get(lots, lot_id) ?? []) : [];
  storeVerdict(books, processes, process, { hold_ids: holdsOf(inside) });
}

/** Goods in an open process are in no lot's stock, so the process itself is held with them. */
export const followProcessHolds: Follower = {
  follow(written, context) {
    for (const { after } of written.of(processes)) settleHolds(context, after);
    const holders = new Set(
      written
        .of(lots)
        .filter((write) => write.before && changes(write, 'hold_ids'))
        .map(({ after }) => after.org_id),
    );
    if (written.revisited(lots).length > 0) holders.add(context.orgId);
    for (const org_id of holders) {
      const books = booksOf(context, { org_id });
      for (const process of books.where(processes, 'state', 'open')) settleHolds(books, process);
    }
  },
};
