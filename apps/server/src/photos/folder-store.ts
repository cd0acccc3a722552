import { createHmac, randomBytes, randomUUID, timingSafeEqual } from 'node:crypto';
import { existsSync } from 'node:fs';
import { glob, mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join, sep } from 'node:path';
import { MAX_PHOTO_BYTES, PHOTO_TYPE, photoKeySchema } from '@trace/domain/photos/key';
import { refuse } from '@trace/domain/refusals';
import { z } from 'zod';
import type { Database } from '../database/database.ts';
import { URL_LIFETIME_SECONDS, type PhotoStore } from './store.ts';

const PATH = '/api/photos/file';
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

const signedQuery = z.object({
  key: photoKeySchema,
  expires: z.coerce.number().int(),
  signature: z.string().regex(/^[0-9a-f]{64}$/),
});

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

/** Photos in a local folder, behind addresses that this server signs and answers. */
export function openFolderStore(db: Database, folder: string): PhotoStore {
  // Read on first use: the store is opened before the database is migrated or restored.
  let secret: string | undefined;
  const fileOf = (key: string): string => join(folder, photoKeySchema.parse(key));
  const sign = async (action: string, key: string, expires: number): Promise<Buffer> =>
    createHmac('sha256', (secret ??= await signingSecret(db)))
      .update(`${action}\n${key}\n${expires}`)
      .digest();

  async function address(action: string, key: string, seconds = URL_LIFETIME_SECONDS): Promise<string> {
    const expires = Math.floor(Date.now() / 1000) + seconds;
    return `${PATH}?key=${key}&expires=${expires}&signature=${(await sign(action, key, expires)).toString('hex')}`;
  }

  async function verify(
    action: string,
    { key, expires, signature }: z.output<typeof signedQuery>,
  ): Promise<void> {
    const isGenuine = timingSafeEqual(await sign(action, key, expires), Buffer.from(signature, 'hex'));
    if (!isGenuine || expires * 1000 < Date.now()) refuse('photo_url_expired');
  }

  const store: PhotoStore = {
    origins: [],
    signUpload: async (key, bytes) => ({
      url: await address(`PUT ${bytes}`, key),
      headers: { 'content-type': PHOTO_TYPE },
    }),
    signDownload: async (key, seconds) => address('GET', key, seconds),
    has: async (key) => existsSync(fileOf(key)),
    read: async (key) => ((await store.has(key)) ? readFile(fileOf(key)) : undefined),
    delete: (key) => rm(fileOf(key), { force: true }),

    async write(key, jpeg) {
      // Renamed into place, so that a crash cannot leave half a photo that counts as stored.
      const draft = `${fileOf(key)}.${randomUUID()}`;
      await mkdir(dirname(draft), { recursive: true, mode: 0o700 });
      await writeFile(draft, jpeg, { flush: true });
      await rename(draft, fileOf(key));
    },

    async *list(orgId = '*') {
      for await (const path of glob(`org/${orgId}/*.jpg`, { cwd: folder })) yield path.replaceAll(sep, '/');
    },

    routes(app) {
      app.addContentTypeParser(PHOTO_TYPE, { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
      app.put(
        PATH,
        {
          config: { access: 'public' },
          bodyLimit: MAX_PHOTO_BYTES,
          schema: { summary: 'Takes a photo at its signed address', querystring: signedQuery },
        },
        async ({ query, body }) => {
          if (!Buffer.isBuffer(body)) refuse('not_a_photo');
          await verify(`PUT ${body.length}`, query);
          if (!body.subarray(0, JPEG_START.length).equals(JPEG_START)) refuse('not_a_photo');
          if (!(await store.has(query.key))) await store.write(query.key, body);
          return { stored: true };
        },
      );
      app.get(
        PATH,
        {
          config: { access: 'public' },
          schema: { summary: 'Gives a photo at its signed address', querystring: signedQuery },
        },
        async ({ query }, reply) => {
          await verify('GET', query);
          const jpeg = (await store.read(query.key)) ?? refuse('no_such_record');
          return reply
            .type(PHOTO_TYPE)
            .header('cache-control', `private, max-age=${URL_LIFETIME_SECONDS}`)
            .send(jpeg);
        },
      );
    },
  };
  return store;
}
