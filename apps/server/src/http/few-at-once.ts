import { Semaphore } from 'async-mutex';

/** Lets each organization do only so many pieces of some work at a time. Its others wait, in their order. */
export function fewAtOnce(
  most: number,
): <Result>(orgId: string, work: () => Promise<Result>) => Promise<Result> {
  const queues = new Map<string, Semaphore>();
  return async (orgId, work) => {
    const queue = queues.get(orgId) ?? new Semaphore(most);
    queues.set(orgId, queue);
    try {
      return await queue.runExclusive(work);
    } finally {
      if (queue.getValue() === most) queues.delete(orgId);
    }
  };
}
