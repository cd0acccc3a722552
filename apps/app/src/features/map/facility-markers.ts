import type { Facility } from '@trace/domain/base/organizations/records';
import type { MapMarker } from './scene';

export type PlacedFacility = Pick<Facility, 'id' | 'name' | 'lat' | 'lng'>;

/** Leaves out those without a position, or with one that is still being typed and is off the map. */
export const facilityMarkers = (facilities: readonly PlacedFacility[]): MapMarker[] =>
  facilities.flatMap(({ id, name, lat, lng }): MapMarker[] =>
    typeof lat === 'number' && typeof lng === 'number' && Math.abs(lat) < 85 && Math.abs(lng) <= 180
      ? [{ id, label: name, position: [lng, lat] }]
      : [],
  );
