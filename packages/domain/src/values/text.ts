/** Marks an English sentence for translation where it is declared; the reader's app translates it later. */
export const msg = <const Text extends string>(text: Text): Text => text;

/** Lower case without accents, so that "kone" finds "Koné". */
export function fold(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** What keyboards and spreadsheets put in a name such as N'Guessan. */
export const APOSTROPHES = "'`´‘’ʻʼ";
const ANY_APOSTROPHE = new RegExp(`[${APOSTROPHES}]`, 'g');

/** What a search compares. Stored ids rest on `fold`, so that cannot drop the apostrophes itself. */
export const searchKey = (text: string): string => fold(text).replace(ANY_APOSTROPHE, '');

export const searchWords = (typed: string): string[] => searchKey(typed).split(/\s+/).filter(Boolean);

/** In any order, since registers put the family name first or last. */
export function hasWords(text: string, typed: string): boolean {
  const folded = searchKey(text);
  return searchWords(typed).every((word) => folded.includes(word));
}

/** What an erasure leaves of a text that cannot be null, or of a name within a text. It reads the same in every language. */
export const GONE = '—';

/** Only rules out what can be nobody's number. A payment run checks each against its country's plan. */
export const mayBePhoneNumber = (text: string): boolean => text.replace(/\D/g, '').length >= 6;
