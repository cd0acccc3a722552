import { isModuleOn, type Module } from '@trace/domain/engine/organization';
import { refuse } from '@trace/domain/engine/refusals';
import type { Database } from '../database/database.ts';

export async function requireModule(db: Database, orgId: string, module: Module): Promise<void> {
  const org = await db
    .selectFrom('organizations')
    .select(['type', 'modules', 'modules_withheld'])
    .where('org_id', '=', orgId)
    .executeTakeFirstOrThrow();
  // An auditing body reads purchases as another organization's evidence, so it needs the certification module
  // for them.
  const needed = org.type === 'auditor' && module === 'traceability' ? 'certification' : module;
  if (!isModuleOn(org, needed)) refuse('module_off');
}
