import { useState, type ReactNode } from 'react';
import { t } from '~/i18n/t';
import { Checkbox, type Option } from '~/ui/choice';
import { Input, Labelled } from '~/ui/input';
import { FocusTarget, PickerField, TextField, useField, type FieldProps } from './fields';

const linesOf = (text: string): string[] =>
  text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);

/** A short list of names, one on each line. */
export function LinesField({ form, name, ...labels }: FieldProps): ReactNode {
  const [{ value, onChange, error }, ref] = useField<string[]>(form, name);
  const [typed, setTyped] = useState('');
  const held = value?.join('\n') ?? '';
  function change(text: string): void {
    setTyped(text);
    onChange(linesOf(text));
  }
  return (
    <Input
      ref={ref}
      hint={t('One on each line.')}
      {...labels}
      error={error}
      value={linesOf(typed).join('\n') === held ? typed : held}
      onChangeText={change}
      multiline
    />
  );
}

export function ChecksField({
  form,
  name,
  options,
  ...labels
}: FieldProps & { options: readonly Option[] }): ReactNode {
  const [{ value, onChange, error }, ref] = useField<string[]>(form, name);
  const chosen = value ?? [];
  return (
    <FocusTarget ref={ref}>
      <Labelled {...labels} error={error}>
        {options.map((option) => (
          <Checkbox
            key={option.value}
            label={option.label}
            hint={option.detail}
            value={chosen.includes(option.value)}
            onChange={(isOn) =>
              onChange(isOn ? [...chosen, option.value] : chosen.filter((other) => other !== option.value))
            }
          />
        ))}
      </Labelled>
    </FocusTarget>
  );
}

/** Chosen from the organization's list if it keeps one, and typed otherwise. */
export function ListedField({
  list = [],
  ...props
}: FieldProps & { list: readonly string[] | undefined }): ReactNode {
  const held = props.form.state.watch(props.name) as string | null | undefined;
  if (list.length === 0) return <TextField {...props} />;
  const names = held && !list.includes(held) ? [...list, held] : list;
  return <PickerField {...props} options={names.map((name) => ({ value: name, label: name }))} />;
}
