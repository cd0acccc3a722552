import type { Page } from '@playwright/test';
import { change, newId } from '../support/client.ts';
import { button, DESKTOP, expect, field, goOffline, link, test } from './fixtures.ts';

test.use(DESKTOP);

/** Closes the tab inside a transaction: after its `nth` write to `table`, when SQLite is about to be told to commit. */
async function closeBeforeCommit(page: Page, table: string, nth: number) {
  await page.exposeFunction('closeTab', () => void page.close());
  await page.addInitScript(
    ([name, wanted]) => {
      const post: any = Reflect.get(Worker.prototype, 'postMessage');
      let writes = 0;
      Worker.prototype.postMessage = function (message: any) {
        const values = Object.values(message?.payload ?? {}).map(String);
        if (values.some((text) => text.startsWith('insert') && text.includes(`into "${name}"`))) writes += 1;
        if (writes >= wanted && values.includes('commit')) return void (window as any).closeTab();
        post.call(this, message);
      };
    },
    [table, nth] as const,
  );
  return { closed: page.waitForEvent('close') };
}

test('a tab closed in the middle of a first sync resumes it, and one closed in a write has none of it', async ({
  page,
  coop,
  server,
  context,
}) => {
  await coop.api.push(
    ...Array.from({ length: 300 }, (_, index) =>
      change('producer.create', { id: newId(), code: `${index}`, name: 'Member', consent: true }),
    ),
  );
  const pulls: (string | null)[] = [];
  await context.route(/\/sync(\?|$)/, async (route) => {
    const url = new URL(route.request().url());
    if (route.request().resourceType() !== 'fetch' || route.request().method() !== 'GET')
      return route.continue();
    pulls.push(url.searchParams.get('since'));
    url.searchParams.set('limit', '50');
    return route.continue({ url: url.href });
  });
  const inPull = await closeBeforeCommit(page, 'producers', 3);
  await page.goto(await server.linkFor(await server.addUser(coop.api, ['admin'])));
  await inPull.closed;

  const second = await context.newPage();
  const inWrite = await closeBeforeCommit(second, 'outbox', 2);
  await second.goto('/producers');
  await expect(second.getByText('300 producers')).toBeVisible();
  expect(pulls.filter((since) => !since)).toHaveLength(1);

  await goOffline(second);
  await second.getByRole('link', { name: 'Settings' }).click();
  await second.getByText('Commodities', { exact: true }).click();
  for (const name of ['Coffee', 'Cashew']) {
    await button(second, /^(Add|New) commodity/).click();
    await field(second, 'Name').fill(name);
    await button(second, 'Save commodity').click();
    if (name === 'Coffee') await expect(button(second, /^Coffee/)).toBeVisible();
  }
  await inWrite.closed;

  const third = await context.newPage();
  await third.goto('/settings/commodities');
  await expect(button(third, /^Coffee/)).toBeVisible();
  await expect(button(third, /^Cashew/)).toHaveCount(0);
  await expect(link(third, /1 waiting to sync/)).toBeVisible();
  await context.setOffline(false);
  await expect.poll(() => coop.api.list('commodities')).toHaveLength(2);
});
