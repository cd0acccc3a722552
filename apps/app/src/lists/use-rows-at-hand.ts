import { sql } from 'kysely';
import type { ListParams } from '~/ui/list-params';
import type { ListDefinition } from './list-definition';
import { useList, type List } from './use-list';

type AtHand<Row> = Omit<ListDefinition<Row>, 'select' | 'key'> & {
  /** Searched and in order. Undefined while they are being read. */
  rows: readonly Row[] | undefined;
  /** The fields of a row that the dates, facets and measures name as columns. */
  fields: readonly (keyof Row & string)[];
};

/** A list of rows that do not come from the device's tables. They pass through SQLite too, so that all lists filter and add up alike. */
export function useRowsAtHand<Row extends { id: string }>(
  { rows, fields, ...definition }: AtHand<Row>,
  params: ListParams,
): List<Row> {
  const packed = JSON.stringify((rows ?? []).map((row) => [row.id, ...fields.map((field) => row[field])]));
  const columns = ['id', ...fields].map((field, at) => sql`value ->> ${sql.lit(at)} as ${sql.ref(field)}`);
  const table = sql<{ id: string }>`(select ${sql.join(columns)} from json_each(${packed}))`.as('at_hand');
  const list = useList<{ id: string }>(
    { ...definition, key: packed, select: (db) => db.selectFrom(table).select('at_hand.id') },
    params,
  );
  const byId = new Map(rows?.map((row) => [row.id, row]));
  const whole = (some: readonly { id: string }[]): Row[] => some.flatMap(({ id }) => byId.get(id) ?? []);
  return {
    ...(list as unknown as List<Row>),
    rows: rows && list.rows && whole(list.rows),
    total: rows && list.total,
    read: async (most) => whole(await list.read(most)),
    readEvery: async () => whole(await list.readEvery()),
  };
}
