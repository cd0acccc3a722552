import { z } from 'zod';
import { needPartner } from '../../base/organizations/partners.ts';
import { commodities, partners } from '../../base/organizations/records.ts';
import { needLive } from '../../base/references.ts';
import { defineCommand, type Context } from '../../engine/command.ts';
import { input } from '../../engine/input.ts';
import { plainCommands } from '../../engine/plain.ts';
import { inputsOf } from '../../engine/record-type.ts';
import { refuse } from '../../engine/refusals.ts';
import { MANAGER_ROLES } from '../../engine/roles.ts';
import { standards } from '../../standards/records.ts';
import { toGrams } from '../../values/quantity.ts';
import { msg } from '../../values/text.ts';
import { buyers } from '../buyers.ts';
import { contracts, TERMS, type Contract } from './records.ts';

type Parties = Pick<Contract, 'direction'> & Partial<Pick<Contract, 'partner_org_id' | 'buyer_id'>>;

function checkParties(
  context: Context,
  { direction, partner_org_id = null, buyer_id = null }: Parties,
  stored?: Contract,
): void {
  if (Boolean(partner_org_id) === Boolean(buyer_id) || (buyer_id && direction === 'in'))
    refuse('contract_needs_one_party', { field: 'partner_org_id' });
  if (stored) {
    const isFilled = stored.delivered_g + stored.on_way_g > 0;
    if (
      direction !== stored.direction ||
      partner_org_id !== stored.partner_org_id ||
      (isFilled && buyer_id !== stored.buyer_id)
    )
      refuse('contract_party_fixed', { field: 'partner_org_id' });
  }
  if (partner_org_id) needPartner(context, partner_org_id, 'partner_org_id');
  if (buyer_id && buyer_id !== stored?.buyer_id) needLive(context, buyers, buyer_id, 'buyer_id');
}

function needOurs({ is_ours }: Contract): void {
  if (!is_ours) refuse('contract_not_yours');
}

const familyOf = (context: Context, id: string): string =>
  context
    .all(standards)
    .find((standard) => standard.state !== 'draft' && [standard.id, standard.family_id].includes(id))
    ?.family_id ?? refuse('not_found', { field: 'standard_id', id });

export const contractCommands = plainCommands({
  noun: 'contract',
  labels: { create: msg('New contract'), update: msg('Contract edited'), archive: msg('Contract archived') },
  record: contracts,
  roles: MANAGER_ROLES,
  module: 'traceability',
  fields: inputsOf(contracts).omit({ qty_g: true }).extend({ kg: input.kg }),
  reads: ({ partner_org_id }, view) => [
    view.all(commodities),
    view.all(standards),
    view.all(buyers),
    view.where(partners, 'partner_org_id', partner_org_id),
  ],
  settle({ kg, ...fields }, context, stored) {
    if (stored) needOurs(stored);
    checkParties(context, fields, stored);
    if (fields.ends < fields.starts) refuse('contract_ends_first', { field: 'ends' });
    const isSameGoods = stored?.commodity_id === fields.commodity_id;
    const terms = {
      ...fields,
      qty_g: toGrams(kg),
      premium_per_kg: fields.premium_per_kg ?? null,
      commodity_name: isSameGoods
        ? stored.commodity_name
        : needLive(context, commodities, fields.commodity_id, 'commodity_id').name,
      standard_id: fields.standard_id ? familyOf(context, fields.standard_id) : null,
    };
    if (stored && TERMS.every((name) => terms[name] === stored[name]))
      return { ...terms, state: stored.state };
    // New terms need the partner's word again. A buyer outside the platform has given theirs on paper.
    return {
      ...terms,
      state: fields.partner_org_id ? ('proposed' as const) : ('agreed' as const),
      revision: (stored?.revision ?? 0) + 1,
    };
  },
  beforeArchive: needOurs,
});

export const answerContract = defineCommand({
  type: 'contract.answer',
  label: msg('Contract answered'),
  summary: "Agrees to a partner's contract, or declines it. A later answer replaces the earlier.",
  schema: z.strictObject({
    id: input.id,
    revision: z.int().min(1).describe('That of the terms which were read.'),
    agrees: z.boolean(),
    commodity_id: input.id.nullish().describe("One's own name for the goods."),
  }),
  writes: [contracts],
  roles: MANAGER_ROLES,
  module: 'traceability',
  reads: ({ id }, view) => [
    view.all(commodities),
    view.otherOrganization(view.get(contracts, id)?.partner_org_id)?.get(contracts, id),
  ],
  decide({ id, revision, agrees, commodity_id }, context) {
    const contract = context.need(contracts, id, 'id');
    if (contract.is_ours) refuse('contract_is_yours');
    if (contract.deleted_at) refuse('archived');
    if (contract.revision !== revision) refuse('contract_changed_meanwhile');
    if (commodity_id) needLive(context, commodities, commodity_id, 'commodity_id');
    const state = agrees ? 'agreed' : 'declined';
    context.update(contracts, id, { state, commodity_id });
    context.otherOrganization(contract.partner_org_id)?.update(contracts, id, { state }, 'verdict');
  },
});
