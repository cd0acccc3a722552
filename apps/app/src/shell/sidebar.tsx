import { usePathname } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useWorkplace } from '~/data/workplace';
import { SearchBox } from '~/features/search/search-box';
import { SyncSummary } from '~/features/sync/sync-summary';
import { t } from '~/i18n/t';
import { switchSection } from '~/platform/pages';
import { destinationAt, useDestinations } from '~/ui/destinations';
import { Icon } from '~/ui/icon';
import { Column, Row } from '~/ui/layout';
import { Logo } from '~/ui/logo';
import { Text } from '~/ui/text';
import { makeStyles, radius, useLayout } from '~/ui/theme';
import { Touchable } from '~/ui/touchable';

export function Sidebar(): ReactNode {
  const [styles, pathname, offered, { org, user }, { hasPanes }] = [
    useStyles(),
    usePathname(),
    useDestinations(),
    useWorkplace(),
    useLayout(),
  ];
  // The summary at the foot leads to Sync.
  const destinations = offered.filter(({ href }) => href !== '/sync');
  const current = destinationAt(pathname, destinations);
  const groups = [...new Set(destinations.map(({ group }) => group))];
  return (
    <View role="navigation" style={styles.sidebar}>
      <Row gap={10} style={styles.brand}>
        <Logo />
        <Column fill>
          <Text variant="strong" color="onForest" numberOfLines={2} style={styles.orgName}>
            {org.name}
          </Text>
          <Text variant="small" color="onForestMuted" numberOfLines={1}>
            {user.name}
          </Text>
        </Column>
      </Row>
      <View style={styles.search}>
        <SearchBox />
      </View>
      <ScrollView contentContainerStyle={styles.links}>
        {groups.map((group) => (
          <Fragment key={group ?? ''}>
            {group && (
              <Text variant="small" color="onForestMuted" style={styles.group}>
                {t(group)}
              </Text>
            )}
            {destinations
              .filter((destination) => destination.group === group)
              .map((destination) => {
                const isCurrent = destination === current;
                return (
                  <Touchable
                    key={destination.href}
                    href={destination.href}
                    aria-current={isCurrent ? 'page' : undefined}
                    highlight="forestRaised"
                    onPress={() => switchSection(destination.href)}
                    style={[styles.link, { minHeight: hasPanes ? 30 : 44 }, isCurrent && styles.current]}
                  >
                    <Icon glyph={destination.icon} size={18} color={isCurrent ? 'gold' : 'onForestMuted'} />
                    <Text variant={isCurrent ? 'strong' : 'body'} color="onForest" style={styles.label}>
                      {t(destination.label)}
                    </Text>
                  </Touchable>
                );
              })}
          </Fragment>
        ))}
      </ScrollView>
      <View style={styles.foot}>
        <SyncSummary />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  sidebar: { width: 244, backgroundColor: colors.forest },
  brand: { padding: 16, paddingBottom: 12 },
  search: { paddingHorizontal: 12, paddingBottom: 4 },
  orgName: { lineHeight: 19 },
  links: { paddingHorizontal: 12, paddingVertical: 4, gap: 1 },
  group: { paddingHorizontal: 10, paddingTop: 10, paddingBottom: 2 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 10,
    borderRadius: radius.control,
  },
  current: { backgroundColor: colors.forestRaised },
  label: { flex: 1 },
  foot: { padding: 12 },
}));
