// Generates the native projects, which needs no platform SDK, and checks what the app's config put into them.
import { existsSync, globSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { APP, run } from './tools.ts';

const WANTED = {
  'android/app/src/main/AndroidManifest.xml': [
    /CAMERA/,
    /allowBackup="false"/,
    /ACCESS_FINE_LOCATION/,
    /RECORD_AUDIO" tools:node="remove"/,
    /scheme="commoditytrace"/,
  ],
  'ios/*/AppDelegate.swift': [/-> Bool \{\n +var notBackedUp/],
  'ios/*/Info.plist': [
    /scans lot labels/,
    /while you walk it/,
    /from your library/,
    /<string>commoditytrace</,
  ],
};

const generated = ['android', 'ios'].map((name) => join(APP, name)).filter((path) => !existsSync(path));
const manifest = readFileSync(join(APP, 'package.json'));
// Prebuild also edits package.json. An exit handler runs even if a step ends the process.
process.on('exit', () => {
  writeFileSync(join(APP, 'package.json'), manifest);
  for (const path of generated) rmSync(path, { recursive: true, force: true });
});

run('expo', ['prebuild', '--no-install'], APP);
for (const [pattern, lines] of Object.entries(WANTED)) {
  const text = globSync(join(APP, pattern))
    .map((path) => readFileSync(path, 'utf8'))
    .join();
  const missing = lines.filter((line) => !line.test(text));
  if (missing.length > 0) throw new Error(`${pattern} lacks ${missing.join(', ')}`);
}
