import type { Claimed } from '@trace/domain/certification/claims';
import { judgeClaims } from '@trace/domain/certification/custody';
import { useStandards } from '~/features/certification/queries';
import { dotted, formatShare } from '~/i18n/format';
import { t } from '~/i18n/t';

/** Words in one line what some goods may claim. A segregated standard that was mixed is not named. */
export function useClaimWords(): (claimed: Claimed) => string {
  const standards = useStandards() ?? [];
  return ({ certified_share, claims }) => {
    const named = judgeClaims(claims, standards).map(({ name, claimable }) =>
      claimable === 1
        ? name
        : claimable > 0 && t('{{name}}, {{share}} by mass balance', { name, share: formatShare(claimable) }),
    );
    return (
      dotted(...named) ||
      (certified_share > 0
        ? t('{{share}} certified', { share: formatShare(certified_share) })
        : t('No claim'))
    );
  };
}
