import type { DocumentRecord } from '@trace/domain/documents/records';
import { refuse } from '@trace/domain/engine/refusals';
import { isOpenOn, type OpenedInvitation } from '@trace/domain/suppliers/invitations';
import type { Invitation } from '@trace/domain/suppliers/records';
import { dayIn } from '@trace/domain/values/calendar';
import { idFromName } from '@trace/domain/values/ids';
import { sql } from 'kysely';
import { readOrg, type Database } from '../database/database.ts';
import { hashOf } from '../http/secrets.ts';

/** A supplier's whole file of papers is a dozen. */
const MOST_DOCUMENTS = 200;

export type Link = Invitation & { invited_by: string };

/** A link that was never made, and one that is over, get the same answer. */
export async function needOpenLink(db: Database, token: string | undefined): Promise<Link> {
  const found = await db
    .selectFrom('invitations')
    .innerJoin('organizations', 'organizations.id', 'invitations.org_id')
    .selectAll('invitations')
    .select(['organizations.name as invited_by', 'time_zone'])
    .where('secret_hash', '=', hashOf(token ?? ''))
    .executeTakeFirst();
  return found && isOpenOn(found, dayIn(found.time_zone, new Date().toISOString()))
    ? found
    : refuse('invitation_ended');
}

/**
 * The ids that a link's documents get. Its holder is shown only these, and so nothing else that the buyer
 * keeps on the supplier.
 */
const documentIdsOf = (link: Link): string[] =>
  Array.from({ length: MOST_DOCUMENTS }, (_, place) => idFromName(`${link.id} document ${place}`));

export const submissionIdOf = (link: Link): string => idFromName(`${link.id} answers`);

const readSent = (db: Database, link: Link): Promise<Pick<DocumentRecord, 'id' | 'title' | 'deleted_at'>[]> =>
  readOrg(db, link.org_id, (tx) =>
    tx
      .selectFrom('documents')
      .select(['id', 'title', 'deleted_at'])
      .where('id', 'in', documentIdsOf(link))
      .orderBy('created_at')
      .execute(),
  );

export async function nextDocumentId(db: Database, link: Link): Promise<string> {
  const taken = new Set((await readSent(db, link)).map(({ id }) => id));
  return (
    documentIdsOf(link).find((id) => !taken.has(id)) ?? refuse('field_too_many', { maximum: MOST_DOCUMENTS })
  );
}

/** What a supplier without an account is asked for, and has sent. */
export async function readDesk(db: Database, link: Link): Promise<OpenedInvitation['desk']> {
  const { org_id, supplier_id, form_id } = link;
  if (!supplier_id) return undefined;
  const sent = await readSent(db, link);
  return readOrg(db, org_id, async (tx) => {
    const supplier = await tx
      .selectFrom('suppliers as named')
      .innerJoin('suppliers', (join) =>
        join.on(sql<boolean>`suppliers.id = coalesce(named.merged_into, named.id)`),
      )
      .select(['suppliers.id', 'suppliers.plot_count'])
      .where('named.id', '=', supplier_id)
      .executeTakeFirstOrThrow();
    const requests = await tx
      .selectFrom('supplier_requests')
      .select(['id', 'topic', 'text', 'due', 'state', 'answer'])
      .where('supplier_id', 'in', [supplier_id, supplier.id])
      .where('partner_org_id', 'is', null)
      .where('state', '<>', 'closed')
      .orderBy('created_at')
      .execute();
    const form = form_id
      ? await tx
          .selectFrom('forms')
          .select(['id', 'name', 'definition'])
          .where('id', '=', form_id)
          .executeTakeFirst()
      : undefined;
    const answered = await tx
      .selectFrom('submissions')
      .select('id')
      .where('id', '=', submissionIdOf(link))
      .executeTakeFirst();
    return {
      plot_count: supplier.plot_count,
      documents: sent
        .filter(({ deleted_at }) => !deleted_at)
        .map(({ id, title }) => ({ id, title: title ?? '' })),
      requests,
      form: form && { ...form, is_answered: Boolean(answered) },
    };
  });
}
