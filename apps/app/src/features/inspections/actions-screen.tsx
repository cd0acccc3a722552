import type { CorrectiveAction } from '@trace/domain/inspections/records';
import { sql } from 'kysely';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useListing } from '~/data/queries';
import { useSectionFilter } from '~/features/base/section-filter';
import { sayProducer } from '~/features/farms/producers/labels';
import { usePlaces } from '~/features/farms/producers/queries';
import { ACTION_LOOKS } from '~/features/standards/labels';
import { useStandardFilter } from '~/features/standards/standard-filter';
import { dotted, formatDay } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { optionsOf } from '~/ui/choice';
import { dateCell } from '~/ui/exported';
import { useListParams } from '~/ui/list-params';
import { ListScreen } from '~/ui/list-screen';
import { Badge } from '~/ui/status';
import { isInSection, matchesSubject, subjectName } from './inspection-rows';

type State = CorrectiveAction['state'];

const badge = ({ state }: { state: State }): ReactNode => <Badge {...ACTION_LOOKS[state]} />;

export function ActionsScreen(): ReactNode {
  const params = useListParams('due');
  const { q, state, region, standard } = params.values;
  const standardFilter = useStandardFilter();
  const section = useSectionFilter(params);
  const listing = useListing(['corrective actions', params.key], (db) =>
    db
      .selectFrom('corrective_actions')
      .leftJoin('producers', 'producers.id', 'producer_id')
      .leftJoin('facilities', 'facilities.id', 'facility_id')
      .select(['corrective_actions.id', 'inspection_id', 'text', 'due', 'state', subjectName.as('name')])
      .where('state', 'in', state ? [state as State] : ['open', 'overdue'])
      .where(matchesSubject(q))
      .where(isInSection(params.values.section))
      .$if(Boolean(standard), (select) =>
        select.where(
          sql<boolean>`inspection_id in (select id from inspections where family_id = ${standard})`,
        ),
      )
      .$if(Boolean(region), (select) => select.where('region', '=', region ?? ''))
      .orderBy('due', params.sorting.direction),
  );
  return (
    <ListScreen
      title={t('Corrective actions')}
      back="/inspections"
      count={(total) =>
        state
          ? plural(total, '{{count}} action', '{{count}} actions')
          : t('{{count}} not done yet', { count: total })
      }
      params={params}
      search={t('Search by name or code')}
      ages
      filters={[
        section.filter,
        standardFilter,
        { name: 'state', label: t('State'), options: optionsOf(ACTION_LOOKS) },
        { name: 'region', label: t('Region'), options: usePlaces('region') },
      ]}
      listing={listing}
      columns={[
        { title: t('Producer or site'), width: 140, cell: (row) => sayProducer(row.name) },
        {
          title: t('Due'),
          sort: 'due',
          width: 90,
          cell: (row) => formatDay(row.due),
          exported: (row) => dateCell(row.due),
        },
        { title: t('State'), width: 95, cell: badge },
        { title: t('Action'), width: 320, cell: (row) => row.text },
      ]}
      item={(row) => ({
        title: sayProducer(row.name),
        detail: dotted(formatDay(row.due), row.text),
        trailing: badge(row),
      })}
      empty={{
        icon: Wrench,
        title: t('Nothing to put right'),
        text: t('A manager asks for these when reviewing an inspection.'),
        action: { label: t('Show those that are done'), onPress: () => params.set({ state: 'done' }) },
      }}
      href={({ inspection_id }) => `/inspections/${inspection_id}`}
    />
  );
}
