import type { ExpressionSpecification, LayerSpecification, StyleSpecification } from '@maptiler/sdk';
import type { Feature } from 'geojson';
import type { Colors } from '~/ui/theme';
import { NEAR_ZOOM } from '../scene';
import { collect } from './shapes';

export type SourceName =
  'countries' | 'grid' | 'centres' | 'shapes' | 'outlines' | 'markers' | 'villages' | 'sketch' | 'here';

/** The coarse outlines would put a coastal farm in the sea, so from here on all is land. */
const COAST_ZOOM = 10;
const FONT = ['Noto Sans Regular'];

/** The layers that stand in for tiles. */
export const BLANK_LAYERS = ['own-sea', 'own-land', 'own-borders', 'own-grid'];

function blankLayers(colors: Colors): LayerSpecification[] {
  const countries = { source: 'own-countries', maxzoom: COAST_ZOOM };
  return [
    {
      id: 'own-sea',
      type: 'background',
      paint: { 'background-color': ['step', ['zoom'], colors.infoSoft, COAST_ZOOM, colors.ground] },
    },
    { id: 'own-land', type: 'fill', ...countries, paint: { 'fill-color': colors.ground } },
    { id: 'own-borders', type: 'line', ...countries, paint: { 'line-color': colors.border } },
    {
      id: 'own-grid',
      type: 'line',
      source: 'own-grid',
      paint: { 'line-color': colors.border, 'line-opacity': 0.25 },
    },
  ];
}

function sceneLayers(colors: Colors): LayerSpecification[] {
  const { primary, surface, gold, good, info, warn, bad, neutral } = colors;
  const toned: ExpressionSpecification = [
    'match',
    ['get', 'tone'],
    'good',
    good,
    'info',
    info,
    'warn',
    warn,
    'bad',
    bad,
    'neutral',
    neutral,
    primary,
  ];
  const rim = { 'circle-stroke-color': surface, 'circle-stroke-width': 2 };
  const isPoint: ExpressionSpecification = ['==', ['geometry-type'], 'Point'];
  const isCluster: ExpressionSpecification = ['has', 'point_count'];
  const plotLayers = (source: string): LayerSpecification[] => [
    {
      id: `${source}-fill`,
      type: 'fill',
      source,
      minzoom: NEAR_ZOOM - 2,
      paint: { 'fill-color': toned, 'fill-opacity': 0.22 },
    },
    // A pale edge keeps a dark line visible on a picture of a forest.
    {
      id: `${source}-edge`,
      type: 'line',
      source,
      minzoom: NEAR_ZOOM - 2,
      paint: { 'line-color': surface, 'line-width': 4 },
    },
    {
      id: `${source}-line`,
      type: 'line',
      source,
      minzoom: NEAR_ZOOM - 2,
      paint: { 'line-color': toned, 'line-width': 2 },
    },
  ];
  return [
    ...plotLayers('own-outlines'),
    ...plotLayers('own-shapes'),
    {
      id: 'own-outline-dots',
      type: 'circle',
      source: 'own-outlines',
      filter: isPoint,
      paint: { 'circle-color': toned, 'circle-radius': 5, ...rim },
    },
    {
      id: 'own-dots',
      type: 'circle',
      source: 'own-centres',
      filter: ['all', ['!', isCluster], ['any', ['get', 'isPoint'], ['<=', ['zoom'], NEAR_ZOOM]]],
      paint: { 'circle-color': toned, 'circle-radius': 5, ...rim },
    },
    {
      id: 'own-markers',
      type: 'circle',
      source: 'own-markers',
      paint: {
        'circle-color': gold,
        'circle-radius': ['get', 'radius'],
        'circle-stroke-color': colors.forest,
        'circle-stroke-width': 1.5,
      },
    },
    // Clusters lie over the markers. A collection point stands amid its plots, and would otherwise hide their
    // count.
    {
      id: 'own-clusters',
      type: 'circle',
      source: 'own-centres',
      filter: isCluster,
      paint: {
        'circle-color': primary,
        'circle-radius': ['step', ['get', 'point_count'], 15, 100, 19, 1000, 24],
        ...rim,
      },
    },
    // Villages come before the other labels, because the later layer wins where two labels collide.
    {
      id: 'own-villages',
      type: 'symbol',
      source: 'own-villages',
      minzoom: 9,
      layout: {
        'text-field': ['get', 'label'],
        'text-font': FONT,
        'text-size': 12,
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.08,
        'text-variable-anchor': ['bottom', 'top', 'left', 'right'],
        'text-radial-offset': 2,
      },
      paint: { 'text-color': colors.muted, 'text-halo-color': surface, 'text-halo-width': 1.5 },
    },
    {
      id: 'own-labels',
      type: 'symbol',
      source: 'own-markers',
      layout: {
        'text-field': ['get', 'label'],
        'text-font': FONT,
        'text-size': 13,
        'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
        'text-radial-offset': ['/', ['+', ['get', 'radius'], 4], 13],
      },
      paint: { 'text-color': colors.ink, 'text-halo-color': surface, 'text-halo-width': 1.5 },
    },
    {
      id: 'own-counts',
      type: 'symbol',
      source: 'own-centres',
      filter: isCluster,
      layout: {
        'text-field': ['to-string', ['get', 'point_count']],
        'text-font': FONT,
        'text-size': 13,
        'text-allow-overlap': true,
      },
      paint: { 'text-color': colors.onPrimary },
    },
    {
      id: 'own-sketch-fill',
      type: 'fill',
      source: 'own-sketch',
      filter: ['==', ['geometry-type'], 'Polygon'],
      paint: { 'fill-color': gold, 'fill-opacity': 0.3 },
    },
    {
      id: 'own-sketch-edge',
      type: 'line',
      source: 'own-sketch',
      paint: { 'line-color': surface, 'line-width': 5 },
    },
    {
      id: 'own-sketch-line',
      type: 'line',
      source: 'own-sketch',
      paint: { 'line-color': primary, 'line-width': 2.5 },
    },
    {
      id: 'own-corners',
      type: 'circle',
      source: 'own-sketch',
      filter: ['has', 'index'],
      paint: {
        'circle-color': surface,
        'circle-radius': 6,
        'circle-stroke-color': primary,
        'circle-stroke-width': 2.5,
      },
    },
    {
      id: 'own-fault',
      type: 'circle',
      source: 'own-sketch',
      filter: ['has', 'isFault'],
      paint: {
        'circle-color': bad,
        'circle-opacity': 0.3,
        'circle-radius': 16,
        'circle-stroke-color': bad,
        'circle-stroke-width': 2,
      },
    },
    {
      id: 'own-here',
      type: 'circle',
      source: 'own-here',
      paint: {
        'circle-color': info,
        'circle-radius': 6,
        'circle-stroke-color': info,
        'circle-stroke-opacity': 0.25,
        'circle-stroke-width': 9,
      },
    },
  ];
}

/** The scene over a provider's style. The blank layers lie under its tiles, and are shown only when those are missing. */
export function composeStyle(
  colors: Colors,
  data: Record<SourceName, Feature[]>,
  tiles?: StyleSpecification,
): StyleSpecification {
  const sources = Object.entries(data).map(([name, features]) => [
    `own-${name}`,
    {
      type: 'geojson',
      data: collect(features),
      ...(name === 'centres' && { cluster: true, clusterMaxZoom: NEAR_ZOOM - 1, clusterRadius: 56 }),
    },
  ]);
  const theirs = tiles?.layers ?? [];
  return {
    ...tiles,
    version: 8,
    sources: { ...tiles?.sources, ...Object.fromEntries(sources) },
    layers: [
      ...theirs.filter(({ type }) => type === 'background'),
      ...blankLayers(colors).map((layer) =>
        Object.assign(layer, { layout: { visibility: tiles ? 'none' : 'visible' } }),
      ),
      ...theirs.filter(({ type }) => type !== 'background'),
      ...sceneLayers(colors),
    ],
  };
}
