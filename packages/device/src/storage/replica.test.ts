import { purchases } from '@trace/domain/ledger/records';
import { expect, test } from 'vitest';
import { migrate } from './migrate.ts';
import { openNodeSqlite } from './node-sqlite.ts';
import { loadRows, putPending, skimRows } from './replica.ts';
import { connect } from './sqlite.ts';

test('skimmed columns hold exactly what whole rows do', async () => {
  const db = connect(openNodeSqlite(':memory:'));
  await migrate(db, () => 'device');
  const inserted: any[] = [1 / 3, 0.1 + 0.2, 1 - 2 ** -53, 1e-7, 1, 0].map((share, index) => ({
    id: `${index}`,
    commodity_id: 'cocoa',
    certified_share: share,
    claims: { standard: share },
    paid: index % 2 === 0,
    price_per_kg: '1800.50',
    grade: index > 0 ? '"1"' : null,
  }));
  await putPending(db, [{ orgId: 'org', record: purchases, inserted, updated: [], replaced: [] }]);
  const names = ['id', 'certified_share', 'claims', 'paid', 'price_per_kg', 'grade', 'counted_ha'] as const;
  const skimmed = await skimRows(db, purchases, 'commodity_id', ['cocoa'], names);
  expect(skimmed).toHaveLength(6);
  expect(await loadRows(db, purchases, 'commodity_id', ['cocoa'])).toMatchObject(skimmed);
});
