import type { Assessment, Finding, GrantScope } from '@trace/domain/audits/records';
import type { Exception } from '@trace/domain/base/exceptions/records';
import type { AnswerValue, CorrectiveAction, Inspection } from '@trace/domain/inspections/records';
import type { Risk } from '@trace/domain/inspections/rounds/records';
import type { Custody, Requirement, Standard, SupportingQuestion } from '@trace/domain/standards/records';
import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { formatNumber, formatShare } from '~/i18n/format';
import { msg, plural, t } from '~/i18n/t';
import type { StatusLook } from '~/ui/status';

const OPEN: StatusLook = { label: msg('Open'), tone: 'warn', icon: CircleDot };
export const CRITICAL: StatusLook = { label: msg('Critical'), tone: 'bad', icon: TriangleAlert };
export const LAPSED: StatusLook = { label: msg('Expired'), tone: 'warn', icon: Clock };

export const STANDARD_LOOKS: Record<Standard['state'], StatusLook> = {
  draft: { label: msg('Draft'), tone: 'warn', icon: Pencil },
  published: { label: msg('Published'), tone: 'good', icon: Check },
  retired: { label: msg('Retired'), tone: 'neutral', icon: Archive },
};

export const CUSTODY_LABELS: Record<Custody, string> = {
  segregated: msg('Segregated'),
  mass_balance: msg('Mass balance'),
};

export const INSPECTION_LOOKS: Record<Inspection['state'], StatusLook> = {
  submitted: { label: msg('To review'), tone: 'info', icon: Clock },
  approved: { label: msg('Approved'), tone: 'good', icon: Check },
  rejected: { label: msg('Rejected'), tone: 'neutral', icon: X },
};

export const ANSWER_LOOKS: Record<AnswerValue, StatusLook> = {
  yes: { label: msg('Yes'), tone: 'good', icon: Check },
  no: { label: msg('No'), tone: 'bad', icon: X },
  na: { label: msg('Not applicable'), tone: 'neutral', icon: Minus },
};

export const ACTION_LOOKS: Record<CorrectiveAction['state'], StatusLook> = {
  open: OPEN,
  overdue: { label: msg('Overdue'), tone: 'bad', icon: CircleAlert },
  done: { label: msg('Done'), tone: 'good', icon: Check },
  cancelled: { label: msg('Cancelled'), tone: 'neutral', icon: X },
};

export const SEVERITY_LOOKS: Record<Finding['severity'], StatusLook> = {
  minor: { label: msg('Minor'), tone: 'warn', icon: CircleAlert },
  major: { label: msg('Major'), tone: 'bad', icon: TriangleAlert },
};

export const FINDING_LOOKS: Record<Finding['state'], StatusLook> = {
  open: OPEN,
  closed: { label: msg('Closed'), tone: 'good', icon: Check },
};

export const EXCEPTION_LOOKS: Record<Exception['state'], StatusLook> = {
  open: OPEN,
  resolved: { label: msg('Resolved'), tone: 'good', icon: Check },
};

export const SCOPE_LABELS: Record<GrantScope, string> = {
  audit: msg('Audit evidence'),
  standard_stats: msg('Compliance figures'),
  fair_work: msg('Totals of fair work'),
  income: msg('Totals of income'),
  project: msg('Totals of a project'),
};

/** What an auditor can read, by the name that the server logs it under. */
export const SUBJECT_LABELS: Record<string, string> = {
  fair_work: msg('Totals of fair work'),
  income: msg('Totals of income'),
  project_totals: msg('Totals of a project'),
  producers: msg('Producers'),
  plots: msg('Plots'),
  standings: msg('Status history'),
  standards: msg('Standards'),
  requirements: msg('Requirements'),
  certificates: msg('Certificates'),
  inspections: msg('Inspections'),
  corrective_actions: msg('Corrective actions'),
  exceptions: msg('Exceptions'),
  facilities: msg('Facilities'),
  commodities: msg('Commodities'),
  seasons: msg('Seasons'),
  purchases: msg('Purchases'),
  lots: msg('Lots'),
  lot_events: msg('Lot movements'),
  photos: msg('Photos'),
  dashboard: msg('Sample and findings'),
  history: msg("A record's history"),
  reconciliation: msg('Certified volume'),
};

export const formatScore = (score: number | null): string =>
  score === null ? t('No score') : formatShare(score / 100);

export const sayCriticalFailures = (count: number): string =>
  plural(count, '{{count}} critical requirement failed', '{{count}} critical requirements failed');

export const formatMinutes = (minutes: number | null): string | null =>
  minutes === null ? null : t('{{count}} min', { count: Math.max(1, minutes) });

export const formatDistance = (metres: number | null): string | null =>
  metres === null
    ? null
    : metres < 1000
      ? `${formatNumber(metres)}\u00a0m`
      : `${formatNumber(metres / 1000, 1)}\u00a0km`;

export const INSPECTED_LABELS: Record<Standard['inspects'], string> = {
  producers: msg('Producers'),
  sites: msg('Sites'),
};

export const SUSPENSION_LABELS: Record<Standard['suspension'], string> = {
  blocks_purchases: msg('Blocks all purchases'),
  ends_claim: msg('Ends only this certification'),
};

export const EVIDENCE_LABELS: Record<NonNullable<Requirement['evidence']>, string> = {
  comment: msg('Comment'),
  photo: msg('Photo'),
};

export const SUPPORTING_LABELS: Record<SupportingQuestion['type'], string> = {
  integer: msg('Whole number'),
  decimal: msg('Number'),
  select_one: msg('One choice'),
  select_multiple: msg('Several choices'),
  text: msg('Text'),
  date: msg('Date'),
};

export const RISK_LABELS: Record<Risk, string> = {
  critical_failure: msg('Critical failure'),
  overdue_action: msg('Overdue corrective action'),
  over_estimate: msg('Over the harvest estimate'),
  lapsed: msg('Expired'),
  low_score: msg('Low score'),
  never_inspected: msg('Never inspected'),
};

export const ASSESSMENT_LOOKS: Record<Assessment['state'], StatusLook> = {
  asked: { label: msg('To answer'), tone: 'warn', icon: CircleDot },
  answered: { label: msg('To review'), tone: 'info', icon: Clock },
  returned: { label: msg('Sent back'), tone: 'warn', icon: CircleAlert },
  accepted: { label: msg('Accepted'), tone: 'good', icon: Check },
  withdrawn: { label: msg('Withdrawn'), tone: 'neutral', icon: X },
};
