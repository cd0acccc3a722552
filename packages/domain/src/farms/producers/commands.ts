import { readCustomFields, settleCustom } from '../../base/custom-fields/values.ts';
import { openException } from '../../base/exceptions/open.ts';
import { sections } from '../../base/organizations/records.ts';
import { isBeingEntered, type Context, type View } from '../../engine/command.ts';
import { settableIn } from '../../engine/edits.ts';
import { withFreeSuffix } from '../../engine/free-code.ts';
import { input } from '../../engine/input.ts';
import { classed } from '../../engine/personal-fields.ts';
import { plainCommands } from '../../engine/plain.ts';
import { inputsOf } from '../../engine/record-type.ts';
import { refuse, refuseValue } from '../../engine/refusals.ts';
import { FIELD_ROLES } from '../../engine/roles.ts';
import { isSameValue } from '../../values/equality.ts';
import { mayBePhoneNumber, msg } from '../../values/text.ts';
import { producers, type Producer } from './records.ts';
import { settleMembership } from './sections.ts';

/** A device that has just been upgraded has no `code_key` until its next sync. */
export const holdersOf = (view: View, code: string | undefined): Producer[] => [
  ...view.where(producers, 'code', code),
  ...view.where(producers, 'code_key', code?.toUpperCase()),
];

/** Two devices can pick the same code offline. Both producers are then kept, the later under a suffix. */
function freeCode(context: Context, id: string, wanted: string): string {
  const holderOf = (code: string): Producer | undefined =>
    holdersOf(context, code).find((row) => row.id !== id);
  const holder = holderOf(wanted);
  if (!holder) return wanted;
  if (context.knew(holder)) refuse('producer_code_taken', { field: 'code', code: holder.code });
  openException(context, 'producer_code_clash', { producer_id: id }, { code: wanted });
  return withFreeSuffix(wanted, holderOf);
}

const plain = plainCommands({
  noun: 'producer',
  labels: { create: msg('New producer'), update: msg('Producer edited'), archive: msg('Producer archived') },
  record: producers,
  roles: FIELD_ROLES,
  fields: inputsOf(producers).extend({
    consent_basis: classed(
      input.name.optional().describe('How the consent is known. It is kept in the audit log.'),
      'open',
    ),
  }),
  reads: ({ code }, view) => [holdersOf(view, code), readCustomFields(view), view.all(sections)],
  settle(fields, context, stored) {
    if (!fields.consent) refuse('consent_required', { field: 'consent' });
    if (fields.birth_year && fields.birth_year > Number(context.today.slice(0, 4))) {
      refuse('birth_year_in_future', { field: 'birth_year' });
    }
    const { mobile_money } = fields;
    if (
      mobile_money &&
      mobile_money !== stored?.mobile_money &&
      isBeingEntered(context) &&
      !mayBePhoneNumber(mobile_money)
    )
      refuseValue('mobile_money', 'phone');
    // Older stores may hold codes that differ only in case, and those producers must stay editable.
    const code = fields.code === stored?.code ? fields.code : freeCode(context, fields.id, fields.code);
    return {
      ...fields,
      ...settleMembership(context, fields, stored),
      code,
      code_key: code.toUpperCase(),
      wanted_code: code === fields.code ? null : fields.code,
      merged_into: null,
      merge_reason: null,
      country: fields.country ?? context.org.country,
      consent: true,
      consent_at: stored?.consent_at ?? context.actedAt,
      consent_by: stored ? stored.consent_by : context.actor.user_id,
      custom: settleCustom(context, 'producers', fields.custom, stored?.custom),
      distinct_from: stored?.distinct_from,
      status: stored?.status,
      lapses_after: stored?.lapses_after,
      by_standard: stored?.by_standard,
    };
  },
  beforeRestore({ consent, merged_into }) {
    if (!consent) refuse('consent_withdrawn');
    if (merged_into) refuse('producer_merged');
  },
});

/**
 * An edit from a device that had not heard of a merge goes to the record that was kept. It fills that
 * record's empty fields, and conflicts where they differ.
 */
const update: typeof plain.update = {
  ...plain.update,
  decide(edit, context) {
    const twin = context.get(producers, edit.id);
    if (!twin?.merged_into || context.knew(twin)) return plain.update.decide(edit, context);
    const kept = context.need(producers, twin.merged_into);
    const held = settableIn(producers, kept);
    const isClash = [...settableIn(producers, edit)].some(
      ([path, value]) => !isSameValue(held.get(path) ?? value, value),
    );
    plain.update.decide(
      { ...edit, id: kept.id, base_version: isClash ? 0 : kept.version, merge: true },
      context,
    );
  },
};

export const producerCommands = { ...plain, update };
