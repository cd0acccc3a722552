import { auditsManifest } from './audits/manifest.ts';
import { localUnits } from './base/crops/units.ts';
import { customFields } from './base/custom-fields/records.ts';
import { baseManifest } from './base/manifest.ts';
import {
  commodities,
  facilities,
  partners,
  revocations,
  sections,
  users,
} from './base/organizations/records.ts';
import { seasons } from './base/seasons/records.ts';
import { buyingManifest } from './buying/manifest.ts';
import { claimsManifest } from './claims/manifest.ts';
import { estimates, harvestRules } from './claims/records.ts';
import { creditsManifest } from './credits/manifest.ts';
import { documentsManifest } from './documents/manifest.ts';
import { dueDiligenceManifest } from './due-diligence/manifest.ts';
import { schemaVersionOf, type Command } from './engine/command.ts';
import type { Follower } from './engine/follower.ts';
import { check, input } from './engine/input.ts';
import { organizations } from './engine/organization.ts';
import type { RecordType, Row } from './engine/record-type.ts';
import type { Problem } from './engine/refusals.ts';
import type { Intent } from './engine/run.ts';
import { eudrManifest } from './eudr/manifest.ts';
import { exchangeManifest } from './exchange/manifest.ts';
import { fairWorkManifest } from './fair-work/manifest.ts';
import { farmsManifest } from './farms/manifest.ts';
import { plots } from './farms/plots/records.ts';
import { producers } from './farms/producers/records.ts';
import { formsManifest } from './forms/manifest.ts';
import { goodsManifest } from './goods/manifest.ts';
import { importsManifest } from './imports/manifest.ts';
import { inboxManifest } from './inbox/manifest.ts';
import { inspectionsManifest } from './inspections/manifest.ts';
import { ledgerManifest } from './ledger/manifest.ts';
import { recalls } from './ledger/records.ts';
import { defineMerge } from './merging/merge.ts';
import { moneyManifest } from './money/manifest.ts';
import { accounts, cashBoxes, loans, prices } from './money/records.ts';
import { defineErasure, erasePerson, holdingsAmong } from './privacy/erasure.ts';
import { erasures } from './privacy/records.ts';
import { processingManifest } from './processing/manifest.ts';
import { projectsManifest } from './projects/manifest.ts';
import { replicaManifest } from './replica/manifest.ts';
import { standardsManifest } from './standards/manifest.ts';
import { certificates, standards } from './standards/records.ts';
import { standingsManifest } from './standings/manifest.ts';
import { standings } from './standings/records.ts';
import { suppliersManifest } from './suppliers/manifest.ts';

/** Lowest first, which is also the order in which their followers run. */
const MANIFESTS = [
  baseManifest,
  farmsManifest,
  formsManifest,
  standardsManifest,
  inspectionsManifest,
  auditsManifest,
  standingsManifest,
  ledgerManifest,
  claimsManifest,
  processingManifest,
  moneyManifest,
  buyingManifest,
  suppliersManifest,
  exchangeManifest,
  documentsManifest,
  goodsManifest,
  creditsManifest,
  eudrManifest,
  dueDiligenceManifest,
  projectsManifest,
  fairWorkManifest,
  inboxManifest,
  importsManifest,
  replicaManifest,
] as const;

type Declared = (typeof MANIFESTS)[number]['records'][number] | typeof erasures;

/** Each table's row type by name, for the query builders of server and device. */
export type Tables = { [R in Declared as R['name']]: Row<R> };

/**
 * What a user needs soonest, which is all that buying takes. Standings come before producers, so that a device cut off in its first sync knows of
 * any suspension of those it has.
 */
const SOONEST: readonly Declared[] = [
  organizations,
  users,
  sections,
  facilities,
  commodities,
  localUnits,
  partners,
  revocations,
  customFields,
  seasons,
  prices,
  standards,
  certificates,
  harvestRules,
  recalls,
  standings,
  producers,
  estimates,
  accounts,
  loans,
  cashBoxes,
  plots,
];

/** In the order of a first sync. */
export const RECORDS: readonly Declared[] = [
  ...new Set([...SOONEST, ...MANIFESTS.flatMap(({ records }): readonly Declared[] => records), erasures]),
];

const byName = new Map<string, RecordType>(RECORDS.map((record) => [record.name, record]));

export const recordNamed = (name: string): RecordType | undefined => byName.get(name);

export const HOLDINGS: readonly RecordType[] = holdingsAmong(RECORDS);

export const withdrawConsent = defineErasure(HOLDINGS);

export const mergeProducers = defineMerge(HOLDINGS);

export const COMMANDS: readonly Command[] = [
  ...MANIFESTS.flatMap(({ commands }) => commands),
  mergeProducers,
  withdrawConsent,
  erasePerson,
];

/** The types of the commands that erase someone. */
export const ERASING: readonly string[] = [withdrawConsent.type, erasePerson.type];

export const FOLLOWERS: readonly Follower[] = MANIFESTS.flatMap(({ followers = [] }) => followers);

const byType = new Map(COMMANDS.map((command) => [command.type, command]));

export const commandOfType = (type: string): Command | undefined => byType.get(type);

/** Turns a change as it was queued or sent, perhaps by an older app, into one that can be decided. */
export function readIntent(change: {
  type: string;
  schema_version?: number;
  data?: unknown;
}): Intent | Problem {
  const command = byType.get(change.type);
  const version = change.schema_version ?? (command && schemaVersionOf(command));
  if (!command || !version || version > schemaVersionOf(command))
    return { code: 'unknown_command', details: {} };
  const upgraded = (command.upgrades ?? [])
    .slice(version - 1)
    .reduce((data, upgrade) => upgrade(data), change.data);
  const { data, problems } = check(command.schema, upgraded, { abortEarly: true });
  return problems ? problems[0] : { command, data };
}

/** Reads the data as sent: a change refused for one bad field must still hold back those that build on it. */
export function idsMadeBy({ type, data }: { type: string; data?: unknown }): string[] {
  try {
    return (byType.get(type)?.makes?.(data) ?? []).flatMap((id) =>
      id ? (input.id.safeParse(id).data ?? []) : [],
    );
  } catch {
    return [];
  }
}

export const isIntent = (read: Intent | Problem): read is Intent => 'command' in read;
