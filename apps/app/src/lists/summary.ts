import type { LocalDb } from '@trace/device/storage/tables';
import { total } from '@trace/domain/money/account';
import Big from 'big.js';
import { sql } from 'kysely';
import { formatNumber } from '~/i18n/format';
import { NO_VALUE, type Facet, type ListDefinition, type Measure } from './list-definition';

/** The sum of one measure, in each unit that occurs. */
export type Total = { unit: string; amount: Big }[];

/** Some of a list's rows, added up. `id` is their key under the grouping. */
export interface Group {
  id: string;
  name: string | null;
  count: number;
  /** One for each measure. */
  totals: Total[];
}

type Line = { key: string | number | null; name: string | null; count: number } & Record<string, unknown>;

const SEPARATOR = ';';

function amountIn(gathered: unknown, unit: string, { exact }: Measure): Big {
  // Rounding to six decimals removes the error that floats add to a long sum. No stored quantity is that
  // fine.
  if (!exact) return new Big(gathered as number).round(6);
  // Weights and prices repeat, so each is worked out once.
  const times = new Map<string, number>();
  for (const text of (gathered as string | null)?.split(SEPARATOR) ?? [])
    times.set(text, (times.get(text) ?? 0) + 1);
  return total(Array.from(times, ([text, count]) => new Big(exact(text, unit)).times(count)));
}

/** Adds up the rows of a query, for each value of a facet or as a whole. SQLite does the work, so that no row is read. */
export async function addUp(
  db: LocalDb,
  rows: ReturnType<ListDefinition<unknown>['select']>,
  measures: readonly Measure[],
  by?: Facet,
): Promise<Group[]> {
  const nothing = sql`null`;
  const inputs = rows
    .clearSelect()
    .clearOrderBy()
    .select([
      (by?.key ?? nothing).as('group_key'),
      (by?.named ?? nothing).as('group_name'),
      ...measures.flatMap(({ amount, unit = sql`''` }, at) => [
        amount.as(`amount${at}`),
        unit.as(`unit${at}`),
      ]),
    ]);
  const units = measures.map((_, at) => sql.ref(`unit${at}`));
  const sums = measures.map(({ exact }, at) => {
    const amount = sql.ref(`amount${at}`);
    return sql`${exact ? sql`group_concat(${amount}, ${SEPARATOR})` : sql`total(${amount})`} as ${amount}`;
  });
  const { rows: lines } = await sql<Line>`
    select ${sql.join([sql`group_key as key, min(group_name) as name, count(*) as count`, ...units, ...sums])}
    from ${inputs} group by ${sql.join([sql`group_key`, ...units])}`.execute(db);

  const groups = new Map<string, Group>();
  for (const line of lines) {
    const id = String(line.key ?? NO_VALUE);
    const group = groups.get(id) ?? { id, name: line.name, count: 0, totals: measures.map(() => []) };
    groups.set(id, group);
    group.count += line.count;
    for (const [at, measure] of measures.entries()) {
      const unit = (line[`unit${at}`] as string | null) ?? '';
      const amount = amountIn(line[`amount${at}`], unit, measure);
      const sofar = group.totals[at]?.find((each) => each.unit === unit);
      if (sofar) sofar.amount = sofar.amount.plus(amount);
      else if (!amount.eq(0)) group.totals[at]?.push({ unit, amount });
    }
  }
  return [...groups.values()];
}

export const sayTotal = ({ say }: Measure, sums: Total = []): string =>
  sums.map(({ amount, unit }) => say(amount.toFixed(), unit)).join(' + ') || formatNumber(0);

/**
 * The units in which these groups have a measure, the one with the largest total first. A chart shows only
 * that first unit.
 */
export function unitsOf(groups: readonly Group[], measureAt: number): string[] {
  const sizes = new Map<string, number>();
  for (const { unit, amount } of groups.flatMap(({ totals }) => totals[measureAt] ?? []))
    sizes.set(unit, (sizes.get(unit) ?? 0) + amount.abs().toNumber());
  return [...sizes].sort((a, b) => b[1] - a[1]).map(([unit]) => unit);
}

export const sizeOf = (group: Group | undefined, measureAt: number, unit: string | undefined): number =>
  group?.totals[measureAt]?.find((each) => each.unit === unit)?.amount.toNumber() ?? 0;
