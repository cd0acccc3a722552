import { usePathname } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useWorkplace } from '~/data/workplace';
import { useNewInInbox } from '~/features/inbox/use-inbox';
import { SearchBox } from '~/features/search/search-box';
import { SyncSummary } from '~/features/sync/sync-summary';
import { t } from '~/i18n/t';
import { switchSection } from '~/platform/pages';
import { destinationAt, useDestinations, type Destination } from '~/ui/destinations';
import { Icon } from '~/ui/icon';
import { Column, Row } from '~/ui/layout';
import { Logo } from '~/ui/logo';
import { Text } from '~/ui/text';
import { makeStyles, radius, useLayout } from '~/ui/theme';
import { Touchable } from '~/ui/touchable';

export function Sidebar(): ReactNode {
  const styles = useStyles();
  const pathname = usePathname();
  const offered = useDestinations();
  const workplace = useWorkplace();
  const { hasPanes } = useLayout();
  const unseen = useNewInInbox();
  const { org, user } = workplace;
  // Sync has no link of its own, since the summary at the foot of the sidebar leads there.
  const destinations = offered.filter(({ href }) => href !== '/sync');
  const current = destinationAt(pathname, destinations);
  const parentOf = (destination: Destination): Destination | undefined =>
    destinations.find(({ href }) => href === destination.under?.(workplace));
  const opened = current && (parentOf(current) ?? current);
  const main = destinations.filter((destination) => !parentOf(destination));
  const withChildren = (parent: Destination): Destination[] => [
    parent,
    ...destinations.filter((each) => parent === opened && parentOf(each) === parent),
  ];
  const groups = [...new Set(main.map(({ group }) => group))];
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
            {main
              .filter((destination) => destination.group === group)
              .flatMap(withChildren)
              .map((destination) => {
                const isCurrent = destination === current;
                return (
                  <Touchable
                    key={destination.href}
                    href={destination.href}
                    aria-current={isCurrent ? 'page' : undefined}
                    highlight="forestRaised"
                    onPress={() => switchSection(destination.href)}
                    style={[
                      styles.link,
                      { minHeight: hasPanes ? 30 : 44 },
                      isCurrent && styles.current,
                      parentOf(destination) && styles.child,
                    ]}
                  >
                    <Icon glyph={destination.icon} size={18} color={isCurrent ? 'gold' : 'onForestMuted'} />
                    <Text variant={isCurrent ? 'strong' : 'body'} color="onForest" style={styles.label}>
                      {t(destination.label)}
                    </Text>
                    {destination.href === '/inbox' && unseen > 0 && (
                      <Text variant="label" color="gold">
                        {t('{{count}} new', { count: unseen })}
                      </Text>
                    )}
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
  child: { marginLeft: 20 },
  label: { flex: 1 },
  foot: { padding: 12 },
}));
