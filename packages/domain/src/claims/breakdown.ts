import type { Claimed } from '../ledger/claimed.ts';
import type { Denial, Purchase } from '../ledger/records.ts';
import { ANY_STANDARD, denialUnder } from './assess.ts';

/** Why a part of a lot has the claim, or lacks it. Of goods from another business, only that they came so is known. */
export type Ground = 'claimed' | 'over_estimate' | 'supplier' | 'undisclosed' | Denial;

/** A lot with nothing of the organization's behind it, and its share of the lot in question. */
export interface Ingredient extends Claimed {
  lot_id: string;
  share: number;
  /** Absent for goods from another business. `denials` is null for a reader who may not know a producer's standing. */
  purchase?: Pick<Purchase, 'full_claim'> & { denials: Purchase['denials'] | null };
}

export interface Part {
  ground: Ground;
  share: number;
  lots: { lot_id: string; share: number }[];
}

/** A lot's parts by why each has a standard's claim or lacks it, the claimed part first. Their shares add up to 1. */
export function breakDown(ingredients: readonly Ingredient[], family: string): Part[] {
  const shareIn = ({ certified_share, claims }: Claimed): number =>
    family === ANY_STANDARD ? certified_share : (claims[family] ?? 0);
  function groundOf({ purchase }: Ingredient): Ground {
    if (!purchase) return 'supplier';
    if (!purchase.denials) return 'undisclosed';
    return purchase.full_claim && shareIn(purchase.full_claim) > 0
      ? 'over_estimate'
      : denialUnder(purchase.denials, family);
  }

  const parts = new Map<Ground, Part>();
  function count(ground: Ground, { lot_id, share }: Ingredient, portion: number): void {
    if (portion <= 0) return;
    const part = parts.get(ground) ?? { ground, share: 0, lots: [] };
    part.share += share * portion;
    part.lots.push({ lot_id, share: share * portion });
    parts.set(ground, part);
  }
  for (const ingredient of ingredients) {
    count('claimed', ingredient, shareIn(ingredient));
    count(groundOf(ingredient), ingredient, 1 - shareIn(ingredient));
  }
  return [...parts.values()].sort(
    (a, b) => Number(b.ground === 'claimed') - Number(a.ground === 'claimed') || b.share - a.share,
  );
}
