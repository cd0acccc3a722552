import { mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { unzip } from '@trace/formats/files/bytes';
import { readXlsForm } from '@trace/formats/forms/read-form';
import { readFormList } from '@trace/formats/forms/tabs';
import { readTabs } from '@trace/formats/sheets/workbook';
import { afterAll, expect, test } from 'vitest';
import { runCli } from '../support/cli.ts';
import { newId, type Client } from '../support/client.ts';
import { harvestForm, VILLAGES } from '../support/forms.ts';
import { startServer } from '../support/server.ts';

const server = await startServer();
afterAll(() => server.stop());

const { definition: read } = await readXlsForm(await harvestForm(), 'harvest.xlsx');
const definition = {
  ...read,
  files: { villages: await readFormList(Buffer.from(VILLAGES), 'villages.csv') },
};
const ANSWERS = {
  village: 'v2',
  hires: 'yes',
  workers: 3,
  harvests: [{ kg: 40.5 }, { kg: 60 }],
  illness: '=Malaria',
};

async function published() {
  const coop = await server.cooperative();
  const form_id = await coop.api.create('form', { name: 'Harvest', about: 'producer', definition });
  await coop.api.apply('form.publish', { id: form_id });
  const { id: producer_id } = await coop.api.apply('producer.create', {
    id: newId(),
    name: 'Aya Koné',
    code: 'P1',
    consent: true,
  });
  const data = (answers: object = ANSWERS, more = {}) => ({
    id: newId(),
    form_id,
    producer_id,
    answers,
    ...more,
  });
  return { api: coop.api, form_id, producer_id, data };
}

async function sheetsOf(api: Client, formId: string, query = '') {
  const response = await fetch(`${api.url}/api/forms/${formId}/submissions.xlsx${query}`, {
    headers: { authorization: `Bearer ${api.token}` },
  });
  const tabs = await readTabs(unzip(new Uint8Array(await response.arrayBuffer())));
  return Object.fromEntries(
    tabs.map(({ name, grid: [headers, ...rows] }) => [
      name,
      rows.map((cells) => Object.fromEntries(headers.map((header, at) => [header, cells[at]]))),
    ]),
  );
}

test('check form names what is unsupported with its row, and works out answers', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'forms-'));
  const [form, answers] = [join(folder, 'harvest.xlsx'), join(folder, 'answers.json')];
  const check = async (...more: string[]) =>
    JSON.parse((await runCli('check', 'form', form, '--json', ...more)).stdout);
  await writeFile(
    form,
    await harvestForm([
      ['slider', 'mood'],
      ['calculate', 'odd', '', '', '', '', '', '', 'guess(${mood})'],
      ['begin group', 'open'],
    ]),
  );
  expect((await check()).problems).toEqual([
    'Row 3, village: The list villages.csv is missing. Attach it to the form.',
    'Row 16, mood: The type “slider” is not supported.',
    'Row 17, odd, calculation: The function guess() is not supported.',
    'Row 18, open: This group or repeat is never ended.',
  ]);

  await writeFile(form, await harvestForm());
  await writeFile(join(folder, 'villages.csv'), VILLAGES);
  await writeFile(
    answers,
    JSON.stringify({ village: 'v9', hires: 'no', workers: 3, harvests: [{ kg: 2 }, {}] }),
  );
  expect(await check('--answers', answers)).toEqual({
    questions: 8,
    problems: [],
    notes: ['Row 15, song: The type “audio” is not supported, so the row is left out.'],
    values: { village: 'v9', hires: 'no', harvests: [{ kg: '2' }, {}], total: '2' },
    missing: ['kg'],
    invalid: ['village'],
  });
});

test('the server checks a submission again, and keeps its own calculations', async () => {
  const { api, data } = await published();
  const codeOf = async (...given: Parameters<typeof data>) =>
    (await api.send('submission.record', data(...given))).code;
  expect(await codeOf({ hires: 'yes' })).toBe('answer_missing');
  expect(await codeOf({ ...ANSWERS, workers: 70 })).toBe('answer_invalid');
  expect(await codeOf({ ...ANSWERS, signed: 'me.jpg' })).toBe('answer_invalid');
  expect(await codeOf({ ...ANSWERS, wrokers: 3 })).toBe('answer_unknown');
  expect(await codeOf({ hires: 'no' }, { answers_open: { illness: 'Malaria' } })).toBe('field_invalid');
  const { id } = await api.apply('submission.record', data({ ...ANSWERS, hires: 'no', total: 9000 }));
  const stored = await api.get(`/api/submissions/${id}`);
  expect([stored.answers_open, stored.answers_commercial.total]).toEqual([{ hires: 'no' }, '100.5']);
});

test('a published version is frozen, the next takes its place, and one export has both', async () => {
  const { api, form_id, data } = await published();
  const { version } = await api.get(`/api/forms/${form_id}`);
  expect((await api.send('form.update', { id: form_id, base_version: version, name: 'Other' })).code).toBe(
    'form_frozen',
  );
  const items = [
    ...definition.items.filter(({ name }) => name !== 'illness'),
    { type: 'date', name: 'pruned' },
  ];
  const next = await api.create('form', {
    name: 'Harvest',
    about: 'producer',
    previous_id: form_id,
    definition: { ...definition, items },
  });
  await api.apply('form.publish', { id: next });
  expect(await api.get(`/api/forms/${form_id}`)).toMatchObject({ state: 'retired', edition: 1 });
  const late = await api.apply('submission.record', data(ANSWERS, { date: '2026-05-01' }));
  await api.apply('submission.record', data({ hires: 'no', pruned: '2026-04-02' }, { form_id: next }));

  expect(await sheetsOf(api, next)).toMatchObject({
    submissions: [
      { '#subject': 'Aya Koné', '#version': 1, village: 'v2', workers: 3, total: 100.5, illness: '=Malaria' },
      { '#version': 2, pruned: '2026-04-02' },
    ],
    harvests: [
      { '#submission': late.id, '#harvests': 1, kg: 40.5 },
      { '#harvests': 2, kg: 60 },
    ],
  });
  expect((await sheetsOf(api, next, '?labels=Français (fr)')).submissions[0]).toMatchObject({
    Village: 'Touadji',
    'Des ouvriers ?': 'Oui',
  });
});

test('a correction and a void reach the export', async () => {
  const { api, form_id, data } = await published();
  const { id } = await api.apply('submission.record', data());
  await api.apply('submission.correct', {
    id,
    answers: { ...ANSWERS, harvests: [{ kg: 7 }] },
    reason: 'Misread',
  });
  expect((await sheetsOf(api, form_id)).submissions).toMatchObject([{ total: 7 }]);
  await api.apply('submission.void', { id, reason: 'Wrong farmer' });
  expect(await sheetsOf(api, form_id)).toEqual({ submissions: [], harvests: [] });
});

test('roles, exports and an erasure follow the class of each question', async () => {
  const { api, form_id, producer_id, data } = await published();
  const { id } = await api.apply('submission.record', data());
  const [planner, operator] = [
    await api.withRoles(['project_manager']),
    await api.withRoles(['facility_operator']),
  ];
  expect(
    JSON.stringify([await planner.get(`/api/submissions/${id}`), await sheetsOf(planner, form_id)]),
  ).not.toMatch(/Malaria|illness/);
  expect(
    (await planner.send('submission.correct', { id, answers: { hires: 'no' }, reason: 'Typo' })).code,
  ).toBe('role_not_allowed');
  expect(JSON.stringify(await operator.get(`/api/submissions/${id}`))).not.toMatch(/Malaria|v2|100\.5/);

  await api.apply('producer.withdraw_consent', { producer_id });
  expect((await sheetsOf(api, form_id)).submissions).toMatchObject([
    { workers: 3, total: 100.5, village: '', illness: '' },
  ]);
  expect((await api.send('submission.correct', { id, answers: ANSWERS, reason: 'Again' })).code).toBe(
    'consent_withdrawn',
  );
});

test('only a change that is sent again after a restore may say that its answers were erased', async () => {
  const { api, addProducer } = await server.cooperative();
  const definition = { items: [{ type: 'integer', name: 'trees', required: 'true()' }] };
  const form_id = await api.create('form', { name: 'Trees', about: 'producer', definition });
  await api.apply('form.publish', { id: form_id });
  const sent = { id: newId(), form_id, producer_id: await addProducer('Aya'), erased: true };
  expect(await api.send('submission.record', sent)).toMatchObject({
    code: 'field_invalid',
    details: { field: 'erased' },
  });
});
