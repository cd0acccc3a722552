import type { Scale } from '@trace/domain/values/local-unit';
import { useEffect, useState, type ReactNode, type Ref } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { formatEntry, readEntry } from '~/i18n/format';
import { t } from '~/i18n/t';
import type { Action } from '~/ui/button';
import { Checkbox, Choice, type Option } from '~/ui/choice';
import { Input, type InputProps, type LabelProps } from '~/ui/input';
import { confirm } from '~/ui/overlays';
import { Picker, type PickerProps } from '~/ui/picker';
import { Notice } from '~/ui/status';
import type { Form } from './use-form';

export interface FieldProps extends LabelProps {
  form: Form;
  /** Its path in the command's data, such as `inputs.0.qty`. */
  name: string;
}

interface Field<Value> {
  value: Value | null | undefined;
  onChange: (value: Value | null) => void;
  error: string | undefined;
}

/** Binds a control to a form. A new kind of field is this hook and one component of `ui`. */
export function useField<Value>(form: Form, name: string): [Field<Value>, Ref<never>] {
  const { field, fieldState } = useController({ control: form.state.control, name });
  const { shown } = form;
  useEffect(() => {
    shown.add(name);
    return () => void shown.delete(name);
  }, [shown, name]);
  function onChange(value: Value | null): void {
    form.state.clearErrors(name);
    field.onChange(value);
  }
  return [{ value: field.value as Value, onChange, error: fieldState.error?.message }, field.ref];
}

/** Lets a form move to a control that takes no typing, so that its error is not left out of sight. */
export function FocusTarget({ ref, children }: { ref: Ref<never>; children: ReactNode }): ReactNode {
  return (
    <View ref={ref} tabIndex={-1}>
      {children}
    </View>
  );
}

type TypedProps = FieldProps & Omit<InputProps, 'value'>;

export function TextField({ form, name, ...props }: TypedProps): ReactNode {
  const [{ value, onChange, error }, ref] = useField<string>(form, name);
  return (
    <Input
      ref={ref}
      error={error}
      value={value ?? ''}
      onChangeText={(text) => onChange(text.trimStart() || null)}
      onSubmitEditing={props.multiline ? undefined : form.submit}
      {...props}
    />
  );
}

/** Takes `12,5` as well as `12.5`. With `exact` the value is a decimal string, as money is. */
export function NumberField({
  form,
  name,
  whole,
  exact,
  signed,
  small,
  scale,
  onValue,
  ...props
}: TypedProps & {
  whole?: boolean;
  exact?: boolean;
  signed?: boolean;
  /**
   * Set for a figure that never reaches a thousand, so that a point or a comma in it is always the decimal
   * sign.
   */
  small?: boolean;
  /** For a figure that is typed in another unit than the form holds. */
  scale?: Scale;
  onValue?: (value: unknown) => void;
}): ReactNode {
  const [{ value, onChange, error }, ref] = useField<number | string>(form, name);
  const [typed, setTyped] = useState('');

  function valueOf(text: string): number | string | null {
    if (text.trim() === '') return null;
    const read = readEntry(text, small);
    const figure = read && scale ? scale.stored(read).toFixed() : read;
    return exact ? (figure ?? text) : Number(figure);
  }
  function change(text: string): void {
    setTyped(text);
    onChange(valueOf(text));
    onValue?.(valueOf(text));
  }
  // The field shows the text as it was typed, even half-finished, until the form is given another value.
  const inUnit = (): number | string =>
    scale && value && Number.isFinite(Number(value)) ? scale.shown(value).toFixed() : (value ?? '');
  const text = Object.is(valueOf(typed), value ?? null) ? typed : formatEntry(inUnit());
  // The phones' number pads have no minus sign.
  const inputMode = signed ? 'text' : whole ? 'numeric' : 'decimal';
  return (
    <Input
      ref={ref}
      error={error}
      value={text}
      onChangeText={change}
      onSubmitEditing={form.submit}
      inputMode={inputMode}
      selectTextOnFocus
      {...props}
    />
  );
}

export function ChoiceField({
  form,
  name,
  ...props
}: FieldProps & { options: readonly Option[] }): ReactNode {
  const [field, ref] = useField<string>(form, name);
  return (
    <FocusTarget ref={ref}>
      <Choice {...field} {...props} />
    </FocusTarget>
  );
}

export function PickerField({ form, name, ...props }: FieldProps & Pick<PickerProps, 'options'>): ReactNode {
  const [field, ref] = useField<string>(form, name);
  return (
    <FocusTarget ref={ref}>
      <Picker {...field} {...props} />
    </FocusTarget>
  );
}

export function CheckField({ form, name, ...props }: FieldProps): ReactNode {
  const [{ value, ...field }, ref] = useField<boolean>(form, name);
  return (
    <FocusTarget ref={ref}>
      <Checkbox value={value ?? false} {...field} {...props} />
    </FocusTarget>
  );
}

/** What went wrong that no field can show. It belongs at the form's end, by its button. */
export function FormFailure({ form }: { form: Form }): ReactNode {
  return form.failure && <Notice tone="bad">{form.failure}</Notice>;
}

export const mayDiscard = (): Promise<boolean> =>
  confirm({
    title: t('Discard what you entered?'),
    text: t('It has not been saved.'),
    yes: t('Discard'),
    no: t('Keep editing'),
    destructive: true,
  });

/** Says that a form was filled from its draft. It belongs at the form's start. */
export function DraftNotice({ form: { draft } }: { form: Form }): ReactNode {
  async function discard(): Promise<void> {
    if (await mayDiscard()) draft?.discard();
  }
  return (
    draft?.isRestored && (
      <Notice action={{ label: t('Discard draft'), onPress: discard }}>
        {t('This is your unsaved draft.')}
      </Notice>
    )
  );
}

export const saveAction = (form: Form, label: string): Action => ({
  label,
  onPress: form.submit,
  busy: form.isSaving,
});
