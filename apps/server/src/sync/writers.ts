import { Semaphore } from 'async-mutex';

/** One that has the organization's feed, and the next, which waits for it in the database. */
const WRITERS = 2;

const queues = new Map<string, Semaphore>();

/** Further writers would only wait for the same lock, each on a connection that the organization's readers need. */
export async function asWriterOf<Result>(orgId: string, write: () => Promise<Result>): Promise<Result> {
  const queue = queues.get(orgId) ?? new Semaphore(WRITERS);
  queues.set(orgId, queue);
  try {
    return await queue.runExclusive(write);
  } finally {
    if (queue.getValue() === WRITERS) queues.delete(orgId);
  }
}
