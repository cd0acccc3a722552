import type { ServerManifest } from '../http/manifest.ts';
import { sendDailyMails, type MailNeeds } from './daily-mail.ts';

export const inboxManifest: ServerManifest<MailNeeds> = {
  routes: [],
  jobs: [{ name: 'daily mail', everyMinutes: 15, run: sendDailyMails }],
};
