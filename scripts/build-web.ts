// Builds the web app into apps/app/dist, unless nothing that goes into it has changed.
import { createHash } from 'node:crypto';
import {
  cpSync,
  existsSync,
  globSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { stripTypeScriptTypes } from 'node:module';
import { dirname, extname, join, sep } from 'node:path';
import { fileURLToPath } from 'node:url';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { APP, ROOT, run } from './tools.ts';

const DIST = join(APP, 'dist');
const DRAFT = join(APP, '.expo', 'web-build');
const STAMP = '.sources';
const SOURCES = [
  'package-lock.json',
  'scripts/build-web.ts',
  'apps/app/*.{js,json,ts}',
  'apps/app/{src,web,public,assets}/**',
  'packages/*/src/**',
  'docs/**/*.md',
];

/** Files of dependencies that the app loads by address, and where it looks for them. */
const SERVED_FILES = {
  'zxing-wasm/reader/zxing_reader.wasm': 'zxing_reader.wasm',
  '@fontsource/ibm-plex-sans/files/ibm-plex-sans-latin-400-normal.woff2': 'fonts/plex-400.woff2',
  '@fontsource/ibm-plex-sans/files/ibm-plex-sans-latin-500-normal.woff2': 'fonts/plex-500.woff2',
  '@fontsource/ibm-plex-sans/files/ibm-plex-sans-latin-600-normal.woff2': 'fonts/plex-600.woff2',
};

function hashSources(): string {
  const hash = createHash('sha256');
  for (const path of globSync(SOURCES, { cwd: ROOT, exclude: ['**/*.test.*'] }).toSorted()) {
    if (statSync(join(ROOT, path)).isFile()) hash.update(path).update(readFileSync(join(ROOT, path)));
  }
  return hash.digest('hex');
}

function copyServedFiles(): void {
  const copy = (source: string, target: string): void =>
    cpSync(fileURLToPath(import.meta.resolve(source)), join(DRAFT, target));
  for (const [source, target] of Object.entries(SERVED_FILES)) copy(source, target);
  // SQLite looks for its binary beside the worker that runs it.
  const [worker] = globSync('**/opsqlite-web-*.js', { cwd: DRAFT });
  if (!worker) throw new Error('The build has no SQLite worker.');
  copy('@sqlite.org/sqlite-wasm/sqlite3.wasm', join(dirname(worker), 'sqlite3.wasm'));
}

/** Expo loads what the later parts share ahead of the sign-in page, which needs none of it. See lazy-screens.web.tsx. */
function deferSharedScript(): void {
  const page = join(DRAFT, 'index.html');
  const tag = /<script src="([^"]*__common-[^"]*)" defer><\/script>/;
  writeFileSync(page, readFileSync(page, 'utf8').replace(tag, '<meta name="shared-script" content="$1">'));
}

const scriptOf = (name: string): string =>
  stripTypeScriptTypes(readFileSync(join(APP, 'web', `${name}.ts`), 'utf8'));

/** On a weak link, what comes before the sign-in page and the first sync is stored first. */
const SOONEST = [/index\.html|start\.js|entry-/, /fonts|__common|screens-|sqlite/];
const urgencyOf = (path: string): number => [...SOONEST, /./].findIndex((pattern) => pattern.test(path));

const MEDIA_TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.css': 'text/css',
  '.wasm': 'application/wasm',
  '.woff2': 'font/woff2',
  '.png': 'image/png',
  '.svg': 'image/svg+xml',
  '.webmanifest': 'application/manifest+json',
};

/** Gives each file of the app a gzipped twin, which the service worker fetches in parts where it must. */
function addServiceWorker(): void {
  const files = globSync('**/*', { cwd: DRAFT, exclude: ['assets/**/*.wasm'] })
    .filter((path) => MEDIA_TYPES[extname(path)])
    .toSorted((a, b) => urgencyOf(a) - urgencyOf(b))
    .map((path) => {
      const bytes = readFileSync(join(DRAFT, path));
      const zipped = gzipSync(bytes, { level: 9 });
      writeFileSync(join(DRAFT, `${path}.gz`), zipped);
      const file = {
        sha256: createHash('sha256').update(bytes).digest('base64'),
        type: MEDIA_TYPES[extname(path)],
        zipped: zipped.length,
      };
      return [`/${path.replaceAll(sep, '/')}`, file];
    });
  const listed = `const FILES = ${JSON.stringify(Object.fromEntries(files))};\n`;
  writeFileSync(join(DRAFT, 'service-worker.js'), listed + scriptOf('service-worker'));
}

/** The best compression is slow, so it is spent on what a visitor waits for. */
const FIRST_VISIT = /entry-\w+\.js$/;

function compress(): void {
  for (const path of globSync(join(DRAFT, '**/*.{html,js,css,wasm,svg}'))) {
    const bytes = readFileSync(path);
    writeFileSync(
      `${path}.br`,
      brotliCompressSync(bytes, {
        params: { [constants.BROTLI_PARAM_QUALITY]: FIRST_VISIT.test(path) ? 11 : 7 },
      }),
    );
  }
}

const sources = hashSources();
if (!existsSync(join(DIST, STAMP)) || readFileSync(join(DIST, STAMP), 'utf8') !== sources) {
  console.error('Building the web app (about a minute, the first time)…');
  run('expo', ['export', '--platform', 'web', '--output-dir', DRAFT], APP);
  copyServedFiles();
  deferSharedScript();
  writeFileSync(join(DRAFT, 'start.js'), scriptOf('start'));
  addServiceWorker();
  compress();
  writeFileSync(join(DRAFT, STAMP), sources);
  rmSync(DIST, { recursive: true, force: true });
  renameSync(DRAFT, DIST);
}
