import { facilityCommands } from '@trace/domain/base/organizations/commands';
import { COMMANDS } from '@trace/domain/modules';
import { offlinePhone } from '~/testing/phone';
import { CHOICE_WORDS, entryFor } from '../field-words';
import { fieldsOf } from './command-fields';
import { fixesOf } from './fixes';
import { findOptions, readChosen, SOURCES } from './references';

const fieldsOfType = (type) => fieldsOf(COMMANDS.find((command) => command.type === type));
const withInner = (fields) => fields.flatMap((field) => [field, ...withInner(field.fields)]);

test('each field of each command has a label and a control, and each of its choices a word', () => {
  const lacking = COMMANDS.flatMap((command) =>
    withInner(fieldsOf(command))
      .filter(
        ({ key, label, control, choices }) =>
          !label || !control || choices.some((choice) => !entryFor(CHOICE_WORDS, command.type, key)[choice]),
      )
      .map(({ key }) => `${command.type} ${key}`),
  );
  expect(lacking).toEqual([]);
});

test('an intake shows its papers, and neither the id nor the printed code of its lot', () => {
  const controls = Object.fromEntries(
    withInner(fieldsOfType('lot.intake')).map(({ key, control }) => [key, control]),
  );
  expect(controls).toMatchObject({
    facility_id: 'reference',
    qty: 'number',
    bags: 'whole',
    geometry: 'boundary',
    valid_from: 'day',
    photo_key: 'photo',
  });
  expect([controls.lot_id, controls.lot_code]).toEqual([undefined, undefined]);
  expect(fieldsOfType('cash.record').map(({ control }) => control)).toEqual([
    'reference',
    'choice',
    'decimal',
    'currency',
  ]);
});

test('only what was touched is fixed, so an edit does not claim the fields that it merely shows', () => {
  const opened = { name: 'Aya', village: 'Touadji', group: 'North', custom: { children: 5, well: true } };
  const values = {
    ...opened,
    village: 'Oupoyo',
    group: null,
    birth_year: undefined,
    custom: { children: 6, well: true },
  };
  expect(fixesOf(fieldsOfType('producer.update'), values, opened, { name: 'Aya' })).toEqual({
    village: 'Oupoyo',
    group: null,
    custom: { children: 6 },
  });
  const untouched = { certificate: { number: undefined }, custom: { well: undefined }, statements: [] };
  expect(fixesOf(fieldsOfType('lot.intake'), untouched, {}, {})).toEqual({});
});

test('each list of records can be read, and an archived one is named but not offered', async () => {
  const { add, device } = await offlinePhone();
  const id = await add(facilityCommands.create, { name: 'Dépôt', kind: 'warehouse' });
  const found = await Promise.all(
    Object.values(SOURCES).map((source) => findOptions(device.db, source, 'depot')),
  );
  expect(new Set(found.flat().map(({ value }) => value))).toEqual(new Set([id]));
  await device.run(facilityCommands.archive, { id });
  expect(await findOptions(device.db, SOURCES.to_facility, '')).toEqual([]);
  expect(await readChosen(device.db, SOURCES.to_facility, id)).toBe('Dépôt');
});
