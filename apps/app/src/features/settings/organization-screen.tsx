import { updateOrganization } from '@trace/domain/base/organizations/settings';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { countryOptions, currencyOptions } from '~/features/base/labels';
import { FormFailure, NumberField, PickerField, saveAction, TextField } from '~/forms/fields';
import { LinesField, ListedField } from '~/forms/list-fields';
import { useCommandForm } from '~/forms/use-command-form';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { toast } from '~/ui/overlays';
import { goBack, Screen } from '~/ui/screen';

/** A phone's engine has no such list, and there the zone is typed. */
const TIME_ZONES = 'supportedValuesOf' in Intl ? Intl.supportedValuesOf('timeZone') : [];

export function OrganizationScreen(): ReactNode {
  const { id, version, name, country, time_zone, currency, regions, offline_days } = useWorkplace().org;
  const form = useCommandForm({
    command: updateOrganization,
    draft: false,
    defaults: { id, base_version: version, name, country, time_zone, currency, regions, offline_days },
    onSaved() {
      toast(t('Organization saved.'));
      goBack('/settings');
    },
  });
  return (
    <Screen
      kind="form"
      title={t('Organization')}
      back="/settings"
      primary={saveAction(form, t('Save organization'))}
    >
      <Card>
        <TextField form={form} name="name" label={t('Name')} />
        <PickerField form={form} name="country" label={t('Country')} options={countryOptions()} />
        <ListedField
          form={form}
          name="time_zone"
          label={t('Time zone')}
          list={TIME_ZONES}
          hint={t('It decides on which day a purchase falls.')}
        />
        <PickerField
          form={form}
          name="currency"
          label={t('Currency')}
          options={currencyOptions()}
          hint={t('For new records. Earlier amounts keep theirs.')}
        />
        <LinesField
          form={form}
          name="regions"
          label={t('Regions')}
          optional
          hint={t('One on each line. Forms then offer these, so that each is spelt one way.')}
        />
        <NumberField
          form={form}
          name="offline_days"
          label={t('Days without a sync')}
          whole
          hint={t('After this many, up to 180, a device locks until it has synced. Its unsent work is kept.')}
        />
      </Card>
      <FormFailure form={form} />
    </Screen>
  );
}
