import type { Page } from '@playwright/test';
import { LEGALITY_LABELS } from '@trace/domain/due-diligence/criteria';
import { issueOneTimeSecret } from '../../apps/server/src/sign-in/secrets.ts';
import { Client } from '../support/client.ts';
import { farm, furnish } from '../support/cooperative.ts';
import { pdfOf, setCode } from '../support/desk.ts';
import { EU_ACCOUNT, startEuService } from '../support/eu-service.ts';
import { STANDING, writeLossYears } from '../support/rasters.ts';
import { startServer } from '../support/server.ts';
import { button, DESKTOP, expect, expectSynced, field, link, PHONE, pick, test } from './fixtures.ts';

test.use(DESKTOP);

async function found(page: Page, name: string, code: string, country: string) {
  await field(page, 'Organization name').fill(name);
  await field(page, 'Short code').fill(code);
  await pick(page, 'Country', country);
  await field(page, 'Your name').fill(`Admin of ${name}`);
  await field(page, 'Your email').fill(`${code}@example.org`);
  await button(page, 'Create organization').click();
  await expect(page.getByText(/^Last sync/).first()).toBeVisible();
  const { token, org_id } = await page.evaluate(() => JSON.parse(localStorage.getItem('session')!));
  return new Client(new URL(page.url()).origin, token, org_id);
}

async function chooseFile(page: Page, file: string | { name: string; mimeType: string; buffer: Buffer }) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose a file').click(),
  ]);
  await chooser.setFiles(file);
}

test('from an empty store, a buyer invites a cooperative, makes a bar with sugar, signs and files', async ({
  page,
  browser,
}, info) => {
  test.setTimeout(180_000);
  page.setDefaultTimeout(20_000);
  const eu = await startEuService();
  const server = await startServer(eu.env);
  await using running = new AsyncDisposableStack();
  running.defer(async () => void (await Promise.all([server.stop(), eu.stop()])));
  const open = (path: string) => page.goto(server.url + path);
  const top = page.getByRole('dialog').last();
  const synced = () => expectSynced(page, server.url);

  const setup = `/setup?token=${await issueOneTimeSecret(server.services.db, 'setup', 'first organization')}`;
  await open(setup);
  await pick(page, 'Type', 'Processor');
  const maker = await found(page, 'Morelle', 'MOR', 'Belgium');
  await button(page, /^Add first facility/).click();
  await field(page, 'Name').fill('Factory');
  await button(page, 'Save facility').click();

  await link(page, /^Invite a supplier/).click();
  await button(page, 'Invite by link').first().click();
  await field(page, 'Their name').fill('Kavali');
  await button(page, 'Make the link').click();
  const invitation = await field(page, 'Link').inputValue();

  await test.step('the set-up link, once used, shows no form', async () => {
    await using context = await browser.newContext(PHONE);
    const later = await context.newPage();
    await later.goto(server.url + setup);
    await expect(later.getByText('This link has been used')).toBeVisible();
  });

  await test.step('the cooperative joins on a phone, adds its licence, and ships', async () => {
    await using context = await browser.newContext(PHONE);
    const phone = await context.newPage();
    await phone.goto(invitation);
    await button(phone, /^Create your organization/).click();
    const coop = await furnish(await found(phone, 'Kavali', 'KAV', 'Côte'));
    await phone.goto(`${server.url}/documents`);
    await button(phone, 'Add document').click();
    await chooseFile(phone, { name: 'Export licence.pdf', mimeType: 'application/pdf', buffer: pdfOf() });
    await expect(field(phone, 'Title')).toHaveValue('Export licence');
    await pick(phone, 'Kind', 'Permit');
    await phone.getByRole('checkbox', { name: /^Buyers may read it/ }).click();
    await button(phone, 'Save document').click();
    await expect(phone.getByText(/Permit or licence · Buyers/)).toBeVisible();
    await expectSynced(phone, server.url);
    await setCode(coop, coop.cocoa, '1801');
    const { lot_id } = await farm(coop, 'Awa', STANDING, 70);
    await coop.api.apply('lot.dispatch', { lot_id, to_org_id: maker.orgId, disclose: 'plots' });
  });

  await test.step('the buyer receives, and is told which forest data is missing', async () => {
    await synced();
    await open('/');
    await link(page, /^From Kavali/).click();
    await button(page, 'Weigh and accept').click();
    await field(page, 'Weight on the scale').fill('70');
    await button(top, 'Accept').click();
    await expect(top).toBeHidden();
    await synced();
    await open('/');
    await button(page, /^Kavali.*Not screened/).click();
    await button(top, 'Forest data').click();
    await expect(page.getByText('10N_010W')).toBeVisible();
    await button(page, 'Add forest data').click();
    await chooseFile(page, writeLossYears(info.outputPath('loss.tif')));
    await expect(page.getByText('loss.tif')).toBeVisible();
    await button(top, 'Add').click();
    await expect(page.getByText('10N_010W')).toBeHidden({ timeout: 30_000 });
  });

  await test.step('it makes bars with sugar', async () => {
    for (const [name, code] of [
      ['Sugar', '1701'],
      ['Bars', '1806 32'],
    ]) {
      await open('/settings/commodities?edit=new');
      await field(page, 'Name').fill(name);
      await field(page, 'HS code').fill(code);
      await button(page, 'Save commodity').click();
      await expect(top).toBeHidden();
    }
    await open('/stock/intake');
    await pick(page, 'Commodity', 'Sugar');
    await field(page, 'Supplier').fill('Refinery');
    await field(page, 'Quantity').fill('30');
    await button(page, 'Take in').click();
    await page.waitForURL(/\/lots\//);
    await open('/lots/transform');
    await button(page, 'Choose lots').click();
    await page.getByRole('checkbox', { name: /^Select all/ }).click();
    await button(page, /^Use \d/).click();
    await pick(page, 'Commodity', 'Bars');
    await field(page, 'Output quantity').fill('100');
    await button(page, 'Save the result').click();
    await page.getByRole('tab', { name: 'EUDR' }).click();
    await expect(page.getByText('Located and clear', { exact: true })).toBeVisible({ timeout: 30_000 });
    await expect(page.getByText(/^Cocoa · 70\skg$/)).toBeVisible();
    await link(page, 'Due diligence').click();
    await page.waitForURL(/\/eudr\//);
  });
  const assessment = page.url();

  await test.step('it cites the licence, mitigates a concern, and signs', async () => {
    for (const area of Object.values(LEGALITY_LABELS)) {
      await button(page, new RegExp(`^${area}`)).click();
      await top.getByRole('checkbox', { name: /^Export licence/ }).click();
      await button(top, 'Save').click();
      await expect(top).toBeHidden();
    }
    await button(page, /^Corruption/).click();
    await top.getByRole('radio', { name: 'Concern' }).click();
    await field(top, 'Mitigation').fill('An independent audit');
    await field(top, 'Done on').fill('2026-12-01');
    await button(top, 'Save').click();
    await expect(page.getByText(/7 points are open/)).toBeVisible({ timeout: 20_000 });
    await button(page, 'The rest is negligible').click();
    await field(top, 'Grounds').fill('Our field visit and the public reports found nothing.');
    await button(top, 'Save').click();
    await expect(page.getByText(/points? (is|are) open/)).toBeHidden({ timeout: 20_000 });
    await button(page, 'Sign').click();
    await field(top, 'Job title').fill('Compliance lead');
    await button(top, 'Sign').click();
    await expect(page.getByText(/^Signed by Admin of Morelle, Compliance lead/)).toBeVisible();
  });

  await link(page, 'Set your role').click();
  await button(page, 'Set your role').click();
  await top.getByRole('radio', { name: 'Operator', exact: true }).click();
  await button(top, 'Save').click();
  await button(page, /^Training system/).click();
  await field(top, 'User name').fill(EU_ACCOUNT.username);
  await top.getByLabel('Authentication key').fill(EU_ACCOUNT.key);
  await button(top, 'Try and save').click();
  await expect(top).toBeHidden();
  await synced();
  await page.goto(assessment);
  await button(page, 'File a statement').click();
  await button(top, 'File the statement').click();
  await button(page, /Training system.*Submitted/).click();
  eu.process();
  await button(top, 'Check now').click();
  await expect(top.getByText('27BE0000000001')).toBeVisible();
  expect(eu.statements).toMatchObject([
    { system: 'training', commodities: [{ heading: '180632', kg: 100 }] },
  ]);
});
