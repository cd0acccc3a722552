import { fireEvent, screen } from '@testing-library/react-native';
import { commodityCommands, facilityCommands } from '@trace/domain/base/organizations/commands';
import { userCommands } from '@trace/domain/base/organizations/users';
import { recordPurchase } from '@trace/domain/buying/purchase';
import { producerCommands } from '@trace/domain/farms/producers/commands';
import { projectCommands } from '@trace/domain/projects/commands';
import { setPlanLine } from '@trace/domain/projects/resources';
import { remember } from '~/data/workplace';
import { sayValue } from '~/features/base/custom-fields/fields';
import { offlinePhone } from '~/testing/phone';

test('a year in a number field has no thousands separator', () => {
  expect([2019, 2500].map((value) => sayValue({ kind: 'number' } as never, value))).toEqual([
    '2019',
    '2,500',
  ]);
});

test('the list of users says where each works', async () => {
  const phone = await offlinePhone();
  const scale = await phone.add(facilityCommands.create, { name: 'Village scale', kind: 'collection_point' });
  await phone.add(userCommands.create, { name: 'Awa', roles: ['field_officer'], facility_ids: [scale] });
  await phone.start('/settings/users');
  expect(await screen.findByText('Field officer · Village scale')).toBeOnTheScreen();
});

test("a purchase takes the organization's new currency, and not the last price in the old one", async () => {
  const phone = await offlinePhone();
  await phone.add(facilityCommands.create, { name: 'Village scale', kind: 'collection_point' });
  const commodity_id = await phone.add(commodityCommands.create, { name: 'Cocoa', unit: 'kg' });
  await remember(phone.device, { commodity_id, price_per_kg: '50', currency: 'GHS', org_currency: 'GHS' });
  await phone.start('/purchases/new');
  expect(await screen.findByLabelText('Currency: FCFA (XOF)')).toBeOnTheScreen();
  expect(screen.getByLabelText('Price per kg')).toHaveDisplayValue('');
});

test('an amount that was being typed in a plan is offered again after a restart', async () => {
  const phone = await offlinePhone();
  const project_id = await phone.add(projectCommands.create, {
    name: 'Shade',
    start: '2020-01-01',
    end: '2020-01-31',
  });
  await phone.device.run(setPlanLine, {
    project_id,
    kind: 'budget',
    name: 'Fuel',
    unit: 'XOF',
    cells: [{ month: '2020-01' }],
  });
  await phone.start(`/projects/${project_id}?view=plan`);
  // Never focused, the cell is not saved when it goes, just as when the app is killed.
  await fireEvent.changeText(await screen.findByLabelText('Fuel, Actual'), '500');
  await screen.unmount();
  await phone.start(`/projects/${project_id}?view=plan`);
  await fireEvent.press(await screen.findByText('Save the amount'));
  expect(await screen.findByText(/^500\sFCFA$/)).toBeOnTheScreen();
});

test('a delivery that is entered a second time is questioned', async () => {
  const phone = await offlinePhone();
  const facility_id = await phone.add(facilityCommands.create, { name: 'Scale', kind: 'collection_point' });
  const commodity_id = await phone.add(commodityCommands.create, { name: 'Cocoa', unit: 'kg' });
  const producer_id = await phone.add(producerCommands.create, { name: 'Aya', code: '1', consent: true });
  await phone.add(recordPurchase, {
    lot_id: crypto.randomUUID(),
    producer_id,
    facility_id,
    commodity_id,
    gross_kg: 48,
    net_kg: 48,
    price_per_kg: '1800',
    currency: 'XOF',
  });
  await phone.start(`/purchases/new?producer=${producer_id}`);
  await fireEvent.changeText(await screen.findByLabelText('Gross weight'), '48');
  await fireEvent.changeText(screen.getByLabelText('Price per kg'), '1800');
  await fireEvent.press(screen.getByText('Save purchase'));
  expect(await screen.findByText('Is this a second delivery?')).toBeOnTheScreen();
  expect(await phone.device.db.selectFrom('purchases').select('id').execute()).toHaveLength(1);
});
