import { randomUUID } from 'node:crypto';
import { refuse } from '@trace/domain/engine/refusals';
import { extensionOf, FILE_EXTENSIONS, mediaTypeOf } from '@trace/domain/values/photo-key';
import type { FastifyReply } from 'fastify';
import { fileTypeFromBuffer } from 'file-type';
import { allowance } from '../http/allowance.ts';
import type { PhotoStore } from '../photos/store.ts';
/** Bytes a day, for each user and each link. */
const spendUpload = allowance(500e6, 86_400);

/** Stores a PDF or a picture, as its bytes show it to be, and gives its key. It is swept away unless a record names it. */
export async function keepFile(
  photos: PhotoStore,
  orgId: string,
  sender: string,
  body: unknown,
): Promise<string> {
  if (!Buffer.isBuffer(body)) refuse('not_a_document');
  const { ext = '' } = (await fileTypeFromBuffer(body)) ?? {};
  if (!FILE_EXTENSIONS.includes(ext)) refuse('not_a_document');
  await spendUpload(sender, body.length);
  const key = `org/${orgId}/${randomUUID()}.${ext}`;
  await photos.write(key, body);
  return key;
}

/** Always as a download, and under a policy that lets nothing in it run. */
export async function sendFile(reply: FastifyReply, photos: PhotoStore, key: string): Promise<FastifyReply> {
  const bytes = (await photos.read(key)) ?? refuse('document_not_uploaded');
  return reply
    .type(mediaTypeOf(key))
    .header('content-disposition', `attachment; filename="document.${extensionOf(key)}"`)
    .header('content-security-policy', "sandbox; default-src 'none'")
    .send(Buffer.from(bytes));
}
