import { asAnswer, fitsType } from './answers.ts';
import { REFERENCE, type Formula, type Slot } from './compile.ts';
import {
  holdsItems,
  holdsValue,
  isQuestion,
  isSelect,
  MAX_REPEATS,
  own,
  wordsIn,
  type Answers,
  type Choice,
  type ExpressionColumn,
  type Item,
  type Words,
} from './definition.ts';
import type { Filling } from './filling.ts';
import type { Lists } from './lists.ts';
import { offeredChoices } from './offered.ts';
import { evaluate, type Host } from './xpath/evaluate.ts';
import {
  chosenIn,
  isNodes,
  isNumeral,
  numberOf,
  textOf,
  truthOf,
  type Scalar,
  type Value,
  type XNode,
} from './xpath/values.ts';

/** Why an answer cannot be saved. */
export type Fault = 'missing' | 'type' | 'choice' | 'constraint';

/** A calculation with one of these would come out differently a second time, so its result is kept. */
const PASSING = ['now', 'random', 'uuid'];

const isPassing = ({ calls, references }: Formula): boolean =>
  PASSING.some((name) => calls.has(name)) || (calls.has('today') && references.length === 0);

/**
 * A question, a group or one turn of a repeat, in one filling. Each works itself out when it is first asked for,
 * and asks for what it needs in turn, so the order of the rows does not matter.
 */
export class Field implements Host {
  readonly filling: Filling;
  readonly slot: Slot;
  readonly item: Item;
  readonly parent: Field | undefined;
  readonly position: number;
  /** The same from one answer to the next, such as `plots[2]/area`. */
  readonly key: string;
  /** The answers of the turn that it lies in or, for a turn, its own. */
  readonly answers: Answers;
  readonly #turnKey: string;
  #within: Map<Slot, Field[]> | undefined;
  #isRelevant: boolean | undefined;
  #text: string | undefined;
  #result: Value | undefined;
  #inputs: string | undefined;
  #choices: readonly Choice[] | undefined;
  #draws = 0;

  constructor(filling: Filling, slot: Slot, answers: Answers, parent?: Field, position = 1) {
    [this.filling, this.slot, this.item] = [filling, slot, slot.item];
    [this.answers, this.parent, this.position] = [answers, parent, position];
    const [around, isTurn] = [parent ? parent.#turnKey : '', slot.item.type === 'repeat'];
    this.key = `${around}${slot.item.name}${isTurn ? `[${position}]` : ''}`;
    this.#turnKey = isTurn ? `${this.key}/` : around;
    // A field counts as many steps of work, far more than its time, since each also takes memory.
    filling.spend(100);
  }

  /** One field or, for a repeat, one for each turn. Relevant or not. */
  fieldsOf(slot: Slot): readonly Field[] {
    this.#within ??= new Map();
    if (!this.#within.has(slot)) {
      // An empty list is stored first, so that a count which looks at its own repeat does not recurse for
      // ever.
      this.#within.set(slot, []);
      const { filling, answers } = this;
      this.#within.set(
        slot,
        slot.item.type === 'repeat' ? this.#turnsOf(slot) : [new Field(filling, slot, answers, this)],
      );
    }
    return this.#within.get(slot) as Field[];
  }

  #turnsOf(slot: Slot): Field[] {
    const given = own(this.answers, slot.item.name);
    const turns = Array.isArray(given) ? given : (this.answers[slot.item.name] = []);
    const counted = (): number => {
      const count = Math.trunc(numberOf(this.nextTurn(slot, 1).run('repeat_count'))) || 0;
      return Math.min(Math.max(count, 0), MAX_REPEATS);
    };
    let length = turns.length;
    if (!this.isRelevant) length = 0;
    else if (slot.countsItself)
      length = this.filling.guessTurns(this.#turnKey + slot.item.name, length, counted);
    else if (slot.formulas.repeat_count) length = counted();
    return Array.from(
      { length },
      (_, index) => new Field(this.filling, slot, (turns[index] ??= {}), this, index + 1),
    );
  }

  /** A turn that is not there yet, to ask whether it would be relevant. */
  nextTurn(slot: Slot, position = this.fieldsOf(slot).length + 1): Field {
    return new Field(this.filling, slot, {}, this, position);
  }

  run(column: ExpressionColumn): Value | undefined {
    const formula = this.slot.formulas[column];
    return (
      formula && evaluate(formula.expression, { host: this, node: this, position: this.position, size: 1 })
    );
  }

  get isRelevant(): boolean {
    if (this.#isRelevant === undefined) {
      // Set first, for a condition that looks at its own question or group.
      this.#isRelevant = this.parent?.isRelevant ?? true;
      this.#isRelevant &&= truthOf(this.run('relevant') ?? true);
    }
    return this.#isRelevant;
  }
  get isRequired(): boolean {
    return isQuestion(this.item) && truthOf(this.run('required'));
  }
  get isReadOnly(): boolean {
    return truthOf(this.run('read_only')) || Boolean(this.parent?.isReadOnly);
  }

  stored(): string {
    const given = own(this.answers, this.item.name);
    return typeof given === 'string' ? given : '';
  }

  /** Blank while it is not relevant. The answer itself stays, and is back when the question is. */
  text(): string {
    if (holdsItems(this.item) || !this.isRelevant) return '';
    if (this.#text === undefined) {
      this.#text = this.stored();
      const text = this.filling.deeper(() => this.#workOut());
      this.#text = text.trim() && text;
      if (holdsValue(this.item) && text !== this.stored()) this.answers[this.item.name] = text;
    }
    return this.#text;
  }

  #workOut(): string {
    const [{ item, slot }, { setting }] = [this, this.filling];
    const isGiven = own(this.answers, item.name) !== undefined;
    if ((slot.formulas.calculation || slot.formulas.trigger) && !this.#keepsAnswer()) {
      this.#result = this.run('calculation') ?? '';
      return asAnswer(item.type, this.#result);
    }
    if (item.type === 'end' && !setting.isFinished) return setting.now;
    if (isGiven) return this.stored();
    const given = {
      start: setting.now,
      end: setting.now,
      today: setting.now.slice(0, 10),
      deviceid: setting.deviceId,
      username: setting.userName,
    };
    const automatic = own<string | undefined>(given, item.type);
    if (automatic || setting.isFinished) return automatic ?? '';
    return (
      own(setting.known, item.prefill ?? '') ||
      (slot.formulas.default ? asAnswer(item.type, this.run('default') ?? '') : '')
    );
  }

  /**
   * Whether a calculated field keeps its stored answer. A random draw, a time or a typed value stays until
   * one of the answers that the calculation names changes.
   */
  #keepsAnswer(): boolean {
    const { calculation, trigger } = this.slot.formulas;
    const formula = (trigger ?? calculation) as Formula;
    if (!trigger && !isPassing(formula) && (!isQuestion(this.item) || this.isReadOnly)) return false;
    const others = formula.references.filter((name) => name !== this.item.name);
    this.#inputs = others.flatMap((name) => this.lookUp(name, this).map((field) => field.text())).join('\n');
    const before = this.filling.inputsBefore(this.key);
    if (before !== undefined) return before === this.#inputs;
    const isGiven = own(this.answers, this.item.name) !== undefined;
    return isGiven || (Boolean(trigger) && (!this.#inputs || Boolean(this.filling.setting.isFinished)));
  }
  get inputs(): string | undefined {
    return this.#inputs;
  }

  scalar(): Scalar {
    if (holdsItems(this.item)) return true;
    const [text, { type }] = [this.text(), this.item];
    const result =
      isNodes(this.#result) && this.#result[0] !== this ? this.#result[0]?.scalar() : this.#result;
    if (type === 'calculate' && typeof result === 'boolean') return result;
    const isNumber =
      type === 'integer' || type === 'decimal' || (type === 'calculate' && typeof result === 'number');
    return isNumber && isNumeral(text) ? Number(text) : text;
  }

  /** Those that its filter lets through. */
  get choices(): readonly Choice[] {
    if (!this.#choices) {
      // Set first, for a filter that asks for the label of one of its own choices.
      this.#choices = [];
      this.#choices = offeredChoices(this);
    }
    return this.#choices;
  }

  get fault(): Fault | undefined {
    if (!isQuestion(this.item) || !this.isRelevant) return undefined;
    const [text, { type }] = [this.text(), this.item];
    if (!text) return this.isRequired && !this.isReadOnly ? 'missing' : undefined;
    if (!fitsType(type, text)) return 'type';
    if (isSelect(this.item)) {
      const chosen = type === 'select_one' ? [text] : chosenIn(text);
      const isOffered = (name: string): boolean => this.choices.some((choice) => choice.name === name);
      if (new Set(chosen).size < chosen.length || !chosen.every(isOffered)) return 'choice';
    }
    return truthOf(this.run('constraint') ?? true) ? undefined : 'constraint';
  }

  /** In the filling's language, with the answers that it names filled in. */
  say(words: Words | undefined): string {
    return wordsIn(words, this.filling.language).replace(REFERENCE, (_, name: string) =>
      textOf(this.lookUp(name, this)),
    );
  }

  children(name: string): Field[] {
    const slots = this.slot.children.filter(({ item }) => name === '*' || item.name === name);
    return slots.flatMap((slot) => this.fieldsOf(slot)).filter((field) => field.isRelevant);
  }

  #around(slot: Slot): Field | undefined {
    return this.slot === slot ? this : this.parent && this.parent.#around(slot);
  }

  lookUp(name: string, near: XNode, turns?: ReadonlyMap<string, number>): Field[] {
    const target = this.filling.form.named.get(name);
    if (!target) return [];
    let found = [this.filling.root];
    let isBeside = true;
    for (const slot of target.lineage) {
      const picked = slot.item.type === 'repeat' ? turns?.get(slot.item.name) : undefined;
      isBeside &&= picked === undefined;
      // A repeat's own name means all of its turns, from inside it too.
      const here =
        isBeside && slot !== target && (this.#around(slot) ?? (near instanceof Field && near.#around(slot)));
      if (here) found = [here];
      else if (picked !== undefined) found = found.flatMap((field) => field.fieldsOf(slot)[picked - 1] ?? []);
      else found = found.flatMap((field) => field.fieldsOf(slot));
    }
    this.spend(found.length);
    return found.filter((field) => field.isRelevant);
  }

  document(): XNode {
    return { position: 1, children: () => [this.filling.root], text: () => '', scalar: () => true };
  }
  turn(): number {
    return this.item.type === 'repeat' ? this.position : (this.parent?.turn() ?? 1);
  }
  get lists(): Lists {
    return this.filling.form.lists;
  }
  now(): string {
    return this.filling.setting.now;
  }
  random(): number {
    return this.filling.draw(`${this.key} ${this.#draws++}`);
  }
  matches(text: string, pattern: string): boolean {
    return this.filling.matches(text, pattern);
  }
  choiceLabel(question: string, choice: string): string {
    const [item, name] = [this.filling.form.named.get(question)?.item, choice.trim()];
    if (!item || !name) return '';
    // A list may have one name twice, with a filter that picks between them.
    const offered = this.lookUp(question, this)[0]?.choices.find((each) => each.name === name);
    return this.say((offered ?? this.lists.choiceNamed(item, name))?.label);
  }
  itext(id: string): string {
    const cut = id.lastIndexOf('-');
    return this.say(this.lists.choices(id.slice(0, cut))[Number(id.slice(cut + 1))]?.label);
  }
  spend(steps: number): void {
    this.filling.spend(steps);
  }
}
