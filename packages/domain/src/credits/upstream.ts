import { commodities } from '../base/organizations/records.ts';
import { receivedAs } from '../claims/settle-lots.ts';
import type { View } from '../engine/command.ts';
import { supplierPlots } from '../exchange/records.ts';
import { producers } from '../farms/producers/records.ts';
import { heldClaimOf } from '../ledger/claimed.ts';
import { lotEvents, lots, type Lot } from '../ledger/records.ts';
import { upstreamOrder, type TraceNode } from '../ledger/trace.ts';
import { massOf, sum } from '../values/quantity.ts';
import { creditEntries, earns, type Countries } from './records.ts';

type Figures = Record<string, number>;

interface Node extends TraceNode<string> {
  lot: Lot;
  holder: View;
}

/** A lot and all that went into it, each lot after its sources. `sourcesIn` gives the books to go on in, or none to stop. */
function lotsBehind(view: View, lot: Lot, sourcesIn: (holder: View, lot: Lot) => View | undefined): Node[] {
  const graph = new Map<string, Node>([[lot.id, { lot, holder: view, parents: [], weights: [] }]]);
  for (const node of graph.values()) {
    const holder = sourcesIn(node.holder, node.lot);
    const parts = node.lot.sources.flatMap(({ lot_id, mass_g }) => {
      const source = holder?.get(lots, lot_id);
      const weight = mass_g * (node.lot.counted_shares[lot_id] ?? 1);
      if (!holder || !source || weight === 0) return [];
      if (!graph.has(lot_id)) graph.set(lot_id, { lot: source, holder, parents: [], weights: [] });
      return [{ lot_id, weight }];
    });
    node.parents = parts.map(({ lot_id }) => lot_id);
    node.weights = parts.map(({ weight }) => weight);
  }
  return upstreamOrder(graph, lot.id)
    .reverse()
    .map((id) => graph.get(id) as Node);
}

/** The parts' figures, added up by their weights and divided by `totalOf` each key. */
function weigh(
  parts: readonly { figures: Figures; weight: number }[],
  totalOf: (key: string) => number,
): Figures {
  const added: Figures = {};
  for (const { figures, weight } of parts.filter((part) => part.weight > 0))
    for (const [key, figure] of Object.entries(figures)) added[key] = (added[key] ?? 0) + figure * weight;
  return Object.fromEntries(Object.entries(added).map(([key, figure]) => [key, figure / totalOf(key)]));
}

/** The main outputs of the transform that made a lot, as a part of what went in. */
function yieldOfStep(view: View, lot: Lot): number {
  if (lot.made_by !== 'transform') return 1;
  const use = view
    .where(lotEvents, 'lot_id', lot.sources[0]?.lot_id)
    .find(({ kind, linked_lot_ids }) => kind === 'transform_in' && linked_lot_ids.includes(lot.id));
  const outputs = (use?.linked_lot_ids ?? [lot.id]).flatMap((id) => view.get(lots, id) ?? []);
  const output_g = sum(outputs, (output) => {
    const commodity = view.get(commodities, output.commodity_id);
    return commodity && !output.by_product ? massOf(commodity, output.qty_g) : 0;
  });
  return Math.min(1, output_g / sum(lot.sources, ({ mass_g, booked_g }) => booked_g ?? mass_g));
}

/** For each commodity that a lot was made from in this organization, the kilograms of the lot that one kilogram gave. */
export function measuredYields(view: View, lot: Lot): Figures {
  const known = new Map<string, Figures>();
  for (const node of lotsBehind(view, lot, (own, each) => (each.made_by === 'receipt' ? undefined : own))) {
    const parts = node.parents.map((id, index) => ({
      figures: known.get(id) ?? {},
      weight: node.weights[index] as number,
    }));
    const step = yieldOfStep(view, node.lot);
    const yields = weigh(
      parts,
      (key) => sum(parts, ({ figures, weight }) => (key in figures ? weight : 0)) / step,
    );
    known.set(node.lot.id, { ...yields, [node.lot.commodity_id]: 1 });
  }
  return known.get(lot.id) ?? {};
}

export interface Grown {
  countries: Countries;
  certified_countries: Countries;
}

/** The country of a lot with nothing behind it, as the trace gives it. */
function countryOf(view: View, lot: Lot): string | null | undefined {
  if (lot.made_by === 'purchase') return view.get(producers, lot.producer_id)?.country;
  const [country, another] = new Set(view.where(supplierPlots, 'lot_id', lot.id).map((plot) => plot.country));
  return another ? null : (country ?? lot.declared_country);
}

/** Where a lot's relevant ingredient was grown. What is known of goods that the accounts have booked is not traced again. */
export function grownIn(view: View, lot: Lot, isFresh = false): Grown {
  function booked(holder: View, each: Lot): Grown | undefined {
    if (holder !== view || (isFresh && each === lot)) return undefined;
    if (each.made_by === 'purchase') return undefined;
    return view.where(creditEntries, 'lot_id', each.id).find((entry) => earns(entry) && entry.countries) as
      Grown | undefined;
  }
  function sourcesIn(holder: View, each: Lot): View | undefined {
    if (booked(holder, each)) return undefined;
    return each.made_by === 'receipt'
      ? holder.otherOrganization(receivedAs(holder, each)?.partner_org_id)
      : holder;
  }

  const known = new Map<string, Grown & { lot: Lot }>();
  for (const node of lotsBehind(view, lot, sourcesIn)) {
    if (node.parents.length === 0) {
      const country = countryOf(node.holder, node.lot);
      const own = country ? { [country]: 1 } : {};
      const { countries, certified_countries } = booked(node.holder, node.lot) ?? {
        countries: own,
        certified_countries: own,
      };
      known.set(node.lot.id, { countries, certified_countries, lot: node.lot });
      continue;
    }
    const sources = node.parents.map((id, index) => ({
      ...(known.get(id) as Grown & { lot: Lot }),
      weight: node.weights[index] as number,
    }));
    const whole = sources.map(({ countries, weight }) => ({ figures: countries, weight }));
    const certified = sources.map((source) =>
      // Goods that were sold on credits count as certified from the countries that the goods themselves came
      // from, since their seller had to match those.
      node.lot.made_by === 'receipt' && source.lot.held_claim
        ? { figures: source.countries, weight: source.weight }
        : {
            figures: source.certified_countries,
            weight: source.weight * heldClaimOf(source.lot).certified_share,
          },
    );
    const [countries = {}, certified_countries = {}] = [whole, certified].map((parts) => {
      const total = sum(parts, ({ weight }) => weight);
      return weigh(parts, () => total);
    });
    known.set(node.lot.id, { countries, certified_countries, lot: node.lot });
  }
  const { countries, certified_countries } = known.get(lot.id) as Grown;
  return { countries, certified_countries };
}
