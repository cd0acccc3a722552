import { afterAll, expect } from 'vitest';
import { verify } from '../../apps/server/src/operator/verify.ts';
import type { Client } from './client.ts';
import type { Cooperative } from './cooperative.ts';
import { startServer } from './server.ts';

/** A server for one file of tests, after which every stored verdict must be what its facts give. */
export async function verifiedServer() {
  const server = await startServer();
  afterAll(async () => {
    const { faults } = await verify(server.services.db).finally(() => server.stop());
    expect(faults).toEqual([]);
  });
  return server;
}

export const sharesOf = (coop: Cooperative, ...lotIds: string[]) =>
  Promise.all(lotIds.map(async (id) => (await coop.lot(id)).certified_share));

export const openExceptions = async (api: Client) =>
  (await api.list('exceptions'))
    .filter(({ state }) => state === 'open')
    .toSorted((a, b) => a.kind.localeCompare(b.kind));

export const openKinds = async (api: Client) => (await openExceptions(api)).map(({ kind }) => kind);

export const statusOf = async (api: Client, producerId: string) =>
  (await api.get(`/api/producers/${producerId}`)).status;

/** By currency. */
export const owedTo = async (api: Client, producerId: string) =>
  Object.fromEntries(
    (await api.list('accounts'))
      .filter(({ producer_id }) => producer_id === producerId)
      .map(({ currency, owed }) => [currency, owed]),
  );
