import type { Step } from '@trace/domain/fair-work/records';
import { removeStep, reopenCase } from '@trace/domain/fair-work/cases';
import { clearRun, deadlinesOf, hasStopped, isClear } from '@trace/domain/fair-work/progress';
import { offenceOf, type Work } from '@trace/domain/fair-work/work';
import { monthsAfter } from '@trace/domain/values/calendar';
import { useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Undo from 'lucide-react-native/icons/undo';
import User from 'lucide-react-native/icons/user';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useToday } from '~/data/today';
import { useWorkplace } from '~/data/workplace';
import { sayProducer } from '~/features/farms/producers/labels';
import { useProducer } from '~/features/farms/producers/queries';
import { dotted, formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import { IconButton } from '~/ui/button';
import { Card } from '~/ui/card';
import { Bars } from '~/ui/charts/bars';
import { Facts } from '~/ui/facts';
import { Found } from '~/ui/found';
import { Item, NoItems } from '~/ui/item';
import { TwoColumns } from '~/ui/layout';
import { confirm, tryAction } from '~/ui/overlays';
import { Screen } from '~/ui/screen';
import { Badge } from '~/ui/status';
import { Text } from '~/ui/text';
import { CloseCaseDialog, EditCaseDialog, StepDialog } from './case-dialogs';
import {
  CASE_KIND_LABELS,
  CASE_LOOKS,
  CASE_SEVERITY_LABELS,
  CASE_SOURCE_LABELS,
  DEADLINE_LABELS,
  OFFENCE_LABELS,
  OUTCOME_LABELS,
  STEP_LABELS,
} from './labels';
import { useCases, type CaseRow } from './queries';

const sayWork = ({ hours_per_week, hazards }: Work): string =>
  dotted(
    typeof hours_per_week === 'number' && t('{{hours}} hours a week', { hours: hours_per_week }),
    hazards?.map((task) => t(task)).join(', '),
  );

function Steps({ row }: { row: CaseRow }): ReactNode {
  const device = useDevice();

  async function remove({ id, kind }: Step): Promise<void> {
    const question = {
      title: t('Remove {{name}}', { name: t(STEP_LABELS[kind]) }),
      text: t('For a step that was noted by mistake. Its words are not kept.'),
      yes: t('Remove'),
      destructive: true,
    };
    if (await confirm(question))
      await tryAction(() => device.run(removeStep, { case_id: row.id, step_id: id }));
  }

  const verdictOf = (step: Step): string | false =>
    step.kind === 'follow_up' && (isClear(row, step, row.rules) ? t('Nothing found') : t('Not clear'));
  return (
    <Card list title={t('Steps')}>
      {row.steps.map((step) => (
        <Item
          key={step.id}
          title={dotted(formatDay(step.date), t(STEP_LABELS[step.kind]), verdictOf(step))}
          detail={dotted(row.step_notes[step.id], sayWork(step))}
          trailing={
            <IconButton
              label={t('Remove {{name}}', { name: t(STEP_LABELS[step.kind]) })}
              icon={X}
              onPress={() => remove(step)}
            />
          }
        />
      ))}
      {row.steps.length === 0 && (
        <NoItems>{t('Nothing has been done yet. Steps can be added without a signal.')}</NoItems>
      )}
    </Card>
  );
}

function ChildProgress({ row }: { row: CaseRow }): ReactNode {
  const { rules, birth_year, opened_on } = row;
  const run = clearRun(row, rules);
  const offence = offenceOf(row, rules, opened_on);
  const last = run.at(-1);
  return (
    <Card title={t('The child’s work')}>
      <Facts
        facts={[
          [t('Birth year'), birth_year],
          [t('As it was found'), sayWork(row)],
        ]}
      />
      {offence && <Text color="muted">{t(OFFENCE_LABELS[offence])}</Text>}
      <Bars
        bars={[
          {
            key: 'run',
            label: hasStopped(row, rules) ? t('The child has stopped') : t('Clear follow-ups in a row'),
            detail:
              last && !hasStopped(row, rules)
                ? t('The next one counts from {{day}}.', {
                    day: formatDay(monthsAfter(last, rules.follow_up_months)),
                  })
                : undefined,
            share: run.length / rules.clear_follow_ups,
            figure: t('{{actual}} of {{target}}', { actual: run.length, target: rules.clear_follow_ups }),
          },
        ]}
      />
    </Card>
  );
}

function CasePage({ row }: { row: CaseRow }): ReactNode {
  const device = useDevice();
  const { facility } = useWorkplace();
  const today = useToday();
  const [open, setOpen] = useState<'step' | 'edit' | 'close'>();
  const producer = useProducer(row.producer_id);
  const deadlines = deadlinesOf(row, row.rules);
  const close = (): void => setOpen(undefined);
  const reopen = (): Promise<boolean> => tryAction(() => device.run(reopenCase, { case_id: row.id }));

  return (
    <Screen
      title={t(CASE_KIND_LABELS[row.kind])}
      subtitle={row.subject ? sayProducer(row.subject) : undefined}
      back="/cases"
      primary={{ label: t('Add a step'), icon: Plus, onPress: () => setOpen('step') }}
      actions={[
        { label: t('Edit'), icon: Pencil, onPress: () => setOpen('edit') },
        row.closed_on
          ? { label: t('Reopen'), icon: Undo, onPress: reopen }
          : { label: t('Close the case'), icon: CircleCheck, onPress: () => setOpen('close') },
      ]}
    >
      <Card>
        <Badge {...CASE_LOOKS[row.state]} />
        <Text>{row.text}</Text>
        <Facts
          facts={[
            [t('Severity'), t(CASE_SEVERITY_LABELS[row.severity])],
            [t('Case worker'), row.owner ?? t('No owner yet')],
            [t('Identified on'), formatDay(row.opened_on)],
            [t('Came from'), t(CASE_SOURCE_LABELS[row.source])],
            [t('Site'), facility(row.facility_id)?.name],
            [t('Name and contact'), row.contact],
            [
              t('Outcome'),
              row.outcome &&
                dotted(t(OUTCOME_LABELS[row.outcome]), row.closed_on && formatDay(row.closed_on)),
            ],
            [t('Note'), row.resolution],
          ]}
        />
      </Card>
      <TwoColumns>
        <Steps row={row} />
        {row.kind === 'child_labour' && <ChildProgress row={row} />}
        {deadlines.length > 0 && (
          <Card list title={t('Deadlines')}>
            {deadlines.map(({ task, due }) => (
              <Item
                key={task}
                title={t(DEADLINE_LABELS[task])}
                detail={due < today ? t('Overdue') : undefined}
                trailing={
                  <Text variant="strong" color={due < today ? 'bad' : 'ink'}>
                    {formatDay(due)}
                  </Text>
                }
              />
            ))}
          </Card>
        )}
        {producer && (
          <Card list>
            <Item
              icon={User}
              title={sayProducer(producer.name)}
              detail={dotted(producer.code, producer.village)}
              href={`/producers/${producer.id}`}
            />
          </Card>
        )}
      </TwoColumns>
      {open === 'step' && <StepDialog stored={row} onClose={close} />}
      {open === 'edit' && <EditCaseDialog stored={row} onClose={close} />}
      {open === 'close' && <CloseCaseDialog stored={row} onClose={close} />}
    </Screen>
  );
}

export function CaseScreen(): ReactNode {
  const found = useCases(['id', useLocalSearchParams<{ id: string }>().id]);
  return (
    <Found record={found && (found[0] ?? null)} back="/cases">
      {(row) => <CasePage row={row} />}
    </Found>
  );
}
