import { refuse } from '@trace/domain/engine/refusals';
import { languageAmong } from '@trace/domain/locales/languages';
import { PHOTO_TYPE, photoKeySchema } from '@trace/domain/values/photo-key';
import { z } from 'zod';
import { languageOf } from '../http/language.ts';
import { idParams, type Routes } from '../http/routes.ts';
import type { PhotoStore } from '../photos/store.ts';
import type { Committer } from '../sync/batch.ts';
import { cachedPublicPages, PUBLIC_PAGE_SECONDS } from './public-cache.ts';
import { unknownLotPage } from './public-page.ts';
import { isProductPicture } from './public-story.ts';

export interface PublicPageNeeds extends Pick<Committer, 'db' | 'recentWrites'> {
  photos: PhotoStore;
}

export const publicPageRoutes: Routes<PublicPageNeeds> = (app, { db, photos, recentWrites }) => {
  const pageOf = cachedPublicPages(db, recentWrites);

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
      if (!page) return reply.status(404).send(unknownLotPage(language));
      // A page whose claims are being worked out changes at any moment.
      const kept = page.isSettled ? `public, max-age=${PUBLIC_PAGE_SECONDS}` : 'no-store';
      return reply
        .status(page.isVoid ? 404 : 200)
        .header('cache-control', kept)
        .send(page.html);
    },
  );
};
