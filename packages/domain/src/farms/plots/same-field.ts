import { SAME_FIELD } from '../producers/duplicates.ts';
import { overlapHa } from './overlap.ts';
import type { Plot } from './records.ts';

/** About 20 m, which two fixes of one spot stay within. */
const SAME_SPOT_DEGREES = 0.0002;

type Field = Pick<Plot, 'geometry' | 'area_ha'>;

/** Whether two plots are one field that was mapped twice. */
export function isSameField(one: Field, other: Field): boolean {
  const [a, b] = [one.geometry, other.geometry];
  if (a.type === 'Point' && b.type === 'Point')
    return (
      Math.hypot(a.coordinates[0] - b.coordinates[0], a.coordinates[1] - b.coordinates[1]) < SAME_SPOT_DEGREES
    );
  return overlapHa(a, b) > SAME_FIELD * Math.max(one.area_ha, other.area_ha);
}
