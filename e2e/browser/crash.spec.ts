import { change, newId } from '../support/client.ts';
import { button, DESKTOP, expect, field, goOffline, link, test } from './fixtures.ts';

test.use(DESKTOP);

test('a tab closed in the middle of a first sync resumes it, and one closed in a write has all of it or none', async ({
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
  const pulls: string[] = [];
  await context.route(/\/sync(\?|$)/, async (route) => {
    const url = new URL(route.request().url());
    if (route.request().resourceType() !== 'fetch' || route.request().method() !== 'GET')
      return route.continue();
    pulls.push(url.search);
    if (pulls.length === 3) return page.close();
    url.searchParams.set('limit', '50');
    return route.continue({ url: url.href });
  });
  const closed = page.waitForEvent('close');
  await page.goto(await server.linkFor(await server.addUser(coop.api, ['admin'])));
  await closed;

  const second = await context.newPage();
  await second.goto('/producers');
  await expect(second.getByText('300 producers')).toBeVisible();
  expect(pulls.filter((search) => search === '')).toHaveLength(1);

  await goOffline(second);
  await second.goto('/settings/commodities?edit=new');
  await field(second, 'Name').fill('Coffee');
  await button(second, 'Save commodity').click();
  await second.close();

  const third = await context.newPage();
  await third.goto('/settings/commodities');
  await expect(button(third, /^Cocoa/)).toBeVisible();
  const kept = await button(third, /^Coffee/).count();
  await expect(link(third, new RegExp(`${kept} waiting to sync`))).toBeVisible();
  await context.setOffline(false);
  await expect.poll(() => coop.api.list('commodities')).toHaveLength(1 + kept);
});
