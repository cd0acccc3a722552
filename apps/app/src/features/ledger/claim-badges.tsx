import { claimsLostInBlend, judgeClaims, type Claim } from '@trace/domain/claims/custody';
import type { Claimed } from '@trace/domain/ledger/claimed';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BadgeX from 'lucide-react-native/icons/badge-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useStandards } from '~/features/standards/queries';
import { formatShare } from '~/i18n/format';
import { msg, t } from '~/i18n/t';
import { Row } from '~/ui/layout';
import { Badge, Notice, type StatusLook } from '~/ui/status';
import { useAreClaimsSettled } from './settled';

function lookOf({ name, share, claimable }: Claim): StatusLook {
  const values = { name, share: formatShare(share) };
  if (claimable === 0)
    return { label: t('No claim: only {{share}} is {{name}}', values), tone: 'warn', icon: BadgeX };
  return {
    label: share === 1 ? name : t('{{name}}, {{share}} by mass balance', values),
    tone: 'good',
    icon: BadgeCheck,
  };
}

/** What a lot or a purchase may claim under each standard. */
export function ClaimBadges({ claims }: { claims: Claimed['claims'] | null | undefined }): ReactNode {
  const judged = judgeClaims(claims ?? {}, useStandards() ?? []);
  if (!useAreClaimsSettled())
    return <Badge label={msg('Claim being checked')} tone="info" icon={Hourglass} />;
  return (
    judged.length > 0 && (
      <Row wrap>
        {judged.map((claim) => (
          <Badge key={claim.family_id} {...lookOf(claim)} />
        ))}
      </Row>
    )
  );
}

export function BlendWarning({ parts }: { parts: readonly Pick<Claimed, 'claims'>[] }): ReactNode {
  return claimsLostInBlend(parts, useStandards() ?? []).map(({ family_id, name }) => (
    <Notice key={family_id} tone="warn" title={t('This blend loses the {{name}} claim', { name })}>
      {t(
        'The standard is segregated, and not every input has its claim. Blend those that do on their own to keep it.',
      )}
    </Notice>
  ));
}
