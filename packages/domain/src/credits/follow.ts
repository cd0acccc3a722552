import { commodities } from '../base/organizations/records.ts';
import type { Books, Context } from '../engine/command.ts';
import { booksOf, changes, type Follower, type Written } from '../engine/follower.ts';
import { supplierPlots } from '../exchange/records.ts';
import { producers } from '../farms/producers/records.ts';
import { walkDownstream } from '../ledger/downstream.ts';
import { lotEvents, lots, purchases, reworks, shipments, type Lot } from '../ledger/records.ts';
import { unsettlesClaims, unsettlingRework } from '../ledger/reworks.ts';
import type { Portion } from '../ledger/send.ts';
import { standards } from '../standards/records.ts';
import { inOrder } from './balance.ts';
import { bookGoods, openBooks, refreshEntry, saleOf } from './entries.ts';
import { creditEntries, keepsCredits, type CreditEntry } from './records.ts';
import { restateSale, settleAllSales, settleOwnEntries } from './sales.ts';
import { lackingIn } from './shortfalls.ts';

/** The columns of a lot that its entries rest on. Any event changes what remains of it. */
const LOT_FACTS = [
  'claims',
  'held_claim',
  'ingredient_share',
  'commodity_id',
  'remaining_g',
  'state',
] as const;

/** The lots whose goods may have been grown elsewhere than was thought, with all that was made from them. */
function retracedLots(written: Written, context: Context): Lot[] {
  const moved = written.of(producers).filter((write) => write.before && changes(write, 'country'));
  const starts = [
    ...moved
      .flatMap(({ after }) => context.where(purchases, 'producer_id', after.id))
      .map(({ lot_id }) => lot_id),
    ...written.of(supplierPlots).flatMap(({ after }) => after.lot_id ?? []),
  ];
  return starts.length > 0 ? walkDownstream(context, [...new Set(starts)]) : [];
}

/** One change's work on the accounts of every organization that it reaches. */
class Posting {
  readonly #context: Context;
  /** The organizations whose sales must be given their credits again. */
  readonly unsettled = new Map<string, Books>();
  readonly #seen = new Map<string, Lot>();

  readonly #newIds: ReadonlySet<string>;
  readonly #isReworking: boolean;

  /** `newIds` are the entries that this change has made. Their claims have been stated already. */
  constructor(context: Context, newIds: ReadonlySet<string>, isReworking: boolean) {
    this.#newIds = newIds;
    this.#context = context;
    this.#isReworking = isReworking;
  }

  /**
   * Settling reads every entry of the accounts, which is too much for each step of a rework. Nothing can be sold
   * until the rework ends, so its last step settles them once.
   */
  canWait(books: Books): boolean {
    return this.#isReworking && unsettlingRework(books) !== undefined;
  }

  booksKeptBy(row: { org_id: string }): Books | undefined {
    const books = booksOf(this.#context, row);
    return keepsCredits(books) ? books : undefined;
  }

  refresh(books: Books, entries: readonly CreditEntry[], isRetraced = false): void {
    for (const entry of entries) {
      const fresh = refreshEntry(books, entry, isRetraced);
      if (fresh !== entry) this.unsettled.set(books.orgId, books);
    }
  }

  /** Follows the lots that have changed since the last call. Their sales are stated once the accounts are settled. */
  followLots(changed: readonly Lot[], isRetraced = false): (() => void)[] {
    return changed.flatMap((lot) => {
      const books = isRetraced || this.#seen.get(lot.id) !== lot ? this.booksKeptBy(lot) : undefined;
      if (!books) return [];
      this.#seen.set(lot.id, lot);
      this.refresh(books, books.where(creditEntries, 'lot_id', lot.id), isRetraced);
      return () => {
        const sale = saleOf(books, lot.id);
        if (!sale || this.#newIds.has(sale.id)) return;
        // Until the accounts are settled, a sale may only seem to lack credits.
        if (lackingIn(sale).length === 0 || !this.canWait(books)) restateSale(this.#context, books, sale);
      };
    });
  }
}

/** Settles the accounts that waited for a rework, and gives the lots of the sales that it could not state. */
function endRework(posting: Posting, books: Books): Lot[] {
  if (posting.canWait(books)) return [];
  posting.unsettled.set(books.orgId, books);
  return books
    .all(creditEntries)
    .flatMap((entry) => (lackingIn(entry).length > 0 && books.get(lots, entry.lot_id)) || []);
}

/** Books a change's own goods, and gives whether the accounts were open before it. */
function bookOwnGoods(written: Written, context: Context): boolean {
  const isOwn = ({ after }: { after: { org_id: string } }): boolean => after.org_id === context.orgId;
  const events = written
    .of(lotEvents)
    .filter((write) => isOwn(write) && !write.before)
    .map(({ after }) => after);
  const wasOpen = keepsCredits(context);
  if (!wasOpen && !events.some(({ sold_as }) => sold_as)) return false;
  if (!wasOpen)
    openBooks(
      context,
      events.filter(({ kind }) => kind === 'dispatch'),
    );
  bookGoods(context, written.of(lots).filter(isOwn), events);
  return wasOpen;
}

/** Keeps the credit accounts true to the goods, and each sale's claim true to its credits, down to the last buyer. */
export const followCredits: Follower = {
  reads(_type, data, view) {
    if (!keepsCredits(view)) return;
    view.all(standards);
    const { lot_id, new_lot_id } = data as Partial<Portion>;
    for (const id of [lot_id, new_lot_id]) view.where(creditEntries, 'lot_id', id);
  },
  follow(written, context) {
    const wasOpen = written.of(lots).length === 0 || bookOwnGoods(written, context);

    const entered = written.of(creditEntries);
    if (entered.length > 0) settleOwnEntries(context, entered, wasOpen);

    const stepped = written.of(reworks).filter(({ before }) => before && unsettlesClaims(before));
    const posting = new Posting(
      context,
      new Set(entered.flatMap(({ before, after }) => (before ? [] : after.id))),
      stepped.length > 0,
    );
    const unstated = stepped.flatMap(({ after }) => {
      const books = after.state === 'done' && posting.booksKeptBy(after);
      return books ? endRework(posting, books) : [];
    });
    const recoded = written
      .of(commodities)
      .filter((write) => (write.before ? changes(write, 'hs_code') : write.after.hs_code));
    const reruled = written
      .of(standards)
      .filter((write) => write.after.custody === 'mass_balance' && changes(write, 'state'));
    for (const { after } of [...recoded, ...reruled]) {
      const books = posting.booksKeptBy(after);
      if (!books) continue;
      // A code decides only which credits cover which goods. A standard also decides what each entry holds.
      if ('custody' in after) posting.refresh(books, inOrder(books.all(creditEntries)));
      posting.unsettled.set(books.orgId, books);
    }
    const revisited = written.revisited(lots).flatMap((id) => context.get(lots, id) ?? []);
    if (revisited.length > 0 && keepsCredits(context)) posting.unsettled.set(context.orgId, context);
    const reweighed = written
      .of(purchases)
      .filter(({ before }) => before)
      .flatMap(({ after }) => booksOf(context, after).get(lots, after.lot_id) ?? []);
    // A buyer who turns goods away is no longer concerned by the credits that they lack.
    const refused = written
      .of(shipments)
      .filter((write) => write.after.direction === 'out' && write.before && changes(write, 'state'))
      .filter(({ before, after }) => [before?.state, after.state].includes('refused'))
      .flatMap(({ after }) => booksOf(context, after).get(lots, after.lot_id) ?? []);
    let restate = [
      ...posting.followLots(retracedLots(written, context), true),
      ...posting.followLots([...revisited, ...reweighed, ...refused, ...unstated]),
    ];
    // A sale that loses credits lowers what its buyer earned, and so on. Goods only flow forwards, so this ends.
    for (;;) {
      const changed = written.of(lots).filter((write) => write.before && changes(write, ...LOT_FACTS));
      restate.push(...posting.followLots(changed.map(({ after }) => after)));
      if (restate.length === 0 && posting.unsettled.size === 0) return;
      for (const books of posting.unsettled.values())
        if (!posting.canWait(books)) settleAllSales(context, books);
      posting.unsettled.clear();
      for (const step of restate) step();
      restate = [];
    }
  },
};
