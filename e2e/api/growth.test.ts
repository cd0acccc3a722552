import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { change } from '../support/client.ts';
import { startServer } from '../support/server.ts';

// On its one connection, the counts of what was read are complete as soon as they are asked for.
const server = await startServer({}, { embedded: true });
afterAll(() => server.stop());

async function rowsScannedIn(table: string) {
  await sql`select pg_stat_force_next_flush()`.execute(server.services.db);
  const counts = sql<{
    rows: number;
  }>`select seq_tup_read as rows from pg_stat_user_tables where relname = ${table}`;
  return (await counts.execute(server.services.db)).rows[0].rows;
}

test('a pour into a silo reads no more of the trace as the silo fills, even if the store was analyzed when small', async () => {
  const coop = await server.cooperative();
  const seller = await coop.addProducer('Aya');
  let silo: [string, number] = [await coop.buy(seller, 10), 10];
  await sql`analyze`.execute(server.services.db);
  const before = await rowsScannedIn('trace_nodes');
  for (let pours = 0; pours < 10; pours++) {
    const bought = Array.from({ length: 20 }, () => coop.purchase(seller, 10));
    const pour = coop.transform(
      [silo, ...bought.map(({ lot_id }): [string, number] => [lot_id, 10])],
      [silo[1] + 200],
    );
    await coop.api.push(
      ...bought.map((each) => change('purchase.record', each)),
      change('lot.transform', pour),
    );
    silo = [pour.outputs[0].lot_id, silo[1] + 200];
  }
  expect((await coop.lot(silo[0])).remaining).toBe(2010);
  expect(await rowsScannedIn('trace_nodes')).toBe(before);
});

test("a lot's public page is kept through a day's buying, and dropped when the lot or the register changes", async () => {
  const coop = await server.cooperative();
  const [aya, yao] = [await coop.addProducer('Aya'), await coop.addProducer('Yao')];
  const lot_id = await coop.blend(
    [
      [await coop.buy(aya, 10), 10],
      [await coop.buy(yao, 10), 10],
    ],
    20,
  );
  const page = async () => (await fetch(`${server.url}/t/${lot_id}`)).text();
  // Behind the server's back, so that only a page which is read again shows it.
  const rename = (name: string) =>
    sql`update commodities set name = ${name} where id = ${coop.cocoa}`.execute(server.services.db);
  await page();
  await rename('Amelonado');
  await coop.buy(aya, 30, { paid: true });
  expect(await page()).not.toContain('Amelonado');
  await coop.api.apply('lot.measure', { lot_id, bags: 1 });
  expect(await page()).toContain('Amelonado');
  await rename('Criollo');
  await coop.addProducer('Adjoua');
  expect(await page()).toContain('Criollo');
});
