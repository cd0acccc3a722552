import { personalFields } from '@trace/domain/engine/personal-fields';
import { producerCommands } from '@trace/domain/farms/producers/commands';
import { producers, type Producer } from '@trace/domain/farms/producers/records';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { CustomInputs } from '~/features/base/custom-fields/fields';
import { countryOptions } from '~/features/base/labels';
import { PhotoField } from '~/features/photos/photos-input';
import {
  CheckField,
  ChoiceField,
  DraftNotice,
  FormFailure,
  NumberField,
  PickerField,
  saveAction,
  TextField,
} from '~/forms/fields';
import { ListedField } from '~/forms/list-fields';
import { useRecordForm } from '~/forms/use-command-form';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { optionsOf } from '~/ui/choice';
import { LANGUAGE_OPTIONS } from '~/ui/language-choice';
import { Grid } from '~/ui/layout';
import { toast } from '~/ui/overlays';
import { Found, goBack, Screen } from '~/ui/screen';
import { GENDER_LABELS } from './labels';
import { useProducer } from './queries';

export function ProducerForm({ stored }: { stored?: Producer }): ReactNode {
  const { org, remembered } = useWorkplace();
  const back = stored ? `/producers/${stored.id}` : '/producers';
  const form = useRecordForm({
    record: producers,
    commands: producerCommands,
    stored,
    defaults: {
      country: org.country,
      village: remembered.village,
      region: remembered.region,
      group: remembered.group,
    },
    draft: {
      name: `producer ${stored?.id ?? ''}`,
      withhold: ({ consent }) => (consent ? [] : personalFields(producerCommands.create).declared),
    },
    remembers: stored ? undefined : ({ village, region, group }) => ({ village, region, group }),
    onSaved(id) {
      toast(t('Producer saved.'));
      // What follows for a new producer, a plot, a card or a purchase, starts on their page.
      if (stored) goBack(back);
      else router.replace(`/producers/${id}`);
    },
  });

  // A photo is kept on the device as soon as it is taken, so it waits for consent.
  const [consent, photoKey] = form.state.watch(['consent', 'photo_key']) as [boolean?, string?];

  return (
    <Screen
      kind="form"
      title={stored ? t('Edit producer') : t('New producer')}
      back={back}
      primary={saveAction(form, t('Save producer'))}
    >
      <DraftNotice form={form} />
      {!stored && (
        <Card>
          <CheckField
            form={form}
            name="consent"
            label={t('The producer consents')}
            hint={t(
              'They agree that {{organization}} keeps their personal data. Ask first: nothing is saved without it.',
              { organization: org.name },
            )}
          />
        </Card>
      )}
      <Card title={t('Person')}>
        <TextField form={form} name="name" label={t('Name')} autoCapitalize="words" />
        <TextField
          form={form}
          name="code"
          label={t('Code')}
          hint={t('Their member number. No two producers share one.')}
          autoCapitalize="characters"
        />
        <ChoiceField
          form={form}
          name="gender"
          label={t('Gender')}
          optional
          options={optionsOf(GENDER_LABELS)}
        />
        <Grid min={140}>
          <NumberField form={form} name="birth_year" label={t('Birth year')} optional whole />
          <NumberField form={form} name="household_size" label={t('Household size')} optional whole />
        </Grid>
        <CustomInputs form={form} host="producers" />
        {(consent || photoKey) && <PhotoField form={form} name="photo_key" label={t('Photo')} optional />}
      </Card>
      <Card title={t('Payments')}>
        <TextField
          form={form}
          name="mobile_money"
          label={t('Mobile money number')}
          optional
          inputMode="tel"
        />
        <ChoiceField
          form={form}
          name="language"
          label={t('Language of receipts')}
          optional
          options={LANGUAGE_OPTIONS}
        />
      </Card>
      <Card title={t('Place')}>
        <Grid min={220}>
          <TextField form={form} name="village" label={t('Village')} optional autoCapitalize="words" />
          <TextField form={form} name="group" label={t('Group')} optional />
        </Grid>
        <Grid min={220}>
          <ListedField
            form={form}
            name="region"
            label={t('Region')}
            optional
            hint={t('Buyers and the public see this, never the village.')}
            list={org.regions}
          />
          <PickerField form={form} name="country" label={t('Country')} options={countryOptions()} />
        </Grid>
      </Card>
      <FormFailure form={form} />
    </Screen>
  );
}

export function EditProducerScreen(): ReactNode {
  const producer = useProducer(useLocalSearchParams<{ id: string }>().id);
  return (
    <Found record={producer} back="/producers">
      {(stored) => <ProducerForm stored={stored} />}
    </Found>
  );
}
