import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { commodityCommands, facilityCommands } from '@trace/domain/organizations/commands';
import { producerCommands } from '@trace/domain/producers/commands';
import { printAsync } from 'expo-print';
import { Platform, Share } from 'react-native';
import { offlinePhone } from '~/testing/phone';

test('a purchase is recorded offline, and ends on its label and a receipt to share or print', async () => {
  const phone = await offlinePhone();
  await phone.add(facilityCommands.create, { name: 'Village scale', kind: 'collection_point' });
  await phone.add(commodityCommands.create, { name: 'Cocoa', unit: 'kg' });
  await phone.add(producerCommands.create, { name: 'Aya Koné', code: '007', language: 'fr', consent: true });
  await phone.start('/');

  await fireEvent.press(await screen.findByText('Record purchase'));
  await fireEvent.press(await screen.findByLabelText('Producer: Choose…'));
  await fireEvent.press(await screen.findByText('Aya Koné'));
  await fireEvent.changeText(screen.getByLabelText('Gross weight'), '12,5');
  await fireEvent.changeText(screen.getByLabelText('Price per kg'), '1800');
  await fireEvent.press(screen.getByText('Save purchase'));

  expect(await screen.findByLabelText(/^QR label of lot KAV-\d{4}-7K000001$/)).toBeOnTheScreen();
  expect(await phone.device.db.selectFrom('purchases').select('net_g').execute()).toEqual([
    { net_g: 12_500 },
  ]);

  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const french = expect.stringMatching(/Reçu.*12,5\skg.*1\s800\sXOF/s);
  await fireEvent.press(screen.getByText('Receipt'));
  await fireEvent.press(await screen.findByText('Share'));
  expect(share).toHaveBeenCalledWith({ title: 'Reçu', message: french });
  await fireEvent.press(screen.getByText('Print on a roll'));
  expect(printAsync).toHaveBeenCalledWith({ html: french });
});

test("a day is chosen in the platform's date picker", async () => {
  const phone = await offlinePhone();
  const chosen = new Date(2026, 9, 1, 23, 30);
  await phone.start('/settings/seasons');
  await fireEvent.press((await screen.findAllByText('Add season'))[0]);
  await fireEvent.press(await screen.findByLabelText('First day'));
  if (Platform.OS === 'android')
    await act(() => jest.mocked(DateTimePickerAndroid.open).mock.calls[0][0].onValueChange({}, chosen));
  else {
    await fireEvent(
      screen.container.queryAll(({ type }) => type === 'DateTimePicker')[0],
      'valueChange',
      {},
      chosen,
    );
    await fireEvent.press(screen.getByText('Use this date'));
  }
  expect(screen.getByLabelText('First day: Oct 1, 2026')).toBeOnTheScreen();
});
