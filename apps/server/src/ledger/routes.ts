import { isSectioned } from '@trace/domain/engine/command';
import { refuse } from '@trace/domain/engine/refusals';
import { LOT_ROLES } from '@trace/domain/engine/roles';
import { chainUpstreamSchema, destinationsSchema, placesAheadSchema } from '@trace/domain/ledger/chain';
import { mergeOrigins, originSchema, type Origin } from '@trace/domain/ledger/origins';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { readOrg, type Database, type OrgTransaction } from '../database/database.ts';
import type { Caller } from '../http/caller.ts';
import { idParams, recordId, type Routes } from '../http/routes.ts';
import { readAs } from '../sync/parts.ts';
import { readChain } from './chain.ts';
import { readOrigins } from './origins.ts';
import { readDownstream } from './trace.ts';

/** The trace is read past row-level security, so the caller's right to its first lot is checked here. */
async function needOwnLot(db: Database, caller: Caller, id: string): Promise<void> {
  if (!isSectioned(caller.actor)) return;
  const lot = await readAs(db, caller, (tx) =>
    tx.selectFrom('lots').select('id').where('id', '=', id).executeTakeFirst(),
  );
  if (!lot) refuse('no_such_record');
}

/** A producer of another section counts towards their region, without a name. */
async function namingOwnMembers(tx: OrgTransaction, origins: Origin[]): Promise<Origin[]> {
  const own = new Set((await tx.selectFrom('producers').select('id').execute()).map(({ id }) => id));
  return mergeOrigins(
    origins.map(({ producer_id, producer_name, ...place }) =>
      producer_id && own.has(producer_id) ? { ...place, producer_id, producer_name } : place,
    ),
  );
}

export const lotRoutes: Routes = (app, { db }) => {
  const config = { access: ['admin', ...LOT_ROLES], module: 'traceability' } as const;
  const ofOwnLot = {
    config: { ...config, admitsSections: true },
    preHandler: ({ caller, params }: FastifyRequest) =>
      needOwnLot(db, caller, recordId(params as { id: string })),
  };

  app.get(
    '/api/lots/:id/origins',
    {
      ...ofOwnLot,
      schema: {
        summary: 'Where a lot came from. The shares add up to 1.',
        params: idParams,
        response: { 200: z.object({ origins: z.array(originSchema) }) },
      },
    },
    ({ caller, params }) =>
      readAs(db, caller, async (tx) => {
        const origins = await readOrigins(tx, recordId(params));
        return { origins: isSectioned(caller.actor) ? await namingOwnMembers(tx, origins) : origins };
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
      ...ofOwnLot,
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
      ...ofOwnLot,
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
