import { areaHa } from '@trace/domain/farms/plots/area';
import { tidyGeometry } from '@trace/domain/farms/plots/tidy';
import { geometryProblem } from '@trace/domain/farms/plots/validity';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { readSetting } from '../../apps/server/src/database/settings.ts';
import { scrubErased } from '../../apps/server/src/privacy/scrub.ts';
import { runOrgCreate, startCli } from '../support/cli.ts';
import { change, Client } from '../support/client.ts';
import { furnish, SQUARE } from '../support/cooperative.ts';
import { createStore, startServer } from '../support/server.ts';

const server = await startServer();
afterAll(() => server.stop());

test('plots have an indexed PostGIS geometry', async () => {
  const coop = await server.cooperative();
  const id = await coop.api.create('plot', {
    producer_id: await coop.addProducer('Aya'),
    commodity_id: coop.cocoa,
    geometry: SQUARE,
  });
  await server.services.db.transaction().execute(async (tx) => {
    const covering = sql`select id from plots where ST_Contains(geom, ST_Point(-1.5995, 6.1005, 4326))`;
    expect((await covering.execute(tx)).rows).toEqual([{ id }]);
    await sql`set local enable_seqscan = off`.execute(tx);
    expect(JSON.stringify((await sql`explain ${covering}`.execute(tx)).rows)).toContain('plots_geom_idx');
  });
});

test('after an erasure, the tables that held the person get new files, once', async () => {
  const { api, addProducer } = await server.cooperative();
  await api.apply('producer.withdraw_consent', { producer_id: await addProducer('Aya') });
  const query = sql<{ file: number }>`select pg_relation_filenode(coalesce(part.relid, name))::int as file
    from unnest('{producers, changes, change_personal}'::regclass[]) name
    left join pg_partition_tree(name) part on part.isleaf order by coalesce(part.relid, name)`;
  const files = async () => (await query.execute(server.services.db)).rows.map(({ file }) => file);
  const before = await files();
  // A table that autovacuum is at is left for the next run.
  await expect
    .poll(
      () => scrubErased(server.services).then(() => readSetting(server.services.db, 'scrubbed_erasures')),
      { timeout: 40_000 },
    )
    .toBeDefined();
  const after = await files();
  expect(after.filter((file) => before.includes(file))).toEqual([]);
  await scrubErased(server.services);
  expect(await files()).toEqual(after);
});

test('areas and validity agree with PostGIS on random polygons', async () => {
  const shape = fc.tuple(
    fc.integer({ min: -170, max: 170 }),
    fc.integer({ min: -60, max: 60 }),
    fc.array(fc.tuple(fc.nat(20_000), fc.nat(20_000)), { minLength: 3, maxLength: 7 }),
  );
  const polygons = (await fc.sample(shape, { seed: 7, numRuns: 600, unbiased: true })).map(
    ([lng, lat, points]) =>
      tidyGeometry({
        type: 'Polygon',
        coordinates: [points.map(([x, y]) => [lng + x / 1e6, lat + y / 1e6])],
      }).geometry,
  );
  const { rows } = await sql<any>`
    select ST_IsValid(shape, 0) as valid, ST_Area(shape::geography) / 10000 as ha
    from json_array_elements(${JSON.stringify(polygons)}::json) as given, ST_GeomFromGeoJSON(given) as shape`.execute(
    server.services.db,
  );

  expect(polygons.map((polygon) => !geometryProblem(polygon))).toEqual(rows.map(({ valid }) => valid));
  expect(new Set(rows.map(({ valid }) => valid)).size).toBe(2);
  for (const [index, { valid, ha }] of rows.entries())
    if (valid) expect(areaHa(polygons[index])).toBeCloseTo(ha, 4);
});

test('connections that the database cuts while they are idle cost no request', async () => {
  const coop = await server.cooperative();
  await Promise.all([1, 2, 3, 4].map(() => coop.api.list('lots')));
  await sql`select pg_terminate_backend(pid, 2000) from pg_stat_activity where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`.execute(
    server.services.db,
  );
  for (const answer of await Promise.all([1, 2, 3, 4].map(() => coop.api.request('GET', '/api/lots'))))
    expect(answer.status).toBe(200);
});

test('three processes behind a transaction pooler behave as one', async () => {
  const pooled = new URL((await createStore()).url!);
  pooled.port = process.env.TEST_POOLER_PORT!;
  const env = { DATABASE_URL: pooled.href };
  // They start together on an empty database, so each tries to migrate it.
  const processes = await Promise.all([1, 2, 3].map(() => startCli([], env)));
  onTestFinished(async () => void (await Promise.all(processes.map((each) => each.stop()))));

  async function organization(code: string) {
    const { stdout } = await runOrgCreate(code, env);
    const clients = processes.map(({ url }) => new Client(url, JSON.parse(stdout).token));
    const coop = await furnish(clients[0]);
    return { clients, coop, producer: await coop.addProducer(code) };
  }

  await Promise.all(
    [await organization('ONE'), await organization('TWO')].map(async ({ clients, coop, producer }) => {
      const seen = new Set();
      let cursor = await clients[0].cursor();
      async function pullFrom(client: Client) {
        const page = await client.get(`/sync?since=${cursor}`);
        for (const id of page.tables.find(({ name }) => name === 'purchases')?.columns.id ?? []) seen.add(id);
        cursor = page.cursor;
      }
      const changes = Array.from({ length: 20 }, () => change('purchase.record', coop.purchase(producer, 1)));
      const writers = clients.map(async (client, index) => {
        for (const each of [...changes.slice(index * 7), ...changes.slice(0, index * 7)])
          expect(await client.push(each)).toMatchObject([{ status: 200 }]);
      });
      for (let round = 0; round < 15; round++) await pullFrom(clients[round % 3]);
      await Promise.all(writers);
      await pullFrom(clients[1]);
      expect(seen).toEqual(new Set(changes.map(({ data }: any) => data.id)));
      expect(await clients[2].list('lots')).toHaveLength(20);
    }),
  );

  const statuses: number[] = [];
  for (let count = 0; count < 123; count++)
    statuses.push(
      (await new Client(processes[count % 3].url).request('POST', '/auth/admit', { token: 'wrong' })).status,
    );
  expect(statuses.slice(119)).toEqual([401, 429, 429, 429]);
}, 120_000);
