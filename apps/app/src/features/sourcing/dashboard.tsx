import type { UseQueryResult } from '@tanstack/react-query';
import { hasAnyRole, MANAGER_ROLES } from '@trace/domain/engine/roles';
import { BLOCKER_LABELS } from '@trace/domain/eudr/reports';
import {
  ASSURANCE_LABELS,
  ASSURANCES,
  type SourcingDashboard,
  type SourcingFigures,
} from '@trace/domain/sourcing/figures';
import { askSupplier } from '@trace/domain/suppliers/requests';
import { router } from 'expo-router';
import Scale from 'lucide-react-native/icons/scale';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useListed } from '~/data/listed';
import { useToday } from '~/data/today';
import { withFilters } from '~/data/with-filters';
import { useWorkplace } from '~/data/workplace';
import { DashboardFilters } from '~/features/base/dashboards/filters';
import { useOwnFigures, type Figures } from '~/features/base/dashboards/last-figures';
import { expiryLook, sayDocument } from '~/features/documents/words';
import { BLOCKER_REMEDIES } from '~/features/eudr/labels';
import { MapView } from '~/features/map/map-view';
import { PendingDeliveries } from '~/features/suppliers/pending-deliveries';
import { AskDialog } from '~/features/suppliers/requests';
import { dotted, formatDay, formatShare } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Dialog } from '~/ui/dialog';
import { FilterChip } from '~/ui/filter-chip';
import { Grid } from '~/ui/layout';
import { useListParams } from '~/ui/list-params';
import { RowsCard } from '~/ui/rows-card';
import { Screen } from '~/ui/screen';
import { OfflineFigures, Online } from '~/ui/states';
import { Badge, Meter } from '~/ui/status';
import { Heading, Text } from '~/ui/text';
import { Tile } from '~/ui/tile';
import { useHasSourcing } from './queries';
import { ASSURANCE_ICONS, figureCells, sayKg, sayOrigin, sayShares, TOPIC_FOR } from './words';

type Filters = Partial<Record<'season' | 'supplier' | 'country' | 'lacks' | 'blocker', string>>;

const POLL_MS = 3000;

/** Asks again while the server is still working some deliveries out. */
export function useSourcing(filters: Filters): UseQueryResult<Figures<SourcingDashboard>> {
  const query = useOwnFigures<SourcingDashboard>(withFilters('/api/dashboards/sourcing', filters));
  const { data, refetch } = query;
  useEffect(() => {
    const timer =
      data?.data.pending && !data.isStored ? setTimeout(() => void refetch(), POLL_MS) : undefined;
    return () => clearTimeout(timer);
  }, [data, refetch]);
  return query;
}

interface Props {
  dashboard: SourcingDashboard;
  filters: Filters;
}

const rowsAt = (filters: Filters): string => withFilters('/sourcing/deliveries', filters);

export function SourcingTiles({ dashboard: { total, pending }, filters }: Props): ReactNode {
  const exempt_kg = total.kg - total.relevant_kg;
  return (
    <>
      <PendingDeliveries count={pending} />
      <Grid min={150} gap={12}>
        <Tile
          icon={Scale}
          label={t('Bought')}
          figure={sayKg(total.kg)}
          detail={
            exempt_kg >= 1 ? t('{{mass}} of it is outside the EUDR', { mass: sayKg(exempt_kg) }) : undefined
          }
          href={rowsAt(filters)}
        />
        {ASSURANCES.map((assurance) => {
          const share = total[`${assurance}_share`];
          const short_kg = (1 - share) * (total.relevant_kg || total.kg);
          return (
            <Tile
              key={assurance}
              icon={ASSURANCE_ICONS[assurance]}
              label={t(ASSURANCE_LABELS[assurance])}
              figure={total.kg > 0 ? formatShare(share) : '—'}
              detail={short_kg > 0 ? t('{{mass}} is not', { mass: sayKg(Math.ceil(short_kg)) }) : undefined}
              href={rowsAt({ ...filters, lacks: share < 1 ? assurance : undefined })}
            />
          );
        })}
      </Grid>
    </>
  );
}

export function Blocked({ dashboard: { blocked }, filters }: Props): ReactNode {
  const { can } = useWorkplace();
  const [opened, open] = useState<(typeof blocked)[number]>();
  const [isAsking, setAsking] = useState(false);
  const listing = useListed(
    blocked.map((row) => ({ ...row, id: row.kind + row.supplier_id })),
    5,
  );
  const close = (): void => (open(undefined), setAsking(false));
  if (blocked.length === 0) return null;
  const go = (href: string) => (): void => (close(), router.push(href));
  const remedy =
    opened?.kind === 'not_screened'
      ? { label: t('Forest data'), onPress: go('/eudr?view=forest') }
      : { label: t('Ask the supplier'), onPress: () => setAsking(true) };
  return (
    <>
      <RowsCard
        title={t('Blocked for the EU')}
        listing={listing}
        item={(row) => ({
          title: row.supplier,
          detail: t(BLOCKER_LABELS[row.kind]),
          trailing: (
            <Text variant="strong" color="bad">
              {sayKg(Math.ceil(row.kg))}
            </Text>
          ),
          onPress: () => open(row),
        })}
        empty=""
      />
      {opened && !isAsking && (
        <Dialog
          title={dotted(opened.supplier, t(BLOCKER_LABELS[opened.kind]))}
          onClose={close}
          primary={can(askSupplier) ? remedy : undefined}
          actions={[
            {
              label: t('Show the deliveries'),
              onPress: go(rowsAt({ ...filters, supplier: opened.supplier_id, blocker: opened.kind })),
            },
          ]}
        >
          <Text>{t(BLOCKER_REMEDIES[opened.kind])}</Text>
        </Dialog>
      )}
      {opened && isAsking && (
        <AskDialog supplierId={opened.supplier_id} topic={TOPIC_FOR[opened.kind]} onClose={close} />
      )}
    </>
  );
}

export function Expiring({ dashboard: { expiring } }: Pick<Props, 'dashboard'>): ReactNode {
  const today = useToday();
  const listing = useListed(expiring, 5);
  return (
    expiring.length > 0 && (
      <RowsCard
        title={t('Suppliers’ papers to renew')}
        listing={listing}
        item={(paper) => ({
          title: paper.supplier,
          detail: dotted(sayDocument(paper), t('Until {{day}}', { day: formatDay(paper.valid_until) })),
          trailing: <Badge {...expiryLook(paper.valid_until, today)} />,
          href: `/suppliers/${paper.supplier_id}`,
        })}
        empty=""
      />
    )
  );
}

type Split = SourcingFigures & { id: string; name: string; href: string };

function Breakdown({ title, rows }: { title: string; rows: Split[] }): ReactNode {
  const most_kg = Math.max(1, ...rows.map(({ kg }) => kg));
  return (
    <RowsCard
      title={title}
      listing={useListed(rows, 6)}
      exported={(row) => ({ [t('Name')]: row.name, ...figureCells(row) })}
      item={(row) => ({
        title: row.name,
        detail: sayShares(row),
        href: row.href,
        trailing: (
          <>
            <Text variant="strong">{sayKg(row.kg)}</Text>
            <View style={{ width: 72 }}>
              <Meter share={row.kg / most_kg} />
            </View>
          </>
        ),
      })}
      empty={t('Nothing was bought.')}
    />
  );
}

function ChainMap({ dashboard: { places } }: Pick<Props, 'dashboard'>): ReactNode {
  const markers = places.map(({ kind, name, country, position, kg }) => ({
    id: kind + position.join(),
    position,
    label: name || sayOrigin(country ?? null),
    weight: kind === 'origin' ? kg : undefined,
  }));
  return (
    markers.length > 0 && (
      <Card title={t('The whole chain')}>
        <MapView height={320} markers={markers} margin={1} />
        <Text variant="small">
          {t('Regions of origin by weight, suppliers in the middle of their country, and your own sites.')}
        </Text>
      </Card>
    )
  );
}

export function SourcingFiguresView(): ReactNode {
  const params = useListParams('');
  const filters = { season: params.values.season, country: params.values.country };
  return (
    <Online query={useSourcing(filters)}>
      {(figures) => {
        const dashboard = figures.data;
        const { choices, suppliers: sellers, origins, seasons } = dashboard;
        return (
          <>
            {figures.isStored && <OfflineFigures at={figures.at} />}
            <DashboardFilters choices={choices} params={params}>
              <FilterChip
                name="country"
                label={t('Origin')}
                options={[...choices.countries, 'unknown'].map((value) => ({
                  value,
                  label: sayOrigin(value),
                }))}
                params={params}
              />
            </DashboardFilters>
            <SourcingTiles {...{ dashboard, filters }} />
            <Grid min={380}>
              {dashboard.blocked.length > 0 && <Blocked {...{ dashboard, filters }} />}
              {dashboard.expiring.length > 0 && <Expiring dashboard={dashboard} />}
            </Grid>
            <Grid min={320}>
              <Breakdown
                title={t('By supplier')}
                rows={sellers
                  .filter(({ kg }) => kg > 0)
                  .map((row) => ({ ...row, href: rowsAt({ ...filters, supplier: row.id }) }))}
              />
              <Breakdown
                title={t('By origin')}
                rows={origins.map((row) => ({
                  ...row,
                  id: row.country ?? '',
                  name: sayOrigin(row.country),
                  href: rowsAt({ ...filters, country: row.country ?? 'unknown' }),
                }))}
              />
              <Breakdown
                title={t('By season')}
                rows={seasons.map((row) => ({
                  ...row,
                  id: row.key,
                  href: rowsAt({ ...filters, season: row.key }),
                }))}
              />
            </Grid>
            <ChainMap dashboard={dashboard} />
          </>
        );
      }}
    </Online>
  );
}

/** A buyer's Home. A producer organization reaches the same figures from Suppliers. */
export function SourcingOnHome(): ReactNode {
  const { org, user } = useWorkplace();
  const isShown = useHasSourcing() && org.type !== 'producer_org' && hasAnyRole(user.roles, MANAGER_ROLES);
  return (
    isShown && (
      <>
        <Heading>{t('Sourcing')}</Heading>
        <SourcingFiguresView />
      </>
    )
  );
}

export function SourcingScreen(): ReactNode {
  return (
    <Screen title={t('Sourcing')} back="/suppliers">
      <SourcingFiguresView />
    </Screen>
  );
}
