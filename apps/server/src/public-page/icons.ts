import { html } from 'htm/preact';
import type { VNode } from 'preact';

/** Strokes on a grid of 24. */
const PATHS = {
  farm: 'M12 21v-9M12 13C7 13 4 10 4 5c5 0 8 3 8 8m0 3c0-5 3-8 8-8 0 5-3 8-8 8',
  collection_point: 'M12 4v16m-4 0h8M6 7h12M6 7l-3 7q3 3 6 0zm12 0-3 7q3 3 6 0z',
  warehouse: 'M3 20V9l9-5 9 5v11zm5 0v-8h8v8m-8-4h8',
  processing: 'M3 20V4h5v8l6-4v4l7-4v12zm5-4h1m3 0h1m3 0h1',
  retail: 'M5 8h14l1 12H4zm4 3V7a3 3 0 0 1 6 0v4',
  check: 'm6 12.5 4 4 8-9',
};

export const icon = (name: keyof typeof PATHS): VNode =>
  html`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d=${PATHS[name]} /></svg>`;
