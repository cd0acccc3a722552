import { writeXlsx } from '@trace/formats/grids/xlsx';
import { shareAsync } from 'expo-sharing';
import { strFromU8, unzipSync } from 'fflate';
import { saveFile } from '~/platform/save-file';

const mockWrite = jest.fn();
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: function (folder, name) {
    return { uri: `${folder}/${name}`, create: jest.fn(), write: mockWrite };
  },
}));

test('a phone hands a large workbook to the share sheet, with neither a Blob nor a worker', async () => {
  Object.assign(globalThis, { Blob: undefined, Worker: undefined });
  const rows = Array.from({ length: 5000 }, (_, index) => [
    `Aya Koné ${index}`,
    62.5,
    new Date('2026-03-25'),
  ]);
  await saveFile('Lots.xlsx', await writeXlsx({ Lots: [['Name', 'Kg', 'Date'], ...rows] }), 'type');

  expect(shareAsync).toHaveBeenCalledWith('cache/Lots.xlsx', expect.objectContaining({ mimeType: 'type' }));
  const files = unzipSync(mockWrite.mock.calls[0][0]);
  expect(strFromU8(files['xl/worksheets/sheet1.xml'])).toContain('Aya Koné 4999');
  expect(strFromU8(files['xl/worksheets/sheet1.xml'])).toMatch(/<v>62\.5<\/v>.*<v>46106<\/v>/);
});
