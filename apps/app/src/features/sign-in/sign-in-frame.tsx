import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { t } from '~/i18n/t';
import { usePageTitle } from '~/platform/pages';
import { Column, Row } from '~/ui/layout';
import { Logo } from '~/ui/logo';
import { Heading, Text } from '~/ui/text';
import { makeStyles, useColors, useLayout } from '~/ui/theme';

const FARMS = 27;
const LOADS = [70, 170, 270];

/** A drawing of many farms that flow into a few loads, and those into one lot. */
function Confluence(): ReactNode {
  const { gold, onForestMuted } = useColors();
  return (
    <Svg
      aria-hidden
      width="100%"
      height={340}
      viewBox="0 0 520 340"
      fill="none"
      preserveAspectRatio="xMinYMid meet"
    >
      {Array.from({ length: FARMS }, (_, farm) => {
        const x = 8 + ((farm * 37) % 64);
        const y = 8 + farm * 12.4;
        const load = LOADS[Math.floor(farm / 9)] as number;
        return (
          <G key={farm} opacity={farm === 6 ? 1 : 0.45}>
            <Path
              d={`M${x} ${y}C170 ${y} 170 ${load} 280 ${load}`}
              stroke={farm === 6 ? gold : onForestMuted}
              strokeWidth={farm === 6 ? 2 : 1}
            />
            <Circle cx={x} cy={y} r={farm === 6 ? 4.5 : 2.5} fill={farm === 6 ? gold : onForestMuted} />
          </G>
        );
      })}
      {LOADS.map((y, index) => (
        <G key={y} opacity={index === 0 ? 1 : 0.55}>
          <Path
            d={`M280 ${y}C390 ${y} 390 170 500 170`}
            stroke={index === 0 ? gold : onForestMuted}
            strokeWidth={3}
          />
          <Circle cx={280} cy={y} r={6} fill={index === 0 ? gold : onForestMuted} />
        </G>
      ))}
      <Circle cx={500} cy={170} r={11} fill={gold} />
    </Svg>
  );
}

/** The frame of the screens before sign-in. */
export function SignInFrame({
  title,
  text,
  children,
}: {
  title: string;
  text?: string;
  children?: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const { isWide } = useLayout();
  const insets = useSafeAreaInsets();
  usePageTitle(title);
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, isWide && styles.sideBySide]}>
      <View role="banner" style={[styles.brand, isWide ? styles.wideBrand : { paddingTop: insets.top + 20 }]}>
        <Row gap={10}>
          <Logo />
          <Text variant="heading" color="onForest">
            Commodity Trace
          </Text>
        </Row>
        {isWide && <Confluence />}
        {isWide && (
          <Text variant="display" color="onForest" style={styles.motto}>
            {t('From the plot to the shelf, with or without a signal.')}
          </Text>
        )}
      </View>
      <ScrollView
        role="main"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          isWide && styles.centred,
          { paddingBottom: insets.bottom + 32 },
        ]}
      >
        <Column gap={16} style={styles.column}>
          <Column gap={4}>
            <Heading level={1}>{title}</Heading>
            {text ? <Text color="muted">{text}</Text> : null}
          </Column>
          {children}
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.ground },
  sideBySide: { flexDirection: 'row' },
  brand: { padding: 20, backgroundColor: colors.forest },
  wideBrand: { width: '44%', padding: 48, justifyContent: 'space-between' },
  motto: { maxWidth: 440 },
  content: { flexGrow: 1, alignItems: 'center', paddingHorizontal: 20, paddingTop: 28 },
  centred: { justifyContent: 'center' },
  column: { width: '100%', maxWidth: 420 },
}));
