import { button, expect, field, PHONE, test } from './fixtures.ts';

test.use({ ...PHONE, locale: 'fr-CI' });

test('the app follows the device into French, and keeps a choice of Spanish', async ({
  page,
  server,
  coop,
}) => {
  await page.goto('/sign-in');
  await expect(button(page, 'M’envoyer un lien')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'fr');

  await page.goto(await server.linkFor(await server.addUser(coop.api, ['admin'])));
  await expect(page.getByText(/^Synchro\s:/)).toBeVisible();
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Inicio' })).toBeVisible();

  await page.goto('/settings/organization');
  await field(page, 'Nombre').fill('');
  await button(page, 'Guardar organización').click();
  await expect(page.getByText('Complete este campo.')).toBeVisible();
});
