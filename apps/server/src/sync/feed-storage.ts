import { randomBytes } from 'node:crypto';
import { isEditable } from '@trace/domain/engine/edits';
import { allColumns, type AnyRow, type RecordType } from '@trace/domain/engine/record-type';
import type { Storage, TableWrites, Workspace } from '@trace/domain/engine/workspace';
import { lotSerial, SERVER_PREFIX } from '@trace/domain/ledger/label';
import { RECORDS } from '@trace/domain/modules';
import { placementOf } from '@trace/domain/replica/placements';
import { CATALOGUE_ID } from '@trace/domain/standards/standards';
import { sql } from 'kysely';
import { inJson } from '../database/column-sql.ts';
import { enterOrg, json, rowsOf, unseenOrg, type OrgTransaction } from '../database/database.ts';
import { placeRows, type Restamp } from './placing.ts';

/** A batch reached an organization whose feed it had not locked. It starts again with that lock too. */
export class NeedsLocks extends Error {}

const storedColumns = (record: RecordType): string[] => [
  'org_id',
  'step',
  'editor',
  'editor_base',
  ...(isEditable(record) ? ['edits'] : []),
  ...(placementOf(record) ? ['homes', 'former_homes', 'moved_step', 'over_on'] : []),
  ...Object.keys(allColumns(record)),
];

/** The database under a batch: the locked feeds of its organizations, and their records. */
export class FeedStorage implements Storage {
  readonly side = 'server';
  readonly orgId: string;
  readonly tx: OrgTransaction;
  readonly #locked: readonly string[] | undefined;
  readonly #steps = new Map<string, number>();
  readonly #heads = new Map<string, number>();
  #clock: { now(): number } = Date;
  #lotSerial = 0;
  #entered: string | undefined;

  /**
   * `locked` are the organizations whose feeds it may write. Without it, it reads any organization and must
   * save nothing.
   */
  constructor(tx: OrgTransaction, orgId: string, locked?: readonly string[]) {
    this.tx = tx;
    this.orgId = orgId;
    this.#locked = locked;
  }

  /** In id order, so that two batches never wait for each other. */
  async lock(clock: { now(): number }): Promise<void> {
    for (const orgId of this.#locked?.toSorted() ?? []) {
      await this.enter(orgId);
      const select = this.tx.selectFrom('feeds').selectAll().where('org_id', '=', orgId).forUpdate();
      // The catalogue has no founder whose first change would have made its row.
      if (orgId === CATALOGUE_ID)
        await sql`insert into feeds (org_id) values (${orgId}) on conflict do nothing`.execute(this.tx);
      let feed = await select.executeTakeFirst();
      if (orgId === this.orgId) {
        feed ??= await this.tx
          .insertInto('feeds')
          .values({ org_id: orgId })
          .returningAll()
          .executeTakeFirstOrThrow();
        this.#lotSerial = feed.lot_serial;
      }
      this.#heads.set(orgId, feed?.step ?? 0);
    }
    // A step is the server's time if that is past the last one, so that a restored store does not reuse the
    // steps that it lost.
    const now = clock.now();
    this.#clock = clock;
    for (const [orgId, head] of this.#heads) this.#steps.set(orgId, Math.max(head + 1, now));
    await this.enter(this.orgId);
  }

  /**
   * The time of the batch, which is the time of its step. A device's cursor therefore tells which rows had
   * been made by then.
   */
  get now(): string {
    return new Date(Math.min(this.#steps.get(this.orgId) ?? Infinity, this.#clock.now())).toISOString();
  }

  /** The head of each locked feed, before these writes and after them. */
  movesOf(writes: readonly TableWrites[]): Record<string, [number, number]> {
    const moved = new Set(writes.map(({ orgId }) => orgId));
    return Object.fromEntries(
      [...this.#heads].map(([id, head]) => [
        id,
        [head, moved.has(id) ? (this.#steps.get(id) as number) : head],
      ]),
    );
  }

  /** Points row-level security at one of the locked organizations. */
  async enter(orgId: string): Promise<void> {
    if (this.#locked && !this.#locked.includes(orgId)) throw new NeedsLocks();
    if (this.#entered !== orgId) await enterOrg(this.tx, orgId);
    this.#entered = orgId;
  }

  async load(
    orgId: string,
    record: RecordType,
    column: string,
    values: string[],
    names: readonly string[] = storedColumns(record),
  ): Promise<AnyRow[]> {
    await this.enter(orgId);
    const type = allColumns(record)[column]?.kind === 'text' ? 'text' : 'uuid';
    const kinds = allColumns(record);
    const columns = names.map((name) => sql`${inJson(name, kinds[name]?.kind, 'iso')} as ${sql.ref(name)}`);
    // One index probe per value, whatever the statistics say: a new table has none yet.
    const { rows } = await sql<{ found: string | null }>`
      select json_agg(found)::text as found from unnest(${values}::${sql.raw(type)}[]) as wanted (value), lateral (
        select ${sql.join(columns)} from ${sql.table(record.name)} stored
        where org_id = ${unseenOrg(orgId)} and stored.${sql.ref(column)} = wanted.value offset 0
      ) found`.execute(this.tx);
    return JSON.parse(rows[0]?.found ?? '[]') as AnyRow[];
  }

  readonly mayLack = (): boolean => false;

  async hasMoreThan(orgId: string, record: RecordType, count: number): Promise<boolean> {
    await this.enter(orgId);
    const beyond = sql`select from ${sql.table(record.name)} where org_id = ${orgId} limit 1 offset ${count}`;
    return (await beyond.execute(this.tx)).rows.length > 0;
  }

  async loadLotsAhead(orgId: string, lotIds: string[], most?: number): Promise<string[]> {
    await this.enter(orgId);
    const { rows } = await sql<{ id: string }>`
      with recursive reached (id) as (
        select unnest(${lotIds}::uuid[])
        union
        select made::uuid from reached, lateral (
          select linked_lot_ids from lot_events
          where org_id = ${unseenOrg(orgId)} and lot_id = reached.id and kind in ('transform_in', 'split') offset 0
        ) event, jsonb_array_elements_text(linked_lot_ids) made)
      select id from reached limit ${most ?? null}`.execute(this.tx);
    return rows.map(({ id }) => id);
  }

  nextLotSerial(): string {
    return lotSerial(SERVER_PREFIX, ++this.#lotSerial);
  }

  /** Writes the rows, and moves each feed that got any one step on. */
  async save(workspace: Workspace): Promise<void> {
    for (const [orgId, tables] of Map.groupBy(workspace.writes(), (table) => table.orgId)) {
      const step = this.#steps.get(orgId) as number;
      const restamps = Map.groupBy(await placeRows(workspace, orgId, tables, step), ({ record }) => record);
      await this.enter(orgId);
      for (const [record, rows] of restamps) await this.#restamp(record, rows, step);
      for (const table of inWritingOrder(tables)) await this.#saveTable(table, step);
      const names = [...new Set([...tables.map(({ record }) => record), ...restamps.keys()])].map(
        ({ name }) => name,
      );
      await this.tx
        .insertInto('feed_steps')
        .values({ org_id: orgId, step, token: randomBytes(6).toString('base64url'), tables: json(names) })
        .execute();
      const serial = orgId === this.orgId ? { lot_serial: this.#lotSerial } : {};
      await this.tx
        .updateTable('feeds')
        .set({ step, ...serial })
        .where('org_id', '=', orgId)
        .execute();
    }
    await this.enter(this.orgId);
  }

  /**
   * Gives rows a new step, so that they are sent to their new devices. Their versions stay, since nothing
   * that anyone edits has changed.
   */
  async #restamp({ name }: RecordType, restamps: readonly Restamp[], step: number): Promise<void> {
    const places = restamps.map(({ row: { org_id, id, homes, former_homes, moved_step } }) => ({
      org_id,
      id,
      homes,
      former_homes,
      moved_step,
    }));
    await sql`update ${sql.table(name)} stored
      set step = ${step}, homes = placed.homes, former_homes = placed.former_homes, moved_step = placed.moved_step
      from ${rowsOf(name, places)} placed
      where stored.org_id = ${places[0]?.org_id} and stored.id = any(${places.map(({ id }) => id)}::uuid[]) and stored.id = placed.id`.execute(
      this.tx,
    );
  }

  async #saveTable({ record, inserted, updated }: TableWrites, step: number): Promise<void> {
    for (const row of [...inserted, ...updated]) row.step = step;
    const table = sql.table(record.name);
    const names = storedColumns(record);
    const columns = sql.join(names.map((name) => sql.ref(name)));
    if (inserted.length > 0) {
      await sql`insert into ${table} (${columns}) select ${columns} from ${rowsOf(record.name, inserted)}`.execute(
        this.tx,
      );
    }
    if (updated.length > 0) {
      // Updates are written as an upsert, which finds each row by its key. A join could be planned as a scan
      // of the whole organization.
      const assignments = sql.join(
        names
          .filter((name) => name !== 'id' && name !== 'org_id')
          .map((name) => sql`${sql.ref(name)} = excluded.${sql.ref(name)}`),
      );
      await sql`insert into ${table} (${columns}) select ${columns} from ${rowsOf(record.name, updated)}
        on conflict (org_id, id) do update set ${assignments}`.execute(this.tx);
    }
  }
}

const placeOf = ({ record }: TableWrites): number => RECORDS.findIndex(({ name }) => name === record.name);

/** The registry's order, which puts a record before those that name it, as triggers need. */
const inWritingOrder = (tables: readonly TableWrites[]): TableWrites[] =>
  tables.toSorted((a, b) => placeOf(a) - placeOf(b));
