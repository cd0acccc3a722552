import { button, DESKTOP, expect, goOffline, PHONE, test } from './fixtures.ts';

test.describe('on a desktop', () => {
  test.use(DESKTOP);
  test('the keyboard alone finds a producer, a receipt, a label and a screen', async ({
    page,
    signIn,
    coop,
    server,
  }) => {
    const producer = await coop.addProducer('Adjoa Koné');
    const { id, code } = await coop.lot(await coop.buy(producer, 50, { receipt_no: 'B-0042' }));
    await signIn(['ims_manager']);
    for (const [typed, heading] of [
      ['kone adj', 'Adjoa Koné'],
      ['b-0042', code],
      ['stock', 'Stock'],
      [`${server.url}/t/${id}`, code],
    ]) {
      await page.keyboard.press('/');
      await expect(page.getByRole('searchbox', { name: 'Name, code or receipt number' })).toBeFocused();
      await page.keyboard.type(`${typed}\n`);
      await expect(page.getByRole('dialog')).toBeHidden();
      await expect(page.getByRole('heading', { level: 1 })).toHaveText(heading);
    }
    await button(page, 'Find anything').press('Enter');
    await page.getByRole('dialog').getByRole('searchbox').press('Escape');
    await expect(button(page, 'Find anything')).toBeFocused();
  });
});

test.describe('on a phone', () => {
  test.use(PHONE);
  test('an operator finds a lot offline, but not the producers', async ({ page, signIn, coop }) => {
    const { code } = await coop.lot(await coop.buy(await coop.addProducer('Adjoa Koné'), 50));
    await signIn(['facility_operator']);
    await goOffline(page);
    await button(page, 'Find anything').click();
    const dialog = page.getByRole('dialog');
    await dialog.getByRole('searchbox').fill('adjoa');
    await expect(dialog.getByText('Nothing matches.')).toBeVisible();
    await dialog.getByRole('searchbox').fill(code.slice(-6));
    await dialog.getByRole('link', { name: code }).click();
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(code);
  });
});
