import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startCli } from './cli.ts';
import { Client, newId } from './client.ts';
import { sendFile } from './imports.ts';

/** The demo in a folder of its own. */
export async function startDemo(env?: NodeJS.ProcessEnv) {
  const folder = mkdtempSync(join(tmpdir(), 'trace-demo-'));
  const server = await startCli(['--demo', '--data', folder], env);
  const anyone = new Client(server.url);
  const { demo: personas } = await anyone.get('/auth/options');
  return {
    url: server.url,
    pid: server.pid,
    /** Signs in as the first person with this role, which is the cooperative's where it has one. */
    async as(role: string, orgName = '') {
      const { user_id } = personas.find(
        ({ roles, org_name }: any) => roles[0] === role && org_name.includes(orgName),
      );
      const session = await anyone.ok('POST', '/auth/demo', { user_id });
      return { session, api: new Client(server.url, session.token, session.org_id) };
    },
    async [Symbol.asyncDispose]() {
      await server.stop();
      rmSync(folder, { recursive: true });
    },
  };
}

export type Demo = Awaited<ReturnType<typeof startDemo>>;

/** Gives the cooperative the kinds of record that the demo has only elsewhere, or not at all. */
export async function addMissingRecords(demo: Demo) {
  const { api } = await demo.as('admin');
  const {
    id: lot_id,
    facility_id,
    commodity_id,
  } = (await api.list('lots')).find(({ state, remaining }) => state !== 'in_transit' && remaining > 2);
  const ingredients = [{ commodity_id, percent: 100 }];
  const recipe_id = await api.create('recipe', { commodity_id, ingredients, piece_kg: 0.1, per_case: 5 });
  await api.apply('lot.pack', {
    lot_id: newId(),
    facility_id,
    recipe_id,
    inputs: [{ lot_id, qty: 1 }],
    pieces: 10,
    batch: 'B1',
  });
  const process_type_id = await api.create('process_type', { name: 'Sorting', min_yield: 0.9, max_yield: 1 });
  await api.apply('process.open', {
    id: newId(),
    process_type_id,
    facility_id,
    inputs: [{ lot_id, qty: 1 }],
  });
  const {
    producer_id,
    owed: amount,
    currency,
  } = (await api.list('accounts')).find(({ owed }) => Number(owed) > 0);
  await api.apply('payment_run.open', { id: newId(), lines: [{ producer_id, amount, currency }] });
  await sendFile(api, 'producers?name=members.csv', 'Code,Name,Consent\nNEW-1,Aya Koné,yes\nNEW-2,Yao,no');
  await api.create('contract', {
    reference: 'C-1',
    direction: 'out',
    buyer_id: (await api.list('buyers'))[0].id,
    commodity_id: (await api.list('commodities'))[0].id,
    kg: 1000,
    price_per_kg: '2100',
    currency: 'XOF',
    starts: '2027-01-01',
    ends: '2027-12-31',
  });
  await api.apply('credit.open', {});
  await api.apply('recall.issue', { id: newId(), lot_id, reason: 'Mould', notice: 'Do not use' });
}

/** A standard that is held only as a buyer's code has no page of its own. */
export const firstIdOf = async (api: Client, records: string): Promise<string | undefined> =>
  (await api.request('GET', `/api/${records}?limit=10`)).body.items?.find(
    ({ applied }: any) => applied !== false,
  )?.id;

/** Looks only among the first 1,000 lots. */
export const firstBatchOf = async (api: Client): Promise<string> =>
  (await api.list('lots')).find(({ batch }) => batch).id;
