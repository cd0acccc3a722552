import { spread, total } from '@trace/domain/projects/amounts';
import { overbooked, overspent, sumsBy } from '@trace/domain/projects/plan';
import { afterAll, expect, test } from 'vitest';
import { openPhone } from '../support/phone.ts';
import { startServer } from '../support/server.ts';

const server = await startServer();
afterAll(() => server.stop());

const YEAR = { start: '2027-01-01', end: '2027-12-31' };

test('two phones count each trained producer once, and add up what was handed out', async () => {
  const { api, addProducer } = await server.cooperative();
  const [aya, yao] = [await addProducer('Aya'), await addProducer('Yao')];
  const project_id = await api.create('project', { name: 'Shade', goal: 'Trees', ...YEAR });
  const add = (tally: string) =>
    api.create('activity', { project_id, title: tally, tally, target: 9, ...YEAR });
  const [training, handout] = [await add('producers'), await add('quantity')];
  const phones = [await openPhone(server, api), await openPhone(server, api)];
  for (const [index, phone] of phones.entries()) {
    for (const producer_id of [aya, yao])
      await phone.run('attendance.record', { activity_id: training, producer_id });
    await phone.run('attendance.record', {
      activity_id: handout,
      producer_id: aya,
      received: [0.1, 0.2][index],
    });
  }
  for (const phone of [...phones, ...phones]) await phone.sync();
  expect(await phones[1].row('activities', training)).toMatchObject({ actual: 2, state: 'doing' });
  expect((await phones[0].row('activities', handout)).actual).toBe(0.3);
  expect(await api.list('participants')).toHaveLength(2);

  await api.apply('attendance.remove', { activity_id: training, producer_id: yao });
  expect((await api.get(`/api/activities/${training}`)).actual).toBe(1);
  await expect(phones[0].run('activity.report', { id: training, state: 'done' })).rejects.toThrow(/role/);
});

test('a plan keeps currencies and units apart, and finds what is overspent or overbooked', async () => {
  const { api } = await server.cooperative();
  const [one, other] = [
    await api.create('project', { name: 'A', ...YEAR }),
    await api.create('project', { name: 'B', ...YEAR }),
  ];
  const fuel = { project_id: one, kind: 'budget', name: 'Fuel' };
  for (const planned of [100, '50'])
    await api.create('resource', { ...fuel, month: '2027-02', planned, actual: 60 });
  await api.apply('plan_line.set', { ...fuel, cells: [{ month: '2027-02', planned: 110 }] });
  await api.apply('plan_line.set', { ...fuel, unit: 'eur', cells: [{ month: '2027-02', planned: 500 }] });
  for (const project_id of [one, other])
    await api.create('resource', {
      project_id,
      kind: 'labor',
      name: 'Awa',
      month: '2027-02',
      planned: 11,
      actual: 0,
    });

  const rows = await api.list('resources');
  expect(sumsBy(rows).map(({ unit, planned }) => [unit, planned])).toEqual([
    ['EUR', 500],
    ['XOF', 110],
    ['days', 22],
  ]);
  expect(overspent(rows)).toMatchObject([{ name: 'Fuel', unit: 'XOF', actual: 120 }]);
  expect(overbooked(rows)).toMatchObject([{ name: 'Awa', month: '2027-02' }]);
});

test('a total is spread without losing any of it', () => {
  expect(spread(100, 3, 2)).toEqual([33.34, 33.33, 33.33]);
  expect(total(spread(10.5, 4, 0))).toBe(10.5);
});
