import { isFarAway } from '@trace/domain/inspections/distance';
import { submitInspection } from '@trace/domain/inspections/inspections';
import type { Inspection } from '@trace/domain/inspections/records';
import { assignVisits } from '@trace/domain/inspections/rounds/commands';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Factory from 'lucide-react-native/icons/factory';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Route from 'lucide-react-native/icons/route';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useListing } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { useSectionFilter } from '~/features/base/section-filter';
import { sayProducer } from '~/features/farms/producers/labels';
import { usePlaces } from '~/features/farms/producers/queries';
import { CRITICAL, formatScore, INSPECTION_LOOKS } from '~/features/standards/labels';
import { useStandardFilter } from '~/features/standards/standard-filter';
import { dotted, formatDay } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { useKeys } from '~/platform/keys';
import { optionsOf } from '~/ui/choice';
import { dateCell, inPercent } from '~/ui/exported';
import { ListScreen } from '~/ui/list-screen';
import { Badge } from '~/ui/status';
import type { InspectionRow } from './inspection-rows';
import { InspectionDetail } from './inspection-screen';
import { selectListed, useInspectionParams } from './queue';

const stateBadge = ({ state }: InspectionRow): ReactNode => <Badge {...INSPECTION_LOOKS[state]} />;
const criticalBadge = ({ critical_failures }: InspectionRow): ReactNode =>
  critical_failures > 0 && <Badge {...CRITICAL} />;

export function InspectionsScreen(): ReactNode {
  const standard = useStandardFilter();
  const [{ can, hasFarms }, params] = [useWorkplace(), useInspectionParams()];
  const { q, state, region, open } = params.values;
  const section = useSectionFilter(params);
  const listing = useListing(['inspections', params.key], (db) =>
    selectListed(db, params).$if(Boolean(state), (select) =>
      select.where('inspections.state', '=', state as Inspection['state']),
    ),
  );
  const isWholeQueue =
    state === 'submitted' && !q && !region && !params.values.section && !params.values.standard;
  useKeys({
    j: open
      ? undefined
      : () => params.set({ open: listing.rows?.find((row) => row.state === 'submitted')?.id }),
  });
  return (
    <ListScreen
      title={t('Inspections')}
      count={(total) => plural(total, '{{count}} inspection', '{{count}} inspections')}
      primary={
        can(submitInspection) && {
          label: t('New inspection'),
          icon: ClipboardCheck,
          href: '/inspections/new',
        }
      }
      actions={[
        can(assignVisits)
          ? { label: t('Rounds'), icon: Route, href: '/rounds' }
          : { label: t('My visits'), icon: MapPinned, href: '/inspections/visits' },
        hasFarms && { label: t('Due'), icon: CalendarClock, href: '/inspections/due' },
        { label: t('Sites'), icon: Factory, href: '/sites' },
        { label: t('Corrective actions'), icon: Wrench, href: '/inspections/actions' },
      ]}
      params={{ ...params, isFiltered: params.isFiltered && !isWholeQueue }}
      search={t('Search by name or code')}
      ages
      filters={[
        section.filter,
        standard,
        { name: 'state', label: t('State'), options: optionsOf(INSPECTION_LOOKS) },
        { name: 'region', label: t('Region'), options: usePlaces('region') },
      ]}
      listing={listing}
      columns={[
        {
          title: t('Producer or site'),
          sort: 'producer',
          width: 160,
          cell: (row) => sayProducer(row.subject),
        },
        {
          title: t('Date'),
          sort: 'date',
          width: 100,
          cell: (row) => formatDay(row.date),
          exported: (row) => dateCell(row.date),
        },
        {
          title: t('Score'),
          sort: 'score',
          width: 70,
          isFigure: true,
          cell: (row) => formatScore(row.score),
          exported: (row) => ({ [inPercent(t('Score'))]: row.score }),
        },
        { title: t('State'), sort: 'state', width: 105, cell: stateBadge },
        { title: t('Failure'), width: 90, cell: criticalBadge },
        { title: t('Standard'), width: 200, cell: (row) => row.standard },
      ]}
      item={(row) => ({
        title: sayProducer(row.subject),
        detail: dotted(
          formatDay(row.date),
          formatScore(row.score),
          row.critical_failures > 0 && t('Critical failure'),
          standard && row.standard,
          isFarAway(row) && t('Far away'),
        ),
        trailing: stateBadge(row),
      })}
      empty={
        isWholeQueue
          ? {
              icon: ClipboardCheck,
              title: t('Nothing waits for review'),
              action: { label: t('Show all inspections'), onPress: () => params.set({ state: null }) },
            }
          : {
              icon: ClipboardCheck,
              title: t('No inspections yet'),
              text: t("Visit a producer or a site with a standard's checklist. It works without a signal."),
            }
      }
      href={({ id }) => `/inspections/${id}`}
      detail={(id) => <InspectionDetail id={id} />}
    />
  );
}
