import { createContext, type ComponentRef, type RefCallback } from 'react';
import type { View } from 'react-native';

export type Mark = ComponentRef<typeof View>;

/** What a screen that scrolls can offer its questions. They work without it. */
export const Scrolling = createContext<{
  /** Is given a view in each question that is marked as faulty. */
  mark?: RefCallback<Mark>;
  /** Scrolls to a view. */
  reveal?: (view: Mark | null) => void;
  /** A new object for each try to go on, at which each repeat opens its first faulty turn. */
  check?: object;
}>({});
