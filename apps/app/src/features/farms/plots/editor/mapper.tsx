import { positionsOf, type Position } from '@trace/domain/farms/plots/geometry';
import { POINT_CUTOFF_HA } from '@trace/domain/farms/plots/validity';
import { closedWalk, extendsWalk, isAccurate } from '@trace/domain/farms/plots/walk';
import Eraser from 'lucide-react-native/icons/eraser';
import Footprints from 'lucide-react-native/icons/footprints';
import Keyboard from 'lucide-react-native/icons/keyboard';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pause from 'lucide-react-native/icons/pause';
import Undo from 'lucide-react-native/icons/undo-2';
import { useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions, Vibration, View } from 'react-native';
import { useDevice } from '~/data/device';
import { remember, useWorkplace } from '~/data/workplace';
import { facilityMarkers } from '~/features/map/facility-markers';
import { MapView } from '~/features/map/map-view';
import { NumberField } from '~/forms/fields';
import type { Form } from '~/forms/use-form';
import { msg, sayProblem, t } from '~/i18n/t';
import { useKeepAwake } from '~/platform/keep-awake';
import { Button, IconButton } from '~/ui/button';
import { Column, Grid, Row } from '~/ui/layout';
import { confirm, toast } from '~/ui/overlays';
import { Picker } from '~/ui/picker';
import { Notice } from '~/ui/status';
import { Tabs } from '~/ui/tabs';
import { Text } from '~/ui/text';
import { useLayout } from '~/ui/theme';
import { OutsideCountry } from '../outside-country';
import { usePlotsInView, useVillages } from '../queries';
import { areaIn } from '~/forms/units';
import { CoordinateEntry } from './coordinate-entry';
import { GPS_TROUBLES } from './gps-trouble';
import { Overlaps } from './overlaps';
import { Readings } from './readings';
import { useFocus } from './use-focus';
import { useGps } from './use-gps';
import { useSketch } from './use-sketch';

type Method = 'walk' | 'tap' | 'point';

const METHODS: Record<Method, { label: string; advice: string }> = {
  walk: {
    label: msg('Walk'),
    advice: msg('Walk the boundary with the screen on, or add your position at each corner.'),
  },
  tap: {
    label: msg('Tap points'),
    advice: msg('Tap each corner in order. Drag a point to move it, or tap it to remove it.'),
  },
  point: {
    label: msg('One point'),
    advice: msg('For a plot under {{maximum}} ha. Stand in it, or tap it on the map.'),
  },
};
const ACCURACY_LIMITS_M = [3, 5, 10, 15, 20, 30, 50];

/** The map and the tools that fill a plot form's `geometry`, by the form's `method`. */
export function Mapper({ form, plotId }: { form: Form; plotId?: string }): ReactNode {
  useKeepAwake();
  const device = useDevice();
  const { isWide } = useLayout();
  const { height } = useWindowDimensions();
  const { liveFacilities, areaUnit } = useWorkplace();
  const landmarks = useMemo(() => facilityMarkers(liveFacilities), [liveFacilities]);
  const method = form.state.watch('method') as Method;
  // A reopened walk waits for a tap, since its mapper may be far from the plot by then.
  const [isWalking, setWalking] = useState(false);
  const [isTyping, setTyping] = useState(false);
  const [chosen, choose] = useState<number>();
  const [neighbours, onView] = usePlotsInView(plotId);
  const villages = useVillages();
  const sketch = useSketch(form, method === 'point');
  const gps = useGps((next, limit) => {
    // No corner is added while the form is saving, or the saved plot would come back as a draft.
    if (!isWalking || form.isBusy()) return;
    const closed = closedWalk(sketch.latest(), next, limit);
    if (closed) finishWalk(closed);
    else if (extendsWalk(sketch.latest(), next, limit)) addAndShow(next.position);
  });
  const [{ corners, geometry, problem }, { fix, limit_m }] = [sketch, gps];
  const focus = useFocus(positionsOf(geometry), fix?.position, landmarks);

  function addAndShow(position: Position): void {
    sketch.add(position);
    focus.show(sketch.latest());
  }
  function finishWalk(boundary: Position[]): void {
    setWalking(false);
    sketch.replace(boundary);
    // The mapper is watching the ground, and not the screen.
    Vibration.vibrate(400);
    toast(t('You are back at the start, and the boundary is closed.'));
  }
  function startWalk(): void {
    setWalking(true);
    if (fix && extendsWalk(corners, fix, limit_m)) addAndShow(fix.position);
  }
  async function switchTo(next: Method): Promise<void> {
    if (next === 'point' && geometry.type !== 'Point' && positionsOf(geometry).length > 0) {
      const question = {
        title: t('Replace the boundary with one point?'),
        text: t('Its points are cleared.'),
        yes: t('Replace'),
        destructive: true,
      };
      if (!(await confirm(question))) return;
      sketch.clear();
    }
    if (next !== 'point' && geometry.type === 'Point') {
      sketch.clear();
      form.state.setValue('area_ha', null);
    }
    setWalking(false);
    form.state.setValue('method', next);
  }

  const crossing = problem?.code === 'boundary_crosses' ? problem : undefined;
  const trouble = sketch.error ?? (crossing && sayProblem(crossing));
  const goodFix = fix && isAccurate(fix, limit_m) ? fix : undefined;
  const corner = chosen === undefined ? undefined : corners[chosen];

  return (
    <Column gap={12}>
      <Tabs
        options={Object.entries(METHODS).map(([value, { label }]) => ({
          value: value as Method,
          label: t(label),
        }))}
        value={method}
        onChange={(next) => void switchTo(next)}
      />
      <View style={{ height: Math.max(240, height * (isWide ? 0.55 : 0.4)) }}>
        <MapView
          outlines={
            geometry.type === 'MultiPolygon'
              ? [...(neighbours ?? []), { id: '', geometry, tone: 'warn' }]
              : neighbours
          }
          sketch={{
            corners,
            fault: crossing && [Number(crossing.details.lng), Number(crossing.details.lat)],
          }}
          markers={landmarks}
          villages={villages}
          here={fix?.position}
          focus={focus.bounds ?? null}
          onView={onView}
          onTap={(position) => (
            choose(undefined),
            focus.release(),
            method === 'walk' || sketch.add(position)
          )}
          onCornerPress={choose}
          onCornerDrag={(index, position) => (focus.release(), sketch.move(index, position))}
        />
      </View>
      <Readings sketch={sketch} gps={gps} />
      {trouble ? <Notice tone="bad">{trouble}</Notice> : null}
      {method !== 'tap' && !gps.trouble && (
        <Grid min={160} gap={8}>
          {method === 'walk' && (
            <Button
              {...(isWalking
                ? { label: t('Pause'), icon: Pause, onPress: () => setWalking(false) }
                : {
                    label: corners.length > 0 ? t('Continue walking') : t('Start walking'),
                    icon: Footprints,
                    onPress: startWalk,
                  })}
            />
          )}
          <Button
            label={t('Add my position')}
            icon={MapPin}
            disabled={!goodFix}
            onPress={() => goodFix && addAndShow(goodFix.position)}
          />
        </Grid>
      )}
      <Row gap={0}>
        <IconButton
          label={t('Undo')}
          icon={Undo}
          disabled={!sketch.canUndo}
          onPress={() => (focus.release(), sketch.undo())}
        />
        <IconButton
          label={t('Clear all points')}
          icon={Eraser}
          disabled={positionsOf(geometry).length === 0}
          onPress={sketch.clear}
        />
        {fix && (
          <IconButton
            label={t('Show my position')}
            icon={LocateFixed}
            onPress={() => focus.show([fix.position])}
          />
        )}
        {!gps.trouble && (
          <IconButton label={t('Type coordinates')} icon={Keyboard} onPress={() => setTyping(!isTyping)} />
        )}
      </Row>
      {fix && !goodFix && method !== 'tap' && (
        <Notice tone="warn">
          {t('Nothing is recorded until the GPS is within {{metres}} m. Wait, or move under open sky.', {
            metres: limit_m,
          })}
        </Notice>
      )}
      <OutsideCountry
        geometry={geometry}
        producerId={form.state.watch('producer_id') as string | undefined}
      />
      {!problem && <Overlaps geometry={geometry} plotId={plotId} />}
      {gps.trouble && method !== 'tap' ? (
        <Notice tone="warn" title={t(GPS_TROUBLES[gps.trouble].title)}>
          {t(GPS_TROUBLES[gps.trouble].advice)}
        </Notice>
      ) : (
        <Text variant="small">{t(METHODS[method].advice, { maximum: POINT_CUTOFF_HA })}</Text>
      )}
      {geometry.type === 'MultiPolygon' && (
        <Notice>{t('This plot has several parts. To map it anew, clear all points first.')}</Notice>
      )}
      {corner && chosen !== undefined ? (
        <CoordinateEntry
          within={form}
          key={String(corner)}
          corner={corner}
          onEnter={(position) => (sketch.move(chosen, position), choose(undefined))}
          onRemove={() => (sketch.remove(chosen), choose(undefined))}
        />
      ) : (
        (isTyping || gps.trouble) && <CoordinateEntry within={form} onEnter={addAndShow} />
      )}
      {(method === 'point' || geometry.type === 'Point') && (
        <NumberField form={form} name="area_ha" label={t('Declared area')} {...areaIn(areaUnit)} />
      )}
      {method !== 'tap' && !gps.trouble && (
        <Picker
          label={t('Record positions that are accurate to')}
          options={ACCURACY_LIMITS_M.map((metres) => ({
            value: String(metres),
            label: t('±{{metres}} m or better', { metres }),
          }))}
          value={String(limit_m)}
          onChange={(gps_accuracy) => void remember(device, { gps_accuracy })}
        />
      )}
    </Column>
  );
}
