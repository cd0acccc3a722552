import { expect, test } from 'vitest';
import { dayFromNow } from '../support/certification.ts';
import { verifiedServer } from '../support/verdicts.ts';

const server = await verifiedServer();

async function office() {
  const coop = await server.cooperative();
  const { api } = coop;
  const { code } = await api.get(`/api/producers/${await coop.addProducer('Aya')}`);
  async function send(path: string, ...lines: string[]) {
    const query = `commodity_id=${coop.cocoa}&facility_id=${coop.point}&currency=XOF`;
    const response = await fetch(`${api.url}/api/imports/${path}${path.includes('?') ? '&' : '?'}${query}`, {
      method: 'POST',
      body: lines.join('\n'),
      headers: { authorization: `Bearer ${api.token}` },
    });
    const report: any = await response.json();
    return {
      ...report,
      codes: report.rows.flatMap(({ problems }: any) => problems.map((problem: any) => problem.code)),
    };
  }
  return { coop, api, code, send };
}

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

test('whether a purchase was paid is never guessed in silence, and what was paid long ago leaves no cash box', async () => {
  const { api, code, send } = await office();
  const sale = (days: number, paid: string) => `${code},${dayFromNow(days)},10,1800,${paid},`;
  expect(await send('purchases?dry_run=true', HEADER, sale(-1, ''), sale(400, 'Oui'))).toMatchObject({
    codes: ['field_required', 'date_in_future'],
  });
  expect(await send('purchases', HEADER, sale(-2, 'Payé'), sale(-3, 'Non'))).toMatchObject({ added: 2 });
  expect(await api.list('payments')).toMatchObject([{ amount: '18000', agent_id: null }]);
  expect(await send('purchases', HEADER, sale(-3, 'Oui'))).toMatchObject({ codes: ['purchase_differs'] });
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
