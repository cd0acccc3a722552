import { answersOf, turnsIn, type ClassedAnswers } from '@trace/domain/forms/classes';
import type { Form } from '@trace/domain/forms/compile';
import { isSelect, own, wordsIn, type Answers } from '@trace/domain/forms/definition';
import { askedIn, type Asked } from '@trace/domain/forms/results';
import { daysOf } from '@trace/domain/forms/xpath/dates';
import { chosenIn, isNumeral } from '@trace/domain/forms/xpath/values';
import type { Grid, Value } from '../grids/grid.ts';
import { dayCell } from '../grids/values.ts';
import { CELL_LIMIT, xlsxWriter } from '../grids/xlsx.ts';

export interface ExportedSubmission extends Partial<ClassedAnswers> {
  id: string;
  date: string;
  edition: number;
  subject: string | null;
  subject_code: string | null;
  filled_by: string | null;
}

export interface FormExport {
  /** Newest first. */
  versions: readonly Form[];
  /** Whether the reader may see a question. */
  shows: (asked: Asked) => boolean;
  /** Writes questions and choices as their labels in this language, and not as their names. */
  language?: string;
  /** Called once for each sheet. */
  pages: () => AsyncIterable<readonly ExportedSubmission[]>;
}

/** With a mark in front, so that no question's column can be mistaken for one of them. */
const ABOUT = ['#submission', '#date', '#subject', '#subject code', '#filled in by', '#version'];
const MAX_SHEET_NAME = 28;

function cellFor(
  { form, slot: { item } }: Asked,
  text: Answers[string] | undefined,
  language?: string,
): Value {
  if (typeof text !== 'string' || !text) return undefined;
  if (isSelect(item) && language !== undefined) {
    const names = item.type === 'select_one' ? [text] : chosenIn(text);
    return names
      .map((name) => wordsIn(form.lists.choiceNamed(item, name)?.label, language) || name)
      .join('; ')
      .slice(0, CELL_LIMIT);
  }
  // A code with zeros in front, or with more digits than a spreadsheet keeps, stays text.
  const isFigure =
    item.type === 'integer' ||
    item.type === 'decimal' ||
    (item.type === 'calculate' && !/^0\d|^\d{16}/.test(text));
  if (isFigure && isNumeral(text)) return Number(text);
  if (['date', 'datetime', 'today', 'start', 'end'].includes(item.type) && daysOf(text) > -25_000)
    return new Date(Math.round(daysOf(text) * 86_400_000));
  return text.length > CELL_LIMIT ? `${text.slice(0, CELL_LIMIT - 1)}…` : text;
}

/** Each turn of the innermost repeat, with its position in each repeat on the way. */
function numbered(
  answers: Answers,
  [name, ...inner]: readonly string[],
  positions: number[] = [],
): [number[], Answers][] {
  if (!name) return [[positions, answers]];
  return turnsIn(answers, [name]).flatMap((turn, index) => numbered(turn, inner, [...positions, index + 1]));
}

/** A workbook with a column for each question and a sheet for each repeat. It holds one page of rows at a time. */
export async function* writeSubmissions({
  versions,
  shows,
  language,
  pages,
}: FormExport): AsyncGenerator<Uint8Array> {
  const sheets = new Map<string, Asked[]>([['', []]]);
  for (const asked of askedIn(versions).filter(shows))
    sheets.set(asked.path.join('/'), [...(sheets.get(asked.path.join('/')) ?? []), asked]);
  const [writer, names] = [xlsxWriter({ isInTurn: true }), new Set<string>()];
  for (const columns of sheets.values()) {
    const path = columns[0]?.path ?? [];
    const wanted = (path.at(-1) ?? 'submissions').slice(0, MAX_SHEET_NAME);
    const tab = names.has(wanted.toLowerCase()) ? `${wanted}~${names.size}` : wanted;
    names.add(tab.toLowerCase());
    const headers = [
      ...(path.length > 0 ? ABOUT.slice(0, 3) : ABOUT),
      ...path.map((name) => `#${name}`),
      ...columns.map(
        ({ slot: { item } }) => (language !== undefined && wordsIn(item.label, language)) || item.name,
      ),
    ];
    let isBegun = false;
    for await (const page of pages()) {
      const grid: Grid = [headers];
      for (const row of page) {
        const about = [
          row.id,
          dayCell(row.date),
          row.subject,
          ...(path.length > 0 ? [] : [row.subject_code, row.filled_by, row.edition]),
        ];
        for (const [positions, turn] of numbered(answersOf(row), path))
          grid.push([
            ...about,
            ...positions,
            ...columns.map((asked) => cellFor(asked, own(turn, asked.slot.item.name), language)),
          ]);
      }
      isBegun = true;
      yield writer.add({ [tab]: grid });
    }
    if (!isBegun) yield writer.add({ [tab]: [headers] });
  }
  yield await writer.end();
}
