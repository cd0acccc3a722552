import type { Actor } from '@trace/domain/engine/command';
import { heldAt } from '@trace/domain/engine/cursor';
import { WAITING } from '@trace/domain/engine/protocol';
import type { AnyRow, RecordType } from '@trace/domain/engine/record-type';
import { refuse, statusOf, type Problem } from '@trace/domain/engine/refusals';
import { hasAnyRole } from '@trace/domain/engine/roles';
import { attempt, decide, prefetch, type Intent } from '@trace/domain/engine/run';
import { Workspace, type Storage, type TableWrites } from '@trace/domain/engine/workspace';
import { lotSerial } from '@trace/domain/ledger/label';
import { FOLLOWERS } from '@trace/domain/modules';
import { mayLack } from '@trace/domain/replica/placements';
import { sql } from 'kysely';
import { lotsAhead } from '../ledger/trace.ts';
import { loadRows, putPending, skimRows } from '../storage/replica.ts';
import { readSettings, writeSettings, type Settings } from '../storage/settings.ts';
import type { LocalDb } from '../storage/tables.ts';

/** Whose database this is. */
export interface Owner {
  orgId: string;
  userId: string;
}

/** Decides changes against the replica, within the caller's transaction. */
export class LocalBatch implements Storage {
  readonly side = 'device';
  readonly orgId: string;
  readonly settings: Settings;
  readonly #db: LocalDb;
  readonly #actor: Actor;
  readonly #workspace = new Workspace(this, FOLLOWERS);
  #lotSerial: number;
  #turn = 0;

  static async open(db: LocalDb, { orgId, userId }: Owner): Promise<LocalBatch> {
    const user = await db
      .selectFrom('users')
      .select(['roles', 'facility_ids', 'section_ids'])
      .where('id', '=', userId)
      .executeTakeFirst();
    return new LocalBatch(
      db,
      orgId,
      { user_id: userId, roles: [], facility_ids: [], ...user },
      await readSettings(db),
    );
  }

  private constructor(db: LocalDb, orgId: string, actor: Actor, settings: Settings) {
    this.#db = db;
    this.orgId = orgId;
    this.#actor = actor;
    this.settings = settings;
    this.#lotSerial = Number(settings.lot_serial ?? 0);
  }

  load(
    _: string,
    record: RecordType,
    column: string,
    values: string[],
    names?: readonly string[],
  ): Promise<AnyRow[]> {
    if (!names) return loadRows(this.#db, record, column, values);
    return skimRows(this.#db, record, column, values, names) as Promise<AnyRow[]>;
  }

  mayLack(record: RecordType): boolean {
    return mayLack(heldAt(this.settings.seen ?? ''), record);
  }

  async hasMoreThan(_: string, record: RecordType, count: number): Promise<boolean> {
    return (
      (await sql`select 1 from ${sql.table(record.name)} limit 1 offset ${count}`.execute(this.#db)).rows
        .length > 0
    );
  }

  loadLotsAhead(_: string, lotIds: string[], most?: number): Promise<string[]> {
    return lotsAhead(this.#db, lotIds, most);
  }

  nextLotSerial(): string {
    return lotSerial(this.settings.prefix ?? refuse('not_synced_yet'), ++this.#lotSerial);
  }

  prefetch(intents: readonly Intent[]): Promise<void> {
    return prefetch(this.#workspace, intents);
  }

  /** The intent with the lot codes that it lacked. */
  async withCodes({ command, data }: Intent, changeId: string, actedAt: string): Promise<Intent> {
    let coded = data;
    if (command.withCodes) {
      const serial = this.#lotSerial;
      await attempt(this.#workspace, this.#occasion(changeId, actedAt), (context) => {
        // The serial is reset on each attempt, so that a repeated attempt skips no number.
        this.#lotSerial = serial;
        coded = command.withCodes?.(data, () => context.newLotCode());
      });
    }
    return { command, data: coded };
  }

  /** A change that must wait is no failure: it is shown as far as it can be, and its problem says why. */
  async decide(
    intent: Intent,
    changeId: string,
    actedAt: string,
    { isReplay = false } = {},
  ): Promise<Problem | undefined> {
    const occasion = { ...this.#occasion(changeId, actedAt), isReplay, turn: this.#turn++ };
    const { problem } = await decide(this.#workspace, occasion, intent);
    if (problem && statusOf(problem.code) === WAITING) {
      await attempt(this.#workspace, occasion, (context) => intent.command.meanwhile?.(intent.data, context));
    }
    return problem;
  }

  async save(): Promise<void> {
    const isKept = ({ record }: TableWrites): boolean =>
      !record.isSealed || hasAnyRole(this.#actor.roles, record.readers);
    await putPending(this.#db, this.#workspace.writes().filter(isKept));
    if (this.#lotSerial !== Number(this.settings.lot_serial ?? 0))
      await writeSettings(this.#db, { lot_serial: String(this.#lotSerial) });
  }

  #occasion(changeId: string, actedAt: string): Parameters<typeof decide>[1] {
    return { changeId, actor: this.#actor, deviceId: this.settings.device_id, now: actedAt, actedAt };
  }
}

export const isRefusal = (problem: Problem | undefined): problem is Problem =>
  problem !== undefined && statusOf(problem.code) !== WAITING;
