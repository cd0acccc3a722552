import {
  CRITERIA,
  criteriaFor,
  LEGALITY_AREAS,
  suggestedRisks,
  type Criterion,
  type LegalityArea,
} from './criteria.ts';
import type { DiligenceFacts } from './facts.ts';
import type { RiskAssessment } from './records.ts';

export type DiligenceAnswers = Pick<RiskAssessment, 'legality' | 'judgements'>;

export const NO_ANSWERS: DiligenceAnswers = { legality: {}, judgements: {} };

export const citedIn = ({ legality }: DiligenceAnswers): string[] =>
  [...new Set(Object.values(legality).flatMap(({ document_ids }) => document_ids))].sort();

/** A person's judgements, and for the other criteria what the records suggest. */
export function judgementsWith(
  answers: DiligenceAnswers,
  facts: DiligenceFacts,
): DiligenceAnswers['judgements'] {
  const suggested = suggestedRisks(facts);
  const prefilled = criteriaFor(facts).flatMap((criterion) => {
    const risk = suggested[criterion];
    return risk ? [[criterion, { risk }]] : [];
  });
  return { ...(Object.fromEntries(prefilled) as DiligenceAnswers['judgements']), ...answers.judgements };
}

/** What each of the three steps lacks before the risk can be called negligible. */
export interface Gaps {
  /** Not every plot is located and clear. */
  geolocation: boolean;
  /** No valid document is cited at all. Notes alone are no evidence. */
  documents: boolean;
  legality: LegalityArea[];
  unjudged: Criterion[];
  unmitigated: Criterion[];
}

export function gapsOf(
  answers: DiligenceAnswers,
  facts: DiligenceFacts,
  validDocumentIds: ReadonlySet<string>,
): Gaps {
  const judgements = judgementsWith(answers, facts);
  const suggested = suggestedRisks(facts);
  const isValid = (id: string): boolean => validDocumentIds.has(id);

  function isJudged(criterion: Criterion): boolean {
    const { risk, note } = judgements[criterion] ?? {};
    // Whoever sets aside a concern that the records raise must say why.
    return (
      risk === 'concern' || (risk === 'negligible' && (suggested[criterion] !== 'concern' || Boolean(note)))
    );
  }

  return {
    geolocation: !facts.is_clear,
    documents: !citedIn(answers).some(isValid),
    legality: LEGALITY_AREAS.filter((area) => {
      const { document_ids = [], note } = answers.legality[area] ?? {};
      return document_ids.length > 0 ? !document_ids.every(isValid) : !note;
    }),
    unjudged: criteriaFor(facts).filter((criterion) => !isJudged(criterion)),
    unmitigated: CRITERIA.filter((criterion) => {
      const { risk, measure, done_on } = judgements[criterion] ?? {};
      return risk === 'concern' && !(measure && done_on);
    }),
  };
}

export const countGaps = ({ geolocation, documents, legality, unjudged, unmitigated }: Gaps): number =>
  Number(geolocation) + Number(documents) + legality.length + unjudged.length + unmitigated.length;
