import { msg } from '~/i18n/t';
import type { Ground } from '@trace/domain/claims/breakdown';

/** Why goods have a claim or lack it, in a few words. */
export const GROUND_LABELS: Record<Ground, string> = {
  claimed: msg('Certified'),
  over_estimate: msg('Over the harvest estimate'),
  no_standing: msg('The producer had no status yet'),
  not_compliant: msg('The producer was registered or in conversion'),
  suspended: msg('The producer was suspended'),
  claim_suspended: msg('The producer was suspended under this standard'),
  lapsed: msg('The producer’s status had expired'),
  major_finding: msg('A major finding was open'),
  no_certificate: msg('The group had no valid certificate'),
  withdrawn: msg('A manager withdrew its certification'),
  supplier: msg('Came from a supplier as not certified'),
  undisclosed: msg('Bought as not certified'),
};
