import { hash, randomBytes } from 'node:crypto';

export const newSecret = (prefix: string): string => `${prefix}_${randomBytes(32).toString('base64url')}`;

/** Only hashes are stored. With 256 random bits behind it, a fast hash is enough. */
export const hashOf = (secret: string): string => hash('sha256', secret, 'base64url');
