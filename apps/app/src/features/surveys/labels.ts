import type { Privacy } from '@trace/domain/engine/column';
import type { ItemType } from '@trace/domain/forms/definition';
import type { FormRecord, SubjectKind } from '@trace/domain/forms/records';
import Archive from 'lucide-react-native/icons/archive';
import Calculator from 'lucide-react-native/icons/calculator';
import Calendar from 'lucide-react-native/icons/calendar';
import Camera from 'lucide-react-native/icons/camera';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Folder from 'lucide-react-native/icons/folder';
import Hash from 'lucide-react-native/icons/hash';
import Info from 'lucide-react-native/icons/info';
import LandPlot from 'lucide-react-native/icons/land-plot';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Route from 'lucide-react-native/icons/route';
import Signature from 'lucide-react-native/icons/signature';
import Truck from 'lucide-react-native/icons/truck';
import Type from 'lucide-react-native/icons/type';
import User from 'lucide-react-native/icons/user';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { dotted } from '~/i18n/format';
import { msg, plural, t } from '~/i18n/t';
import type { Glyph } from '~/ui/icon';
import type { StatusLook } from '~/ui/status';

interface Look {
  label: string;
  icon: Glyph;
}

export const SUBJECT_LOOKS: Record<SubjectKind, Look> = {
  producer: { label: msg('Producer'), icon: User },
  plot: { label: msg('Plot'), icon: LandPlot },
  site: { label: msg('Site'), icon: Warehouse },
  supplier: { label: msg('Supplier'), icon: Truck },
  lot: { label: msg('Lot'), icon: Package },
};

export const FORM_LOOKS: Record<FormRecord['state'], StatusLook> = {
  draft: { label: msg('Draft'), tone: 'warn', icon: Pencil },
  published: { label: msg('Published'), tone: 'good', icon: CircleCheck },
  retired: { label: msg('Retired'), tone: 'neutral', icon: Archive },
};

/** In the order in which the builder offers them. */
export const TYPE_LOOKS: Record<ItemType, Look> = {
  select_one: { label: msg('One choice'), icon: CircleDot },
  select_multiple: { label: msg('Several choices'), icon: ListChecks },
  text: { label: msg('Text'), icon: Type },
  integer: { label: msg('Whole number'), icon: Hash },
  decimal: { label: msg('Decimal number'), icon: Hash },
  date: { label: msg('Date'), icon: Calendar },
  image: { label: msg('Photo'), icon: Camera },
  signature: { label: msg('Signature'), icon: Signature },
  geopoint: { label: msg('Position'), icon: MapPin },
  geoshape: { label: msg('Shape on the map'), icon: LandPlot },
  geotrace: { label: msg('Line on the map'), icon: Route },
  group: { label: msg('Group of questions'), icon: Folder },
  repeat: { label: msg('Repeated questions'), icon: Repeat },
  note: { label: msg('Text to read out'), icon: Info },
  calculate: { label: msg('Calculation'), icon: Calculator },
  acknowledge: { label: msg('Confirmation'), icon: CircleCheck },
  time: { label: msg('Time of day'), icon: Clock },
  datetime: { label: msg('Day and time'), icon: Clock },
  start: { label: msg('When it was begun'), icon: EyeOff },
  end: { label: msg('When it was finished'), icon: EyeOff },
  today: { label: msg('The day of filling'), icon: EyeOff },
  username: { label: msg('Filled in by'), icon: EyeOff },
  deviceid: { label: msg('Device'), icon: EyeOff },
  hidden: { label: msg('Hidden value'), icon: EyeOff },
};

export const PRIVACY_WORDS: Record<Privacy, { label: string; detail: string }> = {
  personal: { label: msg('Personal'), detail: msg('Erased with the producer. Auditors can read it.') },
  confidential: {
    label: msg('Confidential'),
    detail: msg('Erased with the producer. Only field staff and admins read it.'),
  },
  commercial: { label: msg('Commercial'), detail: msg('Kept after an erasure. Auditors cannot read it.') },
  open: { label: msg('Not personal'), detail: msg('Kept after an erasure. Auditors can read it.') },
};

export const describeForm = ({
  about,
  edition,
  question_count,
}: Pick<FormRecord, 'about' | 'edition' | 'question_count'>): string =>
  dotted(
    t(SUBJECT_LOOKS[about].label),
    plural(question_count, '{{count}} question', '{{count}} questions'),
    edition !== null && t('Version {{version}}', { version: edition }),
  );

export const languageOptions = (languages: readonly string[] = []): { value: string; label: string }[] =>
  languages.map((name, index) => ({
    value: String(index),
    label: name.replace(/\s*\([\w-]+\)$/, '') || t('Default language'),
  }));
