import { matches } from '@trace/device/search';
import { useState, type ReactNode } from 'react';
import { useLocal } from '~/data/queries';
import { useField, type FieldProps } from '~/forms/fields';
import { dotted } from '~/i18n/format';
import type { Option } from '~/ui/choice';
import type { LabelProps } from '~/ui/input';
import { Picker } from '~/ui/picker';
import { Badge } from '~/ui/status';
import { STATUS_LOOKS } from './labels';
import { useProducer } from './queries';

/** More than a screenful; past that, typing is quicker than scrolling. */
const SHOWN = 50;

export function useProducerOptions(search: string): Option[] | undefined {
  const rows = useLocal(
    ['producer options', search],
    (db) =>
      db
        .selectFrom('producers')
        .select(['id', 'name', 'code', 'village', 'status'])
        .where('deleted_at', 'is', null)
        .where(matches(search, 'producers.search'))
        .orderBy('search')
        .limit(SHOWN)
        .execute(),
    { keepPrevious: true },
  );
  return rows?.map(({ id, name, code, village, status }) => ({
    value: id,
    label: name,
    detail: dotted(code, village),
    trailing: status && <Badge {...STATUS_LOOKS[status]} />,
  }));
}

export function ProducerPicker(
  props: LabelProps & { value: string | null | undefined; onChange: (id: string | null) => void },
): ReactNode {
  const [search, setSearch] = useState('');
  const chosen = useProducer(props.value);
  return (
    <Picker
      {...props}
      options={useProducerOptions(search)}
      onSearch={setSearch}
      chosen={chosen ? dotted(chosen.name, chosen.code) : undefined}
    />
  );
}

export function ProducerField({
  form,
  name,
  onPick,
  ...labels
}: FieldProps & { onPick?: () => void }): ReactNode {
  const [{ value, onChange, error }] = useField<string>(form, name);
  return (
    <ProducerPicker
      {...labels}
      value={value}
      error={error ?? labels.error}
      onChange={(id) => (onChange(id), onPick?.())}
    />
  );
}
