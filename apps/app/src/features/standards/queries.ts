import type { LocalColumns, LocalDb, Tables } from '@trace/device/storage/tables';
import type { Grant } from '@trace/domain/audits/records';
import { idOfSubject, type Subject } from '@trace/domain/inspections/subjects';
import { type Certificate, type Requirement, type Standard } from '@trace/domain/standards/records';
import { latestFirst } from '@trace/domain/standards/version-order';
import type { Standing } from '@trace/domain/standings/records';
import { sql, type RawBuilder } from 'kysely';
import { useLocal, type Local } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { t } from '~/i18n/t';
import type { Option } from '~/ui/choice';

/** Every version that the organization holds, latest first. */
export const useStandards = (): Standard[] | undefined =>
  useLocal(['standards'], async (db) =>
    latestFirst(await db.selectFrom('standards').selectAll().where('deleted_at', 'is', null).execute()),
  ) ?? undefined;

export const useCertificates = (): Certificate[] | undefined =>
  useLocal(['certificates'], (db) =>
    db
      .selectFrom('certificates')
      .selectAll()
      .where('deleted_at', 'is', null)
      .orderBy('valid_until', 'desc')
      .execute(),
  ) ?? undefined;

export const readChecklist = (db: LocalDb, standardId: string): Promise<Requirement[]> =>
  db
    .selectFrom('requirements')
    .selectAll()
    .where('standard_id', '=', standardId)
    .where('deleted_at', 'is', null)
    .orderBy('position')
    .orderBy('code')
    .execute();

export const useChecklist = (standardId: string | null | undefined): Requirement[] | undefined =>
  useLocal(['checklist', standardId], (db) => readChecklist(db, standardId ?? '')) ?? undefined;

/** True of the rows of a table that are about a producer or a site. */
export const isAbout = (subject: Subject, table: string): RawBuilder<boolean> =>
  sql`${sql.ref(`${table}.${subject.facility_id ? 'facility_id' : 'producer_id'}`)} = ${idOfSubject(subject)}`;

export const useStandings = (subject: Subject): Standing[] | undefined =>
  useLocal(['all standings', idOfSubject(subject)], (db) =>
    db.selectFrom('standings').selectAll().where(isAbout(subject, 'standings')).execute(),
  ) ?? undefined;

/** The grants that the organization has granted, or been granted. */
export function useGrants(side: 'from_org_id' | 'to_org_id'): (Grant & LocalColumns)[] | undefined {
  const { org } = useWorkplace();
  return (
    useLocal(['shares', side], (db) =>
      db.selectFrom('shares').selectAll().where(side, '=', org.id).orderBy('created_at', 'desc').execute(),
    ) ?? undefined
  );
}

/** The applied standards, each once across its versions. */
export const familyOptions = (standards: readonly Standard[] = []): Option[] =>
  standards
    .filter((standard) => standard.applied)
    .filter(({ family_id }, index, all) => all.findIndex((other) => other.family_id === family_id) === index)
    .map(({ family_id, name }) => ({ value: family_id, label: name }));

export const producerFamilyOptions = (standards: readonly Standard[] = []): Option[] =>
  familyOptions(standards.filter(({ inspects }) => inspects === 'producers'));

export const standardName = (
  standards: readonly Standard[] | undefined,
  family: string | null,
): string | undefined =>
  family ? standards?.find(({ family_id }) => family_id === family)?.name : t('Own rules');

export const titleOf = ({ name, edition }: Pick<Standard, 'name' | 'edition'>): string =>
  t('{{name}}, version {{version}}', { name, version: edition });

/** With the archived ones, which still say that their standard needs a certificate. */
export const useEveryCertificate = (): Certificate[] | undefined =>
  useLocal(['every certificate'], (db) => db.selectFrom('certificates').selectAll().execute()) ?? undefined;

export const useStandard = (id: string): Local<Tables['standards']> =>
  useLocal(['standard', id], (db) =>
    db
      .selectFrom('standards')
      .selectAll()
      .where('id', '=', id)
      .where('deleted_at', 'is', null)
      .executeTakeFirst(),
  );
