import { certify } from '../support/businesses.ts';
import { newId } from '../support/client.ts';
import {
  act,
  button,
  dialog,
  expect,
  expectSynced,
  field,
  goOffline,
  PHONE,
  pick,
  test,
} from './fixtures.ts';

test.use(PHONE);

test('offline, bars are packed, stacked, sold as wholly certified on credits, and recalled by their batch', async ({
  page,
  signIn,
  coop,
}) => {
  const { api, point: facility_id, cocoa } = coop;
  const [aya, yao] = [await coop.addProducer('Aya'), await coop.addProducer('Yao')];
  const fair = await certify(coop, 'Fair', 'mass_balance', [aya]);
  await coop.blend(
    [
      [await coop.buy(aya, 35), 35],
      [await coop.buy(yao, 105), 105],
    ],
    140,
  );
  const sugar = await api.create('commodity', { name: 'Sugar', unit: 'kg', hs_code: '1701' });
  const bars = await api.create('commodity', { name: 'Bars', unit: 'kg', hs_code: '1806' });
  await api.apply('lot.intake', {
    lot_id: newId(),
    facility_id,
    commodity_id: sugar,
    qty: 60,
    supplier: 'Refinery',
  });
  await api.create('product', { commodity_id: bars, name: 'Noir', gtin: '9521234567899' });
  await api.create('brand', { name: 'Noir', gs1_prefix: '9521234' });
  const ingredients = [
    { commodity_id: cocoa, percent: 70 },
    { commodity_id: sugar, percent: 30 },
  ];
  await api.create('recipe', {
    commodity_id: bars,
    ingredients,
    piece_kg: 0.1,
    per_case: 20,
    cases_per_pallet: 50,
    shelf_months: 18,
  });
  await api.apply('credit.open', {});
  await signIn(['ims_manager']);
  await goOffline(page);

  await page.goto('/batches/new');
  await pick(page, 'Facility', 'Village scale');
  await field(page, 'Pieces packed').fill('2000');
  await field(page, 'Batch').fill('n-1');
  await button(page, 'Take from the oldest lots').click();
  await expect(page.getByText('100%')).toBeVisible();
  await button(page, 'Save batch').click();
  await button(page, 'Build pallets').click();
  await button(dialog(page, 'Build pallets'), 'Build pallets').click();
  await expect(button(page, 'Print pallet labels')).toBeVisible();
  await page
    .getByRole('link', { name: /Pallet/ })
    .first()
    .click();

  await act(page, 'Dispatch');
  const dispatch = dialog(page, /^Dispatch/);
  await field(dispatch, 'Buyer').fill('Corner shop');
  await dispatch.getByRole('radio', { name: 'Fair' }).click();
  await expect(dispatch.getByText(/^Credits at this site: Cocoa 35\skg/)).toBeVisible();
  await button(dispatch, 'Dispatch').click();
  // 35 kg of certified cocoa are in 50 kg of bars.
  await expect(dispatch.getByText(/cover only 50 kg/)).toBeVisible();
  await dispatch.getByRole('textbox', { name: /^Certified part/ }).fill('500');
  await button(dispatch, 'Dispatch').click();
  await expect(page.getByText('Fair, 50% on mass-balance credits').first()).toBeVisible();
  await button(page, 'Open the batch')
    .or(page.getByRole('link', { name: 'Open the batch' }))
    .last()
    .click();
  await act(page, 'Recall');
  await field(page, 'Reason').fill('Nuts');
  await field(page, 'Notice to holders').fill('May contain nuts.');
  await button(page, 'Recall').click();
  await button(page, 'Send the recall').click();
  await expect(page.getByText('Corner shop').last()).toBeVisible();
  await page.goto('/stock/credits');
  await expect(page.getByText('Fair credits at Village scale')).toBeVisible();

  await page.context().setOffline(false);
  await expectSynced(page);
  expect((await api.get('/api/credits')).lines).toMatchObject([
    { standard_id: fair, earned: 35, converted: -35, closing: 0 },
    { standard_id: fair, converted: 35, sold: 35, closing: 0 },
  ]);
});
