import { expect } from 'vitest';
import { runCli } from './cli.ts';
import { change, newId, type Client } from './client.ts';
import { furnish } from './cooperative.ts';

const PAIRS = 25;

/** A program that pushes batch after batch, and sends one again until it is answered, as a device does. */
export async function startBuyer(api: Client) {
  const coop = await furnish(api, ` ${newId()}`);
  const producer = await coop.addProducer('Aya', undefined, { code: coop.point });
  // Each batch buys and draws, so that half of one, or one twice, would show in the stock.
  const newBatch = () =>
    Array.from({ length: PAIRS }, () => coop.purchase(producer, 10)).flatMap((purchase) => [
      change('purchase.record', purchase),
      change('lot.transform', coop.transform([[purchase.lot_id, 4]], [3])),
    ]);
  let unanswered = newBatch();

  const buyer = {
    /** How many lots the server has acknowledged. */
    lots: 0,
    async pushNext() {
      expect(new Set((await api.push(...unanswered)).map(({ status }) => status))).toEqual(new Set([200]));
      buyer.lots += 2 * PAIRS;
      unanswered = newBatch();
    },
    async pushUntilFailure(): Promise<Error> {
      for (;;) {
        const error = await buyer.pushNext().catch((failure) => failure);
        if (error?.name === 'AssertionError') throw error;
        if (error) return error;
      }
    },
  };
  return buyer;
}

/** The store holds just this many lots, and its ledgers balance. What follows `lots` goes to `runCli`. */
export async function expectWhole(lots: number, ...store: Parameters<typeof runCli>) {
  expect(JSON.parse((await runCli('verify', '--json', ...store)).stdout)).toEqual({ lots, faults: [] });
}
