import type { User } from '@trace/domain/base/organizations/records';
import type { Organization } from '@trace/domain/engine/organization';
import { readInbox, sayDeadline, type InboxLine } from '@trace/domain/inbox/inbox';
import { INBOX_PARTS } from '@trace/domain/inbox/topic';
import type { Language } from '@trace/domain/locales/languages';
import { dayIn } from '@trace/domain/values/calendar';
import type { Query } from '@trace/formats/files/stored';
import { sql } from 'kysely';
import { wordsIn } from '../eudr/dossier-words.ts';
import { readLatest, type FileNeeds } from '../files/reading.ts';
import { eachAlone } from '../http/each-alone.ts';
import type { Mail, Mailer } from '../sign-in/mailer.ts';

export interface MailNeeds extends FileNeeds {
  mailer: Mailer;
  publicUrl: string;
}

/** In the organization's own time. */
const FROM_HOUR = 6;

function writeMail(
  lines: readonly InboxLine[],
  org: Organization,
  language: Language,
  today: string,
  url: string,
): Omit<Mail, 'to'> {
  const { t, day, figure } = wordsIn(language);
  const parts = Object.entries(INBOX_PARTS).flatMap(([part, heading]) => {
    const own = lines
      .filter((line) => line.part === part)
      .map((line) => {
        const deadline = sayDeadline(line, today, t, day);
        return `- ${t(line.label)}: ${figure(line.count)}${deadline ? ` (${deadline})` : ''}\n  ${url}${line.href}`;
      });
    return own.length > 0 ? [t(heading), ...own].join('\n') : [];
  });
  return {
    subject: `${org.name}: ${t('Inbox')}, ${day(today)}`,
    text: [...parts, t('To stop this mail, open your inbox: {{url}}', { url: `${url}/inbox` })].join('\n\n'),
  };
}

async function mailOne(services: MailNeeds, user: User, now: Date): Promise<void> {
  const { db, mailer, publicUrl } = services;
  const { org_id, id: user_id, email, mail_language, roles, facility_ids, section_ids } = user;
  const org = await db
    .selectFrom('organizations')
    .selectAll()
    .where('id', '=', org_id)
    .executeTakeFirstOrThrow();
  const today = dayIn(org.time_zone, now.toISOString());
  const { rows: claimed } = await sql`insert into daily_mails values (${org_id}, ${user_id}, ${today})
    on conflict (org_id, user_id) do update set day = excluded.day where daily_mails.day < excluded.day returning 1`.execute(
    db,
  );
  if (claimed.length === 0 || !email || !mail_language) return;
  try {
    const reader = { orgId: org_id, actor: { user_id, roles, facility_ids, section_ids } };
    const lines = await readInbox(
      org,
      user,
      today,
      async (query) => JSON.parse(await readLatest(services, reader, query as Query)) as { id: string }[],
    );
    if (lines.length > 0)
      await mailer.send({ to: email, ...writeMail(lines, org, mail_language, today, publicUrl) });
  } catch (error) {
    // The note that today's mail was sent is removed, so that the next run tries again.
    await sql`delete from daily_mails where org_id = ${org_id} and user_id = ${user_id}`.execute(db);
    throw error;
  }
}

/** Each who has asked gets one mail a day, unless their inbox is empty. It has counts and links, and names nobody. */
export async function sendDailyMails(services: MailNeeds, now = new Date()): Promise<void> {
  if (services.mailer.delivery !== 'email') return;
  const local = sql`(${now.toISOString()}::timestamptz at time zone time_zone)`;
  const due = await services.db
    .selectFrom('users')
    .innerJoin('organizations', 'organizations.id', 'users.org_id')
    .selectAll('users')
    .where(
      sql<boolean>`mail_language is not null and users.deleted_at is null and extract(hour from ${local}) >= ${FROM_HOUR}
      and not exists (select from daily_mails where (org_id, user_id) = (users.org_id, users.id) and day >= ${local}::date)`,
    )
    .execute();
  await eachAlone(services.log, due, (user) => mailOne(services, user, now));
}
