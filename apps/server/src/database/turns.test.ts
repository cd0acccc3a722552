import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { Turns } from './turns.ts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Runs turns of the given lengths one after another, and notes who begins each. */
async function work(turns: Turns, begun: string[], party: string, ...lengths: number[]) {
  for (const ms of lengths) {
    const end = await turns.take(party);
    begun.push(party);
    await new Promise((resolve) => setTimeout(resolve, ms));
    end();
    await new Promise((resolve) => setTimeout(resolve, 1));
  }
}

test('one party never holds more than half of the connections, and the next finds some too', async () => {
  const [turns, begun] = [new Turns(10), [] as string[]];
  for (const party of ['silo', 'mill', 'scale'])
    for (let request = 0; request < 30; request++) void work(turns, begun, party, 1000);
  await vi.advanceTimersByTimeAsync(1);
  expect(begun.join(' ')).toBe('silo silo silo silo silo mill mill mill scale');
  await vi.runAllTimersAsync();
  expect(begun).toHaveLength(90);
});

test('on one connection, a request of several short turns waits for one long turn of a neighbour', async () => {
  const [turns, begun] = [new Turns(1), [] as string[]];
  for (let request = 0; request < 4; request++) void work(turns, begun, 'silo', 1000);
  await vi.advanceTimersByTimeAsync(1500);
  void work(turns, begun, 'scale', 2, 2, 2);
  await vi.runAllTimersAsync();
  expect(begun.join(' ')).toBe('silo silo scale scale scale silo silo');
});

test('a heavy party is not starved by a light one that never stops', async () => {
  const [turns, begun] = [new Turns(1), [] as string[]];
  void work(turns, begun, 'silo', 200, 200);
  void work(turns, begun, 'scale', ...Array(1000).fill(2));
  await vi.runAllTimersAsync();
  expect(begun.lastIndexOf('silo')).toBeLessThan(150);
});

test('whoever has waited too long is told to come back, and leaves no turn behind', async () => {
  const turns = new Turns(1, 60_000);
  const end = await turns.take('silo');
  const refused = turns.take('silo').catch((error) => error.code);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(await refused).toBe('too_many_requests');
  end();
  await expect(turns.take('scale')).resolves.toBeTypeOf('function');
});
