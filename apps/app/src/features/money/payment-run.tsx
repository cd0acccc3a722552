import type { Device } from '@trace/device/device';
import type { Problem } from '@trace/domain/engine/refusals';
import { recordPayment } from '@trace/domain/money/entries';
import type { Owed } from '@trace/formats/payments/payment-run';
import type { ReactNode } from 'react';
import { dotted } from '~/i18n/format';
import { sayProblem, t } from '~/i18n/t';
import { newId } from '~/platform/ids';
import { loadFormats } from '~/platform/load-formats';
import { pickFile } from '~/platform/pick-file';
import { saveFile } from '~/platform/save-file';
import { Dialog } from '~/ui/dialog';
import { Notice } from '~/ui/status';
import { Text } from '~/ui/text';

export async function exportRun(owed: Owed[], day: string): Promise<void> {
  await saveFile(`payment-run-${day}.csv`, (await loadFormats()).writePaymentRun(owed), 'text/csv');
}

export interface RunOutcome {
  paid: number;
  unpaid: number;
  refused: { line: number; code?: string; problem: Problem }[];
}

export async function importResults(device: Device, homeCurrency: string): Promise<RunOutcome | undefined> {
  const file = await pickFile();
  if (!file) return undefined;
  const rows = await (await loadFormats()).readPaymentResults(await file.read(), file.name, homeCurrency);
  const ids = new Map(
    (await device.db.selectFrom('producers').select(['code', 'id']).execute()).map(({ code, id }) => [
      code,
      id,
    ]),
  );
  for (const row of rows)
    if (row.isPaid && row.code && !ids.has(row.code))
      row.problems.push({ code: 'payee_unknown', details: {} });

  const paid = rows.filter(({ isPaid, problems }) => isPaid && problems.length === 0);
  const results = await device.runAll(
    paid.map(({ code = '', amount, currency, reference }) => ({
      command: recordPayment,
      data: {
        id: newId(),
        producer_id: ids.get(code),
        kind: 'payment',
        method: 'mobile_money',
        amount,
        currency,
        reference,
      },
    })),
  );
  results.forEach(({ problem }, index) => problem && paid[index]?.problems.push(problem));
  const refused = rows.flatMap(({ line, code, problems: [problem] }) =>
    problem ? [{ line, code, problem }] : [],
  );
  const added = results.filter(({ problem }) => !problem).length;
  return { paid: added, unpaid: rows.length - added - refused.length, refused };
}

const MOST_SHOWN = 100;

export function RunOutcomeDialog({
  outcome: { paid, unpaid, refused },
  onClose,
}: {
  outcome: RunOutcome;
  onClose: () => void;
}): ReactNode {
  return (
    <Dialog title={t('Results of the payment run')} onClose={onClose}>
      <Notice tone={refused.length > 0 ? 'warn' : 'good'}>
        {t('{{paid}} paid, {{unpaid}} not paid by the provider, {{refused}} refused here', {
          paid,
          unpaid,
          refused: refused.length,
        })}
      </Notice>
      {refused.slice(0, MOST_SHOWN).map(({ line, code, problem }) => (
        <Text key={line}>
          {dotted(t('Row {{line}}', { line }), code, problem.details.column?.toString(), sayProblem(problem))}
        </Text>
      ))}
    </Dialog>
  );
}
