import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { t } from '~/i18n/t';
import { Button, IconButton, type Action } from './button';
import { Dialog } from './dialog';
import { Column } from './layout';
import { useLayout } from './theme';

/**
 * The most letters that an action's label may have to stand in the header. A longer one would crowd the
 * title.
 */
const LONGEST_LABEL = 14;

/** A header's lesser actions where room is short: a single short one by its name, and otherwise behind a button. */
export function MoreActions({ actions }: { actions: Action[] }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const { isPhone } = useLayout();
  const { fontScale } = useWindowDimensions();
  const [only] = actions;
  if (!only) return null;
  if (actions.length === 1 && only.label.length * fontScale <= LONGEST_LABEL)
    return (
      <View style={isPhone && { marginRight: -10 }}>
        <Button kind="quiet" {...only} icon={undefined} />
      </View>
    );
  function choose({ href, onPress }: Action): void {
    setOpen(false);
    if (href) router.push(href);
    onPress?.();
  }
  return (
    <>
      <IconButton label={t('More actions')} icon={Ellipsis} onPress={() => setOpen(true)} />
      {isOpen && (
        <Dialog title={t('More actions')} onClose={() => setOpen(false)}>
          <Column gap={8}>
            {actions.map((action) => (
              <Button key={action.label} {...action} href={undefined} onPress={() => choose(action)} />
            ))}
          </Column>
        </Dialog>
      )}
    </>
  );
}
