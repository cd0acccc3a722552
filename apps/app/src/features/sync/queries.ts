import type { Tables } from '@trace/device/storage/tables';
import { useListing, useLocal, type Local, type LocalListing } from '~/data/queries';

export const useAllRefused = (): Local<
  (Pick<
    Tables['outbox'],
    | 'id'
    | 'type'
    | 'code'
    | 'state'
    | 'details'
    | 'receipt'
    | 'schema_version'
    | 'data'
    | 'acted_at'
    | 'seen'
    | 'answered_at'
  > & { position: number })[]
> =>
  useLocal(['refused'], (db) =>
    db.selectFrom('outbox').selectAll().where('state', '=', 'refused').orderBy('position').execute(),
  );

export const useQueue = (): LocalListing<
  Pick<
    Tables['outbox'],
    | 'id'
    | 'type'
    | 'code'
    | 'state'
    | 'details'
    | 'receipt'
    | 'schema_version'
    | 'data'
    | 'acted_at'
    | 'seen'
    | 'answered_at'
  > & { position: number }
> =>
  useListing(
    ['queue'],
    (db) =>
      db.selectFrom('outbox').selectAll().where('state', 'in', ['queued', 'resend']).orderBy('position'),
    20,
  );

export const useUnacceptedChanges = (): LocalListing<
  Pick<
    Tables['outbox'],
    | 'id'
    | 'type'
    | 'code'
    | 'state'
    | 'details'
    | 'receipt'
    | 'schema_version'
    | 'data'
    | 'acted_at'
    | 'seen'
    | 'answered_at'
  > & { position: number }
> =>
  useListing(
    ['unaccepted'],
    (db) =>
      db
        .selectFrom('outbox')
        .selectAll()
        .where('state', 'in', ['refused', 'conflict', 'waiting', 'held'])
        .orderBy('position'),
    20,
  );
