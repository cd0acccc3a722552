// Takes the manual's pictures from the demo: `npm run screenshots`.
import { join } from 'node:path';
import { chromium, type Page } from '@playwright/test';
import type { Client } from './support/client.ts';
import { button, field, pick } from './browser/fixtures.ts';
import { startDemo } from './support/demo.ts';
import { comeToRest, openSignedIn } from './support/screens.ts';
import config from '../playwright.config.ts';

const PHONE = { width: 390, height: 780 };
const DESKTOP = { width: 1280, height: 800 };

interface Picture {
  role: string;
  /** Part of the organization's name, where it is not the cooperative. */
  of?: string;
  onPhone?: boolean;
  path: string | ((api: Client) => Promise<string>);
  prepare?: (page: Page) => Promise<unknown>;
}

type Row = Record<string, unknown> & { id: string };

/** The address of the record that scores highest. */
const best =
  (prefix: string, records: string, score: (row: Row) => number) =>
  async (api: Client): Promise<string> =>
    `${prefix}/${((await api.list(records)) as Row[]).toSorted((a, b) => score(b) - score(a))[0]?.id}`;

const blend = (row: Row): number => (row.made_by === 'transform' ? Number(row.qty) : 0);

async function weighHarvest(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Producer/ }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Certified/ })
    .first()
    .click();
  await field(page, 'Gross weight').fill('64.5');
  await pick(page, 'Commodity', 'Cocoa beans');
  await pick(page, 'Bought at', '(?!Close)\\w');
  await button(page, 'Save purchase').focus();
  await field(page, 'Gross weight').evaluate((input) => input.scrollIntoView({ block: 'end' }));
}

const PICTURES: Record<string, Picture> = {
  'admin-home': { role: 'admin', path: '/' },
  'admin-settings': { role: 'admin', path: '/settings' },
  'officer-home': { role: 'field_officer', onPhone: true, path: '/' },
  'officer-purchase': { role: 'field_officer', onPhone: true, path: '/purchases/new', prepare: weighHarvest },
  'officer-plot': {
    role: 'field_officer',
    onPhone: true,
    path: best('/plots', 'plots', (row) => Number(row.area_ha)),
  },
  'operator-stock': { role: 'facility_operator', path: '/stock' },
  'operator-trace': { role: 'facility_operator', path: best('/lots', 'lots', blend) },
  'ims-dashboard': { role: 'ims_manager', path: '/compliance' },
  'ims-review': {
    role: 'ims_manager',
    path: best('/inspections', 'inspections', (row) => Number(row.state === 'submitted')),
  },
  'auditor-audit': {
    role: 'auditor',
    path: async (api) => `/audits/${(await api.list('shares'))[0].from_org_id}`,
  },
  'setter-standard': {
    role: 'standard_setter',
    path: best('/standards', 'standards', (row) => Number(row.state === 'published')),
  },
  'setter-rates': { role: 'standard_setter', path: '/rates' },
  project: {
    role: 'project_manager',
    path: best('/projects', 'projects', (row) => Number(String(row.name).startsWith('Shade'))),
  },
  'project-resources': { role: 'project_manager', path: '/projects/resources' },
  'consumer-page': {
    role: 'admin',
    of: 'Morelle',
    onPhone: true,
    path: best('/t', 'lots', (row) => Number(row.batch === 'N70-015')),
  },
};

await using demo = await startDemo();
await using browser = await chromium.launch(config.use?.launchOptions);
for (const [name, { role, of, onPhone, path, prepare }] of Object.entries(PICTURES)) {
  const { session, api } = await demo.as(role, of);
  const address = typeof path === 'string' ? path : await path(api);
  await using page = await browser.newPage({
    viewport: onPhone ? PHONE : DESKTOP,
    locale: 'en-GB',
    serviceWorkers: 'block',
  });
  if (address.startsWith('/t/')) await page.goto(demo.url + address);
  else {
    await openSignedIn(page, demo.url, session);
    await comeToRest(page, address);
    await prepare?.(page);
    await comeToRest(page, undefined, 1200);
  }
  await page.screenshot({ path: join(import.meta.dirname, '../docs/images', `${name}.png`) });
}
