import { z } from 'zod';
import type { Context } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { inputsOf } from '../engine/record-type.ts';
import { refuse } from '../engine/refusals.ts';
import { areaHa } from '../farms/plots/area.ts';
import { looseGeometry, tidyGeometry } from '../farms/plots/tidy.ts';
import { geometryProblem, suppliedAreaProblem } from '../farms/plots/validity.ts';
import { NO_CLAIM, type Claimed } from '../ledger/claimed.ts';
import { standards } from '../standards/records.ts';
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

export const statementNumbersInput = inputsOf(statements).omit({ lot_id: true });

export function declarePlots(context: Context, lot_id: string, plots: SupplierPlotsInput): void {
  plots.forEach((plot, index) => {
    const { geometry } = tidyGeometry(plot.geometry);
    const isPoint = geometry.type === 'Point';
    const problem = geometryProblem(geometry) ?? (isPoint ? suppliedAreaProblem(plot.area_ha) : undefined);
    if (problem) refuse(problem.code, { ...problem.details, field: `plots.${index}.geometry` });
    const area_ha = isPoint ? Number(plot.area_ha) : areaHa(geometry);
    context.insert(supplierPlots, { ...plot, lot_id, geometry, area_ha });
  });
}

/** Files the certificate, and gives the claim that it earns the goods. */
export function declareCertificate(
  context: Context,
  lot_id: string,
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
  return { certified_share: 1, claims: { [family_id]: 1 } };
}
