import { z } from 'zod';

export const originSchema = z.object({
  share: z.number(),
  country: z.string().nullable().describe('Null for goods of unknown origin.'),
  region: z.string().nullable(),
  producer_id: z.guid().optional(),
  producer_name: z.string().optional(),
  supplier_declared: z
    .literal(true)
    .optional()
    .describe("Known from an outside supplier's plot file. The country is null if its plots lie in several."),
  supplier_certified: z.literal(true).optional().describe("Its claim rests on that supplier's certificate."),
});
export type Origin = z.output<typeof originSchema>;

export type Place = Pick<Origin, 'country' | 'region' | 'supplier_declared' | 'supplier_certified'>;

export const UNKNOWN_ORIGIN: Place = { country: null, region: null };

/** What is known of goods from outside the platform. Plots say more than the country of an EPCIS document. */
export const intakeOrigin = (
  hasPlots: boolean,
  country: string | null,
  hasCertificate: boolean,
  documented?: string | null,
): Place => ({
  country: hasPlots ? country : (documented ?? country),
  region: null,
  ...((hasPlots || documented) && { supplier_declared: true }),
  ...(hasCertificate && { supplier_certified: true }),
});

/** One entry per producer, or per region where the producer is not named, largest first. */
export function mergeOrigins(origins: Iterable<Origin>): Origin[] {
  const merged = new Map<string, Origin>();
  for (const origin of origins) {
    const key =
      origin.producer_id ??
      JSON.stringify([origin.country, origin.region, origin.supplier_declared, origin.supplier_certified]);
    const entry = merged.get(key);
    if (entry) entry.share += origin.share;
    else merged.set(key, { ...origin });
  }
  return [...merged.values()].sort((a, b) => b.share - a.share);
}

export const byRegion = (origins: readonly Origin[]): Origin[] =>
  mergeOrigins(
    origins.map(({ share, country, region, supplier_declared }) => ({
      share,
      country,
      region,
      supplier_declared,
    })),
  );
