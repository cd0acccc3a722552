import { defineManifest } from '../engine/manifest.ts';
import { measureLot, writeOffLot } from './corrections.ts';
import { setLotCustom } from './custom.ts';
import { followWeights, guardStock } from './follow.ts';
import {
  claimChanges,
  lotEvents,
  lots,
  processes,
  processTypes,
  purchases,
  recalls,
  reworks,
  shipments,
} from './records.ts';
import { transferLot } from './send.ts';

export const ledgerManifest = defineManifest({
  records: [processTypes, recalls, reworks, lots, purchases, lotEvents, shipments, processes, claimChanges],
  commands: [transferLot, measureLot, writeOffLot, setLotCustom],
  followers: [guardStock, followWeights],
});
