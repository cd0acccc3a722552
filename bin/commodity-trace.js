#!/usr/bin/env node
import { join } from 'node:path';
import { handOver, IS_CHECKOUT, prepare, ROOT, SERVER_FLAGS, step } from './launcher.js';

const args = process.argv.slice(2);
const { node, env } = prepare();
const needsWebApp = IS_CHECKOUT && args[0] === 'serve' && !args.includes('--help');
if (needsWebApp && !step(node, ['scripts/build-web.ts'], env)) process.exit(1);

// npm runs scripts in the checkout, but the paths that the user typed start from where they stand.
const cwd = env.npm_package_name === 'commodity-trace' ? env.INIT_CWD : undefined;
const flags = [
  ...SERVER_FLAGS,
  ...(IS_CHECKOUT ? [] : ['--import', new URL('installed.js', import.meta.url).href]),
];
handOver(node, [...flags, join(ROOT, 'apps/server/src/cli.ts'), ...args], {
  cwd,
  env,
  stdio: ['inherit', 'inherit', 'inherit', 'ipc'],
});
