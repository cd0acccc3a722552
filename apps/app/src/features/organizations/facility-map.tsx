import type { Facility } from '@trace/domain/organizations/records';
import type { Position } from '@trace/domain/plots/geometry';
import type { ReactNode } from 'react';
import { MapView } from '~/features/map/map-view';

interface Props {
  facilities: readonly Pick<Facility, 'id' | 'name' | 'lat' | 'lng'>[];
  onPress: (id: string) => void;
}

/** About five kilometres, so that a single facility shows with its surroundings. */
const MARGIN = 0.05;

export function FacilityMap({ facilities, onPress }: Props): ReactNode {
  const markers = facilities.flatMap(({ id, name, lat, lng }) =>
    typeof lat === 'number' && typeof lng === 'number' && Math.abs(lat) < 85 && Math.abs(lng) <= 180
      ? [{ id, label: name, position: [lng, lat] as Position, onPress: () => onPress(id) }]
      : [],
  );
  if (markers.length === 0) return null;
  return <MapView height={260} markers={markers} margin={MARGIN} />;
}
