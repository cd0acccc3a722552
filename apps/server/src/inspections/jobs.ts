import { markOverdue } from '@trace/domain/inspections/corrective-actions';
import { dayIn } from '@trace/domain/values/calendar';
import { idFromName } from '@trace/domain/values/ids';
import { sql } from 'kysely';
import { eachAlone } from '../http/each-alone.ts';
import type { Committer } from '../sync/batch.ts';
import { runAsServer } from '../sync/push.ts';

/** Each organization's night falls at another hour, so this looks often, and finds work once a day. */
export async function markOverdueActions(services: Committer, now = new Date().toISOString()): Promise<void> {
  const { rows } = await sql<{ org_id: string; time_zone: string; actions: { id: string; due: string }[] }>`
    select a.org_id, o.time_zone, json_agg(json_build_object('id', a.id, 'due', a.due) order by a.id) as actions
    from corrective_actions a join organizations o on o.org_id = a.org_id
    where a.state = 'open' and a.due <= ${now.slice(0, 10)}::date group by 1, 2`.execute(services.db);
  await eachAlone(services.log, rows, async ({ org_id, time_zone, actions }) => {
    const today = dayIn(time_zone, now);
    const ids = actions.filter(({ due }) => due < today).map(({ id }) => id);
    if (ids.length > 0)
      await runAsServer(services, org_id, markOverdue, { ids }, idFromName(`overdue ${ids.join()}`));
  });
}
