import { boundedTime } from '@trace/domain/engine/clock';
import { schemaVersionOf } from '@trace/domain/engine/command';
import { stepSeenAt } from '@trace/domain/engine/cursor';
import type { Problem } from '@trace/domain/engine/refusals';
import type { Intent } from '@trace/domain/engine/run';
import { putRows } from '../storage/replica.ts';
import type { LocalDb } from '../storage/tables.ts';
import { isRefusal, LocalBatch, type Owner } from './local-batch.ts';

export interface Clock {
  now(): string;
  newId(): string;
}

export interface LocalResult<Data = unknown> {
  /** The data as queued, with its lot codes. */
  data: Data;
  /** Why it was refused and not queued, or why it was queued but has to wait. */
  problem?: Problem;
}

/** Decides each intent and queues those that pass. Effects and queue entries share the caller's transaction. */
export async function enqueue(
  db: LocalDb,
  owner: Owner,
  clock: Clock,
  given: readonly Intent[],
): Promise<LocalResult[]> {
  const batch = await LocalBatch.open(db, owner);
  // The server bounds it in the same way, and the result shown here must be the one that it will give.
  const byClock = clock.now();
  const actedAt = boundedTime(byClock, stepSeenAt(batch.settings.seen ?? ''));
  const changes: { id: string; intent: Intent; uncoded: Intent }[] = [];
  for (const intent of given) {
    const id = clock.newId();
    changes.push({ id, uncoded: intent, intent: await batch.withCodes(intent, id, actedAt) });
  }
  await batch.prefetch(changes.map(({ intent }) => intent));

  const results: LocalResult[] = [];
  const entries: unknown[][] = [];
  for (const { id, uncoded, intent: first } of changes) {
    let intent = first;
    let problem = await batch.decide(intent, id, actedAt);
    // A copy of this device, such as a phone restored from its backup, may have used the code. The next codes
    // are tried until one is free.
    while (
      problem?.code === 'lot_code_taken' &&
      !JSON.stringify(uncoded.data).includes(String(problem.details.code))
    ) {
      intent = await batch.withCodes(uncoded, id, actedAt);
      problem = await batch.decide(intent, id, actedAt);
    }
    results.push({ data: intent.data, problem });
    if (isRefusal(problem)) continue;
    entries.push([
      id,
      intent.command.type,
      schemaVersionOf(intent.command),
      intent.data,
      byClock,
      batch.settings.seen ?? '',
      'queued',
    ]);
  }
  if (entries.length === 0) return results;
  await batch.save();
  await putRows(db, 'outbox', ['id', 'type', 'schema_version', 'data', 'acted_at', 'seen', 'state'], entries);
  return results;
}
