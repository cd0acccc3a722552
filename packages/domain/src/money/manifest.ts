import { defineManifest } from '../engine/manifest.ts';
import { recordCash } from './cash-book.ts';
import { recordPayment, reversePayment } from './entries.ts';
import { followPrices } from './follow.ts';
import { distributePremium } from './premiums.ts';
import { priceCommands } from './prices.ts';
import { accounts, cashEntries, payments, premiums, prices } from './records.ts';

export const moneyManifest = defineManifest({
  records: [prices, accounts, payments, premiums, cashEntries],
  commands: [...Object.values(priceCommands), recordPayment, reversePayment, distributePremium, recordCash],
  followers: [followPrices],
});
