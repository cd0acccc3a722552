import assert from 'node:assert/strict';

/** No organization has told its buyers of more certified goods than it was told of itself, and every shortfall is reported. */
export async function checkCredits(table: (name: string) => Promise<any[]>) {
  const [entries, lots, shipments, exceptions] = [
    await table('credit_entries'),
    await table('lots'),
    await table('shipments'),
    await table('exceptions'),
  ];
  const balanced = new Set(
    (await table('standards')).flatMap(({ custody, family_id }) =>
      custody === 'mass_balance' ? family_id : [],
    ),
  );
  const commodities = await table('commodities');
  const left = new Map<string, number>();
  for (const entry of entries.filter(({ deleted_at }) => !deleted_at)) {
    const lot = lots.find(({ id }) => id === entry.lot_id);
    const grams =
      entry.qty_g *
      (commodities.find(({ id }) => id === lot.commodity_id).density ?? 1) *
      lot.ingredient_share;
    for (const family of balanced) {
      const key = `${entry.org_id} ${family}`;
      if (entry.kind === 'opening' || entry.kind === 'arrival')
        left.set(key, (left.get(key) ?? 0) + (entry.amounts[family] ?? 0));
      if (entry.kind !== 'sale') continue;
      const stated = grams * (lot.claims[family] ?? 0);
      left.set(key, (left.get(key) ?? 0) - stated + 1);
      for (const shipment of shipments.filter(
        ({ lot_id, state }) => lot_id === lot.id && ['sent', 'received'].includes(state),
      ))
        assert.deepEqual(
          shipment.claims,
          lot.claims,
          `The shipment of ${lot.id} has another claim than its sale`,
        );
      if (stated < (entry.amounts[family] ?? 0) - 2)
        assert(
          exceptions.some(
            ({ kind, lot_id, cause_gone }) => kind === 'credits_short' && lot_id === lot.id && !cause_gone,
          ),
          `The sale of ${lot.id} lacks credits, and nobody was told`,
        );
    }
  }
  assert.deepEqual(
    [...left].filter(([, grams]) => grams < 0),
    [],
    'More was sold as certified than was bought',
  );
}
