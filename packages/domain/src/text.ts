/** Marks an English sentence for translation where it is declared; the reader's app translates it later. */
export const msg = <const Text extends string>(text: Text): Text => text;

/** Lower case without accents, so that "kone" finds "Koné". */
export function fold(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
