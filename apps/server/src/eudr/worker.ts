import { parentPort, workerData } from 'node:worker_threads';

const WORK = {
  screen: async () => (await import('./forest-files.ts')).screenAgainst,
  checkRaster: async () => (await import('./forest-files.ts')).checkedExtent,
  checkShapes: async () => (await import('./check-shapes.ts')).checkShapes,
};

export type Works = typeof WORK;

const { name, input } = workerData as { name: keyof typeof WORK; input: never };
parentPort?.postMessage(await (await WORK[name]())(input), []);
