import { updateRegulationLists } from '@trace/domain/base/organizations/scopes';
import { regulationListsSchema, type RegulationLists } from '@trace/domain/engine/regulation';
import { sql } from 'kysely';
import { z } from 'zod';
import { json, type Database } from '../database/database.ts';
import { eachAlone } from '../http/each-alone.ts';
import type { Committer } from '../sync/batch.ts';
import { runAsServer } from '../sync/push.ts';

const SETTING = 'regulation_lists';

async function readLists(db: Database): Promise<RegulationLists | undefined> {
  const stored = await db
    .selectFrom('server_settings')
    .select('value')
    .where('name', '=', SETTING)
    .executeTakeFirst();
  return stored && (JSON.parse(stored.value) as RegulationLists);
}

/** Gives the operator's lists to each organization that lacks them, such as one founded since. */
export async function spreadLists(services: Committer): Promise<void> {
  const regulation_lists = await readLists(services.db);
  if (!regulation_lists) return;
  const behind = await services.db
    .selectFrom('organizations')
    .select('id')
    .where(sql<boolean>`regulation_lists is distinct from ${json(regulation_lists)}`)
    .execute();
  await eachAlone(services.log, behind, ({ id }) =>
    runAsServer(services, id, updateRegulationLists, { regulation_lists }),
  );
}

/** Replaces the operator's earlier changes to the built-in lists. */
export async function setRegulationLists(services: Committer, given: unknown): Promise<RegulationLists> {
  const { data: lists, error } = regulationListsSchema.safeParse(given);
  if (error) throw new Error(z.prettifyError(error));
  const value = JSON.stringify(lists);
  await services.db
    .insertInto('server_settings')
    .values({ name: SETTING, value })
    .onConflict((clash) => clash.column('name').doUpdateSet({ value }))
    .execute();
  await spreadLists(services);
  return lists;
}
