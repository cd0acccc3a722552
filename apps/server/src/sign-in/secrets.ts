import { refuse } from '@trace/domain/engine/refusals';
import type { Database } from '../database/database.ts';
import { minutesFromNow } from '../database/time.ts';
import { hashOf, newSecret } from '../http/secrets.ts';

const LIFETIME_MINUTES = { link: 60, ticket: 10, pass: 15, setup: 24 * 60 };
type Purpose = keyof typeof LIFETIME_MINUTES;

export async function issueOneTimeSecret(db: Database, purpose: Purpose, subject: string): Promise<string> {
  const secret = newSecret(purpose);
  await db
    .insertInto('one_time_secrets')
    .values({
      secret_hash: hashOf(secret),
      purpose,
      subject,
      expires_at: minutesFromNow(LIFETIME_MINUTES[purpose]),
    })
    .execute();
  return secret;
}

/** Spends a secret on `redeem`, which gets its subject. If `redeem` refuses, the secret can be tried again. */
export async function spendOneTimeSecret<Result>(
  db: Database,
  purpose: Purpose,
  secret: string,
  redeem: (subject: string) => Promise<Result>,
): Promise<Result> {
  const now = new Date().toISOString();
  const update = db.updateTable('one_time_secrets').where('secret_hash', '=', hashOf(secret));
  const spent = await update
    .set({ used_at: now })
    .where('purpose', '=', purpose)
    .where('used_at', 'is', null)
    .where('expires_at', '>', now)
    .returning('subject')
    .executeTakeFirst();
  if (!spent) refuse('link_expired');
  try {
    return await redeem(spent.subject);
  } catch (error) {
    await update.set({ used_at: null }).execute();
    throw error;
  }
}

export async function forgetExpiredSecrets(db: Database): Promise<void> {
  await db.deleteFrom('one_time_secrets').where('expires_at', '<', new Date().toISOString()).execute();
}
