// Bundling for the phones needs no platform SDK. It catches imports that only the web accepts, and syntax that
// the Hermes compiler does not. The tests in e2e/phone then run what this has made.
import { join } from 'node:path';
import { APP, run } from './tools.ts';

// The compiler is published for macOS, and for x86-64 elsewhere.
const hasCompiler = process.platform === 'darwin' || process.arch === 'x64';
if (!hasCompiler)
  console.error('There is no Hermes compiler for this machine, so the bundles stay JavaScript.');

const platforms = ['--platform', 'android', '--platform', 'ios'];
run(
  'expo',
  ['export', ...platforms, ...(hasCompiler ? [] : ['--no-bytecode']), '--output-dir', '.expo/phones'],
  APP,
);

// Bytecode needs Hermes to run, so the code below the screens is bundled once more as JavaScript.
const engine = [
  '--entry-file',
  join(APP, 'src/testing/engine-entry.ts'),
  '--bundle-output',
  '.expo/phones/engine.js',
];
run('expo', ['export:embed', '--platform', 'android', '--dev', 'false', '--minify', 'false', ...engine], APP);
