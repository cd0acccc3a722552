import type { LocalColumns } from '@trace/device/storage/tables';
import type { Bounds, Position } from '@trace/domain/farms/plots/geometry';
import type { Plot } from '@trace/domain/farms/plots/records';
import { sql } from 'kysely';
import { useState } from 'react';
import { useLocal } from '~/data/queries';
import { NEAR_ZOOM, type Scene } from '~/features/map/scene';

/** More than fit side by side in one view from near. */
const MAX_OUTLINES = 4000;

type Neighbour = Pick<Plot, 'id' | 'ref' | 'geometry'> & { producer: string | null };

export const usePlot = (id: string | undefined): (Plot & LocalColumns) | null | undefined =>
  useLocal(['plot', id], (db) =>
    db
      .selectFrom('plots')
      .selectAll()
      .where('id', '=', id ?? '')
      .where('producer_id', 'not in', db.selectFrom('erasures').select('id'))
      .executeTakeFirst(),
  );

/** The live plots whose bounds meet these, but for one. */
export function usePlotsWithin(bounds: Bounds | undefined, exceptId = ''): Neighbour[] | undefined {
  return (
    useLocal(
      ['plots within', bounds, exceptId],
      async (db) =>
        bounds &&
        db
          .selectFrom('plots')
          .leftJoin('producers', 'producers.id', 'plots.producer_id')
          .select(['plots.id', 'ref', 'geometry', 'producers.name as producer'])
          .where('west', '<=', bounds.east)
          .where('east', '>=', bounds.west)
          .where('south', '<=', bounds.north)
          .where('north', '>=', bounds.south)
          .where('plots.deleted_at', 'is', null)
          .where('plots.id', '<>', exceptId)
          .limit(MAX_OUTLINES)
          .execute(),
      { keepPrevious: true },
    ) ?? undefined
  );
}

/** No village has a position of its own, so each is named in the middle of its producers' plots. */
export function useVillages(): Scene['villages'] {
  const villages = useLocal(['villages'], async (db) => {
    const rows = await db
      .selectFrom('plots')
      .innerJoin('producers', 'producers.id', 'plots.producer_id')
      .select(['village', sql<number>`avg(west)`.as('lng'), sql<number>`avg(south)`.as('lat')])
      .where('plots.deleted_at', 'is', null)
      .where('village', '<>', '')
      .groupBy(['village', 'region'])
      .execute();
    return rows.map(({ village, lng, lat }) => ({
      label: String(village),
      position: [lng, lat] as Position,
    }));
  });
  return villages ?? undefined;
}

/** The outlines for a map, and its `onView`. Only those in view are read, and only from near. */
export function usePlotsInView(
  exceptId?: string,
): [Neighbour[] | undefined, (bounds: Bounds, zoom: number) => void] {
  const [view, setView] = useState<Bounds>();
  return [usePlotsWithin(view, exceptId), (bounds, zoom) => setView(zoom >= NEAR_ZOOM ? bounds : undefined)];
}
