import { matches } from '@trace/device/search';
import { plotCommands } from '@trace/domain/farms/plots/commands';
import { plots } from '@trace/domain/farms/plots/records';
import FileUp from 'lucide-react-native/icons/file-up';
import LandPlot from 'lucide-react-native/icons/land-plot';
import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import TreePine from 'lucide-react-native/icons/tree-pine';
import type { ReactNode } from 'react';
import { useHasEudr } from '~/data/eudr';
import { useListing, useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { useCustomFilters } from '~/features/base/custom-fields/filters';
import { useSectionFilter } from '~/features/base/section-filter';
import { PlotShape } from '~/features/farms/plots/plot-shape';
import { sayProducer } from '~/features/farms/producers/labels';
import { useArchivedLink } from '~/forms/use-archive';
import { dotted, formatArea } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { namedOptions } from '~/ui/choice';
import { Row } from '~/ui/layout';
import { sortColumn, useListParams } from '~/ui/list-params';
import { ListScreen } from '~/ui/list-screen';
import { Text } from '~/ui/text';
import { PlotDetail } from './plot-screen';

const SORTS = {
  ref: 'plots.search',
  producer: 'producers.search',
  area: 'area_ha',
  planted: 'planting_year',
} as const;

export function PlotsScreen(): ReactNode {
  const [{ can, commodity, liveCommodities, areaUnit }, params] = [useWorkplace(), useListParams('ref')];
  const { q, commodity: commodityId } = params.values;
  const archived = useArchivedLink(plots);
  const section = useSectionFilter(params);
  const custom = useCustomFilters('plots', params);
  const listing = useListing(['plots', params.key], (db) =>
    db
      .selectFrom('plots')
      .leftJoin('producers', 'producers.id', 'plots.producer_id')
      .select([
        'plots.id',
        'ref',
        'geometry',
        'area_ha',
        'commodity_id',
        'planting_year',
        'producers.name as producer',
      ])
      .where('plots.deleted_at', 'is', null)
      .where(matches(q, 'plots.search', 'producers.search'))
      .where(custom.condition)
      .where(section.ofMembers('plots.producer_id'))
      .$if(Boolean(commodityId), (select) => select.where('commodity_id', '=', commodityId ?? ''))
      .orderBy(sortColumn(SORTS, params.sorting), params.sorting.direction),
  );
  const all = useLocal(['plots area'], (db) =>
    db
      .selectFrom('plots')
      .select(({ fn }) => fn.sum<number | null>('area_ha').as('ha'))
      .where('deleted_at', 'is', null)
      .executeTakeFirst(),
  );

  return (
    <ListScreen
      title={t('Plots')}
      count={(total) =>
        dotted(
          plural(total, '{{count}} plot', '{{count}} plots'),
          !params.isFiltered && Boolean(all?.ha) && formatArea(all?.ha ?? 0, areaUnit),
        )
      }
      primary={can(plotCommands.create) && { label: t('Map a plot'), icon: Plus, href: '/plots/editor' }}
      actions={[
        { label: t('Show on a map'), icon: MapIcon, href: '/plots/map' },
        archived,
        can(plotCommands.create) && { label: t('Import'), icon: FileUp, href: '/import/plots' },
        useHasEudr() && { label: t('Plot quality'), icon: TreePine, href: '/plots/quality' },
      ]}
      records="plots"
      params={params}
      search={t('Search by plot or producer')}
      filters={[
        section.filter,
        { name: 'commodity', label: t('Commodity'), options: namedOptions(liveCommodities) },
        ...custom.filters,
      ]}
      listing={listing}
      columns={[
        {
          title: t('Plot'),
          sort: 'ref',
          width: 160,
          cell: (row) => (
            <Row gap={12}>
              <PlotShape geometry={row.geometry} size={28} />
              <Text variant="strong" numberOfLines={1}>
                {row.ref ?? t('Plot')}
              </Text>
            </Row>
          ),
        },
        { title: t('Producer'), sort: 'producer', width: 180, cell: (row) => sayProducer(row.producer) },
        { title: t('Commodity'), width: 130, cell: (row) => commodity(row.commodity_id)?.name },
        {
          title: t('Area'),
          sort: 'area',
          width: 90,
          isFigure: true,
          cell: (row) => formatArea(row.area_ha, areaUnit),
        },
        { title: t('Planted'), sort: 'planted', width: 80, isFigure: true, cell: (row) => row.planting_year },
      ]}
      item={(row) => ({
        title: row.ref ?? t('Plot'),
        detail: sayProducer(row.producer),
        leading: <PlotShape geometry={row.geometry} />,
        trailing: <Text>{formatArea(row.area_ha, areaUnit)}</Text>,
      })}
      empty={{
        icon: LandPlot,
        title: t('No plots yet'),
        text: t('Walk a boundary with this device, or load boundaries from a file.'),
      }}
      href={({ id }) => `/plots/${id}`}
      detail={(id) => <PlotDetail id={id} />}
    />
  );
}
