import { readCustomFields, settleCustom } from '../../base/custom-fields/values.ts';
import { openException } from '../../base/exceptions/open.ts';
import { freeCode } from '../../engine/free-code.ts';
import { input } from '../../engine/input.ts';
import { classed } from '../../engine/personal-fields.ts';
import { plainCommands } from '../../engine/plain.ts';
import { inputsOf } from '../../engine/record-type.ts';
import { refuse } from '../../engine/refusals.ts';
import { FIELD_ROLES } from '../../engine/roles.ts';
import { msg } from '../../values/text.ts';
import { producers } from './records.ts';

export const producerCommands = plainCommands({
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
  reads: ({ code }, view) => [view.where(producers, 'code', code), readCustomFields(view)],
  settle(fields, context, stored) {
    if (!fields.consent) refuse('consent_required', { field: 'consent' });
    if (fields.birth_year && fields.birth_year > Number(context.today.slice(0, 4))) {
      refuse('birth_year_in_future', { field: 'birth_year' });
    }
    const code = freeCode(context, producers, fields.id, fields.code, (holder) => {
      if (context.knew(holder)) refuse('producer_code_taken', { field: 'code', code: fields.code });
    });
    if (code !== fields.code) {
      openException(context, 'producer_code_clash', { producer_id: fields.id }, { code: fields.code });
    }
    return {
      ...fields,
      code,
      country: fields.country ?? context.org.country,
      consent: true,
      consent_at: stored?.consent_at ?? context.actedAt,
      consent_by: stored ? stored.consent_by : context.actor.user_id,
      custom: settleCustom(context, 'producers', fields.custom, stored?.custom),
      status: stored?.status,
      lapses_after: stored?.lapses_after,
    };
  },
});
