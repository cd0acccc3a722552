// A new route file is covered unasked.
import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { newId } from '../support/client.ts';
import { startDemo, type Demo } from '../support/demo.ts';
import { comeToRest, openSignedIn, ROUTES } from '../support/screens.ts';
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

/** Gives the cooperative the kinds of record that the demo has only elsewhere, or not at all. */
async function addMissingRecords(demo: Demo) {
  const { api } = await demo.as('admin');
  const { id: lot_id, facility_id } = (await api.list('lots')).find(
    ({ state, remaining }) => state !== 'in_transit' && remaining > 1,
  );
  const process_type_id = await api.create('process_type', { name: 'Sorting', min_yield: 0.9, max_yield: 1 });
  await api.apply('process.open', {
    id: newId(),
    process_type_id,
    facility_id,
    inputs: [{ lot_id, qty: 1 }],
  });
  await api.apply('recall.issue', { id: newId(), lot_id, reason: 'Mould', notice: 'Do not use' });
}

/** Those that the cooperative's admin has no use for. */
const VISITORS: [RegExp, string][] = [
  [/^\/audits/, 'auditor'],
  [/^\/rates/, 'standard_setter'],
];

async function addressOf(demo: Demo, route: string) {
  if (!route.includes('[')) return route;
  const { api } = await demo.as('admin');
  const records = route.startsWith('/audits') ? 'producers' : /(\w+)\/\[id\]/.exec(route)?.[1];
  const [record] = records ? await api.list(records) : [];
  return route.replace('[org]', api.orgId).replace('[kind]', 'producers').replace('[id]', record?.id);
}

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
    test.setTimeout(480_000);
    const faults: string[] = [];
    const byRole = Map.groupBy(ROUTES, (route) => VISITORS.find(([own]) => own.test(route))?.[1] ?? 'admin');
    for (const [role, routes] of byRole) {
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
