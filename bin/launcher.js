// Plain JavaScript that runs on Node 20: it finds a newer Node and the dependencies for everything else.
import { spawn, spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { homedir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
/** Otherwise it is an installed package, which comes built and with its dependencies. */
export const IS_CHECKOUT = existsSync(join(ROOT, 'scripts'));
const NODE_MAJOR = 24;

/**
 * On a machine with much memory, Node lets garbage pile up to several times what is in use. These keep the server
 * within a few hundred megabytes.
 */
export const SERVER_FLAGS = [
  '--disable-warning=ExperimentalWarning',
  '--max-semi-space-size=16',
  '--heap-growing-percent=100',
];

/** @type {(message: string) => never} */
function fail(message) {
  console.error(`error: ${message}`);
  process.exit(1);
}

/**
 * Runs a preparing step. Its output goes to standard error, so that `--json` stays clean.
 * @type {(command: string, args: string[], env?: NodeJS.ProcessEnv) => boolean}
 */
export function step(command, args, env = process.env) {
  const shell = process.platform === 'win32' && command === 'npm';
  return spawnSync(command, args, { cwd: ROOT, env, shell, stdio: ['ignore', 2, 2] }).status === 0;
}

/** @type {() => string} */
function findNode() {
  if (parseInt(process.versions.node, 10) >= NODE_MAJOR) return process.execPath;
  const prefix = join(
    process.env.XDG_CACHE_HOME || join(homedir(), '.cache'),
    'commodity-trace',
    `node${NODE_MAJOR}`,
  );
  const node = join(prefix, process.platform === 'win32' ? 'node.exe' : 'bin/node');
  if (existsSync(node)) return node;
  if (spawnSync('micromamba', ['--version']).status === 0) {
    console.error(`Installing Node ${NODE_MAJOR} into ${prefix}…`);
    if (step('micromamba', ['create', '-q', '-y', '-p', prefix, '-c', 'conda-forge', `nodejs=${NODE_MAJOR}`]))
      return node;
  }
  return fail(
    `Node ${NODE_MAJOR} or later is needed, and this is ${process.version}. Install it from https://nodejs.org.`,
  );
}

/** @type {(env: NodeJS.ProcessEnv) => void} */
function installDependencies(env) {
  const stamp = join(ROOT, 'node_modules', '.installed-lock');
  const lockHash = () =>
    createHash('sha256')
      .update(readFileSync(join(ROOT, 'package-lock.json')))
      .digest('hex');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === lockHash()) return;
  console.error('Installing dependencies (about a minute, the first time)…');
  const verb = existsSync(dirname(stamp)) ? 'install' : 'ci';
  // Inside `npm install --global` or `npm pack --dry-run`, npm's own settings would be inherited.
  const here = ['--include=dev', '--global=false', '--dry-run=false', `--prefix=${ROOT}`, '--loglevel=error'];
  if (!step('npm', [verb, ...here], { ...env, COMMODITY_TRACE_INSTALLING: '1' }))
    fail('The dependencies could not be installed.');
  writeFileSync(stamp, lockHash());
}

/**
 * Makes the checkout ready, and gives the Node and the environment to run it with.
 * @type {() => { node: string, env: NodeJS.ProcessEnv }}
 */
export function prepare() {
  const node = findNode();
  const PATH = [dirname(node), join(ROOT, 'node_modules', '.bin'), process.env.PATH].join(delimiter);
  const env = { ...process.env, PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  if (IS_CHECKOUT) installDependencies(env);
  return { node, env };
}

/**
 * Hands over to another process, passing signals on and ending as it does.
 * @type {(command: string, args: string[], options: import('node:child_process').SpawnOptions) => void}
 */
export function handOver(command, args, options) {
  const child = spawn(command, args, { stdio: 'inherit', ...options });
  for (const signal of /** @type {const} */ (['SIGINT', 'SIGTERM']))
    process.on(signal, () => child.kill(signal));
  child.on('error', (error) => fail(error.message));
  child.on('exit', (code) => process.exit(code ?? 1));
}
