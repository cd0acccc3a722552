import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '~/i18n/t';
import { Icon, type Glyph } from './icon';
import { Labelled, type LabelProps } from './input';
import { Column, Row } from './layout';
import { Text } from './text';
import { makeStyles, radius, useLayout } from './theme';
import { Touchable } from './touchable';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  detail?: string;
  icon?: Glyph;
  trailing?: ReactNode;
  disabled?: boolean;
}

/** Options from a table of `msg` labels or status looks. */
export function optionsOf<Value extends string>(
  table: Record<Value, string | { label: string; icon?: Glyph }>,
): Option<Value>[] {
  return (Object.entries(table) as [Value, string | { label: string; icon?: Glyph }][]).map(
    ([value, entry]) =>
      typeof entry === 'string'
        ? { value, label: t(entry) }
        : { value, label: t(entry.label), icon: entry.icon },
  );
}

export const namedOptions = (records: readonly { id: string; name: string }[]): Option[] =>
  records.map(({ id, name }) => ({ value: id, label: name }));

export interface ChoiceProps<Value extends string> extends LabelProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value | null) => void;
}

/** One of a few options, all in sight. If it is optional, tapping the chosen one clears it. */
export function Choice<Value extends string>({
  options,
  value,
  onChange,
  ...labels
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  const { controlHeight } = useLayout();
  return (
    <Labelled {...labels}>
      <Row wrap role="radiogroup" aria-label={labels.label}>
        {options.map((option) => {
          const isChosen = option.value === value;

          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isChosen}
              disabled={option.disabled}
              highlight={isChosen ? 'none' : 'sunken'}
              onPress={() => onChange(isChosen && labels.optional ? null : option.value)}
              style={[styles.option, { minHeight: controlHeight }, isChosen && styles.chosen]}
            >
              {/*
                The chosen option gets a tick, and no option shows its own icon. Several statuses have a tick
                as their icon, and would look chosen.
              */}
              {isChosen && <Icon glyph={Check} size={16} color="primary" />}
              <Text variant="strong" color={isChosen ? 'primary' : 'ink'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Labelled>
  );
}

export const TICK_SIZE = 22;

/** The box of a checkbox, for a row that is one as a whole. */
export function Tick({ isTicked }: { isTicked: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.box, isTicked && styles.ticked]}>
      {isTicked && <Icon glyph={Check} size={15} color="onPrimary" />}
    </View>
  );
}

export function Checkbox({
  label,
  hint,
  error,
  value,
  onChange,
  trailing,
}: LabelProps & { value: boolean; onChange: (value: boolean) => void; trailing?: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Labelled bare label={label} error={error}>
      <Touchable
        role="checkbox"
        aria-checked={value}
        highlight="none"
        onPress={() => onChange(!value)}
        style={styles.checkRow}
      >
        <Tick isTicked={value} />
        <Column fill>
          <Text variant="strong">{label}</Text>
          {hint ? <Text variant="small">{hint}</Text> : null}
        </Column>
        {trailing}
      </Touchable>
    </Labelled>
  );
}

const useStyles = makeStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
  checkRow: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 48, paddingVertical: 4 },
  box: {
    width: TICK_SIZE,
    height: TICK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: 5,
    backgroundColor: colors.surface,
  },
  ticked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
