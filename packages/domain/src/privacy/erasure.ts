import { z } from 'zod';
import { findings } from '../audits/records.ts';
import { isAboutPerson, type DeclaredColumn } from '../engine/column.ts';
import { defineCommand, type Books, type Command, type Context } from '../engine/command.ts';
import { storeVerdict } from '../engine/follower.ts';
import { input } from '../engine/input.ts';
import type { RecordType } from '../engine/record-type.ts';
import { cases, people } from '../fair-work/records.ts';
import { aliasOf } from '../farms/producers/alias.ts';
import { producers } from '../farms/producers/records.ts';
import { isSameValue } from '../values/equality.ts';
import { idFromName } from '../values/ids.ts';
import { fold, GONE, msg } from '../values/text.ts';
import { eraseLotReasons, lotReasons } from './lot-reasons.ts';
import { erasures } from './records.ts';

/** The record types whose rows are held on a producer. Erasure, on server and devices, and their export follow it. */
export const holdingsAmong = (records: readonly RecordType[]): RecordType[] =>
  records.filter(({ columns }) => 'producer_id' in columns);

function blankOf(name: string, declared: DeclaredColumn): unknown {
  if (declared.erased !== undefined) return declared.erased;
  if ('fallback' in declared) return declared.fallback;
  if (declared.kind === 'text') return GONE;
  throw new Error(`The personal column ${name} does not say what an erasure leaves of it.`);
}

/** What an erasure writes over a row: a blank for each personal column. The rest says nothing without a name. */
export const blanksOf = ({ columns }: RecordType): Record<string, unknown> =>
  Object.fromEntries(
    Object.entries(columns).flatMap(([name, declared]) =>
      isAboutPerson(declared) ? [[name, blankOf(name, declared)]] : [],
    ),
  );

/** The same for a code in any case, and without the zeros in front that a spreadsheet drops. */
export const codeDigest = (orgId: string, code: string): string =>
  idFromName(`${orgId} ${fold(code).replace(/^0+(?=\d+$)/, '')}`);

function blankRows(books: Books, record: RecordType, producerId: string, now: string): void {
  const blanks = Object.entries(blanksOf(record));
  for (const row of books.where(record, 'producer_id', producerId)) {
    const patch = Object.fromEntries(
      blanks.filter(([name, blank]) => row[name] !== null && !isSameValue(row[name], blank)),
    );
    // A row that is about a boundary is of no use without it.
    if ('geometry' in record.columns && !row.deleted_at) patch.deleted_at = now;
    if (Object.keys(patch).length > 0) books.update(record, row.id, patch);
  }
}

function erase(context: Context, holdings: readonly RecordType[], id: string): void {
  const { now } = context;
  const producer = context.need(producers, id, 'producer_id');
  const code_digest = codeDigest(context.orgId, producer.code);
  context.update(producers, id, {
    ...blanksOf(producers),
    name: aliasOf(id),
    code: aliasOf(id),
    consent: false,
    deleted_at: producer.deleted_at ?? now,
  });
  // After a merge the findings are under the kept record. Their auditors are still told, since their logs
  // have the findings under this id.
  const found = context.where(findings, 'producer_id', producer.merged_into ?? id);
  const auditorIds = new Set(found.map((row) => row.auditor_org_id));
  const auditors = [...auditorIds].flatMap((orgId) => context.otherOrganization(orgId) ?? []);
  for (const record of holdings) blankRows(context, record, id, now);
  eraseLotReasons(context, id, GONE);
  for (const books of auditors) blankRows(books, findings, id, now);
  for (const books of [context, ...auditors]) {
    const own = books === context && { actor_id: context.actor.user_id, code_digest };
    if (!books.get(erasures, id)) books.insert(erasures, { id, owner_org_id: context.orgId, ...own });
  }
}

const schema = z.strictObject({ producer_id: input.id });

/** Defines the erasure, given the record types of every module that holds rows on a producer. */
export const defineErasure = (holdings: readonly RecordType[]): Command<typeof schema> =>
  defineCommand({
    type: 'producer.withdraw_consent',
    label: msg('Consent withdrawn'),
    summary: "Erases a producer's personal data for good. Weights, amounts, region and country stay.",
    schema,
    roles: ['admin', 'ims_manager'],
    reads({ producer_id }, view) {
      view.get(producers, producer_id);
      view.get(erasures, producer_id);
      for (const record of holdings) view.where(record, 'producer_id', producer_id);
      lotReasons(view, producer_id);
    },
    decide({ producer_id: id }, context) {
      for (const twin of context.where(producers, 'merged_into', id)) erase(context, holdings, twin.id);
      erase(context, holdings, id);
    },
  });

/** For a household member or a worker. A producer's erasure reaches all of theirs by itself. */
export const erasePerson = defineCommand({
  type: 'person.withdraw_consent',
  label: msg('Consent withdrawn'),
  summary: "Erases a household member's or a worker's personal data for good, also in the cases about them.",
  schema: z.strictObject({ person_id: input.id }),
  roles: ['admin', 'ims_manager', 'case_worker'],
  reads: ({ person_id }, view) => [
    view.get(people, person_id),
    view.get(erasures, person_id),
    view.where(cases, 'person_id', person_id),
  ],
  decide({ person_id: id }, context) {
    const { deleted_at } = context.need(people, id, 'person_id');
    context.update(people, id, {
      ...blanksOf(people),
      consent: false,
      deleted_at: deleted_at ?? context.now,
    });
    for (const each of context.where(cases, 'person_id', id))
      storeVerdict(context, cases, each, blanksOf(cases));
    if (!context.get(erasures, id))
      context.insert(erasures, { id, owner_org_id: context.orgId, actor_id: context.actor.user_id });
  },
});
