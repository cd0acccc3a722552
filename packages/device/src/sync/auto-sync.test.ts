import { expect, test, vi } from 'vitest';
import { AutoSync } from './auto-sync.ts';

test('retries come at 30 s, 2 min, then every 10 min, and at once when asked', async () => {
  vi.useFakeTimers({ now: 0 });
  const triedAt: number[] = [];
  const sync = async () => triedAt.push(Date.now() / 1000) < 0;
  const auto = new AutoSync({
    sync,
    status: { pending: 1, isAutoSync: true },
    onQueued: () => () => undefined,
  } as any);
  await auto.now();
  await vi.advanceTimersByTimeAsync(1_400_000);
  await auto.now();
  auto.stop();
  expect(triedAt).toEqual([0, 30, 150, 750, 1350, 1400]);
});
