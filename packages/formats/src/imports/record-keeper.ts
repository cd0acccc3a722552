import { refuse } from '@trace/domain/engine/refusals';
import { MAX_NOTED_ROWS, noteImportRows, startImport, type NotedRow } from '@trace/domain/imports/commands';
import { setManyStandings, setStatus } from '@trace/domain/standings/set-status';
import { distinct } from '../files/stored.ts';
import type { Cell } from '../sheets/sheet.ts';
import type { PlannedRow, RowChange } from './importer.ts';
import { choicesMade } from './memory.ts';
import type { Answers, OpenImport } from './open.ts';
import { shapeCell } from './refused.ts';
import { effectOf, isPartlySaved, type Apply, type Witness } from './run.ts';

/** Boundaries can be long, and a change must fit a request over a weak signal. */
const MOST_CHARACTERS_AT_ONCE = 1_000_000;

// oxlint-disable-next-line no-control-regex
const storable = (text: string): string => text.replace(/[\u0000\p{Surrogate}]/gu, '\ufffd');
const shortened = (text: string): string => storable(text.slice(0, 200)).trim();

function* partsOf(rows: readonly NotedRow[]): Generator<NotedRow[]> {
  let [part, size] = [[] as NotedRow[], 0];
  for (const row of rows) {
    if (part.length === MAX_NOTED_ROWS || size > MOST_CHARACTERS_AT_ONCE) {
      yield part;
      [part, size] = [[], 0];
    }
    part.push(row);
    size += JSON.stringify(row).length;
  }
  yield part;
}

/** Writes an import's record beside its rows. A file that would change nothing leaves none. */
export class RecordKeeper implements Witness {
  /** Set once the record has been opened. */
  importId: string | undefined;
  readonly #file: OpenImport;
  readonly #answers: Answers;
  readonly #apply: Apply;
  readonly #newId: () => string;
  /** The columns that are read. What the user left out is not kept. */
  readonly #columns: number[];
  #unsent: NotedRow[] = [];
  #unchanged = 0;
  #seen = 0;

  constructor(file: OpenImport, answers: Answers, apply: Apply, newId: () => string) {
    this.#file = file;
    this.#answers = answers;
    this.#apply = apply;
    this.#newId = newId;
    this.#columns = distinct(Object.values(answers.columns)).sort((a, b) => a - b);
  }

  async before(batch: readonly PlannedRow[]): Promise<void> {
    if (this.importId || batch.every((row) => ['refused', 'unchanged'].includes(effectOf(row)))) return;
    const [{ kind, name, size, sheet, guess }, { columns, choices }] = [this.#file, this.#answers];
    const headers = sheet.headers.map(shortened);
    const units = choices.unit_ha ? distinct(batch.map(({ localUnit }) => localUnit)) : [];
    const data = {
      id: this.#newId(),
      kind,
      file_name: shortened(name) || kind,
      file_bytes: size,
      headers: [...this.#columns.map((column) => headers[column]), ...(sheet.hasShapes ? ['Shape'] : [])],
      column_choices: choicesMade({ ...sheet, headers }, guess, columns),
      unit_sizes: Object.fromEntries(units.map((unit) => [unit, choices.unit_ha])),
    };
    await this.#send([{ type: startImport.type, data }]);
    this.importId = data.id;
  }

  async after(batch: readonly PlannedRow[]): Promise<void> {
    for (const row of batch) {
      const noted = this.#noteOf(row, this.#seen++);
      if (noted) this.#unsent.push(noted);
      else this.#unchanged++;
    }
    if (!this.importId || this.#unsent.length + this.#unchanged === 0) return;
    await this.#send(
      [...partsOf(this.#unsent)].map((rows, index) => ({
        type: noteImportRows.type,
        data: { import_id: this.importId, rows, unchanged: index === 0 ? this.#unchanged : 0 },
      })),
    );
    [this.#unsent, this.#unchanged] = [[], 0];
  }

  #noteOf(row: PlannedRow, index: number): NotedRow | undefined {
    const { line, record_id, producer_id, differences, isNew, problems } = row;
    if (effectOf(row) === 'unchanged') return undefined;
    const where = {
      line,
      place: row.place && shortened(row.place),
      refusals: problems.map(({ code }) => code),
    };
    if (problems.length > 0 && !isPartlySaved(row)) return { ...where, effect: 'refused' };
    const { sheet } = this.#file;
    const { cells = [], shape } = sheet.rows[index] ?? {};
    const kept: Cell[] = [
      ...this.#columns.map((column) => cells[column] ?? ''),
      ...(sheet.hasShapes ? [shapeCell(shape)] : []),
    ];
    const isStanding = ({ type }: RowChange): boolean =>
      type === setStatus.type || type === setManyStandings.type;
    return {
      ...where,
      effect: isNew ? 'added' : 'updated',
      record_id,
      producer_id,
      title: shortened(row.title) || undefined,
      cells: kept.map((cell) => (typeof cell === 'string' ? storable(cell) : cell)),
      differences,
      // A status that names no standard becomes an entry under each of the producer's.
      has_standings: row.changes.some(isStanding) || undefined,
    };
  }

  async #send(changes: RowChange[]): Promise<void> {
    const problem = (await this.#apply(changes)).find(Boolean);
    if (problem) refuse(problem.code, problem.details);
  }
}
