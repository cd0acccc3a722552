import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { SERVER_FLAGS } from '../../bin/launcher.js';
import { NO_EU_SERVICE } from './no-eu-service.ts';

const CLI = [...SERVER_FLAGS, 'apps/server/src/cli.ts'];

/** Takes the arguments, and after them any variables to set. */
export function runCli(
  ...given: (string | NodeJS.ProcessEnv)[]
): Promise<{ exitCode: number; stdout: string; stderr: string }> {
  const args = given.filter((each) => typeof each === 'string');
  const env = Object.assign({}, process.env, ...given.filter((each) => typeof each !== 'string'));
  return new Promise((resolve) => {
    execFile(process.execPath, [...CLI, ...args], { env, maxBuffer: 2 ** 28 }, (error, stdout, stderr) =>
      resolve({ exitCode: Number(error?.code ?? 0), stdout, stderr }),
    );
  });
}

/** `org create` for a trader, whose name is its code. What follows goes to `runCli`. */
export function runOrgCreate(code: string, ...more: Parameters<typeof runCli>) {
  const fixed = '--type trader --country GH --admin a@example.org --json'.split(' ');
  return runCli('org', 'create', '--name', code, '--code', code, ...fixed, ...more);
}

/** `serve` as a process of its own, on a free port. */
export async function startCli(args: string[], env: NodeJS.ProcessEnv = {}) {
  const child = spawn(process.execPath, [...CLI, 'serve', '--port', '0', ...args], {
    env: { ...process.env, ...NO_EU_SERVICE, ...env },
  });
  const exited = once(child, 'exit');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));

  async function printed(pattern: RegExp) {
    while (!pattern.test(output)) {
      if (child.exitCode !== null) throw new Error(output);
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
    return pattern.exec(output)![0];
  }

  const url = await printed(/(?<=ready at )\S+(?=\n)/);
  const stop = (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), exited);
  return { url, pid: child.pid!, printed, stop };
}
