export interface FlowLink {
  from: string;
  to: string;
  share: number;
}

export interface FlowGroup {
  key: string;
  members: string[];
  /** What the group's members have in common. A group of leftovers of several kinds has none. */
  kind?: string;
  share: number;
}

export interface Flow {
  /** From the traced lot outwards. */
  rows: FlowGroup[][];
  links: FlowLink[];
}

interface Folding {
  root: string;
  /** Each link leads away from the root, and comes after every link that leads to its `from`. */
  links: readonly FlowLink[];
  perRow: number;
  /** Nodes that belong in the outermost row however near they are, as origins do. */
  isOutermost: (id: string) => boolean;
  /** What to merge a crowded row by, from fine to coarse. */
  kindsOf: (id: string) => string[];
}

/** Steps beyond this many are shown as one. */
const MOST_STEPS = 4;

function foldRow(
  ids: string[],
  shares: Map<string, number>,
  { perRow, kindsOf }: Folding,
): Omit<FlowGroup, 'key'>[] {
  const groupBy = (kindOf: (id: string) => string): Omit<FlowGroup, 'key'>[] => {
    const groups = new Map<string, Omit<FlowGroup, 'key'>>();
    for (const id of ids) {
      const kind = kindOf(id);
      const group = groups.get(kind) ?? { kind, members: [], share: 0 };
      group.members.push(id);
      group.share += shares.get(id) ?? 0;
      groups.set(kind, group);
    }
    return [...groups.values()].sort((a, b) => b.share - a.share);
  };

  let groups = groupBy((id) => id);
  for (let level = 0; groups.length > perRow && level < kindsOf(ids[0] as string).length; level++) {
    groups = groupBy((id) => kindsOf(id)[level] as string);
  }
  if (groups.length <= perRow) return groups;
  const rest = groups.splice(perRow - 1);
  return [
    ...groups,
    {
      members: rest.flatMap(({ members }) => members),
      share: rest.reduce((total, { share }) => total + share, 0),
    },
  ];
}

/** Folds a trace of any size into a few rows of a few groups. */
export function foldFlow(folding: Folding): Flow {
  const { root, links, isOutermost } = folding;
  const depths = new Map([[root, 0]]);
  for (const { from, to } of links)
    depths.set(to, Math.max(depths.get(to) ?? 0, (depths.get(from) ?? 0) + 1));
  const rowOf = (id: string): number =>
    id !== root && isOutermost(id) ? MOST_STEPS + 1 : Math.min(depths.get(id) ?? 0, MOST_STEPS);

  // Links within one row are left out, or goods that pass between two lots of that row would count twice.
  const crossing = links.filter(({ from, to }) => rowOf(from) !== rowOf(to));
  const shares = new Map([[root, 1]]);
  for (const { to, share } of crossing) shares.set(to, (shares.get(to) ?? 0) + share);

  const idsByRow: string[][] = [];
  for (const id of depths.keys()) (idsByRow[rowOf(id)] ??= []).push(id);
  const rows = idsByRow
    .filter(Boolean)
    .map((ids, row) =>
      foldRow(ids, shares, folding).map((group, place) => Object.assign(group, { key: `${row}.${place}` })),
    );

  const keys = new Map(rows.flat().flatMap(({ key, members }) => members.map((id) => [id, key] as const)));
  const merged = new Map<string, FlowLink>();
  for (const link of crossing) {
    const from = keys.get(link.from) as string;
    const to = keys.get(link.to) as string;
    merged.set(`${from} ${to}`, { from, to, share: link.share + (merged.get(`${from} ${to}`)?.share ?? 0) });
  }
  return { rows, links: [...merged.values()] };
}
