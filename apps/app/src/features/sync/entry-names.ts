import { listOf } from '@trace/device/storage/replica';
import type { Entry, LocalDb } from '@trace/device/storage/tables';
import { sql } from 'kysely';
import { sayProducer } from '~/features/farms/producers/labels';
import { dotted, formatMoney, formatNumber } from '~/i18n/format';

export type Names = Record<string, string | undefined>;

/** What people call the records that these changes name by id. */
export async function readNames(db: LocalDb, changes: unknown): Promise<Names> {
  const ids = listOf(JSON.stringify(changes).match(/[0-9a-f-]{36}/g) ?? []);
  const named = Object.entries({
    producers: 'name',
    facilities: 'name',
    commodities: 'name',
    users: 'name',
    lots: 'code',
    plots: 'ref',
  }).map(
    ([table, column]) =>
      sql`select id, ${sql.ref(column)} as name from ${sql.table(table)} where id in ${ids}`,
  );
  const { rows } = await sql<{ id: string; name: string }>`${sql.join(named, sql` union all `)}`.execute(db);
  return Object.fromEntries(rows.map(({ id, name }) => [id, sayProducer(name)]));
}

/** Enough of a change to recognise it by. */
export function subjectOf(data: Entry['data'], names: Names): string {
  const [output] = (data.outputs ?? []) as Entry['data'][];
  const { name, ref, id, lot_code, lot_id, producer_id, net_kg, amount, currency } = { ...data, ...output };
  const own = name ?? ref ?? lot_code ?? names[String(lot_id)] ?? names[String(id)];
  return dotted(
    own as string | undefined,
    names[String(producer_id)],
    typeof net_kg === 'number' && `${formatNumber(net_kg)}\u00a0kg`,
    typeof amount === 'string' && typeof currency === 'string' && formatMoney(amount, currency),
  );
}
