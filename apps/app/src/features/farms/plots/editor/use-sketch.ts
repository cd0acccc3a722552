import type { Problem } from '@trace/domain/engine/refusals';
import { areaHa } from '@trace/domain/farms/plots/area';
import type { PlotGeometry, Position } from '@trace/domain/farms/plots/geometry';
import { tidyGeometry } from '@trace/domain/farms/plots/tidy';
import { geometryProblem } from '@trace/domain/farms/plots/validity';
import { useMemo, useState } from 'react';
import { useField } from '~/forms/fields';
import type { Form } from '~/forms/use-form';

const UNDO_STEPS = 100;

export const NO_BOUNDARY: PlotGeometry = { type: 'Polygon', coordinates: [[]] };

/** A point, or the outer ring without its closing position. A plot in several parts has none to edit. */
function cornersOf(geometry: PlotGeometry): Position[] {
  if (geometry.type === 'Point') return [geometry.coordinates];
  const ring = (geometry.type === 'Polygon' && geometry.coordinates[0]) || [];
  return ring.length > 3 && String(ring[0]) === String(ring.at(-1)) ? ring.slice(0, -1) : ring;
}

export interface SketchEditor {
  corners: Position[];
  /** As it would be saved, unless it has a `problem`. */
  geometry: PlotGeometry;
  problem: Problem | undefined;
  hectares: number | undefined;
  /** Why the last save was refused. */
  error: string | undefined;
  canUndo: boolean;
  /**
   * Gives the corners as they are at this moment. A GPS fix can come between two renders, when `corners` is
   * out of date.
   */
  latest: () => Position[];
  add: (position: Position) => void;
  move: (index: number, position: Position) => void;
  remove: (index: number) => void;
  replace: (corners: Position[]) => void;
  clear: () => void;
  undo: () => void;
}

/** Edits a form's `geometry`, so that every corner is in the form's draft as soon as it is placed. */
export function useSketch(form: Form, isPoint: boolean): SketchEditor {
  const [{ value, onChange, error }] = useField<PlotGeometry>(form, 'geometry');
  const [history, setHistory] = useState<PlotGeometry[]>([]);
  const drawn = value ?? NO_BOUNDARY;
  const current = (): PlotGeometry => form.state.getValues('geometry') as PlotGeometry;
  const latest = (): Position[] => cornersOf(current());

  const measured = useMemo(() => {
    const { geometry } = tidyGeometry(drawn);
    const problem = geometryProblem(geometry);
    const hectares = problem || geometry.type === 'Point' ? undefined : areaHa(geometry);
    return { corners: cornersOf(drawn), geometry, problem, hectares };
  }, [drawn]);

  function shapeOf(corners: Position[]): PlotGeometry {
    const last = corners.at(-1);
    const before = current();
    if (!last) return NO_BOUNDARY;
    if (isPoint) return { type: 'Point', coordinates: last };
    return {
      type: 'Polygon',
      coordinates: [corners, ...(before.type === 'Polygon' ? before.coordinates.slice(1) : [])],
    };
  }
  function place(corners: Position[]): void {
    const before = current();
    setHistory((earlier) => [...earlier.slice(-UNDO_STEPS), before]);
    onChange(shapeOf(corners));
  }

  return {
    ...measured,
    error,
    latest,
    canUndo: history.length > 0 || measured.corners.length > 0,
    // A stray tap must not replace a plot in several parts. Clearing it first does.
    add: (position) => current().type === 'MultiPolygon' || place([...latest(), position]),
    move: (moved, position) => place(latest().map((corner, index) => (index === moved ? position : corner))),
    remove: (removed) => place(latest().filter((_, index) => index !== removed)),
    replace: place,
    clear: () => place([]),
    undo() {
      // A restored draft has no history, so there it takes back the last corner.
      onChange(history.at(-1) ?? shapeOf(latest().slice(0, -1)));
      setHistory(history.slice(0, -1));
    },
  };
}
