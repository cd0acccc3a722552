import type { ReactNode } from 'react';
import { formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import { input } from '@trace/domain/commands/input';
import { Input, type LabelProps } from '~/ui/input';
import { useField, type FieldProps } from './fields';

/** Puts the hyphens in, since a number pad has none. */
const hyphenated = (text: string): string =>
  (/^(\d{0,4})(\d{0,2})(\d{0,2})/.exec(text.replace(/\D/g, '')) ?? []).slice(1).filter(Boolean).join('-');

/** A day as year, month and day, which no locale misreads. It is read back in words. */
export function DayInput({
  value,
  onChange,
  hint,
  ...labels
}: LabelProps & { value: string | null | undefined; onChange: (day: string | null) => void }): ReactNode {
  return (
    <Input
      {...labels}
      value={value ?? ''}
      onChangeText={(text) => onChange(hyphenated(text) || null)}
      inputMode="numeric"
      placeholder={t('yyyy-mm-dd')}
      suffix={value && !labels.bare && input.day.safeParse(value).success ? formatDay(value) : undefined}
      hint={hint}
    />
  );
}

export function DayField({ form, name, ...labels }: FieldProps): ReactNode {
  return <DayInput {...useField<string>(form, name)[0]} {...labels} />;
}
