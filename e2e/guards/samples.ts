import { COMMANDS } from '@trace/domain/commands/registry';
import { RECORDS } from '@trace/domain/records/registry';
import { sql } from 'kysely';
import { z } from 'zod';
import { newId } from '../support/client.ts';
import type { TestServer } from '../support/server.ts';

const TEXTS = ['2027-01-01', '12.5', 'XOF', 'CI', 'a@example.org', '2027-01', '2027-01-01T00:00:00Z', 'UTC'];

/** The least that a JSON schema allows, with `idFor` choosing the record that a field names. */
export function sampleOf(schema: any, idFor: (field: string) => string, field = ''): any {
  if (schema.anyOf ?? schema.oneOf) return sampleOf((schema.anyOf ?? schema.oneOf)[0], idFor, field);
  if (schema.enum ?? schema.const) return schema.const ?? schema.enum[0];
  if (schema.type === 'object')
    return Object.fromEntries(
      (schema.required ?? []).map((name: string) => [name, sampleOf(schema.properties[name], idFor, name)]),
    );
  if (schema.type === 'array')
    return Array.from({ length: schema.minItems ?? 0 }, () =>
      sampleOf(schema.items ?? schema.prefixItems[0], idFor, field),
    );
  if (schema.type === 'boolean') return true;
  if (schema.type === 'number' || schema.type === 'integer')
    return Math.min(schema.maximum ?? 1e9, Math.max(1, schema.minimum ?? 1));
  if (schema.format === 'uuid') return idFor(field);
  return schema.pattern ? (TEXTS.find((text) => new RegExp(schema.pattern).test(text)) ?? 'Text') : 'Text';
}

/** One record of each type that the organization has. */
export async function recordIdsOf({ services: { db } }: TestServer, orgId: string) {
  const ids: Record<string, string> = {};
  for (const { name } of RECORDS) {
    const [row] = (
      await sql<any>`select id from ${sql.table(name)} where org_id = ${orgId} order by step desc, id limit 1`.execute(
        db,
      )
    ).rows;
    if (row) ids[name] = row.id;
  }
  return ids;
}

/** Data for every command: as the demo last sent it or, if it never did, the least that its schema allows. */
export async function commandSamples({ services: { db } }: TestServer, ids: Record<string, string>) {
  const { rows } = await sql<any>`
    select distinct on (type) type, changes.org_id, changes.data, personal.data as personal
    from changes left join change_personal personal on change_id = id where status = 200 order by type, length(changes.data)`.execute(
    db,
  );
  const named = (noun: string) =>
    Object.entries(ids).find(([name]) =>
      name.startsWith(noun.replace(/^to_|(y|_ids?)$/g, '').replace(/y$/, '')),
    )?.[1] ?? newId();
  return COMMANDS.map((command) => {
    const sent = rows.find(({ type }) => type === command.type);
    const schema = z.toJSONSchema(command.schema, { io: 'input', unrepresentable: 'any' });
    const data = sent
      ? { ...JSON.parse(sent.data), ...JSON.parse(sent.personal ?? '{}') }
      : sampleOf(schema, (field) => named(field === 'id' ? command.type.split('.')[0] : field));
    return { command, data, sentBy: sent?.org_id as string | undefined };
  });
}
