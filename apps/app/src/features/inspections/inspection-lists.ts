import { matches } from '@trace/device/search';
import type { Producer } from '@trace/domain/farms/producers/records';
import { dueIfBefore } from '@trace/domain/inspections/inspections';
import type { CorrectiveAction } from '@trace/domain/inspections/records';
import { sql } from 'kysely';
import { useToday } from '~/data/today';
import { rare, useCommonFacets, userFacet } from '~/features/base/facets';
import { ACTION_LOOKS, INSPECTION_LOOKS } from '~/features/standards/labels';
import { familyOptions, useStandards } from '~/features/standards/queries';
import { lapsesUnder, statusUnder, useStandardFilter } from '~/features/standards/standard-filter';
import { t } from '~/i18n/t';
import { facetOf, type Facet, type ListDefinition } from '~/lists/list-definition';
import { counted } from '~/lists/measures';
import { optionsOf } from '~/ui/choice';
import { sortColumn } from '~/ui/list-params';
import { matchesSubject, selectInspections, subjectName, type InspectionRow } from './inspection-rows';

const SORTS = {
  date: 'date',
  producer: 'coalesce(producers.search, facilities.search)',
  score: 'score',
  state: 'inspections.state',
} as const;

/** For a query that has `inspections`, and has joined both `producers` and `facilities`. */
function useSubjectFacets(): (Facet | false)[] {
  const common = useCommonFacets();
  const standard = useStandardFilter();
  return [
    common.section(sql`coalesce(producers.section_id, facilities.section_id)`),
    {
      name: 'standard',
      label: t('Standard'),
      key: sql`inspections.family_id`,
      options: familyOptions(useStandards()),
      isRare: !standard,
    },
    common.region,
    rare(common.village),
  ];
}

export const useInspectionList = (): ListDefinition<InspectionRow> => ({
  path: '/inspections',
  select: (db, { q }, sorting) =>
    selectInspections(db)
      .where(matchesSubject(q))
      .orderBy(sql.raw(sortColumn(SORTS, sorting)), sorting.direction)
      .orderBy('inspections.id'),
  dates: { column: 'inspections.date' },
  facets: [
    facetOf('state', t('State'), 'inspections.state', { options: optionsOf(INSPECTION_LOOKS) }),
    ...useSubjectFacets(),
    userFacet('inspector', t('Inspector'), 'inspector_id'),
  ],
  measures: [counted(t('With a critical failure'), sql`critical_failures > 0`)],
  leadsWithNumber: true,
});

export type ActionRow = Pick<CorrectiveAction, 'id' | 'inspection_id' | 'text' | 'due' | 'state'> & {
  name: string;
};

/** Those that are not done, unless a state is chosen. Its dates are those of their inspections, as on the dashboard. */
export const useActionList = (): ListDefinition<ActionRow> => ({
  path: '/inspections/actions',
  select: (db, { q, state }, { direction }) =>
    db
      .selectFrom('corrective_actions')
      .leftJoin('inspections', 'inspections.id', 'inspection_id')
      .leftJoin('producers', 'producers.id', 'corrective_actions.producer_id')
      .leftJoin('facilities', 'facilities.id', 'corrective_actions.facility_id')
      .select([
        'corrective_actions.id',
        'inspection_id',
        'text',
        'due',
        'corrective_actions.state',
        subjectName.as('name'),
      ])
      .$if(!state, (all) => all.where('corrective_actions.state', 'in', ['open', 'overdue']))
      .where(matchesSubject(q))
      .orderBy('due', direction),
  dates: { column: 'inspections.date' },
  facets: [
    facetOf('state', t('State'), 'corrective_actions.state', { options: optionsOf(ACTION_LOOKS) }),
    ...useSubjectFacets(),
  ],
});

export type DueRow = Pick<Producer, 'id' | 'name' | 'code' | 'village' | 'status'> & { last: string | null };

/** The producers who are due under a standard or, with `only=lapsed`, those whose claim has lapsed. */
export function useDueList(standard: string | undefined): ListDefinition<DueRow> {
  const today = useToday();
  const common = useCommonFacets();
  const lastVisit = sql<string | null>`(select max(date) from inspections
    where producer_id = producers.id and state <> 'rejected' and ${standard ? sql`family_id = ${standard}` : sql`true`})`;
  return {
    path: '/inspections/due',
    key: [today, standard],
    select: (db, { q, only }) =>
      db
        .selectFrom('producers')
        .select(['id', 'name', 'code', 'village', statusUnder(standard).as('status'), lastVisit.as('last')])
        .where('deleted_at', 'is', null)
        .where(
          only
            ? sql<boolean>`${lapsesUnder(standard)} < ${today}`
            : sql<boolean>`coalesce(${lastVisit}, '') < ${dueIfBefore(today)}`,
        )
        .where(matches(q, 'producers.search'))
        .orderBy('search'),
    facets: [common.section(), common.region, common.village],
  };
}
