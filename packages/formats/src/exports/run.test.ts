import { strFromU8, unzipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { expect, test } from 'vitest';
import { MAX_ROWS } from '../files/limits.ts';
import { writeXlsx } from '../grids/xlsx.ts';
import { runExport, writeExport } from './run.ts';

test('an export in parts makes whole files, each within the rows of an import', async () => {
  const geometry = { type: 'Point', coordinates: [-5, 6] };
  const plots = Array.from({ length: MAX_ROWS + 2 }, (_, id) => ({ id: `${id}`, ref: `${id}`, geometry }));
  const parts = [''];
  await runExport(
    { kind: 'plots', format: 'geojson', isArchive: true },
    async ({ table, page }) =>
      table === 'plots' ? plots.slice(Number(page.after ?? -1) + 1).slice(0, page.limit) : [],
    async (bytes, isPartOver) => {
      parts[parts.length - 1] += strFromU8(bytes);
      if (isPartOver) parts.push('');
    },
  );
  const refs = parts.map((part) => JSON.parse(part).features.map(({ properties }) => properties['Plot id']));
  expect(refs.map(({ length }) => length)).toEqual([MAX_ROWS, 2]);
  expect(refs.flat().join()).toBe(plots.map(({ ref }) => ref).join());
});

test('a control character in pasted text does not reach a KML file', async () => {
  const plot = { id: '1', ref: 'A\u000b&B', geometry: { type: 'Point', coordinates: [-5, 6] } };
  const kml = await writeExport({ kind: 'plots', format: 'kml' }, async ({ table }) =>
    table === 'plots' ? [plot] : [],
  );
  expect(strFromU8(kml)).toMatch(/<name>A&amp;B<.*<value>A&amp;B</);
});

test('a full sheet goes on in another, under the same header', async () => {
  const rows = Array.from({ length: 1_048_575 }, () => []);
  const files = unzipSync(await writeXlsx({ Sales: [['Kg'], ...rows, [7]] }));
  expect(strFromU8(files['xl/workbook.xml'])).toMatch(/name="Sales".*name="Sales 2"/);
  expect(strFromU8(files['xl/worksheets/sheet1.xml'].slice(-60))).toContain(
    '<row r="1048576"></row></sheetData>',
  );
  expect(strFromU8(files['xl/worksheets/sheet2.xml'])).toMatch(/<t>Kg<.*<c r="A2"><v>7</);
});

test('a workbook keeps text as text, and figures and dates as such, past column Z', async () => {
  const [day, moment] = [new Date('2026-03-25'), new Date('2026-03-25T18:00Z')];
  const gap = Array.from({ length: 26 }, () => null);
  const row = ['007', '=1+1', 'IMG_x2026_', '<Koné> & "Aya"', 0, -62.5, day, moment, ...gap];
  const headers = [...row, 0, 0].map((_, column) => `H${column}`);
  const [{ sheet, data }] = await readXlsxFile(
    (await writeXlsx({ 'Lots: A/B & C': [headers, [...row, true, 'a\u0001b']] })).buffer,
  );
  expect(sheet).toBe('Lots  A B & C');
  expect(data).toEqual([headers, [...row, 'yes', 'ab']]);
});
