import { CATALOGUES } from '@trace/domain/locales/catalogues';
import { explain, Refusal, refuse, statusOf } from '@trace/domain/refusals';
import type { FastifyError } from 'fastify';
import { languageOf } from './language.ts';
import type { App } from './routes.ts';

/** The deepest real input, a multi-part plot in a push, nests 9 levels. */
const MAX_NESTING = 32;

function nestsDeeperThan(value: unknown, levels: number): boolean {
  if (typeof value !== 'object' || value === null || ArrayBuffer.isView(value)) return false;
  return levels === 0 || Object.values(value).some((inner) => nestsDeeperThan(inner, levels - 1));
}

function refusalFor(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  const status = error.statusCode ?? 500;
  if (status === 404) return new Refusal('no_such_record');
  if (status === 413) return new Refusal('too_large');
  if (status === 429) return new Refusal('too_many_requests');
  return status < 500
    ? new Refusal('bad_request', { problem: error.message.slice(0, 300) })
    : new Refusal('server_error');
}

/** Every failure leaves as `{code, message}` from the catalogue. */
export function answerErrors(app: App): void {
  app.addHook('preValidation', async ({ body }) => {
    if (nestsDeeperThan(body, MAX_NESTING))
      refuse('bad_request', { problem: `it nests deeper than ${MAX_NESTING} levels` });
  });

  app.setErrorHandler((error: FastifyError, request, reply) => {
    const { code, details } = refusalFor(error);
    const message = explain({ code, details }, CATALOGUES[languageOf(request)]);
    // Only the stack: a driver's error also carries the row that it failed on.
    if (code === 'server_error') request.log.error({ stack: error.stack }, 'A request failed');
    return reply.status(statusOf(code)).type('application/json').send({ code, message, details });
  });
}
