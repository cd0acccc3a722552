import { isAlias } from '@trace/domain/farms/producers/alias';
import type { Gender } from '@trace/domain/farms/producers/records';
import type { Status } from '@trace/domain/farms/producers/status';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Sprout from 'lucide-react-native/icons/sprout';
import { msg, t } from '~/i18n/t';
import type { StatusLook } from '~/ui/status';

export const STATUS_LOOKS: Record<Status, StatusLook> = {
  registered: { label: msg('Registered'), tone: 'neutral', icon: CircleDashed },
  in_conversion: { label: msg('In conversion'), tone: 'warn', icon: Sprout },
  compliant: { label: msg('Compliant'), tone: 'good', icon: Check },
  certified: { label: msg('Certified'), tone: 'good', icon: BadgeCheck },
  suspended: { label: msg('Suspended'), tone: 'bad', icon: Ban },
};

/** A producer's name as it is shown, which for one who was erased is not the alias that is stored. */
export const sayProducer = <Name extends string | null | undefined>(name: Name): Name | string =>
  name && isAlias(name) ? t('Erased producer') : name;

export const GENDER_LABELS: Record<Gender, string> = {
  female: msg('Female'),
  male: msg('Male'),
  other: msg('Other'),
};
