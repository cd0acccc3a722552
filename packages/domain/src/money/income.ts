import type { Choices } from '../base/seasons/periods.ts';

/** The figures of a group of producers, for one commodity in one currency. They are averages, so not exact decimals. */
export interface IncomeRow {
  /** `all`, or what the producers are split by. */
  split: 'all' | 'region' | 'gender' | 'project';
  /** A region, a gender, or `in` and `out` for a project. */
  group: string | null;
  currency: string;
  households: number;
  kg: number;
  price_per_kg: number;
  reference_per_kg: number | null;
  /** Purchases and premiums. */
  income_per_household: number;
  kg_per_ha: number | null;
  days_to_payment: number | null;
}

export interface IncomeDashboard extends Choices {
  commodity_id: string | null;
  rows: IncomeRow[];
}
