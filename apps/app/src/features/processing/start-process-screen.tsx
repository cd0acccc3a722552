import { openProcess } from '@trace/domain/processing/processes';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useUsualFacility } from '~/features/base/fields';
import { DraftNotice, FormFailure, saveAction } from '~/forms/fields';
import { useCommandForm } from '~/forms/use-command-form';
import { t } from '~/i18n/t';
import { useNewId } from '~/platform/ids';
import { Card } from '~/ui/card';
import { Screen } from '~/ui/screen';
import { ProcessTypeField } from './process-types';
import { StockFacility, StockInputs } from './stock-inputs';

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
