import { sql, type RawBuilder } from 'kysely';

/** Whether two columns name forms of one crop. Postgres works out the few pairs once, and not for each row. */
export const areOneCrop = (orgId: string, one: string, other: string): RawBuilder<boolean> => sql`
  (${sql.ref(one)} = ${sql.ref(other)} or (${sql.ref(one)}, ${sql.ref(other)}) in (
    select form.id, kin.id from commodities form join commodities kin
      on kin.org_id = ${orgId} and coalesce(kin.crop_id, kin.id) = coalesce(form.crop_id, form.id)
    where form.org_id = ${orgId}))`;
