import type { LocalDb, Tables } from '@trace/device/storage/tables';
import type { User } from '@trace/domain/base/organizations/records';
import { dueIfBefore } from '@trace/domain/inspections/inspections';
import { gravestRisk, type Candidate, type TrackRecord } from '@trace/domain/inspections/rounds/planning';
import { type PlannedVisit, type Round } from '@trace/domain/inspections/rounds/records';
import { msg } from '@trace/domain/values/text';
import { sql, type RawBuilder } from 'kysely';
import Clock from 'lucide-react-native/icons/clock';
import { useLocal, type Local } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { subjectName } from '~/features/inspections/inspection-rows';
import { ACTION_LOOKS } from '~/features/standards/labels';
import type { StatusLook } from '~/ui/status';

export type VisitRow = Omit<PlannedVisit, 'due'> &
  Pick<Round, 'standard_ids'> & {
    /** The visit's own deadline or, without one, the last day of its round. */
    due: string;
    round: string;
    name: string;
    code: string | null;
    village: string | null;
    section_id: string | null;
  };

const dueDay = sql<string>`coalesce(planned_visits.due, rounds.ends)`;

/**
 * True of the planned visits that still count: not taken out of the round, and not to a producer or site that
 * was archived before the visit was made. The query must have joined `producers` and `facilities`.
 */
export const isStanding = sql<boolean>`planned_visits.deleted_at is null
  and (done_on is not null or coalesce(producers.deleted_at, facilities.deleted_at) is null)`;

/** The open ones first, by their day and village. */
export async function readVisits(db: LocalDb, wanted: RawBuilder<boolean>): Promise<VisitRow[]> {
  const rows = await db
    .selectFrom('planned_visits')
    .innerJoin('rounds', 'rounds.id', 'round_id')
    .leftJoin('producers', 'producers.id', 'producer_id')
    .leftJoin('facilities', 'facilities.id', 'facility_id')
    .selectAll('planned_visits')
    .select([
      'standard_ids',
      'rounds.name as round',
      subjectName.as('name'),
      'code',
      'village',
      dueDay.as('due_on'),
    ])
    .select(sql<string | null>`coalesce(producers.section_id, facilities.section_id)`.as('section_id'))
    .where(isStanding)
    .where(wanted)
    .orderBy(sql`done_on is not null`)
    .orderBy(dueDay)
    .orderBy('village')
    .orderBy('producers.search')
    .execute();
  return rows.map(({ due_on, ...row }) => ({ ...row, due: due_on }));
}

export const useMyVisits = (): VisitRow[] | undefined => {
  const { user } = useWorkplace();
  return (
    useLocal(['my visits'], (db) =>
      readVisits(db, sql`inspector_id = ${user.id} and done_on is null and rounds.deleted_at is null`),
    ) ?? undefined
  );
};

export const useUsers = (): User[] =>
  useLocal(['all users'], (db) => db.selectFrom('users').selectAll().orderBy('search').execute()) ?? [];

const TO_VISIT: StatusLook = { label: msg('To visit'), tone: 'neutral', icon: Clock };

export const lookOfVisit = ({ done_on, due }: VisitRow, today: string): StatusLook =>
  done_on ? ACTION_LOOKS.done : due < today ? ACTION_LOOKS.overdue : TO_VISIT;

type Found = Omit<Candidate, 'risk'> & TrackRecord & { last_visit: string | null };

/** The producers or sites that are not in the round yet, with what is known of them under its standards. */
export async function readCandidates(
  db: LocalDb,
  round: Round,
  kind: 'producers' | 'facilities',
  today: string,
): Promise<(Candidate & { isDue: boolean })[]> {
  const column = sql.ref(kind === 'producers' ? 'producer_id' : 'facility_id');
  const visits = sql`inspections where ${column} = subject.id and state <> 'rejected'`;
  const last = (figure: string): RawBuilder<unknown> =>
    sql`(select ${sql.ref(figure)} from ${visits} and family_id in (${sql.join(round.standard_ids)}) order by date desc limit 1)`;
  const lastUnderEach = round.standard_ids.map(
    (id) => sql`coalesce((select max(date) from ${visits} and family_id = ${id}), '')`,
  );
  const hasLapsed = round.standard_ids.map(
    (id) => sql`by_standard ->> ${`$."${id}".lapses_after`} < ${today}`,
  );
  const { rows } = await sql<Found>`
    select id as ${column}, section_id, ${last('score')} as last_score, ${last('critical_failures')} as last_critical_failures,
      min(${sql.join(lastUnderEach)}, ${today}) as last_visit,
      (select count(*) from corrective_actions where ${column} = subject.id and state = 'overdue') as overdue_actions,
      ${
        kind === 'producers'
          ? sql`village, ${sql.join(hasLapsed, sql` or `)} as has_lapsed,
            (select count(*) from exceptions where producer_id = subject.id and +kind = 'over_estimate' and state = 'open') as over_estimates`
          : sql`null as village, 0 as has_lapsed, 0 as over_estimates`
      }
    from ${sql.table(kind)} subject
    where deleted_at is null
      and not exists (select 1 from planned_visits where ${column} = subject.id and +round_id = ${round.id} and deleted_at is null)`.execute(
    db,
  );
  return rows.map(({ producer_id, facility_id, section_id, village, last_visit, ...known }) => ({
    producer_id,
    facility_id,
    section_id,
    village,
    risk: gravestRisk(known),
    isDue: (last_visit ?? '') < dueIfBefore(round.ends),
  }));
}

export const usePlotsToVisit = (
  userId: string,
): Local<Pick<Tables['plots'], 'producer_id' | 'west' | 'south' | 'east' | 'north'>[]> =>
  useLocal(['plots to visit'], (db) =>
    db
      .selectFrom('plots')
      .select(['producer_id', 'west', 'south', 'east', 'north'])
      .where('deleted_at', 'is', null)
      .where(
        sql<boolean>`producer_id in (select producer_id from planned_visits where inspector_id = ${userId} and done_on is null)`,
      )
      .execute(),
  );

export const useRounds = (): Local<(Tables['rounds'] & { done: number; total: number })[]> =>
  useLocal(['rounds'], async (db) => {
    const all = await db
      .selectFrom('rounds')
      .selectAll()
      .where('deleted_at', 'is', null)
      .orderBy('ends', 'desc')
      .execute();
    const { rows } = await sql<{ round_id: string; done: number; total: number }>`
      select round_id, count(done_on) as done, count(*) as total from planned_visits
      left join producers on producers.id = producer_id left join facilities on facilities.id = facility_id
      where ${isStanding} group by round_id`.execute(db);
    return all.map((round) => ({
      ...round,
      done: 0,
      total: 0,
      ...rows.find(({ round_id }) => round_id === round.id),
    }));
  });

export const useInspectionsInRound = (
  round: Round,
  lastDay: string,
): Local<
  Pick<
    Tables['inspections'],
    'standard_id' | 'inspector_id' | 'distance_m' | 'minutes' | 'failed_ids' | 'skipped_ids' | 'answer_count'
  >[]
> =>
  useLocal(['inspections in', round.id, lastDay], (db) =>
    db
      .selectFrom('inspections')
      .select([
        'inspector_id',
        'standard_id',
        'failed_ids',
        'skipped_ids',
        'answer_count',
        'minutes',
        'distance_m',
      ])
      .where('family_id', 'in', round.standard_ids)
      .where('date', '>=', round.starts)
      .where('date', '<=', lastDay)
      .where('answer_count', '>', 0)
      .where(
        sql<boolean>`coalesce(producer_id, facility_id) in (select coalesce(producer_id, facility_id) from planned_visits where round_id = ${round.id})`,
      )
      .execute(),
  );

export const useRound = (id: string): Local<Tables['rounds']> =>
  useLocal(['round', id], (db) =>
    db.selectFrom('rounds').selectAll().where('id', '=', id).executeTakeFirst(),
  );
