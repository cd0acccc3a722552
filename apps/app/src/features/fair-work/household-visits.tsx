import { periodsOffered, seasonOn } from '@trace/domain/base/seasons/periods';
import { householdVisitCommands } from '@trace/domain/fair-work/people';
import { householdVisits, type HouseholdVisit } from '@trace/domain/fair-work/records';
import type { Producer } from '@trace/domain/farms/producers/records';
import { currencySign } from '@trace/domain/values/money';
import { useState, type ReactNode } from 'react';
import { useCalendar } from '~/data/calendar';
import { useToday } from '~/data/today';
import { useWorkplace } from '~/data/workplace';
import { DayField } from '~/forms/day-field';
import { CheckField, NumberField, PickerField } from '~/forms/fields';
import { RecordEditor, type EditorProps } from '~/forms/record-editor';
import { useArchivedLink } from '~/forms/use-archive';
import type { Form } from '~/forms/use-form';
import { dotted, formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import { RowsCard } from '~/ui/rows-card';
import { Text } from '~/ui/text';
import { useHouseholdVisits, useRules } from './queries';

function VisitEditor({
  producer,
  ...props
}: EditorProps<HouseholdVisit> & { producer: Producer }): ReactNode {
  const today = useToday();
  const currency = props.stored?.currency;
  const suffix = useRules()?.(producer.country).currency;
  const calendar = useCalendar();
  const periods = [
    ...new Map(
      [seasonOn(calendar, today), ...periodsOffered(calendar, today)].map((each) => [each.key, each.name]),
    ),
  ];
  const amount = (form: Form, name: string, label: string, hint?: string): ReactNode => (
    <NumberField {...{ form, name, label, hint }} suffix={currencySign(currency ?? suffix)} optional exact />
  );
  return (
    <RecordEditor
      {...props}
      record={householdVisits}
      commands={householdVisitCommands}
      defaults={{ producer_id: producer.id, date: today }}
      words={{
        add: t('Household visit'),
        edit: t('Household visit'),
        save: t('Save visit'),
        name: t('this visit'),
      }}
      fields={(form) => (
        <>
          <DayField form={form} name="date" label={t('Date')} />
          <CheckField
            form={form}
            name="interviewed"
            label={t('The children were interviewed, or there are none')}
          />
          <Text variant="heading">{t('What the household says of its income')}</Text>
          <PickerField
            form={form}
            name="season"
            label={t('Season')}
            hint={t('Without one, that of the visit.')}
            optional
            options={periods.map(([value, label]) => ({ value, label }))}
          />
          {amount(
            form,
            'costs',
            t('Costs of farming'),
            t('Hired work, inputs and rent. Leave out the inputs that we lent.'),
          )}
          {amount(
            form,
            'other_income',
            t('Other income, after its costs'),
            t('Other crops, sales to others, wages and trade.'),
          )}
          {amount(form, 'own_food', t('Worth of home-grown food'))}
        </>
      )}
    />
  );
}

export function HouseholdVisits({ producer }: { producer: Producer }): ReactNode {
  const [open, setOpen] = useState<{ stored?: HouseholdVisit }>();
  const edits = useWorkplace().can(householdVisitCommands.create) && producer.consent;
  const archived = useArchivedLink(householdVisits, ['producer_id', producer.id]);
  const listing = useHouseholdVisits(producer.id);
  return (
    <>
      <RowsCard
        title={t('Household visits')}
        action={edits && { label: t('Add visit'), onPress: () => setOpen({}) }}
        listing={listing}
        archived={edits && archived}
        item={(visit) => ({
          title: formatDay(visit.date),
          detail: dotted(
            visit.interviewed && t('Children interviewed'),
            (visit.costs ?? visit.other_income ?? visit.own_food) !== null && t('Income declared'),
          ),
          opens: edits,
          onPress: edits ? () => setOpen({ stored: visit }) : undefined,
        })}
        empty={t('This household has not been visited.')}
      />
      {open && <VisitEditor {...open} producer={producer} onClose={() => setOpen(undefined)} />}
    </>
  );
}
