import { Refusal, type Problem, type RefusalCode } from '@trace/domain/engine/refusals';
import type { PlotGeometry } from '@trace/domain/farms/plots/geometry';
import { sum } from '@trace/domain/values/quantity';
import type { Read } from '../files/stored.ts';
import type { Columns, Field, Sheet } from '../sheets/sheet.ts';
import type { PlannedRow } from './importer.ts';
import { openImport, plannerOf, type Answers, type GivenFile, type OpenImport } from './open.ts';
import { RecordKeeper } from './record-keeper.ts';
import { writeRefused } from './refused.ts';
import { rehearse, type Sender } from './rehearse.ts';
import { effectOf, isPartlySaved, runImport, tally, type Apply, type Tally } from './run.ts';

const MOST_MAPPED = 5000;
const SAMPLE_LENGTH = 24;

/** What a screen needs of a file, whatever its size. */
export interface Outline extends Pick<Sheet, 'headers' | 'hasShapes' | 'crs' | 'tabs'> {
  fields: Field[];
  guess: Columns;
  remembered: string[];
  rowCount: number;
  /** The start of each cell of the first rows. */
  samples: string[][];
}

export interface Summary {
  tally: Tally;
  /** How many of the refused rows were partly saved. */
  partly: number;
  hasLocalUnit: boolean;
  /** Once it has been run, if it changed anything. */
  importId?: string;
  area_ha: number;
  raised: RefusalCode[];
  linesWithoutProducer: number[];
  plotCount: number;
  /** The first of the file's plots, to show on a map. */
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
    partly: rows.filter(isPartlySaved).length,
    hasLocalUnit: rows.some(({ localUnit }) => localUnit),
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
  #file?: OpenImport;
  #plan?: { answers: Answers; rows: PlannedRow[] };
  /**
   * The rows, with what their commands refuse. That comes from a rehearsal at first, and from the real import
   * after `run`.
   */
  #rows: PlannedRow[] = [];

  constructor(newId: () => string) {
    this.#newId = newId;
  }

  open(file: GivenFile, stored: Read): Promise<OrRefused<Outline>> {
    return orRefused(async () => {
      this.#file = await openImport(file, stored);
      const { fields, guess, remembered, sheet } = this.#file;
      const { rows, headers, hasShapes, crs, tabs } = sheet;
      const samples = rows
        .slice(0, 2)
        .map(({ cells }) => cells.map((cell) => String(cell).slice(0, SAMPLE_LENGTH)));
      return { headers, hasShapes, crs, tabs, fields, samples, guess, remembered, rowCount: rows.length };
    });
  }

  plan(answers: Answers, sender: Sender): Promise<OrRefused<Summary>> {
    return orRefused(async () => {
      const file = this.#opened();
      this.#plan = undefined;
      const rows = file.sheet.rows.map(await plannerOf(file, answers, this.#newId));
      this.#rows = await rehearse(rows, file.stored, sender, this.#newId);
      this.#plan = { answers, rows };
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
  async run(apply: Apply, onProgress: (done: number) => void): Promise<Summary> {
    if (!this.#plan) throw new Error('No import is planned.');
    const keeper = new RecordKeeper(this.#opened(), this.#plan.answers, apply, this.#newId);
    this.#rows = await runImport(this.#plan.rows, apply, keeper, onProgress);
    return { ...summaryOf(this.#rows), importId: keeper.importId };
  }

  writeRefused(say: Parameters<typeof writeRefused>[2]): Promise<Uint8Array> {
    return writeRefused(this.#opened().sheet, this.#rows, say);
  }

  #opened(): OpenImport {
    if (!this.#file) throw new Error('No file is open.');
    return this.#file;
  }
}
