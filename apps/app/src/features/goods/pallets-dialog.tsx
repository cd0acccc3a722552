import { buildPallets, MAX_PALLETS } from '@trace/domain/goods/pallets';
import { casesIn, type Pack } from '@trace/domain/ledger/pieces';
import { ssccOf } from '@trace/domain/values/gs1';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { LotRow } from '~/features/ledger/lot-rows';
import { sayCases } from '~/features/ledger/pieces';
import { NumberField, TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { useCommandForm } from '~/forms/use-command-form';
import { t } from '~/i18n/t';
import { newId } from '~/platform/ids';
import { Text } from '~/ui/text';
import { batchHref } from './batch-rows';
import { useBrand, useRecipes } from './queries';

interface Props {
  lot: LotRow;
  pack: Pack;
  onClose: () => void;
}

/** Devices cannot agree on a next number offline, so each pallet's is drawn from its random id. */
const serialOf = (id: string): string => String(Number.parseInt(id.slice(-12), 16));

function PalletsForm({
  lot,
  pack,
  prefix,
  full,
  onClose,
}: Props & { prefix?: string | null; full?: number | null }): ReactNode {
  const left = casesIn(pack, lot.remaining_g).cases;
  const cases = Math.min(left, full ?? left);
  const form = useCommandForm({
    command: buildPallets,
    defaults: {
      lot_id: lot.id,
      pallets: [{ cases, sscc: null }],
      count: prefix ? Math.min(MAX_PALLETS, Math.floor(left / cases)) : 1,
    },
    toData: ({ lot_id, pallets: [first], count }) => ({
      lot_id,
      pallets: Array.from({ length: Math.min(count || 1, MAX_PALLETS + 1) }, newId).map((new_lot_id) => ({
        new_lot_id,
        cases: first.cases,
        sscc: prefix ? ssccOf(prefix, serialOf(new_lot_id)) : first.sscc,
      })),
    }),
    onSaved: () => (onClose(), router.push(batchHref(lot))),
  });
  return (
    <FormDialog form={form} title={t('Build pallets')} save={t('Build pallets')} onClose={onClose}>
      <Text color="muted">{t('{{quantity}} left', { quantity: sayCases(pack, lot.remaining_g) || '' })}</Text>
      <NumberField form={form} name="pallets.0.cases" label={t('Cases on a pallet')} whole />
      {prefix ? (
        <NumberField
          form={form}
          name="count"
          label={t('Pallets')}
          hint={t('Each gets an SSCC and a label of its own.')}
          whole
        />
      ) : (
        <TextField
          form={form}
          name="pallets.0.sscc"
          label="SSCC"
          inputMode="numeric"
          hint={t(
            'From its printed label. With a GS1 company prefix under Product pages, the app makes them.',
          )}
        />
      )}
    </FormDialog>
  );
}

export function PalletsDialog(props: Props): ReactNode {
  const brand = useBrand();
  const recipes = useRecipes();
  if (brand === undefined || !recipes) return null;
  const recipe = recipes.find(({ commodity_id }) => commodity_id === props.lot.commodity_id);
  return <PalletsForm {...props} prefix={brand?.gs1_prefix} full={recipe?.cases_per_pallet} />;
}
