import { readFileSync } from 'node:fs';
import { SQUARE } from '../support/cooperative.ts';
import { button, expect, link, PHONE, test } from './fixtures.ts';

test.use(PHONE);

test('an unfinished walk waits on Home, and closes when it passes its start', async ({
  page,
  context,
  signIn,
  coop,
}) => {
  /** In metres east and north of a place near Soubré. */
  const standAt = (east: number, north: number) =>
    context.setGeolocation({
      longitude: -6.6 + east / 110_750,
      latitude: 5.78 + north / 110_590,
      accuracy: 4,
    });
  const points = (count: number) =>
    expect(page.getByRole('group', { name: `Points: ${count}` })).toBeVisible();
  await context.grantPermissions(['geolocation']);
  await standAt(0, 0);
  const aya = await coop.addProducer('Aya');
  await signIn(['field_officer']);
  await page.goto(`/plots/editor?producer=${aya}`);
  await expect(button(page, 'Add my position')).toBeEnabled();
  await button(page, 'Start walking').click();
  await points(1);
  await standAt(100, 0);
  await points(2);

  await button(page, 'Back').click();
  await link(page, 'Home').click();
  await expect(page.getByText('Plots not saved yet')).toBeVisible();
  await link(page, /^Aya.*2 points/).click();
  await button(page, 'Continue walking').click();
  for (const [index, [east, north]] of [
    [100, 100],
    [-20, 100],
    [-20, 0],
    [0, 6],
  ].entries()) {
    await standAt(east!, north!);
    await points(index + 3);
  }
  await standAt(13, -2);
  await expect(page.getByText(/^You are back at the start/)).toBeVisible();
  await expect(page.getByText(/^A point lies outside/)).toBeHidden();
  await button(page, 'Save plot').click();
  await expect(page.getByText('1.19 ha').first()).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText(/^Last sync/)).toBeVisible();
  await expect(page.getByText('Plots not saved yet')).toBeHidden();
});

test("a plot outside its producer's country is questioned", async ({ page, signIn, coop }) => {
  const producer_id = await coop.addProducer('Aya');
  // The square is in Ghana.
  const id = await coop.api.create('plot', { producer_id, commodity_id: coop.cocoa, geometry: SQUARE });
  await signIn(['field_officer']);
  for (const address of [`/plots/${id}`, `/plots/editor?id=${id}`]) {
    await page.goto(address);
    await expect(page.getByText(/^A point lies outside the producer's country, Côte/)).toBeVisible();
  }
});

test('a phone is checked, and its report names what does not work', async ({ page, context, signIn }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ longitude: -6.6, latitude: 5.78, accuracy: 4 });
  await signIn(['field_officer']);
  await page.goto('/settings');
  await link(page, /^Check this phone/).click();
  const part = (name: string) => page.getByRole('group', { name, exact: true });
  for (const name of ['Storage', 'GPS', 'Map']) {
    await button(part(name), 'Try').click();
    await expect(part(name).getByText('Works', { exact: true })).toBeVisible();
  }
  await button(part('Printing'), 'Try').click();
  await button(page, 'It did not').click();

  const download = page.waitForEvent('download');
  await button(page, 'Send the report').click();
  const report = readFileSync(await (await download).path(), 'utf8');
  expect(report).toMatch(
    /Storage: Works[^]*GPS: Works[^]*Photo: Not tried[^]*Map: Works[^]*Printing: Does not work/,
  );
  expect(report).not.toContain('5.78');
});

test('on a home screen, the app keeps clear of the status bar and the home bar', async ({
  page,
  context,
  signIn,
}) => {
  const browser = await context.newCDPSession(page);
  await browser.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 59, bottom: 34 } });
  await signIn(['field_officer']);
  await page.goto('/producers');
  await expect
    .poll(async () => (await page.getByRole('heading', { level: 1 }).boundingBox())?.y)
    .toBeGreaterThan(59);
  const { y, height } = (await link(page, 'Home').boundingBox())!;
  expect(y + height).toBeLessThanOrEqual(PHONE.viewport.height - 34);
});
