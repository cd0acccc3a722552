import { usePathname } from 'expo-router';
import Menu from 'lucide-react-native/icons/menu';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { msg, t } from '~/i18n/t';
import { switchSection } from '~/platform/pages';
import { TAB_COUNT, useDestinations } from '~/ui/destinations';
import { Icon } from '~/ui/icon';
import { Text } from '~/ui/text';
import { makeStyles, radius } from '~/ui/theme';
import { Touchable } from '~/ui/touchable';

const MORE = { href: '/more', label: msg('More'), icon: Menu };

/** Shown on top-level screens only: a form or a record needs the room, and has a way back. */
export function TabBar(): ReactNode {
  const styles = useStyles();
  const pathname = usePathname();
  const destinations = useDestinations();
  if (![...destinations, MORE].some(({ href }) => href === pathname)) return null;
  const tabs =
    destinations.length > TAB_COUNT + 1 ? [...destinations.slice(0, TAB_COUNT), MORE] : destinations;
  const current = tabs.find(({ href }) => href === pathname) ?? MORE;
  return (
    <View role="navigation" style={styles.bar}>
      {tabs.map((tab) => (
        <Touchable
          key={tab.href}
          href={tab.href}
          aria-current={tab === current ? 'page' : undefined}
          highlight="none"
          onPress={() => switchSection(tab.href)}
          style={styles.tab}
        >
          <View style={[styles.pill, tab === current && styles.current]}>
            <Icon glyph={tab.icon} size={21} color={tab === current ? 'primary' : 'muted'} />
          </View>
          <Text
            variant="label"
            color={tab === current ? 'primary' : 'muted'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.label}
          >
            {t(tab.label)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.surface },
  tab: { flex: 1, alignItems: 'center', gap: 1, paddingTop: 7, paddingBottom: 6 },
  pill: { paddingHorizontal: 16, paddingVertical: 4, borderRadius: radius.round },
  current: { backgroundColor: colors.primarySoft },
  label: { fontSize: 12 },
}));
