import { dayFromNow } from '../support/certification.ts';
import { change } from '../support/client.ts';
import { startWeakLink } from '../support/weak-link.ts';
import {
  act,
  button,
  DESKTOP,
  dialog,
  expect,
  expectSynced,
  field,
  goOffline,
  openLink,
  PHONE,
  test,
} from './fixtures.ts';

test.describe('on a desktop', () => {
  test.use(DESKTOP);

  test('an admin makes a section, moves members into it, and must say which sections a user gets', async ({
    page,
    coop,
    signIn,
  }) => {
    for (const name of ['Aya', 'Awa']) await coop.addProducer(name, undefined, { village: 'Oupoyo' });
    await coop.addProducer('Yao', undefined, { group: 'South' });
    await signIn(['admin']);
    await page.goto('/settings/sections?edit=new');
    await field(page, 'Name').fill('North');
    await button(page, 'Save section').click();
    await expect(page.getByText('2 members are in no section')).toBeVisible();
    await button(page, /^North/).click();
    await button(page, 'Move members here').click();
    await page.getByRole('searchbox').fill('oupoyo');
    await button(page, 'Choose all 2').click();
    await button(page, 'Move 2 members').click();
    await expect(page.getByText('2 members moved.')).toBeVisible();

    await page.goto('/settings/users?edit=new');
    await field(page, 'Name').fill('Officer');
    await page.getByRole('checkbox', { name: 'Field officer' }).click();
    await button(page, 'Save user').click();
    await expect(page.getByText('Choose their sections, or all of them.')).toBeVisible();
    await page.getByRole('radio', { name: 'Some sections' }).click();
    await page.getByRole('checkbox', { name: 'North' }).click();
    await button(page, 'Save user').click();
    await expect(dialog(page, 'Officer')).toBeVisible();
    const north = (await coop.api.list('sections')).find(({ name }) => name === 'North');
    await expect
      .poll(() => coop.api.list('users'))
      .toContainEqual(expect.objectContaining({ section_ids: [north.id] }));

    await page.goto('/producers');
    await button(page, 'Filter by Section').click();
    await button(dialog(page, 'Section'), 'North').click();
    await expect(page.getByText('2 producers')).toBeVisible();
  });
});

test.describe('on a phone', () => {
  test.use(PHONE);

  test("an officer buys offline from another section's member, and reads an earlier season online", async ({
    page,
    coop,
    server,
  }) => {
    const aya = await coop.addProducer('Aya Koné', 'compliant', { group: 'North' });
    const yao = await coop.addProducer('Yao Brou', 'compliant', { group: 'South' });
    const [old, updated_at] = [coop.purchase(aya, 50), `${dayFromNow(-1200)}T10:00:00Z`];
    const dried = coop.transform([[old.lot_id, 50]], [45]);
    await coop.api.push(
      change('purchase.record', old, { updated_at }),
      change('lot.transform', dried, { updated_at }),
      change('lot.dispatch', { lot_id: dried.outputs[0].lot_id, buyer: 'Exporter' }, { updated_at }),
    );
    const { section_id } = await coop.api.get(`/api/producers/${aya}`);
    await openLink(
      page,
      await server.linkFor(await server.addUser(coop.api, ['field_officer'], [coop.point], [section_id])),
    );

    await page.goto('/purchases');
    await expect(page.getByText('0 purchases')).toBeVisible();
    await page.goto(`/lots/${old.lot_id}`);
    await expect(page.getByText('Aya Koné').first()).toBeVisible();
    await page.getByText('Downstream').click();
    await expect(page.getByText('Lots of earlier seasons or other sections are missing')).toBeVisible();
    await page.goto(`/producers/${yao}`);
    await expect(page.getByText('It may belong to another section.')).toBeVisible();

    await page.goto('/purchases/new');
    await goOffline(page);
    await button(page, 'From another section').click();
    await field(page, 'Member code').fill('p-2');
    await field(page, 'Gross weight').fill('40');
    await field(page, 'Price per kg').fill('1800');
    await button(page, 'Save purchase').click();
    await expect(field(page, 'Name')).toBeFocused();
    await field(page, 'Name').fill('Brou Yao');
    await button(page, 'Save purchase').click();
    await expect(page.getByText('Purchase saved')).toBeVisible();
    await button(page, /^Receipt/).click();
    await expect(page.getByRole('dialog')).toContainText('Brou Yao');

    await page.context().setOffline(false);
    await expectSynced(page);
    expect((await coop.api.get(`/api/purchases?producer_id=${yao}`)).items).toMatchObject([
      { net_kg: 40, certified_share: 1 },
    ]);
    await page.goto('/lots');
    await page.getByText(/^Brou Yao/).click();
    await expect(page.getByText('Member of another section')).toBeVisible();
    await page.goto('/purchases');
    await act(page, 'Export');
    await expect(dialog(page, 'Export')).toContainText('leaves out what was closed before');

    await page.goto('/purchases/new');
    await button(page, 'From another section').click();
    await field(page, 'Member code').fill('p-22');
    await field(page, 'Name').fill('Brou Yao');
    await field(page, 'Gross weight').fill('30');
    await field(page, 'Price per kg').fill('1800');
    await button(page, 'Save purchase').click();
    await expect(page.getByText('No member has this code and name.')).toBeVisible();
  });

  test('a first visit gets through a link that is cut before the app has come', async ({ page, server }) => {
    // As much between two cuts as 50 kbit/s carries in 20 seconds, a quarter of the app's first script.
    using weak = await startWeakLink(server.url, { bitsPerSecond: 1_000_000, cutEveryMs: 1000 });
    await page.goto(weak.url, { waitUntil: 'commit' });
    await expect(field(page, 'Email')).toBeVisible({ timeout: 60_000 });
  });
});
