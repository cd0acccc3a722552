import type { PaymentRun, RunLine } from '@trace/domain/money/records';
import { msg } from '@trace/domain/values/text';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import type { StatusLook } from '~/ui/status';

export const RUN_LOOKS: Record<PaymentRun['state'], StatusLook> = {
  open: { label: msg('With the provider'), tone: 'info', icon: Hourglass },
  closed: { label: msg('Closed'), tone: 'neutral', icon: Check },
};

export const LINE_LOOKS: Record<RunLine['state'], StatusLook> = {
  open: RUN_LOOKS.open,
  paid: { label: msg('Paid'), tone: 'good', icon: Check },
  unpaid: { label: msg('Not paid'), tone: 'warn', icon: X },
};
