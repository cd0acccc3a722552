import { intakeOrigin, type Place } from '@trace/domain/ledger/origins';
import { sql } from 'kysely';
import type { OrgTransaction } from '../database/database.ts';

type Packed = [key: number, hasPlots: boolean, country: string | null, hasCertificate: boolean];

/** Where each of these intakes comes from on its supplier's word, by its key in the trace graph. */
export async function readDeclarations(tx: OrgTransaction, keys: number[]): Promise<Map<number, Place>> {
  if (keys.length === 0) return new Map();
  const { rows } = await sql<{ packed: string | null; countries: string | null }>`
    select trace_declarations(${keys}::bigint[]) as packed, trace_declared_countries(${keys}::bigint[]) as countries`.execute(
    tx,
  );
  const intakes = JSON.parse(rows[0]?.packed ?? '[]') as Packed[];
  const countries = JSON.parse(rows[0]?.countries ?? '{}') as Record<number, string>;
  return new Map(intakes.map(([key, ...declared]) => [key, intakeOrigin(...declared, countries[key])]));
}
