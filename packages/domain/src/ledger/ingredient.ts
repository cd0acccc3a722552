import { commodities, type Commodity } from '../base/organizations/records.ts';
import type { View } from '../engine/command.ts';
import { CROP_LABELS, CROPS, type Crop } from '../engine/regulation.ts';
import type { Translator } from '../locales/catalogues.ts';
import { sum } from '../values/quantity.ts';
import { blendClaims, heldClaimOf, type Claimed, type Credited } from './claimed.ts';
import type { Lot } from './records.ts';

/** `mixed` holds several of the regulation's crops, and none of them can be left out. */
export const INGREDIENTS = [...CROPS, 'exempt', 'mixed'] as const;
export type IngredientKind = (typeof INGREDIENTS)[number] | null;

/**
 * What of some goods their claims, origins and readiness are about: the cocoa in chocolate, and not its sugar.
 * The kind is null while the goods have no HS code.
 */
export interface Relevant {
  ingredient: IngredientKind;
  /** Its part of the goods' mass. */
  ingredient_share: number;
}

type Coded = Pick<Commodity, 'eudr_scope' | 'is_composite'>;

/** A purchase or an intake is what its commodity says. Any other lot is what went into it, whatever it is called. */
export function relevantIn(
  lot: Pick<Lot, 'made_by' | 'ingredient' | 'ingredient_share'>,
  commodity: Pick<Commodity, 'eudr_scope'> | undefined,
): Relevant {
  const isFirst = lot.made_by === 'purchase' || lot.made_by === 'intake';
  return {
    ingredient: isFirst ? (commodity?.eudr_scope ?? null) : lot.ingredient,
    ingredient_share: lot.ingredient_share,
  };
}

export const isCovered = (kind: IngredientKind): kind is Crop | 'mixed' => kind !== null && kind !== 'exempt';

export type BlendPart = Omit<Credited, 'held_claim'> & Relevant & { lot_id: string; mass_g: number };

/** `counted_shares` says how much counts of each part that does not count whole. */
export type Blend = Claimed &
  Relevant & { physical_claim: Claimed | null; counted_shares: Record<string, number> };

function partsThatCount(parts: readonly BlendPart[], product: Coded): readonly BlendPart[] {
  // Among goods that the regulation does not cover, such as cashew, nothing is an additive.
  const hasCrop = isCovered(product.eudr_scope) || parts.some(({ ingredient }) => isCovered(ingredient));
  const isAdditive = ({ ingredient }: BlendPart): boolean =>
    ingredient === 'exempt'
      ? hasCrop
      : product.is_composite && ![null, 'mixed', product.eudr_scope].includes(ingredient);
  const counted = parts.filter((part) => !isAdditive(part));
  // If no part holds the crop that the goods are named for, all of the parts count.
  return counted.length > 0 ? counted : parts;
}

function kindOfBlend(counted: readonly BlendPart[], { eudr_scope }: Coded): IngredientKind {
  const kinds = [eudr_scope, ...counted.map(({ ingredient }) => ingredient)];
  const [crop, another] = new Set(kinds.filter(isCovered));
  if (crop) return another ? 'mixed' : crop;
  return kinds.includes(null) ? null : 'exempt';
}

/** The claims of goods that are made of these parts. They are shares of the relevant ingredient. */
export function blend(parts: readonly BlendPart[], product: Coded): Blend {
  const counted = partsThatCount(parts, product);
  const kept = new Set(counted);
  const shareOf = (part: BlendPart): number => (kept.has(part) ? part.ingredient_share : 0);
  const partial = parts.filter((part) => shareOf(part) < 1);
  const weighed =
    partial.length > 0 ? counted.map((part) => ({ ...part, mass_g: part.mass_g * shareOf(part) })) : parts;
  const massOfAll = (some: readonly BlendPart[]): number => sum(some, ({ mass_g }) => mass_g);
  return {
    ...blendClaims(weighed),
    physical_claim: weighed.some(({ physical_claim }) => physical_claim)
      ? blendClaims(weighed.map((part) => ({ ...(part.physical_claim ?? part), mass_g: part.mass_g })))
      : null,
    ingredient: kindOfBlend(counted, product),
    ingredient_share: partial.length > 0 ? massOfAll(weighed) / massOfAll(parts) : 1,
    counted_shares: Object.fromEntries(
      parts.length > 1 ? partial.map((part) => [part.lot_id, shareOf(part)]) : [],
    ),
  };
}

/** Some of a lot, as it goes into another. */
export function partOf(view: View, lot: Lot, mass_g: number): BlendPart {
  return {
    lot_id: lot.id,
    mass_g,
    ...heldClaimOf(lot),
    physical_claim: lot.physical_claim,
    ...relevantIn(lot, view.get(commodities, lot.commodity_id)),
  };
}

export function sayIngredient(kind: IngredientKind, t: Translator): string | undefined {
  if (kind === 'mixed') return t('Several crops');
  return isCovered(kind) ? t(CROP_LABELS[kind]) : undefined;
}
