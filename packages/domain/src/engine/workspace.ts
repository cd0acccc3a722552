import type { Follower } from './follower.ts';
import type { AnyRow, RecordType } from './record-type.ts';
import { TableCache } from './table-cache.ts';

/** What a workspace needs from the database under it. */
export interface Storage {
  readonly orgId: string;
  /** The server numbers versions and reaches other organizations; a device does neither. */
  readonly side: 'server' | 'device';
  /** The rows whose column holds one of the values. The column `org_id` asks for the whole table. With `names`, they need only those columns. */
  load(
    orgId: string,
    record: RecordType,
    column: string,
    values: string[],
    names?: readonly string[],
  ): Promise<AnyRow[]>;
  /** Whether a row that `load` does not find may exist all the same. */
  mayLack(record: RecordType): boolean;
  /** Whether the organization has more than `count` rows of the record. */
  hasMoreThan(orgId: string, record: RecordType, count: number): Promise<boolean>;
  /** The organization's lots that were made from any of these, however many steps later, or the `most` nearest. */
  loadLotsAhead(orgId: string, lotIds: string[], most?: number): Promise<string[]>;
  /** The prefix and running number of a lot code that no other device can make. */
  nextLotSerial(): string;
}

export interface TableWrites {
  orgId: string;
  record: RecordType;
  inserted: AnyRow[];
  updated: AnyRow[];
  /** The stored state of each row in `updated`, in the same order. */
  replaced: AnyRow[];
}

/** Reading and judging this many rows takes a cheap phone about a second. */
export const MOST_ROWS_AT_ONCE = 2000;

/** The memory in which a batch of changes is decided, to be written out in one go. */
export class Workspace {
  readonly storage: Storage;
  readonly followers: readonly Follower[];
  readonly #caches = new Map<string, Map<RecordType, TableCache>>();
  readonly #lotsAhead = new Map<string, readonly string[]>();
  readonly #missesAhead = new Map<string, { orgId: string; most?: number; lotIds: Set<string> }>();

  constructor(storage: Storage, followers: readonly Follower[]) {
    this.followers = followers;
    this.storage = storage;
  }

  table(orgId: string, record: RecordType): TableCache {
    let tables = this.#caches.get(orgId);
    if (!tables) this.#caches.set(orgId, (tables = new Map()));
    let cache = tables.get(record);
    if (!cache) tables.set(record, (cache = new TableCache()));
    return cache;
  }

  lotsAhead(orgId: string, lotId: string, most?: number): readonly string[] {
    const known = this.#lotsAhead.get(`${lotId} ${most}`);
    if (known) return known;
    const asked = this.#missesAhead.get(`${orgId} ${most}`) ?? { orgId, most, lotIds: new Set() };
    this.#missesAhead.set(`${orgId} ${most}`, asked);
    asked.lotIds.add(lotId);
    return [];
  }

  /** Every organization that has been read or asked for. */
  get orgIds(): string[] {
    return [...this.#caches.keys()];
  }

  get hasMisses(): boolean {
    for (const tables of this.#caches.values()) {
      for (const cache of tables.values())
        if (cache.misses.size > 0 || cache.size === 'asked' || cache.unloadedSkims.length > 0) return true;
    }
    return this.#missesAhead.size > 0;
  }

  /** Loads all that was asked for in vain, with one query per table and column. */
  async loadMisses(): Promise<void> {
    for (const [orgId, tables] of this.#caches) {
      for (const [record, cache] of tables) {
        for (const [column, missing] of cache.misses) {
          const values = [...missing];
          cache.fill(column, values, await this.storage.load(orgId, record, column, values));
        }
        cache.misses.clear();
        for (const skim of cache.unloadedSkims)
          skim.rows = await this.storage.load(
            orgId,
            record,
            skim.column,
            [skim.value],
            [...new Set(['id', ...skim.names])],
          );
        if (cache.size === 'asked')
          cache.size = (await this.storage.hasMoreThan(orgId, record, MOST_ROWS_AT_ONCE)) ? 'large' : 'small';
      }
    }
    for (const { orgId, most, lotIds } of this.#missesAhead.values()) {
      const ahead = await this.storage.loadLotsAhead(orgId, [...lotIds], most && most + lotIds.size);
      for (const id of lotIds) this.#lotsAhead.set(`${id} ${most}`, ahead);
    }
    this.#missesAhead.clear();
  }

  writes(): TableWrites[] {
    const all: TableWrites[] = [];
    for (const [orgId, tables] of this.#caches) {
      for (const [record, cache] of tables) {
        if (cache.before.size === 0) continue;
        const writes: TableWrites = { orgId, record, inserted: [], updated: [], replaced: [] };
        for (const [id, before] of cache.before) {
          (before ? writes.updated : writes.inserted).push(cache.get(id) as AnyRow);
          if (before) writes.replaced.push(before);
        }
        all.push(writes);
      }
    }
    return all;
  }
}
