import { sum } from '@trace/domain/values/quantity';
import * as fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { change } from '../support/client.ts';
import { startServer } from '../support/server.ts';

const server = await startServer();
afterAll(() => server.stop());

const grams = (kg: number) => Math.round(kg * 1000);
const part = fc.integer({ min: 1, max: 100 });

const chain = fc.record({
  harvests: fc.array(fc.record({ grams: fc.integer({ min: 1, max: 500_000 }), producer: fc.nat(3) }), {
    minLength: 2,
    maxLength: 8,
  }),
  steps: fc.array(
    fc.record({
      draws: fc.array(fc.tuple(fc.nat(), part), { minLength: 1, maxLength: 4 }),
      yieldPercent: part,
      outputs: fc.integer({ min: 1, max: 3 }),
    }),
    { minLength: 3, maxLength: 20 },
  ),
});

test('random chains conserve mass and certified mass, and origins add up to 1', async () => {
  await fc.assert(
    fc.asyncProperty(chain, async ({ harvests, steps }) => {
      const coop = await server.cooperative();
      const producers = [
        await coop.addProducer('A', 'compliant'),
        await coop.addProducer('B', 'compliant'),
        await coop.addProducer('C'),
        await coop.addProducer('D'),
      ];

      // The model counts each producer's grams in each lot, and knows nothing of shares or graphs.
      const contents = new Map<string, number[]>();
      const stock = new Map<string, number>();
      const lost = [0, 0, 0, 0];
      const changes = harvests.map((harvest) => {
        const purchase = coop.purchase(producers[harvest.producer], harvest.grams / 1000);
        contents.set(
          purchase.lot_id,
          producers.map((_, index) => (index === harvest.producer ? harvest.grams : 0)),
        );
        stock.set(purchase.lot_id, harvest.grams);
        return change('purchase.record', purchase);
      });
      const portionOf = (id: string, weight: number) =>
        contents.get(id)!.map((held, _, all) => (held * weight) / sum(all, Number));

      for (const step of steps) {
        const open = [...stock].filter(([, left]) => left > 0);
        const drawn = new Map(
          step.draws.map(([pick, percent]) => [
            open[pick % open.length][0],
            Math.ceil((open[pick % open.length][1] * percent) / 100),
          ]),
        );
        const input = sum(drawn.values(), Number);
        const each = Math.floor((input * step.yieldPercent) / 100 / step.outputs);
        if (each === 0) continue;
        const mix = producers.map((_, index) => sum(drawn, ([id, weight]) => portionOf(id, weight)[index]));
        const transform = coop.transform(
          [...drawn].map(([id, weight]) => [id, weight / 1000]),
          Array(step.outputs).fill(each / 1000),
        );
        for (const [id, weight] of drawn) stock.set(id, stock.get(id)! - weight);
        for (const { lot_id } of transform.outputs) {
          contents.set(
            lot_id,
            mix.map((held) => (held * each) / input),
          );
          stock.set(lot_id, each);
        }
        mix.forEach((held, index) => (lost[index] += held * (1 - (each * step.outputs) / input)));
        changes.push(change('lot.transform', transform));
      }
      expect((await coop.api.push(...changes)).filter(({ status }) => status !== 200)).toEqual([]);

      const lots = await coop.api.list('lots');
      const certifiedHarvests = harvests.filter(({ producer }) => producer < 2);
      expect(sum(lots, (lot) => grams(lot.remaining)) + sum(lost, Number)).toBeCloseTo(
        sum(harvests, (harvest) => harvest.grams),
        4,
      );
      expect(sum(lots, (lot) => grams(lot.remaining) * lot.certified_share) + lost[0] + lost[1]).toBeCloseTo(
        sum(certifiedHarvests, (harvest) => harvest.grams),
        4,
      );

      for (const lot of lots.slice(0, 6)) {
        const { origins } = await coop.api.get(`/api/lots/${lot.id}/origins`);
        expect(sum<any>(origins, (origin) => origin.share)).toBeCloseTo(1, 10);
        for (const origin of origins)
          expect(origin.share).toBeCloseTo(portionOf(lot.id, 1)[producers.indexOf(origin.producer_id)], 10);
      }
    }),
    { seed: 2027, numRuns: 20 },
  );
});

test('origins and certified mass hold through 30 stacked blends that split and rejoin', async () => {
  const coop = await server.cooperative();
  const [aya, yao] = [await coop.addProducer('Aya', 'compliant'), await coop.addProducer('Yao')];
  const first = await coop.buy(aya, 300);
  let lot = await coop.blend(
    [
      [first, 300],
      [await coop.buy(yao, 100), 100],
    ],
    400,
  );
  for (let level = 1; level <= 30; level++) {
    const { outputs } = await coop.api.apply(
      'lot.transform',
      coop.transform([[lot, 400]], [level * 7, 400 - level * 7]),
    );
    lot = await coop.blend(
      outputs.map(({ lot_id, qty }) => [lot_id, qty]),
      400,
    );
  }

  expect(await coop.lot(lot)).toMatchObject({ remaining: 400, certified_share: 0.75 });
  expect((await coop.api.get(`/api/lots/${lot}/origins`)).origins).toMatchObject([
    { producer_id: aya, share: expect.closeTo(0.75, 10) },
    { producer_id: yao, share: expect.closeTo(0.25, 10) },
  ]);
  const { lots } = await coop.api.get(`/api/lots/${first}/downstream`);
  expect(lots).toHaveLength(91);
  expect(lots.at(-1)).toMatchObject({ id: lot, share: expect.closeTo(0.75, 10) });
});
