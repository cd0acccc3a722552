import { sql } from 'kysely';
import type { Database } from '../database/database.ts';

const PIECE_BYTES = 16_384;
const PIECES_PER_QUERY = 64;

/** Each part takes one query, so that requests get their turn in between. */
export async function storeFile(
  db: Database,
  id: string,
  parts: Iterable<Uint8Array> | AsyncIterable<Uint8Array>,
): Promise<void> {
  let position = 0;
  for await (const part of parts) {
    const count = Math.ceil(part.length / PIECE_BYTES);
    await sql`insert into file_pieces
      select ${id}::uuid, ${position}::int + piece,
        substring(${part}::bytea from piece * ${sql.lit(PIECE_BYTES)} + 1 for ${sql.lit(PIECE_BYTES)})
      from generate_series(0, ${count - 1}::int) as piece`.execute(db);
    position += count;
  }
}

export async function* readStoredFile(db: Database, id: string): AsyncGenerator<Buffer> {
  for (let from = 0; ; from += PIECES_PER_QUERY) {
    const pieces = await db
      .selectFrom('file_pieces')
      .select('bytes')
      .where('file_id', '=', id)
      .where('position', '>=', from)
      .where('position', '<', from + PIECES_PER_QUERY)
      .orderBy('position')
      .execute();
    if (pieces.length === 0) return;
    yield Buffer.concat(pieces.map(({ bytes }) => bytes));
  }
}
