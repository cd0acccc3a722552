import type { UseQueryResult } from '@tanstack/react-query';
import type { Tables } from '@trace/device/storage/tables';
import { suggestedRisks } from '@trace/domain/due-diligence/criteria';
import type { DiligenceFacts } from '@trace/domain/due-diligence/facts';
import { NO_ANSWERS, type DiligenceAnswers } from '@trace/domain/due-diligence/gaps';
import type { DiligenceReport } from '@trace/domain/due-diligence/reports';
import { isSameValue } from '@trace/domain/values/equality';
import { sql } from 'kysely';
import { useVerdict } from '~/data/eudr';
import { useLocal, type Local } from '~/data/queries';

export const useDiligence = (lotId: string, enabled = true): UseQueryResult<DiligenceReport> => {
  // The server signs an assessment, and the device learns of that only when the row arrives. Counting the
  // rows' versions has the report read again at that moment.
  const signed = useLocal(['last assessed', lotId], (db) =>
    db
      .selectFrom('risk_assessments')
      .select(sql<number>`total(version)`.as('edits'))
      .where('lot_id', '=', lotId)
      .executeTakeFirst(),
  );
  return useVerdict(`/api/lots/${lotId}/due-diligence`, { edition: signed?.edits, enabled });
};

export const useFilings = (lotId: string): Local<Tables['filings'][]> =>
  useLocal(['filings', lotId], (db) =>
    db.selectFrom('filings').selectAll().where('lot_id', '=', lotId).orderBy('sent_at', 'desc').execute(),
  );

/** The answers that were last signed for goods from the same suppliers and countries, with the documents that these goods have too. */
export function useEarlierAnswers({
  facts,
  documents: known,
  answers,
}: DiligenceReport): DiligenceAnswers | undefined {
  const signed = useLocal(['signed assessments'], (db) =>
    db
      .selectFrom('risk_assessments')
      .selectAll()
      .where('state', '=', 'signed')
      .orderBy('signed_at', 'desc')
      .limit(100)
      .execute(),
  );
  const sourcesOf = (each: DiligenceFacts | null): string =>
    JSON.stringify([each?.suppliers, each?.countries.map(({ country }) => country).sort()]);
  const earlier = signed?.find((each) => sourcesOf(each.facts) === sourcesOf(facts));
  if (!earlier || !isSameValue(answers, NO_ANSWERS)) return undefined;
  const suggested = suggestedRisks(facts);
  const legality = Object.entries(earlier.legality).map(([area, { document_ids, note }]) => [
    area,
    { note, document_ids: document_ids.filter((id) => known.some((each) => each.id === id)) },
  ]);
  // What the records say of these goods is never replaced by what was said of others.
  const judgements = Object.entries(earlier.judgements).filter(
    ([criterion]) => !Object.hasOwn(suggested, criterion),
  );
  return { legality: Object.fromEntries(legality), judgements: Object.fromEntries(judgements) };
}
