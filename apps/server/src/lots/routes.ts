import { languageAmong } from '@trace/domain/locales/languages';
import { chainUpstreamSchema, destinationsSchema, placesAheadSchema } from '@trace/domain/lots/chain';
import { originSchema } from '@trace/domain/lots/origins';
import { LOT_ROLES } from '@trace/domain/organizations/roles';
import { PHOTO_TYPE, photoKeySchema } from '@trace/domain/photos/key';
import { refuse } from '@trace/domain/refusals';
import { z } from 'zod';
import { readOrg } from '../database/database.ts';
import { idParams, recordId, type Routes } from '../http/routes.ts';
import { languageOf } from '../http/language.ts';
import { readChain } from './chain.ts';
import { readOrigins } from './origins.ts';
import { cachedPublicPages, PUBLIC_PAGE_SECONDS } from './public-cache.ts';
import { unknownLotPage } from './public-page.ts';
import { isProductPicture } from './public-story.ts';
import { readDownstream } from './trace.ts';

export const lotRoutes: Routes = (app, services) => {
  const { db, photos } = services;
  const pageOf = cachedPublicPages(services);
  const config = { access: ['admin', ...LOT_ROLES], module: 'traceability' } as const;

  app.get(
    '/api/lots/:id/origins',
    {
      config,
      schema: {
        summary: 'Where a lot came from. The shares add up to 1.',
        params: idParams,
        response: { 200: z.object({ origins: z.array(originSchema) }) },
      },
    },
    async ({ caller, params }) => ({
      origins: await readOrg(db, caller.orgId, (tx) => readOrigins(tx, recordId(params))),
    }),
  );

  app.get(
    '/api/lots/:id/chain',
    {
      config,
      schema: {
        summary: 'What lies behind a lot across all organizations, as far as its sellers disclosed it',
        params: idParams,
        response: { 200: chainUpstreamSchema },
      },
    },
    ({ caller: { orgId }, params }) => readOrg(db, orgId, (tx) => readChain(tx, orgId, recordId(params))),
  );

  const contained = z.object({
    places: placesAheadSchema.describe('Where other organizations have taken it.'),
    lots: z.array(z.object({ id: z.guid(), code: z.string(), share: z.number() })),
  });
  app.get(
    '/api/lots/:id/downstream',
    {
      config,
      schema: {
        summary: "The caller's other lots that contain a lot",
        params: idParams,
        response: { 200: contained },
      },
    },
    ({ caller: { orgId }, params }) => readOrg(db, orgId, (tx) => readDownstream(tx, recordId(params))),
  );

  app.get(
    '/api/lots/:id/destinations',
    {
      config,
      schema: {
        summary: 'Where a lot went: own facilities, direct buyers, and countries beyond them',
        params: idParams,
        response: { 200: destinationsSchema },
      },
    },
    async ({ caller, params }) => {
      // It loads the atlas, which a server's start need not wait for.
      const { readDestinations } = await import('./destinations.ts');
      return readDestinations(db, caller.orgId, recordId(params));
    },
  );

  app.get(
    '/t/pictures/org/:org/:file',
    {
      config: { access: 'public' },
      schema: {
        summary: 'The picture of a product page',
        params: z.object({ org: z.string(), file: z.string() }),
      },
    },
    async ({ params }, reply) => {
      const key = photoKeySchema.safeParse(`org/${params.org}/${params.file}`).data;
      const jpeg =
        (key && (await isProductPicture(db, key)) && (await photos.read(key))) || refuse('no_such_record');
      return reply.type(PHOTO_TYPE).header('cache-control', 'public, max-age=86400').send(Buffer.from(jpeg));
    },
  );

  app.get(
    '/t/:id',
    {
      config: { access: 'public' },
      schema: {
        summary: "A lot's public page, as HTML",
        params: idParams,
        querystring: z.object({ lang: z.string().or(z.array(z.string())).optional() }),
      },
    },
    async ({ params, query, headers }, reply) => {
      const lotId = z.guid().safeParse(params.id).data;
      // A language that was picked on the page comes before the browser's.
      const language = languageAmong(String(query.lang), languageOf({ headers }));
      const page = lotId && (await pageOf(lotId, language));
      reply
        .type('text/html; charset=utf-8')
        .header('vary', 'accept-language')
        .header('content-language', language);
      return page
        ? reply.header('cache-control', `public, max-age=${PUBLIC_PAGE_SECONDS}`).send(page)
        : reply.status(404).send(unknownLotPage(language));
    },
  );
};
