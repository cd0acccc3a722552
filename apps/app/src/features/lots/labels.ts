import type { LotEventKind, LotMaker, LotState } from '@trace/domain/lots/records';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Merge from 'lucide-react-native/icons/merge';
import Package from 'lucide-react-native/icons/package';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import Split from 'lucide-react-native/icons/split';
import Truck from 'lucide-react-native/icons/truck';
import { msg } from '~/i18n/t';
import type { Glyph } from '~/ui/icon';
import type { StatusLook } from '~/ui/status';

export const LOT_STATE_LOOKS: Record<LotState, StatusLook> = {
  created: { label: msg('Created'), tone: 'good', icon: Package },
  in_transit: { label: msg('In transit'), tone: 'warn', icon: Truck },
  received: { label: msg('Received'), tone: 'good', icon: PackageCheck },
  consumed: { label: msg('Consumed'), tone: 'neutral', icon: Merge },
  dispatched: { label: msg('Dispatched'), tone: 'info', icon: ArrowUpRight },
};

export const MAKER_LABELS: Record<LotMaker, string> = {
  purchase: msg('Bought'),
  intake: msg('Taken in'),
  transform: msg('Made'),
  split: msg('Split off'),
  receipt: msg('Received'),
};

export const EVENT_LOOKS: Record<LotEventKind, { label: string; icon: Glyph }> = {
  transfer: { label: msg('Transferred'), icon: Truck },
  receive: { label: msg('Received'), icon: PackageCheck },
  transform_in: { label: msg('Used in a transform'), icon: Merge },
  transform_out: { label: msg('Made in a transform'), icon: Package },
  dispatch: { label: msg('Dispatched'), icon: ArrowUpRight },
  split: { label: msg('Part split off'), icon: Split },
  write_off: { label: msg('Written off'), icon: PackageMinus },
};
