import type { Position } from '@trace/domain/farms/plots/geometry';
import type { Answer } from '@trace/domain/inspections/records';
import type { Requirement } from '@trace/domain/standards/records';
import { useEffect, useState } from 'react';
import { watchPosition } from '~/platform/gps';
import type { Reply } from './question';

export const draftName = (producerId: string, standardId: string): string =>
  `inspection ${producerId} ${standardId}`;

/** The work so far. `date` and `position` are those of the first answer, so finishing at home moves neither. */
export interface Visit {
  replies: Record<string, Reply | undefined>;
  place: number;
  date?: string;
  begun_at?: string;
  position?: Position;
}

export const NOT_BEGUN: Visit = { replies: {}, place: 0 };

export const answersOf = (checklist: readonly Requirement[], { replies }: Visit): Answer[] =>
  checklist.flatMap(({ id }) => {
    const reply = replies[id];
    return reply?.value
      ? [{ ...reply, value: reply.value, comment: reply.comment?.trim() || null, requirement_id: id }]
      : [];
  });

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
