import { createCipheriv, createDecipheriv, hash, randomBytes } from 'node:crypto';
import { existsSync, writeFileSync } from 'node:fs';
import { mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { EuSystem } from '@trace/domain/due-diligence/records';
import type { euAccountInput, EuAccountShown } from '@trace/domain/due-diligence/reports';
import { refuse } from '@trace/domain/engine/refusals';
import type { z } from 'zod';
import type { Config } from '../config.ts';
import type { Database } from '../database/database.ts';
import type { ForestNeeds } from '../eudr/datasets.ts';
import type { Committer } from '../sync/batch.ts';
import { EuService } from './eu-service.ts';
export interface FilingNeeds extends Committer, ForestNeeds {
  config: Config;
}

const CLIENT_IDS: Record<EuSystem, string> = { training: 'eudr-test', production: 'eudr-repository' };

/** The secret is kept apart from the store, so that a stolen backup files nothing in anyone's name. */
async function sealingKey({ config, dataDir }: FilingNeeds): Promise<Buffer> {
  if (config.SECRETS_KEY) return hash('sha256', config.SECRETS_KEY, 'buffer');
  const path = join(dataDir, 'secrets.key');
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  if (!existsSync(path))
    writeFileSync(path, randomBytes(32).toString('base64url'), { mode: 0o600, flush: true });
  return hash('sha256', (await readFile(path, 'utf8')).trim(), 'buffer');
}

/** Bound to its owner, so that a key copied into another organization's row does not open. */
function seal(key: Buffer, owner: string, secret: string): string {
  const nonce = randomBytes(12);
  const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(Buffer.from(owner));
  const sealed = Buffer.concat([cipher.update(secret), cipher.final()]);
  return Buffer.concat([nonce, cipher.getAuthTag(), sealed]).toString('base64');
}

function unseal(key: Buffer, owner: string, text: string): string {
  const bytes = Buffer.from(text, 'base64');
  try {
    const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, 12)).setAAD(Buffer.from(owner));
    return Buffer.concat([
      decipher.setAuthTag(bytes.subarray(12, 28)).update(bytes.subarray(28)),
      decipher.final(),
    ]).toString();
  } catch {
    return refuse('eu_account_unreadable');
  }
}

const urlOf = ({ config }: FilingNeeds, system: EuSystem): string =>
  system === 'production' ? config.EUDR_PRODUCTION_URL : config.EUDR_TRAINING_URL;

/** The account is tried first, with the harmless lookup that the reference suggests for that. */
export async function saveAccount(
  services: FilingNeeds,
  org_id: string,
  system: EuSystem,
  given: z.output<typeof euAccountInput>,
): Promise<void> {
  const { username, key } = given;
  const client_id = given.client_id ?? CLIENT_IDS[system];
  await new EuService(services.db, { url: urlOf(services, system), username, key, client_id }).withReference(
    'CONNECTION-CHECK',
  );
  const account = {
    username,
    client_id,
    sealed_key: seal(await sealingKey(services), `${org_id} ${system}`, key),
  };
  await services.db
    .insertInto('eu_accounts')
    .values({ org_id, system, ...account })
    .onConflict((clash) => clash.columns(['org_id', 'system']).doUpdateSet(account))
    .execute();
}

export const listAccounts = (db: Database, orgId: string): Promise<EuAccountShown[]> =>
  db
    .selectFrom('eu_accounts')
    .select(['system', 'username', 'client_id'])
    .where('org_id', '=', orgId)
    .orderBy('system')
    .execute();

export async function serviceFor(services: FilingNeeds, orgId: string, system: EuSystem): Promise<EuService> {
  const { db } = services;
  const stored = await db
    .selectFrom('eu_accounts')
    .selectAll()
    .where('org_id', '=', orgId)
    .where('system', '=', system)
    .executeTakeFirst();
  const { username, client_id, sealed_key } = stored ?? refuse('eu_account_needed');
  const key = unseal(await sealingKey(services), `${orgId} ${system}`, sealed_key);
  return new EuService(db, { url: urlOf(services, system), username, client_id, key });
}
