import { z } from 'zod';

/** The part of its organization's records that one device holds. */
export interface Part {
  /** None means all of them. */
  section_ids: readonly string[];
  /** What was over and done with before this day is left out. Without it, nothing is. */
  since?: string;
}

export const WHOLE: Part = { section_ids: [] };

/** A part travels in every cursor, so its size is limited. Whoever needs more sections is given all. */
export const MAX_SECTIONS_GIVEN = 50;

export const formatPart = ({ since = '', section_ids }: Part): string =>
  [since, ...[...section_ids].sort()].join('_');

export const partSchema = z
  .string()
  .transform((text) => text.split('_'))
  .pipe(z.tuple([z.iso.date().or(z.literal(''))], z.guid()))
  .transform(([since, ...section_ids]): Part => ({ section_ids, since: since || undefined }));

/** What a device had when its user acted. */
export interface Held extends Part {
  /** Set if the device's first pull was still under way, so that any row may have been missing. */
  isFilling?: boolean;
}

export const overlaps = (some: readonly string[] | null | undefined, others: readonly string[]): boolean =>
  Boolean(some?.some((each) => others.includes(each)));
