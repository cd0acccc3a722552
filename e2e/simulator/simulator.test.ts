// SEEDS=1000 runs more, and FIRST_SEED=17 SEEDS=1 repeats one.
import { commandOfType } from '@trace/domain/commands/registry';
import { RECORDS } from '@trace/domain/records/registry';
import { Refusal } from '@trace/domain/refusals';
import { afterAll, expect, test, vi } from 'vitest';
import { verify } from '../../apps/server/src/operator/verify.ts';
import { startServer } from '../support/server.ts';
import { nextAction, type Label } from './actions.ts';
import { diceFor } from './dice.ts';
import { modelOf } from './model.ts';
import { ALL_ROUND, Crash, createWorld, type Phone, type World } from './world.ts';

const STEPS = 110;
/** A restore restarts the server, which takes as long as the rest of a run. */
const RESTORE_EVERY = 4;
const seeds = Array.from(
  { length: Number(process.env.SEEDS ?? 8) },
  (_, index) => Number(process.env.FIRST_SEED ?? 1) + index,
);

const server = await startServer();
afterAll(() => server.stop());
const complaints = vi.spyOn(console, 'error').mockImplementation(() => undefined);

const entriesOf = ({ device }: Phone, ...states: any[]) =>
  device.db.selectFrom('outbox').selectAll().where('state', 'in', states).orderBy('position').execute();

async function setRoles({ org, user_id }: Phone, roles: string[]) {
  await org.api.apply('user.update', {
    id: user_id,
    base_version: (await org.api.get(`/api/users/${user_id}`)).version,
    roles,
  });
}

async function takeStep(world: World, labels: Label[]) {
  const { dice } = world;
  const phone = dice.pick(world.phones);
  const [draw, action, [problem]] = [
    dice.below(100),
    await nextAction(world, phone, labels),
    await entriesOf(phone, 'refused', 'conflict'),
  ];
  if (dice.chance(8)) phone.fuse = dice.below(40);
  try {
    if (draw < 62) await (action && phone.device.run(commandOfType(action[0])!, action[1]));
    else if (draw < 92) await phone.device.sync();
    else if (draw < 97)
      await (problem &&
        (dice.chance(50) ? phone.device.correct(problem.id) : phone.device.discard(problem.id)));
    else if (draw < 99)
      await setRoles(phone, dice.pick([['facility_operator'], ['field_officer'], ALL_ROUND]));
    else world.phones.push(await world.openPhone(phone.org, phone.user_id, phone.path));
  } catch (error) {
    if (!(error instanceof Crash || (error instanceof Refusal && error.code !== 'could_not_apply')))
      throw error;
  }
  if (phone.fuse !== Infinity) await phone.restart();
}

async function syncAll({ phones }: World) {
  for (const { device } of phones) expect(await device.sync()).toBe(true);
}

/** Calm weather: every queue drains, and users give up what still waits. */
async function settle(world: World) {
  world.isStormy = false;
  for (const phone of world.phones) await setRoles(phone, ALL_ROUND);
  await syncAll(world);
  await syncAll(world);
  for (const phone of world.phones) {
    expect(phone.device.status.pending).toBe(0);
    for (const { id } of await entriesOf(phone, 'refused', 'conflict', 'waiting', 'held')) {
      await phone.device.discard(id);
    }
  }
  await syncAll(world);
}

const contentsOf = ({ device }: Phone) =>
  Promise.all(RECORDS.map(({ name }) => device.db.selectFrom(name).selectAll().orderBy('id').execute()));

test.each(seeds)('seed %i keeps every promise', async (seed) => {
  const world = await createWorld(server, diceFor(seed), seed);
  const labels: Label[] = [];
  const hasRestore = seed % RESTORE_EVERY === 0;
  let restore: (() => Promise<void>) | undefined;
  world.isStormy = true;
  for (let step = 0; step < STEPS; step++) {
    if (hasRestore && step === 40) restore = await server.snapshot();
    if (restore && step === 80) {
      await restore();
      for (const phone of world.phones) await phone.signIn();
    }
    await takeStep(world, labels);
  }
  await settle(world);
  expect(complaints.mock.calls.filter(([error]) => !(error instanceof Crash))).toEqual([]);

  const { db } = server.services;
  const orgIds = world.orgs.map(({ id }) => id);
  const log = await db.selectFrom('changes').selectAll().where('org_id', 'in', orgIds).execute();
  const applied = log.filter(({ status }) => status === 200);
  const appliedIds = new Set(applied.map(({ id }) => id));
  expect(log.filter(({ code }) => code === 'could_not_apply' || code === 'change_id_reused')).toEqual([]);
  // After a restore, two devices may resend in another order than before. What then no longer fits is kept for its user.
  if (!hasRestore) expect([...world.acknowledged].filter((id) => !appliedIds.has(id))).toEqual([]);
  for (const phone of world.phones) {
    expect((await entriesOf(phone, 'settled')).filter(({ id }) => !appliedIds.has(id))).toEqual([]);
    expect(await entriesOf(phone, 'queued', 'applied', 'resend', 'waiting', 'held', 'withdrawn')).toEqual([]);
  }
  const logged = new Set(log.map(({ id }) => id));
  expect([...world.acknowledged].filter((id) => !logged.has(id))).toEqual([]);

  const purchases = await db.selectFrom('purchases').selectAll().where('org_id', 'in', orgIds).execute();
  const lots = await db.selectFrom('lots').selectAll().where('org_id', 'in', orgIds).execute();
  const model = modelOf(
    applied.map((entry) => ({ ...entry, data: JSON.parse(entry.data!) })),
    (id) => purchases.find(({ lot_id }) => lot_id === id)?.certified_share ?? 0,
  );
  expect(new Map(lots.map(({ id, remaining_g }) => [id, remaining_g]))).toEqual(model.stock);
  for (const lot of lots) expect(lot.certified_share).toBeCloseTo(model.shareOf(lot.id), 9);
  for (const org of world.orgs) {
    const own = purchases.filter(({ org_id }) => org_id === org.id);
    expect(own.reduce((total, { net_g, price_per_kg }) => total + net_g * Number(price_per_kg), 0)).toBe(
      model.spent.get(org.id) ?? 0,
    );

    const fresh = await world.openPhone(org, org.users[0]);
    await fresh.device.sync();
    const expected = await contentsOf(fresh);
    for (const phone of world.phones.filter((each) => each.org === org))
      expect(await contentsOf(phone)).toEqual(expected);
    await fresh.device.close();
  }
  for (const { device } of world.phones) await device.close();
});

test('every ledger of every run balances', async () => {
  expect((await verify(server.services.db)).faults).toEqual([]);
});
