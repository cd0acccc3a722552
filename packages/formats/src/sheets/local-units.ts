import type { Measured } from '@trace/domain/base/crops/units';
import type { Sized } from '@trace/domain/values/local-unit';
import { fold } from '@trace/domain/values/text';

/** One of the organization's own units. */
export interface OwnUnit extends Sized {
  id: string;
  name: string;
  measures: Measured;
  deleted_at: string | null;
}

/** In the singular, so that "Quintales" is a quintal and "lbs" a libra. */
const wordsOf = (text: string): string =>
  ` ${(fold(text).match(/[\p{L}@]+/gu) ?? []).map((word) => word.replace(/(?<=..)e?s?$/, '')).join(' ')} `;

/**
 * Gives the finder of the units that a header or a cell names, by name or short name. "Quintal" also names the
 * "Quintal oro" and the "Quintal pergamino", and of several only `usualId` is kept.
 */
export function unitFinder(
  all: readonly OwnUnit[],
  measured: Measured,
): (text: string | undefined, usualId?: string | null) => OwnUnit[] {
  const units = all.filter(({ measures, deleted_at }) => measures === measured && !deleted_at);
  const known = new Map<string, OwnUnit[]>();
  function named(text: string): OwnUnit[] {
    const says = (name: string): boolean =>
      wordsOf(name).trim() !== '' && wordsOf(text).includes(wordsOf(name));
    const longest = Math.max(...units.map(({ name }) => (says(name) ? name.length : 0)));
    const byName = units.filter(({ name }) => says(name) && name.length === longest);
    return byName.length > 0
      ? byName
      : units.filter(({ name, symbol }) => says(symbol) || says(name.split(' ')[0] ?? ''));
  }
  return (text, usualId) => {
    if (!text || units.length === 0) return [];
    if (!known.has(text)) known.set(text, named(text));
    const found = known.get(text) ?? [];
    const usual = found.find(({ id }) => id === usualId);
    return usual ? [usual] : found;
  };
}
