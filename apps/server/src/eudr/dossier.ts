import { BLOCKER_LABELS, screeningBlocker, type StatementFields } from '@trace/domain/eudr/reports';
import { sayIngredient } from '@trace/domain/ledger/ingredient';
import type { Language } from '@trace/domain/locales/languages';
import { sum } from '@trace/domain/values/quantity';
import { writeDiligence } from './diligence-pages.ts';
import type { Diligence } from './diligence.ts';
import { drawMap } from './dossier-map.ts';
import { INK, MARGIN, openPages, WIDTH } from './dossier-pages.ts';
import { wordsIn } from './dossier-words.ts';
import type { Papers } from './papers.ts';
import type { Provenance } from './provenance.ts';
import { disclosedPlots, holderOf, judge, locate, mistakesWithLoss } from './readiness.ts';

const MAP_HEIGHT = 190;
/** The geolocation file lists all of them. */
const MOST_PLOTS_LISTED = 300;

export function writeDossier(
  provenance: Provenance,
  papers: Papers,
  language: Language,
  fields?: StatementFields,
  diligence?: Diligence,
): Promise<Buffer> {
  const words = wordsIn(language);
  const { t, figure, kg, percent, day, countryName } = words;
  const { lot, firstLots } = provenance;
  const [readiness, plots] = [judge(provenance), disclosedPlots(provenance)];
  const pages = openPages(`${t('EUDR dossier')} ${lot.code}`, language);
  const { pdf, say, heading, table, facts, finish } = pages;

  say(`${t('EUDR dossier')} · ${papers.holder}`, 10, INK.muted);
  say(`${t('Lot')} ${lot.code}`, 22, INK.text, 'strong');
  if (readiness.ready)
    say(t('Every plot is located and clear of forest loss after 2020.'), 11, INK.good, 'strong');
  else
    say(
      t('Not ready: {{blocked}} of {{mass}} is blocked.', {
        blocked: kg(readiness.blocked_kg),
        mass: kg(readiness.ingredient_kg),
      }),
      11,
      INK.bad,
      'strong',
    );
  facts(readiness.blockers.map((blocker) => [t(BLOCKER_LABELS[blocker.kind]), kg(blocker.kg)]));

  heading(t('Product'));
  facts([
    [t('Commodity'), lot.commodity],
    [t('Weight of the lot'), kg(lot.kg)],
    [t('HS code'), lot.hs_code],
    [
      t('Relevant ingredient'),
      lot.ingredient_share < 1 && `${sayIngredient(lot.ingredient, t)}, ${kg(readiness.ingredient_kg)}`,
    ],
    [t('Supplier-declared origin'), readiness.supplier_declared_kg > 0 && kg(readiness.supplier_declared_kg)],
    [t('Activity'), fields?.activity],
    [t('HS heading'), fields?.hs_heading],
    [t('Description'), fields?.description],
    [t('Net mass declared'), fields && kg(fields.net_mass_kg)],
    [t('EORI number'), fields?.eori],
  ]);

  heading(t('Origins'));
  const declaredIn = Map.groupBy(
    plots.filter(({ isDeclared }) => isDeclared),
    ({ lots }) => lots[0],
  );
  const regions = Map.groupBy(firstLots, (first) => {
    const { country, region } = first.origin ?? {};
    if (country) return [region, countryName(country)].filter(Boolean).join(', ');
    const declared = new Set(declaredIn.get(first)?.map((plot) => countryName(plot.country)));
    return declared.size > 0
      ? `${[...declared].join(', ')} (${t('supplier-declared')})`
      : t('Unknown or not disclosed');
  });
  const origins = [...regions].map(([name, lots]) => ({
    name,
    share: sum(lots, ({ shares }) => shares.region),
  }));
  table(
    [299, 80, 120],
    origins
      .sort((a, b) => b.share - a.share)
      .map(({ name, share }) => [name, percent(share), kg(share * readiness.ingredient_kg)]),
    [t('Region'), t('Share of the lot'), t('Weight')],
  );

  if (plots.length > 0) {
    heading(t('Map'), MAP_HEIGHT + 50);
    const top = pdf.y;
    drawMap(pdf, plots, { left: MARGIN, top, width: WIDTH, height: MAP_HEIGHT });
    pdf.y = top + MAP_HEIGHT + 4;
    say(
      t(
        'Where the plots lie, and the first boundaries, each at its own scale. Red is not clear. Outlines: Natural Earth.',
      ),
      8,
      INK.muted,
    );
  }

  heading(t('Screening'));
  facts([
    [
      t('Plots'),
      t('{{count}}, of {{area}} ha', { count: figure(plots.length), area: figure(readiness.area_ha, 2) }),
    ],
    [t('Clear of forest loss'), figure(plots.filter(({ screening }) => !screeningBlocker(screening)).length)],
    [t('Decided by a manager'), readiness.overruled_plots > 0 && figure(readiness.overruled_plots)],
    [t('Datasets'), readiness.datasets.join('\n') || t('None covers these plots')],
    [t('Screened on or after'), readiness.screened_on && day(readiness.screened_on)],
    [
      t('Screening method'),
      t(
        'Exact overlap of each boundary with the pixels of loss after 31 December 2020. A point is a circle of its declared area.',
      ),
    ],
  ]);

  const mistakes = mistakesWithLoss(provenance);
  if (mistakes.length > 0) {
    heading(t('Plots left out as mapping mistakes'), 90);
    table(
      [120, 140, 60, 179],
      mistakes.map((plot) => {
        const { place, producer } = locate(plot, holderOf(provenance));
        // A manager's own words may name people, so they stay within the organization.
        const grounds = plot.ownerId === provenance.orgId ? plot.evidence : t('decided by a manager');
        return [place, producer, figure(plot.screening.loss_ha, 4), grounds ?? ''];
      }),
      [t('Plot'), t('Producer'), t('Loss, ha'), t('Evidence')],
    );
  }

  if (diligence) writeDiligence(pages, words, diligence);

  heading(t('Certificates'));
  facts(
    papers.claims.map(({ standard, share }) => [
      standard,
      t('{{share}} of the lot', { share: percent(share) }),
    ]),
  );
  facts(
    papers.certificates.map((held) => [
      `${t('Certificate')} ${held.number}`,
      t('{{standard}}, by {{body}}, {{from}} to {{until}}', {
        standard: held.standard,
        body: held.body,
        from: day(held.valid_from),
        until: day(held.valid_until),
      }) + (held.supplier_declared ? ` (${t('supplier-declared')})` : ''),
    ]),
  );
  if (papers.claims.length === 0) say(t('The lot is not certified under any standard.'));

  if (papers.statements.length > 0) {
    heading(t('Statements filed'));
    table(
      [150, 150, 199],
      papers.statements.map((filed) => [
        filed.reference_number,
        filed.verification_number,
        filed.upstream ? t('Goods that went into it') : t('This lot'),
      ]),
      [t('Reference number'), t('Verification number'), t('Filed for')],
    );
  }

  if (plots.length > 0) {
    const concern = ({ screening }: (typeof plots)[number]): number =>
      screeningBlocker(screening) ? 2 : Number(screening.overruled);
    const listed = plots.toSorted((a, b) => concern(b) - concern(a)).slice(0, MOST_PLOTS_LISTED);
    heading(
      listed.length < plots.length
        ? t('The first {{listed}} of {{count}} plots', {
            listed: figure(listed.length),
            count: figure(plots.length),
          })
        : t('Plots'),
      90,
    );
    table(
      [120, 140, 50, 50, 139],
      listed.map((plot) => {
        const [{ place, producer }, { screening }] = [locate(plot, holderOf(provenance)), plot];
        const blocker = screeningBlocker(screening);
        const notes = [
          blocker ? t(BLOCKER_LABELS[blocker]) : t('Clear of forest loss'),
          screening.loss_ha > 0 &&
            t('{{area}} ha of loss in the data', { area: figure(screening.loss_ha, 4) }),
          screening.overruled && t('decided by a manager'),
          plot.isDeclared && t('supplier-declared'),
        ];
        return [place, producer, plot.country, figure(plot.area_ha, 2), notes.filter(Boolean).join(', ')];
      }),
      [t('Plot'), t('Producer'), t('Country'), 'ha', t('Result')],
    );
  }

  return finish(
    (page, count) =>
      `${lot.code} · ${day(new Date().toISOString())} · ${t('Page {{page}} of {{count}}', { page: figure(page), count: figure(count) })}`,
  );
}
