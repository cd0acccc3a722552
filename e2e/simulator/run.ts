// Runs many seeds on a Postgres of its own. `.ci/simulate` says how to call it.
import { fork } from 'node:child_process';
import { on } from 'node:events';
import { appendFileSync, existsSync, readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { COMMANDS } from '@trace/domain/modules';
import { startPostgres } from '../support/postgres.ts';
import { FAULTS } from './faults.ts';

/** Fewer seeds may miss a rare command by chance. */
const SEEDS_FOR_EVERY_COMMAND = 200;

const { values: options } = parseArgs({
  options: {
    first: { type: 'string', default: '1' },
    seeds: { type: 'string', default: '200' },
    workers: { type: 'string', default: '2' },
    log: { type: 'string' },
    plant: { type: 'boolean' },
  },
});
const seeds = Array.from({ length: Number(options.seeds) }, (_, index) => Number(options.first) + index);

interface Result {
  seed: number;
  applied: string[];
  failure?: string;
}

const headline = (failure: string) => failure.split('\n')[0];
let [databases, isStopping] = [0, false];
process.on('SIGTERM', () => (isStopping = true));

/** Each worker takes the next seed from `due` until that is empty. */
async function runSeeds(due: number[], onResult: (result: Result) => void, fault = '') {
  async function work() {
    const url = await postgres.createDatabase(`worker_${++databases}`);
    const worker = fork(new URL('worker.ts', import.meta.url), [url, fault]);
    for await (const [result] of on(worker, 'message', { close: ['exit'] })) {
      if (result.seed) onResult(result);
      worker.send({ seed: isStopping ? undefined : due.shift() });
    }
    if (worker.exitCode !== 0) throw new Error('A worker crashed');
  }
  await Promise.all(Array.from({ length: Number(options.workers) }, work));
}

async function passesEverySeed() {
  const logged = options.log && existsSync(options.log) ? readFileSync(options.log, 'utf8') : '';
  const passedBefore = new Set(logged.match(/^\d+(?= passed)/gm)?.map(Number));
  const times = new Map<string, number>(COMMANDS.map(({ type }) => [type, 0]));
  const tally = { ran: 0, passed: 0, applied: 0 };

  await runSeeds(
    seeds.filter((seed) => !passedBefore.has(seed)),
    ({ seed, applied, failure }) => {
      tally.ran += 1;
      tally.passed += Number(!failure);
      tally.applied += applied.length;
      for (const type of applied) times.set(type, (times.get(type) ?? 0) + 1);
      if (failure) console.error(`Seed ${seed}: ${failure}`);
      if (options.log)
        appendFileSync(
          options.log,
          `${seed} ${failure ? `failed: ${headline(failure)}` : `passed, ${applied.length} applied`}\n`,
        );
    },
  );

  const unseen = [...times.keys()].filter((type) => times.get(type) === 0);
  const rarest = [...times].toSorted(([, a], [, b]) => a - b).slice(0, 10);
  console.log(`${tally.passed} of ${tally.ran} seeds passed in ${Math.round(performance.now() / 1000)} s.`);
  console.log(
    `They applied ${tally.applied} changes, of ${COMMANDS.length - unseen.length} of the ${COMMANDS.length} commands.`,
  );
  console.log(`The rarest: ${rarest.map(([type, count]) => `${type} ${count}`).join(', ')}`);
  const isIncomplete = tally.ran >= SEEDS_FOR_EVERY_COMMAND && unseen.length > 0;
  if (isIncomplete) console.error(`Never applied: ${unseen.join(' ')}`);
  return tally.passed === tally.ran && !isIncomplete;
}

async function catchesEveryFault() {
  let missed = 0;
  for (const fault of Object.keys(FAULTS)) {
    const [due, failed] = [[...seeds], [] as Result[]];
    await runSeeds(due, (result) => void (result.failure && failed.push(result) && due.splice(0)), fault);
    const [first] = failed.toSorted((a, b) => a.seed - b.seed);
    console.log(
      `${fault}: ${first ? `caught by seed ${first.seed}. ${headline(first.failure!)}` : 'not caught'}`,
    );
    missed += Number(!first);
  }
  return missed === 0;
}

const postgres = await startPostgres(
  'fsync=off',
  'full_page_writes=off',
  'synchronous_commit=off',
  'autovacuum=off',
  'jit=off',
  'plan_cache_mode=force_generic_plan',
);
try {
  process.exitCode = Number(!(await (options.plant ? catchesEveryFault() : passesEverySeed())));
} finally {
  await postgres.stop();
}
