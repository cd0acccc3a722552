import { ACTIONS } from './actions/actions.ts';
import { NEEDS } from './actions/needs.ts';
import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { dirname } from 'node:path';
import { checkBooks } from './checks/books.ts';
import { checkDevices } from './checks/devices.ts';
import { checkOutcomes } from './checks/outcomes.ts';
import { decideHandIns, restoreWithJournal, withWrongClock } from './mishaps.ts';
import { prepareOpening } from './opening.ts';
import { DAY_MS, type Phone } from './phone.ts';
import { Crash, openServer } from './server.ts';
import type { Storage } from './storage.ts';
import { createWorld, isExpected, type World } from './world.ts';

const STEPS = 100;
const SKEWS_MS = [0, 0, 0, 0, 3_600_000, -2 * DAY_MS, -400 * DAY_MS, 400 * DAY_MS];
const MOST_ROUNDS_TO_DRAIN = 12;

async function repair({ dice }: World, phone: Phone) {
  const entry = dice.pick(await phone.entries('refused', 'conflict', 'waiting', 'held'));
  if (!entry) return;
  if (dice.chance(50)) return phone.device.discard(entry.id);
  const isConflict = entry.state === 'conflict' && 'base_version' in entry.data;
  await phone.device.correct(entry.id, isConflict ? { base_version: entry.details?.version } : {});
}

/** The user opens one producer's earlier seasons, or a list's. */
async function lookBack({ dice, network }: World, phone: Phone) {
  const producer = dice.pick(await phone.rows('producers'));
  if (producer && dice.chance(50)) await phone.device.borrow(producer.id).catch(() => undefined);
  else
    await phone.device.reachBack(
      new Date(Date.now() - dice.pick([3, 5]) * 366 * DAY_MS).toISOString().slice(0, 10),
    );
  await network.quiet();
}

/** Any member may come to the scale with their card, whether or not the device holds them. */
async function buyFromGuest({ dice, phones, perform }: World, phone: Phone) {
  const office = phones.find(({ login }) => login.org_id === phone.login.org_id)!;
  const guest = dice.pick(await office.rows('producers'));
  if (guest)
    await perform(phone, 'purchase.record', { producer_id: guest.id, seller_name: 'Guest', plot_id: null });
}

async function takeStep(world: World) {
  const { dice, phones } = world;
  const [phone, draw] = [dice.pick(phones), dice.below(100)];
  if (dice.chance(8)) phone.fuse = dice.below(draw < 70 ? 25 : 60);
  try {
    if (draw < 67) await world.act(phone);
    else if (draw < 68) await lookBack(world, phone);
    else if (draw < 70) await buyFromGuest(world, phone);
    else if (draw < 90) await world.sync(phone);
    else if (draw < 95) await repair(world, phone);
    else if (draw < 96) await world.network.deliverLate();
    else if (draw < 98) await world.perform(phone, 'user.update');
    else if (draw < 99) phone.skewMs = dice.pick(SKEWS_MS);
    else phones.push(await world.openPhone(phone.login, phone.storage.save()));
  } catch (error) {
    if (!isExpected(error)) throw error;
  }
  if (phone.fuse !== Infinity) await phone.start();
}

/** Calm weather: devices sync until nothing moves any more. */
async function drain(world: World) {
  const state = async () =>
    JSON.stringify([
      await world.server.query('select sum(step)::text from feeds'),
      world.phones.map(({ login }) => login.token),
    ]);
  for (let round = 0, before = ''; before !== (before = await state()); round++) {
    assert(round < MOST_ROUNDS_TO_DRAIN, 'The queues never come to rest');
    await decideHandIns(world);
    for (const phone of world.phones)
      assert(
        (await world.sync(phone)) || phone.device.status.failure === 'signed_out',
        'A sync failed in calm weather',
      );
  }
}

const TYPES = Object.keys(ACTIONS);
/** Each run of this many seeds features every command. */
const SEEDS_IN_A_TURN = 100;
const TRIES_FOR_A_FEATURE = 20;

/** What leads up to a command: its own needs and, for a record that is edited or brought back, making one. */
function stepsTo(type: string): string[] {
  const [noun, verb] = type.split('.');
  const before = { update: ['create'], archive: ['create'], restore: ['create', 'archive'] }[verb] ?? [];
  const needs = NEEDS[type] ?? before.slice(-1).map((each) => `${noun}.${each}`);
  return [...needs.filter((each) => each in ACTIONS).flatMap(stepsTo), type];
}

/** Starts the seed with its share of the commands, since chance alone would never get to the rarest. */
async function feature(world: World, seed: number) {
  const [home] = world.phones;
  for (const type of TYPES.filter((_, index) => index % SEEDS_IN_A_TURN === seed % SEEDS_IN_A_TURN)) {
    const before = world.network.replies.length;
    const isApplied = () =>
      world.network.replies
        .slice(before)
        .some(({ id, status }) => status === 200 && world.network.sent.get(id)?.type === type);
    for (let tries = 0; tries < TRIES_FOR_A_FEATURE && !isApplied(); tries++) {
      for (const step of stepsTo(type).slice(0, -1)) await world.act(home, [step]);
      // Some commands answer what a partner sent, so every second try is made on another phone.
      const phone = tries % 2 ? world.dice.pick(world.phones) : home;
      if (tries > 0) for (const each of [home, phone]) await world.sync(each);
      await world.act(phone, [type]);
      await world.sync(phone);
    }
  }
}

async function play(world: World, seed: number) {
  await feature(world, seed);
  const { dice, network, server } = world;
  for (const phone of world.phones) phone.skewMs = dice.pick(SKEWS_MS);
  const backupAt = dice.chance(33) ? dice.below(STEPS - 20) : Infinity;
  const restoreAt = backupAt + 5 + dice.below(STEPS - 5 - backupAt);
  const losesJournal = backupAt < Infinity && dice.chance(60);
  const jumpAt = dice.chance(20) ? dice.below(STEPS) : Infinity;
  network.isStormy = true;
  for (let step = 0; step < STEPS; step++) {
    if (step === backupAt) await server.backUp('nightly');
    // A wiped device's work is on the server alone, so it would go with the journal.
    world.handsIn = !losesJournal || step >= restoreAt;
    if (step === restoreAt && !losesJournal) await restoreWithJournal(world);
    if (step === restoreAt && losesJournal) {
      for (const { id } of await server.query(`select id from changes where touched = '[]'`))
        world.idle.add(id);
      await server.restore('nightly');
      network.era += 1;
    }
    if (step === jumpAt)
      await withWrongClock(world, async () => {
        for (const phone of world.phones) await world.sync(phone);
      });
    if (step % 25 === 0) await decideHandIns(world);
    await takeStep(world);
  }
  network.isStormy = world.handsIn = false;
  await drain(world);
}

export async function openSimulator(store: { url?: string; dataDir: string }) {
  const server = await openServer(store);
  const opening = await prepareOpening(server);
  const storages: Storage[] = [];

  return {
    /** Throws at a broken promise. Gives the type of each change that the server applied. */
    async run(seed: number): Promise<string[]> {
      await server.restore('opening');
      rmSync(dirname(server.services.journal.file), { recursive: true, force: true });
      server.complaints = [];
      const world = createWorld(server, storages, seed, opening);
      const { error: logError } = console;
      console.error = (error) => void (error instanceof Crash || server.complaints.push(error.stack));
      try {
        for (const { login, image } of opening.phones) world.phones.push(await world.openPhone(login, image));
        await play(world, seed);
        assert.deepEqual(server.complaints, []);
        const applied = await checkOutcomes(world);
        await checkBooks(world, applied);
        await checkDevices(world, opening.blank);
        return applied.filter(({ id }) => !opening.sent.has(id)).map(({ type }) => type);
      } finally {
        console.error = logError;
        for (const { device } of world.phones) await device.close();
      }
    },

    /** Each run leaves a store's worth of dead rows. */
    vacuum: () => server.query('vacuum'),
    close: server.close,
  };
}
