import { commodities } from '../base/organizations/records.ts';
import type { Books, Context, View } from '../engine/command.ts';
import { storeVerdict, type Write } from '../engine/follower.ts';
import { heldClaimOf } from '../ledger/claimed.ts';
import { lotEvents, lots, processes, purchases, type Lot, type LotEvent } from '../ledger/records.ts';
import { standards } from '../standards/records.ts';
import { dayIn } from '../values/calendar.ts';
import { isSameValue } from '../values/equality.ts';
import { compareKeys } from '../values/order.ts';
import { quantityOf, sum } from '../values/quantity.ts';
import { bookOf, creditBooks, creditEntries, earns, type Amounts, type CreditEntry } from './records.ts';
import { reportShortfall } from './shortfalls.ts';
import { grownIn, measuredYields } from './upstream.ts';
import { matchesOrigins, rulingVersions } from './versions.ts';

/** The mass of the relevant ingredient in some of a lot. The sugar in a bar neither earns credits nor needs any. */
export const ingredientIn = (view: View, lot: Lot, qty_g: number): number =>
  qty_g *
  (lot.unit === 'l' ? (view.get(commodities, lot.commodity_id)?.density ?? 1) : 1) *
  lot.ingredient_share;

/** The goods of an entry, with every correction that was made since. */
function correctedQty(view: View, entry: CreditEntry, lot: Lot): number {
  const events = view.where(lotEvents, 'lot_id', lot.id);
  if (entry.kind === 'arrival' && lot.made_by === 'purchase') {
    const [purchase] = view.where(purchases, 'lot_id', lot.id);
    const commodity = view.get(commodities, lot.commodity_id);
    if (purchase && commodity) return purchase.deleted_at ? 0 : quantityOf(commodity, purchase.net_g);
  }
  if (entry.kind === 'opening') {
    const since = events.filter(
      ({ kind, created_at }) => kind === 'correction' && created_at > entry.created_at,
    );
    return Math.max(0, entry.qty_g - sum(since, ({ drawn_g }) => drawn_g));
  }
  if (entry.kind !== 'loss') return entry.qty_g;
  return (
    entry.qty_g + sum(events, ({ corrects_id, drawn_g }) => (corrects_id === entry.event_id ? drawn_g : 0))
  );
}

/** By mass-balance standard, the certified ingredient that some of a lot holds. Ratios leave by-products out, so they hold none. */
export function heldIn(view: View, lot: Lot, qty_g: number): Amounts {
  const [balanced, grams] = [
    rulingVersions(view.all(standards)),
    lot.by_product ? 0 : ingredientIn(view, lot, qty_g),
  ];
  return Object.fromEntries(
    Object.entries(heldClaimOf(lot).claims).flatMap(([family, share]) =>
      balanced.has(family) && share * grams > 0 ? [[family, share * grams]] : [],
    ),
  );
}

function amountsOf(view: View, entry: CreditEntry, lot: Lot): Amounts {
  const { sold_as, stated } = entry;
  if (sold_as)
    return sold_as.qty_g > 0 ? { [sold_as.standard_id]: ingredientIn(view, lot, sold_as.qty_g) } : {};
  const held = heldIn(view, lot, correctedQty(view, entry, lot));
  if (!stated) return held;
  return Object.fromEntries(
    Object.entries(held).map(([family, grams]) => [family, Math.min(grams, stated[family] ?? 0)]),
  );
}

/** Works out again what an entry brings or asks for. With `isRetraced`, also where its goods were grown. */
export function refreshEntry(books: Books, entry: CreditEntry, isRetraced = false): CreditEntry {
  const lot = books.get(lots, entry.lot_id);
  if (!lot || entry.deleted_at) return entry;
  const amounts = amountsOf(books, entry, lot);
  const ruling = earns(entry)
    ? []
    : [...rulingVersions(books.all(standards))].filter(([family]) => family in amounts);
  const versions = {
    ...Object.fromEntries(ruling.map(([family, { id }]) => [family, id])),
    ...entry.versions,
  };
  const needsOrigins = (earns(entry) || entry.kind === 'sale') && matchesOrigins(books);
  const isTraced = needsOrigins && (isRetraced || !entry.countries || !isSameValue(amounts, entry.amounts));
  // A device cannot look past the gate, and keeps what the server found.
  const canTrace = !entry.countries || Boolean(books.otherOrganization(books.orgId));
  return storeVerdict(books, creditEntries, entry, {
    amounts,
    versions,
    commodity_id: lot.commodity_id,
    ...(isTraced && canTrace && grownIn(books, lot, earns(entry))),
  });
}

/** Takes the next place in the order of the entries. */
export function nextPosition(books: Books): number {
  const { id, entry_count } = bookOf(books);
  return books.update(creditBooks, id, { entry_count: entry_count + 1 }, 'verdict').entry_count;
}

type Booking = Pick<CreditEntry, 'kind' | 'qty_g'> &
  Partial<Pick<CreditEntry, 'facility_id' | 'to_facility' | 'event_id' | 'sold_as' | 'date'>>;

function enter(context: Context, lot: Lot, booking: Booking): void {
  const entry = context.insert(creditEntries, {
    facility_id: lot.facility_id,
    // A credit is dated by its lot, and a sale by the server's day. So a device's clock can make neither a
    // credit younger nor a sale older.
    date: earns(booking) ? dayIn(context.org.time_zone, lot.made_at) : context.today,
    ...booking,
    position: nextPosition(context),
    lot_id: lot.id,
    lot_code: lot.code,
    commodity_id: lot.commodity_id,
    yields: earns(booking) || lot.by_product ? {} : measuredYields(context, lot),
  });
  refreshEntry(context, entry);
}

/** Begins the accounts of all sites with their stock, and with what the change that opens them has just dispatched. */
export function openBooks(context: Context, leaving: readonly LotEvent[] = []): void {
  context.insert(creditBooks, { opened_on: context.today });
  const away = new Map(leaving.map(({ lot_id, drawn_g }) => [lot_id, drawn_g]));
  const inProcess = context
    .where(processes, 'state', 'open')
    .flatMap(({ draws, facility_id }) => draws.map((draw) => ({ ...draw, facility_id })));
  const stock = context
    .skim(lots, 'org_id', context.orgId, ['id', 'remaining_g', 'facility_id'])
    .map(({ id, remaining_g, facility_id }) => ({
      lot_id: id,
      qty_g: remaining_g + (away.get(id) ?? 0),
      facility_id,
    }));
  const held = [...inProcess, ...stock]
    .flatMap(({ lot_id, ...booking }) => {
      const lot = booking.qty_g > 0 && context.get(lots, lot_id);
      return lot ? [{ lot, booking }] : [];
    })
    .sort((a, b) => compareKeys(a.lot.made_at, b.lot.made_at) || compareKeys(a.lot.id, b.lot.id));
  for (const { lot, booking } of held) enter(context, lot, { ...booking, kind: 'opening' });
}

export const saleOf = (view: View, lotId: string): CreditEntry | undefined =>
  view.where(creditEntries, 'lot_id', lotId).find(({ kind, deleted_at }) => kind === 'sale' && !deleted_at);

function bookReceipt(context: Context, lot: Lot, event: LotEvent, events: readonly LotEvent[]): void {
  const lost_g = sum(events, (each) =>
    each.lot_id === lot.id && each.kind === 'write_off' && !each.note ? each.drawn_g : 0,
  );
  const { id: event_id, from_facility: facility_id, to_facility } = event;
  if (facility_id)
    enter(context, lot, {
      kind: 'move',
      event_id,
      facility_id,
      to_facility,
      qty_g: lot.remaining_g + lost_g,
    });
  // A loss is entered even if it is zero. If the weight is corrected later, the loss then has its place
  // before the sales made since.
  enter(context, lot, { kind: 'loss', event_id, qty_g: lost_g });
}

/** Books the goods that a change has brought in, moved, lost, sold or taken back. */
export function bookGoods(
  context: Context,
  written: readonly Write<typeof lots>[],
  events: readonly LotEvent[],
): void {
  for (const { before, after } of written)
    if (!before && ['purchase', 'intake', 'receipt'].includes(after.made_by))
      enter(context, after, { kind: 'arrival', qty_g: after.qty_g });
  // Undoing work from before the accounts began gives back goods that they have never counted.
  const undoesOpening = written.some(
    ({ after }) =>
      after.state === 'reversed' &&
      context.where(creditEntries, 'lot_id', after.id).some(({ kind }) => kind === 'opening'),
  );
  for (const event of events) {
    const { id: event_id, kind, drawn_g, note, sold_as } = event;
    const lot = context.need(lots, event.lot_id);
    if (kind === 'receive') bookReceipt(context, lot, event, events);
    else if (kind === 'write_off' && note) enter(context, lot, { kind: 'loss', event_id, qty_g: drawn_g });
    else if (kind === 'dispatch') enter(context, lot, { kind: 'sale', event_id, qty_g: drawn_g, sold_as });
    else if (drawn_g < 0 && (kind === 'cancel' || (kind === 'reverse' && undoesOpening))) {
      const sale = kind === 'cancel' && saleOf(context, lot.id);
      if (sale) withdrawSale(context, sale, lot);
      else enter(context, lot, { kind: 'opening', event_id, qty_g: -drawn_g });
    }
  }
}

function withdrawSale(context: Context, sale: CreditEntry, lot: Lot): void {
  reportShortfall(context, context, context.update(creditEntries, sale.id, { deleted_at: context.now }));
  storeVerdict(context, lots, lot, { ...heldClaimOf(lot), held_claim: null });
}
