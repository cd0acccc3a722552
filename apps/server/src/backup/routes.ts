import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { ServerProblem, ServerStatus } from '@trace/domain/base/organizations/server-status';
import { sql } from 'kysely';
import { HEALTH_CHECK } from '../database/hosted.ts';
import { onBehalfOf } from '../database/turns.ts';
import type { Routes } from '../http/routes.ts';
import type { ServerClock } from '../sync/clock.ts';
import type { Backed } from './automatic.ts';
import { backupFolder, backupsIn } from './folder.ts';

/** One night's backup, and half a day for it to be tried again. */
const LATE_MS = 36 * 3_600_000;

export type Watched = Backed & { clock: ServerClock };

async function lastBackupAt({ config, dataDir }: Watched): Promise<Date | undefined> {
  const folder = backupFolder(config, dataDir);
  const newest = (await backupsIn(folder)).at(-1);
  return newest ? (await stat(join(folder, newest))).mtime : undefined;
}

export const healthRoutes: Routes<Watched> = (app, services) => {
  const { db, config, clock } = services;
  const makes_backups = !config.DATABASE_URL;
  const startedAt = performance.now();

  // The embedded store is not asked whether it is alive. It runs in this process, and the question would only
  // queue behind its work.
  async function status(): Promise<ServerStatus> {
    const last = makes_backups ? await lastBackupAt(services).catch(() => undefined) : undefined;
    const age = last ? clock.now() - last.getTime() : performance.now() - startedAt;
    const problems: ServerProblem[] = [];
    if ((makes_backups && age > LATE_MS) || services.changeJournal.isFailing) problems.push('backup_late');
    if (clock.isDoubted()) problems.push('clock_jumped');
    return { makes_backups, last_backup_at: last?.toISOString() ?? null, problems };
  }

  app.get(
    '/health',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Answers 200 when the server is ready. `status` is `ok`, or `degraded` with `problems`.',
      },
    },
    async () => {
      if (config.DATABASE_URL) await onBehalfOf(HEALTH_CHECK, () => sql`select 1`.execute(db));
      const { problems } = await status();
      return problems.length > 0 ? { status: 'degraded', problems } : { status: 'ok' };
    },
  );
  app.get(
    '/api/server-status',
    {
      config: { access: ['admin'] },
      schema: { summary: 'The last good backup, and what needs the operator' },
    },
    status,
  );
};
