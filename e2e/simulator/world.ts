import { copyFileSync, mkdtempSync } from 'node:fs';
import { join } from 'node:path';
import { Device } from '@trace/device/device';
import { ServerApi } from '@trace/device/server-api';
import { openNodeSqlite } from '@trace/device/storage/node-sqlite';
import { createOrganization } from '../../apps/server/src/organizations/create.ts';
import { startSession } from '../../apps/server/src/sign-in/credentials.ts';
import { change, Client } from '../support/client.ts';
import type { TestServer } from '../support/server.ts';
import type { Dice } from './dice.ts';

export class Crash extends Error {}

export const ALL_ROUND = ['ims_manager', 'facility_operator'];

/** Three organizations that trade with each other, and the real devices of their staff. */
export async function createWorld(server: TestServer, dice: Dice, seed: number) {
  const folder = mkdtempSync(join(process.env.TEST_SCRATCH!, 'world-'));
  let files = 0;
  const world = {
    dice,
    isStormy: false,
    /** The changes that some device has been told were applied. */
    acknowledged: new Set<string>(),
    orgs: [] as Awaited<ReturnType<typeof foundOrg>>[],
    phones: [] as Awaited<ReturnType<typeof openPhone>>[],
    openPhone,
  };

  async function foundOrg(letter: string) {
    const organization = {
      name: letter,
      code: `${letter}${seed.toString(36)}`,
      type: 'trader',
      country: 'CI',
      admin_email: 'admin@example.org',
    };
    const admin = await createOrganization(server.services, organization, {
      org_id: dice.id(),
      user_id: dice.id(),
    });
    const api = new Client(
      server.url,
      (await startSession(server.services.db, admin, null)).token,
      admin.org_id,
    );
    const org = {
      api,
      id: admin.org_id,
      facilities: [dice.id(), dice.id()],
      commodity: dice.id(),
      users: [dice.id(), dice.id()],
    };
    await api.push(
      ...org.facilities.map((id) => change('facility.create', { id, name: 'Store', kind: 'warehouse' })),
      change('commodity.create', { id: org.commodity, name: 'Cocoa', unit: 'kg' }),
      ...org.users.map((id) => change('user.create', { id, name: 'Staff', roles: ALL_ROUND })),
      ...['1', '2'].map((code) =>
        change('producer.create', { id: dice.id(), code, name: code, consent: true }),
      ),
    );
    return org;
  }

  const network: typeof fetch = async (url, options) => {
    const fate = world.isStormy ? dice.below(100) : 100;
    if (fate < 8) throw new TypeError('The request was lost');
    if (fate < 14) await fetch(url, options);
    const response = await fetch(url, options);
    if (fate >= 14 && fate < 24) throw new TypeError('The reply was lost');
    for (const { id, status } of (await response.clone().json()).results ?? [])
      if (status === 200) world.acknowledged.add(id);
    return response;
  };

  async function openPhone(org: Awaited<ReturnType<typeof foundOrg>>, user_id: string, copyOf?: string) {
    const path = join(folder, `${++files}.db`);
    if (copyOf) copyFileSync(copyOf, path);
    let token = '';
    const phone = {
      org,
      user_id,
      path,
      skewMs: dice.pick([0, 0, 3_600_000, -400 * 86_400_000, 400 * 86_400_000]),
      /** How many more statements run before the app is killed. */
      fuse: Infinity,
      device: undefined as unknown as Device,

      async signIn() {
        ({ token } = await startSession(server.services.db, { org_id: org.id, user_id }, null));
      },

      async restart() {
        await phone.device?.close();
        phone.fuse = Infinity;
        const sqlite = openNodeSqlite(path);
        // A killed process does not lose what it wrote, so the simulation need not wait for the disk.
        await sqlite.execute('pragma synchronous = off', []);
        phone.device = await Device.open({
          sqlite: {
            ...sqlite,
            execute: (text, values) =>
              phone.fuse-- > 0 ? sqlite.execute(text, values) : Promise.reject(new Crash()),
          },
          api: new ServerApi({ url: server.url, token: () => token, fetch: network }),
          owner: { orgId: org.id, userId: user_id },
          clock: { newId: dice.id, now: () => new Date(Date.now() + phone.skewMs).toISOString() },
        });
      },
    };
    await phone.signIn();
    await phone.restart();
    return phone;
  }

  for (const letter of ['A', 'B', 'C']) world.orgs.push(await foundOrg(letter));
  for (const org of world.orgs)
    await org.api.push(
      ...world.orgs.filter((other) => other !== org).map(({ id }) => change('partner.add', { org_id: id })),
    );
  for (const org of world.orgs) for (const user of org.users) world.phones.push(await openPhone(org, user));
  for (const { device } of world.phones) await device.sync();
  return world;
}

export type World = Awaited<ReturnType<typeof createWorld>>;
export type Phone = World['phones'][number];
