import { areaHa } from '@trace/domain/plots/area';
import type { PlotGeometry } from '@trace/domain/plots/geometry';
import { looseGeometry, tidyGeometry } from '@trace/domain/plots/tidy';
import { declaredAreaProblem, geometryProblem } from '@trace/domain/plots/validity';
import type { Problem } from '@trace/domain/refusals';

/** One plot of a file. With a problem, it would not be imported. */
export interface PlotRow {
  /** The file's own id for the plot, or its place in the file. */
  ref: string;
  geometry: PlotGeometry | null;
  area_ha: number | null;
  /** The file's other columns, as text. */
  properties: Record<string, string>;
  problems: Problem[];
  notes: string[];
}

/** Holds a shape from any kind of file to the rules that `plot.create` applies. */
export function checkShape(
  shape: unknown,
  declaredHa: number | undefined,
): Omit<PlotRow, 'ref' | 'properties'> {
  const loose = looseGeometry.safeParse(shape).data;
  if (!loose)
    return {
      geometry: null,
      area_ha: null,
      problems: [{ code: 'geometry_invalid', details: {} }],
      notes: [],
    };
  const { geometry, notes } = tidyGeometry(loose);
  const isPoint = geometry.type === 'Point';
  const problem = geometryProblem(geometry) ?? (isPoint ? declaredAreaProblem(declaredHa) : undefined);
  if (problem) return { geometry, area_ha: null, problems: [problem], notes };
  return { geometry, area_ha: isPoint ? Number(declaredHa) : areaHa(geometry), problems: [], notes };
}
