import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import fastify, { LogController } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import { certificationRoutes } from '../certification/routes.ts';
import { paymentRoutes } from '../payments/routes.ts';
import { fileRoutes } from '../files/routes.ts';
import { epcisRoutes } from '../eudr/epcis-routes.ts';
import { eudrRoutes } from '../eudr/routes.ts';
import { lotRoutes } from '../lots/routes.ts';
import { monitoringRoutes } from '../monitoring/routes.ts';
import { directoryRoutes } from '../organizations/directory.ts';
import { memberRoutes } from '../organizations/member-routes.ts';
import { photoRoutes } from '../photos/routes.ts';
import { mapOrigins } from '../plots/map-styles.ts';
import { producerRoutes } from '../producers/routes.ts';
import { recordRoutes } from '../records/routes.ts';
import type { Services } from '../services.ts';
import { signInRoutes } from '../sign-in/routes.ts';
import { syncRoutes } from '../sync/routes.ts';
import { enforceAccess } from './access.ts';
import { answerErrors } from './errors.ts';
import { limitJsonBodies } from './json-body.ts';
import { describeApi } from './openapi.ts';
import type { App, Routes } from './routes.ts';
import { sharedRateLimit } from './shared-rate-limit.ts';
import { serveWebApp } from './web-app.ts';

const serviceRoutes: Routes = (app, { db, config }) => {
  app.get(
    '/health',
    { config: { access: 'public' }, schema: { summary: 'Answers 200 when the server is ready' } },
    async () => {
      // The embedded store lives in this process, and asking it would only queue behind its work.
      if (config.DATABASE_URL) await sql`select 1`.execute(db);
      return { status: 'ok' };
    },
  );
  app.get('/openapi.json', { config: { access: 'public' }, schema: { summary: 'This document' } }, () =>
    app.swagger(),
  );
};

const ROUTES: readonly Routes[] = [
  monitoringRoutes,
  serviceRoutes,
  signInRoutes,
  syncRoutes,
  photoRoutes,
  recordRoutes,
  paymentRoutes,
  certificationRoutes,
  eudrRoutes,
  epcisRoutes,
  directoryRoutes,
  memberRoutes,
  producerRoutes,
  lotRoutes,
  fileRoutes,
];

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
  await app.register(rateLimit, { global: false, store: sharedRateLimit(services.db) });
  await describeApi(app);
  await serveWebApp(app);

  await app.register(async (scope) => {
    const api = scope as unknown as App;
    enforceAccess(api, services);
    for (const addRoutes of ROUTES) addRoutes(api, services);
  });
  return app;
}
