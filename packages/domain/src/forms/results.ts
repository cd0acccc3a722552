import { turnsIn } from './classes.ts';
import type { Form, Slot } from './compile.ts';
import { holdsValue, isSelect, own, type Answers } from './definition.ts';
import { chosenIn, isNumeral } from './xpath/values.ts';

/** A question, as the newest version that has it asks it. */
export interface Asked {
  form: Form;
  slot: Slot;
  /** The names of the repeats around it, from the outside in. */
  path: string[];
}

/** The questions and calculations of all versions, which come newest first. A name stands for one question in all. */
export function askedIn(versions: readonly Form[]): Asked[] {
  const found = new Map<string, Asked>();
  for (const form of versions) {
    for (const slot of form.slots.filter(({ item }) => holdsValue(item))) {
      const path = slot.lineage.filter(({ item }) => item.type === 'repeat').map(({ item }) => item.name);
      const key = [...path, slot.item.name].join('/');
      if (!found.has(key)) found.set(key, { form, slot, path });
    }
  }
  return [...found.values()];
}

/** Past this many different texts, new ones are only counted. */
const MAX_TEXTS = 1000;
const BINS = 8;

export interface Spread {
  least: number;
  median: number;
  mean: number;
  most: number;
  /** Each from its `from` up to, but without, the next one's. */
  bins: { from: number; step: number; count: number }[];
}

/** The answers to one question, added up a submission at a time. */
export class Tally {
  readonly asked: Asked;
  answered = 0;
  /** By choice, by text, by number, or for a day by its month. */
  readonly counts = new Map<string, number>();

  constructor(asked: Asked) {
    this.asked = asked;
  }

  add(answers: Answers): void {
    const { item } = this.asked.slot;
    for (const turn of turnsIn(answers, this.asked.path)) {
      const text = own(turn, item.name);
      if (typeof text !== 'string' || !text) continue;
      this.answered++;
      const keys =
        item.type === 'select_multiple'
          ? chosenIn(text)
          : [
              item.type.startsWith('date')
                ? text.slice(0, 7)
                : item.type === 'time'
                  ? `${text.slice(0, 2)}:00`
                  : text,
            ];
      for (const key of keys)
        if (this.counts.size < MAX_TEXTS || this.counts.has(key) || isNumeral(key) || isSelect(item))
          this.counts.set(key, (this.counts.get(key) ?? 0) + 1);
    }
  }

  /** Where the answers are numbers. */
  get spread(): Spread | undefined {
    const isNumeric = ['integer', 'decimal', 'calculate'].includes(this.asked.slot.item.type);
    if (!isNumeric || this.answered === 0 || ![...this.counts.keys()].every(isNumeral)) return undefined;
    const sorted = [...this.counts]
      .flatMap(([text, count]) => Array<number>(count).fill(Number(text)))
      .sort((a, b) => a - b);
    const at = (index: number): number => sorted[index] as number;
    const [least, most, middle] = [at(0), at(sorted.length - 1), (sorted.length - 1) / 2];
    const rough = Math.max((most - least) / BINS, sorted.every(Number.isInteger) ? 1 : 0.01);
    const power = 10 ** Math.floor(Math.log10(rough));
    const step = power * ([1, 2, 5].find((factor) => factor * power >= rough) ?? 10);
    const binOf = (value: number): number => Math.floor(value / step + 1e-9);
    const bins = Array.from({ length: binOf(most) - binOf(least) + 1 }, (_, index) => ({
      from: (binOf(least) + index) * step,
      step,
      count: 0,
    }));
    for (const value of sorted) (bins[binOf(value) - binOf(least)] as Spread['bins'][number]).count++;
    const mean = sorted.reduce((total, value) => total + value, 0) / sorted.length;
    return { least, most, mean, median: (at(Math.floor(middle)) + at(Math.ceil(middle))) / 2, bins };
  }
}
