import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { sighting } from '~/testing/handset';
import QrCameraView from './qr-camera-view';

test('every phone reads the same from a card, and nothing from a code without text', async () => {
  const onCode = jest.fn();
  const contact = 'MECARD:N:Kone,Aya;NOTE:0042;;';
  await render(<QrCameraView readsBarcodes onCode={onCode} onUnavailable={jest.fn()} />);
  await waitFor(() => expect(screen.root?.type).toBe('CameraView'));
  for (const seen of [
    sighting('qr', contact, 'Aya Kone'),
    sighting('ean13', '0012345678905'),
    sighting('pdf417', null),
  ])
    await fireEvent(screen.root, 'barcodeScanned', seen);
  expect(onCode.mock.calls.flat()).toEqual([contact, '0012345678905']);
});
