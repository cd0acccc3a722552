import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { button, expect, test } from './fixtures.ts';

test('a new version is offered on Home, and starts without closing the tab', async ({
  page,
  server,
  coop,
}) => {
  // In front of the server, to release a version: a browser knows one by the bytes of its service worker.
  let version = 1;
  const front = createServer((asked, answer) => {
    const { 'accept-encoding': _, 'if-none-match': __, 'if-modified-since': ___, ...headers } = asked.headers;
    const sent = request(server.url + asked.url, { method: asked.method, headers }, (reply) => {
      const isWorker = asked.url === '/service-worker.js';
      if (isWorker) delete reply.headers['content-length'];
      answer.writeHead(reply.statusCode!, reply.headers).write(isWorker ? `// ${version}\n` : '');
      reply.pipe(answer);
    });
    asked.pipe(sent);
  });
  await once(front.listen(0, '127.0.0.1'), 'listening');
  const link = await server.linkFor(await server.addUser(coop.api, ['field_officer']));
  await page.goto(link.replace(server.url, `http://127.0.0.1:${(front.address() as any).port}`));
  await expect(page.getByText(/^Last sync/)).toBeVisible();
  await page.waitForFunction(() => document.documentElement.dataset.stored, null, { timeout: 60_000 });
  await expect(button(page, 'Update now')).toBeHidden();

  version = 2;
  await page.reload();
  await button(page, 'Update now').waitFor();
  await page.waitForFunction(() => document.documentElement.dataset.stored);
  // A sync may be under way at that moment.
  await page.evaluate(() => void setInterval(() => void fetch('/health?at=1').catch(() => undefined), 10));
  await Promise.all([page.waitForEvent('load'), button(page, 'Update now').click()]);
  await expect(page.getByText(/^Last sync/)).toBeVisible();
  expect(await page.evaluate(async () => (await navigator.serviceWorker.ready).waiting)).toBeNull();
  front.close().closeAllConnections();
});
