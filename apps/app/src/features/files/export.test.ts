import { writeXlsx } from '@trace/formats/grids/xlsx';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { strFromU8, unzipSync } from 'fflate';
import { saveFile } from '~/platform/save-file';

test('a phone hands a large workbook to the share sheet, with neither a Blob nor a worker', async () => {
  Object.assign(globalThis, { Blob: undefined, Worker: undefined });
  const rows = Array.from({ length: 5000 }, (_, index) => [
    `Aya Koné ${index}`,
    62.5,
    new Date('2026-03-25'),
  ]);
  await saveFile('Lots.xlsx', await writeXlsx({ Lots: [['Name', 'Kg', 'Date'], ...rows] }), 'type');

  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/shared/Lots.xlsx',
    expect.objectContaining({ mimeType: 'type' }),
  );
  const files = unzipSync(File.lastWritten);
  expect(strFromU8(files['xl/worksheets/sheet1.xml'])).toContain('Aya Koné 4999');
  expect(strFromU8(files['xl/worksheets/sheet1.xml'])).toMatch(/<v>62\.5<\/v>.*<v>46106<\/v>/);
});
