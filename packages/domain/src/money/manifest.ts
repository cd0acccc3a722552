import { defineManifest } from '../engine/manifest.ts';
import { correctCash, followPayouts, recordCash } from './cash-book.ts';
import { followCashBoxes } from './cash-boxes.ts';
import { recordPayment, reversePayment } from './entries.ts';
import { followPrices } from './follow.ts';
import { followLoans } from './loans.ts';
import { followOverpayments } from './overpayments.ts';
import { distributePremium, reversePremium } from './premiums.ts';
import { priceCommands } from './prices.ts';
import {
  accounts,
  cashBoxes,
  cashEntries,
  loans,
  paymentRuns,
  payments,
  premiums,
  prices,
  runLines,
} from './records.ts';
import { followRuns, openRun, payFromRun, releaseRun } from './runs.ts';

export const moneyManifest = defineManifest({
  records: [prices, accounts, loans, payments, paymentRuns, runLines, premiums, cashEntries, cashBoxes],
  commands: [
    ...Object.values(priceCommands),
    recordPayment,
    reversePayment,
    openRun,
    payFromRun,
    releaseRun,
    distributePremium,
    reversePremium,
    recordCash,
    correctCash,
  ],
  followers: [followPrices, followLoans, followOverpayments, followRuns, followPayouts, followCashBoxes],
});
