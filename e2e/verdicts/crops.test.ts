import { weigh } from '@trace/domain/ledger/weighing';
import { PRESETS, presetChanges } from '@trace/domain/processing/presets';
import { priceScale, weightScale } from '@trace/domain/values/local-unit';
import { sum, toGrams } from '@trace/domain/values/quantity';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { dayFromNow } from '../support/certification.ts';
import { change, newId, type Client } from '../support/client.ts';
import { importOffice, sendFile } from '../support/imports.ts';
import { openKinds, owedTo, sharesOf, verifiedServer } from '../support/verdicts.ts';

const server = await verifiedServer();

async function edit(api: Client, id: string, fields: object) {
  const { version } = await api.get(`/api/commodities/${id}`);
  return api.send('commodity.update', { id, base_version: version, ...fields });
}

/** A certified grower with half a hectare of cherry, which may give 6,000 kg. */
async function station() {
  const coop = await server.cooperative();
  const { api } = coop;
  const cherry = await api.create('commodity', { name: 'Cherry', unit: 'kg' });
  const parchment = await api.create('commodity', { name: 'Parchment', unit: 'kg' });
  await api.apply('harvest_rule.set', { commodity_id: cherry, yield_kg_per_ha: 12_000 });
  async function grower() {
    const producer_id = await coop.addProducer('Rosa', 'compliant');
    const geometry = { type: 'Point', coordinates: [-6.123456, 5.123456] };
    return {
      producer_id,
      plot_id: await api.create('plot', { producer_id, commodity_id: cherry, geometry, area_ha: 0.5 }),
    };
  }
  const link = (crop_kg_per_kg = 5) => edit(api, parchment, { form_of: cherry, crop_kg_per_kg });
  return { coop, api, cherry, parchment, link, grower, ...(await grower()) };
}

test('parchment counts against a plot of cherry, also when it is made a form of it afterwards', async () => {
  const { coop, api, parchment, producer_id, link } = await station();
  const lot = await coop.buy(producer_id, 5000, { commodity_id: parchment });
  const plotsBehind = async () => (await api.get(`/api/lots/${lot}/chain`)).plots.length;
  const flaws = async () => (await api.get('/api/eudr/plots')).flaws.map(({ kind }: any) => kind);
  expect([await sharesOf(coop, lot), await plotsBehind(), await flaws()]).toEqual([
    [1],
    0,
    expect.arrayContaining(['no_plot']),
  ]);

  await link();
  expect([await sharesOf(coop, lot), await plotsBehind()]).toEqual([[0.24], 1]);
  expect(await flaws()).not.toContain('no_plot');
  expect((await api.get(`/api/lots/${lot}/eudr.geojson`)).features).toHaveLength(1);
  const { rows } = await api.get(`/api/dashboards/income?commodity=${parchment}`);
  expect(rows.find(({ split }: any) => split === 'all').kg_per_ha).toBe(10_000);
  await link(4);
  expect(await sharesOf(coop, lot)).toEqual([0.3]);
});

test('one estimate covers all forms, through several steps, and the last one given holds', async () => {
  const { coop, api, cherry, parchment, producer_id, link } = await station();
  await link();
  const green = await api.create('commodity', {
    name: 'Green',
    unit: 'kg',
    form_of: parchment,
    crop_kg_per_kg: 1.25,
  });
  await api.apply('estimate.set', { producer_id, commodity_id: parchment, kg: 200 });
  const lots = [
    await coop.buy(producer_id, 500, { commodity_id: cherry }),
    await coop.buy(producer_id, 100, { commodity_id: green }),
  ];
  expect(await sharesOf(coop, ...lots)).toEqual([1, 0.8]);
  await api.apply('estimate.set', { producer_id, commodity_id: cherry, kg: 1125 });
  expect(await sharesOf(coop, ...lots)).toEqual([1, 1]);
  expect(await edit(api, cherry, { form_of: green, crop_kg_per_kg: 1 })).toMatchObject({
    code: 'form_of_itself',
  });
  expect(await edit(api, coop.cocoa, { form_of: green })).toMatchObject({ code: 'field_required' });
});

test("a plot's recall holds its other forms, and a purchase that names it is flagged once they are parted", async () => {
  const { coop, api, cherry, parchment, producer_id, plot_id, link } = await station();
  await coop.buy(producer_id, 10, { commodity_id: cherry });
  const lot = await coop.buy(producer_id, 10, { commodity_id: parchment });
  await api.apply('recall.issue', { id: newId(), plot_id, reason: 'Residue', notice: 'Hold it' });
  expect((await coop.lot(lot)).hold_ids).toHaveLength(0);
  await link();
  expect((await coop.lot(lot)).hold_ids).toHaveLength(1);
  await coop.buy(producer_id, 10, { commodity_id: parchment, plot_id });
  await edit(api, parchment, { form_of: null });
  expect([(await coop.lot(lot)).hold_ids, await openKinds(api)]).toEqual([[], ['plot_reassigned']]);
  await link();
  expect(await openKinds(api)).toEqual([]);
});

test('no two facilities or commodities share a name, also by restoring one', async () => {
  const { api, warehouseX } = await server.cooperative();
  const taken = { status: 422, code: 'name_taken' };
  expect(await api.send('commodity.create', { id: newId(), name: 'COCOA', unit: 'kg' })).toMatchObject(taken);
  await api.apply('facility.archive', { id: warehouseX });
  await api.create('facility', { name: 'warehouse  x', kind: 'warehouse' });
  expect(await api.send('facility.restore', { id: warehouseX })).toMatchObject(taken);
});

test('every preset applies, and a second time adds nothing', async () => {
  const { api } = await server.cooperative();
  const changesOf = async (preset: any) =>
    presetChanges(
      preset,
      { commodities: await api.list('commodities'), processes: await api.list('process_types') },
      newId,
    );
  for (const preset of Object.values(PRESETS)) {
    for (const { command, data } of await changesOf(preset)) await api.apply(command.type, data as object);
    expect(await changesOf(preset)).toEqual([]);
  }
  expect((await api.list('commodities')).find(({ name }) => name === 'Green coffee').crop_factor).toBe(6.25);
});

test('bags in libras are paid as the receipt adds up, and must come to the weights stated', async () => {
  const { coop, api, producer_id } = await station();
  const unit = { unit_symbol: 'lb', unit_kg: 0.45359237 };
  const kg = (libras: number) => weightScale(unit.unit_kg).stored(libras).toNumber();
  const weighing = {
    bags: [101, 101, 101].map((libras) => ({ gross_kg: kg(libras) })),
    tare_kg: kg(1),
    moisture: 20.8,
    dry_moisture: 12,
    quality_percent: 2,
  };
  const terms = {
    ...unit,
    weighing,
    gross_kg: kg(303),
    price_per_kg: priceScale(unit.unit_kg).stored(950).toFixed(),
    currency: 'HNL',
  };
  expect(await api.send('purchase.record', coop.purchase(producer_id, kg(300), terms))).toMatchObject({
    code: 'weighing_disagrees',
  });
  // 300 libras without the bags, less 30 of water and 6 of defects.
  const { id, lot_id } = await api.apply('purchase.record', coop.purchase(producer_id, kg(264), terms));
  expect(await owedTo(api, producer_id)).toEqual({ HNL: '250800.00' });
  expect(await coop.lot(lot_id)).toMatchObject({ bags: 3, moisture: 20.8 });
  await api.apply('purchase.correct', { purchase_id: id, net_kg: kg(37), reason: 'Misread' });
  expect(await owedTo(api, producer_id)).toEqual({ HNL: '35150.00' });
  expect((await api.get(`/api/purchases/${id}`)).weighing).toBeNull();
});

test("files are read in the organization's own units, and an export comes back unchanged", async () => {
  const { coop, api, code, producerId, send } = await importOffice(server);
  const sale = (header: string, cells: string) =>
    send('purchases?paid=false', `Código,Fecha,${header}`, `${code},${dayFromNow(-2)},${cells}`);
  expect((await sale('Peso neto (qq),Precio', '2.5,900')).codes).toContain('cell_unit_unknown');
  const add = (name: string, symbol: string, size: number, measures = 'weight') =>
    api.create('local_unit', { name, symbol, size, measures });
  await add('Quintal oro', 'qq', 46);
  const pergamino = await add('Quintal pergamino', 'qq', 55.2);
  await add('Libra', 'lb', 0.46);
  await add('Manzana', 'mz', 0.7, 'area');
  expect((await sale('Peso neto (qq),Precio', '2.5,900')).codes).toContain('cell_unit_ambiguous');
  await edit(api, coop.cocoa, { local_unit_id: pergamino });
  expect(await sale('Quintales,Precio', '2.5,900')).toMatchObject({ added: 1 });
  await send(
    'purchases?paid=false&similar=add',
    'Código,Fecha,Peso,Precio por quintal oro',
    `${code},${dayFromNow(-3)},150 lbs,1000`,
  );
  expect((await api.list('purchases')).map(({ net_kg }) => net_kg).toSorted((a, b) => a - b)).toEqual([
    69, 138,
  ]);
  expect(await owedTo(api, producerId)).toEqual({ XOF: '3750' });
  expect(await sendFile(api, 'purchases', await api.get('/api/exports/purchases.csv'))).toMatchObject({
    unchanged: 2,
  });

  await send('plots', 'Producer code,Latitude,Longitude,Área (manzanas)', `${code},5.78,-6.6,3`);
  expect(await api.list('plots')).toMatchObject([{ area_ha: 2.1 }]);
});

const delivery = fc.record({
  form: fc.nat(2),
  unit_kg: fc.constantFrom(1, 0.45359237, 12.5, 45.36, 55.2),
  hundredths: fc.array(fc.integer({ min: 200, max: 900 }), { minLength: 1, maxLength: 6 }),
  moisture: fc.integer({ min: 8, max: 40 }),
  quality_percent: fc.nat(10),
});

test('through any forms and units, stock is what was weighed and no more is claimed than the plot can give', async () => {
  const { coop, api, cherry, parchment, link, grower } = await station();
  await link(4.7);
  const green = await api.create('commodity', {
    name: 'Green',
    unit: 'kg',
    form_of: parchment,
    crop_kg_per_kg: 1.23,
  });
  const forms = [
    [cherry, 1],
    [parchment, 4.7],
    [green, 4.7 * 1.23],
  ] as const;
  await fc.assert(
    fc.asyncProperty(fc.array(delivery, { minLength: 2, maxLength: 8 }), async (deliveries) => {
      const { producer_id } = await grower();
      const bought = deliveries.map(({ form, unit_kg, hundredths, ...deducted }) => {
        const kg = (figure: number) => weightScale(unit_kg).stored(figure).toNumber();
        const weighing = {
          bags: hundredths.map((each) => ({ gross_kg: kg(each / 100) })),
          tare_kg: kg(0.02),
          dry_moisture: 12,
          ...deducted,
        };
        const { gross_kg, net_kg, ...off } = weigh(weighing, unit_kg);
        const lines = [net_kg, ...Object.values(off)].map((each) => weightScale(unit_kg).shown(each));
        expect(
          lines
            .reduce((total, line) => total.plus(line))
            .times(100)
            .toNumber(),
        ).toBe(sum(hundredths, Number));
        return coop.purchase(producer_id, net_kg, {
          commodity_id: forms[form][0],
          gross_kg,
          weighing,
          unit_kg,
          unit_symbol: 'u',
        });
      });
      await api.push(...bought.map((purchase) => change('purchase.record', purchase)));
      const lots = await Promise.all(bought.map(({ lot_id }) => coop.lot(lot_id)));
      expect(lots.map(({ qty }) => qty)).toEqual(bought.map(({ net_kg }) => net_kg));

      const asCherry = (part: (lot: any) => number) =>
        sum(
          lots.entries(),
          ([index, lot]) => toGrams(lot.qty) * part(lot) * forms[deliveries[index].form][1],
        );
      const [claimed_g, most_g] = [
        asCherry((lot) => lot.certified_share),
        Math.min(
          6_000_000,
          asCherry(() => 1),
        ),
      ];
      // Each purchase is rounded to a gram of cherry, and the excess up to a gram of its own form.
      expect(claimed_g).toBeLessThanOrEqual(most_g + lots.length / 2);
      expect(claimed_g).toBeGreaterThan(most_g - lots.length / 2 - 6);
    }),
    { seed: 27, numRuns: 15 },
  );
});
