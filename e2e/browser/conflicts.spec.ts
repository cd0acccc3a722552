import { publishStandard } from '../support/certification.ts';
import { newId } from '../support/client.ts';
import { button, DESKTOP, expect, field, PHONE, test } from './fixtures.ts';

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

  test('a double tap on Yes answers one requirement', async ({ page, signIn, coop }) => {
    const standard = await publishStandard(coop.api);
    const aya = await coop.addProducer('Aya');
    await signIn(['field_officer']);
    await page.goto(`/inspections/new?producer=${aya}&standard=${standard.id}`);
    await page.getByRole('radio', { name: 'Yes' }).dblclick({ delay: 40 });
    await expect(page.getByRole('radio', { name: 'Yes' })).toBeEnabled();
    await expect(button(page, '1 of 3 answered')).toBeVisible();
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
    await button(page, 'Save transform').click();
    await expect.poll(async () => (await coop.api.list('lots')).length).toBe(2);
    const { items } = await coop.api.get('/api/changes');
    expect(items.find(({ type }: any) => type === 'lot.transform').data.outputs).toMatchObject([
      { qty: 70, by_product: null },
    ]);
  });
});
