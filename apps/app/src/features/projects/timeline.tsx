import type { Project } from '@trace/domain/projects/records';
import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { useToday } from '~/data/today';
import { dotted, formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Column, Row } from '~/ui/layout';
import { Badge } from '~/ui/status';
import { Text } from '~/ui/text';
import { makeStyles, radius } from '~/ui/theme';
import { Touchable } from '~/ui/touchable';
import { ACTIVITY_LOOKS, progressOf, sayDates, sayProgress } from './labels';
import type { ActivityRow } from './queries';

const DAY_MS = 86_400_000;
const percent = (share: number): DimensionValue => `${share * 100}%`;

/** Each activity as a bar over its dates, filled as far as it has come towards its target. */
export function Timeline({ project, rows }: { project: Project; rows: readonly ActivityRow[] }): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const days = [project, ...rows].flatMap(({ start, end }) => [start, end]).sort();
  const first = days[0] as string;
  const last = days.at(-1) as string;
  const span = Date.parse(last) - Date.parse(first) + DAY_MS;
  const placeOf = (day: string): number => (Date.parse(day) - Date.parse(first)) / span;
  const isRunning = first <= today && today <= last;
  return (
    <Column gap={4}>
      <Row justify="space-between" wrap>
        <Text variant="small">{formatDay(first)}</Text>
        <Text variant="small">{formatDay(last)}</Text>
      </Row>
      {rows.map((row) => (
        <Touchable key={row.id} href={`/projects/activities/${row.id}`} style={styles.row}>
          <Row>
            <Column fill>
              <Text variant="strong">{row.title}</Text>
              <Text variant="small">{dotted(sayProgress(row), row.assignee, sayDates(row))}</Text>
            </Column>
            <Badge {...ACTIVITY_LOOKS[row.state]} />
          </Row>
          <View aria-hidden style={styles.track}>
            <View
              style={[
                styles.bar,
                {
                  left: percent(placeOf(row.start)),
                  width: percent(placeOf(row.end) - placeOf(row.start) + DAY_MS / span),
                },
              ]}
            >
              <View style={[styles.fill, { width: percent(progressOf(row)) }]} />
            </View>
            {isRunning && <View style={[styles.today, { left: percent(placeOf(today)) }]} />}
          </View>
        </Touchable>
      ))}
      {isRunning && (
        <Row gap={0}>
          <View style={{ width: percent(placeOf(today)), flexShrink: 1 }} />
          <Text variant="label" color="muted">
            {t('Today')}
          </Text>
        </Row>
      )}
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { gap: 8, paddingVertical: 10 },
  track: { height: 14, borderRadius: radius.round, backgroundColor: colors.sunken },
  bar: {
    height: 14,
    minWidth: 8,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.primary,
    borderRadius: radius.round,
    backgroundColor: colors.primarySoft,
  },
  fill: { height: 12, backgroundColor: colors.primary },
  today: { position: 'absolute', top: -4, bottom: -4, width: 2, backgroundColor: colors.gold },
}));
