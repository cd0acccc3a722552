import { msg } from '../values/text.ts';
import type { Form, Slot } from './compile.ts';
import { holdsItems, holdsValue, type Answers } from './definition.ts';
import { Field } from './field.ts';
import { fail, FormError, type Flaw } from './flaws.ts';
import { compilePattern, type Pattern } from './xpath/pattern.ts';

/** About a second of a server's time. The largest real forms take a thousandth of it. */
const MAX_STEPS = 10_000_000;
/** Of calculations that wait for each other, which keeps within a phone's stack. */
const MAX_WAITING = 120;

/** All that a form's results depend on besides its answers. With the same setting, the server gets the same results. */
export interface Setting {
  /** The wall clock with its offset, as `wallClock` writes it. */
  now: string;
  /** Decides what `random()` draws. */
  seed: string;
  language?: string;
  /** What is known of the form's subject, by the `prefill` of the questions. */
  known?: Record<string, string>;
  deviceId?: string;
  userName?: string;
  /** The answers were given earlier, so a question without one was left blank and takes no default. */
  isFinished?: boolean;
}

const copyOf = (answers: Answers): Answers => JSON.parse(JSON.stringify(answers)) as Answers;

/** A form with its answers so far, and all that follows from them. An answer makes a new one. */
export class Filling {
  readonly form: Form;
  readonly setting: Setting;
  readonly language: string;
  root!: Field;
  /** For a draft: hidden answers too, and what was drawn, timed or defaulted. */
  readonly answers: Answers;
  /** To be saved: the calculations, and no answer that is blank or not relevant. */
  values: Answers = {};
  /** Every relevant field that holds a value, in the order of the form. */
  fields: Field[] = [];
  /** Those whose answers cannot be saved. Each says why in its `fault`. */
  readonly faulty: Field[] = [];
  /** Why the form could not be worked out, if so. Nothing may then be saved. */
  readonly failure: Flaw | undefined;
  readonly #inputsBefore: ReadonlyMap<string, string | undefined> | undefined;
  readonly #patterns = new Map<string, Pattern>();
  readonly #turnCounts: Map<string, number>;
  #recounts = new Map<string, () => number>();
  #steps = 0;
  #waiting = 0;

  constructor(form: Form, answers: Answers, setting: Setting, before?: Filling) {
    [this.form, this.setting, this.answers] = [form, setting, copyOf(answers)];
    this.language = setting.language ?? form.definition.languages?.[0] ?? '';
    this.#inputsBefore = before && new Map(before.fields.map(({ key, inputs }) => [key, inputs]));
    this.#turnCounts = new Map(before && before.#turnCounts);
    try {
      do {
        [this.values, this.fields, this.#recounts] = [{}, [], new Map()];
        this.root = new Field(this, form.root, this.answers);
        this.#gather(this.root, this.values);
      } while (this.#hasNewCounts());
      this.faulty = this.fields.filter(({ fault }) => fault);
    } catch (error) {
      if (!(error instanceof FormError)) throw error;
      this.failure = error.flaw;
    }
    // The limit on work is lifted now. Screens go on asking for labels and choices, and the form has just
    // been shown to be affordable.
    this.#steps = -Infinity;
  }

  /** For a repeat that counts itself: the form is worked out again until the guess and the count agree. */
  guessTurns(key: string, stored: number, count: () => number): number {
    this.#recounts.set(key, count);
    if (!this.#turnCounts.has(key)) this.#turnCounts.set(key, stored);
    return this.#turnCounts.get(key) as number;
  }

  #hasNewCounts(): boolean {
    const changed = [...this.#recounts]
      .map(([key, count]) => [key, count()] as const)
      .filter(([key, count]) => this.#turnCounts.get(key) !== count);
    for (const [key, count] of changed) this.#turnCounts.set(key, count);
    return changed.length > 0;
  }

  #gather(group: Field, values: Answers): void {
    for (const slot of group.slot.children) {
      const { name, type } = slot.item;
      const turns: Answers[] = [];
      for (const field of group.fieldsOf(slot)) {
        if (!field.isRelevant) continue;
        if (type === 'repeat') turns[field.position - 1] = {};
        if (holdsItems(slot.item)) this.#gather(field, turns[field.position - 1] ?? values);
        if (!holdsValue(slot.item)) continue;
        this.fields.push(field);
        if (field.text() || type === 'calculate' || slot.formulas.calculation) values[name] = field.text();
      }
      // A turn that is not relevant stays as an empty one, so that those after it keep their positions.
      if (turns.length > 0) values[name] = Array.from(turns, (turn: Answers | undefined) => turn ?? {});
    }
  }

  get isComplete(): boolean {
    return !this.failure && this.faulty.length === 0;
  }

  /** The names of the questions that need an answer, and of those whose answers are wrong. */
  get faults(): { missing: string[]; invalid: string[] } {
    const namesOf = (isMissing: boolean): string[] => [
      ...new Set(
        this.faulty.filter(({ fault }) => (fault === 'missing') === isMissing).map(({ item }) => item.name),
      ),
    ];
    return { missing: namesOf(true), invalid: namesOf(false) };
  }

  /** A copy of the answers, changed in the turn that a key lies in. */
  #changed(key: string, change: (turn: Answers, name: string, index: number) => unknown): Answers {
    const answers = copyOf(this.answers);
    let turn: Answers | undefined = answers;
    for (const [depth, step] of key.split('/').entries()) {
      const [name = '', position] = step.split(/[[\]]/);
      if (turn && depth === key.split('/').length - 1) change(turn, name, Number(position) - 1);
      else turn = (turn?.[name] as Answers[] | undefined)?.[Number(position) - 1];
    }
    return answers;
  }

  /** A correction keeps the clock of the day on which the form was filled in. */
  #next(answers: Answers, now: string): Filling {
    return new Filling(
      this.form,
      answers,
      this.setting.isFinished ? this.setting : { ...this.setting, now },
      this,
    );
  }

  /** Takes a field's `key`. */
  answer(key: string, text: string, now = this.setting.now): Filling {
    const answers = this.#changed(key, (turn, name) => (turn[name] = text));
    return this.#next(answers, now);
  }

  /** Takes the `key` of a group's `nextTurn`. */
  addTurn(key: string, now = this.setting.now): Filling {
    const answers = this.#changed(key, (turn, name, index) => ((turn[name] as Answers[])[index] ??= {}));
    return this.#next(answers, now);
  }

  /**
   * Removes one turn of a repeat. The new filling is not compared with this one, since the later turns move
   * up into other places.
   */
  removeTurn(key: string): Filling {
    const answers = this.#changed(key, (turn, name, index) => (turn[name] as Answers[]).splice(index, 1));
    return new Filling(this.form, answers, this.setting);
  }

  /** The relevant fields of a slot, through every turn of the repeats around it. */
  fieldsOf({ lineage }: Slot): Field[] {
    return lineage.reduce(
      (found, slot) => found.flatMap((field) => field.fieldsOf(slot)).filter(({ isRelevant }) => isRelevant),
      [this.root],
    );
  }

  inputsBefore(key: string): string | undefined {
    return this.#inputsBefore?.get(key);
  }

  spend(steps: number): void {
    if ((this.#steps += steps) > MAX_STEPS) tooHeavy();
  }

  deeper(workOut: () => string): string {
    try {
      if (++this.#waiting > MAX_WAITING) tooHeavy();
      return workOut();
    } finally {
      this.#waiting--;
    }
  }

  matches(text: string, source: string): boolean {
    const pattern = this.#patterns.get(source) ?? compilePattern(source);
    this.#patterns.set(source, pattern);
    return pattern(text, (steps) => this.spend(steps));
  }

  /** From 0 up to 1, and the same for the same seed and purpose. FNV-1a, then Murmur's finishing mix. */
  draw(purpose: string): number {
    let hash = 0x811c9dc5;
    for (const letter of `${this.setting.seed} ${purpose}`)
      hash = Math.imul(hash ^ letter.charCodeAt(0), 0x01000193);
    hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
  }
}

const tooHeavy = (): never => fail(msg('With these answers the form takes too much work to calculate.'));
