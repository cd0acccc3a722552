import { randomUUID } from 'node:crypto';
import { input } from '@trace/domain/engine/input';
import { refuse } from '@trace/domain/engine/refusals';
import { LOT_ROLES } from '@trace/domain/engine/roles';
import { intakeConsignments } from '@trace/domain/goods/consignments';
import { toGrams, toKg } from '@trace/domain/values/quantity';
import { consignmentsIn } from '@trace/formats/epcis/read';
import { z } from 'zod';
import type { Routes } from '../http/routes.ts';
import type { Committer } from '../sync/batch.ts';
import { push } from '../sync/push.ts';

export const epcisIntakeRoutes: Routes<Committer> = (app, services) => {
  app.post(
    '/api/intakes/epcis',
    {
      config: { access: LOT_ROLES, module: 'traceability', admitsSections: true },
      schema: {
        summary: "Take in the goods that a partner's EPCIS 2.0 document hands over, as a declared intake",
        querystring: z.object({
          facility_id: input.id,
          commodity_id: input.id,
          supplier: input.name,
          piece_kg: z.coerce
            .number()
            .pipe(input.kg)
            .optional()
            .describe('For goods that the document counts in pieces.'),
          dry_run: z.stringbool().default(false).describe('Only says what would be taken in.'),
        }),
        body: z.looseObject({}).describe('The document.'),
      },
    },
    async ({ caller, body, query: { commodity_id, piece_kg, dry_run, ...terms } }) => {
      const consignments = consignmentsIn(body).map((each) => {
        const counted = piece_kg && each.pieces && toKg(toGrams(piece_kg) * each.pieces);
        const qty =
          each.qty ?? (counted || refuse('epcis_needs_weight', { field: 'piece_kg', epc: each.epc }));
        return { ...each, qty, commodity_id, lot_id: randomUUID() };
      });
      if (dry_run) return { consignments };
      const change = {
        id: randomUUID(),
        type: intakeConsignments.type,
        updated_at: new Date().toISOString(),
        data: { ...terms, consignments },
      };
      const [outcome] = await push(services, caller, { device_id: 'epcis', changes: [change] });
      return outcome?.code ? refuse(outcome.code, outcome.details) : { consignments };
    },
  );
};
