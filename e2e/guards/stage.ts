import { ROLES } from '@trace/domain/engine/roles';
import { commandOfType, RECORDS } from '@trace/domain/modules';
import { afterAll } from 'vitest';
import { TASKS } from '../../apps/server/src/operator/tasks.ts';
import { issueToken } from '../../apps/server/src/sign-in/credentials.ts';
import { ACTIONS } from '../simulator/actions/actions.ts';
import { AS_BUYER, NEEDS } from '../simulator/actions/needs.ts';
import { userOf } from '../simulator/actions/user.ts';
import { prepareOpening } from '../simulator/opening.ts';
import type { Phone } from '../simulator/phone.ts';
import { openServer } from '../simulator/server.ts';
import { createWorld, isExpected } from '../simulator/world.ts';
import { Client } from '../support/client.ts';
import { createStore } from '../support/server.ts';

/** Data that the server applied, and the organization that sent it. */
export interface Sample {
  type: string;
  data: any;
  orgId: string;
}

/** These take away what others need, so they come last. */
const ENDING = /remove|revoke|retire|publish|withdraw|(organization|project|custom_field)\.update/;
const ROUNDS = 30;

/** The simulator's organizations in calm weather, on a port, for tests that go through every command and route. */
export async function openStage() {
  const server = await openServer(await createStore());
  afterAll(() => server.close());
  const opening = await prepareOpening(server);
  const url = (server.services.publicUrl = await server.app.listen({ host: '127.0.0.1', port: 0 }));
  const world = createWorld(server, [], Number(process.env.TOUR_SEED ?? 1), opening);
  for (const { login, image } of opening.phones) world.phones.push(await world.openPhone(login, image));
  const [home, neighbour, auditor] = opening.orgIds.map((id) =>
    world.phones.find(({ login }) => login.org_id === id)!,
  );
  let organizations = 0;

  async function clientOf(
    org_id: string,
    roles: any[] = [...ROLES],
    facility_ids: string[] = [],
    section_ids: string[] = [],
  ) {
    const { user_id } = world.phones.find(({ login }) => login.org_id === org_id)!.login;
    return new Client(
      url,
      (await issueToken(server.db, { org_id, user_id, name: 'Test', roles, facility_ids, section_ids }))
        .token,
      org_id,
    );
  }

  async function createOrg(type = 'trader') {
    const code = `OUT${++organizations}`;
    const { token, org_id } = await TASKS.createOrganization(server.services, {
      name: code,
      code,
      type,
      country: 'GH',
      admin_email: 'a@example.org',
    });
    return new Client(url, token, org_id);
  }

  /** One record of each type that the device holds. */
  const idsOn = (phone: Phone): Record<string, string> =>
    Object.fromEntries(
      RECORDS.flatMap(({ name }) =>
        phone
          .storedRows(name)
          .slice(0, 1)
          .map(({ id }) => [name, id]),
      ),
    );

  /** Has every command applied once, and gives the data of each. `before` gets it just before it is sent. */
  async function tour(before?: (sample: Sample, sender: Phone) => Promise<void>) {
    const samples = new Map<string, Sample>();
    async function attempt(type: string) {
      // A phone whose session the tour has revoked has signed in again, and is locked until it syncs.
      for (const each of [home, neighbour, auditor]) if (each.device.status.lock) await world.sync(each);
      const { roles } = commandOfType(type)!;
      const phone = roles.join() === 'auditor' ? auditor : AS_BUYER.test(type) ? neighbour : home;
      for (const needed of NEEDS[type] ?? []) await world.perform(home, needed);
      const spare =
        type.endsWith('.archive') && (await world.perform(home, type.replace('archive', 'create')));
      if (NEEDS[type] || spare) await world.sync(home);
      if (phone !== home || type.startsWith('finding')) await world.sync(phone);
      const data = spare ? { id: spare.id } : await ACTIONS[type][1](userOf(world, phone));
      await phone.device.run(commandOfType(type)!, data);
      const sample = { type, data: JSON.parse(JSON.stringify(data)), orgId: phone.login.org_id };
      await before?.(sample, phone);
      await world.sync(phone);
      if (world.network.replies.at(-1)!.status === 200) samples.set(type, sample);
    }

    const all = Object.keys(ACTIONS);
    const ending = all.filter((type) => ENDING.test(type) && type !== 'organization.update');
    // The very last may switch off a module that another needs.
    const phases = [all.filter((type) => !ENDING.test(type)), ending, ['organization.update']];
    for (const types of phases) {
      for (let round = 0; round < ROUNDS; round++) {
        for (const type of types.filter((each) => !samples.has(each))) {
          if (
            (await home.rows('lots')).filter(({ remaining_g, hold_ids }) => remaining_g && !hold_ids.length)
              .length < 4
          )
            await world.act(home, ['purchase.record']).then(() => world.sync(home));
          await attempt(type).catch((error) => isExpected(error) || Promise.reject(error));
        }
      }
    }
    const missed = all.filter((type) => !samples.has(type));
    if (missed.length > 0) throw new Error(`The tour could not apply ${missed.join(', ')}`);

    // The tour may have switched modules off, and a route that is off would refuse anyone.
    await server.query(
      `update organizations set modules = (select jsonb_agg(distinct module) from organizations, jsonb_array_elements(modules) module)`,
    );
    return [...samples.values()];
  }

  const { paths } = await new Client(url).get('/openapi.json');
  const routes = Object.entries<any>(paths).flatMap(([path, methods]) =>
    Object.entries<any>(methods).map(([method, route]) => ({
      ...route,
      path,
      method: method.toUpperCase(),
      access: route['x-access'],
    })),
  );
  return {
    server,
    url,
    home,
    neighbour,
    auditor,
    routes,
    clientOf,
    createOrg,
    idsOn,
    tour,
    sync: (phone: Phone) => world.sync(phone),
  };
}
