import { isFarAway } from '@trace/domain/inspections/distance';
import { submitInspection } from '@trace/domain/inspections/inspections';
import { assignVisits } from '@trace/domain/inspections/rounds/commands';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Factory from 'lucide-react-native/icons/factory';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Route from 'lucide-react-native/icons/route';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { sayProducer } from '~/features/farms/producers/labels';
import { CRITICAL, formatScore, INSPECTION_LOOKS } from '~/features/standards/labels';
import { useStandardFilter } from '~/features/standards/standard-filter';
import { dotted, formatDay } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { ListScreen } from '~/lists/list-screen';
import { useList } from '~/lists/use-list';
import { useKeys } from '~/platform/keys';
import { dateCell, inPercent } from '~/ui/exported';
import { filtersAmong } from '~/ui/list-params';
import { Badge } from '~/ui/status';
import { useInspectionList } from './inspection-lists';
import type { InspectionRow } from './inspection-rows';
import { InspectionDetail } from './inspection-screen';
import { useInspectionParams } from './queue';

const stateBadge = ({ state }: InspectionRow): ReactNode => <Badge {...INSPECTION_LOOKS[state]} />;
const criticalBadge = ({ critical_failures }: InspectionRow): ReactNode =>
  critical_failures > 0 && <Badge {...CRITICAL} />;

export function InspectionsScreen(): ReactNode {
  const standard = useStandardFilter();
  const { can, hasFarms } = useWorkplace();
  const params = useInspectionParams();
  const list = useList(useInspectionList(), params);
  const { state, open } = params.values;
  const isWholeQueue =
    state === 'submitted' && Object.values(filtersAmong(params.values)).filter(Boolean).length === 1;
  useKeys({
    j: open ? undefined : () => params.set({ open: list.rows?.find((row) => row.state === 'submitted')?.id }),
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
      search={t('Search by name or code')}
      ages
      list={list}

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
              fitsFilters: true,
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
