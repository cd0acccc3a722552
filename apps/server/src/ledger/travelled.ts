import { byIngredient, upstreamOrder } from '@trace/domain/ledger/trace';
import type { Upstream, UpstreamNode } from './trace.ts';

/**
 * The way that a lot's relevant ingredient really took. It leaves out the lots that brought only additives, and the
 * places to which the rest of an earlier lot was moved after these goods had been taken from it.
 */
export function asTravelled({ root, graph: whole }: Upstream): Upstream {
  const counted = byIngredient(whole);
  const stopCounts = new Map([[root, Infinity]]);
  const graph = new Map<number, UpstreamNode>();
  for (const key of upstreamOrder(counted, root)) {
    const node = counted.get(key);
    if (!node) continue;
    const count = stopCounts.get(key) as number;
    const isWhole = count >= node.siteIds.length;
    graph.set(
      key,
      isWhole ? node : { ...node, siteIds: node.siteIds.slice(0, count), stops: node.stops.slice(0, count) },
    );
    for (const parent of node.parents) {
      // A partner's lot has no site in common with this one. All of its stops count, since it passed them
      // before it was sold.
      const taken = (counted.get(parent)?.siteIds.lastIndexOf(node.siteIds[0] as string) ?? -1) + 1;
      stopCounts.set(parent, Math.max(stopCounts.get(parent) ?? 0, taken || Infinity));
    }
  }
  return { root, graph };
}
