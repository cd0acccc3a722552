import { sum } from '../values/quantity.ts';

/** A lot as the trace sees it: what went into it, and in what proportions. */
export interface TraceNode<Key> {
  parents: readonly Key[];
  weights: readonly number[];
  /** Beside `weights`, the mass of the relevant ingredient that each parent brought, where that is not all of it. */
  counted?: readonly number[] | null;
}

export type TraceGraph<Key, Node extends TraceNode<Key> = TraceNode<Key>> = ReadonlyMap<Key, Node>;

/**
 * The lot and everything behind it, each lot before those that went into it. Following paths instead would
 * take exponential time on blends that split and rejoin. A parent missing from the graph counts as an origin.
 */
export function upstreamOrder<Key>(graph: TraceGraph<Key>, root: Key): Key[] {
  const children = new Map<Key, number>([[root, 0]]);
  for (const key of children.keys()) {
    for (const parent of graph.get(key)?.parents ?? []) children.set(parent, (children.get(parent) ?? 0) + 1);
  }
  const order = [root];
  for (const key of order) {
    for (const parent of graph.get(key)?.parents ?? []) {
      const waiting = (children.get(parent) as number) - 1;
      children.set(parent, waiting);
      if (waiting === 0) order.push(parent);
    }
  }
  return order;
}

/** Calls `visit` for each link behind the lot, with the share of the lot that passed along it. */
export function walkUpstream<Key>(
  graph: TraceGraph<Key>,
  root: Key,
  visit?: (parent: Key, child: Key, share: number) => void,
): Map<Key, number> {
  const shares = new Map([[root, 1]]);
  for (const key of upstreamOrder(graph, root)) {
    const node = graph.get(key);
    if (!node) continue;
    const perGram = (shares.get(key) as number) / sum(node.weights, Number);
    node.parents.forEach((parent, index) => {
      const share = perGram * (node.weights[index] as number);
      shares.set(parent, (shares.get(parent) ?? 0) + share);
      visit?.(parent, key, share);
    });
  }
  return shares;
}

/** The share of the lot that came from each lot with nothing behind it. These add up to 1. */
export function originShares<Key>(graph: TraceGraph<Key>, root: Key): Map<Key, number> {
  const shares = walkUpstream(graph, root);
  for (const key of shares.keys()) if (graph.get(key)?.parents.length) shares.delete(key);
  return shares;
}

/** How much of each lot in the graph is made of `source`, for those that contain any, nearest first. */
export function downstreamShares<Key>(graph: TraceGraph<Key>, source: Key): Map<Key, number> {
  const reversed = new Map<Key, { parents: Key[]; weights: number[] }>();
  for (const [key, node] of graph) {
    const total = sum(node.weights, Number);
    node.parents.forEach((parent, index) => {
      if (parent !== source && !graph.has(parent)) return;
      let links = reversed.get(parent);
      if (!links) reversed.set(parent, (links = { parents: [], weights: [] }));
      links.parents.push(key);
      links.weights.push((node.weights[index] as number) / total);
    });
  }
  const shares = new Map([[source, 1]]);
  const order = upstreamOrder(reversed, source);
  for (const key of order) {
    const links = reversed.get(key);
    links?.parents.forEach((child, index) => {
      shares.set(
        child,
        (shares.get(child) ?? 0) + (shares.get(key) as number) * (links.weights[index] as number),
      );
    });
  }
  return new Map(order.slice(1).map((key) => [key, Math.min(1, shares.get(key) as number)]));
}

/** The same graph by the mass of the relevant ingredient. The ways by which only additives came are cut. */
export function byIngredient<Key, Node extends TraceNode<Key>>(
  graph: TraceGraph<Key, Node>,
): TraceGraph<Key, Node> {
  const narrowed = [...graph].flatMap(([key, node]): [Key, Node][] => {
    const { parents, counted } = node;
    if (!counted) return [];
    const counts = (_: unknown, index: number): boolean => (counted[index] as number) > 0;
    return [[key, { ...node, parents: parents.filter(counts), weights: counted.filter(counts) }]];
  });
  return narrowed.length > 0 ? new Map([...graph, ...narrowed]) : graph;
}
