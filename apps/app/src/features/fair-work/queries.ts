import { deadlinesOf, type Deadline } from '@trace/domain/fair-work/progress';
import type { Case, LabourRules } from '@trace/domain/fair-work/records';
import { rulesIn } from '@trace/domain/fair-work/rules';
import { compareKeys } from '@trace/domain/values/order';
import { sql } from 'kysely';
import { useLocal } from '~/data/queries';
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
