import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { font } from '~/platform/font';
import { useColors, type ColorName } from './theme';

export const type = StyleSheet.create({
  display: { ...font(600), fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  title: { ...font(600), fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  heading: { ...font(600), fontSize: 17, lineHeight: 24 },
  body: { ...font(400), fontSize: 15, lineHeight: 22 },
  strong: { ...font(500), fontSize: 15, lineHeight: 22 },
  label: { ...font(500), fontSize: 13, lineHeight: 18 },
  small: { ...font(400), fontSize: 13, lineHeight: 18 },
});

interface Props extends TextProps {
  variant?: keyof typeof type;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = variant === 'small' ? 'muted' : 'ink',
  align,
  style,
  ...props
}: Props): ReactNode {
  return (
    <NativeText {...props} style={[type[variant], { color: useColors()[color], textAlign: align }, style]} />
  );
}

export function Heading({ level = 2, ...props }: Props & { level?: 1 | 2 | 3 }): ReactNode {
  return <Text role="heading" aria-level={level} variant={level === 1 ? 'title' : 'heading'} {...props} />;
}
