import { explain, Refusal, statusOf } from '@trace/domain/engine/refusals';
import { CATALOGUES } from '@trace/domain/locales/catalogues';
import type { FastifyError } from 'fastify';
import { languageOf } from './language.ts';
import type { App } from './routes.ts';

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
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const { code, details } = refusalFor(error);
    const message = explain({ code, details }, CATALOGUES[languageOf(request)]);
    // Only the stack: a driver's error also carries the row that it failed on.
    // A caller on a weak link who is cut off in the middle of an answer is no fault of the server's.
    if (code === 'server_error' && !request.raw.socket.destroyed)
      request.log.error({ stack: error.stack }, 'A request failed');
    if (code === 'too_many_requests' && !reply.hasHeader('retry-after'))
      reply.header('retry-after', details.retry_after ?? 60);
    return reply.status(statusOf(code)).type('application/json').send({ code, message, details });
  });
}
