import { boundsOf, enclose, type Bounds, type Position } from '@trace/domain/farms/plots/geometry';
import { useState } from 'react';
import { useLocal } from '~/data/queries';
import type { MapMarker, Scene } from '~/features/map/scene';

const around = (positions: readonly Position[]): Bounds | undefined =>
  enclose(positions.map((coordinates) => boundsOf({ type: 'Point', coordinates })));

export interface Focus {
  bounds: Bounds | undefined;
  show: (positions: readonly Position[]) => void;
  /** Leaves the map where the user has put it. */
  release: () => void;
}

/**
 * Decides what the editor's map shows. Until the user chooses, that is the plot being drawn, or else the
 * user's position, or else the other plots or the landmarks.
 */
export function useFocus(
  drawn: readonly Position[],
  here: Position | undefined,
  landmarks: readonly MapMarker[],
): Focus {
  const [told, tell] = useState<{ bounds?: Scene['focus'] }>();
  const [firstFix, setFirstFix] = useState(here);
  if (here && !firstFix) setFirstFix(here);
  const others = useLocal(['plots extent'], (db) =>
    db
      .selectFrom('plots')
      .select(({ fn }) => [
        fn.min('west').as('west'),
        fn.min('south').as('south'),
        fn.max('east').as('east'),
        fn.max('north').as('north'),
      ])
      .where('deleted_at', 'is', null)
      .having(({ fn }) => fn.countAll(), '>', 0)
      .executeTakeFirst(),
  );
  return {
    bounds: told
      ? told.bounds
      : (around(drawn) ??
        (firstFix && around([firstFix])) ??
        others ??
        around(landmarks.map(({ position }) => position))),
    show(positions) {
      const bounds = around(positions);
      tell({ bounds: bounds && { ...bounds, turn: Date.now() } });
    },
    release: () => tell({}),
  };
}
