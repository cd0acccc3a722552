import { refuse } from '@trace/domain/engine/refusals';
import { euShapesOf } from '@trace/domain/eudr/boundary';
import type { PlotGeometry } from '@trace/domain/farms/plots/geometry';
import { sum } from '@trace/domain/values/quantity';

export interface LocatedPlot {
  /** The same for all plots of one producer, since two producers can share a name. */
  producerKey: string;
  producer: string;
  country: string;
  place: string;
  geometry: PlotGeometry;
  area_ha: number;
  isDeclared: boolean;
}

/** The EU's limits. The bytes leave room for what stands around the features. */
export const EU_LIMITS = { bytes: 24_900_000, producersPerStatement: 10_000, producersPerLine: 1000 };
const LEAST_POINT_HA = 0.0001;

/** The features of one commodity line, as JSON. */
export type Line = string[];

function featuresOf({ producer, country, place, geometry, area_ha, isDeclared }: LocatedPlot): string[] {
  const shapes = euShapesOf(geometry);
  if (shapes.length === 0) refuse('boundary_too_fine', { plot: place });
  const properties = {
    ProducerName: producer,
    ProducerCountry: country,
    ProductionPlace: place,
    Area: geometry.type === 'Point' ? Math.max(LEAST_POINT_HA, Number(area_ha.toFixed(4))) : undefined,
    SupplierDeclared: isDeclared || undefined,
  };
  return shapes.map((shape) => JSON.stringify({ type: 'Feature', properties, geometry: shape }));
}

/** A shape of a plot, as the file has it. */
export interface Feature {
  plot: LocatedPlot;
  json: string;
}

export const splitIntoStatements = (plots: readonly LocatedPlot[], limits = EU_LIMITS): Line[][] =>
  dealOut(plots, limits).map((lines) => lines.map((features) => features.map(({ json }) => json)));

/** Deals the plots out to as few statements as the limits allow, and within each to commodity lines. */
export function dealOut(plots: readonly LocatedPlot[], limits: typeof EU_LIMITS): Feature[][][] {
  const byProducer = new Map<string, LocatedPlot[]>();
  for (const plot of plots) {
    const known = byProducer.get(plot.producerKey);
    if (known) known.push(plot);
    else byProducer.set(plot.producerKey, [plot]);
  }
  const encoder = new TextEncoder();
  const statements: Feature[][][] = [];
  let lines: Feature[][] = [];
  let [bytes, producers] = [Infinity, 0];
  for (const own of byProducer.values()) {
    own.forEach((plot, index) => {
      const features = featuresOf(plot);
      const wide = encoder.encode(plot.producer + plot.place).length - (plot.producer + plot.place).length;
      const size = sum(features, ({ length }) => length + wide + 1);
      if (bytes + size > limits.bytes || (index === 0 && producers === limits.producersPerStatement)) {
        statements.push((lines = []));
        [bytes, producers] = [0, 0];
      }
      if ((index === 0 || producers === 0) && producers++ % limits.producersPerLine === 0) lines.push([]);
      lines[lines.length - 1]?.push(...features.map((json) => ({ plot, json })));
      bytes += size;
    });
  }
  return statements;
}

/** `members` are further members of the collection, which readers that do not know them pass over. */
export const writeGeolocation = (features: readonly string[], members: object = {}): string =>
  `${JSON.stringify({ type: 'FeatureCollection', ...members }).slice(0, -1)},"features":[${features.join(',')}]}`;
