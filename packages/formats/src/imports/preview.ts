import { Refusal, type Problem, type RefusalCode } from '@trace/domain/engine/refusals';
import type { PlotGeometry } from '@trace/domain/farms/plots/geometry';
import { sum } from '@trace/domain/values/quantity';
import type { Read } from '../files/stored.ts';
import type { Columns, Field, Sheet } from '../sheets/sheet.ts';
import {
  loadHeld,
  startPlanning,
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
export interface Outline extends Pick<Sheet, 'headers' | 'hasShapes' | 'crs' | 'tabs'> {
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

interface Opened {
  importer: Importer;
  held: Held;
  sheet: Sheet;
  stored: Read;
}

/** One file on its way in. It keeps the rows and tells only a little at a time, so that it can live in a worker. */
export class Preview {
  readonly #newId: () => string;
  #file?: Opened;
  #rows: PlannedRow[] = [];

  constructor(newId: () => string) {
    this.#newId = newId;
  }

  open(
    kind: ImportKind,
    bytes: Uint8Array,
    name: string,
    stored: Read,
    tab?: string,
  ): Promise<OrRefused<Outline>> {
    return orRefused(async () => {
      const importer = IMPORTERS[kind];
      const held = await loadHeld(importer.tables, stored);
      const fields = importer.fields(held);
      const sheet = await importer.open(bytes, name, fields, tab);
      this.#file = { importer, held, sheet, stored };
      const { rows, headers, hasShapes, crs, tabs } = sheet;
      const samples = rows
        .slice(0, 2)
        .map(({ cells }) => cells.map((cell) => String(cell).slice(0, SAMPLE_LENGTH)));
      return {
        headers,
        hasShapes,
        crs,
        tabs,
        fields,
        samples,
        guess: importer.guess(sheet, fields),
        rowCount: rows.length,
      };
    });
  }

  plan(answers: Answers): Promise<OrRefused<Summary>> {
    return orRefused(async () => {
      const { importer, held, sheet, stored } = this.#opened();
      // Until then, the screen may still list the rows of the last plan.
      const planning = startPlanning(importer, { ...answers, sheet, held, newId: this.#newId }, stored);
      this.#rows = sheet.rows.map(await planning.finally(() => (this.#rows = [])));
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

  #opened(): Opened {
    if (!this.#file) throw new Error('No file is open.');
    return this.#file;
  }
}
