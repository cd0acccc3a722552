import { noteCertificateEnd } from '@trace/domain/certification/certificates';
import { endedCertificates } from '@trace/domain/certification/claims';
import { markOverdue } from '@trace/domain/certification/corrective-actions';
import { CATALOGUE_ID, noteRetirement } from '@trace/domain/certification/standards';
import { dayIn } from '@trace/domain/calendar';
import { idFromName } from '@trace/domain/ids';
import { sql } from 'kysely';
import type { Services } from '../services.ts';
import { runAsServer } from '../sync/push.ts';

/** Each organization's night falls at another hour, so this looks often, and finds work once a day. */
export async function markOverdueActions(services: Services, now = new Date().toISOString()): Promise<void> {
  const { rows } = await sql<{ org_id: string; time_zone: string; actions: { id: string; due: string }[] }>`
    select a.org_id, o.time_zone, json_agg(json_build_object('id', a.id, 'due', a.due) order by a.id) as actions
    from corrective_actions a join organizations o on o.org_id = a.org_id
    where a.state = 'open' and a.due <= ${now.slice(0, 10)}::date group by 1, 2`.execute(services.db);
  for (const { org_id, time_zone, actions } of rows) {
    const today = dayIn(time_zone, now);
    const ids = actions.filter(({ due }) => due < today).map(({ id }) => id);
    if (ids.length > 0)
      await runAsServer(services, org_id, markOverdue, { ids }, idFromName(`overdue ${ids.join()}`));
  }
}

/** Each end is flagged once: the change's id follows from the certificate and its last day. */
export async function flagEndedCertificates(
  services: Services,
  now = new Date().toISOString(),
): Promise<void> {
  const held = await services.db
    .selectFrom('certificates')
    .innerJoin('organizations', 'organizations.org_id', 'certificates.org_id')
    .selectAll('certificates')
    .select('time_zone')
    .execute();
  for (const [orgId, own] of Map.groupBy(held, ({ org_id }) => org_id)) {
    for (const { id, valid_until } of endedCertificates(own, dayIn(own[0]?.time_zone ?? 'UTC', now)))
      await runAsServer(
        services,
        orgId,
        noteCertificateEnd,
        { id },
        idFromName(`ended ${id} ${valid_until}`),
      );
  }
}

export async function passOnRetirements(services: Services): Promise<void> {
  const { rows } = await sql<{ org_id: string; id: string }>`
    select held.org_id, held.id from standards listed join standards held on held.id = listed.id and held.owner_org_id = listed.owner_org_id
    where listed.org_id = ${CATALOGUE_ID} and listed.state = 'retired' and held.state = 'published'`.execute(
    services.db,
  );
  for (const { org_id, id } of rows)
    await runAsServer(services, org_id, noteRetirement, { standard_id: id }, idFromName(`retired ${id}`));
}
