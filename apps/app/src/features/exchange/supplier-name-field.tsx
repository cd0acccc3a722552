import { isValidOn } from '@trace/domain/documents/validity';
import { correctSupplier } from '@trace/domain/suppliers/commands';
import type { CertificateOnFile, Supplier } from '@trace/domain/suppliers/records';
import { fold, hasWords } from '@trace/domain/values/text';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useHasEudr } from '~/data/eudr';
import { useSuppliers } from '~/data/suppliers';
import { useToday } from '~/data/today';
import { CheckField, PickerField, TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { useCommandForm } from '~/forms/use-command-form';
import type { Form } from '~/forms/use-form';
import { dotted, formatDay } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { namedOptions } from '~/ui/choice';
import { Row } from '~/ui/layout';
import { Text } from '~/ui/text';

const MOST_SUGGESTED = 5;

function useNamedSupplier(form: Form): { typed: string; all: Supplier[]; known?: Supplier } {
  const typed = (form.state.watch('supplier') as string | null) ?? '';
  const all = useSuppliers() ?? [];
  return { typed, all, known: all.find(({ name }) => fold(name) === fold(typed.trim())) };
}

/** Offers the known suppliers, so that a typo does not add a second record of one. */
export function SupplierNameField({ form }: { form: Form }): ReactNode {
  const { typed, all, known } = useNamedSupplier(form);
  const suggested = known ? [] : all.filter(({ name }) => hasWords(name, typed)).slice(0, MOST_SUGGESTED);
  return (
    <>
      <TextField
        form={form}
        name="supplier"
        label={t('Supplier')}
        hint={typed && !known && all.length > 0 ? t('This adds a new supplier.') : undefined}
      />
      {suggested.length > 0 && (
        <Row wrap>
          {suggested.map(({ id, name }) => (
            <Button
              key={id}
              label={name}
              onPress={() => form.state.setValue('supplier', name, { shouldDirty: true })}
            />
          ))}
        </Row>
      )}
    </>
  );
}

/** An intake's supplier, by name. Choosing a known one brings its plots and its certificate. */
export function SupplierWithPapersField({ form }: { form: Form }): ReactNode {
  const today = useToday();
  const hasEudr = useHasEudr();
  const { known } = useNamedSupplier(form);

  // What came from one supplier's file must not stay when another is named. A restored draft keeps what it had.
  const broughtBy = useRef<Supplier>(undefined);
  const bring = useEffectEvent(() => {
    const before = broughtBy.current;
    broughtBy.current = known;
    if (form.draft?.isRestored && !before) return;
    const held = form.state.getValues('certificate') as CertificateOnFile | null | undefined;
    if (!held || before?.certificates.some(({ number }) => number === held.number))
      form.state.setValue('certificate', known?.certificates.find((each) => isValidOn(each, today)) ?? null);
    form.state.setValue(
      'uses_plots_on_file',
      hasEudr && Boolean(known?.plots_id) && !form.state.getValues('plots'),
    );
  });
  useEffect(() => bring(), [known?.id]);

  return (
    <>
      <SupplierNameField form={form} />
      {hasEudr && known?.plots_on && !form.state.watch('plots') && (
        <CheckField
          form={form}
          name="uses_plots_on_file"
          label={t('The goods come from the plots on file')}
          hint={dotted(
            plural(known.plot_count, '{{count}} plot', '{{count}} plots'),
            formatDay(known.plots_on),
          )}
        />
      )}
    </>
  );
}

export function CorrectSupplierDialog({ lotId, onClose }: { lotId: string; onClose: () => void }): ReactNode {
  const form = useCommandForm({ command: correctSupplier, defaults: { lot_id: lotId }, onSaved: onClose });
  const options = namedOptions(useSuppliers() ?? []);
  return (
    <FormDialog form={form} title={t('Correct the supplier')} save={t('Save')} onClose={onClose}>
      <Text color="muted">
        {t('The plots and the certificate of these goods stay as they were declared.')}
      </Text>
      <PickerField form={form} name="supplier_id" label={t('Supplier')} options={options} />
      <TextField form={form} name="reason" label={t('Reason')} multiline />
    </FormDialog>
  );
}
