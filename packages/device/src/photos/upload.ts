import { Refusal } from '@trace/domain/engine/refusals';
import type { UploadProgress, UploadTicket } from '@trace/domain/values/photo-key';
import { toUint8Array } from 'js-base64';
import type { Link } from '../link/link.ts';
import { sentAt } from '../link/retention.ts';
import { Unreachable } from '../link/server-api.ts';
import { lastHeardAt } from '../storage/settings.ts';
import { readPhoto } from './album.ts';

/** Each part is as large as the link has lately carried. Returns whether the server has the whole. */
async function sendInParts(
  { api, network }: Link,
  key: string,
  bytes: Uint8Array,
  from: number,
  shouldStop: () => boolean,
): Promise<boolean> {
  for (let offset = from; !shouldStop();) {
    const part = bytes.slice(offset, offset + network.up.bytes);
    const path = `/api/photos/part?key=${key}&bytes=${bytes.length}&offset=${offset}`;
    const body = { bytes: part, headers: { 'content-type': 'application/octet-stream' } };
    const progress = await network.up.time(part.length, () =>
      api.sendPacked<UploadProgress>('PUT', path, body),
    );
    network.progress += 1;
    if (progress.stored) return true;
    offset = progress.received;
  }
  return false;
}

/** Returns whether the server says that it has the photo. */
async function upload(link: Link, key: string, shouldStop: () => boolean): Promise<boolean> {
  const { db, api, network } = link;
  const bytes = toUint8Array((await readPhoto(db, key)) ?? '');
  const ask = (): Promise<UploadTicket> => api.post('/api/photos/upload', { key, bytes: bytes.length });
  const ticket = await ask();
  if (ticket.stored) return true;
  if (ticket.received === 0 && bytes.length <= network.up.bytes) {
    await network.up.time(bytes.length, () => api.putSigned(ticket, bytes));
    // The answer to the PUT proves nothing: a captive portal says 200 to anything.
    if ((await ask()).stored) return true;
  }
  return sendInParts(link, key, bytes, ticket.received, shouldStop);
}

/** Sends pending photos, oldest first. One that fails stays pending, and does not hold up the others. */
export async function uploadPhotos(link: Link, shouldStop: () => boolean): Promise<void> {
  const pending = await link.db
    .selectFrom('photos')
    .select('key')
    .where('state', '=', 'pending')
    .orderBy('taken_at')
    .execute();
  for (const { key } of pending) {
    if (shouldStop()) return;
    try {
      if (!(await upload(link, key, shouldStop))) continue;
      link.network.progress += 1;
      const sent_at = sentAt(link.clock, await lastHeardAt(link.db));
      await link.write((db) =>
        db.updateTable('photos').set({ state: 'uploaded', sent_at }).where('key', '=', key).execute(),
      );
    } catch (error) {
      if (error instanceof Unreachable || (error instanceof Refusal && error.code === 'too_many_requests'))
        return;
    }
  }
}
