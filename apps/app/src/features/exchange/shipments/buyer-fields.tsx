import { isActivePartner } from '@trace/domain/base/organizations/partners';
import { DISCLOSURES, type Disclosure, type Partner } from '@trace/domain/base/organizations/records';
import type { ReactNode } from 'react';
import { useLocal } from '~/data/queries';
import { DISCLOSURE_HINTS, DISCLOSURE_LABELS } from '~/features/ledger/labels';
import { ChoiceField, TextField, useField } from '~/forms/fields';
import type { Form } from '~/forms/use-form';
import { t } from '~/i18n/t';
import { optionsOf } from '~/ui/choice';
import { Picker } from '~/ui/picker';

export const usePartners = (): Partner[] =>
  useLocal(['partners'], (db) => db.selectFrom('partners').selectAll().orderBy('name').execute()) ?? [];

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

/** Who a dispatch goes to, and on what terms. */
export function BuyerFields({ form }: { form: Form }): ReactNode {
  const partners = usePartners().filter(isActivePartner);
  const [partner] = useField<string>(form, 'to_org_id');
  function choose(orgId: string | null): void {
    partner.onChange(orgId);
    form.state.setValue('buyer', null);
    form.state.setValue(
      'disclose',
      partners.find(({ partner_org_id }) => partner_org_id === orgId)?.default_disclose,
    );
  }
  return (
    <>
      {partners.length > 0 && (
        <Picker
          label={t('Partner')}
          optional
          options={partners.map(({ partner_org_id, name }) => ({ value: partner_org_id, label: name ?? '' }))}
          {...partner}
          onChange={choose}
        />
      )}
      {partner.value ? (
        <DisclosureField form={form} />
      ) : (
        <TextField
          form={form}
          name="buyer"
          label={t('Buyer')}
          hint={t(
            'For a buyer outside the platform. The trace ends there, unless an admin first invites them under Partners.',
          )}
          optional
        />
      )}
      <TextField
        form={form}
        name="reference"
        label={t('Waybill or vehicle')}
        optional
        autoCapitalize="characters"
      />
    </>
  );
}
