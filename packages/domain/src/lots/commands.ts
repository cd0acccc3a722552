import type { Command } from '../commands/command.ts';
import { cancelSending, measureLot, reverseTransform, writeOffLot } from './corrections.ts';
import { closeDay } from './day-loads.ts';
import { dispatchDelivery, dispatchLot } from './dispatch.ts';
import { intakeLot } from './intake.ts';
import { cancelProcess, closeProcess, feedProcess, openProcess, processTypeCommands } from './processes.ts';
import { productCommands } from './products.ts';
import { issueRecall, releaseLots } from './recall.ts';
import { raiseDisclosure, refuseShipment } from './shipments.ts';
import { recordPurchase } from './purchase.ts';
import { receiveLot } from './receive.ts';
import { transferLot } from './send.ts';
import { transformLots } from './transform.ts';

export const LOT_COMMANDS: readonly Command[] = [
  recordPurchase,
  intakeLot,
  transformLots,
  transferLot,
  receiveLot,
  dispatchLot,
  dispatchDelivery,
  refuseShipment,
  raiseDisclosure,
  closeDay,
  measureLot,
  writeOffLot,
  cancelSending,
  reverseTransform,
  ...Object.values(processTypeCommands),
  openProcess,
  feedProcess,
  closeProcess,
  cancelProcess,
  issueRecall,
  releaseLots,
  ...Object.values(productCommands),
];
