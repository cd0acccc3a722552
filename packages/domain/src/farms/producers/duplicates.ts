import { fold } from '../../values/text.ts';
import type { Plot } from '../plots/records.ts';
import type { Producer } from './records.ts';

export type Person = Pick<Producer, 'id' | 'name'> &
  Partial<Pick<Producer, 'code' | 'village' | 'mobile_money' | 'national_id'>>;

/** Why two records may be one person, the most telling first. */
export const SIGNS = ['national_id', 'plot', 'code', 'name', 'phone'] as const;
export type Sign = (typeof SIGNS)[number];

export interface Twins {
  ids: [string, string];
  signs: Sign[];
}

/** Enough of a number to tell it from another, with or without its country's prefix. */
export const PHONE_DIGITS = 8;

/** A number or a placeholder that more people share, such as an agent's phone, says nothing about any of them. */
const MOST_ALIKE = 5;

/** The same whatever the order of the words, their accents, and doubled letters. */
const wordsOf = (text: string | null | undefined): string =>
  fold(text ?? '')
    .replace(/['’]/g, '')
    .replace(/(\p{L})\1/gu, '$1')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean)
    .sort()
    .join(' ');

export const keysOf = (person: Person): Record<Exclude<Sign, 'plot'>, string> => ({
  national_id: fold(person.national_id ?? '').replace(/[^\p{L}\p{N}]/gu, ''),
  code: fold(person.code ?? ''),
  name: wordsOf(person.name) && `${wordsOf(person.name)}/${wordsOf(person.village)}`,
  phone: (person.mobile_money ?? '').replace(/\D/g, '').slice(-PHONE_DIGITS),
});

/** The pairs that may be one person, the likeliest first. `onSameField` are those who have mapped the same field. */
export function likelyTwins(
  people: readonly Person[],
  onSameField: readonly [string, string][] = [],
): Twins[] {
  const groups = new Map<string, { sign: Sign; ids: string[] }>();
  for (const person of people) {
    for (const [sign, key] of Object.entries(keysOf(person)) as [Sign, string][]) {
      if (key && !groups.get(`${sign} ${key}`)?.ids.push(person.id))
        groups.set(`${sign} ${key}`, { sign, ids: [person.id] });
    }
  }
  const pairs = new Map<string, Twins>();
  for (const { sign, ids } of [
    ...groups.values(),
    ...onSameField.map((ids) => ({ sign: 'plot' as const, ids })),
  ]) {
    if (ids.length > MOST_ALIKE) continue;
    for (const one of ids) {
      for (const other of ids.filter((id) => id > one)) {
        const signs = [sign, ...(pairs.get(one + other)?.signs ?? [])];
        pairs.set(one + other, { ids: [one, other], signs: SIGNS.filter((each) => signs.includes(each)) });
      }
    }
  }
  const rank = ({ signs }: Twins): number => SIGNS.indexOf(signs[0] as Sign) - signs.length * SIGNS.length;
  return [...pairs.values()].sort((a, b) => rank(a) - rank(b));
}

export type Outline = Pick<Plot, 'id' | 'producer_id' | 'west' | 'south' | 'east' | 'north'>;

/** Neighbours overlap along a hedge. Two walks of one field share more than this part of the larger. */
export const SAME_FIELD = 0.5;

/** The plots of different producers whose bounds are so alike that their boundaries are worth comparing. */
export function plotsAlike(outlines: readonly Outline[]): [Outline, Outline][] {
  const areaOf = ({ west, south, east, north }: Outline): number => (east - west) * (north - south);
  const sorted = [...outlines].sort((a, b) => a.west - b.west);
  const pairs: [Outline, Outline][] = [];
  for (const [index, one] of sorted.entries()) {
    for (let next = index + 1; (sorted[next]?.west ?? Infinity) < one.east; next += 1) {
      const other = sorted[next] as Outline;
      const height = Math.min(one.north, other.north) - Math.max(one.south, other.south);
      const shared = height * (Math.min(one.east, other.east) - other.west);
      if (one.producer_id !== other.producer_id && shared > SAME_FIELD * Math.max(areaOf(one), areaOf(other)))
        pairs.push([one, other]);
    }
  }
  return pairs;
}
