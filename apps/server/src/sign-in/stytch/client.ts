import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal, refuse, type RefusalCode } from '@trace/domain/engine/refusals';
import type { Logger } from 'pino';
import { B2BClient, envs, StytchError } from 'stytch';
import type { Config } from '../../config.ts';

/** The SDK's own `timeout` does nothing, and it never retries. */
const DEADLINE_MS = 10_000;

export interface Stytch {
  client: B2BClient;
  baseUrl: string;
  /**
   * Awaits a call, turning the errors that are the user's to mend into refusals. All else is an outage:
   * a 401 can also mean that the project's secret is wrong, which must sign nobody out.
   */
  ask: <Result>(call: Promise<Result>, meanings?: Record<string, RefusalCode>) => Promise<Result>;
}

export function connectStytch(
  { STYTCH_PROJECT_ID = '', STYTCH_SECRET = '', STYTCH_URL }: Config,
  log: Logger,
): Stytch {
  const baseUrl = STYTCH_URL ?? (STYTCH_PROJECT_ID.startsWith('project-live-') ? envs.live : envs.test);
  return {
    client: new B2BClient({ project_id: STYTCH_PROJECT_ID, secret: STYTCH_SECRET, env: baseUrl }),
    baseUrl,
    async ask(call, meanings = {}) {
      const answered = new AbortController();
      try {
        return await Promise.race([
          call,
          sleep(DEADLINE_MS, undefined, answered).then(() => Promise.reject(new Error('timeout'))),
        ]);
      } catch (error) {
        if (error instanceof Refusal) throw error;
        const type = error instanceof StytchError ? error.error_type : 'unreachable';
        const meaning = meanings[type] ?? (type === 'too_many_requests' ? type : undefined);
        // Only the type: the SDK's errors carry the request, tokens included.
        if (!meaning) log.error({ reason: type }, 'Stytch could not be used');
        return refuse(meaning ?? 'sign_in_unavailable');
      } finally {
        answered.abort();
      }
    },
  };
}

/** For a call whose "not found" is an answer. */
export const orAbsent = <Result>(call: Promise<Result>): Promise<Result | undefined> =>
  call.catch((error: unknown) =>
    error instanceof StytchError && error.status_code === 404 ? undefined : Promise.reject(error),
  );
