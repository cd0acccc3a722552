// All that was written since the backups were made, in that order, so that a restore can go on where its backup stops.
import { existsSync } from 'node:fs';
import { mkdir, open, readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Problem } from '@trace/domain/engine/refusals';
import type { Logger } from 'pino';
import type { Rights } from '../database/tables.ts';
import type { Arrival } from './audit-log.ts';

/** The folder's name, beside the backups. It has a file for each hour, by UTC. */
export const CHANGES = 'changes';

export interface JournalledChange extends Omit<Arrival, 'org_id'> {
  /** Null if the change was refused, or if an erasure has appended a replacement for it further on. */
  data: unknown;
  /** Its place in the line's `actors`. */
  actor: number;
  turn: number;
  refusal?: Problem & { makes: string[] };
}

export interface BatchLine {
  /** Changes that are handed in are logged, and not decided. */
  kind: 'batch' | 'hand_in';
  org_id: string;
  now: number;
  /** For each feed that it had locked, the head before and after. */
  feeds: Record<string, [number, number]>;
  actors: Rights[];
  changes: JournalledChange[];
}

export type Revisable = Pick<JournalledChange, 'id' | 'type' | 'data' | 'schema_version'>;

export type ChangeLine =
  | BatchLine
  | { kind: 'stand_ins'; org_id: string; changes: Revisable[] }
  /** Rows that no command writes, as Postgres gives them in JSON. */
  | { kind: 'rows'; table: string; rows: object[] };

const hourOf = (time: number): string => new Date(time).toISOString().slice(0, 13);

/** The files of a journal's folder, oldest first. */
export const hoursIn = async (folder: string): Promise<string[]> =>
  existsSync(folder) ? (await readdir(folder)).filter((name) => /^[\d-]+T\d\d\./.test(name)).toSorted() : [];

/** Each line with its place in the file. */
export function* linesOf(content: Buffer): Generator<{ bytes: Buffer; start: number }> {
  for (let start = 0; start < content.length;) {
    const found = content.indexOf('\n', start);
    const end = found < 0 ? content.length : found;
    if (end > start) yield { bytes: content.subarray(start, end), start };
    start = end + 1;
  }
}

/** Undefined for a line that a crash cut short, which was never committed. */
export function parseLine(bytes: Buffer): ChangeLine | undefined {
  try {
    return JSON.parse(bytes.toString()) as ChangeLine;
  } catch {
    return undefined;
  }
}

/** In one write, so that no other line comes between. Each starts afresh, so one that is cut short spoils no other. */
async function append(file: string, line: ChangeLine): Promise<void> {
  const bytes = Buffer.from(`\n${JSON.stringify(line)}`);
  await using handle = await open(file, 'a', 0o600);
  if ((await handle.write(bytes)).bytesWritten < bytes.length) throw new Error(`No room for ${file}.`);
  await handle.datasync();
}

export class ChangeJournal {
  readonly folder: string;
  /** Whether the last write failed, as on a full volume. */
  isFailing = false;
  readonly #log: Logger;

  constructor(folder: string, log: Logger) {
    this.folder = folder;
    this.#log = log;
  }

  /** It never fails: work must go on when only the backups' volume is in trouble. */
  async add(time: number, line: ChangeLine): Promise<void> {
    try {
      await mkdir(this.folder, { recursive: true, mode: 0o700 });
      await append(join(this.folder, `${hourOf(time)}.jsonl`), line);
      this.isFailing = false;
    } catch (error) {
      if (!this.isFailing)
        this.#log.error({ stack: (error as Error).stack }, 'The journal could not be written');
      this.isFailing = true;
    }
  }

  /**
   * Replaces the data of an organization's changes by what `revise` gives, if it gives anything. The old bytes are
   * written over where they lie and the new data is appended, so other servers can go on writing meanwhile.
   */
  async revise(orgId: string, revise: (change: Revisable) => unknown): Promise<void> {
    for (const name of await hoursIn(this.folder)) {
      const file = join(this.folder, name);
      const [changes, spots]: [Revisable[], { start: number; length: number }[]] = [[], []];
      for (const { bytes, start } of linesOf(await readFile(file))) {
        const line = bytes.subarray(0, 100).includes(orgId) ? parseLine(bytes) : undefined;
        if (!line || line.kind === 'rows') continue;
        for (const change of line.changes) {
          const data = change.data && revise(change);
          const [key, old] = [`{"id":"${change.id}","data":`, data ? JSON.stringify(change.data) : ''];
          if (!data || JSON.stringify(data) === old) continue;
          changes.push({ id: change.id, data, type: change.type, schema_version: change.schema_version });
          spots.push({
            start: start + bytes.indexOf(key + old) + key.length,
            length: Buffer.byteLength(old),
          });
        }
      }
      if (changes.length === 0) continue;
      await append(file, { kind: 'stand_ins', org_id: orgId, changes });
      await using handle = await open(file, 'r+');
      for (const { start, length } of spots) await handle.write('null'.padEnd(length), start);
      await handle.sync();
    }
  }

  /** Deletes the hours that had ended by then. */
  async prune(time: number): Promise<void> {
    for (const name of await hoursIn(this.folder)) if (name < hourOf(time)) await rm(join(this.folder, name));
  }
}
