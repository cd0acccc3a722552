import { z } from 'zod';
import { needPartner } from '../base/organizations/partners.ts';
import { defineCommand, type Books, type Context } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { refuse } from '../engine/refusals.ts';
import { MANAGER_ROLES } from '../engine/roles.ts';
import { msg } from '../values/text.ts';
import { needSupplier } from './find.ts';
import { REQUEST_TOPICS, supplierRequests, suppliers, type SupplierRequest } from './records.ts';

const MANAGERS = { roles: MANAGER_ROLES, module: 'traceability', writes: [supplierRequests] } as const;

/** Gives a supplier on this server its own row of the request. */
export function passOnRequest(buyer: Books, request: SupplierRequest, partner_org_id: string): void {
  const { id, buyer_name, topic, text, due, state, answer } = buyer.update(supplierRequests, request.id, {
    partner_org_id,
  });
  buyer.otherOrganization(partner_org_id)?.insert(supplierRequests, {
    id,
    buyer_name,
    topic,
    text,
    due,
    state,
    answer,
    direction: 'in',
    partner_org_id: buyer.orgId,
  });
}

function updateBoth(
  context: Context,
  { id, partner_org_id }: SupplierRequest,
  patch: Partial<SupplierRequest>,
): void {
  for (const books of [context, context.otherOrganization(partner_org_id)])
    books?.update(supplierRequests, id, patch);
}

export const askSupplier = defineCommand({
  ...MANAGERS,
  type: 'supplier_request.create',
  label: msg('Request to a supplier'),
  summary:
    'Asks a supplier for what is missing. A partner sees it on its Home, and any other through its link.',
  schema: z.strictObject({
    id: input.id,
    supplier_id: input.id,
    topic: z.enum(REQUEST_TOPICS),
    text: input.note.nullish(),
    due: input.day.nullish(),
  }),
  makes: ({ id }) => [id],
  reads: ({ id }, view) => [view.get(supplierRequests, id), view.all(suppliers)],
  decide(data, context) {
    if (context.get(supplierRequests, data.id)) refuse('id_taken', { field: 'id' });
    if (data.topic === 'other' && !data.text) refuse('field_required', { field: 'text' });
    const { id: supplier_id, partner_org_id } = needSupplier(context, data.supplier_id);
    if (partner_org_id) needPartner(context, partner_org_id, 'supplier_id');
    const request = context.insert(supplierRequests, {
      ...data,
      supplier_id,
      direction: 'out',
      buyer_name: context.org.name,
    });
    if (partner_org_id) passOnRequest(context, request, partner_org_id);
  },
});

export const answerRequest = defineCommand({
  ...MANAGERS,
  type: 'supplier_request.answer',
  label: msg('Request answered'),
  summary:
    "The supplier's answer. A later one replaces it. For a supplier outside the server, the buyer may note it.",
  schema: z.strictObject({ id: input.id, answer: input.note }),
  reads: ({ id }, view) => void view.get(supplierRequests, id),
  decide({ id, answer }, context) {
    const request = context.need(supplierRequests, id, 'id');
    if (request.direction === 'out' && request.partner_org_id) refuse('role_not_allowed');
    updateBoth(context, request, { answer, state: request.state === 'closed' ? 'closed' : 'answered' });
  },
});

export const reviewRequest = defineCommand({
  ...MANAGERS,
  type: 'supplier_request.review',
  label: msg('Request reviewed'),
  summary: 'The buyer closes a request, or asks again, perhaps in other words.',
  schema: z.strictObject({ id: input.id, state: z.enum(['closed', 'asked']), text: input.note.nullish() }),
  reads: ({ id }, view) => void view.get(supplierRequests, id),
  decide({ id, state, text }, context) {
    const request = context.need(supplierRequests, id, 'id');
    if (request.direction !== 'out') refuse('role_not_allowed');
    if (state === 'asked' && request.partner_org_id) needPartner(context, request.partner_org_id, 'id');
    updateBoth(context, request, { state, text: text ?? request.text });
  },
});
