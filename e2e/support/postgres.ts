import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

const NOBODY = 65534;

/** A Postgres of the caller's own, from the programs on `PATH`. It listens on a socket in its folder alone. */
export async function startPostgres(...settings: string[]) {
  const cwd = mkdtempSync(join(tmpdir(), 'trace-postgres-'));
  const user = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;
  if (user) chownSync(cwd, user.uid, user.gid);
  execFileSync('initdb', '-U postgres -A trust -E UTF8 --no-sync -D data'.split(' '), { cwd, ...user });
  const urlOf = (database: string) => `postgres://postgres@localhost/${database}?host=${cwd}`;

  async function run(statement: string) {
    const client = new pg.Client(urlOf('postgres'));
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }

  async function start() {
    const flags = ['listen_addresses=', ...settings].flatMap((setting) => ['-c', setting]);
    const child = spawn('postgres', ['-D', 'data', '-k', cwd, ...flags], { cwd, stdio: 'ignore', ...user });
    const exited = once(child, 'exit');
    for (;;) {
      try {
        await run('select');
        return (signal: NodeJS.Signals) => (child.kill(signal), exited);
      } catch (error) {
        if (child.exitCode !== null) throw error;
        await sleep(50);
      }
    }
  }
  let halt = await start();

  return {
    async createDatabase(name: string) {
      await run(`create database ${name}`);
      return urlOf(name);
    },
    /** SIGINT is a fast shutdown. SIGQUIT is an immediate one, after which Postgres recovers as from a crash. */
    async restart(signal: 'SIGINT' | 'SIGQUIT') {
      await halt(signal);
      halt = await start();
    },
    async stop() {
      await halt('SIGQUIT');
      rmSync(cwd, { recursive: true, force: true });
    },
  };
}
