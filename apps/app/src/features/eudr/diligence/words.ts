import { findingsOf, RISK_LEVEL_LABELS, type RiskLevel } from '@trace/domain/due-diligence/criteria';
import type { DiligenceFacts } from '@trace/domain/due-diligence/facts';
import type { CheckResult, EuSystem, FilingState } from '@trace/domain/due-diligence/records';
import type { EudrRole } from '@trace/domain/engine/organization';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { countryName, formatShare } from '~/i18n/format';
import { msg, t } from '~/i18n/t';
import type { StatusLook } from '~/ui/status';

export const findingsIn = (facts: DiligenceFacts): ReturnType<typeof findingsOf> =>
  findingsOf(facts, { t, percent: formatShare, countryName });

export const TO_DO: StatusLook = { label: msg('To do'), tone: 'warn', icon: CircleDashed };
export const DONE: StatusLook = { label: msg('Done'), tone: 'good', icon: CircleCheck };

export const RISK_LOOKS: Record<RiskLevel, StatusLook> = {
  negligible: { label: RISK_LEVEL_LABELS.negligible, tone: 'good', icon: CircleCheck },
  concern: { label: RISK_LEVEL_LABELS.concern, tone: 'bad', icon: CircleAlert },
};

export const SYSTEM_LABELS: Record<EuSystem, string> = {
  training: msg('Training system'),
  production: msg('Real system'),
};

const ended = (label: string): StatusLook => ({ label, tone: 'neutral', icon: Undo2 });

export const FILING_LOOKS: Record<FilingState, StatusLook> = {
  sending: { label: msg('No reply yet'), tone: 'warn', icon: Clock },
  failed: { label: msg('Not filed'), tone: 'bad', icon: CircleX },
  submitted: { label: msg('Submitted'), tone: 'info', icon: Clock },
  available: { label: msg('Available'), tone: 'good', icon: CircleCheck },
  rejected: { label: msg('Rejected'), tone: 'bad', icon: CircleX },
  withdrawn: ended(msg('Withdrawn')),
  archived: ended(msg('Archived')),
  grouped: ended(msg('Grouped')),
  obsolete: ended(msg('Obsolete')),
  suspended: ended(msg('Suspended')),
  updated: ended(msg('Updated')),
};

export const CHECK_LOOKS: Record<CheckResult, StatusLook> = {
  usable: { label: msg('Confirmed'), tone: 'good', icon: CircleCheck },
  not_usable: { label: msg('No longer valid'), tone: 'bad', icon: CircleX },
  unknown: { label: msg('Not found'), tone: 'bad', icon: CircleAlert },
};

export const EUDR_ROLE_LABELS: Record<EudrRole, string> = {
  operator: msg('Operator'),
  downstream_operator: msg('Downstream operator'),
  trader: msg('Trader'),
};

export const EUDR_ROLE_HINTS: Record<EudrRole, string> = {
  operator: msg(
    'You are the first to place the goods on the EU market, or you export them. You carry out due diligence, and file a statement beforehand.',
  ),
  downstream_operator: msg(
    'You make products of goods that already have a statement. You file none, and keep your suppliers, your buyers and the statements’ numbers for five years.',
  ),
  trader: msg(
    'You sell on goods that are already on the EU market. You file no statement, and keep your suppliers, your buyers and the statements’ numbers for five years.',
  ),
};
