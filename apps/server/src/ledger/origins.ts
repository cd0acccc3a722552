import type { Disclosure } from '@trace/domain/base/organizations/records';
import { refuse } from '@trace/domain/engine/refusals';
import { mergeOrigins, UNKNOWN_ORIGIN, type Origin } from '@trace/domain/ledger/origins';
import { sql } from 'kysely';
import type { OrgTransaction } from '../database/database.ts';
import { readDeclarations } from './declarations.ts';
import { NEGLIGIBLE, sharesByDisclosure, type FirstLot } from './disclosure.ts';

interface Packed {
  root: number | null;
  blends:
    | [
        key: number,
        parents: number[],
        weights: number[],
        disclose: Disclosure | null,
        counted: number[] | null,
      ][]
    | null;
  producers: [key: number, id: string, name: string, country: string, region: string | null][] | null;
}

/** A producer is named only for the share that came along paths on which every seller disclosed names. */
export function originsOf(firstLots: readonly Pick<FirstLot, 'origin' | 'declared' | 'shares'>[]): Origin[] {
  const origins: Origin[] = [];
  for (const { origin, declared, shares } of firstLots) {
    const namedShare = origin ? shares.producers : 0;
    if (origin && namedShare > 0) origins.push({ share: namedShare, ...origin });
    if (shares.region - namedShare > shares.region * NEGLIGIBLE) {
      const { country, region } = origin ?? UNKNOWN_ORIGIN;
      origins.push({ share: shares.region - namedShare, country, region, ...declared });
    }
  }
  return mergeOrigins(origins);
}

/** For when only the producers matter, and not the purchases: it never reads those. */
export async function readOrigins(tx: OrgTransaction, lotId: string): Promise<Origin[]> {
  const { rows } = await sql<{ packed: string }>`select trace_origins(${lotId}) as packed`.execute(tx);
  const { root, blends, producers } = JSON.parse(rows[0]?.packed ?? '{}') as Packed;
  if (!root) refuse('no_such_record');
  const graph = new Map(
    blends?.map(([key, parents, weights, disclose, counted]) => [
      key,
      { parents, weights, disclose, counted },
    ]),
  );
  const places = new Map(
    producers?.map(([key, producer_id, producer_name, country, region]) => [
      key,
      { country, region, producer_id, producer_name },
    ]),
  );
  const firsts = sharesByDisclosure(graph, root);
  const declared = await readDeclarations(
    tx,
    firsts.map(([key]) => key).filter((key) => !places.has(key)),
  );
  return originsOf(
    firsts.map(([key, shares]) => ({ origin: places.get(key), declared: declared.get(key), shares })),
  );
}
