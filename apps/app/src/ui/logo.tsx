import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColors } from './theme';

/** A pod whose veins run together, as harvests do into a lot. For the `forest` ground. */
export function Logo({ size = 32 }: { size?: number }): ReactNode {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="3 3 26 26"
      fill="none"
      stroke={useColors().gold}
      strokeWidth={1.6}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d="M16 4.5c5.5 3.5 7.5 7.5 7.5 11.5S21.5 24 16 27.5C10.5 24 8.5 20 8.5 16S10.5 8 16 4.5Z" />
      <Path d="M16 27.5V11m0 9.5-3.8-4M16 17.5l3.8-4" />
    </Svg>
  );
}
