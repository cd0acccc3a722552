import type { Page } from '@playwright/test';
import { publishStandard } from '../support/certification.ts';
import { SQUARE } from '../support/cooperative.ts';
import {
  button,
  DESKTOP,
  expect,
  expectSynced,
  field,
  goOffline,
  link,
  openLink,
  PHONE,
  pick,
  test,
} from './fixtures.ts';

test.use(DESKTOP);

const answer = (page: Page, code: string, name: string) =>
  page
    .getByRole('radiogroup', { name: `Answer to ${code}` })
    .getByRole('radio', { name, exact: true })
    .click();

test('a planned visit serves two standards offline, and asks what they share once', async ({
  page,
  browser,
  server,
  coop,
  signIn,
}) => {
  test.slow();
  await publishStandard(coop.api, {}, ['No child labour', 'Shade trees']);
  const standard_id = await coop.api.create('standard', { name: 'Fair Work', version: '1' });
  await coop.api.create('requirement', {
    standard_id,
    code: 'W1',
    text: 'No child labour',
    chapter: 'Labour',
  });
  const producer_id = await coop.addProducer('Aya Koné');
  await coop.api.create('plot', { producer_id, commodity_id: coop.cocoa, geometry: SQUARE });
  const user = await server.addUser(coop.api, ['field_officer']);
  await signIn(['admin', 'ims_manager']);

  await page.goto(`/standards/${standard_id}`);
  await button(page, 'Add requirement').click();
  await field(page, 'Code').fill('W2');
  await field(page, 'Requirement').fill('Each worker has a contract');
  for (const label of ['How many permanent workers?', 'How many contracts?']) {
    await button(page, 'Add a supporting question').click();
    await field(page, 'Question').last().fill(label);
  }
  await field(page, 'Applies when').fill('${q1} > 0');
  await field(page, 'Met when').fill('${q2} >= ${q3}');
  await button(page, 'Save requirement').click();
  await expect(page.getByText('W2: No question is named q3.')).toBeVisible();
  await button(page, 'Edit W2').click();
  await field(page, 'Met when').fill('${q2} >= ${q1}');
  await button(page, 'Save requirement').click();
  await button(page, 'Publish').click();
  await button(page.getByRole('dialog'), 'Publish').click();
  await expect(button(page, 'New version')).toBeVisible();

  await page.goto('/rounds');
  await button(page, 'New round').click();
  await field(page, 'Name').fill('Main crop');
  for (const name of ['Fair Canopy', 'Fair Work']) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Save round').click();
  await button(page, 'Plan visits').click();
  await page.getByRole('radio', { name: 'Those at risk' }).click();
  await page.getByRole('checkbox', { name: /field_officer/ }).click();
  await button(page, 'Plan 1 visit').click();
  await expect(page.getByText('0 of 1 done').filter({ visible: true })).toBeVisible();
  const round = page.url();
  await expectSynced(page);

  const officer = await browser.newPage({
    ...PHONE,
    baseURL: server.url,
    permissions: ['geolocation'],
    geolocation: { latitude: 6.1, longitude: 1.02 },
  });
  await openLink(officer, await server.linkFor(user));
  await goOffline(officer);
  await officer.goto('/');
  await link(officer, /^My visits/).click();
  await button(officer, /^Aya Koné/).click();
  await answer(officer, 'R1 · W1', 'Yes');
  await answer(officer, 'R2', 'Yes');
  await button(officer, 'Next').click();
  await expect(officer.getByText('Chapter 2 of 2')).toBeVisible();
  await expect(field(officer, 'How many contracts?')).toBeHidden();
  await field(officer, 'How many permanent workers?').fill('3');
  await field(officer, 'How many contracts?').fill('2');
  await expect(officer.getByText('Follows from the answers given')).toBeVisible();
  await button(officer, 'Next').click();
  await expect(officer.getByText(/^Recorded 289.9.km away/)).toBeVisible();
  await button(officer, 'Sign').first().click();
  const pad = (await officer
    .getByRole('dialog')
    .getByLabel('Signature', { exact: true })
    .last()
    .boundingBox())!;
  await officer.mouse.move(pad.x + 30, pad.y + 40);
  await officer.mouse.down();
  await officer.mouse.move(pad.x + 160, pad.y + 90, { steps: 8 });
  await officer.mouse.up();
  await button(officer.getByRole('dialog'), 'Keep signature').click();
  await expect(button(officer, 'Sign again')).toBeVisible();
  await button(officer, 'Submit for review').click();
  await link(officer, /^Fair Work.*50%/).click();
  await expect(officer.getByText('How many contracts? 2')).toBeVisible();
  await officer.context().setOffline(false);
  await expectSynced(officer);
  await officer.close();

  await expectSynced(page);
  await page.goto(round);
  await expect(page.getByText('1 of 1 done').filter({ visible: true })).toBeVisible();
  await expect(page.getByText('Far away')).toBeVisible();
  const { id } = (await coop.api.list('inspections')).find((each) => each.standard_id === standard_id);
  await page.goto(`/inspections/${id}`);
  await button(page, 'Print report').click();
  const report = page.frameLocator('iframe[name=print]');
  await expect(report.locator('.answers')).toContainText(/W2.*How many permanent workers\? 3.*No/s);
  await expect(report.locator('.signatures img')).toHaveCount(1);
});

test("a manager reads each standard apart, inspects a site, and answers a buyer's code", async ({
  page,
  server,
  coop,
  signIn,
}) => {
  const [fair, organic] = [
    await publishStandard(coop.api),
    await publishStandard(coop.api, { name: 'Organic' }),
  ];
  await fair.inspect(coop, await coop.addProducer('Aya Koné'), 'yes yes yes', 'certified');
  const buyer = await server.createOrg({ type: 'trader', name: 'Lagune' });
  const code = await publishStandard(buyer, { name: 'Supplier code', inspects: 'sites' }, [
    'Exits are clear',
  ]);
  await buyer.apply('partner.add', { org_id: coop.api.orgId });
  await coop.api.apply('partner.add', { org_id: buyer.orgId });
  const request = { supplier_org_id: coop.api.orgId, standard_id: code.id, due: '2199-01-01' };
  const { id } = await buyer.apply('assessment.request', { id: crypto.randomUUID(), ...request });
  await signIn(['ims_manager']);

  await page.goto('/compliance');
  await expect(link(page, /^Certified/)).toContainText('1');
  await page.getByRole('tab', { name: 'Organic' }).click();
  await expect(link(page, /^Certified/)).toContainText('0');
  await link(page, /^Registered/).click();
  await expect(page.getByText('1 producer', { exact: true })).toBeVisible();
  await page.goBack();
  await link(page, /^Inspections due/).click();
  await button(page, /^Aya Koné/).click();
  await expect(page).toHaveURL(new RegExp(`standard=${organic.id}`));

  await page.goto(`/sites/${coop.warehouseX}`);
  await link(page, 'Inspect').click();
  await page.getByRole('checkbox', { name: /^Organic/ }).click();
  await button(page, 'Start inspection').click();
  for (const requirement of ['R1', 'R2', 'R3']) await answer(page, requirement, 'Yes');
  await button(page, 'Next').click();
  await button(page, 'Submit for review').click();
  await page.getByRole('radio', { name: 'Compliant' }).click();
  await button(page, 'Approve').click();
  await link(page, 'Open site').click();
  await expect(page.getByText(/^Until /)).toBeVisible();

  await page.goto('/');
  await link(page, /^Self-assessments/).click();
  await link(page, /^Lagune/).click();
  await button(page, 'Answer').click();
  await answer(page, 'R1', 'Yes');
  await button(page, 'Next').click();
  await pick(page, 'Site', 'Warehouse X');
  await button(page, 'Send to the buyer').click();
  await expect(button(page, 'Change the answers')).toBeVisible();
  await expectSynced(page);
  expect(await buyer.get(`/api/assessments/${id}`)).toMatchObject({ score: 100, site_name: 'Warehouse X' });
});
