import type { PlotGeometry } from '@trace/domain/plots/geometry';
import { sum } from '@trace/domain/quantity';
import { Refusal, type Problem, type RefusalCode } from '@trace/domain/refusals';
import type { Columns, Field, Sheet } from '../sheets/sheet.ts';
import {
  inPages,
  loadHeld,
  type Held,
  type Importer,
  type Job,
  type PlannedRow,
  type RowChange,
} from './importer.ts';
import type { ImportKind } from './kinds.ts';
import { writeRefused } from './refused.ts';
import { effectOf, IMPORTERS, runImport, tally, type Tally } from './run.ts';

const MOST_MAPPED = 5000;
const SAMPLE_LENGTH = 24;

/** What a screen needs of a file, whatever its size. */
export interface Outline extends Pick<Sheet, 'headers' | 'hasShapes' | 'crs'> {
  fields: Field[];
  guess: Columns;
  rowCount: number;
  /** The start of each cell of the first rows. */
  samples: string[][];
}

export type Answers = Pick<Job, 'columns' | 'choices' | 'assigned'>;

export interface Summary {
  tally: Tally;
  area_ha: number;
  raised: RefusalCode[];
  linesWithoutProducer: number[];
  plotCount: number;
  /** The first of them. */
  plots: { line: number; geometry: PlotGeometry; isRefused: boolean }[];
}

export type ShownRow = Omit<PlannedRow, 'changes'> & { effect: keyof Tally };

/** A refusal as a value, since an error loses its code on the way out of a worker. */
export type OrRefused<Result> = { result: Result; refusal?: undefined } | { refusal: Problem };

async function orRefused<Result>(work: () => Promise<Result> | Result): Promise<OrRefused<Result>> {
  try {
    return { result: await work() };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: { code: error.code, details: error.details } };
  }
}

function summaryOf(rows: readonly PlannedRow[]): Summary {
  const plots = rows.flatMap(({ line, geometry, area_ha, problems }) =>
    geometry && area_ha ? [{ line, geometry, isRefused: problems.length > 0 }] : [],
  );
  return {
    tally: tally(rows),
    area_ha: sum(rows, ({ area_ha }) => area_ha ?? 0),
    raised: [...new Set(rows.flatMap(({ problems }) => problems.map(({ code }) => code)))],
    linesWithoutProducer: rows
      .filter(({ problems }) => problems.some(({ details }) => details.field === 'producer_code'))
      .map(({ line }) => line),
    plotCount: plots.length,
    plots: plots.slice(0, MOST_MAPPED),
  };
}

/** One file on its way in. It keeps the rows and tells only a little at a time, so that it can live in a worker. */
export class Preview {
  readonly #newId: () => string;
  #file?: { importer: Importer; held: Held; sheet: Sheet };
  #rows: PlannedRow[] = [];

  constructor(newId: () => string) {
    this.#newId = newId;
  }

  open(
    kind: ImportKind,
    bytes: Uint8Array,
    name: string,
    readPage: (table: keyof Held, after?: string) => Promise<{ id: string }[]>,
  ): Promise<OrRefused<Outline>> {
    return orRefused(async () => {
      const importer = IMPORTERS[kind];
      const held = await loadHeld(importer.tables, inPages(readPage));
      const fields = importer.fields(held);
      const sheet = await importer.open(bytes, name, fields);
      this.#file = { importer, held, sheet };
      const { rows, headers, hasShapes, crs } = sheet;
      const samples = rows
        .slice(0, 2)
        .map(({ cells }) => cells.map((cell) => String(cell).slice(0, SAMPLE_LENGTH)));
      return {
        headers,
        hasShapes,
        crs,
        fields,
        samples,
        guess: importer.guess(sheet, fields),
        rowCount: rows.length,
      };
    });
  }

  plan(answers: Answers): Promise<OrRefused<Summary>> {
    return orRefused(() => {
      const { importer, held, sheet } = this.#opened();
      this.#rows = [];
      this.#rows = sheet.rows.map(importer.planner({ ...answers, sheet, held, newId: this.#newId }));
      return summaryOf(this.#rows);
    });
  }

  async list(effect: keyof Tally | 'all', most: number): Promise<ShownRow[]> {
    return this.#rows
      .filter((row) => effect === 'all' || effectOf(row) === effect)
      .slice(0, most)
      .map((row) => ({ ...row, changes: undefined, effect: effectOf(row) }));
  }

  /** Saves the rows as they were last planned. */
  async run(
    apply: (changes: RowChange[]) => Promise<(Problem | undefined)[]>,
    onProgress: (done: number) => void,
  ): Promise<Summary> {
    this.#rows = await runImport(this.#rows, apply, onProgress);
    return summaryOf(this.#rows);
  }

  writeRefused(say: Parameters<typeof writeRefused>[2]): Promise<Uint8Array> {
    return writeRefused(this.#opened().sheet, this.#rows, say);
  }

  #opened(): { importer: Importer; held: Held; sheet: Sheet } {
    if (!this.#file) throw new Error('No file is open.');
    return this.#file;
  }
}
