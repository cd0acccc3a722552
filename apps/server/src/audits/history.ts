import type { FieldChange, HistoryEntry } from '@trace/domain/audits/reports';
import { evidenceColumns } from '@trace/domain/engine/clearance';
import { allColumns, type RecordType } from '@trace/domain/engine/record-type';
import { sql } from 'kysely';
import type { OrgTransaction } from '../database/database.ts';

type Data = Record<string, unknown>;
type Logged = Omit<HistoryEntry, 'changes'> & { data: Data };

/** Commands whose values take the place of earlier ones. A sale's `qty` does not replace its lot's. */
const REPLACING = /\.(update|correct|measure|set_custom)$/;

/** The keys of a change's data that say something of the record and that a grant opens, so never a price. */
function shownKeys(record: RecordType): Set<string> {
  const columns = allColumns(record);
  const fields = evidenceColumns(record).map((name) => columns[name]?.apiName ?? name);
  // A purchase's reasons are not shown to an auditor, since the reason for a correction may quote the price.
  const keys = new Set(record.name === 'purchases' ? fields : [...fields, 'reason']);
  for (const key of ['id', 'lot_id', 'answers']) keys.delete(key);
  return keys;
}

/** Each custom field stands by itself, as `custom.<key>`. */
const valuesIn = (data: Data, keys: Set<string>): [string, unknown][] =>
  Object.entries(data)
    .filter(([key]) => keys.has(key))
    .flatMap(([key, value]): [string, unknown][] =>
      key === 'custom'
        ? Object.entries(value ?? {}).map(([name, own]) => [`custom.${name}`, own])
        : [[key, value]],
    );

/** Of the records that the values refer to, and of the custom fields. */
async function readNames(
  tx: OrgTransaction,
  record: RecordType,
  entries: HistoryEntry[],
): Promise<Record<string, string>> {
  const values = entries.flatMap(({ changes }) => changes.flatMap(({ from, to }) => [from, to]));
  const ids = values.filter((value) => typeof value === 'string' && /^[0-9a-f-]{36}$/.test(value));
  const { rows } = await sql<{ id: string; name: string }>`
    select 'custom.' || key as id, label as name from custom_fields where applies_to = ${record.name}
    union all select id::text, name from (
      select id, name from producers union all select id, name from facilities
      union all select id, name from commodities union all select id, name from standards
      union all select id, coalesce(ref, '—') from plots) named
    where id = any(${ids}::uuid[])`.execute(tx);
  return Object.fromEntries(rows.map(({ id, name }) => [id, name]));
}

/** Latest first. What changed is read from the audit log, for the changes that were about this very record. */
export async function readHistory(
  tx: OrgTransaction,
  record: RecordType,
  id: string,
): Promise<{ items: HistoryEntry[]; names: Record<string, string> }> {
  const { rows } = await sql<Logged>`
    select changes.id, type, users.name as user_name, acted_at, received_at,
      coalesce(changes.data, '{}')::jsonb || coalesce(personal.data, '{}')::jsonb as data
    from changes left join users on users.id = user_id left join change_personal personal on change_id = changes.id
    where touched @> to_jsonb(${id}::text) and exists (select from ${sql.table(record.name)} where id = ${id}::uuid)
    order by position`.execute(tx);

  const [keys, reference, held] = [shownKeys(record), `${record.name.slice(0, -1)}_id`, {} as Data];
  const items = rows.map(({ data, ...entry }): HistoryEntry => {
    // An approval names only its inspection, but the status that it gives is the producer's.
    const isSubject = data.id === id || data[reference] === id || entry.type === 'inspection.approve';
    const isReplacing = REPLACING.test(entry.type);
    const changes = valuesIn(isSubject ? data : {}, keys).flatMap(([field, to]): FieldChange[] => {
      const from = held[field] ?? null;
      held[field] = to;
      if (!isReplacing) return to === null ? [] : [{ field, to }];
      return JSON.stringify(from) === JSON.stringify(to) ? [] : [{ field, from, to }];
    });
    return { ...entry, changes };
  });
  return { items: items.toReversed(), names: await readNames(tx, record, items) };
}
