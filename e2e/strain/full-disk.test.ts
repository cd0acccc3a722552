import { execFileSync, spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, statfsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { expectWhole, startBuyer } from '../support/buyer.ts';
import { runOrgCreate, startCli } from '../support/cli.ts';
import { Client } from '../support/client.ts';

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
