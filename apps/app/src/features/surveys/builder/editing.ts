import type { Definition, Item, Words } from '@trace/domain/forms/definition';
import type { SubjectKind } from '@trace/domain/forms/records';

/** What each part of the editor of one item gets. */
export interface Editing {
  definition: Definition;
  about: SubjectKind;
  index: number;
  item: Item;
  /** The key of the texts that are being written: empty for the default language. */
  language: string;
  /** Names that earlier versions have published. They must not follow a new label. */
  published: ReadonlySet<string>;
  set: (patch: Partial<Item>, rest?: Partial<Definition>) => void;
  onChange: (definition: Definition) => void;
}

export const withWords = (words: Words | undefined, language: string, text: string): Words => ({
  ...words,
  [language]: text,
});
