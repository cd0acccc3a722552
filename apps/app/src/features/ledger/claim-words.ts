import {
  claimableShare,
  claimModelOf,
  judgeClaims,
  type Claim,
  type ClaimModel,
} from '@trace/domain/claims/custody';
import type { Credited } from '@trace/domain/ledger/claimed';
import { useStandards } from '~/features/standards/queries';
import { dotted, formatShare } from '~/i18n/format';
import { t } from '~/i18n/t';
import { useAreClaimsSettled } from './settled';

/** A claim that may be made. The model is left out for whole goods, unless `namesModel` or it rests on credits. */
export function sayStandardClaim({ name, claimable }: Claim, model: ClaimModel, namesModel = false): string {
  const values = { name, share: formatShare(claimable) };
  if (model === 'credits') return t('{{name}}, {{share}} on mass-balance credits', values);
  if (claimable === 1 && !namesModel) return name;
  return model === 'segregated'
    ? t('{{name}}, segregated', values)
    : t('{{name}}, {{share}} by mass balance', values);
}

/**
 * Gives a function that says in one line what some goods may claim. A segregated standard that was mixed is
 * not named. Printed papers pass `namesModel`, to state the model of custody too.
 */
export function useClaimWords({ namesModel = false } = {}): (goods: Credited) => string {
  const standards = useStandards() ?? [];
  const isSettled = useAreClaimsSettled();
  return (goods) => {
    if (!isSettled) return t('Certification being checked');
    const share = claimableShare(goods, standards);
    const named = judgeClaims(goods.claims, standards).map(
      (claim) => claim.claimable > 0 && sayStandardClaim(claim, claimModelOf(goods, claim), namesModel),
    );
    return (
      dotted(...named) ||
      (share > 0 ? t('{{share}} certified', { share: formatShare(share) }) : t('Not certified'))
    );
  };
}
