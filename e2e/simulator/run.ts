// Runs many seeds on a Postgres of its own. `.ci/simulate` says how to call it.
import { fork } from 'node:child_process';
import { appendFileSync, existsSync, readFileSync } from 'node:fs';
import { on } from 'node:events';
import { parseArgs } from 'node:util';
import { COMMANDS } from '@trace/domain/commands/registry';
import { startPostgres } from '../support/postgres.ts';

/** Fewer seeds may miss a rare command by chance. */
const SEEDS_FOR_EVERY_COMMAND = 200;

const { values: options } = parseArgs({
  options: {
    first: { type: 'string', default: '1' },
    seeds: { type: 'string', default: '200' },
    workers: { type: 'string', default: '2' },
    log: { type: 'string' },
  },
});

interface Result {
  seed: number;
  applied?: string[];
  failure?: string;
}

const logged = options.log && existsSync(options.log) ? readFileSync(options.log, 'utf8') : '';
const passed = new Set(logged.match(/^\d+(?= passed)/gm)?.map(Number));
const due = Array.from({ length: Number(options.seeds) }, (_, index) => Number(options.first) + index).filter(
  (seed) => !passed.has(seed),
);
const results: Result[] = [];

async function work(url: string) {
  const worker = fork(new URL('worker.ts', import.meta.url), [url]);
  for await (const [result] of on(worker, 'message', { close: ['exit'] })) {
    if (result.seed) {
      results.push(result);
      if (result.failure) console.error(`Seed ${result.seed}: ${result.failure}`);
      const outcome = result.failure
        ? `failed: ${result.failure.split('\n')[0]}`
        : `passed, ${result.applied.length} applied`;
      if (options.log) appendFileSync(options.log, `${result.seed} ${outcome}\n`);
    }
    worker.send({ seed: due.shift() });
  }
  if (worker.exitCode !== 0) throw new Error('A worker crashed');
}

process.on('SIGTERM', () => (due.length = 0));
const postgres = await startPostgres(
  'fsync=off',
  'full_page_writes=off',
  'synchronous_commit=off',
  'autovacuum=off',
  'jit=off',
  'plan_cache_mode=force_generic_plan',
);
try {
  const urls = [];
  for (let index = 0; index < Number(options.workers); index++)
    urls.push(await postgres.createDatabase(`worker_${index}`));
  await Promise.all(urls.map(work));
} finally {
  await postgres.stop();
}

const applied = results.flatMap((result) => result.applied ?? []);
const failed = results.filter(({ failure }) => failure).map(({ seed }) => seed);
const unseen = COMMANDS.map(({ type }) => type).filter((type) => !applied.includes(type));
const isIncomplete = results.length >= SEEDS_FOR_EVERY_COMMAND && unseen.length > 0;
console.log(
  `${results.length - failed.length} of ${results.length} seeds passed in ${Math.round(performance.now() / 1000)} s.`,
);
console.log(
  `They applied ${applied.length} changes, of ${COMMANDS.length - unseen.length} of the ${COMMANDS.length} commands.`,
);
if (failed.length > 0) console.error(`Failed: ${failed.join(' ')}`);
if (isIncomplete) console.error(`Never applied: ${unseen.join(' ')}`);
process.exitCode = Number(failed.length > 0 || isIncomplete);
