import { grant } from '../support/certification.ts';
import { Client } from '../support/client.ts';
import { button, expect, field, goOffline, link, openLink, SIZES, test } from './fixtures.ts';
import type { Page } from '@playwright/test';

async function addProducer(page: Page, name: string) {
  await page.goto('/producers/new');
  await page.getByRole('checkbox', { name: /consents/ }).click();
  await field(page, 'Name').fill(name);
  await field(page, 'Code').fill(name.slice(0, 3));
  await button(page, 'Save producer').click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

/** Whether any of the browser's files, SQLite's among them, holds this text. */
const filesHold = (page: Page, text: string) =>
  page.evaluate(async (wanted) => {
    async function holds(folder: any): Promise<boolean> {
      for await (const entry of folder.values())
        if (
          entry.kind === 'file' ? (await (await entry.getFile()).text()).includes(wanted) : await holds(entry)
        )
          return true;
      return false;
    }
    return holds(await navigator.storage.getDirectory());
  }, text);

/** All files of the browser's private file system, as anyone at that computer could read them. */
const storedBytes = (page: Page) =>
  page.evaluate(async () => {
    async function read(entry: any): Promise<string> {
      if (entry.kind === 'file') return (await entry.getFile()).text();
      return (await Promise.all((await Array.fromAsync(entry.values())).map(read))).join();
    }
    return read(await navigator.storage.getDirectory());
  });

for (const [size, options] of Object.entries(SIZES)) {
  test.describe(`on a ${size}`, () => {
    test.use(options);

    test("a deactivated officer's device hands in its work and locks, and a manager accepts part of it", async ({
      page,
      coop,
      signIn,
    }) => {
      await coop.addProducer('Zephirine Kone');
      await signIn(['field_officer']);
      for (const path of ['users', 'tokens', 'devices', 'organization']) {
        await page.goto(`/settings/${path}`);
        await expect(page.getByText('This page is not open to you')).toBeVisible();
      }
      await goOffline(page);
      for (const name of ['Yao Brou', 'Nobody Real']) await addProducer(page, name);
      expect(await filesHold(page, 'Zephirine')).toBe(true);
      const { id } = (await coop.api.list('users')).find(({ name }) => name === 'field_officer');
      await coop.api.apply('user.archive', { id });
      await page.context().setOffline(false);
      await expect(page.getByText(/^Its records are deleted/)).toBeVisible();
      await expect.poll(() => filesHold(page, 'Yao Brou')).toBe(false);
      expect(await filesHold(page, 'Zephirine')).toBe(false);
      await page.goto('/producers');
      await expect(page.getByText('An admin has ended this device’s access')).toBeVisible();
      await button(page, 'Sign in again').click();
      await expect(page).toHaveURL(/sign-in/);

      await signIn(['admin']);
      await link(page, 'Review').click();
      await page.getByRole('checkbox', { name: /Nobody Real/ }).click();
      await button(page, 'Accept 1').click();
      await expect(page.getByRole('checkbox', { name: /Yao Brou/ })).toBeHidden();
      await button(page, 'Reject 1').click();
      await button(page.getByRole('dialog'), 'Reject').click();
      await expect(page.getByText(/A manager rejected this change/)).toBeVisible();
      expect((await coop.api.list('producers')).map(({ name }): string => name).toSorted()).toEqual([
        'Yao Brou',
        'Zephirine Kone',
      ]);

      await page.goto('/settings/devices');
      await expect(page.getByText('Signed out')).toBeVisible();
      await page.goto('/settings/tokens');
      await expect(page.getByText(/Last used/)).toBeVisible();
      await page.goto('/settings');
      await expect(page.getByText('Last backup')).toBeVisible();
    });

    test('a device locks after the days that its admin set, and a sign-out made offline ends the session later', async ({
      page,
      coop,
      server,
    }) => {
      await coop.addProducer('Affoue Bamba');
      const email = await server.addUser(coop.api, ['admin']);
      await openLink(page, await server.linkFor(email));
      await page.goto('/settings/organization');
      await field(page, 'Days without a sync').fill('10');
      await button(page, 'Save organization').click();
      await expect(page.getByText('Organization saved.')).toBeVisible();
      await goOffline(page);
      await page.clock.setSystemTime(Date.now() + 11 * 86_400_000);
      await page.reload();
      await expect(page.getByText('This device is locked until it syncs')).toBeVisible();
      await page.context().setOffline(false);
      await expect(button(page, 'Sign out')).toBeVisible();

      const { token } = JSON.parse((await page.evaluate(() => localStorage.getItem('session')))!);
      const status = async () =>
        (await new Client(server.url, token).request('GET', '/api/facilities')).status;
      expect(await storedBytes(page)).toContain('Affoue');
      await page.context().setOffline(true);
      await button(page, 'Sign out').click();
      await expect(page.getByText(/Signing in again needs a connection/)).toBeVisible();
      await button(page.getByRole('dialog'), 'Sign out').click();
      await expect(page).toHaveURL(/sign-in/);
      expect(await status()).toBe(200);
      await page.context().setOffline(false);
      await expect.poll(status).toBe(401);

      await expect.poll(async () => /affoue/i.test(await storedBytes(page))).toBe(false);
      await openLink(page, await server.linkFor(email));
      await page.goto('/producers');
      await expect(page.getByText('Affoue Bamba')).toBeVisible();
    });
  });
}

test('revoking one of two grants says that the other still opens the evidence', async ({
  page,
  coop,
  server,
  signIn,
}) => {
  const auditor = await server.createOrg({ type: 'auditor' });
  for (let count = 0; count < 2; count++) await grant(coop.api, auditor, 'audit');
  await signIn(['admin']);
  await page.goto('/shares');
  for (const warning of [/was given access twice/, /can read nothing more/]) {
    await button(page, 'Revoke').first().click();
    await expect(page.getByText(warning)).toBeVisible();
    await button(page.getByRole('dialog'), 'Revoke').click();
    await expect(page.getByText('Revoked').first()).toBeVisible();
  }
});
