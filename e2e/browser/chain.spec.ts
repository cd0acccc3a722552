import type { Page } from '@playwright/test';
import { newId } from '../support/client.ts';
import { makePartners } from '../support/cooperative.ts';
import {
  button,
  DESKTOP,
  expect,
  expectSynced,
  field,
  goOffline,
  link,
  openLink,
  PHONE,
  pick,
  test,
} from './fixtures.ts';

test.use(PHONE);

const dialog = (page: Page) => page.getByRole('dialog').last();

async function chooseAllLots(page: Page) {
  await button(page, 'Choose lots').click();
  await page.getByRole('checkbox', { name: /^Select all/ }).click();
  await button(page, /^Use \d/).click();
}

test("beans go from an offline purchase to a bar's public page, and are recalled", async ({
  page,
  signIn,
  coop,
  server,
  browser,
  baseURL,
}) => {
  test.setTimeout(120_000);
  page.setDefaultTimeout(15_000);
  const maker = await server.cooperative({ name: 'Morelle', code: 'MOR', type: 'processor', country: 'BE' });
  const shop = await server.cooperative({ name: 'Halle Verte', type: 'retailer', country: 'FR' });
  await makePartners(maker.api, shop.api);
  const bars = await maker.api.create('commodity', { name: 'Bars', unit: 'kg' });
  await maker.api.create('product', { commodity_id: bars, name: 'Morelle Noir', gtin: '952 1234 56789 9' });
  await maker.api.create('process_type', { name: 'Grinding', min_yield: 75, max_yield: 85 });
  const aya = await coop.addProducer('Aya Koné', 'compliant');
  await coop.buy(await coop.addProducer('Yao Brou', 'compliant'), 40);
  await signIn(['admin', 'ims_manager']);

  await test.step('the cooperative invites the maker', async () => {
    await page.goto('/settings/partners?edit=new');
    await field(page, 'Their organization code').fill('mor');
    await button(page, 'Find').click();
    await button(dialog(page), 'Invite').click();
    await expect(page.getByText('Waiting for them to accept')).toBeVisible();
    await expectSynced(page);
  });

  const factory = await (await browser.newContext({ ...DESKTOP, baseURL })).newPage();
  factory.setDefaultTimeout(15_000);
  await openLink(factory, await server.linkFor(await server.addUser(maker.api, ['admin', 'ims_manager'])));
  await factory.goto('/settings/partners');
  await factory.getByText('Has invited you').click();
  await button(factory, 'Accept').click();
  await expect(factory.getByText('You can dispatch to each other')).toHaveCount(2);
  await expectSynced(factory);
  await expectSynced(page);

  await test.step('offline, it buys, closes the day and dispatches', async () => {
    await goOffline(page);
    await page.goto(`/purchases/new?producer=${aya}`);
    await pick(page, 'Bought at', 'Village scale');
    await field(page, 'Gross weight').fill('60');
    await field(page, 'Net weight').fill('60');
    await field(page, 'Price per kg').fill('1800');
    await button(page, 'Save purchase').click();
    await expect(page.getByRole('img', { name: /^QR label/ })).toBeVisible();

    await page.goto('/lots/close-day');
    await button(page, 'Make 1 load').click();
    await expect(page.getByText(/Cocoa · 100\skg/)).toBeVisible();
    await page.goto('/shipments/new');
    await pick(page, 'Facility', 'Village scale');
    await chooseAllLots(page);
    await pick(page, 'Buyer', 'Morelle');
    await button(page, 'Dispatch').click();
    await expect(button(page, 'Print delivery note')).toBeVisible();
    await page.context().setOffline(false);
    await expectSynced(page);
  });

  await test.step('the maker weighs, accepts and grinds', async () => {
    await expectSynced(factory);
    await factory.goto('/');
    await link(factory, /^From Cooperative/).click();
    await button(factory, 'Weigh and accept').click();
    await pick(factory, 'Receiving at', 'Warehouse X');
    await field(factory, 'Weight on the scale').fill('98');
    await button(dialog(factory), 'Accept').click();
    await expect(factory.getByText(/^−2\skg$/)).toBeVisible();

    await factory.goto('/processes/new');
    await pick(factory, 'Facility', 'Warehouse X');
    await pick(factory, 'Process', 'Grinding');
    await chooseAllLots(factory);
    await button(factory, 'Start process').click();
    await button(factory, 'Weigh the outputs').click();
    await pick(factory, 'Commodity', 'Bars');
    await field(factory, 'Output quantity').fill('80');
    await expect(factory.getByText('A yield of 81.6%')).toBeVisible();
    await button(factory, 'Close the process').click();
    await expect(factory.getByText('81.6%', { exact: true })).toBeVisible();
    await expectSynced(factory);
  });

  const bar = (await maker.api.list('lots')).find(({ commodity_id }) => commodity_id === bars).id;
  const { new_lot_id: lot_id } = await maker.api.apply('lot.dispatch', {
    lot_id: bar,
    qty: 30,
    new_lot_id: newId(),
    to_org_id: shop.api.orgId,
  });
  const { new_lot_id: shelf } = await shop.api.apply('lot.receive', {
    lot_id,
    facility_id: shop.point,
    new_lot_id: newId(),
  });
  await factory.goto(`/t/${bar}`);
  await expect(factory.getByRole('heading', { name: 'Morelle Noir' })).toBeVisible();
  await expect(factory.getByText(/^Nawa, Côte/)).toBeVisible();
  await expect(factory.getByRole('alert')).toHaveCount(0);

  await test.step('the cooperative sees on a map where its beans went', async () => {
    await expectSynced(page);
    await page.goto(`/lots/${(await coop.api.list('shipments'))[0].lot_id}`);
    await page.getByRole('tab', { name: 'Downstream' }).click();
    await button(page, 'Show where it went on a map').click();
    await expect(page.getByRole('region', { name: 'Map of where it went' })).toBeVisible();
    await expect(page.getByText('Drawing the map…')).toBeHidden();
    await expect(page.getByText('Morelle', { exact: true })).toBeVisible();
  });

  await test.step('the cooperative recalls one producer', async () => {
    await page.goto('/recalls/new');
    await page.getByRole('tab', { name: 'Producer' }).click();
    await pick(page, 'Producer', 'Aya');
    await expect(page.getByText('2 affected lots of yours')).toBeVisible();
    await page.reload();
    await expect(page.getByText('2 affected lots of yours')).toBeVisible();
    await field(page, 'Reason').fill('Residue found');
    await field(page, 'Notice to holders').fill('Do not sell.');
    await button(page, 'Recall').click();
    await button(page, 'Send the recall').click();
    await expect(page.getByText('Your affected lots')).toBeVisible();
    await expectSynced(page);
  });

  await factory.reload();
  await expect(factory.getByRole('alert')).toContainText('This lot has been recalled');
  expect((await shop.lot(shelf)).hold_ids).toHaveLength(1);
  await expectSynced(factory);
  await factory.goto(`/lots/${bar}`);
  await link(factory, 'Open the recall').click();
  await button(factory, 'Release lots').click();
  await factory.getByRole('checkbox', { name: /^Select all/ }).click();
  await button(factory, /^Release \d/).click();
  await field(factory, 'Reason').fill('Tested clean');
  await button(dialog(factory), /^Release \d/).click();
  await expect.poll(async () => (await maker.lot(bar)).hold_ids).toEqual([]);
});
