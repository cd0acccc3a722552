// Metro gives op-sqlite's web worker this module in place of SQLite's own, to open its storage safely.
import initSqlite from '@sqlite.org/sqlite-wasm';

type SqliteModule = Awaited<ReturnType<typeof initSqlite>>;

/** A closed tab lets go of its files a moment after it has let go of the lock. */
const OPEN_ATTEMPTS = 25;
const RETRY_MS = 200;
/**
 * How many free files SQLite's pool keeps ready. Each user of each organization needs one for their database,
 * and each write one for its journal.
 */
const SPARE_FILES = 8;

export default async function initSafely(): Promise<SqliteModule> {
  const sqlite = await initSqlite();
  const install = sqlite.installOpfsSAHPoolVfs.bind(sqlite);
  sqlite.installOpfsSAHPoolVfs = async (options) => {
    // Without preserveOnInitFailure, an open that fails deletes every database, unsent work included.
    const safe = {
      ...options,
      preserveOnInitFailure: true,
      forceReinitIfPreviouslyFailed: true,
      // It would log each attempt that finds the files held. A failure that lasts is thrown.
      verbosity: 0,
    };
    for (let attempt = 1; ; attempt++) {
      try {
        const pool = await install(safe);
        await pool.reserveMinimumCapacity(pool.getFileCount() + SPARE_FILES);
        return pool;
      } catch (error) {
        if (attempt === OPEN_ATTEMPTS) throw error;
        await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
      }
    }
  };
  return sqlite;
}
