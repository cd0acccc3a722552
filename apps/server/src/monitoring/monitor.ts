import { MODULES, type Module } from '@trace/domain/engine/organization';
import { z } from 'zod';
import type { Config } from '../config.ts';

/** Everything that may be reported. No property can hold free text, so no personal data or address can leave. */
export const eventSchema = z.union([
  z.strictObject({
    event: z.enum([
      'purchase_created',
      'producer_registered',
      'plot_mapped',
      'inspection_submitted',
      'inspection_approved',
      'lot_transformed',
      'lot_dispatched',
      'lot_received',
    ]),
  }),
  z.strictObject({
    event: z.literal('sync_failed'),
    reason: z.enum(['offline', 'signed_out', 'server', 'storage']),
  }),
]);
export type MonitoredEvent = z.output<typeof eventSchema>;

export const EVENT_OF_COMMAND: Record<string, MonitoredEvent | undefined> = {
  'purchase.record': { event: 'purchase_created' },
  'producer.create': { event: 'producer_registered' },
  'plot.create': { event: 'plot_mapped' },
  'inspection.submit': { event: 'inspection_submitted' },
  'inspection.approve': { event: 'inspection_approved' },
  'lot.transform': { event: 'lot_transformed' },
  'lot.dispatch': { event: 'lot_dispatched' },
  'lot.receive': { event: 'lot_received' },
};

/** Usage events and feature flags. The server speaks for the devices, so that their addresses stay here too. */
export interface Monitor {
  capture(orgId: string, event: MonitoredEvent): void;
  /** A module that is absent has no flag, or no answer just now. */
  flagsFor(orgId: string): Promise<Partial<Record<Module, boolean>>>;
  close(): Promise<void>;
}

const SILENT: Monitor = {
  capture: () => undefined,
  flagsFor: async () => Object.fromEntries(MODULES.map((module) => [module, true])),
  close: async () => undefined,
};

export async function openMonitor({ POSTHOG_KEY, POSTHOG_HOST }: Config): Promise<Monitor> {
  return POSTHOG_KEY ? (await import('./posthog.ts')).postHogMonitor(POSTHOG_KEY, POSTHOG_HOST) : SILENT;
}
