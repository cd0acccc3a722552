import { withholdModules } from '@trace/domain/organizations/hosted';
import { MODULES } from '@trace/domain/organizations/records';
import type { Services } from '../services.ts';
import { runAsServer } from '../sync/push.ts';

/** Stores each organization's flags on its own record. A flag that gets no answer keeps its last value. */
export async function refreshFlags(services: Services): Promise<void> {
  for (const { id, modules_withheld: cached } of await services.db
    .selectFrom('organizations')
    .select(['id', 'modules_withheld'])
    .execute()) {
    const flags = await services.monitor.flagsFor(id);
    const modules_withheld = MODULES.filter((module) => !(flags[module] ?? !cached.includes(module)));
    if (modules_withheld.join() !== cached.join())
      await runAsServer(services, id, withholdModules, { modules_withheld });
  }
}
