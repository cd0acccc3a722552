import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import { refuse } from '@trace/domain/engine/refusals';
import { photoKeySchema } from '@trace/domain/values/photo-key';
import { z } from 'zod';
import type { Database } from '../database/database.ts';

export const signedQuery = z.object({
  key: photoKeySchema,
  expires: z.coerce.number().int(),
  signature: z.string().regex(/^[0-9a-f]{64}$/),
});

/** For the photo addresses that this server answers itself. A signature is good for one `action` only. */
export interface Signer {
  /** The address's query string. */
  sign(action: string, key: string, seconds: number): Promise<string>;
  verify(action: string, query: z.output<typeof signedQuery>): Promise<void>;
}

/** In the database, so that every process of one server honours the others' addresses. */
async function signingSecret(db: Database): Promise<string> {
  const { value } = await db
    .insertInto('server_settings')
    .values({ name: 'photo_secret', value: randomBytes(32).toString('hex') })
    .onConflict((clash) => clash.column('name').doUpdateSet({ name: 'photo_secret' }))
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}

export function openSigner(db: Database): Signer {
  // The secret is read on first use, since the signer is opened before the database is migrated or restored.
  let secret: string | undefined;
  const digest = async (action: string, key: string, expires: number): Promise<Buffer> =>
    createHmac('sha256', (secret ??= await signingSecret(db)))
      .update(`${action}\n${key}\n${expires}`)
      .digest();

  return {
    async sign(action, key, seconds) {
      const expires = Math.floor(Date.now() / 1000) + seconds;
      return `key=${key}&expires=${expires}&signature=${(await digest(action, key, expires)).toString('hex')}`;
    },
    async verify(action, { key, expires, signature }) {
      const isGenuine = timingSafeEqual(await digest(action, key, expires), Buffer.from(signature, 'hex'));
      if (!isGenuine || expires * 1000 < Date.now()) refuse('photo_url_expired');
    },
  };
}
