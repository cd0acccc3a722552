import type { Logger } from 'pino';

/** For a job's round of the organizations: what fails for one is logged, and the others still get their turn. */
export async function eachAlone<Item>(
  log: Logger,
  items: Iterable<Item>,
  work: (item: Item) => Promise<unknown>,
): Promise<void> {
  for (const item of items)
    await work(item).catch((error: Error) => log.error({ stack: error.stack }, 'Part of a job failed'));
}
