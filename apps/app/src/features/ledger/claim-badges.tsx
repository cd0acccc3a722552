import { claimModelOf, claimsLostInBlend, judgeClaims, type Claim } from '@trace/domain/claims/custody';
import type { Claimed, Credited } from '@trace/domain/ledger/claimed';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BadgeX from 'lucide-react-native/icons/badge-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useStandards } from '~/features/standards/queries';
import { formatShare } from '~/i18n/format';
import { msg, t } from '~/i18n/t';
import { Row } from '~/ui/layout';
import { Badge, Notice, type StatusLook } from '~/ui/status';
import { sayStandardClaim } from './claim-words';
import { useAreClaimsSettled } from './settled';

function lookOf(claim: Claim, goods: Credited): StatusLook {
  const { name, share, claimable } = claim;
  const values = { name, share: formatShare(share) };
  if (claimable === 0)
    return { label: t('Not certified: only {{share}} is {{name}}', values), tone: 'warn', icon: BadgeX };
  return {
    label: sayStandardClaim(claim, claimModelOf(goods, claim)),
    tone: 'good',
    icon: BadgeCheck,
  };
}

/** What a lot or a purchase may claim under each standard. */
export function ClaimBadges({ goods }: { goods: Credited }): ReactNode {
  const judged = judgeClaims(goods.claims ?? {}, useStandards() ?? []);
  if (!useAreClaimsSettled())
    return <Badge label={msg('Certification being checked')} tone="info" icon={Hourglass} />;
  return (
    judged.length > 0 && (
      <Row wrap>
        {judged.map((claim) => (
          <Badge key={claim.family_id} {...lookOf(claim, goods)} />
        ))}
      </Row>
    )
  );
}

export function BlendWarning({ parts }: { parts: readonly Pick<Claimed, 'claims'>[] }): ReactNode {
  return claimsLostInBlend(parts, useStandards() ?? []).map(({ family_id, name }) => (
    <Notice key={family_id} tone="warn" title={t('This blend loses its {{name}} certification', { name })}>
      {t(
        'The standard is segregated, and not all of these lots are certified. Blend the certified ones on their own to keep them so.',
      )}
    </Notice>
  ));
}
