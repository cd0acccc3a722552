import { expect, test } from 'vitest';
import { allColumns } from './record-type.ts';
import { RECORDS } from './registry.ts';

test('a name that is JSON or boolean in one record is so in all, since devices decode by name', () => {
  const kinds = new Map([
    ['data', new Set(['json'])],
    ...['code', 'type', 'state', 'name', 'value', 'row'].map((name) => [name, new Set(['text'])] as const),
  ]);
  for (const record of RECORDS) {
    for (const [name, { kind }] of Object.entries(allColumns(record)))
      kinds.set(name, new Set([...(kinds.get(name) ?? []), kind]));
  }
  expect([...kinds].filter(([, seen]) => seen.size > 1 && (seen.has('json') || seen.has('boolean')))).toEqual(
    [],
  );
});
