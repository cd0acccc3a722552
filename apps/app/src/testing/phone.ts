import { Device } from '@trace/device/device';
import { ServerApi } from '@trace/device/link/server-api';
import { openNodeSqlite } from '@trace/device/storage/node-sqlite';
import { putPulled } from '@trace/device/storage/replica';
import { writeSettings } from '@trace/device/storage/settings';
import { users } from '@trace/domain/base/organizations/records';
import { MODULES, organizations } from '@trace/domain/engine/organization';
import { rolesOpenTo } from '@trace/domain/engine/roles';
import { renderRouter } from 'expo-router/testing-library';
import { startSession } from '~/data/session';

const newId = () => crypto.randomUUID();
let database;

/** The phone's one database, which outlives the app that the test starts on it. */
export const sqlite = () => ({ ...database, close: async () => undefined });

function pulled(record, fields) {
  const fallbacks = Object.entries<any>(record.columns).map(([name, column]) => [
    name,
    column.fallback ?? null,
  ]);
  const row = {
    ...Object.fromEntries(fallbacks),
    version: 1,
    created_at: Date.now(),
    updated_at: Date.now(),
    ...fields,
  };
  return {
    name: record.name,
    count: 1,
    columns: Object.fromEntries(Object.entries(row).map(([name, value]) => [name, [value]])),
  };
}

/** A phone that has synced once, as a user with every role, and has had no signal since. */
export async function offlinePhone() {
  globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));
  database = openNodeSqlite(':memory:');
  const owner = { orgId: newId(), userId: newId() };
  const device = await Device.open({
    sqlite: sqlite(),
    api: new ServerApi({ url: '' }),
    owner,
    clock: { newId, now: () => new Date().toISOString() },
  });
  const org = {
    id: owner.orgId,
    name: 'Kavali',
    code: 'KAV',
    type: 'producer_org',
    country: 'CI',
    time_zone: 'UTC',
    currency: 'XOF',
    modules: MODULES,
  };
  await putPulled(device.db, owner.orgId, pulled(organizations, org));
  await putPulled(
    device.db,
    owner.orgId,
    pulled(users, { id: owner.userId, name: 'Officer', roles: rolesOpenTo('producer_org') }),
  );
  await writeSettings(device.db, { prefix: '7K', public_url: 'https://trace.example' });

  return {
    device,
    add: async (command, fields) => (await device.run(command, { id: newId(), ...fields })).data.id,
    async start(initialUrl: string) {
      startSession({
        token: newId(),
        expires_at: '9999',
        org_id: owner.orgId,
        org_name: 'Kavali',
        user_id: owner.userId,
        user_name: 'Officer',
      });
      await renderRouter('src/app', { initialUrl });
    },
  };
}
