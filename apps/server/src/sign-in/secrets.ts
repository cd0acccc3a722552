import { refuse } from '@trace/domain/engine/refusals';
import { sql, type RawBuilder } from 'kysely';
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

function isLive(purpose: Purpose, secret: string): RawBuilder<boolean> {
  return sql`secret_hash = ${hashOf(secret)} and purpose = ${purpose}
    and used_at is null and expires_at > ${new Date().toISOString()}`;
}

export async function isLiveSecret(db: Database, purpose: Purpose, secret: string): Promise<boolean> {
  const live = db.selectFrom('one_time_secrets').select('purpose').where(isLive(purpose, secret));
  return (await live.executeTakeFirst()) !== undefined;
}

/** Spends a secret on `redeem`, which gets its subject. If `redeem` refuses, the secret can be tried again. */
export async function spendOneTimeSecret<Result>(
  db: Database,
  purpose: Purpose,
  secret: string,
  redeem: (subject: string) => Promise<Result>,
): Promise<Result> {
  const update = db.updateTable('one_time_secrets');
  const spent = await update
    .set({ used_at: new Date().toISOString() })
    .where(isLive(purpose, secret))
    .returning('subject')
    .executeTakeFirst();
  if (!spent) refuse('link_expired');
  try {
    return await redeem(spent.subject);
  } catch (error) {
    await update.set({ used_at: null }).where('secret_hash', '=', hashOf(secret)).execute();
    throw error;
  }
}

export async function forgetExpiredSecrets(db: Database): Promise<void> {
  await db.deleteFrom('one_time_secrets').where('expires_at', '<', new Date().toISOString()).execute();
}
