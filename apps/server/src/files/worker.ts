// Reading, checking and writing files takes seconds, so it has a process of its own.
import { Refusal } from '@trace/domain/engine/refusals';
import { runExport } from '@trace/formats/exports/run';
import type { Read } from '@trace/formats/files/stored';
import { columnsNamed, openImport, plannerOf } from '@trace/formats/imports/open';
import { RecordKeeper } from '@trace/formats/imports/record-keeper';
import { rehearse } from '@trace/formats/imports/rehearse';
import { explainInFile, runImport, tally, type Apply } from '@trace/formats/imports/run';
import { unreadIn } from '@trace/formats/sheets/sheet';
import { v7 as newId } from 'uuid';
import type { Answer, Applied, Ending, ImportTask, Question, Task } from './protocol.ts';

// A signal to stop is for the server, which finishes the requests in hand. This process ends with it.
process
  .on('SIGINT', () => undefined)
  .on('SIGTERM', () => undefined)
  .on('disconnect', () => process.exit());

/** The server answers in the order of the questions. */
const awaiting: ((answer: unknown) => void)[] = [];

type Ask = <Result>(question: Question) => Promise<Result>;

const storedThrough =
  (ask: Ask): Read =>
  async (query) =>
    JSON.parse(await ask<string>({ query })) as { id: string }[];

async function importFile(task: ImportTask, ask: Ask): Promise<object> {
  const file = await openImport(task, storedThrough(ask), task.columns);
  const [{ sheet, stored, remembered }, columns] = [file, columnsNamed(file, task.columns)];
  const answers = { columns, choices: task.choices, decided: task.decided };
  const planned = sheet.rows.values().map(await plannerOf(file, answers, newId));
  const apply: Apply = (changes) => ask<Applied>({ apply: changes });
  const keeper = new RecordKeeper(file, answers, apply, newId);
  const rows = await (task.dry_run
    ? rehearse([...planned], stored, task.sender, newId)
    : runImport(planned, apply, keeper));
  return {
    id: keeper.importId ?? null,
    ...tally(rows),
    columns: Object.fromEntries(
      Object.entries(columns).map(([key, index]) => [key, sheet.headers[index ?? -1]]),
    ),
    remembered,
    unread: unreadIn(sheet, columns),
    rows: rows
      .filter(({ problems, notes }) => problems.length + notes.length > 0)
      .map(({ line, place, title, notes, problems }) => ({
        line,
        place,
        title,
        notes,
        problems: problems.map((problem) => ({ code: problem.code, message: explainInFile(problem) })),
      })),
    changed: rows.flatMap(({ line, place, title, differences = [] }) => {
      const shown = differences.filter(({ was, becomes }) => was !== becomes);
      return shown.length > 0 ? { line, place, title, differences: shown } : [];
    }),
  };
}

async function run(task: Task, ask: Ask): Promise<Ending> {
  if ('import' in task) return { done: JSON.stringify(await importFile(task.import, ask)) };
  await runExport(task.export, storedThrough(ask), (bytes, isPartOver) =>
    ask({ save: { bytes, isPartOver } }),
  );
  return { done: '' };
}

function endingOf(error: unknown): Ending {
  if (!(error instanceof Refusal)) return { crash: error as Error };
  return { refusal: { code: error.code, details: error.details } };
}

async function take(task: Task): Promise<void> {
  let isOver = false;
  const ask: Ask = (question) =>
    new Promise((resolve) => {
      // A task that was refused may still have work under way. Its questions are dropped, or they would mix
      // with the next task's.
      if (isOver) return;
      awaiting.push(resolve as (answer: unknown) => void);
      process.send?.(question);
    });
  const ending = await run(task, ask).catch(endingOf);
  isOver = true;
  process.send?.(ending);
}

process.on('message', (message: Task | Answer) =>
  'answer' in message ? awaiting.shift()?.(message.answer) : void take(message),
);
