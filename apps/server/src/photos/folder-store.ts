import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { glob, mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join, sep } from 'node:path';
import { refuse } from '@trace/domain/engine/refusals';
import {
  FILE_EXTENSIONS,
  fileKeySchema,
  isJpeg,
  MAX_PHOTO_BYTES,
  PHOTO_TYPE,
} from '@trace/domain/values/photo-key';
import type { Database } from '../database/database.ts';
import { openSigner, signedQuery } from './signer.ts';
import { URL_LIFETIME_SECONDS, type PhotoStore } from './store.ts';

const PATH = '/api/photos/file';
/** Photos in a local folder, behind addresses that this server signs and answers. */
export function openFolderStore(db: Database, folder: string): PhotoStore {
  const fileOf = (key: string): string => join(folder, fileKeySchema.parse(key));
  const signer = openSigner(db);
  const address = async (action: string, key: string): Promise<string> =>
    `${PATH}?${await signer.sign(action, key, URL_LIFETIME_SECONDS)}`;

  const store: PhotoStore = {
    origins: [],
    fileOf,
    signUpload: async (key, bytes) => ({
      url: await address(`PUT ${bytes}`, key),
      headers: { 'content-type': PHOTO_TYPE },
    }),
    signDownload: (key) => address('GET', key),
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
      for await (const path of glob(`org/${orgId}/*.{${FILE_EXTENSIONS.join()}}`, { cwd: folder }))
        yield path.replaceAll(sep, '/');
    },

    routes(app) {
      app.put(
        PATH,
        {
          config: { access: 'public' },
          bodyLimit: MAX_PHOTO_BYTES,
          schema: { summary: 'Takes a photo at its signed address', querystring: signedQuery },
        },
        async ({ query, body }) => {
          if (!Buffer.isBuffer(body)) refuse('not_a_photo');
          await signer.verify(`PUT ${body.length}`, query);
          if (!isJpeg(body)) refuse('not_a_photo');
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
          await signer.verify('GET', query);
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
