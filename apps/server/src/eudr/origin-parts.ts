import { GAPS } from '@trace/domain/eudr/reports';
import { sum } from '@trace/domain/values/quantity';
import type { Provenance } from './provenance.ts';
import { blockedShareOf, disclosedPlots, findBlocks } from './readiness.ts';

/** What one first lot gave to a lot from one country. All shares are of the lot's relevant ingredient. */
export interface OriginPart {
  country: string | null;
  share: number;
  mapped: number;
  clear: number;
}

/**
 * Splits a lot by first lot and country. An intake whose plots lie in several countries is divided among them
 * by the plots' area.
 */
export function originPartsOf(provenance: Provenance): OriginPart[] {
  const blocks = findBlocks(provenance);
  const declaredBy = Map.groupBy(
    disclosedPlots(provenance).filter(({ isDeclared }) => isDeclared),
    ({ lots }) => lots[0],
  );
  return provenance.firstLots.flatMap((first) => {
    const share = first.shares.region;
    const unmapped = Math.min(
      share,
      sum(GAPS, (kind) => blocks.get(kind)?.shares.get(first) ?? 0),
    );
    const whole = { share, mapped: share - unmapped, clear: share - blockedShareOf(blocks, first) };
    const country = first.origin?.country ?? first.declared?.country ?? null;
    const plots = country ? undefined : declaredBy.get(first);
    if (!plots) return { country, ...whole };
    const all_ha = sum(plots, ({ area_ha }) => area_ha);
    return plots.map((plot) => {
      const part = plot.area_ha / all_ha;
      return {
        country: plot.country,
        share: whole.share * part,
        mapped: whole.mapped * part,
        clear: whole.clear * part,
      };
    });
  });
}

/** One entry for each country, the largest first. */
export const byCountry = (parts: readonly OriginPart[]): OriginPart[] =>
  Array.from(
    Map.groupBy(parts, ({ country }) => country),
    ([country, some]) => ({
      country,
      share: sum(some, ({ share }) => share),
      mapped: sum(some, ({ mapped }) => mapped),
      clear: sum(some, ({ clear }) => clear),
    }),
  ).sort((a, b) => b.share - a.share);
