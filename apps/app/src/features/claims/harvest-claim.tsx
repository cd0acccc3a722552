import type { Assessment } from '@trace/domain/claims/assess';
import { isGood, type Status } from '@trace/domain/farms/producers/status';
import type { Denial } from '@trace/domain/ledger/records';
import BadgeX from 'lucide-react-native/icons/badge-x';
import type { ReactNode } from 'react';
import { STATUS_LOOKS } from '~/features/farms/producers/labels';
import { ClaimBadges } from '~/features/ledger/claim-badges';
import { msg, t } from '~/i18n/t';
import { Row } from '~/ui/layout';
import { Badge, Notice } from '~/ui/status';

export function KeepApart(): ReactNode {
  return (
    <Notice tone="warn" title={t('Not certified, as the group has no valid certificate')}>
      {t('Keep these bags apart. A renewal can still make them certified.')}
    </Notice>
  );
}

const WARNINGS: Partial<Record<Denial, string>> = {
  major_finding: msg('Not certified while a major finding is open'),
  lapsed: msg('Not certified, as the producer’s status has expired'),
};

/** On the purchase form: what the harvest will earn, where the producer's status alone would promise more. */
export function HarvestClaim({
  status,
  verdict,
}: {
  status: Status;
  verdict: Assessment['verdict'];
}): ReactNode {
  const denials = new Set(Object.values(verdict.denials));
  const isDenied = isGood(status) && verdict.certified_share === 0;
  return (
    <>
      <Row wrap>
        <Badge
          {...(isDenied ? { label: msg('Not certified'), tone: 'warn', icon: BadgeX } : STATUS_LOOKS[status])}
        />
        <ClaimBadges goods={verdict} />
      </Row>
      {denials.has('no_certificate') && <KeepApart />}
      {[...denials]
        .flatMap((denial) => WARNINGS[denial] ?? [])
        .map((warning) => (
          <Notice key={warning} tone="warn" title={t(warning)}>
            {t('Keep these bags apart from certified stock.')}
          </Notice>
        ))}
    </>
  );
}
