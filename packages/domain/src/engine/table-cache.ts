import type { AnyRow } from './record-type.ts';

interface Index {
  /** May list rows that no longer match; `where` filters them out. */
  ids: Map<unknown, Set<string>>;
  loaded: Set<unknown>;
}

/**
 * A read of some columns of the stored rows in which `column` has `value`. `rows` is set once storage has
 * answered.
 */
interface Skim {
  column: string;
  value: string;
  names: readonly string[];
  rows?: readonly AnyRow[];
}

/** The part of one table that a batch has read, with the batch's own writes laid over it. */
export class TableCache {
  /** `null` records that a row is known not to exist. */
  readonly #rows = new Map<string, AnyRow | null>();
  readonly #indexes = new Map<string, Index>();
  /** Column, then the values that were asked for and are not loaded. */
  readonly misses = new Map<string, Set<string>>();
  /** The stored state of each row that the batch wrote; `null` for a new one. */
  readonly before = new Map<string, AnyRow | null>();

  readonly #skims = new Map<string, Skim>();

  /** Whether the table is large: `asked` until storage has been consulted. */
  size: 'asked' | 'small' | 'large' | undefined;

  isLarge(): boolean {
    this.size ??= 'asked';
    return this.size !== 'small';
  }

  get(id: string): AnyRow | undefined {
    const row = this.#rows.get(id);
    if (row === undefined) this.#miss('id', id);
    return row ?? undefined;
  }

  where(column: string, value: string): AnyRow[] {
    const index = this.#index(column);
    if (!index.loaded.has(value)) this.#miss(column, value);
    const rows: AnyRow[] = [];
    for (const id of index.ids.get(value) ?? []) {
      const row = this.#rows.get(id);
      if (row && row[column] === value) rows.push(row);
    }
    return rows;
  }

  skim(asked: Skim): AnyRow[] {
    const key = JSON.stringify(asked);
    const { column, value, rows = [] } = this.#skims.get(key) ?? asked;
    if (!this.#skims.has(key)) this.#skims.set(key, asked);
    const written = [...this.before.keys()].flatMap((id) => this.#rows.get(id) ?? []);
    return [
      ...rows.filter(({ id }) => !this.before.has(id)),
      ...written.filter((row) => row[column] === value),
    ];
  }

  get unloadedSkims(): Skim[] {
    return this.#skims.size > 0 ? [...this.#skims.values()].filter(({ rows }) => !rows) : [];
  }

  /** Takes in what storage holds for these values. Rows already here are at least as new, and stay. */
  fill(column: string, values: readonly string[], rows: readonly AnyRow[]): void {
    for (const row of rows) if (!this.#rows.has(row.id)) this.#put(row);
    for (const value of values) {
      if (column !== 'id') this.#index(column).loaded.add(value);
      else if (!this.#rows.has(value)) this.#rows.set(value, null);
    }
  }

  /** Returns a function that takes the write back. */
  write(row: AnyRow): () => void {
    const previous = this.#rows.get(row.id) ?? null;
    const isFirstWrite = !this.before.has(row.id);
    const wasLoaded = this.#rows.has(row.id);
    if (isFirstWrite) this.before.set(row.id, previous);
    this.#put(row);
    return () => {
      if (isFirstWrite) this.before.delete(row.id);
      if (wasLoaded) this.#rows.set(row.id, previous);
      else this.#rows.delete(row.id);
    };
  }

  #put(row: AnyRow): void {
    this.#rows.set(row.id, row);
    for (const [column, index] of this.#indexes) addTo(index.ids, row[column], row.id);
  }

  #index(column: string): Index {
    let index = this.#indexes.get(column);
    if (!index) {
      index = { ids: new Map(), loaded: new Set() };
      for (const row of this.#rows.values()) if (row) addTo(index.ids, row[column], row.id);
      this.#indexes.set(column, index);
    }
    return index;
  }

  #miss(column: string, value: string): void {
    addTo(this.misses, column, value);
  }
}

export function addTo<Key>(sets: Map<Key, Set<string>>, key: Key, value: string): void {
  const set = sets.get(key);
  if (set) set.add(value);
  else sets.set(key, new Set([value]));
}
