import { fork, type ChildProcess } from 'node:child_process';
import { on } from 'node:events';
import { readableColumns, type AnyRow, type RecordType } from '@trace/domain/records/record-type';
import { recordNamed } from '@trace/domain/records/registry';
import { refuse } from '@trace/domain/refusals';
import type { RowChange } from '@trace/formats/imports/importer';
import { Mutex, Semaphore } from 'async-mutex';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { readOrg } from '../database/database.ts';
import type { Services } from '../services.ts';
import type { Caller } from '../sign-in/credentials.ts';
import { push } from '../sync/push.ts';
import type { Applied, Ending, Question, Task } from './protocol.ts';

const PAGE_ROWS = 2000;
/** Enough for the largest file allowed. One that needs more ends its worker, and not the server. */
const HEAP_MB = 2048;
const REST_MS = 30_000;
/** A large file takes hundreds of megabytes to work on. */
const workers = new Semaphore(3);
/** One task of an organization at a time, so that a file sent twice meets its own rows. */
const turns = new Map<string, Mutex>();

/** The next rows of a table, archived ones included, in the columns that the caller may read. */
export async function readPage(
  { db }: Services,
  { orgId, actor }: Caller,
  record: RecordType,
  after?: string,
): Promise<AnyRow[]> {
  const columns = readableColumns(record, actor.roles).map((name) => sql.ref(name));
  if (columns.length === 0) return [];
  const query = sql<AnyRow>`
    select org_id, ${sql.join(columns)} from ${sql.table(record.name)}
    where org_id = ${orgId} ${after ? sql`and id > ${after}` : sql``} order by id limit ${PAGE_ROWS}`;
  return (await readOrg(db, orgId, (tx) => query.execute(tx))).rows;
}

async function apply(services: Services, caller: Caller, given: RowChange[]): Promise<Applied> {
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
    // The operator's own limit comes later, and wins.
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

async function inWorker(services: Services, caller: Caller, task: Task): Promise<Buffer> {
  const worker = takeWorker();
  let isIdle = false;
  try {
    worker.send(task);
    for await (const [message] of on(worker, 'message', { close: ['exit'] }) as AsyncIterable<
      [Question | Ending]
    >) {
      isIdle = 'bytes' in message || 'refusal' in message;
      if ('bytes' in message)
        return Buffer.from(message.bytes.buffer, message.bytes.byteOffset, message.bytes.length);
      if ('crash' in message) throw message.crash;
      if ('refusal' in message) refuse(message.refusal.code, message.refusal.details);
      worker.send(
        'apply' in message
          ? await apply(services, caller, message.apply)
          : await readPage(
              services,
              caller,
              recordNamed(message.page.table) as RecordType,
              message.page.after,
            ),
      );
    }
    // Aborted by Node or killed by the system, it ran out of memory.
    if (worker.signalCode) refuse('too_large');
    throw new Error('The file worker ended without an answer.');
  } finally {
    if (isIdle) rest(worker);
    else worker.kill('SIGKILL');
  }
}

export function runTask(services: Services, caller: Caller, task: Task): Promise<Buffer> {
  const turn = turns.get(caller.orgId) ?? new Mutex();
  turns.set(caller.orgId, turn);
  return turn.runExclusive(() => workers.runExclusive(() => inWorker(services, caller, task)));
}
