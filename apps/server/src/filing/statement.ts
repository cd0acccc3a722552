import type { DeclaredGoods } from '@trace/domain/due-diligence/records';
import { sum, toGrams, toKg } from '@trace/domain/values/quantity';
import { dealOut, EU_LIMITS, writeGeolocation, type Feature } from '@trace/formats/eudr/geolocation';
import type { Provenance } from '../eudr/provenance.ts';
import { holderOf, locate } from '../eudr/readiness.ts';

/** One commodity line of a statement: its plots, and the part of the lot that they stand for. */
export interface StatementLine {
  features: Feature[];
  share: number;
}

/** The lines of each statement that a lot needs. */
export function partsOf(provenance: Provenance): StatementLine[][] {
  const reader = holderOf(provenance);
  // A purchase that names no plot came from all of its producer's, in equal parts for all that is known.
  const plotsOf = Map.groupBy(
    provenance.plots.flatMap(({ lots }) => lots),
    (first) => first,
  );
  const shares = new Map(
    provenance.plots.map((plot) => [
      locate(plot, reader),
      sum(plot.lots, (first) => first.shares.region / (plotsOf.get(first)?.length ?? 1)),
    ]),
  );
  // The EU's size limit may apply to the files as they are sent, which base64 makes a third larger.
  const limits = { ...EU_LIMITS, bytes: (EU_LIMITS.bytes * 3) / 4 };
  return dealOut([...shares.keys()], limits).map((lines) =>
    lines.map((features) => ({
      features,
      share: sum(new Set(features.map(({ plot }) => plot)), (plot) => shares.get(plot) ?? 0),
    })),
  );
}

/** A mass in parts that add up to it exactly. Each has at least a gram, since the system takes no zero. */
export function dealMass(kg: number, shares: readonly number[]): number[] {
  const whole = sum(shares, Number);
  const grams = shares.map((share) => Math.max(1, Math.floor((toGrams(kg) * share) / whole)));
  const largest = grams.indexOf(Math.max(...grams));
  return grams.map((each, index) => toKg(index === largest ? each + toGrams(kg) - sum(grams, Number) : each));
}

/** The statement as the service takes it. The order of the fields is its schema's. */
export function statementOf(
  internalReferenceNumber: string,
  goods: DeclaredGoods,
  lines: readonly StatementLine[],
): object {
  const isDomestic = goods.activity === 'DOMESTIC';
  const masses = dealMass(
    goods.net_mass_kg,
    lines.map(({ share }) => share),
  );
  return {
    internalReferenceNumber,
    activityType: goods.activity,
    countryOfActivity: goods.country,
    ...(!isDomestic && { borderCrossCountry: goods.country }),
    commodities: lines.map(({ features }, index) => ({
      position: index + 1,
      descriptors: {
        descriptionOfGoods: goods.description,
        // For domestic goods the system asks how far the quantity is an estimate. Ours is weighed, so the
        // answer is 0.
        goodsMeasure: { ...(isDomestic && { percentageEstimationOrDeviation: 0 }), netWeight: masses[index] },
      },
      hsHeading: goods.hs_heading,
      producers: Array.from(
        Map.groupBy(features, ({ plot }) => plot.country),
        ([country, some], place) => ({
          position: place + 1,
          country,
          geometryGeojson: Buffer.from(writeGeolocation(some.map(({ json }) => json))).toString('base64'),
        }),
      ),
    })),
    // Whoever has the two numbers could otherwise read where each farmer lives and works.
    geoLocationConfidential: true,
  };
}
