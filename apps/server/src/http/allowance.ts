import { refuse } from '@trace/domain/engine/refusals';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import type { App } from './routes.ts';

/** Takes from a caller's allowance, or refuses with the seconds until it is renewed. */
export type Spend = (key: string, points?: number) => Promise<void>;

/** Counted in this process: a write to the database for each request would cost more than most requests. */
export function allowance(points: number, seconds: number): Spend {
  const limiter = new RateLimiterMemory({ points, duration: seconds });
  return async (key, spent) => {
    try {
      await limiter.consume(key, spent);
    } catch (over) {
      if (!(over instanceof RateLimiterRes)) throw over;
      refuse('too_many_requests', { retry_after: Math.max(1, Math.ceil(over.msBeforeNext / 1000)) });
    }
  };
}

/**
 * Limits the requests of each credential or, on public routes, of each network address. It must be added
 * after the access rules.
 */
export function limitRequests(app: App, perMinute: number): void {
  const spend = allowance(perMinute, 60);
  app.addHook('onRequest', (request) =>
    spend(request.routeOptions.config.access === 'public' ? request.ip : request.caller.credentialId),
  );
}
