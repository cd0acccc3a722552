import type { LocalColumns } from '@trace/device/storage/tables';
import { refuse } from '@trace/domain/engine/refusals';
import type { Producer } from '@trace/domain/farms/producers/records';
import type { PaymentRun, RunLine } from '@trace/domain/money/records';
import { payFromRun, releaseRun, runCode } from '@trace/domain/money/runs';
import { useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useListed } from '~/data/listed';
import { useOlderIfMadeBefore } from '~/data/older';
import { useWorkplace } from '~/data/workplace';
import { sayProducer } from '~/features/farms/producers/labels';
import { TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { ReasonDialog } from '~/forms/reason-dialog';
import { useCommandForm } from '~/forms/use-command-form';
import { dotted, formatDay, formatMoney } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { useNewId } from '~/platform/ids';
import { loadFormats } from '~/platform/load-formats';
import { saveFile } from '~/platform/save-file';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { optionsOf } from '~/ui/choice';
import { Facts } from '~/ui/facts';
import { Found } from '~/ui/found';
import { Row } from '~/ui/layout';
import { tryAction } from '~/ui/overlays';
import { RowsCard } from '~/ui/rows-card';
import { Screen } from '~/ui/screen';
import { Badge, Notice } from '~/ui/status';
import { LINE_LOOKS, RUN_LOOKS } from './looks';
import { sayTotals } from './new-run-dialog';
import { RunOutcomeDialog } from './outcome-dialog';
import { useRun, useRunLines } from './queries';
import { importResults, type RunOutcome } from './results';

type Line = RunLine &
  Pick<Producer, 'name' | 'code' | 'country' | 'mobile_money'> & {
    owed: string | null;
    /** The sum of this producer's open lines in the run. After a merge, they can have several. */
    asked: number;
  };

const isNoLongerOwed = ({ state, asked, owed }: Line): boolean => state === 'open' && asked > Number(owed);

/** Only what is still open, so that a second download pays nobody again. */
async function download(run: PaymentRun, lines: readonly Line[]): Promise<void> {
  const { payableNumber, writePaymentRun } = await loadFormats();
  const rows = lines.map((line) => ({ ...line, number: payableNumber(line.mobile_money, line.country) }));
  const settled = lines.find(isNoLongerOwed);
  if (settled) refuse('payee_not_owed', { code: settled.code });
  const unreachable = rows.find(({ number }) => !number);
  if (unreachable) refuse('payee_unreachable', { code: unreachable.code });
  await saveFile(
    `payment-run-${run.date}-${runCode(run.id)}.csv`,
    writePaymentRun(runCode(run.id), rows),
    'text/csv',
  );
}

function LineDialog({ line, onClose }: { line: Line; onClose: () => void }): ReactNode {
  const device = useDevice();
  const form = useCommandForm({
    command: payFromRun,
    defaults: { id: useNewId(), line_id: line.id },
    onSaved: onClose,
  });
  async function giveUp(): Promise<void> {
    if (await tryAction(() => device.run(releaseRun, { run_id: line.run_id, line_ids: [line.id] })))
      onClose();
  }
  return (
    <FormDialog
      form={form}
      title={dotted(sayProducer(line.name), formatMoney(line.amount, line.currency))}
      save={t('Record as paid')}
      actions={[line.state === 'open' && { label: t('It was not paid'), onPress: giveUp }]}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="reference"
        label={t('Reference')}
        hint={t('The transaction’s id, from the provider.')}
      />
    </FormDialog>
  );
}

function RunPage({ run }: { run: PaymentRun & LocalColumns }): ReactNode {
  const device = useDevice();
  const { can, org } = useWorkplace();
  const [shown, show] = useState<Line | 'closing'>();
  const [outcome, setOutcome] = useState<RunOutcome>();
  const lines = useRunLines(run.id);
  const listing = useListed(lines ?? undefined, 25);
  const inState = (state: Line['state']): Line[] => lines?.filter((line) => line.state === state) ?? [];
  const open = inState('open');
  const isPayer = can(payFromRun);
  // Until the server has the run, another manager may have made one for the same amounts.
  const isConfirmed = run.sync_state === 'synced';
  return (
    <Screen
      kind="narrow"
      title={t('Payment run')}
      subtitle={dotted(runCode(run.id), formatDay(run.date))}
      back="/payments"
      primary={
        isPayer &&
        open.length > 0 && {
          label: t('Download the file'),
          icon: Download,
          disabled: !isConfirmed,
          onPress: () => tryAction(() => download(run, open)),
        }
      }
    >
      {!isConfirmed && open.length > 0 && (
        <Notice>
          {t(
            'The file is ready after the next sync, when it is certain that no other run has these amounts.',
          )}
        </Notice>
      )}
      <Card>
        <Facts
          facts={[
            [t('State'), <Badge key="state" {...RUN_LOOKS[run.state]} />],
            ...optionsOf(LINE_LOOKS).map(
              ({ value, label }) => [label, dotted(...sayTotals(inState(value)))] as const,
            ),
          ]}
        />
        {isPayer && (
          <Row wrap>
            <Button
              label={t('Import payment results')}
              icon={FileUp}
              onPress={() =>
                tryAction(async () => setOutcome(await importResults(device, org.currency, run.id)))
              }
            />
            {open.length > 0 && (
              <Button label={t('Give up the rest')} destructive onPress={() => show('closing')} />
            )}
          </Row>
        )}
      </Card>
      <RowsCard
        title={plural(run.line_count, '{{count}} producer', '{{count}} producers')}
        listing={listing}
        item={(line) => ({
          title: sayProducer(line.name),
          detail: dotted(
            formatMoney(line.amount, line.currency),
            line.code,
            line.mobile_money,
            isNoLongerOwed(line) && t('Less than this is owed now'),
          ),
          trailing: <Badge {...LINE_LOOKS[line.state]} />,
          ...(isPayer && line.state !== 'paid'
            ? { onPress: () => show(line) }
            : { href: `/producers/${line.producer_id}` }),
        })}
        empty=""
      />
      {typeof shown === 'object' && <LineDialog line={shown} onClose={() => show(undefined)} />}
      {shown === 'closing' && (
        <ReasonDialog
          label={t('Give up the rest')}
          text={t(
            'The amounts that are still open can then go in a new run. First make sure that the provider will not pay them.',
          )}
          command={releaseRun}
          data={{ run_id: run.id }}
          onClose={() => show(undefined)}
        />
      )}
      {outcome && <RunOutcomeDialog outcome={outcome} onClose={() => setOutcome(undefined)} />}
    </Screen>
  );
}

export function PaymentRunScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const found = useRun(id);
  useOlderIfMadeBefore(id, found?.date);
  return (
    <Found record={found} back="/payments">
      {(run) => <RunPage key={id} run={run} />}
    </Found>
  );
}
