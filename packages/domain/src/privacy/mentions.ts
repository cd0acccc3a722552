// A person's name or number, typed into a note on a record that is not theirs.
import { z } from 'zod';
import { isAboutPerson } from '../engine/column.ts';
import { defineCommand, type Command } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import type { RecordType } from '../engine/record-type.ts';
import { outsideShipments } from '../exchange/outside-shipments.ts';
import { submissions } from '../forms/records.ts';
import { lotEvents, shipments } from '../ledger/records.ts';
import { isSameValue } from '../values/equality.ts';
import { fold, GONE } from '../values/text.ts';
import { erasures, sentNote } from './records.ts';

/** The columns and the fields of commands that people write freely in. */
export const isNote = (name: string): boolean =>
  /^(\w+_)?(notes?|reason|resolution|retraction|text|evidence|response|answers(_\w+)?|custom)$/.test(name);

/** A name may be typed into these although their column is not personal. */
const WITH_OPEN_NOTES: readonly RecordType[] = [lotEvents, shipments, outsideShipments, submissions];

export const notesOf = (record: RecordType): string[] =>
  Object.entries(record.columns)
    .filter(
      ([name, declared]) => isNote(name) && (isAboutPerson(declared) || WITH_OPEN_NOTES.includes(record)),
    )
    .map(([name]) => name);

/** Maps the text of a note, each custom field, and each answer to a form or a checklist, at any depth. `key` is its path. */
export function mapTexts(
  value: unknown,
  change: (text: string, key: string) => string,
  path: readonly (string | number)[] = [],
): unknown {
  // The comment on a checklist's answer goes by the answer's place alone.
  const isComment = path.length === 2 && typeof path[0] === 'number' && path[1] === 'comment';
  if (typeof value === 'string') return change(value, isComment ? String(path[0]) : path.join('/'));
  if (Array.isArray(value)) return value.map((each, index) => mapTexts(each, change, [...path, index]));
  if (!value || typeof value !== 'object') return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, each]) => [key, mapTexts(each, change, [...path, key])]),
  );
}

/** Maps the texts of all the notes in a change's data. */
export const mapNotes = (
  data: object,
  change: (text: string, field: string, key: string) => string,
): Record<string, unknown> =>
  Object.fromEntries(
    Object.entries(data).map(([field, value]) => [
      field,
      isNote(field) ? mapTexts(value, (text, key) => change(text, field, key)) : value,
    ]),
  );

const variants = new Map<string, string>();

/** A letter in either case, and with each accent up to those of Vietnamese. */
function lettersLike(letter: string): string {
  if (variants.size === 0)
    for (let code = 0; code < 0x1f00; code++) {
      const each = String.fromCharCode(code);
      variants.set(fold(each), (variants.get(fold(each)) ?? '') + each);
    }
  return variants.get(letter) ?? '';
}

/**
 * A pattern that Postgres and JavaScript read alike. It finds a number however it is spaced, and a name in any case,
 * with or without accents, and with the family name first or last. A single word needs its capital, since many names are words too.
 */
export function patternOf(identifier: string): string | undefined {
  const words = identifier.match(/[\p{L}\p{N}\p{M}]+/gu) ?? [];
  const isNumber = /\d/.test(identifier);
  if (words.join('').length < (isNumber ? 7 : 3)) return undefined;
  const spelt = (word: string): string[] =>
    Array.from(fold(word), (letter) => `[${letter}${lettersLike(letter)}]`);
  if (isNumber) return spelt(words.join('')).join('[ .-]?');
  const parts = words.map((word) => spelt(word).join(''));
  if (parts.length === 1) return parts[0]?.replace(/^\[(.*?)\]/, (first) => first.toUpperCase());
  const orders = [parts, [...parts.slice(1), parts[0]], [parts.at(-1), ...parts.slice(0, -1)]];
  return [...new Set(orders.map((order) => order.join("[ ,.'’-]*")))].join('|');
}

type Range = [from: number, to: number];

/** Where a text has any of the patterns, as whole words. */
export function finderOf(patterns: readonly string[]): (text: string) => Range[] {
  const any = new RegExp(`(?<![\\p{L}\\p{N}])(?:${patterns.join('|')})(?![\\p{L}\\p{N}])`, 'gu');
  return (text) => Array.from(text.matchAll(any), ({ index, 0: found }) => [index, index + found.length]);
}

export const struck = (text: string, ranges: readonly Range[]): string =>
  ranges.reduceRight((rest, [from, to]) => rest.slice(0, from) + GONE + rest.slice(to), text);

const mention = z.strictObject({
  record: z.string(),
  id: input.id,
  column: z.string(),
  key: z.string(),
  /** The length of the text in which the mention was found. A text that has changed since is left alone. */
  length: z.int(),
  ranges: z.array(z.tuple([z.int(), z.int()])),
});
export type Mention = z.output<typeof mention>;

const schema = z.strictObject({
  mentions: z.array(mention),
  erasure_id: input.id.optional(),
  sent_notes: z.array(sentNote).optional(),
});

/**
 * Sent by the server alone. It gives the positions of the words to remove and not the words, since its data
 * stays in the audit log.
 */
export function defineStriking(records: readonly RecordType[]): Command<typeof schema> {
  const named = (name: string): RecordType => records.find((record) => record.name === name) as RecordType;
  return defineCommand({
    type: 'erasure.strike_mentions',
    summary: "Takes an erased person's name and numbers out of the notes on other records.",
    schema,
    roles: ['admin'],
    reads: ({ mentions }, view) => mentions.forEach(({ record, id }) => view.get(named(record), id)),
    decide({ mentions, erasure_id, sent_notes = [] }, context) {
      const erasure = context.get(erasures, erasure_id);
      const known = erasure?.sent_notes ?? [];
      const more = sent_notes.filter((note) => !known.some((each) => isSameValue(each, note)));
      if (erasure && more.length > 0)
        context.update(erasures, erasure.id, { sent_notes: [...known, ...more] }, 'verdict');
      for (const { id, column, key, length, ranges, ...where } of mentions) {
        const record = named(where.record);
        const row = context.get(record, id);
        // The ledger takes no edit but the blanking of a whole note.
        const strike = (text: string): string => (record === lotEvents ? GONE : struck(text, ranges));
        const value = mapTexts(row?.[column], (text, at) =>
          at === key && text.length === length ? strike(text) : text,
        );
        if (row && !isSameValue(value, row[column]))
          context.update(record, id, { [column]: value }, 'verdict');
      }
    },
  });
}
