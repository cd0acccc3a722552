import { dayFromNow } from '../support/certification.ts';
import { owedTo } from '../support/verdicts.ts';
import { button, dialog, expect, expectSynced, field, goOffline, PHONE, pick, test } from './fixtures.ts';

test.use(PHONE);

test('offline, parchment is weighed bag by bag in quintales, and dispatched under a contract to a named buyer', async ({
  page,
  signIn,
  coop,
}) => {
  const { api } = coop;
  const local_unit_id = await api.create('local_unit', {
    name: 'Quintal',
    symbol: 'qq',
    measures: 'weight',
    size: 45.36,
  });
  const commodity_id = await api.create('commodity', { name: 'Parchment', unit: 'kg', local_unit_id });
  const buyer_id = await api.create('buyer', { name: 'Harbour Roasters' });
  const terms = {
    kg: 453.6,
    price_per_kg: '7',
    currency: 'USD',
    starts: dayFromNow(-1),
    ends: dayFromNow(9),
  };
  const contract = await api.create('contract', {
    reference: 'HR-1',
    direction: 'out',
    buyer_id,
    commodity_id,
    ...terms,
  });
  const rosa = await coop.addProducer('Rosa');
  await signIn(['ims_manager']);
  await goOffline(page);

  await page.goto(`/purchases/new?producer=${rosa}`);
  await pick(page, 'Commodity', 'Parchment');
  await pick(page, 'Bought at', 'Village scale');
  await button(page, 'Weigh bag by bag').click();
  await field(page, 'Bag 1').fill('1.21');
  await field(page, 'Bag 1').press('Enter');
  await field(page, 'Bag 2').fill('1.01');
  await button(page, 'Next bag').click();
  await field(page, 'Tare of a bag').fill('0.01');
  await field(page, 'Moisture').fill('20.8');
  await field(page, 'Agreed moisture').fill('12');
  await field(page, 'Price per qq').fill('100000');
  await expect(page.getByText(/^1\.98\sqq \(89\.813\skg\)$/)).toBeVisible();
  await button(page, 'Save purchase').click();
  await expect(page).toHaveURL(/saved=/);
  await expect(page.getByText(/1\.98\sqq.*198,000\sFCFA/)).toBeVisible();

  await page.goto('/shipments/new');
  await pick(page, 'Facility', 'Village scale');
  await button(page, 'Choose lots').click();
  await page.getByRole('checkbox', { name: /^Select all/ }).click();
  await button(page, /^Use \d/).click();
  await expect(dialog(page, /./)).toBeHidden();
  await button(page, 'Dispatch').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await pick(page, 'Buyer', 'Harbour Roasters');
  await pick(page, 'Contract', 'HR-1');
  await button(page, 'Dispatch').click();
  await expect(button(page, 'Print delivery note')).toBeVisible();
  await page.goto(`/contracts/${contract}`);
  await expect(page.getByText(/^8\.02\sqq$/)).toBeVisible();

  await page.context().setOffline(false);
  await expectSynced(page);
  expect(await owedTo(api, rosa)).toEqual({ XOF: '198000' });
  expect(await api.get(`/api/contracts/${contract}`)).toMatchObject({ delivered_kg: 89.813 });
});
