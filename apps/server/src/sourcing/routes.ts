import { LOT_ROLES, MANAGER_ROLES } from '@trace/domain/engine/roles';
import { readOrg } from '../database/database.ts';
import type { ForestNeeds } from '../eudr/datasets.ts';
import { readRegister } from '../eudr/register.ts';
import type { Routes } from '../http/routes.ts';
import { deliveryFilters, readDeliveryFigures, readSourcing, sourcingFilters } from './dashboard.ts';
import { readDeliveries } from './deliveries.ts';

export const sourcingRoutes: Routes<ForestNeeds> = (app, services) => {
  const config = { access: ['admin', ...LOT_ROLES], module: 'traceability' } as const;

  app.get(
    '/api/dashboards/sourcing',
    {
      config,
      schema: {
        summary: 'What was bought from suppliers, and how much of it is traced, mapped, clear and certified',
        querystring: sourcingFilters,
      },
    },
    ({ caller, query }) => readSourcing(services, caller.orgId, query),
  );

  app.get(
    '/api/dashboards/sourcing/deliveries',
    {
      config,
      schema: { summary: 'The deliveries behind those figures, newest first', querystring: deliveryFilters },
    },
    async ({ caller, query }) => ({ items: await readDeliveryFigures(services, caller.orgId, query) }),
  );

  app.get(
    '/api/eudr/register',
    {
      config: { access: MANAGER_ROLES, module: 'eudr' },
      schema: { summary: "Own and suppliers' statements, with the quantity left under each" },
    },
    async ({ caller: { orgId } }) => {
      const deliveries = await readDeliveries(services, orgId);
      const fromPartners = deliveries.flatMap(({ id: lot_id, summary }) =>
        (summary?.statements ?? []).map((numbers) => ({
          ...numbers,
          lot_id,
          id: `${lot_id} ${numbers.reference_number}`,
          net_mass_kg: null,
          is_suppliers: true,
        })),
      );
      return {
        items: await readOrg(services.db, orgId, (tx) => readRegister(tx, fromPartners)),
        pending: deliveries.filter(({ is_pending }) => is_pending).length,
      };
    },
  );
};
