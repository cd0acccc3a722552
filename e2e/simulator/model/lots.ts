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

export function modelOfLots(deeds: Deed[], bought: PurchaseModel) {
  const [{ familyOf }, holds] = [bought, modelOfHolds((lotId) => bought.recallsAt(lotId))];
  const stock = new Map<string, number>();
  const recipes = new Map<string, Draw[]>();
  const origins = new Map<string, Shares>();
  /** Lots that have left one place and not reached the next, with what a dispatch took off the books. */
  const onTheRoad = new Map<string, number>();
  const transforms = new Map<string, { draws: Draw[]; outputs: Draw[] }>();
  const processes = new Map<string, Draw[]>();
  const purchases = new Map<string, Draw>();

  const held = (id: string) => stock.get(id) ?? assert.fail(`Lot ${id} was used before it was made`);
  function add(id: string, amount: number) {
    stock.set(id, held(id) + amount);
    assert(held(id) >= 0, `Lot ${id} was overdrawn`);
  }
  function make(id: string, amount: number, recipe?: Draw[]) {
    assert(!stock.has(id), `Lot ${id} was made twice`);
    stock.set(id, amount);
    if (recipe) recipes.set(id, recipe);
    holds.make(id, recipe?.map(([source]) => source) ?? []);
  }
  function draw(id: string, amount = held(id)): Draw {
    assert(!onTheRoad.has(id), `Lot ${id} was used on the road`);
    add(id, -amount);
    return [id, amount];
  }
  const drawAll = (inputs: any[]) => inputs.map(({ lot_id, qty }) => draw(lot_id, grams(qty)));

  function transform(draws: Draw[], made: any[]) {
    const outputs = made.map(({ lot_id, qty }): Draw => [lot_id, grams(qty)]);
    assert(totalOf(outputs) <= totalOf(draws), 'More came out than went in');
    for (const [id, amount] of outputs) {
      make(id, amount, draws);
      transforms.set(id, { draws, outputs });
    }
  }

  function send({ lot_id, qty, new_lot_id: id = lot_id }: any, leavesTheBooks: boolean) {
    if (qty) make(id, grams(qty), [draw(lot_id, grams(qty))]);
    const [, amount] = draw(id, leavesTheBooks ? held(id) : 0);
    onTheRoad.set(id, amount);
    if (leavesTheBooks) holds.sell(id);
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
    for (const [blend, recipe] of recipes) {
      if (isOnlyOf(id, blend)) continue;
      const scaled = (weight: number) => Math.max(1, Math.round((weight * now) / was));
      recipes.set(
        blend,
        recipe.map(([source, weight]) => [source, isOnlyOf(id, source) ? scaled(weight) : weight]),
      );
    }
  }

  const RULES: Record<string, (data: any) => unknown> = {
    'purchase.record'({ id, lot_id, net_kg }) {
      make(lot_id, grams(net_kg));
      purchases.set(id, [lot_id, grams(net_kg)]);
    },
    'purchase.correct': ({ purchase_id, net_kg }) => net_kg && reweigh(purchase_id, grams(net_kg)),
    'lot.intake'({ lot_id, qty, certificate }) {
      make(lot_id, grams(qty));
      origins.set(lot_id, certificate ? { [ANY]: 1, [familyOf(certificate.standard_id)]: 1 } : {});
    },
    'lot.write_off': ({ lot_id, qty }) => draw(lot_id, grams(qty)),
    'lot.transform': ({ inputs, outputs }) => transform(drawAll(inputs), outputs),
    'lot.reverse'({ lot_id }) {
      const { draws, outputs } = transforms.get(lot_id)!;
      for (const [id, amount] of outputs) {
        draw(id, amount);
        origins.set(id, {});
        holds.undo(id);
      }
      for (const [id, amount] of draws) add(id, amount);
    },
    'lot.close_day'({ loads, to_facility }) {
      for (const { lot_id, lot_ids } of loads) {
        const draws = lot_ids.map((id: string) => draw(id));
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
    },
    'recall.release': ({ recall_id, lot_ids }) =>
      lot_ids.forEach((id: string) => holds.release(id, recall_id)),
    'lot.receive'({ lot_id, qty, new_lot_id }) {
      const sent = arrive(lot_id) + draw(lot_id)[1];
      const kept = Math.min(sent, qty ? grams(qty) : sent);
      if (new_lot_id) make(new_lot_id, kept, [[lot_id, kept]]);
      else add(lot_id, kept);
    },
    'process.open': ({ id, inputs }) => processes.set(id, drawAll(inputs)),
    'process.feed': ({ id, inputs }) => processes.get(id)!.push(...drawAll(inputs)),
    'process.close': ({ id, outputs }) => transform(finish(id), outputs),
    'process.cancel': ({ id }) => finish(id).forEach(([lotId, amount]) => add(lotId, amount)),
  };
  for (const deed of deeds) {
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
