import { lots } from '@trace/domain/ledger/records';
import { useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';

/** Whether the user's organization has bought from a business, and they may read the figures of that. */
export function useHasSourcing(): boolean {
  const { reads, hasAllSections } = useWorkplace();
  const any = useLocal(['any delivery'], (db) =>
    db.selectFrom('lots').select('id').where('supplier_id', 'is not', null).limit(1).executeTakeFirst(),
  );
  return Boolean(any) && hasAllSections && reads(lots);
}
