import { sum } from '@trace/domain/quantity';
import { router, useLocalSearchParams } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useWorkplace, usualChoice } from '~/data/workplace';
import { useProducerOptions } from '~/features/producers/producer-picker';
import { useProducer } from '~/features/producers/queries';
import { dotted, formatHectares } from '~/i18n/format';
import { plural, sayProblem, t } from '~/i18n/t';
import { pickFile } from '~/platform/pick-file';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { namedOptions } from '~/ui/choice';
import { toast, tryAction } from '~/ui/overlays';
import { OptionsDialog, Picker } from '~/ui/picker';
import { RowsCard } from '~/ui/rows-card';
import { Screen } from '~/ui/screen';
import { Empty } from '~/ui/states';
import { Notice } from '~/ui/status';
import { Text } from '~/ui/text';
import { addPlots, isReady, readPlotFile, type FilePlot } from './plot-file';
import { PlotShape } from './plot-shape';

function ProducerDialog({
  onPick,
  onClose,
}: {
  onPick: (producer: FilePlot['producer']) => void;
  onClose: () => void;
}): ReactNode {
  const [search, setSearch] = useState('');
  const options = useProducerOptions(search);
  const pick = (id: string | null): void =>
    onPick(id ? { id, name: options?.find(({ value }) => value === id)?.label ?? '' } : undefined);
  return (
    <OptionsDialog
      title={t('Producer')}
      options={options}
      onSearch={setSearch}
      onPick={pick}
      onClose={onClose}
    />
  );
}

export function PlotImportScreen(): ReactNode {
  const [device, { liveCommodities, remembered }] = [useDevice(), useWorkplace()];
  const given = useProducer(useLocalSearchParams<{ producer?: string }>().producer) ?? undefined;
  const [plots, setPlots] = useState<FilePlot[]>();
  const [commodityId, setCommodityId] = useState<string | null | undefined>(
    usualChoice(liveCommodities, remembered.commodity_id),
  );
  const [assigning, setAssigning] = useState<{ to: (plot: FilePlot) => boolean }>();
  const [shown, setShown] = useState(50);
  const [outcome, setOutcome] = useState<string>();
  const [isBusy, setBusy] = useState(false);

  async function whileBusy(work: () => Promise<void>): Promise<void> {
    setBusy(true);
    await tryAction(work);
    setBusy(false);
  }
  async function choose(): Promise<void> {
    const file = await pickFile();
    if (!file) return;
    setOutcome(undefined);
    await whileBusy(async () =>
      setPlots(
        (await readPlotFile(device.db, file)).map((plot) =>
          Object.assign(plot, { producer: plot.producer ?? given }),
        ),
      ),
    );
  }
  async function add(): Promise<void> {
    const { added, left } = await addPlots(device, plots ?? [], commodityId ?? '');
    const refused = left.filter(({ problems }) => problems.length > 0).length;
    setOutcome(t('{{added}} imported, {{refused}} refused', { added, refused }));
    setPlots(left);
    if (left.length > 0) return;
    toast(plural(added, '{{count}} plot added.', '{{count}} plots added.'));
    router.replace('/plots');
  }

  const chooseFile = { label: t('Choose a file'), icon: FileUp, onPress: choose, busy: isBusy };
  if (!plots) {
    return (
      <Screen kind="form" title={t('Load plots')} back="/plots">
        <Card>
          <Empty
            icon={FileUp}
            title={t('Plots from a GeoJSON file')}
            text={t('You see each plot and choose its producer before anything is saved.')}
            action={chooseFile}
          />
        </Card>
      </Screen>
    );
  }

  const ready = plots.filter(isReady).length;
  const needsProducer = (plot: FilePlot): boolean => !plot.producer && plot.problems.length === 0;
  const unassigned = plots.filter(needsProducer).length;
  return (
    <Screen
      title={t('Load plots')}
      subtitle={dotted(
        plural(plots.length, '{{count}} plot', '{{count}} plots'),
        formatHectares(sum(plots, (plot) => plot.area_ha ?? 0)),
      )}
      back="/plots"
      actions={[chooseFile]}
      primary={{
        label: plural(ready, 'Add {{count}} plot', 'Add {{count}} plots'),
        disabled: ready === 0 || !commodityId,
        busy: isBusy,
        onPress: () => whileBusy(add),
      }}
    >
      {outcome && (
        <Notice tone="warn" title={outcome}>
          {t('The plots below were not added.')}
        </Notice>
      )}
      <Card>
        <Picker
          label={t('Commodity')}
          options={namedOptions(liveCommodities)}
          value={commodityId}
          onChange={setCommodityId}
        />
        {unassigned > 0 && (
          <Button
            label={t('Choose one producer for the {{count}} without', { count: unassigned })}
            onPress={() => setAssigning({ to: needsProducer })}
          />
        )}
      </Card>
      <RowsCard
        listing={{ rows: plots.slice(0, shown), total: plots.length, showMore: () => setShown(shown * 2) }}
        empty={t('This file has no plots.')}
        item={({ id, ref, geometry, area_ha, notes, producer, problems: [problem] }) => ({
          title: ref,
          detail: problem
            ? sayProblem(problem)
            : dotted(formatHectares(area_ha ?? 0), ...notes.map((note) => t(note))),
          leading: geometry && <PlotShape geometry={geometry} />,
          trailing: problem ? (
            <Text color="bad">{t('Refused')}</Text>
          ) : (
            <Text color={producer ? 'ink' : 'primary'}>{producer?.name ?? t('Choose producer')}</Text>
          ),
          onPress: problem ? undefined : () => setAssigning({ to: (plot) => plot.id === id }),
        })}
      />
      {assigning && (
        <ProducerDialog
          onClose={() => setAssigning(undefined)}
          onPick={(producer) =>
            setPlots(plots.map((plot) => (assigning.to(plot) ? { ...plot, producer } : plot)))
          }
        />
      )}
    </Screen>
  );
}
