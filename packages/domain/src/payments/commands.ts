import type { Command } from '../commands/command.ts';
import { recordCash } from './cash-book.ts';
import { acceptExcess, correctPurchase } from './corrections.ts';
import { recordPayment, reversePayment } from './entries.ts';
import { setEstimate, setHarvestRule } from './estimates.ts';
import { distributePremium } from './premiums.ts';
import { priceCommands } from './prices.ts';

export const PAYMENT_COMMANDS: readonly Command[] = [
  setEstimate,
  setHarvestRule,
  ...Object.values(priceCommands),
  recordPayment,
  reversePayment,
  distributePremium,
  recordCash,
  correctPurchase,
  acceptExcess,
];
