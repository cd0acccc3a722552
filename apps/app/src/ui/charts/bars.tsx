import type { ReactNode } from 'react';
import { Column, Row } from '../layout';
import { Meter } from '../status';
import { Text } from '../text';
import type { ColorName } from '../theme';

export interface Bar {
  key: string;
  label: string;
  detail?: string;
  /** From 0 to 1. Without it, only the figure shows. */
  share: number | undefined;
  figure: string;
  color?: ColorName;
}

/** Shares with long names, one under another. */
export function Bars({ bars }: { bars: readonly Bar[] }): ReactNode {
  return bars.map(({ key, label, detail, share, figure, color }) => (
    <Column key={key} role="group" aria-label={label} gap={6}>
      <Row wrap align="flex-end">
        <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: 120 }}>
          <Text>{label}</Text>
          {detail ? <Text variant="small">{detail}</Text> : null}
        </Column>
        <Text variant="strong">{figure}</Text>
      </Row>
      {share !== undefined && <Meter share={share} color={color} />}
    </Column>
  ));
}
