import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactNode } from 'react';
import { useLocal } from '~/data/queries';
import { PhotoField } from '~/features/photos/photos-input';
import { countryOptions } from '~/features/organizations/labels';
import { DayField } from '~/forms/day-field';
import { PickerField, TextField } from '~/forms/fields';
import type { Form } from '~/forms/use-form';
import { dotted } from '~/i18n/format';
import { plural, sayError, t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { Checkbox } from '~/ui/choice';
import { Row } from '~/ui/layout';
import { Picker } from '~/ui/picker';
import { Notice } from '~/ui/status';
import { Text } from '~/ui/text';
import { useHasEudr } from './queries';
import { pickSupplierFile, type SupplierFile } from './supplier-file';

/** Fills the form's `plots`. */
export function SupplierPlotsField({
  form,
  onRead,
}: {
  form: Form;
  onRead?: (file: SupplierFile) => void;
}): ReactNode {
  const [{ file, country }, setChosen] = useState<{ file?: SupplierFile; country?: string | null }>({});
  const [failure, setFailure] = useState<string>();
  function choose(next: SupplierFile | undefined, fallback?: string | null): void {
    setChosen({ file: next, country: fallback });
    const plots = next?.plots.map((plot) => ({ ...plot, country: plot.country ?? fallback }));
    form.state.setValue('plots', plots, { shouldDirty: true });
  }
  async function pick(): Promise<void> {
    try {
      const picked = await pickSupplierFile();
      if (!picked) return;
      setFailure(undefined);
      choose(picked);
      onRead?.(picked);
    } catch (error) {
      choose(undefined);
      setFailure(sayError(error));
    }
  }
  return (
    <>
      {file && (
        <Text>{dotted(file.name, plural(file.plots.length, '{{count}} plot', '{{count}} plots'))}</Text>
      )}
      {failure && <Notice tone="bad">{failure}</Notice>}
      <Row wrap>
        <Button
          label={file ? t('Choose another file') : t('Choose the plot file')}
          icon={FileUp}
          onPress={pick}
        />
        {file && <Button kind="quiet" label={t('Remove')} onPress={() => choose(undefined)} />}
      </Row>
      {file?.plots.some((plot) => !plot.country) && (
        <Picker
          label={t('Country of the plots')}
          options={countryOptions()}
          value={country}
          error={country ? undefined : t('The file does not say. Choose one.')}
          onChange={(code) => choose(file, code)}
        />
      )}
    </>
  );
}

export function SupplierFields({ form }: { form: Form }): ReactNode {
  const hasEudr = useHasEudr();
  const standards =
    useLocal(['standard families'], (db) =>
      db
        .selectFrom('standards')
        .select(['family_id as value', 'name as label'])
        .where('state', '!=', 'draft')
        .groupBy('family_id')
        .execute(),
    ) ?? [];
  const hasCertificate = Boolean(form.state.watch('certificate'));

  function prefill({ papers }: SupplierFile): void {
    if (!papers) return;
    if (!form.state.getValues('supplier')) form.state.setValue('supplier', papers.supplier);
    if (!form.state.getValues('qty')) form.state.setValue('qty', papers.kg);
    form.state.setValue('statements', papers.statements);
    for (const { standard, ...certificate } of standards.length > 0 ? papers.certificates.slice(0, 1) : [])
      form.state.setValue('certificate', {
        ...certificate,
        standard_id: standards.find(({ label }) => label === standard)?.value,
      });
  }
  return (
    (hasEudr || standards.length > 0) && (
      <Card title={t('Declared by the supplier')}>
        {hasEudr && <SupplierPlotsField form={form} onRead={prefill} />}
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
