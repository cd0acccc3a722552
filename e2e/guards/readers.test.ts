// DAMAGES=5000 runs longer.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Refusal } from '@trace/domain/engine/refusals';
import { readSupplierFile } from '@trace/formats/eudr/package';
import { readXlsForm } from '@trace/formats/forms/read-form';
import { NOTHING_HELD, startPlanning } from '@trace/formats/imports/importer';
import { IMPORTERS } from '@trace/formats/imports/run';
import { readPaymentResults } from '@trace/formats/payments/payment-run';
import * as fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { checkedExtent } from '../../apps/server/src/eudr/forest-files.ts';
import { newId } from '../support/client.ts';
import { MAPS, SHEETS } from '../support/files.ts';
import { harvestForm } from '../support/forms.ts';
import { writeLossYears } from '../support/rasters.ts';

const DAMAGES = Number(process.env.DAMAGES ?? 100);
const SPLINTERS = [
  '"',
  ',',
  '\n',
  '\0',
  '<',
  '[',
  ']',
  '{',
  'null',
  '[]',
  '{}',
  '-',
  '.',
  '1e999',
  '99999999999',
  '\xff\xff\xff\x7f',
  '__proto__',
  'constructor',
];

/** A place in the file, how many bytes go from there, and what comes instead. */
const cut = fc.tuple(
  fc.nat(),
  fc.constantFrom(0, 1, 1, 4, 30, 'word' as const, 'word' as const, 'word' as const, Infinity),
  fc.oneof(
    fc.constantFrom(...SPLINTERS),
    fc.constant(''),
    fc.uint8Array({ maxLength: 4 }).map((bytes) => String.fromCharCode(...bytes)),
  ),
);
type Cut = typeof cut extends fc.Arbitrary<infer Value> ? Value : never;

function spliced(bytes: Uint8Array, [place, length, splinter]: Cut) {
  const text = Buffer.from(bytes).toString('latin1');
  const words = [...text.matchAll(/"[^"<>,]*"|\[[^[\]]*\]|[\w.-]+/g)];
  const word = length === 'word' ? words[place % words.length] : undefined;
  const [from, count] = word
    ? [word.index, word[0].length]
    : [place % (text.length + 1), Number(length) || 0];
  return Buffer.from(text.slice(0, from) + splinter + text.slice(from + count), 'latin1');
}

/** Mostly inside an archive, since damage to the archive itself seldom gets past unzipping. */
function damaged(bytes: Uint8Array, part: number, cuts: Cut[]) {
  if (bytes[0] !== 0x50 || bytes[1] !== 0x4b || part % 5 === 0) return cuts.reduce(spliced, bytes);
  const parts = Object.entries(unzipSync(bytes));
  const hit = parts[part % parts.length];
  hit[1] = cuts.reduce(spliced, hit[1]) as (typeof hit)[1];
  return zipSync(Object.fromEntries(parts), { level: 0 });
}

const damages = await fc.sample(fc.tuple(fc.nat(), fc.array(cut, { minLength: 1, maxLength: 3 })), {
  seed: 11,
  numRuns: DAMAGES,
  unbiased: true,
});

const id = newId();
const live = { id, deleted_at: null };
const held: any = {
  ...NOTHING_HELD,
  organizations: [{ ...live, country: 'GH', currency: 'XOF', time_zone: 'UTC' }],
  producers: [{ ...live, code: 'P-1', name: 'Aya', version: 1, custom: {} }],
  commodities: [{ ...live, name: 'Cocoa', grades: [] }],
  facilities: [{ ...live, name: 'Store' }],
  standards: [{ ...live, name: 'Draft', state: 'draft' }],
};
const choices = {
  consent_held: true,
  paid: false,
  commodity_id: id,
  facility_id: id,
  producer_id: id,
  standard_id: id,
};

/** With more plots than any file, so that the file's shapes are looked up. */
const stored = async ({ table, page }: any) =>
  table === 'plots' && page ? Array.from({ length: page.limit }, () => live) : (held[table] ?? []);

type Reader = (bytes: Uint8Array, name: string) => Promise<{ problems: unknown[] }[]>;
const READERS: Record<string, Reader> = {
  'payment results': readPaymentResults,
  "a supplier's plots": async (bytes, name) => (await readSupplierFile(bytes, name)).rows,
};
for (const [kind, importer] of Object.entries(IMPORTERS)) {
  READERS[kind] = async (bytes, name) => {
    const fields = importer.fields(held);
    const sheet = await importer.open(bytes, name, fields);
    const job = { sheet, columns: importer.guess(sheet, fields), held, choices, newId };
    return sheet.rows.map(await startPlanning(importer, job, stored));
  };
}

const cases = Object.keys(READERS).flatMap((kind) =>
  Object.entries({ ...SHEETS, ...(kind.endsWith('plots') && MAPS) }).map(([name, bytes]) => ({
    kind,
    name,
    bytes,
  })),
);

READERS.form = async (bytes, name) => [await readXlsForm(bytes, name)];
cases.push({ kind: 'form', name: 'a.xlsx', bytes: await harvestForm() });

test.each(cases)(
  'damage to $name, read as $kind, gives rows or a coded refusal',
  async ({ kind, name, bytes }) => {
    expect((await READERS[kind](bytes, name))[0].problems).toEqual([]);
    for (const [part, cuts] of damages) {
      const file = damaged(bytes, part, cuts);
      await READERS[kind](file, name).catch((error) => {
        if (!(error instanceof Refusal)) throw new Error(`${error.stack}\n${String(file).slice(0, 1000)}`);
      });
    }
  },
  60_000 + DAMAGES * 100,
);

test(
  'damage to a raster gives its extent, or an error that names the file',
  async () => {
    const path = writeLossYears(join(process.env.TEST_SCRATCH!, 'damaged.tif'));
    const [sound, file] = [readFileSync(path), { kind: 'loss', name: 'loss.tif', path }] as const;
    for (const [part, cuts] of damages) {
      const bytes = Buffer.from(sound);
      // In place, since all that follows a cut would be out of step. Every other time, in the tags at the end.
      for (const [place, , splinter] of cuts)
        bytes.write(
          splinter,
          part % 2 ? Math.min(sound.readUInt32LE(4) + (place % 160), bytes.length) : place % bytes.length,
          'latin1',
        );
      writeFileSync(path, bytes);
      await checkedExtent(file).catch(({ message }) => expect(message).toMatch(/^loss\.tif /));
    }
  },
  60_000 + DAMAGES * 100,
);
