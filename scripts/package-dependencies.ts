// An installed package has no workspaces, so the root lists all that the server's workspaces need at run time.
// This checks that list, and with --write brings it up to date.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { ROOT } from './tools.ts';

const SHIPPED = ['apps/server', 'packages/formats', 'packages/domain'];

const manifestOf = (folder: string): { dependencies?: Record<string, string> } =>
  JSON.parse(readFileSync(join(ROOT, folder, 'package.json'), 'utf8'));

const needed = SHIPPED.flatMap((folder) => Object.entries(manifestOf(folder).dependencies ?? {})).filter(
  ([name]) => !name.startsWith('@trace/'),
);
const dependencies = Object.fromEntries(needed.toSorted(([a], [b]) => a.localeCompare(b)));

if (process.argv.includes('--write')) {
  writeFileSync(
    join(ROOT, 'package.json'),
    `${JSON.stringify({ ...manifestOf('.'), dependencies }, null, 2)}\n`,
  );
} else if (!isDeepStrictEqual(manifestOf('.').dependencies, dependencies)) {
  console.error(
    "The package's dependencies are out of date. Run: node scripts/package-dependencies.ts --write && npm install",
  );
  process.exitCode = 1;
}
