import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import pg from 'pg';
import { buildApp } from '../../apps/server/src/app.ts';
import { readConfig } from '../../apps/server/src/config.ts';
import { TASKS } from '../../apps/server/src/operator/tasks.ts';
import { openServices, type Services } from '../../apps/server/src/services.ts';
import type { Mail } from '../../apps/server/src/sign-in/mailer.ts';
import { NO_EU_SERVICE } from './no-eu-service.ts';
import { Client, newId } from './client.ts';
import { furnish } from './cooperative.ts';

/**
 * V8 shares the machine code of a WebAssembly module among threads for as long as one of them holds it. Holding the
 * embedded store's here spares each further server the seconds of compiling it again.
 */
export const compiledStore = await WebAssembly.compile(
  readFileSync(join(dirname(createRequire(import.meta.url).resolve('@electric-sql/pglite')), 'pglite.wasm')),
);

async function onPostgres(statement: string) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty store or a copy of another: embedded, or on the Postgres server that TEST_DATABASE_URL names. */
export async function createStore(copyOf?: { dataDir: string; database: string }, embedded = false) {
  const { TEST_SCRATCH } = process.env;
  const TEST_DATABASE_URL = embedded ? undefined : process.env.TEST_DATABASE_URL;
  const store = {
    dataDir: mkdtempSync(join(TEST_SCRATCH ?? tmpdir(), 'store-')),
    database: `test_${newId().slice(0, 8)}`,
  };
  const template = copyOf?.dataDir ?? (TEST_SCRATCH && join(TEST_SCRATCH, 'empty'));
  if (TEST_DATABASE_URL)
    await onPostgres(`create database ${store.database} template ${copyOf?.database ?? 'template1'}`);
  else if (template) cpSync(template, store.dataDir, { recursive: true });
  return { ...store, url: TEST_DATABASE_URL && new URL(store.database, TEST_DATABASE_URL).href };
}

/** The real server in this process, on a free loopback port, with its mail caught in `inbox`. */
export async function startServer(env: NodeJS.ProcessEnv = {}, { embedded = false } = {}) {
  const inbox: Mail[] = [];
  let store = await createStore(undefined, embedded);
  let organizations = 0;

  async function listen(port: number) {
    const caught = { delivery: 'email' as const, send: async (mail: Mail) => void inbox.push(mail) };
    const services = await openServices(
      readConfig({ DATABASE_URL: store.url, ...NO_EU_SERVICE, ...env }),
      store.dataDir,
      {
        mailer: env.SMTP_URL ? undefined : caught,
      },
    );
    const app = await buildApp(services);
    const url = await app.listen({ host: '127.0.0.1', port });
    services.publicUrl ||= url;

    return { services, app, url };
  }
  let running = await listen(0);
  const { url } = running;

  async function halt() {
    const closing = running.app.close();
    running.app.server.closeAllConnections();
    await closing;
    await running.services.close();
  }

  async function whileHalted(work: () => Promise<void>) {
    await halt();
    await work();
    running = await listen(Number(new URL(url).port));
  }

  const server = {
    url,
    inbox,
    whileHalted,
    get services() {
      return running.services;
    },

    async createOrg(fields: object = {}) {
      const code = `T${++organizations}`;
      const organization = {
        name: `Cooperative ${code}`,
        code,
        type: 'producer_org',
        country: 'CI',
        admin_email: `${code}@example.org`,
        ...fields,
      };
      const { org_id, token } = await TASKS.createOrganization(running.services, organization);
      return new Client(url, token, org_id);
    },

    cooperative: async (fields?: object) => furnish(await server.createOrg(fields)),

    async linkFor(email: string) {
      await new Client(url).ok('POST', '/auth/link', { email });
      return /http\S+/.exec(inbox.findLast((mail) => mail.to === email.toLowerCase())!.text)![0];
    },

    /** Adds a user with these roles, and gives their email. */
    async addUser(admin: Client, roles: string[], facility_ids: string[] = [], section_ids: string[] = []) {
      const email = `${newId().slice(0, 8)}@example.org`;
      await admin.create('user', { name: roles.join(' and '), email, roles, facility_ids, section_ids });
      return email;
    },

    async signIn(email: string, org_id: string) {
      const anyone = new Client(url);
      const token = new URL(await server.linkFor(email)).searchParams.get('token');
      const { ticket } = await anyone.ok('POST', '/auth/admit', { token });
      return anyone.ok('POST', '/auth/session', { ticket, org_id });
    },

    /** Copies the store as it is now. The function returned puts the server back on that copy. */
    async snapshot() {
      let copy = store;
      await whileHalted(async () => void (copy = await createStore(store)));
      return () => whileHalted(async () => void (store = copy));
    },

    /** Loses the store, and has `fill` restore a backup into an empty one, which the server then runs on. */
    replaceStore: (fill: (services: Services) => Promise<unknown>) =>
      whileHalted(async () => {
        store = await createStore(undefined, embedded);
        const services = await openServices(
          readConfig({ DATABASE_URL: store.url, ...NO_EU_SERVICE, ...env }),
          store.dataDir,
        );
        await fill(services).finally(() => services.close());
      }),

    async stop() {
      await halt();
      rmSync(store.dataDir, { recursive: true, force: true });
      if (store.url) await onPostgres(`drop database ${store.database} with (force)`);
    },
  };
  return server;
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;
