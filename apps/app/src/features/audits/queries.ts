import { listOf } from '@trace/device/storage/replica';
import type { Tables } from '@trace/device/storage/tables';
import { sql } from 'kysely';
import { useListing, useLocal, type Local, type LocalListing } from '~/data/queries';

export const useAssessment = (id: string): Local<Tables['assessments']> =>
  useLocal(['assessment', id], (db) =>
    db.selectFrom('assessments').selectAll().where('id', '=', id).executeTakeFirst(),
  );

export const useActivePartners = (): Local<Tables['partners'][]> =>
  useLocal(['active partners'], (db) => db.selectFrom('partners').selectAll().orderBy('name').execute());

export const useAssessments = (
  side: 'supplier' | 'buyer',
  orgId: string,
): LocalListing<Tables['assessments']> =>
  useListing(
    ['assessments', side],
    (db) =>
      db
        .selectFrom('assessments')
        .selectAll()
        .where(`${side}_org_id`, '=', orgId)
        .orderBy('created_at', 'desc'),
    20,
  );

export const useOpenFindings = (): Local<Tables['findings'][]> =>
  useLocal(['open findings'], (db) =>
    db.selectFrom('findings').selectAll().where('state', '=', 'open').orderBy('date').execute(),
  );

export const useProducersRead = (ids: string[]): Local<{ id: string; name: string }[]> =>
  useLocal(['read producers', ids], (db) =>
    db
      .selectFrom('producers')
      .select(['id', 'name'])
      .where(sql<boolean>`id in ${listOf(ids)}`)
      .execute(),
  );

export const usePartnersAndProjects = (): Local<{
  partners: { name: string | null; partner_org_id: string }[];
  projects: { id: string; name: string }[];
}> =>
  useLocal(['partners and projects'], async (db) => ({
    partners: await db
      .selectFrom('partners')
      .select(['partner_org_id', 'name'])
      .where('deleted_at', 'is', null)
      .execute(),
    projects: await db
      .selectFrom('projects')
      .select(['id', 'name'])
      .where('deleted_at', 'is', null)
      .execute(),
  }));

export const useOurFindings = (
  orgId: string,
): Local<
  (Tables['findings'] & { producer_name: string | null; site_name: string | null; organization: string })[]
> =>
  useLocal(['our findings'], (db) =>
    db
      .selectFrom('findings')
      .leftJoin('producers', 'producers.id', 'producer_id')
      .leftJoin('facilities', 'facilities.id', 'facility_id')
      .selectAll('findings')
      .select([
        'producers.name as producer_name',
        'facilities.name as site_name',
        'auditor_name as organization',
      ])
      .where('audited_org_id', '=', orgId)
      .orderBy('state', 'desc')
      .orderBy('date', 'desc')
      .execute(),
  );
