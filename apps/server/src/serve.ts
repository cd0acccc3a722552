import type { AddressInfo } from 'node:net';
import { buildApp } from './app.ts';
import { hasOrganizations } from './base/create.ts';
import type { Config } from './config.ts';
import { openAside } from './database/aside.ts';
import { prepareDemo } from './demo/prepare.ts';
import { drain } from './http/drain.ts';
import { startJobs } from './jobs.ts';
import { openOperatorChannel } from './operator/channel.ts';
import { openServices } from './services.ts';
import { issueOneTimeSecret } from './sign-in/secrets.ts';

export interface ServeOptions {
  host: string;
  port: number;
  dataDir: string;
  demo: boolean;
}

const say = (line: string): void => void process.stdout.write(`${line}\n`);

function addressOf({ address, port, family }: AddressInfo): string {
  if (address === '0.0.0.0' || address === '::') return `http://127.0.0.1:${port}`;
  return family === 'IPv6' ? `http://[${address}]:${port}` : `http://${address}:${port}`;
}

/** Serves until the process is told to stop, then finishes the requests in hand and closes the store. */
export async function serve(config: Config, { host, port, dataDir, demo }: ServeOptions): Promise<void> {
  await using running = new AsyncDisposableStack();

  say(config.DATABASE_URL ? 'Connecting to Postgres…' : `Opening the store in ${dataDir}…`);
  const services = await openServices(config, dataDir, { isDemo: demo });
  running.defer(() => services.close());
  if (demo) await prepareDemo(services, say);
  if (!config.DATABASE_URL) {
    services.aside = await openAside(services.db, dataDir);
    running.defer(await openOperatorChannel(services, dataDir));
  }

  const app = await buildApp(services);
  running.defer(() => drain(app));
  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE'
      ? new Error(`Port ${port} is in use. Choose another with --port.`)
      : error;
  });
  const address = addressOf(app.server.address() as AddressInfo);
  services.publicUrl ||= address;
  running.defer(startJobs(services));

  const stopped = new Promise((resolve) =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve).on('disconnect', resolve),
  );
  // The launcher's channel closes when it is killed outright. It must not itself keep this process alive.
  process.channel?.unref();
  say(`\nCommodity Trace is ready at ${address}`);
  if (!(await hasOrganizations(services.db))) {
    const token = await issueOneTimeSecret(services.db, 'setup', 'first organization');
    say(
      `\nCreate the first organization with this one-time link:\n${services.publicUrl}/setup?token=${token}`,
    );
  }
  await stopped;
}
