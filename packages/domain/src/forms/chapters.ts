import type { Form, Slot } from './compile.ts';
import { holdsItems, isQuestion, isUnseen, type Words } from './definition.ts';
import type { Field } from './field.ts';
import type { Filling } from './filling.ts';

/** A group with more questions than this is divided, at its own groups where it has them. */
const LONGEST = 25;

/** What one screen asks: neighbours in the form, outside any repeat. */
export interface Chapter {
  title: Words | undefined;
  /** Where a group took several chapters, which of them this is. */
  part?: number;
  slots: Slot[];
}

const sizeOf = ({ item, children }: Slot): number =>
  children.reduce((size, child) => size + sizeOf(child), Number(!holdsItems(item) && !isUnseen(item)));

function divide(group: Slot, around: Words | undefined): Chapter[] {
  const [title, chapters] = [group.item.label ?? around, [] as Chapter[]];
  if (group.parent && sizeOf(group) <= LONGEST) return [{ title, slots: group.children }];
  let loose: (Chapter & { size: number }) | undefined;
  for (const slot of group.children) {
    const [size, { type, label }] = [sizeOf(slot), slot.item];
    if (size === 0) continue;
    const standsAlone =
      holdsItems(slot.item) && (size > LONGEST || Boolean(label && (!group.parent || size > 5)));
    if (standsAlone) {
      // The words that lead into a group are read on its screen, and not on one of their own.
      const isLedInto = size <= LONGEST && loose?.slots.every(({ item }) => item.type === 'note');
      if (loose && isLedInto) Object.assign(loose, { title: label, slots: [...loose.slots, slot] });
      else
        chapters.push(
          ...(type === 'group' ? divide(slot, title) : [{ title: label ?? title, slots: [slot] }]),
        );
      loose = undefined;
      continue;
    }
    if (!loose || loose.size + size > LONGEST) {
      loose = { title, slots: [], size: 0 };
      chapters.push(loose);
    }
    loose.slots.push(slot);
    loose.size += size;
  }
  return chapters;
}

export function chaptersOf({ root }: Form): Chapter[] {
  const chapters = divide(root, undefined);
  return chapters.map(({ title, slots }) => {
    const namesakes = chapters.filter((other) => title && other.title === title);
    return {
      title,
      slots,
      ...(namesakes.length > 1 && { part: namesakes.findIndex((it) => it.slots === slots) + 1 }),
    };
  });
}

/** Whether a slot has anything to show within a group or turn. */
export function isShown(parent: Field, slot: Slot): boolean {
  if (isUnseen(slot.item) || !parent.isRelevant) return false;
  if (canAddTurn(parent, slot)) return true;
  const hasContent = (field: Field): boolean =>
    holdsItems(slot.item) ? slot.children.some((child) => isShown(field, child)) : true;
  return parent.fieldsOf(slot).some((field) => field.isRelevant && hasContent(field));
}

export const canAddTurn = (parent: Field, slot: Slot): boolean =>
  slot.item.type === 'repeat' && !slot.formulas.repeat_count && parent.nextTurn(slot).isRelevant;

/** The group that a chapter's slots lie in, unless that is not relevant. */
export const groupOf = (filling: Filling, { slots: [first] }: Chapter): Field | undefined =>
  first?.parent && filling.fieldsOf(first.parent)[0];

export interface Progress {
  isShown: boolean;
  asked: number;
  answered: number;
  faulty: Field[];
}

export function progressOf(filling: Filling, chapter: Chapter): Progress {
  const [group, depth] = [groupOf(filling, chapter), (chapter.slots[0]?.lineage.length ?? 1) - 1];
  const isWithin = ({ slot }: Field): boolean => chapter.slots.includes(slot.lineage[depth] as Slot);
  const asked = filling.fields.filter((field) => isWithin(field) && isQuestion(field.item));
  return {
    isShown: Boolean(group && chapter.slots.some((slot) => isShown(group, slot))),
    asked: asked.length,
    answered: asked.filter((field) => field.text()).length,
    faulty: filling.faulty.filter(isWithin),
  };
}
