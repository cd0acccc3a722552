import { existsSync, mkdtempSync, readdirSync, readlinkSync } from 'node:fs';
import { join } from 'node:path';
import { StatementSync } from 'node:sqlite';
import { matches } from '@trace/device/search';
import { writeSettings } from '@trace/device/storage/settings';
import { sql } from 'kysely';
import { afterAll, expect, test, vi } from 'vitest';
import { newId } from '../support/client.ts';
import { openPhone } from '../support/phone.ts';
import { startServer } from '../support/server.ts';

const server = await startServer();
afterAll(() => server.stop());

const scratch = () => mkdtempSync(join(process.env.TEST_SCRATCH!, 'phone-'));

const OPEN_FILES = '/proc/self/fd';
const openFiles = () =>
  readdirSync(OPEN_FILES).flatMap((file) =>
    existsSync(join(OPEN_FILES, file)) ? readlinkSync(join(OPEN_FILES, file)) : [],
  );

// No folder can be denied to root, so this watches for the files. They have no names, and show only as open ones.
test.runIf(existsSync(OPEN_FILES))(
  'a sync opens no temporary file, for which Android 12 and older have no folder',
  async () => {
    const coop = await server.cooperative();
    const [phone, temporary] = [
      await openPhone(server, coop.api, undefined, join(scratch(), 'phone.db')),
      scratch(),
    ];
    await sql.raw(`pragma temp_store_directory = '${temporary}'`).execute(phone.device.db);
    for (let index = 0; index < 200; index++)
      await phone.run('producer.create', {
        id: newId(),
        code: `${index}`,
        name: `Aya ${index}`,
        consent: true,
      });
    const opened = new Set<string>();
    // oxlint-disable-next-line typescript/unbound-method -- It is applied to its statement below.
    const { all } = StatementSync.prototype;
    const watch = vi.spyOn(StatementSync.prototype, 'all').mockImplementation(function (
      this: any,
      ...values: any[]
    ) {
      const rows = all.apply(this, values as any);
      for (const file of openFiles()) if (file.startsWith(temporary)) opened.add(file);
      return rows;
    });
    await phone.sync();
    watch.mockRestore();
    expect(phone.device.status.pending).toBe(0);
    expect([...opened]).toEqual([]);
  },
);

test('a name is found with any apostrophe or none, also in a database from before that', async () => {
  const coop = await server.cooperative();
  await coop.addProducer('Aya N’Guessan');
  const phone = await openPhone(server, coop.api, undefined, join(scratch(), 'phone.db'));
  const found = (typed: string) =>
    phone.device.db
      .selectFrom('producers')
      .select('name')
      .where(matches(typed, 'producers.search'))
      .execute();
  for (const typed of ["N'Guessan", 'N’Guessan', 'nguessan']) expect(await found(typed)).toHaveLength(1);

  await sql`update producers set search = 'aya n’guessan'`.execute(phone.device.db);
  await writeSettings(phone.device.db, { replica_shape: '[]' });
  await phone.device.close();
  await phone.open();
  expect(await found("N'Guessan")).toHaveLength(1);
});
