import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '~/i18n/t';
import { useFocusReturn } from '~/platform/focus';
import { useModalTurn } from '~/platform/modal-turn';
import { Button, IconButton, offered, type Action, type Actions } from './button';
import { Column, Row } from './layout';
import { Heading } from './text';
import { makeStyles, radius, useLayout } from './theme';

export interface DialogProps {
  title: string;
  onClose: () => void;
  primary?: Action;
  actions?: Actions;
  /** The content scrolls by itself and runs from edge to edge, as a long list does. */
  tall?: boolean;
  children: ReactNode;
}

/** How a dialog looks. Screens use `Dialog`, which puts their questions and toasts `above` it. */
export function DialogFrame({
  title,
  onClose,
  primary,
  actions,
  tall,
  children,
  above,
}: DialogProps & { above?: ReactNode }): ReactNode {
  const styles = useStyles();
  const { isWide } = useLayout();
  const insets = useSafeAreaInsets();
  useFocusReturn();
  const isShown = useModalTurn();
  const buttons = [
    ...offered(actions).map((action) => <Button key={action.label} {...action} />),
    ...(primary ? [<Button key="primary" kind="primary" {...primary} />] : []),
  ];
  return (
    <Modal
      visible={isShown}
      transparent
      statusBarTranslucent
      animationType="none"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, isWide && styles.centred, { paddingTop: insets.top + 24 }]}
      >
        <View
          style={[
            styles.panel,
            isWide ? styles.box : styles.sheet,
            tall && styles.tall,
            { paddingBottom: insets.bottom },
          ]}
        >
          <Row style={styles.header}>
            <Heading style={styles.title}>{title}</Heading>
            <IconButton label={t('Close')} icon={X} onPress={onClose} />
          </Row>
          {tall ? (
            <Column fill>{children}</Column>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
              {children}
            </ScrollView>
          )}
          {buttons.length > 0 && (
            <Row wrap justify="flex-end" style={styles.footer}>
              {buttons.map((button) => (
                <View key={button.key} style={[styles.button, !isWide && styles.wideButton]}>
                  {button}
                </View>
              ))}
            </Row>
          )}
        </View>
        {/*
          The backdrop comes after the panel and is drawn behind it, so that the keyboard's first stop is
          inside the dialog.
        */}
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, styles.behind]}
        />
      </KeyboardAvoidingView>
      {above}
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim },
  centred: { justifyContent: 'center' },
  behind: { zIndex: -1 },
  panel: { width: '100%', flexShrink: 1, backgroundColor: colors.surface, overflow: 'hidden' },
  sheet: { maxWidth: 640, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  box: {
    maxWidth: 520,
    marginBottom: 24,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
  },
  tall: { height: 640 },
  header: { paddingLeft: 16, paddingRight: 8, paddingVertical: 8 },
  title: { flex: 1 },
  body: { gap: 16, paddingHorizontal: 16, paddingBottom: 20 },
  footer: { paddingHorizontal: 16, paddingVertical: 12, borderTopWidth: 1, borderColor: colors.line },
  button: { maxWidth: '100%' },
  wideButton: { flexGrow: 1 },
}));
