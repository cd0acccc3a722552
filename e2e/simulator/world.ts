import { Refusal } from '@trace/domain/engine/refusals';
import { commandOfType } from '@trace/domain/modules';
import { startSession } from '../../apps/server/src/sign-in/credentials.ts';
import { ACTIONS, repertoire } from './actions/actions.ts';
import { NOTHING_TO_DO, userOf, type Label } from './actions/user.ts';
import { diceFor } from './dice.ts';
import { createNetwork, type Member, type Traffic } from './network.ts';
import { Phone, type Login } from './phone.ts';
import { Crash, type Server } from './server.ts';
import { Storage, type Image } from './storage.ts';

/** Where every seed starts. The server's side of it is the backup named `opening`. */
export interface Opening extends Traffic {
  orgIds: string[];
  credentialIds: string[];
  phones: { login: Login; image: Image }[];
  /** A device database that has never synced. */
  blank: Image;
}

const TRIES_FOR_AN_ACTION = 4;

/** One run: a server, the devices of three organizations, and the wire between them. */
export function createWorld(server: Server, storages: Storage[], seed: number, opening?: Opening) {
  const dice = diceFor(seed);
  const types = repertoire(dice);
  let opened = 0;

  const world = {
    server,
    dice,
    network: createNetwork(server, dice, opening),
    orgIds: [...(opening?.orgIds ?? [])],
    credentialIds: [...(opening?.credentialIds ?? [])],
    phones: [] as Phone[],
    labels: [] as Label[],
    /** The id of each change that a device took from its user. */
    queued: new Set<string>(),
    /** Changes that wrote nothing. A restore takes nothing of theirs, and may give their device no cause to resend. */
    idle: new Set<string>(),

    /** Whether a device whose session was revoked hands in its work and wipes itself. */
    handsIn: false,

    signIn: async (member: Member): Promise<Login> => startSession(server.db, member, null),

    openPhone(login: Login, image?: Image) {
      const storage = (storages[opened++] ??= new Storage());
      if (image) storage.load(image);
      return new Phone(login, storage, dice, world.network, world.act).start();
    },

    /** Throws the device's refusal. */
    perform: async (phone: Phone, type: string, overrides?: object) => {
      const data = { ...(await ACTIONS[type][1](userOf(world, phone))), ...overrides };
      const result: any = await phone.device.run(commandOfType(type)!, data);
      return result.data;
    },

    /** The user does something that their device allows, if they find anything. */
    act: async (phone: Phone, among = types) => {
      for (let tries = 0; tries < TRIES_FOR_AN_ACTION; tries++) {
        try {
          await world.perform(phone, dice.pick(among));
          const last = phone.device.db.selectFrom('outbox').select('id').orderBy('position', 'desc').limit(1);
          return void world.queued.add((await last.executeTakeFirstOrThrow()).id);
        } catch (error) {
          if (!isExpected(error)) throw error;
        }
      }
    },

    async sync(phone: Phone) {
      const isDone = await phone.device.sync();
      await world.network.quiet();
      if (phone.device.status.failure !== 'signed_out') return isDone;
      if (world.handsIn && dice.chance(70)) await phone.device.handIn();
      phone.login = await world.signIn(phone.login);
      return isDone;
    },
  };
  return world;
}

export const isExpected = (error: unknown) =>
  error === NOTHING_TO_DO ||
  error instanceof Crash ||
  (error instanceof Refusal && error.code !== 'could_not_apply');

export type World = ReturnType<typeof createWorld>;
