import { wallClock } from '@trace/domain/forms/xpath/dates';
import { isNumeral } from '@trace/domain/forms/xpath/values';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { DayInput } from '~/forms/day-field';
import { formatEntry, readEntry } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Input, Labelled } from '~/ui/input';

import { Column, Row } from '~/ui/layout';
import type { ControlProps } from './props';

/**
 * Shows the text as it was typed for as long as the stored answer was read from it. Otherwise it shows the
 * answer itself.
 */
function useTyped(
  { value, onChange }: Pick<ControlProps, 'value' | 'onChange'>,
  read: (typed: string) => string,
  write: (value: string) => string,
): { value: string; onChangeText: (typed: string) => void } {
  const [typed, setTyped] = useState<string>();
  return {
    value: typed !== undefined && read(typed) === value ? typed : write(value),
    onChangeText: (text) => (setTyped(text), onChange(read(text))),
  };
}

/** Forms ask for codes such as -99, and the keypads for numbers have no minus on an iPhone. */
const takesMinus = ({ constraint, hint }: ControlProps['item']): boolean =>
  /(^|[\s=<>(:,])-\s?\d/.test(`${constraint} ${Object.values({ ...hint }).join(' ')}`);

export function TextAnswer({ item, label, error, ...answer }: ControlProps): ReactNode {
  const typed = useTyped(answer, (text) => text.trim(), String);
  const looks = item.appearance ?? '';
  return (
    <Input
      bare
      {...{ label, error }}
      {...typed}
      maxLength={10_000}
      multiline={looks.includes('multiline')}
      inputMode={looks.includes('numbers') && !takesMinus(item) ? 'tel' : 'text'}
    />
  );
}

function readNumber(typed: string): string {
  const [, sign = '', digits = ''] = /^([-−]?)(.*)$/.exec(typed.trim()) ?? [];
  const read = digits && readEntry(digits);
  return read ? `${sign && '-'}${read}` : typed.trim();
}

export function NumberAnswer({ item, label, error, ...answer }: ControlProps): ReactNode {
  const typed = useTyped(answer, readNumber, (value) => (isNumeral(value) ? formatEntry(value) : value));
  const keypad = item.type === 'integer' ? 'numeric' : 'decimal';
  return (
    <Input
      bare
      {...{ label, error }}
      {...typed}
      maxLength={24}
      inputMode={takesMinus(item) ? 'text' : keypad}
    />
  );
}

export function DayAnswer({ label, error, value, onChange }: ControlProps): ReactNode {
  return <DayInput bare {...{ label, error, value }} onChange={(day) => onChange(day ?? '')} />;
}

/** 930, 9.30 and 9h30 are all half past nine. */
function readTime(typed: string): string {
  const [, hours, minutes] = /^(\d{1,2})\D?(\d\d)$/.exec(typed.trim()) ?? [];
  return hours ? `${hours.padStart(2, '0')}:${minutes}:00` : typed.trim();
}

export function MomentAnswer({ item, label, error, value, onChange }: ControlProps): ReactNode {
  const hasDay = item.type === 'datetime';
  const [day = '', time = ''] = hasDay ? value.split('T') : ['', value];
  const change = (nextDay: string, nextTime: string): void =>
    onChange(hasDay && (nextDay || nextTime) ? `${nextDay}T${nextTime}` : nextTime);
  const typed = useTyped({ value: time, onChange: (next) => change(day, next) }, readTime, (text) =>
    text.slice(0, 5),
  );
  return (
    <Labelled bare label={label} error={error}>
      {hasDay && <DayInput bare label={label} value={day} onChange={(next) => change(next ?? '', time)} />}
      <Row>
        <Column fill>
          <Input
            bare
            label={hasDay ? t('Time of day') : label}
            placeholder="14:30"
            inputMode="numeric"
            maxLength={5}
            {...typed}
          />
        </Column>
        <Button
          label={t('Now')}
          icon={Clock}
          onPress={() => change(...(wallClock(new Date()).split('T') as [string, string]))}
        />
      </Row>
    </Labelled>
  );
}
