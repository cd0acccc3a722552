import { layOutFlow } from './flow-layout';
import { foldFlow } from './fold';

test('thousands of purchases fold into their regions, and no share is lost', () => {
  const loads = ['load 0', 'load 1'];
  const purchases = Array.from({ length: 4000 }, (_, index) => ({
    from: loads[index % 2],
    to: `purchase ${index}`,
    share: 1 / 4000,
  }));
  const { rows, links } = foldFlow({
    root: 'container',
    links: [...loads.map((to) => ({ from: 'container', to, share: 0.5 })), ...purchases],
    perRow: 3,
    isOutermost: (id) => id.startsWith('purchase'),
    kindsOf: (id) => [`region ${Number(id.split(' ')[1]) % 5}`],
  });
  expect(rows.map((row) => row.map(({ members }) => members.length))).toEqual([
    [1],
    [1, 1],
    [800, 800, 2400],
  ]);
  expect(links.reduce((total, { share }) => total + share, 0)).toBeCloseTo(2, 9);
});

test('goods that skip a step pass beside its box, and bands do not cross needlessly', () => {
  const flow = foldFlow({
    root: 'bars',
    links: [
      { from: 'bars', to: 'mill', share: 0.4 },
      { from: 'bars', to: 'store', share: 0.3 },
      { from: 'bars', to: 'origin: sugar', share: 0.3 },
      { from: 'mill', to: 'origin: Nawa', share: 0.2 },
      { from: 'mill', to: 'origin: Gôh', share: 0.2 },
      { from: 'store', to: 'origin: Ashanti', share: 0.3 },
    ],
    perRow: 4,
    isOutermost: (id) => id.startsWith('origin'),
    kindsOf: () => [],
  });
  const { boxes } = layOutFlow(flow, { width: 500, boxHeight: 74, rootAt: 'top' });
  const boxOf = (id: string) => boxes.get(flow.rows.flat().find(({ kind }) => kind === id)!.key)!;
  const store = boxOf('store');
  const [, , lane] = [...boxes.values()].filter(({ y }) => y === store.y);
  expect(lane.x).toBeGreaterThan(store.x + store.width);
  expect(lane.x + lane.width).toBeCloseTo(500 - boxOf('mill').x);
  const origins = ['Nawa', 'Gôh', 'Ashanti', 'sugar'].map((name) => boxOf(`origin: ${name}`).x);
  expect(origins).toEqual([...origins].sort((a, b) => a - b));
});
