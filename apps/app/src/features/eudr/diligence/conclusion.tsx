import { LAPSE_LABELS, lastDayOf } from '@trace/domain/due-diligence/facts';
import { CONCLUSION_LABELS } from '@trace/domain/due-diligence/records';
import type { DiligenceReport } from '@trace/domain/due-diligence/reports';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { formatDay, formatShare } from '~/i18n/format';
import { t } from '~/i18n/t';
import type { Action } from '~/ui/button';
import { Notice } from '~/ui/status';
import { useDiligence } from './queries';

/** Where a lot's due diligence stands, in one notice. */
export function ConclusionNotice({
  report: { state, signed, lapses },
  action,
}: {
  report: DiligenceReport;
  action?: Action;
}): ReactNode {
  if (!signed?.signed_on || state === 'unsigned')
    return (
      <Notice tone="warn" title={t('No due diligence is signed')} action={action}>
        {t('A statement also needs evidence of legality, a risk assessment and a signed conclusion.')}
      </Notice>
    );
  if (state === 'lapsed')
    return (
      <Notice tone="bad" title={t('This conclusion has lapsed.')} action={action}>
        {lapses.map((lapse) => t(LAPSE_LABELS[lapse])).join(' ')}
      </Notice>
    );
  return (
    <Notice
      tone={state === 'negligible' ? 'good' : 'bad'}
      title={t(CONCLUSION_LABELS[state])}
      action={action}
    >
      {t('Signed by {{name}}, {{job}}, on {{day}}. It holds until {{last}}, unless its facts change.', {
        name: signed.signer_name,
        job: signed.signer_function,
        day: formatDay(signed.signed_on),
        last: formatDay(lastDayOf(signed.signed_on)),
      })}
    </Notice>
  );
}

/** What the organization's role asks of it for this lot. */
export function LotDuty({ lotId }: { lotId: string }): ReactNode {
  const { org } = useWorkplace();
  const report = useDiligence(lotId).data;
  if (!report) return null;
  const open = { label: t('Due diligence'), href: `/eudr/${lotId}` };
  if (!report.is_covered)
    return (
      <Notice tone="neutral">
        {t('The EUDR does not cover goods with the HS code {{code}} at present, so they need no statement.', {
          code: report.facts.hs_code,
        })}
      </Notice>
    );
  if (!org.eudr_role || org.eudr_role === 'operator')
    return <ConclusionNotice report={report} action={open} />;
  return report.covered_share === 1 ? (
    <Notice tone="good" title={t('Under suppliers’ statements')}>
      {t('In your role you file no statement. Keep these numbers for five years.')}
    </Notice>
  ) : (
    <Notice
      tone="warn"
      title={t('{{share}} of it has no statement on record', {
        share: formatShare(1 - report.covered_share),
      })}
      action={open}
    >
      {t('Ask your supplier for the numbers. If nobody filed one, you are the operator for these goods.')}
    </Notice>
  );
}
