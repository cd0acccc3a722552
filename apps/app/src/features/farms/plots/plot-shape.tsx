import { besideLongitude, boundsOf, partsOf, type PlotGeometry } from '@trace/domain/farms/plots/geometry';
import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '~/ui/theme';

function outline(geometry: PlotGeometry, size: number): string {
  const { west, south, east, north } = boundsOf(geometry);
  // A degree of longitude shrinks away from the equator.
  const squeeze = Math.cos((((south + north) / 2) * Math.PI) / 180);
  const scale = (size - 4) / (Math.max((east - west) * squeeze, north - south) || 1);
  const point = ([lng, lat]: [number, number]): string =>
    `${(size / 2 + (besideLongitude(lng, west) - (west + east) / 2) * squeeze * scale).toFixed(1)} ${(size / 2 - (lat - (south + north) / 2) * scale).toFixed(1)}`;
  return partsOf(geometry)
    .flat()
    .filter((ring) => ring.length > 0)
    .map((ring) => `M${ring.map(point).join('L')}Z`)
    .join('');
}

/** A plot's outline, north up and filling a square. */
export function PlotShape({ geometry, size = 36 }: { geometry: PlotGeometry; size?: number }): ReactNode {
  const { primary, primarySoft } = useColors();
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      fill={primarySoft}
      stroke={primary}
      strokeWidth={1.5}
      strokeLinejoin="round"
    >
      {geometry.type === 'Point' ? (
        <Circle cx={size / 2} cy={size / 2} r={5} />
      ) : (
        <Path d={outline(geometry, size)} fillRule="evenodd" />
      )}
    </Svg>
  );
}
