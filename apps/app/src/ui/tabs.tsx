import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { Option } from './choice';
import { Row } from './layout';
import { Text } from './text';
import { makeStyles, useLayout } from './theme';
import { Touchable } from './touchable';

/** Switches between views of one thing. */
export function Tabs<Value extends string>({
  options,
  value,
  onChange,
}: {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}): ReactNode {
  const styles = useStyles();
  const { isPhone } = useLayout();
  const isCrowded = isPhone && options.length > 4;
  return (
    <View style={styles.tabs}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Row role="tablist" gap={0}>
          {options.map((option) => (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={option.value === value}
              onPress={() => onChange(option.value)}
              style={[
                styles.tab,
                { paddingHorizontal: isCrowded ? 9 : 12 },
                option.value === value && styles.currentTab,
              ]}
            >
              <Text
                variant={isCrowded ? 'label' : 'strong'}
                color={option.value === value ? 'primary' : 'muted'}
              >
                {option.label}
              </Text>
            </Touchable>
          ))}
        </Row>
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  tabs: { borderBottomWidth: 1, borderColor: colors.line },
  tab: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 48,
    minHeight: 48,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  currentTab: { borderColor: colors.primary },
}));
