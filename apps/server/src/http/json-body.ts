import { Refusal } from '@trace/domain/engine/refusals';
import { extentOfJson, MAX_NESTING } from '@trace/domain/values/json-extent';
import type { App } from './routes.ts';

/** The most values in one body. A point counts as three, and 32 MB of boundaries hold about this many. */
const MAX_VALUES = 4_000_000;
/** Twice the longest list that a command takes. */
const MAX_LIST = 100_000;

/** Fastify's own parser, behind the limits that must hold before anything is parsed. */
export function limitJsonBodies(app: App): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(
    ['application/json', 'application/ld+json'],
    { parseAs: 'string' },
    (request, text: string, done) => {
      const { isTooDeep, values, longest } = extentOfJson(text);
      if (isTooDeep)
        done(new Refusal('bad_request', { problem: `it nests deeper than ${MAX_NESTING} levels` }));
      else if (values > MAX_VALUES || longest > MAX_LIST) done(new Refusal('too_large'));
      else void parse(request, text, done);
    },
  );
}
