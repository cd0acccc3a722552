import type { Command } from './command.ts';
import type { Follower } from './follower.ts';
import type { RecordType } from './record-type.ts';

/** All that a feature adds to the product. Its labels stand with its columns and commands. */
export interface Manifest<Records extends readonly RecordType[] = readonly RecordType[]> {
  records: Records;
  /** Those that `POST /sync` takes. The server's own commands are not listed. */
  commands: readonly Command[];
  followers?: readonly Follower[];
}

export const defineManifest = <const Records extends readonly RecordType[]>(
  manifest: Manifest<Records>,
): Manifest<Records> => manifest;
