import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startCli } from './cli.ts';
import { Client } from './client.ts';

/** The demo in a folder of its own. */
export async function startDemo() {
  const folder = mkdtempSync(join(tmpdir(), 'trace-demo-'));
  const server = await startCli(['--demo', '--data', folder]);
  const anyone = new Client(server.url);
  const { demo: personas } = await anyone.get('/auth/options');
  return {
    url: server.url,
    /** Signs in as the first person with this role, which is the cooperative's where it has one. */
    async as(role: string, orgName = '') {
      const { user_id } = personas.find(
        ({ roles, org_name }: any) => roles[0] === role && org_name.includes(orgName),
      );
      const session = await anyone.ok('POST', '/auth/demo', { user_id });
      return { session, api: new Client(server.url, session.token, session.org_id) };
    },
    async [Symbol.asyncDispose]() {
      await server.stop();
      rmSync(folder, { recursive: true });
    },
  };
}

export type Demo = Awaited<ReturnType<typeof startDemo>>;
