import type { Tables } from '@trace/device/storage/tables';
import { useLocal, type Local } from '~/data/queries';

export const useCorrections = (
  purchaseId: string,
): Local<{
  corrections: (Tables['purchase_corrections'] & { actor: string | null })[];
  sellers: { id: string; name: string }[];
}> =>
  useLocal(['corrections', purchaseId], async (db) => {
    const corrections = await db
      .selectFrom('purchase_corrections')
      .leftJoin('users', 'users.id', 'actor_id')
      .selectAll('purchase_corrections')
      .select('users.name as actor')
      .where('purchase_id', '=', purchaseId)
      .orderBy('at')
      .execute();
    const ids = corrections
      .flatMap(({ was, became }) => [was, became])
      .map((side) => String(side.producer_id));
    return {
      corrections,
      sellers: await db.selectFrom('producers').select(['id', 'name']).where('id', 'in', ids).execute(),
    };
  });

export const usePurchaseOfLot = (lotId: string): Local<Tables['purchases']> =>
  useLocal(['purchase of lot', lotId], (db) =>
    db.selectFrom('purchases').selectAll().where('lot_id', '=', lotId).executeTakeFirst(),
  );
