import type { Page } from '@playwright/test';
import {
  button,
  DESKTOP,
  expect,
  expectSynced,
  field,
  goOffline,
  link,
  PHONE,
  pick,
  test,
} from './fixtures.ts';

async function enterPurchase(page: Page, producer: string, gross: string, net: string) {
  await link(page, 'Record purchase').click();
  await pick(page, 'Producer', producer);
  await field(page, 'Gross weight').fill(gross);
  await field(page, 'Net weight').fill(net);
  await field(page, 'Price per kg').fill('1800');
  await pick(page, 'Bought at', 'Village scale');
  await button(page, 'Save purchase').click();
}

test.describe('on a phone', () => {
  test.use(PHONE);

  test('1. Create producer', async ({ page, signIn, coop }) => {
    await signIn(['field_officer']);
    await link(page, 'Producers').click();
    await expect(page.getByText('No producers yet')).toBeVisible();
    await link(page, 'Add producer').click();
    await field(page, 'Name').fill('Aya Koné');
    await field(page, 'Code').fill('007');
    await button(page, 'Save producer').click();
    await expect(
      page.getByText("Personal data cannot be saved without the producer's consent."),
    ).toBeVisible();
    await page.getByRole('checkbox', { name: /consents/ }).click();
    await button(page, 'Save producer').click();

    await expect(link(page, 'Map a plot')).toBeVisible();
    await button(page, 'Back').click();
    await expect(page.getByText('1 producer', { exact: true })).toBeVisible();
    await page.getByRole('searchbox').fill('kone');
    await expect(button(page, /Aya Koné/)).toContainText('Registered');
    await expect
      .poll(() => coop.api.list('producers'))
      .toMatchObject([{ code: '007', status: 'registered' }]);
  });

  test('4. Weight validation', async ({ page, signIn, coop }) => {
    await coop.addProducer('Aya', 'compliant');
    await signIn(['field_officer']);
    await enterPurchase(page, 'Aya', '50', '55');
    await expect(page.getByText('Net weight cannot be more than gross weight.')).toBeVisible();
    await expectSynced(page);
    expect(await coop.api.list('purchases')).toEqual([]);
  });

  test('5. Suspended producer', async ({ page, signIn, coop }) => {
    await coop.addProducer('Yao', 'suspended');
    await signIn(['field_officer']);
    await enterPurchase(page, 'Yao', '50', '49');
    await expect(page.getByText(/This producer is suspended/)).toBeVisible();
    await expectSynced(page);
    expect(await coop.api.list('purchases')).toEqual([]);
  });

  test('6. Offline purchase', async ({ page, signIn, coop, browser, baseURL }) => {
    await coop.addProducer('Aya', 'compliant');
    await signIn(['field_officer']);
    await goOffline(page);
    await enterPurchase(page, 'Aya', '50', '48,5');
    await expect(page.getByRole('img', { name: /^QR label/ })).toBeVisible();
    const code = await page.getByText(/^T\d+-\d{4}-\w{2}000001$/).innerText();

    await page.reload();
    await expect(page.getByRole('img', { name: `QR label of lot ${code}` })).toBeVisible();
    await page.goto('/');
    await expect(page.getByText('1 waiting to sync')).toBeVisible();
    expect(await coop.api.list('lots')).toEqual([]);

    await page.context().setOffline(false);
    await expect(page.getByText('0 waiting to sync')).toBeVisible();
    const office = await browser.newPage({ ...DESKTOP, baseURL });
    await signIn(['ims_manager'], { page: office });
    await link(office, 'Lots').click();
    await expect(button(office, new RegExp(code))).toContainText('48.5');
    await office.close();
  });

  test('10. Transfer and receive', async ({ page, signIn, coop, server, browser, baseURL }) => {
    const lot = await coop.buy(await coop.addProducer('Aya'), 100);
    await signIn(['field_officer']);
    await page.goto(`/lots/${lot}`);
    await button(page, 'Transfer').click();
    await pick(page, 'Destination', 'Warehouse X');
    await button(page.getByRole('dialog'), 'Transfer').click();
    await expect.poll(async () => (await coop.lot(lot)).state).toBe('in_transit');

    for (const [facility, answer] of [
      [coop.warehouseY, 'This lot is not addressed to this facility'],
      [coop.warehouseX, /^Lot .* is received\.$/],
    ] as const) {
      const door = await browser.newPage({ ...PHONE, baseURL });
      await signIn(['facility_operator'], { facilities: [facility], page: door });
      await link(door, 'Receive a lot').click();
      await field(door, 'Lot code').fill(`${server.url}/t/${lot}`);
      await button(door, 'Receive').click();
      await expect(door.getByText(answer)).toBeVisible();
      await expectSynced(door);
      await door.close();
    }
    expect(await coop.lot(lot)).toMatchObject({ state: 'received', facility_id: coop.warehouseX });
  });
});

test.describe('on a desktop', () => {
  test.use(DESKTOP);

  test('8. Mass balance', async ({ page, signIn, coop }) => {
    const inputs = [
      await coop.buy(await coop.addProducer('Aya', 'compliant'), 100),
      await coop.buy(await coop.addProducer('Yao'), 100),
    ];
    await signIn(['facility_operator'], { facilities: [coop.point] });
    await link(page, 'Blend or process lots').click();
    await button(page, 'Choose lots').click();
    await page.getByRole('checkbox', { name: 'Select all 2' }).click();
    await button(page, /^Use 2 lots/).click();
    await field(page, 'Output quantity').fill('180');
    await expect(page.getByText('Yield', { exact: true }).locator('..')).toContainText('90%');
    await button(page, 'Save the result').click();

    await expect(page.getByText('2 origins')).toBeVisible();
    await expect(page.getByText('Certified share').locator('..')).toContainText('50%');
    await expectSynced(page);
    for (const id of inputs) expect((await coop.lot(id)).state).toBe('consumed');
    expect(await coop.api.list('lots')).toContainEqual(
      expect.objectContaining({ qty: 180, certified_share: 0.5 }),
    );
  });

  test('9. Over-draw', async ({ page, signIn, coop }) => {
    const lot = await coop.buy(await coop.addProducer('Aya'), 100);
    await coop.blend([[lot, 60]], 60);
    await signIn(['facility_operator']);
    await page.goto(`/lots/${lot}`);
    await link(page, 'Blend or process').click();
    await page.getByRole('textbox', { name: /^Quantity from/ }).fill('50');
    await field(page, 'Output quantity').fill('45');
    await button(page, 'Save the result').click();
    await expect(page.getByText(/has only 40 kg left/)).toBeVisible();
  });

  test('11. Public trace page', async ({ page, signIn, coop, browser, baseURL }) => {
    const lot_id = await coop.buy(await coop.addProducer('Aya Koné', 'compliant'), 100);
    await coop.api.apply('lot.transfer', { lot_id, to_facility: coop.warehouseX });
    await coop.api.apply('lot.receive', { lot_id, facility_id: coop.warehouseX });
    await signIn(['facility_operator']);
    await page.goto(`/lots/${lot_id}`);
    await button(page, 'Dispatch').click();
    await field(page.getByRole('dialog'), 'Buyer').fill('Harbour Sweets');
    await button(page.getByRole('dialog'), 'Dispatch').click();
    await expect.poll(async () => (await coop.lot(lot_id)).state).toBe('dispatched');

    const consumer = await browser.newPage({ baseURL, javaScriptEnabled: false });
    await consumer.goto(`/t/${lot_id}`);
    await expect(consumer.getByRole('main')).toContainText(/Nawa.*Collection point.*Warehouse/s);
    expect(await consumer.content()).not.toMatch(/Aya|Koné/);
    await consumer.close();
  });
});
