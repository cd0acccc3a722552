import type { ImportKind } from '@trace/domain/imports/kinds';
import type { Job, Likeness } from '@trace/formats/imports/importer';
import type { ShownRow, Summary } from '@trace/formats/imports/preview';
import type { Tally } from '@trace/formats/imports/run';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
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
import { asksWhatItIs } from './import-choices';
import { sayInFile, type OpenFile } from './import-file';
import { EFFECT_LOOKS, placeOf, sayDifferences } from './row-words';

const TO_DECIDE: StatusLook = { label: msg('To decide'), tone: 'warn', icon: CircleHelp };

const isDoubtful = ({ problems }: ShownRow): boolean => problems.some(({ code }) => asksWhatItIs(code));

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

interface Props extends Pick<Job, 'decided'> {
  kind: ImportKind;
  /** Given while it can be said what a row is that resembles a record. */
  onDecide?: (line: number, likeness: Likeness | undefined) => void;
  file: OpenFile;
  summary: Summary;
  startsOnRefused: boolean;
  /** Given while plots can be assigned to producers by hand. */
  onAssign?: (lines: number[], producerId: string | undefined) => void;
}

export function ImportRows({
  file: { preview, fields, rowCount },
  kind,
  summary,
  decided = {},
  onDecide,
  startsOnRefused,
  onAssign,
}: Props): ReactNode {
  const [tab, setTab] = useState<keyof Tally | 'all'>(startsOnRefused ? 'refused' : 'all');
  const [most, setMost] = useState(50);
  const [assigning, setAssigning] = useState<number[]>();
  const [deciding, setDeciding] = useState<ShownRow>();
  const workplace = useWorkplace();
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
  const effects = (Object.keys(EFFECT_LOOKS) as (keyof Tally)[]).filter(
    (effect) => counts[effect] > 0 || effect === tab,
  );

  function pressOf(row: ShownRow): (() => void) | undefined {
    if (onDecide && (row.line in decided || isDoubtful(row))) return () => setDeciding(row);
    return onAssign && row.area_ha ? () => setAssigning([row.line]) : undefined;
  }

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
            label: dotted(t(EFFECT_LOOKS[value].label), formatNumber(counts[value])),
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
          title: row.title || placeOf(row),
          detail: [
            dotted(
              Boolean(row.title) && placeOf(row),
              ...row.summary.map((value) => value?.toString()),
              row.area_ha ? formatHectares(row.area_ha) : undefined,
            ),
            ...sayDifferences(kind, row.differences ?? [], workplace),
            ...row.problems.map((problem) => sayInFile(problem, fields)),
            ...row.notes.map((note) => t(note)),
          ].join('\n'),
          leading: row.geometry && row.area_ha ? <PlotShape geometry={row.geometry} /> : undefined,
          trailing: <Badge {...(onDecide && isDoubtful(row) ? TO_DECIDE : EFFECT_LOOKS[row.effect])} />,
          onPress: pressOf(row),
        })}
      />
      {deciding && (
        <OptionsDialog
          title={dotted(placeOf(deciding), deciding.title)}
          options={[
            { value: 'replace', label: t('It corrects the stored record') },
            // A second record cannot have the same receipt number or code.
            ...(deciding.problems.some(({ code }) => code.endsWith('_differs'))
              ? []
              : [{ value: 'add', label: t('It is a further one') }]),
          ]}
          none={t('Leave it open')}
          value={decided[deciding.line]}
          onPick={(likeness) => onDecide?.(deciding.line, (likeness as Likeness | null) ?? undefined)}
          onClose={() => setDeciding(undefined)}
        />
      )}
      {assigning && (
        <ProducerDialog
          onClose={() => setAssigning(undefined)}
          onPick={(id) => onAssign?.(assigning, id ?? undefined)}
        />
      )}
    </>
  );
}
