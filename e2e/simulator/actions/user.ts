import type { Dice } from '../dice.ts';
import { DAY_MS, type Phone } from '../phone.ts';

/** The device shows nothing that the action could be done to. */
export const NOTHING_TO_DO = new Error('Nothing to do');

/** A lot that has been sent, as its label tells whoever scans it. */
export interface Label {
  lot_id: string;
  from_org_id: string;
  to_org_id: string;
  facility_id?: string;
  kg: number;
}

/** What people know without their devices. */
export interface Surroundings {
  dice: Dice;
  orgIds: string[];
  phones: Phone[];
  labels: Label[];
  credentialIds: string[];
}

/** Someone who acts on what their own device shows, however stale. */
export function userOf({ dice, orgIds, phones, labels, credentialIds }: Surroundings, phone: Phone) {
  const { org_id, user_id } = phone.login;

  function one<Item>(items: Item[]): Item {
    if (items.length === 0) throw NOTHING_TO_DO;
    return dice.pick(items);
  }
  const all = async (table: string, fits?: (row: any) => unknown, from = phone) =>
    (await from.rows(table)).filter((row) => !row.deleted_at && (!fits || fits(row)));
  const archived = async (table: string) => ({
    id: one((await phone.rows(table)).filter((row) => row.deleted_at)).id,
  });
  const row = async (...wanted: Parameters<typeof all>) => one(await all(...wanted));

  return {
    ...dice,
    org_id,
    user_id,
    phones,
    labels,
    credentialIds,
    one,
    all,
    row,
    archived,
    /** Also the rows that are archived, as an old card or a printed list names them. */
    anyIdOf: async (table: string): Promise<string> => one(await phone.rows(table)).id,
    idOf: async (...wanted: Parameters<typeof all>): Promise<string> => (await row(...wanted)).id,
    edit: async (...wanted: Parameters<typeof all>) => {
      const { id, version } = await row(...wanted);
      return { id, base_version: version };
    },
    /** A device in another organization, whose screen stands in for a catalogue or an audit's evidence. */
    phoneIn: (orgId: string) => phones.find(({ login }) => login.org_id === orgId)!,
    otherOrg: () => dice.pick(orgIds.filter((id) => id !== org_id)),
    day: (fromToday = 0) => new Date(Date.parse(phone.now()) + fromToday * DAY_MS).toISOString().slice(0, 10),
    word: () => `W${dice.below(1000)}`,
    kg: () => (1 + dice.below(200_000)) / 1000,
    reason: 'As found',
  };
}

export type User = ReturnType<typeof userOf>;

/** For each command, how often it is chosen beside the others, and the data that a user would give it. */
export type Actions = Record<string, [weight: number, dataFor: (user: User) => object | Promise<object>]>;

/** Create, update, archive and restore. `fits` keeps archiving off records that the run depends on. */
export const plain = (
  noun: string,
  table: string,
  fields: (user: User) => object | Promise<object>,
  changed: (user: User) => object | Promise<object>,
  fits?: (row: any, user: User) => unknown,
): Actions => ({
  [`${noun}.create`]: [2, async (user) => ({ id: user.id(), ...(await fields(user)) })],
  [`${noun}.update`]: [2, async (user) => ({ ...(await user.edit(table)), ...(await changed(user)) })],
  [`${noun}.archive`]: [
    2,
    async (user) => ({ id: await user.idOf(table, fits && ((row) => fits(row, user))) }),
  ],
  [`${noun}.restore`]: [2, (user) => user.archived(table)],
});

export const renamed = (user: User) => ({ name: user.word() });
