// Runs the seeds that run.ts hands it, one after another, on one database.
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { plant } from './faults.ts';

const VACUUM_EVERY = 25;

// On tables this small, planning is most of Postgres's work. It keeps the plan of a statement that has a name.
const names = new Map<string, string>();
const query: any = Reflect.get(pg.Client.prototype, 'query');
pg.Client.prototype.query = function (this: pg.Client, text: any, values: any) {
  if (typeof text !== 'string' || text.includes(';')) return query.call(this, text, values);
  if (!names.has(text)) names.set(text, `s${names.size}`);
  return query.call(this, { name: names.get(text), text, values });
} as any;

const [url, fault] = process.argv.slice(2);
if (fault) plant(fault);
const { openSimulator } = await import('./simulate.ts');

const dataDir = mkdtempSync(join(tmpdir(), 'trace-simulator-'));
const simulator = await openSimulator({ url, dataDir });

for (let count = 1, result = {}; ; count++) {
  process.send!(result);
  const [{ seed }] = await once(process, 'message');
  if (!seed) break;
  result = await simulator.run(seed).then(
    (applied) => ({ seed, applied }),
    (error) => ({ seed, applied: [], failure: error.stack }),
  );
  if (count % VACUUM_EVERY === 0) await simulator.vacuum();
}
await simulator.close();
rmSync(dataDir, { recursive: true });
process.disconnect!();
