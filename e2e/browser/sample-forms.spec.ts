// Public field forms, which are not ours to keep in the project. They take minutes, so they run only when
// `SAMPLE_FORMS` names their folder.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Locator, Page } from '@playwright/test';
import {
  button,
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

const { SAMPLE_FORMS } = process.env;
test.skip(!SAMPLE_FORMS, 'SAMPLE_FORMS is not set');
test.use(PHONE);

/** The form is published without its lists, so these are made up from the columns that it names. */
const IPA_LISTS = [
  'enum_id,enum_name,district_id,team_id,team_name\n1,Enumerator,1,1,Team',
  'district_id,district,a_district_id,a_kg_id,child_kg_id_auto,child_kg_name_auto,hhid,hhid_comp\n1,North,1,1,1,School,1,Household',
];

const PREPARATIONS: Record<
  string,
  { atImport?: (page: Page) => Promise<void>; inBuilder?: (page: Page) => Promise<void> }
> = {
  'socio-economic': {},
  'liberia-household': {},
  'ipa-household': {
    async atImport(page) {
      for (const [index, list] of IPA_LISTS.entries()) {
        await give(page, button(page, 'Attach').first(), 'list.csv', list);
        await expect(button(page, 'Replace')).toHaveCount(index + 1);
      }
    },
  },
  // Its authors merged two lists, and left two questions naming the one that is gone.
  'rhomis-farm': {
    async inBuilder(page) {
      await button(page, /^There are no choices in the list livestock_list_name/).click();
      await button(page, /^Use other choices/).click();
      await dialog(page, 'Use other choices').getByRole('searchbox').fill('livestock_list');
      await button(dialog(page, 'Use other choices'), /livestock_list$/).click();
    },
  },
};

const UNANSWERED = [
  '[role=radiogroup]:not(:has([aria-checked=true]))',
  '[role=group]:has(> [role=checkbox]):not(:has([aria-checked=true]))',
  '[aria-label$=": Choose…"]',
  'input:not([type=search], [role=searchbox], [value]:not([value=""]))',
  'textarea:empty',
  // A form's own default can break its constraint.
  'input[aria-invalid=true]',
].join(', ');
const GUESSES = ['2', '20', '4', '50', '1', '0123456789', '-999'];

/** Tries one answer after another, until the form has no complaint. */
async function answer(page: Page, control: Locator, timesAsked: number) {
  const element = (await control.elementHandle())!;
  const isAllowed = async () => (await page.getByRole('alert').count()) === 0;
  const choices = await element.$$('[role=radio], [role=checkbox]');
  // The first choice mostly leads deeper into the form. Another ends a repeat that asks for more.
  if (timesAsked > 1) choices.push(choices.shift()!);
  for (const choice of choices.filter(Boolean)) {
    await choice.click();
    if (await isAllowed()) return;
  }
  if (await element.evaluate((it) => !it.matches('input, textarea'))) {
    await element.click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /^(?!Close$|None$)/ })
      .first()
      .click();
    return expect(page.getByRole('dialog')).toBeHidden();
  }
  for (const guess of (await element.getAttribute('type')) === 'date'
    ? ['2024-03-01']
    : (await element.getAttribute('placeholder')) === '14:30'
      ? ['0930']
      : GUESSES) {
    await element.fill(guess);
    await element.evaluate((it: HTMLElement) => it.blur());
    if (await isAllowed()) return;
  }
}

async function answerChapter(page: Page) {
  const [asked, added] = [new Map<string | null, number>(), new Set<string>()];
  const [control, add] = [page.locator(UNANSWERED).first(), button(page, /^Add(:| an entry)/).first()];
  for (;;) {
    if (await control.isVisible()) {
      const label = await control.getAttribute('aria-label');
      asked.set(label, (asked.get(label) ?? 0) + 1);
      expect(asked.get(label), `${label} keeps coming back`).toBeLessThan(40);
      await answer(page, control, asked.get(label)!);
    } else if (await button(page, 'Sign').first().isVisible()) await sign(page);
    else if (await button(page, 'Record position').first().isVisible()) {
      await button(page, 'Record position').first().click();
      await field(page, 'Or type latitude and longitude').fill('6.1, -6.1');
      await button(page, 'Done').click();
    } else if (await button(page, 'Next entry').first().isVisible())
      await button(page, 'Next entry').first().click();
    else if ((await add.isVisible()) && !added.has(await add.innerText())) {
      added.add(await add.innerText());
      await add.click();
    } else return;
  }
}

for (const [name, { atImport, inBuilder }] of Object.entries(PREPARATIONS))
  test(`${name} is imported, and filled in offline to its end`, async ({ page, coop, signIn }) => {
    test.setTimeout(400_000);
    await coop.addProducer('Aya Koné');
    await signIn(['admin']);
    await page.goto('/forms/import');
    await give(
      page,
      button(page, 'Choose a file'),
      `${name}.xlsx`,
      readFileSync(join(SAMPLE_FORMS!, `${name}.xlsx`)),
    );
    await atImport?.(page);
    await button(page, 'Import as a draft').click();
    await inBuilder?.(page);
    await publish(page);

    await goOffline(page);
    await link(page, 'Fill in').click();
    await pick(page, 'Producer', 'Aya');
    await button(page, 'Begin').click();
    for (let number = 1; ; number++) {
      await expect(page.getByText(new RegExp(`^Chapter ${number} of`))).toBeVisible();
      await answerChapter(page);
      if (await button(page, 'Save answers').isVisible()) break;
      await button(page, 'Next').click();
    }
    await button(page, 'Save answers').click();
    await expect(link(page, 'Fill in another')).toBeVisible();

    await page.context().setOffline(false);
    await expectSynced(page);
    const [saved] = await coop.api.list('submissions');
    expect(Object.keys(saved.answers_personal).length).toBeGreaterThan(5);
  });
