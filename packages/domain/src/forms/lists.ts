import { own, wordsIn, type Choice, type Definition, type Item, type Table } from './definition.ts';
import type { XNode } from './xpath/values.ts';

const cell = (parent: XNode, text: string): XNode => ({
  parent,
  position: 1,
  children: () => [],
  text: () => text,
  scalar: () => text,
});

const branch = (name: string, nodes: readonly XNode[]): XNode => ({
  position: 1,
  children: (asked) => (asked === name || asked === '*' ? nodes : []),
  text: () => '',
  scalar: () => true,
});

/** A choice, or a row of an attached list, as a filter sees it. */
export class ListRow implements XNode {
  readonly position: number;
  /** A column's text. A choice without that column has it blank. */
  readonly read: (column: string) => string;

  constructor(index: number, read: (column: string) => string) {
    this.position = index + 1;
    this.read = read;
  }

  children(column: string): XNode[] {
    return [cell(this, this.read(column))];
  }
  text(): string {
    return this.read('name');
  }
  scalar(): boolean {
    return true;
  }
}

function rowsOfChoices(list: string, choices: readonly Choice[]): ListRow[] {
  return choices.map(
    ({ name, label, columns }, index) =>
      new ListRow(index, (column) => {
        if (column === 'name') return name;
        if (column === 'itextId') return `${list}-${index}`;
        return column === 'label' ? wordsIn(label) : (own(columns, column) ?? '');
      }),
  );
}

function rowsOfTable({ columns, rows }: Table): ListRow[] {
  const places = new Map(columns.map((column, index) => [column, index]));
  return rows.map((cells, index) => new ListRow(index, (column) => cells[places.get(column) ?? -1] ?? ''));
}

export const fileKey = (name: string): string => name.trim().replace(/\.csv$/i, '');

/** A form's choices and attached lists, indexed as they are first needed. */
export class Lists {
  readonly #definition: Definition;
  readonly #made = new Map<string, unknown>();

  constructor(definition: Definition) {
    this.#definition = definition;
  }

  #once<Made>(key: string, make: () => Made): Made {
    if (!this.#made.has(key)) this.#made.set(key, make());
    return this.#made.get(key) as Made;
  }

  choices(list: string | undefined): readonly Choice[] {
    return own(this.#definition.lists, list ?? '') ?? [];
  }
  choiceRows(list: string): readonly ListRow[] {
    return this.#once(`list ${list}`, () => rowsOfChoices(list, this.choices(list)));
  }
  fileRows(name: string): readonly ListRow[] {
    const table = own(this.#definition.files, fileKey(name));
    return table ? this.#once(`file ${fileKey(name)}`, () => rowsOfTable(table)) : [];
  }

  instance(name: string): XNode[] {
    const rows = own(this.#definition.lists, name) ? this.choiceRows(name) : this.fileRows(name);
    return [branch('root', [branch('item', rows)])];
  }

  #find(file: string, column: string, key: string): ListRow | undefined {
    const rows = this.fileRows(file);
    // Reversed, so that the first of equal keys wins.
    const index = (): Map<string, ListRow> =>
      new Map([...rows].reverse().map((row) => [row.read(column), row]));
    return this.#once(`index ${file}\n${column}`, index).get(key);
  }
  pull(file: string, wanted: string, column: string, key: string): string {
    return (key && this.#find(file, column, key)?.read(wanted)) ?? '';
  }

  /** A row of an attached list as a choice, with a label for each language that has a column. */
  choiceOf(row: ListRow, { value, label }: NonNullable<Item['source']>): Choice {
    const labelIn = (suffix: string): string =>
      label
        .split(',')
        .map((column) => row.read(column.trim() + suffix))
        .filter(Boolean)
        .join(' ');
    const translated = (this.#definition.languages ?? []).map((language) => [
      language,
      labelIn(`::${language}`),
    ]);
    return {
      name: row.read(value),
      label: { '': labelIn(''), ...(Object.fromEntries(translated) as Choice['label']) },
    };
  }

  /** A question's choice of that name, whatever its filter says. */
  choiceNamed({ list, source }: Item, name: string): Choice | undefined {
    const byName = this.#once(
      `names ${list}`,
      () => new Map([...this.choices(list)].reverse().map((it) => [it.name, it])),
    );
    const row = source && this.#find(source.file, source.value, name);
    return byName.get(name) ?? (row && this.choiceOf(row, source));
  }
}
