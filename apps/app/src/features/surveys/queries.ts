import type { LocalDb } from '@trace/device/storage/tables';
import { knownOf } from '@trace/domain/forms/known';
import type { FormRecord } from '@trace/domain/forms/records';
import type { Subject } from '@trace/domain/forms/subjects';
import { sql } from 'kysely';
import { useLocal } from '~/data/queries';
import { dotted } from '~/i18n/format';

export type FormHead = Omit<FormRecord, 'definition' | 'org_id' | 'created_at' | 'deleted_at'>;

/** Without their definitions, which can be megabytes. Newest version first, and a draft before all. */
export const useFormHeads = (): FormHead[] | undefined =>
  useLocal(['form heads'], (db) =>
    db
      .selectFrom('forms')
      .select([
        'id',
        'name',
        'about',
        'family_id',
        'previous_id',
        'edition',
        'state',
        'question_count',
        'version',
        'updated_at',
      ])
      .where('deleted_at', 'is', null)
      .orderBy(sql`coalesce(edition, 1e9)`, 'desc')
      .execute(),
  ) ?? undefined;

export const readForm = (db: LocalDb, id: string | undefined): Promise<FormRecord | undefined> =>
  db
    .selectFrom('forms')
    .selectAll()
    .where('id', '=', id ?? '')
    .executeTakeFirst();

export const SUBJECT_NAME = sql<string | null>`coalesce(
  (select name from producers where id = submissions.producer_id)
    || coalesce(' · ' || (select ref from plots where id = submissions.plot_id), ''),
  (select name from facilities where id = submissions.facility_id),
  (select code from lots where id = submissions.lot_id), supplier_name)`.as('subject');

export const FILLED_BY = sql<string | null>`(select name from users where id = submissions.user_id)`.as(
  'filled_by',
);

export interface Known {
  /** With the plot's producer, by whose id an erasure finds the draft. */
  subject: Subject;
  name: string;
  known: Record<string, string>;
}

export async function readKnown(db: LocalDb, given: Subject): Promise<Known> {
  const plot = await db
    .selectFrom('plots')
    .selectAll()
    .where('id', '=', given.plot_id ?? '')
    .executeTakeFirst();
  const subject = { ...given, producer_id: plot?.producer_id ?? given.producer_id };
  const producer = await db
    .selectFrom('producers')
    .selectAll()
    .where('id', '=', subject.producer_id ?? '')
    .executeTakeFirst();
  const site = await db
    .selectFrom('facilities')
    .selectAll()
    .where('id', '=', given.facility_id ?? '')
    .executeTakeFirst();
  const lot = await db
    .selectFrom('lots')
    .select('code')
    .where('id', '=', given.lot_id ?? '')
    .executeTakeFirst();
  const name = dotted(lot?.code, producer?.name, plot?.ref, site?.name, given.supplier_name);
  return { subject, name, known: knownOf({ producer, plot, site, supplierName: given.supplier_name }) };
}
