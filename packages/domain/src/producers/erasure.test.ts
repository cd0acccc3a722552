import { expect, test } from 'vitest';
import { RECORDS } from '../records/registry.ts';
import { HOLDINGS } from './erasure.ts';

test('an erasure knows every record type that is about a producer or a plot', () => {
  const forgotten = RECORDS.filter(({ columns }) => 'producer_id' in columns || 'plot_id' in columns).filter(
    (record) => !HOLDINGS.some((held) => held.record === record),
  );
  expect(forgotten.map(({ name }) => name)).toEqual([]);
});
