import { claimableShare, judgeClaims } from '@trace/domain/claims/custody';
import type { Claimed } from '@trace/domain/ledger/claimed';
import { useStandards } from '~/features/standards/queries';
import { dotted, formatShare } from '~/i18n/format';
import { t } from '~/i18n/t';
import { useAreClaimsSettled } from './settled';

/** Words in one line what some goods may claim. A segregated standard that was mixed is not named. */
export function useClaimWords(): (claimed: Claimed) => string {
  const [standards = [], isSettled] = [useStandards(), useAreClaimsSettled()];
  return ({ certified_share, claims }) => {
    if (!isSettled) return t('Claim being checked');
    const share = claimableShare({ certified_share, claims }, standards);
    const named = judgeClaims(claims, standards).map(({ name, claimable }) =>
      claimable === 1
        ? name
        : claimable > 0 && t('{{name}}, {{share}} by mass balance', { name, share: formatShare(claimable) }),
    );
    return (
      dotted(...named) ||
      (share > 0 ? t('{{share}} certified', { share: formatShare(share) }) : t('No claim'))
    );
  };
}
