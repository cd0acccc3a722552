import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { makeStyles } from './theme';
import { Touchable } from './touchable';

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
    <Text color="muted" style={useStyles().none}>
      {children}
    </Text>
  );
}

const useStyles = makeStyles((colors) => ({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  selected: { backgroundColor: colors.primarySoft },
  none: { padding: 16 },
}));
