import { filePlots } from '@trace/domain/exchange/plots-on-file';
import { mergeSuppliers, supplierCommands } from '@trace/domain/suppliers/commands';
import { suppliers, type Supplier } from '@trace/domain/suppliers/records';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useDevice } from '~/data/device';
import { useSuppliers } from '~/data/suppliers';
import { countryOptions } from '~/features/base/labels';
import { familyOptions, useStandards } from '~/features/standards/queries';
import { DayField } from '~/forms/day-field';
import { PickerField, TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { RecordEditor, type EditorProps } from '~/forms/record-editor';
import { useCommandForm } from '~/forms/use-command-form';
import type { Form } from '~/forms/use-form';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { namedOptions } from '~/ui/choice';
import { Row } from '~/ui/layout';
import { tryAction } from '~/ui/overlays';
import { Text } from '~/ui/text';
import { SupplierPlotsField } from './supplier-plots-field';

function CertificateFields({ form }: { form: Form }): ReactNode {
  const standards = familyOptions(useStandards()?.filter(({ inspects }) => inspects === 'producers'));
  const { fields, append, remove } = useFieldArray({ control: form.state.control, name: 'certificates' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <Card
          key={id}
          title={t('Certificate')}
          tool={{ label: t('Remove'), icon: Trash, onPress: () => remove(index) }}
        >
          <PickerField
            form={form}
            name={`certificates.${index}.standard_id`}
            label={t('Standard')}
            options={standards}
          />
          <TextField form={form} name={`certificates.${index}.number`} label={t('Certificate number')} />
          <TextField form={form} name={`certificates.${index}.body`} label={t('Certification body')} />
          <DayField form={form} name={`certificates.${index}.valid_from`} label={t('Valid from')} />
          <DayField form={form} name={`certificates.${index}.valid_until`} label={t('Valid until')} />
        </Card>
      ))}
      {standards.length > 0 && (
        <Row>
          <Button label={t('Add certificate')} icon={Plus} onPress={() => append({})} />
        </Row>
      )}
    </>
  );
}

export function SupplierEditor(props: EditorProps<Supplier>): ReactNode {
  return (
    <RecordEditor
      {...props}
      record={suppliers}
      commands={supplierCommands}
      words={{ add: t('New supplier'), edit: t('Edit supplier'), save: t('Save supplier') }}
      fields={(form) => (
        <>
          <TextField form={form} name="name" label={t('Name')} autoFocus={!props.stored} />
          <PickerField form={form} name="country" label={t('Country')} options={countryOptions()} optional />
          <TextField form={form} name="address" label={t('Address')} optional />
          <TextField
            form={form}
            name="email"
            label={t('Email')}
            inputMode="email"
            autoCapitalize="none"
            optional
          />
          <CertificateFields form={form} />
        </>
      )}
    />
  );
}

interface Props {
  supplier: Supplier;
  onClose: () => void;
}

export function MergeSupplierDialog({ supplier, onClose }: Props): ReactNode {
  const others = useSuppliers()?.filter(({ id }) => id !== supplier.id);
  const form = useCommandForm({
    command: mergeSuppliers,
    defaults: { from_id: supplier.id },
    onSaved: onClose,
  });
  return (
    <FormDialog
      form={form}
      title={t('Merge {{name}}', { name: supplier.name })}
      save={t('Merge')}
      onClose={onClose}
    >
      <Text color="muted">
        {t(
          'Its deliveries, documents and requests then count as the other’s. To undo it, restore this one from the archive.',
        )}
      </Text>
      <PickerField
        form={form}
        name="into_id"
        label={t('The record to keep')}
        options={namedOptions(others ?? [])}
      />
    </FormDialog>
  );
}

export function FilePlotsDialog({ supplier, onClose }: Props): ReactNode {
  const device = useDevice();
  const form = useCommandForm({
    command: filePlots,
    defaults: { supplier_id: supplier.id },
    onSaved: onClose,
  });
  const remove = Boolean(supplier.plots_id) && {
    label: t('Take the plots off the file'),
    destructive: true,
    onPress: async () =>
      (await tryAction(() => device.run(filePlots, { supplier_id: supplier.id, plots: null }))) && onClose(),
  };
  return (
    <FormDialog
      form={form}
      title={t('The supplier’s plots')}
      save={t('Save')}
      actions={[remove]}
      onClose={onClose}
    >
      <Text color="muted">
        {t(
          'The next intakes from this supplier can use them. Goods that are here already keep the plots that they came with.',
        )}
      </Text>
      <SupplierPlotsField form={form} />
    </FormDialog>
  );
}
