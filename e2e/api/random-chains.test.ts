import { sum } from '@trace/domain/values/quantity';
import * as fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { businesses, certify } from '../support/businesses.ts';
import { newId } from '../support/client.ts';
import { makePartners } from '../support/cooperative.ts';
import { startServer } from '../support/server.ts';

const server = await startServer();
afterAll(() => server.stop());

test('random chains of several organizations conserve mass and each claim', async () => {
  const step = fc.record({
    kind: fc.constantFrom('sell', 'sell', 'blend', 'lose', 'recant'),
    lot: fc.nat(),
    other: fc.nat(),
    percent: fc.integer({ min: 1, max: 100 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 20 }), async (steps) => {
      const ring = await businesses(server, 'A', 'B', 'C');
      await makePartners(ring[2].api, ring[0].api);
      const producers = [
        await ring[0].addProducer('Aya', 'compliant'),
        await ring[0].addProducer('Yao'),
        await ring[0].addProducer('Awa', 'compliant'),
      ];
      const standards = [
        await certify(ring[0], 'Shade', 'segregated', [producers[0]]),
        await certify(ring[0], 'Fair', 'mass_balance', [producers[2]]),
      ];
      const shareOf = (lot: any) => [1, lot.certified_share, ...standards.map((id) => lot.claims[id] ?? 0)];
      const bought = [600, 400, 100, 300];

      // The model keeps grams of goods and of each claim, and knows nothing of shares.
      const stock: { id: string; at: number; grams: number; held: number[] }[] = [];
      for (const [index, producer] of producers.entries()) {
        const id = await ring[0].buy(producer, (index + 1) * 100);
        const grams = (index + 1) * 100_000;
        stock.push({ id, at: 0, grams, held: shareOf(await ring[0].lot(id)).map((share) => share * grams) });
      }
      const lost = bought.map(() => 0);
      function take(lot: (typeof stock)[number], grams: number) {
        const taken = lot.held.map((held) => (held * grams) / lot.grams);
        lot.held = lot.held.map((held, index) => held - taken[index]);
        lot.grams -= grams;
        return taken;
      }
      const lose = (taken: number[]) => taken.forEach((grams, index) => (lost[index] += grams));

      for (const { kind, percent, ...picks } of steps) {
        const open = stock.filter(({ grams }) => grams > 1);
        const lot = open[picks.lot % open.length];
        const [holder, grams] = [ring[lot.at], Math.ceil((lot.grams * percent) / 101)];
        const [next, qty] = [(lot.at + 1) % 3, grams / 1000];
        if (kind === 'lose') {
          await holder.api.apply('lot.write_off', { lot_id: lot.id, qty, reason: 'Spilt' });
          lose(take(lot, grams));
        } else if (kind === 'blend') {
          const beside = open.filter(({ at }) => at === lot.at);
          const parts = [...new Set([lot, beside[picks.other % beside.length]])];
          const total = sum(parts, (part) => part.grams);
          const id = await holder.blend(
            parts.map((part) => [part.id, part.grams / 1000]),
            total / 1000,
          );
          const taken = parts.map((part) => take(part, part.grams));
          stock.push({
            id,
            at: lot.at,
            grams: total,
            held: bought.map((_, index) => sum(taken, (part) => part[index])),
          });
        } else {
          const sent = await holder.api.apply('lot.dispatch', {
            lot_id: lot.id,
            qty,
            new_lot_id: newId(),
            to_org_id: ring[next].api.orgId,
          });
          const part = { id: sent.new_lot_id, at: lot.at, grams, held: take(lot, grams) };
          stock.push(part);
          if (kind === 'recant') {
            await holder.api.apply('lot.cancel', { lot_id: part.id, reason: 'Wrong buyer' });
            continue;
          }
          const weighed = Math.ceil(grams * 0.99);
          const receipt = await ring[next].api.apply('lot.receive', {
            lot_id: part.id,
            facility_id: ring[next].point,
            new_lot_id: newId(),
            qty: weighed / 1000,
          });
          lose(take(part, grams - weighed));
          Object.assign(part, { id: receipt.new_lot_id, at: next });
        }
      }

      const lots = (await Promise.all(ring.map(({ api }) => api.list('lots')))).flat();
      for (const [index, kg] of bought.entries())
        expect(sum(lots, (lot) => lot.remaining * shareOf(lot)[index]) + lost[index] / 1000).toBeCloseTo(
          kg,
          6,
        );
      const last = stock.at(-1)!;
      const { origins, links, stops } = await ring[last.at].api.get(`/api/lots/${last.id}/chain`);
      expect(sum<any>(origins, ({ share }) => share)).toBeCloseTo(1, 9);
      expect(
        sum<any>(links, ({ to, share }) => (stops[Number(to)].kind === 'origin' ? share : 0)),
      ).toBeCloseTo(1, 9);
    }),
    { seed: 2027, numRuns: 5 },
  );
});
