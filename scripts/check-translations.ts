// Each sentence in the source must be in each catalogue, and nothing else. `--missing` lists those to translate.
import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseSync, Visitor, type Argument } from 'oxc-parser';
import { ROOT } from './tools.ts';

/** Which arguments of each function are sentences. */
const MARKERS = new Map([
  ['t', [0]],
  ['msg', [0]],
  ['plural', [1, 2]],
]);

function literalsOf(node: Argument | undefined): string[] {
  if (node?.type === 'Literal' && typeof node.value === 'string' && node.value) return [node.value];
  if (node?.type === 'ConditionalExpression') return [node.consequent, node.alternate].flatMap(literalsOf);
  if (node?.type === 'LogicalExpression') return literalsOf(node.right);
  return [];
}

const sentences = new Set<string>();
for (const path of globSync(join(ROOT, '{apps,packages}/*/src/**/*.{ts,tsx}')).sort()) {
  if (/\.test\.tsx?$|[/\\]testing[/\\]/.test(path)) continue;
  new Visitor({
    CallExpression({ callee, arguments: given }) {
      const places = (callee.type === 'Identifier' && MARKERS.get(callee.name)) || [];
      for (const sentence of places.flatMap((place) => literalsOf(given[place]))) sentences.add(sentence);
    },
  }).visit(parseSync(path, readFileSync(path, 'utf8')).program);
}

const placeholdersOf = (text: string): string => [...new Set(text.match(/\{\{\w+\}\}/g))].sort().join();

function fail(fault: string): void {
  console.error(fault);
  process.exitCode = 1;
}

const missing = new Set<string>();
for (const language of ['fr', 'es']) {
  const path = join(ROOT, `packages/domain/src/locales/${language}.json`);
  const catalogue = JSON.parse(readFileSync(path, 'utf8')) as Record<string, string>;
  for (const sentence of sentences) if (!catalogue[sentence]) missing.add(sentence);
  for (const [sentence, translation] of Object.entries(catalogue)) {
    if (!sentences.has(sentence)) fail(`${language}: unused: ${sentence}`);
    else if (placeholdersOf(sentence) !== placeholdersOf(translation))
      fail(`${language}: placeholders differ: ${sentence}`);
  }
}
if (missing.size > 0) fail(`${missing.size} sentences lack a translation. List them with --missing.`);
if (process.argv.includes('--missing')) console.log(JSON.stringify([...missing], null, 2));
else console.log(`Checked the translations of ${sentences.size} sentences.`);
