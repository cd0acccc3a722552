/** What `GET /health` reports as needing the operator. */
export type ServerProblem = 'backup_late' | 'clock_jumped';

/** The answer of `GET /api/server-status`. */
export interface ServerStatus {
  /** False on a Postgres server, which has backups of its own. */
  makes_backups: boolean;
  last_backup_at: string | null;
  problems: ServerProblem[];
}
