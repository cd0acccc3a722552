import { expect, test } from 'vitest';
import { certifiedGroup } from '../support/certification.ts';
import { newId } from '../support/client.ts';
import { openPhone } from '../support/phone.ts';
import { verifiedServer } from '../support/verdicts.ts';

const server = await verifiedServer();
const dates = { start: '2027-01-01', end: '2027-12-31' };

test('edits of different fields merge, and a conflict names each field that clashes with who set it', async () => {
  const coop = await server.cooperative();
  const { api } = coop;
  for (const label of ['Children', 'Wells'])
    await api.apply('custom_field.create', { id: newId(), applies_to: 'producers', label, kind: 'number' });
  const id = await coop.addProducer('Aya');
  const [first, second] = [
    await openPhone(server, api, ['field_officer']),
    await openPhone(server, api, ['field_officer']),
  ];
  const edit = { id, base_version: 1, merge: true };
  await first.run('producer.update', { ...edit, village: 'Oupoyo', group: 'A', custom: { children: 6 } });
  await second.run('producer.update', { ...edit, household_size: 7, group: 'A', custom: { wells: 1 } });
  await second.run('producer.update', {
    ...edit,
    village: 'Bayota',
    birth_year: 1980,
    custom: { children: 5 },
  });
  await first.sync();
  await second.sync();

  expect(await api.get(`/api/producers/${id}`)).toMatchObject({
    village: 'Oupoyo',
    household_size: 7,
    custom: { children: 6, wells: 1 },
  });
  const by = first.session.user_id;
  expect(await second.queue()).toMatchObject([
    { state: 'conflict', details: { clashes: 'village,custom.children', by: `${by},${by}` } },
  ]);
  expect(await api.send('producer.update', { id, base_version: 1, birth_year: 1980 })).toMatchObject({
    status: 409,
    details: { clashes: '' },
  });
});

test("attendance and a new status are nobody's edit, so no edit conflicts with them", async () => {
  const coop = await server.cooperative();
  const { api } = coop;
  const aya = await coop.addProducer('Aya');
  const project_id = await api.create('project', { name: 'Shade', ...dates });
  const id = await api.create('activity', { project_id, title: 'Training', tally: 'producers', ...dates });
  const phone = await openPhone(server, api, ['ims_manager']);
  await phone.run('attendance.record', { activity_id: id, producer_id: aya });
  await phone.run('producer.set_status', { producer_id: aya, status: 'compliant', reason: 'Visited' });
  await phone.sync();
  await api.apply('activity.update', { id, base_version: 1, title: 'Pruning' });
  await api.apply('producer.update', { id: aya, base_version: 1, village: 'Oupoyo' });
  expect(await api.get(`/api/activities/${id}`)).toMatchObject({
    title: 'Pruning',
    actual: 1,
    state: 'doing',
  });
});

test('two people who set one plan cell conflict, and two who set different cells do not', async () => {
  const { api } = await server.cooperative();
  const project_id = await api.create('project', { name: 'Shade', ...dates });
  const line = (...cells: object[]) => ({
    project_id,
    kind: 'budget',
    name: 'Seedlings',
    unit: 'XOF',
    cells,
  });
  const [first, second] = [
    await openPhone(server, api, ['project_manager']),
    await openPhone(server, api, ['project_manager']),
  ];
  await first.run('plan_line.set', line({ month: '2027-02', planned: 100 }));
  await second.run('plan_line.set', line({ month: '2027-02', actual: 40 }));
  await second.run(
    'plan_line.set',
    line({ month: '2027-03', planned: 5 }, { month: '2027-02', planned: 200 }),
  );
  await first.sync();
  await second.sync();
  expect(await api.list('resources')).toMatchObject([{ planned: 100, actual: 40 }]);
  const [entry] = await second.queue();
  expect(entry.details).toMatchObject({
    clashes: 'cells.1.planned',
    theirs: '100',
    by: first.session.user_id,
  });

  await second.device.correct(entry.id);
  await second.sync();
  expect((await api.list('resources')).map(({ planned }) => planned).toSorted((a, b) => a - b)).toEqual([
    5, 200,
  ]);
});

test('a visit that was begun before its version was retired can still be submitted', async () => {
  const { coop, api, standard } = await certifiedGroup(server);
  const aya = await coop.addProducer('Aya');
  const visit = () => ({ ...standard.inspection(aya, 'yes yes yes'), begun_at: new Date().toISOString() });
  const begun = visit();
  await api.apply('standard.retire', { standard_id: standard.id });
  expect((await api.send('inspection.submit', visit())).code).toBe('standard_not_published');
  await api.apply('inspection.submit', begun);
});
