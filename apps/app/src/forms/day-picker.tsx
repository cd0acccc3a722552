import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { formatDay } from '~/i18n/format';
import { reader } from '~/i18n/language';
import { t } from '~/i18n/t';
import { IconButton } from '~/ui/button';
import { Dialog } from '~/ui/dialog';
import { Icon } from '~/ui/icon';
import { useControlStyle } from '~/ui/input';
import { Row } from '~/ui/layout';
import { Text } from '~/ui/text';
import { useColors } from '~/ui/theme';
import { Touchable } from '~/ui/touchable';
import type { DayInputProps } from './day-field';

export function DayPicker({ label, optional, bare, error, value, onChange }: DayInputProps): ReactNode {
  const control = useControlStyle(error);
  const colors = useColors();
  // Android brings its own dialog. iOS has only the calendar, which also reports each turn of its month wheel.
  const [marked, setMarked] = useState<Date>();
  const text = value ? formatDay(value) : undefined;
  const choose = (date: Date): void => onChange(formatISO(date, { representation: 'date' }));

  function open(): void {
    const start = value ? parseISO(value) : new Date();
    if (Platform.OS === 'android')
      DateTimePickerAndroid.open({ mode: 'date', value: start, onValueChange: (_, date) => choose(date) });
    else setMarked(start);
  }
  return (
    <Row gap={4}>
      <Touchable
        aria-label={text ? `${label}: ${text}` : label}
        onPress={open}
        style={[control, { flex: 1 }]}
      >
        <Text color={text ? 'ink' : 'muted'} style={{ flex: 1, fontSize: 16 }}>
          {text ?? t('Choose…')}
        </Text>
        {!bare && <Icon glyph={Calendar} size={18} />}
      </Touchable>
      {text && (optional || bare) ? (
        <IconButton label={t('Clear the date')} icon={X} onPress={() => onChange(null)} />
      ) : null}
      {marked && (
        <Dialog
          title={label}
          onClose={() => setMarked(undefined)}
          primary={{ label: t('Use this date'), onPress: () => (choose(marked), setMarked(undefined)) }}
        >
          <DateTimePicker
            mode="date"
            display="inline"
            value={marked}
            locale={reader().locale}
            accentColor={colors.primary}
            onValueChange={(_, date) => setMarked(date)}
          />
        </Dialog>
      )}
    </Row>
  );
}
