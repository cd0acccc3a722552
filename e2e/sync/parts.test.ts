import { mkdtempSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readSettings, writeSettings } from '@trace/device/storage/settings';
import { BY_CODE } from '@trace/domain/buying/guests';
import { RECORDS } from '@trace/domain/modules';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { dayFromNow, publishStandard } from '../support/certification.ts';
import { change, newId } from '../support/client.ts';
import { SQUARE } from '../support/cooperative.ts';
import { noSignal, openPhone } from '../support/phone.ts';
import { tablesHolding } from '../support/search.ts';
import { startServer } from '../support/server.ts';

const server = await startServer();
afterAll(() => server.stop());

const LONG_AGO = -1200;

async function twoSections(roles = ['field_officer']) {
  const coop = await server.cooperative();
  const { api } = coop;
  const [north, south] = [
    await api.create('section', { name: 'North' }),
    await api.create('section', { name: 'South' }),
  ];
  const aya = await coop.addProducer('Aya Koné', 'compliant', { section_id: north });
  const yao = await coop.addProducer('Yao Brou', 'compliant', {
    section_id: south,
    mobile_money: '0707070707',
  });
  for (const producer_id of [aya, yao]) {
    await api.create('plot', { producer_id, commodity_id: coop.cocoa, geometry: SQUARE });
    await coop.buy(producer_id, 100);
  }
  const file = join(mkdtempSync(join(process.env.TEST_SCRATCH!, 'phone-')), 'phone.db');
  const phone = await openPhone(server, api, roles, file, { section_ids: [north] });
  const give = async (section_ids: string[]) =>
    api.apply('user.update', { id: phone.session.user_id, base_version: 1, merge: true, section_ids });
  const move = (producer: string, section_id: string) =>
    api.apply('section.add_members', { section_id, producer_ids: [producer] });

  /** Syncs, and gives the ids of the rows that came. */
  async function arrivals() {
    const came: Record<string, number> = {};
    phone.network = async (url, request) => {
      const answer = await fetch(url, request);
      for (const { name, count } of (await answer.clone().json()).tables ?? [])
        came[name] = (came[name] ?? 0) + count;
      return answer;
    };
    await phone.sync();
    return came;
  }

  /** A purchase of a past season, sold on at the time. */
  async function boughtLongAgo(producer: string, fields = {}) {
    const [deal, updated_at] = [coop.purchase(producer, 50, fields), `${dayFromNow(LONG_AGO)}T10:00:00Z`];
    const outcomes = await api.push(
      change('purchase.record', deal, { updated_at }),
      change('lot.dispatch', { lot_id: deal.lot_id, buyer: 'Exporter' }, { updated_at }),
    );
    expect(outcomes).toMatchObject([{ status: 200 }, { status: 200 }]);
    return deal;
  }
  return { coop, api, north, south, aya, yao, phone, file, give, move, arrivals, boughtLongAgo };
}

const holdsTraceOf = async (phone: any, id: string) =>
  JSON.stringify(await Promise.all(RECORDS.map(({ name }) => phone.rows(name)))).includes(id);

test("an officer's phone holds their section, and nothing of another", async () => {
  const { phone, aya, yao } = await twoSections();
  expect(await phone.rows('producers')).toMatchObject([{ id: aya, group: 'North' }]);
  for (const table of ['plots', 'purchases', 'lots', 'accounts', 'standings'])
    expect(await phone.rows(table), table).toMatchObject([{ producer_id: aya }]);
  expect(await holdsTraceOf(phone, yao)).toBe(false);
});

test('moving a member or an officer brings and removes only their rows, down to the bytes in the file', async () => {
  const { phone, file, north, south, aya, yao, move, give, arrivals } = await twoSections();
  const ONE_MEMBER = { producers: 1, plots: 1, purchases: 1, lots: 1, accounts: 1, standings: 1 };
  await move(yao, north);
  expect(await arrivals()).toEqual(ONE_MEMBER);
  expect(readFileSync(file).includes('0707070707')).toBe(true);

  await move(yao, south);
  expect(await arrivals()).toEqual({});
  expect(await holdsTraceOf(phone, yao)).toBe(false);
  expect(readFileSync(file).includes('0707070707')).toBe(false);

  await give([south]);
  expect(await arrivals()).toEqual({ ...ONE_MEMBER, users: 1 });
  expect(await holdsTraceOf(phone, aya)).toBe(false);
  await give([]);
  expect(await arrivals()).toEqual({ ...ONE_MEMBER, users: 1 });
});

test("an officer buys offline from another section's member, by card or code, and the server decides the claim", async () => {
  const { coop, api, phone, yao } = await twoSections();
  const byCard = await phone.run(
    'purchase.record',
    coop.purchase(yao, 10, { seller_name: 'Yao', paid: true }),
  );
  const byCode = await phone.run(
    'purchase.record',
    coop.purchase(BY_CODE, 20, { seller_code: 'p-2', seller_name: 'brou yao' }),
  );
  expect(await phone.row('lots', byCard.lot_id)).toMatchObject({ certified_share: 0 });
  await phone.sync();

  for (const { id, lot_id } of [byCard, byCode]) {
    expect(await api.get(`/api/purchases/${id}`)).toMatchObject({ producer_id: yao, certified_share: 1 });
    expect(await phone.row('lots', lot_id)).toMatchObject({ certified_share: 1, state: 'created' });
    expect(await phone.row('claim_changes', lot_id)).toMatchObject({ state: 'open' });
  }
  expect(await phone.rows('cash_boxes')).toMatchObject([{ in_hand: '-18000' }]);
  expect(await phone.rows('producers')).toHaveLength(1);

  await phone.run('lot.close_day', {
    facility_id: coop.point,
    loads: [{ lot_id: newId(), lot_ids: [byCard.lot_id, byCode.lot_id] }],
  });
  await phone.sync();
  expect(await phone.rows('lots')).toContainEqual(
    expect.objectContaining({ qty_g: 30_000, sync_state: 'synced' }),
  );
});

test("a slipped digit in a guest's code pays nobody, and the purchase can be put right", async () => {
  const { coop, api, phone, south, yao } = await twoSections();
  await coop.addProducer('Awa Traoré', 'compliant', { section_id: south });
  const { id } = await phone.run(
    'purchase.record',
    coop.purchase(BY_CODE, 20, { seller_code: 'P-3', seller_name: 'Yao Brou' }),
  );
  await phone.sync();
  const [refused] = await phone.queue();
  expect(refused).toMatchObject({ state: 'refused', code: 'seller_unknown' });

  await phone.device.correct(refused.id, { seller_code: 'P-2' });
  await phone.sync();
  expect(await api.get(`/api/purchases/${id}`)).toMatchObject({ producer_id: yao });
});

test('what a phone does not hold, it could not have known', async () => {
  const { coop, api, phone, yao } = await twoSections();
  await api.apply('producer.set_status', { producer_id: yao, status: 'suspended', reason: 'Clearing' });
  await phone.sync();
  const { id } = await phone.run('purchase.record', coop.purchase(yao, 10, { seller_name: 'Yao' }));
  const twin = await phone.run('producer.create', { id: newId(), code: 'P-2', name: 'Ama', consent: true });
  await phone.sync();

  expect(await api.get(`/api/purchases/${id}`)).toMatchObject({ certified_share: 0 });
  expect(await phone.row('producers', twin.id)).toMatchObject({ code: 'P-2-2', group: 'North' });
  expect((await api.list('exceptions')).map(({ kind }) => kind)).toEqual(
    expect.arrayContaining(['bought_while_suspended', 'producer_code_clash']),
  );
});

test("a merged member's old code and name still sell, in any section", async () => {
  const { coop, api, phone, south, yao } = await twoSections();
  const from_id = await coop.addProducer('Kouadio', 'compliant', { section_id: south });
  await api.apply('producer.merge', { from_id, into_id: yao, reason: 'His day name' });
  const deal = coop.purchase(BY_CODE, 20, { seller_code: 'P-3', seller_name: 'Kouadio' });
  await phone.run('purchase.record', deal);
  await phone.sync();
  expect(await api.get(`/api/purchases/${deal.id}`)).toMatchObject({ producer_id: yao });
});

test.each(['member was moved', 'member was merged into another section', 'officer was moved'])(
  'work from before the %s stands, and later work is refused',
  async (news) => {
    const { api, phone, south, aya, yao, move, give } = await twoSections();
    if (news.includes('merged'))
      await api.apply('producer.merge', { from_id: aya, into_id: yao, reason: 'Twice' });
    else await (news.startsWith('member') ? move(aya, south) : give([south]));
    const advance = () => ({
      id: newId(),
      producer_id: aya,
      kind: 'advance',
      amount: '500',
      currency: 'XOF',
      method: 'cash',
    });
    await phone.run('payment.record', advance());
    await phone.sync();
    expect(await phone.queue()).toEqual([]);
    expect(await api.list('exceptions')).toMatchObject([{ kind: 'worked_after_move' }]);

    await phone.run('payment.record', advance());
    await phone.sync();
    expect(await phone.queue()).toMatchObject([{ state: 'refused', code: 'section_not_allowed' }]);
  },
);

test('past seasons stay on the server, with balances, cash and standings carried forward', async () => {
  const { coop, api, phone, aya, boughtLongAgo } = await twoSections(['ims_manager']);
  const standard = await publishStandard(api);
  await standard.inspect(coop, aya, 'yes yes yes', 'compliant', dayFromNow(LONG_AGO));
  const sold = await boughtLongAgo(aya);
  const inStock = coop.purchase(aya, 5, { date: dayFromNow(LONG_AGO) });
  await api.apply('purchase.record', inStock);
  const cash = { agent_id: phone.session.user_id, currency: 'XOF' };
  await api.send(
    'cash.record',
    { ...cash, id: newId(), kind: 'top_up', amount: '7000' },
    { updated_at: `${dayFromNow(LONG_AGO)}T10:00:00Z` },
  );
  await phone.sync();

  expect(phone.device.status.held?.since).toBe(`${new Date().getFullYear() - 1}-01-01`);
  expect([await phone.row('lots', sold.lot_id), await phone.row('purchases', sold.id)]).toEqual([
    undefined,
    undefined,
  ]);
  expect(await phone.row('purchases', inStock.id)).toBeDefined();
  expect([await phone.rows('inspections'), await phone.rows('cash_entries')]).toEqual([[], []]);
  expect(await phone.rows('accounts')).toMatchObject([{ owed: String(155 * 1800) }]);

  phone.network = noSignal;
  const count = await phone.run('cash.record', { ...cash, id: newId(), kind: 'count', amount: '7000' });
  expect(await phone.row('cash_entries', count.id)).toMatchObject({ amount: '0' });
  // It pays off the oldest purchases, of which the phone holds only one.
  await phone.run('payment.record', {
    id: newId(),
    producer_id: aya,
    kind: 'payment',
    amount: String(105 * 1800),
    currency: 'XOF',
    method: 'bank',
  });
  // The status dates from a visit that is not on the phone, and has long lapsed.
  await phone.run('producer.set_status', {
    producer_id: aya,
    standard_id: standard.id,
    status: 'compliant',
    reason: 'Again',
  });
  await phone.run('purchase.record', coop.purchase(aya, 1));
  const shown = async () =>
    (await phone.rows('purchases')).map(({ id, paid, certified_share }) => [id, paid, certified_share]);
  const offline = await shown();

  phone.network = fetch;
  await phone.sync();
  expect(offline).toEqual(await shown());
});

test('an older record is read online, can be corrected, and goes again after a day', async () => {
  const { api, phone, aya, yao, boughtLongAgo } = await twoSections(['ims_manager']);
  const [first, second, foreign] = [
    await boughtLongAgo(aya, { receipt_no: 'R-7' }),
    await boughtLongAgo(aya),
    await boughtLongAgo(yao),
  ];
  await phone.sync();

  for (const subject of ['r-7', foreign.lot_id, yao]) await phone.device.borrow(subject);
  expect(await phone.row('lots', first.lot_id)).toMatchObject({ state: 'dispatched' });
  expect([await phone.row('purchases', second.id), await holdsTraceOf(phone, yao)]).toEqual([
    undefined,
    false,
  ]);

  // One that the phone does not hold is not refused as unknown. It goes to the server.
  for (const { id } of [first, second])
    await phone.run('purchase.correct', { purchase_id: id, price_per_kg: '1900', reason: 'Typo' });
  await phone.sync();
  for (const { id } of [first, second])
    expect(await api.get(`/api/purchases/${id}`)).toMatchObject({ price_per_kg: '1900' });

  await phone.device.borrow(aya);
  expect(await phone.rows('purchases')).toHaveLength(3);
  phone.clockSkewMs = 25 * 3_600_000;
  await phone.sync();
  expect(await phone.rows('purchases')).toHaveLength(1);
});

test('a list reaches back for a day, which brings only the older rows', async () => {
  const { phone, aya, boughtLongAgo, arrivals } = await twoSections();
  await boughtLongAgo(aya);
  await phone.sync();
  await writeSettings(phone.device.db, {
    reach_back_to: dayFromNow(LONG_AGO),
    reach_back_at: new Date().toISOString(),
  });
  expect(await arrivals()).toEqual({ lots: 1, purchases: 1, lot_events: 1 });
  phone.clockSkewMs = 25 * 3_600_000;
  expect(await arrivals()).toEqual({});
  expect(await phone.rows('purchases')).toHaveLength(1);
});

test('an old lot that comes back into stock comes back onto the phone, with its purchase and history', async () => {
  const { coop, api, phone, aya } = await twoSections();
  const [deal, updated_at] = [coop.purchase(aya, 50), `${dayFromNow(LONG_AGO)}T10:00:00Z`];
  const blend = coop.transform([[deal.lot_id, 50]], [50]);
  await api.push(
    change('purchase.record', deal, { updated_at }),
    change('lot.transform', blend, { updated_at }),
  );
  await phone.sync();
  expect(await holdsTraceOf(phone, deal.lot_id)).toBe(false);

  await api.apply('lot.reverse', { lot_id: blend.outputs[0].lot_id, reason: 'Never blended' });
  await phone.sync();
  expect(await phone.row('purchases', deal.id)).toBeDefined();
  expect((await phone.rows('lot_events')).filter(({ lot_id }) => lot_id === deal.lot_id)).toHaveLength(2);
});

test('a new column brings only the rows that have a value in it, once', async () => {
  const { coop, phone, north, arrivals } = await twoSections();
  const awa = await coop.addProducer('Awa', undefined, { section_id: north, birth_year: 1980 });
  await phone.sync();
  const { replica_shape } = await readSettings(phone.device.db);
  await sql`alter table producers drop column birth_year`.execute(phone.device.db);
  await writeSettings(phone.device.db, { replica_shape: replica_shape!.replace('"birth_year",', '') });
  await phone.device.close();
  await phone.open();

  expect(await arrivals()).toEqual({ producers: 1 });
  expect(await phone.row('producers', awa)).toMatchObject({ birth_year: 1980 });
  expect(await arrivals()).toEqual({});
});

test('an erasure reaches the outbox of a phone that the member has since left', async () => {
  const { api, phone, south, aya, move } = await twoSections();
  const [plot] = await phone.rows('plots');
  await phone.run('plot.update', { id: plot.id, base_version: 1, ref: 'Behind the Koné house' });
  await phone.sync();
  await move(aya, south);
  await phone.sync();
  await api.apply('producer.withdraw_consent', { producer_id: aya });
  await phone.sync();
  expect(JSON.stringify(await phone.rows('outbox'))).not.toContain('Koné');
});

test("an erasure finds what was logged under a guest's code, or under a plot's former owner", async () => {
  const { coop, api, phone, aya, yao } = await twoSections();
  await phone.run(
    'purchase.record',
    coop.purchase(BY_CODE, 20, { seller_code: 'P-2', seller_name: 'Brou Junior' }),
  );
  await phone.sync();
  const id = await api.create('plot', {
    producer_id: aya,
    commodity_id: coop.cocoa,
    geometry: SQUARE,
    ref: 'Brou Junior',
  });
  await api.apply('plot.update', { id, base_version: 1, producer_id: yao });
  await api.apply('producer.withdraw_consent', { producer_id: yao });
  expect(await tablesHolding(server, 'Brou Junior')).toEqual([]);
});
