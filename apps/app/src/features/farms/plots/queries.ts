import type { LocalColumns, LocalDb, Tables } from '@trace/device/storage/tables';
import {
  centreOf,
  positionsOf,
  type Bounds,
  type PlotGeometry,
  type Position,
} from '@trace/domain/farms/plots/geometry';
import type { Plot } from '@trace/domain/farms/plots/records';
import { sql } from 'kysely';
import { useState } from 'react';
import { useListing, useLocal, type Local, type LocalListing } from '~/data/queries';
import { NEAR_ZOOM, type MapPlot, type Scene } from '~/features/map/scene';
import { dotted } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import type { ItemProps } from '~/ui/item';

/** More than fit side by side in one view from near. */
const MAX_OUTLINES = 4000;

type Neighbour = Pick<Plot, 'id' | 'ref' | 'geometry'> & { producer: string | null };

export const usePlot = (id: string | undefined): Local<Plot & LocalColumns> =>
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

export const PREFIX = 'plot ';

export async function readUnfinished(db: LocalDb): Promise<(ItemProps & { href: string })[]> {
  const drafts = await db.selectFrom('drafts').selectAll().where('name', 'like', `${PREFIX}%`).execute();
  const items = [];
  for (const { name, data } of drafts) {
    const points = data.geometry ? positionsOf(data.geometry as PlotGeometry).length : 0;
    if (points === 0) continue;
    const id = name.slice(PREFIX.length);
    const plot = await db
      .selectFrom('plots')
      .select(['ref', 'producer_id'])
      .where('id', '=', id)
      .executeTakeFirst();
    const producer = await db
      .selectFrom('producers')
      .select('name')
      .where('id', '=', (data.producer_id as string | undefined) ?? plot?.producer_id ?? id)
      .executeTakeFirst();
    items.push({
      title: producer?.name || t('New plot'),
      detail: dotted(plot?.ref, plural(points, '{{count}} point', '{{count}} points')),
      href: `/plots/editor${id && `?${plot ? 'id' : 'producer'}=${id}`}`,
    });
  }
  return items;
}

/** Centres only: all boundaries together can run to millions of points. */
export async function readCentres(db: LocalDb): Promise<MapPlot[]> {
  const rows = await db
    .selectFrom('plots')
    .select(['id', 'west', 'south', 'east', 'north'])
    .where('deleted_at', 'is', null)
    .execute();
  return rows.map((row) => ({ id: row.id, geometry: { type: 'Point', coordinates: centreOf(row) } }));
}

export const useProducerPlots = (id: string): LocalListing<Tables['plots']> =>
  useListing(
    ['producer plots', id],
    (db) =>
      db
        .selectFrom('plots')
        .selectAll()
        .where('producer_id', '=', id)
        .where('deleted_at', 'is', null)
        .orderBy('ref'),
    5,
  );
