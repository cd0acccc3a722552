import { MODULES } from '@trace/domain/engine/organization';
import { PostHog } from 'posthog-node';
import { eventSchema, type Monitor } from './monitor.ts';

const CLOSE_WITHIN_MS = 3000;

export function postHogMonitor(key: string, host: string): Monitor {
  const client = new PostHog(key, { host, disableGeoip: true });
  // An event that cannot be delivered is not worth a line in the log.
  client.on('error', () => undefined);
  const as = (orgId: string): { groups: Record<string, string> } => ({ groups: { organization: orgId } });

  return {
    capture(orgId, reported) {
      const { event, ...properties } = eventSchema.parse(reported);
      client.capture({
        distinctId: orgId,
        event,
        properties: { ...properties, $process_person_profile: false },
        ...as(orgId),
      });
    },
    async flagsFor(orgId) {
      // A flag that could not be worked out is left out of the answer, as are all of them over quota or in an outage.
      const flags = await client.evaluateFlags(orgId, {
        ...as(orgId),
        flagKeys: MODULES.map((module) => `module-${module}`),
      });
      return Object.fromEntries(
        MODULES.flatMap((module) => {
          const value = flags.getFlag(`module-${module}`, { sendFeatureFlagEvents: false });
          return value === undefined ? [] : [[module, value !== false]];
        }),
      );
    },
    close: () => client.shutdown(CLOSE_WITHIN_MS).catch(() => undefined),
  };
}
