import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { commodityCommands, facilityCommands } from '@trace/domain/base/organizations/commands';
import { producerCommands } from '@trace/domain/farms/producers/commands';
import { priceCommands } from '@trace/domain/money/prices';
import { projectCommands } from '@trace/domain/projects/commands';
import { setPlanLine } from '@trace/domain/projects/resources';
import { printAsync } from 'expo-print';
import { Platform, Share } from 'react-native';
import { handset } from '~/testing/handset';
import { offlinePhone } from '~/testing/phone';

test('a purchase is recorded offline, and ends on its label and a receipt to share or print', async () => {
  const phone = await offlinePhone();
  await phone.add(facilityCommands.create, { name: 'Village scale', kind: 'collection_point' });
  await phone.add(commodityCommands.create, { name: 'Cocoa', unit: 'kg' });
  await phone.add(producerCommands.create, { name: 'Aya Koné', code: '007', language: 'fr', consent: true });
  await phone.add(producerCommands.create, { name: 'Adama Traoré', code: '001', consent: true });
  await phone.start('/');

  await fireEvent.press(await screen.findByText('Record purchase'));
  await fireEvent.press(await screen.findByLabelText('Producer: Choose…'));
  await screen.findByText('Adama Traoré');
  // Enter comes before the search has answered, and must not take the first of the earlier list.
  await fireEvent.changeText(screen.getByLabelText('Search'), '007');
  await fireEvent(screen.getByLabelText('Search'), 'submitEditing');
  await screen.findByLabelText('Producer: Aya Koné · 007');
  await fireEvent.changeText(screen.getByLabelText('Gross weight'), '12,5');
  await fireEvent.changeText(screen.getByLabelText('Price per kg'), '1800');
  await fireEvent.press(screen.getByText('Save purchase'));

  expect(await screen.findByLabelText(/^QR label of lot KAV-\d{4}-7K000001$/)).toBeOnTheScreen();
  expect(await phone.device.db.selectFrom('purchases').select('net_g').execute()).toEqual([
    { net_g: 12_500 },
  ]);

  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const french = expect.stringMatching(/Reçu.*12,5\skg.*1\s800\sFCFA/s);
  await fireEvent.press(screen.getByText('Receipt'));
  await fireEvent.press(await screen.findByText('Share'));
  expect(share).toHaveBeenCalledWith({ title: 'Reçu', message: french });
  await fireEvent.press(screen.getByText('Print on a roll'));
  await waitFor(() => expect(printAsync).toHaveBeenCalledWith({ html: french, width: 164, height: 595 }));
});

test("a purchase form that stays open overnight takes the new day's price", async () => {
  const phone = await offlinePhone();
  const commodity_id = await phone.add(commodityCommands.create, { name: 'Cocoa', unit: 'kg' });
  const tomorrow = new Date(Date.now() + 86_400_000);
  for (const [valid_from, price_per_kg] of [
    ['2020-01-01', '800'],
    [tomorrow.toISOString().slice(0, 10), '900'],
  ])
    await phone.add(priceCommands.create, { commodity_id, currency: 'XOF', valid_from, price_per_kg });
  await phone.start('/purchases/new');
  await screen.findByDisplayValue('800');
  jest.setSystemTime(tomorrow);
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(screen.getByLabelText('Price per kg')).toHaveDisplayValue('900');
});

test('an amount that is being typed into a plan is saved when the month is turned', async () => {
  const phone = await offlinePhone();
  const project_id = await phone.add(projectCommands.create, {
    name: 'Shade',
    start: '2020-01-01',
    end: '2020-12-31',
  });
  await phone.device.run(setPlanLine, {
    project_id,
    kind: 'budget',
    name: 'Fuel',
    unit: 'XOF',
    cells: [{ month: '2020-01' }],
  });
  await phone.start(`/projects/${project_id}?view=plan`);
  await fireEvent(await screen.findByLabelText('Fuel, Actual'), 'focus');
  await fireEvent.changeText(screen.getByLabelText('Fuel, Actual'), '500');
  await fireEvent.press(screen.getByLabelText('Later'));
  const plan = phone.device.db.selectFrom('resources').select(['month', 'actual']);
  await screen.findByText(/^500\sFCFA$/);
  expect(await plan.execute()).toEqual([{ month: '2020-01', actual: 500 }]);
});

test("a day is chosen in the platform's date picker", async () => {
  const phone = await offlinePhone();
  const chosen = new Date(2026, 9, 1, 23, 30);
  handset.day = chosen;
  await phone.start('/settings/seasons');
  await fireEvent.press((await screen.findAllByText('Add season'))[0]);
  await fireEvent.press(await screen.findByLabelText('First day'));
  if (Platform.OS === 'ios') {
    await fireEvent(
      screen.container.queryAll(({ type }) => type === 'DateTimePicker')[0],
      'valueChange',
      {},
      chosen,
    );
    await fireEvent.press(screen.getByText('Use this date'));
  }
  expect(await screen.findByLabelText('First day: Oct 1, 2026')).toBeOnTheScreen();
});
