import { isActivePartner } from '@trace/domain/base/organizations/partners';
import { DISCLOSURES, type Disclosure, type Partner } from '@trace/domain/base/organizations/records';
import { refuse } from '@trace/domain/engine/refusals';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { DISCLOSURE_HINTS, DISCLOSURE_LABELS } from '~/features/ledger/labels';
import { CheckField, ChoiceField, FocusTarget, PickerField, TextField, useField } from '~/forms/fields';
import { LinesField } from '~/forms/list-fields';
import type { Form } from '~/forms/use-form';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { optionsOf } from '~/ui/choice';
import { Input } from '~/ui/input';
import { Column, Grid } from '~/ui/layout';
import { Picker } from '~/ui/picker';
import { useContractOptions } from '../contracts/queries';
import { useBuyers, usePartners } from './queries';

export function DisclosureField({
  form,
  name = 'disclose',
  least = 'region',
}: {
  form: Form;
  name?: string;
  least?: Disclosure;
}): ReactNode {
  const level = form.state.watch(name) as Disclosure | null | undefined;
  return (
    <ChoiceField
      form={form}
      name={name}
      label={t('Origin disclosed')}
      hint={t(DISCLOSURE_HINTS[level ?? 'region'])}
      options={optionsOf(DISCLOSURE_LABELS).slice(DISCLOSURES.indexOf(least))}
    />
  );
}

/** A program may dispatch to nobody in particular, but a recall must be able to find whoever a person sold to. */
export function withBuyer(values: FieldValues): FieldValues {
  if (!values.to_org_id && !values.buyer_id && !values.buyer) refuse('field_required', { field: 'buyer' });
  return values;
}

const NEW = 'new';

/** One of `partners`, a buyer outside the platform, or the name of a new one. */
export function BuyerField({ form, partners = [] }: { form: Form; partners?: Partner[] }): ReactNode {
  const buyers = useBuyers();
  const [named, focus] = useField<string>(form, 'buyer');
  const [orgId, buyerId] = form.state.watch(['to_org_id', 'buyer_id']) as (string | null | undefined)[];
  const [isAdding, setAdding] = useState(false);
  const options = [
    ...partners.map(({ partner_org_id, name }) => ({
      value: partner_org_id,
      label: name ?? '',
      detail: t('Partner'),
    })),
    ...buyers.map(({ id, name }) => ({ value: id, label: name, detail: t('Outside the platform') })),
  ];
  const isNew = isAdding || Boolean(named.value) || (options.length === 0 && !buyerId);
  function choose(id: string | null): void {
    const partner = partners.find(({ partner_org_id }) => partner_org_id === id);
    setAdding(id === NEW);
    named.onChange(null);
    form.state.setValue('buyer_id', partner || id === NEW ? null : id, { shouldDirty: true });
    form.state.setValue('contract_id', null);
    if (partners.length === 0) return;
    form.state.setValue('to_org_id', partner?.partner_org_id ?? null, { shouldDirty: true });
    form.state.setValue('disclose', partner?.default_disclose);
  }
  return (
    <FocusTarget ref={focus}>
      <Column gap={16}>
        {options.length > 0 && (
          <Picker
            label={t('Buyer')}
            options={[...options, { value: NEW, label: t('A new buyer') }]}
            value={isNew ? NEW : (orgId ?? buyerId)}
            error={isNew ? undefined : named.error}
            onChange={choose}
          />
        )}
        {isNew && (
          <Input
            label={options.length > 0 ? t('Name of the new buyer') : t('Buyer')}
            hint={t(
              'For a buyer outside the platform. The trace ends there, unless an admin first invites them under Partners.',
            )}
            value={named.value ?? ''}
            error={named.error}
            onChangeText={(text) => (setAdding(true), named.onChange(text.trimStart() || null))}
          />
        )}
      </Column>
    </FocusTarget>
  );
}

/** The contract that a delivery to this partner or buyer fills, and its papers. */
export function ShippingFields({
  form,
  to,
  isOpen = false,
}: {
  form: Form;
  to: string | null | undefined;
  isOpen?: boolean;
}): ReactNode {
  const contracts = useContractOptions(to, form.state.watch('contract_id') as string | null | undefined);
  const [isShown, setShown] = useState(isOpen);
  const isSealed = isShown || form.state.watch(['container', 'bill_of_lading', 'seals.0']).some(Boolean);
  return (
    <>
      {contracts.length > 0 && (
        <PickerField form={form} name="contract_id" label={t('Contract')} optional options={contracts} />
      )}
      <Grid min={130} gap={12}>
        <TextField form={form} name="reference" label={t('Waybill')} optional autoCapitalize="characters" />
        <TextField form={form} name="vehicle" label={t('Vehicle')} optional autoCapitalize="characters" />
      </Grid>
      {isSealed ? (
        <Column gap={16} onFocus={() => setShown(true)}>
          <LinesField form={form} name="seals" label={t('Seals')} optional />
          <Grid min={180} gap={12}>
            <TextField
              form={form}
              name="container"
              label={t('Container')}
              optional
              autoCapitalize="characters"
              autoCorrect={false}
            />
            <TextField
              form={form}
              name="bill_of_lading"
              label={t('Bill of lading')}
              optional
              autoCapitalize="characters"
            />
          </Grid>
        </Column>
      ) : (
        <Button
          kind="quiet"
          label={t('Add seals, container or bill of lading')}
          onPress={() => setShown(true)}
        />
      )}
      <CheckField
        form={form}
        name="share_quality"
        label={t('Send the quality results')}
        hint={t('The open answers of the forms about these lots, also later ones.')}
      />
    </>
  );
}

/** Who a dispatch goes to, and on what terms. */
export function BuyerFields({ form }: { form: Form }): ReactNode {
  const [orgId, buyerId] = form.state.watch(['to_org_id', 'buyer_id']) as (string | null | undefined)[];
  return (
    <>
      <BuyerField form={form} partners={usePartners().filter(isActivePartner)} />
      {Boolean(orgId) && <DisclosureField form={form} />}
      <ShippingFields form={form} to={orgId ?? buyerId} />
    </>
  );
}
