import { LOT_ROLES } from '@trace/domain/engine/roles';
import { chainUpstreamSchema, destinationsSchema, placesAheadSchema } from '@trace/domain/ledger/chain';
import { originSchema } from '@trace/domain/ledger/origins';
import { z } from 'zod';
import { readOrg } from '../database/database.ts';
import { idParams, recordId, type Routes } from '../http/routes.ts';
import { readChain } from './chain.ts';
import { readOrigins } from './origins.ts';
import { readDownstream } from './trace.ts';

export const lotRoutes: Routes = (app, { db }) => {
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
};
