import { execFileSync, spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, rmSync, statfsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { backUpNightly } from '../../apps/server/src/backup/automatic.ts';
import { expectWhole, startBuyer } from '../support/buyer.ts';
import { runOrgCreate, startCli } from '../support/cli.ts';
import { Client } from '../support/client.ts';
import { startServer } from '../support/server.ts';

const ROOM_BYTES = 1_000_000;

test.skipIf(process.env.TEST_DATABASE_URL)(
  'a full volume fails pushes without refusing or losing any, and the store goes on once there is room',
  async ({ skip }) => {
    const volume = mkdtempSync(join(process.env.TEST_SCRATCH!, 'volume-'));
    const isMounted = spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=160m', 'tmpfs', volume]).status === 0;
    skip(!isMounted, 'This user may not mount a tmpfs');
    onTestFinished(() => void execFileSync('umount', ['--lazy', volume]));
    const data = ['--data', join(volume, 'store')];
    cpSync(join(process.env.TEST_SCRATCH!, 'empty'), data[1], { recursive: true });

    const { stdout } = await runOrgCreate('FULL', ...data);
    let server = await startCli(data);
    onTestFinished(async () => void (await server.stop('SIGKILL')));
    const api = new Client(server.url, JSON.parse(stdout).token);
    const buyer = await startBuyer(api);

    const [ballast, { bavail, bsize }] = [join(volume, 'ballast'), statfsSync(volume)];
    writeFileSync(ballast, Buffer.alloc(bavail * bsize - ROOM_BYTES));
    expect((await buyer.pushUntilFailure()).message).toMatch(/500.*server_error/);
    expect(buyer.lots).toBeGreaterThan(0);

    rmSync(ballast);
    await buyer.pushNext();
    await server.stop('SIGKILL');
    server = await startCli(data);
    await expectWhole(buyer.lots, ...data);
  },
  120_000,
);

test('on a full volume the nightly backup makes room first, and never gives up the last one', async ({
  skip,
}) => {
  const volume = mkdtempSync(join(process.env.TEST_SCRATCH!, 'backups-'));
  skip(
    spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=3m', 'tmpfs', volume]).status !== 0,
    'This user may not mount a tmpfs',
  );
  onTestFinished(() => void execFileSync('umount', ['--lazy', volume]));
  const server = await startServer({ BACKUP_DIR: volume }, { embedded: true });
  onTestFinished(() => server.stop());
  await server.cooperative();
  for (const day of [1, 2, 3])
    writeFileSync(join(volume, `2020-01-0${day}.backup`), Buffer.alloc(1020 * 1024));

  await backUpNightly(server.services, Date.now() + 86_400_000);
  expect(readdirSync(volume).toSorted()).toEqual([
    '2020-01-03.backup',
    expect.stringMatching(/backup$/),
    'changes',
    'journal.jsonl',
  ]);
});
