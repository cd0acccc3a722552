/** How the writer's language prints a number. A figure that stays under a thousand, as a latitude does, has no groups. */
export interface Signs {
  decimal: string;
  group: string | null;
}

/**
 * Reads a number as people write it, into plain `-1234.5`. A lone comma or point is the decimal sign, unless
 * exactly three digits follow. Then it is whichever of the two the writer's language makes it, and if it is
 * neither, as in a French `1.250`, the number has two meanings and is not read.
 */
export function readDecimal(text: string, signs: Signs): string | undefined {
  const typed = text.replace(/[\s'’]/g, '');
  const grouped = /^(-?[1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/.exec(typed);
  if (grouped) {
    const [, whole = '', separator = '', fraction] = grouped;
    const groups = whole.split(separator);
    if (fraction || groups.length > 2 || separator === signs.group)
      return groups.join('') + (fraction ? `.${fraction}` : '');
    if (separator !== signs.decimal && signs.group !== null) return undefined;
  }
  const plain = /^(-?)(\d*)(?:[.,](\d*))?$/.exec(typed);
  if (!plain || !/\d/.test(typed)) return undefined;
  return `${plain[1]}${plain[2] || '0'}${plain[3] ? `.${plain[3]}` : ''}`;
}
