import { refuse } from '@trace/domain/engine/refusals';
import { collectDefaultMetrics, Histogram, Registry } from 'prom-client';
import type { Config } from '../config.ts';
import type { App, Routes } from '../http/routes.ts';
import { hashOf } from '../http/secrets.ts';
import { eventSchema, type Monitor } from './monitor.ts';

/** Times and logs every request by its route's pattern. The address itself can hold a sign-in token. */
function observeRequests(app: App, registry: Registry): void {
  const duration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'How long requests take.',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  app.addHook('onResponse', async (request, reply) => {
    const labels = {
      method: request.method,
      route: request.routeOptions.url ?? '',
      status: reply.statusCode,
    };
    duration.observe(labels, reply.elapsedTime / 1000);
    request.log.info(
      { ...labels, ms: Math.round(reply.elapsedTime), org_id: request.caller?.orgId },
      'Request',
    );
  });
}

export const monitoringRoutes: Routes<{ config: Config; monitor: Monitor }> = (
  app,
  { config: { METRICS_TOKEN }, monitor },
) => {
  const registry = new Registry();
  observeRequests(app, registry);

  app.post(
    '/api/events',
    {
      config: { access: 'member', admitsSections: true },
      schema: { summary: 'Report an event that only a device can see', body: eventSchema.options[1] },
    },
    ({ caller, body }) => {
      monitor.capture(caller.orgId, body);
      return {};
    },
  );

  if (!METRICS_TOKEN) return;
  collectDefaultMetrics({ register: registry });
  app.get(
    '/metrics',
    {
      config: { access: 'public' },
      schema: { summary: "This process's metrics for Prometheus, with METRICS_TOKEN as bearer" },
    },
    async ({ headers }, reply) => {
      if (hashOf(headers.authorization ?? '') !== hashOf(`Bearer ${METRICS_TOKEN}`)) refuse('signed_out');
      return reply.type(registry.contentType).send(await registry.metrics());
    },
  );
};
