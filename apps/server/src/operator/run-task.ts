import type * as channel from './channel.ts';

/** Loading the whole server takes a second, so only the commands that need a store do it. */
export const runTask: typeof channel.runTask = async (...given) =>
  (await import('./channel.ts')).runTask(...given);
