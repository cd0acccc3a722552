// What the books must say after a set of applied commands. It shares no code with `decide`, and needs no order.
export interface Applied {
  org_id: string;
  type: string;
  data: any;
}

const grams = (kg: number) => Math.round(kg * 1000);

export function modelOf(applied: Applied[], boughtShare: (lotId: string) => number) {
  const stock = new Map<string, number>();
  const recipes = new Map<string, [lotId: string, grams: number][]>();
  const spent = new Map<string, number>();
  const add = (lotId: string, amount: number) => stock.set(lotId, (stock.get(lotId) ?? 0) + amount);
  const sent = new Map(
    applied
      .filter(({ type }) => /transfer|dispatch/.test(type))
      .map(({ type, data }) => [data.new_lot_id, { grams: grams(data.qty), isOwn: type === 'lot.transfer' }]),
  );

  for (const { org_id, type, data } of applied) {
    if (type === 'purchase.record')
      spent.set(org_id, (spent.get(org_id) ?? 0) + grams(data.net_kg) * Number(data.price_per_kg));
    if (type === 'purchase.record' || type === 'lot.intake') add(data.lot_id, grams(data.net_kg ?? data.qty));
    if (type === 'lot.write_off') add(data.lot_id, -grams(data.qty));
    if (type === 'lot.transform') {
      for (const input of data.inputs) add(input.lot_id, -grams(input.qty));
      add(data.outputs[0].lot_id, grams(data.outputs[0].qty));
      recipes.set(
        data.outputs[0].lot_id,
        data.inputs.map((input: any) => [input.lot_id, grams(input.qty)]),
      );
    }
    if (type === 'lot.transfer' || type === 'lot.dispatch') {
      add(data.lot_id, -grams(data.qty));
      add(data.new_lot_id, type === 'lot.transfer' ? grams(data.qty) : 0);
      recipes.set(data.new_lot_id, [[data.lot_id, 1]]);
    }
    if (type === 'lot.receive') {
      const load = sent.get(data.lot_id)!;
      if (load.isOwn) add(data.lot_id, -load.grams);
      add(data.new_lot_id, Math.min(load.grams, grams(data.qty)));
      recipes.set(data.new_lot_id, [[data.lot_id, 1]]);
    }
  }

  const shares = new Map<string, number>();
  function shareOf(lotId: string): number {
    const recipe = recipes.get(lotId);
    if (!recipe) return boughtShare(lotId);
    if (!shares.has(lotId))
      shares.set(
        lotId,
        recipe.reduce((total, [id, weight]) => total + weight * shareOf(id), 0) /
          recipe.reduce((total, [, weight]) => total + weight, 0),
      );
    return shares.get(lotId)!;
  }
  return { stock, shareOf, spent };
}
