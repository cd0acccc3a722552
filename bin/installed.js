// In a checkout, Node finds the workspaces and runs their TypeScript itself. Inside node_modules it does neither.
import { readFileSync } from 'node:fs';
import { registerHooks, stripTypeScriptTypes } from 'node:module';

const ROOT = new URL('..', import.meta.url).href;

registerHooks({
  resolve(specifier, context, next) {
    const [, workspace, path] = /^@trace\/([^/]+)\/(.+)$/.exec(specifier) ?? [];
    return next(path ? `${ROOT}packages/${workspace}/src/${path}.ts` : specifier, context);
  },
  load(url, context, next) {
    if (!url.startsWith(ROOT) || !url.endsWith('.ts')) return next(url, context);
    return {
      format: 'module',
      shortCircuit: true,
      source: stripTypeScriptTypes(readFileSync(new URL(url), 'utf8')),
    };
  },
});
