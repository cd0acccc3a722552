import { z } from 'zod';
import { users } from '../base/organizations/records.ts';
import { defineCommand } from '../engine/command.ts';
import { defineManifest } from '../engine/manifest.ts';
import { ROLES } from '../engine/roles.ts';
import { LANGUAGES } from '../locales/languages.ts';
import { msg } from '../values/text.ts';

export const setDailyMail = defineCommand({
  type: 'user.set_daily_mail',
  label: msg('Daily mail set'),
  summary: "Has the sender's inbox mailed to them each morning in this language. Null stops it.",
  schema: z.strictObject({ mail_language: z.enum(LANGUAGES).nullable() }),
  roles: ROLES,
  reads: (_, view) => view.all(users),
  decide(choice, context) {
    const { id } = context.need(users, context.actor.user_id ?? '', 'mail_language');
    context.update(users, id, choice, 'verdict');
  },
});

export const inboxManifest = defineManifest({ records: [], commands: [setDailyMail] });
