import type { Commodity, Facility } from '../base/organizations/records.ts';
import { creditRulesOf } from '../standards/credit-rules.ts';
import type { Standard } from '../standards/records.ts';
import { claimName } from '../standards/schemes.ts';
import { daysAfter } from '../values/calendar.ts';
import { compareNames } from '../values/order.ts';
import { toKg } from '../values/quantity.ts';
import { CreditAccounts, inOrder, lastDayOf, type Poster } from './balance.ts';
import type { CreditEntry, Pool } from './records.ts';
import { lackingIn } from './shortfalls.ts';
import { rulingVersions } from './versions.ts';

export const CREDIT_FIGURES = [
  'opening',
  'earned',
  'converted',
  'moved',
  'sold',
  'sold_under_other',
  'lost',
  'expired',
  'closing',
] as const;
export type CreditFigure = (typeof CREDIT_FIGURES)[number];

/** One form's credits under a standard at a site, in kg. opening + earned + converted + moved - sold - sold_under_other - lost - expired = closing. */
export interface CreditLine extends Record<CreditFigure, number> {
  standard_id: string;
  standard: string;
  facility_id: string;
  site: string;
  /** A commodity's name, or an HS code. */
  form: string;
  /** Only under a standard that matches origins. Empty where it is not known. */
  country: string | null;
  /** When the oldest credits that are left today expire. */
  next_expiry: string | null;
}

/** What sales were stated with and did not get, in kg of the relevant ingredient. */
export interface Shortfall {
  standard_id: string;
  standard: string;
  lot_id: string;
  lot_code: string;
  date: string;
  kg: number;
}

export interface CreditStatement {
  lines: CreditLine[];
  shortfalls: Shortfall[];
}

/** A report has `credits` only where the organization keeps accounts. */
export type WithCredits<Report> = Report & { credits?: CreditStatement };

export interface CreditFacts {
  /** What earlier entries left, where those are not given. */
  from?: readonly Pool[];
  entries: readonly CreditEntry[];
  standards: readonly Standard[];
  commodities: readonly Pick<Commodity, 'id' | 'name' | 'hs_code'>[];
  facilities: readonly Pick<Facility, 'id' | 'name'>[];
}

const OUTGOING: readonly CreditFigure[] = ['sold', 'sold_under_other', 'lost', 'expired'];

/** The accounts over some days, or over all time, for their holder and their auditor alike. */
export function creditStatement(
  { from = [], entries, standards, commodities, facilities }: CreditFacts,
  today: string,
  { starts, ends }: { starts: string; ends: string } = { starts: '', ends: today },
): CreditStatement {
  const ruling = rulingVersions(standards);
  const lines = new Map<string, CreditLine>();
  function lineOf({ facility_id, form, country }: Pool, standard: Standard): CreditLine {
    const origin = creditRulesOf(standard).matches_origin ? country : null;
    const key = [standard.family_id, facility_id, form.id, origin].join();
    const line = lines.get(key) ?? {
      standard_id: standard.family_id,
      standard: claimName(standard),
      facility_id,
      site: facilities.find(({ id }) => id === facility_id)?.name ?? '',
      form: commodities.find(({ id }) => id === form.id)?.name ?? `HS ${form.hs_code}`,
      country: origin,
      ...(Object.fromEntries(CREDIT_FIGURES.map((figure) => [figure, 0])) as Record<CreditFigure, number>),
      next_expiry: null,
    };
    lines.set(key, line);
    return line;
  }
  function count(line: CreditLine, figure: CreditFigure, grams: number, date: string): void {
    if (date > ends) return;
    line.closing += grams;
    if (date < starts) line.opening += grams;
    else line[figure] += OUTGOING.includes(figure) ? -grams : grams;
  }
  const standardsOf = ({ families }: Pool): Standard[] =>
    families.flatMap((family) => ruling.get(family) ?? []);

  const post: Poster = (pool, cause, grams, date, under) => {
    for (const standard of standardsOf(pool)) {
      const isOther = cause === 'sold' && !under?.includes(standard.family_id);
      count(lineOf(pool, standard), isOther ? 'sold_under_other' : cause, grams, date);
    }
  };
  for (const pool of from)
    for (const standard of standardsOf(pool))
      for (const { date, grams } of pool.parcels) count(lineOf(pool, standard), 'opening', grams, date);
  const accounts = new CreditAccounts({ forms: commodities, standards }, { from, post });
  const booked = inOrder(entries);
  for (const entry of booked) accounts.book(entry);
  for (const pool of accounts.pools) {
    for (const standard of standardsOf(pool)) {
      const line = lineOf(pool, standard);
      for (const { date, grams } of pool.parcels) {
        const lastDay = lastDayOf(date, creditRulesOf(standard));
        if (lastDay && lastDay < today) count(line, 'expired', -grams, daysAfter(lastDay, 1));
        else if (lastDay && lastDay <= (line.next_expiry ?? lastDay)) line.next_expiry = lastDay;
      }
    }
  }
  for (const line of lines.values())
    for (const figure of CREDIT_FIGURES) line[figure] = toKg(Math.round(line[figure])) || 0;

  const shortfalls = booked
    .filter(({ date }) => starts <= date && date <= ends)
    .flatMap((sale) =>
      lackingIn(sale).map(([standard_id, grams]) => ({
        standard_id,
        standard: claimName(ruling.get(standard_id) ?? { name: '' }),
        lot_id: sale.lot_id,
        lot_code: sale.lot_code,
        date: sale.date,
        kg: toKg(Math.ceil(grams - 1e-3)),
      })),
    );
  const shown = [...lines.values()].filter((line) => CREDIT_FIGURES.some((figure) => line[figure] !== 0));
  return {
    lines: shown.sort((a, b) => compareNames(a.standard, b.standard) || compareNames(a.site, b.site)),
    shortfalls,
  };
}
