import { plotCommands } from '@trace/domain/farms/plots/commands';
import { plots } from '@trace/domain/farms/plots/records';
import Archive from 'lucide-react-native/icons/archive';
import FileUp from 'lucide-react-native/icons/file-up';
import LandPlot from 'lucide-react-native/icons/land-plot';
import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import TreePine from 'lucide-react-native/icons/tree-pine';
import type { ReactNode } from 'react';
import { useHasEudr } from '~/data/eudr';
import { useWorkplace } from '~/data/workplace';
import { useCustomColumns } from '~/features/base/custom-fields/in-lists';
import { PlotShape } from '~/features/farms/plots/plot-shape';
import { sayProducer } from '~/features/farms/producers/labels';
import { useArchivedLink } from '~/forms/use-archive';
import { formatArea, formatDay } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { ListScreen } from '~/lists/list-screen';
import { useList } from '~/lists/use-list';
import { dateCell } from '~/ui/exported';
import { Row } from '~/ui/layout';
import { useListParams } from '~/ui/list-params';
import { Text } from '~/ui/text';
import { usePlotList } from './plot-list';
import { PlotDetail } from './plot-screen';

export function PlotsScreen(): ReactNode {
  const { can, commodity, areaUnit } = useWorkplace();
  const list = useList(usePlotList(), useListParams('ref'));
  const archived = useArchivedLink(plots);
  const customColumns = useCustomColumns('plots');

  return (
    <ListScreen
      title={t('Plots')}
      count={(total) => plural(total, '{{count}} plot', '{{count}} plots')}
      primary={can(plotCommands.create) && { label: t('Map a plot'), icon: Plus, href: '/plots/editor' }}
      actions={[
        { label: t('Show on a map'), icon: MapIcon, href: '/plots/map' },
        archived,
        can(plotCommands.create) && { label: t('Import'), icon: FileUp, href: '/import/plots' },
        useHasEudr() && { label: t('Plot quality'), icon: TreePine, href: '/plots/quality' },
      ]}
      records="plots"
      search={t('Search by plot or producer')}
      list={list}
      changes={[
        can(plotCommands.archive) && {
          label: t('Archive'),
          icon: Archive,
          command: plotCommands.archive,
          text: t('They still count for the purchases made until now, and can be restored.'),
          dataOf: ({ id }) => ({ id }),
        },
      ]}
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
          exported: (row) => ({ [`${t('Area')} (ha)`]: row.area_ha }),
        },
        { title: t('Planted'), sort: 'planted', width: 80, isFigure: true, cell: (row) => row.planting_year },
        { title: t('Village'), width: 120, isExtra: true, cell: (row) => row.village },
        {
          title: t('Mapped on'),
          width: 100,
          isExtra: true,
          cell: (row) => row.created_at && formatDay(row.created_at),
          exported: (row) => dateCell(row.created_at),
        },
        ...customColumns,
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
