import { matches } from '@trace/device/search';
import type { Tables } from '@trace/device/storage/tables';
import { idOfSubject, type Subject } from '@trace/domain/inspections/subjects';
import { MAX_BULK_STANDINGS } from '@trace/domain/standings/set-status';
import { useListing, useLocal, type Local, type LocalListing } from '~/data/queries';
import type { SectionFilter } from '~/features/base/section-filter';
import { isAbout } from '~/features/standards/queries';

export const useStandingHistory = (
  subject: Subject,
): LocalListing<Tables['standings'] & { actor: string | null }> =>
  useListing(
    ['standings', idOfSubject(subject)],
    (db) =>
      db
        .selectFrom('standings')
        .leftJoin('users', 'users.id', 'standings.actor_id')
        .selectAll('standings')
        .select('users.name as actor')
        .where(isAbout(subject, 'standings'))
        .orderBy('counts_from', 'desc')
        .orderBy('position', 'desc'),
    5,
  );

export const useBulkMembers = (
  search: string,
  paramsKey: unknown,
  section: SectionFilter,
  village: string | undefined,
): Local<Pick<Tables['producers'], 'id' | 'code' | 'name' | 'status'>[]> =>
  useLocal(
    ['bulk members', search, paramsKey],
    (db) =>
      db
        .selectFrom('producers')
        .select(['id', 'name', 'code', 'status'])
        .where('deleted_at', 'is', null)
        .where(matches(search, 'producers.search'))
        .where(section.ofMembers('producers.id'))
        .$if(Boolean(village), (select) => select.where('village', '=', village ?? ''))
        .orderBy('search')
        .limit(MAX_BULK_STANDINGS)
        .execute(),
    { keepPrevious: true },
  );

export const useSites = (): Local<{
  history: Tables['standings'][];
  visits: { date: string; facility_id: string | null }[];
}> =>
  useLocal(['sites'], async (db) => ({
    history: await db.selectFrom('standings').selectAll().where('facility_id', '>', '').execute(),
    visits: await db
      .selectFrom('inspections')
      .select(['facility_id', 'date'])
      .where('facility_id', '>', '')
      .where('state', '<>', 'rejected')
      .orderBy('date', 'desc')
      .execute(),
  }));
