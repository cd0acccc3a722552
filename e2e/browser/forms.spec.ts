import { harvestForm, VILLAGES } from '../support/forms.ts';
import {
  act,
  button,
  DESKTOP,
  dialog,
  expect,
  expectSynced,
  field,
  goOffline,
  link,
  PHONE,
  pick,
  test,
} from './fixtures.ts';
import { give, publish, sign } from './forms.ts';

test.describe('on a phone', () => {
  test.use(PHONE);

  test('an XLSForm is imported, filled in offline across a restart, corrected and exported', async ({
    page,
    coop,
    signIn,
  }) => {
    await coop.addProducer('Aya Koné');
    await signIn(['admin']);
    await page.goto('/forms/import');
    await give(page, button(page, 'Choose a file'), 'harvest.xlsx', await harvestForm());
    await expect(page.getByText('Row 15, song')).toBeVisible();
    await give(page, button(page, 'Attach'), 'our villages.csv', VILLAGES);
    await expect(page.getByText('2 rows')).toBeVisible();
    await button(page, 'Import as a draft').click();
    await publish(page);

    await goOffline(page);
    await link(page, 'Fill in').click();
    await pick(page, 'Producer', 'Aya');
    await button(page, 'Begin').click();
    await button(page, 'Next').click();
    await expect(page.getByText('This needs an answer.')).toBeVisible();
    await page.getByRole('radio', { name: 'Touadji' }).click();
    await page.getByRole('radio', { name: 'Yes' }).click();
    await field(page, 'How many?').fill('70');
    await expect(page.getByText('Fewer than 50')).toBeVisible();
    await field(page, 'How many?').fill('7');
    await button(page, 'Next').click();
    for (const kg of ['40.5', '60']) {
      await button(page, 'Add: Harvest').click();
      await field(page, 'Kilograms').fill(kg);
    }
    await button(page, 'Next').click();
    await expect(page.getByText('In all 100.5 kg')).toBeVisible();

    await button(page, 'Map it').click();
    for (const point of ['6.1, -6.1', '6.1, -6.099', '6.101 -6.099']) {
      await field(page, 'Or type latitude and longitude').fill(point);
      await page.keyboard.press('Enter');
    }
    await button(page, 'Done').click();
    await sign(page);
    await expect(button(page, 'Open: Signature').getByRole('img')).toBeVisible();

    await page.goto('/forms');
    await link(page, /^Aya Koné/).click();
    await expect(page.getByText('3 points · 0.61 ha')).toBeVisible();
    await button(page, 'Save answers').click();
    await expect(link(page, 'Fill in another')).toBeVisible();
    await act(page, 'Correct answers');
    await field(page, 'How many?').fill('8');
    for (const step of ['Next', 'Next', 'Save answers']) await button(page, step).click();
    await field(page, 'Reason').fill('Forgot one');
    await button(dialog(page, 'Correct answers'), 'Correct answers').click();
    await expect(page.getByText(/^Corrected on/)).toBeVisible();

    await page.context().setOffline(false);
    await expectSynced(page);
    const [saved] = await coop.api.list('submissions');
    expect(saved).toMatchObject({
      answers_open: { workers: '8' },
      answers_commercial: { total: '100.5' },
      answers_personal: { village: 'v2' },
    });
    await expect
      .poll(
        async () =>
          (await fetch((await coop.api.get(`/api/photos/url?key=${saved.answers_personal.signed}`)).url))
            .status,
      )
      .toBe(200);

    await page.goto(`/forms/${saved.form_id}`);
    await expect(page.getByRole('group', { name: 'Touadji' })).toContainText('100%');
    await act(page, 'Export');
    const download = page.waitForEvent('download');
    await button(page, 'With names, for analysis').click();
    expect((await download).suggestedFilename()).toBe('Harvest survey.xlsx');
  });

  test('answers with a photo arrive from a phone whose clock is ahead, also once they were refused for their day', async ({
    page,
    coop,
    signIn,
  }) => {
    await coop.addProducer('Aya Koné');
    const items = [{ type: 'image', name: 'dryer', label: { '': 'The dryer' } }];
    const id = await coop.api.create('form', { name: 'Dryer', about: 'producer', definition: { items } });
    await coop.api.apply('form.publish', { id });
    await signIn(['field_officer']);
    const setAhead = (days: number) => page.clock.setSystemTime(Date.now() + days * 86_400_000);
    async function begin() {
      await page.goto(`/forms/fill?form=${id}`);
      await pick(page, 'Producer', 'Aya');
      await button(page, 'Begin').click();
      await expect(button(page, 'Add photo')).toBeVisible();
    }
    async function save() {
      await button(page, 'Save answers').click();
      await expect(page.getByText('The answers are saved.')).toBeVisible();
    }

    await setAhead(5);
    await begin();
    await save();
    await expectSynced(page);

    await begin();
    await setAhead(6);
    await page.reload();
    await give(page, button(page, 'Add photo'), 'dryer.png', await page.screenshot());
    await expect(button(page, 'Remove photo')).toBeVisible();
    await save();
    await page.goto('/sync');
    await button(page, 'Correct and send again').click();
    await save();
    await expectSynced(page);

    const saved = await coop.api.list('submissions');
    const key = saved.map(({ answers_personal }) => answers_personal.dryer).find(Boolean);
    expect(saved).toHaveLength(2);
    await expect
      .poll(async () => (await fetch((await coop.api.get(`/api/photos/url?key=${key}`)).url)).status)
      .toBe(200);
  });
});

test.describe('on a desktop', () => {
  test.use(DESKTOP);

  test('a form is built beside its preview, and unsaved work outlives a reload', async ({
    page,
    coop,
    signIn,
  }) => {
    await signIn(['admin']);
    await link(page, 'Forms').click();
    await button(page, 'New form').click();
    await button(page, 'An empty form').click();
    await button(page, 'Add a question').click();
    await button(page, 'One choice').click();
    await field(page, 'Question').fill('Is there a dryer?');
    await field(page, 'Choice 1').fill('Yes');
    await field(page, 'Choice 2').fill('No');
    await button(page, 'Add next').click();
    await button(page, 'Whole number').click();
    await field(page, 'Question').fill('How many trays?');
    await pick(page, 'Ask only when', 'Is there');

    const preview = page.getByRole('region', { name: 'Preview' });
    await expect(preview.getByText('How many trays?')).toBeHidden();
    await preview.getByRole('radio', { name: 'Yes' }).click();
    await expect(preview.getByText('How many trays?')).toBeVisible();

    await page.reload();
    await publish(page);
    await expectSynced(page);
    expect((await coop.api.list('forms'))[0].definition.items).toMatchObject([
      { name: 'is_there_a_dryer' },
      { name: 'how_many_trays', relevant: "${is_there_a_dryer} = 'yes'" },
    ]);
  });
});
