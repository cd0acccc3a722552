import type { Tables } from '@trace/device/storage/tables';
import type { FilingState } from '@trace/domain/due-diligence/records';
import { sql } from 'kysely';
import { useListing, useLocal, type Local, type LocalListing } from '~/data/queries';
import { selectLots, type LotRow } from '~/features/ledger/lot-rows';

export const useStatementCheck = (
  reference_number: string,
  verification_number: string,
): Local<Tables['statement_checks']> =>
  useLocal(['statement check', reference_number, verification_number], (db) =>
    db
      .selectFrom('statement_checks')
      .selectAll()
      .where('reference_number', '=', reference_number)
      .where('verification_number', '=', verification_number)
      .orderBy('checked_at', 'desc')
      .executeTakeFirst(),
  );

export const useAssessedLots = (): LocalListing<
  LotRow & { signed_on: string | null; filed: FilingState | null }
> =>
  useListing(
    ['assessed lots'],
    (db) =>
      selectLots(db)
        .select(
          sql<
            string | null
          >`(select max(signed_on) from risk_assessments where lot_id = lots.id and state = 'signed')`.as(
            'signed_on',
          ),
        )
        .select(
          sql<FilingState | null>`(select state from filings where lot_id = lots.id and system = 'production' order by sent_at desc limit 1)`.as(
            'filed',
          ),
        )
        .where('lots.id', 'in', db.selectFrom('risk_assessments').select('lot_id'))
        .orderBy('lots.made_at', 'desc'),
    10,
  );

export const useLotsToAssess = (): LocalListing<LotRow> =>
  useListing(
    ['lots to assess'],
    (db) =>
      selectLots(db)
        .where('lots.remaining_g', '>', 0)
        .where('lots.made_by', '!=', 'purchase')
        .where('lots.id', 'not in', db.selectFrom('risk_assessments').select('lot_id'))
        .where(
          'lots.commodity_id',
          'not in',
          db.selectFrom('commodities').select('id').where('eudr_scope', '=', 'exempt'),
        )
        .orderBy('lots.made_at', 'desc'),
    10,
  );
