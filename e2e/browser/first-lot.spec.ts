import { button, expect, field, link, openLink, PHONE, pick, test } from './fixtures.ts';

test.use(PHONE);

test('Home leads a new organization to its first traced lot, and on to the next steps', async ({
  page,
  server,
}) => {
  await server.createOrg({ admin_email: 'founder@example.org' });
  await openLink(page, await server.linkFor('founder@example.org'));
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 5.78, longitude: -6.6 });

  await button(page, /^Add first facility/).click();
  await field(page, 'Name').fill('Village scale');
  await button(page, 'Use my position').click();
  await expect(field(page, 'Longitude')).toHaveValue('-6.6');
  await button(page, 'Save facility').click();
  await expect(page.getByText(/1 of 4 done/)).toBeVisible();

  await link(page, /^Add first producer/).click();
  await page.getByRole('checkbox', { name: /consents/ }).click();
  await field(page, 'Name').fill('Aya Koné');
  await field(page, 'Code').fill('1');
  await button(page, 'Save producer').click();
  await link(page, 'Record purchase').click();
  await field(page, 'Gross weight').fill('60');
  await field(page, 'Price per kg').fill('1800');

  // The step that was skipped is made up for on the way.
  await button(page, 'Add commodity').click();
  await field(page, 'Name').fill('Cocoa');
  await button(page, 'Save commodity').click();
  await button(page, 'Save purchase').click();
  await link(page, /^Open the lot/).click();
  await expect(page.getByRole('heading', { name: '1 origin' })).toBeVisible();

  await page.goto('/');
  await expect(link(page, /^Invite your team/)).toBeVisible();
  await expect(page.getByText('Get started')).toBeHidden();
  await button(page, 'Hide').click();
  await expect(page.getByText('Next steps')).toBeHidden();
});

test('a phone finds its way back from the screens under Stock', async ({ page, signIn }) => {
  await signIn(['facility_operator']);
  for (const path of ['/processes', '/recalls']) {
    await page.goto(path);
    await button(page, 'Back').click();
    await expect(page.getByRole('heading', { name: 'Stock', exact: true })).toBeVisible();
  }
});

test('a tablet has the actions in sight, and so has a phone when there is only one', async ({
  page,
  signIn,
}) => {
  await signIn(['field_officer']);
  await page.goto('/purchases/new');
  await expect(button(page, 'Add producer')).toBeVisible();
  await page.goto('/stock');
  await expect(button(page, 'More actions')).toBeVisible();
  for (const width of [820, 1180]) {
    await page.setViewportSize({ width, height: 820 });
    await expect(link(page, 'Recalls')).toBeInViewport();
  }
  await link(page, 'Recalls').click();
  await expect(link(page, 'Stock')).toHaveAttribute('aria-current', 'page');
});

test('a receipt comes back as a draft, and its weight stays with its lot', async ({ page, signIn, coop }) => {
  const aya = await coop.addProducer('Aya');
  const codes = [];
  for (const lot_id of [await coop.buy(aya, 50), await coop.buy(aya, 60)]) {
    await coop.api.apply('lot.transfer', { lot_id, to_facility: coop.warehouseX });
    codes.push((await coop.lot(lot_id)).code);
  }
  await signIn(['facility_operator']);
  await link(page, 'Receive a lot').click();
  await field(page, 'Lot code').fill(codes[0]);
  await field(page, 'Weight on the scale').fill('49');
  await button(page, 'Back').click();
  await link(page, 'Receive a lot').click();
  await expect(field(page, 'Weight on the scale')).toHaveValue('49');

  await button(page, new RegExp(`^${codes[1]}`)).click();
  await expect(field(page, 'Lot code')).toHaveValue(codes[1]);
  await expect(field(page, 'Weight on the scale')).toHaveValue('');
  await button(page, 'Receive').click();
  await expect(page.getByText(`Lot ${codes[1]} is received.`)).toBeVisible();
  await expect(page.getByText('On hold under a recall')).toBeHidden();
  await page.reload();
  await expect(button(page, new RegExp(`^${codes[0]}`))).toBeVisible();
  await expect(field(page, 'Lot code')).toHaveValue('');
});

test('lots are chosen only once their facility is', async ({ page, signIn }) => {
  await signIn(['facility_operator']);
  await link(page, 'Blend or process lots').click();
  await button(page, 'Choose lots').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await pick(page, 'Facility', 'Warehouse X');
  await expect(page.getByRole('alert')).toBeHidden();
  await button(page, 'Choose lots').click();
  await expect(page.getByRole('dialog', { name: 'Choose lots' })).toBeVisible();
});

test('a trader is offered buying from producers once it has one', async ({ page, server }) => {
  const trader = await server.cooperative({ type: 'trader' });
  await openLink(page, await server.linkFor(await server.addUser(trader.api, ['field_officer'])));
  await expect(link(page, 'Receive a lot')).toBeVisible();
  await expect(link(page, 'Record purchase')).toBeHidden();
  await trader.addProducer('Aya');
  await page.reload();
  await expect(link(page, 'Record purchase')).toBeVisible();
});

test('a day closes at the facility to which loads usually go', async ({ page, signIn, coop }) => {
  const aya = await coop.addProducer('Aya');
  const [, lot_id] = [await coop.buy(aya, 50), await coop.buy(aya, 60)];
  await coop.api.apply('lot.transfer', { lot_id, to_facility: coop.warehouseX });
  await coop.api.apply('lot.receive', { lot_id, facility_id: coop.warehouseX });
  await signIn(['field_officer']);
  await page.goto('/lots/close-day');
  await pick(page, 'Send to', 'Warehouse X');
  await button(page, 'Make 1 load').click();
  await expect(page.getByText('The day is closed')).toBeVisible();

  await page.reload();
  await pick(page, 'Facility', 'Warehouse X');
  await button(page, 'Make 1 load').click();
  await expect(page.getByText('The day is closed')).toBeVisible();
});

test('a refused save moves to a field out of sight, also one that takes no typing', async ({
  page,
  signIn,
}) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await signIn(['field_officer']);
  await page.goto('/producers/new');
  await field(page, 'Name').fill('Aya');
  await field(page, 'Code').fill('1');
  await pick(page, 'Country', 'Ghana');
  await button(page, 'Save producer').click();
  await expect(page.getByText(/^Personal data cannot be saved/)).toBeInViewport();

  await page.getByRole('checkbox', { name: /^The producer consents/ }).click();
  await field(page, 'Village').fill('Oupoyo');
  await button(page, 'Save producer').click();
  await expect(page.getByRole('heading', { name: 'Aya' })).toBeVisible();
  await page.goto('/producers/new');
  await expect(field(page, 'Village')).toHaveValue('Oupoyo');
});
