import { recordPayment } from '@trace/domain/money/entries';
import { openRun } from '@trace/domain/money/runs';
import Banknote from 'lucide-react-native/icons/banknote';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { allOf } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { sayProducer } from '~/features/farms/producers/labels';
import { unsigned } from '~/features/money/labels';
import { sayProducers, useOwedList } from '~/features/money/owed-list';
import { NewRunDialog } from '~/features/money/runs/new-run-dialog';
import { planRun, type RunPlan } from '~/features/money/runs/queries';
import { RunOutcomeDialog } from '~/features/money/runs/outcome-dialog';
import { importResults, type RunOutcome } from '~/features/money/runs/results';
import { dotted, formatMoney } from '~/i18n/format';
import { t } from '~/i18n/t';
import { ListScreen } from '~/lists/list-screen';
import { useList } from '~/lists/use-list';
import { moneyCells } from '~/ui/exported';
import { useListParams } from '~/ui/list-params';
import { tryAction } from '~/ui/overlays';
import { Text } from '~/ui/text';
import { ProducerDetail } from './producer-screen';

export function OwedScreen(): ReactNode {
  const device = useDevice();
  const { can, org } = useWorkplace();
  const params = useListParams('-owed');
  const list = useList(useOwedList(), params);
  const [plan, setPlan] = useState<RunPlan>();
  const [outcome, setOutcome] = useState<RunOutcome>();

  const owesUs = params.values.side === 'advances';

  const amount = (row: { owed: string; currency: string }): string =>
    formatMoney(unsigned(row.owed), row.currency);
  const isManager = can(openRun);
  const newRun = isManager &&
    !owesUs &&
    Boolean(list.total) && {
      label: t('New payment run'),
      icon: Banknote,
      onPress: () => tryAction(async () => setPlan(await planRun(device.db, await allOf(list)()))),
    };

  return (
    <>
      <ListScreen
        title={owesUs ? t('Open advances') : t('Owed to producers')}
        count={sayProducers}
        back="/payments"
        primary={newRun}
        actions={[
          isManager &&
            can(recordPayment) && {
              label: t('Import payment results'),
              icon: FileUp,
              onPress: () => tryAction(async () => setOutcome(await importResults(device, org.currency))),
            },
        ]}
        search={t('Search by name or code')}
        list={list}
        filters={[
          {
            name: 'side',
            label: t('Show'),
            none: t('Owed'),
            options: [{ value: 'advances', label: t('Open advances') }],
          },
        ]}
        selectionActions={[newRun]}
        columns={[
          { title: t('Producer'), sort: 'name', width: 190, cell: (row) => sayProducer(row.name) },
          {
            title: t('Amount'),
            sort: 'owed',
            width: 130,
            isFigure: true,
            cell: amount,
            exported: (row) => moneyCells(unsigned(row.owed), row.currency),
          },
          { title: t('Code'), width: 90, cell: (row) => row.code },
          { title: t('Mobile money number'), width: 160, cell: (row) => row.mobile_money },
          { title: t('Village'), sort: 'village', width: 120, cell: (row) => row.village },
        ]}
        item={(row) => ({
          title: sayProducer(row.name),
          detail: dotted(row.code, row.mobile_money),
          trailing: <Text variant="strong">{amount(row)}</Text>,
        })}
        empty={{
          icon: Banknote,
          title: t('Nothing is owed'),
          text: t('Purchases that were not paid on the spot appear here, and so do premiums.'),
        }}
        href={({ producer_id }) => `/producers/${producer_id}`}
        detailId={({ producer_id }) => producer_id}
        detail={(id) => <ProducerDetail id={id} />}
      />
      {plan && <NewRunDialog plan={plan} onClose={() => setPlan(undefined)} />}
      {outcome && <RunOutcomeDialog outcome={outcome} onClose={() => setOutcome(undefined)} />}
    </>
  );
}
