import type { Row } from '@trace/domain/engine/record-type';
import { labourRules, type LabourRules } from '@trace/domain/fair-work/records';
import { labourRuleCommands, presetOf, rulesIn } from '@trace/domain/fair-work/rules';
import { useState, type ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { currencyOptions } from '~/features/base/labels';
import { NumberField, PickerField } from '~/forms/fields';
import { LinesField } from '~/forms/list-fields';
import { RecordEditor, type EditorProps } from '~/forms/record-editor';
import { useArchivedLink } from '~/forms/use-archive';
import type { Form } from '~/forms/use-form';
import { countryName, dotted } from '~/i18n/format';
import { msg, t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Item } from '~/ui/item';
import { Column, Grid } from '~/ui/layout';
import { Screen } from '~/ui/screen';
import { Loading } from '~/ui/states';
import { Text } from '~/ui/text';
import { useCountriesAndRules } from './queries';

type Stored = Row<typeof labourRules>;
type Name = keyof LabourRules;

const GROUPS: [title: string, names: Name[]][] = [
  [
    msg('Children’s work'),
    ['light_work_age', 'light_work_hours', 'work_age', 'youth_hours', 'clear_follow_ups', 'follow_up_months'],
  ],
  [msg('Deadlines of a case'), ['investigate_weeks', 'plan_weeks', 'support_weeks', 'close_weeks']],
  [msg('Wages'), ['full_time_hours', 'minimum_wage', 'living_wage']],
  [
    msg('Living income'),
    ['benchmark', 'benchmark_year', 'benchmark_adults', 'benchmark_children', 'inflation_percent'],
  ],
];

function RuleField({ form, name }: { form: Form; name: Name }): ReactNode {
  const { kind, label } = labourRules.columns[name];
  const isMoney = kind === 'decimal';
  const suffix = isMoney
    ? (form.state.watch('currency') as string)
    : name === 'inflation_percent'
      ? '%'
      : undefined;
  return (
    <NumberField
      {...{ form, name, suffix }}
      label={t(label ?? name)}
      whole={kind === 'integer'}
      exact={isMoney}
      optional={isMoney}
    />
  );
}

function RulesEditor({ country, ...props }: EditorProps<Stored> & { country: string }): ReactNode {
  const preset = presetOf(country);
  return (
    <RecordEditor
      {...props}
      record={labourRules}
      commands={labourRuleCommands}
      defaults={{ ...preset, hazards: preset.hazards.map((task) => t(task)) }}
      words={{
        add: countryName(country),
        edit: countryName(country),
        save: t('Save rules'),
        name: countryName(country),
      }}
      fields={(form) => (
        <>
          <PickerField form={form} name="currency" label={t('Currency')} options={currencyOptions()} />
          {GROUPS.map(([title, names]) => (
            <Column key={title} gap={12}>
              <Text variant="heading">{t(title)}</Text>
              <Grid min={200} gap={12}>
                {names.map((name) => (
                  <RuleField key={name} form={form} name={name} />
                ))}
              </Grid>
            </Column>
          ))}
          <LinesField form={form} name="hazards" label={t('Tasks barred under 18')} />
        </>
      )}
    />
  );
}

export function RulesScreen(): ReactNode {
  const { org, can } = useWorkplace();
  const [open, setOpen] = useState<string>();
  const archived = useArchivedLink(labourRules);
  const found = useCountriesAndRules();
  if (!found) return <Loading />;
  const storedFor = (country: string): Stored | undefined =>
    found.rules.find((rules) => rules.country === country);
  const listed = [...new Set([org, ...found.farmed, ...found.rules].map(({ country }) => country))];

  return (
    <Screen
      kind="form"
      title={t('Rules by country')}
      subtitle={t('Ages, hours, deadlines, wages and living income')}
      back="/fair-work"
      actions={[archived]}
    >
      <Card list>
        {listed.map((country) => {
          const { light_work_age, work_age } = rulesIn(found.rules, country);
          return (
            <Item
              key={country}
              title={countryName(country)}
              detail={dotted(
                t('Light work from {{light}}, ordinary work from {{ordinary}}', {
                  light: light_work_age,
                  ordinary: work_age,
                }),
                !storedFor(country) && t('A preset: check it against the law'),
              )}
              opens={can(labourRuleCommands.create)}
              onPress={can(labourRuleCommands.create) ? () => setOpen(country) : undefined}
            />
          );
        })}
      </Card>
      {open && <RulesEditor country={open} stored={storedFor(open)} onClose={() => setOpen(undefined)} />}
    </Screen>
  );
}
