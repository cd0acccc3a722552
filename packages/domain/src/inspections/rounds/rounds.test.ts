import { expect, test } from 'vitest';
import { dealOut } from './planning.ts';
import { odditiesOf } from './standing-out.ts';

const officer = (id: string, ...section_ids: string[]): any => ({
  id,
  roles: ['field_officer'],
  section_ids,
});
const members = (section_id: string, villages: string) =>
  villages.split('').map((village) => ({ producer_id: 'p', section_id, village, risk: null }));
const sheets = (minutes: number, failures: string[], distance_m = 20) =>
  failures.map((failed) => ({
    standard_id: 's',
    failed_ids: failed.split(''),
    skipped_ids: [],
    answer_count: 10,
    minutes,
    distance_m,
  }));

test('visits are shared evenly and by village, among those who work in the section', () => {
  const plan = dealOut(
    [...members('north', 'abab'), ...members('south', 'cc'), ...members('west', 'd')],
    [officer('awa', 'north'), officer('yao', 'north', 'south')],
  );
  expect(plan.map(({ village, inspector_id }) => village + inspector_id).toSorted()).toEqual([
    'aawa',
    'aawa',
    'bawa',
    'byao',
    'cyao',
    'cyao',
  ]);
});

test('an inspector stands out only against enough visits of others, but one far visit is enough', () => {
  const [hasty, usual] = [sheets(4, ['', '', '', '', '']), sheets(40, ['a', 'b', '', 'ac', 'd'])];
  expect(odditiesOf(hasty, usual)).toEqual(['quick', 'lenient', 'same_answers']);
  expect(odditiesOf(usual, usual)).toEqual([]);
  expect(odditiesOf(hasty.slice(1), usual)).toEqual([]);
  expect(odditiesOf(sheets(40, ['a'], 290_000), [])).toEqual(['far_away']);
});
