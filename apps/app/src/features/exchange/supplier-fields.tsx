import type { SupplierPackage } from '@trace/formats/eudr/package';
import type { ReactNode } from 'react';
import { useHasEudr } from '~/data/eudr';
import { PhotoField } from '~/features/photos/photos-input';
import { SupplierPlotsField } from '~/features/suppliers/supplier-plots-field';
import { DayField } from '~/forms/day-field';
import { PickerField, TextField } from '~/forms/fields';
import type { Form } from '~/forms/use-form';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Checkbox } from '~/ui/choice';
import { useStandardFamilies } from './queries';

export function SupplierFields({ form }: { form: Form }): ReactNode {
  const hasEudr = useHasEudr();
  const standards = useStandardFamilies() ?? [];
  const hasCertificate = Boolean(form.state.watch('certificate'));

  function prefill(papers?: SupplierPackage): void {
    // No field shows the statements, so they must go with their file.
    form.state.setValue('statements', papers?.statements);
    if (!papers) return;
    if (!form.state.getValues('supplier')) form.state.setValue('supplier', papers.supplier);
    if (!form.state.getValues('qty')) form.state.setValue('qty', papers.kg);
    for (const { standard, ...certificate } of standards.length > 0 ? papers.certificates.slice(0, 1) : [])
      form.state.setValue('certificate', {
        ...certificate,
        standard_id: standards.find(({ label }) => label === standard)?.value,
      });
  }
  return (
    (hasEudr || standards.length > 0) && (
      <Card title={t('Declared by the supplier')}>
        {hasEudr && <SupplierPlotsField form={form} onPapers={prefill} />}
        {standards.length > 0 && (
          <Checkbox
            label={t('The goods come with a certificate')}
            value={hasCertificate}
            onChange={(isOn) => form.state.setValue('certificate', isOn ? {} : null)}
          />
        )}
        {hasCertificate && (
          <>
            <PickerField
              form={form}
              name="certificate.standard_id"
              label={t('Standard')}
              options={standards}
            />
            <TextField form={form} name="certificate.number" label={t('Certificate number')} />
            <TextField form={form} name="certificate.body" label={t('Certification body')} />
            <DayField form={form} name="certificate.valid_from" label={t('Valid from')} />
            <DayField form={form} name="certificate.valid_until" label={t('Valid until')} />
            <PhotoField
              form={form}
              name="certificate.photo_key"
              label={t('Photo of the certificate')}
              optional
            />
          </>
        )}
      </Card>
    )
  );
}
