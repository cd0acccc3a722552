import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { AutoSync } from '@trace/device/auto-sync';
import { keepPhoto } from '@trace/device/photos/album';
import { recordPurchase } from '@trace/domain/buying/purchase';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { change, newId } from '../support/client.ts';
import { noSignal, openPhone } from '../support/phone.ts';
import { startServer } from '../support/server.ts';
import { startWeakLink, type LinkQuality } from '../support/weak-link.ts';

const server = await startServer();
afterAll(() => server.stop());

/** Carries as much between two cuts as 50 kbit/s does in 20 seconds, and makes the test wait a fortieth as long. */
const CUT_OFTEN = { bitsPerSecond: 2_000_000, cutEveryMs: 500 };

const jpeg = (bytes: number) => Buffer.concat([Buffer.from([0xff, 0xd8, 0xff]), randomBytes(bytes)]);

async function cooperativeOf(members: number, purchases: number) {
  const coop = await server.cooperative();
  const ids = Array.from({ length: members }, newId);
  const changes = [
    ...ids.map((id, index) =>
      change('producer.create', { id, code: `M${index}`, name: newId(), consent: true }),
    ),
    ...Array.from({ length: purchases }, (_, index) =>
      change('purchase.record', coop.purchase(ids[index % members], 20)),
    ),
  ];
  while (changes.length > 0) await coop.api.push(...changes.splice(0, 1000));
  return { coop, ids };
}

async function behind(quality: LinkQuality, phone: Awaited<ReturnType<typeof openPhone>>) {
  const link = await startWeakLink(server.url, quality);
  onTestFinished(link[Symbol.dispose]);
  phone.network = (url, request) => fetch((url as string).replace(server.url, link.url), request);
  return link;
}

async function syncUntilDone(
  phone: Awaited<ReturnType<typeof openPhone>>,
  meanwhile?: () => Promise<unknown>,
) {
  let cuts = 0;
  for (; !(await phone.device.sync()); cuts++) {
    expect(phone.device.status.failure).toBe('offline');
    expect(cuts).toBeLessThan(200);
    await meanwhile?.();
  }
  return cuts;
}

const newPhone = (coop: any) => openPhone(server, coop.api, undefined, undefined, { syncs: false });

test('a first sync gets through cuts, and so does a purchase that is saved during it', async () => {
  const { coop } = await cooperativeOf(1000, 4000);
  const phone = await newPhone(coop);
  await behind(CUT_OFTEN, phone);

  let bought: any;
  const cuts = await syncUntilDone(phone, async () => {
    const [producer] = await phone.rows('producers');
    if (producer && !bought) bought = await phone.run('purchase.record', coop.purchase(producer.id, 55));
  });

  expect(cuts).toBeGreaterThan(1);
  expect(await phone.rows('purchases')).toHaveLength(4001);
  expect(await phone.queue()).toEqual([]);
  const owed = (await phone.rows('accounts')).find(
    ({ producer_id }) => producer_id === bought.producer_id,
  ).owed;
  expect(owed).toBe(String((4 * 20 + 55) * 1800));
}, 120_000);

test('2,000 queued purchases go up through cuts, are sent about once, and never count twice', async () => {
  const { coop, ids } = await cooperativeOf(1, 0);
  const phone = await openPhone(server, coop.api);
  await phone.device.runAll(
    Array.from({ length: 2000 }, () => ({ command: recordPurchase, data: coop.purchase(ids[0], 1) })),
  );
  // The server's own work takes as long as ever, so the cuts come less often and the link is slower.
  const link = await behind({ bitsPerSecond: 1_000_000, cutEveryMs: 1000 }, phone);

  const cuts = await syncUntilDone(phone, async () =>
    expect((await phone.rows('accounts'))[0].owed).toBe('3600000'),
  );

  expect(cuts).toBeGreaterThan(1);
  expect(await phone.queue()).toEqual([]);
  expect(await coop.api.list('accounts')).toMatchObject([{ owed: '3600000' }]);
  expect(link.carried.up).toBeLessThan(1_000_000);
}, 120_000);

test('photos that are larger than the link carries between two cuts go up in parts, after the purchases', async () => {
  const { coop, ids } = await cooperativeOf(4, 0);
  const phone = await openPhone(server, coop.api);
  const photos = new Map<string, Buffer>();
  for (const id of ids) {
    const bytes = jpeg(200_000);
    const photo_key = await keepPhoto(phone.device, bytes.toString('base64'));
    photos.set(photo_key, bytes);
    await phone.run('producer.update', { id, base_version: 1, photo_key });
  }
  await phone.device.runAll(
    Array.from({ length: 150 }, () => ({ command: recordPurchase, data: coop.purchase(ids[0], 1) })),
  );

  await behind({ bitsPerSecond: 1_600_000, cutEveryMs: 700 }, phone);
  const { network } = phone;
  const pendingAtPhoto: number[] = [];
  phone.network = (url, request) => {
    if ((url as string).includes('/photos/')) pendingAtPhoto.push(phone.device.status.pending);
    return network(url, request);
  };
  const auto = new AutoSync(phone.device);
  onTestFinished(() => auto.stop());
  await auto.now();
  await vi.waitFor(() => expect(phone.device.status).toMatchObject({ pending: 0, pendingPhotos: 0 }), {
    timeout: 100_000,
  });

  expect(new Set(pendingAtPhoto)).toEqual(new Set([0]));
  for (const [key, bytes] of photos)
    expect(Buffer.from((await server.services.photos.read(key))!).equals(bytes)).toBe(true);
}, 120_000);

test('a photo counts as sent only once the server has it, whatever a captive portal answers', async () => {
  const { coop, ids } = await cooperativeOf(1, 0);
  const phone = await openPhone(server, coop.api);
  const photo_key = await keepPhoto(phone.device, jpeg(2000).toString('base64'));
  await phone.run('producer.update', { id: ids[0], base_version: 1, photo_key });
  await phone.sync();

  phone.network = async (url, request) =>
    request?.method === 'PUT' ? new Response('<h1>Welcome</h1>') : fetch(url, request);
  await phone.device.sendPhotos();
  expect(phone.device.status.pendingPhotos).toBe(1);

  phone.network = fetch;
  await phone.device.sendPhotos();
  expect(phone.device.status.pendingPhotos).toBe(0);
  expect(await server.services.photos.has(photo_key)).toBe(true);
});

test('a page is no larger than asked for, however large its rows are', async () => {
  const { coop } = await cooperativeOf(300, 300);
  using link = await startWeakLink(server.url, { bitsPerSecond: 1e9 });
  const headers = { authorization: `Bearer ${coop.api.token}` };
  let pages = 0;
  for (let page: any = { more: true }; page.more; pages++) {
    const before = link.carried.down;
    page = await (await fetch(`${link.url}/sync?bytes=6000&since=${page.cursor ?? ''}`, { headers })).json();
    // The headers take about a kilobyte.
    expect(link.carried.down - before).toBeLessThan(7500);
  }
  expect(pages).toBeGreaterThan(5);
});

test('an answer may take any time while it keeps coming, and is given up after a silence', async () => {
  const phone = await openPhone(server, (await server.cooperative()).api);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  async function answered(pausesMs: number[]) {
    const { readable, writable } = new TransformStream();
    const writer = writable.getWriter();
    phone.network = async (_, request) => {
      request!.signal!.addEventListener('abort', () => void writer.abort().catch(() => undefined));
      return new Response(readable);
    };
    const answer = phone.device.api.get('/sync').catch((error) => error.constructor.name);
    for (const text of [...pausesMs.map(() => ' '), '7']) {
      await sleep(5);
      await vi.advanceTimersByTimeAsync(pausesMs.shift() ?? 0);
      writer.write(Buffer.from(text)).catch(() => undefined);
    }
    writer.close().catch(() => undefined);
    return answer;
  }
  expect(await answered(Array(20).fill(30_000))).toBe(7);
  expect(await answered([1000, 41_000])).toBe('Unreachable');
});

test('a restore between a push and its pull is noticed, though the push is not repeated', async () => {
  const { coop, ids } = await cooperativeOf(1, 0);
  const phone = await openPhone(server, coop.api);
  const goBack = await server.snapshot();
  const first = await phone.run('purchase.record', coop.purchase(ids[0], 10));
  phone.network = (url, request) => (request?.method === 'GET' ? noSignal() : fetch(url, request));
  await phone.device.sync();
  await goBack();

  phone.network = fetch;
  const second = await phone.run('purchase.record', coop.purchase(ids[0], 20));
  await syncUntilDone(phone);
  expect(new Set((await coop.api.list('purchases')).map(({ id }) => id))).toEqual(
    new Set([first.id, second.id]),
  );
});
