import type { GestureResponderEvent } from 'react-native';

export type OnPress = (event: GestureResponderEvent) => void;

/** The properties of a control that leads to another screen. */
export const linkTo = (_href: string, onPress: OnPress): { onPress: OnPress } => ({ onPress });
