// Bundling for the phones needs no platform SDK, and catches imports that only the web accepts.
import { APP, run } from './tools.ts';

run(
  'expo',
  [
    'export',
    '--platform',
    'android',
    '--platform',
    'ios',
    '--no-bytecode',
    '--no-minify',
    '--output-dir',
    '.expo/phones',
  ],
  APP,
);
