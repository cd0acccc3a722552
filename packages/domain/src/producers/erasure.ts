import { z } from 'zod';
import { correctiveActions, exceptions, findings, inspections, standings } from '../certification/records.ts';
import { idFromName } from '../ids.ts';
import { accounts, estimates, payments, purchaseCorrections } from '../payments/records.ts';
import { defineCommand, type Books } from '../commands/command.ts';
import { input } from '../commands/input.ts';
import { overrules } from '../eudr/records.ts';
import { lots, purchases, recalls } from '../lots/records.ts';
import { plots } from '../plots/records.ts';
import { attendances, participants } from '../projects/records.ts';
import type { Fields, RecordType } from '../records/record-type.ts';
import { fold } from '../text.ts';
import { erasures, producers } from './records.ts';

export interface Holding {
  /** It has a column `producer_id`. */
  record: RecordType;
  /** What an erasure writes over each of the producer's rows. The rest says nothing without a name. */
  blank: Record<string, unknown>;
  /** For rows that are of no use once blank. */
  archive?: boolean;
}

const holding = <R extends RecordType>(record: R, blank: Partial<Fields<R>>, archive?: boolean): Holding => ({
  record,
  blank,
  archive,
});

/** Stands where a text cannot be null. It reads the same in every language. */
const GONE = '—';

const FINDINGS = holding(findings, { text: GONE, response: null });

/** All that is held on a producer beside their own row. Erasure, on server and devices, and the export follow it. */
export const HOLDINGS: readonly Holding[] = [
  holding(
    plots,
    {
      geometry: { type: 'MultiPolygon', coordinates: [] },
      west: 0,
      south: 0,
      east: 0,
      north: 0,
      ref: null,
      photo_key: null,
      custom: {},
    },
    true,
  ),
  holding(
    overrules,
    { geometry: { type: 'MultiPolygon', coordinates: [] }, reason: GONE, photo_keys: [] },
    true,
  ),
  holding(purchases, { custom: {} }),
  holding(lots, { custom: {} }),
  holding(recalls, { reason: null }),
  holding(standings, { reason: null }),
  holding(inspections, { answers: [], lat: null, lng: null, review_note: null }),
  holding(correctiveActions, { text: GONE, evidence: null, photo_keys: [] }),
  FINDINGS,
  holding(exceptions, { details: {}, resolution: null }),
  holding(payments, { reference: null, note: null }),
  holding(purchaseCorrections, { reason: null }),
  holding(accounts, {}),
  holding(estimates, {}),
  holding(participants, {}),
  holding(attendances, {}),
];

/** Keys of a change's data that are free text or a member number, beyond its command's `personal` ones. */
export const TELLING_KEYS: readonly string[] = ['code', 'reason', 'note', 'resolution', 'custom'];

/** The name and code of an erased producer. */
export const aliasOf = (producerId: string): string => `#${producerId.slice(0, 8)}${producerId.slice(-4)}`;

export const isAlias = (name: string): boolean => /^#[\da-f]{12}$/.test(name);

/** The same for a code in any case, and without the zeros in front that a spreadsheet drops. */
export const codeDigest = (orgId: string, code: string): string =>
  idFromName(`${orgId} ${fold(code).replace(/^0+(?=\d+$)/, '')}`);

function blankRows(books: Books, { record, blank, archive }: Holding, producerId: string, now: string): void {
  for (const row of books.where(record, 'producer_id', producerId)) {
    const patch = archive ? { ...blank, deleted_at: row.deleted_at ?? now } : blank;
    if (Object.entries(patch).some(([name, value]) => JSON.stringify(row[name]) !== JSON.stringify(value)))
      books.update(record, row.id, patch);
  }
}

export const withdrawConsent = defineCommand({
  type: 'producer.withdraw_consent',
  summary: "Erases a producer's personal data for good. Weights, amounts, region and country stay.",
  schema: z.strictObject({ producer_id: input.id }),
  roles: ['admin', 'ims_manager'],
  reads({ producer_id }, view) {
    view.get(producers, producer_id);
    view.get(erasures, producer_id);
    for (const { record } of HOLDINGS) view.where(record, 'producer_id', producer_id);
  },
  decide({ producer_id: id }, context) {
    const { now } = context;
    const producer = context.need(producers, id, 'producer_id');
    const code_digest = codeDigest(context.orgId, producer.code);
    context.update(producers, id, {
      name: aliasOf(id),
      code: aliasOf(id),
      gender: null,
      birth_year: null,
      village: null,
      household_size: null,
      group: null,
      mobile_money: null,
      language: null,
      photo_key: null,
      custom: {},
      consent: false,
      deleted_at: producer.deleted_at ?? now,
    });
    const auditorIds = new Set(context.where(findings, 'producer_id', id).map((row) => row.auditor_org_id));
    const auditors = [...auditorIds].flatMap((orgId) => context.abroad(orgId) ?? []);
    for (const held of HOLDINGS) blankRows(context, held, id, now);
    for (const books of auditors) blankRows(books, FINDINGS, id, now);
    for (const books of [context, ...auditors]) {
      const own = books === context && { actor_id: context.actor.user_id, code_digest };
      if (!books.get(erasures, id)) books.insert(erasures, { id, owner_org_id: context.orgId, ...own });
    }
  },
});
