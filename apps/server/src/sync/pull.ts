import { hash } from 'node:crypto';
import { formatPart } from '@trace/domain/engine/part';
import type { Pull } from '@trace/domain/engine/protocol';
import { allColumns, type RecordType } from '@trace/domain/engine/record-type';
import { refuse } from '@trace/domain/engine/refusals';
import { RECORDS } from '@trace/domain/modules';
import { mayLack } from '@trace/domain/replica/placements';
import { sum } from '@trace/domain/values/quantity';
import { sql, type RawBuilder } from 'kysely';
import {
  formatCursor,
  parseCursor,
  START,
  type Cursor,
  type Mark,
} from '../../../../packages/domain/src/engine/cursor.ts';
import { json, readOrg, type OrgTransaction } from '../database/database.ts';
import type { Committer } from './batch.ts';
import { changesPart, readDepartures, type Passage } from './departures.ts';
import { isInPart, windowOf, type Reader } from './parts.ts';
import { endOfStep, readableBy, readStage, stagesOf, type Readable } from './stages.ts';

export const ROWS_PER_PAGE = 10_000;

/** Raise it when a release changes who reads an existing column, or rewrites rows in a migration. All then pull afresh. */
const EDITION = 2;

/**
 * The name, in a cursor, of the stage before the rows. That stage sends the ids of the rows that have left
 * the device's part.
 */
const GONE = 'gone-';

export interface Wanted {
  since?: string;
  /** Leaves out what was over before the last season, or before `from` if that is earlier. */
  recent?: boolean;
  from?: string;
  /** The columns, as `table.column`, that the caller's rows were pulled without. */
  lacks?: string[];
}

export async function isInHistory(
  tx: OrgTransaction,
  orgId: string,
  { step, token }: Mark,
): Promise<boolean> {
  if (step === START.step) return true;
  const found = await tx
    .selectFrom('feed_steps')
    .select('token')
    .where('org_id', '=', orgId)
    .where('step', '=', step)
    .executeTakeFirst();
  return found?.token === token;
}

export const headOf = (tx: OrgTransaction, orgId: string): Promise<Mark> =>
  tx
    .selectFrom('feed_steps')
    .select(['step', 'token'])
    .where('org_id', '=', orgId)
    .orderBy('step', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();

async function tablesWrittenAfter(tx: OrgTransaction, orgId: string, step: number): Promise<Set<string>> {
  const { rows } = await sql<{ name: string }>`
    select distinct jsonb_array_elements_text(tables) as name from feed_steps where org_id = ${orgId} and step > ${step}`.execute(
    tx,
  );
  return new Set(rows.map((row) => row.name));
}

const COLUMN_PATHS = new Set(
  RECORDS.flatMap((record) => Object.keys(allColumns(record)).map((name) => `${record.name}.${name}`)),
);

const digestOf = (value: unknown): string => hash('sha256', JSON.stringify(value), 'base64url').slice(0, 8);

/** One pull, of as many pages as it takes. */
interface Journey extends Passage {
  readable: Readable[];
  /** The columns that the caller lacks and this server has, which the pull fills. */
  filling: string[];
  aim: string;
}

/** True of the rows whose missing columns hold anything but the default that the device has given them. */
const needsFilling = ({ record, columns }: Readable, filling: readonly string[]): RawBuilder<boolean>[] =>
  Object.entries(allColumns(record))
    .filter(([name]) => columns.includes(name) && filling.includes(`${record.name}.${name}`))
    .map(([name, declared]) =>
      'fallback' in declared
        ? sql`coalesce(to_jsonb(${sql.ref(name)}), 'null') <> ${json(declared.fallback)}`
        : sql`true`,
    );

/** The conditions under which a row is sent although it has not been written since the cursor. */
function reasonsToGoBack(journey: Journey, source: Readable): RawBuilder<boolean>[] {
  const { record } = source;
  const { reader, from, filling } = journey;
  const hasEntered = changesPart(journey) && mayLack(from.part, record);
  return [
    ...needsFilling(source, filling),
    ...(hasEntered ? [sql<boolean>`not ${isInPart(reader, record, from.part)}`] : []),
  ];
}

/**
 * One page of a pull: first the ids of the rows that have left the caller's part, then the rows that are new to it,
 * stage by stage. The feed's head when a pull begins is its upper bound; a row written again meanwhile moves above
 * it, and comes in the pull that follows at once.
 */
async function readPage(tx: OrgTransaction, journey: Journey, head: Mark, limit: number): Promise<Pull> {
  const { reader, from, to, readable, aim } = journey;
  const [upTo, isFirst] = [from.page?.upTo ?? head, from.step === START.step];
  const written = isFirst ? undefined : await tablesWrittenAfter(tx, reader.orgId, from.step);
  const isWritten = ({ name }: RecordType): boolean => !written || written.has(name);
  const page: Pick<Pull, 'tables' | 'gone'> = { tables: [] };
  const stopAt = (table: string, place: { step: number; id: string }): Pull => ({
    ...page,
    cursor: formatCursor({ ...from, page: { upTo, aim, table, step: place.step, id: place.id } }),
    more: true,
  });

  if (!isFirst && (!from.page || from.page.table.startsWith(GONE))) {
    const records = readable
      .map(({ record }) => record)
      .filter((record) => changesPart(journey) || isWritten(record));
    const after = from.page && { table: from.page.table.slice(GONE.length), id: from.page.id };
    const { gone, stoppedAt } = await readDepartures(tx, journey, records, after, limit);
    if (Object.keys(gone).length > 0) page.gone = gone;
    if (stoppedAt) return stopAt(GONE + stoppedAt.table, { step: 0, id: stoppedAt.id });
  }

  const stages = stagesOf(readable);
  const resumeAt = stages.findIndex(({ name }) => name === from.page?.table);
  let room = limit;
  for (const { name, sources, isAwaited, weight = 1 } of stages.slice(Math.max(resumeAt, 0))) {
    let goesBack = false;
    const due = sources.flatMap((source): Readable[] => {
      const reasons = isFirst ? [] : reasonsToGoBack(journey, source);
      if (reasons.length === 0 && !isWritten(source.record)) return [];
      goesBack ||= reasons.length > 0;
      const isNew = sql.join([sql`step > ${from.step}`, ...reasons], sql` or `);
      return [{ ...source, only: sql`(${isNew}) and ${isInPart(reader, source.record, to)}` }];
    });
    const after = from.page?.table === name ? from.page : endOfStep(goesBack ? 0 : from.step);
    const stretch = { after, until: endOfStep(upTo.step), limit: Math.max(1, Math.floor(room / weight)) };
    const found = await readStage(tx, reader.orgId, due, stretch);
    page.tables.push(...found.tables);
    room -= weight * sum(found.tables, ({ count }) => count);
    const endsEarly = isAwaited && from.page?.table === name && found.tables.length > 0;
    const stoppedAt = found.stoppedAt ?? (endsEarly || room <= 0 ? endOfStep(upTo.step) : undefined);
    if (stoppedAt) return stopAt(name, stoppedAt);
  }
  const filled = journey.filling.length > 0 ? journey.filling : undefined;
  return {
    ...page,
    filled,
    cursor: formatCursor({ ...upTo, scope: from.scope, part: to }),
    more: head.step > upTo.step,
  };
}

export function pull(
  { db, clock }: Pick<Committer, 'db' | 'clock'>,
  reader: Reader,
  { since, recent, from, lacks = [], follows }: Wanted & { follows?: Mark },
  limit = ROWS_PER_PAGE,
): Promise<Pull> {
  const { orgId, actor } = reader;
  const readable = readableBy(actor.roles);
  const scope = digestOf([EDITION, actor.roles.toSorted()]);
  const filling = lacks.filter((path) => COLUMN_PATHS.has(path));
  const given = since
    ? (parseCursor(since) ?? refuse('bad_request', { problem: 'since is not a cursor of this server' }))
    : undefined;

  return readOrg(db, orgId, async (tx) => {
    const head = await headOf(tx, orgId);
    const to = {
      section_ids: actor.section_ids ?? [],
      since: recent ? await windowOf(tx, orgId, clock.now(), from) : undefined,
    };
    const start: Cursor = { ...START, scope, part: to };
    const journey = {
      reader,
      from: given ?? start,
      to,
      readable,
      filling,
      aim: digestOf([formatPart(to), filling]),
    };
    const afresh = async (reset: Pull['reset']): Promise<Pull> => ({
      ...(await readPage(tx, { ...journey, from: start }, head, limit)),
      reset,
    });

    if (follows && !(await isInHistory(tx, orgId, follows))) return afresh('restored');
    if (filling.length === 0 && since === formatCursor({ ...start, ...head }))
      return { cursor: since, more: false, tables: [] };
    const { page } = journey.from;
    if (!(await isInHistory(tx, orgId, page?.upTo ?? journey.from))) return afresh('restored');
    // A program that asks for no window may not read `gone`. When its sections change, it starts afresh, so
    // that it keeps no rows of a lost section.
    const isLost =
      journey.from.scope !== scope || (page ? page.aim !== journey.aim : !recent && changesPart(journey));
    return isLost ? afresh('roles') : readPage(tx, journey, head, limit);
  });
}
