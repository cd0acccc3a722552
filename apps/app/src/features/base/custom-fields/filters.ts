import type { CustomField, CustomHost } from '@trace/domain/base/custom-fields/records';
import { sql, type RawBuilder } from 'kysely';
import { useLocal } from '~/data/queries';
import type { Filter } from '~/ui/filter-chip';
import type { ListParams } from '~/ui/list-params';
import { sayValue, useCustomFields } from './fields';

const MAX_OPTIONS = 500;

const nameOf = ({ key }: CustomField): string => `custom_${key}`;

/** A filter for each field, offering the values in use, and the condition that the chosen ones make. */
export function useCustomFilters(
  host: CustomHost,
  { values }: ListParams,
): { filters: Filter[]; condition: RawBuilder<boolean> } {
  const fields = useCustomFields(host).filter(({ retired }) => !retired);
  const valueOf = ({ key }: CustomField): RawBuilder<string | number> =>
    sql`${sql.ref(`${host}.custom`)} ->> ${key}`;
  const filters = useLocal(['custom filters', fields], (db) =>
    Promise.all(
      fields.map(async (field) => {
        const { rows } = await sql<{ held: string | number; text: string }>`
          select distinct ${valueOf(field)} as held, cast(${valueOf(field)} as text) as text from ${sql.table(host)}
          where held is not null order by held limit ${MAX_OPTIONS}`.execute(db);
        const options = rows.map(({ held, text }) => ({ value: text, label: sayValue(field, held) }));
        return { name: nameOf(field), label: field.label, options };
      }),
    ),
  );
  const chosen = fields
    .filter((field) => values[nameOf(field)])
    .map((field) => sql`cast(${valueOf(field)} as text) = ${values[nameOf(field)]}`);
  return { filters: filters ?? [], condition: sql`${sql.join([sql`true`, ...chosen], sql` and `)}` };
}
