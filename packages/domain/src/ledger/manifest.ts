import { defineManifest } from '../engine/manifest.ts';
import { measureLot, undoWriteOff, writeOffLot } from './corrections.ts';
import { setLotCustom } from './custom.ts';
import { followWeights, guardStock } from './follow.ts';
import { followHosts } from './hosts.ts';
import { followAliases, followReassignments } from './late-work.ts';
import {
  claimChanges,
  lotAliases,
  lotEvents,
  lots,
  processes,
  processTypes,
  purchases,
  reassignments,
  recalls,
  reworks,
  shipments,
} from './records.ts';
import { transferLot } from './send.ts';

export const ledgerManifest = defineManifest({
  records: [
    processTypes,
    recalls,
    reworks,
    lots,
    purchases,
    lotEvents,
    shipments,
    processes,
    claimChanges,
    lotAliases,
    reassignments,
  ],
  commands: [transferLot, measureLot, writeOffLot, undoWriteOff, setLotCustom],
  followers: [followAliases, followReassignments, guardStock, followHosts, followWeights],
});
