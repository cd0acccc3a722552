import type { Entry } from '@trace/device/storage/tables';
import { useListing, useLocal, type Local, type LocalListing } from '~/data/queries';

export const useAllRefused = (): Local<Entry[]> =>
  useLocal(['refused'], (db) =>
    db.selectFrom('outbox').selectAll().where('state', '=', 'refused').orderBy('position').execute(),
  );

export const useQueue = (): LocalListing<Entry> =>
  useListing(
    ['queue'],
    (db) =>
      db.selectFrom('outbox').selectAll().where('state', 'in', ['queued', 'resend']).orderBy('position'),
    20,
  );

export const useUnacceptedChanges = (): LocalListing<Entry> =>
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
