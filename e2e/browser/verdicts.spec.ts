import { dayFromNow, grant, publishStandard } from '../support/certification.ts';
import { newId } from '../support/client.ts';
import { farm, makePartners, sell, SQUARE } from '../support/cooperative.ts';
import { button, expect, expectSynced, field, goOffline, link, pick, SIZES, test } from './fixtures.ts';

for (const [size, device] of Object.entries(SIZES)) {
  test.describe(`on a ${size}`, () => {
    test.use(device);

    test('an officer who loaded a suspended producer’s goods offline is told, and reads why in kilograms', async ({
      page,
      signIn,
      coop,
    }) => {
      await publishStandard(coop.api);
      const [aya, yao] = [
        await coop.addProducer('Aya', 'compliant'),
        await coop.addProducer('Yao', 'compliant'),
      ];
      await coop.buy(aya, 400);
      await signIn(['field_officer'], { facilities: [coop.point] });
      await goOffline(page);
      await coop.api.apply('producer.set_status', {
        producer_id: yao,
        status: 'suspended',
        reason: 'Sprayed',
      });
      await page.goto(`/purchases/new?producer=${yao}`);
      await field(page, 'Gross weight').fill('500');
      await field(page, 'Price per kg').fill('1800');
      await button(page, 'Save purchase').click();
      await expect(page.getByText('Purchase saved')).toBeVisible();
      await page.goto('/lots/close-day');
      await button(page, 'Make 1 load').click();
      await expect(page.getByText('The day is closed')).toBeVisible();
      await page.context().setOffline(false);
      await expectSynced(page);

      await page.goto('/');
      await expect(page.getByText('The certification of 1 lot has changed')).toBeVisible();
      await link(page, 'See which').click();
      await link(page, /900\skg/)
        .first()
        .click();
      await expect(
        page.getByText(/^Was: Fair Canopy\. Now: Not certified\. Print its label again/),
      ).toBeVisible();
      await expect(page.getByText(/^0\skg of 900\skg may be sold as certified/)).toBeVisible();
      await expect(button(page, /^Certified/)).toContainText(/400\skg/);
      await button(page, /^The producer was suspended.*500\skg/).scrollIntoViewIfNeeded();
      await button(page, /^The producer was suspended.*500\skg/).click();
      await expect(page.getByRole('dialog')).toContainText(/Yao.*500\skg/s);
      await page.keyboard.press('Escape');
      await button(page, 'I have seen to it').click();
      await expect(page.getByText('Its certification has changed')).toBeHidden();
    });

    test('the purchase form warns of an open finding and of a wrong clock', async ({
      page,
      signIn,
      coop,
      server,
    }) => {
      const [standard, auditor] = [
        await publishStandard(coop.api),
        await server.createOrg({ type: 'auditor' }),
      ];
      const producer_id = await coop.addProducer('Aya');
      await standard.inspect(coop, producer_id, 'yes yes yes', 'certified');
      await grant(coop.api, auditor, 'audit');
      await auditor.apply('finding.record', {
        id: newId(),
        producer_id,
        severity: 'major',
        text: 'No records',
      });
      await signIn(['field_officer']);
      await page.clock.setSystemTime(Date.now() - 365 * 86_400_000);
      await page.goto(`/purchases/new?producer=${producer_id}`);
      await expect(page.getByText('Not certified while a major finding is open')).toBeVisible();
      await expect(page.getByText('This device’s clock is wrong')).toBeVisible();
      await expect(page.getByText('Certified', { exact: true })).toBeHidden();
    });

    test('a recall is told of goods that are in a process, sold on, arriving or waiting for a load', async ({
      page,
      signIn,
      coop,
      server,
    }) => {
      const seller = await server.cooperative({ name: 'Kavali' });
      await makePartners(seller.api, coop.api);
      const aya = await seller.addProducer('Aya');
      const [inside, sold] = [
        await sell(seller, coop, await seller.buy(aya, 100)),
        await sell(seller, coop, await seller.buy(aya, 250)),
      ];
      const process_type_id = await coop.api.create('process_type', {
        name: 'Roasting',
        min_yield: 0,
        max_yield: 100,
      });
      await coop.api.apply('process.open', {
        id: newId(),
        process_type_id,
        facility_id: coop.point,
        inputs: [{ lot_id: inside, qty: 100 }],
      });
      await coop.api.apply('lot.dispatch', { lot_id: sold, buyer: 'Harbour Sweets' });
      const recall = (producer_id: string) => ({
        id: newId(),
        producer_id,
        reason: 'Residue',
        notice: 'Do not use.',
      });
      await seller.api.apply('recall.issue', recall(aya));

      await signIn(['facility_operator', 'ims_manager']);
      await link(page, 'Open the recall').click();
      await expect(link(page, /^Harbour Sweets.*250\skg/)).toBeVisible();
      await link(page, /^Roasting/)
        .last()
        .click();
      await expect(page.getByText('On hold under a recall').last()).toBeVisible();
      await expect(button(page, 'Add inputs')).toBeHidden();

      const [yao, ama] = [await seller.addProducer('Yao'), await coop.addProducer('Ama')];
      const coming = await seller.buy(yao, 40);
      await seller.api.apply('lot.dispatch', { lot_id: coming, to_org_id: coop.api.orgId });
      await seller.api.apply('recall.issue', recall(yao));
      await coop.buy(ama, 30);
      await coop.api.apply('recall.issue', recall(ama));
      await expectSynced(page);
      await page.goto('/lots/close-day');
      await pick(page, 'Facility', 'Village scale');
      await expect(page.getByText(/^1 purchase of 30\skg stays here/)).toBeVisible();
      await page.goto('/lots/receive');
      await pick(page, 'Receiving at', 'Warehouse X');
      await field(page, 'Lot code').fill((await seller.lot(coming)).code);
      await expect(page.getByText('On hold under a recall')).toBeVisible();
      await button(page, 'Receive').click();
      await expect(page.getByText(/is received\.$/)).toBeVisible();
      await expect(page.getByText('On hold under a recall')).toBeVisible();
    });

    test('a manager is told of a newer visit, asked why a plot goes, and can withdraw and restore a claim', async ({
      page,
      signIn,
      coop,
    }) => {
      const standard = await publishStandard(coop.api);
      const { producer_id, plot_id, lot_id } = await farm(coop, 'Aya', SQUARE);
      await standard.inspect(coop, producer_id, 'yes yes yes', 'compliant', dayFromNow(-1));
      const older = await standard.inspect(coop, producer_id, 'yes no yes', undefined, dayFromNow(-16));
      await signIn(['ims_manager']);
      await page.goto(`/inspections/${older}`);
      await expect(page.getByText(/^There is a newer visit/)).toBeVisible();
      await page.getByText(/^There is a newer visit/).scrollIntoViewIfNeeded();

      await page.goto(`/plots/${plot_id}`);
      await button(page, 'Archive').click();
      await page.getByRole('radio', { name: 'It was mapped by mistake' }).click();
      await button(page.getByRole('dialog'), 'Archive').click();
      await expect(page.getByText(/^Archived on/)).toBeVisible();

      await page.goto(`/lots/${lot_id}?view=claim`);
      for (const [action, kg] of [
        ['Withdraw certification', 0],
        ['Restore certification', 100],
      ] as const) {
        await button(page, action).click();
        await field(page, 'Reason').fill('Checked the book');
        await button(page.getByRole('dialog'), action).click();
        await expect(page.getByText(new RegExp(`^${kg}\\skg of 100\\skg may be sold`))).toBeVisible();
      }
      await expectSynced(page);
      expect((await coop.api.get(`/api/plots/${plot_id}`)).mistake).toBe(true);
      await page.goto(`/producers/${producer_id}`);
    });
  });
}
