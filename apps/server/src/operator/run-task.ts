import type { runTask as runLoaded } from './channel.ts';

/** Loading the whole server takes a second, so only the commands that need a store do it. */
export const runTask: typeof runLoaded = (...given) =>
  import('./channel.ts').then((channel) => channel.runTask(...given));
