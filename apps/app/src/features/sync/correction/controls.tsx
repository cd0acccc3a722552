import { CUSTOM_HOSTS } from '@trace/domain/base/custom-fields/records';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { CustomInputs } from '~/features/base/custom-fields/fields';
import { countryOptions, currencyOptions } from '~/features/base/labels';
import { ProducerField } from '~/features/farms/producers/producer-picker';
import { PhotoField, PhotosInput } from '~/features/photos/photos-input';
import { DayField } from '~/forms/day-field';
import {
  CheckField,
  ChoiceField,
  NumberField,
  PickerField,
  TextField,
  useField,
  type FieldProps,
} from '~/forms/fields';
import { ChecksField, LinesField } from '~/forms/list-fields';
import type { Form } from '~/forms/use-form';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { optionsOf } from '~/ui/choice';
import { Labelled } from '~/ui/input';
import { FieldValue } from '../field-value';
import { CHOICE_WORDS, entryFor } from '../field-words';
import type { CommandField } from './command-fields';
import { ReferenceField, ReferencesField, SeasonField } from './reference-fields';
import { SOURCES } from './references';
import { useFirstLines } from './use-first-lines';

/** More choices than this do not fit side by side on a phone. */
const MOST_IN_SIGHT = 3;

const SUFFIXES: [RegExp, string][] = [
  [/^((gross|net)_)?kg$|^yield_kg/, 'kg'],
  [/percent$|^moisture$|_yield$/, '%'],
  [/^area_ha$/, 'ha'],
];

interface Props {
  form: Form;
  /** The type of the command. */
  type: string;
  /** The path of the field that the refusal blames. */
  blamed?: string;
  /** The path of the group or line that the fields are in, with its last dot. */
  at?: string;
}

export function Controls({ fields, ...props }: Props & { fields: readonly CommandField[] }): ReactNode {
  return fields.map((field) => <Control key={field.key} field={field} {...props} />);
}

function PhotosField({ form, name, ...labels }: FieldProps): ReactNode {
  return <PhotosInput {...useField<string[]>(form, name)[0]} {...labels} />;
}

function Lines({
  field,
  name,
  label,
  ...props
}: Props & { field: CommandField; name: string; label: string }): ReactNode {
  const { fields: lines, append, remove } = useFieldArray({ control: props.form.state.control, name });
  const [count, more] = useFirstLines(lines.length);
  // A new lot needs a label and a new plot a boundary, which only their own forms give.
  const mayAdd = !['outputs', 'loads', 'plots'].includes(field.key);
  return (
    <>
      {lines.map(({ id }, index) => {
        const at = `${name}.${index}.`;
        return (
          (index < count || props.blamed?.startsWith(at)) && (
            <Card
              key={id}
              title={`${label} · ${index + 1}`}
              tool={
                (lines.length > 1 || field.isOptional) && {
                  label: t('Remove'),
                  icon: Trash,
                  onPress: () => remove(index),
                }
              }
            >
              <Controls {...props} fields={field.fields} at={at} />
            </Card>
          )
        );
      })}
      {more || (mayAdd && <Button kind="quiet" label={t('Add another')} onPress={() => append({})} />)}
    </>
  );
}

function Control({ field, ...within }: Props & { field: CommandField }): ReactNode {
  const [{ form, type, at = '' }, { key, control, isList }] = [within, field];
  const props = { form, name: at + key, label: t(field.label ?? key), optional: field.isOptional };
  switch (control) {
    case 'group':
      if (isList) return <Lines {...within} field={field} name={props.name} label={props.label} />;
      return (
        <Card title={props.label}>
          <Controls {...within} fields={field.fields} at={`${props.name}.`} />
        </Card>
      );
    case 'reference': {
      const Field = isList ? ReferencesField : ReferenceField;
      return <Field {...props} source={SOURCES[key] as string} />;
    }
    case 'choice': {
      const options = optionsOf(entryFor(CHOICE_WORDS, type, key) ?? {}).filter(({ value }) =>
        field.choices.includes(value),
      );
      if (isList) return <ChecksField {...props} options={options} />;
      return options.length > MOST_IN_SIGHT ? (
        <PickerField {...props} options={options} />
      ) : (
        <ChoiceField {...props} options={options} />
      );
    }
    case 'number':
    case 'whole':
    case 'decimal':
      return (
        <NumberField
          {...props}
          whole={control === 'whole'}
          exact={control === 'decimal'}
          signed={field.isSigned}
          small={field.isSigned}
          suffix={SUFFIXES.find(([names]) => names.test(key))?.[1]}
        />
      );
    case 'boundary':
      return (
        <Labelled label={props.label}>
          <FieldValue field={key} value={form.state.getValues(props.name)} names={{}} />
        </Labelled>
      );
    case 'custom':
      return (
        <CustomInputs
          form={form}
          host={CUSTOM_HOSTS.find((host) => type.startsWith(host.slice(0, -1))) ?? 'lots'}
        />
      );
    case 'photo':
      return isList ? <PhotosField {...props} /> : <PhotoField {...props} />;
    case 'check':
      return <CheckField {...props} optional={false} />;
    case 'country':
      return <PickerField {...props} options={countryOptions()} />;
    case 'currency':
      return <PickerField {...props} options={currencyOptions()} />;
    case 'day':
      return <DayField {...props} />;
    case 'producer':
      return <ProducerField {...props} />;
    case 'season':
      return <SeasonField {...props} />;
    default:
      return isList ? <LinesField {...props} /> : <TextField {...props} multiline={control === 'note'} />;
  }
}
