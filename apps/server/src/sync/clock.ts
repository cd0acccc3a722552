import { sql } from 'kysely';
import type { Logger } from 'pino';
import type { Database } from '../database/database.ts';
import { writeSetting } from '../database/settings.ts';

const HOUR_MS = 3_600_000;
/** A server may be off for a weekend. After a longer stop, one sync of any device confirms the date. */
const MAX_AHEAD_MS = 7 * 24 * HOUR_MS;
const MAX_BEHIND_MS = HOUR_MS;
/** A phone that is set by hand to the wrong time zone still has the right date. */
const WITNESS_MS = 24 * HOUR_MS;

/**
 * The machine's clock, checked against the last time that was believed. A date on a purchase, a step of a feed and a
 * deletion by age cannot be taken back, so after a jump the server takes no changes and runs no jobs until the
 * clock is set right, or someone else vouches for it.
 */
export class ServerClock {
  readonly #db: Database;
  readonly #log: Logger;
  #believed = Date.now();
  #believedAt = performance.now();
  #wasDoubted = false;

  constructor(db: Database, log: Logger) {
    this.#db = db;
    this.#log = log;
  }

  /** Starts from the time that the store last noted. One from an earlier version has only its feeds to go by. */
  async recall(): Promise<void> {
    const { rows } = await sql<{ at: number | null }>`select coalesce(
      (select value::bigint from server_settings where name = 'last_alive'), (select max(step) from feeds)) as at`.execute(
      this.#db,
    );
    this.#believe(rows[0]?.at || Date.now());
  }

  /** The machine's time or, while that is in doubt, the time counted on from when it was last believed. */
  now(): number {
    return this.isDoubted() ? this.#counted() : Date.now();
  }

  isDoubted(): boolean {
    const jump = Date.now() - this.#counted();
    const isDoubted = jump > MAX_AHEAD_MS || jump < -MAX_BEHIND_MS;
    if (isDoubted && !this.#wasDoubted)
      this.#log.warn(
        { clock: new Date().toISOString(), last_believed: new Date(this.#believed).toISOString() },
        'The clock has jumped, so changes and jobs wait. Set it right; if it is right, sync a device or run "commodity-trace confirm-clock".',
      );
    this.#wasDoubted = isDoubted;
    if (!isDoubted) this.#believe(Date.now());
    return isDoubted;
  }

  /** Takes the time on a member's own clock. If that agrees with the machine's, the jump was real. */
  async hear(time: string | undefined): Promise<void> {
    if (this.isDoubted() && time && Math.abs(Date.parse(time) - Date.now()) < WITNESS_MS)
      await this.confirm();
  }

  async confirm(): Promise<void> {
    this.#believe(Date.now());
    await this.note();
  }

  /** For the next start to compare its clock with. */
  async note(): Promise<void> {
    await writeSetting(this.#db, 'last_alive', String(this.now()));
  }

  #counted(): number {
    return Math.round(this.#believed + performance.now() - this.#believedAt);
  }

  #believe(time: number): void {
    [this.#believed, this.#believedAt] = [time, performance.now()];
  }
}
