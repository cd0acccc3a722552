import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import type { Option } from '~/ui/choice';
import { Labelled } from '~/ui/input';
import { Picker } from '~/ui/picker';
import { FocusTarget, useField, type FieldProps } from './fields';
import type { EditorProps } from './record-editor';

interface Props extends FieldProps {
  options: readonly Option[] | undefined;
  /** How the first one is added, for a user who may. */
  add: { label: string; editor: (props: EditorProps<never>) => ReactNode } | false;
  onPick?: () => void;
}

/** Picks one of the records that an admin sets up. While there is none, it adds the first or says who can. */
export function RecordField({ form, name, options, add, onPick, ...labels }: Props): ReactNode {
  const [{ value, onChange, error }, ref] = useField<string>(form, name);
  const [isAdding, setAdding] = useState(false);
  const isEmpty = options?.length === 0;
  const pick = (id: string | null): void => (onChange(id), onPick?.());
  return (
    <FocusTarget ref={ref}>
      {isEmpty && add ? (
        <Labelled {...labels} error={error}>
          <Button label={add.label} icon={Plus} onPress={() => setAdding(true)} />
        </Labelled>
      ) : (
        <Picker
          {...labels}
          {...{ options, value, error }}
          hint={isEmpty ? t('None is set up yet. An admin adds them in Settings.') : labels.hint}
          onChange={pick}
        />
      )}
      {isAdding && add && <add.editor onSaved={pick} onClose={() => setAdding(false)} />}
    </FocusTarget>
  );
}
