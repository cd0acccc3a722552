import { recordFinding } from '../audits/findings.ts';
import { assessments, findings, grants } from '../audits/records.ts';
import { giveGrant } from '../audits/grants.ts';
import { exceptions } from '../base/exceptions/records.ts';
import { addPartner } from '../base/organizations/partners.ts';
import { partners } from '../base/organizations/records.ts';
import { resolveException } from '../buying/rulings.ts';
import { noteRelabelled } from '../claims/claim-changes.ts';
import { documents } from '../documents/records.ts';
import { dueForRenewal } from '../documents/validity.ts';
import { MANAGER_ROLES } from '../engine/roles.ts';
import { contractCommands } from '../exchange/contracts/commands.ts';
import { contracts } from '../exchange/contracts/records.ts';
import { receiveLot } from '../exchange/receive.ts';
import { openCase } from '../fair-work/cases.ts';
import { deadlinesOf } from '../fair-work/progress.ts';
import { CASE_STATES, cases, labourRules } from '../fair-work/records.ts';
import { rulesIn } from '../fair-work/rules.ts';
import { producers } from '../farms/producers/records.ts';
import { submitInspection } from '../inspections/inspections.ts';
import { correctiveActions, inspections } from '../inspections/records.ts';
import { plannedVisits, rounds } from '../inspections/rounds/records.ts';
import { claimChanges, lots, recalls, shipments } from '../ledger/records.ts';
import { paymentRuns } from '../money/records.ts';
import { openRun } from '../money/runs.ts';
import { reportActivity } from '../projects/commands.ts';
import { activities, projects } from '../projects/records.ts';
import { certificateCommands } from '../standards/certificates.ts';
import { certificates } from '../standards/records.ts';
import { endedCertificates } from '../standards/validity.ts';
import { approveInspection } from '../standings/review.ts';
import { supplierRequests, suppliers } from '../suppliers/records.ts';
import { answerRequest, askSupplier, reviewRequest } from '../suppliers/requests.ts';
import { daysAfter } from '../values/calendar.ts';
import { msg } from '../values/text.ts';
import type { InboxReader, Matter, Topic } from './topic.ts';

/** News that needs no answer leaves the inbox after this long. */
const NEWS_DAYS = 14;
export const NOTICE_DAYS = 30;

const isRecent =
  ({ today }: InboxReader) =>
  ({ updated_at }: Matter): boolean =>
    updated_at >= daysAfter(today, -NEWS_DAYS);
const endsSoon = ({ today }: InboxReader, day: string): boolean => day <= daysAfter(today, NOTICE_DAYS);
const dueOn = ({ updated_at }: Matter, due: string | null | undefined): Matter => ({ updated_at, due });

const WAITING: Omit<Topic, 'part'>[] = [
  {
    label: msg('My cases'),
    href: '/cases',
    concerns: openCase,
    async find({ read, user, org }) {
      const unclosed = await read(cases, { state: CASE_STATES.filter((state) => state !== 'closed') });
      const mine = unclosed.filter(({ owner_id }) => (owner_id ?? user.id) === user.id);
      const rules = await read(labourRules);
      const farms = await read(producers, { id: mine.flatMap(({ producer_id }) => producer_id ?? []) }, [
        'country',
      ]);
      return mine.map((each) => {
        const country = farms.find(({ id }) => id === each.producer_id)?.country ?? org.country;
        return dueOn(each, deadlinesOf(each, rulesIn(rules, country))[0]?.due);
      });
    },
  },
  {
    label: msg('My visits'),
    href: '/inspections/visits',
    concerns: submitInspection,
    async find({ read, user }) {
      const live = new Set((await read(rounds, {}, [])).map(({ id }) => id));
      const mine = await read(plannedVisits, { inspector_id: [user.id] }, ['round_id', 'due', 'done_on']);
      return mine.filter(({ done_on, round_id }) => !done_on && live.has(round_id));
    },
  },
  {
    label: msg('Inspections to review'),
    href: '/inspections?state=submitted',
    concerns: approveInspection,
    find: ({ read }) => read(inspections, { state: ['submitted'] }, []),
  },
  {
    label: msg('Open corrective actions'),
    href: '/inspections/actions',
    concerns: submitInspection,
    find: ({ read }) => read(correctiveActions, { state: ['open', 'overdue'] }, ['due']),
  },
  {
    label: msg('Findings to answer'),
    href: '/shares',
    concerns: approveInspection,
    find: async ({ read, org }) =>
      (await read(findings, { state: ['open'], audited_org_id: [org.id] })).filter(
        ({ response }) => !response,
      ),
  },
  {
    label: msg('Answered findings to close'),
    href: '/audits',
    concerns: recordFinding,
    find: async ({ read, org }) =>
      (await read(findings, { state: ['open'], auditor_org_id: [org.id] })).filter(
        ({ response }) => response,
      ),
  },
  {
    label: msg('Self-assessments'),
    href: '/assessments',
    concerns: approveInspection,
    find: async ({ read, org }) =>
      (
        await read(assessments, { state: ['asked', 'returned', 'answered'] }, [
          'state',
          'buyer_org_id',
          'due',
        ])
      ).filter(({ state, buyer_org_id }) => (buyer_org_id === org.id) === (state === 'answered')),
  },
  {
    label: msg('Open exceptions'),
    href: '/exceptions?state=open',
    concerns: resolveException,
    find: ({ read }) => read(exceptions, { state: ['open'] }, []),
  },
  {
    label: msg('Shipments to receive'),
    href: '/shipments?direction=in&state=sent',
    concerns: receiveLot,
    find: ({ read }) => read(shipments, { direction: ['in'], state: ['sent'] }, []),
  },
  {
    label: msg('Contracts to answer'),
    href: '/contracts?awaited=yes',
    concerns: contractCommands.create,
    find: async ({ read }) =>
      (await read(contracts, { state: ['proposed'] }, ['is_ours'])).filter(({ is_ours }) => !is_ours),
  },
  {
    label: msg('Your buyers ask'),
    href: '/suppliers/requests',
    concerns: answerRequest,
    find: ({ read }) => read(supplierRequests, { direction: ['in'], state: ['asked'] }),
  },
  {
    label: msg('Payment runs without results'),
    href: '/payments',
    concerns: openRun,
    find: ({ read }) => read(paymentRuns, { state: ['open'] }, []),
  },
  {
    label: msg('Invitations to be partners'),
    href: '/settings/partners',
    concerns: addPartner,
    find: async ({ read }) =>
      (await read(partners)).filter(({ added_by_them, added_by_us }) => added_by_them && !added_by_us),
  },
  {
    label: msg('Activities given to you'),
    href: ({ id }) => `/projects/activities?assignee=${id}&state=open`,
    concerns: reportActivity,
    async find({ read, user }) {
      const running = new Set(
        (await read(projects, { state: ['planned', 'active'] }, [])).map(({ id }) => id),
      );
      const mine = await read(activities, { assignee_id: [user.id], state: ['todo', 'doing'] }, [
        'project_id',
        'end',
      ]);
      return mine.filter(({ project_id }) => running.has(project_id)).map((each) => dueOn(each, each.end));
    },
  },
];

const CHANGED: Omit<Topic, 'part'>[] = [
  {
    label: msg('Recalls'),
    href: '/recalls',
    concerns: receiveLot,
    find: async (reader) => (await reader.read(recalls, {}, [])).filter(isRecent(reader)),
  },
  {
    label: msg('Labels to print again'),
    href: '/lots/claim-changes',
    concerns: noteRelabelled,
    async find({ read, user: { facility_ids } }) {
      const changes = new Map(
        (await read(claimChanges, { state: ['open'] }, [])).map((change) => [change.id, change]),
      );
      const changed = await read(lots, { id: [...changes.keys()] }, [
        'state',
        'remaining_g',
        'facility_id',
        'to_facility',
      ]);
      return changed
        .filter(({ state, remaining_g }) => remaining_g > 0 || state === 'dispatched')
        .filter(
          ({ facility_id, to_facility }) =>
            facility_ids.length === 0 || facility_ids.some((id) => id === facility_id || id === to_facility),
        )
        .flatMap(({ id }) => changes.get(id) ?? []);
    },
  },
  {
    label: msg('Shipments that were refused'),
    href: '/shipments?direction=out&state=refused',
    concerns: receiveLot,
    find: async ({ read }) =>
      (await read(shipments, { direction: ['out'], state: ['refused'] }, ['taken_back_at'])).filter(
        ({ taken_back_at }) => !taken_back_at,
      ),
  },
  {
    label: msg('Your inspections that were rejected'),
    href: ({ id }) => `/inspections?state=rejected&inspector=${id}`,
    concerns: submitInspection,
    find: async (reader) =>
      (await reader.read(inspections, { state: ['rejected'], inspector_id: [reader.user.id] }, [])).filter(
        isRecent(reader),
      ),
  },
  {
    label: msg('Suppliers have answered'),
    href: '/suppliers/requests',
    concerns: reviewRequest,
    find: ({ read }) => read(supplierRequests, { direction: ['out'], state: ['answered'] }, []),
  },
];

const EXPIRING: Omit<Topic, 'part'>[] = [
  {
    label: msg('Certificates'),
    href: '/compliance/certificates',
    concerns: certificateCommands.create,
    async find({ read, today }) {
      const held = await read(certificates);
      const ending = [daysAfter(today, NOTICE_DAYS), today].flatMap((day) => endedCertificates(held, day));
      return [...new Set(ending)].map((each) => dueOn(each, each.valid_until));
    },
  },
  {
    label: msg('Documents to renew'),
    href: '/documents',
    concerns: { roles: MANAGER_ROLES },
    find: async ({ read, today }) =>
      dueForRenewal(await read(documents), today).map((each) => dueOn(each, each.valid_until)),
  },
  {
    label: msg('Suppliers’ certificates'),
    href: '/sourcing',
    concerns: askSupplier,
    find: async (reader) =>
      (await reader.read(suppliers, {}, ['certificates'])).flatMap((supplier) =>
        supplier.certificates
          .filter(({ valid_until }) => endsSoon(reader, valid_until))
          .map(({ valid_until }) => dueOn(supplier, valid_until)),
      ),
  },
  {
    label: msg('Contracts with goods still to deliver'),
    href: '/contracts?ending=yes',
    concerns: contractCommands.create,
    find: async (reader) =>
      (await reader.read(contracts, { state: ['agreed'] }, ['ends', 'left_g']))
        .filter(({ ends, left_g }) => left_g > 0 && endsSoon(reader, ends))
        .map((each) => dueOn(each, each.ends)),
  },
  ...(['from_org_id', 'to_org_id'] as const).map((side) => ({
    label:
      side === 'from_org_id' ? msg('Access that you have given') : msg('Your access to records for an audit'),
    href: side === 'from_org_id' ? '/shares' : '/audits',
    concerns: side === 'from_org_id' ? giveGrant : recordFinding,
    find: async (reader: InboxReader) =>
      (await reader.read(grants, { [side]: [reader.org.id] }))
        .filter(
          ({ revoked_at, expires }) =>
            !revoked_at && reader.today <= expires && expires <= daysAfter(reader.today, NEWS_DAYS),
        )
        .map((each) => dueOn(each, each.expires)),
  })),
];

export const TOPICS: readonly Topic[] = [
  ...WAITING.map((topic) => ({ ...topic, part: 'waits' as const })),
  ...CHANGED.map((topic) => ({ ...topic, part: 'changed' as const })),
  ...EXPIRING.map((topic) => ({ ...topic, part: 'expires' as const })),
];
