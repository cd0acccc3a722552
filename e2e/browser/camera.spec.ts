import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { create } from 'qrcode';
import { button, expect, field, goOffline, link, PHONE, test as base } from './fixtures.ts';

const SIDE = 480;
const MODULE = 8;

/** A film that shows each code for a second and a half, in the raw format of Chromium's fake camera. */
function filmOf(texts: string[]): Buffer {
  const frames = texts.flatMap((text) => {
    const { modules } = create(text);
    const margin = (SIDE - modules.size * MODULE) / 2;
    const frame = Buffer.alloc(SIDE * SIDE * 1.5, 128).fill(235, 0, SIDE * SIDE);
    for (let y = 0; y < modules.size * MODULE; y++)
      for (let x = 0; x < modules.size * MODULE; x++)
        if (modules.get(Math.floor(y / MODULE), Math.floor(x / MODULE)))
          frame[(y + margin) * SIDE + x + margin] = 16;
    return Array.from({ length: 6 }, () => [Buffer.from('FRAME\n'), frame]).flat();
  });
  return Buffer.concat([Buffer.from(`YUV4MPEG2 W${SIDE} H${SIDE} F4:1 Ip A1:1 C420jpeg\n`), ...frames]);
}

const test = base.extend<object, { film: string }>({
  film: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const folder = mkdtempSync(join(tmpdir(), 'camera-'));
      writeFileSync(join(folder, 'film.y4m'), filmOf(['nothing yet']));
      await use(join(folder, 'film.y4m'));
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
  launchOptions: ({ launchOptions, film }, use) =>
    use({
      ...launchOptions,
      args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${film}`],
    }),
});
test.use({ ...PHONE, permissions: ['camera'] });

test('a truck is unloaded offline, one label after another, and a card picks its producer', async ({
  page,
  signIn,
  coop,
  server,
  film,
}) => {
  const aya = await coop.addProducer('Aya <b>Koné</b>');
  const yao = await coop.addProducer('Yao');
  const lots = [await coop.buy(aya, 60), await coop.buy(aya, 70)];
  for (const lot_id of lots) await coop.api.apply('lot.transfer', { lot_id, to_facility: coop.warehouseX });
  await signIn(['field_officer'], { facilities: [coop.warehouseX] });
  await goOffline(page);

  writeFileSync(film, filmOf(lots.map((id) => `${server.url}/t/${id}`)));
  await link(page, 'Lots').click();
  await link(page, 'Receive a lot').click();
  await button(page, 'Scan labels').click();
  await expect(page.getByText('Nothing is on its way to this facility.')).toBeVisible();

  writeFileSync(film, filmOf([`commoditytrace://producers/${aya}`]));
  await page.goto('/purchases/new');
  await button(page, 'Scan a card').click();
  await expect(button(page, /^Producer: Aya/)).toBeVisible();

  // A USB scanner is a fast keyboard.
  await button(page, /^Producer: Aya/).click();
  await page.getByRole('searchbox').pressSequentially(`commoditytrace://producers/${yao}\n`);
  await expect(button(page, /^Producer: Yao/)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();

  const printed = page.frameLocator('iframe[name=print]');
  await page.goto(`/producers/${aya}`);
  await button(page, 'More actions').click();
  await button(page, 'Print card').click();
  await expect(printed.locator('.tag')).toContainText('Aya <b>Koné</b>');
  await page.goto('/lots');
  await button(page, 'More actions').click();
  await button(page, 'Print labels').click();
  await button(page, 'Print anyway').click();
  await expect(printed.locator('.tag svg')).toHaveCount(2);

  await page.context().setOffline(false);
  for (const id of lots) await expect.poll(async () => (await coop.lot(id)).state).toBe('received');
});

test('a photo taken offline shows at once, outlives a reload in its draft, and is sent when asked', async ({
  page,
  signIn,
  coop,
}) => {
  await signIn(['field_officer']);
  await goOffline(page);
  await page.goto('/sync');
  await page.getByRole('checkbox', { name: /Sync automatically/ }).click();
  await expect(page.getByRole('checkbox', { name: /Sync automatically/ })).not.toBeChecked();
  await page.goto('/producers/new');
  await page.getByRole('checkbox', { name: /consents/ }).click();
  await field(page, 'Name').fill('Aya Koné');
  await field(page, 'Code').fill('007');

  const large = await page.evaluate(() =>
    Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 }).toDataURL(),
  );
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photo').click();
  await (
    await chooser
  ).setFiles({ name: 'aya.png', mimeType: 'image/png', buffer: Buffer.from(large.split(',')[1], 'base64') });
  const photo = button(page, 'Open: Photo').locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 1600);

  await page.reload();
  await expect(field(page, 'Name')).toHaveValue('Aya Koné');
  await expect(photo).toHaveJSProperty('naturalHeight', 1200);
  await button(page, 'Save producer').click();
  await expect(page.getByText('Producer saved.')).toBeVisible();

  await page.context().setOffline(false);
  await page.goto('/sync');
  await expect(page.getByText('1 photo is waiting to be sent.')).toBeVisible();
  expect(await coop.api.list('producers')).toEqual([]);
  await button(page, 'Sync now').click();
  await expect(page.getByText('1 photo is waiting to be sent.')).toBeHidden();
  const [{ photo_key }] = await coop.api.list('producers');
  expect(photo_key).toMatch(new RegExp(`^org/${coop.api.orgId}/[0-9a-f-]{36}\\.jpg$`));
  const stored = await fetch((await coop.api.get(`/api/photos/url?key=${photo_key}`)).url);
  expect(stored.headers.get('content-type')).toBe('image/jpeg');
});
