// Imports point down only: see docs/architecture.md.
import { globSync, readFileSync } from 'node:fs';
import { dirname, join, relative, resolve } from 'node:path';
import { parseSync } from 'oxc-parser';
import { ROOT } from './tools.ts';

const NO_REACT = /^(react|expo|@expo)/;
const RULES: Record<string, { uses: string[]; never: RegExp[] }> = {
  'packages/domain': { uses: [], never: [NO_REACT, /^node:/, /^kysely/] },
  'packages/formats': { uses: ['domain'], never: [NO_REACT, /^kysely/] },
  'packages/device': { uses: ['domain'], never: [NO_REACT] },
  'apps/server': { uses: ['domain', 'formats'], never: [NO_REACT] },
  'apps/app': { uses: ['domain', 'formats', 'device'], never: [/^node:/] },
};

function importsOf(path: string): string[] {
  const source = readFileSync(path, 'utf8');
  const { staticImports, staticExports, dynamicImports } = parseSync(path, source).module;
  return [
    ...staticImports.map(({ moduleRequest }) => moduleRequest.value),
    ...staticExports.flatMap(({ entries }) =>
      entries.flatMap(({ moduleRequest }) => moduleRequest?.value ?? []),
    ),
    ...dynamicImports.map(({ moduleRequest }) =>
      source.slice(moduleRequest.start + 1, moduleRequest.end - 1),
    ),
  ];
}

let files = 0;
for (const [workspace, { uses, never }] of Object.entries(RULES)) {
  const home = join(ROOT, workspace);
  for (const path of globSync(join(home, 'src/**/*.{ts,tsx}'))) {
    if (/\.test\.tsx?$|[/\\]testing[/\\]/.test(path)) continue;
    files += 1;
    for (const name of importsOf(path)) {
      const sibling = /^@trace\/([^/]+)/.exec(name)?.[1];
      const leavesHome =
        name.startsWith('.') && relative(home, resolve(dirname(path), name)).startsWith('..');
      if (leavesHome || (sibling && !uses.includes(sibling)) || never.some((pattern) => pattern.test(name))) {
        console.error(`${relative(ROOT, path)} must not import ${name}`);
        process.exitCode = 1;
      }
    }
  }
}
console.log(`Checked the imports of ${files} files.`);
