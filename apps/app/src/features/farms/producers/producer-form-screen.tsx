import { Found } from '~/ui/found';
import { personalFields } from '@trace/domain/engine/personal-fields';
import { producerCommands } from '@trace/domain/farms/producers/commands';
import { producers, type Producer } from '@trace/domain/farms/producers/records';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useWorkplace, usualChoice } from '~/data/workplace';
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
import { confirm, toast, tryAction } from '~/ui/overlays';
import { goBack, Screen } from '~/ui/screen';
import { CardField } from './card-field';
import { GENDER_LABELS } from './labels';
import { useProducer } from './queries';
import { SectionField } from './section-field';
import { findTwinsOf, saySigns, type Compared } from './twins';

interface Props {
  stored?: Producer;
  /** Set where the form interrupts a purchase. It gets the producer to go on with, if there is one. */
  onDone?: (id?: string) => void;
}

export function ProducerForm({ stored, onDone }: Props): ReactNode {
  const { db } = useDevice();
  const { org, remembered, ownSections, hasAllSections } = useWorkplace();
  const back = stored ? `/producers/${stored.id}` : '/producers';
  const recordForm = useRecordForm({
    record: producers,
    commands: producerCommands,
    stored,
    defaults: {
      country: org.country,
      village: remembered.village,
      region: remembered.region,
      // A user who has all sections must choose one, even if there is only one so far: not every producer
      // need belong to it.
      section_id:
        hasAllSections && !remembered.section_id
          ? undefined
          : usualChoice(ownSections, remembered.section_id),
    },
    draft: {
      name: `producer ${stored?.id ?? ''}`,
      withhold: ({ consent }) => (consent ? [] : personalFields(producerCommands.create).declared),
    },
    remembers: stored ? undefined : ({ village, region, section_id }) => ({ village, region, section_id }),
    onSaved(id) {
      toast(t('Producer saved.'));
      // What follows for a new producer, a plot, a card or a purchase, starts on their page.
      if (stored) goBack(back);
      else if (onDone) onDone(id);
      else router.replace(`/producers/${id}`);
    },
  });

  const typedPerson = (): Parameters<typeof findTwinsOf>[1] => {
    const { name, village, mobile_money, national_id } = recordForm.state.getValues() as Partial<Producer>;
    return { name: name ?? '', village, mobile_money, national_id };
  };
  async function saveIfNew(): Promise<void> {
    const [twin] = stored ? [] : await findTwinsOf(db, typedPerson());
    const isNew =
      !twin ||
      (await confirm({
        title: t('Is this another person?'),
        text: `${t('{{name}} ({{code}}) is already registered.', { name: twin.name, code: twin.code })} ${saySigns(twin.signs)}.`,
        yes: t('Yes, register them'),
        no: t('Check again'),
        interruptsSave: true,
      }));
    if (isNew) recordForm.submit();
    else setTwin(twin);
  }
  const [twin, setTwin] = useState<Compared>();
  const form = { ...recordForm, submit: () => void tryAction(saveIfNew) };
  async function goToTwin({ id }: Compared): Promise<void> {
    await form.draft?.forget();
    if (onDone) onDone(id);
    else router.replace(`/producers/${id}`);
  }

  // A photo is kept on the device as soon as it is taken, so it waits for consent.
  const [consent, photoKey] = form.state.watch(['consent', 'photo_key']) as [boolean?, string?];

  return (
    <Screen
      kind="form"
      title={stored ? t('Edit producer') : t('New producer')}
      back={onDone ? () => onDone() : back}
      primary={saveAction(form, t('Save producer'))}
      actions={[
        twin && {
          label: t('Use {{code}}', { code: twin.code }),
          onPress: () => tryAction(() => goToTwin(twin)),
        },
      ]}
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
        <TextField
          form={form}
          name="national_id"
          label={t('National id')}
          optional
          autoCapitalize="characters"
        />
        <CardField form={form} producerId={stored?.id} />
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
          <SectionField form={form} />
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
