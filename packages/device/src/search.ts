import { searchKey, searchWords } from '@trace/domain/values/text';
import { sql, type RawBuilder } from 'kysely';

/** True where every typed word occurs in one of the `search` columns, whatever the case, accents and apostrophes. */
export function matches(typed: string | undefined, ...columns: `${string}.search`[]): RawBuilder<boolean> {
  const words = searchWords(typed ?? '');
  if (words.length === 0) return sql`1`;
  const inAnyColumn = (word: string): RawBuilder<unknown> =>
    sql`(${sql.join(
      columns.map((column) => sql`instr(${sql.ref(column)}, ${word})`),
      sql` or `,
    )})`;
  return sql`(${sql.join(words.map(inAnyColumn), sql` and `)})`;
}

/** True where a name begins as typed. Those are likelier meant than the ones that only contain it. */
export const startsWith = (typed: string, column: `${string}.search`): RawBuilder<boolean> =>
  typed.trim() ? sql`instr(${sql.ref(column)}, ${searchKey(typed.trim())}) = 1` : sql`null`;
