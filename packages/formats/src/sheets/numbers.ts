export type DecimalMark = '.' | ',';

const compact = (text: string): string =>
  text
    .replace(/(?<=\d)[\s'’](?=\d{3}(\D|$))/g, '')
    .replace(/^[−–]/, '-')
    .replace(/^\+/, '');

const SPELLINGS = {
  '.': /^-?(\d*|[1-9]\d{0,2}(,\d{2,3})*,\d{3})(\.\d+)?(e[+-]?\d+)?$/i,
  ',': /^-?(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d+)?(e[+-]?\d+)?$/i,
};

/** The number that the text is under one decimal mark, if it is one. */
export function numberWith(mark: DecimalMark, text: string): number | undefined {
  const digits = compact(text);
  if (!SPELLINGS[mark].test(digits)) return undefined;
  const value = Number(
    mark === '.' ? digits.replaceAll(',', '') : digits.replaceAll('.', '').replace(',', '.'),
  );
  return digits && Number.isFinite(value) ? value : undefined;
}

/** The mark that these texts show, unless they show both or neither. */
export function decimalMarkOf(texts: readonly string[]): DecimalMark | undefined {
  const shows = (mark: DecimalMark, other: DecimalMark): boolean =>
    texts.some((text) => numberWith(other, text) === undefined && numberWith(mark, text) !== undefined);
  const [point, comma] = [shows('.', ','), shows(',', '.')];
  if (point === comma) return undefined;
  return point ? '.' : ',';
}

const DEGREES =
  /^([NSEWO])?\s*(-?[\d.,]+)(?:[°º˚d:\s]+([\d.,]+)(?:['′’m:\s]+([\d.,]+))?)?[°º˚'′’"″”\s]*([NSEWO])?$/i;

/** A coordinate as a decimal, or in degrees, minutes and seconds. O is west in French and Spanish. */
export function coordinateOf(text: string): number | undefined {
  const simple = numberWith('.', text.includes('.') ? text : text.replace(',', '.')) ?? numberWith(',', text);
  if (simple !== undefined) return simple;
  // The pattern would take long to give up on a long run of digits or spaces.
  if (text.length > 40) return undefined;
  const [, before, degrees, minutes = '0', seconds = '0', after] = DEGREES.exec(text) ?? [];
  if (!degrees) return undefined;
  const [d = 0, m = 0, s = 0] = [degrees, minutes, seconds].map((part) =>
    Math.abs(Number(part.replace(',', '.'))),
  );
  const sign = degrees.startsWith('-') || /[SWO]/i.test(before ?? after ?? '') ? -1 : 1;
  return m < 60 && s < 60 && Number.isFinite(d) ? sign * (d + m / 60 + s / 3600) : undefined;
}

/** A latitude and a longitude in one text: told apart by their hemispheres, or else in that order. */
const PAIRS = [
  /^(?<lat>[NS].+?)[\s,;/]*(?<lng>[EWO].+)$/i,
  /^(?<lng>[EWO].+?)[\s,;/]*(?<lat>[NS].+)$/i,
  /^(?<lat>\d.*?[NS])[\s,;/]*(?<lng>\d.*[EWO])$/i,
  /^(?<lng>\d.*?[EWO])[\s,;/]*(?<lat>\d.*[NS])$/i,
  /^(?<lat>-?\d+,\d+)[\s,;/]+(?<lng>-?\d+,\d+)$/,
  /^(?<lat>-?[\d.,]+[°º][\d.'′’"″”]*)[\s,;/]+(?<lng>-?[\d.,]+[°º][\d.'′’"″”]*)$/,
];

/** A position as people write it in one cell, as longitude and latitude. */
export function positionIn(text: string): [number, number] | undefined {
  if (text.length > 80) return undefined;
  const halves = PAIRS.map((pattern) => pattern.exec(text)?.groups).find(Boolean);
  const [lng, lat] = [coordinateOf(halves?.lng ?? ''), coordinateOf(halves?.lat ?? '')];
  return lng === undefined || lat === undefined ? undefined : [lng, lat];
}
