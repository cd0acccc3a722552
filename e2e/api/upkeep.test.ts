import { keepPhoto } from '@trace/device/photos/album';
import { afterAll, afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { startJobs } from '../../apps/server/src/jobs.ts';
import { TASKS } from '../../apps/server/src/operator/tasks.ts';
import { sweepUnusedPhotos } from '../../apps/server/src/photos/sweep.ts';
import { finishErasures } from '../../apps/server/src/privacy/erasure.ts';
import { newId } from '../support/client.ts';
import { openPhone } from '../support/phone.ts';
import { startServer } from '../support/server.ts';

const server = await startServer({ LOG_LEVEL: 'silent' });
afterAll(() => server.stop());
afterEach(() => void vi.useRealTimers());

const DAY_MS = 86_400_000;
const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xe0]);

test.each([365, -365])('a server that starts with its clock %i days out does nothing final', async (days) => {
  const { api, addProducer, purchase } = await server.cooperative();
  const aya = await addProducer('Aya');
  const phone = await openPhone(server, api);
  await phone.run('purchase.record', purchase(aya, 10));
  await phone.sync();
  await phone.run('purchase.record', purchase(aya, 20));

  const now = Date.now();
  await server.whileHalted(async () => void vi.useFakeTimers({ toFake: ['Date'], now: now + days * DAY_MS }));
  phone.clockSkewMs = -days * DAY_MS;
  const job = { name: 'deletes by age', everyMinutes: 1, run: vi.fn(async () => undefined) };
  await startJobs(server.services, [job])();
  expect(job.run).not.toHaveBeenCalled();
  await expect(phone.sync()).rejects.toThrow(/server/);
  expect((await api.get('/health')).problems).toContain('clock_jumped');

  vi.useRealTimers();
  phone.clockSkewMs = 0;
  await phone.sync();
  const today = new Date().toISOString().slice(0, 10);
  expect((await api.list('purchases')).map(({ date }) => date)).toEqual([today, today]);
  expect(await phone.rows('outbox')).toHaveLength(2);
  expect(Date.parse(phone.device.status.heardAt!)).toBeLessThan(Date.now() + 60_000);
});

test('after a long stop, a device or the operator vouches for the date', async () => {
  const own = await startServer({ LOG_LEVEL: 'silent' });
  onTestFinished(() => own.stop());
  const phone = await openPhone(own, await own.createOrg());
  for (const vouch of [() => phone.sync(), () => TASKS.confirmClock(own.services)]) {
    const now = Date.now() + 40 * DAY_MS;
    await own.whileHalted(async () => void vi.useFakeTimers({ toFake: ['Date'], now }));
    expect(own.services.clock.isDoubted()).toBe(true);
    await vouch();
    await own.whileHalted(async () => undefined);
    expect(own.services.clock.isDoubted()).toBe(false);
  }
});

test('a slow or failing job holds up no other', async () => {
  const [slow, ran] = [Promise.withResolvers<void>(), Promise.withResolvers<void>()];
  const runs = [() => slow.promise, () => Promise.reject(new Error('Broken')), async () => ran.resolve()];
  const stop = startJobs(
    server.services,
    runs.map((run) => ({ name: 'job', everyMinutes: 60, run })),
  );
  await expect(ran.promise).resolves.toBeUndefined();
  slow.resolve();
  await stop();
});

test("one organization's error stops no other's jobs, nor fails their requests", async () => {
  const coops = [await server.cooperative(), await server.cooperative(), await server.cooperative()];
  const { photos } = server.services;
  const keys = coops.map(({ api }) => `org/${api.orgId}/${newId()}.jpg`);
  const failing = vi.spyOn(photos, 'delete').mockRejectedValue(new Error('The bucket is down'));
  for (const [index, { api, addProducer }] of coops.entries()) {
    await photos.write(keys[index], JPEG);
    const producer_id = await addProducer('Yao', undefined, { photo_key: keys[index] });
    if (index === 2)
      failing.mockImplementation(async (key) =>
        key === keys[2] ? undefined : Promise.reject(new Error('Down')),
      );
    const erasing = api.apply('producer.withdraw_consent', { producer_id });
    await (index === 2 ? erasing : expect(erasing).rejects.toThrow(/server_error/));
  }
  failing.mockReset().mockRejectedValueOnce(new Error('The bucket is down'));
  await finishErasures(server.services);
  failing.mockRestore();
  expect(await photos.has(keys[0])).not.toBe(await photos.has(keys[1]));
});

test('uploads that no record names are swept after a week, and no others', async () => {
  const { api, addProducer } = await server.cooperative();
  const { photos } = server.services;
  const [stray, late, current, earlier] = [0, 1, 2, 3].map(() => `org/${api.orgId}/${newId()}.jpg`);
  for (const key of [stray, late, current, earlier]) await photos.write(key, JPEG);
  const id = await addProducer('Aya', undefined, { photo_key: earlier });
  await api.apply('producer.update', { id, base_version: 1, photo_key: current });
  const phone = await openPhone(server, api);
  const disputed = await keepPhoto(phone.device, JPEG.toString('base64'));
  await phone.run('producer.update', { id, base_version: 2, photo_key: disputed });
  await api.apply('producer.update', { id, base_version: 2, village: 'Méagui' });
  await phone.sync();
  await phone.device.sendPhotos();

  const keptAfter = async (days: number) => {
    await sweepUnusedPhotos(server.services, Date.now() + days * DAY_MS);
    return new Set(await Array.fromAsync(photos.list(api.orgId)));
  };
  expect([(await keptAfter(0)).size, (await keptAfter(6)).size]).toEqual([5, 5]);
  await addProducer('Yao', undefined, { photo_key: late });
  expect(await keptAfter(8)).toEqual(new Set([late, current, earlier]));

  await phone.device.correct((await phone.queue())[0].id, { base_version: 3 });
  await phone.sync();
  await phone.device.sendPhotos();
  expect(await photos.has(disputed)).toBe(true);
});

test('requests and uploads past their limits get 429 and Retry-After, and others are still served', async () => {
  const own = await startServer({ REQUESTS_PER_MINUTE: '40' });
  onTestFinished(() => own.stop());
  const [busy, uploader] = [await own.createOrg(), await own.createOrg()];
  async function firstRefusal(path: string, token?: string, body?: () => object) {
    for (let count = 0; count < 50; count++) {
      const response = await fetch(own.url + path, {
        method: body ? 'POST' : 'GET',
        headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
        body: body && JSON.stringify(body()),
      });
      if (response.status === 429) return [count, Number(response.headers.get('retry-after')) > 0];
    }
  }
  expect(await firstRefusal('/sync', 'a-bad-token')).toEqual([4, true]);
  expect(await firstRefusal('/sync', busy.token)).toEqual([40, true]);
  expect(await firstRefusal(`/t/${newId()}`)).toEqual([40, true]);
  const photo = () => ({ key: `org/${uploader.orgId}/${newId()}.jpg`, bytes: 5_000_000 });
  expect(await firstRefusal('/api/photos/upload', uploader.token, photo)).toEqual([10, true]);
});
