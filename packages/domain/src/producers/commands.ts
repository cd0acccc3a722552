import { z } from 'zod';
import { openException } from '../certification/exceptions.ts';
import { freeCode } from '../commands/free-code.ts';
import { input } from '../commands/input.ts';
import { plainCommands } from '../commands/plain.ts';
import { customInput, readCustomFields, settleCustom } from '../custom-fields/values.ts';
import { lots } from '../lots/records.ts';
import { LANGUAGES } from '../locales/languages.ts';
import { FIELD_ROLES } from '../organizations/roles.ts';
import { refuse } from '../refusals.ts';
import { GENDERS, producers } from './records.ts';

export const producerCommands = plainCommands({
  noun: 'producer',
  record: producers,
  roles: FIELD_ROLES,
  fields: z.object({
    code: input.code,
    name: input.name,
    gender: z.enum(GENDERS).nullish(),
    birth_year: input.year.nullish(),
    village: input.name.nullish(),
    region: input.name.nullish(),
    country: input.country.nullish(),
    household_size: z.int().min(1).max(200).nullish(),
    group: input.name.nullish(),
    mobile_money: input.code.nullish(),
    language: z.enum(LANGUAGES).nullish(),
    consent: z.boolean().optional(),
    consent_basis: input.name.optional().describe('How the consent is known. It is kept in the audit log.'),
    photo_key: input.name.nullish(),
    custom: customInput,
  }),
  personal: [
    'name',
    'mobile_money',
    'language',
    'gender',
    'birth_year',
    'village',
    'household_size',
    'group',
    'photo_key',
    'custom',
  ],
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
    };
  },
  beforeArchive({ id }, context) {
    if (context.where(lots, 'producer_id', id).some((lot) => lot.remaining_g > 0))
      refuse('producer_has_open_lots');
  },
});
