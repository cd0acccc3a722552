import type { Device } from '@trace/device/device';
import type { Problem } from '@trace/domain/engine/refusals';
import type { Intent } from '@trace/domain/engine/run';
import { recordPayment } from '@trace/domain/money/entries';
import type { RunLine } from '@trace/domain/money/records';
import { payFromRun, releaseRun, runCode } from '@trace/domain/money/runs';
import type { RunResult } from '@trace/formats/payments/payment-run';
import { newId } from '~/platform/ids';
import { loadFormats } from '~/platform/load-formats';
import { pickFile } from '~/platform/pick-file';

export interface RunOutcome {
  paid: number;
  failed: number;
  pending: number;
  /** The sheets and filled columns that were not read. */
  unread: string[];
  refused: { line: number | string; code?: string; problem: Problem }[];
}

/**
 * The line of a payment run that a row of the provider's report is about. A row that names no run matches
 * only an open line of exactly its amount. After a merge, one person can have two lines in a run.
 */
function lineFor(row: RunResult, theirs: readonly RunLine[], run: string | undefined): RunLine | undefined {
  const inCurrency = theirs.filter(({ currency }) => currency === row.currency);
  const isOfAmount = ({ amount }: RunLine): boolean => Number(amount) === Number(row.amount);
  const lines = run ? inCurrency.filter(({ run_id }) => runCode(run_id) === run) : inCurrency;
  const open = lines.find((line) => line.state === 'open' && isOfAmount(line));
  return run ? (open ?? lines.find(isOfAmount) ?? lines[0]) : open;
}

/** What to record of one row, if anything. A row that cannot be placed gets its problem instead. */
function intentFor(
  row: RunResult,
  producer_id: string | undefined,
  theirs: RunLine[],
  within?: string,
): Intent[] {
  const { outcome, amount, currency, reference, run = within } = row;
  if (row.problems.length > 0 || outcome === 'pending') return [];
  const line = lineFor(row, theirs, run);
  if (!producer_id || (run && !line)) {
    row.problems.push({ code: producer_id ? 'not_in_run' : 'payee_unknown', details: {} });
    return [];
  }
  // The matched line moves to the end, so that this person's next row finds their other line.
  if (line) theirs.push(...theirs.splice(theirs.indexOf(line), 1));
  // A failure frees a line only if the row names its run. Otherwise it may come from an older file, and must
  // not free what a later run is about to pay.
  if (outcome === 'failed')
    return run && line?.state === 'open'
      ? [{ command: releaseRun, data: { run_id: line.run_id, line_ids: [line.id] } }]
      : [];
  const paid = { id: newId(), amount, reference };
  return line
    ? [{ command: payFromRun, data: { ...paid, line_id: line.id } }]
    : [
        {
          command: recordPayment,
          data: { ...paid, producer_id, currency, kind: 'payment', method: 'mobile_money' },
        },
      ];
}

/** Asks for a provider's report and records it. Rows that name no run are of `runId`, if that is given. */
export async function importResults(
  device: Device,
  homeCurrency: string,
  runId?: string,
): Promise<RunOutcome | undefined> {
  const file = await pickFile();
  if (!file) return undefined;
  const unread: string[] = [];
  const rows = await (
    await loadFormats()
  ).readPaymentResults(await file.read(), file.name, homeCurrency, {
    onUnread: ({ sheets, columns }) => unread.push(...sheets, ...columns),
  });
  const members = await device.db.selectFrom('producers').select(['code', 'id', 'merged_into']).execute();
  const ids = new Map(members.map(({ code, id, merged_into }) => [code, merged_into ?? id]));
  const lines = new Map<string | undefined, RunLine[]>();
  for (const line of await device.db.selectFrom('payment_run_lines').selectAll().execute())
    lines.set(line.producer_id, [...(lines.get(line.producer_id) ?? []), line]);

  const steps = rows.flatMap((row) => {
    const id = ids.get(row.code ?? '');
    return intentFor(row, id, lines.get(id) ?? [], runId && runCode(runId)).map((intent) => ({
      row,
      intent,
    }));
  });
  const results = await device.runAll(steps.map(({ intent }) => intent));
  results.forEach(({ problem }, index) => problem && steps[index]?.row.problems.push(problem));

  const count = (outcome: RunResult['outcome']): number =>
    rows.filter((row) => row.outcome === outcome && row.problems.length === 0).length;
  return {
    paid: count('paid'),
    failed: count('failed'),
    pending: count('pending'),
    unread,
    refused: rows.flatMap(({ line, place, code, problems: [problem] }) =>
      problem ? [{ line: place ?? line, code, problem }] : [],
    ),
  };
}
