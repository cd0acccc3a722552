import { existsSync } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { compileForm } from '@trace/domain/forms/compile';
import { countQuestions } from '@trace/domain/forms/definition';
import { Filling } from '@trace/domain/forms/filling';
import { sayFlaw, type Flaw } from '@trace/domain/forms/flaws';
import { readAnswers } from '@trace/domain/forms/given';
import { fileKey } from '@trace/domain/forms/lists';
import { wallClock } from '@trace/domain/forms/xpath/dates';
import { refuse } from '@trace/domain/engine/refusals';
import { decodeText, unlessDamaged } from '@trace/formats/files/bytes';
import { checkSize } from '@trace/formats/files/limits';
import { readXlsForm } from '@trace/formats/forms/read-form';
import { readFormList } from '@trace/formats/forms/tabs';

interface Options {
  json?: true;
  answers?: string;
  list?: string[];
  language?: string;
}

async function bytesAt(path: string): Promise<Uint8Array> {
  checkSize((await stat(path)).size);
  return readFile(path);
}

async function answersAt(path: string): Promise<object> {
  const text = decodeText(await bytesAt(path));
  const given = await unlessDamaged(basename(path), async () => JSON.parse(text) as unknown);
  return typeof given === 'object' && given && !Array.isArray(given)
    ? given
    : refuse('file_damaged', {
        name: basename(path),
        cause: 'The answers are an object, keyed by question name.',
      });
}

const said = (flaws: readonly Flaw[]): string[] =>
  flaws.toSorted((a, b) => (a.row ?? 0) - (b.row ?? 0)).map((flaw) => sayFlaw(flaw));

/** What the app would make of an XLSForm, and of some answers to it. Its lists are looked for beside it. */
export async function checkForm(path: string, options: Options): Promise<void> {
  const { definition, problems, notes } = await readXlsForm(await bytesAt(path), basename(path));
  const beside = compileForm(definition).missingFiles.map((name) =>
    join(dirname(path), `${basename(name)}.csv`),
  );
  const paths = [...beside.filter((list) => existsSync(list)), ...(options.list ?? [])];
  const files = await Promise.all(
    paths.map(
      async (list) =>
        [fileKey(basename(list)), await readFormList(await bytesAt(list), basename(list))] as const,
    ),
  );
  const form = compileForm({ ...definition, files: Object.fromEntries(files) });
  problems.push(...form.problems);

  let outcome;
  if (options.answers) {
    const { answers, strays } = readAnswers(form, await answersAt(options.answers));
    const filling = new Filling(form, answers, {
      now: wallClock(new Date()),
      seed: crypto.randomUUID(),
      language: options.language,
    });
    if (filling.failure) problems.push(filling.failure);
    for (const name of new Set(strays))
      notes.push({ name, sentence: 'This answer fits no question at its place, so it is left out.' });
    outcome = { values: filling.values, ...filling.faults };
  }

  const report = {
    questions: countQuestions(definition),
    problems: said(problems),
    notes: said(notes),
    ...outcome,
  };
  if (options.json) return console.log(JSON.stringify(report));
  const faults = outcome
    ? [
        `Missing: ${outcome.missing.join(', ') || 'none'}.`,
        `Invalid: ${outcome.invalid.join(', ') || 'none'}.`,
      ]
    : [];
  console.log(
    [
      ...report.problems.map((text) => `Problem. ${text}`),
      ...report.notes.map((text) => `Note. ${text}`),
      ...(outcome ? [JSON.stringify(outcome.values, null, 2)] : []),
      ...faults,
      `${report.questions} questions, ${problems.length} problems.`,
    ].join('\n'),
  );
}
