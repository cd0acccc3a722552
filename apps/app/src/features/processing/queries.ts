import { listOf } from '@trace/device/storage/replica';
import type { LocalDb, Tables } from '@trace/device/storage/tables';
import type { Process, ProcessType } from '@trace/domain/ledger/records';
import { sql } from 'kysely';
import { useListing, useLocal, type Local, type LocalListing } from '~/data/queries';
import { selectLots, type LotRow } from '~/features/ledger/lot-rows';

export const useOpenProcesses = (
  own: string[],
): LocalListing<
  Pick<Tables['processes'], 'facility_id' | 'hold_ids' | 'input_g' | 'opened_at' | 'id'> & { name: string }
> =>
  useListing(
    ['open processes', own],
    (db) =>
      db
        .selectFrom('processes')
        .innerJoin('process_types', 'process_types.id', 'process_type_id')
        .select(['processes.id', 'name', 'facility_id', 'input_g', 'opened_at', 'hold_ids'])
        .where('state', '=', 'open')
        .where('facility_id', 'in', own)
        .orderBy('opened_at'),
    5,
  );

export const useProcessTypes = (): ProcessType[] | undefined =>
  useLocal(['process types'], (db) =>
    db.selectFrom('process_types').selectAll().where('deleted_at', 'is', null).orderBy('search').execute(),
  ) ?? undefined;

export const useProcessClaims = (process: Process): Local<Pick<Tables['lots'], 'id' | 'claims'>[]> =>
  useLocal(['process claims', process.id], (db) =>
    db
      .selectFrom('lots')
      .select(['id', 'claims'])
      .where(sql<boolean>`id in ${listOf(process.draws.map(({ lot_id }) => lot_id))}`)
      .execute(),
  );

export const useProcess = (
  id: string,
): Local<{ process: Tables['processes']; type: Tables['process_types'] }> =>
  useLocal(['process', id], async (db) => {
    const process = await db.selectFrom('processes').selectAll().where('id', '=', id).executeTakeFirst();
    const type = await db
      .selectFrom('process_types')
      .selectAll()
      .where('id', '=', process?.process_type_id ?? '')
      .executeTakeFirst();
    return process && type && { process, type };
  });

export const readProcessNames = (db: LocalDb): Promise<{ id: string; name: string }[]> =>
  db.selectFrom('process_types').select(['id', 'name']).where('deleted_at', 'is', null).execute();

export const useLotsAmong = (ids: readonly string[], pageSize?: number): LocalListing<LotRow> =>
  useListing(
    ['lots among', ids],
    (db) => selectLots(db).where(sql<boolean>`lots.id in ${listOf(ids)}`),
    pageSize,
  );
