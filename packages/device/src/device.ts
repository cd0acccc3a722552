import type { Command } from '@trace/domain/engine/command';
import { check } from '@trace/domain/engine/input';
import { refuse } from '@trace/domain/engine/refusals';
import type { Intent } from '@trace/domain/engine/run';
import { photoKeysIn } from '@trace/domain/values/photo-key';
import { Mutex } from 'async-mutex';
import type { z } from 'zod';
import type { Link, Network, Written } from './link/link.ts';
import { Pace } from './link/pace.ts';
import { DAY_MS } from './link/retention.ts';
import type { ServerApi } from './link/server-api.ts';
import { enqueue, type Clock, type LocalResult } from './outbox/enqueue.ts';
import { isRefusal, type Owner } from './outbox/local-batch.ts';
import { correct, discard } from './outbox/repair.ts';
import { forgetOldPhotos, queuePhotosOf, resendPhotos } from './photos/album.ts';
import { uploadPhotos } from './photos/upload.ts';
import { forgetRecords } from './privacy/signed-out.ts';
import { migrate } from './storage/migrate.ts';
import { readSettings, writeSettings, type Lock } from './storage/settings.ts';
import { connect, type Sqlite } from './storage/sqlite.ts';
import type { LocalDb } from './storage/tables.ts';
import { handIn } from './sync/hand-in.ts';
import { borrow, reachBack } from './sync/older.ts';
import { enrol, syncRound } from './sync/round.ts';
import { failureOf, isRevocation, readStoredStatus, type SyncStatus } from './sync/status.ts';

export interface DeviceParts {
  sqlite: Sqlite;
  api: ServerApi;
  owner: Owner;
  clock: Clock;
}

type Listener = () => unknown;
type RecordsListener = (written: Written) => unknown;
type Work = (db: LocalDb) => Promise<unknown>;

function listen<Each>(listeners: Set<Each>, listener: Each): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** One user's database for one organization: read it through `db`, and change it through commands. */
export class Device implements Link {
  readonly db: LocalDb;
  readonly api: ServerApi;
  readonly owner: Owner;
  readonly clock: Clock;
  readonly deviceId: string;
  readonly network: Network = { up: new Pace(), down: new Pace(), progress: 0, askedUpTo: 0 };
  #status: SyncStatus;
  #isEnrolled = false;
  #isRevoked = false;
  #isClosed = false;
  readonly #syncing = new Mutex();
  readonly #uploading = new Mutex();
  readonly #listeners = {
    records: new Set<RecordsListener>(),
    status: new Set<Listener>(),
    queued: new Set<Listener>(),
  };

  static async open(parts: DeviceParts): Promise<Device> {
    const db = connect(parts.sqlite);
    await migrate(db, () => parts.clock.newId());
    const { device_id } = await readSettings(db);
    return new Device(parts, db, device_id, {
      ...(await readStoredStatus(db)),
      isSyncing: false,
      pulledRows: 0,
    });
  }

  private constructor({ api, owner, clock }: DeviceParts, db: LocalDb, deviceId: string, status: SyncStatus) {
    this.db = db;
    this.api = api;
    this.owner = owner;
    this.clock = clock;
    this.deviceId = deviceId;
    this.#status = status;
  }

  get status(): SyncStatus {
    return this.#status;
  }

  readonly onRecords = (listener: RecordsListener): (() => void) => listen(this.#listeners.records, listener);
  readonly onStatus = (listener: Listener): (() => void) => listen(this.#listeners.status, listener);
  readonly onQueued = (listener: Listener): (() => void) => listen(this.#listeners.queued, listener);

  /**
   * Applies a command here and now, and queues it for the server. Throws its `Refusal`. What `alongside` writes
   * is committed with it.
   */
  async run<Schema extends z.ZodType>(
    command: Command<Schema>,
    data: z.input<Schema>,
    alongside?: Work,
  ): Promise<LocalResult<z.output<Schema>>> {
    const [result] = (await this.runAll([{ command, data }], alongside)) as [LocalResult<z.output<Schema>>];
    if (isRefusal(result.problem)) refuse(result.problem.code, result.problem.details);
    return result;
  }

  /** Many commands in one transaction. Those that are refused are left out, and the others go on. */
  async runAll(given: readonly Intent[], alongside?: Work): Promise<LocalResult[]> {
    const checked = given.map(({ command, data }) => ({ command, ...check(command.schema, data) }));
    const valid = checked.flatMap(({ command, data, problems }) => (problems ? [] : [{ command, data }]));
    const decided = await this.#queue(async (db) => {
      const results = await enqueue(db, this.owner, this.clock, valid);
      const queued = results.filter(({ problem }) => !isRefusal(problem));
      await queuePhotosOf(db, queued);
      if (queued.length > 0) await alongside?.(db);
      return results.values();
    });
    return checked.map(({ problems }, index) =>
      problems ? { data: given[index]?.data, problem: problems[0] } : (decided.next().value as LocalResult),
    );
  }

  /** Sends a refused or conflicting change again, with `fixes` laid over its data. Throws its `Refusal`. */
  correct(entryId: string, fixes: object = {}): Promise<void> {
    return this.#queue(async (db) => {
      // The server sweeps away the photos of a change that stays refused.
      const refused = await db.selectFrom('outbox').select('data').where('id', '=', entryId).execute();
      await resendPhotos(db, photoKeysIn(JSON.stringify(refused)));
      await queuePhotosOf(db, [fixes]);
      await correct(db, this.owner, this.clock, entryId, fixes);
    });
  }

  discard(entryId: string): Promise<void> {
    return this.#queue((db) => discard(db, this.owner, entryId));
  }

  /** One round with the server. Returns whether it finished; if not, `status.failure` says why. */
  sync(): Promise<boolean> {
    return this.#syncing.runExclusive(async () => {
      this.#report({ isSyncing: true, pulledRows: 0 });
      try {
        if (!this.#isEnrolled) await enrol(this);
        [this.#isEnrolled, this.#isRevoked] = [true, false];
        await syncRound(this, (count) => this.#report({ pulledRows: this.#status.pulledRows + count }));
        // The status is read on one connection turn, or a change that is saved between its reads would be
        // reported as sent.
        const stored = await this.db.connection().execute(readStoredStatus);
        this.#report({ ...stored, isSyncing: false, failure: undefined });
        return true;
      } catch (error) {
        const failure = failureOf(error);
        if (failure === 'storage') console.error(error);
        this.#isRevoked = isRevocation(error);
        if (this.#isRevoked) await this.#lock('revoked');
        this.#report({ isSyncing: false, failure });
        return false;
      }
    });
  }

  /** Reads the older rows about a producer, a lot, a visit or a payment run from the server. Throws if it cannot. */
  borrow(subject: string): Promise<void> {
    return borrow(this, subject);
  }

  /** Widens the device's window to a day, until tomorrow. Returns whether the rows have come. */
  async reachBack(day: string): Promise<boolean> {
    const { since } = this.#status.held ?? {};
    if (!since || since <= day) return true;
    await reachBack(this, day);
    return this.sync();
  }

  /**
   * Hands in the unsent work of a device whose access has ended, and says whether the device is now empty.
   * See sync/hand-in.ts.
   */
  handIn(): Promise<boolean> {
    return this.#syncing.runExclusive(async () => {
      // The stored lock may be of an earlier session, whose user has signed in again since.
      if (!this.#isRevoked) return false;
      return this.#uploading
        .runExclusive(() => handIn(this))
        .catch((error: unknown) => {
          if (failureOf(error) === 'storage') console.error(error);
          return false;
        });
    });
  }

  /** Locks a device that has not synced for as long as its organization allows. Setting the clock back does not undo it. */
  async lockIfSilent(): Promise<void> {
    const { lock, lastSyncAt, heardAt = '' } = this.#status;
    if (lock || !lastSyncAt) return;
    const org = await this.db.selectFrom('organizations').select('offline_days').executeTakeFirst();
    const silent_ms = Date.parse(this.clock.now()) - Date.parse(lastSyncAt > heardAt ? lastSyncAt : heardAt);
    if (org && silent_ms > org.offline_days * DAY_MS) await this.#lock('silent');
  }

  /** Sends pending photos, apart from `sync`. They give way to any change, so a slow picture never holds up a purchase. */
  async sendPhotos(): Promise<void> {
    if (this.#uploading.isLocked()) return;
    await this.#uploading
      .runExclusive(async () => {
        await uploadPhotos(this, () => this.#isClosed || this.#status.pending > 0);
        await forgetOldPhotos(this);
      })
      .catch((error: unknown) => this.#isClosed || console.error(error));
  }

  async write<Result>(work: (db: LocalDb) => Promise<Result>, written: Written = {}): Promise<Result> {
    const [result, stored] = await this.db
      .transaction()
      .execute(async (db) => [await work(db), await readStoredStatus(db)] as const);
    this.#report(stored);
    for (const listener of this.#listeners.records) listener(written);
    return result;
  }

  close({ keepsRecords = true } = {}): Promise<void> {
    this.#isClosed = true;
    return this.#syncing.runExclusive(async () => {
      try {
        if (!keepsRecords) await forgetRecords(this.db);
      } finally {
        await this.db.destroy();
      }
    });
  }

  /** The lock holds for this run of the app, even if a full disk keeps it from being stored. */
  async #lock(lock: Lock): Promise<void> {
    await writeSettings(this.db, { lock }).catch(() => undefined);
    this.#report({ lock });
  }

  async #queue<Result>(work: (db: LocalDb) => Promise<Result>): Promise<Result> {
    if (this.#status.lock) refuse('device_locked');
    const result = await this.write(work);
    for (const listener of this.#listeners.queued) listener();
    return result;
  }

  #report(change: Partial<SyncStatus>): void {
    this.#status = { ...this.#status, ...change };
    for (const listener of this.#listeners.status) listener();
  }
}
