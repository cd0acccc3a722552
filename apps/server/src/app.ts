import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import fastify, { LogController } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { enforceAccess } from './http/access.ts';
import { limitRequests } from './http/allowance.ts';
import { answerErrors } from './http/errors.ts';
import { takeTurns } from './http/fair-turns.ts';
import { limitJsonBodies } from './http/json-body.ts';
import { describeApi } from './http/openapi.ts';
import type { App, Routes } from './http/routes.ts';
import { serverRateLimit } from './http/server-rate-limit.ts';
import { serveWebApp } from './http/web-app.ts';
import { MANIFESTS } from './modules.ts';
import type { Services } from './services.ts';
import { mapOrigins } from './sync/map-styles.ts';

const serviceRoutes: Routes = (app) => {
  app.get('/openapi.json', { config: { access: 'public' }, schema: { summary: 'This document' } }, () =>
    app.swagger(),
  );
};

export async function buildApp(services: Services): Promise<App> {
  // Request lines are not logged: a sign-in link carries its secret in the address.
  const app = fastify({
    loggerInstance: services.log,
    trustProxy: services.config.TRUST_PROXY,
    logController: new LogController({ disableRequestLogging: true }),
  }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  // Response schemas are for the OpenAPI document. Parsing each answer against one would only cost time.
  app.setSerializerCompiler(() => (data) => JSON.stringify(data));
  answerErrors(app);
  limitJsonBodies(app);

  const otherHosts = [...mapOrigins(services.config), ...services.photos.origins];
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        imgSrc: ["'self'", 'data:', 'blob:', ...otherHosts],
        connectSrc: ["'self'", ...otherHosts],
        workerSrc: ["'self'", 'blob:'],
        upgradeInsecureRequests: null,
      },
    },
  });
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 4 } },
  });
  await app.register(rateLimit, { global: false, store: serverRateLimit(services.db) });
  await describeApi(app);
  await serveWebApp(app);

  await app.register(async (scope) => {
    const api = scope as unknown as App;
    const perMinute = services.config.REQUESTS_PER_MINUTE;
    enforceAccess(
      api,
      services.db,
      (bearer) => services.identity.callerWith(bearer),
      Math.ceil(perMinute / 10),
    );
    limitRequests(api, perMinute);
    takeTurns(api);
    for (const addRoutes of [...MANIFESTS.flatMap(({ routes = [] }) => routes), serviceRoutes])
      addRoutes(api, services);
  });
  return app;
}
