import { personCommands } from '@trace/domain/fair-work/people';
import { people, type LabourRules, type Person } from '@trace/domain/fair-work/records';
import { ADULT_AGE, ageOn, fullTimeWage, wageLevelOf, type Pay } from '@trace/domain/fair-work/work';
import type { Producer } from '@trace/domain/farms/producers/records';
import { exactly } from '@trace/domain/money/account';
import { erasePerson } from '@trace/domain/privacy/erasure';
import { currencySign } from '@trace/domain/values/money';
import Eraser from 'lucide-react-native/icons/eraser';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useToday } from '~/data/today';
import { useWorkplace } from '~/data/workplace';
import { FacilityField } from '~/features/base/fields';
import { GENDER_LABELS } from '~/features/farms/producers/labels';
import { CheckField, ChoiceField, NumberField, TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import type { EditorProps } from '~/forms/record-editor';
import { useArchive } from '~/forms/use-archive';
import { useRecordForm } from '~/forms/use-command-form';
import type { Form } from '~/forms/use-form';
import { dotted, formatMoney } from '~/i18n/format';
import { t } from '~/i18n/t';
import { optionsOf } from '~/ui/choice';
import type { ItemProps } from '~/ui/item';
import { Grid } from '~/ui/layout';
import { confirm, tryAction } from '~/ui/overlays';
import { RowsCard } from '~/ui/rows-card';
import { Badge, Notice } from '~/ui/status';
import { CONTRACT_LABELS, PERSON_KIND_LABELS, WAGE_LOOKS, WAGE_PERIOD_LABELS } from './labels';
import { usePeopleOf, useRules, useRulesOf } from './queries';

function WageFields({ form, rules }: { form: Form; rules: LabourRules }): ReactNode {
  const { wage = null, wage_per = null, hours_per_week = null } = form.state.watch() as Partial<Pay>;
  const monthly = fullTimeWage({ wage, wage_per, hours_per_week }, rules);
  const level = wageLevelOf({ wage, wage_per, hours_per_week }, rules);
  return (
    <>
      <ChoiceField
        form={form}
        name="contract"
        label={t('Contract')}
        optional
        options={optionsOf(CONTRACT_LABELS)}
      />
      <NumberField
        form={form}
        name="wage"
        label={t('Wage')}
        suffix={currencySign(rules.currency)}
        optional
        exact
      />
      {wage && (
        <ChoiceField
          form={form}
          name="wage_per"
          label={t('Paid by the')}
          options={optionsOf(WAGE_PERIOD_LABELS)}
        />
      )}
      {monthly !== undefined && monthly >= 0 && (
        <Notice tone={level ? WAGE_LOOKS[level].tone : 'neutral'} title={level && t(WAGE_LOOKS[level].label)}>
          {t('At full time, that is {{amount}} a month.', {
            amount: formatMoney(exactly(monthly, rules.currency), rules.currency),
          })}
        </Notice>
      )}
    </>
  );
}

/** `at` is the producer or the site that a new person belongs to. */
export function PersonEditor({
  stored,
  at,
  onClose,
}: EditorProps<Person> & { at?: Partial<Person> }): ReactNode {
  const device = useDevice();
  const { can } = useWorkplace();
  const form = useRecordForm({
    record: people,
    commands: personCommands,
    stored,
    defaults: at,
    onSaved: onClose,
  });
  const archive = useArchive(personCommands.archive, stored, stored?.name ?? '', onClose);
  const { kind, producer_id, birth_year } = form.state.watch() as Partial<Person>;
  const rules = useRulesOf(producer_id);
  const today = useToday();

  async function erase({ id, name }: Person): Promise<void> {
    const question = {
      title: t('Erase {{name}}?', { name }),
      text: t('They have withdrawn consent. All that is held on them goes for good, on every device.'),
      yes: t('Erase'),
      destructive: true,
    };
    if ((await confirm(question)) && (await tryAction(() => device.run(erasePerson, { person_id: id }))))
      onClose();
  }

  return (
    <FormDialog
      form={form}
      title={stored ? t('Edit person') : t('New person')}
      save={t('Save person')}
      actions={[
        archive,
        stored &&
          can(erasePerson) && {
            label: t('Erase'),
            icon: Eraser,
            destructive: true,
            onPress: () => erase(stored),
          },
      ]}
      onClose={onClose}
    >
      {producer_id ? (
        <ChoiceField form={form} name="kind" label={t('Kind')} options={optionsOf(PERSON_KIND_LABELS)} />
      ) : (
        <FacilityField form={form} label={t('Site')} />
      )}
      <TextField form={form} name="name" label={t('Name')} />
      <ChoiceField
        form={form}
        name="gender"
        label={t('Gender')}
        optional
        options={optionsOf(GENDER_LABELS)}
      />
      <Grid min={210} gap={12}>
        <NumberField form={form} name="birth_year" label={t('Birth year')} optional whole />
        <NumberField form={form} name="hours_per_week" label={t('Hours of work in a week')} optional small />
      </Grid>
      {birth_year && ageOn(birth_year, today) < ADULT_AGE ? (
        <CheckField form={form} name="in_school" label={t('Goes to school')} />
      ) : null}
      {kind === 'worker' && rules && <WageFields form={form} rules={rules} />}
      {!stored && (
        <CheckField
          form={form}
          name="consent"
          label={t('Consent')}
          hint={t('They, or a child’s guardian, agree that this is kept.')}
        />
      )}
    </FormDialog>
  );
}

export function personItem(person: Person, rules: LabourRules | undefined, today: string): ItemProps {
  const { name, kind, birth_year, in_school, contract } = person;
  const isChild = birth_year !== null && ageOn(birth_year, today) < ADULT_AGE;
  const level = rules && wageLevelOf(person, rules);
  return {
    title: name,
    detail: dotted(
      t(PERSON_KIND_LABELS[kind]),
      birth_year !== null && t('Born in {{year}}', { year: String(birth_year) }),
      isChild && (in_school ? t('Goes to school') : t('Not in school')),
      contract === 'none' && t('No contract'),
    ),
    trailing: level && level !== 'enough' && <Badge {...WAGE_LOOKS[level]} />,
  };
}

export function ProducerPeople({ producer }: { producer: Producer }): ReactNode {
  const { can } = useWorkplace();
  const rules = useRules()?.(producer.country);
  const today = useToday();
  const [open, setOpen] = useState<{ stored?: Person }>();
  const listing = usePeopleOf(producer.id);
  const edits = can(personCommands.create) && producer.consent;
  return (
    <>
      <RowsCard
        title={t('Household and workers')}
        action={edits && { label: t('Add person'), onPress: () => setOpen({}) }}
        listing={listing}
        item={(person) => ({
          ...personItem(person, rules, today),
          onPress: edits ? () => setOpen({ stored: person }) : undefined,
        })}
        empty={t('Nobody is registered besides the producer.')}
      />
      {open && (
        <PersonEditor
          {...open}
          at={{ kind: 'household', producer_id: producer.id }}
          onClose={() => setOpen(undefined)}
        />
      )}
    </>
  );
}
