import type { Contract } from '@trace/domain/exchange/contracts/records';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Handshake from 'lucide-react-native/icons/handshake';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Truck from 'lucide-react-native/icons/truck';
import { msg } from '~/i18n/t';
import type { StatusLook } from '~/ui/status';

export const CONTRACT_SIDES = { out: msg('We sell'), in: msg('We buy') };

export function contractLook(
  { state, is_ours, left_g, on_way_g, ends }: Contract,
  today: string,
): StatusLook {
  if (state === 'declined') return { label: msg('Declined'), tone: 'bad', icon: Ban };
  if (state === 'proposed')
    return {
      label: is_ours ? msg('Awaits their answer') : msg('Awaits your answer'),
      tone: 'warn',
      icon: Hourglass,
    };
  if (left_g === 0 && on_way_g > 0) return { label: msg('On its way'), tone: 'info', icon: Truck };
  if (left_g === 0) return { label: msg('Delivered in full'), tone: 'good', icon: CircleCheck };
  if (ends < today) return { label: msg('Ended short'), tone: 'warn', icon: ClockAlert };
  return { label: msg('Agreed'), tone: 'info', icon: Handshake };
}
