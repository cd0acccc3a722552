import type { ServerApi } from '@trace/device/link/server-api';
import type { Whose } from '@trace/domain/audits/evidence';
import type { AuditDashboard, Reconciliation } from '@trace/domain/audits/reports';
import { CREDIT_FIGURES, type CreditStatement, type WithCredits } from '@trace/domain/credits/statement';
import type { Certificate, Standard } from '@trace/domain/standards/records';
import { compareKeys } from '@trace/domain/values/order';
import { toGrams } from '@trace/domain/values/quantity';
import { withFilters } from '~/data/with-filters';
import { sayCreditForm } from '~/features/claims/credit-statement';
import { CREDIT_FIGURE_WORDS, sayFigure, sayShortfall } from '~/features/credits/labels';
import { sayProducer, STATUS_LOOKS } from '~/features/farms/producers/labels';
import { html, printHtml, type Html } from '~/features/printing/html';
import { REPORT_STYLE, typed } from '~/features/printing/report-style';
import { table } from '~/features/printing/table';
import { FINDING_LOOKS, SEVERITY_LOOKS } from '~/features/standards/labels';
import { producerFamilyOptions, standardName } from '~/features/standards/queries';
import { dotted, formatDay, formatNumber, formatQuantity } from '~/i18n/format';
import { t } from '~/i18n/t';
import { readPages } from './evidence';
import { findingsOn, LINES, sayDraw, tallyFindings, verdictOn } from './summaries';

function findingsOf({ findings }: AuditDashboard): Html {
  return html`<h2>${t('Findings')}</h2>
    <p>
      ${t('Open and major: {{major}}. Open and minor: {{minor}}. Closed: {{closed}}.', tallyFindings(findings))}
    </p>
    ${table(
      [t('Date'), t('State'), t('Severity'), t('Producer or site'), t('Finding')],
      findings.map(
        ({ date, state, closed_on, severity, producer_name, producer_code, site_name, text, response }) => [
          formatDay(date),
          html`${t(FINDING_LOOKS[state].label)}<br />${closed_on && formatDay(closed_on)}`,
          t(SEVERITY_LOOKS[severity].label),
          html`${site_name ?? sayProducer(producer_name)}<br />${producer_code}`,
          html`${typed(text)}${response && typed(t('Answer: {{response}}', { response }))}`,
        ],
      ),
      'findings',
    )}`;
}

const sampleOf = ({ sample, sampled, findings }: AuditDashboard): Html =>
  html`<h2>${t('Sample')}</h2>
    <p>${sample ? sayDraw(sample) : t('No sample was drawn.')}</p>
    ${table(
      [t('Code'), t('Name'), t('Region'), t('Status'), t('Findings')],
      sampled.map(({ id, code, name, region, status }) => [
        code,
        name,
        region ?? '',
        t(STATUS_LOOKS[status].label),
        formatNumber(findingsOn(id, findings)),
      ]),
    )}`;

const volumesOf = (volumes: (Reconciliation & { claim: string })[]): Html =>
  html`<h2>${t('Certified volume, in all regions')}</h2>
    ${table(
      [t('Certification'), ...LINES.map(({ sign, label }) => sign + t(label))],
      volumes.map((volume) => [
        volume.claim,
        ...LINES.map(({ name }) => formatQuantity(toGrams(volume[name]))),
      ]),
      'figures',
    )}
    ${volumes.map((volume) => html`<p>${dotted(volume.claim, verdictOn(volume).text)}</p>`)}`;

function creditsOf(statement: CreditStatement | undefined): Html | false {
  if (!statement) return false;
  const figures = CREDIT_FIGURES.filter(
    (figure) => figure === 'closing' || statement.lines.some((line) => line[figure] !== 0),
  );
  return html`<h2>${t('Credits')}</h2>
    ${table(
      [t('Certification'), ...figures.map((figure) => t(CREDIT_FIGURE_WORDS[figure].label))],
      statement.lines.map((line) => [
        dotted(line.standard, line.site, sayCreditForm(line)),
        ...figures.map((figure) => sayFigure(line, figure)),
      ]),
      'figures',
    )}
    ${statement.shortfalls.map((shortfall) => html`<p>${sayShortfall(shortfall)}</p>`)}`;
}

const certificatesOf = (held: (Certificate & Whose)[], standards: Standard[]): Html | false =>
  table(
    [t('Standard'), t('Certificate number'), t('Certification body'), t('Valid from'), t('Valid until')],
    held
      .sort((a, b) => compareKeys(b.valid_until, a.valid_until))
      .map(({ standard_id, site_name, number, body, valid_from, valid_until }) => [
        dotted(standardName(standards, standard_id), site_name),
        number,
        body,
        formatDay(valid_from),
        formatDay(valid_until),
      ]),
  );

interface Audit {
  orgId: string;
  /** The auditor and their body. */
  by: string;
  season?: string;
  region?: string;
}

/** Everything is read afresh, so that the report is true on the day that it names. */
export async function printAuditReport(api: ServerApi, { orgId, by, season, region }: Audit): Promise<void> {
  const [dashboard, standards, certificates] = await Promise.all([
    api.get<AuditDashboard>(withFilters(`/api/audits/${orgId}/dashboard`, { season, region })),
    readPages<Standard>(api, `/api/standards?org_id=${orgId}`),
    readPages<Certificate & Whose>(api, `/api/audits/${orgId}/evidence/certificates?sort=-date`),
  ]);
  const volumes = await Promise.all(
    [...producerFamilyOptions(standards), { value: '', label: t('Any standard') }].map(
      async ({ value, label }) => ({
        claim: label,
        ...(await api.get<WithCredits<Reconciliation>>(
          withFilters(`/api/audits/${orgId}/reconciliation`, { season, standard_id: value }),
        )),
      }),
    ),
  );
  const period = dashboard.seasons.find(({ key }) => key === season);
  const days =
    period && t('{{from}} to {{until}}', { from: formatDay(period.starts), until: formatDay(period.ends) });
  await printHtml(
    dotted(t('Audit report'), dashboard.name),
    html`${REPORT_STYLE}
      <h1>${t('Audit report')}</h1>
      <p><b>${dashboard.name}</b></p>
      <p>${dotted(period?.name ?? season ?? t('All seasons'), days, region ?? t('All regions'))}</p>
      <p>${dotted(by, formatDay(new Date().toISOString()))}</p>
      ${certificatesOf(certificates, standards)} ${findingsOf(dashboard)} ${volumesOf(volumes)}
      ${creditsOf(volumes.at(-1)?.credits)} ${sampleOf(dashboard)}
      ${table([t('Auditor’s signature and date'), t('Organization’s signature and date')], [['', '']], 'signatures')}`,
  );
}
