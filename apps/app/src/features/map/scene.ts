import type { Bounds, PlotGeometry, Position } from '@trace/domain/farms/plots/geometry';
import type { Tone } from '~/ui/theme';

export interface MapPlot {
  id: string;
  geometry: PlotGeometry;
  tone?: Tone;
}

export interface MapMarker {
  id: string;
  position: Position;
  label: string;
  /** In any unit. A marker's area is in proportion to it. */
  weight?: number;
}

/** A boundary or a point that is being mapped. Its corners can be dragged. */
export interface Sketch {
  corners: Position[];
  /** Where the boundary crosses itself. */
  fault?: Position;
}

/** What a map shows. It is plain data, since on a phone it crosses into a web view. */
export interface Scene {
  /** Gathered into clusters from afar. */
  plots?: readonly MapPlot[];
  /** Drawn from near only, and never counted in a cluster. */
  outlines?: readonly MapPlot[];
  markers?: readonly MapMarker[];
  /** Names only, which give a map without tiles its bearings. */
  villages?: readonly Omit<MapMarker, 'id' | 'weight'>[];
  sketch?: Sketch;
  /** Where the user stands. */
  here?: Position;
  /** The map moves to show these whenever they change. A new `turn` brings it back to the same ones. */
  focus?: Bounds & { turn?: number };
}

/** How far the storing of an area's tiles has come. */
export interface AreaDownload {
  state: 'running' | 'stored' | 'failed' | 'no_plots' | 'too_large';
  /** From 0 to 1. */
  share: number;
}

export type MapEvent =
  /** The first picture is there, or the words that say why there can be none. */
  | { type: 'ready'; isDrawn: boolean }
  | ({ type: 'download' } & AreaDownload)
  | { type: 'plot' | 'marker'; id: string }
  | { type: 'corner'; index: number }
  | { type: 'tap'; position: Position }
  | { type: 'drag'; index: number; position: Position }
  | { type: 'view'; bounds: Bounds; zoom: number };

/** From this zoom on, plots are apart and their outlines can be made out. */
export const NEAR_ZOOM = 13;
