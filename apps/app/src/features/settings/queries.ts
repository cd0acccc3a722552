import type { LocalDb, SyncState, Tables } from '@trace/device/storage/tables';
import { type User } from '@trace/domain/base/organizations/records';
import { hasWords } from '@trace/domain/values/text';
import { sql } from 'kysely';
import { useLocal, type Local } from '~/data/queries';
import { dotted } from '~/i18n/format';

export const useRevocation = (credential_id: string): Local<{ sync_state: SyncState }> =>
  useLocal(['revocation', credential_id], (db) =>
    db
      .selectFrom('revocations')
      .select('sync_state')
      .where('credential_id', '=', credential_id)
      .executeTakeFirst(),
  );

export const useUserNames = (): Local<{ id: string; name: string }[]> =>
  useLocal(['user names'], (db) => db.selectFrom('users').select(['id', 'name']).execute());

export const useSeasonSettings = (): Local<Tables['seasons'][]> =>
  useLocal(['season settings'], (db) =>
    db.selectFrom('seasons').selectAll().where('deleted_at', 'is', null).orderBy('starts', 'desc').execute(),
  );

export async function readSectionFacts(
  db: LocalDb,
): Promise<{ members: Record<string, number>; officers: User[] }> {
  const counts = await db
    .selectFrom('producers')
    .select(({ fn }) => ['section_id', fn.countAll<number>().as('count')])
    .where('deleted_at', 'is', null)
    .groupBy('section_id')
    .execute();
  return {
    members: Object.fromEntries(counts.map(({ section_id, count }) => [section_id ?? '', count])),
    officers: await db
      .selectFrom('users')
      .selectAll()
      .where('deleted_at', 'is', null)
      .orderBy('name')
      .execute(),
  };
}

export const useMembersElsewhere = (
  sectionId: string,
  search: string,
): Local<Pick<Tables['producers'], 'id' | 'code' | 'name' | 'group' | 'village'>[]> =>
  useLocal(
    ['members elsewhere', sectionId, search],
    (db) =>
      db
        .selectFrom('producers')
        .select(['id', 'name', 'code', 'village', 'group'])
        .where('deleted_at', 'is', null)
        .where(sql<boolean>`section_id is not ${sectionId}`)
        .execute()
        .then((rows) =>
          rows.filter(({ name, code, village, group }) =>
            hasWords(dotted(name, code, village, group), search),
          ),
        ),
    { keepPrevious: true },
  );

export const useLiveUsers = (): Local<Tables['users'][]> =>
  useLocal(['users'], (db) =>
    db.selectFrom('users').selectAll().where('deleted_at', 'is', null).orderBy('search').execute(),
  );
