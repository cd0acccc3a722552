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
