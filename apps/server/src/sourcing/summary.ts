import { tileAt } from '@trace/domain/due-diligence/reports';
import type { BlockerKind } from '@trace/domain/eudr/reports';
import type { Statement } from '@trace/domain/exchange/records';
import { boundsOf } from '@trace/domain/farms/plots/geometry';
import type { RegionMark } from '@trace/domain/ledger/chain';
import { sum } from '@trace/domain/values/quantity';
import { readVerification } from '../audits/verification.ts';
import { readOrg, type OrgTransaction } from '../database/database.ts';
import type { ForestNeeds } from '../eudr/datasets.ts';
import { byCountry, originPartsOf, type OriginPart } from '../eudr/origin-parts.ts';
import { readPapers } from '../eudr/papers.ts';
import { readProvenance, type Provenance } from '../eudr/provenance.ts';
import { disclosedPlots, findBlocks } from '../eudr/readiness.ts';
import { readRegionMarks } from '../ledger/region-marks.ts';

/** What lies behind one delivery, as far as its buyer may know. Shares are of its relevant ingredient. */
export interface DeliverySummary {
  origins: OriginPart[];
  verified: number;
  blockers: { kind: BlockerKind; share: number }[];
  regions: RegionMark[];
  /** By tile, the plots that no forest data covers. */
  unscreened: Record<string, number>;
  /** Those that earlier holders filed for the goods. */
  statements: Pick<Statement, 'reference_number' | 'verification_number'>[];
  /** How many purchases and intakes went into it, which is what working it out again costs. */
  size: number;
}

/** The weakest step counts, and a site's own word is no verification. */
async function readVerifiedShare(tx: OrgTransaction, { orgId, upstream }: Provenance): Promise<number> {
  const graph = new Map(upstream.graph);
  const [sold] = graph.get(upstream.root)?.parents ?? [];
  graph.delete(upstream.root);
  if (sold === undefined) return 0;
  const steps = await readVerification(tx, orgId, { root: sold, graph });
  return Math.min(
    ...steps.map(({ verified }) =>
      sum(verified, ({ level, share }) => (level === 'self_declared' ? 0 : share)),
    ),
  );
}

async function readUnscreened(
  services: ForestNeeds,
  { orgId, lot }: Provenance,
): Promise<Record<string, number>> {
  const plots = disclosedPlots(
    await readProvenance(services, orgId, lot.id, { geometry: true, screening: true }),
  );
  const tiles = plots
    .filter(({ screening }) => screening.result === 'not_screened')
    .map(({ geometry }) => boundsOf(geometry))
    .map(({ west, south }) => tileAt(west, south));
  return Object.fromEntries(Array.from(Map.groupBy(tiles, String), ([tile, some]) => [tile, some.length]));
}

/** Gives the summary, and the organizations whose records it rests on. */
export async function summarize(
  services: ForestNeeds,
  orgId: string,
  lotId: string,
): Promise<[DeliverySummary, string[]]> {
  const { db } = services;
  const provenance = await readProvenance(services, orgId, lotId, { screening: true });
  const { upstream, firstLots } = provenance;
  const blocks = findBlocks(provenance);
  const { statements } = await readPapers(db, provenance, { statesClaims: false });
  const summary = {
    origins: byCountry(originPartsOf(provenance)),
    blockers: Array.from(blocks, ([kind, { shares }]) => ({ kind, share: sum(shares.values(), Number) })),
    unscreened: blocks.has('not_screened') ? await readUnscreened(services, provenance) : {},
    statements: statements
      .filter((filed) => filed.upstream)
      .map(({ reference_number, verification_number }) => ({ reference_number, verification_number })),
    size: firstLots.length,
    ...(await readOrg(db, orgId, async (tx) => ({
      verified: await readVerifiedShare(tx, provenance),
      regions: await readRegionMarks(tx, orgId, firstLots),
    }))),
  };
  const behind = [...upstream.graph].filter(([key]) => key !== upstream.root);
  return [summary, [...new Set(behind.map(([, node]) => node.orgId))]];
}
