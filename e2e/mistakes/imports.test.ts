import { writeXlsx } from '@trace/formats/grids/xlsx';
import { expect, test } from 'vitest';
import { dayFromNow } from '../support/certification.ts';
import { newId } from '../support/client.ts';
import { SQUARE } from '../support/cooperative.ts';
import { importOffice, sendFile } from '../support/imports.ts';
import { owedTo, verifiedServer } from '../support/verdicts.ts';

const server = await verifiedServer();

const office = () => importOffice(server);

const HEADER = 'Producer code,Date,Net kg,Price per kg,Paid,Facility';

test('a purchase that was corrected in the file, or in the app, is not added again', async () => {
  const { api, code, send } = await office();
  const sale = (kg: number, facility = '') => `${code},${dayFromNow(-9)},${kg},1800,Non,${facility}`;
  await send('purchases', HEADER, sale(400), sale(25));
  expect(await send('purchases', HEADER, sale(40), sale(25))).toMatchObject({
    added: 0,
    unchanged: 1,
    codes: ['purchase_likely_same'],
  });
  expect(await send('purchases', HEADER, sale(7), sale(400), sale(25))).toMatchObject({
    added: 1,
    unchanged: 2,
  });
  expect(await send('purchases', HEADER, sale(400, 'Warehouse X'))).toMatchObject({ added: 1 });

  const { id: purchase_id } = (await api.list('purchases')).find(({ net_kg }) => net_kg === 25);
  await api.apply('purchase.correct', { purchase_id, price_per_kg: '1900', reason: 'From the book' });
  expect(await send('purchases', HEADER, sale(25))).toMatchObject({
    added: 0,
    codes: ['purchase_likely_same'],
  });
  expect(await send('purchases?similar=add', HEADER, sale(25))).toMatchObject({ added: 1 });
});

test('a purchase whose day or producer was put right, in the file or in the app, does not double', async () => {
  const { coop, api, code, send } = await office();
  const yao = await coop.addProducer('Yao');
  const sale = (who: string, days: number, kg: number) => `${who},${dayFromNow(days)},${kg},1800,Non,`;
  const doubted = { added: 0, codes: ['misfiled_likely_same'] };
  const [kept, first] = [sale(code, -9, 25), sale(code, -30, 400)];
  await send('purchases', HEADER, kept, first);
  expect(await send('purchases', HEADER, kept, sale(code, -3, 400))).toMatchObject(doubted);
  expect(await send('purchases', HEADER, kept, sale('P-2', -30, 400))).toMatchObject(doubted);
  // Another week's file may well have a bag of the same weight.
  expect(await send('purchases?dry_run=true', HEADER, sale(code, -3, 400))).toMatchObject({ added: 1 });
  expect(await send('purchases?similar=replace', HEADER, kept, sale(code, -3, 400))).toMatchObject({
    updated: 1,
  });

  const { id: purchase_id } = (await api.list('purchases')).find(({ net_kg }) => net_kg === 400);
  await api.apply('purchase.correct', { purchase_id, producer_id: yao, net_kg: 40, reason: 'From the book' });
  expect(await send('purchases', HEADER, first)).toMatchObject(doubted);
  await api.apply('purchase.void', { purchase_id, reason: 'Never happened' });
  expect(await send('purchases', HEADER, first)).toMatchObject({ added: 0, unchanged: 1 });
});

test('a later file adds receipt numbers and plots, and another spelling changes nothing', async () => {
  const { coop, api, code, producerId, send, undo } = await office();
  const fields = { producer_id: producerId, commodity_id: coop.cocoa, geometry: SQUARE, ref: 'A' };
  const plot_id = await api.create('plot', fields);
  const file = (more: string) => [
    `${HEADER},Receipt no,Plot`,
    `${code},${dayFromNow(-9)},25,1800,Non,,${more}`,
  ];
  await send('purchases', ...file(','));
  const { id } = await send('purchases', ...file('0012,A'));
  expect(await api.list('purchases')).toMatchObject([{ receipt_no: '0012', plot_id }]);
  expect(await send('purchases', ...file('12,A'))).toMatchObject({ added: 0, unchanged: 1 });
  await undo(id);
  expect(await api.list('purchases')).toMatchObject([{ receipt_no: null, plot_id: null }]);

  await send('producers', 'Code,Name,Section', `${code},Aya,Nord`);
  expect(await send('producers', 'Code,Name,Section', `${code},Aya,NORD`)).toMatchObject({ unchanged: 1 });
});

test('a copied sheet does not double its purchases, and a list pasted below is read by its own header', async () => {
  const { api, code } = await office();
  const header = ['Producer code', 'Date', 'Net kg', 'Price per kg'];
  const sale = [code, dayFromNow(-9), 25, 1800];
  const below = [header.toReversed(), [1700, 30, dayFromNow(-8), code]];
  const file = await writeXlsx({ October: [header, sale, sale, ...below], 'October (2)': [header, sale] });
  const [{ id }] = await api.list('facilities');
  for (const added of [3, 0])
    expect(await sendFile(api, `purchases?facility_id=${id}&currency=XOF&paid=false`, file)).toMatchObject({
      added,
      codes: ['row_repeated'],
    });
  expect(await api.list('purchases')).toContainEqual(
    expect.objectContaining({ net_kg: 30, price_per_kg: '1700' }),
  );
});

test('whether a purchase was paid is never guessed in silence, and what was paid long ago leaves no cash box', async () => {
  const { api, code, send } = await office();
  const sale = (days: number, paid: string) => `${code},${dayFromNow(days)},10,1800,${paid},`;
  expect(await send('purchases?dry_run=true', HEADER, sale(-1, ''), sale(400, 'Oui'))).toMatchObject({
    codes: ['field_required', 'date_in_future'],
  });
  expect(await send('purchases', HEADER, sale(-2, 'Payé'), sale(-3, 'Non'))).toMatchObject({ added: 2 });
  expect(await api.list('payments')).toMatchObject([{ amount: '18000', agent_id: null }]);
  const unsaid = ['Producer code,Date,Net kg,Price per kg', `${code},${dayFromNow(-4)},10,1800`];
  expect(await send('purchases', ...unsaid)).toMatchObject({ added: 0, codes: ['paid_not_stated'] });
  expect(await send('purchases?paid=false', ...unsaid)).toMatchObject({ added: 1 });
  expect(await send('purchases', ...unsaid)).toMatchObject({ unchanged: 1 });
});

test('a second file that says Paid, or another gross weight, changes the purchase and pays only what was outstanding', async () => {
  const { api, code, producerId, send } = await office();
  const file = (paid: string, gross: number) => [
    `${HEADER},Gross kg`,
    `${code},${dayFromNow(-3)},10,1800,${paid},,${gross}`,
  ];
  await send('purchases', ...file('Non', 11));
  const advance = { kind: 'advance', amount: '5000', currency: 'XOF', method: 'bank' };
  await api.apply('payment.record', { id: newId(), producer_id: producerId, ...advance });
  expect(await send('purchases', ...file('Oui', 12))).toMatchObject({
    updated: 1,
    changed: [
      {
        differences: [
          { field: 'gross_kg', was: 11, becomes: 12 },
          { field: 'paid', was: false, becomes: true },
        ],
      },
    ],
  });
  expect(await api.list('purchases')).toMatchObject([{ paid: true, gross_kg: 12 }]);
  expect(await api.list('payments')).toContainEqual(
    expect.objectContaining({ amount: '13000', agent_id: null }),
  );
  expect(await owedTo(api, producerId)).toEqual({ XOF: '0' });
  expect(await send('purchases', ...file('Non', 12))).toMatchObject({
    unchanged: 1,
    rows: [{ notes: [expect.stringContaining('recorded as paid')] }],
  });
});

test('each doubtful row can get its own answer', async () => {
  const { api, code, producerId, send } = await office();
  const sale = (days: number, kg: number) => `${code},${dayFromNow(days)},${kg},1800,Non,`;
  await send('purchases', HEADER, sale(-1, 400), sale(-2, 5), sale(-3, 5));
  expect(
    await send('purchases?decided={"2":"replace","3":"add"}', HEADER, sale(-1, 40), sale(-2, 6), sale(-3, 7)),
  ).toMatchObject({
    updated: 1,
    added: 1,
    codes: ['purchase_likely_same'],
  });
  expect(await owedTo(api, producerId)).toEqual({ XOF: String((40 + 5 + 5 + 6) * 1800) });
});

test('a dry run refuses just what the import will, and saves nothing', async () => {
  const { api, coop, code } = await office();
  await coop.addProducer('Kofi', 'suspended');
  await api.apply('producer.archive', { id: await coop.addProducer('Yao') });
  const officer = await api.withRoles(['field_officer'], [coop.point]);
  const sale = (seller: string, facility = 'Village scale', gross = 10) =>
    `${seller},${dayFromNow(0)},10,1800,Non,${facility},${gross}`;
  const file = [
    `${HEADER},Gross kg`,
    sale(code),
    sale('P-2'),
    sale('P-3'),
    sale(code, 'Warehouse X'),
    sale(code, undefined, 9),
  ];
  const send = (isDry: boolean) =>
    sendFile(officer, `purchases?currency=XOF&dry_run=${isDry}`, file.join('\n'));
  const outcome = {
    added: 1,
    codes: ['producer_suspended', 'archived', 'facility_not_allowed', 'net_exceeds_gross'],
  };
  expect(await send(true)).toMatchObject(outcome);
  expect([await api.list('purchases'), await api.list('imports')]).toEqual([[], []]);
  expect(await send(false)).toMatchObject(outcome);
});

test('column choices and the size of a local unit hold for the next file, until their import is undone', async () => {
  const { api, code, send, undo } = await office();
  const columns = JSON.stringify({ code: 'Réf. membre', village: 'Lieu-dit', region: null });
  const file = (no: number) => [
    'Members',
    'Réf. membre,Name,Village,Lieu-dit,Region',
    `N-${no},Nana,Town,Hamlet,Unsure`,
  ];
  const { id } = await send(`producers?consent_held=true&columns=${columns}`, ...file(1));
  expect(await send('producers?consent_held=true', ...file(2))).toMatchObject({
    remembered: ['Réf. membre', 'Lieu-dit', 'Region'],
  });
  await send('producers?consent_held=true', 'Code,Name,Village', 'N-3,Nana,Town');
  expect((await api.list('producers')).filter(({ name }) => name === 'Nana')).toMatchObject([
    { village: 'Hamlet' },
    { code: 'N-2', village: 'Hamlet', region: null },
    { village: 'Town' },
  ]);
  await undo(id);
  await expect(send('producers', ...file(4))).rejects.toThrow('column_missing');

  const plot = (unit: string, lat: number) => [
    `Producer code,Lat,Lng,Area (${unit})`,
    `${code},${lat},-6.5,2`,
  ];
  await send('plots?unit_ha=0.7', ...plot('mz', 5.4));
  await send('plots', ...plot('manzanas', 5.5));
  expect(await api.list('plots')).toMatchObject([{ area_ha: 1.4 }, { area_ha: 1.4 }]);
  expect(await send('plots', ...plot('tareas', 5.6))).toMatchObject({ codes: ['area_unit_unsized'] });
});

test('a plot without an id that has moved a little does not double the land', async () => {
  const { api, code, send } = await office();
  const file = (...lats: number[]) => [
    'Producer code,Lat,Lng,Ha,Shade',
    ...lats.map((lat) => `${code},${lat},-6.5,1,some`),
  ];
  expect(await send('plots', ...file(5.4))).toMatchObject({ added: 1, unread: { columns: ['Shade'] } });
  expect(await send('plots', ...file(5.4001))).toMatchObject({ codes: ['plot_likely_same'] });
  expect(await send('plots?similar=replace', ...file(5.4001))).toMatchObject({ updated: 1 });
  expect(await send('plots', ...file(5.4002, 5.4001))).toMatchObject({ added: 1, unchanged: 1 });
  expect(await api.list('plots')).toHaveLength(2);
});

test("a code that has slipped by a row does not put one member's name and number on another's account", async () => {
  const { api, code, producerId, send } = await office();
  const header = 'Code,Name,Mobile money';
  expect((await send('producers', header, `${code},Yao Brou,0707070707`)).codes).toEqual([
    'producer_differs',
  ]);
  expect(await send('producers', header, `${code},KONÉ Ayah,`)).toMatchObject({ codes: [], updated: 1 });
  await send('producers?similar=replace', header, `${code},Yao Brou,`);
  expect(await api.get(`/api/producers/${producerId}`)).toMatchObject({
    name: 'Yao Brou',
    mobile_money: null,
  });
});
