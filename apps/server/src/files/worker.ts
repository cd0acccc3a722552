// Reading, checking and writing files takes seconds, so it has a process of its own.
import { once } from 'node:events';
import { Refusal, refuse } from '@trace/domain/refusals';
import { writeRecords } from '@trace/formats/exports/records';
import { loadRegistry, writeRegistry } from '@trace/formats/exports/registry';
import { inPages, loadHeld } from '@trace/formats/imports/importer';
import { explainInFile, IMPORTERS, runImport, tally } from '@trace/formats/imports/run';
import { v7 as newId } from 'uuid';
import type { Applied, Ending, ImportTask, Question, Task } from './protocol.ts';

// A signal to stop is for the server, which finishes the requests in hand. This process ends with it.
process
  .on('SIGINT', () => undefined)
  .on('SIGTERM', () => undefined)
  .on('disconnect', () => process.exit());

async function ask<Answer>(question: Question): Promise<Answer> {
  process.send?.(question);
  return (await once(process, 'message'))[0] as Answer;
}

const rowsOf = inPages((table: string, after) => ask({ page: { table, after } }));

async function importFile({
  kind,
  bytes,
  name,
  choices,
  columns: chosen = {},
  dry_run,
}: ImportTask): Promise<object> {
  const importer = IMPORTERS[kind];
  const held = await loadHeld(importer.tables, rowsOf);
  const fields = importer
    .fields(held)
    .map((field) => ({ ...field, label: chosen[field.key] ?? field.label }));
  const sheet = await importer.open(bytes, name, fields);
  const columns = importer.guess(sheet, fields);
  for (const [key, header] of Object.entries(chosen)) {
    if (!fields.some((field) => field.key === key)) refuse('field_unknown', { field: `columns.${key}` });
    if (header !== null && !sheet.headers.includes(header)) refuse('column_missing', { name: header });
    columns[key] = header === null ? undefined : sheet.headers.indexOf(header);
  }
  const planned = sheet.rows.values().map(importer.planner({ sheet, columns, held, choices, newId }));
  const rows = dry_run ? [...planned] : await runImport(planned, (apply) => ask<Applied>({ apply }));
  return {
    ...tally(rows),
    columns: Object.fromEntries(
      Object.entries(columns).map(([key, index]) => [key, sheet.headers[index ?? -1]]),
    ),
    rows: rows
      .filter(({ problems, notes }) => problems.length + notes.length > 0)
      .map(({ line, title, notes, problems }) => ({
        line,
        title,
        notes,
        problems: problems.map((problem) => ({ code: problem.code, message: explainInFile(problem) })),
      })),
  };
}

async function run(task: Task): Promise<Uint8Array> {
  if ('import' in task) return Buffer.from(JSON.stringify(await importFile(task.import)));
  const { kind, format, without } = task.export;
  if (kind === 'registry') return writeRegistry(await loadRegistry(rowsOf), without);
  return writeRecords(kind, format, await loadHeld(IMPORTERS[kind].tables, rowsOf));
}

function endingOf(error: unknown): Ending {
  if (!(error instanceof Refusal)) return { crash: error as Error };
  return { refusal: { code: error.code, details: error.details } };
}

for (;;) {
  const [task] = (await once(process, 'message')) as [Task];
  process.send?.(await run(task).then((bytes): Ending => ({ bytes }), endingOf));
}
