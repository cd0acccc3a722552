import { Device } from '@trace/device/device';
import { ServerApi } from '@trace/device/link/server-api';
import { openNodeSqlite } from '@trace/device/storage/node-sqlite';
import { commandOfType } from '@trace/domain/modules';
import { newId, type Client } from './client.ts';
import type { TestServer } from './server.ts';

/** The real device code over real SQLite, signed in as a new user, with a network that a test can spoil. */
export async function openPhone(
  server: TestServer,
  admin: Client,
  roles = ['field_officer'],
  path = ':memory:',
  { section_ids = [] as string[], syncs = true } = {},
) {
  const email = await server.addUser(admin, roles, [], section_ids);
  const phone = {
    email,
    session: await server.signIn(email, admin.orgId),
    network: fetch,
    clockSkewMs: 0,
    device: undefined as unknown as Device,

    async open() {
      phone.device = await Device.open({
        sqlite: openNodeSqlite(path),
        api: new ServerApi({
          url: server.url,
          token: () => phone.session.token,
          fetch: (...call) => phone.network(...call),
        }),
        owner: { orgId: admin.orgId, userId: phone.session.user_id },
        clock: { newId, now: () => new Date(Date.now() + phone.clockSkewMs).toISOString() },
      });
    },

    run: async (type: string, data: object): Promise<any> =>
      (await phone.device.run(commandOfType(type)!, data)).data,
    rows: (table: any): Promise<any[]> =>
      phone.device.db.selectFrom(table).selectAll().orderBy('id').execute(),
    row: async (table: string, id: string) => (await phone.rows(table)).find((row) => row.id === id),
    queue: () =>
      phone.device.db
        .selectFrom('outbox')
        .selectAll()
        .where('state', '<>', 'settled')
        .orderBy('position')
        .execute(),

    async sync() {
      if (!(await phone.device.sync())) throw new Error(`The sync failed: ${phone.device.status.failure}`);
    },
  };
  await phone.open();
  if (syncs) await phone.sync();
  return phone;
}

export const noSignal = () => Promise.reject(new TypeError('Network request failed'));
