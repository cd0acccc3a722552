import { creditRulesOf, type CreditRules } from '../standards/credit-rules.ts';
import type { Standard } from '../standards/records.ts';
import { monthsAfter } from '../values/calendar.ts';
import { compareKeys } from '../values/order.ts';
import { sum } from '../values/quantity.ts';
import { routeOf, type CreditForm, type Route } from './conversion.ts';
import { earns, type Amounts, type CreditEntry, type Pool } from './records.ts';

export type Movement = Pick<
  CreditEntry,
  | 'id'
  | 'kind'
  | 'position'
  | 'date'
  | 'facility_id'
  | 'to_facility'
  | 'commodity_id'
  | 'amounts'
  | 'versions'
  | 'yields'
  | 'countries'
  | 'certified_countries'
>;

export interface CreditTerms {
  forms: readonly CreditForm[];
  standards: readonly Pick<Standard, 'id' | 'credit_rules' | 'scheme'>[];
}

export type PostingCause = 'earned' | 'converted' | 'moved' | 'sold' | 'lost';

/** A change of one pool. `under` are the standards that the goods left with. */
export type Poster = (
  pool: Pool,
  cause: PostingCause,
  grams: number,
  date: string,
  under?: readonly string[],
) => void;

/** Less than this is left over from dividing, and is no credit. */
const DUST_G = 1e-6;

/**
 * Whether credits cover a sale. Blends round litres to grams, so the last goods of a stock may ask for up to
 * a gram more than it earned.
 */
export const isEnough = (wanted_g: number, covered_g: number): boolean =>
  wanted_g - covered_g <= Math.min(1, wanted_g * 1e-4);

/**
 * Shares do not say how far the volumes of two standards overlap, so they are taken to overlap as far as they can.
 * 60 kg under one and 50 kg under another are 50 kg under both and 10 kg under the first.
 */
export function layersOf(amounts: Amounts): { families: string[]; grams: number }[] {
  const steps = [...new Set(Object.values(amounts))].filter((grams) => grams > 0).sort((a, b) => a - b);
  return steps.map((step, index) => ({
    families: Object.keys(amounts)
      .filter((family) => (amounts[family] as number) >= step)
      .sort(),
    grams: step - (steps[index - 1] ?? 0),
  }));
}

/** The last day on which a credit of this date may be used. */
export const lastDayOf = (date: string, { credit_months }: CreditRules): string | undefined =>
  credit_months ? monthsAfter(date, credit_months) : undefined;

const keyOf = ({ facility_id, form, country, families }: Omit<Pool, 'parcels'>): string =>
  [facility_id, form.id, country, ...families].join();

/** The credit accounts of an organization's sites, as its entries leave them. No pool ever goes below zero. */
export class CreditAccounts {
  readonly #pools = new Map<string, Pool>();
  readonly #routes = new Map<string, Route | undefined>();
  readonly #lastDays = new Map<string, string | undefined>();
  readonly #terms: CreditTerms;
  readonly #post: Poster | undefined;

  constructor(terms: CreditTerms, { from = [], post }: { from?: readonly Pool[]; post?: Poster }) {
    for (const pool of from)
      this.#pools.set(keyOf(pool), { ...pool, parcels: pool.parcels.map((parcel) => ({ ...parcel })) });
    // A co-product goes to the first commodity of its code, which must be the same one on every device.
    const forms = [...terms.forms].sort((a, b) => compareKeys(a.id, b.id));
    // Pools are stored with their form, and must not go out of date when a commodity is renamed.
    this.#terms = { ...terms, forms: forms.map(({ id, hs_code }) => ({ id, hs_code })) };
    this.#post = post;
  }

  get pools(): Pool[] {
    return [...this.#pools.values()];
  }

  /** Books the next entry, and gives the credits that it got. */
  book(entry: Movement): Amounts {
    const covered: Amounts = {};
    const count = (families: readonly string[], grams: number): void =>
      families.forEach((family) => (covered[family] = (covered[family] ?? 0) + grams));
    for (const { families, grams } of layersOf(entry.amounts)) {
      if (earns(entry)) {
        this.#earn(entry, families, grams);
        continue;
      }
      const jointly = this.#draw(entry, families, grams);
      count(families, jointly);
      // A blend of one standard's goods with another's looks like goods under both. So what joint credits did
      // not cover is drawn under each standard by itself.
      if (families.length > 1)
        for (const family of families) count([family], this.#draw(entry, [family], grams - jointly));
    }
    return covered;
  }

  #formOf(id: string): CreditForm {
    return this.#terms.forms.find((form) => form.id === id) ?? { id, hs_code: null };
  }

  #add(like: Omit<Pool, 'parcels'>, date: string, grams: number): Pool {
    const key = keyOf(like);
    const pool = this.#pools.get(key) ?? { ...like, parcels: [] };
    this.#pools.set(key, pool);
    const last = pool.parcels.at(-1);
    if (last?.date === date) last.grams += grams;
    else if (grams > DUST_G) pool.parcels.push({ date, grams });
    return pool;
  }

  #earn(
    { facility_id, commodity_id, certified_countries, date }: Movement,
    families: string[],
    grams: number,
  ): void {
    const known = Object.entries(certified_countries ?? {});
    for (const [country, share] of [...known, ['', 1 - sum(known, ([, part]) => part)] as const]) {
      if (grams * share <= DUST_G) continue;
      const pool = this.#add(
        { facility_id, form: this.#formOf(commodity_id), families, country },
        date,
        grams * share,
      );
      this.#post?.(pool, 'earned', grams * share, date);
    }
  }

  /**
   * How a pool's credits convert into an entry's goods. Under several standards, the route that gives least
   * counts.
   */
  #routeFor(pool: Pool, entry: Movement, families: readonly string[]): Route | undefined {
    const routes = families.map((family) => {
      const measured = entry.yields[pool.form.id];
      const key = [entry.versions[family], pool.form.id, entry.commodity_id, measured].join();
      if (!this.#routes.has(key)) {
        const { conversions } = this.#rulesFor(entry, family);
        this.#routes.set(key, routeOf(pool.form, this.#formOf(entry.commodity_id), conversions, measured));
      }
      return this.#routes.get(key);
    });
    return routes.sort((a, b) => (a?.ratio ?? 0) - (b?.ratio ?? 0)).includes(undefined)
      ? undefined
      : routes[0];
  }

  #rulesFor({ versions }: Movement, family: string): CreditRules {
    const standard = this.#terms.standards.find(({ id }) => id === versions[family]);
    return creditRulesOf(standard ?? { credit_rules: null, scheme: null });
  }

  #hasExpired(earnedOn: string, day: string, rules: CreditRules): boolean {
    const key = `${earnedOn} ${rules.credit_months}`;
    if (!this.#lastDays.has(key)) this.#lastDays.set(key, lastDayOf(earnedOn, rules));
    return day > (this.#lastDays.get(key) ?? day);
  }

  /** Gives how many grams of the goods were covered. */
  #draw(entry: Movement, families: string[], wanted_g: number): number {
    const rules = families.map((family) => this.#rulesFor(entry, family));
    const offers = this.pools
      .filter(
        (pool) =>
          pool.facility_id === entry.facility_id && families.every((each) => pool.families.includes(each)),
      )
      .flatMap((pool) => {
        const route = this.#routeFor(pool, entry, families);
        return route ? [{ pool, route }] : [];
      })
      // Credits that can serve more standards or more forms are kept for last.
      .sort((a, b) => a.pool.families.length - b.pool.families.length || b.route.ratio - a.route.ratio);
    // Only a sale must match countries. Goods that are moved or lost claim nothing, and take their credits
    // along whatever their country.
    const isMatched = entry.kind === 'sale' && rules.some(({ matches_origin }) => matches_origin);
    const parts: [string | undefined, number][] = isMatched
      ? Object.entries(entry.countries ?? {})
      : [[undefined, 1]];
    return sum(parts, ([country, share]) => {
      let lacking_g = wanted_g * share;
      for (const { pool, route } of offers) {
        if (country !== undefined && pool.country !== country) continue;
        for (const parcel of pool.parcels) {
          if (lacking_g <= DUST_G) break;
          if (rules.some((each) => this.#hasExpired(parcel.date, entry.date, each))) continue;
          const taken_g = Math.min(parcel.grams, lacking_g / route.ratio);
          parcel.grams -= taken_g;
          lacking_g -= taken_g * route.ratio;
          this.#spend(entry, families, pool, route, { date: parcel.date, grams: taken_g });
        }
        pool.parcels = pool.parcels.filter(({ grams }) => grams > DUST_G);
      }
      return wanted_g * share - Math.max(0, lacking_g);
    });
  }

  /** Converts what was taken from a pool, which keeps its age and its country, and sends it off with the goods. */
  #spend(
    entry: Movement,
    under: string[],
    from: Pool,
    route: Route,
    { date, grams }: Pool['parcels'][number],
  ): void {
    const [form, given_g] = [this.#formOf(entry.commodity_id), grams * route.ratio];
    const converted = { ...from, form };
    if (form.id !== from.form.id) {
      this.#post?.(from, 'converted', -grams, entry.date);
      this.#post?.(converted, 'converted', given_g, entry.date);
    }
    for (const { code, ratio } of route.coProducts) {
      const side = this.#terms.forms.find(({ hs_code }) => hs_code?.startsWith(code)) ?? {
        id: code,
        hs_code: code,
      };
      const pool = this.#add({ ...from, form: side }, date, grams * ratio);
      this.#post?.(pool, 'converted', grams * ratio, entry.date);
    }
    if (!entry.to_facility)
      return this.#post?.(converted, entry.kind === 'sale' ? 'sold' : 'lost', -given_g, entry.date, under);
    const arrived = this.#add({ ...converted, facility_id: entry.to_facility }, date, given_g);
    this.#post?.(converted, 'moved', -given_g, entry.date);
    this.#post?.(arrived, 'moved', given_g, entry.date);
  }
}

export const inOrder = <Entry extends Movement & { deleted_at: string | null }>(
  entries: readonly Entry[],
): Entry[] => entries.filter(({ deleted_at }) => !deleted_at).sort((a, b) => a.position - b.position);

/** The one place where credits are given to sales. Gives what each entry got, and what is then left. */
export function balance(
  entries: readonly Movement[],
  terms: CreditTerms,
  from?: readonly Pool[],
): { covered: Map<string, Amounts>; pools: Pool[] } {
  const accounts = new CreditAccounts(terms, { from });
  return {
    covered: new Map(entries.map((entry) => [entry.id, accounts.book(entry)])),
    pools: accounts.pools,
  };
}
