import type { Position } from '@trace/domain/farms/plots/geometry';
import { MAX_VISIT_MINUTES } from '@trace/domain/inspections/inspections';
import type { Answer } from '@trace/domain/inspections/records';
import { useEffect, useState } from 'react';
import { watchPosition } from '~/platform/gps';

export const draftName = (subjectId: string, standardIds: string): string =>
  `inspection ${subjectId} ${standardIds}`;

export type Reply = Partial<Pick<Answer, 'value' | 'comment' | 'photo_keys'>>;

/** The work so far. `date` and `position` are those of the first answer, so finishing at home moves neither. */
export interface Visit {
  replies: Record<string, Reply | undefined>;
  /** The answers to supporting questions, by `questionKey`. */
  values?: Record<string, string>;
  /** The chapter on screen. One past the last is the summary. */
  chapter?: number;
  date?: string;
  begun_at?: string;
  position?: Position;
  answered_at?: number;
  spent_ms?: number;
  inspector_signature?: string;
  subject_signature?: string;
}

export const NOT_BEGUN: Visit = { replies: {} };

/** A walk to a far plot is part of the visit. A longer gap between two answers is a break. */
const BREAK_MS = 2 * 3_600_000;

/** Notes that the inspector is at work now. */
export function stamped(visit: Visit, today: string, here: Position | undefined): Visit {
  const now = Date.now();
  const { date = today, begun_at = new Date(now).toISOString(), answered_at = now, spent_ms = 0 } = visit;
  const gap = now - answered_at;
  const position = visit.position ?? (date === today ? here : undefined);
  return {
    ...visit,
    date,
    begun_at,
    position,
    answered_at: now,
    spent_ms: spent_ms + (gap > 0 && gap < BREAK_MS ? gap : 0),
  };
}

export const minutesOf = ({ spent_ms }: Visit): number | null =>
  spent_ms === undefined ? null : Math.min(MAX_VISIT_MINUTES, Math.round(spent_ms / 60_000));

/** Stops listening at the first good fix, to spare the battery. */
export function usePosition(isWanted: boolean): Position | undefined {
  const [position, setPosition] = useState<Position>();
  const isWatching = isWanted && !position;
  useEffect(
    () =>
      isWatching
        ? watchPosition(
            (fix) => void (fix.accuracy_m <= 100 && setPosition(fix.position)),
            () => undefined,
          )
        : undefined,
    [isWatching],
  );
  return position;
}
