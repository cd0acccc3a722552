import { brandCommands } from '@trace/domain/goods/brands';
import { brands } from '@trace/domain/goods/records';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useWorkplace } from '~/data/workplace';
import { PhotoField } from '~/features/photos/photos-input';
import { TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { useRecordForm } from '~/forms/use-command-form';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Facts } from '~/ui/facts';
import { Row } from '~/ui/layout';
import { Text } from '~/ui/text';
import { useBrand } from './queries';

type Stored = ReturnType<typeof useBrand>;

function BrandEditor({ brand, onClose }: { brand: Stored; onClose: () => void }): ReactNode {
  const form = useRecordForm({
    record: brands,
    commands: brandCommands,
    stored: brand ?? undefined,
    defaults: { name: useWorkplace().org.name },
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title={t('Your brand')} save={t('Save brand')} onClose={onClose}>
      <TextField
        form={form}
        name="name"
        label={t('Brand name')}
        hint={t('Public, on the pages of your products.')}
      />
      <TextField
        form={form}
        name="colour"
        label={t('Colour')}
        hint={t('As a code, such as #7A2E1D.')}
        autoCapitalize="characters"
        optional
      />
      <PhotoField
        form={form}
        name="photo_key"
        label={t('Logo')}
        hint={t('Anyone who scans a label sees it.')}
        optional
      />
      <TextField
        form={form}
        name="gs1_prefix"
        label={t('GS1 company prefix')}
        hint={t('For the numbers of pallets.')}
        inputMode="numeric"
        optional
      />
    </FormDialog>
  );
}

export function BrandCard(): ReactNode {
  const brand = useBrand();
  const [isEditing, setEditing] = useState(false);
  if (brand === undefined) return null;
  return (
    <Card
      title={t('Your brand')}
      action={{ label: brand ? t('Edit brand') : t('Set up'), onPress: () => setEditing(true) }}
    >
      {brand ? (
        <Facts
          facts={[
            [t('Brand name'), brand.name],
            [
              t('Colour'),
              brand.colour && (
                <Row>
                  <View style={{ width: 16, height: 16, borderRadius: 8, backgroundColor: brand.colour }} />
                  <Text variant="strong">{brand.colour}</Text>
                </Row>
              ),
            ],
            [t('GS1 company prefix'), brand.gs1_prefix],
          ]}
        />
      ) : (
        <Text color="muted">{t('Give the pages of your products your own name, logo and colour.')}</Text>
      )}
      {isEditing && <BrandEditor brand={brand} onClose={() => setEditing(false)} />}
    </Card>
  );
}
