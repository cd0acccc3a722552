import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { createContext, use, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '~/i18n/t';
import { usePageTitle } from '~/platform/pages';
import { Button, IconButton, offered, type Action, type Actions } from './button';
import { HelpButton } from './help-button';
import { Column, Row } from './layout';
import { MoreActions } from './more-actions';
import { Heading, Text } from './text';
import { makeStyles, useLayout } from './theme';

/** Set while a screen is shown beside a list. It closes that pane. */
export const PaneContext = createContext<(() => void) | null>(null);

/** Returns to where the user came from or, after a reload, to `href`. */
export const goBack = (href: string): void => (router.canGoBack() ? router.back() : router.replace(href));

const MAX_WIDTHS = { form: 680, narrow: 680, page: 1200, list: undefined };

interface Props {
  title: string;
  subtitle?: string;
  /** The screen above this one, or how to leave one that has no address. Top-level screens have none. */
  back?: string | (() => void);
  /** The one main action. On a phone it sits under the thumb. */
  primary?: Action | false;
  /** Other actions. On a phone, several are behind one button. */
  actions?: Actions;
  /** A `list` fills the screen and scrolls by itself. A `form` has its main action at its end. */
  kind?: keyof typeof MAX_WIDTHS;
  /** Set while a pane is open beside the screen, and has taken half of its width. */
  isBesidePane?: boolean;
  /** What follows a form and its main action. */
  below?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  back,
  primary,
  actions,
  kind = 'page',
  isBesidePane,
  below,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const layout = useLayout();
  const closePane = use(PaneContext);
  usePageTitle(closePane ? undefined : title);
  // The view that avoids the keyboard measures itself from its parent, which starts under the status bar, but
  // measures the keyboard from the top of the screen. It needs this offset between the two.
  const { top } = useSafeAreaInsets();
  const isRoomy = layout.isWide && !closePane;
  const others = offered(actions);
  const main = primary && <Button kind="primary" {...primary} />;
  const buttons = others.map((action) => <Button key={action.label} {...action} />);
  const frame = [
    styles.frame,
    { maxWidth: layout.isWide ? MAX_WIDTHS[kind] : undefined, paddingHorizontal: isRoomy ? 32 : 16 },
  ];

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.screen}>
      <Row
        wrap={!layout.isPhone && !closePane}
        style={[frame, layout.isWide ? styles.wideHeader : styles.header]}
      >
        {back && !closePane && (
          <View style={styles.back}>
            <IconButton
              label={t('Back')}
              icon={ArrowLeft}
              onPress={typeof back === 'string' ? () => goBack(back) : back}
            />
          </View>
        )}
        <Column style={styles.titles}>
          <Heading
            level={closePane ? 2 : 1}
            variant={back && !layout.isWide ? 'heading' : 'title'}
            numberOfLines={2}
          >
            {title}
          </Heading>
          {subtitle ? <Text variant="small">{subtitle}</Text> : null}
        </Column>
        {!closePane && <HelpButton />}
        {!layout.isPhone && !closePane && (
          <Row wrap style={styles.actions}>
            {isBesidePane ? <MoreActions actions={others} /> : buttons}
            {isRoomy && kind !== 'form' && main}
          </Row>
        )}
        {layout.isPhone && <MoreActions actions={others} />}
        {closePane && <IconButton label={t('Close')} icon={X} onPress={closePane} />}
      </Row>

      {kind === 'list' ? (
        <Column fill gap={12} style={layout.isWide && [frame, styles.wideList]}>
          {children}
        </Column>
      ) : (
        <ScrollView
          // On a small or zoomed screen a page of mere text overflows, and the keyboard must be able to scroll it.
          focusable={layout.isPhone && kind !== 'form'}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[frame, styles.content]}
        >
          {closePane && (main || buttons.length > 0) && (
            <Row wrap>
              {main}
              {buttons}
            </Row>
          )}
          {children}
          {isRoomy && kind === 'form' && <Row>{main}</Row>}
          {below}
        </ScrollView>
      )}

      {!layout.isWide && main && <View style={styles.thumbBar}>{main}</View>}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  frame: { width: '100%' },
  header: { minHeight: 64, paddingVertical: 10 },
  wideHeader: { paddingTop: 24, paddingBottom: 16, minHeight: 88 },
  back: { marginLeft: -12 },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  // Without a limit the row never wraps, and its last button slides under an open pane.
  actions: { maxWidth: '100%' },
  content: { flexGrow: 1, gap: 16, paddingTop: 2, paddingBottom: 32 },
  wideList: { paddingBottom: 24 },
  thumbBar: {
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
