import { mergeProducers } from '@trace/domain/modules';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactNode } from 'react';
import { TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { useCommandForm } from '~/forms/use-command-form';
import { formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button, type Actions } from '~/ui/button';
import { Facts } from '~/ui/facts';
import { toast } from '~/ui/overlays';
import { Notice } from '~/ui/status';
import { ProducerField } from './producer-picker';
import { useProducer } from './queries';

function Particulars({ id }: { id: string | undefined }): ReactNode {
  const producer = useProducer(id);
  return (
    producer && (
      <Facts
        facts={[
          [t('Village'), producer.village],
          [t('Mobile money number'), producer.mobile_money],
          [t('National id'), producer.national_id],
          [t('Registered'), formatDay(producer.created_at)],
        ]}
      />
    )
  );
}

export function MergeDialog({
  actions,
  onClose,
  ...named
}: {
  from_id: string;
  into_id?: string;
  actions?: Actions;
  onClose: () => void;
}): ReactNode {
  const form = useCommandForm({
    command: mergeProducers,
    defaults: named,
    onSaved: () => (toast(t('The two records are one now.')), onClose()),
  });
  const [from, into] = form.state.watch(['from_id', 'into_id']) as (string | undefined)[];
  function swap(): void {
    form.state.setValue('from_id', into);
    form.state.setValue('into_id', from);
  }
  return (
    <FormDialog
      form={form}
      title={t('Merge two records')}
      save={t('Merge')}
      actions={actions}
      onClose={onClose}
    >
      <Notice tone="warn" title={t('This cannot be undone.')}>
        {t(
          'Plots, purchases, account and history go to the record that is kept, and so does the old card. Its gaps are filled from the other. A plot that both have mapped is kept once.',
        )}
      </Notice>
      <ProducerField form={form} name="into_id" label={t('Record to keep')} />
      <Particulars id={into} />
      {into && <Button kind="quiet" label={t('Keep the other one')} icon={ArrowUpDown} onPress={swap} />}
      <ProducerField form={form} name="from_id" label={t('Second record')} />
      <Particulars id={from} />
      <TextField form={form} name="reason" label={t('Reason')} multiline />
    </FormDialog>
  );
}
