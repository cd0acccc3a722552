import type {
  GeoJSONSource,
  Map as TileMap,
  MapGeoJSONFeature,
  MapMouseEvent,
  MapTouchEvent,
} from '@maptiler/sdk';
import type { Position } from '@trace/domain/farms/plots/geometry';
import type { MapEvent } from '../scene';

type Pointer = MapMouseEvent | MapTouchEvent;

/** Half a fingertip, in pixels. */
const REACH = 14;
const SLIP = 4;
const PLOT_LAYERS = ['own-dots', 'own-shapes-fill', 'own-outlines-fill'];

/** To seven decimals, which is about a centimetre. */
const positionOf = ({ lngLat }: Pointer): Position =>
  lngLat
    .wrap()
    .toArray()
    .map((degrees) => Number(degrees.toFixed(7))) as Position;

function under(map: TileMap, { point: { x, y } }: Pointer, layers: string[]): MapGeoJSONFeature | undefined {
  if (!map.getLayer('own-corners')) return undefined;
  const within = (reach: number): MapGeoJSONFeature | undefined =>
    map.queryRenderedFeatures(
      [
        [x - reach, y - reach],
        [x + reach, y + reach],
      ],
      { layers },
    )[0];
  return within(1) ?? within(REACH);
}

/** Turns taps and drags into events. `preview` shows a corner while it is on its way. */
export function followGestures(
  map: TileMap,
  emit: (event: MapEvent) => void,
  preview: (index: number, position: Position) => void,
): void {
  let drag: { index: number; from: Pointer['point']; position?: Position } | undefined;

  function grab(event: Pointer): void {
    const corner = under(map, event, ['own-corners']);
    if (!corner || ('points' in event && event.points.length > 1)) return;
    event.preventDefault();
    drag = { index: corner.properties.index as number, from: event.point };
  }
  function move(event: Pointer): void {
    // A finger that taps never holds quite still.
    if (drag && (drag.position || event.point.dist(drag.from) > SLIP))
      preview(drag.index, (drag.position = positionOf(event)));
  }
  function drop(): void {
    if (drag)
      emit(
        drag.position
          ? { type: 'drag', index: drag.index, position: drag.position }
          : { type: 'corner', index: drag.index },
      );
    drag = undefined;
  }
  async function tap(event: MapMouseEvent): Promise<void> {
    const hit = under(map, event, ['own-corners', 'own-markers', 'own-clusters', ...PLOT_LAYERS]);
    const { id, cluster_id } = (hit?.properties ?? {}) as { id: string; cluster_id?: number };
    if (hit?.layer.id === 'own-corners') return;
    if (cluster_id !== undefined) {
      const zoom = await (map.getSource('own-centres') as GeoJSONSource).getClusterExpansionZoom(cluster_id);
      map.easeTo({ center: event.lngLat, zoom: zoom + 0.5 });
      return;
    }
    if (hit) emit({ type: hit.layer.id === 'own-markers' ? 'marker' : 'plot', id });
    emit({ type: 'tap', position: positionOf(event) });
  }

  for (const type of ['mousedown', 'touchstart'] as const) map.on(type, grab);
  for (const type of ['mousemove', 'touchmove'] as const) map.on(type, move);
  for (const type of ['mouseup', 'mouseout', 'touchend', 'touchcancel'] as const) map.on(type, drop);
  map.on('click', (event) => void tap(event));
}
