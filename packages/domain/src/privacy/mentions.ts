// A person's name or number, typed into a note on a record that is not theirs.
import { z } from 'zod';
import { isAboutPerson } from '../engine/column.ts';
import { defineCommand, type Command } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import type { RecordType } from '../engine/record-type.ts';
import { lotEvents, shipments } from '../ledger/records.ts';
import { isSameValue } from '../values/equality.ts';
import { fold } from '../values/text.ts';
import { GONE } from './erasure.ts';

/** The columns and the fields of commands that people write freely in. */
export const isNote = (name: string): boolean =>
  /^(\w+_)?(notes?|reason|resolution|retraction|text|evidence|response|answers|custom)$/.test(name);

export const notesOf = (record: RecordType): string[] =>
  Object.entries(record.columns)
    .filter(
      ([name, declared]) =>
        isNote(name) && (isAboutPerson(declared) || record === lotEvents || record === shipments),
    )
    .map(([name]) => name);

/** Maps the text of a note, each comment of an inspection's answers, or each custom field. */
export function mapTexts(value: unknown, change: (text: string, key: string) => string): unknown {
  if (typeof value === 'string') return change(value, '');
  if (Array.isArray(value))
    return value.map((answer: { comment?: string }, index) =>
      answer.comment ? { ...answer, comment: change(answer.comment, String(index)) } : answer,
    );
  if (!value || typeof value !== 'object') return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, each]) => [key, typeof each === 'string' ? change(each, key) : each]),
  );
}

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
  /** Of the text that it was found in. One that has changed since is left alone. */
  length: z.int(),
  ranges: z.array(z.tuple([z.int(), z.int()])),
});
export type Mention = z.output<typeof mention>;

const schema = z.strictObject({ mentions: z.array(mention) });

/** Sent by the server alone. It gives places and not words, which would stay in the audit log. */
export function defineStriking(records: readonly RecordType[]): Command<typeof schema> {
  const named = (name: string): RecordType => records.find((record) => record.name === name) as RecordType;
  return defineCommand({
    type: 'erasure.strike_mentions',
    summary: "Takes an erased person's name and numbers out of the notes on other records.",
    schema,
    roles: ['admin'],
    reads: ({ mentions }, view) => mentions.forEach(({ record, id }) => view.get(named(record), id)),
    decide({ mentions }, context) {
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
