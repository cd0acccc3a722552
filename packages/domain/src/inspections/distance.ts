import { closeException } from '../base/exceptions/causes.ts';
import { exceptions } from '../base/exceptions/records.ts';
import { facilities, type Facility } from '../base/organizations/records.ts';
import type { Context, View } from '../engine/command.ts';
import { changes, storeVerdict, type Follower } from '../engine/follower.ts';
import { besideLongitude, type Bounds, type Position } from '../farms/plots/geometry.ts';
import { plots, wasFarmedAt } from '../farms/plots/records.ts';
import { metresBetween } from '../farms/plots/walk.ts';
import { idFromName } from '../values/ids.ts';
import { inspections, type Inspection } from './records.ts';
import { rowsAbout, type Subject } from './subjects.ts';

/** An interview at the house may be a walk away from the plot. Beyond this, it was not at the farm. */
const FAR_AWAY_M = 5000;

export const isFarAway = ({ distance_m }: { distance_m: number | null }): boolean =>
  distance_m !== null && distance_m > FAR_AWAY_M;

/** In metres, to the nearest of the places, each taken as the rectangle around it. Null without any. */
export function distanceTo([lng, lat]: Position, places: readonly Bounds[]): number | null {
  const within = (value: number, least: number, most: number): number =>
    Math.min(most, Math.max(least, value));
  const distances = places.map(({ west, south, east, north }) =>
    metresBetween([lng, lat], [within(besideLongitude(lng, west), west, east), within(lat, south, north)]),
  );
  return distances.length > 0 ? Math.round(Math.min(...distances)) : null;
}

export const boundsOfSite = (site: Pick<Facility, 'lat' | 'lng'> | undefined): Bounds[] =>
  typeof site?.lat === 'number' && site.lng !== null
    ? [{ west: site.lng, east: site.lng, south: site.lat, north: site.lat }]
    : [];

/** A plot that was given up later was still there on the day of the visit. */
const placesOf = (view: View, { producer_id, facility_id, at }: Inspection): Bounds[] =>
  facility_id
    ? boundsOfSite(view.get(facilities, facility_id))
    : view.where(plots, 'producer_id', producer_id).filter((plot) => wasFarmedAt(plot, at));

const exceptionIdOf = ({ id }: Pick<Inspection, 'id'>): string => idFromName(`${id} visit_far_away`);

function settleDistance(context: Context, stored: Inspection): void {
  const { id, lat, lng, producer_id, state, date } = stored;
  if (lat === null && stored.distance_m === null) return;
  const distance_m = lat === null || lng === null ? null : distanceTo([lng, lat], placesOf(context, stored));
  storeVerdict(context, inspections, stored, { distance_m });
  // Only managers' devices hold exceptions, and one visit has one, however many standards it served.
  if (context.side === 'device' || (stored.visit_id ?? id) !== id) return;
  const exception = context.get(exceptions, exceptionIdOf(stored));
  if (distance_m === null || !isFarAway({ distance_m }) || state === 'rejected') {
    if (exception) closeException(context, exception);
    return;
  }
  const details = { inspection_id: id, date, km: Math.round(distance_m / 1000) };
  if (!exception)
    context.insert(exceptions, {
      id: exceptionIdOf(stored),
      change_id: context.changeId,
      kind: 'visit_far_away',
      producer_id,
      details,
    });
  else if (exception.cause_gone)
    context.update(exceptions, exception.id, { details, state: 'open', cause_gone: false, resolution: null });
  else storeVerdict(context, exceptions, exception, { details });
}

/** Measures each visit against the plots or the site, and again when those are put right. */
export const followDistances: Follower = {
  reads(type, data, view) {
    const given = data as Subject & { id: string; lat?: number | null };
    if (type.startsWith('plot.')) {
      for (const producer_id of [given.producer_id, view.get(plots, given.id)?.producer_id])
        for (const visit of view
          .where(inspections, 'producer_id', producer_id)
          .filter(({ lat }) => lat !== null)) {
          view.where(plots, 'producer_id', producer_id);
          view.get(exceptions, exceptionIdOf(visit));
        }
    } else if (type === 'inspection.submit' && typeof given.lat === 'number') {
      view.where(plots, 'producer_id', given.producer_id);
      view.get(exceptions, exceptionIdOf(given));
    }
  },
  follow(written, context) {
    const moved: Subject[] = [
      ...written
        .of(plots)
        .filter((write) =>
          changes(write, 'producer_id', 'west', 'south', 'east', 'north', 'deleted_at', 'mistake'),
        )
        .flatMap(({ before, after }) => (before ? [before, after] : [after])),
      ...written
        .of(facilities)
        .filter((write) => write.before && changes(write, 'lat', 'lng'))
        .map(({ after }) => ({ facility_id: after.id })),
    ];
    const sent = written
      .of(inspections)
      .filter(
        (write) =>
          changes(write, 'lat', 'producer_id') || (isFarAway(write.after) && changes(write, 'state')),
      );
    for (const visit of [
      ...sent.map(({ after }) => after),
      ...moved.flatMap((subject) => rowsAbout(context, inspections, subject)),
    ])
      settleDistance(context, visit);
  },
};
