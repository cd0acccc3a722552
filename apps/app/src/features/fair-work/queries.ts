import type { Tables } from '@trace/device/storage/tables';
import { deadlinesOf, type Deadline } from '@trace/domain/fair-work/progress';
import { type Case, type LabourRules } from '@trace/domain/fair-work/records';
import { rulesIn } from '@trace/domain/fair-work/rules';
import { compareKeys } from '@trace/domain/values/order';
import { sql } from 'kysely';
import { useListing, useLocal, type Local, type LocalListing } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { useProducer } from '~/features/farms/producers/queries';
import { dotted } from '~/i18n/format';
import { namedOptions, type Option } from '~/ui/choice';

/** Gives the rules of a country, or those of the organization's own. */
export function useRules(): ((country?: string | null) => LabourRules) | undefined {
  const { org } = useWorkplace();
  const all = useLocal(['labour rules'], (db) => db.selectFrom('labour_rules').selectAll().execute());
  return all ? (country) => rulesIn(all, country ?? org.country) : undefined;
}

export function useRulesOf(producerId: string | null | undefined): LabourRules | undefined {
  const producer = useProducer(producerId);
  return useRules()?.(producer?.country);
}

export function useCaseWorkers(): Option[] | undefined {
  const staff = useLocal(['case workers'], (db) =>
    db
      .selectFrom('users')
      .select(['id', 'name', 'roles'])
      .where('deleted_at', 'is', null)
      .orderBy('name')
      .execute(),
  );
  return staff ? namedOptions(staff.filter(({ roles }) => roles.includes('case_worker'))) : undefined;
}

export interface CaseRow extends Case {
  search: string;
  /** The person, producer or site that it is about. */
  subject: string | null;
  owner: string | null;
  rules: LabourRules;
  next: Deadline | undefined;
}

/** Open cases first, by their next deadline. */
export function useCases(only?: [column: 'id' | 'producer_id', id: string]): CaseRow[] | undefined {
  const rulesOf = useRules();
  const rows = useLocal(['cases', only], (db) =>
    db
      .selectFrom('cases')
      .leftJoin('people', 'people.id', 'cases.person_id')
      .leftJoin('producers', 'producers.id', 'cases.producer_id')
      .leftJoin('facilities', 'facilities.id', 'cases.facility_id')
      .leftJoin('users', 'users.id', 'owner_id')
      .selectAll('cases')
      .select(['producers.country', 'users.name as owner'])
      .select(sql<string | null>`coalesce(people.name, producers.name, facilities.name)`.as('subject'))
      .$if(Boolean(only), (all) => all.where(`cases.${only?.[0] ?? 'id'}`, '=', only?.[1] ?? ''))
      .execute(),
  );
  if (!rows || !rulesOf) return undefined;
  return rows
    .map((row) => {
      const rules = rulesOf(row.country);
      return {
        ...row,
        search: dotted(row.subject, row.text, row.contact),
        rules,
        next: deadlinesOf(row, rules)[0],
      };
    })
    .sort(
      (a, b) => compareKeys(a.next?.due ?? 'z', b.next?.due ?? 'z') || compareKeys(b.opened_on, a.opened_on),
    );
}

export const usePeopleToName = (
  subjectId: string,
): Local<Pick<Tables['people'], 'id' | 'name' | 'birth_year'>[]> =>
  useLocal(['people to name', subjectId], (db) =>
    db
      .selectFrom('people')
      .select(['id', 'name', 'birth_year'])
      .where((eb) => eb.or([eb('producer_id', '=', subjectId), eb('facility_id', '=', subjectId)]))
      .where('deleted_at', 'is', null)
      .execute(),
  );

export const useCaseTriggers = (): LocalListing<Tables['case_triggers']> =>
  useListing(
    ['case triggers'],
    (db) => db.selectFrom('case_triggers').selectAll().where('deleted_at', 'is', null).orderBy('created_at'),
    10,
  );

export const usePeopleOf = (producerId: string): LocalListing<Tables['people']> =>
  useListing(
    ['people of', producerId],
    (db) =>
      db
        .selectFrom('people')
        .selectAll()
        .where('producer_id', '=', producerId)
        .where('deleted_at', 'is', null)
        .orderBy('kind')
        .orderBy('birth_year'),
    8,
  );

export const useCountriesAndRules = (): Local<{
  rules: Tables['labour_rules'][];
  farmed: { country: string }[];
}> =>
  useLocal(['countries and rules'], async (db) => ({
    rules: await db.selectFrom('labour_rules').selectAll().where('deleted_at', 'is', null).execute(),
    farmed: await db.selectFrom('producers').select('country').distinct().execute(),
  }));

export const useHouseholdVisits = (producerId: string): LocalListing<Tables['household_visits']> =>
  useListing(
    ['household visits', producerId],
    (db) =>
      db
        .selectFrom('household_visits')
        .selectAll()
        .where('producer_id', '=', producerId)
        .where('deleted_at', 'is', null)
        .orderBy('date', 'desc'),
    3,
  );
