import { input } from '@trace/domain/engine/input';
import { refuse } from '@trace/domain/engine/refusals';
import { LOT_ROLES } from '@trace/domain/engine/roles';
import {
  MAX_PHOTO_BYTES,
  orgOfPhoto,
  PHOTO_TYPE,
  photoKeySchema,
  type UploadProgress,
  type UploadTicket,
} from '@trace/domain/values/photo-key';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { grantsOpenTo } from '../audits/evidence.ts';
import type { Config } from '../config.ts';
import { allowance } from '../http/allowance.ts';
import type { Routes } from '../http/routes.ts';
import type { RowKeeper } from '../sync/journal-lines.ts';
import { mayReadPhoto } from './access.ts';
import { receivedBytes, receivePart } from './parts.ts';
import { openSigner, signedQuery } from './signer.ts';
import type { PhotoStore } from './store.ts';

const GRANTED_PATH = '/api/photos/shared';
/**
 * How long an auditor's address for a photo lasts. It is signed for the auditing body and not for one user,
 * so it must not outlast a user's own access by much.
 */
const GRANTED_URL_SECONDS = 30;

/** Bytes for each user. A photo from the app is about 300 kB, so a day's allowance holds a season's backlog. */
const UPLOADS = { minute: 50e6, day: 2e9 };

export const photoRoutes: Routes<RowKeeper & { config: Config; photos: PhotoStore; dataDir: string }> = (
  app,
  services,
) => {
  const { db, config, photos } = services;
  const signer = openSigner(db);
  const allowances = [allowance(UPLOADS.minute, 60), allowance(UPLOADS.day, 86_400)];
  const absolute = (url: string, { protocol, host }: Pick<FastifyRequest, 'protocol' | 'host'>): string =>
    new URL(url, config.PUBLIC_URL ?? `${protocol}://${host}`).href;

  const uploading = {
    access: ['admin', 'project_manager', ...LOT_ROLES],
    admitsEnded: true,
    admitsSections: true,
  } as const;
  app.addContentTypeParser(
    [PHOTO_TYPE, 'application/octet-stream'],
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );

  app.put(
    '/api/photos/part',
    {
      config: uploading,
      bodyLimit: MAX_PHOTO_BYTES,
      schema: {
        summary: 'Takes the next part of a JPEG, for a link too weak to send it whole',
        querystring: z.object({
          key: photoKeySchema,
          bytes: z.coerce.number().int().min(1).max(MAX_PHOTO_BYTES).describe('The length of the whole.'),
          offset: z.coerce.number().int().min(0),
        }),
      },
    },
    async ({ caller, query, body }): Promise<UploadProgress> => {
      if (orgOfPhoto(query.key) !== caller.orgId) refuse('no_access');
      if (!Buffer.isBuffer(body) || body.length === 0) refuse('not_a_photo');
      for (const spend of allowances) await spend(caller.actor.user_id, body.length);
      return receivePart(services, query, body);
    },
  );

  app.post(
    '/api/photos/upload',
    {
      config: uploading,
      schema: {
        summary: 'A signed address to PUT a JPEG to, unless it is stored already',
        body: z.object({ key: photoKeySchema, bytes: z.int().min(1).max(MAX_PHOTO_BYTES) }),
      },
    },
    async (request): Promise<UploadTicket> => {
      const { key, bytes } = request.body;
      if (orgOfPhoto(key) !== request.caller.orgId) refuse('no_access');
      if (await photos.has(key)) return { stored: true };
      const received = await receivedBytes(services.dataDir, key);
      // A new upload is counted against the allowances here. One that is resumed is counted part by part
      // instead.
      if (received === 0) for (const spend of allowances) await spend(request.caller.actor.user_id, bytes);
      const { url, headers } = await photos.signUpload(key, bytes);
      return { stored: false, received, url: absolute(url, request), headers };
    },
  );

  app.get(
    '/api/photos/url',
    {
      config: { access: 'member', admitsSections: true },
      schema: {
        summary: 'A signed address to GET a photo from',
        querystring: z.object({ key: photoKeySchema }),
      },
    },
    async (request) => {
      const [{ orgId }, { key }] = [request.caller, request.query];
      if (!(await mayReadPhoto(services, request.caller, key))) refuse('no_such_record');
      const url =
        orgOfPhoto(key) === orgId
          ? await photos.signDownload(key)
          : `${GRANTED_PATH}?reader=${orgId}&${await signer.sign(`GET by ${orgId}`, key, GRANTED_URL_SECONDS)}`;
      return { url: absolute(url, request) };
    },
  );

  // Auditors get photos through this route, which checks their access each time. An address that the photo
  // store has signed could not be taken back.
  app.get(
    GRANTED_PATH,
    {
      config: { access: 'public' },
      schema: {
        summary: 'Gives a photo at its signed address, while the access grant that opened it is live',
        querystring: signedQuery.extend({ reader: input.id }),
      },
    },
    async ({ query }, reply) => {
      await signer.verify(`GET by ${query.reader}`, query);
      const grants = await grantsOpenTo(db, query.reader, 'audit');
      if (!grants.some(({ from_org_id }) => from_org_id === orgOfPhoto(query.key))) refuse('no_such_record');
      const jpeg = (await photos.read(query.key)) ?? refuse('no_such_record');
      return reply.type(PHOTO_TYPE).header('cache-control', 'no-store').send(jpeg);
    },
  );

  photos.routes?.(app, services);
};
