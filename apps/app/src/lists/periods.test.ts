import { daysOf } from './periods';

test.each([
  ['last_week', '2027-01-04', ['2026-12-28', '2027-01-03']],
  ['last_week', '2027-01-10', ['2026-12-28', '2027-01-03']],
  ['last_month', '2028-03-31', ['2028-02-01', '2028-02-29']],
  ['last_7_days', '2027-01-05', ['2026-12-30', '2027-01-05']],
])('%s on %s', (period, today, days) => expect(daysOf({ period }, [], today)).toEqual(days));

test('an address with dates that do not exist lists everything', () => {
  expect(daysOf({ period: 'constructor', season: 'gone', from: '2027-02-30' }, [], '2027-01-05')).toEqual([
    undefined,
    undefined,
  ]);
});
