import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { Works } from './worker.ts';

type Work<Name extends keyof Works> = Awaited<ReturnType<Works[Name]>>;

/** Geometry over a whole organization takes seconds, so it gets a thread of its own. */
export async function inWorker<Name extends keyof Works>(
  name: Name,
  input: Parameters<Work<Name>>[0],
): Promise<Awaited<ReturnType<Work<Name>>>> {
  const worker = new Worker(new URL('./worker.ts', import.meta.url), { workerData: { name, input } });
  const [result] = await once(worker, 'message').finally(() => worker.terminate());
  return result as Awaited<ReturnType<Work<Name>>>;
}
