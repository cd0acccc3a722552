import { productCommands } from '@trace/domain/lots/products';
import { products, type Product } from '@trace/domain/lots/records';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { SettingsList, type EditorProps } from '~/features/organizations/settings-list';
import { PhotoField } from '~/features/photos/photos-input';
import { PickerField, TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { useArchive } from '~/forms/use-archive';
import { useRecordForm } from '~/forms/use-command-form';
import { dotted } from '~/i18n/format';
import { t } from '~/i18n/t';
import { namedOptions } from '~/ui/choice';

function ProductEditor({ stored, onClose }: EditorProps<Product>): ReactNode {
  const form = useRecordForm({ record: products, commands: productCommands, stored, onSaved: onClose });
  const archive = useArchive(productCommands.archive, stored, stored?.name ?? '', onClose);
  return (
    <FormDialog
      form={form}
      title={stored ? t('Edit product page') : t('New product page')}
      save={t('Save product page')}
      actions={[archive]}
      onClose={onClose}
    >
      <PickerField
        form={form}
        name="commodity_id"
        label={t('Commodity')}
        options={namedOptions(useWorkplace().liveCommodities)}
      />
      <TextField
        form={form}
        name="name"
        label={t('Product name')}
        hint={t("Public, together with your organization's name.")}
      />
      <TextField
        form={form}
        name="gtin"
        label={t('GTIN')}
        hint={t('The number under the barcode.')}
        inputMode="numeric"
        optional
      />
      <PhotoField
        form={form}
        name="photo_key"
        label={t('Picture')}
        hint={t('Anyone who scans a label sees it.')}
        optional
      />
    </FormDialog>
  );
}

export function ProductsScreen(): ReactNode {
  const { commodity } = useWorkplace();
  const rows = useLocal(['products'], (db) =>
    db.selectFrom('products').selectAll().where('deleted_at', 'is', null).orderBy('search').execute(),
  );
  return (
    <SettingsList<Product>
      title={t('Product pages')}
      add={t('Add product page')}
      rows={rows ?? []}
      item={({ name, gtin, commodity_id }) => ({
        title: name,
        detail: dotted(commodity(commodity_id)?.name, gtin),
        icon: Tag,
      })}
      empty={{
        icon: Tag,
        title: t('No product pages yet'),
        text: t('Give a commodity the name and picture that consumers see when they scan its label.'),
      }}
      editor={ProductEditor}
    />
  );
}
