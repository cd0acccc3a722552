import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { makeStyles, radius, useColors, useLayout, type ColorName } from './theme';
import { Touchable } from './touchable';

/** Something that the user can do, wherever it ends up being shown. */
export interface Action {
  label: string;
  icon?: Glyph;
  href?: string;
  onPress?: () => unknown;
  disabled?: boolean;
  busy?: boolean;
  destructive?: boolean;
}

/** Actions, with those that do not apply left as `false`. */
export type Actions = readonly (Action | false | null | undefined)[];

export const offered = (actions: Actions = []): Action[] =>
  actions.filter((action) => Boolean(action)) as Action[];

const KINDS = {
  primary: { ground: 'primary', ink: 'onPrimary' },
  secondary: { ground: 'surface', ink: 'ink' },
  quiet: { ground: undefined, ink: 'primary' },
} satisfies Record<string, { ground?: ColorName; ink: ColorName }>;

export function Button({
  kind = 'secondary',
  label,
  icon,
  href,
  onPress,
  disabled,
  busy,
  destructive,
}: Action & { kind?: keyof typeof KINDS }): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const { controlHeight } = useLayout();
  const isFilled = kind === 'primary';
  const ground = destructive && isFilled ? 'bad' : KINDS[kind].ground;
  const ink = destructive && !isFilled ? 'bad' : KINDS[kind].ink;
  return (
    <Touchable
      href={href}
      onPress={onPress && (() => void onPress())}
      disabled={disabled || busy}
      aria-busy={busy}
      highlight={isFilled ? 'none' : 'sunken'}
      style={[
        styles.button,
        styles[kind],
        { minHeight: controlHeight, backgroundColor: ground && colors[ground] },
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} size={18} />
      ) : (
        icon && <Icon glyph={icon} color={ink} size={18} />
      )}
      <Text variant="strong" color={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  icon,
  href,
  onPress,
  disabled,
  color = 'ink',
}: Action & { icon: Glyph; color?: ColorName }): ReactNode {
  const styles = useStyles();
  const { controlHeight: size } = useLayout();
  return (
    <Touchable
      aria-label={label}
      href={href}
      onPress={onPress && (() => void onPress())}
      disabled={disabled}
      style={[styles.icon, { width: size, height: size }]}
    >
      <Icon glyph={icon} color={color} />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 6,
    borderRadius: radius.control,
  },
  primary: { paddingHorizontal: 18 },
  secondary: { paddingHorizontal: 14, borderWidth: 1, borderColor: colors.line },
  quiet: { paddingHorizontal: 10 },
  label: { flexShrink: 1 },
  icon: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
}));
