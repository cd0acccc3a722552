import { periodsOffered } from '@trace/domain/base/seasons/periods';
import { useState, type ReactNode } from 'react';
import { useCalendar } from '~/data/calendar';
import { useLocal } from '~/data/queries';
import { useToday } from '~/data/today';
import { FocusTarget, PickerField, useField, type FieldProps } from '~/forms/fields';
import { t } from '~/i18n/t';
import { Labelled } from '~/ui/input';
import { Picker, type PickerProps } from '~/ui/picker';
import { findOptions, readChosen } from './references';
import { useFirstLines } from './use-first-lines';

function RecordPicker({ source, ...props }: Omit<PickerProps, 'options'> & { source: string }): ReactNode {
  // Nothing is searched until the picker opens, since a change can name hundreds of records.
  const [typed, setTyped] = useState<string>();
  const { value } = props;
  const found = useLocal(
    ['references', source, typed],
    async (db) =>
      typed === undefined ? null : { searched: typed, options: await findOptions(db, source, typed) },
    { keepPrevious: true },
  );
  const chosen = useLocal(['reference', source, value], async (db) =>
    value ? readChosen(db, source, value) : null,
  );
  return (
    <Picker
      {...props}
      options={found?.options}
      searched={found?.searched}
      onSearch={setTyped}
      chosen={value && chosen === null ? t('Not on this device') : (chosen ?? undefined)}
    />
  );
}

type Props = FieldProps & { source: string };

export function ReferenceField({ form, name, ...props }: Props): ReactNode {
  const [field, ref] = useField<string>(form, name);
  return (
    <FocusTarget ref={ref}>
      <RecordPicker {...props} {...field} />
    </FocusTarget>
  );
}

/** Several records. Choosing none takes one off the list, and the last picker adds one. */
export function ReferencesField({ form, name, source, ...labels }: Props): ReactNode {
  const [{ value, onChange, error }, ref] = useField<string[]>(form, name);
  const ids = value ?? [];
  const [count, more] = useFirstLines(ids.length);
  const replace = (old: string | undefined, id: string | null): void =>
    onChange([...new Set([...ids, undefined].flatMap((each) => (each === old ? id : each) ?? []))]);
  return (
    <FocusTarget ref={ref}>
      <Labelled {...labels} error={error}>
        {[...ids.slice(0, count), undefined].map((id) => (
          <RecordPicker
            key={id ?? ''}
            bare
            optional={Boolean(id)}
            label={id ? labels.label : t('Add another')}
            source={source}
            value={id}
            onChange={(picked) => replace(id, picked)}
          />
        ))}
        {more}
      </Labelled>
    </FocusTarget>
  );
}

export function SeasonField(props: FieldProps): ReactNode {
  const periods = periodsOffered(useCalendar(), useToday());
  return <PickerField {...props} options={periods.map(({ key, name }) => ({ value: key, label: name }))} />;
}
