import { readProvenance } from '../../apps/server/src/eudr/provenance.ts';
import { creditStatement } from '@trace/domain/credits/statement';
import { sum } from '@trace/domain/values/quantity';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { businesses } from '../support/businesses.ts';
import { dayFromNow } from '../support/certification.ts';
import { newId } from '../support/client.ts';
import { sell, type Cooperative } from '../support/cooperative.ts';
import { openPhone } from '../support/phone.ts';
import { openExceptions, openKinds, verifiedServer } from '../support/verdicts.ts';

const server = await verifiedServer();

async function publish({ api }: Cooperative, terms: object, rules?: object) {
  const standard_id = await api.create('standard', {
    name: 'Fair',
    version: '1',
    custody: 'mass_balance',
    ...terms,
  });
  await api.create('requirement', { standard_id, code: '1', text: 'Shade trees stand on the plot.' });
  if (rules) await api.apply('standard.set_credit_rules', { standard_id, ...rules });
  await api.apply('standard.publish', { standard_id });
  return (await api.get(`/api/standards/${standard_id}`)).family_id as string;
}

/** A cooperative that sells to a factory, which sells to a shop. */
async function chain(terms = {}, rules?: object) {
  const [coop, mill, shop] = await businesses(server, 'Coop', 'Mill', 'Shop');
  const fair = await publish(coop, terms, rules);
  async function member(standards: string[], fields = {}) {
    const producer_id = await coop.addProducer('Aya', undefined, fields);
    for (const standard_id of standards)
      await coop.api.apply('producer.set_status', {
        producer_id,
        standard_id,
        status: 'compliant',
        reason: 'Visit',
      });
    return producer_id;
  }
  const [certified, other] = [await member([fair]), await member([])];
  const form = (name: string, hs_code?: string) =>
    mill.api.create('commodity', { name, unit: 'kg', hs_code });
  async function bring(producer: string, kg: number, receipt = {}) {
    const bought = coop.purchase(producer, kg);
    await coop.api.apply('purchase.record', bought);
    return { purchase_id: bought.id, lot_id: await sell(coop, mill, bought.lot_id, {}, receipt) };
  }
  async function make(inputs: [string, number][], commodity_id: string, qty: number) {
    const lot_id = newId();
    await mill.api.apply('lot.transform', {
      ...mill.transform(inputs, []),
      outputs: [{ lot_id, commodity_id, qty }],
    });
    return lot_id;
  }
  const sale = (lot_id: string, qty: number, certifiedKg?: number, standard_id = fair) => ({
    lot_id,
    qty,
    new_lot_id: newId(),
    to_org_id: shop.api.orgId,
    ...(certifiedKg !== undefined && { sold_as: { standard_id, qty: certifiedKg } }),
  });
  const sold = async (...terms: Parameters<typeof sale>) =>
    (await mill.api.apply('lot.dispatch', sale(...terms))).new_lot_id as string;
  const tried = (...terms: Parameters<typeof sale>) => mill.api.send('lot.dispatch', sale(...terms));
  const take = async (lot_id: string) =>
    (await shop.api.apply('lot.receive', { lot_id, facility_id: shop.point, new_lot_id: newId() }))
      .new_lot_id as string;
  const balances = async (standard_id = fair) =>
    Object.fromEntries(
      (await mill.api.get(`/api/credits?standard_id=${standard_id}`)).lines.map(
        ({ form: name, country, closing }: any) => [[name, country].join(' ').trim(), closing],
      ),
    );
  /** 1,000 kg, of which 300 kg are certified. */
  async function silo() {
    const [good, rest] = [await bring(certified, 300), await bring(other, 700)];
    return {
      ...good,
      lot_id: await mill.blend(
        [
          [good.lot_id, 300],
          [rest.lot_id, 700],
        ],
        1000,
      ),
    };
  }
  return {
    coop,
    mill,
    shop,
    fair,
    member,
    certified,
    other,
    form,
    bring,
    make,
    sale,
    sold,
    tried,
    take,
    balances,
    silo,
  };
}

test('part of a blend is sold as wholly certified, and the rest then has no claim', async () => {
  const { mill, shop, fair, silo, sold, tried, take, balances } = await chain();
  const { lot_id } = await silo();
  expect(await tried(lot_id, 400, 301)).toMatchObject({ code: 'credits_short', details: { most: 300 } });
  expect(await tried(lot_id, 100, 101)).toMatchObject({ code: 'sold_as_too_much' });
  const first = await sold(lot_id, 200, 200);
  const bought = await take(first);
  expect(await shop.lot(bought)).toMatchObject({
    certified_share: 1,
    claims: { [fair]: 1 },
    physical_claim: { certified_share: 0.3 },
  });
  expect(await balances()).toEqual({ Cocoa: 100 });
  expect(await openKinds(shop.api)).toEqual([]);

  expect((await mill.lot(await sold(lot_id, 100, 0))).claims).toEqual({});
  expect(await mill.lot(await sold(lot_id, 200))).toMatchObject({
    claims: { [fair]: 0.3 },
    held_claim: null,
  });
  expect((await shop.lot(await take(await sold(lot_id, 400)))).claims[fair]).toBeCloseTo(0.1);
  expect((await mill.lot(await sold(lot_id, 50))).certified_share).toBe(0);
  expect([(await mill.lot(lot_id)).certified_share, await openKinds(mill.api)]).toEqual([0.3, []]);

  const volume = await mill.api.get(`/api/audits/${mill.api.orgId}/reconciliation`);
  expect(volume).toMatchObject({ in: 300, out: 285, lost: 0, closing: 15 });
  expect(volume.credits.lines).toMatchObject([
    { standard: 'Fair', site: 'Village scale', earned: 300, sold: 300, closing: 0 },
  ]);
});

test('credits change neither the origins nor the papers for the EU', async () => {
  const { shop, silo, sold, take } = await chain();
  const { lot_id } = await silo();
  const [plain, credited] = [await take(await sold(lot_id, 100)), await take(await sold(lot_id, 100, 100))];
  const [one, other] = await Promise.all(
    [plain, credited].map((id) => shop.api.get(`/api/lots/${id}/origins`)),
  );
  expect(other.origins).toEqual(one.origins);
  expect(one.origins).toMatchObject([{ region: 'Nawa' }]);
  const facts = await Promise.all(
    [plain, credited].map((id) => readProvenance(server.services, shop.api.orgId, id, {})),
  );
  expect(facts.map(({ lot }) => lot.certified_share)).toEqual([0.3, 0.3]);
});

test("beans cover butter and powder by the standard's ratios, only forwards, and a bar needs credits for its cocoa alone", async () => {
  const { mill, certified, other, form, bring, make, sold, tried, balances } = await chain({
    scheme: 'fairtrade',
  });
  const [beans, liquor, butter, bars, sugar] = [
    await form('Beans', '1801'),
    await form('Liquor', '180310'),
    await form('Butter', '1804'),
    await form('Bars', '180632'),
    await form('Sugar', '1701'),
  ];
  await mill.api.apply('credit.open', {});
  await bring(certified, 1000, { commodity_id: beans });
  const { lot_id: plain } = await bring(other, 9000, { commodity_id: beans });
  const pressed = await make([[plain, 3000]], butter, 1300);
  expect(await tried(pressed, 500, 500)).toMatchObject({ details: { most: 410 } });
  await sold(pressed, 410, 410);
  expect(await balances()).toEqual({ Beans: 0, Butter: 0, 'HS 1805': 410 });
  const ground = await make([[plain, 3000]], liquor, 2500);
  for (const backwards of [plain, ground, pressed])
    expect(await tried(backwards, 1, 1)).toMatchObject({ code: 'credits_short' });

  const { lot_id: sweet } = await mill.api.apply('lot.intake', {
    lot_id: newId(),
    facility_id: mill.point,
    commodity_id: sugar,
    qty: 500,
    supplier: 'Refinery',
  });
  const batch = await make(
    [
      [ground, 500],
      [sweet, 500],
    ],
    bars,
    1000,
  );
  expect(await tried(batch, 900, 900)).toMatchObject({ details: { most: 820 } });
  await sold(batch, 820, 820);
});

test('goods for which the standard has no ratio are covered at their measured yield', async () => {
  const { mill, certified, other, form, bring, make, sold, tried } = await chain();
  await mill.api.apply('credit.open', {});
  await bring(certified, 100);
  const roasted = await make([[(await bring(other, 1000)).lot_id, 1000]], await form('Roasted'), 840);
  expect(await tried(roasted, 100, 100)).toMatchObject({ details: { most: 84 } });
  await sold(roasted, 84, 84);
});

test('under origin matching, credits cover only goods from their own country, and follow a corrected country', async () => {
  const { coop, mill, fair, member, certified, bring, sold, tried, balances } = await chain(
    {},
    { conversions: [], matches_origin: true },
  );
  await mill.api.apply('credit.open', {});
  await bring(certified, 100);
  const home = (await coop.api.get(`/api/producers/${certified}`)).country;
  const abroad = await bring(await member([], { country: 'EC' }), 100);
  expect(await tried(abroad.lot_id, 50, 50)).toMatchObject({ code: 'credits_short', details: { most: 0 } });
  const near = await sold((await bring(await member([]), 100)).lot_id, 50, 50);
  expect(await balances()).toEqual({ [`Cocoa ${home}`]: 50 });

  const { version } = await coop.api.get(`/api/producers/${certified}`);
  await coop.api.apply('producer.update', { id: certified, base_version: version, country: 'EC' });
  expect([await balances(), (await mill.lot(near)).claims[fair]]).toEqual([{ 'Cocoa EC': 100 }, undefined]);
});

test('volume under two standards is sold once, and a segregated claim goes with its credit', async () => {
  const { coop, mill, fair, member, other, bring, sold, tried, balances } = await chain();
  const [green, pure] = [
    await publish(coop, { name: 'Green' }),
    await publish(coop, { name: 'Pure', custody: 'segregated' }),
  ];
  const both = await bring(await member([fair, green, pure]), 100);
  const { lot_id } = await bring(other, 500);
  expect(await tried(lot_id, 10, 10, pure)).toMatchObject({ code: 'not_mass_balance' });
  await sold(lot_id, 60, 60);
  expect(await tried(lot_id, 60, 60, green)).toMatchObject({ details: { most: 40 } });
  expect((await mill.api.get(`/api/credits?standard_id=${green}`)).lines).toMatchObject([
    { sold: 0, sold_under_other: 60 },
  ]);
  expect((await mill.lot(await sold(both.lot_id, 40))).claims).toEqual({ [fair]: 1, [green]: 1, [pure]: 1 });
  expect((await mill.lot(await sold(both.lot_id, 60))).claims).toEqual({});
  expect([await balances(), await balances(green)]).toEqual([{ Cocoa: 0 }, { Cocoa: 0 }]);
});

test('credits go to another site only with goods, and are lost with them', async () => {
  const { mill, silo, tried } = await chain();
  const { lot_id } = await silo();
  await mill.api.apply('credit.open', {});
  const { new_lot_id: part } = await mill.api.apply('lot.transfer', {
    lot_id,
    qty: 500,
    new_lot_id: newId(),
    to_facility: mill.warehouseX,
  });
  await mill.api.apply('lot.receive', { lot_id: part, facility_id: mill.warehouseX, qty: 400 });
  const most = async (id: string) => (await tried(id, 300, 300)).details.most;
  expect([await most(lot_id), await most(part)]).toEqual([150, 120]);
  await mill.api.apply('lot.correct_receipt', { lot_id: part, qty: 490, reason: 'Misread' });
  await mill.api.apply('lot.write_off', { lot_id, qty: 100, reason: 'Mould' });
  expect([await most(lot_id), await most(part)]).toEqual([120, 147]);
});

test('a claim that is lowered upstream reaches the buyer and theirs, until the sale is covered or corrected', async () => {
  const { coop, mill, shop, fair, certified, bring, silo, sold, take, balances } = await chain();
  const { lot_id, purchase_id } = await silo();
  const sent = await sold(lot_id, 300, 300);
  const bought = await take(sent);
  const { new_lot_id: resold } = await shop.api.apply('lot.dispatch', {
    lot_id: bought,
    qty: 100,
    new_lot_id: newId(),
    buyer: 'Café',
    sold_as: { standard_id: fair, qty: 100 },
  });
  const rule = (claim: string) => coop.api.apply('purchase.rule', { purchase_id, claim, reason: 'Audit' });
  await rule('withdraw');
  expect([(await shop.lot(bought)).claims, (await shop.lot(resold)).claims, await balances()]).toEqual([
    {},
    {},
    {},
  ]);
  expect(await openKinds(mill.api)).toContain('credits_short');
  expect(await openKinds(shop.api)).toEqual(['claim_not_covered', 'claims_reworked', 'credits_short']);
  expect((await mill.api.get('/api/credits')).shortfalls).toMatchObject([{ lot_id: sent, kg: 300 }]);
  await rule('restore');
  expect([(await shop.lot(resold)).certified_share, await openKinds(mill.api)]).toEqual([
    1,
    expect.not.arrayContaining(['credits_short']),
  ]);

  await rule('withdraw');
  await bring(certified, 150);
  expect((await shop.lot(bought)).certified_share).toBe(0);
  const correct = (qty: number) =>
    mill.api.send('credit.correct_sale', {
      lot_id: sent,
      sold_as: { standard_id: fair, qty },
      reason: 'Bought more',
    });
  expect(await correct(300)).toMatchObject({ code: 'credits_short', details: { most: 150 } });
  await correct(150);
  expect([(await shop.lot(bought)).certified_share, (await shop.lot(resold)).certified_share]).toEqual([
    0.5, 1,
  ]);
  expect(
    [...(await openKinds(mill.api)), ...(await openKinds(shop.api))].filter(
      (kind) => kind !== 'claims_reworked',
    ),
  ).toEqual([]);
});

test('a buyer who refuses goods that lack credits is no longer warned of them, but their seller is', async () => {
  const { coop, mill, shop, silo, sold } = await chain();
  const { lot_id, purchase_id } = await silo();
  await sold(lot_id, 300, 300);
  await coop.api.apply('purchase.rule', { purchase_id, claim: 'withdraw', reason: 'Audit' });
  expect(await openKinds(shop.api)).toContain('claim_not_covered');
  const [{ id }] = await shop.api.list('shipments');
  await shop.api.apply('shipment.refuse', { id, reason: 'Not certified' });
  expect(await openKinds(shop.api)).not.toContain('claim_not_covered');
  expect(await openKinds(mill.api)).toContain('credits_short');
});

test('two phones that sell the same credits offline both stand, and the later buyer is told', async () => {
  const { mill, shop, fair, silo, sale, balances } = await chain();
  const { lot_id } = await silo();
  const phones = [
    await openPhone(server, mill.api, ['facility_operator']),
    await openPhone(server, mill.api, ['facility_operator']),
  ];
  const sent = [];
  for (const phone of phones) sent.push((await phone.run('lot.dispatch', sale(lot_id, 200, 200))).new_lot_id);
  await expect(phones[1].run('lot.dispatch', sale(lot_id, 200, 200))).rejects.toMatchObject({
    code: 'credits_short',
  });
  for (const phone of phones) await phone.sync();
  expect([(await phones[1].row('lots', sent[1])).claims, await phones[1].queue(), await balances()]).toEqual([
    { [fair]: 0.5 },
    [],
    { Cocoa: 0 },
  ]);
  expect(await openExceptions(shop.api)).toMatchObject([
    { kind: 'claim_not_covered', details: { short_kg: 100 } },
  ]);

  await mill.api.apply('lot.cancel', { lot_id: sent[0], reason: 'Order withdrawn' });
  expect([(await mill.lot(sent[0])).claims, (await mill.lot(sent[1])).claims]).toEqual([
    { [fair]: 0.3 },
    { [fair]: 1 },
  ]);
  expect([await openKinds(mill.api), await balances()]).toEqual([[], { Cocoa: 100 }]);
});

test('purchases and intakes earn credits, which follow a corrected weight, a void and an undone intake', async () => {
  const { coop, fair, certified } = await chain();
  const { api, point: facility_id, cocoa: commodity_id } = coop;
  await api.apply('credit.open', {});
  const left = async () => (await api.get('/api/credits')).lines[0]?.closing ?? 0;
  const { id: purchase_id } = await api.apply('purchase.record', coop.purchase(certified, 100));
  const certificate = {
    standard_id: fair,
    number: 'C',
    body: 'Audits',
    valid_from: '2020-01-01',
    valid_until: '2040-12-31',
  };
  const { lot_id } = await api.apply('lot.intake', {
    lot_id: newId(),
    facility_id,
    commodity_id,
    qty: 50,
    supplier: 'Neighbour',
    certificate,
  });
  expect(await left()).toBe(150);
  await api.apply('purchase.correct', { purchase_id, gross_kg: 80, net_kg: 80, reason: 'Misread' });
  expect(await left()).toBe(130);
  await api.apply('lot.reverse', { lot_id, reason: 'Twice' });
  expect(await left()).toBe(80);
  await api.apply('purchase.void', { purchase_id, reason: 'Twice' });
  expect(await left()).toBe(0);
});

test('through any mix of sales, losses, cancellations and rulings, buyers are told of no more than stays certified', async () => {
  const { coop, mill, shop, fair, certified, other, bring, tried, balances } = await chain();
  await mill.api.apply('credit.open', {});
  const goods = [await bring(certified, 300), await bring(certified, 200), await bring(other, 2500)];
  const lot_id = await mill.blend(
    goods.map((each, index) => [each.lot_id, [300, 200, 2500][index]]),
    3000,
  );
  const claimed = [300, 200];
  const sent = async () => (await shop.api.list('shipments')).filter(({ state }) => state === 'sent');
  const steps = await fc.sample(fc.tuple(fc.nat(7), fc.integer({ min: 1, max: 120 }), fc.nat(99)), {
    seed: 27,
    numRuns: 60,
  });
  let most = 0;
  for (const [kind, qty, which] of steps) {
    const [sales, reason] = [await sent(), 'As found'];
    const sale = { lot_id: sales[which % sales.length]?.lot_id ?? lot_id, reason };
    if (kind < 3) await tried(lot_id, qty, [qty, Math.floor(qty / 2), undefined][kind]);
    else if (kind === 3) await mill.api.send('lot.write_off', { lot_id, qty: 5, reason });
    else if (kind === 4) await mill.api.send('lot.cancel', sale);
    else if (kind === 5)
      await mill.api.send('credit.correct_sale', { ...sale, sold_as: { standard_id: fair, qty } });
    else {
      const index = which % 2;
      await coop.api.apply('purchase.rule', {
        purchase_id: goods[index].purchase_id,
        claim: claimed[index] ? 'withdraw' : 'restore',
        reason,
      });
      claimed[index] = claimed[index] ? 0 : [300, 200][index];
    }
    const told = sum(await sent(), (each) => each.qty * (each.claims[fair] ?? 0));
    const { lines, shortfalls } = await mill.api.get('/api/credits');
    expect(told + sum(lines, ({ lost, closing }: any) => lost + closing)).toBeCloseTo(
      sum(claimed, Number),
      2,
    );
    expect((await openKinds(shop.api)).filter((each) => each === 'claim_not_covered')).toHaveLength(
      shortfalls.length,
    );
    most = Math.max(most, shortfalls.length);
  }
  expect(most).toBeGreaterThan(1);

  // The dispatch form reads what is left from the stored pools, which a new name must not put out of date.
  await bring(certified, 40);
  const { version } = await mill.api.get(`/api/commodities/${mill.cocoa}`);
  await mill.api.apply('commodity.update', { id: mill.cocoa, base_version: version, name: 'Beans' });
  const own = (table: any): Promise<any[]> =>
    server.services.db.selectFrom(table).selectAll().where('org_id', '=', mill.api.orgId).execute();
  const [[{ pools }], standards, commodities, facilities] = await Promise.all(
    ['credit_books', 'standards', 'commodities', 'facilities'].map(own),
  );
  const { lines } = creditStatement(
    { from: pools, entries: [], standards, commodities, facilities },
    dayFromNow(0),
  );
  expect({ [lines[0].form]: lines[0].closing }).toEqual(await balances());
  expect(Object.keys(pools[0].form).sort()).toEqual(['hs_code', 'id']);
});

test('rules that gain mass or lead backwards are refused', async () => {
  const { api } = await server.cooperative();
  const standard_id = await api.create('standard', { name: 'Fair', version: '1', custody: 'mass_balance' });
  const step = (from_code: string, to_code: string, more = {}) => ({
    from_code,
    to_code,
    ratio: 0.8,
    ...more,
  });
  const set = async (...conversions: object[]) =>
    (await api.send('standard.set_credit_rules', { standard_id, conversions })).code;
  expect(await set(step('1803', '1804', { co_code: '1805', co_ratio: 0.5 }))).toBe('conversion_gains');
  expect(await set(step('1801', '1803'), step('1803', '1801'))).toBe('conversion_backwards');
});

test("a consumer's page says when its claim rests on credits, and claims none that went to other goods", async () => {
  const { mill, certified, other, form, bring, make, sold, take } = await chain();
  const pageOf = async (id: string) => (await fetch(`${server.url}/t/${id}`)).text();
  const [liquor, bars] = [await form('Liquor'), await form('Bars')];
  const [some, rest] = [await bring(certified, 30), await bring(other, 70)];
  const blend = await make(
    [
      [some.lot_id, 30],
      [rest.lot_id, 70],
    ],
    liquor,
    100,
  );
  const recipe_id = await mill.api.create('recipe', {
    commodity_id: bars,
    ingredients: [{ commodity_id: liquor, percent: 100 }],
    piece_kg: 1,
  });
  const run = newId();
  await mill.api.apply('lot.pack', {
    lot_id: run,
    facility_id: mill.point,
    recipe_id,
    inputs: [{ lot_id: blend, qty: 100 }],
    pieces: 100,
    batch: 'B1',
  });

  const onCredits = await sold(run, 30, 30);
  for (const id of [onCredits, await take(onCredits)])
    expect(await pageOf(id)).toMatch(/Fair match 100%.*Mass-balance credits.*In this lot itself, 30%/);
  expect(await pageOf(run)).toMatch(/Fair cover 30%/);
  await sold(run, 70, 0);
  expect(await pageOf(run)).toContain('This lot is not certified');
});
