// Reading, checking and writing files takes seconds, so it has a process of its own.
import { Refusal, refuse } from '@trace/domain/engine/refusals';
import { runExport } from '@trace/formats/exports/run';
import type { Read } from '@trace/formats/files/stored';
import { loadHeld, startPlanning } from '@trace/formats/imports/importer';
import { explainInFile, IMPORTERS, runImport, tally } from '@trace/formats/imports/run';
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

async function importFile(
  { kind, bytes, name, sheet: tab, choices, columns: chosen = {}, dry_run }: ImportTask,
  ask: Ask,
): Promise<object> {
  const stored = storedThrough(ask);
  const importer = IMPORTERS[kind];
  const held = await loadHeld(importer.tables, stored);
  const fields = importer
    .fields(held)
    .map((field) => ({ ...field, label: chosen[field.key] ?? field.label }));
  const sheet = await importer.open(bytes, name, fields, tab);
  const columns = importer.guess(sheet, fields);
  for (const [key, header] of Object.entries(chosen)) {
    if (!fields.some((field) => field.key === key)) refuse('field_unknown', { field: `columns.${key}` });
    if (header !== null && !sheet.headers.includes(header)) refuse('column_missing', { name: header });
    columns[key] = header === null ? undefined : sheet.headers.indexOf(header);
  }
  const planner = await startPlanning(importer, { sheet, columns, held, choices, newId }, stored);
  const planned = sheet.rows.values().map(planner);
  const rows = dry_run ? [...planned] : await runImport(planned, (apply) => ask<Applied>({ apply }));
  return {
    ...tally(rows),
    columns: Object.fromEntries(
      Object.entries(columns).map(([key, index]) => [key, sheet.headers[index ?? -1]]),
    ),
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
      // What a refused task had begun must not speak up during the next one.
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
