import type { Tables } from '@trace/device/storage/tables';
import { type Invitee } from '@trace/domain/suppliers/records';
import { useListing, useLocal, type Local, type LocalListing } from '~/data/queries';

export const useFormsForLinks = (): Local<Tables['forms'][]> =>
  useLocal(['forms for links'], (db) =>
    db
      .selectFrom('forms')
      .selectAll()
      .where('about', '=', 'supplier')
      .where('deleted_at', 'is', null)
      .execute(),
  );

export const useInvitations = (
  invitees: readonly Invitee[],
  supplier: { id: string; name: string } | undefined,
): LocalListing<Tables['invitations']> =>
  useListing(
    ['invitations', invitees, supplier?.id],
    (db) =>
      db
        .selectFrom('invitations')
        .selectAll()
        .where('invitee', 'in', invitees)
        .$if(Boolean(supplier), (all) => all.where('supplier_id', '=', supplier?.id ?? ''))
        .orderBy('created_at', 'desc'),
    5,
  );
