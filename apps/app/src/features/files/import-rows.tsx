import type { ShownRow, Summary } from '@trace/formats/imports/preview';
import type { Tally } from '@trace/formats/imports/run';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { PlotShape } from '~/features/farms/plots/plot-shape';
import { useProducerOptions } from '~/features/farms/producers/producer-picker';
import { MapView } from '~/features/map/map-view';
import type { MapPlot } from '~/features/map/scene';
import { dotted, formatHectares, formatNumber } from '~/i18n/format';
import { msg, t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { OptionsDialog } from '~/ui/picker';
import { RowsCard } from '~/ui/rows-card';
import { Badge, type StatusLook } from '~/ui/status';
import { Tabs } from '~/ui/tabs';
import { Text } from '~/ui/text';
import { sayInFile, type OpenFile } from './import-file';

const LOOKS: Record<keyof Tally, StatusLook> = {
  refused: { label: msg('Refused'), tone: 'bad', icon: CircleAlert },
  added: { label: msg('New'), tone: 'good', icon: Plus },
  updated: { label: msg('Changed'), tone: 'info', icon: Pencil },
  unchanged: { label: msg('Unchanged'), tone: 'neutral', icon: Check },
};

function ProducerDialog({
  onPick,
  onClose,
}: {
  onPick: (id: string | null) => void;
  onClose: () => void;
}): ReactNode {
  const [search, setSearch] = useState('');
  return (
    <OptionsDialog
      title={t('Producer')}
      {...useProducerOptions(search)}
      onSearch={setSearch}
      {...{ onPick, onClose }}
    />
  );
}

interface Props {
  file: OpenFile;
  summary: Summary;
  startsOnRefused: boolean;
  /** Given while plots can be assigned to producers by hand. */
  onAssign?: (lines: number[], producerId: string | undefined) => void;
}

export function ImportRows({
  file: { preview, fields, rowCount },
  summary,
  startsOnRefused,
  onAssign,
}: Props): ReactNode {
  const [tab, setTab] = useState<keyof Tally | 'all'>(startsOnRefused ? 'refused' : 'all');
  const [most, setMost] = useState(50);
  const [assigning, setAssigning] = useState<number[]>();
  const [listed, setListed] = useState<ShownRow[]>();
  useEffect(() => void preview.list(tab, most).then(setListed), [preview, summary, tab, most]);
  const plots = useMemo(
    () =>
      summary.plots.map(({ line, geometry, isRefused }): MapPlot => ({
        id: String(line),
        geometry,
        tone: isRefused ? 'warn' : 'good',
      })),
    [summary],
  );
  const { tally: counts, linesWithoutProducer: unassigned, plotCount } = summary;
  const effects = (Object.keys(LOOKS) as (keyof Tally)[]).filter(
    (effect) => counts[effect] > 0 || effect === tab,
  );

  return (
    <>
      {onAssign && unassigned.length > 0 && (
        <Button
          label={t('Choose one producer for the {{count}} without', { count: unassigned.length })}
          onPress={() => setAssigning(unassigned)}
        />
      )}
      {plots.length > 0 && (
        <MapView height={280} plots={plots} onPlotPress={(id) => onAssign && setAssigning([Number(id)])} />
      )}
      {plotCount > plots.length && (
        <Text variant="small">{t('The map shows the first {{count}} plots.', { count: plots.length })}</Text>
      )}
      <Tabs
        value={tab}
        onChange={setTab}
        options={[
          { value: 'all', label: t('All') },
          ...effects.map((value) => ({
            value,
            label: dotted(t(LOOKS[value].label), formatNumber(counts[value])),
          })),
        ]}
      />
      <RowsCard
        listing={{
          rows: listed?.map((row) => ({ id: String(row.line), row })),
          total: tab === 'all' ? rowCount : counts[tab],
          showMore: () => setMost(most * 2),
        }}
        empty={t('There are no rows here.')}
        item={({ row }) => ({
          title: row.title || t('Row {{line}}', { line: row.place ?? row.line }),
          detail: [
            dotted(
              Boolean(row.title) && t('Row {{line}}', { line: row.place ?? row.line }),
              ...row.summary.map((value) => value?.toString()),
              row.area_ha ? formatHectares(row.area_ha) : undefined,
            ),
            ...(row.differences ?? [])
              .filter(({ field }) => !field.endsWith('_id'))
              .map(
                ({ field, was, becomes }) =>
                  `${t(fields.find(({ key }) => key === field)?.label ?? field)}: ${String((was as string | null) ?? '—')} → ${becomes as string}`,
              ),
            ...row.problems.map((problem) => sayInFile(problem, fields)),
            ...row.notes.map((note) => t(note)),
          ].join('\n'),
          leading: row.geometry && row.area_ha ? <PlotShape geometry={row.geometry} /> : undefined,
          trailing: <Badge {...LOOKS[row.effect]} />,
          onPress: onAssign && row.area_ha ? () => setAssigning([row.line]) : undefined,
        })}
      />
      {assigning && (
        <ProducerDialog
          onClose={() => setAssigning(undefined)}
          onPick={(id) => onAssign?.(assigning, id ?? undefined)}
        />
      )}
    </>
  );
}
