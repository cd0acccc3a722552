import { isInForce, noteFiling } from '@trace/domain/due-diligence/filings';
import type { Filing } from '@trace/domain/due-diligence/records';
import { sql } from 'kysely';
import { eachAlone } from '../http/each-alone.ts';
import { runAsServer } from '../sync/push.ts';
import { serviceFor, type FilingNeeds } from './accounts.ts';
import { MOST_UUIDS, type Overview } from './eu-service.ts';

/** The Commission asks that nobody poll sooner. By then, a statement that arrived can be found. */
const SETTLING_MS = 30 * 60_000;

/** An authority may still reject a statement, or write to its operator, in the days after it became available. */
const WATCHED_MS = 14 * 86_400_000;

async function note(services: FilingNeeds, filing: Filing, found: Overview): Promise<void> {
  const isNews = Object.entries(found).some(
    ([name, value]) => value !== undefined && value !== filing[name as keyof Overview],
  );
  if (isNews) await runAsServer(services, filing.org_id, noteFiling, { id: filing.id, ...found });
}

/** Asks after some filings of one organization in one system. */
export async function followFilings(
  services: FilingNeeds,
  due: readonly Filing[],
  now = Date.now(),
): Promise<void> {
  const [first] = due;
  if (!first) return;
  const eu = await serviceFor(services, first.org_id, first.system);
  for (const filing of due.filter(({ state }) => state === 'sending')) {
    const [found] = await eu.withReference(filing.internal_reference);
    if (found) await note(services, filing, found);
    else if (now - Date.parse(filing.sent_at) > SETTLING_MS)
      await runAsServer(services, filing.org_id, noteFiling, { id: filing.id, state: 'failed' });
  }
  // Only filings in force are looked up. The system is reported to fail on a withdrawn statement, and has no
  // more to say of one.
  const known = new Map(
    due.filter(isInForce).flatMap((filing) => (filing.uuid ? [[filing.uuid, filing]] : [])),
  );
  const uuids = [...known.keys()];
  for (let from = 0; from < uuids.length; from += MOST_UUIDS) {
    for (const found of await eu.withUuids(uuids.slice(from, from + MOST_UUIDS))) {
      const filing = known.get(found.uuid);
      if (filing) await note(services, filing, found);
    }
  }
}

export async function followAllFilings(services: FilingNeeds, now = Date.now()): Promise<void> {
  const ago = (ms: number): string => new Date(now - ms).toISOString();
  const due = await services.db
    .selectFrom('filings')
    .selectAll()
    .where('sent_at', '<', ago(SETTLING_MS))
    .where(
      sql<boolean>`(state in ('sending', 'submitted') or (state = 'available' and sent_at > ${ago(WATCHED_MS)}))`,
    )
    .where(sql<boolean>`(org_id, system) in (select org_id, system from eu_accounts)`)
    .execute();
  const groups = [...Map.groupBy(due, ({ org_id, system }) => org_id + system).values()];
  await eachAlone(services.log, groups, (some) => followFilings(services, some, now));
}
