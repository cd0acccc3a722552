// This folder is web code on every platform. On a phone, map-page.tsx runs it in react-native-webview.
import '@maptiler/sdk/dist/maptiler-sdk.css';
import './map-canvas.css';
import type { StyleSpecification } from '@maptiler/sdk';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import type { MapEvent, MapPlot, Scene } from '../scene';
import { downloadArea } from './area-download';
import { Painter, type Setup } from './painter';
import { centreShapes, hereShapes, markerShapes, outlineShapes, villageShapes } from './shapes';
import { fetchKept, parseJson } from './tile-cache';

export interface CanvasProps extends Omit<Scene, 'plots'>, Setup {
  /**
   * The plots as JSON text, which is cheap to compare. Thousands of plots are then clustered again only when
   * they have changed.
   */
  plotsJson: string;
  /** Each new number stores the background around the plots in view. Without one, a download stops. */
  download?: number;
  onEvent: (event: MapEvent) => void;
}

export default function MapCanvas(props: CanvasProps): ReactNode {
  const { plotsJson, outlines, markers, villages, sketch, here, focus, colors, styleUrl, words, download } =
    props;
  const container = useRef<HTMLDivElement>(null);
  // Null on a device without WebGL 2.
  const [painter, setPainter] = useState<Painter | null>();

  const emit = useEffectEvent((event: MapEvent) => props.onEvent(event));
  const open = useEffectEvent((): Painter | null => {
    try {
      return new Painter(container.current as HTMLElement, props, (event) => emit(event));
    } catch {
      emit({ type: 'ready', isDrawn: false });
      return null;
    }
  });
  useEffect(() => {
    const opened = open();
    // oxlint-disable-next-line react/set-state-in-effect -- A map can be made only once its element is on the page.
    setPainter(opened);
    return () => opened?.remove();
  }, []);

  // A screen makes new objects for the colours and the focus at each render, so they are compared as text.
  const palette = JSON.stringify(colors);
  const view = JSON.stringify(focus);
  const painted = useRef(palette);
  useEffect(() => {
    let isCurrent = true;
    const paint = (tiles?: unknown): void => {
      if (isCurrent && (tiles || painted.current !== palette))
        painter?.setBackground(JSON.parse(palette) as Setup['colors'], tiles as StyleSpecification);
      painted.current = palette;
    };
    if (styleUrl && painter)
      fetchKept(styleUrl)
        .then(parseJson)
        .then(paint, () => paint());
    else paint();
    return () => void (isCurrent = false);
  }, [painter, palette, styleUrl]);
  useEffect(
    () => void (view && painter?.show(JSON.parse(view) as NonNullable<Scene['focus']>)),
    [painter, view],
  );

  useEffect(() => {
    const plots = JSON.parse(plotsJson) as MapPlot[];
    painter?.draw('centres', centreShapes(plots));
    painter?.draw('shapes', outlineShapes(plots.filter(({ geometry }) => geometry.type !== 'Point')));
  }, [painter, plotsJson]);
  useEffect(() => painter?.draw('outlines', outlineShapes(outlines)), [painter, outlines]);
  useEffect(() => painter?.draw('markers', markerShapes(markers)), [painter, markers]);
  useEffect(() => painter?.draw('villages', villageShapes(villages)), [painter, villages]);
  useEffect(() => painter?.drawSketch(sketch), [painter, sketch]);
  useEffect(() => painter?.draw('here', hereShapes(here)), [painter, here]);
  useEffect(() => {
    if (!painter || !download) return undefined;
    const stop = new AbortController();
    void downloadArea(painter.tileSources(), painter.plotsInView(), stop.signal, (progress) =>
      emit({ type: 'download', ...progress }),
    );
    return () => stop.abort();
  }, [painter, download]);

  return (
    <div ref={container} data-testid="map" style={{ position: 'absolute', inset: 0 }}>
      {painter === null && (
        <p style={{ margin: 16, font: '15px system-ui', color: colors.muted }}>{words.unsupported}</p>
      )}
    </div>
  );
}
