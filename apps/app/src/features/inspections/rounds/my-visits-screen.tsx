import { centreOf } from '@trace/domain/farms/plots/geometry';
import { boundsOfSite } from '@trace/domain/inspections/distance';
import { standardsOfVisit } from '@trace/domain/inspections/rounds/follow';
import { compareNames } from '@trace/domain/values/order';
import { router } from 'expo-router';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useMemo, useState, type ReactNode } from 'react';
import { useListed } from '~/data/listed';
import { useToday } from '~/data/today';
import { useWorkplace } from '~/data/workplace';
import { inspectHref } from '~/features/inspections/inspection-rows';
import { usePosition } from '~/features/inspections/visit';
import { MapView } from '~/features/map/map-view';
import { RISK_LABELS } from '~/features/standards/labels';
import { useStandards } from '~/features/standards/queries';
import { dotted, formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { FilterChip } from '~/ui/filter-chip';
import { Item } from '~/ui/item';
import { Row } from '~/ui/layout';
import { useListParams } from '~/ui/list-params';
import { RowsCard } from '~/ui/rows-card';
import { Screen } from '~/ui/screen';
import { Empty } from '~/ui/states';
import { Badge } from '~/ui/status';
import { Tabs } from '~/ui/tabs';
import { Text } from '~/ui/text';
import { lookOfVisit, useMyVisits, usePlotsToVisit, type VisitRow } from './queries';

/** A producer is shown at the first of their plots. */
function VisitsMap({
  visits,
  onOpen,
}: {
  visits: readonly VisitRow[];
  onOpen: (visit: VisitRow) => void;
}): ReactNode {
  const { facility, user } = useWorkplace();
  const here = usePosition(true);
  const plots = usePlotsToVisit(user.id);
  const [chosenId, choose] = useState<string>();
  const markers = useMemo(() => {
    const plotOf = new Map(plots?.map((plot) => [plot.producer_id, plot]));
    return visits.flatMap(({ id, name, producer_id, facility_id }) => {
      const place = plotOf.get(producer_id ?? '') ?? boundsOfSite(facility(facility_id))[0];
      return place ? { id, label: name, position: centreOf(place), onPress: () => choose(id) } : [];
    });
  }, [visits, plots, facility]);
  const chosen = visits.find(({ id }) => id === chosenId);
  const unmapped = visits.length - markers.length;
  return (
    <>
      <MapView markers={markers} here={here} height={420} margin={0.005} label={t('My visits')} />
      {chosen ? (
        <Card list>
          <Item
            opens
            title={chosen.name}
            detail={dotted(chosen.code, chosen.village, t('Due {{day}}', { day: formatDay(chosen.due) }))}
            onPress={() => onOpen(chosen)}
          />
        </Card>
      ) : (
        <Text variant="small">{t('Choose a circle to see whose it is.')}</Text>
      )}
      {plots && unmapped > 0 && (
        <Text variant="small">
          {t('Not mapped, and so only in the list: {{count}}', { count: unmapped })}
        </Text>
      )}
    </>
  );
}

export function MyVisitsScreen(): ReactNode {
  const all = useMyVisits();
  const standards = useStandards();
  const today = useToday();
  const params = useListParams('');
  const { view = 'list', village } = params.values;
  const visits = useMemo(() => all?.filter((visit) => !village || visit.village === village), [all, village]);
  const listing = useListed(visits, 50);
  const villages = [...new Set(all?.flatMap((visit) => visit.village ?? []))].sort(compareNames);
  const open = (visit: VisitRow): void =>
    router.push(inspectHref(visit, standardsOfVisit(visit, visit, standards ?? []), standards));
  return (
    <Screen
      title={t('My visits')}
      subtitle={all && t('{{count}} not done yet', { count: all.length })}
      back="/inspections"
    >
      {all?.length === 0 ? (
        <Empty
          icon={MapPinned}
          title={t('No visit is planned for you')}
          text={t('A manager plans them in a round. They then show here, also without a signal.')}
          action={{ label: t('New inspection'), href: '/inspections/new' }}
        />
      ) : (
        <>
          <Tabs
            value={view}
            onChange={(chosen) => params.set({ view: chosen })}
            options={[
              { value: 'list', label: t('List') },
              { value: 'map', label: t('Map') },
            ]}
          />
          {(villages.length > 1 || village) && (
            <Row>
              <FilterChip
                name="village"
                label={t('Village')}
                options={villages.map((name) => ({ value: name, label: name }))}
                params={params}
              />
            </Row>
          )}
          {view === 'map' ? (
            visits && <VisitsMap visits={visits} onOpen={open} />
          ) : (
            <RowsCard
              listing={listing}
              empty={t('Nothing matches')}
              item={(visit) => ({
                opens: true,
                title: visit.name,
                detail: dotted(
                  visit.code,
                  visit.village,
                  t('Due {{day}}', { day: formatDay(visit.due) }),
                  visit.risk && t(RISK_LABELS[visit.risk]),
                ),
                trailing: visit.due < today && <Badge {...lookOfVisit(visit, today)} />,
                onPress: () => open(visit),
              })}
            />
          )}
        </>
      )}
    </Screen>
  );
}
