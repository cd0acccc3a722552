import pg from 'pg';
import { afterAll, expect, test } from 'vitest';
import { Client } from '../support/client.ts';
import { startServer } from '../support/server.ts';

const server = await startServer();
afterAll(() => server.stop());

/** Holds a lock, as a slow transaction would, until it is disposed of. */
async function holding(statement: string) {
  const holder = new pg.Client(server.services.config.DATABASE_URL);
  await holder.connect();
  await holder.query(`begin; ${statement}`);
  async function waiters() {
    await holder.query('select pg_stat_clear_snapshot()');
    const waiting = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    return (await holder.query(waiting)).rowCount;
  }
  return { waiters, release: () => holder.end() };
}

const thirty = (send: (index: number) => Promise<unknown>) =>
  Promise.all(Array.from({ length: 30 }, (_, index) => send(index)));

test("pushes that wait for their organization's lock keep neither its readers nor its neighbours waiting", async () => {
  const [busy, neighbour] = [await server.cooperative(), await server.cooperative()];
  const lock = await holding(`select from feeds where org_id = '${busy.api.orgId}' for update`);
  const pushes = thirty((index) => busy.addProducer(`Member ${index}`));
  await expect.poll(lock.waiters, { timeout: 20_000 }).toBe(2);

  await neighbour.buy(await neighbour.addProducer('Aya'), 50);
  expect(await busy.api.list('producers')).toEqual([]);
  await lock.release();
  expect(await pushes).toHaveLength(30);
});

test('slow reads leave connections for a neighbour, and the health check answers when none is left', async () => {
  const slow: Client[] = [];
  for (let count = 0; count < 4; count++) slow.push(await server.createOrg());
  const neighbour = await server.cooperative();
  const lock = await holding('lock table projects');
  const reads = [thirty(() => slow[0].list('projects'))];
  await expect.poll(lock.waiters, { timeout: 20_000 }).toBeGreaterThanOrEqual(4);
  await neighbour.buy(await neighbour.addProducer('Aya'), 50);
  expect(await lock.waiters()).toBeLessThanOrEqual(5);

  for (const api of slow.slice(1)) reads.push(thirty(() => api.list('projects')));
  await expect.poll(lock.waiters, { timeout: 20_000 }).toBe(10);
  expect(await new Client(server.url).get('/health')).toEqual({ status: 'ok' });
  await lock.release();
  await Promise.all(reads);
});
