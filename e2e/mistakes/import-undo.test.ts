import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { finishErasures } from '../../apps/server/src/privacy/erasure.ts';
import { dayFromNow } from '../support/certification.ts';
import { newId } from '../support/client.ts';
import { importOffice } from '../support/imports.ts';
import { owedTo, statusOf, verifiedServer } from '../support/verdicts.ts';

const server = await verifiedServer();
const office = () => importOffice(server);
const SALES = 'Receipt no,Producer code,Date,Net kg,Price per kg,Paid';

test('an import is a record with its file, author and rows, which only managers read and no device pulls', async () => {
  const { api, code, send } = await office();
  const file = [
    'Code,Name,Village,Consent,Religion',
    `${code},Aya,Meagui,yes,A`,
    'N-1,Nana,,yes,B',
    'N-2,Yao,,no,C',
  ];
  const { id } = await send('producers?name=members.csv', ...file);
  const [{ id: actor_id }] = await api.list('users');
  expect(await api.list('imports')).toMatchObject([
    { id, file_name: 'members.csv', actor_id, added: 1, updated: 1, refused: 1 },
  ]);
  expect((await api.get(`/api/import_rows?import_id=${id}`)).items).toMatchObject([
    { line: 2, effect: 'updated', differences: [{ field: 'village', was: 'Touadji', becomes: 'Meagui' }] },
    { line: 3, effect: 'added', title: 'Nana' },
    { line: 4, effect: 'refused', refusals: ['consent_required'], title: null, cells: null },
  ]);
  expect(await api.get(`/api/imports/${id}/file.csv`)).toBe(
    `Code,Name,Village,Consent\r\n${code},Aya,Meagui,yes\r\nN-1,Nana,,yes\r\n`,
  );
  expect(await send('producers', ...file)).toMatchObject({ id: null, unchanged: 2 });

  const officer = await api.withRoles(['field_officer']);
  for (const [method, path] of [
    ['GET', 'import_rows'],
    ['GET', `imports/${id}/file.csv`],
    ['POST', `imports/${id}/undo`],
  ])
    expect((await officer.request(method, `/api/${path}`)).status).toBe(403);
  const pulled = (await api.get('/sync')).tables.map(({ name }: any) => name);
  expect(pulled).toContain('imports');
  expect(pulled).not.toContain('import_rows');
});

test('an erasure takes a person out of the files that were imported, and leaves the others in', async () => {
  const { api, code, send } = await office();
  const { id } = await send('producers?consent_held=true', 'Code,Name', 'Z-77,Zeynab', 'N-1,Nana');
  await send('plots?name=Zeynab.csv', 'Producer code,Lat,Lng,Ha', 'Z-77,5.4321,-6.5,1');
  await send('plots', 'Producer code,Lat,Lng,Ha', `${code},5.9876,-6.5,1`);
  const { id: producer_id } = (await api.list('producers')).find(({ name }) => name === 'Zeynab');
  const hers = (await api.list('plots')).find(({ south }) => south === 5.9876);
  await api.apply('plot.update', { id: hers.id, base_version: hers.version, producer_id });
  await api.apply('producer.withdraw_consent', { producer_id });
  await finishErasures(server.services);

  for (const table of ['imports', 'import_rows', 'changes', 'change_personal']) {
    const { rows } = await sql`select * from ${sql.table(table)} where org_id = ${api.orgId}`.execute(
      server.services.db,
    );
    expect(JSON.stringify(rows), table).not.toMatch(/Zeynab|Z-77|5\.4321/);
  }
  expect(JSON.stringify(await api.list('import_rows'))).not.toContain('5.9876');
  expect(await api.get(`/api/imports/${id}/file.csv`)).toBe('Code,Name\r\nN-1,Nana\r\n');
});

test('undoing producers archives the new, sets back the changed, and says what later work keeps', async () => {
  const { api, coop, code, producerId, send, undo } = await office();
  const [kofi, day] = [await coop.addProducer('Kofi'), dayFromNow(-5)];
  const file = (name: string) => [
    'Code,Name,Village,Status,Inspection date',
    `${code},Aya,Wrong,compliant,${day}`,
    'P-2,Kofi,Wrong,,',
    `N-1,${name},Wrong,compliant,${day}`,
    'N-2,Yao,Wrong,,',
  ];
  const { id } = await send('producers?consent_held=true', ...file('Typo'));
  const yao = (await api.list('producers')).find(({ name }) => name === 'Yao');
  await coop.buy(yao.id, 10);
  const { version } = await api.get(`/api/producers/${kofi}`);
  await api.apply('producer.update', { id: kofi, base_version: version, village: 'By hand' });

  const account = {
    removed: 1,
    set_back: 1,
    kept: 2,
    rows: [
      { line: 3, code: 'undo_changed_since' },
      { line: 5, title: 'Yao', code: 'undo_has_records' },
    ],
  };
  expect(await undo(id, true)).toMatchObject(account);
  expect(await statusOf(api, producerId)).toBe('compliant');
  expect(await undo(id)).toMatchObject(account);
  expect(
    (await api.list('producers')).map(({ name, village, status }) => `${name} ${village} ${status}`).sort(),
  ).toEqual(['Aya Touadji registered', 'Kofi By hand registered', 'Yao Wrong registered']);
  expect(await api.get(`/api/imports/${id}`)).toMatchObject({ kept: 2, undone_at: expect.any(String) });

  const [{ id: purchase_id }] = await api.list('purchases');
  await api.apply('purchase.void', { purchase_id, reason: 'A test' });
  expect(await undo(id)).toMatchObject({ removed: 1, set_back: 0, kept: 1 });
  expect(await send('producers?consent_held=true', ...file('Nana'))).toMatchObject({ added: 2, refused: 0 });
  expect(await statusOf(api, producerId)).toBe('compliant');
});

test('undoing plots takes their land back, but not from under a purchase', async () => {
  const { api, coop, code, send, undo } = await office();
  const kofi = await coop.addProducer('Kofi');
  const header = 'Plot id,Producer code,Lat,Lng,Ha,Shape';
  await send('plots', header, `A,${code},5.4,-6.5,1,`);
  const square = '"POLYGON((-6.5 5.4,-6.499 5.4,-6.499 5.401,-6.5 5.401,-6.5 5.4))"';
  const { id } = await send(
    'plots',
    header,
    `A,${code},,,,${square}`,
    `B,${code},5.5,-6.5,2,`,
    'C,P-2,5.6,-6.5,2,',
  );
  await coop.buy(kofi, 10);
  expect(await undo(id)).toMatchObject({ removed: 1, set_back: 1, rows: [{ code: 'undo_bought_since' }] });
  expect(await api.list('plots')).toMatchObject([
    { ref: 'A', area_ha: 1, area_declared: true },
    { ref: 'C' },
  ]);
  expect((await api.get('/api/plots?archived=true')).items).toMatchObject([{ ref: 'B', mistake: true }]);
});

test('undoing purchases voids them with their money, keeps those moved or paid since, and lets the file come again', async () => {
  const { api, coop, code, producerId, send, undo } = await office();
  const kofi = await coop.addProducer('Kofi');
  const sale = (no: number, seller: string, paid: string) =>
    `R${no},${seller},${dayFromNow(-3)},${no}0,1000,${paid},OLD-${no}`;
  const file = [
    `${SALES},Lot code`,
    sale(1, code, 'no'),
    sale(2, code, 'yes'),
    sale(3, code, 'no'),
    sale(4, 'P-2', 'no'),
  ];
  const { id } = await send('purchases', ...file);
  const moved = (await api.list('purchases')).find(({ receipt_no }) => receipt_no === 'R3');
  await coop.blend([[moved.lot_id, 30]], 30);
  const payment = { kind: 'payment', amount: '500', currency: 'XOF', method: 'bank' };
  await api.apply('payment.record', { id: newId(), producer_id: kofi, ...payment });

  expect(await undo(id)).toMatchObject({
    removed: 2,
    rows: [
      { code: 'undo_goods_moved', message: expect.stringContaining('OLD-3') },
      { code: 'undo_paid_since' },
    ],
  });
  expect(await owedTo(api, producerId)).toEqual({ XOF: '30000' });
  expect(await send('purchases', ...file)).toMatchObject({ added: 2, unchanged: 2 });
  expect(await send('purchases', ...file)).toMatchObject({ unchanged: 4 });
  expect(await owedTo(api, producerId)).toEqual({ XOF: '40000' });
});

test('corrections and payments that a second file made are set back, and then the first file can be undone', async () => {
  const { api, code, producerId, send, undo } = await office();
  const sale = (no: number, kg: number, paid: string) =>
    `R${no},${code},${dayFromNow(-3)},${kg},1000,${paid}`;
  const first = await send('purchases', SALES, sale(1, 400, 'yes'), sale(2, 20, 'no'));
  const second = await send('purchases?similar=replace', SALES, sale(1, 40, 'yes'), sale(2, 20, 'yes'));
  expect([second.updated, await owedTo(api, producerId)]).toEqual([2, { XOF: '0' }]);
  expect(await undo(second.id)).toMatchObject({ set_back: 2, kept: 0 });
  expect(await api.list('purchases')).toMatchObject([
    { net_kg: 400, paid: true },
    { net_kg: 20, paid: false },
  ]);
  expect(await owedTo(api, producerId)).toEqual({ XOF: '20000' });
  expect(await undo(first.id)).toMatchObject({ removed: 2, kept: 0 });
  expect(await owedTo(api, producerId)).toEqual({ XOF: '0' });
});

test('a checklist is undone while its standard is a draft, and not after', async () => {
  const { api, send, undo } = await office();
  const standard_id = await api.create('standard', { name: 'Canopy', version: '1' });
  const bring = (...rows: string[]) =>
    send(`checklist?standard_id=${standard_id}`, 'Code,Requirement', ...rows);
  const [first, second] = [await bring('1,Shade'), await bring('1,Sun', '2,Wages')];
  expect(await undo(second.id)).toMatchObject({ removed: 1, set_back: 1 });
  expect(await api.list('requirements')).toMatchObject([{ text: 'Shade' }]);
  await api.apply('standard.publish', { standard_id });
  expect(await undo(first.id)).toMatchObject({ rows: [{ code: 'standard_published' }] });
});
