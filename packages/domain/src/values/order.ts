/** For days, instants, ids and other keys. It is the same on every device, as a verdict that rests on an order must be. */
export const compareKeys = (a: string, b: string): number => Number(a > b) - Number(a < b);

const collators = new Map<string, Intl.Collator>();

/** For names that people read. On Hermes, `localeCompare` makes a new collator for each comparison. */
export function compareNames(a: string, b: string, language = 'en'): number {
  const collator = collators.get(language) ?? new Intl.Collator(language);
  collators.set(language, collator);
  return collator.compare(a, b);
}
