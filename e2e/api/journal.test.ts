import { appendFileSync, globSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { pruneJournal } from '../../apps/server/src/backup/automatic.ts';
import { TASKS } from '../../apps/server/src/operator/tasks.ts';
import { publishStandard } from '../support/certification.ts';
import { Client, newId } from '../support/client.ts';
import { SQUARE } from '../support/cooperative.ts';
import { openPhone } from '../support/phone.ts';
import { tablesHolding } from '../support/search.ts';
import { startServer } from '../support/server.ts';

const scratch = mkdtempSync(join(process.env.TEST_SCRATCH!, 'journal-'));
const server = await startServer();
afterAll(() => server.stop());

const hours = () => globSync(join(server.services.changeJournal.folder, '*')).toSorted();
const journalText = () =>
  hours()
    .map((file) => readFileSync(file, 'utf8'))
    .join('');
const loseJournal = () => rmSync(server.services.changeJournal.folder, { recursive: true });

/** The function returned replaces the store by the backup, and gives the restore's report. */
async function backUp() {
  const file = join(scratch, `${newId()}.backup`);
  await TASKS.backUp(server.services, file);
  return async () => {
    let report: any;
    await server.replaceStore(async (services) => (report = await TASKS.restore(services, file)));
    return report;
  };
}

async function season() {
  const coop = await server.cooperative();
  const standard = await publishStandard(coop.api);
  await standard.certify(coop.api, 'C1', -10, 300);
  const [aya, yao] = [await coop.addProducer('Aya'), await coop.addProducer('Yao')];
  for (const id of [aya, yao]) {
    await coop.api.create('plot', { producer_id: id, commodity_id: coop.cocoa, geometry: SQUARE });
    await standard.inspect(coop, id, 'yes yes yes', 'certified');
  }
  const roles = ['ims_manager', 'field_officer'];
  const [first, second] = [
    await openPhone(server, coop.api, roles),
    await openPhone(server, coop.api, roles),
  ];
  const kinds = async () =>
    (await coop.api.list('exceptions')).map(({ kind }) => kind).filter((kind) => /resent|restore/.test(kind));
  const premium = { id: newId(), commodity_id: coop.cocoa, amount: '9000', currency: 'XOF' };
  return { ...coop, aya, yao, first, second, kinds, premium };
}

test('a restore goes on where its backup stops, with what programs sent and with the rights of the time', async () => {
  const { api, aya, yao, first, second, purchase, premium, kinds } = await season();
  const restore = await backUp();
  const token = await api.ok('POST', '/api/tokens', { name: 'ERP', roles: ['field_officer'] });
  const bought = await first.run('purchase.record', purchase(aya, 100));
  await first.run('purchase.correct', { purchase_id: bought.id, price_per_kg: '15000', reason: 'Typo' });
  await first.sync();
  await second.sync();
  await second.run('purchase.correct', {
    purchase_id: bought.id,
    price_per_kg: '1500',
    reason: 'Typo again',
  });
  await second.sync();
  await api.apply('purchase.record', purchase(yao, 50));
  await api.apply('premium.distribute', premium);
  await api.apply('user.update', { id: first.session.user_id, base_version: 1, roles: ['project_manager'] });
  const late = await server.cooperative();
  const books = () =>
    Promise.all(['purchases', 'lots', 'accounts', 'payments', 'changes'].map((name) => api.list(name)));
  const figures = async () =>
    JSON.stringify(await books(), (key, value) => (key === 'position' ? undefined : value));
  const before = await figures();

  for (let times = 0; times < 2; times++) {
    expect((await restore()).warnings).toBeUndefined();
    for (const phone of [second, first]) await phone.sync();
    expect([await figures(), await kinds(), await first.queue()]).toEqual([before, [], []]);
    expect(await new Client(server.url, token.token).list('purchases')).toHaveLength(2);
    expect(await late.api.list('commodities')).not.toEqual([]);
  }
});

test('without the journal, the later correction stands, a premium asks to be checked, and former rights count', async () => {
  const { api, aya, yao, first, second, purchase, premium, kinds } = await season();
  const bought = purchase(aya, 100);
  await api.apply('purchase.record', bought);
  const restore = await backUp();
  await first.sync();
  await first.run('purchase.correct', { purchase_id: bought.id, price_per_kg: '15000', reason: 'Typo' });
  await first.run('purchase.correct', { purchase_id: bought.id, receipt_no: 'R1', reason: 'Found' });
  await first.run('purchase.record', purchase(yao, 50));
  await first.sync();
  await second.sync();
  await second.run('purchase.correct', {
    purchase_id: bought.id,
    price_per_kg: '1400',
    reason: 'Typo again',
  });
  await second.run('premium.distribute', premium);
  await second.sync();
  await api.apply('user.update', { id: first.session.user_id, base_version: 1, roles: ['project_manager'] });

  loseJournal();
  await restore();
  for (const phone of [second, first]) await phone.sync();
  expect(await api.get(`/api/purchases/${bought.id}`)).toMatchObject({
    price_per_kg: '1400',
    receipt_no: 'R1',
  });
  expect(await api.list('purchases')).toHaveLength(2);
  expect((await first.queue()).map(({ code }) => code)).toEqual(['overtaken']);
  expect(new Set(await kinds())).toEqual(new Set(['premium_after_restore', 'resent_out_of_order']));
});

test('a receipt lends its rights to no other change, data or user', async () => {
  const { api, aya, first, second, purchase } = await season();
  const restore = await backUp();
  await first.run('purchase.record', purchase(aya, 100));
  await first.sync();
  const [{ id, type, data, acted_at, receipt }] = await first.rows('outbox');
  for (const { session } of [first, second])
    await api.apply('user.update', { id: session.user_id, base_version: 1, roles: ['project_manager'] });
  const attempts: [typeof first, object][] = [
    [first, { id: newId() }],
    [first, { id: newId(), receipt: 'é' }],
    [second, {}],
  ];
  loseJournal();
  for (const tried of [attempts, [[first, { data: { ...data, price_per_kg: '9' } }]] as typeof attempts]) {
    await restore();
    for (const [{ session }, other] of tried) {
      const changes = [{ id, type, data, updated_at: acted_at, receipt, ...other }];
      const { results } = await new Client(server.url, session.token).ok('POST', '/sync', {
        device_id: 'other',
        changes,
      });
      expect(results[0].code).toBe('role_not_allowed');
    }
  }
});

test('an erasure reaches the journal and the notes on other records, and a restore brings back the figures alone', async () => {
  const { api, addProducer, purchase, cocoa, yao } = await season();
  await api.create('custom_field', {
    applies_to: 'producers',
    key: 'spouse',
    label: 'Spouse',
    kind: 'text',
    required: true,
  });
  const restore = await backUp();
  const producer_id = await addProducer('Zéphirine Koné', undefined, {
    mobile_money: '0701020304',
    custom: { spouse: 'Bamba' },
  });
  await api.create('plot', { producer_id, commodity_id: cocoa, geometry: SQUARE });
  const [hers, his] = [purchase(producer_id, 70), purchase(yao, 30)];
  for (const bought of [hers, his]) await api.apply('purchase.record', bought);
  const reason = 'Brought by KONE Zephirine (07 01 02 03 04), not by Konette';
  await api.apply('purchase.correct', { purchase_id: his.id, price_per_kg: '1400', reason });
  await api.apply('lot.write_off', { lot_id: his.lot_id, qty: 1, reason: 'Wet when Zéphirine Koné came' });
  await api.apply('producer.withdraw_consent', { producer_id });
  const [{ code_digest }] = await api.list('erasures');

  for (let times = 0; times < 2; times++) {
    for (const word of ['phirine', 'Bamba', '02 03', '0701020304']) {
      expect(await tablesHolding(server, word)).toEqual([]);
      expect(journalText()).not.toContain(word);
    }
    expect((await api.list('purchase_corrections'))[0].reason).toBe('Brought by — (—), not by Konette');
    expect([(await api.list('purchases')).length, (await api.list('plots')).length]).toEqual([2, 2]);
    expect(await api.list('erasures')).toMatchObject([{ code_digest }]);
    if (times === 0) expect((await restore()).warnings).toBeUndefined();
  }
});

test("a worker's erasure reaches the forms about a site and their author's sent work, which a restore still takes", async () => {
  const { api } = await server.cooperative();
  const facility_id = await api.create('facility', { name: 'Mill', kind: 'processing' });
  const label = (words: string) => ({ '': words });
  const items = [
    {
      type: 'text',
      name: 'guide',
      label: label('Shown round by'),
      privacy: 'open',
      constraint: 'string-length(.) > 4',
    },
    {
      type: 'repeat',
      name: 'staff',
      label: label('Staff'),
    },
    { type: 'text', name: 'said', label: label('Said'), depth: 1 },
  ];
  const form_id = await api.create('form', {
    name: 'Site',
    about: 'site',
    definition: { items },
  });
  await api.apply('form.publish', { id: form_id });
  const person_id = await api.create('person', {
    kind: 'worker',
    facility_id,
    name: 'Zéphirine Koné',
    consent: true,
  });
  const phone = await openPhone(server, api, ['field_officer']);
  const restore = await backUp();
  await phone.run('submission.record', {
    id: newId(),
    form_id,
    facility_id,
    answers_open: { guide: 'Zéphirine Koné' },
    answers: { staff: [{ said: 'No gloves' }, { said: 'KONE Zephirine was paid late' }] },
  });
  await phone.sync();
  await api.apply('person.withdraw_consent', { person_id });
  await phone.sync();

  const [sent] = await phone.rows('outbox');
  expect(sent.data).toMatchObject({
    answers_open: { guide: '—' },
    answers: { staff: [{ said: 'No gloves' }, { said: '—' }] },
  });
  expect(JSON.stringify(await phone.rows('submissions'))).not.toContain('phirine');
  for (let times = 0; times < 2; times++) {
    expect([await tablesHolding(server, 'phirine'), journalText().includes('phirine')]).toEqual([[], false]);
    expect(await api.list('submissions')).toMatchObject([
      {
        answers_open: { guide: '—' },
        answers_personal: { staff: [{ said: 'No gloves' }, { said: '— was paid late' }] },
      },
    ]);
    if (times === 0) expect((await restore()).warnings).toBeUndefined();
  }
});

test('an import comes back with its record, also when one of its people was erased', async () => {
  const { api } = await server.cooperative();
  const restore = await backUp();
  await fetch(`${server.url}/api/imports/producers?consent_held=true`, {
    method: 'POST',
    headers: { authorization: `Bearer ${api.token}`, 'content-type': 'application/octet-stream' },
    body: 'code,name\nA1,Philomene Tano\nA2,Barnabe Yapo',
  });
  const { id: producer_id } = (await api.list('producers')).find(({ code }) => code === 'A1');
  await api.apply('producer.withdraw_consent', { producer_id });
  expect(journalText()).not.toContain('Philomene');
  expect((await restore()).warnings).toBeUndefined();
  expect(await tablesHolding(server, 'Philomene')).toEqual([]);
  expect(await tablesHolding(server, 'Barnabe')).toEqual(
    expect.arrayContaining(['import_rows', 'producers']),
  );
});

test('a line that was never committed or was cut short is passed over, and a missing one is reported', async () => {
  const { api, addProducer } = await server.cooperative();
  const restore = await backUp();
  const { db } = server.services;
  await sql`alter table changes rename column digest to broken`.execute(db);
  await sql`alter table changes add column digest text`.execute(db);
  await expect(addProducer('Never')).rejects.toThrow();
  await sql`alter table changes drop column digest`.execute(db);
  await sql`alter table changes rename column broken to digest`.execute(db);
  expect(journalText()).toContain('Never');
  appendFileSync(hours().at(-1)!, '\n{"kind":"batch","org_');
  for (const name of ['Missing', 'Kept']) await addProducer(name);
  const file = hours().at(-1)!;

  expect((await restore()).warnings).toBeUndefined();
  expect(new Set((await api.list('producers')).map(({ name }) => name))).toEqual(
    new Set(['Kept', 'Missing']),
  );
  writeFileSync(file, readFileSync(file, 'utf8').replace(/.*"(Missing|Never)".*/g, ''));
  expect((await restore()).warnings).toEqual([expect.stringMatching(/lacks changes/)]);
});

test('a store that its provider put back catches up from the journal, which is pruned with the backups', async () => {
  const { api, addProducer } = await server.cooperative();
  const putBack = await server.snapshot();
  for (const name of ['Aya', 'Ama']) await addProducer(name);
  const journal = server.services.journal.file;
  await TASKS.backUp(server.services, join(scratch, 'any.backup'));
  await putBack();
  await addProducer('Meanwhile');
  expect(await TASKS.catchUp(server.services, { journal })).toMatchObject({ changes: 2, warnings: [] });
  expect(await api.list('producers')).toHaveLength(3);

  await addProducer('Yao');
  await pruneJournal(server.services);
  expect(hours()).not.toEqual([]);
  writeFileSync(join(server.services.changeJournal.folder, '../2999-01-01.backup'), '');
  await pruneJournal(server.services, Date.now() + 31 * 86_400_000);
  expect(hours()).toEqual([]);
});
