import { LANGUAGE_NAMES } from '@trace/domain/locales/languages';
import { HOST_LABELS, KIND_LABELS as CUSTOM_KIND_LABELS } from '~/features/base/custom-fields/labels';
import { FACILITY_KIND_LOOKS, MODULE_WORDS, ROLE_LABELS, UNIT_LABELS } from '~/features/base/labels';
import { SCREENING_LOOKS } from '~/features/eudr/labels';
import { GENDER_LABELS, STATUS_LOOKS } from '~/features/farms/producers/labels';
import { DISCLOSURE_LABELS } from '~/features/ledger/labels';
import { CASH_KIND_LABELS, METHOD_LABELS, PAYMENT_KIND_LABELS } from '~/features/money/labels';
import {
  ACTIVITY_LOOKS,
  KIND_LABELS as RESOURCE_KIND_LABELS,
  PROJECT_LOOKS,
  TALLY_LABELS,
} from '~/features/projects/labels';
import { ANSWER_LOOKS, CUSTODY_LABELS, SCOPE_LABELS, SEVERITY_LOOKS } from '~/features/standards/labels';
import { msg } from '~/i18n/t';
import type { optionsOf } from '~/ui/choice';

/** A table's entry for a command's field. Its key is the field's name, after the command or its noun where that matters. */
export const entryFor = <Value>(
  table: Record<string, Value>,
  type: string,
  field: string,
): Value | undefined => table[`${type} ${field}`] ?? table[`${type.split('.')[0]} ${field}`] ?? table[field];

/** For the fields that stand for no column, or for one whose label would mislead. */
export const FIELD_LABELS: Record<string, string> = {
  activity_id: msg('Activity'),
  agent_id: msg('Agent'),
  answers: msg('Answers'),
  buyer: msg('Buyer'),
  by_product: msg('By-product'),
  cells: msg('Months'),
  certificate: msg('Certificate'),
  claim: msg("The purchase's claim"),
  comment: msg('Comment'),
  compliant_months: msg('Months that a compliant status lasts'),
  'corrective_action text': msg('What must be done'),
  custody: msg('Custody'),
  default_disclose: msg('Origin disclosed'),
  disclose: msg('Origin disclosed'),
  'delivery reference': msg('Waybill or vehicle'),
  'lot reference': msg('Waybill or vehicle'),
  due: msg('Due'),
  ends: msg('Last day'),
  expires: msg('Last day'),
  'finding text': msg('What you found'),
  from_facility: msg('Leaves from'),
  from_id: msg('Second record'),
  inputs: msg('Goes in'),
  inspected_on: msg('Last inspected on'),
  into_id: msg('Record to keep'),
  kg: msg('Expected this season'),
  loads: msg('Loads'),
  lot_code: msg('Lot code'),
  lot_ids: msg('Lots'),
  lots: msg('Lots'),
  lines: msg('Producers'),
  producer_ids: msg('Producers'),
  producers: msg('Producers'),
  method: msg('Method'),
  minimum: msg('At least'),
  mistake: msg('It was a mistake'),
  new_name: msg('New name'),
  notice: msg('Notice to holders'),
  org_id: msg('Partner'),
  to_org_id: msg('Partner'),
  other_id: msg('Second record'),
  apart: msg('Not the same person'),
  outputs: msg('Comes out'),
  paid_earlier: msg('Paid earlier, not from the cash box'),
  percent: msg('Share of the group'),
  photo_keys: msg('Photos'),
  'plan_line unit': msg('Unit'),
  plots: msg('Plots'),
  process_type_id: msg('Kind of process'),
  producer_name: msg('Producer'),
  received: msg('Quantity'),
  requirement_id: msg('Requirement'),
  resolution: msg('What was done'),
  response: msg('What was done'),
  result: msg('Result'),
  rule: msg('Size'),
  scope: msg('What to share'),
  'screening reason': msg('Evidence'),
  season: msg('Season'),
  season_id: msg('Season'),
  seed: msg('Seed'),
  severity: msg('Severity'),
  'share to_org_id': msg('With'),
  since: msg('Since'),
  start_from: msg('Start from'),
  starts: msg('First day'),
  statements: msg('Statements'),
  tolerance_percent: msg('Tolerance'),
  value: msg('Answer'),
  'standard version': msg('Version'),
  yield_kg_per_ha: msg('Yield per hectare'),
};

/** What each value of a choice is called. */
export const CHOICE_WORDS: Record<string, Parameters<typeof optionsOf>[0]> = {
  'activity state': ACTIVITY_LOOKS,
  applies_to: HOST_LABELS,
  'cash kind': CASH_KIND_LABELS,
  claim: { restore: msg('Restore'), withdraw: msg('Withdraw') },
  custody: CUSTODY_LABELS,
  'custom_field kind': CUSTOM_KIND_LABELS,
  default_disclose: DISCLOSURE_LABELS,
  disclose: DISCLOSURE_LABELS,
  gender: GENDER_LABELS,
  kind: { ...FACILITY_KIND_LOOKS, ...PAYMENT_KIND_LABELS, ...RESOURCE_KIND_LABELS },
  language: LANGUAGE_NAMES,
  method: METHOD_LABELS,
  modules: Object.fromEntries(Object.entries(MODULE_WORDS).map(([module, [label]]) => [module, label])),
  'project state': PROJECT_LOOKS,
  result: SCREENING_LOOKS,
  roles: ROLE_LABELS,
  rule: { square_root: msg('Square root of the group'), percent: msg('A percentage') },
  scope: SCOPE_LABELS,
  severity: SEVERITY_LOOKS,
  start_from: {
    previous: msg('The previous version'),
    example: msg('The example: environment and fair work'),
  },
  status: STATUS_LOOKS,
  tally: TALLY_LABELS,
  unit: UNIT_LABELS,
  value: ANSWER_LOOKS,
};
