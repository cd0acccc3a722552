import { isModuleOn, type Module } from '@trace/domain/engine/organization';
import { refuse } from '@trace/domain/engine/refusals';
import type { Database } from '../database/database.ts';

export async function requireModule(db: Database, orgId: string, module: Module): Promise<void> {
  const org = await db
    .selectFrom('organizations')
    .select(['type', 'modules', 'modules_withheld'])
    .where('org_id', '=', orgId)
    .executeTakeFirstOrThrow();
  // The purchases that an auditing body reads are another organization's evidence.
  const needed = org.type === 'auditor' && module === 'traceability' ? 'certification' : module;
  if (!isModuleOn(org, needed)) refuse('module_off');
}
