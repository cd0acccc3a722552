import type { ReactNode } from 'react';
import { useCardStyle } from './card';
import { Icon, type Glyph } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { makeStyles, useLayout, type ColorName } from './theme';
import { Touchable } from './touchable';

export interface TileProps {
  label: string;
  figure: string;
  detail?: string;
  icon: Glyph;
  color?: ColorName;
  /** The rows behind the figure. */
  href: string;
}

export function Tile({ label, figure, detail, icon, color = 'ink', href }: TileProps): ReactNode {
  const styles = useStyles();
  // Half of a phone's width fits ten large characters. A longer figure is set smaller, and its unit may wrap
  // below it.
  const isLong = useLayout().isPhone && figure.length > 10;
  return (
    <Touchable href={href} style={[useCardStyle(), styles.tile]}>
      <Row align="flex-start">
        <Text variant="label" color="muted" style={styles.grow}>
          {label}
        </Text>
        <Icon glyph={icon} color="primary" size={18} />
      </Row>
      <Text variant={isLong ? 'heading' : 'title'} color={color}>
        {isLong ? figure.replace(/\u00a0(?=\D+$)/, ' ') : figure}
      </Text>
      {detail ? <Text variant="small">{detail}</Text> : null}
    </Touchable>
  );
}

const useStyles = makeStyles(() => ({
  tile: { flexGrow: 1, gap: 4, padding: 16 },
  grow: { flex: 1 },
}));
