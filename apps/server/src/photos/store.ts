import type { SignedUpload } from '@trace/domain/values/photo-key';
import type { Routes } from '../http/routes.ts';

export const URL_LIFETIME_SECONDS = 900;

/** Where photos are kept. It asks nobody's rights: see `access.ts` before handing out an address. */
export interface PhotoStore {
  /** For a PUT of a JPEG of exactly this length. The address may be relative to this server. */
  signUpload(key: string, bytes: number): Promise<SignedUpload>;
  signDownload(key: string): Promise<string>;
  has(key: string): Promise<boolean>;
  read(key: string): Promise<Uint8Array | undefined>;
  write(key: string, jpeg: Uint8Array): Promise<void>;
  /** The keys of one organization, or of all. */
  list(orgId?: string): AsyncIterable<string>;
  delete(key: string): Promise<void>;
  /** For a store on this machine: where a photo lies. */
  fileOf?(key: string): string;
  /** Other hosts that its addresses lead to, which the web app must be allowed to reach. */
  origins: readonly string[];
  /** For a store whose addresses this server answers itself. */
  routes?: Routes;
}
