// A few seeds. `.ci/simulate` runs hundreds.
import { globSync, readFileSync } from 'node:fs';
import { COMMANDS } from '@trace/domain/modules';
import { afterAll, expect, test } from 'vitest';
import { createStore } from '../support/server.ts';
import { ACTIONS } from './actions/actions.ts';
import { FAULTS } from './faults.ts';
import { openSimulator } from './simulate.ts';

const simulator = await openSimulator(await createStore());
afterAll(() => simulator.close());

test('the simulator has an action for every command', () => {
  expect(Object.keys(ACTIONS).toSorted()).toEqual(COMMANDS.map(({ type }) => type).toSorted());
});

test('each planted bug still finds the text that it replaces', () => {
  const stale = Object.entries(FAULTS).filter(([, [file, sound]]) => {
    const [path] = globSync(`{apps,packages}/${file}`);
    return !path || !readFileSync(path, 'utf8').includes(sound);
  });
  expect(stale.map(([name]) => name)).toEqual([]);
});

test.each([1, 2, 3, 4])('seed %i keeps every promise', async (seed) => {
  expect((await simulator.run(seed)).length).toBeGreaterThan(10);
});
