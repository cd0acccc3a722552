import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '../layout';
import { Text } from '../text';
import { markOf, useColors, type ColorName } from '../theme';

export interface Series {
  label: string;
  color: ColorName;
}

export function Swatch({ color }: { color: ColorName }): ReactNode {
  return (
    <View
      aria-hidden
      style={{ width: 12, height: 12, borderRadius: 3, backgroundColor: markOf(useColors(), color) }}
    />
  );
}

export function Legend({ series }: { series: readonly Series[] }): ReactNode {
  return (
    <Row wrap gap={16}>
      {series.map(({ label, color }) => (
        <Row key={label} gap={6}>
          <Swatch color={color} />
          <Text variant="small">{label}</Text>
        </Row>
      ))}
    </Row>
  );
}
