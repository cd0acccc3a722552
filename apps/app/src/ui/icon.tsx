import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors, type ColorName } from './theme';

/** Import each from `lucide-react-native/icons/<name>`: the package's index would bundle them all. */
export type Glyph = LucideIcon;

export function Icon({
  glyph: Drawing,
  color = 'muted',
  size = 20,
}: {
  glyph: Glyph;
  color?: ColorName;
  size?: number;
}): ReactNode {
  return (
    <View aria-hidden>
      <Drawing color={useColors()[color]} size={size} strokeWidth={size < 16 ? 2.2 : 1.8} />
    </View>
  );
}
