import { z } from 'zod';
import { soldAs, soldAsInput } from '../claims/sold-as.ts';
import { defineCommand } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { refuse } from '../engine/refusals.ts';
import { MANAGER_ROLES } from '../engine/roles.ts';
import { withReason } from '../ledger/corrections.ts';
import { readLot } from '../ledger/ledger.ts';
import { lots } from '../ledger/records.ts';
import { awaitSettledClaims } from '../ledger/reworks.ts';
import { creditRulesSchema } from '../standards/credit-rules.ts';
import { standards } from '../standards/records.ts';
import { AUTHOR_ROLES, needDraft } from '../standards/standards.ts';
import { msg } from '../values/text.ts';
import { isEnough } from './balance.ts';
import { routesFrom } from './conversion.ts';
import { ingredientIn, nextPosition, openBooks, refreshEntry, saleOf } from './entries.ts';
import { creditEntries, keepsCredits } from './records.ts';

export const openCredits = defineCommand({
  type: 'credit.open',
  label: msg('Credit accounts opened'),
  summary:
    "Begins the mass-balance accounts of all sites with today's certified stock. The first `sold_as` does so too.",
  schema: z.strictObject({}),
  roles: MANAGER_ROLES,
  module: 'traceability',
  reads: (_, view) => void keepsCredits(view),
  decide(_, context) {
    if (!keepsCredits(context)) openBooks(context);
  },
});

export const correctSale = defineCommand({
  type: 'credit.correct_sale',
  writes: [creditEntries],
  label: msg('Certified sale corrected'),
  summary: "Says anew what a dispatched lot was sold as, against today's credits. Its buyer's claim follows.",
  schema: withReason.extend({ sold_as: soldAsInput.nullish().describe("The goods' own share by default.") }),
  roles: MANAGER_ROLES,
  module: 'traceability',
  reads: ({ lot_id }, view) => void readLot(view, lot_id),
  decide({ lot_id, sold_as: given }, context) {
    const lot = context.need(lots, lot_id, 'lot_id');
    context.workAt(lot.facility_id);
    const sale = saleOf(context, lot_id) ?? refuse('not_a_credit_sale', { code: lot.code });
    const sold_as = given ? soldAs(context, given, sale.qty_g) : null;
    // If the sale already has enough credits, it keeps its place in the order. Moving it to the end could
    // give its credits to another sale.
    const isCovered =
      sold_as && isEnough(ingredientIn(context, lot, sold_as.qty_g), sale.covered[sold_as.standard_id] ?? 0);
    const anew = { position: nextPosition(context), date: context.today, versions: {} };
    const corrected = context.update(creditEntries, sale.id, {
      sold_as,
      stated: null,
      ...(!isCovered && anew),
    });
    refreshEntry(context, corrected);
    context.revisit(lots, lot_id);
    awaitSettledClaims(context);
  },
});

export const setCreditRules = defineCommand({
  type: 'standard.set_credit_rules',
  label: msg('Credit rules set'),
  summary:
    'Gives a mass-balance draft its conversion ratios, the life of a credit, and whether origins must match.',
  schema: creditRulesSchema.extend({ standard_id: input.id }),
  roles: AUTHOR_ROLES,
  module: 'certification',
  reads: ({ standard_id }, view) => void view.get(standards, standard_id),
  decide({ standard_id, ...credit_rules }, context) {
    if (needDraft(context, standard_id).custody !== 'mass_balance')
      refuse('not_mass_balance', { field: 'standard_id' });
    const { conversions } = credit_rules;
    conversions.forEach(({ from_code, to_code, ratio, co_code, co_ratio }, index) => {
      if (ratio + (co_ratio ?? 0) > 1 + 1e-9)
        refuse('conversion_gains', { field: `conversions.${index}.ratio` });
      if ([to_code, co_code].some((code) => code && routesFrom(code, conversions).has(from_code)))
        refuse('conversion_backwards', { field: `conversions.${index}.to_code` });
    });
    context.update(standards, standard_id, { credit_rules });
  },
});
