import type { UseQueryResult } from '@tanstack/react-query';
import { Unreachable } from '@trace/device/link/server-api';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { formatMoment } from '~/i18n/format';
import { sayError, t } from '~/i18n/t';
import { Button, type Action } from './button';
import { Icon, type Glyph } from './icon';
import { Column } from './layout';
import { Notice } from './status';
import { Heading, Text } from './text';
import { makeStyles, radius, useColors } from './theme';

export interface EmptyProps {
  icon: Glyph;
  title: string;
  /** What to do next. */
  text?: string;
  action?: Action | false;
}

export function Empty({ icon, title, text, action }: EmptyProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap={16} style={styles.centre}>
      <View style={styles.disc}>
        <Icon glyph={icon} color="primary" size={28} />
      </View>
      <Column gap={4} style={styles.words}>
        <Heading align="center">{title}</Heading>
        {text ? (
          <Text color="muted" align="center">
            {text}
          </Text>
        ) : null}
      </Column>
      {action && <Button kind="primary" {...action} />}
    </Column>
  );
}

export function Loading({ text }: { text?: string }): ReactNode {
  return (
    <Column gap={12} style={useStyles().centre}>
      <ActivityIndicator aria-label={t('Loading')} color={useColors().primary} />
      {text ? (
        <Text color="muted" align="center">
          {text}
        </Text>
      ) : null}
    </Column>
  );
}

/** Shows what the server answered, or that it is being asked, or why it could not be. */
export function Online<Result>({
  query,
  children,
}: {
  query: UseQueryResult<Result>;
  children: (result: Result) => ReactNode;
}): ReactNode {
  if (query.isError) {
    const retry = { label: t('Try again'), onPress: query.refetch, busy: query.isFetching };
    return (
      <Notice tone={query.error instanceof Unreachable ? 'neutral' : 'bad'} action={retry}>
        {sayError(query.error)}
      </Notice>
    );
  }
  return query.data === undefined ? <Loading /> : children(query.data);
}

/** Stands over figures that the server gave at an earlier moment, and cannot give now. */
export function OfflineFigures({ at }: { at: string }): ReactNode {
  return (
    <Notice tone="neutral">
      {t('Offline. These are the figures of {{time}}.', { time: formatMoment(at) })}
    </Notice>
  );
}

const useStyles = makeStyles((colors) => ({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 24,
    paddingVertical: 40,
  },
  disc: { padding: 18, borderRadius: radius.round, backgroundColor: colors.primarySoft },
  words: { maxWidth: 380 },
}));
