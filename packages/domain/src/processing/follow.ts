import { exceptions } from '../base/exceptions/records.ts';
import type { Books } from '../engine/command.ts';
import { booksOf, changes, storeVerdict, type Follower } from '../engine/follower.ts';
import { holdsOf } from '../ledger/claimed.ts';
import { lots, processes, processTypes, type Process } from '../ledger/records.ts';
import { isExpectedYield, rangeOf } from './transform.ts';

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

/** An unusual yield is judged anew when the range of its kind of process is put right. */
export const followYieldRanges: Follower = {
  follow(written, context) {
    for (const write of written.of(processTypes)) {
      const { before, after: type } = write;
      if (!before || !changes(write, 'name', 'min_yield', 'max_yield')) continue;
      for (const exception of context.where(exceptions, 'kind', 'yield_out_of_range')) {
        // Exceptions that the first release stored have only the process type's name, and the yield in
        // percent.
        const { process_type_id, process, input_g = 100_000, ...stated } = exception.details;
        const output_g = stated.output_g ?? Math.round(Number(stated.yield) * 1000);
        if (process_type_id ? process_type_id !== type.id : process !== before.name) continue;
        const isAnswered = exception.state === 'resolved' && (!exception.cause_gone || exception.resolution);
        if (isAnswered || context.get(lots, exception.lot_id)?.state === 'reversed') continue;
        const cause_gone = isExpectedYield(type, Number(input_g), Number(output_g));
        const details = { ...exception.details, ...rangeOf(type) };
        storeVerdict(context, exceptions, exception, {
          details,
          cause_gone,
          state: cause_gone ? 'resolved' : 'open',
        });
      }
    }
  },
};
