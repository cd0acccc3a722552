import { defineManifest } from '../engine/manifest.ts';
import { correctPurchase } from './corrections.ts';
import { closeDay } from './day-loads.ts';
import { followNamedPlots } from './follow-plots.ts';
import { recordPurchase } from './purchase.ts';
import { purchaseCorrections } from './records.ts';
import {
  acceptExcess,
  reopenException,
  resolveException,
  resolveExceptions,
  ruleOnClaim,
} from './rulings.ts';
import { followOrigins } from './tell-buyers.ts';
import { voidPurchase } from './void.ts';

export const buyingManifest = defineManifest({
  records: [purchaseCorrections],
  commands: [
    recordPurchase,
    correctPurchase,
    voidPurchase,
    acceptExcess,
    ruleOnClaim,
    resolveException,
    resolveExceptions,
    reopenException,
    closeDay,
  ],
  followers: [followNamedPlots, followOrigins],
});
