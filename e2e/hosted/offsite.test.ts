// With the real rclone, whose remote here is a folder.
import { globSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { backUpNightly } from '../../apps/server/src/backup/automatic.ts';
import { runCli, startCli } from '../support/cli.ts';
import { Client, newId } from '../support/client.ts';
import { startServer } from '../support/server.ts';

const server = await startServer({}, { embedded: true });
afterAll(() => server.stop());

test('the off-site copy is encrypted, follows erasures, and restores with the key alone', async () => {
  const scratch = mkdtempSync(join(process.env.TEST_SCRATCH!, 'offsite-'));
  const [remote, key, otherKey] = ['remote', 'key', 'other-key'].map((name) => join(scratch, name));
  const { api, addProducer } = await server.cooperative();
  const { photos, dataDir } = server.services;
  const ids = [];
  for (const name of ['Aya', 'Yao']) {
    const photo_key = `org/${api.orgId}/${newId()}.jpg`;
    await photos.write(photo_key, Buffer.from(`A picture of ${name}`));
    ids.push(await addProducer(name, undefined, { photo_key }));
  }
  await backUpNightly(server.services, Date.now() + 86_400_000);
  const publicKey = (await runCli('offsite', 'key', key)).stdout.trim();
  const copy = async () =>
    (await runCli('offsite', 'copy', remote, '--to', publicKey, '--data', dataDir)).stdout;
  const hours = () => globSync(join(dataDir, 'backups/changes/*')).length;
  expect(await copy()).toBe(`Files sent: ${4 + hours()}\n`);

  await api.apply('producer.withdraw_consent', { producer_id: ids[1] });
  await backUpNightly(server.services, Date.now() + 86_400_000);
  await addProducer('Adjoua');
  expect(await copy()).toBe(`Files sent: ${1 + hours()}\n`);
  expect(await copy()).toBe('Files sent: 1\n');
  const files = globSync(join(remote, '**/*.*'));
  expect(files).toHaveLength(3 + hours());
  for (const file of files)
    expect(readFileSync(file, 'latin1')).toMatch(/^age-encryption.org\/v1\n(?![^]*picture)/);

  rmSync(join(dataDir, 'backups'), { recursive: true });
  const [backup, data] = [
    files.find((file) => file.endsWith('.backup.age'))!,
    ['--data', join(scratch, 'data')],
  ];
  await runCli('offsite', 'key', otherKey);
  expect((await runCli('restore', backup, '--key', otherKey, ...data)).stderr).toMatch(/another key/);
  expect((await runCli('restore', backup, '--key', key, ...data)).stdout).toMatch(
    /and 1 photos, and replayed \d+ later/,
  );
  const restored = await startCli(data);
  const names = await new Client(restored.url, api.token).list('producers').finally(restored.stop);
  expect(names.map(({ name }) => name)).toEqual(expect.arrayContaining(['Aya', 'Adjoua']));
  expect(names.map(({ name }) => name)).not.toContain('Yao');
}, 120_000);
