import type { Conversion } from '../standards/credit-rules.ts';

/** Credits are kept in a commodity or, for a co-product that the organization has no commodity for, in an HS code. */
export interface CreditForm {
  id: string;
  hs_code: string | null;
}

/** What one kilogram of credit gives of the goods, and of other forms on the way. */
export interface Route {
  ratio: number;
  coProducts: { code: string; ratio: number }[];
}

const AS_IT_IS: Route = { ratio: 1, coProducts: [] };

const codesIn = (conversions: readonly Conversion[]): string[] =>
  conversions.flatMap(({ from_code, to_code, co_code }) => [
    from_code,
    to_code,
    ...(co_code ? [co_code] : []),
  ]);

const listedCodeOf = ({ hs_code }: CreditForm, conversions: readonly Conversion[]): string | undefined =>
  codesIn(conversions)
    .filter((code) => hs_code?.startsWith(code))
    .sort((a, b) => b.length - a.length)[0];

/** The forms that a form can become, each by the way that gives most of it. */
export function routesFrom(start: string, conversions: readonly Conversion[]): Map<string, Route> {
  const routes = new Map([[start, AS_IT_IS]]);
  const waiting = [start];
  for (const code of waiting) {
    const { ratio: reached, coProducts } = routes.get(code) as Route;
    for (const step of conversions.filter(({ from_code }) => from_code === code)) {
      const outputs = [
        { code: step.to_code, ratio: reached * step.ratio },
        ...(step.co_code ? [{ code: step.co_code, ratio: reached * (step.co_ratio ?? 0) }] : []),
      ];
      for (const output of outputs) {
        if (output.ratio <= (routes.get(output.code)?.ratio ?? 0)) continue;
        const others = outputs.filter((other) => other !== output);
        routes.set(output.code, { ratio: output.ratio, coProducts: [...coProducts, ...others] });
        waiting.push(output.code);
      }
    }
  }
  return routes;
}

/**
 * How credits in one form cover goods in another. Between forms that the standard lists, only its ratios count, and only
 * forwards. Any other goods are covered by what they were made from, at the yield that was measured.
 */
export function routeOf(
  credit: CreditForm,
  goods: CreditForm,
  conversions: readonly Conversion[],
  measuredYield: number | undefined,
): Route | undefined {
  if (credit.id === goods.id) return AS_IT_IS;
  const [from, to] = [listedCodeOf(credit, conversions), listedCodeOf(goods, conversions)];
  if (from && to) return routesFrom(from, conversions).get(to);
  return measuredYield ? { ratio: measuredYield, coProducts: [] } : undefined;
}
