import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { FocusTarget, TextField, useField } from '~/forms/fields';
import type { Form } from '~/forms/use-form';
import { t } from '~/i18n/t';
import { namedOptions } from '~/ui/choice';
import { Picker } from '~/ui/picker';

/**
 * Picks a section by its id, and sends its name along: a section that this device made offline may already exist
 * on the server under another id. An organization that has none yet gets its first by typing one.
 */
export function SectionField({ form }: { form: Form }): ReactNode {
  const { ownSections, hasAllSections } = useWorkplace();
  const [field, ref] = useField<string>(form, 'section_id');
  if (hasAllSections && ownSections.length === 0)
    return <TextField form={form} name="group" label={t('Section')} optional />;

  function pick(id: string | null): void {
    field.onChange(id);
    form.state.setValue('group', ownSections.find((section) => section.id === id)?.name ?? null, {
      shouldDirty: true,
    });
  }

  return (
    <FocusTarget ref={ref}>
      <Picker
        {...field}
        onChange={pick}
        label={t('Section')}
        optional={hasAllSections}
        options={namedOptions(ownSections)}
      />
    </FocusTarget>
  );
}
