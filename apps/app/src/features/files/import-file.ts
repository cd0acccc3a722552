import type { Device } from '@trace/device/device';
import type { Command } from '@trace/domain/commands/command';
import { commandOfType } from '@trace/domain/commands/registry';
import type { Problem } from '@trace/domain/refusals';
import { checkSize } from '@trace/formats/files/limits';
import type { Held, Importer, PlannedRow } from '@trace/formats/imports/importer';
import type { ImportKind } from '@trace/formats/imports/kinds';
import type { Field, Sheet } from '@trace/formats/sheets/sheet';
import { newId } from '~/data/ids';
import { sayProblem } from '~/i18n/t';
import type { PickedFile } from '~/platform/pick-file';
import { loadFormats, rowsIn, type Formats } from './load-formats';

/** A file that has been read, with the records that it is compared with. */
export interface OpenFile {
  id: string;
  name: string;
  formats: Formats;
  importer: Importer;
  held: Held;
  fields: Field[];
  sheet: Sheet;
}

export async function openFile({ db }: Device, kind: ImportKind, file: PickedFile): Promise<OpenFile> {
  checkSize(file.size);
  const formats = await loadFormats();
  const importer = formats.IMPORTERS[kind];
  const held = await formats.loadHeld(importer.tables, rowsIn(db));
  const fields = importer.fields(held);
  const sheet = await importer.open(await file.read(), file.name, fields);
  return { id: newId(), name: file.name, formats, importer, held, fields, sheet };
}

export function importRows(
  device: Device,
  { formats }: OpenFile,
  rows: readonly PlannedRow[],
  onProgress: (done: number) => void,
): Promise<PlannedRow[]> {
  return formats.runImport(
    rows,
    async (changes) => {
      // Lets the screen draw its progress.
      await new Promise((resolve) => setTimeout(resolve));
      const results = await device.runAll(
        changes.map(({ type, data }) => ({ command: commandOfType(type) as Command, data })),
      );
      return results.map(({ problem }) => problem);
    },
    onProgress,
  );
}

export function sayInFile(problem: Problem, fields: readonly Field[]): string {
  const { column, field } = problem.details;
  const place =
    column || (problem.code.startsWith('field_') && fields.find(({ key }) => key === field)?.label);
  return place ? `${place}: ${sayProblem(problem)}` : sayProblem(problem);
}
