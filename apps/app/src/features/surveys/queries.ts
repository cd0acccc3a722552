import type { LocalDb, Tables } from '@trace/device/storage/tables';
import type { Definition } from '@trace/domain/forms/definition';
import { knownOf } from '@trace/domain/forms/known';
import { type FormRecord } from '@trace/domain/forms/records';
import type { Subject } from '@trace/domain/forms/subjects';
import { sql } from 'kysely';
import { useListing, useLocal, type Local, type LocalListing } from '~/data/queries';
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

export const useSubmissionsAbout = (
  producerId: string | undefined,
  plotId: string | undefined,
  siteId: string | undefined,
): LocalListing<Pick<Tables['submissions'], 'id' | 'date' | 'form_id'> & { filled_by: string | null }> =>
  useListing(
    ['submissions about', producerId, plotId, siteId],
    (db) =>
      db
        .selectFrom('submissions')
        .select(['id', 'form_id', 'date', FILLED_BY])
        .where(siteId ? 'facility_id' : 'producer_id', '=', siteId ?? producerId ?? '')
        .$if(Boolean(plotId), (all) => all.where('plot_id', '=', plotId ?? ''))
        .where('deleted_at', 'is', null)
        .orderBy('date', 'desc'),
    5,
  );

export const useFormVersions = (family_id: string): Local<{ definition: Definition }[]> =>
  useLocal(['form versions', family_id], (db) =>
    db
      .selectFrom('forms')
      .select('definition')
      .where('family_id', '=', family_id)
      .where('state', '!=', 'draft')
      .orderBy('edition', 'desc')
      .execute(),
  );

export const useSubmissionCount = (family_id: string): Local<{ total: number }> =>
  useLocal(['submission count', family_id], (db) =>
    db
      .selectFrom('submissions')
      .select(({ fn }) => fn.countAll<number>().as('total'))
      .where('family_id', '=', family_id)
      .where('deleted_at', 'is', null)
      .executeTakeFirst(),
  );

export const useSubmissionCounts = (): Local<{ family_id: string; count: number }[]> =>
  useLocal(['submission counts'], (db) =>
    db
      .selectFrom('submissions')
      .select(({ fn }) => ['family_id', fn.countAll<number>().as('count')])
      .where('deleted_at', 'is', null)
      .groupBy('family_id')
      .execute(),
  );

export const useSubmission = (
  id: string,
): Local<{
  row: Tables['submissions'] & { filled_by: string | null; subject: string | null };
  record: FormRecord;
}> =>
  useLocal(['submission', id], async (db) => {
    const row = await db
      .selectFrom('submissions')
      .selectAll()
      .select([SUBJECT_NAME, FILLED_BY])
      .where('id', '=', id)
      .executeTakeFirst();
    const record = await readForm(db, row?.form_id);
    return row && record && { row, record };
  });
