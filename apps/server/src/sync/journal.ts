import { appendFile, mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import { revokeGrant } from '@trace/domain/audits/grants';
import { revokeAccess } from '@trace/domain/base/organizations/revocation';
import type { Change } from '@trace/domain/engine/protocol';
import { ERASING, withdrawConsent } from '@trace/domain/modules';
import { idFromName } from '@trace/domain/values/ids';
import type { Logger } from 'pino';
import type { Database } from '../database/database.ts';
import type { Sender } from './batch.ts';

export const JOURNAL_NAME = 'journal.jsonl';

/**
 * The commands that take away a right or a person. Those that give a right back are journalled too, or a
 * replay would take it away again.
 */
export const JOURNALLED: ReadonlySet<string> = new Set([
  revokeAccess.type,
  revokeGrant.type,
  ...ERASING,
  'user.update',
  'user.archive',
  'user.restore',
]);

/** Something that a restore must not bring back. It names producers by id only. */
export type JournalLine =
  | { kind: 'change'; sender: Sender; change: Change; at: number }
  | { kind: 'signed_out'; credential_id: string }
  | { kind: 'given_up'; org_id: string; ids: string[]; code: 'withdrawn' | 'hand_in_rejected' }
  /**
   * The digest of an erased member's code, which keeps an old file from importing them again. The journal of
   * changes no longer has the code.
   */
  | { kind: 'code_erased'; org_id: string; id: string; code_digest: string }
  | { kind: 'webhook_ended'; org_id: string; id: string }
  | { kind: 'photos_deleted'; keys: string[] }
  /** So that a store with a backup always has a journal, and a restore can tell when it is missing. */
  | { kind: 'backed_up'; at: string };

/**
 * Adds an erasure for each record that was merged into an erased producer. A backup may be older than the
 * merge, and would keep those records.
 */
export async function withMergedTwins(
  db: Database,
  orgId: string,
  changes: readonly Change[],
): Promise<Change[]> {
  const twins: Change[] = [];
  for (const change of changes.filter(({ type }) => type === withdrawConsent.type)) {
    const { producer_id } = change.data as { producer_id: string };
    const merged = await db
      .selectFrom('producers')
      .select('id')
      .where('org_id', '=', orgId)
      .where('merged_into', '=', producer_id)
      .execute();
    for (const { id } of merged)
      twins.push({ ...change, id: idFromName(`${change.id} ${id}`), data: { producer_id: id } });
  }
  return [...changes, ...twins];
}

/** A file beside the backups, which is never pruned, so it holds for a backup of any age. */
export interface Journal {
  file: string;
  add(lines: readonly JournalLine[]): Promise<void>;
}

export const openJournal = (file: string, log: Logger): Journal => ({
  file,
  async add(lines) {
    if (lines.length === 0) return;
    try {
      await mkdir(dirname(file), { recursive: true, mode: 0o700 });
      // Each line starts afresh, so one that a crash cut short spoils no other.
      const text = lines.map((line) => `\n${JSON.stringify(line)}`).join('');
      await appendFile(file, text, { mode: 0o600, flush: true });
    } catch (error) {
      // The failure is only logged. What the journal records is committed already, and the caller must be
      // told so.
      log.error({ stack: (error as Error).stack }, 'The journal could not be written');
    }
  },
});
