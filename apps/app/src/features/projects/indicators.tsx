import { indicatorCommands, progressTowards, type Reading } from '@trace/domain/projects/indicators';
import { indicators, type Indicator } from '@trace/domain/projects/records';
import Plus from 'lucide-react-native/icons/plus';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState, type ReactNode } from 'react';
import { useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { NumberField, TextField } from '~/forms/fields';
import { RecordEditor, type EditorProps } from '~/forms/record-editor';
import { formatShare } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button, type Action } from '~/ui/button';
import { Card } from '~/ui/card';
import { Bars } from '~/ui/charts/bars';
import { Facts } from '~/ui/facts';
import { Grid, Row, TwoColumns } from '~/ui/layout';
import { Empty, Loading } from '~/ui/states';
import { sayReading } from './labels';
import { readIndicators } from './queries';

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

function IndicatorEditor({ projectId, ...props }: EditorProps<Indicator> & { projectId: string }): ReactNode {
  return (
    <RecordEditor
      {...props}
      record={indicators}
      commands={indicatorCommands}
      defaults={{ project_id: projectId }}
      words={{ add: t('New indicator'), edit: t('Edit indicator'), save: t('Save indicator') }}
      fields={(form) => (
        <>
          <TextField form={form} name="name" label={t('Name')} />
          <TextField form={form} name="unit" label={t('Unit')} optional />
          <Grid min={130} gap={12}>
            <NumberField form={form} name="baseline" label={t('Baseline')} optional signed />
            <NumberField form={form} name="target" label={t('Target')} optional signed />
            <NumberField form={form} name="result" label={t('Result')} optional signed />
          </Grid>
        </>
      )}
    />
  );
}

export function Indicators({ projectId }: { projectId: string }): ReactNode {
  const [edits, [open, setOpen]] = [
    useWorkplace().can(indicatorCommands.create),
    useState<{ stored?: Indicator }>(),
  ];
  const rows = useLocal(['indicators', projectId], (db) => readIndicators(db, projectId));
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
      {rows.length > 0 && add && (
        <Row>
          <Button {...add} />
        </Row>
      )}
      {open && <IndicatorEditor {...open} projectId={projectId} onClose={() => setOpen(undefined)} />}
    </>
  );
}
