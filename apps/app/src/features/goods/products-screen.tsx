import { productCommands } from '@trace/domain/exchange/products';
import { products, type Product } from '@trace/domain/exchange/records';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { CommodityField } from '~/features/base/fields';
import { SettingsList } from '~/features/base/settings-list';
import { PhotoField } from '~/features/photos/photos-input';
import { TextField } from '~/forms/fields';
import { RecordEditor, type EditorProps } from '~/forms/record-editor';
import { dotted } from '~/i18n/format';
import { t } from '~/i18n/t';
import { BrandCard } from './brand-card';
import { useProducts } from './queries';

function ProductEditor(props: EditorProps<Product>): ReactNode {
  return (
    <RecordEditor
      {...props}
      record={products}
      commands={productCommands}
      words={{ add: t('New product page'), edit: t('Edit product page'), save: t('Save product page') }}
      fields={(form) => (
        <>
          <CommodityField form={form} />
          <TextField
            form={form}
            name="name"
            label={t('Product name')}
            hint={t('Public, together with your brand or, without one, your organization’s name.')}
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
        </>
      )}
    />
  );
}

export function ProductsScreen(): ReactNode {
  const { commodity } = useWorkplace();
  const rows = useProducts();
  return (
    <SettingsList<Product>
      record={products}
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
      editor={(props) => <ProductEditor {...props} />}
    >
      <BrandCard />
    </SettingsList>
  );
}
