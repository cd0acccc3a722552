import { publishStandard } from '../support/certification.ts';
import { newId } from '../support/client.ts';
import { button, DESKTOP, expect, field, goOffline, PHONE, test } from './fixtures.ts';

for (const [size, device] of Object.entries({ phone: PHONE, desktop: DESKTOP })) {
  test.describe(`on a ${size}`, () => {
    test.use(device);

    test('an old draft conflicts with what was saved since, and each field that clashes is picked', async ({
      page,
      signIn,
      coop,
    }) => {
      await coop.api.apply('custom_field.create', {
        id: newId(),
        applies_to: 'producers',
        label: 'Children',
        kind: 'number',
      });
      const id = await coop.addProducer('Aya');
      await signIn(['field_officer']);
      await page.goto(`/producers/${id}/edit`);
      await field(page, 'Mobile money number').fill('0700000001');
      await field(page, 'Children').fill('6');
      await field(page, 'Village').fill('Oupoyo');
      await button(page, 'Back').click();

      await coop.api.apply('producer.update', {
        id,
        base_version: 1,
        mobile_money: '0700000002',
        group: 'North',
        custom: { children: 5 },
      });
      await page.goto(`/producers/${id}`);
      await expect(page.getByText('North')).toBeVisible();
      await page.goto(`/producers/${id}/edit`);
      await expect(field(page, 'Village')).toHaveValue('Oupoyo');
      await button(page, 'Save producer').click();
      await expect(field(page, 'Village')).toBeHidden();

      await page.goto('/sync');
      await page
        .getByRole('radiogroup', { name: 'Mobile money number' })
        .getByRole('radio', { name: /Changed by.*0700000002/ })
        .click();
      await page
        .getByRole('radiogroup', { name: 'Children' })
        .getByRole('radio', { name: /Your version.*6/ })
        .click();
      await button(page, 'Keep the ticked ones').click();
      await expect
        .poll(() => coop.api.get(`/api/producers/${id}`))
        .toMatchObject({
          village: 'Oupoyo',
          group: 'North',
          mobile_money: '0700000002',
          custom: { children: 6 },
        });
    });
  });
}

test.describe('forms save what was meant', () => {
  test.use(PHONE);

  test('a double tap on Next does not submit an inspection before it is signed', async ({
    page,
    signIn,
    coop,
  }) => {
    const standard = await publishStandard(coop.api);
    const aya = await coop.addProducer('Aya');
    await signIn(['field_officer']);
    await page.goto(`/inspections/new?producer=${aya}&standard=${standard.id}`);
    for (const index of [0, 1, 2]) await page.getByRole('radio', { name: 'Yes' }).nth(index).click();
    await button(page, 'Next').dblclick({ delay: 40 });
    await expect(button(page, 'Submit for review')).toBeEnabled();
    await expect(page.getByText('Ready to submit')).toBeVisible();
  });

  test('coordinates that were typed are saved with the plot, and figures are read as the app prints them', async ({
    page,
    signIn,
    coop,
  }) => {
    const aya = await coop.addProducer('Aya');
    const geometry = { type: 'Point', coordinates: [-6.5, 5.4] };
    const id = await coop.api.create('plot', {
      producer_id: aya,
      commodity_id: coop.cocoa,
      geometry,
      area_ha: 1,
    });
    await signIn(['field_officer']);
    await page.goto(`/plots/editor?id=${id}`);
    await field(page, 'Trees').fill('1,500');
    await field(page, 'Latitude').fill('5,791');
    await button(page, 'Save plot').click();
    await expect(page.getByText('Some fields need another look.')).toBeVisible();
    await field(page, 'Longitude').fill('-6.6');
    await button(page, 'Save plot').click();
    await expect
      .poll(() => coop.api.get(`/api/plots/${id}`))
      .toMatchObject({ trees: 1500, geometry: { coordinates: [-6.6, 5.791] } });
  });

  test('a by-product that becomes the first output counts in the yield again', async ({
    page,
    signIn,
    coop,
  }) => {
    const lot = await coop.buy(await coop.addProducer('Aya'), 100);
    await signIn(['facility_operator']);
    await page.goto(`/lots/transform?lot=${lot}`);
    await button(page, 'Add output').click();
    await field(page, 'Output quantity').last().fill('70');
    await page.getByRole('checkbox', { name: /By-product/ }).click();
    await button(page, 'Remove this output').first().click();
    await button(page, 'Save the result').click();
    await expect.poll(async () => (await coop.api.list('lots')).length).toBe(2);
    const { items } = await coop.api.get('/api/changes');
    expect(items.find(({ type }: any) => type === 'lot.transform').data.outputs).toMatchObject([
      { qty: 70, by_product: null },
    ]);
  });
});

test.describe('refused changes', () => {
  test.use(PHONE);

  test('a purchase with a receipt number that is taken is put right in its own form, and keeps its label and price', async ({
    page,
    signIn,
    coop,
  }) => {
    const aya = await coop.addProducer('Aya');
    await coop.api.create('price', {
      commodity_id: coop.cocoa,
      valid_from: '2020-01-01',
      currency: 'XOF',
      price_per_kg: '1800',
    });
    await signIn(['field_officer']);
    await goOffline(page);
    await page.goto(`/purchases/new?producer=${aya}`);
    await expect(field(page, 'Price per kg')).toHaveValue('1800');
    await field(page, 'Gross weight').fill('60');
    await field(page, 'Price per kg').fill('1850');
    await field(page, 'Receipt number').fill('R1');
    await button(page, 'Save purchase').click();
    await expect(page).toHaveURL(/saved=/);
    const lot_id = new URL(page.url()).searchParams.get('saved');
    await coop.buy(aya, 10, { receipt_no: 'R1' });

    await page.context().setOffline(false);
    await page.goto('/sync');
    await button(page, 'Correct and send again').click();
    await expect(field(page, 'Receipt number')).toHaveAttribute('aria-invalid', 'true');
    await field(page, 'Receipt number').fill('R2');
    await button(page, 'Save purchase').click();
    await expect
      .poll(() => coop.api.list('purchases'))
      .toContainEqual(expect.objectContaining({ lot_id, receipt_no: 'R2', price_per_kg: '1850' }));
  });

  test('changes that were refused for one reason are sent again together', async ({ page, signIn, coop }) => {
    const aya = await coop.addProducer('Aya');
    const modules = async (without?: string) => {
      const [{ id, version }] = await coop.api.list('organizations');
      const on = ['traceability', 'payments'].filter((name) => name !== without);
      await coop.api.apply('organization.update', { id, base_version: version, modules: on });
    };
    await signIn(['field_officer']);
    await goOffline(page);
    await page.goto(`/producers/${aya}`);
    for (const amount of ['500', '700']) {
      await button(page, 'Pay or advance').click();
      await field(page, 'Amount').fill(amount);
      await button(page, 'Save').click();
      await expect(page.getByRole('dialog')).toBeHidden();
    }
    await modules('payments');
    await page.context().setOffline(false);
    await page.goto('/sync');
    await expect(page.getByText('2 changes were refused alike')).toBeVisible();
    await modules();
    await button(page, 'Sync now').click();
    await expect(async () => {
      await button(page, 'Send all again').click();
      await expect(button(page, 'Send all again')).toBeHidden({ timeout: 2000 });
    }).toPass();
    await expect.poll(() => coop.api.list('accounts')).toMatchObject([{ owed: '-1200' }]);
  });
});
