import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type ViewProps } from 'react-native';
import { linkTo } from '~/platform/link';
import { useColors, type ColorName } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  href?: string;
  style?: ViewProps['style'];
  /** The ground under a pointer or a finger. With `none`, the whole control dims instead. */
  highlight?: ColorName | 'none';
  children: ReactNode;
}

/** Anything that can be tapped, which shows that it was. */
export function Touchable({
  href,
  onPress,
  style,
  highlight = 'sunken',
  ...props
}: TouchableProps): ReactNode {
  const colors = useColors();
  const [isHovered, setHovered] = useState(false);
  const lit = highlight === 'none' ? { opacity: 0.88 } : { backgroundColor: colors[highlight] };
  return (
    <Pressable
      role={href ? 'link' : 'button'}
      {...props}
      {...(href ? linkTo(href, onPress ?? (() => router.push(href))) : { onPress })}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      style={({ pressed }) => [
        style,
        (pressed || isHovered) && lit,
        pressed && { opacity: 0.75 },
        props.disabled && { opacity: 0.45 },
      ]}
    />
  );
}
