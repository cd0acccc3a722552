import { lastSigned } from '@trace/domain/due-diligence/assessments';
import {
  CRITERIA,
  CRITERION_LABELS,
  LEGALITY_AREAS,
  LEGALITY_LABELS,
  RATING_LABELS,
} from '@trace/domain/due-diligence/criteria';
import type { DiligenceFacts } from '@trace/domain/due-diligence/facts';
import {
  CONCLUSION_LABELS,
  CONCLUSIONS,
  type Conclusion,
  type RiskAssessment,
} from '@trace/domain/due-diligence/records';
import type { Language } from '@trace/domain/locales/languages';
import { dayIn } from '@trace/domain/values/calendar';
import { sum } from '@trace/domain/values/quantity';
import { readOrg, type Database } from '../database/database.ts';
import { INK, openPages } from './dossier-pages.ts';
import { wordsIn } from './dossier-words.ts';
import { readRegister } from './register.ts';

type Signed = RiskAssessment & { facts: DiligenceFacts; conclusion: Conclusion };

/** What Article 12 has an operator publish each year. It names no supplier, producer or lot. */
export async function writeAnnualReport(
  db: Database,
  orgId: string,
  year: number,
  language: Language,
): Promise<Buffer> {
  const { org, assessments, register } = await readOrg(db, orgId, async (tx) => ({
    org: await tx.selectFrom('organizations').selectAll().executeTakeFirstOrThrow(),
    assessments: await tx
      .selectFrom('risk_assessments')
      .selectAll()
      .where('signed_on', '>=', `${year}-01-01`)
      .where('signed_on', '<=', `${year}-12-31`)
      .execute(),
    register: await readRegister(tx, []),
  }));
  const signed = [...Map.groupBy(assessments, ({ lot_id }) => lot_id).values()]
    .map((ofLot): RiskAssessment | undefined => lastSigned(ofLot))
    .filter((last): last is Signed => last?.state === 'signed');
  const filed = register.filter(
    ({ is_suppliers, recorded_at }) =>
      !is_suppliers && dayIn(org.time_zone, recorded_at).startsWith(`${year}-`),
  );

  const { t, figure, kg, day, countryName } = wordsIn(language);
  const title = t('Due diligence report {{year}}', { year: String(year) });
  const { say, heading, table, facts, finish } = openPages(title, language);
  say(org.name, 10, INK.muted);
  say(title, 22, INK.text, 'strong');
  say(
    t(
      'Under Article 12 of Regulation (EU) 2023/1115. For each lot, we collect its plots and evidence of legality, screen the plots for forest loss after 2020, assess the risk, and mitigate it before the goods are sold.',
    ),
  );

  heading(t('Conclusions'));
  facts([
    [t('Lots assessed'), figure(signed.length)],
    ...CONCLUSIONS.map((conclusion): [string, string] => [
      t(CONCLUSION_LABELS[conclusion]),
      figure(signed.filter((each) => each.conclusion === conclusion).length),
    ]),
    [t('Statements filed'), figure(filed.length)],
    [t('Net mass declared'), kg(sum(filed, ({ declared_kg }) => declared_kg))],
  ]);

  heading(t('Products'));
  table(
    [249, 100, 150],
    Array.from(
      Map.groupBy(signed, (each) => `${each.facts.commodity} ${each.facts.hs_code}`).values(),
      (some) => [
        some[0]?.facts.commodity ?? '',
        some[0]?.facts.hs_code ?? '',
        kg(sum(some, (each) => each.facts.kg)),
      ],
    ),
    [t('Commodity'), t('HS code'), t('Weight')],
  );

  heading(t('Countries of production'));
  const origins = signed.flatMap((each) =>
    each.facts.countries.map((origin) => ({ ...origin, kg: origin.share * each.facts.kg })),
  );
  table(
    [249, 100, 150],
    Array.from(
      Map.groupBy(origins, ({ country }) => country),
      ([country, some]) => [
        countryName(country),
        [...new Set(some.map(({ rating }) => t(RATING_LABELS[rating])))].join(', '),
        kg(sum(some, (origin) => origin.kg)),
      ],
    ),
    [t('Country'), t('Rating'), t('Weight')],
  );

  heading(t('Evidence of legality'));
  table(
    [349, 150],
    LEGALITY_AREAS.map((area) => [
      t(LEGALITY_LABELS[area]),
      figure(new Set(signed.flatMap(({ legality }) => legality[area]?.document_ids ?? [])).size),
    ]),
    [t('Area of law'), t('Documents')],
  );

  heading(t('Concerns, and what was done'));
  const concerns = CRITERIA.flatMap((criterion) => {
    const raised = signed.flatMap(({ judgements }) =>
      judgements[criterion]?.risk === 'concern' ? judgements[criterion] : [],
    );
    const measures = new Set(raised.flatMap(({ measure, done_on }) => (measure && done_on ? measure : [])));
    return raised.length > 0
      ? [[t(CRITERION_LABELS[criterion]), figure(raised.length), [...measures].join('\n')]]
      : [];
  });
  if (concerns.length > 0) table([170, 50, 279], concerns, [t('Criterion'), t('Lots'), t('Mitigation')]);
  else say(t('No assessment found a concern.'));

  const consulted = new Set(signed.flatMap(({ judgements }) => judgements.consultation?.note ?? []));
  if (consulted.size > 0) heading(t('Consultation'));
  for (const note of consulted) say(note);

  return finish(
    (page, count) =>
      `${org.name} · ${day(new Date().toISOString())} · ${t('Page {{page}} of {{count}}', { page: figure(page), count: figure(count) })}`,
  );
}
