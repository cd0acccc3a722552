import type { Entry, LocalDb, Tables } from '@trace/device/storage/tables';
import { answersOf, joinAnswers } from '@trace/domain/forms/classes';
import type { Answers } from '@trace/domain/forms/definition';
import { subjectInput } from '@trace/domain/forms/subjects';
import { correctSubmission, type recordSubmission } from '@trace/domain/forms/submissions';
import { wallClock } from '@trace/domain/forms/xpath/dates';
import { sql } from 'kysely';
import type { z } from 'zod';
import { useLocal, type Local } from '~/data/queries';
import { readKnown } from '../queries';
import { keepInterview, readInterviews } from './draft';

/** Stock is tested, and what has just left. An older lot's form is opened from its own page. */
const MOST_LOTS = 500;

export const usePlotsToAskAbout = (
  producerId: string | null | undefined,
): Local<Pick<Tables['plots'], 'id' | 'ref' | 'area_ha'>[]> =>
  useLocal(['plots to ask about', producerId], (db) =>
    db
      .selectFrom('plots')
      .select(['id', 'ref', 'area_ha'])
      .where('producer_id', '=', producerId ?? '')
      .where('deleted_at', 'is', null)
      .execute(),
  );

export const usePartnersToAskAbout = (): Local<{ name: string | null; partner_org_id: string }[]> =>
  useLocal(['partners to ask about'], (db) =>
    db.selectFrom('partners').select(['partner_org_id', 'name']).where('deleted_at', 'is', null).execute(),
  );

export const useLotsToTest = (
  lotId: string | null | undefined,
): Local<{ value: string; label: string; detail: string }[]> =>
  useLocal(
    ['lots to test', lotId],
    (db) =>
      db
        .selectFrom('lots')
        .innerJoin('commodities', 'commodities.id', 'lots.commodity_id')
        .select(['lots.id as value', 'code as label', 'commodities.name as detail'])
        .where(
          sql<boolean>`(state in ('created', 'received', 'in_transit', 'dispatched') or lots.id = ${lotId ?? ''})`,
        )
        .orderBy(sql`lots.id = ${lotId ?? ''}`, 'desc')
        .orderBy('made_at', 'desc')
        .limit(MOST_LOTS)
        .execute(),
    { keepPrevious: true },
  );

/** Makes the draft that corrects a submission or a refused change, unless one was begun. */
export async function beginCorrection(db: LocalDb, id: string, entry?: Entry): Promise<void> {
  if ((await readInterviews(db, id)).length > 0) return;
  const stored = await db.selectFrom('submissions').selectAll().where('id', '=', id).executeTakeFirst();
  const sent = entry?.data as z.output<typeof recordSubmission.schema> | undefined;
  const whole = { ...stored, ...sent };
  const { subject, name } = await readKnown(db, subjectInput.parse(whole));
  await keepInterview(db, {
    id,
    form_id: whole.form_id ?? '',
    subject,
    subjectName: name,
    // A day that came from a wrong clock is dropped, and the server sets it. The form has no field in which
    // to correct it.
    date: entry?.code === 'date_in_future' ? '' : (whole.date ?? ''),
    setting: {
      now: whole.filled_at ?? wallClock(new Date()),
      seed: id,
      language: whole.form_language ?? undefined,
      isFinished: true,
    },
    answers: sent
      ? joinAnswers([sent.answers, sent.answers_open, sent.answers_commercial] as Answers[])
      : answersOf(stored ?? {}),
    chapter: 0,
    isCorrection: !entry || entry.type === correctSubmission.type,
    entryId: entry?.id,
  });
}

export const useRefusedAnswers = (entryId: string, id: string | undefined): Local<string> =>
  useLocal(['refused answers', entryId], async (db) => {
    const entry = await db.selectFrom('outbox').selectAll().where('id', '=', entryId).executeTakeFirst();
    if (entry && !id) await beginCorrection(db, entry.data.id as string, entry);
    return entry?.data.id as string | undefined;
  });

export const readSubmission = (db: LocalDb, id: string): Promise<Tables['submissions'] | undefined> =>
  db.selectFrom('submissions').selectAll().where('id', '=', id).executeTakeFirst();
