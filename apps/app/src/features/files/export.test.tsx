import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { producerCommands } from '@trace/domain/producers/commands';
import { shareAsync } from 'expo-sharing';
import { strFromU8, unzipSync } from 'fflate';
import { offlinePhone } from '~/testing/phone';

const mockWrite = jest.fn();
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: function (folder, name) {
    return { uri: `${folder}/${name}`, create: jest.fn(), write: mockWrite };
  },
}));
jest.mock('./load-formats', () => ({
  ...jest.requireActual('./load-formats'),
  loadFormats: async () => require('./formats'),
}));

test('a phone hands a list to the share sheet as a workbook', async () => {
  const phone = await offlinePhone();
  await phone.add(producerCommands.create, { name: 'Aya Koné', code: '007', consent: true });
  await phone.start('/producers');
  await screen.findByText('Aya Koné');

  await fireEvent.press(screen.getByLabelText('More actions'));
  await fireEvent.press(await screen.findByText('Export'));
  await fireEvent.press(await screen.findByText('Excel (XLSX)'));

  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith('cache/Producers.xlsx', expect.anything()));
  expect(strFromU8(unzipSync(mockWrite.mock.calls[0][0])['xl/sharedStrings.xml'])).toContain('Aya Koné');
});
