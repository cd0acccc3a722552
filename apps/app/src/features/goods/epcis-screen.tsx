import { intakeConsignments, type Consignment } from '@trace/domain/goods/consignments';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { CommodityField, FacilityField, useUsualCommodity, useUsualFacility } from '~/features/base/fields';
import { SupplierNameField } from '~/features/exchange/supplier-name-field';
import { sayBatch, sayPieces } from '~/features/ledger/pieces';
import { DraftNotice, FormFailure, NumberField, saveAction } from '~/forms/fields';
import { useCommandForm } from '~/forms/use-command-form';
import { countryName, dotted, entryUnit } from '~/i18n/format';
import { sayError, t } from '~/i18n/t';
import { newId } from '~/platform/ids';
import { loadFormats } from '~/platform/load-formats';
import { pickFile } from '~/platform/pick-file';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { Grid } from '~/ui/layout';
import { Screen } from '~/ui/screen';
import { Notice } from '~/ui/status';
import { Text } from '~/ui/text';

type Line = Consignment & { lot_id: string; commodity_id?: string };

const sayLine = ({ country, pieces, batch = null, best_before = null }: Line): string =>
  dotted(
    country ? countryName(country) : t('Unknown origin'),
    pieces !== null && sayPieces(pieces),
    sayBatch({ batch, best_before, pack: null }),
  );

export function EpcisScreen(): ReactNode {
  const { commodity } = useWorkplace();
  const commodity_id = useUsualCommodity();
  const [failure, setFailure] = useState<string>();
  const form = useCommandForm({
    command: intakeConsignments,
    draft: { name: 'epcis' },
    defaults: { facility_id: useUsualFacility('receiving'), consignments: [] },
    remembers: ({ facility_id }) => ({ receiving_at: facility_id }),
    onSaved: ({ data: { consignments } }) =>
      router.replace(consignments.length === 1 ? `/lots/${consignments[0]?.lot_id}` : '/lots'),
  });
  const lines = form.state.watch('consignments') as Line[];
  const setLines = (next: Line[]): void => (
    form.state.clearErrors(),
    form.state.setValue('consignments', next, { shouldDirty: true })
  );
  async function pick(): Promise<void> {
    try {
      const file = await pickFile();
      if (!file) return;
      const read = (await loadFormats()).readEpcis(await file.read());
      setFailure(undefined);
      setLines(read.map((each) => ({ ...each, lot_id: newId(), commodity_id })));
    } catch (error) {
      setFailure(sayError(error));
    }
  }
  return (
    <Screen
      kind="form"
      title={t('Take in an EPCIS document')}
      subtitle={t('The origin rests on the supplier’s word, and the goods are not certified')}
      back="/stock"
      primary={{ ...saveAction(form, t('Take in')), disabled: lines.length === 0 }}
    >
      <DraftNotice form={form} />
      <Card>
        <FacilityField form={form} />
        <SupplierNameField form={form} />
        {failure && <Notice tone="bad">{failure}</Notice>}
        <Button
          label={lines.length > 0 ? t('Choose another file') : t('Choose the EPCIS file')}
          icon={FileUp}
          onPress={pick}
        />
      </Card>
      {lines.map((line, index) => (
        <Card
          key={line.lot_id}
          title={sayLine(line)}
          tool={{
            label: t('Remove'),
            icon: X,
            onPress: () => setLines(lines.filter((other) => other !== line)),
          }}
        >
          <Text variant="small" numberOfLines={2}>
            {line.epc}
          </Text>
          <Grid min={180} gap={12}>
            <CommodityField form={form} name={`consignments.${index}.commodity_id`} />
            <NumberField
              form={form}
              name={`consignments.${index}.qty`}
              label={t('Quantity')}
              suffix={line.unit ?? entryUnit(commodity(line.commodity_id)?.unit)}
            />
          </Grid>
        </Card>
      ))}
      <FormFailure form={form} />
    </Screen>
  );
}
