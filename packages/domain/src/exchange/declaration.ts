import { z } from 'zod';
import type { Context } from '../engine/command.ts';
import { storeVerdict } from '../engine/follower.ts';
import { input } from '../engine/input.ts';
import { inputsOf } from '../engine/record-type.ts';
import { refuse } from '../engine/refusals.ts';
import { areaHa } from '../farms/plots/area.ts';
import { looseGeometry, tidyGeometry } from '../farms/plots/tidy.ts';
import { geometryProblem, suppliedAreaProblem } from '../farms/plots/validity.ts';
import { NO_CLAIM, type Claimed } from '../ledger/claimed.ts';
import { standards } from '../standards/records.ts';
import { withCertificates } from '../suppliers/commands.ts';
import { suppliers, type Supplier } from '../suppliers/records.ts';
import { photoKeySchema } from '../values/photo-key.ts';
import { statements, supplierCertificates, supplierPlots } from './records.ts';

export const MAX_SUPPLIER_PLOTS = 20_000;

export const supplierPlotsInput = z
  .array(
    z.strictObject({
      ref: input.name,
      country: input.country,
      producer_name: input.name.nullish(),
      geometry: looseGeometry,
      area_ha: z.number().positive().nullish().describe('For a point.'),
    }),
  )
  .min(1)
  .max(MAX_SUPPLIER_PLOTS);
export type SupplierPlotsInput = z.output<typeof supplierPlotsInput>;

export const supplierCertificateInput = z.strictObject({
  standard_id: input.id,
  number: input.code,
  body: input.name,
  valid_from: input.day,
  valid_until: input.day,
  photo_key: photoKeySchema.nullish(),
});

export const statementNumbersInput = inputsOf(statements).omit({ lot_id: true, is_suppliers: true });

export function declarePlots(
  context: Context,
  behind: { lot_id: string } | { file_id: string },
  plots: SupplierPlotsInput,
): void {
  plots.forEach((plot, index) => {
    const { geometry } = tidyGeometry(plot.geometry);
    const isPoint = geometry.type === 'Point';
    const problem = geometryProblem(geometry) ?? (isPoint ? suppliedAreaProblem(plot.area_ha) : undefined);
    if (problem) refuse(problem.code, { ...problem.details, field: `plots.${index}.geometry` });
    const area_ha = isPoint ? Number(plot.area_ha) : areaHa(geometry);
    context.insert(supplierPlots, { ...plot, ...behind, geometry, area_ha });
  });
}

/** Files the certificate, and gives the claim that it earns the goods. */
export function declareCertificate(
  context: Context,
  lot_id: string,
  supplier: Supplier,
  certificate: z.output<typeof supplierCertificateInput> | null | undefined,
): Claimed {
  if (!certificate) return NO_CLAIM;
  const { standard_id, valid_from, valid_until } = certificate;
  const { family_id } =
    context
      .all(standards)
      .filter(({ inspects }) => inspects === 'producers')
      .find(({ id, family_id, state }) => state !== 'draft' && [id, family_id].includes(standard_id)) ??
    refuse('not_found', { field: 'certificate.standard_id', id: standard_id });
  if (context.today < valid_from) refuse('certificate_not_valid', { field: 'certificate.valid_from' });
  if (context.today > valid_until) refuse('certificate_not_valid', { field: 'certificate.valid_until' });
  context.insert(supplierCertificates, { ...certificate, lot_id, standard_id: family_id });
  const { number, body } = certificate;
  const held = withCertificates(supplier.certificates, [
    { standard_id: family_id, number, body, valid_from, valid_until },
  ]);
  storeVerdict(context, suppliers, supplier, { certificates: held });
  return { certified_share: 1, claims: { [family_id]: 1 } };
}
