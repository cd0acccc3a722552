import { join } from 'node:path';
import { expect, test } from 'vitest';
import { runCli, runOrgCreate, startCli } from '../support/cli.ts';
import { Client } from '../support/client.ts';

test('a store from its first start, through a crash, to a refused demo', async () => {
  const data = ['--data', join(process.env.TEST_SCRATCH!, 'cli')];
  const createOrg = (code: string) => runOrgCreate(code, '--admin-name', 'Ama Mensah', ...data);

  const first = await startCli(data);
  const token = await first.printed(/(?<=setup\?token=)\S+/);
  const setUp = (code: string) =>
    new Client(first.url).request('POST', '/auth/setup', {
      token,
      organization: {
        name: 'First',
        code,
        type: 'producer_org',
        country: 'CI',
        admin_email: 'b@example.org',
      },
    });
  const stateOf = async (given: string) =>
    (await new Client(first.url).ok('POST', '/auth/setup/link', { token: given })).state;
  expect([await stateOf(token), await stateOf(token.slice(0, -1))]).toEqual(['open', 'expired']);
  expect([(await setUp('!')).body.code, (await setUp('ONE')).status, (await setUp('TWO')).body.code]).toEqual(
    ['org_code_invalid', 200, 'link_expired'],
  );
  expect(await stateOf(token)).toBe('used');

  const created = JSON.parse((await createOrg('KAV')).stdout);
  expect(await createOrg('KAV')).toMatchObject({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringMatching(/^error: Another organization.*\n$/),
  });
  expect((await runCli('serve', '--port', '0', ...data)).stderr).toMatch(
    /Another process is using the store/,
  );
  await new Client(first.url, created.token).create('commodity', { name: 'Cocoa', unit: 'kg' });
  expect(await new Client(first.url, created.token).list('users')).toMatchObject([{ name: 'Ama Mensah' }]);
  await first.stop('SIGKILL');

  const second = await startCli(data);
  expect(await new Client(second.url, created.token).list('commodities')).toMatchObject([
    { name: 'Cocoa', org_id: created.org_id },
  ]);
  expect(await second.stop()).toEqual([0, null]);
  expect((await runCli('serve', '--demo', '--port', '0', ...data)).stderr).toMatch(/holds real records/);
}, 120_000);
