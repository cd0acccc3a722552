import { APPLIED, WAITING } from '@trace/domain/engine/protocol';
import { statusOf, type Problem } from '@trace/domain/engine/refusals';
import { sql } from 'kysely';
import type { Entry } from './audit-log.ts';
import type { FeedStorage } from './feed-storage.ts';

type Blocker = Pick<Entry, 'id' | 'status' | 'makes' | 'awaits'>;

/** Tells a change that is wrong from one that only lacks what an earlier, unapplied change would have given it. */
export class Blockers {
  readonly #storage: FeedStorage;
  readonly #byChange = new Map<string, Blocker>();
  /** For each record id or lot code, the changes that may block it. */
  readonly #byKey = new Map<string, Set<string>>();
  readonly #lostSteps = new Map<number, boolean>();
  #isLoaded = false;

  constructor(storage: FeedStorage) {
    this.#storage = storage;
  }

  note(blocker: Blocker): void {
    this.#byChange.set(blocker.id, blocker);
    for (const key of [...(blocker.makes ?? []), ...(blocker.awaits ? [blocker.awaits] : [])]) {
      this.#byKey.set(key, (this.#byKey.get(key) ?? new Set<string>()).add(blocker.id));
    }
  }

  async holds(
    { id: changeId, seen_step }: Pick<Entry, 'id' | 'seen_step'>,
    { code, details: { id } }: Problem,
  ): Promise<boolean> {
    if (!id || statusOf(code) === WAITING || code === 'conflict') return false;
    await this.#load();
    if (code !== 'lot_closed' && (await this.#isLost(seen_step))) return true;
    return [...(this.#byKey.get(id) ?? [])].some((blockerId) => {
      const { status, makes, awaits } = this.#byChange.get(blockerId) as Blocker;
      if (blockerId === changeId || status === APPLIED) return false;
      return (code === 'not_found' && makes?.includes(id)) || (status === WAITING && awaits === id);
    });
  }

  /**
   * Whether a restore took this step away. A device that had seen it may name records which other devices
   * have yet to send again.
   */
  async #isLost(step: number | null): Promise<boolean> {
    if (!step) return false;
    const { tx, orgId } = this.#storage;
    await this.#storage.enter(orgId);
    if (!this.#lostSteps.has(step)) {
      const found = await tx
        .selectFrom('feed_steps')
        .select('step')
        .where('org_id', '=', orgId)
        .where('step', '=', step)
        .executeTakeFirst();
      this.#lostSteps.set(step, !found);
    }
    return this.#lostSteps.get(step) as boolean;
  }

  /** Loads the changes that were not applied. Only a batch with a refusal needs them. */
  async #load(): Promise<void> {
    if (this.#isLoaded) return;
    const { tx, orgId } = this.#storage;
    await this.#storage.enter(orgId);
    const stored = await tx
      .selectFrom('changes')
      .select(['id', 'status', 'makes', 'awaits'])
      .where('org_id', '=', orgId)
      .where('status', '<>', sql.lit(APPLIED))
      .execute();
    for (const blocker of stored) if (!this.#byChange.has(blocker.id)) this.note(blocker);
    this.#isLoaded = true;
  }
}
