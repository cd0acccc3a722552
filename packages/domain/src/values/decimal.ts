/**
 * Reads a number as people write it, into plain `-1234.5`. A lone comma or point is the decimal sign, unless
 * exactly three digits follow and it is not the writer's own: `1,250` then has two meanings, and is not read.
 */
export function readDecimal(text: string, decimalSign: string): string | undefined {
  const typed = text.replace(/[\s'’]/g, '');
  const grouped = /^(-?[1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/.exec(typed);
  if (grouped) {
    const [, whole = '', separator = '', fraction] = grouped;
    const groups = whole.split(separator);
    if (fraction || groups.length > 2) return groups.join('') + (fraction ? `.${fraction}` : '');
    if (separator !== decimalSign) return undefined;
  }
  const plain = /^(-?)(\d*)(?:[.,](\d*))?$/.exec(typed);
  if (!plain || !/\d/.test(typed)) return undefined;
  return `${plain[1]}${plain[2] || '0'}${plain[3] ? `.${plain[3]}` : ''}`;
}
