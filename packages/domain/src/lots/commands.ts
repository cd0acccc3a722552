import type { Command } from '../commands/command.ts';
import { intakeLot } from './intake.ts';
import { recordPurchase } from './purchase.ts';
import { receiveLot } from './receive.ts';
import { dispatchLot, transferLot } from './send.ts';
import { transformLots } from './transform.ts';

export const LOT_COMMANDS: readonly Command[] = [
  recordPurchase,
  intakeLot,
  transformLots,
  transferLot,
  receiveLot,
  dispatchLot,
];
