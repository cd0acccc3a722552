import * as fc from 'fast-check';
import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { dayFromNow, publishStandard } from '../support/certification.ts';
import type { Client } from '../support/client.ts';
import { sendFile } from '../support/imports.ts';
import { verifiedServer } from '../support/verdicts.ts';

const server = await verifiedServer();

const awkward = fc.constantFrom('Aya Koné', '=1+1', 'Total', 'O’Neil, "Jr"', '007', 'Ñ; x', '1,234', '@home');
const maybe = <Value>(value: fc.Arbitrary<Value>) => fc.option(value, { nil: undefined, freq: 3 });
const few = <Value>(value: fc.Arbitrary<Value>) => fc.array(value, { maxLength: 3 });

const member = fc.record({
  fields: fc.record({
    name: awkward,
    village: maybe(awkward),
    gender: maybe(fc.constantFrom('female', 'male', 'other')),
    birth_year: maybe(fc.integer({ min: 1940, max: 2005 })),
    mobile_money: maybe(fc.constantFrom('+2250701020304', '0244123456')),
    custom: fc.record({ shade: maybe(fc.integer({ min: 0, max: 2000 })) }),
  }),
  hasCard: fc.boolean(),
  history: few(fc.constantFrom('in_conversion', 'compliant', 'certified', 'registered')),
  plots: few(
    fc.record({
      name: maybe(awkward),
      point_ha: maybe(fc.integer({ min: 1000, max: 399_999 }).map((count) => count / 100_000)),
      trees: maybe(fc.nat(5000)),
      isArchived: fc.constantFrom(false, false, true),
    }),
  ),
  sales: few(
    fc.record({
      kg: fc.constantFrom(25, 25, 1.234, 1250.5),
      price_per_kg: fc.constantFrom('1800', '1234.5'),
      daysAgo: fc.constantFrom(3, 3, 45, 200),
      paid: fc.boolean(),
      plot: fc.nat(3),
      hasReceipt: fc.boolean(),
      isElsewhere: fc.boolean(),
    }),
  ),
  fate: fc.constantFrom('stays', 'stays', 'suspended', 'archived', 'erased'),
});
type Member = typeof member extends fc.Arbitrary<infer Value> ? Value : never;

/** What the manual says to set up before importing. */
async function emptyGroup() {
  const coop = await server.cooperative();
  const standard = await publishStandard(coop.api, {}, ['No child labour']);
  await standard.certify(coop.api, 'C-1', -400, 300);
  await coop.api.create('custom_field', {
    applies_to: 'producers',
    key: 'shade',
    label: 'Shade',
    kind: 'number',
  });
  return { ...coop, standard_id: standard.id };
}

async function enrol(
  group: Awaited<ReturnType<typeof emptyGroup>>,
  { fields, fate, ...own }: Member,
  no: number,
) {
  const { api, standard_id } = group;
  const producer_id = await group.addProducer('', undefined, {
    ...fields,
    code: `00${no}`,
    card: own.hasCard ? `0${no}-X` : null,
  });
  const decide = (status: string, inspected_on?: string) =>
    api.apply('standing.set_many', {
      standard_id,
      status,
      reason: 'Visit',
      producers: [{ producer_id, inspected_on }],
    });
  for (const [turn, status] of own.history.entries()) {
    const since = dayFromNow(-300 + 120 * turn);
    if (status === 'certified' || (no + turn) % 2) await decide(status, since);
    else
      await api.apply('producer.set_status', { producer_id, standard_id, status, since, reason: 'On paper' });
  }
  const plotIds = [];
  for (const [turn, { name, point_ha, trees }] of own.plots.entries()) {
    const [x, y] = [-6.5 + no / 50, 5.4 + turn / 50];
    const ring = [
      [x, y],
      [x + 0.001, y],
      [x, y + 0.001],
      [x, y],
    ];
    const geometry = point_ha
      ? { type: 'Point', coordinates: [x, y] }
      : { type: 'Polygon', coordinates: [ring] };
    const ref = name && `${name}${'I'.repeat(turn)}`;
    plotIds.push(
      await api.create('plot', {
        producer_id,
        commodity_id: group.cocoa,
        ref,
        geometry,
        area_ha: point_ha,
        trees,
      }),
    );
  }
  const bought: [string, number][] = [];
  for (const [turn, { kg, price_per_kg, paid, ...sale }] of own.sales.entries())
    bought.push([
      await group.buy(producer_id, kg, {
        price_per_kg,
        paid,
        date: dayFromNow(-sale.daysAgo),
        plot_id: plotIds[sale.plot],
        receipt_no: sale.hasReceipt ? `0${no}${turn}` : null,
        facility_id: sale.isElsewhere ? group.warehouseX : group.point,
      }),
      kg,
    ]);
  for (const [turn, id] of plotIds.entries())
    if (own.plots[turn].isArchived) await api.apply('plot.archive', { id });
  if (fate === 'suspended') await decide('suspended');
  if (fate === 'archived') {
    for (const [turn, lot] of bought.entries())
      await group.blend([lot], lot[1], own.sales[turn].isElsewhere ? group.warehouseX : group.point);
    await api.apply('producer.archive', { id: producer_id });
  }
  if (fate === 'erased') await api.apply('producer.withdraw_consent', { producer_id });
}

/** The records as the API lists them, with what an id names in place of the id. */
async function recordsOf(api: Client) {
  const all = async (table: string) => [
    ...(await api.list(table)),
    ...(await api.get(`/api/${table}?archived=true`)).items,
  ];
  const tables = ['producers', 'plots', 'purchases', 'standings', 'accounts', 'lots', 'facilities'];
  const [producers, plots, purchases, standings, accounts, ...others] = await Promise.all(tables.map(all));
  // An erased boundary is gone for good.
  const mapped = plots.filter(({ geometry }) => geometry.coordinates.length > 0);
  const names = new Map(
    [producers, mapped, ...others].flat().map((row) => [row.id, row.code ?? row.name ?? row.geometry]),
  );
  const shown = (rows: any[], fields: string) =>
    rows
      .map((row) =>
        JSON.stringify([
          Boolean(row.deleted_at),
          ...fields.split(' ').map((field) => (field.endsWith('_id') ? names.get(row[field]) : row[field])),
        ]),
      )
      .sort();
  return {
    producers: shown(
      producers,
      'code name village region country gender birth_year mobile_money card custom consent status lapses_after',
    ),
    plots: shown(mapped, 'producer_id ref geometry area_ha trees'),
    purchases: shown(
      purchases,
      'producer_id plot_id lot_id facility_id date net_kg gross_kg price_per_kg paid receipt_no certified_share',
    ),
    standings: shown(standings, 'producer_id status counts_from valid_until'),
    owed: shown(accounts, 'producer_id owed'),
  };
}

const download = async ({ url, token }: Client, name: string) =>
  (await fetch(`${url}/api/exports/${name}`, { headers: { authorization: `Bearer ${token}` } })).bytes();

const seeds = (process.env.ROUND_TRIP_SEEDS ?? '1,2').split(',').map(Number);

test.each(seeds)(
  'the archive of random organization %i fills an empty one alike, and changes nothing in its own',
  async (seed) => {
    const [source, target] = [await emptyGroup(), await emptyGroup()];
    for (const [no, each] of (await fc.sample(member, { seed, numRuns: 14 })).entries())
      await enrol(source, each, no);
    const before = await recordsOf(source.api);
    const archive = unzipSync(await download(source.api, 'everything.zip'));

    for (const name of ['producers.csv', 'plots.geojson', 'purchases.csv']) {
      const send = (api: Client) => sendFile(api, name.split('.')[0], archive[name]);
      expect(await send(target.api), name).toMatchObject({ codes: [], unchanged: 0 });
      for (const { api } of [source, target])
        expect(await send(api), name).toMatchObject({ codes: [], added: 0, updated: 0 });
    }
    const registry = await download(source.api, 'registry.xlsx');
    expect(await sendFile(source.api, 'plots', registry)).toMatchObject({ codes: [], added: 0, updated: 0 });

    expect(await recordsOf(target.api)).toEqual(before);
    expect(await recordsOf(source.api)).toEqual(before);
    expect(before.purchases.length).toBeGreaterThan(5);
  },
);
