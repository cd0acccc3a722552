import { confirmFigure } from '~/features/ledger/weight-questions';
import { t } from '~/i18n/t';
import { useContract, useContractQuantity } from './queries';

/** Whole bags and lots rarely come to a contract's quantity exactly, so this share of it may go over unasked. */
const TOLERANCE = 0.1;

/** Gives the question to ask before far more is dispatched than the chosen contract has left. */
export function useOverdeliveryQuestion(
  contractId: string | null | undefined,
): (mass_g: number) => Promise<boolean> {
  const contract = useContract(contractId);
  const say = useContractQuantity();
  return async (mass_g) =>
    !contract ||
    mass_g <= contract.left_g + contract.qty_g * TOLERANCE ||
    confirmFigure(
      say(contract, mass_g),
      t('The contract has {{quantity}} left to deliver.', { quantity: say(contract, contract.left_g) }),
    );
}
