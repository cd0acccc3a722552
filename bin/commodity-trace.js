#!/usr/bin/env node
import { join } from 'node:path';
import { handOver, prepare, ROOT, step } from './launcher.js';

const args = process.argv.slice(2);
const { node, env } = prepare();
if (args[0] === 'serve' && !args.includes('--help') && !step(node, ['scripts/build-web.ts'], env))
  process.exit(1);

// npm runs scripts in the checkout, but the paths that the user typed start from where they stand.
const cwd = env.npm_package_name === 'commodity-trace' ? env.INIT_CWD : undefined;
const cli = ['--disable-warning=ExperimentalWarning', join(ROOT, 'apps/server/src/cli.ts')];
handOver(node, [...cli, ...args], { cwd, env, stdio: ['inherit', 'inherit', 'inherit', 'ipc'] });
