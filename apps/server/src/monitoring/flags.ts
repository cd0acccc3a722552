import { withholdModules } from '@trace/domain/base/organizations/hosted';
import { MODULES } from '@trace/domain/engine/organization';
import { eachAlone } from '../http/each-alone.ts';
import type { Committer } from '../sync/batch.ts';
import { runAsServer } from '../sync/push.ts';
import type { Monitor } from './monitor.ts';

/** Stores each organization's flags on its own record. A flag that gets no answer keeps its last value. */
export async function refreshFlags(services: Committer & { monitor: Monitor }): Promise<void> {
  const all = await services.db.selectFrom('organizations').select(['id', 'modules_withheld']).execute();
  await eachAlone(services.log, all, async ({ id, modules_withheld: cached }) => {
    const flags = await services.monitor.flagsFor(id);
    const modules_withheld = MODULES.filter((module) => !(flags[module] ?? !cached.includes(module)));
    if (modules_withheld.join() !== cached.join())
      await runAsServer(services, id, withholdModules, { modules_withheld });
  });
}
