import { input } from '@trace/domain/engine/input';
import { ORG_TYPES } from '@trace/domain/engine/organization';
import { refuse } from '@trace/domain/engine/refusals';
import { z } from 'zod';
import type { Routes } from '../http/routes.ts';

export const directoryRoutes: Routes = (app, { db }) => {
  app.get(
    '/api/directory/:code',
    {
      config: { access: ['admin'] },
      schema: {
        summary: 'Finds an organization by its exact code, to invite it as a partner',
        params: z.object({ code: input.code }),
        response: {
          200: z.object({ id: z.guid(), name: z.string(), type: z.enum(ORG_TYPES), country: z.string() }),
        },
      },
    },
    async ({ params }) =>
      (await db
        .selectFrom('organizations')
        .select(['id', 'name', 'type', 'country'])
        .where('code', '=', params.code.toUpperCase())
        .executeTakeFirst()) ?? refuse('no_such_organization', { field: 'code' }),
  );
};
