import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, use, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button, IconButton, type Action } from './button';
import { Icon, type Glyph } from './icon';
import { Column, InGrid, Row, useWidth } from './layout';
import { Heading, Text } from './text';
import { makeStyles, radius, type ColorName } from './theme';
import { Touchable } from './touchable';

interface CardProps {
  title?: string;
  action?: Action | false;
  /** A lesser action, shown as its icon. */
  tool?: (Action & { icon: Glyph }) | false;
  /** For rows that run from edge to edge, with a hairline between them. */
  list?: boolean;
  children: ReactNode;
}

export function Card({ title, action, tool, list, children }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, use(InGrid) && styles.tall]}>
      {title ? (
        <Row wrap gap={0} style={styles.header}>
          <Heading style={styles.title}>{title}</Heading>
          {action && <Button kind="quiet" {...action} />}
          {tool && <IconButton {...tool} label={`${tool.label}: ${title}`} color="primary" />}
        </Row>
      ) : null}
      {list ? (
        Children.toArray(children).map((row, index) => (
          <View
            key={(row as { key?: string }).key ?? index}
            style={(index > 0 || Boolean(title)) && styles.divided}
          >
            {row}
          </View>
        ))
      ) : (
        <Column gap={16} style={[styles.body, Boolean(title) && styles.underHeader]}>
          {children}
        </Column>
      )}
    </View>
  );
}

export interface ItemProps {
  title: string;
  detail?: string | null;
  icon?: Glyph;
  leading?: ReactNode;
  trailing?: ReactNode;
  href?: string;
  onPress?: () => void;
  /** Its `onPress` opens something, as a link does. */
  opens?: boolean;
  isSelected?: boolean;
}

/** One row of a list. */
export function Item({
  title,
  detail,
  icon,
  leading,
  trailing,
  href,
  onPress,
  opens,
  isSelected,
}: ItemProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {leading ?? (icon && <Icon glyph={icon} color="primary" />)}
      <Column fill>
        <Text variant="strong" align="left">
          {title}
        </Text>
        {detail ? (
          <Text variant="small" align="left">
            {detail}
          </Text>
        ) : null}
      </Column>
      {trailing ? (
        <Column gap={2} align="flex-end">
          {trailing}
        </Column>
      ) : (
        (href || opens) && <Icon glyph={ChevronRight} size={18} />
      )}
    </>
  );
  const style = [styles.item, isSelected && styles.selected];
  return href || onPress ? (
    <Touchable href={href} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

/** The one line of a list that has no rows. */
export function NoItems({ children }: { children: string }): ReactNode {
  return (
    <Text color="muted" style={useStyles().body}>
      {children}
    </Text>
  );
}

const [FACT_WIDTH, ROOMY_FACT_WIDTH, FACT_GAP] = [132, 164, 16];

/** Labelled values in columns, which share the width and grow with the text size. Those without a value are left out. */
export function Facts({
  facts,
}: {
  facts: readonly (readonly [label: string, value: ReactNode])[];
}): ReactNode {
  const [[room, onLayout], { fontScale }] = [useWidth(), useWindowDimensions()];
  const shown = facts.filter(([, value]) => Boolean(value) || value === 0);
  const columnsIn = (least: number): number => Math.floor((room + FACT_GAP) / (least * fontScale + FACT_GAP));
  // Narrow columns only to have two on a phone, or all in one row. Otherwise each has room for a long label.
  const narrow = Math.min(columnsIn(FACT_WIDTH), shown.length <= columnsIn(FACT_WIDTH) ? shown.length : 2);
  const columns = shown.length === 1 ? 1 : Math.max(columnsIn(ROOMY_FACT_WIDTH), narrow, 1);
  const width = room ? Math.floor((room + FACT_GAP) / columns) - FACT_GAP : FACT_WIDTH;
  return (
    <View onLayout={onLayout} style={useStyles().facts}>
      {shown.map(([label, value], index) => (
        <Column key={index} gap={2} style={{ width }}>
          <Text variant="small">{label}</Text>
          {typeof value === 'object' ? value : <Text variant="strong">{value}</Text>}
        </Column>
      ))}
    </View>
  );
}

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
    <Touchable href={href} style={[styles.card, styles.tile]}>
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

const useStyles = makeStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  header: { minHeight: 52, paddingLeft: 16, paddingRight: 6 },
  // Where a long action leaves it less than this, the action goes under it.
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 110, paddingVertical: 12, paddingRight: 8 },
  body: { padding: 16 },
  underHeader: { paddingTop: 2 },
  divided: { borderTopWidth: 1, borderColor: colors.line },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  selected: { backgroundColor: colors.primarySoft },
  facts: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: FACT_GAP },
  tile: { flexGrow: 1, gap: 4, padding: 16 },
  grow: { flex: 1 },
  tall: { flexGrow: 1 },
}));
