import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useId, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sayError, t } from '~/i18n/t';
import { createStore } from '~/platform/store';
import { DialogFrame } from './dialog-frame';
import { useIsJustShown } from './double-tap';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { makeStyles, radius } from './theme';

interface Question {
  title: string;
  text: string;
  /** Names the action, never "OK". */
  yes: string;
  no?: string;
  destructive?: boolean;
  /**
   * Set for a question that a tap on Save brings up. The second tap of a double tap must then not answer it.
   */
  interruptsSave?: boolean;
}

interface Raised {
  /** The layers that were open when it was raised. It is shown in the topmost of them that is still open. */
  over: readonly string[];
}

interface Asked extends Question, Raised {
  answer: (isYes: boolean) => void;
}

interface Note extends Raised {
  text: string;
  isFailure: boolean;
}

/** Each `Overlays` that is rendered, from the page up to the newest dialog. */
const layers = createStore<readonly string[]>([]);
const question = createStore<Asked | null>(null);
const note = createStore<Note | null>(null);

export function confirm(asked: Question): Promise<boolean> {
  return new Promise((resolve) => {
    question.set({ ...asked, over: layers.get(), answer: (isYes) => (question.set(null), resolve(isYes)) });
  });
}

export const toast = (text: string): void => note.set({ text, isFailure: false, over: layers.get() });

/** For an action that has no form to show its failure in. Returns whether it worked. */
export async function tryAction(action: () => Promise<unknown>, done?: string): Promise<boolean> {
  try {
    await action();
    if (done) toast(done);
    return true;
  } catch (error) {
    note.set({ text: sayError(error), isFailure: true, over: layers.get() });
    return false;
  }
}

function Toast({ shown }: { shown: Note | null }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useEffect(() => {
    const timer = shown && setTimeout(() => note.set(null), shown.isFailure ? 8000 : 3000);
    return () => void (timer && clearTimeout(timer));
  }, [shown]);
  return (
    <View aria-live="polite" style={[styles.perch, { bottom: insets.bottom + 140 }]}>
      {shown && (
        <Row gap={10} style={styles.toast}>
          <Icon glyph={shown.isFailure ? CircleAlert : CircleCheck} color="ground" />
          <Text color="ground" style={styles.words}>
            {shown.text}
          </Text>
        </Row>
      )}
    </View>
  );
}

function QuestionDialog({ asked }: { asked: Asked }): ReactNode {
  const isTooSoon = useIsJustShown() && asked.interruptsSave;
  // A browser's Back button works behind a dialog, and the question would stay over a screen that it is not about.
  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    const decline = (): void => asked.answer(false);
    addEventListener('popstate', decline);
    return () => removeEventListener('popstate', decline);
  }, [asked]);
  return (
    <DialogFrame
      title={asked.title}
      onClose={() => asked.answer(false)}
      actions={[{ label: asked.no ?? t('Cancel'), onPress: () => asked.answer(false) }]}
      primary={{
        label: asked.yes,
        destructive: asked.destructive,
        disabled: isTooSoon,
        onPress: () => asked.answer(true),
      }}
    >
      <Text>{asked.text}</Text>
    </DialogFrame>
  );
}

/**
 * Where `confirm` and `toast` appear: above every screen, and again in each dialog. A dialog covers the page's
 * toasts, and iOS presents a second modal only from within the first.
 */
export function Overlays(): ReactNode {
  const layer = useId();
  const open = layers.use();
  useEffect(() => {
    layers.set([...layers.get(), layer]);
    return () => layers.set(layers.get().filter((other) => other !== layer));
  }, [layer]);
  const ifHere = <Shown extends Raised>(raised: Shown | null): Shown | null =>
    raised?.over.findLast((other) => open.includes(other)) === layer ? raised : null;
  const asked = ifHere(question.use());
  return (
    <>
      <Toast shown={ifHere(note.use())} />
      {asked && <QuestionDialog key={asked.title} asked={asked} />}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  perch: { position: 'absolute', left: 16, right: 16, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    maxWidth: 520,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: radius.card,
    backgroundColor: colors.ink,
  },
  words: { flexShrink: 1 },
}));
