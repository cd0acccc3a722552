import type { Membership, SignInStep } from '@trace/domain/base/organizations/session';
import { refuse } from '@trace/domain/engine/refusals';
import type { Database } from '../database/database.ts';
import { minutesFromNow } from '../database/time.ts';
import { callerWith, endSession, startSession } from './credentials.ts';
import type { Identity, LinkRequest, SignInNeeds } from './identity.ts';
import { signInMail } from './mails.ts';
import { issueOneTimeSecret, spendOneTimeSecret } from './secrets.ts';

/** So that the server cannot be used to flood someone's inbox. */
const LINKS_PER_QUARTER_HOUR = 10;

/** Any address gets a link, member or not, so the answer tells nobody who has an account. */
async function sendLink(
  { db, mailer, publicUrl, log }: SignInNeeds,
  { email, language, isMuted }: LinkRequest,
): Promise<void> {
  const recent = await db
    .selectFrom('one_time_secrets')
    .select('purpose')
    .where('subject', '=', email)
    .where('purpose', '=', 'link')
    .where('created_at', '>', minutesFromNow(-15))
    .execute();
  if (recent.length >= LINKS_PER_QUARTER_HOUR) refuse('too_many_requests', { retry_after: 15 * 60 });
  const link = `${publicUrl}/sign-in?token=${await issueOneTimeSecret(db, 'link', email)}`;
  if (isMuted) return;
  await mailer.send({ to: email, ...signInMail(link, language) }).catch((error: unknown) => {
    log.error({ reason: (error as { code?: string }).code }, 'A sign-in link could not be sent');
    refuse('sign_in_unavailable');
  });
}

function membershipsOf(db: Database, email: string | null): Promise<(Membership & { user_id: string })[]> {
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

async function enter(db: Database, email: string | null, orgId: string): Promise<SignInStep> {
  const membership = (await membershipsOf(db, email)).find(({ org_id }) => org_id === orgId);
  return { step: 'done', ...(await startSession(db, membership ?? refuse('no_access'), email)) };
}

/** Spends the QR that an admin showed to a user who has no email. */
const redeemPass = (db: Database, pass: string): Promise<SignInStep> =>
  spendOneTimeSecret(db, 'pass', pass, async (subject) => {
    const [org_id = '', user_id = ''] = subject.split(' ');
    return { step: 'done', ...(await startSession(db, { org_id, user_id }, null)) };
  });

export function builtInIdentity(services: SignInNeeds): Identity {
  const { db } = services;
  return {
    delivery: services.mailer.delivery,
    sendLink: (request) => sendLink(services, request),
    admit: ({ token }) =>
      token.startsWith('pass_')
        ? redeemPass(db, token)
        : spendOneTimeSecret(db, 'link', token, async (email) => ({
            step: 'choose',
            ticket: await issueOneTimeSecret(db, 'ticket', email),
            organizations: await membershipsOf(db, email),
          })),
    enter: (ticket, orgId) => spendOneTimeSecret(db, 'ticket', ticket, (email) => enter(db, email, orgId)),
    membershipsOf: ({ email }) => membershipsOf(db, email),
    switchTo: ({ email }, orgId) => enter(db, email, orgId),
    async signOut({ credentialId: credential_id }) {
      await endSession(db, credential_id);
      await services.journal.add([{ kind: 'signed_out', credential_id }]);
    },
    // A clock that has jumped ahead must not sign everyone out.
    callerWith: (bearer) => callerWith(db, bearer, Math.min(Date.now(), services.clock.now())),
  };
}
