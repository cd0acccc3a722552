// What each lot must hold and claim after the applied changes. The model shares no code with `decide`.
import assert from 'node:assert/strict';
import type { Deed } from './deeds.ts';
import { modelOfHolds } from './holds.ts';
import type { PurchaseModel } from './purchases.ts';
import { ANY } from './standings.ts';

export type Shares = Record<string, number>;
type Draw = [lotId: string, grams: number];

export const grams = (kg: number) => Math.round(kg * 1000);
const totalOf = (draws: Draw[]) => draws.reduce((total, [, amount]) => total + amount, 0);

/** `events` only tell which write-off an id refers to. */
export function modelOfLots(deeds: Deed[], bought: PurchaseModel, events: any[]) {
  const [{ familyOf }, holds] = [bought, modelOfHolds((lotId) => bought.recallsAt(lotId))];
  const stock = new Map<string, number>();
  const recipes = new Map<string, Draw[]>();
  const origins = new Map<string, Shares>();
  /** Lots that have left one place and not reached the next, with what a dispatch took off the books. */
  const onTheRoad = new Map<string, number>();
  const transforms = new Map<string, { draws: Draw[]; outputs: Draw[] }>();
  const processes = new Map<string, Draw[]>();
  const purchases = new Map<string, Draw>();
  const owners = new Map<string, string>();
  const arrivals = new Map<string, { sent: number; kept: number }>();
  /** By lot, its write-offs that have not been undone. */
  const losses = new Map<string, number[]>();
  const [splitOff, cutOff] = [new Map<string, number>(), new Map<string, number>()];
  const [sold, voided] = [new Set<string>(), new Set<string>()];
  const weights = new Map<string, number>();
  /** By recipe, and by the lot that was packed. A piece is one gram. */
  const perCase = new Map<string, number>();
  let owner = '';

  const held = (id: string) => stock.get(id) ?? assert.fail(`Lot ${id} was used before it was made`);
  function add(id: string, amount: number) {
    stock.set(id, held(id) + amount);
    assert(held(id) >= 0, `Lot ${id} was overdrawn`);
  }
  function make(id: string, amount: number, recipe?: Draw[]) {
    assert(!stock.has(id), `Lot ${id} was made twice`);
    stock.set(id, amount);
    owners.set(id, owner);
    weights.set(id, amount);
    if (recipe) recipes.set(id, recipe);
    holds.make(id, recipe?.map(([source]) => source) ?? []);
  }
  function draw(id: string, amount = held(id)): Draw {
    assert(!onTheRoad.has(id), `Lot ${id} was used on the road`);
    add(id, -amount);
    return [id, amount];
  }
  const drawAll = (inputs: any[]) =>
    inputs.filter(({ lot_id }) => !voided.has(lot_id)).map(({ lot_id, qty }) => draw(lot_id, grams(qty)));

  function transform(draws: Draw[], made: any[]) {
    const outputs = made.map(({ lot_id, qty }): Draw => [lot_id, grams(qty)]);
    assert(totalOf(outputs) <= totalOf(draws), 'More came out than went in');
    for (const [id, amount] of outputs) {
      make(id, amount, draws);
      transforms.set(id, { draws, outputs });
    }
  }

  function splitOffFrom(source: string, id: string, amount: number) {
    splitOff.set(source, (splitOff.get(source) ?? 0) + amount);
    make(id, amount, [draw(source, amount)]);
  }
  const piecesInCase = (id: string): number => perCase.get(id) ?? piecesInCase(recipes.get(id)![0][0]);

  function send({ lot_id, qty, new_lot_id: id = lot_id }: any, leavesTheBooks: boolean) {
    if (qty) splitOffFrom(lot_id, id, grams(qty));
    const [, amount] = draw(id, leavesTheBooks ? held(id) : 0);
    onTheRoad.set(id, amount);
    if (!leavesTheBooks) return;
    holds.sell(id);
    sold.add(id);
  }

  function arrive(id: string) {
    const amount = onTheRoad.get(id) ?? assert.fail(`Lot ${id} arrived without being on the road`);
    onTheRoad.delete(id);
    return amount;
  }

  function finish(processId: string) {
    const byLot = Map.groupBy(processes.get(processId)!, ([id]) => id);
    processes.delete(processId);
    return [...byLot].map(([id, draws]): Draw => [id, totalOf(draws)]);
  }

  const isOnlyOf = (root: string, id: string): boolean =>
    id === root || (recipes.get(id)?.every(([source]) => isOnlyOf(root, source)) ?? false);

  /** A lot that still has the stock takes the difference. One that has gone counts for its true part of each blend. */
  function reweigh(purchaseId: string, now: number) {
    const [id, was] = purchases.get(purchaseId)!;
    purchases.set(purchaseId, [id, now]);
    if (held(id) > Math.max(0, was - now)) return add(id, now - was);
    const lost = Math.min(
      Math.max(0, was - now),
      (losses.get(id) ?? []).reduce((total, loss) => total + loss, 0),
    );
    const cut = Math.min(held(id), Math.max(0, was - now) - lost);
    add(id, -cut);
    if (cut > 0 && held(id) === 0) onTheRoad.delete(id);
    for (const [blend, recipe] of recipes) {
      if (isOnlyOf(id, blend)) continue;
      const scaled = (weight: number) => Math.max(1, Math.round((weight * now) / (was - cut - lost)));
      recipes.set(
        blend,
        recipe.map(([source, weight]) => [source, isOnlyOf(id, source) ? scaled(weight) : weight]),
      );
    }
  }

  /** The goods count for nothing in any blend, and no own lot keeps more than truly went into it. */
  function takeOut(purchaseId: string) {
    const [id] = purchases.get(purchaseId)!;
    const pure = new Set([...stock.keys()].filter((lot) => isOnlyOf(id, lot)));
    function cut(lot: string, truly: number) {
      const amount = Math.max(0, truly - (splitOff.get(lot) ?? 0));
      if (owners.get(lot) !== owner || held(lot) <= amount) return;
      cutOff.set(lot, (cutOff.get(lot) ?? 0) + held(lot) - amount);
      stock.set(lot, amount);
      if (amount === 0) onTheRoad.delete(lot);
    }
    for (const lot of pure) cut(lot, 0);
    for (const [blend, recipe] of recipes) {
      if (pure.has(blend) || !recipe.some(([source]) => pure.has(source))) continue;
      const real = recipe.filter(([source]) => !pure.has(source));
      if (weights.get(blend)! - (owners.get(blend) === owner ? held(blend) : 0) <= totalOf(real)) {
        recipes.set(blend, real);
        holds.leaveOut(blend, (source) => pure.has(source));
      }
      cut(blend, totalOf(real));
    }
    if (!sold.has(id)) holds.undo(id);
    voided.add(id);
  }

  const RULES: Record<string, (data: any) => unknown> = {
    'purchase.record'({ id, lot_id, net_kg }) {
      make(lot_id, grams(net_kg));
      purchases.set(id, [lot_id, grams(net_kg)]);
    },
    'purchase.correct': ({ purchase_id, net_kg }) => net_kg && reweigh(purchase_id, grams(net_kg)),
    'lot.intake'({ lot_id, qty, certificate }) {
      make(lot_id, grams(qty));
      transforms.set(lot_id, { draws: [], outputs: [[lot_id, grams(qty)]] });
      origins.set(lot_id, certificate ? { [ANY]: 1, [familyOf(certificate.standard_id)]: 1 } : {});
    },
    'lot.intake_epcis': ({ consignments }) => consignments.forEach((line: any) => RULES['lot.intake'](line)),
    'purchase.void': ({ purchase_id }) => takeOut(purchase_id),
    'lot.write_off': ({ lot_id, qty }) =>
      losses.set(lot_id, [...(losses.get(lot_id) ?? []), draw(lot_id, grams(qty))[1]]),
    'lot.undo_write_off'({ lot_id, event_id }) {
      const place = losses.get(lot_id)!.indexOf(events.find(({ id }) => id === event_id).qty_g);
      assert(place >= 0, `A write-off of lot ${lot_id} was undone twice`);
      add(lot_id, losses.get(lot_id)!.splice(place, 1)[0]);
    },
    'lot.correct_receipt'({ lot_id, qty }) {
      const arrival = arrivals.get(lot_id)!;
      const kept = Math.min(arrival.sent, grams(qty));
      add(lot_id, kept - arrival.kept);
      arrival.kept = kept;
    },
    'lot.transform'({ inputs, outputs }) {
      const draws = drawAll(inputs);
      const stated = totalOf(outputs.map(({ lot_id, qty }: any) => [lot_id, grams(qty)]));
      const fitted = ({ lot_id, qty }: any) => ({
        lot_id,
        qty: Math.max(1, Math.floor((grams(qty) * totalOf(draws)) / stated)) / 1000,
      });
      transform(
        draws,
        draws.length < inputs.length && stated > totalOf(draws) ? outputs.map(fitted) : outputs,
      );
    },
    'recipe.create': ({ id, per_case }) => perCase.set(id, per_case),
    'lot.pack'({ lot_id, recipe_id, inputs, pieces }) {
      transform(drawAll(inputs), [{ lot_id, qty: pieces / 1000 }]);
      perCase.set(lot_id, perCase.get(recipe_id)!);
    },
    'lot.palletize'({ lot_id, pallets }) {
      for (const { new_lot_id, cases } of pallets)
        splitOffFrom(lot_id, new_lot_id, cases * piecesInCase(lot_id));
    },
    'lot.reverse'({ lot_id }) {
      const { draws, outputs } = transforms.get(lot_id)!;
      for (const [id, amount] of outputs) {
        draw(id, amount - (cutOff.get(id) ?? 0));
        origins.set(id, {});
        holds.undo(id);
      }
      for (const [id, amount] of draws)
        if (recipes.get(lot_id)!.some(([source]) => source === id)) add(id, amount);
    },
    'lot.close_day'({ loads, to_facility }) {
      for (const { lot_id, lot_ids } of loads) {
        const draws = lot_ids.filter((id: string) => held(id) > 0).map((id: string) => draw(id));
        transform(draws, [{ lot_id, qty: totalOf(draws) / 1000 }]);
        if (to_facility) send({ lot_id }, false);
      }
    },
    'lot.transfer': (portion) => send(portion, false),
    'lot.dispatch': (portion) => send(portion, true),
    'delivery.dispatch': ({ lots }) => lots.forEach((portion: any) => send(portion, true)),
    'lot.cancel'({ lot_id }) {
      add(lot_id, arrive(lot_id));
      holds.takeBack(lot_id);
      sold.delete(lot_id);
      if (!voided.has(lot_id)) return;
      stock.set(lot_id, 0);
      holds.undo(lot_id);
    },
    'recall.release': ({ recall_id, lot_ids }) =>
      lot_ids.forEach((id: string) => holds.release(id, recall_id)),
    'lot.receive'({ lot_id, qty, new_lot_id }) {
      const sent = arrive(lot_id) + draw(lot_id)[1];
      const kept = Math.min(sent, qty ? grams(qty) : sent);
      if (new_lot_id) make(new_lot_id, kept, [[lot_id, kept]]);
      else add(lot_id, kept);
      arrivals.set(new_lot_id ?? lot_id, { sent, kept });
    },
    'process.open': ({ id, inputs }) => processes.set(id, drawAll(inputs)),
    'process.feed': ({ id, inputs }) => processes.get(id)!.push(...drawAll(inputs)),
    'process.close': ({ id, outputs }) => transform(finish(id), outputs),
    'process.cancel': ({ id }) => finish(id).forEach(([lotId, amount]) => add(lotId, amount)),
  };
  for (const deed of deeds) {
    owner = deed.org_id;
    bought.note(deed);
    RULES[deed.type]?.(deed.data);
    holds.flow();
  }

  function sharesOf(id: string): Shares {
    const known = origins.get(id) ?? bought.claimsOfLot(id);
    if (known) return known;
    const [recipe, shares] = [recipes.get(id)!, {} as Shares];
    for (const [source, weight] of recipe)
      for (const [claim, share] of Object.entries(sharesOf(source)))
        shares[claim] = (shares[claim] ?? 0) + (share * weight) / totalOf(recipe);
    origins.set(id, shares);
    return shares;
  }
  return { stock, sharesOf, heldBy: holds.heldBy };
}
