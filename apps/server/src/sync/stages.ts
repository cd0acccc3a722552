import { readableColumns } from '@trace/domain/engine/clearance';
import type { ColumnKind } from '@trace/domain/engine/column';
import { packColumn, type PackedTable } from '@trace/domain/engine/packing';
import { allColumns, type RecordType } from '@trace/domain/engine/record-type';
import type { Role } from '@trace/domain/engine/roles';
import { producers } from '@trace/domain/farms/producers/records';
import { inspections } from '@trace/domain/inspections/records';
import { RECORDS } from '@trace/domain/modules';
import { sql, type RawBuilder } from 'kysely';
import { inJson } from '../database/column-sql.ts';
import type { OrgTransaction } from '../database/database.ts';

export interface Readable {
  record: RecordType;
  columns: string[];
  /** Which of its rows are wanted, under the name `stored`. */
  only?: RawBuilder<boolean>;
}

export const readableBy = (roles: readonly Role[]): Readable[] =>
  RECORDS.filter(({ staysOnServer }) => !staysOnServer)
    .map((record) => ({ record, columns: readableColumns(record, roles) }))
    .filter(({ columns }) => columns.length > 0);

/** Where a row stands in its organization's feed. */
interface Place {
  step: number;
  id: string;
}

interface Stretch {
  after: Place;
  until: Place;
  limit: number;
}

export const endOfStep = (step: number): Place => ({ step, id: 'ffffffff-ffff-ffff-ffff-ffffffffffff' });

/** One purchase writes to several of these. Sent side by side, their rows share most of their ids. */
const LEDGER = new Set(['lots', 'purchases', 'lot_events', 'accounts', 'payments']);

interface Stage {
  name: string;
  sources: Readable[];
  /**
   * Set for a list that the user is waiting for. If it takes several pages, its last rows are sent without
   * waiting to fill the page from the next stage.
   */
  isAwaited?: boolean;
  /** How many ordinary rows one of its rows counts as. */
  weight?: number;
}

/**
 * A visit has some 90 answers, so it counts as this many rows. That avoids reading a page that turns out far
 * too large.
 */
const VISIT_WEIGHT = 20;

/** A pull sends one table after another, but the ledger's together, where the last of them stands. */
export function stagesOf(readable: readonly Readable[]): Stage[] {
  const ledger = readable.filter(({ record }) => LEDGER.has(record.name));
  return readable.flatMap((source) => {
    if (source === ledger.at(-1)) return [{ name: 'ledger', sources: ledger }];
    if (ledger.includes(source)) return [];
    return [
      {
        name: source.record.name,
        sources: [source],
        isAwaited: source.record === producers,
        weight: source.record === inspections ? VISIT_WEIGHT : 1,
      },
    ];
  });
}

const rowsIn = (
  orgId: string,
  { record, only = sql.lit(true) }: Readable,
  { after, until, limit }: Stretch,
): RawBuilder<unknown> =>
  sql`${sql.table(record.name)} stored where org_id = ${orgId} and ${only}
    and (step, id) > (${after.step}::bigint, ${after.id}::uuid) and (step, id) <= (${until.step}::bigint, ${until.id}::uuid)
    order by step, id limit ${limit}`;

/** Postgres builds the columns, so that no row is ever parsed singly. */
export async function packRows(
  tx: OrgTransaction,
  { record, columns }: Readable,
  from: RawBuilder<unknown>,
): Promise<{ table: PackedTable; last: Place } | undefined> {
  const kinds = columns.map((name) => allColumns(record)[name]?.kind as ColumnKind);
  const values = columns.map((name, index) => sql`json_agg(${inJson(name, kinds[index], 'epoch')})`);
  const { rows } = await sql<{ last_step: number | null; packed: string }>`
    select max(step) as last_step, json_build_array(${sql.join(values)})::text as packed
    from (select * from ${from}) page`.execute(tx);
  if (!rows[0]?.last_step) return undefined;
  const lists = JSON.parse(rows[0].packed) as unknown[][];
  const packed = columns.map((name, index) => [
    name,
    packColumn(kinds[index] as ColumnKind, lists[index] as unknown[]),
  ]);
  const table = { name: record.name, count: lists[0]?.length ?? 0, columns: Object.fromEntries(packed) };
  return { table, last: { step: rows[0].last_step, id: table.columns.id.at(-1) } };
}

/**
 * The place at which the rows of these tables together fill the page, if they do. A page ends between two
 * steps, unless its first step alone is too large.
 */
async function whereFull(
  tx: OrgTransaction,
  orgId: string,
  sources: readonly Readable[],
  stretch: Stretch,
): Promise<Place | undefined> {
  const places = sources.map((source) => sql`(select step, id from ${rowsIn(orgId, source, stretch)})`);
  const inOrder = sql`(${sql.join(places, sql` union all `)}) places order by step, id`;
  const { rows } = await sql<Place & { first_step: number }>`
    select step, id, min(step) over () as first_step from (select * from ${inOrder} limit ${stretch.limit}) page
    order by step, id offset ${stretch.limit - 1}`.execute(tx);
  const [full] = rows;
  return full && (full.step > full.first_step ? endOfStep(full.step - 1) : { step: full.step, id: full.id });
}

/** `stoppedAt` is set when the page is full, and rows may follow. */
export async function readStage(
  tx: OrgTransaction,
  orgId: string,
  sources: readonly Readable[],
  stretch: Stretch,
): Promise<{ tables: PackedTable[]; stoppedAt?: Place }> {
  let stoppedAt = sources.length > 1 ? await whereFull(tx, orgId, sources, stretch) : undefined;
  const within = { ...stretch, until: stoppedAt ?? stretch.until };
  const tables: PackedTable[] = [];
  for (const source of sources) {
    const found = await packRows(tx, source, rowsIn(orgId, source, within));
    if (found) tables.push(found.table);
    if (found?.table.count === stretch.limit) stoppedAt ??= found.last;
  }
  return { tables, stoppedAt };
}
