import { commodities } from '../base/organizations/records.ts';
import { noteClaimChange } from '../claims/claim-changes.ts';
import { settleSoldLot } from '../claims/settle-lots.ts';
import type { Books, Context, View } from '../engine/command.ts';
import { changes, storeVerdict, type Write } from '../engine/follower.ts';
import { refuse } from '../engine/refusals.ts';
import { heldClaimOf, type Claimed } from '../ledger/claimed.ts';
import { lots, type Lot } from '../ledger/records.ts';
import { standards } from '../standards/records.ts';
import { isSameValue } from '../values/equality.ts';
import { toKg } from '../values/quantity.ts';
import { balance, inOrder, isEnough, type CreditTerms } from './balance.ts';
import { ingredientIn, refreshEntry } from './entries.ts';
import { bookOf, creditBooks, creditEntries, type CreditEntry, type Pool } from './records.ts';
import { lackingIn, reportShortfall } from './shortfalls.ts';
import { rulingVersions } from './versions.ts';

const termsOf = (view: View): CreditTerms => ({
  forms: view.all(commodities),
  standards: view.all(standards),
});

/** What a sale's buyer is told. Null where that is simply the claim that the goods have. */
function claimSold(view: View, sale: CreditEntry, lot: Lot): Claimed | null {
  const [held, whole_g] = [heldClaimOf(lot), ingredientIn(view, lot, sale.qty_g)];
  const balanced = rulingVersions(view.all(standards));
  const lacking = new Map(lackingIn(sale));
  const sold = Object.entries(sale.amounts).map(([family, wanted_g]): [string, number] => {
    if (lacking.has(family)) return [family, (sale.covered[family] ?? 0) / whole_g];
    if (sale.sold_as) return [family, sale.sold_as.qty_g / sale.qty_g];
    const share = held.claims[family] ?? 0;
    return [family, isEnough(share * whole_g, wanted_g) ? share : wanted_g / whole_g];
  });
  const most = (shares: readonly [string, number][]): number =>
    Math.max(0, ...shares.map(([, share]) => share));
  const own = Object.entries(held.claims);
  // Volume whose credit went to another sale has been sold there under every standard that it had, so it is
  // taken off the other standards too.
  const gone = Math.max(0, most(own.filter(([family]) => balanced.has(family))) - most(sold));
  const others = own
    .filter(([family]) => !balanced.has(family))
    .map(([family, share]): [string, number] => [family, lot.by_product ? share : share - gone]);
  const shares = [...sold, ...others].filter(([, share]) => share > 1e-9);
  const claims = Object.fromEntries(shares);
  const isAsHeld = isSameValue(claims, Object.fromEntries(own.filter(([, share]) => share > 1e-9)));
  return isAsHeld && !sale.sold_as?.qty_g ? null : { claims, certified_share: most(shares) };
}

/** Gives the lot of a sale the claim that its credits cover, and so its shipment and all that is made from it. */
function state(context: Context, books: Books, sale: CreditEntry, isNew: boolean): void {
  const lot = books.get(lots, sale.lot_id);
  if (!lot) return;
  const [held, sold] = [heldClaimOf(lot), claimSold(books, sale, lot)];
  const stated = storeVerdict(books, lots, lot, { ...(sold ?? held), held_claim: sold && held });
  if (stated === lot) return;
  // The holder is told of a changed claim if something printed may now be wrong. Papers printed offline have
  // the claim that the sale asked for, and packs the one that they were made with.
  const overstates =
    lot.pack && Object.entries(lot.claims).some(([family, share]) => share > (stated.claims[family] ?? 0));
  if (!isNew || overstates || lackingIn(sale).length > 0) noteClaimChange(books, stated, lot, context.now);
  settleSoldLot(context, books, stated, isNew);
}

export function restateSale(context: Context, books: Books, sale: CreditEntry, isNew = false): void {
  state(context, books, sale, isNew);
  if (!isNew || lackingIn(sale).length > 0) reportShortfall(context, books, sale);
}

/** The sales that would lack credits, each with what it would get. */
function shortAmong(view: View, entries: readonly CreditEntry[], from?: readonly Pool[]): CreditEntry[] {
  const { covered } = balance(entries, termsOf(view), from);
  return entries
    .map((entry) => ({ ...entry, covered: covered.get(entry.id) ?? {} }))
    .filter((sale) => lackingIn(sale).length > 0);
}

/**
 * Handles a new sale that lacks credits. If it names a standard, it is refused when its sender could have
 * known, and otherwise stands with a shortfall. If it names none, its claim is lowered to what the credits
 * cover.
 */
function admit(context: Context, sale: CreditEntry, isInformed: boolean): void {
  const { id, sold_as, covered, amounts, lot_code: code } = sale;
  if (!sold_as) return void refreshEntry(context, context.update(creditEntries, id, { stated: covered }));
  if (!isInformed) return;
  const part = (covered[sold_as.standard_id] ?? 0) / (amounts[sold_as.standard_id] as number);
  refuse('credits_short', {
    field: 'sold_as.qty',
    code,
    most: toKg(Math.floor(sold_as.qty_g * part + 1e-3)),
  });
}

/**
 * Gives credits to the sales among some entries, and stores the pools that are left. `placed` are the entries
 * that this change has put into the order.
 */
function settle(
  context: Context,
  books: Books,
  entries: readonly CreditEntry[],
  from?: readonly Pool[],
  placed?: ReadonlyMap<string, Write<typeof creditEntries>>,
): void {
  const { covered, pools } = balance(entries, termsOf(books), from);
  storeVerdict(books, creditBooks, bookOf(books), { pools });
  for (const entry of entries.filter(({ kind }) => kind === 'sale')) {
    const sale = storeVerdict(books, creditEntries, entry, { covered: covered.get(entry.id) ?? {} });
    const write = placed?.get(sale.id);
    if (sale !== entry || write) restateSale(context, books, sale, write && !write.before);
  }
}

/** Gives every sale of an organization its credits afresh. */
export const settleAllSales = (context: Context, books: Books): void =>
  settle(context, books, inOrder(books.all(creditEntries)));

/**
 * Settles the entries that a change has made or altered in its own organization. `wasOpen` says that the
 * accounts existed before the change.
 */
export function settleOwnEntries(
  context: Context,
  writes: readonly Write<typeof creditEntries>[],
  wasOpen: boolean,
): void {
  const placed = new Map(
    writes.filter((write) => changes(write, 'position')).map((write) => [write.after.id, write]),
  );
  const from = writes.some(({ before }) => before) ? undefined : bookOf(context).pools;
  const read = (): CreditEntry[] =>
    inOrder(
      from ? writes.map(({ after }) => context.need(creditEntries, after.id)) : context.all(creditEntries),
    );
  const isPlaced = ({ id }: CreditEntry): boolean => placed.has(id);

  let [short, isInformed] = [shortAmong(context, read(), from).filter(isPlaced), true];
  if (short.length > 0 && context.side === 'server' && context.seenStep !== undefined) {
    // A sale from a device is judged by what that device knew. Its accounts lacked the sales that it had not
    // heard of.
    const all = inOrder(context.all(creditEntries));
    const heardOf = all.filter((entry) => entry.kind !== 'sale' || context.knew(entry));
    short = shortAmong(context, heardOf).filter(isPlaced);
    isInformed = wasOpen && all.every((entry) => context.knew(entry));
  }
  for (const sale of short) admit(context, sale, isInformed);
  settle(context, context, read(), from, placed);
}
