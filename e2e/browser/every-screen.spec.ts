// A new route file is covered unasked.
import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { addMissingRecords, startDemo, type Demo } from '../support/demo.ts';
import { addressOf, comeToRest, openSignedIn, ROUTES_BY_ROLE } from '../support/screens.ts';
import { DESKTOP } from './fixtures.ts';

const test = base.extend<object, { demo: Demo }>({
  demo: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      await using demo = await startDemo();
      await addMissingRecords(demo);
      await use(demo);
    },
    { scope: 'worker', timeout: 120_000 },
  ],
});

const NOT_THE_APPS = /blocked by Playwright|GL Driver Message|software WebGL/;

async function faultsOn(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`);
  if (await page.getByText(/^(This screen could not be shown|Not found)$/).count()) faults.push('not shown');
  if (await page.evaluate(() => document.body.scrollWidth > innerWidth)) faults.push('wider than the window');
  return faults;
}

// 320 px is also what a desktop has left at a zoom of 400%.
for (const [name, look] of [
  ['a small phone in the light theme', { viewport: { width: 320, height: 640 }, hasTouch: true }],
  ['a desktop in the dark theme', { ...DESKTOP, colorScheme: 'dark' }],
] as const) {
  test(`on ${name}, no screen has a serious axe finding or writes to the console`, async ({
    browser,
    demo,
  }) => {
    test.setTimeout(780_000);
    const faults: string[] = [];
    for (const [role, routes] of ROUTES_BY_ROLE) {
      await using context = await browser.newContext({ ...look, serviceWorkers: 'block' });
      const page = await context.newPage();
      const note = (fault: string) => faults.push(`${page.url()} ${fault}`);
      page.on('pageerror', (error) => note(error.message));
      page.on('console', (message) => NOT_THE_APPS.test(message.text()) || note(message.text()));
      await openSignedIn(page, demo.url, (await demo.as(role)).session);
      for (const route of routes) {
        await comeToRest(page, await addressOf(demo, route), 150);
        (await faultsOn(page)).forEach(note);
        for (const name of await page.getByRole('tab', { selected: false }).allTextContents()) {
          await page.getByRole('tab', { name, exact: true }).first().press('Enter');
          await comeToRest(page, undefined, 150);
          (await faultsOn(page)).forEach(note);
        }
      }
    }
    await using stranger = await browser.newContext(look);
    const page = await stranger.newPage();
    for (const path of [
      '/sign-in',
      await addressOf(demo, '/lots/[id]').then((lot) => lot.replace('lots', 't')),
    ]) {
      await page.goto(demo.url + path, { waitUntil: 'networkidle' });
      faults.push(...(await faultsOn(page)).map((fault) => `${path} ${fault}`));
    }
    expect(faults).toEqual([]);
  });
}
