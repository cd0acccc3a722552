// Metro gives this to phones in place of write-excel-file's entry, which zips in workers and answers with a Blob of
// bytes. React Native has neither. The workbook's contents are still the library's.
import { strToU8, zipSync } from 'fflate';
// @ts-expect-error The package neither exports nor types this module, so Metro and Jest are told where it is.
import contentsOf from 'write-excel-file/modules/xlsx/generateXlsxFileContents.js';

export default function writeXlsxFile(sheets: unknown): { toBlob(): Promise<Pick<Blob, 'arrayBuffer'>> } {
  const files = Object.entries((contentsOf as (sheets: unknown) => Record<string, string>)(sheets));
  const { buffer } = zipSync(Object.fromEntries(files.map(([path, xml]) => [path, strToU8(xml)])));
  return { toBlob: async () => ({ arrayBuffer: async () => buffer as ArrayBuffer }) };
}
