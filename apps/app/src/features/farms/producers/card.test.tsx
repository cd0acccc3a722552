import { fireEvent, screen } from '@testing-library/react-native';
import { cardLink } from '@trace/domain/farms/producers/card';
import { producerCommands } from '@trace/domain/farms/producers/commands';
import { sighting } from '~/testing/handset';
import { offlinePhone } from '~/testing/phone';
import { holderOf } from './card-holders';

const NATIONAL = `03\u0000\u0000CI0012345678\nKONE\u001dAYA${'9'.repeat(3000)}`;

test('a national card is scanned once, and finds its producer from then on', async () => {
  const phone = await offlinePhone();
  const add = (fields) => phone.add(producerCommands.create, { consent: true, ...fields });
  const id = await add({ name: 'Aya Koné', code: 'g-007', national_id: 'C0099' });
  const holder = (text) => holderOf(phone.device.db, text);
  expect((await holder(NATIONAL)).problem).toMatch(/^No producer has this card/);

  await phone.start(`/producers/${id}/edit`);
  await fireEvent.press(await screen.findByLabelText('Scan their card'));
  const [camera] = (await screen.findByLabelText('Camera')).queryAll(({ type }) => type === 'CameraView');
  expect(camera.props.barcodeScannerSettings.barcodeTypes).toContain('pdf417');
  await fireEvent(camera, 'barcodeScanned', sighting('pdf417', NATIONAL, 'KONE AYA'));
  await screen.findByDisplayValue(/^03 CI0012345678 KONE AYA/);
  await fireEvent.press(screen.getByText('Save producer'));
  await screen.findByText('Producer saved.');
  for (const text of [NATIONAL, 'C0099', 'G-007', cardLink(id)]) expect(await holder(text)).toEqual({ id });

  await add({ name: 'Yao', code: '008', card: 'C0099' });
  expect((await holder('C0099')).problem).toMatch(/^Several producers/);
});

test("the list of producers finds a card's number, as a USB scanner types it", async () => {
  const phone = await offlinePhone();
  await phone.add(producerCommands.create, { consent: true, name: 'Aya Koné', code: '1', card: '0042001' });
  await phone.add(producerCommands.create, { consent: true, name: 'Yao', code: '2' });
  await phone.start('/producers?q=0042001');
  expect(await screen.findByText('1 producer')).toBeOnTheScreen();
});
