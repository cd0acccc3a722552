import type { Disclosure } from '@trace/domain/base/organizations/records';
import type { LotEventKind, LotMaker, LotState, Process, ShipmentState } from '@trace/domain/ledger/records';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Droplets from 'lucide-react-native/icons/droplets';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Merge from 'lucide-react-native/icons/merge';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Package from 'lucide-react-native/icons/package';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import PackageX from 'lucide-react-native/icons/package-x';
import Split from 'lucide-react-native/icons/split';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { msg } from '~/i18n/t';
import type { Glyph } from '~/ui/icon';
import type { StatusLook } from '~/ui/status';

/**
 * A lot that was made here and one that arrived look the same, since the difference does not matter to a
 * storekeeper.
 */
export const IN_STOCK: StatusLook = { label: msg('In stock'), tone: 'good', icon: Package };

export const LOT_STATE_LOOKS: Record<LotState, StatusLook> = {
  created: IN_STOCK,
  in_transit: { label: msg('In transit'), tone: 'warn', icon: Truck },
  received: IN_STOCK,
  consumed: { label: msg('Used up'), tone: 'neutral', icon: Merge },
  dispatched: { label: msg('Dispatched'), tone: 'info', icon: ArrowUpRight },
  reversed: { label: msg('Undone'), tone: 'neutral', icon: Undo2 },
};

export const ON_HOLD: StatusLook = { label: msg('On hold'), tone: 'bad', icon: OctagonAlert };

export const SHIPMENT_LOOKS: Record<ShipmentState, StatusLook> = {
  sent: { label: msg('On its way'), tone: 'warn', icon: Truck },
  received: { label: msg('Received'), tone: 'good', icon: PackageCheck },
  refused: { label: msg('Refused'), tone: 'bad', icon: PackageX },
  cancelled: { label: msg('Cancelled'), tone: 'neutral', icon: Undo2 },
};

export const PROCESS_LOOKS: Record<Process['state'], StatusLook> = {
  open: { label: msg('Under way'), tone: 'info', icon: Hourglass },
  closed: { label: msg('Closed'), tone: 'good', icon: PackageCheck },
  reversed: LOT_STATE_LOOKS.reversed,
  cancelled: { label: msg('Cancelled'), tone: 'neutral', icon: Undo2 },
};

export const DISCLOSURE_LABELS: Record<Disclosure, string> = {
  region: msg('Regions'),
  plots: msg('Plots'),
  producers: msg('Producers'),
};

export const DISCLOSURE_HINTS: Record<Disclosure, string> = {
  region: msg('The buyer sees regions and countries only.'),
  plots: msg('The buyer also sees the boundaries of plots, under pseudonyms, as EUDR needs.'),
  producers: msg('The buyer also sees the boundaries of plots and the names of producers.'),
};

export const MAKER_LABELS: Record<LotMaker, string> = {
  purchase: msg('Bought'),
  intake: msg('Taken in'),
  transform: msg('Blended or processed'),
  split: msg('Split off'),
  receipt: msg('Received'),
};

export const EVENT_LOOKS: Record<LotEventKind, { label: string; icon: Glyph }> = {
  transfer: { label: msg('Transferred'), icon: Truck },
  receive: { label: msg('Received'), icon: PackageCheck },
  transform_in: { label: msg('Blended or processed'), icon: Merge },
  transform_out: { label: msg('Made by blending or processing'), icon: Package },
  dispatch: { label: msg('Dispatched'), icon: ArrowUpRight },
  split: { label: msg('Part split off'), icon: Split },
  correction: { label: msg('Weight corrected'), icon: PackageMinus },
  write_off: { label: msg('Written off'), icon: PackageMinus },
  process_in: { label: msg('Put into a process'), icon: Hourglass },
  cancel: { label: msg('Back in stock'), icon: Undo2 },
  reverse: { label: msg('Undone'), icon: Undo2 },
  measure: { label: msg('Counted and measured'), icon: Droplets },
  release: { label: msg('Released from a hold'), icon: LockOpen },
};
