import type { Page } from '@playwright/test';
import { dayFromNow, publishStandard } from '../support/certification.ts';
import { newId } from '../support/client.ts';
import { farm, SQUARE } from '../support/cooperative.ts';
import {
  act,
  button,
  dialog,
  expect,
  expectSynced,
  explain,
  field,
  goOffline,
  pick,
  SIZES,
  test,
} from './fixtures.ts';

/** A field selects its text a moment after it gets the focus, which no person outruns. */
async function typeKeys(page: Page, label: string, keys: string) {
  await field(page, label).focus();
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
  await page.keyboard.type(keys);
}

for (const [size, device] of Object.entries(SIZES)) {
  test.describe(`on a ${size}`, () => {
    test.use(device);

    test('the purchase form saves what was meant', async ({ page, signIn, coop }) => {
      const { api, cocoa: commodity_id } = coop;
      await api.apply('commodity.update', {
        id: commodity_id,
        base_version: 1,
        grades: ['Grade 1', 'Grade 2'],
      });
      await api.create('commodity', { name: 'Coffee', unit: 'kg' });
      await api.create('price', {
        commodity_id,
        grade: 'Grade 1',
        valid_from: '2020-01-01',
        currency: 'XOF',
        price_per_kg: '1500',
      });
      await signIn(['field_officer'], { facilities: [coop.point] });
      await page.goto('/purchases/new');
      await typeKeys(page, 'Net weight', '62');
      await typeKeys(page, 'Gross weight', '62.8');
      await expect(field(page, 'Net weight')).toHaveValue('62');

      await pick(page, 'Commodity', 'Cocoa');
      for (const [grade, price] of [
        ['Grade 1', '1500'],
        ['Grade 2', ''],
        ['Grade 1', '1500'],
      ]) {
        await pick(page, 'Grade', grade);
        await expect(field(page, 'Price per kg')).toHaveValue(price);
      }

      await act(page, 'Add producer');
      await button(page, 'Back').click();
      await act(page, 'Add producer');
      await page.getByRole('checkbox', { name: /consents/ }).click();
      await field(page, 'Name').fill('Aya Koné');
      await field(page, 'Code').fill('P-9');
      await button(page, 'Save producer').click();
      await expect(button(page, /^Producer: Aya Koné/)).toBeVisible();
      await expect(field(page, 'Gross weight')).toHaveValue('62.8');

      await field(page, 'Price per kg').fill('15000');
      await button(page, 'Save purchase').click();
      await expect(dialog(page, /15,000/)).toContainText(/The listed price is .*1,500/);
      await button(page, 'Check again').click();
      await field(page, 'Price per kg').fill('1500');
      const { x, y } = (await button(page, 'Save purchase').boundingBox())!;
      await button(page, 'Save purchase').click();
      await expect(page.getByText('Purchase saved')).toBeVisible();
      await page.mouse.click(x + 20, y + 20);
      await button(page, 'Next purchase').click();

      await expect(field(page, 'Gross weight')).toHaveValue('');
      await expect(button(page, /^Grade: Grade 1/)).toBeVisible();
      await pick(page, 'Commodity', 'Coffee');
      await expect(field(page, 'Grade')).toHaveValue('');
      await expect(field(page, 'Price per kg')).toHaveValue('');
      await expectSynced(page);
      expect(await api.list('purchases')).toMatchObject([
        { gross_kg: 62.8, net_kg: 62, price_per_kg: '1500' },
      ]);
    });

    test('a manager corrects a purchase, and voids one that was entered twice', async ({
      page,
      signIn,
      coop,
    }) => {
      const aya = await coop.addProducer('Aya', 'compliant');
      const [real, twice] = [await coop.buy(aya, 50), await coop.buy(aya, 50)];
      await signIn(['ims_manager']);
      await page.goto(`/lots/${real}`);
      await button(page, 'Correct').click();
      await field(page, 'Receipt number').fill('r-7');
      await field(page, 'Net weight').fill('49');
      await explain(page, 'Correct the purchase', 'Save correction');
      await expect(page.getByText('Net weight 50 → 49 · Receipt number — → R-7')).toBeVisible();

      await page.goto(`/lots/${twice}`);
      await button(page, 'Void').click();
      await explain(page, 'Void the purchase');
      await expect(page.getByText('This purchase was voided, and counts for nothing.')).toBeVisible();
      await page.goto('/purchases');
      await expect(page.getByText('1 purchase', { exact: true })).toBeVisible();
      await page.goto('/lots');
      await expect(page.getByRole('group', { name: 'Totals' })).toContainText(/Came in\s*49\skg/);
      await expectSynced(page);
      expect(await coop.api.list('accounts')).toMatchObject([{ owed: '88200' }]);
    });

    test('a slipped decimal point at the scale is questioned and corrected, and a write-off is undone', async ({
      page,
      signIn,
      coop,
    }) => {
      const lot_id = await coop.buy(await coop.addProducer('Aya'), 125);
      await coop.api.apply('lot.transfer', { lot_id, to_facility: coop.warehouseX });
      await signIn(['facility_operator']);
      await page.goto(`/lots/receive?lot=${lot_id}`);
      await field(page, 'Weight on the scale').fill('12.4');
      await button(page, 'Receive').click();
      await expect(dialog(page, /12.4/)).toContainText(/112.6\skg would be written off/);
      await button(page, 'Yes, save it').click();
      await expect(page.getByText(/is received/)).toBeVisible();

      await page.goto(`/lots/${lot_id}`);
      async function adjust(option: RegExp) {
        await button(page, /^Adjust/).click();
        await button(page, option).click();
      }
      await adjust(/^Correct the received weight/);
      await field(page, 'Weight on the scale').fill('124');
      await explain(page, 'Correct the received weight', 'Save correction');
      await adjust(/^Write off a loss/);
      await field(page, 'Quantity lost').fill('100');
      await field(page, 'Reason').fill('Mould');
      await button(page, 'Write off').click();
      await button(page, 'Yes, save it').click();
      await adjust(/^Undo the write-off/);
      await explain(page, 'Undo the write-off');
      await page.getByRole('tab', { name: 'History' }).click();
      await page.getByText('Write-off undone').scrollIntoViewIfNeeded();
      await expectSynced(page);
      expect((await coop.lot(lot_id)).remaining).toBe(124);
    });

    test('one person registered twice is warned of, listed and merged', async ({ page, signIn, coop }) => {
      const { producer_id: aya } = await farm(coop, 'Aya Koné', SQUARE);
      const { producer_id: twin } = await farm(coop, 'Mme Kone', SQUARE);
      await signIn(['ims_manager']);
      await page.goto('/producers/new');
      await page.getByRole('checkbox', { name: /consents/ }).click();
      await field(page, 'Name').fill('kone aya');
      await field(page, 'Code').fill('P-9');
      await field(page, 'Village').fill('touadji');
      await button(page, 'Save producer').click();
      await expect(dialog(page, 'Is this another person?')).toContainText('Aya Koné (P-1)');
      await button(page, 'Check again').click();
      await act(page, 'Use P-1');
      await expect(page).toHaveURL(new RegExp(aya));

      await page.goto('/producers');
      await act(page, 'Duplicates');
      await button(page, /Same plot/).click();
      await button(page, 'Not the same person').click();
      await expect(page.getByText('No likely duplicates')).toBeVisible();
      await page.getByRole('checkbox', { name: /not the same person/ }).click();
      await button(page, /Not the same person.*Same plot/).click();
      await explain(page, 'Merge two records', 'Merge');
      await expect(page.getByText('No likely duplicates')).toBeVisible();
      await page.goto(`/producers/${twin}`);
      await expect(page.getByText(/^Merged with Mme Kone/)).toBeVisible();
      await page.goto('/purchases/new');
      await button(page, /^Producer:/).click();
      await page.getByRole('searchbox').last().fill('P-2');
      await button(page, /^Aya Koné/).click();
      await expectSynced(page);
      expect(await coop.api.list('accounts')).toContainEqual(
        expect.objectContaining({ producer_id: aya, owed: '360000' }),
      );
    });

    test('an officer is told that a code got a suffix', async ({ page, signIn, coop }) => {
      await signIn(['field_officer']);
      await goOffline(page);
      await coop.addProducer('Aya');
      await page.goto('/producers/new');
      await page.getByRole('checkbox', { name: /consents/ }).click();
      await field(page, 'Name').fill('Yao');
      await field(page, 'Code').fill('p-1');
      await button(page, 'Save producer').click();
      await expect(page.getByText('Producer saved.')).toBeVisible();
      await page.context().setOffline(false);
      await expectSynced(page);
      await page.goto('/');
      await expect(page.getByText('Yao has the code p-1-2')).toBeVisible();
      await button(page, 'Keep this code').click();
      await expect(page.getByText('Yao has the code p-1-2')).toBeHidden();
    });

    test("an archived project's training stays on the producer's page, and archived records come back", async ({
      page,
      signIn,
      coop,
    }) => {
      const { api } = coop;
      const period = { start: dayFromNow(-9), end: dayFromNow(9) };
      const project_id = await api.create('project', { name: 'Shade', ...period });
      const activity_id = await api.create('activity', { project_id, title: 'Pruning day', ...period });
      const line = { project_id, kind: 'budget', name: 'Fuel' };
      await api.apply('plan_line.set', {
        ...line,
        cells: ['2027-01', '2027-02'].map((month) => ({ month, planned: 5 })),
      });
      await api.apply('plan_line.remove', line);
      const producer_id = await coop.addProducer('Aya');
      await api.apply('attendance.record', { activity_id, producer_id });
      await api.apply('project.archive', { id: project_id });
      await api.apply('facility.archive', { id: coop.warehouseY });
      await signIn(['admin', 'project_manager']);
      await page.goto(`/producers/${producer_id}`);
      await expect(page.getByText('Pruning day')).toBeVisible();

      for (const [list, way] of [
        ['/projects', 'Archived'],
        ['/settings/facilities', 'Archived'],
        [`/projects/${project_id}?view=plan`, 'Removed lines'],
      ]) {
        await page.goto(list);
        await act(page, way);
        await button(page, 'Restore').click();
        await expect(page.getByText('Nothing is archived')).toBeVisible();
      }
      for (const kind of [
        'plots',
        'users',
        'prices',
        'certificates',
        'requirements',
        'statements',
        'activities',
        'products',
        'process_types',
      ]) {
        await page.goto(`/archived/${kind}`);
        await expect(page.getByText('Nothing is archived')).toBeVisible();
      }
      await expectSynced(page);
      expect([(await api.list('projects')).length, (await api.list('resources')).length]).toEqual([1, 2]);
    });

    test('a corrective action is edited and cancelled, and exceptions are resolved together', async ({
      page,
      signIn,
      coop,
    }) => {
      const { api } = coop;
      const producer_id = await coop.addProducer('Aya');
      const inspection_id = await (
        await publishStandard(api)
      ).inspect(coop, producer_id, 'yes no yes', 'compliant');
      await api.apply('corrective_action.add', {
        id: newId(),
        inspection_id,
        text: 'Pay',
        due: dayFromNow(9),
      });
      await api.apply('estimate.set', { producer_id, commodity_id: coop.cocoa, kg: 1 });
      for (const kg of [10, 20]) await coop.buy(producer_id, kg);
      await signIn(['ims_manager']);
      await page.goto(`/inspections/${inspection_id}`);
      await button(page, 'Edit').click();
      await field(page, 'What must be done').fill('Pay the workers');
      await button(page, 'Save').click();
      await button(page, 'Cancel the action').click();
      await explain(page, 'Cancel the action');

      await page.goto('/exceptions');
      await act(page, 'Resolve all listed');
      await field(page, 'What was done').fill('Seen');
      await button(dialog(page, 'Resolve 2 exceptions'), 'Resolve').click();
      await expect(dialog(page, 'Resolve 2 exceptions')).toBeHidden();
      await expectSynced(page);
      expect(await api.list('exceptions')).toMatchObject([{ resolution: 'Seen' }, { resolution: 'Seen' }]);
      expect(await api.list('corrective_actions')).toMatchObject([
        { text: 'Pay the workers', state: 'cancelled' },
      ]);
    });
  });
}
