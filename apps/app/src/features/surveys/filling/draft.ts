import { writeDraft } from '@trace/device/drafts';
import type { LocalDb } from '@trace/device/storage/tables';
import type { Answers } from '@trace/domain/forms/definition';
import type { Setting } from '@trace/domain/forms/filling';
import type { Subject } from '@trace/domain/forms/subjects';

/** A form that is being filled in, as the device keeps it after each answer. */
export interface Interview {
  /** The id of the submission that the interview will make or, for a correction, change. */
  id: string;
  form_id: string;
  subject: Subject;
  subjectName: string;
  /** The day on which it was begun, so that finishing at home does not move it. */
  date: string;
  setting: Setting;
  answers: Answers;
  chapter: number;
  isCorrection?: boolean;
  /** The refused change that it puts right. */
  entryId?: string;
}

export const draftName = (id: string): string => `submission ${id}`;

export const keepInterview = (db: LocalDb, interview: Interview): Promise<void> =>
  writeDraft(db, draftName(interview.id), { ...interview });

export async function readInterviews(db: LocalDb, id = '%'): Promise<Interview[]> {
  const rows = await db.selectFrom('drafts').select('data').where('name', 'like', draftName(id)).execute();
  return rows.map(({ data }) => data as unknown as Interview);
}

export const interviewHref = (id: string): string => `/forms/fill?draft=${id}`;
