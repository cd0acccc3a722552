import { createHash } from 'node:crypto';
import { refuse } from '@trace/domain/engine/refusals';
import { isFlagged } from '@trace/domain/eudr/mistakes';
import {
  BLOCKER_KINDS,
  BLOCKER_LABELS,
  GAPS,
  MOST_CAUSES,
  screeningBlocker,
  type BlockerKind,
  type Cause,
  type Readiness,
} from '@trace/domain/eudr/reports';
import { sum } from '@trace/domain/values/quantity';
import type { LocatedPlot } from '@trace/formats/eudr/geolocation';
import { NEGLIGIBLE, type FirstLot } from '../ledger/disclosure.ts';
import type { Provenance, SourcePlot } from './provenance.ts';

/** Who reads the names. Pseudonyms differ from one reader to the next. */
export interface Reader {
  id: string;
  /** False hides even the names that the lot's holder knows. */
  seesNames: boolean;
}

const pseudonym = (reader: Reader, key: string): string =>
  createHash('sha256').update(`${reader.id} ${key}`).digest('hex').slice(0, 12).toUpperCase();

export const holderOf = ({ orgId }: Provenance): Reader => ({ id: orgId, seesNames: true });

const isDisclosed = ({ lots }: SourcePlot): boolean => lots.some(({ shares }) => shares.plots > 0);

export const disclosedPlots = ({ plots }: Provenance): SourcePlot[] => plots.filter(isDisclosed);

/** The plots that would block the lot, had a manager not called them a mistake. */
export const mistakesWithLoss = ({ mistakes }: Provenance): SourcePlot[] =>
  mistakes.filter((plot) => isDisclosed(plot) && isFlagged(plot.screening));

export function locate(plot: SourcePlot, reader: Reader): LocatedPlot {
  const { id, ref, producerKey, producerName, lots, country, geometry, area_ha, isDeclared } = plot;
  const isNamed = reader.seesNames && lots.some(({ shares }) => shares.producers > 0);
  return {
    producerKey,
    producer: (isNamed && producerName) || `Producer ${pseudonym(reader, producerKey)}`,
    place: (isNamed && ref) || `Plot ${pseudonym(reader, `plot ${id}`)}`,
    country,
    geometry,
    area_ha,
    isDeclared,
  };
}

/**
 * For each kind of blocker: how much of the lot it blocks through each first lot, and the first few of its
 * causes.
 */
export type Blocks = Map<BlockerKind, { shares: Map<FirstLot, number>; causes: Map<string, Cause> }>;

export function findBlocks(provenance: Provenance): Blocks {
  const { orgId, lot, firstLots, plots } = provenance;
  const blocks: Blocks = new Map();
  function block(kind: BlockerKind, first: FirstLot, share: number, cause?: Cause): void {
    const found = blocks.get(kind) ?? { shares: new Map(), causes: new Map() };
    blocks.set(kind, found);
    found.shares.set(first, share);
    if (cause && found.causes.size < MOST_CAUSES) found.causes.set(JSON.stringify(cause), cause);
  }

  const located = new Set(plots.flatMap(({ lots }) => lots));
  for (const first of firstLots) {
    const { origin, shares, lotId } = first;
    const isOwn = first.orgId === orgId;
    if (lot.state === 'reversed') block('reversed', first, shares.region);
    // An earlier product may have left out a second crop, such as the palm oil in chocolate. That may be just
    // what this lot is made of, so it is blocked.
    if (lot.ingredient === 'mixed' && lot.ingredient_share < 1) block('mixed_crops', first, shares.region);
    if (!origin && !located.has(first)) {
      block('unknown_origin', first, shares.region, isOwn ? { name: 'Intake', lot_id: lotId } : undefined);
      continue;
    }
    if (shares.region - shares.plots > shares.region * NEGLIGIBLE)
      block('not_disclosed', first, shares.region - shares.plots);
    if (shares.plots > 0 && !located.has(first)) {
      const name = shares.producers > 0 && origin?.producer_name;
      const cause = name ? { name, producer_id: isOwn ? origin?.producer_id : undefined } : undefined;
      block('no_plot', first, shares.plots, cause);
    }
  }
  for (const plot of disclosedPlots(provenance)) {
    const kind = screeningBlocker(plot.screening);
    if (!kind) continue;
    const isListed = (blocks.get(kind)?.causes.size ?? 0) < MOST_CAUSES;
    const named = isListed ? locate(plot, holderOf(provenance)) : undefined;
    const cause = named && {
      name: `${named.place} · ${named.producer}`,
      plot_id: plot.ownerId === orgId ? plot.id : undefined,
    };
    for (const first of plot.lots) block(kind, first, first.shares.plots, cause);
  }

  return blocks;
}

/**
 * The share of the lot that is blocked through one first lot. A kilogram counts once, even if several
 * blockers apply to it.
 */
export const blockedShareOf = (blocks: Blocks, first: FirstLot): number =>
  Math.min(
    first.shares.region,
    (blocks.get('not_disclosed')?.shares.get(first) ?? 0) +
      Math.max(
        ...BLOCKER_KINDS.map((kind) =>
          kind === 'not_disclosed' ? 0 : (blocks.get(kind)?.shares.get(first) ?? 0),
        ),
      ),
  );

/** Nothing is averaged: one plot that fails blocks all that may have come from it, and so the whole lot. */
export function judge(provenance: Provenance): Readiness {
  const { lot, firstLots, plots } = provenance;
  const kgOf = (share: number): number =>
    share > 0 ? Math.max(0.001, Number((share * lot.kg * lot.ingredient_share).toFixed(3))) : 0;
  const blocks = findBlocks(provenance);
  const located = new Set(plots.flatMap(({ lots }) => lots));
  const shown = disclosedPlots(provenance);
  return {
    ready: blocks.size === 0,
    kg: lot.kg,
    ingredient: lot.ingredient,
    ingredient_kg: kgOf(1),
    blocked_kg: blocks.size > 0 ? kgOf(sum(firstLots, (first) => blockedShareOf(blocks, first))) : 0,
    supplier_declared_kg: kgOf(sum(located, ({ origin, shares }) => (origin ? 0 : shares.region))),
    blockers: BLOCKER_KINDS.flatMap((kind) => {
      const found = blocks.get(kind);
      return found
        ? { kind, kg: kgOf(sum(found.shares.values(), Number)), causes: [...found.causes.values()] }
        : [];
    }),
    plots: shown.length,
    area_ha: sum(shown, ({ area_ha }) => area_ha),
    overruled_plots: shown.filter(({ screening }) => screening.overruled).length,
    mistaken_plots: mistakesWithLoss(provenance).length,
    datasets: [...new Set(shown.flatMap(({ screening }) => screening.datasets))],
    screened_on:
      [...new Set(shown.flatMap(({ screening }) => screening.screened_on ?? []))].sort()[0] ?? null,
  };
}

function sayBlockers(blockers: Readiness['blockers']): string {
  return blockers
    .map(({ kind, kg, causes }) => {
      const names = kind === 'unknown_origin' ? [] : causes.slice(0, 5).map(({ name }) => name);
      const more = causes.length > names.length ? ', …' : '';
      return `${BLOCKER_LABELS[kind]}: ${kg} kg${names.length > 0 ? ` (${names.join(', ')}${more})` : ''}`;
    })
    .join('; ');
}

export function needComplete({ blockers }: Readiness): void {
  const gaps = blockers.filter(({ kind }) => GAPS.includes(kind));
  if (gaps.length > 0) refuse('geolocation_incomplete', { missing: sayBlockers(gaps) });
}

export function needReady({ ready, blockers }: Readiness): void {
  if (!ready) refuse('not_ready', { missing: sayBlockers(blockers) });
}
