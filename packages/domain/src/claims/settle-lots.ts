import { exceptions } from '../base/exceptions/records.ts';
import { commodities } from '../base/organizations/records.ts';
import type { Books, Context, View } from '../engine/command.ts';
import { booksOf, storeVerdict, type Follower } from '../engine/follower.ts';
import {
  claimBeneathCredits,
  claimedBy,
  claimKey,
  heldClaimOf,
  NO_CLAIM,
  type Claimed,
  type Credited,
} from '../ledger/claimed.ts';
import { walkDownstream } from '../ledger/downstream.ts';
import { blend, partOf, relevantIn, type Blend } from '../ledger/ingredient.ts';
import {
  lots,
  purchases,
  recalls,
  shipments,
  type Lot,
  type Purchase,
  type Recall,
  type Shipment,
} from '../ledger/records.ts';
import { lotsOfStep, lotsToRework } from '../ledger/reworks.ts';
import { introduceStandards } from '../standards/standards.ts';
import { isSameValue } from '../values/equality.ts';
import { noteClaimChange } from './claim-changes.ts';
import { judgeHolds, recallsFrom, type Holds, type Reached } from './holds.ts';

/**
 * Passes a recall on to another holder. They get only its notice: not who issued it, why, or who else got it.
 */
export function passOnRecall(holder: Books, { id, notice, at }: Pick<Recall, 'id' | 'notice' | 'at'>): void {
  if (!holder.get(recalls, id)) holder.insert(recalls, { id, notice, at, direction: 'in' });
}

type LotVerdict = Credited & Partial<Blend> & Required<Reached>;

/** One pass over lots whose verdicts may have changed, in the order that goods flow. */
class Settlement {
  readonly #context: Context;
  readonly #origin: Books;
  readonly #bought: ReadonlyMap<string, Purchase>;
  /** By lot, the recalls that have reached it in this pass. */
  readonly #news = new Map<string, readonly string[]>();
  readonly #told = new Set<string>();

  /** `origin` is where the facts changed: the acting organization or, for an auditor's finding, the audited one. */
  constructor(context: Context, origin: Books, bought: ReadonlyMap<string, Purchase>) {
    this.#context = context;
    this.#bought = bought;
    this.#origin = origin;
    this.#told.add(origin.orgId);
  }

  /** The one place where a lot's claims and holds are worked out. Undefined where its sources are out of reach. */
  judge(lot: Lot): LotVerdict | undefined {
    const own = this.#judgeGoods(lot);
    // What a lot was sold as is for its seller's credit accounts to say.
    return own && lot.held_claim ? { ...own, ...claimedBy(lot), held_claim: claimedBy(own) } : own;
  }

  #judgeGoods(lot: Lot): LotVerdict | undefined {
    const books = booksOf(this.#context, lot);
    const purchase =
      lot.made_by === 'purchase'
        ? (this.#bought.get(lot.id) ?? books.where(purchases, 'lot_id', lot.id)[0])
        : undefined;
    const own = recallsFrom(books, lot, purchase);
    if (lot.state === 'reversed')
      return { ...NO_CLAIM, recall_ids: lot.recall_ids, hold_ids: lot.hold_ids, news: [] };
    if (lot.made_by === 'purchase')
      return purchase && { ...claimedBy(purchase), ...judgeHolds(lot, own, []) };

    const seller =
      lot.made_by === 'receipt' ? books.otherOrganization(receivedAs(books, lot)?.partner_org_id) : books;
    const parts = lot.sources.flatMap(({ lot_id, mass_g }) => {
      const source = seller?.get(lots, lot_id);
      return seller && source
        ? [
            {
              ...partOf(seller, source, mass_g),
              ...(lot.made_by === 'receipt' && claimAsShipped(source)),
              ...holdsIn(source),
              news: this.#news.get(lot_id),
            },
          ]
        : [];
    });
    // An intake rests on its supplier's word, and a device cannot look past the gate. They keep what they came with.
    if (parts.length === 0) return { ...heldClaimOf(lot), ...judgeHolds(lot, own, [lot]) };
    return parts.length < lot.sources.length
      ? undefined
      : { ...blend(parts, books.need(commodities, lot.commodity_id)), ...judgeHolds(lot, own, parts) };
  }

  isSettled(lot: Lot): boolean {
    const { news = [], ...verdict } = this.judge(lot) ?? {};
    const isStored = Object.entries(verdict).every(([name, value]) =>
      isSameValue(lot[name as keyof Lot], value),
    );
    return isStored && news.length === 0 && (lot.state !== 'dispatched' || this.#isShippedAsItIs(lot));
  }

  #isShippedAsItIs(lot: Lot): boolean {
    const seller = booksOf(this.#context, lot);
    const { ingredient } = relevantIn(lot, seller.get(commodities, lot.commodity_id));
    return shipmentsOf(seller, lot).every((sent) => sent.ingredient === ingredient);
  }

  /**
   * Stores a lot's verdict, and tells its holder what has changed. Nobody is told about a lot that this very
   * change has made.
   */
  settle(lot: Lot, isNew = false): Lot {
    const books = booksOf(this.#context, lot);
    const { news = [], ...verdict } = this.judge(lot) ?? {};
    const settled = storeVerdict(books, lots, lot, verdict);
    this.#news.set(lot.id, news);
    if (isNew) return settled;
    this.#tellOfRecalls(books, news);
    if (claimKey(settled) !== claimKey(lot) && lot.state !== 'reversed') {
      noteClaimChange(books, settled, lot, this.#context.now);
      this.#tellManager(books, lot.id, lot.code);
    }
    if (lot.state === 'dispatched') this.settleShipments(books, settled);
    return settled;
  }

  settleShipments(seller: Books, lot: Lot, isNew = false): void {
    for (const sent of shipmentsOf(seller, lot)) {
      // A shipment takes new holds only while it is on its way. Once it is received, the buyer's own lot is
      // held instead.
      const hold_ids =
        sent.state === 'sent'
          ? [...new Set([...sent.hold_ids.filter((id) => lot.recall_ids.includes(id)), ...lot.hold_ids])]
          : sent.hold_ids;
      const verdict = {
        ...claimAsShipped(lot),
        ...relevantIn(lot, seller.get(commodities, lot.commodity_id)),
        hold_ids,
      };
      storeVerdict(seller, shipments, sent, verdict);
      const buyer = seller.otherOrganization(sent.partner_org_id);
      const theirs = buyer?.get(shipments, sent.id);
      if (!buyer || !theirs) continue;
      storeVerdict(buyer, shipments, theirs, verdict);
      this.#tellOfRecalls(
        buyer,
        hold_ids.filter((id) => !theirs.hold_ids.includes(id)),
      );
      if (claimKey(theirs) === claimKey(lot)) continue;
      introduceStandards(seller, buyer, lot.claims);
      if (sent.state === 'sent' && !isNew) this.#tellManager(buyer, undefined, sent.lot_code);
    }
  }

  #tellOfRecalls(holder: Books, ids: readonly string[]): void {
    for (const id of ids) {
      const [issued, known] = [this.#origin.get(recalls, id), holder.get(recalls, id)];
      if (known) storeVerdict(holder, recalls, known, { buyers_told_at: null });
      else if (issued) passOnRecall(holder, issued);
    }
  }

  /** Each other organization whose goods changed gets one exception, which says nothing of the cause. */
  #tellManager(holder: Books, lot_id: string | undefined, code: string): void {
    if (this.#told.has(holder.orgId)) return;
    this.#told.add(holder.orgId);
    holder.insert(exceptions, {
      kind: 'claims_reworked',
      change_id: this.#context.changeId,
      lot_id,
      details: { code },
    });
  }
}

export const claimAsShipped = (lot: Lot): Claimed & Pick<Shipment, 'physical_claim'> => ({
  ...claimedBy(lot),
  physical_claim: claimBeneathCredits(lot),
});

const holdsIn = ({ recall_ids, hold_ids }: Lot): Holds => ({ recall_ids, hold_ids });

const shipmentsOf = (seller: View, lot: Lot): Shipment[] =>
  seller
    .where(shipments, 'lot_id', lot.id)
    .filter(({ direction, state }) => direction === 'out' && (state === 'sent' || state === 'received'));

export const receivedAs = (buyer: View, lot: Lot): Shipment | undefined =>
  buyer
    .where(shipments, 'lot_id', lot.sources[0]?.lot_id)
    .find(({ received_lot_id }) => received_lot_id === lot.id);

/** Gives a new purchase's lot its claims and holds. */
export const settleBoughtLot = (context: Context, purchase: Purchase): Lot =>
  new Settlement(context, context, new Map([[purchase.lot_id, purchase]])).settle(
    context.need(lots, purchase.lot_id),
    true,
  );

/**
 * Passes on the claim that credits have given a dispatched lot. If the dispatch is new, the buyer is not told
 * of a change, since they never saw another claim.
 */
export function settleSoldLot(context: Context, seller: Books, lot: Lot, isNew: boolean): void {
  if (isNew) new Settlement(context, seller, new Map()).settleShipments(seller, lot, true);
  else settleLots(context, seller, [], [lot.id]);
}

/**
 * Works out the claims and holds of these lots again and, where they change, those of every lot downstream in
 * any organization. `reweighed` are lots whose part in later blends has changed, even if their own verdict
 * has not. With `mayWait`, a long way downstream is left to a rework, unless a recall must travel along it.
 */
export function settleLots(
  context: Context,
  books: Books,
  suspectIds: Iterable<string>,
  reweighed: readonly string[] = [],
  mayWait = false,
): void {
  const settlement = new Settlement(context, books, new Map());
  const starts = new Set(reweighed);
  for (const id of suspectIds) {
    const lot = books.get(lots, id);
    if (!lot) continue;
    if (settlement.isSettled(lot)) settlement.settle(lot);
    else starts.add(id);
  }
  if (starts.size === 0) return;
  const first = [...starts].flatMap((id) => books.get(lots, id) ?? []);
  const isUrgent = !mayWait || first.some((lot) => settlement.judge(lot)?.news.length);
  const reached = isUrgent ? walkDownstream(books, [...starts]) : lotsToRework(books, 'blend', [...starts]);
  // A purchase's own lot never waits, so that the two always agree.
  const bought = first.filter(({ made_by }) => made_by === 'purchase');
  for (const lot of reached.length > 0 ? reached : bought) settlement.settle(lot);
}

/** Takes the steps of a rework that `settleLots` has opened. */
export const followBlends: Follower = {
  follow(written, context) {
    const due = lotsOfStep(written, context, 'blend');
    if (due.length === 0) return;
    const settlement = new Settlement(context, context, new Map());
    for (const lot of due) settlement.settle(lot);
  },
};
