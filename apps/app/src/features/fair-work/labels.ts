import type { Deadline } from '@trace/domain/fair-work/progress';
import type { Case, Person, Step } from '@trace/domain/fair-work/records';
import type { Offence, WageLevel } from '@trace/domain/fair-work/work';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Eye from 'lucide-react-native/icons/eye';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { msg } from '~/i18n/t';
import type { StatusLook } from '~/ui/status';

export const CASE_KIND_LABELS: Record<Case['kind'], string> = {
  child_labour: msg('Child labour'),
  forced_labour: msg('Forced labour'),
  discrimination: msg('Discrimination'),
  harassment: msg('Harassment'),
  safety: msg('Safety'),
  grievance: msg('Grievance'),
};

export const CASE_LOOKS: Record<Case['state'], StatusLook> = {
  identified: { label: msg('Identified'), tone: 'warn', icon: CircleDashed },
  supported: { label: msg('Supported'), tone: 'info', icon: HandHeart },
  followed_up: { label: msg('Followed up'), tone: 'info', icon: Eye },
  closed: { label: msg('Closed'), tone: 'good', icon: CircleCheck },
};

export const CASE_SEVERITY_LABELS: Record<Case['severity'], string> = {
  low: msg('Low'),
  medium: msg('Medium'),
  severe: msg('Severe'),
};

export const CASE_SOURCE_LABELS: Record<Case['source'], string> = {
  case_worker: msg('A case worker'),
  officer: msg('A colleague’s report'),
  register: msg('The register of people'),
  form: msg('An answer in a form'),
  public: msg('The page for grievances'),
};

export const STEP_LABELS: Record<Step['kind'], string> = {
  safeguard: msg('Safeguarding'),
  investigation: msg('Investigation'),
  plan: msg('Plan of remedy'),
  support: msg('Support'),
  follow_up: msg('Follow-up visit'),
  reply: msg('Reply'),
};

export const DEADLINE_LABELS: Record<Deadline['task'], string> = {
  ...STEP_LABELS,
  close: msg('Closing'),
  own: msg('Own deadline'),
};

export const OUTCOME_LABELS: Record<NonNullable<Case['outcome']>, string> = {
  remedied: msg('Remedied'),
  came_of_age: msg('Turned 18'),
  moved_away: msg('Moved away'),
  unfounded: msg('Unfounded'),
  duplicate: msg('Opened twice'),
};

export const OFFENCE_LABELS: Record<Offence, string> = {
  hazardous: msg('This is hazardous work, which is barred under 18.'),
  too_young: msg('The child is too young for any work.'),
  too_long: msg('These are more hours than are allowed at this age.'),
};

export const PERSON_KIND_LABELS: Record<Person['kind'], string> = {
  household: msg('Household member'),
  worker: msg('Worker'),
};

export const CONTRACT_LABELS: Record<NonNullable<Person['contract']>, string> = {
  written: msg('Written'),
  verbal: msg('Verbal'),
  none: msg('No contract'),
};

export const WAGE_PERIOD_LABELS: Record<NonNullable<Person['wage_per']>, string> = {
  hour: msg('Hour'),
  day: msg('Day'),
  week: msg('Week'),
  month: msg('Month'),
};

export const WAGE_LOOKS: Record<WageLevel, StatusLook> = {
  below_minimum: { label: msg('Below the minimum wage'), tone: 'bad', icon: OctagonAlert },
  below_living: { label: msg('Below the living wage'), tone: 'warn', icon: TriangleAlert },
  enough: { label: msg('Wage is enough'), tone: 'good', icon: CircleCheck },
};
