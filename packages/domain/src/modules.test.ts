import { expect, test } from 'vitest';
import { evidenceColumns, readableColumns } from './engine/clearance.ts';
import { column, confidential, open, optional } from './engine/column.ts';
import { input } from './engine/input.ts';
import { personalFields } from './engine/personal-fields.ts';
import { plainCommands } from './engine/plain.ts';
import { allColumns, defineRecord, furtherColumns, inputsOf, type RecordType } from './engine/record-type.ts';
import { ROLES } from './engine/roles.ts';
import { COMMANDS, HOLDINGS, RECORDS } from './modules.ts';
import { blanksOf } from './privacy/erasure.ts';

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

test('every command has a name for the sync screen', () => {
  expect(COMMANDS.filter(({ label }) => !label).map(({ type }) => type)).toEqual([]);
});

test('a record about a plot names its producer too, and an erasure has a blank for each of its personal columns', () => {
  expect(RECORDS.filter((record) => 'plot_id' in record.columns && !HOLDINGS.includes(record))).toEqual([]);
  for (const record of HOLDINGS) {
    for (const [name, blank] of Object.entries(blanksOf(record)))
      expect(record.columns[name].schema.safeParse(blank).success, `${record.name}.${name}`).toBe(true);
  }
});

test('a role is given no part of a record with a column that it is not cleared for', () => {
  for (const record of RECORDS as readonly RecordType[]) {
    for (const role of ROLES) {
      const cleared = readableColumns({ ...record, readers: [role] }, [role]);
      // Colleagues see each other's names.
      const beyond = record.partialReaders?.[role]?.filter(
        (name) => !cleared.includes(name) && record.name !== 'users',
      );
      expect(beyond ?? []).toEqual([]);
    }
  }
});

test('one declaration gives a new column its input, its readers, its place in the audit log and its erasure', () => {
  const members = defineRecord({
    name: 'members',
    columns: {
      region: open(column.text, 'Region', input.name),
      national_id: confidential(optional(column.text), 'National id', input.code.nullish()),
    },
    readers: ['field_officer', 'project_manager'],
    isEvidence: true,
  });
  const { create } = plainCommands({
    noun: 'member',
    labels: {},
    record: members,
    roles: [],
    fields: inputsOf(members).extend({ remark: input.note, on: input.day }),
    settle: (fields) => fields,
  });
  expect(personalFields(create)).toEqual({ declared: ['national_id'], telling: ['national_id', 'remark'] });
  expect(blanksOf(members)).toEqual({ national_id: null });
  expect(readableColumns(members, ['field_officer'])).toContain('national_id');
  expect(readableColumns(members, ['project_manager'])).not.toContain('national_id');
  expect(evidenceColumns(members)).not.toContain('national_id');
  expect(furtherColumns(members, ['region']).map(([name]) => name)).toEqual(['national_id']);
});
