import {
  config,
  Language,
  Map as TileMap,
  MapMLGL,
  NavigationControl,
  type GeoJSONSource,
  type StyleSpecification,
} from '@maptiler/sdk';
import type { Bounds, Position } from '@trace/domain/farms/plots/geometry';
import type { Feature, Point } from 'geojson';
import type { Colors } from '~/ui/theme';
import type { MapEvent, Sketch } from '../scene';
import type { TileSource } from './area-tiles';
import { followGestures } from './gestures';
import { collect, countryShapes, gridShapes, sketchShapes } from './shapes';
import { BLANK_LAYERS, composeStyle, type SourceName } from './style';
import { startTileCache, throughCache } from './tile-cache';

config.telemetry = false;
// A session's id would be in every address, and no tile would be found in the cache again.
config.session = false;
config.caching = false;
startTileCache();

/** A marker's name hangs below it, and must clear the scale. */
const PADDING = { top: 40, right: 56, bottom: 64, left: 56 };
const PADDED_FROM = 128;

export interface Setup {
  colors: Colors;
  styleUrl?: string;
  /** The map is part of a page that scrolls, and must not catch that gesture. */
  inPage: boolean;
  words: Record<'map' | 'zoomIn' | 'zoomOut' | 'twoFingers' | 'holdKey' | 'unsupported', string>;
}

/** One map, and the shapes on it, which it keeps through changes of background. */
export class Painter {
  readonly #map: TileMap;
  readonly #data: Record<SourceName, Feature[]> = {
    countries: countryShapes(),
    grid: [],
    centres: [],
    shapes: [],
    outlines: [],
    markers: [],
    villages: [],
    sketch: [],
    here: [],
  };
  #sketch: Sketch | undefined;
  /** What to keep in view when the map's box changes. It is unset once the user has moved the map. */
  #shown: Bounds | undefined;
  #isFitting = false;

  constructor(
    container: HTMLElement,
    { colors, styleUrl, inPage, words }: Setup,
    emit: (event: MapEvent) => void,
  ) {
    const isMapTiler = styleUrl?.startsWith('https://api.maptiler.com/') ?? false;
    const map = new TileMap({
      container,
      // Inline, since the SDK answers a style that fails to load by fetching another.
      style: composeStyle(colors, this.#data),
      // The SDK logs a warning if it has no key, even when nothing is asked of MapTiler.
      apiKey: (isMapTiler && new URL(styleUrl as string).searchParams.get('key')) || 'unused',
      maptilerLogo: isMapTiler,
      transformRequest: throughCache,
      language: Language.STYLE,
      rtlTextPlugin: false,
      logSDKVersion: false,
      navigationControl: false,
      geolocateControl: false,
      scaleControl: 'bottom-left',
      cooperativeGestures: inPage,
      dragRotate: false,
      touchPitch: false,
      doubleClickZoom: false,
      zoom: 1,
      maxZoom: 20,
      locale: {
        'Map.Title': words.map,
        'NavigationControl.ZoomIn': words.zoomIn,
        'NavigationControl.ZoomOut': words.zoomOut,
        'CooperativeGesturesHandler.MobileHelpText': words.twoFingers,
        'CooperativeGesturesHandler.WindowsHelpText': words.holdKey,
        'CooperativeGesturesHandler.MacHelpText': words.holdKey,
      },
    });
    this.#map = map;
    map.touchZoomRotate.disableRotation();
    map.addControl(new NavigationControl({ showCompass: false }));
    followGestures(map, emit, (moved, position) =>
      this.draw(
        'sketch',
        sketchShapes({
          corners: (this.#sketch?.corners ?? []).map((corner, index) =>
            index === moved ? position : corner,
          ),
        }),
      ),
    );

    const look = (): void => {
      const [west, south, east, north] = map.getBounds().toArray().flat() as [number, number, number, number];
      this.draw('grid', gridShapes({ west, south, east, north }));
      emit({ type: 'view', bounds: { west, south, east, north }, zoom: map.getZoom() });
    };
    map.on('moveend', look);
    map.on('dragstart', () => (this.#shown = undefined));
    // A click while sketching places a point by eye, so from then on the view must stay where it is.
    map.on('click', () => this.#sketch && (this.#shown = undefined));
    map.on('zoomstart', () => this.#isFitting || (this.#shown = undefined));
    map.on('resize', () => this.#shown && this.show(this.#shown));
    map.on('style.load', () => {
      // Draws again whatever changed while the style was loading. The countries are part of the style, and
      // never change.
      for (const [name, features] of Object.entries(this.#data))
        if (name !== 'countries') this.draw(name as SourceName, features);
      look();
    });
    map.on('error', () => {
      for (const id of BLANK_LAYERS) if (map.getLayer(id)) map.setLayoutProperty(id, 'visibility', 'visible');
    });
    map.on('load', () => emit({ type: 'ready', isDrawn: true }));
    map.on('dataloading', () => container.setAttribute('aria-busy', 'true'));
    map.on('idle', () => container.setAttribute('aria-busy', 'false'));
  }

  draw(name: SourceName, features: Feature[]): void {
    this.#data[name] = features;
    this.#map.getSource<GeoJSONSource>(`own-${name}`)?.setData(collect(features));
  }

  drawSketch(sketch: Sketch | undefined): void {
    this.#sketch = sketch;
    this.draw('sketch', sketchShapes(sketch));
  }

  setBackground(colors: Colors, tiles?: StyleSpecification): void {
    this.#map.setStyle(composeStyle(colors, this.#data, tiles), { diff: false });
  }

  show(bounds: Bounds): void {
    const { west, south, east, north } = bounds;
    const { clientWidth, clientHeight } = this.#map.getCanvas();
    const padding = Math.min(clientWidth, clientHeight) > PADDED_FROM ? PADDING : 0;
    this.#isFitting = true;
    this.#map.fitBounds([west, south, east, north], { padding, maxZoom: 17, animate: false });
    this.#isFitting = false;
    this.#shown = bounds;
  }

  /** The centres of the plots that are in view. */
  plotsInView(): Position[] {
    const view = this.#map.getBounds();
    return this.#data.centres
      .map(({ geometry }) => (geometry as Point).coordinates as Position)
      .filter((centre) => view.contains(centre));
  }

  /** The background's sources of tiles. One whose TileJSON has not come has no `tiles`. */
  tileSources(): TileSource[] {
    const used = new Set(this.#map.getLayersOrder().map((id) => this.#map.getLayer(id)?.source));
    return [...used]
      .map((id) => (id ? this.#map.getSource(id) : undefined))
      .filter((source) => source && ['raster', 'raster-dem', 'vector'].includes(source.type)) as TileSource[];
  }

  remove(): void {
    // The SDK takes the empty style of a removal for a mistake, and keeps the old one or fetches its default.
    this.#map.setStyle = MapMLGL.prototype.setStyle.bind(this.#map) as TileMap['setStyle'];
    // The SDK would also log a warning that the removed map has lost its WebGL context.
    this.#map
      .getCanvas()
      .addEventListener('webglcontextlost', (event) => event.stopImmediatePropagation(), true);
    this.#map.remove();
  }
}
