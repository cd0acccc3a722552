import type { App } from './routes.ts';

const GRACE_MS = 30_000;
const SWEEP_MS = 100;

/**
 * Finishes the requests in hand, and closes. Left alone, Node would then wait for each of their connections until
 * its client hangs up, and for ever for a download that nobody reads.
 */
export async function drain(app: Pick<App, 'server' | 'close'>, graceMs = GRACE_MS): Promise<void> {
  using _sweep = setInterval(() => app.server.closeIdleConnections(), SWEEP_MS);
  using _cut = setTimeout(() => app.server.closeAllConnections(), graceMs);
  await app.close();
}
