import {
  isWhole,
  VERIFIER_WORDS,
  type VerifiedStep,
  type Verifier,
} from '@trace/domain/standings/verification';
import { msg } from '@trace/domain/values/text';
import Award from 'lucide-react-native/icons/award';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { useOnline } from '~/data/queries';
import { FACILITY_KIND_LOOKS } from '~/features/base/labels';
import { dotted, formatShare } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Item } from '~/ui/item';
import { Badge, type StatusLook } from '~/ui/status';

const LOOKS: Record<Verifier, Omit<StatusLook, 'label'>> = {
  independent: { tone: 'good', icon: Award },
  internal: { tone: 'info', icon: ClipboardCheck },
  self_declared: { tone: 'warn', icon: Pencil },
};

const sayExtent = ({ step, verified }: VerifiedStep): string =>
  verified
    .map(({ level, share, by }) =>
      dotted(
        verified.length > 1 && t(VERIFIER_WORDS[level]),
        ...by,
        !isWhole(share) && (step === 'farm' ? formatShare(share) : t('at some sites')),
      ),
    )
    .join('\n');

/** Only the server knows the steps of other organizations, so offline this shows nothing. */
export function VerifiedSteps({ lotId }: { lotId: string }): ReactNode {
  const { data } = useOnline<{ steps: VerifiedStep[] }>(`/api/lots/${lotId}/verification`);
  return (
    data && (
      <Card list title={t('Who verified each step')}>
        {data.steps.map((each) => {
          const { label, icon } =
            each.step === 'farm' ? { label: msg('Farm'), icon: Sprout } : FACILITY_KIND_LOOKS[each.step];
          const badges = each.verified.map(({ level }) => (
            <Badge key={level} label={VERIFIER_WORDS[level]} {...LOOKS[level]} />
          ));
          return (
            <Item
              key={each.step}
              icon={icon}
              title={t(label)}
              detail={sayExtent(each)}
              trailing={
                badges.length > 0 ? badges : <Badge label={msg('Not verified')} tone="neutral" icon={Minus} />
              }
            />
          );
        })}
      </Card>
    )
  );
}
