// Only the server sends these commands, as it hears from the EU's system.
import { z } from 'zod';
import { defineCommand, type Context } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { refuse } from '../engine/refusals.ts';
import { statements } from '../exchange/records.ts';
import { idFromName } from '../values/ids.ts';
import {
  CHECK_RESULTS,
  declaredGoodsSchema,
  EU_SYSTEMS,
  FILING_STATES,
  filings,
  statementChecks,
  type Filing,
} from './records.ts';

/** While one of these stands for a lot, another would file the same goods twice. */
export const isInForce = ({ state }: Pick<Filing, 'state'>): boolean =>
  !['failed', 'rejected', 'withdrawn'].includes(state);

const AMENDABLE_HOURS = 72;

export const isChangeable = ({ state, sent_at }: Pick<Filing, 'state' | 'sent_at'>, now: string): boolean =>
  (state === 'submitted' || state === 'available') &&
  Date.parse(now) - Date.parse(sent_at) < AMENDABLE_HOURS * 3_600_000;

export const beginFiling = defineCommand({
  type: 'filing.begin',
  writes: [filings],
  summary: 'Records a statement before it is sent, so that it is sent once.',
  schema: z.strictObject({
    id: input.id,
    lot_id: input.id,
    assessment_id: input.id,
    system: z.enum(EU_SYSTEMS),
    part: z.int(),
    parts: z.int(),
    internal_reference: input.code,
    goods: declaredGoodsSchema,
    actor_id: input.id,
  }),
  roles: ['admin'],
  reads: ({ lot_id }, view) => view.where(filings, 'lot_id', lot_id),
  decide(filing, context) {
    const isTwin = (other: Filing): boolean =>
      other.id === filing.id ||
      (isInForce(other) && other.system === filing.system && other.part === filing.part);
    if (context.where(filings, 'lot_id', filing.lot_id).some(isTwin)) refuse('already_filed');
    context.insert(filings, { ...filing, state: 'sending', sent_at: context.now });
  },
});

/** A real statement's numbers go with the goods for as long as it stands. Those of a training one never do. */
function keepStatement(context: Context, filing: Filing): void {
  const { id, lot_id, system, reference_number, verification_number, goods } = filing;
  if (system !== 'production' || !reference_number || !verification_number) return;
  const numbers = { lot_id, reference_number, verification_number, net_mass_kg: goods.net_mass_kg };
  const stored = context.get(statements, id);
  if (stored)
    context.update(statements, id, { ...numbers, deleted_at: isInForce(filing) ? null : context.now });
  else if (isInForce(filing)) context.insert(statements, { id, ...numbers });
}

export const noteFiling = defineCommand({
  type: 'filing.note',
  writes: [filings],
  summary: "Records what the EU's system says of a statement.",
  schema: z.strictObject({
    id: input.id,
    state: z.enum(FILING_STATES),
    uuid: input.code.optional(),
    reference_number: input.code.optional(),
    verification_number: input.code.optional(),
    message: input.note.nullish(),
    assessment_id: input.id.optional(),
    goods: declaredGoodsSchema.optional(),
  }),
  roles: ['admin'],
  reads: ({ id }, view) => [view.get(filings, id), view.get(statements, id)],
  decide: ({ id, ...news }, context) => keepStatement(context, context.update(filings, id, news)),
});

export const noteStatementCheck = defineCommand({
  type: 'statement.note_check',
  writes: [statementChecks],
  summary: "Records what the EU's system says of a supplier's numbers.",
  schema: z.strictObject({
    reference_number: input.code,
    verification_number: input.code,
    system: z.enum(EU_SYSTEMS),
    result: z.enum(CHECK_RESULTS),
  }),
  roles: ['admin'],
  reads: () => undefined,
  decide(found, context) {
    const id = idFromName(`check ${found.system} ${found.reference_number} ${found.verification_number}`);
    const checked = { ...found, checked_at: context.now };
    if (context.get(statementChecks, id)) context.update(statementChecks, id, checked);
    else context.insert(statementChecks, { id, ...checked });
  },
});
