import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '~/i18n/t';
import { Button, type Action } from './button';
import { Icon, type Glyph } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { makeStyles, markOf, radius, useColors, type ColorName, type Tone } from './theme';

/** A status is a colour, an icon and a word. `label` is marked with `msg`, and translated when shown. */
export interface StatusLook {
  label: string;
  tone: Tone;
  icon: Glyph;
}

export function Badge({ label, tone, icon }: StatusLook): ReactNode {
  return (
    <Row gap={5} style={[useStyles().badge, { backgroundColor: useColors()[`${tone}Soft`] }]}>
      <Icon glyph={icon} color={tone} size={13} />
      <Text variant="label" color={tone} numberOfLines={1}>
        {t(label)}
      </Text>
    </Row>
  );
}

const NOTICE_ICONS: Record<Tone, Glyph> = {
  good: CircleCheck,
  info: Info,
  neutral: Info,
  warn: TriangleAlert,
  bad: CircleAlert,
};

export function Notice({
  tone = 'info',
  title,
  action,
  children,
}: {
  tone?: Tone;
  title?: string;
  action?: Action;
  children?: string;
}): ReactNode {
  const styles = useStyles();
  return (
    <Row
      role={tone === 'bad' ? 'alert' : 'status'}
      gap={10}
      align="flex-start"
      style={[styles.notice, { backgroundColor: useColors()[`${tone}Soft`] }]}
    >
      <Icon glyph={NOTICE_ICONS[tone]} color={tone} />
      <Row fill wrap>
        <Column gap={2} style={styles.words}>
          {title ? <Text variant="strong">{title}</Text> : null}
          {children ? <Text>{children}</Text> : null}
        </Column>
        {action && <Button {...action} />}
      </Row>
    </Row>
  );
}

/** A share from 0 to 1 as a bar. The figure belongs beside it. */
export function Meter({ share, color = 'primary' }: { share: number; color?: ColorName }): ReactNode {
  return (
    <View aria-hidden style={useStyles().track}>
      <View
        style={{
          height: '100%',
          width: `${Math.min(1, Math.max(0, share)) * 100}%`,
          backgroundColor: markOf(useColors(), color),
        }}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: radius.round,
  },
  notice: { padding: 12, borderRadius: radius.control },
  // If the action would leave the words less than this width, it wraps under them.
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 260, alignSelf: 'flex-start' },
  track: {
    alignSelf: 'stretch',
    height: 6,
    borderRadius: 3,
    overflow: 'hidden',
    backgroundColor: colors.line,
  },
}));
