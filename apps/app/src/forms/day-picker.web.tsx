import { input } from '@trace/domain/engine/input';
import { useState, type ReactNode, type SyntheticEvent } from 'react';
import { View } from 'react-native';
import { formatDay } from '~/i18n/format';
import { useControlStyle } from '~/ui/input';
import { useWidth } from '~/ui/layout';
import { Text } from '~/ui/text';
import { useColors } from '~/ui/theme';
import type { DayInputProps } from './day-field';

/**
 * A browser reports a half-typed day as empty, which an optional field would save. The form gets this
 * impossible day instead, and refuses it.
 */
const UNFINISHED = '0000-00-00';
const READ_BACK_FROM = 260;

export function DayPicker({ label, error, value, onChange }: DayInputProps): ReactNode {
  const [isFocused, setFocused] = useState(false);
  const control = useControlStyle(error, isFocused);
  const colors = useColors();
  const [width, onLayout] = useWidth();
  function report({ currentTarget: field }: SyntheticEvent<HTMLInputElement>): void {
    const day = field.validity.badInput ? UNFINISHED : field.value || null;
    if (day !== (value ?? null)) onChange(day);
  }
  return (
    <View style={control} onLayout={onLayout}>
      <input
        type="date"
        aria-label={label}
        aria-invalid={Boolean(error)}
        // Without it, a year takes six digits.
        max="9999-12-31"
        value={value && value !== UNFINISHED ? value : ''}
        onChange={report}
        onKeyUp={report}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{
          flex: 1,
          minWidth: 0,
          alignSelf: 'stretch',
          padding: 0,
          border: 0,
          outline: 0,
          background: 'none',
          font: "16px 'IBM Plex Sans', sans-serif",
          color: value ? colors.ink : colors.muted,
        }}
      />
      {/* The field follows the browser's order of day and month, which may not be the reader's. */}
      {width >= READ_BACK_FROM && value && input.day.safeParse(value).success ? (
        <Text color="muted">{formatDay(value)}</Text>
      ) : null}
    </View>
  );
}
