import {
  EVIDENCE_SORTS,
  type EvidenceName,
  type EvidenceSort,
  type Whose,
} from '@trace/domain/audits/evidence';
import { evidenceColumns } from '@trace/domain/engine/clearance';
import { input } from '@trace/domain/engine/input';
import { present } from '@trace/domain/engine/present';
import type { AnyRow, RecordType } from '@trace/domain/engine/record-type';
import { refuseValue } from '@trace/domain/engine/refusals';
import { idOfSubject, subjectColumns, type Subject } from '@trace/domain/inspections/subjects';
import { recordNamed } from '@trace/domain/modules';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { ownRows, type OrgTransaction } from '../database/database.ts';
import { pageLimit, pageOf } from '../http/paging.ts';

export const listingSchema = z.object({
  q: z
    .string()
    .max(200)
    .default('')
    .describe(
      "Words that must all occur in the record or its producer's name and code, whatever their accents.",
    ),
  sort: z
    .enum([...new Set(Object.values(EVIDENCE_SORTS).flat())])
    .optional()
    .describe('Each list has some of these. A leading `-` sorts downwards.'),
  producer_id: input.id.optional(),
  facility_id: input.id.optional(),
  limit: pageLimit,
  after: z
    .union([input.id, z.literal('')])
    .optional()
    .describe("The previous page's `next`."),
});

type Upwards<Sort> = Sort extends `-${infer Name}` ? Name : Sort;

interface Layout<Sort extends string = string> {
  /** The record's own words, folded. */
  words?: string;
  /** What each order compares. None may be null, or a page could not start after it. */
  keys: Record<Sort, string>;
}

const LAYOUTS: { [Name in EvidenceName]: Layout<Upwards<EvidenceSort<Name>>> } = {
  producers: { words: 'search', keys: { name: 'search', code: 'code' } },
  facilities: { words: 'search_key(name)', keys: { name: 'name' } },
  inspections: { keys: { date: 'date', score: 'coalesce(score, 101)' } },
  corrective_actions: { words: 'search_key(text)', keys: { date: 'due' } },
  standings: { keys: { date: 'decided_on, position' } },
  plots: {
    words: 'search_key(ref)',
    keys: { code: `ref is null, coalesce(ref, '') collate "C"`, area: 'area_ha' },
  },
  purchases: { keys: { date: 'date', quantity: 'net_g' } },
  lots: { words: 'lower(code collate "C")', keys: { date: 'made_at', code: 'code' } },
  exceptions: { words: 'search_key(resolution)', keys: { date: 'created_at' } },
  certificates: { words: `search_key(number || ' ' || body)`, keys: { date: 'valid_until' } },
};

/**
 * A search that matches up to this many producers looks their rows up by index. With more matches, reading
 * the list in order fills a page soon enough.
 */
const FEW_PRODUCERS = 2000;

const hasAll = (text: string, words: string[]): RawBuilder<unknown> =>
  sql`(${sql.join(
    words.map((word) => sql`strpos(${sql.raw(text)}, search_key(${word})) > 0`),
    sql` and `,
  )})`;

async function isOfProducer(
  tx: OrgTransaction,
  orgId: string,
  words: string[],
): Promise<RawBuilder<unknown>> {
  const matching = sql<{ id: string }>`
    select id from ${ownRows(orgId, 'producers')} where ${hasAll('search', words)}`;
  const { rows } = await sql<{ id: string }>`${matching} limit ${FEW_PRODUCERS}`.execute(tx);
  return rows.length < FEW_PRODUCERS
    ? sql`producer_id = any(${rows.map(({ id }) => id)}::uuid[])`
    : sql`producer_id in (${matching})`;
}

async function subjectsOf(tx: OrgTransaction, rows: AnyRow[]): Promise<Map<unknown, Whose>> {
  const among = (column: string): RawBuilder<boolean> =>
    sql`id = any(${rows.flatMap((row) => row[column] ?? [])}::uuid[])`;
  const named = [
    ...(await tx
      .selectFrom('producers')
      .select(['id', 'name as producer_name', 'code as producer_code'])
      .where(among('producer_id'))
      .execute()),
    ...(await tx
      .selectFrom('facilities')
      .select(['id', 'name as site_name'])
      .where(among('facility_id'))
      .execute()),
  ];
  return new Map(named.map(({ id, ...whose }) => [id, whose]));
}

/** One page of a whole list that is searched and sorted. The caller has checked the grant. */
export async function listEvidence(
  tx: OrgTransaction,
  orgId: string,
  name: EvidenceName,
  {
    q,
    sort = EVIDENCE_SORTS[name][0],
    producer_id,
    facility_id,
    limit,
    after,
  }: z.output<typeof listingSchema>,
): Promise<{ items: object[]; next: string | null }> {
  const [record, layout, table] = [
    recordNamed(name) as RecordType,
    LAYOUTS[name] as Layout,
    ownRows(orgId, name),
  ];
  const hasProducer = 'producer_id' in record.columns;
  if (producer_id && !hasProducer) refuseValue('producer_id', 'absent');
  const hasSite = record.columns.facility_id === subjectColumns.facility_id;
  if (facility_id && !hasSite) refuseValue('facility_id', 'absent');
  const keys = `${layout.keys[sort.replace('-', '')] ?? refuseValue('sort', 'choice', Object.keys(layout.keys))}, id`;
  const isDownwards = sort.startsWith('-');

  const conditions = [sql`deleted_at is null`];
  if (producer_id) conditions.push(sql`producer_id = ${producer_id}`);
  if (facility_id) conditions.push(sql`facility_id = ${facility_id}`);
  if (after)
    conditions.push(sql`(${sql.raw(keys)}) ${sql.raw(isDownwards ? '<' : '>')}
      (select ${sql.raw(keys)} from ${table} where id = ${after})`);
  const words = q.split(/\s+/).filter(Boolean);
  if (words.length > 0) {
    const ways = layout.words ? [hasAll(layout.words, words)] : [];
    if (hasProducer) ways.push(await isOfProducer(tx, orgId, words));
    if (hasSite)
      ways.push(
        sql`facility_id = any(array(select id from ${ownRows(orgId, 'facilities')} where ${hasAll('search_key(name)', words)}))`,
      );
    conditions.push(sql`(${sql.join(ways, sql` or `)})`);
  }

  // Adding `desc` at each comma is safe, since only orders whose keys are plain columns are offered
  // downwards.
  const order = sql.raw(isDownwards ? `${keys.replaceAll(',', ' desc,')} desc` : keys);
  const { rows } = await sql<AnyRow>`
    select org_id, ${sql.join(evidenceColumns(record).map((column) => sql.ref(column)))} from ${table}
    where ${sql.join(conditions, sql` and `)} order by ${order} limit ${limit + 1}`.execute(tx);
  const { items, next } = pageOf(rows, limit, (row) => row.id);
  const subjects = await subjectsOf(tx, items);
  return {
    items: items.map((row) => ({
      ...present(record, row),
      ...subjects.get(hasSite || name === 'certificates' ? idOfSubject(row as Subject) : row.producer_id),
    })),
    next,
  };
}
