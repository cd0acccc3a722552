import { indicatorCommands, progressTowards, type Reading } from '@trace/domain/projects/indicators';
import { indicators, type Indicator } from '@trace/domain/projects/records';
import Plus from 'lucide-react-native/icons/plus';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState, type ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { QuestionFields } from '~/features/surveys/question-fields';
import { DayField } from '~/forms/day-field';
import { ChoiceField, NumberField, TextField } from '~/forms/fields';
import { RecordEditor, type EditorProps } from '~/forms/record-editor';
import { useArchivedLink } from '~/forms/use-archive';
import type { Form } from '~/forms/use-form';
import { formatShare } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button, type Action } from '~/ui/button';
import { Card } from '~/ui/card';
import { Bars } from '~/ui/charts/bars';
import { optionsOf } from '~/ui/choice';
import { Facts } from '~/ui/facts';
import { Grid, Row, TwoColumns } from '~/ui/layout';
import { Empty, Loading } from '~/ui/states';
import { Text } from '~/ui/text';
import { MEASURE_LABELS, sayReading } from './labels';
import type { useReadings } from './queries';

export function IndicatorCard({ reading, action }: { reading: Reading; action?: Action | false }): ReactNode {
  const progress = progressTowards(reading);
  return (
    <Card title={reading.name} action={action}>
      <Facts
        facts={[
          [t('Baseline'), sayReading(reading.baseline, reading)],
          [t('Result'), sayReading(reading.result, reading)],
          [t('Target'), sayReading(reading.target, reading)],
        ]}
      />
      {reading.answered && (
        <Text variant="small">
          {t('From a form: {{before}} answers in the baseline, and {{since}} since.', {
            before: reading.answered[0],
            since: reading.answered[1],
          })}
        </Text>
      )}
      {progress !== undefined && (
        <Bars
          bars={[
            {
              key: 'way',
              label: t('Of the way to the target'),
              share: progress,
              figure: formatShare(Math.min(1, Math.max(0, progress))),
            },
          ]}
        />
      )}
    </Card>
  );
}

function SourceFields({ form }: { form: Form }): ReactNode {
  const { family_id, measure } = form.state.watch() as Partial<Indicator>;
  const isShare = Boolean(family_id) && measure === 'share';
  return (
    <>
      <QuestionFields
        form={form}
        optional
        withAnswer={isShare}
        fits={({ privacy, lineage }) =>
          privacy !== 'confidential' && lineage.every(({ item }) => item.type !== 'repeat')
        }
      />
      {family_id && (
        <>
          <ChoiceField
            form={form}
            name="measure"
            label={t('Measured as')}
            options={optionsOf(MEASURE_LABELS)}
          />
          <DayField
            form={form}
            name="baseline_until"
            label={t('Last day of the baseline')}
            hint={t('Without one, the project’s start. Only participants’ answers count.')}
            optional
          />
        </>
      )}
      {!isShare && <TextField form={form} name="unit" label={t('Unit')} optional />}
      <Grid min={130} gap={12}>
        {!family_id && <NumberField form={form} name="baseline" label={t('Baseline')} optional signed />}
        <NumberField
          form={form}
          name="target"
          label={t('Target')}
          suffix={isShare ? '%' : undefined}
          optional
          signed
        />
        {!family_id && <NumberField form={form} name="result" label={t('Result')} optional signed />}
      </Grid>
    </>
  );
}

function IndicatorEditor({ projectId, ...props }: EditorProps<Indicator> & { projectId: string }): ReactNode {
  return (
    <RecordEditor
      {...props}
      record={indicators}
      commands={indicatorCommands}
      defaults={{ project_id: projectId, measure: 'mean' }}
      words={{ add: t('New indicator'), edit: t('Edit indicator'), save: t('Save indicator') }}
      fields={(form) => (
        <>
          <TextField form={form} name="name" label={t('Name')} />
          <SourceFields form={form} />
        </>
      )}
    />
  );
}

export function Indicators({
  projectId,
  rows,
}: {
  projectId: string;
  rows: ReturnType<typeof useReadings>;
}): ReactNode {
  const edits = useWorkplace().can(indicatorCommands.create);
  const [open, setOpen] = useState<{ stored?: Indicator }>();
  const archived = useArchivedLink(indicators, ['project_id', projectId]);
  const add = edits && { label: t('Add indicator'), icon: Plus, onPress: () => setOpen({}) };
  if (!rows) return <Loading />;
  return (
    <>
      {rows.length === 0 && (
        <Card>
          <Empty
            icon={TrendingUp}
            title={t('No indicators yet')}
            text={t('Say what the project should change, from a baseline to a target.')}
            action={add}
          />
        </Card>
      )}
      <TwoColumns>
        {rows.map((stored) => (
          <IndicatorCard
            key={stored.id}
            reading={stored}
            action={edits && { label: t('Edit'), onPress: () => setOpen({ stored }) }}
          />
        ))}
      </TwoColumns>
      {add && (rows.length > 0 || archived) && (
        <Row wrap>
          {rows.length > 0 && <Button {...add} />}
          {archived && <Button kind="quiet" {...archived} />}
        </Row>
      )}
      {open && <IndicatorEditor {...open} projectId={projectId} onClose={() => setOpen(undefined)} />}
    </>
  );
}
