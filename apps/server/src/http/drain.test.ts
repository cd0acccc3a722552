import { PassThrough } from 'node:stream';
import fastify from 'fastify';
import { expect, test } from 'vitest';
import { drain } from './drain.ts';

async function startDownload() {
  const [app, file] = [fastify(), new PassThrough()];
  app.get('/', () => file);
  file.write('begun');
  return { app, file, response: await fetch(await app.listen({ host: '127.0.0.1', port: 0 })) };
}

test('a server that stops finishes a download, and does not wait for its idle connection', async () => {
  const { app, file, response } = await startDownload();
  const stopped = drain(app, 600_000);
  await expect.poll(() => app.server.listening).toBe(false);
  file.end(' and ended');
  expect(await response.text()).toBe('begun and ended');
  await stopped;
}, 20_000);

test('a download that goes on past the grace period is cut off', async () => {
  const { app, response } = await startDownload();
  await drain(app, 50);
  await expect(response.text()).rejects.toThrow('terminated');
});
