import type { TableWrites } from '@trace/domain/engine/workspace';
import { lots } from '@trace/domain/ledger/records';
import { LRUCache } from 'lru-cache';

/**
 * The tables that a day's work at the scale and in the store writes to. Such a write affects only the lots
 * that it touches.
 */
const ROUTINE = new Set([
  'purchases',
  'lots',
  'lot_events',
  'accounts',
  'payments',
  'cash_entries',
  'cash_boxes',
  'exceptions',
]);

const MOST_NOTED = 100_000;

/** What this process has lately committed, so that a cache can tell what it has outdated. */
export class RecentWrites {
  /** By the id of an organization or a lot, on the clock of `performance.now()`. */
  readonly #writtenAt = new LRUCache<string, number>({ max: MOST_NOTED });

  note(writes: readonly TableWrites[]): void {
    const now = performance.now();
    for (const { orgId, record, updated } of writes) {
      if (!ROUTINE.has(record.name)) this.#writtenAt.set(orgId, now);
      if (record === lots) for (const { id } of updated) this.#writtenAt.set(id, now);
    }
  }

  /** Whether anything that affects a lot's public page has been written since that time. */
  concern(lotId: string, holderId: string, since: number): boolean {
    return [lotId, holderId].some((id) => (this.#writtenAt.get(id) ?? -Infinity) >= since);
  }
}
