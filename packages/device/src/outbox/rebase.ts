import { boundedTime } from '@trace/domain/engine/clock';
import { stepSeenAt } from '@trace/domain/engine/cursor';
import type { Problem } from '@trace/domain/engine/refusals';
import { isIntent, readIntent, recordNamed } from '@trace/domain/modules';
import { loadRows, putPending, restoreConfirmed } from '../storage/replica.ts';
import type { Entry, EntryState, LocalDb } from '../storage/tables.ts';
import { LocalBatch, type Owner } from './local-batch.ts';

/** Entries whose effects the user should see, although the replica's confirmed rows lack them. */
const SHOWN: EntryState[] = ['queued', 'applied', 'waiting', 'held'];

export const actedAtOf = ({ acted_at, seen }: Entry): string => boundedTime(acted_at, stepSeenAt(seen));

async function markConflict(db: LocalDb, orgId: string, { details }: Entry): Promise<void> {
  const record = recordNamed(String(details?.record));
  if (!record || !details?.id) return;
  const rows = await loadRows(db, record, 'id', [details.id]);
  await putPending(db, [{ orgId, record, inserted: [], updated: rows, replaced: rows }], 'conflict');
}

/**
 * Takes unsent work out of the replica, lets `change` alter what lies under it or the queue itself, and
 * decides that work again on top. Returns what the device now has against each change, by its id.
 */
export async function rebase(
  db: LocalDb,
  owner: Owner,
  change: () => Promise<unknown>,
): Promise<Map<string, Problem>> {
  await restoreConfirmed(db);
  await change();

  const problems = new Map<string, Problem>();
  const entries = await db
    .selectFrom('outbox')
    .selectAll()
    .where('state', 'in', [...SHOWN, 'conflict'])
    .orderBy('position')
    .execute();
  if (entries.length === 0) return problems;

  const replays = entries.flatMap((entry) => {
    const intent = readIntent(entry);
    return entry.state !== 'conflict' && isIntent(intent) ? [{ entry, intent }] : [];
  });
  const batch = await LocalBatch.open(db, owner);
  await batch.prefetch(replays.map(({ intent }) => intent));
  for (const { entry, intent } of replays) {
    const problem = await batch.decide(intent, entry.id, actedAtOf(entry), { isReplay: true });
    if (problem) problems.set(entry.id, problem);
  }
  await batch.save();
  for (const entry of entries) if (entry.state === 'conflict') await markConflict(db, owner.orgId, entry);
  return problems;
}
