import type { ReactNode } from 'react';
import { facilityMarkers, type PlacedFacility } from '~/features/map/facility-markers';
import { MapView } from '~/features/map/map-view';

interface Props {
  facilities: readonly PlacedFacility[];
  onPress: (id: string) => void;
}

/** About five kilometres, so that a single facility shows with its surroundings. */
const MARGIN = 0.05;

export function FacilityMap({ facilities, onPress }: Props): ReactNode {
  const markers = facilityMarkers(facilities).map((marker) => ({
    ...marker,
    onPress: () => onPress(marker.id),
  }));
  if (markers.length === 0) return null;
  return <MapView height={320} markers={markers} margin={MARGIN} />;
}
