import { skimRows } from '@trace/device/storage/replica';
import type { Tables } from '@trace/device/storage/tables';
import { producers } from '@trace/domain/farms/producers/records';
import { purchases } from '@trace/domain/ledger/records';
import { DELIVERY_COLUMNS, sharePremium, type Offer, type Sharing } from '@trace/domain/money/premium-shares';
import { payments } from '@trace/domain/money/records';
import { useMemo } from 'react';
import { useListing, useLocal, type Local, type LocalListing } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';

/** Who would get what of a premium on these terms today. */
export function useSharing(commodityId: string, offer: Offer | undefined): Sharing | undefined {
  const found = useLocal(['deliveries of', commodityId], async (db) => ({
    calendar: await db.selectFrom('seasons').selectAll().execute(),
    delivered: await skimRows(db, purchases, 'commodity_id', [commodityId], DELIVERY_COLUMNS),
  }));
  // A form makes its offer anew at each render, and sharing goes through every purchase.
  const terms = JSON.stringify(offer ?? null);
  return useMemo(() => {
    const same = JSON.parse(terms) as Offer | null;
    return found && same ? sharePremium(found.delivered, found.calendar, same) : undefined;
  }, [found, terms]);
}

export function useProducerNames(): Local<Pick<Tables['producers'], 'id' | 'code' | 'name'>[]> {
  const { org } = useWorkplace();
  return useLocal(['producer names'], (db) =>
    skimRows(db, producers, 'org_id', [org.id], ['id', 'name', 'code']),
  );
}

export const useAllPremiums = (): Local<Tables['premiums'][]> =>
  useLocal(['all premiums'], (db) => db.selectFrom('premiums').selectAll().execute());

export const useFundableProjects = (): Local<{ id: string; name: string }[]> =>
  useLocal(['fundable projects'], (db) =>
    db.selectFrom('projects').select(['id', 'name']).where('deleted_at', 'is', null).execute(),
  );

export const usePremiums = (): LocalListing<Tables['premiums']> =>
  useListing(['premiums'], (db) => db.selectFrom('premiums').selectAll().orderBy('at', 'desc'), 5);

const ENTRY_COLUMNS = ['id', 'producer_id', 'amount', 'reverses_id', 'note'] as const;

export const usePremiumEntries = (
  id: string,
): Local<Pick<Tables['payments'], (typeof ENTRY_COLUMNS)[number]>[]> =>
  useLocal(['premium entries', id], (db) => skimRows(db, payments, 'premium_id', [id], ENTRY_COLUMNS));

export const useFundedProject = (projectId: string | null): Local<{ name: string }> =>
  useLocal(['funded project', projectId], (db) =>
    db
      .selectFrom('projects')
      .select('name')
      .where('id', '=', projectId ?? '')
      .executeTakeFirst(),
  );

export const usePremium = (id: string): Local<Tables['premiums']> =>
  useLocal(['premium', id], (db) =>
    db.selectFrom('premiums').selectAll().where('id', '=', id).executeTakeFirst(),
  );
