import { readSettings } from '@trace/device/storage/settings';
import type { MapStyles } from '@trace/domain/engine/protocol';
import { boundsOf, enclose, type Bounds, type Position } from '@trace/domain/farms/plots/geometry';
import Layers from 'lucide-react-native/icons/layers';
import { Suspense, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocal } from '~/data/queries';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Row } from '~/ui/layout';
import { Loading } from '~/ui/states';
import { makeStyles, radius, useColors } from '~/ui/theme';
import { AreaDownloadButton } from './area-download-button';
import { MapCanvas } from './canvas-host';
import type { AreaDownload, MapEvent, MapMarker, Scene } from './scene';

interface Props extends Omit<Scene, 'markers' | 'focus'> {
  /** `null` leaves the map where it is. */
  focus?: Scene['focus'] | null;
  markers?: readonly (MapMarker & { onPress?: () => void })[];
  /** Without one, the map fills the room that it is given. */
  height?: number;
  label?: string;
  /** Degrees to show around each marker, so that a single one has its surroundings. */
  margin?: number;
  /** Offers to store the background around the plots in view, if the server allows that. */
  isDownloadable?: boolean;
  /** Says whether this device could draw a map at all. */
  onReady?: (isDrawn: boolean) => void;
  onPlotPress?: (id: string) => void;
  onTap?: (position: Position) => void;
  onCornerPress?: (index: number) => void;
  onCornerDrag?: (index: number, position: Position) => void;
  onView?: (bounds: Bounds, zoom: number) => void;
}

/** A map that works offline. Unless given a `focus`, it shows all of its plots and markers. */
export function MapView({
  height,
  label = t('Map'),
  margin = 0,
  isDownloadable,
  onReady,
  onPlotPress,
  onTap,
  onCornerPress,
  onCornerDrag,
  onView,
  focus,
  plots,
  ...scene
}: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { markers } = scene;
  const backgrounds = useLocal(
    ['map styles'],
    async (db) => JSON.parse((await readSettings(db)).map_styles || '{}') as MapStyles,
  );
  const [wantsStreets, setWantsStreets] = useState(false);
  const [isReady, setReady] = useState(false);
  const [download, setDownload] = useState<AreaDownload & { turn: number }>();
  const { satellite, streets, downloads } = backgrounds ?? {};
  const plotsJson = useMemo(() => JSON.stringify(plots ?? []), [plots]);
  const everything = useMemo(
    () =>
      enclose([
        ...(plots ?? []).map(({ geometry }) => boundsOf(geometry)),
        ...(markers ?? []).map(({ position: [lng, lat] }) => ({
          west: lng - margin,
          east: lng + margin,
          south: Math.max(lat - margin, -90),
          north: Math.min(lat + margin, 90),
        })),
      ]),
    [plots, markers, margin],
  );

  function handle(event: MapEvent): void {
    if (event.type === 'ready') {
      setReady(true);
      onReady?.(event.isDrawn);
    }
    if (event.type === 'download') setDownload((asked) => asked && { ...asked, ...event });
    if (event.type === 'plot') onPlotPress?.(event.id);
    if (event.type === 'marker') markers?.find(({ id }) => id === event.id)?.onPress?.();
    if (event.type === 'tap') onTap?.(event.position);
    if (event.type === 'corner') onCornerPress?.(event.index);
    if (event.type === 'drag') onCornerDrag?.(event.index, event.position);
    if (event.type === 'view') onView?.(event.bounds, event.zoom);
  }

  return (
    <View style={[styles.frame, height ? { height } : styles.fill]}>
      <Suspense>
        {backgrounds && (
          <MapCanvas
            {...scene}
            plotsJson={plotsJson}
            focus={focus === null ? undefined : (focus ?? everything)}
            styleUrl={wantsStreets ? streets : (satellite ?? streets)}
            download={download?.turn}
            colors={colors}
            inPage={Boolean(height)}
            words={{
              map: label,
              zoomIn: t('Zoom in'),
              zoomOut: t('Zoom out'),
              twoFingers: t('Use two fingers to move the map'),
              holdKey: t('Hold Ctrl or ⌘ while scrolling to zoom'),
              unsupported: t('This device cannot draw a map. Everything else still works.'),
            }}
            onEvent={handle}
          />
        )}
      </Suspense>
      {!isReady && (
        <View style={[StyleSheet.absoluteFill, styles.waiting]}>
          <Loading text={t('Drawing the map…')} />
        </View>
      )}
      <Row wrap align="flex-start" style={styles.tools}>
        {satellite && streets && !download ? (
          <Button
            label={wantsStreets ? t('Satellite') : t('Streets')}
            icon={Layers}
            onPress={() => setWantsStreets(!wantsStreets)}
          />
        ) : null}
        {isDownloadable && downloads && isReady && (
          <AreaDownloadButton
            download={download}
            onStart={() => setDownload({ turn: Date.now(), state: 'running', share: 0 })}
            onClose={() => setDownload(undefined)}
          />
        )}
      </Row>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.card,
    backgroundColor: colors.sunken,
  },
  fill: { flex: 1 },
  waiting: { pointerEvents: 'none' },
  // The margin on the right keeps the tools clear of the zoom buttons.
  tools: { position: 'absolute', top: 10, left: 10, right: 64, pointerEvents: 'box-none' },
}));
