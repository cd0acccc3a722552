import type { Rework } from '@trace/domain/ledger/records';
import { goesDownstream, stepRework } from '@trace/domain/ledger/reworks';
import { Mutex } from 'async-mutex';
import { sql, type RawBuilder } from 'kysely';
import { readOrg, type OrgTransaction } from '../database/database.ts';
import { onBehalfOf } from '../database/turns.ts';
import { eachAlone } from '../http/each-alone.ts';
import type { BatchNeeds, Committer } from '../sync/batch.ts';
import { runAsServer } from '../sync/push.ts';

/** Small enough that a purchase never waits long behind a step for the organization's feed. */
const ROWS_PER_STEP = { producers: 200, lots: 1000 };

async function nextIds(
  tx: OrgTransaction,
  { org_id, cause, stage, last_id, commodity_id, from_day }: Rework,
): Promise<string[]> {
  const isAfter = (column: string): RawBuilder<unknown> =>
    last_id ? sql`${sql.ref(column)} > ${last_id}` : sql`true`;
  // An upgrade goes through all rows. Any other rework concerns only the producers who have sold something.
  const ids =
    cause === 'upgrade'
      ? sql`select id from ${sql.table(stage)} where org_id = ${org_id} and ${isAfter('id')}`
      : sql`select distinct producer_id as id from purchases where org_id = ${org_id} and ${isAfter('producer_id')}
          and ${commodity_id ? sql`commodity_id = ${commodity_id}` : sql`true`}
          and ${from_day ? sql`coalesce(arrived_on, date) >= ${from_day}::date` : sql`true`}`;
  // A new HS code affects only lots that were made from others, or dispatched. A purchase or an intake that
  // is still in stock stores nothing that follows from the code.
  const recoded = sql`select id from lots where org_id = ${org_id} and ${isAfter('id')}
    and (made_by not in ('purchase', 'intake') or state = 'dispatched')`;
  const { rows } = await sql<{
    id: string;
  }>`${cause === 'scope' ? recoded : ids} order by 1 limit ${ROWS_PER_STEP[stage]}`.execute(tx);
  return rows.map(({ id }) => id);
}

/** Takes one step of each open rework, so that a small one is not kept waiting. Says whether there was any. */
export async function stepReworks(committer: BatchNeeds, cause?: Rework['cause']): Promise<boolean> {
  const due = await committer.db
    .selectFrom('reworks')
    .selectAll()
    .where('state', '=', 'open')
    .where('cause', cause ? '=' : '<>', cause ?? 'supplier')
    .execute();
  let stepped = 0;
  async function step(rework: Rework): Promise<void> {
    // A rework that follows goods downstream keeps its own list of lots, so it is given no ids.
    const ids = goesDownstream(rework.cause)
      ? []
      : await readOrg(committer.db, rework.org_id, (tx) => nextIds(tx, rework));
    await runAsServer(committer, rework.org_id, stepRework, {
      id: rework.id,
      base_version: rework.version,
      ids,
    });
    stepped += 1;
  }
  // An upgrade that fails must stop the start. Any other rework must not hold up another organization's.
  if (cause === 'upgrade') for (const rework of due) await step(rework);
  else await eachAlone(committer.log, due, (rework) => onBehalfOf(rework.org_id, () => step(rework)));
  return stepped > 0;
}

/** No request is answered under the old rules, so this ends before the server listens. */
export async function finishUpgrade(committer: BatchNeeds): Promise<void> {
  while (await stepReworks(committer, 'upgrade'));
}

/** Goes through the open reworks in the background. What it leaves when it is stopped, the next start takes up. */
export interface Reworker {
  nudge(): void;
  stop(): Promise<void>;
}

export function startReworker(committer: Committer): Reworker {
  const turn = new Mutex();
  let [isDue, isStopped] = [false, false];
  async function work(): Promise<void> {
    isDue = false;
    while (!isStopped && (await stepReworks(committer)));
  }
  return {
    nudge() {
      if (isDue || isStopped) return;
      isDue = true;
      turn
        .runExclusive(work)
        .catch((error: Error) => committer.log.error({ stack: error.stack }, 'A rework failed'));
    },
    stop() {
      isStopped = true;
      return turn.waitForUnlock();
    },
  };
}
