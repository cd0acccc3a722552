import { expect, test, vi } from 'vitest';
import { AutoSync } from './auto-sync.ts';

test('retries come at 30 s, 2 min, then every 10 min, and at once when asked', async () => {
  vi.useFakeTimers({ now: 0 });
  const triedAt: number[] = [];
  const sync = async () => triedAt.push(Date.now() / 1000) < 0;
  const auto = new AutoSync({
    sync,
    lockIfSilent: vi.fn(),
    status: { pending: 1, isAutoSync: true },
    onQueued: () => () => undefined,
  } as any);
  await auto.now();
  await vi.advanceTimersByTimeAsync(1_400_000);
  await auto.now();
  auto.stop();
  expect(triedAt).toEqual([0, 30, 150, 750, 1350, 1400]);
});

test('with auto-sync off, a device syncs only when asked', async () => {
  vi.useFakeTimers();
  const [sync, sendPhotos, onQueued] = [vi.fn(async () => true), vi.fn(), vi.fn(() => vi.fn())] as any[];
  const auto = new AutoSync({
    sync,
    sendPhotos,
    onQueued,
    lockIfSilent: vi.fn(),
    status: { pending: 1, isAutoSync: false },
  } as any);
  await auto.wake();
  await auto.now();
  onQueued.mock.lastCall[0]();
  await vi.advanceTimersByTimeAsync(1_400_000);
  auto.stop();
  expect([sync.mock.calls.length, sendPhotos.mock.calls.length]).toEqual([1, 1]);
});
