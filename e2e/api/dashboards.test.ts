import { afterAll, beforeAll, expect, test } from 'vitest';
import { dayFromNow, grant, publishStandard } from '../support/certification.ts';
import { newId } from '../support/client.ts';
import { SQUARE } from '../support/cooperative.ts';
import { startServer, type TestServer } from '../support/server.ts';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

test('the IMS figures and the reconciliation equal sums worked out by hand', async () => {
  const coop = await server.cooperative();
  const [{ api }, standard] = [coop, await publishStandard(coop.api, { custody: 'mass_balance' })];
  const [good, stale, fresh] = [
    await coop.addProducer('Good'),
    await coop.addProducer('Stale'),
    await coop.addProducer('New', undefined, { region: 'Gôh' }),
  ];
  await coop.addProducer('Banned', 'suspended');
  await standard.inspect(coop, good, 'yes yes yes', 'certified', dayFromNow(-60));
  const inspection_id = await standard.inspect(coop, good, 'yes no yes', 'certified');
  await standard.inspect(coop, stale, 'yes yes yes', 'compliant', dayFromNow(-400));
  await standard.inspect(coop, fresh, 'yes yes yes');
  await api.apply('corrective_action.add', { id: newId(), inspection_id, text: 'Pay', due: dayFromNow(9) });
  const season = await api.create('season', {
    name: 'Main crop',
    starts: dayFromNow(-10),
    ends: dayFromNow(10),
  });
  await api.send('purchase.record', coop.purchase(good, 70), { updated_at: `${dayFromNow(-50)}T10:00:00Z` });
  const [a, b, c] = [await coop.buy(good, 100), await coop.buy(fresh, 100), await coop.buy(good, 30)];
  await api.apply('lot.dispatch', {
    lot_id: await coop.blend(
      [
        [a, 100],
        [b, 100],
      ],
      180,
    ),
    qty: 80,
  });
  await api.apply('lot.write_off', { lot_id: c, qty: 5, reason: 'Mould' });

  async function figures(query: string) {
    const { months, ...rest } = await api.get(`/api/dashboards/ims?${query}`);
    const total = (name: string) => months.reduce((sum: number, month: any) => sum + month[name], 0);
    return { ...rest, volume: [total('certified_kg'), total('purchased_kg')] };
  }
  expect(await figures('')).toMatchObject({
    statuses: { certified: 1, compliant: 1, registered: 1, suspended: 1, in_conversion: 0 },
    lapsed: 1,
    inspections_due: 2,
    awaiting_review: 1,
    open_actions: 1,
    overdue_actions: 0,
    volume: [200, 300],
    regions: ['Gôh', 'Nawa'],
  });
  expect(await figures(`season=${season}&region=Nawa`)).toMatchObject({
    statuses: { registered: 0 },
    awaiting_review: 0,
    open_actions: 1,
    volume: [130, 130],
  });

  const auditor = await server.createOrg({ type: 'auditor' });
  await grant(api, auditor, 'audit');
  // Of the half-certified blend, 20 kg were lost in making it and 80 kg dispatched.
  expect(
    await auditor.get(`/api/audits/${api.orgId}/reconciliation?season=${season}&standard_id=${standard.id}`),
  ).toEqual({ opening: 70, in: 130, out: 40, lost: 15, closing: 145 });
});

test("the dashboard's volumes follow a corrected purchase, and a producer to another region", async () => {
  const coop = await server.cooperative();
  const [aya, kofi] = [
    await coop.addProducer('Aya', 'compliant'),
    await coop.addProducer('Kofi', undefined, { region: 'Gôh' }),
  ];
  async function volumes() {
    const asked = ['Nawa', 'Gôh'].map((region) => coop.api.get(`/api/dashboards/ims?region=${region}`));
    return (await Promise.all(asked)).map(({ months }) =>
      months.flatMap((month: any) => [month.certified_kg, month.purchased_kg]),
    );
  }
  const { id } = await coop.api.apply('purchase.record', coop.purchase(aya, 100));
  await coop.buy(aya, 30.5);
  expect(await volumes()).toEqual([[130.5, 130.5], []]);
  await coop.api.apply('purchase.correct', {
    purchase_id: id,
    producer_id: kofi,
    net_kg: 80,
    reason: 'Wrong card',
  });
  expect(await volumes()).toEqual([
    [30.5, 30.5],
    [0, 80],
  ]);
  const { version } = await coop.api.get(`/api/producers/${aya}`);
  await coop.api.apply('producer.update', { id: aya, base_version: version, region: 'Gôh' });
  expect(await volumes()).toEqual([[], [30.5, 110.5]]);
});

test("a standard setter's rates leave small cells out of the totals too", async () => {
  const author = await server.createOrg({ type: 'standard_body' });
  const standard = await publishStandard(author);
  async function group(visits: [region: string, values: string][]) {
    const coop = await server.cooperative();
    await coop.api.apply('standard.apply', { standard_id: standard.id });
    for (const [region, values] of visits)
      await standard.inspect(
        coop,
        await coop.addProducer('Secret name', undefined, { region }),
        values,
        'in_conversion',
      );
    return coop.api;
  }
  const first = await group([
    ['Nawa', 'yes no yes'],
    ['Nawa', 'yes yes na'],
    ['Nawa', 'no yes no'],
    ['Nawa', 'yes no yes'],
    ['Nawa', 'yes yes yes'],
    ['Lone', 'no no no'],
  ]);
  const second = await group([['Nawa', 'no no no']]);
  await group([['Nawa', 'no no no']]);
  await grant(first, author, 'standard_stats');

  const read = (query = '') => author.get(`/api/standards/${standard.id}/compliance?${query}`);
  const rates = async (query?: string) => (await read(query)).requirements.map(({ rate }: any) => rate);
  expect(await rates()).toEqual([4 / 5, 3 / 5, null]);
  expect(await read('region=Nawa')).toEqual({ ...(await read()), left_out: 0 });
  expect(JSON.stringify(await read())).not.toMatch(/Secret|Lone/);
  expect(await rates('region=Lone')).toEqual([null, null, null]);
  // A holder reads only its own figures there, and only as a manager.
  const compliance = `/api/standards/${standard.id}/compliance`;
  expect(await first.get(compliance)).toMatchObject({ organizations: 1, left_out: 0 });
  expect((await (await first.withRoles(['standard_setter'])).request('GET', compliance)).status).toBe(404);

  // Were its one producer counted with the others of that region, the difference would be that person's answers.
  const before = await read();
  await grant(second, author, 'standard_stats');
  expect([before.left_out, await read()]).toEqual([1, { ...before, organizations: 2, left_out: 2 }]);
});

test("a standard setter's seasons and map are sums of large cells too", async () => {
  const author = await server.createOrg({ type: 'standard_body' });
  const [standard, coop] = [await publishStandard(author), await server.cooperative()];
  await coop.api.apply('standard.apply', { standard_id: standard.id });
  await coop.api.create('season', { name: '2024/25', starts: '2024-10-01', ends: '2025-09-30' });
  await coop.api.create('season', { name: '2025/26', starts: '2025-10-01', ends: '2026-09-30' });
  const visit = (producer: string, values: string, date: string) =>
    standard.inspect(coop, producer, values, 'in_conversion', date);
  for (let index = 0; index < 5; index++) {
    const mapped = await coop.addProducer('Aya');
    await coop.api.create('plot', { producer_id: mapped, commodity_id: coop.cocoa, geometry: SQUARE });
    await visit(mapped, 'yes no yes', '2025-03-01');
    await visit(mapped, index === 0 ? 'yes no yes' : 'yes yes yes', '2025-11-01');
    const producer_id = await coop.addProducer('Yao', undefined, { region: 'Gôh' });
    await visit(producer_id, 'yes yes yes', '2025-03-01');
    if (index === 0)
      await coop.api.create('plot', { producer_id, commodity_id: coop.cocoa, geometry: SQUARE });
  }
  // New Year does not cut a season in two.
  await visit(await coop.addProducer('Lone'), 'no no no', '2026-02-01');
  await grant(coop.api, author, 'standard_stats');

  const read = (season = '') =>
    author.get(`/api/standards/${standard.id}/compliance?${season && `season=${season}`}`);
  expect((await read()).seasons.map(({ name }: any) => name)).toEqual(['2025/26', '2024/25']);
  expect(await read('2025/26')).toMatchObject({
    inspected: 6,
    requirements: [{ rate: 5 / 6 }, { rate: 4 / 6 }, { rate: 5 / 6 }],
    clusters: [{ name: 'Nawa', lng: -1.5, lat: 6, producers: 6, good: 4 }],
  });
  expect(await read('2024/25')).toMatchObject({ inspected: 10, clusters: [{ name: 'Nawa', good: 0 }] });
  expect(await read('2025')).toEqual(await read('2025/26'));
  expect(await read('2026')).toMatchObject({ inspected: 0, clusters: [] });
});
