import type { ServerManifest } from '../http/manifest.ts';
import { deliverWebhooks, pruneDeliveries } from './deliver.ts';
import { webhookRoutes, type WebhookNeeds } from './routes.ts';

export const webhooksManifest: ServerManifest<WebhookNeeds> = {
  routes: [webhookRoutes],
  jobs: [
    { name: 'webhooks', everyMinutes: 1 / 12, run: (services) => deliverWebhooks(services) },
    { name: 'old webhook deliveries', everyMinutes: 60, run: pruneDeliveries },
  ],
};
