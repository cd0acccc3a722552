import { withholdModules } from '@trace/domain/base/organizations/hosted';
import { MODULES } from '@trace/domain/engine/organization';
import type { Committer } from '../sync/batch.ts';
import { runAsServer } from '../sync/push.ts';
import type { Monitor } from './monitor.ts';

/** Stores each organization's flags on its own record. A flag that gets no answer keeps its last value. */
export async function refreshFlags(services: Committer & { monitor: Monitor }): Promise<void> {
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
