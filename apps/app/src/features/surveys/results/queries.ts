import { matches } from '@trace/device/search';
import type { LocalDb, Tables } from '@trace/device/storage/tables';
import { ANSWER_COLUMNS, answersOf } from '@trace/domain/forms/classes';
import { Tally, type Asked } from '@trace/domain/forms/results';
import { sql } from 'kysely';
import { useListing, type LocalListing } from '~/data/queries';
import { sortColumn } from '~/ui/list-params';
import type { Sorting } from '~/ui/table';
import { FILLED_BY, SUBJECT_NAME } from '../queries';

const PAGE = 1000;

export async function readTallies(db: LocalDb, familyId: string, asked: readonly Asked[]): Promise<Tally[]> {
  const tallies = asked.map((each) => new Tally(each));
  for (let after: number | undefined = 0; after !== undefined;) {
    const rows = await db
      .selectFrom('submissions')
      .select([...ANSWER_COLUMNS, sql<number>`rowid`.as('place')])
      .where('family_id', '=', familyId)
      .where('deleted_at', 'is', null)
      .where(sql<boolean>`rowid > ${after as number}`)
      .orderBy(sql`rowid`)
      .limit(PAGE)
      .execute();
    for (const answers of rows.map(answersOf)) for (const tally of tallies) tally.add(answers);
    after = (rows[PAGE - 1] as { place: number } | undefined)?.place;
  }
  return tallies;
}

const ORDERS = { date: 'date', subject: 'subject', by: 'filled_by' } as const;

export const useSubmissions = (
  familyId: string,
  search: string,
  sorting: Sorting,
): LocalListing<Tables['submissions'] & { filled_by: string | null; subject: string | null }> =>
  useListing(['submissions', familyId, search, sorting.by, sorting.direction], (db) =>
    db
      .selectFrom('submissions')
      .selectAll()
      .select([SUBJECT_NAME, FILLED_BY])
      .where('family_id', '=', familyId)
      .$if(search !== '', (all) =>
        all.where(sql<boolean>`(producer_id in (select id from producers where ${matches(search, 'producers.search')})
          or facility_id in (select id from facilities where ${matches(search, 'facilities.search')}) 
          or lot_id in (select id from lots where ${matches(search, 'lots.search')}) or instr(lower(supplier_name), lower(${search})))`),
      )
      .orderBy(sortColumn(ORDERS, sorting), sorting.direction)
      .orderBy('filled_at', 'desc'),
  );
