import type { ReactNode } from 'react';
import { useCardStyle } from './card';
import { Icon, type Glyph } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { makeStyles, type ColorName } from './theme';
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
  return (
    <Touchable href={href} style={[useCardStyle(), styles.tile]}>
      <Row align="flex-start">
        <Text variant="label" color="muted" style={styles.grow}>
          {label}
        </Text>
        <Icon glyph={icon} color="primary" size={18} />
      </Row>
      <Text variant="title" color={color}>
        {figure}
      </Text>
      {detail ? <Text variant="small">{detail}</Text> : null}
    </Touchable>
  );
}

const useStyles = makeStyles(() => ({
  tile: { flexGrow: 1, gap: 4, padding: 16 },
  grow: { flex: 1 },
}));
