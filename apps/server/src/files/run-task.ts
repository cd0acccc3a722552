import { fork, type ChildProcess } from 'node:child_process';
import { on } from 'node:events';
import { refuse } from '@trace/domain/engine/refusals';
import type { Export } from '@trace/formats/exports/run';
import { SOURCES } from '@trace/formats/exports/sources';
import type { RowChange } from '@trace/formats/imports/importer';
import { Mutex, Semaphore } from 'async-mutex';
import { v7 as newId } from 'uuid';
import type { Caller } from '../http/caller.ts';
import { push } from '../sync/push.ts';
import type { Answer, Applied, Ending, ImportTask, Question, Task } from './protocol.ts';
import { onSnapshot, readLatest, type FileNeeds } from './reading.ts';
import { Spool } from './spool.ts';

/** Enough for the largest file allowed. One that needs more ends its worker, and not the server. */
const HEAP_MB = 2048;
const REST_MS = 30_000;
/** A large file takes hundreds of megabytes to work on. */
const workers = new Semaphore(3);
/**
 * An organization runs one task at a time, so that a file which is sent twice finds the rows of its first
 * import.
 */
const turns = new Map<string, Mutex>();

export async function apply(services: FileNeeds, caller: Caller, given: RowChange[]): Promise<Applied> {
  const updated_at = new Date().toISOString();
  const changes = given.map((change) => ({ ...change, id: newId(), updated_at }));
  const outcomes = await push(services, caller, { device_id: 'import', changes });
  return outcomes.map(({ code, details = {} }) => code && { code, details });
}

/** Starting a worker takes most of a second, and files come in runs, so one rests a while before it ends. */
const resting = new Map<ChildProcess, NodeJS.Timeout>();

/** A process and not a thread: one that runs out of memory in a large allocation takes its whole process with it. */
function startWorker(): ChildProcess {
  const worker = fork(new URL('./worker.ts', import.meta.url), {
    // The operator's own options come last, so a memory limit among them overrides this one.
    env: {
      ...process.env,
      NODE_OPTIONS: `--max-old-space-size=${HEAP_MB} ${process.env.NODE_OPTIONS ?? ''}`,
    },
    serialization: 'advanced',
    stdio: 'ignore',
  });
  worker.unref();
  worker.channel?.unref();
  // A message to one that has just died fails. Its exit tells of that.
  return worker.on('error', () => undefined).on('exit', () => resting.delete(worker));
}

function takeWorker(): ChildProcess {
  const [worker = startWorker()] = resting.keys();
  clearTimeout(resting.get(worker));
  resting.delete(worker);
  return worker;
}

function rest(worker: ChildProcess): void {
  resting.set(worker, setTimeout(() => resting.delete(worker) && worker.kill('SIGKILL'), REST_MS).unref());
}

async function inWorker(task: Task, answer: (question: Question) => Promise<unknown>): Promise<string> {
  const worker = takeWorker();
  let isIdle = false;
  try {
    worker.send(task);
    for await (const [message] of on(worker, 'message', { close: ['exit'] }) as AsyncIterable<
      [Question | Ending]
    >) {
      isIdle = 'done' in message || 'refusal' in message;
      if ('done' in message) return message.done;
      if ('crash' in message) throw message.crash;
      if ('refusal' in message) refuse(message.refusal.code, message.refusal.details);
      worker.send({ answer: await answer(message) } satisfies Answer);
    }
    // Aborted by Node or killed by the system, it ran out of memory.
    if (worker.signalCode) refuse('too_large');
    throw new Error('The file worker ended without an answer.');
  } finally {
    if (isIdle) rest(worker);
    else worker.kill('SIGKILL');
  }
}

export function inTurn<Result>({ orgId }: Caller, work: () => Promise<Result>): Promise<Result> {
  const turn = turns.get(orgId) ?? new Mutex();
  turns.set(orgId, turn);
  return turn.runExclusive(() => workers.runExclusive(work));
}

/** Gives the report, in JSON. */
export const importFile = (services: FileNeeds, caller: Caller, task: ImportTask): Promise<string> =>
  inTurn(caller, () =>
    inWorker({ import: task }, async (question) => {
      if ('query' in question) return readLatest(services, caller, question.query);
      return 'apply' in question && apply(services, caller, question.apply);
    }),
  );

/** The records of one instant, on their way into a spool. The caller closes it. */
export function startExport(services: FileNeeds, caller: Caller, wanted: Export): Promise<Spool> {
  return Spool.open(services.dataDir, (spool) =>
    inTurn(caller, async () => {
      if (spool.isClosed) return;
      await onSnapshot(services, caller, SOURCES[wanted.kind], (read) =>
        inWorker({ export: wanted }, async (question) => {
          if ('query' in question) return read(question.query);
          return 'save' in question && spool.add(question.save.bytes, question.save.isPartOver);
        }),
      );
    }),
  );
}
