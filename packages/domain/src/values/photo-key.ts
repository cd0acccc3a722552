import { z } from 'zod';

export const PHOTO_TYPE = 'image/jpeg';
export const MAX_PHOTO_PIXELS = 1600;
/** Twice what the noisiest picture of that size takes. */
export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;

const UUID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';

export const photoKeySchema = z.string().regex(new RegExp(`^org/${UUID}/${UUID}\\.jpg$`));

const MEDIA_TYPES: Record<string, string> = { jpg: PHOTO_TYPE, png: 'image/png', pdf: 'application/pdf' };

/** A document's file is kept as photos are, so that backups, archives and erasure reach it. */
export const FILE_EXTENSIONS = Object.keys(MEDIA_TYPES);

export const fileKeySchema = z
  .string()
  .regex(new RegExp(`^org/${UUID}/${UUID}\\.(${FILE_EXTENSIONS.join('|')})$`));

export const extensionOf = (name: string): string => name.slice(name.lastIndexOf('.') + 1);

export const mediaTypeOf = (name: string): string =>
  MEDIA_TYPES[extensionOf(name)] ?? 'application/octet-stream';

export const photoKey = (orgId: string, id: string): string => `org/${orgId}/${id}.jpg`;

export const orgOfPhoto = (key: string): string => key.split('/')[1] ?? '';

/** Where to send a photo, with the headers that the signature covers. */
export interface SignedUpload {
  url: string;
  headers: Record<string, string>;
}

/** A photo is evidence, so one that is stored is never replaced. */
export type UploadTicket = { stored: true } | ({ stored: false; received: number } & SignedUpload);

/** How far a photo that is sent in parts has got. */
export type UploadProgress = { stored: true } | { stored: false; received: number };

export const isJpeg = (bytes: Uint8Array): boolean =>
  [0xff, 0xd8, 0xff].every((byte, index) => bytes[index] === byte);

/** The keys that a text, such as a record in JSON, names. */
export const photoKeysIn = (text: string): string[] =>
  text.match(/org\/[0-9a-f-]{36}\/[0-9a-f-]{36}\.(?:jpg|png|pdf)/g) ?? [];
