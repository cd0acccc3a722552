import {
  createContext,
  use,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  type ComponentRef,
  type ContextType,
  type ReactNode,
  type RefObject,
} from 'react';
import { View, type ScrollView } from 'react-native';

type Mark = ComponentRef<typeof View>;

/** What a screen that scrolls can offer its questions. They work without it. */
export const Scrolling = createContext<{
  /** Registers the view of a question that has a fault. It returns a function that removes the view again. */
  mark?: (view: Mark) => () => void;
  /** Scrolls to a view. */
  reveal?: (view: Mark) => void;
  /**
   * A new object each time that the user tries to go on. Each repeat then opens its first turn with a fault.
   */
  check?: object;
}>({});

/** An invisible view that registers itself with the screen, so that the screen can scroll to it. */
export function Anchor({ to }: { to: 'mark' | 'reveal' }): ReactNode {
  const tell = use(Scrolling)[to];
  const view = useRef<Mark>(null);
  useEffect(() => tell?.(view.current as Mark), [tell]);
  return <View ref={view} collapsable={false} style={{ position: 'absolute' }} />;
}

interface Scrolled {
  scroller: RefObject<ComponentRef<typeof ScrollView> | null>;
  page: RefObject<Mark | null>;
  scrolling: ContextType<typeof Scrolling>;
}

/** Scrolls to the first fault after each `check`, and to whatever a question asks to have in sight. */
export function useScrolling(check?: object): Scrolled {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const page = useRef<Mark>(null);
  const marks = useRef(new Set<Mark>());
  const scrollToFirst = useCallback(async (views: Mark[]): Promise<void> => {
    const within = page.current;
    if (!within || views.length === 0) return;
    const topOf = (view: Mark): Promise<number> =>
      new Promise((resolve) => view.measureLayout(within, (_, top) => resolve(top)));
    const tops = await Promise.all(views.map(topOf));
    scroller.current?.scrollTo({ y: Math.min(...tops) - 16 });
  }, []);
  const mark = useCallback(
    (view: Mark) => (marks.current.add(view), () => void marks.current.delete(view)),
    [],
  );
  const reveal = useCallback((view: Mark) => void scrollToFirst([view]), [scrollToFirst]);
  useEffect(() => void (check && scrollToFirst([...marks.current])), [check, scrollToFirst]);
  return { scroller, page, scrolling: useMemo(() => ({ mark, reveal, check }), [mark, reveal, check]) };
}
