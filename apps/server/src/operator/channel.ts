import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { request, type IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import fastify from 'fastify';
import type { Config } from '../config.ts';
import { CLUSTER } from '../database/embedded.ts';
import { StoreBusy } from '../database/store-lock.ts';
import { onBehalfOf } from '../database/turns.ts';
import { hashOf, newSecret } from '../http/secrets.ts';
import { openServices, type Services } from '../services.ts';
import { perform, type TaskInput, type TaskName, type TaskResult } from './tasks.ts';

const addressFile = (dataDir: string): string => join(dataDir, 'operator.json');

/** How long a command waits for a store whose holder is starting, or is another command. */
const PATIENCE_MS = 60_000;

/**
 * Only one process may open the embedded store, so the server does the command line's work for it. The
 * secret lies in the data folder: whoever can read it could read the store too.
 */
export async function openOperatorChannel(services: Services, dataDir: string): Promise<() => Promise<void>> {
  const secret = newSecret('operator');
  const channel = fastify();
  channel.post<{ Params: { task: TaskName }; Body: { input: never } }>(
    '/:task',
    async ({ headers, params, body }, reply) =>
      hashOf(headers.authorization ?? '') === hashOf(secret)
        ? onBehalfOf('operator', () => perform(services, params.task, body.input))
        : reply.status(401).send({ message: 'Wrong secret.' }),
  );
  const address = await channel.listen({ host: '127.0.0.1', port: 0 });
  await writeFile(addressFile(dataDir), JSON.stringify({ address, secret }), { mode: 0o600 });
  return async () => {
    await rm(addressFile(dataDir), { force: true });
    await channel.close();
  };
}

/** Not through `fetch`, which gives up after five minutes. A large backup takes longer. */
async function askServer(
  dataDir: string,
  name: TaskName,
  input: unknown,
): Promise<IncomingMessage | undefined> {
  try {
    const { address, secret } = JSON.parse(await readFile(addressFile(dataDir), 'utf8')) as {
      address: string;
      secret: string;
    };
    const headers = { authorization: secret, 'content-type': 'application/json' };
    const asking = request(`${address}/${name}`, { method: 'POST', headers, agent: false });
    return (await once(asking.end(JSON.stringify({ input })), 'response'))[0] as IncomingMessage;
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'ENOENT' || code === 'ECONNREFUSED') return undefined;
    throw error;
  }
}

/** Runs a task on the store itself or, while a server holds the store, through that server. */
export async function runTask<Name extends TaskName>(
  config: Config,
  dataDir: string,
  name: Name,
  input: TaskInput<Name>,
): Promise<TaskResult<Name>> {
  const readsStore = ['backUp', 'verify', 'confirmClock', 'catchUp'].includes(name);
  // A mistyped folder would otherwise be created, and give a fine backup of nothing.
  if (readsStore && !config.DATABASE_URL && !existsSync(join(dataDir, CLUSTER)))
    throw new Error(`There is no store in ${dataDir}. Name its folder with --data.`);
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    try {
      const services = await openServices(config, dataDir, { unmigrated: name === 'restore' });
      return await perform(services, name, input).finally(() => services.close());
    } catch (error) {
      if (!(error instanceof StoreBusy) || Date.now() > deadline) throw error;
    }
    const response = await askServer(dataDir, name, input);
    if (response?.statusCode === 200) return (await json(response)) as TaskResult<Name>;
    if (response) throw new Error(((await json(response)) as { message: string }).message);
    await sleep(250);
  }
}
