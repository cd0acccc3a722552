import { expect, test } from 'vitest';
import { likelyTwins, plotsAlike } from './duplicates.ts';

test('one person is found by name and village, phone, national id, code or plot, however they were typed', () => {
  const people = [
    { id: 'a', name: "N'Guessan Aya", village: 'Touadji', mobile_money: '+225 07 08 09 10 11', code: 'p-1' },
    { id: 'b', name: 'aya nguéssan', village: 'TOUADJI', mobile_money: '0708091011' },
    { id: 'c', name: "N'Guessan Aya", village: 'Méagui', national_id: 'CI 0012-34' },
    { id: 'd', name: 'Yao', national_id: 'ci001234' },
    { id: 'e', name: 'Adama', code: 'P-1' },
  ];
  expect(likelyTwins(people, [['e', 'd']])).toEqual([
    { ids: ['a', 'b'], signs: ['name', 'phone'] },
    { ids: ['c', 'd'], signs: ['national_id'] },
    { ids: ['d', 'e'], signs: ['plot'] },
    { ids: ['a', 'e'], signs: ['code'] },
  ]);
});

test("an agent's number, which a whole village gave, makes no duplicates", () => {
  const people = ['a', 'b', 'c', 'd', 'e', 'f'].map((id) => ({ id, name: id, mobile_money: '0708091011' }));
  expect(likelyTwins(people)).toEqual([]);
});

test('two walks of one field are alike, and neighbours are not', () => {
  const at = (id: string, west: number, south = 0) => ({
    id,
    producer_id: id,
    west,
    east: west + 10,
    south,
    north: south + 10,
  });
  const pairs = plotsAlike([at('neighbour', 9), at('again', 1), at('field', 0), at('north', 0, 50)]);
  expect(pairs.map((pair) => pair.map(({ id }) => id))).toEqual([['field', 'again']]);
});
