import { fireEvent, screen } from '@testing-library/react-native';
import { commodityCommands, facilityCommands } from '@trace/domain/organizations/commands';
import { producerCommands } from '@trace/domain/producers/commands';
import { offlinePhone } from '~/testing/phone';

test('a purchase is recorded offline, and ends on its label', async () => {
  const phone = await offlinePhone();
  await phone.add(facilityCommands.create, { name: 'Village scale', kind: 'collection_point' });
  await phone.add(commodityCommands.create, { name: 'Cocoa', unit: 'kg' });
  await phone.add(producerCommands.create, { name: 'Aya Koné', code: '007', consent: true });
  await phone.start('/');

  await fireEvent.press(await screen.findByText('Record purchase'));
  await fireEvent.press(await screen.findByLabelText('Producer'));
  await fireEvent.press(await screen.findByText('Aya Koné'));
  await fireEvent.changeText(screen.getByLabelText('Gross weight'), '12,5');
  await fireEvent.changeText(screen.getByLabelText('Price per kg'), '1800');
  await fireEvent.press(screen.getByText('Save purchase'));

  expect(await screen.findByLabelText(/^QR label of lot KAV-\d{4}-7K000001$/)).toBeOnTheScreen();
  expect(await phone.device.db.selectFrom('purchases').select('net_g').execute()).toEqual([
    { net_g: 12_500 },
  ]);
});
