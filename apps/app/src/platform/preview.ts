import type { Preview } from '@trace/formats/imports/preview';
import { newId } from './ids';
import { loadFormats } from './load-formats';

export interface StartedPreview {
  preview: Pick<Preview, keyof Preview>;
  /** Wraps a callback so that the preview can call it. On the web, the preview runs in a worker. */
  callback: <Callback extends object>(callback: Callback) => Callback;
  stop: () => void;
}

/** React Native has no workers, so a phone reads the file on its one thread. */
export async function startPreview(): Promise<StartedPreview> {
  const formats = await loadFormats();
  return { preview: new formats.Preview(newId), callback: (callback) => callback, stop: () => undefined };
}
