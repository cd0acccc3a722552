import type { Admission, Membership, Session } from '@trace/domain/organizations/session';
import { refuse } from '@trace/domain/refusals';
import type { Database } from '../database/database.ts';
import type { Services } from '../services.ts';
import { startSession } from './credentials.ts';
import { issueOneTimeSecret, minutesFromNow, spendOneTimeSecret } from './secrets.ts';

/** So that the server cannot be used to flood someone's inbox. */
const LINKS_PER_QUARTER_HOUR = 10;

/** Any address gets a link, member or not, so the answer tells nobody who has an account. */
export async function sendLink({ db, mailer, publicUrl, log }: Services, email: string): Promise<void> {
  const recent = await db
    .selectFrom('one_time_secrets')
    .select('purpose')
    .where('subject', '=', email)
    .where('purpose', '=', 'link')
    .where('created_at', '>', minutesFromNow(-15))
    .execute();
  if (recent.length >= LINKS_PER_QUARTER_HOUR) refuse('too_many_requests');
  const link = `${publicUrl}/sign-in?token=${await issueOneTimeSecret(db, 'link', email)}`;
  const text = `Open this link to sign in to Commodity Trace. It works once, for an hour.\n${link}\n`;
  await mailer.send({ to: email, subject: 'Your sign-in link', text }).catch((error: unknown) => {
    log.error({ reason: (error as { code?: string }).code }, 'A sign-in link could not be sent');
    refuse('sign_in_unavailable');
  });
}

export function membershipsOf(
  db: Database,
  email: string | null,
): Promise<(Membership & { user_id: string })[]> {
  return db
    .selectFrom('users')
    .innerJoin('organizations', 'organizations.org_id', 'users.org_id')
    .select([
      'users.id as user_id',
      'users.org_id',
      'users.roles',
      'organizations.name',
      'organizations.type',
    ])
    .where('users.email', '=', email)
    .where('users.deleted_at', 'is', null)
    .orderBy('organizations.name')
    .execute();
}

export function openLink(db: Database, token: string): Promise<Admission> {
  return spendOneTimeSecret(db, 'link', token, async (email) => ({
    ticket: await issueOneTimeSecret(db, 'ticket', email),
    organizations: await membershipsOf(db, email),
  }));
}

export async function enterOrganization(db: Database, email: string | null, orgId: string): Promise<Session> {
  const membership = (await membershipsOf(db, email)).find(({ org_id }) => org_id === orgId);
  return startSession(db, membership ?? refuse('no_access'), email);
}
