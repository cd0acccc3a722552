import { input } from '@trace/domain/engine/input';
import type { ReactNode } from 'react';
import { t } from '~/i18n/t';
import { Labelled, type LabelProps } from '~/ui/input';
import { DayPicker } from './day-picker';
import { FocusTarget, useField, type FieldProps } from './fields';

export interface DayInputProps extends LabelProps {
  /** As yyyy-mm-dd. */
  value: string | null | undefined;
  onChange: (day: string | null) => void;
}

/** A day, chosen in the platform's own date picker. */
export function DayInput(props: DayInputProps): ReactNode {
  const { value, hint, error, bare } = props;
  const advice = value && !input.day.safeParse(value).success && t('Give the day, the month and the year.');
  return (
    <Labelled {...props} hint={(!bare && advice) || hint} error={error && (advice || error)}>
      <DayPicker {...props} />
    </Labelled>
  );
}

export function DayField({ form, name, ...labels }: FieldProps): ReactNode {
  const [field, ref] = useField<string>(form, name);
  return (
    <FocusTarget ref={ref}>
      <DayInput {...field} {...labels} />
    </FocusTarget>
  );
}
