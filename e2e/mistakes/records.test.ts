import { COMMANDS } from '@trace/domain/modules';
import { expect, test } from 'vitest';
import { certifiedGroup, dayFromNow } from '../support/certification.ts';
import { Client, newId } from '../support/client.ts';
import { farm, SQUARE } from '../support/cooperative.ts';
import { openPhone } from '../support/phone.ts';
import { openKinds, sharesOf, statusOf, verifiedServer } from '../support/verdicts.ts';

const server = await verifiedServer();
const period = { start: '2027-01-01', end: '2027-12-31' };

test('whatever can be archived can be restored', () => {
  const nouns = (verb: string) =>
    COMMANDS.flatMap(({ type }) => (type.endsWith(verb) ? type.split('.')[0] : []));
  expect(nouns('.restore')).toEqual(expect.arrayContaining(nouns('.archive')));
});

test('a restored certificate gives its claims back, and a restored plot is no mistake any more', async () => {
  const { coop, api, standard } = await certifiedGroup(server);
  const id = await standard.certify(api, 'C1', -10, 100);
  const lot = await coop.buy(await coop.addProducer('Aya', 'compliant'), 10);
  await api.apply('certificate.archive', { id });
  expect(await sharesOf(coop, lot)).toEqual([0]);
  await api.apply('certificate.restore', { id });
  expect(await sharesOf(coop, lot)).toEqual([1]);

  const { plot_id } = await farm(coop, 'Yao', SQUARE);
  await api.apply('plot.archive', { id: plot_id, mistake: true });
  await api.apply('plot.restore', { id: plot_id });
  expect(await api.list('plots')).toMatchObject([{ id: plot_id, mistake: false }]);
});

test('a record whose place was taken is not restored, and a restored user must sign in anew', async () => {
  const { api } = await server.cooperative();
  const season = { name: 'Main', starts: '2026-10-01', ends: '2027-09-30' };
  const id = await api.create('season', season);
  await api.apply('season.archive', { id });
  await api.create('season', season);
  expect((await api.send('season.restore', { id })).code).toBe('season_overlaps');

  const { session, email } = await openPhone(server, api);
  await api.apply('user.archive', { id: session.user_id });
  await api.apply('user.restore', { id: session.user_id });
  const statusWith = async ({ token }: { token: string }) =>
    (await new Client(server.url, token).request('GET', '/sync')).status;
  expect([await statusWith(session), await statusWith(await server.signIn(email, api.orgId))]).toEqual([
    401, 200,
  ]);
});

test('a corrective action is edited, and cancelling one that was closed by mistake takes back what rested on it', async () => {
  const { coop, api, standard } = await certifiedGroup(server);
  const aya = await coop.addProducer('Aya');
  const inspection_id = await standard.inspect(coop, aya, 'no yes yes', 'suspended');
  const action = { id: newId(), inspection_id, requirement_id: standard.requirements[0] };
  const { id } = await api.apply('corrective_action.add', { ...action, text: 'Scool', due: dayFromNow(3) });
  await api.apply('corrective_action.edit', { id, text: 'School', due: dayFromNow(30) });
  expect(await api.list('corrective_actions')).toMatchObject([{ text: 'School', due: dayFromNow(30) }]);
  await api.apply('corrective_action.close', { id, evidence: 'Seen' });
  await api.apply('producer.set_status', { producer_id: aya, status: 'compliant', reason: 'Put right' });

  await api.apply('corrective_action.cancel', { id, reason: 'Another farm' });
  expect(await statusOf(api, aya)).toBe('suspended');
  expect((await api.send('corrective_action.edit', { id, text: 'Again' })).code).toBe('action_ended');
});

test('exceptions are resolved in bulk, and one that had an answer keeps it until it is opened again', async () => {
  const coop = await server.cooperative();
  const aya = await coop.addProducer('Aya');
  await coop.api.apply('estimate.set', { producer_id: aya, commodity_id: coop.cocoa, kg: 1 });
  for (const kg of [10, 20, 30]) await coop.buy(aya, kg);
  const exception_ids = (await coop.api.list('exceptions')).map(({ id }) => id);
  await coop.api.apply('exception.resolve', { exception_id: exception_ids[0], resolution: 'First' });
  await coop.api.apply('exception.resolve_many', { exception_ids, resolution: 'Seen' });
  expect(await openKinds(coop.api)).toEqual([]);
  expect((await coop.api.list('exceptions')).map(({ resolution }) => resolution)).toEqual([
    'First',
    'Seen',
    'Seen',
  ]);
  await coop.api.apply('exception.reopen', { exception_id: exception_ids[1] });
  expect(await openKinds(coop.api)).toEqual(['over_estimate']);
});

test("an activity's typed figure comes back when it is measured by hand again", async () => {
  const { api } = await server.cooperative();
  const project_id = await api.create('project', { name: 'Shade', ...period });
  const id = await api.create('activity', { project_id, title: 'Plant', actual: 40, ...period });
  await api.apply('activity.update', { id, base_version: 1, tally: 'producers' });
  await api.apply('activity.update', { id, base_version: 2, tally: 'quantity' });
  await api.apply('activity.update', { id, base_version: 3, tally: 'manual' });
  expect(await api.list('activities')).toMatchObject([{ actual: 40 }]);
});

test('a plan line renamed while another device was offline stays one line, and its old name is free afterwards', async () => {
  const { api } = await server.cooperative();
  const line = {
    project_id: await api.create('project', { name: 'Shade', ...period }),
    kind: 'budget',
    name: 'Seeds',
  };
  const cell = (month: string) => ({ ...line, cells: [{ month, planned: 100 }] });
  await api.apply('plan_line.set', cell('2027-01'));
  const phone = await openPhone(server, api, ['project_manager']);
  await phone.run('plan_line.set', cell('2027-02'));
  await phone.run('plan_line.set', cell('2027-03'));
  await api.apply('plan_line.set', { ...line, new_name: 'Seedlings', cells: [] });
  await phone.sync();
  await phone.run('plan_line.set', cell('2027-04'));
  await phone.sync();
  expect((await api.list('resources')).map(({ name }) => String(name)).toSorted()).toEqual([
    'Seedlings',
    'Seedlings',
    'Seedlings',
    'Seeds',
  ]);
});
