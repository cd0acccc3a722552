import { keepPhoto } from '@trace/device/photos/album';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { newId, type Client } from '../support/client.ts';
import { noSignal, openPhone } from '../support/phone.ts';
import { startServer } from '../support/server.ts';

const server = await startServer();
afterAll(() => server.stop());
afterEach(() => void vi.useRealTimers());

const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 1, 2, 3]);
const put = async ({ url, headers }: any, body: Buffer<ArrayBuffer>) =>
  (await fetch(url, { method: 'PUT', headers, body })).status;
const ask = (api: Client, key: string) => api.request('GET', `/api/photos/url?key=${key}`);
const download = async (api: Client, key: string) =>
  Buffer.from(await (await fetch((await ask(api, key)).body.url)).arrayBuffer());

test('a signed address takes one JPEG of its length, once, until it expires', async () => {
  const { api } = await server.cooperative();
  const key = `org/${api.orgId}/${newId()}.jpg`;
  const ticket = await api.ok('POST', '/api/photos/upload', { key, bytes: JPEG.length });
  expect(await put(ticket, Buffer.concat([JPEG, JPEG]))).toBe(403);
  expect(await put(ticket, Buffer.from('<html/>'))).toBe(422);
  expect(await put(ticket, JPEG)).toBe(200);
  await put(ticket, Buffer.from([0xff, 0xd8, 0xff, 9, 9, 9, 9]));
  expect(await download(api, key)).toEqual(JPEG);
  expect(await api.ok('POST', '/api/photos/upload', { key, bytes: 1 })).toEqual({ stored: true });

  const { url } = (await ask(api, key)).body;
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 16 * 60_000 });
  expect((await fetch(url)).status).toBe(403);
});

test('only those who may read a photo get its address', async () => {
  const [coop, other] = [await server.cooperative(), await server.cooperative()];
  const [portrait, evidence] = [newId(), newId()].map((id) => `org/${coop.api.orgId}/${id}.jpg`);
  await coop.addProducer('Aya', undefined, { photo_key: portrait });
  await other.addProducer('Yao', undefined, { photo_key: portrait });
  const statuses = async (api: Client) => [
    (await ask(api, portrait)).status,
    (await ask(api, evidence)).status,
  ];

  expect(await statuses(await coop.api.withRoles(['field_officer']))).toEqual([200, 200]);
  expect(await statuses(await coop.api.withRoles(['project_manager']))).toEqual([200, 404]);
  expect(await statuses(await coop.api.withRoles(['facility_operator']))).toEqual([404, 404]);
  expect(await statuses(other.api)).toEqual([404, 404]);
  expect((await other.api.request('POST', '/api/photos/upload', { key: evidence, bytes: 7 })).status).toBe(
    403,
  );
});

test('a failed upload stays pending, an expired address is asked for again, and an unsaved photo stays home', async () => {
  const { api } = await server.cooperative();
  const phone = await openPhone(server, api);
  const photo_key = await keepPhoto(phone.device, JPEG.toString('base64'));
  await keepPhoto(phone.device, JPEG.toString('base64'));
  await phone.run('producer.create', { id: newId(), code: '1', name: 'Aya', consent: true, photo_key });

  for (const failure of [noSignal, async () => new Response('', { status: 503 })]) {
    phone.network = (url, init) => (init?.method === 'PUT' ? failure() : fetch(url, init));
    await phone.sync();
    await phone.device.sendPhotos();
    expect(phone.device.status).toMatchObject({ pending: 0, pendingPhotos: 1 });
  }

  let puts = 0;
  phone.network = async (url, init) =>
    init?.method === 'PUT' && ++puts === 1 ? new Response('', { status: 403 }) : fetch(url, init);
  await phone.device.sendPhotos();
  expect([puts, phone.device.status.pendingPhotos]).toEqual([2, 0]);
  expect(await download(api, photo_key)).toEqual(JPEG);
});
