import { latestFirst } from '@trace/domain/standards/version-order';
import { expect, test } from 'vitest';
import { wordsIn } from '../../apps/server/src/eudr/dossier-words.ts';
import { dayFromNow, grant, publishStandard } from '../support/certification.ts';
import { newId } from '../support/client.ts';
import { sendFile } from '../support/imports.ts';
import { openPhone } from '../support/phone.ts';
import { verifiedServer } from '../support/verdicts.ts';

const server = await verifiedServer();
const YEAR = { start: '2020-01-01', end: '2020-12-31' };
const POINT = { geometry: { type: 'Point', coordinates: [-6.6, 5.8] }, area_ha: 1 };

test('a slip is refused at the form and by the API, and what a phone had queued before still arrives', async () => {
  const coop = await server.cooperative();
  const { api } = coop;
  const body = await server.createOrg({ type: 'auditor' });
  const producer_id = await coop.addProducer('Aya');
  const project_id = await api.create('project', { name: 'Shade', ...YEAR });
  const closed_id = await api.create('project', { name: 'Wells', state: 'closed', ...YEAR });
  const activity = { project_id, title: 'Pruning', tally: 'producers', ...YEAR };
  const slips: [string, object, string][] = [
    ['producer.create', { code: 'Y', name: 'Yao', consent: true, mobile_money: 'abc' }, 'field_invalid'],
    [
      'plot.create',
      { producer_id, commodity_id: coop.cocoa, ...POINT, planting_year: 2150 },
      'field_too_large',
    ],
    ['share.grant', { to_org_id: body.orgId, scope: 'audit', expires: dayFromNow(-2) }, 'share_ends_in_past'],
    ['activity.create', { ...activity, project_id: closed_id }, 'project_closed'],
    ['activity.create', { ...activity, end: '2021-01-01' }, 'activity_outside_project'],
    ['activity.create', { ...activity, target: 2.5 }, 'field_not_whole'],
  ];
  const phone = await openPhone(server, api, ['admin', 'field_officer', 'project_manager']);
  const ids = slips.map(() => newId());
  for (const [index, [type, data, code]] of slips.entries()) {
    const slip = { id: ids[index], ...data };
    expect(await api.send(type, slip)).toMatchObject({ code });
    await expect(phone.run(type, slip)).rejects.toMatchObject({ code });
    // As a release without these checks left it in the queue.
    await phone.run('producer.update', {
      id: producer_id,
      base_version: 1,
      merge: true,
      village: type + index,
    });
    const queued = (await phone.queue()).at(-1)!;
    await phone.device.db
      .updateTable('outbox')
      .set({ type, data: slip })
      .where('id', '=', queued.id)
      .execute();
  }
  await phone.sync();
  expect(await phone.queue()).toEqual([]);

  await api.apply('producer.update', { id: ids[0], base_version: 1, village: 'Touadji' });
  await api.apply('plot.update', { id: ids[1], base_version: 1, trees: 900 });
  for (const id of ids.slice(3))
    await api.apply('activity.update', { id, base_version: 1, title: 'Grafting' });
  expect(await api.get(`/api/producers/${ids[0]}`)).toMatchObject({
    mobile_money: 'abc',
    village: 'Touadji',
  });
});

test('a register whose phone column says "none" still brings its producer', async () => {
  const { api } = await server.cooperative();
  await sendFile(api, 'producers', 'Code,Name,Phone,Consent\nM-1,Aya,pas de numéro,yes');
  expect(await api.list('producers')).toMatchObject([{ name: 'Aya', mobile_money: null }]);
});

test('a project cannot end before its activities, and attendance from paper keeps its day', async () => {
  const { api, addProducer } = await server.cooperative();
  const project_id = await api.create('project', { name: 'Shade', ...YEAR });
  const activity_id = await api.create('activity', { project_id, title: 'Pruning', ...YEAR });
  expect(
    await api.send('project.update', { id: project_id, base_version: 1, end: '2020-06-30' }),
  ).toMatchObject({
    code: 'project_cuts_activity',
  });
  const visit = { activity_id, producer_id: await addProducer('Aya') };
  expect(await api.send('attendance.record', { ...visit, date: dayFromNow(2) })).toMatchObject({
    code: 'date_in_future',
  });
  await api.apply('attendance.record', { ...visit, date: '2020-03-14' });
  expect(await api.list('attendances')).toMatchObject([{ date: '2020-03-14' }]);
});

test("an auditor's finding shows before it has synced, and says afterwards whom it is about", async () => {
  const { api, addProducer } = await server.cooperative();
  const body = await server.createOrg({ type: 'auditor' });
  await grant(api, body, 'audit');
  const producer_id = await addProducer('Aya', undefined, { code: 'M-7' });
  const phone = await openPhone(server, body, ['auditor']);
  const finding = {
    id: newId(),
    audited_org_id: api.orgId,
    producer_id,
    severity: 'minor',
    text: 'No shade',
  };
  await phone.run('finding.record', finding);
  expect(await phone.rows('findings')).toMatchObject([{ ...finding, state: 'open' }]);
  await phone.sync();
  expect(await phone.rows('findings')).toMatchObject([{ subject_label: 'M-7', sync_state: 'synced' }]);
});

test('applying an older version after a newer one leaves the newer in use', async () => {
  const { api } = await server.cooperative();
  const council = await server.createOrg({ type: 'standard_body' });
  const first = await publishStandard(council, { compliant_months: 12 });
  const second = await publishStandard(council, { version: '2.0', previous_id: first.id });
  const third = await publishStandard(council, { version: '10.0', previous_id: second.id });
  for (const { id } of [third, first]) await api.apply('standard.apply', { standard_id: id });
  expect(latestFirst(await api.list('standards')).map(({ edition }) => edition)).toEqual(['10.0', '1.0']);
  await api.apply('standard.apply', { standard_id: second.id });
  expect(latestFirst(await api.list('standards')).map(({ edition }) => edition)).toEqual([
    '10.0',
    '2.0',
    '1.0',
  ]);
});

test('the dossier rounds a share as the screens do, and never up to the whole', () => {
  expect([2 / 3, 0.9996, 1].map(wordsIn('en').percent)).toEqual(['66.7%', '99.9%', '100%']);
});
