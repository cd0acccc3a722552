import { schemaVersionOf } from '@trace/domain/engine/command';
import { refuse } from '@trace/domain/engine/refusals';
import type { Intent } from '@trace/domain/engine/run';
import { isIntent, readIntent } from '@trace/domain/modules';
import { dayIn } from '@trace/domain/values/calendar';
import { readSettings } from '../storage/settings.ts';
import type { Entry, LocalDb } from '../storage/tables.ts';
import type { Clock } from './enqueue.ts';
import { isRefusal, type Owner } from './local-batch.ts';
import { actedAtOf, rebase } from './rebase.ts';

/**
 * Writes the day of the first attempt into a change's data. A corrected change has seen today's records, so
 * the server would otherwise date it today.
 */
async function withFirstDay(
  db: LocalDb,
  { command, data }: Intent,
  entry: Entry,
  seen: string,
): Promise<unknown> {
  const { time_zone } = await db.selectFrom('organizations').select('time_zone').executeTakeFirstOrThrow();
  const [first, now] = [entry, { ...entry, seen }].map((each) => dayIn(time_zone, actedAtOf(each)));
  return first && first !== now ? (command.withDay?.(data, first) ?? data) : data;
}

/**
 * Sends a refused change again under a new id, with `fixes` laid over its data. It keeps its place in the
 * queue and its record ids, so the changes held behind it follow, and printed labels stay true.
 */
export async function correct(
  db: LocalDb,
  owner: Owner,
  clock: Clock,
  entryId: string,
  fixes: object,
): Promise<void> {
  const entry = await db
    .selectFrom('outbox')
    .selectAll()
    .where('id', '=', entryId)
    .where('state', 'in', ['refused', 'conflict'])
    .executeTakeFirst();
  if (!entry) refuse('no_such_record');
  const intent = readIntent({ ...entry, data: { ...entry.data, ...fixes } });
  if (!isIntent(intent)) refuse(intent.code, intent.details);

  const id = clock.newId();
  const { seen = '' } = await readSettings(db);
  const corrected = {
    id,
    seen,
    data: (await withFirstDay(db, intent, entry, seen)) as Record<string, unknown>,
    schema_version: schemaVersionOf(intent.command),
  };
  const problems = await rebase(db, owner, () =>
    db
      .updateTable('outbox')
      .set({ ...corrected, state: 'queued', code: null, details: null, receipt: null })
      .where('id', '=', entryId)
      .execute(),
  );
  const problem = problems.get(id);
  if (isRefusal(problem)) refuse(problem.code, problem.details);
}

/** Gives up a change that the server has not applied. One that it still holds is withdrawn at the next sync. */
export async function discard(db: LocalDb, owner: Owner, entryId: string): Promise<void> {
  await rebase(db, owner, async () => {
    await db
      .deleteFrom('outbox')
      .where('id', '=', entryId)
      .where('state', 'in', ['refused', 'conflict'])
      .execute();
    await db
      .updateTable('outbox')
      .set({ state: 'withdrawn' })
      .where('id', '=', entryId)
      .where('state', 'in', ['waiting', 'held'])
      .execute();
  });
}
