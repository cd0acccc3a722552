#!/usr/bin/env node
// Runs one of the project's tools on the right Node, with the dependencies installed.
import { handOver, prepare } from './launcher.js';

const [command = 'node', ...args] = process.argv.slice(2);
handOver(command, args, { env: prepare().env, shell: process.platform === 'win32' });
