import { closeExceptions } from '@trace/domain/base/exceptions/causes';
import { ENDED_KINDS, noteCertificateEnd, renewedSince } from '@trace/domain/standards/certificates';
import { CATALOGUE_ID, noteRetirement } from '@trace/domain/standards/standards';
import { endedCertificates } from '@trace/domain/standards/validity';
import { dayIn } from '@trace/domain/values/calendar';
import { idFromName } from '@trace/domain/values/ids';
import { sql } from 'kysely';
import { eachAlone } from '../http/each-alone.ts';
import type { Committer } from '../sync/batch.ts';
import { runAsServer } from '../sync/push.ts';

/** Each end is flagged once: the change's id follows from the certificate and its last day. */
export async function flagEndedCertificates(
  services: Committer,
  now = new Date().toISOString(),
): Promise<void> {
  const held = await services.db
    .selectFrom('certificates')
    .innerJoin('organizations', 'organizations.org_id', 'certificates.org_id')
    .selectAll('certificates')
    .select('time_zone')
    .execute();
  const byOrg = Map.groupBy(held, ({ org_id }) => org_id);
  await eachAlone(services.log, byOrg, async ([orgId, own]) => {
    const today = dayIn(own[0]?.time_zone ?? 'UTC', now);
    // A renewal that was recorded ahead of its first day comes into force with no change to follow.
    const opened = await services.db
      .selectFrom('exceptions')
      .selectAll()
      .where('org_id', '=', orgId)
      .where('kind', 'in', ENDED_KINDS)
      .execute();
    const ids = renewedSince(opened, own, today).map(({ id }) => id);
    if (ids.length > 0) await runAsServer(services, orgId, closeExceptions, { ids });
    for (const { id, valid_until } of endedCertificates(own, today))
      await runAsServer(
        services,
        orgId,
        noteCertificateEnd,
        { id },
        idFromName(`ended ${id} ${valid_until}`),
      );
  });
}

export async function passOnRetirements(services: Committer): Promise<void> {
  const { rows } = await sql<{ org_id: string; id: string }>`
    select held.org_id, held.id from standards listed join standards held on held.id = listed.id and held.owner_org_id = listed.owner_org_id
    where listed.org_id = ${CATALOGUE_ID} and listed.state = 'retired' and held.state = 'published'`.execute(
    services.db,
  );
  await eachAlone(services.log, rows, ({ org_id, id }) =>
    runAsServer(services, org_id, noteRetirement, { standard_id: id }, idFromName(`retired ${id}`)),
  );
}
