import { commodities } from '../base/organizations/records.ts';
import { noteClaimChange } from '../claims/claim-changes.ts';
import { settleSoldLot } from '../claims/settle-lots.ts';
import type { Books, Context, View } from '../engine/command.ts';
import { storeVerdict, type Write } from '../engine/follower.ts';
import { refuse } from '../engine/refusals.ts';
import { heldClaimOf, type Claimed } from '../ledger/claimed.ts';
import { lots, type Lot } from '../ledger/records.ts';
import { standards } from '../standards/records.ts';
import { isSameValue } from '../values/equality.ts';
import { toKg } from '../values/quantity.ts';
import { balance, inOrder, isEnough, type CreditTerms } from './balance.ts';
import { ingredientIn, refreshEntry } from './entries.ts';
import { creditEntries, type CreditEntry } from './records.ts';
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
  // The volume whose credit went elsewhere has been sold there, under every standard that it had.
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
  // Papers that were printed offline have the claim that the sale asked for, and packs the one that they were made with.
  const overstates =
    lot.pack && Object.entries(lot.claims).some(([family, share]) => share > (stated.claims[family] ?? 0));
  if (!isNew || overstates || lackingIn(sale).length > 0) noteClaimChange(books, stated, lot, context.now);
  settleSoldLot(context, books, stated, isNew);
}

/**
 * Fixes what new sales state. One that names a standard is refused if its sender could have known that the credits
 * are not there. Any other passes on the goods' own share, as far as the credits go that its sender knew of.
 */
function admit(
  context: Context,
  entries: readonly CreditEntry[],
  newIds: ReadonlySet<string>,
  isInformed: boolean,
): void {
  const known = entries.filter(
    (entry) => newIds.has(entry.id) || entry.kind !== 'sale' || context.knew(entry),
  );
  const covered = balance(known, termsOf(context));
  for (const sale of entries.filter(({ id }) => newIds.has(id))) {
    const got = covered.get(sale.id) ?? {};
    const [lacking] = lackingIn({ ...sale, covered: got });
    if (!lacking) continue;
    if (!sale.sold_as) refreshEntry(context, context.update(creditEntries, sale.id, { stated: got }));
    else if (isInformed) {
      const part = (got[lacking[0]] ?? 0) / (sale.amounts[lacking[0]] as number);
      const most = toKg(Math.floor(sale.sold_as.qty_g * part + 1e-3));
      refuse('credits_short', { field: 'sold_as.qty', code: sale.lot_code, most });
    }
  }
}

/** Gives every sale of an organization its credits afresh. `placed` are the sales that this change made or restated. */
export function settleSales(
  context: Context,
  books: Books,
  placed: readonly Write<typeof creditEntries>[] = [],
  wasOpen = true,
): void {
  const newIds = new Set(placed.map(({ after }) => after.id));
  const madeIds = new Set(placed.flatMap(({ before, after }) => (before ? [] : after.id)));
  if (newIds.size > 0) {
    const entries = inOrder(context.all(creditEntries));
    const hadSeenAll = wasOpen && entries.every((entry) => context.knew(entry));
    admit(
      context,
      entries,
      newIds,
      context.side === 'device' || context.seenStep === undefined || hadSeenAll,
    );
  }
  const entries = inOrder(books.all(creditEntries));
  const covered = balance(entries, termsOf(books));
  for (const entry of entries.filter(({ kind }) => kind === 'sale')) {
    const sale = storeVerdict(books, creditEntries, entry, { covered: covered.get(entry.id) ?? {} });
    if (sale !== entry || newIds.has(sale.id)) restateSale(context, books, sale, madeIds.has(sale.id));
  }
}

export function restateSale(context: Context, books: Books, sale: CreditEntry, isNew = false): void {
  state(context, books, sale, isNew);
  if (!isNew || lackingIn(sale).length > 0) reportShortfall(context, books, sale);
}
