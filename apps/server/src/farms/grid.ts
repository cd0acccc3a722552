/** About 55 km: enough to find a region on a map, and far too coarse to find a village. */
const GRID_DEGREES = 0.5;

export const onGrid = (degrees: number): number => Math.round(degrees / GRID_DEGREES) * GRID_DEGREES;
