import type { ServerManifest } from '../http/manifest.ts';
import { paymentRoutes } from './routes.ts';

export const moneyManifest: ServerManifest = { routes: [paymentRoutes] };
