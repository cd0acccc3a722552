import { z } from 'zod';

export const originSchema = z.object({
  share: z.number(),
  country: z.string().nullable().describe('Null for goods of unknown origin.'),
  region: z.string().nullable(),
  producer_id: z.guid().optional(),
  producer_name: z.string().optional(),
});
export type Origin = z.output<typeof originSchema>;

export const UNKNOWN_ORIGIN = { country: null, region: null };

/** One entry per producer, or per region where the producer is not named, largest first. */
export function mergeOrigins(origins: Iterable<Origin>): Origin[] {
  const merged = new Map<string, Origin>();
  for (const origin of origins) {
    const key = origin.producer_id ?? JSON.stringify([origin.country, origin.region]);
    const entry = merged.get(key);
    if (entry) entry.share += origin.share;
    else merged.set(key, { ...origin });
  }
  return [...merged.values()].sort((a, b) => b.share - a.share);
}

export const byRegion = (origins: readonly Origin[]): Origin[] =>
  mergeOrigins(origins.map(({ share, country, region }) => ({ share, country, region })));
