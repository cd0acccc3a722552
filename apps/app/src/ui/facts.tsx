import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Column, useWidth } from './layout';
import { Text } from './text';
import { makeStyles } from './theme';

const [FACT_WIDTH, ROOMY_FACT_WIDTH, FACT_GAP] = [132, 164, 16];

/** Labelled values in columns, which share the width and grow with the text size. Those without a value are left out. */
export function Facts({
  facts,
}: {
  facts: readonly (readonly [label: string, value: ReactNode])[];
}): ReactNode {
  const [room, onLayout] = useWidth();
  const { fontScale } = useWindowDimensions();
  const shown = facts.filter(([, value]) => Boolean(value) || value === 0);
  const columnsIn = (least: number): number => Math.floor((room + FACT_GAP) / (least * fontScale + FACT_GAP));
  // Narrow columns are used only to fit two on a phone, or all facts in one row. Otherwise each column has
  // room for a long label.
  const narrow = Math.min(columnsIn(FACT_WIDTH), shown.length <= columnsIn(FACT_WIDTH) ? shown.length : 2);
  const columns = shown.length === 1 ? 1 : Math.max(columnsIn(ROOMY_FACT_WIDTH), narrow, 1);
  const width = room ? Math.floor((room + FACT_GAP) / columns) - FACT_GAP : FACT_WIDTH;
  return (
    <View onLayout={onLayout} style={useStyles().facts}>
      {shown.map(([label, value], index) => (
        <Column key={index} gap={2} style={{ width }}>
          <Text variant="small">{label}</Text>
          {typeof value === 'object' ? value : <Text variant="strong">{value}</Text>}
        </Column>
      ))}
    </View>
  );
}

const useStyles = makeStyles(() => ({
  facts: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: FACT_GAP },
}));
