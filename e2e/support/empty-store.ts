import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readConfig } from '../../apps/server/src/config.ts';
import { openServices } from '../../apps/server/src/services.ts';

/** Creating a store takes seconds and copying one does not, so each test file starts from a copy of this. */
export default async function createEmptyStore() {
  const scratch = mkdtempSync(join(tmpdir(), 'trace-tests-'));
  process.env.TEST_SCRATCH = scratch;
  // Tests start the command line dozens of times.
  process.env.NODE_COMPILE_CACHE ??= join(scratch, 'compiled');
  await (await openServices(readConfig({}), join(scratch, 'empty'))).db.destroy();
  return () => rmSync(scratch, { recursive: true, force: true });
}
