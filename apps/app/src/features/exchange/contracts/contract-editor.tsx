import { isActivePartner } from '@trace/domain/base/organizations/partners';
import { buyerCommands } from '@trace/domain/exchange/buyers';
import { contractCommands } from '@trace/domain/exchange/contracts/commands';
import { contracts, type Contract } from '@trace/domain/exchange/contracts/records';
import { useState, type ReactNode } from 'react';
import { useToday } from '~/data/today';
import { useWorkplace } from '~/data/workplace';
import { CommodityField, useUsualCommodity } from '~/features/base/fields';
import { MoneyFields } from '~/features/money/money-fields';
import { useStandards } from '~/features/standards/queries';
import { DayField } from '~/forms/day-field';
import { ChoiceField, FocusTarget, NumberField, PickerField, TextField, useField } from '~/forms/fields';
import { RecordEditor, type EditorProps } from '~/forms/record-editor';
import { pricedIn, priceLabel, weighedIn } from '~/forms/units';
import type { Form } from '~/forms/use-form';
import { t } from '~/i18n/t';
import { optionsOf } from '~/ui/choice';
import { Grid } from '~/ui/layout';
import { Picker } from '~/ui/picker';
import { Notice } from '~/ui/status';
import { BuyerEditor } from '../buyers-screen';
import { useBuyers, usePartners } from '../shipments/queries';
import { CONTRACT_SIDES } from './labels';

const NEW = 'new';

function PartyField({ form }: { form: Form }): ReactNode {
  const { can } = useWorkplace();
  const partners = usePartners().filter(isActivePartner);
  const buyers = useBuyers();
  const [partner, focus] = useField<string>(form, 'partner_org_id');
  const [isAdding, setAdding] = useState(false);
  const isSale = form.state.watch('direction') === 'out';
  const outsiders = [
    ...buyers.map(({ id, name }) => ({ value: id, label: name, detail: t('Outside the platform') })),
    ...(can(buyerCommands.create) ? [{ value: NEW, label: t('A new buyer') }] : []),
  ];
  function choose(id: string | null): void {
    if (id === NEW) return setAdding(true);
    const isPartner = partners.some(({ partner_org_id }) => partner_org_id === id);
    partner.onChange(isPartner ? id : null);
    form.state.setValue('buyer_id', isPartner ? null : id);
  }
  return (
    <FocusTarget ref={focus}>
      <Picker
        label={isSale ? t('Buyer') : t('Supplier')}
        options={[
          ...partners.map(({ partner_org_id, name }) => ({
            value: partner_org_id,
            label: name ?? '',
            detail: t('Partner'),
          })),
          ...(isSale ? outsiders : []),
        ]}
        value={partner.value ?? (form.state.watch('buyer_id') as string | null)}
        error={partner.error}
        hint={partner.value ? t('They see the contract, and answer it.') : undefined}
        onChange={choose}
      />
      {isAdding && <BuyerEditor onSaved={choose} onClose={() => setAdding(false)} />}
    </FocusTarget>
  );
}

function Terms({ form }: { form: Form }): ReactNode {
  const chosen = useWorkplace().commodity(form.state.watch('commodity_id') as string | undefined);
  const goods = chosen?.unit === 'l' ? undefined : chosen;
  const published = useStandards()?.filter(({ state }) => state !== 'draft') ?? [];
  const families = [
    ...new Map(
      published.map(({ family_id, name }) => [family_id, { value: family_id, label: name }]),
    ).values(),
  ];
  return (
    <>
      <CommodityField form={form} />
      <NumberField form={form} name="kg" label={t('Quantity')} {...weighedIn(goods)} />
      <MoneyFields form={form} name="price_per_kg" label={priceLabel(goods)} scale={pricedIn(goods)} />
      <Grid min={180} gap={12}>
        <NumberField
          form={form}
          name="premium_per_kg"
          label={t('Premium')}
          suffix={`/${weighedIn(goods).suffix}`}
          scale={pricedIn(goods)}
          optional
          exact
        />
        {families.length > 0 && (
          <PickerField form={form} name="standard_id" label={t('Standard')} optional options={families} />
        )}
      </Grid>
      <Grid min={130} gap={12}>
        <DayField form={form} name="starts" label={t('First day')} />
        <DayField form={form} name="ends" label={t('Last day')} />
      </Grid>
    </>
  );
}

export function ContractEditor(props: EditorProps<Contract>): ReactNode {
  const defaults = {
    direction: 'out',
    commodity_id: useUsualCommodity(),
    currency: useWorkplace().org.currency,
    starts: useToday(),
  };
  const { stored } = props;
  return (
    <RecordEditor
      {...props}
      record={contracts}
      commands={contractCommands}
      defaults={defaults}
      words={{
        add: t('New contract'),
        edit: t('Edit contract'),
        save: t('Save contract'),
        name: stored?.reference,
      }}
      fields={(form) => (
        <>
          {stored?.partner_org_id && <Notice>{t('Your partner is asked to agree to any change.')}</Notice>}
          {!stored && (
            <ChoiceField
              form={form}
              name="direction"
              label={t('Direction')}
              options={optionsOf(CONTRACT_SIDES)}
            />
          )}
          {!stored?.partner_org_id && <PartyField form={form} />}
          <TextField form={form} name="reference" label={t('Contract number')} autoCapitalize="characters" />
          <Terms form={form} />
        </>
      )}
    />
  );
}
