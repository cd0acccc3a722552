import { photoKey } from '@trace/domain/values/photo-key';
import { afterAll, expect, test } from 'vitest';
import { dayFromNow } from '../support/certification.ts';
import { newId } from '../support/client.ts';
import { makePartners, sell } from '../support/cooperative.ts';
import { startServer } from '../support/server.ts';

const server = await startServer();
afterAll(() => server.stop());

const htmlOf = async (id: string) => (await fetch(`${server.url}/t/${id}`)).text();
const wordsIn = (html: string) =>
  html
    .replace(/<style.*<\/style>/s, '')
    .replace(/<\/?(small|tspan|span)[^>]*>/g, '')
    .replace(/(<[^>]+>)+/g, '|');
const wordsOf = async (id: string) => wordsIn(await htmlOf(id));

/** A lot of 10 kg from each of so many growers. */
async function harvest(coop: any, count: number) {
  const growers: string[] = [];
  const lots: [string, number][] = [];
  for (let index = 0; index < count; index++) {
    growers.push(await coop.addProducer(`Grower ${index}`, 'compliant'));
    lots.push([await coop.buy(growers[index], 10), 10]);
  }
  return { growers, lot: (await coop.blend(lots, count * 10)) as string };
}

test("a bar's page is its brand's, is about its cocoa, and follows that from the farm", async () => {
  const coop = await server.cooperative();
  const maker = await server.cooperative({ country: 'CH' });
  await makePartners(coop.api, maker.api);
  const { api } = maker;
  const facility_id = await api.create('facility', {
    name: 'Ghent works',
    kind: 'processing',
    lat: 51.05,
    lng: 3.72,
  });
  const [beans, sugar, bars] = [
    await api.create('commodity', { name: 'Beans', unit: 'kg', hs_code: '1801' }),
    await api.create('commodity', { name: 'Sugar', unit: 'kg', hs_code: '1701' }),
    await api.create('commodity', { name: 'Bars', unit: 'kg', hs_code: '1806' }),
  ];
  const bought = await sell(
    coop,
    maker,
    (await harvest(coop, 7)).lot,
    {},
    { facility_id, commodity_id: beans },
  );
  const [sweet, bar] = [newId(), newId()];
  await api.apply('lot.intake', {
    lot_id: sweet,
    facility_id: maker.warehouseX,
    commodity_id: sugar,
    qty: 30,
    supplier: 'A refinery',
  });
  await api.apply('lot.transfer', { lot_id: sweet, to_facility: facility_id });
  await api.apply('lot.receive', { lot_id: sweet, facility_id });
  await api.apply('lot.transform', {
    facility_id,
    inputs: [
      { lot_id: bought, qty: 70 },
      { lot_id: sweet, qty: 30 },
    ],
    outputs: [{ lot_id: bar, commodity_id: bars, qty: 100 }],
  });
  const photo_key = photoKey(api.orgId, newId());
  await server.services.photos.write(photo_key, Uint8Array.of(0xff, 0xd8, 0xff));
  const logo = async () => (await fetch(`${server.url}/t/pictures/${photo_key}`)).status;
  expect(await logo()).toBe(404);
  await api.create('brand', { name: 'Morelle', colour: '#5B2A1E', photo_key });
  await api.create('product', { commodity_id: bars, name: 'Noir' });

  const html = await htmlOf(bar);
  expect([await logo(), html]).toEqual([
    200,
    expect.stringMatching(`--brand:#5b2a1e.*/t/pictures/${photo_key}`),
  ]);
  const words = wordsIn(html);
  expect(words).toMatch(
    /Morelle.*The origin of its cocoa is traced.*Cocoa from Côte d’Ivoire.*100% of its cocoa.*70% of what went/,
  );
  // The sugar's warehouse is no stop, a purchase is dated by its month, and a site lies where its position says.
  expect(words).toMatch(
    /\|Farm\|Côte d’Ivoire, \w+ \d{4}.*\|Collection point\|Côte d’Ivoire, \w+ \d{4}.*\|Processing\|Belgium, \w+ \d+, \d{4}/,
  );
  expect(words).not.toMatch(/Unknown|Warehouse|Switzerland|Grower \d|Ghent/);
  // Goods without a product page do not say whose they are.
  expect(await htmlOf(bought)).not.toMatch(/Morelle|5b2a1e/);
});

test('where the rest of a lot went afterwards is no part of the journey', async () => {
  const coop = await server.cooperative();
  const { lot: lot_id } = await harvest(coop, 2);
  const part = await coop.blend([[lot_id, 5]], 5);
  await coop.api.apply('lot.transfer', { lot_id, to_facility: coop.warehouseX });
  await coop.api.apply('lot.receive', { lot_id, facility_id: coop.warehouseX });
  expect(await wordsOf(lot_id)).toContain('Warehouse');
  expect(await wordsOf(part)).not.toContain('Warehouse');
});

test('a premium or a project shows only by choice, and only on the goods of five or more who had a part in it', async () => {
  const coop = await server.cooperative();
  const { api } = coop;
  const [five, four, others] = [await harvest(coop, 5), await harvest(coop, 4), await harvest(coop, 5)];
  const period = { start: dayFromNow(-9), end: dayFromNow(90), state: 'active' };
  const project = await api.create('project', { name: 'Shade trees', funder: 'A rival brand', ...period });
  await api.apply('project.enrol', { project_id: project, producer_ids: [...five.growers, ...four.growers] });
  const cashew = await api.create('commodity', { name: 'Cashew', unit: 'kg' });
  for (const grower of five.growers) await coop.buy(grower, 1, { commodity_id: cashew });
  const [premium, ofCashew] = [newId(), newId()];
  await api.apply('premium.distribute', {
    id: premium,
    commodity_id: coop.cocoa,
    amount: '175000',
    currency: 'XOF',
    project_id: project,
    project_percent: 20,
  });
  await api.apply('premium.distribute', {
    id: ofCashew,
    commodity_id: cashew,
    amount: '999',
    currency: 'XOF',
  });
  expect(await wordsOf(five.lot)).not.toContain('For the growers');

  await api.apply('project.set_public', { id: project, is_public: true });
  for (const id of [premium, ofCashew]) await api.apply('premium.set_public', { id, is_public: true });
  const words = await wordsOf(five.lot);
  expect(words).toMatch(/140,000 West African CFA francs.*about 15 growers.*About 5 of them.*Shade trees/);
  expect(words).not.toMatch(/999|rival/);
  expect(await wordsOf(four.lot)).not.toContain('For the growers');
  expect(await wordsOf(others.lot)).toMatch(/^(?!.*Shade trees).*140,000/);

  await api.apply('project.set_public', { id: project, is_public: false });
  await api.apply('premium.reverse', { premium_id: premium, reason: 'Wrong amount' });
  expect(await wordsOf(five.lot)).not.toContain('For the growers');
});
