import { LOT_ROLES } from '@trace/domain/organizations/roles';
import { MAX_PHOTO_BYTES, orgOfPhoto, photoKeySchema, type UploadTicket } from '@trace/domain/photos/key';
import { refuse } from '@trace/domain/refusals';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Routes } from '../http/routes.ts';
import { mayReadPhoto } from './access.ts';

/** A signed address cannot be taken back, so an auditor's must not outlast a revoked Share by much. */
const SHARED_URL_SECONDS = 30;

export const photoRoutes: Routes = (app, services) => {
  const { db, config, photos } = services;
  const absolute = (url: string, { protocol, host }: Pick<FastifyRequest, 'protocol' | 'host'>): string =>
    new URL(url, config.PUBLIC_URL ?? `${protocol}://${host}`).href;

  app.post(
    '/api/photos/upload',
    {
      config: { access: ['admin', 'project_manager', ...LOT_ROLES] },
      schema: {
        summary: 'A signed address to PUT a JPEG to, unless it is stored already',
        body: z.object({ key: photoKeySchema, bytes: z.int().min(1).max(MAX_PHOTO_BYTES) }),
      },
    },
    async (request): Promise<UploadTicket> => {
      const { key, bytes } = request.body;
      if (orgOfPhoto(key) !== request.caller.orgId) refuse('no_access');
      if (await photos.has(key)) return { stored: true };
      const { url, headers } = await photos.signUpload(key, bytes);
      return { stored: false, url: absolute(url, request), headers };
    },
  );

  app.get(
    '/api/photos/url',
    {
      config: { access: 'member' },
      schema: {
        summary: 'A signed address to GET a photo from',
        querystring: z.object({ key: photoKeySchema }),
      },
    },
    async (request) => {
      if (!(await mayReadPhoto(db, request.caller, request.query.key))) refuse('no_such_record');
      const seconds = orgOfPhoto(request.query.key) === request.caller.orgId ? undefined : SHARED_URL_SECONDS;
      return { url: absolute(await photos.signDownload(request.query.key, seconds), request) };
    },
  );

  photos.routes?.(app, services);
};
