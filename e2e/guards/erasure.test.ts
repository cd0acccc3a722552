// Plants a marker in every personal and free-text input of every command, erases everyone, and looks everywhere.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { personalFields } from '@trace/domain/engine/personal-fields';
import { commandOfType, HOLDINGS } from '@trace/domain/modules';
import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { TASKS } from '../../apps/server/src/operator/tasks.ts';
import { ACTIONS } from '../simulator/actions/actions.ts';
import { newId } from '../support/client.ts';
import { leavesOf, replaced } from './samples.ts';
import { openStage } from './stage.ts';

const stage = await openStage();
const { server, home, auditor } = stage;
const api = await stage.clientOf(home.login.org_id);
const planted = new Map<string, { place: string; data: unknown }>();

function withMarkers(type: string, given: any) {
  const command = commandOfType(type)!;
  let data = given;
  // A group is the name of a section, which is everyone's in it.
  for (const field of personalFields(command).telling.filter((name) => name !== 'group')) {
    for (const [path, value] of leavesOf(data[field] ?? '', [field])) {
      // A phone number needs six digits.
      const marker = `MARK${String(planted.size).padStart(field === 'mobile_money' ? 6 : 0, '0')}Z`;
      const marked = replaced(data, path, marker);
      if (typeof value !== 'string' || !command.schema.safeParse(marked).success) continue;
      planted.set(marker, { place: `${type} ${field}`, data: given });
      data = marked;
    }
  }
  return data;
}

for (const [type, action] of Object.entries<any>(ACTIONS)) {
  const plain = action[1];
  let tries = 0;
  // A text that a rule restricts can never hold a marker, and the tour must still get past its command.
  action[1] = async (user: unknown) => (++tries > 12 ? plain(user) : withMarkers(type, await plain(user)));
}
await stage.tour();

const subjects = (
  await server.query(
    [
      `select id from producers`,
      ...HOLDINGS.map(({ name }) => `select id from ${name} where producer_id is not null`),
    ]
      .map(
        (select) =>
          `select id from (${select.replace('id', 'id, org_id')}) held where org_id = '${api.orgId}'`,
      )
      .join(' union '),
  )
).map(({ id }) => id);
// One answer to several exceptions stays on those that are about nobody.
const aboutSomeone = [...planted].filter(([, { data }]: any) =>
  data.exception_ids
    ? data.exception_ids.every((id: string) => subjects.includes(id))
    : subjects.some((id) => JSON.stringify(data).includes(id)),
);

/** The inputs whose markers a text still holds. */
const leftIn = (text: string) => [
  ...new Set(aboutSomeone.filter(([marker]) => text.includes(marker)).map(([, { place }]) => place)),
];

async function serverTables() {
  const found: Record<string, string[]> = {};
  for (const { name } of await server.query(
    `select tablename as name from pg_tables where schemaname = 'public'`,
  )) {
    const left = leftIn(
      JSON.stringify(
        await server.query(`select held::text from ${name} held where held::text like '%MARK%'`),
      ),
    );
    if (left.length > 0) found[name] = left;
  }
  return found;
}

const { folder } = server.services.changeJournal;
const journalOfChanges = () =>
  readdirSync(folder)
    .map((name) => readFileSync(join(folder, name), 'utf8'))
    .join();

const [before, journalBefore] = [await serverTables(), journalOfChanges()];
for (const { id } of await server.query(`select id from producers where org_id = '${api.orgId}'`))
  await api.apply('producer.withdraw_consent', { producer_id: id });

test('the markers had reached the records', () => {
  expect(new Set(Object.values(before).flat()).size).toBeGreaterThan(20);
  expect(leftIn(journalBefore).length).toBeGreaterThan(20);
  // The tour may rename the producer whom it registered.
  expect(before.producers.join()).toMatch(/producer\.(create|update) name/);
  expect(leftIn(journalBefore)).toContain('producer.create name');
});

test('no table of the server holds one', async () => {
  expect(await serverTables()).toEqual({});
});

test("nor does the organization's archive, a backup or the journal", async () => {
  const answer = await fetch(`${stage.url}/api/exports/everything.zip`, {
    headers: { authorization: `Bearer ${api.token}` },
  });
  const files = Object.values(unzipSync(new Uint8Array(await answer.arrayBuffer())));
  expect(leftIn(Buffer.concat(files).toString())).toEqual([]);
  const backup = join(server.services.dataDir, `${newId()}.backup`);
  await TASKS.backUp(server.services, backup);
  expect(leftIn(gunzipSync(readFileSync(backup)).toString())).toEqual([]);
  expect(leftIn(readFileSync(server.services.journal.file, 'utf8'))).toEqual([]);
  expect(leftIn(journalOfChanges())).toEqual([]);
});

test('nor does any table of a device that has synced', async () => {
  for (const phone of [home, auditor]) {
    for (let round = 0; round < 2; round++) await stage.sync(phone);
    const tables = phone.storage.execute(`select name from sqlite_master where type = 'table'`);
    const left = tables.flatMap(({ name }: any) =>
      leftIn(JSON.stringify(phone.storage.execute(`select * from ${name}`))).map(
        (place) => `${name}: ${place}`,
      ),
    );
    expect(left).toEqual([]);
  }
});
