import { test as base, expect, type Locator, type Page } from '@playwright/test';
import type { Cooperative } from '../support/cooperative.ts';
import { startServer, type TestServer } from '../support/server.ts';

export { expect };

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };
export const DESKTOP = { viewport: { width: 1440, height: 900 } };

interface Fixtures {
  /** A new organization with three facilities and a commodity. */
  coop: Cooperative;
  /** Signs a new user of `coop` in by their link, and waits for the first sync. */
  signIn: (roles: string[], options?: { facilities?: string[]; page?: Page }) => Promise<void>;
}

export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const server = await startServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, use) => use(server.url),
  page: async ({ page }, use) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await use(page);
    expect(errors).toEqual([]);
  },
  coop: async ({ server }, use) => use(await server.cooperative()),
  signIn: ({ server, coop, page }, use) =>
    use(async (roles, options) =>
      openLink(
        options?.page ?? page,
        await server.linkFor(await server.addUser(coop.api, roles, options?.facilities)),
      ),
    ),
});

export async function openLink(page: Page, link: string) {
  await page.goto(link);
  await expect(page.getByText(/^Last sync/)).toBeVisible();
}

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: typeof name === 'string' });
export const link = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('link', { name, exact: typeof name === 'string' });
export const field = (within: Page | Locator, label: string) =>
  within.getByRole('textbox', { name: label, exact: true });

/** Opens the picker with this label, and chooses the option that starts with `option`. */
export async function pick(page: Page, label: string, option: string) {
  await button(page, new RegExp(`^${label}(:|$)`))
    .last()
    .click();
  const dialog = page.getByRole('dialog', { name: label, exact: true });
  await expect(dialog).toBeVisible();
  if (await dialog.getByRole('searchbox').isVisible()) await dialog.getByRole('searchbox').fill(option);
  await button(dialog, new RegExp(`^${option}`))
    .first()
    .click();
}

/** Cuts the network, once the app has stored itself for that. */
export async function goOffline(page: Page) {
  await page.waitForFunction(() => document.documentElement.dataset.stored, null, { timeout: 60_000 });
  await page.context().setOffline(true);
}

export async function expectSynced(page: Page, origin = '') {
  await page.goto(`${origin}/sync`);
  await button(page, 'Sync now').click();
  await expect(page.getByText('This device has nothing left to send.')).toBeVisible();
  await expect(button(page, 'Sync now')).toBeEnabled();
}

/** For flows that differ little between sizes. `every-screen.spec.ts` opens each screen on both, and `ALL_SIZES=1` runs these on both too. */
export const SIZES = { phone: PHONE, ...(process.env.ALL_SIZES && { desktop: DESKTOP }) };

export const dialog = (page: Page, name: string | RegExp) => page.getByRole('dialog', { name });

/** On a phone, a screen's lesser actions are behind one button. */
export async function act(page: Page, name: string) {
  const action = page.getByText(name, { exact: true }).last();
  await expect(action.or(button(page, 'More actions')).first()).toBeVisible();
  if (!(await action.isVisible())) await button(page, 'More actions').click();
  await action.click();
}

export async function explain(page: Page, title: string, save = title) {
  await field(dialog(page, title), 'Reason').fill('A slip');
  await button(dialog(page, title), save).click();
  await expect(dialog(page, title)).toBeHidden();
}
