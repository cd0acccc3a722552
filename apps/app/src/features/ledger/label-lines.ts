import { claimBeneathCredits } from '@trace/domain/ledger/claimed';
import { useWorkplace } from '~/data/workplace';
import { dotted, formatDay } from '~/i18n/format';
import { useClaimWords } from './claim-words';
import { sayLotQuantity, type LotRow } from './lot-rows';
import { sayBatch } from './pieces';

/** What a label says under its code. It travels with the goods, so it tells neither a producer's name nor their standing. */
export function useLabelLines(): (lot: LotRow) => { goods: string; claim: string | null; source: string } {
  const { org } = useWorkplace();
  const sayClaim = useClaimWords({ namesModel: true });
  return (lot) => ({
    goods: dotted(lot.commodity, lot.grade, sayLotQuantity(lot)),
    claim:
      (lot.made_by === 'transform' || lot.pack || claimBeneathCredits(lot)) && lot.certified_share > 0
        ? sayClaim(lot)
        : null,
    source: dotted(org.name, sayBatch(lot) || formatDay(lot.made_at)),
  });
}
