import { lazy } from 'react';

/** The map library is larger than the rest of the app, so only a screen with a map loads it. */
export const MapCanvas = lazy(() => import('./canvas/map-canvas'));
