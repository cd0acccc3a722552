import { registerHooks } from 'node:module';

/** Bugs that the simulator must catch: a file, some of its text, and what stands there instead. */
export const FAULTS: Record<string, [file: string, sound: string, faulty: string]> = {
  'a resend is decided again': ['server/src/sync/batch.ts', 'if (isSettled(earlier)) {', 'if (false) {'],
  'a refused command leaves its rows': [
    'domain/src/engine/run.ts',
    'while (journal.undo.length',
    'while (isVoid && journal.undo.length',
  ],
  'a blend ignores mass': [
    'domain/src/processing/transform.ts',
    'blend(parts,',
    'blend(parts.map((part) => ({ ...part, mass_g: 1 })),',
  ],
  'a pull skips a step': [
    'server/src/sync/pull.ts',
    'and step > ${step}`',
    'and step > ${step} and step % 11 <> 0`',
  ],
  'a device keeps a member who has left its section': [
    'server/src/sync/placing.ts',
    'if (left.length > 0)',
    'if (false)',
  ],
  "a moved member's rows stay behind": ['server/src/sync/placing.ts', 'movedMembers.add(row.id)', 'void 0'],
  'a restore goes unnoticed': ['server/src/sync/pull.ts', 'return found?.token === token;', 'return true;'],
  'a purchase keeps a claim that was lost meanwhile': [
    'domain/src/claims/window.ts',
    'else if (!isAfter) found',
    'else if (false) found',
  ],
  'good news that a device had not heard earns a claim': [
    'domain/src/claims/window.ts',
    'position <= seen',
    'position <= arrived',
  ],
  'a purchase loses more than its excess': [
    'domain/src/claims/quota.ts',
    "delivered_g - limit.limit_g, 'up'",
    "delivered_g, 'up'",
  ],
  'a recall passes over a purchase that arrives after it': [
    'domain/src/claims/holds.ts',
    '!purchase.after_recall_ids.includes(recall.id)',
    '!purchase.after_recall_ids.includes(recall.id) && (purchase as any).created_at < recall.created_at',
  ],
  "a premium's last units go to nobody": ['domain/src/money/premium-shares.ts', 'BigInt(rank < left)', '0n'],
};

/** Changes the file as this process loads it. The checkout stays as it is. */
export function plant(name: string) {
  const [file, sound, faulty] = FAULTS[name];
  registerHooks({
    load(url, context, next) {
      const loaded = next(url, context);
      if (!url.endsWith(file)) return loaded;
      const source = Buffer.from(loaded.source as Uint8Array).toString();
      if (!source.includes(sound)) throw new Error(`${file} no longer has: ${sound}`);
      return { ...loaded, source: source.replace(sound, () => faulty) };
    },
  });
}
