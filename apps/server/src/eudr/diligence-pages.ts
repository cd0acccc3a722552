import { DOCUMENT_KIND_LABELS } from '@trace/domain/documents/records';
import {
  CRITERIA,
  CRITERION_LABELS,
  findingsOf,
  LEGALITY_AREAS,
  LEGALITY_LABELS,
  RISK_LEVEL_LABELS,
} from '@trace/domain/due-diligence/criteria';
import { LAPSE_LABELS, lastDayOf } from '@trace/domain/due-diligence/facts';
import { CONCLUSION_LABELS } from '@trace/domain/due-diligence/records';
import type { Diligence } from './diligence.ts';
import { INK, type Pages } from './dossier-pages.ts';
import type { Words } from './dossier-words.ts';

/** The three steps of a signed assessment, as a part of the dossier. */
export function writeDiligence(
  { say, heading, table, facts }: Pages,
  words: Words,
  { report, signed }: Diligence,
): void {
  const { t, day } = words;
  heading(t('Due diligence'), 90);
  if (!signed?.conclusion || !signed.facts || !signed.signed_on)
    return say(t('No conclusion has been signed for this lot.'));
  if (report.lapses.length > 0)
    say(
      [t('This conclusion has lapsed.'), ...report.lapses.map((lapse) => t(LAPSE_LABELS[lapse]))].join(' '),
      10,
      INK.bad,
      'strong',
    );
  facts([
    [t('Conclusion'), t(CONCLUSION_LABELS[signed.conclusion])],
    [t('Signed by'), `${signed.signer_name}, ${signed.signer_function}`],
    [t('Date'), day(signed.signed_on)],
    [t('Valid until'), day(lastDayOf(signed.signed_on))],
    [t('Suppliers'), signed.facts.suppliers.join(', ')],
    [
      t('First bought'),
      [signed.facts.produced_from, signed.facts.produced_until]
        .flatMap((each) => (each ? day(each) : []))
        .join(' – '),
    ],
  ]);

  heading(t('Evidence of legality'), 90);
  function nameOf(id: string): string {
    const cited = report.documents.find((document) => document.id === id);
    return cited
      ? `${cited.title ?? t(DOCUMENT_KIND_LABELS[cited.kind])} (${cited.owner})`
      : t('A document that is gone');
  }
  table(
    [170, 329],
    LEGALITY_AREAS.map((area) => {
      const { document_ids = [], note } = signed.legality[area] ?? {};
      return [t(LEGALITY_LABELS[area]), [...document_ids.map(nameOf), note].filter(Boolean).join('\n')];
    }),
  );

  heading(t('Risk assessment'), 90);
  const findings = findingsOf(signed.facts, words);
  table(
    [170, 70, 259],
    CRITERIA.flatMap((criterion) => {
      const { risk, note, measure, done_on } = signed.judgements[criterion] ?? {};
      const mitigation = measure && `${t('Mitigation')}: ${measure}${done_on ? ` (${day(done_on)})` : ''}`;
      const grounds = [findings[criterion], note, mitigation].filter(Boolean).join('\n');
      return risk ? [[t(CRITERION_LABELS[criterion]), t(RISK_LEVEL_LABELS[risk]), grounds]] : [];
    }),
  );
}
