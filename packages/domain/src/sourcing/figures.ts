import type { Choices } from '../base/seasons/periods.ts';
import type { DocumentKind } from '../documents/records.ts';
import type { BlockerKind } from '../eudr/reports.ts';
import { isWhole } from '../standings/verification.ts';
import { sum, toGrams, toKg } from '../values/quantity.ts';
import { msg } from '../values/text.ts';

/** What is measured of bought goods, each as a share of their mass. */
export const ASSURANCE_LABELS = {
  traced: msg('Traced to a country'),
  mapped: msg('Mapped'),
  clear: msg('Clear of forest loss'),
  certified: msg('Certified'),
  verified: msg('From verified sites'),
};
export type Assurance = keyof typeof ASSURANCE_LABELS;
export const ASSURANCES = Object.keys(ASSURANCE_LABELS) as Assurance[];

/** Some mass, and how much of it meets each assurance. */
export type AssuredMass = { kg: number; relevant_kg: number } & Record<Assurance, number>;

export type SourcingFigures = {
  kg: number;
  /** What the shares are of: all but goods such as sugar, which the regulation leaves out. */
  relevant_kg: number;
} & Record<`${Assurance}_share`, number>;

/** Where nothing is relevant, as for a supplier of sugar, the shares are of all that was bought. */
export function figuresOf(portions: readonly AssuredMass[]): SourcingFigures {
  const relevant_kg = sum(portions, (portion) => portion.relevant_kg);
  const weightOf = (portion: AssuredMass): number => (relevant_kg > 0 ? portion.relevant_kg : portion.kg);
  const whole = sum(portions, weightOf);
  const shares = ASSURANCES.map((assurance) => {
    const share = whole && sum(portions, (portion) => weightOf(portion) * portion[assurance]) / whole;
    return [`${assurance}_share`, isWhole(share) ? 1 : share];
  });
  return {
    kg: toKg(toGrams(sum(portions, ({ kg }) => kg))),
    relevant_kg: toKg(toGrams(relevant_kg)),
    ...(Object.fromEntries(shares) as Record<`${Assurance}_share`, number>),
  };
}

export interface SupplierFigures extends SourcingFigures {
  id: string;
  org_id?: string;
  name: string;
  country: string | null;
  deliveries: number;
}

export interface DeliveryFigures extends SourcingFigures {
  /** The buyer's lot. */
  id: string;
  code: string;
  date: string;
  commodity: string;
  supplier_id: string;
  supplier: string;
  blockers: { kind: BlockerKind; kg: number }[];
  /** Its figures are missing or out of date, and are being worked out. */
  is_pending: boolean;
}

export interface Expiry {
  id: string;
  supplier_id: string;
  supplier: string;
  kind: DocumentKind;
  title: string | null;
  valid_until: string;
}

export interface SourcingDashboard {
  choices: Pick<Choices, 'seasons'> & { countries: string[] };
  total: SourcingFigures;
  suppliers: SupplierFigures[];
  /** A null country stands for goods of unknown origin. */
  origins: (SourcingFigures & { country: string | null })[];
  seasons: (SourcingFigures & { key: string; name: string })[];
  blocked: { kind: BlockerKind; supplier_id: string; supplier: string; kg: number; deliveries: number }[];
  expiring: Expiry[];
  /** Regions of origin to half a degree, suppliers at the middle of their country, and the buyer's own sites. */
  places: {
    kind: 'origin' | 'supplier' | 'own';
    name: string;
    position: [number, number];
    kg: number;
    country?: string;
  }[];
  /** How many deliveries are still being worked out. Until then, they count as they last were, or as untraced. */
  pending: number;
}
