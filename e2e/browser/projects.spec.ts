import type { Page } from '@playwright/test';
import {
  button,
  DESKTOP,
  expect,
  expectSynced,
  field,
  goOffline,
  link,
  PHONE,
  pick,
  test,
} from './fixtures.ts';

const YEAR = { start: '2020-01-01', end: '2020-12-31' };

test.describe('on phones', () => {
  test.use(PHONE);

  test('a training recorded offline on two devices counts each producer once', async ({
    page,
    browser,
    baseURL,
    coop,
    signIn,
  }) => {
    await coop.addProducer('Aya', undefined, { gender: 'female' });
    for (const name of ['Yao', 'Brou']) await coop.addProducer(name, undefined, { gender: 'male' });
    const project_id = await coop.api.create('project', { name: 'Shade', ...YEAR });
    const other = await browser.newPage({ ...PHONE, baseURL });
    await Promise.all([signIn(['field_officer']), signIn(['ims_manager'], { page: other })]);
    const assignee_id = (await coop.api.list('users')).find(({ name }) => name === 'field_officer').id;
    const id = await coop.api.create('activity', {
      project_id,
      assignee_id,
      title: 'Pruning',
      tally: 'producers',
      target: 10,
      ...YEAR,
    });

    async function record(phone: Page, names: string[]) {
      await expectSynced(phone);
      await phone.goto(`/projects/activities/${id}`);
      await goOffline(phone);
      for (const name of names) {
        await pick(phone, 'Without a card', name);
        await expect(phone.getByText(`${name} is recorded.`)).toBeVisible();
      }
      await expect(phone.getByText('2 of 10 producers')).toBeVisible();
    }
    await Promise.all([record(page, ['Aya', 'Yao']), record(other, ['Yao', 'Brou'])]);
    for (const phone of [other, page]) {
      await phone.context().setOffline(false);
      await expectSynced(phone);
    }
    await other.close();
    await page.goto('/');
    await link(page, /^Pruning/).click();
    await expect(page.getByText('3 of 10 producers', { exact: true })).toBeVisible();
    await expect(page.getByText('2 (66.7%)')).toBeVisible();
  });

  test('the plan is edited one month at a time', async ({ page, coop, signIn }) => {
    const project_id = await coop.api.create('project', { name: 'Shade', ...YEAR });
    await coop.api.create('resource', {
      project_id,
      kind: 'budget',
      name: 'Fuel',
      month: '2020-02',
      planned: 100,
    });
    await signIn(['project_manager']);
    await page.goto(`/projects/${project_id}?view=plan`);
    await button(page, 'Later').click();
    await expect(field(page, 'Fuel, Planned')).toHaveValue('100');
    await field(page, 'Fuel, Actual').fill('130');
    await field(page, 'Fuel, Actual').blur();
    await expect(page.getByText('+30')).toBeVisible();
    await page.goto('/projects/resources');
    await expect(link(page, /^Fuel/)).toContainText('+30');
  });
});

test.describe('on a desktop', () => {
  test.use(DESKTOP);

  test('a manager plans a project in the grid, and prints its report', async ({ page, signIn }) => {
    await signIn(['project_manager']);
    await link(page, 'Projects').click();
    await button(page, 'Add project').first().click();
    for (const [label, text] of Object.entries({ Name: 'Shade', Start: YEAR.start, End: YEAR.end }))
      await field(page, label).fill(text);
    await button(page, 'Save project').click();
    await button(page, 'Add activity').click();
    await field(page, 'Title').fill('Pruning');
    await field(page, 'Target').fill('40');
    await button(page, 'Save activity').click();
    await expect(link(page, /^Pruning/)).toContainText('0 of 40 producers');

    await page.getByRole('tab', { name: 'Resource plan' }).click();
    for (const name of ['Fuel', 'Seed']) {
      await button(page, 'Add line').click();
      await field(page, 'Name').fill(name);
      await field(page, 'Total to spread').fill('12001');
      await button(page, 'Save line').click();
      await expect(field(page, `${name}, Jan 2020`)).toHaveValue('1,001');
    }
    await field(page, 'Fuel, Jan 2020').click();
    await page.keyboard.press('ArrowDown', { delay: 100 });
    await page.keyboard.type('7');
    await page.keyboard.press('Enter');
    await expect(field(page, 'Seed, Jan 2020')).toHaveValue('7');

    await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await page.evaluate(() => navigator.clipboard.writeText('2 500 XOF\t\r\n30\t40\r\n'));
    await field(page, 'Fuel, Feb 2020').click();
    await page.keyboard.press('Control+V');
    await expect(field(page, 'Seed, Mar 2020')).toHaveValue('40');
    await expect(page.getByRole('row', { name: /^Budget, FCFA/ })).toContainText('21,578');

    await button(page, 'Print report').click();
    await expect(
      page.frameLocator('iframe').getByRole('row', { name: /^Total/, includeHidden: true }),
    ).toContainText('21,578');
  });
});
