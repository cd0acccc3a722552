import { openProcess } from '@trace/domain/lots/processes';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useNewId } from '~/data/ids';
import { useUsualFacility } from '~/features/organizations/fields';
import { DraftNotice, FormFailure, saveAction } from '~/forms/fields';
import { useCommandForm } from '~/forms/use-command-form';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Screen } from '~/ui/screen';
import { StockFacility, StockInputs } from '../stock';
import { ProcessTypeField } from './process-types';

export function StartProcessScreen(): ReactNode {
  const form = useCommandForm({
    command: openProcess,
    draft: { name: 'process' },
    defaults: {
      id: useNewId(),
      facility_id: useUsualFacility('processing'),
      inputs: [],
    },
    remembers: ({ facility_id }) => ({ transforming_at: facility_id }),
    onSaved: ({ data }) => router.replace(`/processes/${data.id}`),
  });

  return (
    <Screen
      kind="form"
      title={t('Start a process')}
      subtitle={t('You can add more to it later')}
      back="/processes"
      primary={saveAction(form, t('Start process'))}
    >
      <DraftNotice form={form} />
      <Card>
        <StockFacility form={form} />
        <ProcessTypeField form={form} />
      </Card>
      <StockInputs form={form} mixedWith={[]} />
      <FormFailure form={form} />
    </Screen>
  );
}
