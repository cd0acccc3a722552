import { CATALOGUES } from '@trace/domain/locales/catalogues';
import { expect, test } from 'vitest';
import { NOTHING_HELD } from '../imports/importer.ts';
import { IMPORTERS } from '../imports/run.ts';
import { readCsv } from '../sheets/spreadsheet.ts';
import { writeExport } from './run.ts';

const KINDS = ['producers', 'plots', 'purchases'] as const;

test.each(KINDS.flatMap((kind) => (['fr', 'es'] as const).map((language) => [kind, language] as const)))(
  'an export of %s in %s fills the same fields as one in English',
  async (kind, language) => {
    const fields = IMPORTERS[kind].fields(NOTHING_HELD);
    async function read(translate: (header: string) => string) {
      const file = await writeExport({ kind, format: 'csv', ids: [], translate }, async () => []);
      const sheet = readCsv(new TextDecoder().decode(file), fields);
      return { headers: sheet.headers, columns: IMPORTERS[kind].guess(sheet, fields) };
    }
    const [english, translated] = [
      await read(String),
      await read((header) => CATALOGUES[language][header] ?? header),
    ];
    expect(translated.headers).not.toEqual(english.headers);
    expect(translated.columns).toEqual(english.columns);
  },
);
