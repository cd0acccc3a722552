import { ruleOnClaim, wouldRestoreMore } from '@trace/domain/buying/rulings';
import type { Purchase } from '@trace/domain/ledger/records';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BadgeX from 'lucide-react-native/icons/badge-x';
import { useState, type ReactNode } from 'react';
import { useToday } from '~/data/today';
import { useWorkplace } from '~/data/workplace';
import { useClaimFacts } from '~/features/claims/queries';
import { ReasonDialog } from '~/forms/reason-dialog';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';

/** A manager's word on one purchase's claim. It offers whichever of the two would change something. */
export function Ruling({ purchase }: { purchase: Purchase }): ReactNode {
  const { can } = useWorkplace();
  const facts = useClaimFacts(purchase.producer_id);
  const today = useToday();
  const [claim, setClaim] = useState<'restore' | 'withdraw'>();
  if (!facts || !can(ruleOnClaim)) return null;
  const words = {
    restore: {
      label: t('Restore certification'),
      text: t(
        'You vouch for when it was bought, so later news does not count against it. Every lot made from it follows.',
      ),
    },
    withdraw: {
      label: t('Withdraw certification'),
      text: t('It is no longer certified, and every lot made from it follows. You can restore that later.'),
    },
  };
  return (
    <>
      {wouldRestoreMore(purchase, facts, today) && (
        <Button label={words.restore.label} icon={BadgeCheck} onPress={() => setClaim('restore')} />
      )}
      {purchase.certified_share > 0 && (
        <Button label={words.withdraw.label} icon={BadgeX} onPress={() => setClaim('withdraw')} />
      )}
      {claim && (
        <ReasonDialog
          {...words[claim]}
          command={ruleOnClaim}
          data={{ purchase_id: purchase.id, claim }}
          onClose={() => setClaim(undefined)}
        />
      )}
    </>
  );
}
