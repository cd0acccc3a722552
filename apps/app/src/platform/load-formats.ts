import type * as Module from './formats';

export type Formats = typeof Module;

export const loadFormats = (): Promise<Formats> => import('./formats');
