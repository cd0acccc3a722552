import { ringAreaM2 } from '@trace/domain/farms/plots/area';
import { boundsOf, type Position } from '@trace/domain/farms/plots/geometry';
import { extendsWalk, isAccurate, type Fix } from '@trace/domain/farms/plots/walk';
import type { Item } from '@trace/domain/forms/definition';
import { lengthM, pointText, positionsIn } from '@trace/domain/forms/places';
import Footprints from 'lucide-react-native/icons/footprints';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { GPS_TROUBLES } from '~/features/farms/plots/editor/gps-trouble';
import { useGps } from '~/features/farms/plots/editor/use-gps';
import { PlotShape } from '~/features/farms/plots/plot-shape';
import { MapView } from '~/features/map/map-view';
import { dotted, formatHectares, formatNumber } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Dialog } from '~/ui/dialog';
import { Input, Labelled } from '~/ui/input';
import { Row } from '~/ui/layout';
import { Notice } from '~/ui/status';
import { Text } from '~/ui/text';
import type { ControlProps } from './props';

/** A shape's last point repeats its first. */
const cornersOf = ({ type }: Item, value: string): Position[] => {
  const points = positionsIn(value) ?? [];
  return type === 'geoshape' && points.length > 3 ? points.slice(0, -1) : points;
};

export function describePlace(item: Item, value: string): string {
  const corners = cornersOf(item, value);
  const [first] = corners;
  if (!first) return value;
  const accuracy = Number(value.split(' ')[3]);
  if (item.type === 'geopoint')
    return dotted(`${first[1]}, ${first[0]}`, accuracy > 0 && `± ${formatNumber(accuracy, 0)} m`);
  return dotted(
    plural(corners.length, '{{count}} point', '{{count}} points'),
    item.type === 'geoshape'
      ? formatHectares(ringAreaM2([...corners, first]) / 10_000)
      : `${formatNumber(lengthM(corners), 0)} m`,
  );
}

/** Each point is an answer at once, so the draft has it if the phone dies on the way round. */
function PlaceDialog({
  item,
  label,
  value,
  onChange,
  onClose,
}: ControlProps & { onClose: () => void }): ReactNode {
  const corners = cornersOf(item, value);
  const isPoint = item.type === 'geopoint';
  const [isWalking, setWalking] = useState(false);
  const [typed, setTyped] = useState('');
  const [focus, setFocus] = useState(() => corners[0] && around(corners));
  function set(points: Position[], accuracy_m?: number): void {
    const ring = item.type === 'geoshape' && points.length > 2 ? [...points, points[0] as Position] : points;
    onChange(ring.map((point) => pointText(point, accuracy_m)).join(';'));
  }
  const add = ({ position, accuracy_m }: Fix): void =>
    isPoint ? set([position], accuracy_m) : set([...corners, position]);
  const { fix, trouble } = useGps((next, limit_m) => {
    if (!focus) setFocus(around([next.position]));
    const isWanted = isPoint
      ? corners.length === 0 && isAccurate(next, limit_m)
      : isWalking && extendsWalk(corners, next, limit_m);
    if (isWanted) add(next);
  });
  const [typedPoint] = positionsIn(typed.replace(/,\s+|,(?=-?\d+\.)/, ' ').replaceAll(',', '.')) ?? [];
  function addTyped(): void {
    if (!typedPoint) return;
    add({ position: typedPoint, accuracy_m: 0 });
    setFocus(around([...corners, typedPoint]));
    setTyped('');
  }
  return (
    <Dialog
      title={label}
      onClose={onClose}
      primary={{ label: t('Done'), onPress: () => (addTyped(), onClose()) }}
    >
      {trouble && (
        <Notice tone="warn" title={t(GPS_TROUBLES[trouble].title)}>
          {t(GPS_TROUBLES[trouble].advice)}
        </Notice>
      )}
      <MapView
        height={240}
        sketch={{ corners }}
        here={fix?.position}
        focus={focus ?? null}
        onTap={(position) => add({ position, accuracy_m: 0 })}
        onCornerDrag={(index, position) =>
          set(corners.map((corner, at) => (at === index ? position : corner)))
        }
      />
      <Text aria-live="polite" variant="strong">
        {describePlace(item, value) ||
          (fix ? `± ${formatNumber(fix.accuracy_m, 0)} m` : t('Looking for your position…'))}
      </Text>
      <Row wrap>
        <Button
          label={isPoint ? t('Use my position') : t('Add my position')}
          icon={LocateFixed}
          disabled={!fix}
          onPress={() => fix && add(fix)}
        />
        {!isPoint && (
          <Button
            label={isWalking ? t('Pause') : t('Record as I walk')}
            icon={Footprints}
            onPress={() => setWalking(!isWalking)}
          />
        )}
        <Button
          label={t('Undo')}
          icon={Undo}
          disabled={corners.length === 0}
          onPress={() => set(corners.slice(0, -1))}
        />
      </Row>
      <Input
        label={t('Or type latitude and longitude')}
        placeholder="6.6885, -1.6244"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={addTyped}
      />
    </Dialog>
  );
}

/** With some 100 m to spare on each side. */
function around(corners: Position[]): ReturnType<typeof boundsOf> {
  const { west, south, east, north } = boundsOf({ type: 'Polygon', coordinates: [corners] });
  return { west: west - 0.001, south: south - 0.001, east: east + 0.001, north: north + 0.001 };
}

export function PlaceAnswer(props: ControlProps): ReactNode {
  const { item, label, value, error } = props;
  const [isOpen, setOpen] = useState(false);
  const ring = item.type === 'geoshape' ? (positionsIn(value) ?? []) : [];
  const start = item.type === 'geopoint' ? t('Record position') : t('Map it');
  return (
    <Labelled bare label={label} error={error}>
      <Row wrap gap={12}>
        {ring.length > 3 && <PlotShape geometry={{ type: 'Polygon', coordinates: [ring] }} size={48} />}
        {value ? <Text>{describePlace(item, value)}</Text> : null}
        <Button label={value ? t('Change') : start} icon={MapPin} onPress={() => setOpen(true)} />
      </Row>
      {isOpen && <PlaceDialog {...props} onClose={() => setOpen(false)} />}
    </Labelled>
  );
}
