import { z } from 'zod';
import { defineCommand } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { plainCommands } from '../engine/plain.ts';
import { inputsOf } from '../engine/record-type.ts';
import { refuse, refuseValue } from '../engine/refusals.ts';
import { LOT_ROLES, MANAGER_ROLES, type Role } from '../engine/roles.ts';
import { lots } from '../ledger/records.ts';
import { compareKeys } from '../values/order.ts';
import { fold, msg } from '../values/text.ts';
import { needSupplier } from './find.ts';
import { suppliers, type CertificateOnFile, type Supplier } from './records.ts';

const SUPPLIER_ROLES: readonly Role[] = ['admin', ...LOT_ROLES];

export const supplierCommands = plainCommands({
  noun: 'supplier',
  labels: { create: msg('New supplier'), update: msg('Supplier edited'), archive: msg('Supplier archived') },
  record: suppliers,
  roles: SUPPLIER_ROLES,
  module: 'traceability',
  fields: inputsOf(suppliers),
  reads: (_, view) => view.all(suppliers),
  settle(fields, context, stored) {
    const isNamesake = ({ id, name, deleted_at }: Supplier): boolean =>
      id !== fields.id && !deleted_at && fold(name) === fold(fields.name);
    if (fields.name !== stored?.name && context.all(suppliers).some(isNamesake))
      refuse('supplier_name_taken', { field: 'name' });
    for (const [index, { valid_from, valid_until }] of (fields.certificates ?? []).entries())
      if (valid_until < valid_from)
        refuse('ends_before_start', { field: `certificates.${index}.valid_until` });
    return { ...stored, ...fields };
  },
  // Restoring a merged record undoes the merge, and gives it back what the other took over.
  beforeRestore(stored, context) {
    const kept = context.get(suppliers, stored.merged_into);
    if (kept && stored.partner_org_id && kept.partner_org_id === stored.partner_org_id)
      context.update(suppliers, kept.id, { partner_org_id: null });
    if (kept && stored.plots_id && kept.plots_id === stored.plots_id)
      context.update(suppliers, kept.id, { plots_id: null, plot_count: 0, plots_on: null });
    return { merged_into: null };
  },
});

/** Of two certificates under one standard, the one that lasts longer stays. */
export function withCertificates(
  onFile: readonly CertificateOnFile[],
  added: readonly CertificateOnFile[],
): CertificateOnFile[] {
  const byEnd = [...onFile, ...added].sort((a, b) => compareKeys(a.valid_until, b.valid_until));
  return [...new Map(byEnd.map((certificate) => [certificate.standard_id, certificate])).values()];
}

export const mergeSuppliers = defineCommand({
  type: 'supplier.merge',
  label: msg('Suppliers merged'),
  summary: 'Makes one supplier of two records. Restoring the one that went undoes it.',
  schema: z.strictObject({ from_id: input.id, into_id: input.id }),
  roles: MANAGER_ROLES,
  module: 'traceability',
  reads: (_, view) => view.all(suppliers),
  decide({ from_id, into_id }, context) {
    if (from_id === into_id) refuseValue('into_id', 'other_record');
    const from = needSupplier(context, from_id, 'from_id');
    const into = needSupplier(context, into_id, 'into_id');
    if (from.id === into.id) return;
    if (into.deleted_at) refuse('archived', { field: 'into_id' });
    if (from.partner_org_id && into.partner_org_id && from.partner_org_id !== into.partner_org_id)
      refuse('suppliers_are_two_partners', { field: 'into_id' });
    const { plots_id, plot_count, plots_on } = into.plots_id ? into : from;
    context.update(suppliers, into.id, {
      country: into.country ?? from.country,
      address: into.address ?? from.address,
      email: into.email ?? from.email,
      partner_org_id: into.partner_org_id ?? from.partner_org_id,
      certificates: withCertificates(from.certificates, into.certificates),
      plots_id,
      plot_count,
      plots_on,
    });
    for (const { id, merged_into, deleted_at } of context.all(suppliers))
      if (id === from.id || merged_into === from.id)
        context.update(suppliers, id, { merged_into: into.id, deleted_at: deleted_at ?? context.now });
  },
});

export const correctSupplier = defineCommand({
  type: 'lot.correct_supplier',
  label: msg('Supplier corrected'),
  summary:
    'Moves an intake to the supplier that it really came from. Its plots and certificate stay as declared.',
  schema: z.strictObject({ lot_id: input.id, supplier_id: input.id, reason: input.note }),
  roles: LOT_ROLES,
  module: 'traceability',
  reads: ({ lot_id }, view) => [view.get(lots, lot_id), view.all(suppliers)],
  decide({ lot_id, supplier_id }, context) {
    const lot = context.need(lots, lot_id, 'lot_id');
    if (lot.made_by !== 'intake') refuse('not_an_intake', { code: lot.code });
    context.workAt(lot.facility_id, lot_id);
    const { id, name } = needSupplier(context, supplier_id);
    context.update(lots, lot_id, { supplier_id: id, supplier: name });
    for (const wrong of context.all(suppliers))
      if (wrong.plots_id === lot_id && wrong.id !== id)
        context.update(suppliers, wrong.id, { plots_id: null, plot_count: 0, plots_on: null });
  },
});
