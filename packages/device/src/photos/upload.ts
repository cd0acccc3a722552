import { Refusal } from '@trace/domain/engine/refusals';
import type { UploadTicket } from '@trace/domain/values/photo-key';
import { toUint8Array } from 'js-base64';
import type { Link } from '../link/link.ts';
import { sentAt } from '../link/retention.ts';
import { Unreachable } from '../link/server-api.ts';
import { lastHeardAt } from '../storage/settings.ts';
import { readPhoto } from './album.ts';

/** What S3 and the server's own store answer to an address that has expired. */
const EXPIRED = 403;

async function upload(link: Link, key: string, mayAskAgain = true): Promise<boolean> {
  const { db, api } = link;
  const bytes = toUint8Array((await readPhoto(db, key)) ?? '');
  const ticket = await api.post<UploadTicket>('/api/photos/upload', { key, bytes: bytes.length });
  if (ticket.stored) return true;
  const status = await api.putSigned(ticket, bytes);
  return status === EXPIRED && mayAskAgain ? upload(link, key, false) : status < 300;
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
      if (!(await upload(link, key))) continue;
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
