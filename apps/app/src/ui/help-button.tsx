import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { createContext, use, type ReactNode } from 'react';
import { t } from '~/i18n/t';
import { IconButton } from './button';
import type { ColorName } from './theme';

/** Opens or closes the help for the screen that is showing. There is none before sign-in. */
export const HelpContext = createContext<((isOpen: boolean) => void) | null>(null);

export function HelpButton({ color = 'muted' }: { color?: ColorName }): ReactNode {
  const setOpen = use(HelpContext);
  return (
    setOpen && (
      <IconButton label={t('Help')} icon={CircleQuestionMark} color={color} onPress={() => setOpen(true)} />
    )
  );
}
