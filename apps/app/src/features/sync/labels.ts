import type { EntryState, SyncState } from '@trace/device/storage/tables';
import type { SyncFailure } from '@trace/device/sync/status';
import CircleX from 'lucide-react-native/icons/circle-x';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import GitCompare from 'lucide-react-native/icons/git-compare';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { msg, t } from '~/i18n/t';
import type { StatusLook } from '~/ui/status';

export const FAILURES: Record<SyncFailure, { title: string; text: string }> = {
  offline: {
    title: msg('Offline'),
    text: msg('The server cannot be reached. Your work is saved here, and is sent when it can be.'),
  },
  signed_out: {
    title: msg('Signed out'),
    text: msg('Your session has ended. Sign in again; your unsent work is kept.'),
  },
  server: {
    title: msg('Server busy'),
    text: msg('The server could not take the sync. Nothing is lost, and it is tried again soon.'),
  },
  storage: {
    title: msg('Storage problem'),
    text: msg('This device could not store what came. Free some space, then sync again.'),
  },
};

const unsent: StatusLook = { label: msg('Not synced'), tone: 'warn', icon: CloudUpload };
const conflict: StatusLook = { label: msg('Conflict'), tone: 'bad', icon: GitCompare };

export const ENTRY_LOOKS = {
  queued: unsent,
  resend: unsent,
  waiting: { label: msg('Waiting'), tone: 'info', icon: Hourglass },
  held: { label: msg('Held'), tone: 'info', icon: Hourglass },
  refused: { label: msg('Refused'), tone: 'bad', icon: CircleX },
  conflict,
} satisfies Partial<Record<EntryState, StatusLook>>;

export const SYNC_STATE_LOOKS: Partial<Record<SyncState, StatusLook>> = { pending: unsent, conflict };

/** Every command that a device can send. A test holds this to the registry. */
export const COMMAND_LABELS: Record<string, string> = {
  'organization.update': msg('Organization edited'),
  'credential.revoke': msg('Access revoked'),
  'producer.withdraw_consent': msg('Consent withdrawn'),
  'project.create': msg('New project'),
  'project.update': msg('Project edited'),
  'project.archive': msg('Project archived'),
  'project.enrol': msg('Participants added'),
  'project.unenrol': msg('Participant removed'),
  'activity.create': msg('New activity'),
  'activity.update': msg('Activity edited'),
  'activity.archive': msg('Activity archived'),
  'activity.report': msg('Progress reported'),
  'attendance.record': msg('Attendance'),
  'attendance.remove': msg('Attendance removed'),
  'resource.create': msg('New resource'),
  'resource.update': msg('Resource edited'),
  'resource.archive': msg('Resource archived'),
  'plan_line.set': msg('Resource plan edited'),
  'plan_line.remove': msg('Plan line removed'),
  'custom_field.create': msg('New custom field'),
  'custom_field.update': msg('Custom field edited'),
  'lot.set_custom': msg('Lot details edited'),
  'user.create': msg('New user'),
  'user.update': msg('User edited'),
  'user.archive': msg('User deactivated'),
  'facility.create': msg('New facility'),
  'facility.update': msg('Facility edited'),
  'facility.archive': msg('Facility archived'),
  'commodity.create': msg('New commodity'),
  'commodity.update': msg('Commodity edited'),
  'commodity.archive': msg('Commodity archived'),
  'partner.add': msg('Partner added'),
  'partner.remove': msg('Partner removed'),
  'partner.set_disclosure': msg('Default disclosure'),

  'producer.create': msg('New producer'),
  'producer.update': msg('Producer edited'),
  'producer.archive': msg('Producer archived'),
  'producer.set_status': msg('Status change'),

  'season.create': msg('New season'),
  'season.update': msg('Season edited'),
  'season.archive': msg('Season archived'),
  'standard.create': msg('New standard'),
  'standard.update': msg('Standard edited'),
  'standard.reorder': msg('Requirements reordered'),
  'standard.discard': msg('Draft standard discarded'),
  'standard.publish': msg('Standard published'),
  'standard.retire': msg('Standard retired'),
  'standard.apply': msg('Standard applied'),
  'requirement.create': msg('New requirement'),
  'requirement.update': msg('Requirement edited'),
  'requirement.archive': msg('Requirement removed'),
  'inspection.submit': msg('Inspection'),
  'inspection.approve': msg('Inspection approved'),
  'inspection.reject': msg('Inspection rejected'),
  'corrective_action.add': msg('Corrective action'),
  'corrective_action.close': msg('Corrective action closed'),
  'certificate.create': msg('New certificate'),
  'certificate.update': msg('Certificate edited'),
  'certificate.archive': msg('Certificate archived'),
  'standing.set_many': msg('Statuses set in bulk'),
  'exception.resolve': msg('Exception resolved'),
  'share.grant': msg('Share granted'),
  'share.revoke': msg('Share revoked'),
  'sample.draw': msg('Audit sample'),
  'finding.record': msg('Audit finding'),
  'finding.answer': msg('Finding answered'),
  'finding.close': msg('Finding closed'),

  'plot.create': msg('New plot'),
  'plot.update': msg('Plot edited'),
  'plot.archive': msg('Plot archived'),
  'screening.overrule': msg('Screening overruled'),
  'lot.declare_plots': msg('Supplier’s plots'),
  'statement.create': msg('Statement filed'),
  'statement.update': msg('Statement edited'),
  'statement.archive': msg('Statement withdrawn'),

  'estimate.set': msg('Harvest estimate'),
  'harvest_rule.set': msg('Yield per hectare'),
  'price.create': msg('New price'),
  'price.update': msg('Price edited'),
  'price.archive': msg('Price archived'),
  'payment.record': msg('Payment or advance'),
  'payment.reverse': msg('Reversal'),
  'premium.distribute': msg('Premium'),
  'cash.record': msg('Cash book'),
  'purchase.correct': msg('Purchase corrected'),
  'purchase.accept_excess': msg('Excess accepted'),

  'purchase.record': msg('Purchase'),
  'lot.intake': msg('Intake'),
  'lot.transform': msg('Transform'),
  'lot.transfer': msg('Transfer'),
  'lot.receive': msg('Lot received'),
  'lot.dispatch': msg('Dispatch'),
  'delivery.dispatch': msg('Dispatch'),
  'shipment.refuse': msg('Shipment refused'),
  'shipment.disclose': msg('Disclosure raised'),
  'lot.close_day': msg('Day closed'),
  'lot.measure': msg('Bags and moisture'),
  'lot.write_off': msg('Write-off'),
  'lot.cancel': msg('Sending cancelled'),
  'lot.reverse': msg('Transform reversed'),
  'process_type.create': msg('New kind of process'),
  'process_type.update': msg('Kind of process edited'),
  'process_type.archive': msg('Kind of process archived'),
  'process.open': msg('Process started'),
  'process.feed': msg('Inputs added'),
  'process.close': msg('Process closed'),
  'process.cancel': msg('Process cancelled'),
  'recall.issue': msg('Recall'),
  'recall.release': msg('Hold released'),
  'product.create': msg('New product page'),
  'product.update': msg('Product page edited'),
  'product.archive': msg('Product page archived'),
};

export const commandLabel = (type: string): string => t(COMMAND_LABELS[type] ?? msg('Change'));

/** The fields of a change that the conflict chooser and the correction form can name. */
export const FIELD_LABELS: Record<string, string> = {
  name: msg('Name'),
  code: msg('Code'),
  email: msg('Email'),
  roles: msg('Roles'),
  kind: msg('Kind'),
  lat: msg('Latitude'),
  lng: msg('Longitude'),
  unit: msg('Counted in'),
  density: msg('Density'),

  gender: msg('Gender'),
  birth_year: msg('Birth year'),
  village: msg('Village'),
  region: msg('Region'),
  country: msg('Country'),
  household_size: msg('Household size'),
  group: msg('Group'),
  reason: msg('Reason'),

  ref: msg('Plot name or number'),
  geometry: msg('Boundary'),
  area_ha: msg('Area'),
  planting_year: msg('Planting year'),
  trees: msg('Trees'),

  producer_id: msg('Producer'),
  commodity_id: msg('Commodity'),
  facility_id: msg('Facility'),
  to_facility: msg('Destination'),
  gross_kg: msg('Gross weight'),
  net_kg: msg('Net weight'),
  amount: msg('Amount'),
  mobile_money: msg('Mobile money number'),
  price_per_kg: msg('Price per kg'),
  qty: msg('Quantity'),
  grade: msg('Grade'),
};
