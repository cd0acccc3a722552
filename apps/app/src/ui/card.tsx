import { Children, use, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Button, IconButton, type Action } from './button';
import type { Glyph } from './icon';
import { Column, InGrid, Row } from './layout';
import { Heading } from './text';
import { makeStyles, radius } from './theme';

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

/** The card's surface, for a part that is pressed as a whole. */
export const useCardStyle = (): ViewStyle => useStyles().card;

const useStyles = makeStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  header: { minHeight: 52, paddingLeft: 16, paddingRight: 6 },
  // If a long action would leave the title less than this width, the action wraps under the title.
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 110, paddingVertical: 12, paddingRight: 8 },
  body: { padding: 16 },
  underHeader: { paddingTop: 2 },
  divided: { borderTopWidth: 1, borderColor: colors.line },
  tall: { flexGrow: 1 },
}));
