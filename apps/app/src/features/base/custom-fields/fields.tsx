import type { CustomField, CustomHost, CustomValues } from '@trace/domain/base/custom-fields/records';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { DayField } from '~/forms/day-field';
import { NumberField, TextField, useField, type FieldProps } from '~/forms/fields';
import { ListedField } from '~/forms/list-fields';
import type { Form } from '~/forms/use-form';
import { formatDay, formatNumberOrYear } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Choice } from '~/ui/choice';

export const useCustomFields = (host: CustomHost): CustomField[] =>
  useWorkplace().customFields.filter(({ applies_to }) => applies_to === host);

export function sayValue({ kind }: CustomField, value: CustomValues[string]): string {
  if (kind === 'yes_no') return value ? t('Yes') : t('No');
  if (kind === 'number') return formatNumberOrYear(Number(value));
  return kind === 'date' ? formatDay(String(value)) : String(value);
}

/** For `Facts`. A retired field still shows where it has a value. */
export function useCustomFacts(
  host: CustomHost,
  values: CustomValues | null | undefined,
): [string, string][] {
  return useCustomFields(host).flatMap((field): [string, string][] => {
    const value = values?.[field.key];
    return value === undefined ? [] : [[field.label, sayValue(field, value)]];
  });
}

/** Not a checkbox, which could not tell "no" from "not asked". */
function YesNoField({ form, name, ...labels }: FieldProps): ReactNode {
  const [{ value, onChange, error }] = useField<boolean>(form, name);
  return (
    <Choice
      {...labels}
      error={error}
      options={[
        { value: 'true', label: t('Yes') },
        { value: 'false', label: t('No') },
      ]}
      value={value?.toString()}
      onChange={(chosen) => onChange(chosen === null ? null : chosen === 'true')}
    />
  );
}

/** The organization's own fields, in a form whose command takes `custom`. */
export function CustomInputs({ form, host }: { form: Form; host: CustomHost }): ReactNode {
  return useCustomFields(host).map(({ key, label, kind, choices, required, retired }) => {
    if (retired) return null;
    const props = { form, name: `custom.${key}`, label, optional: !required };
    if (kind === 'number') return <NumberField key={key} {...props} signed />;
    if (kind === 'date') return <DayField key={key} {...props} />;
    if (kind === 'yes_no') return <YesNoField key={key} {...props} />;
    return kind === 'choice' ? (
      <ListedField key={key} {...props} list={choices} />
    ) : (
      <TextField key={key} {...props} />
    );
  });
}
