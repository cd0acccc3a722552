import type { Page } from '@playwright/test';
import { dayFromNow, grant, publishStandard } from '../support/certification.ts';
import type { Client } from '../support/client.ts';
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

const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

// The sidebar shows these screens only while Compliance or one of them is open.
async function openUnderCompliance(page: Page, name: string) {
  await link(page, 'Compliance').click();
  await link(page, name).click();
}

test('7: a critical failure disables "Compliant", and the queue is cleared by keyboard', async ({
  page,
  coop,
  signIn,
}) => {
  const standard = await publishStandard(coop.api);
  const [failing, passing] = [await coop.addProducer('Aya Koné'), await coop.addProducer('Yao Brou')];
  const id = await standard.inspect(coop, failing, 'no yes yes');
  await standard.inspect(coop, passing, 'yes yes yes');
  await signIn(['ims_manager']);
  await page.goto('/inspections?state=submitted&sort=producer');
  await expect(page.getByText('Yao Brou')).toBeVisible();
  await page.keyboard.press('j');
  await expect(page).toHaveURL(new RegExp(`open=${id}`));
  await radio(page, 'In conversion').click();
  await field(page, 'Note').fill('Spoke to the teacher');
  await openUnderCompliance(page, 'Standards');
  await page.goto(`/inspections?state=submitted&open=${id}`);
  await expect(field(page, 'Note')).toHaveValue('Spoke to the teacher');
  await expect(radio(page, 'In conversion')).not.toBeChecked();
  await expect(button(page, 'Approve')).toBeInViewport();
  await expect(page.getByText('1 critical requirement failed')).toBeVisible();
  await expect(radio(page, 'Compliant')).toBeDisabled();

  // Turning a tablet closes the pane, but not the dialog on the inspection's own page.
  await button(page, 'Reject').click();
  await field(page, 'Reason').fill('Wrong farm');
  await page.setViewportSize({ width: 800, height: 1280 });
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, /^Aya Koné/).click();
  await button(page, 'Reject').click();
  await expect(field(page, 'Reason')).toHaveValue('Wrong farm');
  await page.setViewportSize({ width: 1280, height: 800 });
  await expect(page.getByText(/^Keys: /)).toBeAttached();
  await expect(field(page, 'Reason')).toHaveValue('Wrong farm');
  await page.goto(`/inspections?state=submitted&open=${id}`);
  await expect(button(page, 'Approve')).toBeVisible();

  await page.keyboard.press('c');
  await field(page, 'What must be done').fill('Send the child back to school');
  await button(page, 'Add action').click();
  await expect(button(page, 'Close with evidence')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  for (const key of ['4', '1', 'a']) await page.keyboard.press(key);
  await expect(page.getByRole('heading', { name: 'Yao Brou' })).toBeVisible();
  for (const key of ['2', 'a']) await page.keyboard.press(key);
  await expect(page.getByText('Nothing waits for review')).toBeVisible();
  await expectSynced(page);
  const statusOf = async (producer: string) => (await coop.api.get(`/api/producers/${producer}`)).status;
  expect([await statusOf(failing), await statusOf(passing)]).toEqual(['suspended', 'certified']);

  await page.goto('/compliance');
  await expect(link(page, /^Suspended/)).toContainText('1');
  await goOffline(page);
  await page.reload();
  await expect(page.getByText(/^Offline\. These are the figures of/)).toBeVisible();
  await expect(link(page, /^Certified/)).toContainText('1');
});

test('12: editing a published standard offers a new version, which shows what changed', async ({
  page,
  coop,
  signIn,
}) => {
  const standard = await publishStandard(coop.api);
  await signIn(['admin']);
  await page.goto(`/standards/${standard.id}`);
  await button(page, 'Edit R2').click();
  await expect(field(page, 'Version')).toHaveValue('2.0');
  await button(page, 'Create new version').click();
  await expect(page.getByText('No requirement has changed.')).toBeVisible();
  await button(page, 'Edit R2').click();
  await field(page, 'Requirement').fill('Living wages');
  await button(page, 'Save requirement').click();
  await expect(page.getByText('Was: Fair wages')).toBeVisible();
  await expectSynced(page);
  expect(
    (await coop.api.list('requirements'))
      .map(({ text }) => text)
      .filter((text) => /wages/.test(text))
      .toSorted((a, b) => a.localeCompare(b)),
  ).toEqual(['Fair wages', 'Living wages']);

  await page.goBack();
  await button(page, 'Discard draft').click();
  await button(page.getByRole('dialog'), 'Discard draft').click();
  await expect(link(page, /^Fair Canopy, version 1.0/)).toBeVisible();
  await expect(link(page, /^Fair Canopy, version 2.0/)).toBeHidden();
});

test("a standard goes from its author through inspection, review and audit to the author's dashboard", async ({
  page,
  browser,
  server,
  coop,
  signIn,
}) => {
  test.slow();
  async function enter(org: Client, role: string, options: object = DESKTOP) {
    const other = await browser.newPage({ ...options, baseURL: server.url });
    await openLink(other, await server.linkFor(await server.addUser(org, [role])));
    return other;
  }
  const [council, body] = [
    await server.createOrg({ type: 'standard_body' }),
    await server.createOrg({ type: 'auditor', name: 'Verita Audits' }),
  ];

  const author = await enter(council, 'standard_setter');
  await link(author, 'Standards').click();
  await button(author, 'New standard').click();
  await field(author, 'Name').fill('Shade Code');
  await button(author, 'Create draft').click();
  for (const [code, text] of [
    ['A1', 'No forest is cleared'],
    ['A2', 'Shade trees grow'],
  ]) {
    await button(author, 'Add requirement').click();
    await field(author, 'Code').fill(code);
    await field(author, 'Requirement').fill(text);
    await button(author, 'Save requirement').click();
    await expect(button(author, `Edit ${code}`)).toBeVisible();
  }
  await button(author, 'Publish').click();
  await button(author.getByRole('dialog'), 'Publish').click();
  await expect(button(author, 'New version')).toBeVisible();
  await expectSynced(author);

  await signIn(['admin', 'ims_manager']);
  await openUnderCompliance(page, 'Standards');
  await link(page, /^Shade Code, version 1.0/).click();
  await expect(page.getByText('No forest is cleared')).toBeVisible();
  await button(page, 'Apply').click();
  await expect(page.getByText('Published', { exact: true }).filter({ visible: true })).toBeVisible();
  const [standard] = await coop.api.list('standards');
  const answers = (await coop.api.list('requirements')).map(({ id }) => ({
    requirement_id: id,
    value: 'yes',
  }));
  for (const name of ['One', 'Two', 'Three', 'Four']) {
    const visit = {
      id: crypto.randomUUID(),
      producer_id: await coop.addProducer(name),
      standard_id: standard.id,
      date: standard.created_at.slice(0, 10),
      answers,
    };
    await coop.api.create('plot', {
      producer_id: visit.producer_id,
      commodity_id: coop.cocoa,
      geometry: SQUARE,
    });
    await coop.api.apply('inspection.submit', visit);
    await coop.api.apply('inspection.approve', { inspection_id: visit.id, status: 'compliant' });
  }
  const aya = await coop.addProducer('Aya Koné');
  await coop.api.create('plot', { producer_id: aya, commodity_id: coop.cocoa, geometry: SQUARE });
  await coop.api.create('season', { name: 'Main crop', starts: dayFromNow(-90), ends: dayFromNow(90) });

  const officer = await enter(coop.api, 'field_officer', {
    ...PHONE,
    permissions: ['geolocation'],
    geolocation: { latitude: 5.4, longitude: -6.5 },
  });
  await goOffline(officer);
  await officer.goto('/inspections/new');
  await pick(officer, 'Producer', 'Aya');
  await button(officer, 'Start inspection').click();
  await radio(officer, 'Yes').first().click();
  await radio(officer, 'No').last().click();
  await field(officer, 'Comment').fill('Full sun');
  const choosing = officer.waitForEvent('filechooser');
  await button(officer, /^(Add|Take) photo/)
    .first()
    .click();
  await (
    await choosing
  ).setFiles({ name: 'plot.png', mimeType: 'image/png', buffer: await page.screenshot() });
  await expect(button(officer, 'Remove photo')).toBeVisible();
  await button(officer, 'Next').click();
  await expect(officer.getByText('Ready to submit')).toBeVisible();
  await button(officer, 'Back').click();
  await officer.goto('/inspections/new');
  await button(officer, /^Aya Koné/).click();
  await button(officer, 'Submit for review').click();
  await expect(officer.getByText('Comment: Full sun')).toBeVisible();
  await officer.context().setOffline(false);
  await expectSynced(officer);
  const [submitted] = (await coop.api.get('/api/inspections?state=submitted')).items;
  expect(submitted).toMatchObject({ score: 50, lat: 5.4, lng: -6.5 });

  await expectSynced(page);
  await page.goto(`/inspections/${submitted.id}`);
  await radio(page, 'Compliant').click();
  await button(page, 'Approve').click();
  await openUnderCompliance(page, 'Auditors');
  await button(page, 'Give access').click();
  await expect(button(page, 'Invite by link')).toBeVisible();
  await pick(page, 'With', 'Verita');
  await button(page, 'Let them read').click();
  await expect(button(page, 'Revoke')).toBeVisible();
  await expectSynced(page);
  await coop.buy(aya, 12);

  const auditor = await enter(body, 'auditor');
  await link(auditor, 'Audits').click();
  await link(auditor, /^Cooperative/).click();
  await button(auditor, 'Draw a sample').click();
  await radio(auditor, 'A percentage').click();
  await button(auditor, 'Draw').click();
  await expect(auditor.getByRole('region', { name: 'Where the sampled producers farm' })).toBeVisible();
  await link(auditor, /^Aya Koné/).click();
  await expect(auditor.getByText('Comment: Full sun')).toBeVisible();
  await expect
    .poll(() =>
      auditor.locator('img[src*="photos"]').evaluate((image: HTMLImageElement) => image.naturalWidth),
    )
    .toBeGreaterThan(0);
  await button(auditor, 'Record finding').click();
  await radio(auditor, 'Minor').click();
  await field(auditor, 'What you found').fill('No plan for planting shade <b>trees</b>');
  await auditor.context().setOffline(true);
  await button(auditor, 'Save finding').click();
  await expect(auditor.getByRole('dialog')).toBeHidden();
  await expect(auditor.getByText('No plan for planting shade').filter({ visible: true })).toBeVisible();
  await auditor.context().setOffline(false);
  const producerPage = auditor.url();
  await expectSynced(auditor);
  await auditor.goto(producerPage);
  await button(auditor, 'Back').click();
  await button(auditor, 'Print report').click();
  const report = auditor.frameLocator('iframe[name=print]');
  await expect(report.locator('.findings')).toContainText(/Open\s*Minor\s*Aya Koné.*shade <b>trees<\/b>/s);
  await expect(report.locator('.figures')).toContainText(/Shade Code\s*0.kg\s*12.kg\s*0.kg\s*0.kg\s*12.kg/);
  await expect(report.locator('table').filter({ hasText: 'Region' }).locator('tbody tr')).toHaveCount(5);
  await auditor.getByRole('tab', { name: 'Records' }).click();
  await expect(link(auditor, /^Four/)).toBeVisible();
  await auditor.getByPlaceholder('Name or code').fill('kone');
  await expect(link(auditor, /^Four/)).toBeHidden();
  await pick(auditor, 'Show', 'Inspections');
  await link(auditor, /Aya Koné.*50%/).click();
  await button(auditor, 'History').click();
  await expect(auditor.getByText(/^Inspection approved/)).toBeVisible();
  await expect(auditor.getByRole('dialog')).toContainText(/Village\s*Touadji/);

  await expectSynced(page);
  await openUnderCompliance(page, 'Auditors');
  await expect(page.getByText('No plan for planting shade')).toBeVisible();
  await expect(page.getByText('Producers · Aya Koné').first()).toBeVisible();
  await button(page, 'Revoke').click();
  await button(page.getByRole('dialog'), 'Revoke').click();
  await expect(page.getByText('Revoked')).toBeVisible();
  await expectSynced(page);
  await auditor.reload();
  await expect(auditor.getByText('If your access has ended')).toBeVisible();
  await expectSynced(auditor);
  await link(auditor, 'Home').click();
  const { code } = await coop.api.get(`/api/producers/${aya}`);
  await expect(auditor.getByText(code, { exact: true })).toBeVisible();

  await grant(coop.api, council, 'standard_stats');
  await link(author, 'Rates').click();
  await button(author, 'Filter by Season').click();
  await button(author.getByRole('dialog'), 'Main crop').click();
  await expect(author.getByRole('region', { name: 'Inspections by region' })).toBeVisible();
  await expect(author.getByRole('group', { name: /^A1/ })).toContainText('100%');
  await expect(author.getByRole('group', { name: /^A2/ })).toContainText('80%');

  const next = { name: 'Shade Code', version: '2.0', previous_id: standard.id, start_from: 'previous' };
  const standard_id = await council.create('standard', next);
  await council.create('requirement', { standard_id, code: 'A3', text: 'Streams have a buffer' });
  await council.apply('standard.publish', { standard_id });
  await page.goto('/');
  await expect(page.getByText('Requirements added: 1, changed: 0, removed: 0.')).toBeVisible();
  await link(page, 'See what changed').click();
  await expect(page.getByText('Streams have a buffer · Level 1')).toBeVisible();
  await button(page, 'Move to version 2.0').click();
  await expect(button(page, 'Move to version 2.0')).toBeHidden();
  await openUnderCompliance(page, 'Standards');
  await expect(link(page, /^Shade Code, version 2.0.*Published/)).toBeVisible();
  await expect(page.getByText(/has a new version/)).toHaveCount(0);
  for (const other of [author, officer, auditor]) await other.close();
});

test('an ended certificate is flagged, and its purchases kept apart, until its successor is recorded', async ({
  page,
  coop,
  signIn,
}) => {
  const { id: standard_id } = await publishStandard(coop.api);
  const ended = { number: 'C-1', body: 'Verita', valid_from: '2020-01-01', valid_until: '2020-12-31' };
  await coop.api.create('certificate', { standard_id, ...ended });
  const [aya, koffi] = [await coop.addProducer('Aya'), await coop.addProducer('Koffi')];
  const producers = [{ producer_id: aya }];
  await coop.api.apply('standing.set_many', { standard_id, status: 'compliant', reason: 'Audit', producers });
  for (const producer of [aya, koffi]) await coop.buy(producer, 50);
  await signIn(['ims_manager']);
  const apart = page.getByText('Keep these bags apart');
  await page.goto(`/purchases/new?producer=${aya}`);
  await expect(apart).toBeVisible();
  await page.goto('/lots/close-day');
  await expect(button(page, 'Make 2 loads')).toBeVisible();
  await expect(apart).toHaveCount(1);

  await page.goto('/compliance');
  const warning = page.getByText('The Fair Canopy certificate ended on 31 Dec 2020');
  await expect(warning).toBeVisible();

  await page.goto('/compliance/certificates');
  await button(page, 'Add certificate').click();
  await field(page, 'Certificate number').fill('C-2');
  await field(page, 'Certification body').fill('Verita');
  await field(page, 'Valid from').fill('2021-01-01');
  await field(page, 'Valid until').fill(dayFromNow(30));
  await button(page, 'Save certificate').click();
  await expect(button(page, /C-2/)).toBeVisible();
  await expect(warning).toBeHidden();

  await link(page, 'Set statuses in bulk').click();
  await expect(radio(page, 'Fair Canopy')).toBeChecked();
  await radio(page, 'Compliant').click();
  await field(page, 'Last inspected on').pressSequentially('0101');
  await field(page, 'Reason').fill('From the register');
  await button(page, /^Choose all/).click();
  await button(page, 'Set statuses').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(page.getByText('Give the day, the month and the year.')).toBeVisible();
  await page.reload();
  await expect(page.getByText('2 producers chosen')).toBeVisible();
  await field(page, 'Last inspected on').fill(dayFromNow(-10));
  await button(page, 'Set statuses').click();
  await expect
    .poll(() => coop.api.list('inspections'))
    .toMatchObject(Array(2).fill({ date: dayFromNow(-10) }));
});
