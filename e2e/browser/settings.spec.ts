import { readFile } from 'node:fs/promises';
import { Client } from '../support/client.ts';
import { openPhone } from '../support/phone.ts';
import { tablesHolding } from '../support/search.ts';
import {
  button,
  DESKTOP,
  expect,
  expectSynced,
  field,
  link,
  openLink,
  PHONE,
  pick,
  test,
} from './fixtures.ts';
import { scan } from './scan.ts';

for (const [size, options] of Object.entries({ phone: PHONE, desktop: DESKTOP })) {
  test.describe(`on a ${size}`, () => {
    test.use(options);

    test('an admin lets an officer in by QR, and revokes a device and a token', async ({
      page,
      coop,
      server,
      signIn,
    }) => {
      const lost = await openPhone(server, coop.api);
      await signIn(['admin']);
      await page.goto('/settings/devices');
      await button(page, 'Revoke').click();
      await button(page.getByRole('dialog'), 'Revoke').click();
      await expect(page.getByText('Revoked')).toBeVisible();
      await expect(lost.sync()).rejects.toThrow(/signed_out/);

      await page.goto('/settings/tokens');
      await button(page, 'Add token').click();
      await field(page, 'Name').fill('Accounts');
      await page.getByRole('checkbox', { name: 'Field officer' }).click();
      await button(page, 'Create token').click();
      const program = new Client(server.url, await field(page, 'Your new token').inputValue());
      expect(await program.list('facilities')).toHaveLength(3);
      await expect(button(page, 'Revoke')).toHaveCount(2);
      await button(page, 'Revoke').last().click();
      await button(page.getByRole('dialog'), 'Revoke').click();
      await expect.poll(async () => (await program.request('GET', '/api/facilities')).status).toBe(401);

      await page.goto('/settings/users?edit=new');
      await field(page, 'Name').fill('Awa');
      await page.getByRole('checkbox', { name: 'Field officer' }).click();
      await button(page, 'Save user').click();
      await expect(page.getByRole('img', { name: 'Sign-in QR' })).toBeVisible();
      await button(page, 'Close').click();
      await button(page, /^Awa/).click();
      await button(page, 'Show a sign-in QR').click();
      await openLink(page, await scan(page.getByRole('img', { name: 'Sign-in QR' })));
      await expect(page.getByText('Awa').first()).toBeVisible();
    });

    test('an admin fits the app to the organization, then exports and erases a producer', async ({
      page,
      coop,
      server,
      signIn,
    }) => {
      const name = `Zéphirine ${size}`;
      await coop.addProducer('Yao');
      await signIn(['admin', 'ims_manager']);
      await page.goto('/settings/organization');
      await field(page, 'Regions').fill('Nawa\nGôh');
      await button(page, 'Save organization').click();
      await link(page, /^Seasons/).click();
      await button(page, 'Add season').click();
      for (const [label, text] of Object.entries({
        Name: 'Main crop',
        'First day': '2026-10-01',
        'Last day': '2027-03-31',
      }))
        await field(page, label).fill(text);
      await button(page, 'Save season').click();
      await expect(button(page, /^Main crop/)).toBeVisible();
      await page.goto(`/settings/commodities?edit=${coop.cocoa}`);
      await field(page, 'Grades').fill('Grade I\nGrade II');
      await button(page, 'Save commodity').click();
      await expect(page.getByRole('dialog')).toBeHidden();
      await page.goto('/purchases/new');
      await pick(page, 'Grade', 'Grade II');

      await page.goto('/settings/fields');
      await button(page, 'Add field').click();
      await field(page, 'Label').fill('Language');
      await page.getByRole('radio', { name: 'Choice' }).click();
      await field(page, 'Choices').fill('Baoulé\nDioula');
      await page.getByRole('checkbox', { name: /^Required/ }).click();
      await button(page, 'Save field').click();
      await expect(button(page, /^Language/)).toBeVisible();

      await page.goto('/producers/new');
      await page.getByRole('checkbox', { name: /consents/ }).click();
      await field(page, 'Name').fill(name);
      await field(page, 'Code').fill('Z-1');
      await pick(page, 'Region', 'Gôh');
      await button(page, 'Save producer').click();
      await expect(page.getByRole('alert')).toBeVisible();
      await pick(page, 'Language', 'Dioula');
      await button(page, 'Save producer').click();
      await expect(page.getByRole('heading', { name })).toBeVisible();
      await page.goto('/producers');
      await expect(page.getByText('2 producers')).toBeVisible();
      await button(page, 'Filter by Language').click();
      await button(page.getByRole('dialog'), 'Dioula').click();
      await expect(page.getByText('1 producer', { exact: true })).toBeVisible();
      await expectSynced(page);

      const { id } = (await coop.api.list('producers')).find(({ code }) => code === 'Z-1');
      const lot = await coop.buy(id, 50);
      await page.goto(`/producers/${id}`);
      await expect(page.getByText('Dioula')).toBeVisible();
      const download = page.waitForEvent('download');
      await button(page, 'Export their data').click();
      expect(JSON.parse(await readFile(await (await download).path(), 'utf8')).producer).toMatchObject({
        name,
        region: 'Gôh',
      });
      await button(page, 'Withdraw consent').click();
      await button(page, 'Go on anyway').click();
      await button(page, 'Erase for good').click();
      await expect(page.getByText('Withdrawn and erased')).toBeVisible();
      await expect.poll(() => tablesHolding(server, name)).toEqual([]);
      await expect(page.getByText(name)).toHaveCount(0);
      await expect(page.getByRole('heading', { name: 'Erased producer' })).toBeVisible();
      expect((await coop.lot(lot)).remaining).toBe(50);
      await page.goto(`/lots/${lot}`);
      await expect(link(page, /^Erased producer/)).toBeVisible();
      await expect(page.getByText(`#${id.slice(0, 8)}`)).toHaveCount(0);

      await page.goto('/settings/modules');
      await page.getByRole('checkbox', { name: /^Traceability/ }).click();
      await button(page, 'Save modules').click();
      await expect(link(page, /^Custom fields/)).toBeVisible();
      await expect(link(page, 'Lots')).toHaveCount(0);
      await expect.poll(async () => (await coop.api.request('GET', '/api/lots')).status).toBe(403);
    });
  });
}
