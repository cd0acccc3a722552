import type { Preview } from '@trace/formats/imports/preview';
import { proxy, wrap } from 'comlink';
import type { StartedPreview } from './preview';

/** A large file takes seconds to read and check, so that happens in a worker and the page stays alive. */
export function startPreview(): Promise<StartedPreview> {
  const worker = new Worker(new URL('./preview-worker', import.meta.url));
  return new Promise((resolve, reject) => {
    const started = { preview: wrap<Preview>(worker), callback: proxy, stop: () => worker.terminate() };
    worker.addEventListener('message', () => resolve(started), { once: true });
    worker.addEventListener('error', ({ message }) => reject(new Error(message)));
  });
}
