const MS_PER_DAY = 86_400_000;
const MOMENT = /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?)(?:Z|[+-]\d\d(?::?\d\d)?)?)?$/;
const TIME = /^([01]\d|2[0-3]):([0-5]\d)(?::([0-5]\d(?:\.\d+)?))?(?:Z|[+-]\d\d(?::?\d\d)?)?$/;

/** Days since 1970 by the clock on the wall where it was written, so that no machine's time zone moves a result. */
export function daysOf(text: string): number {
  const [, day, time] = MOMENT.exec(text) ?? [];
  const days = day ? Date.parse(day) / MS_PER_DAY : NaN;
  // JavaScript reads 30 February as a day in March.
  if (dayText(days) !== day) return NaN;
  return time ? days + shareOfDay(time) : days;
}

export function shareOfDay(time: string): number {
  const [, hours, minutes, seconds = 0] = TIME.exec(time) ?? [];
  return (Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds)) / 86_400;
}

const dateOf = (days: number): Date => new Date(Math.round(days * MS_PER_DAY));

/** Blank outside the years 0 to 9999. */
export const momentText = (days: number): string =>
  days >= -719_528 && days < 2_932_897 ? dateOf(days).toISOString().slice(0, -1) : '';

export const dayText = (days: number): string => momentText(days).slice(0, 10);

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const WEEKDAYS = 'Sun Mon Tue Wed Thu Fri Sat'.split(' ');

/** ODK's `format-date-time`. Names are English, so that the server's result is the phone's. */
export function formatDays(days: number, pattern: string): string {
  const text = momentText(days);
  if (!text) return '';
  const [Y = '', m, d, H, M, S, millis] = text.split(/\D/);
  const parts: Record<string, string | number | undefined> = {
    Y,
    m,
    d,
    H,
    M,
    S,
    y: Y.slice(2),
    n: Number(m),
    b: MONTHS[Number(m) - 1],
    e: Number(d),
    a: WEEKDAYS[dateOf(days).getUTCDay()],
    h: Number(H),
    3: millis,
    '%': '%',
  };
  return pattern.replace(/%(.)/g, (whole, letter: string) => String(parts[letter] ?? whole));
}

/** An instant as ODK writes it, on the wall clock of a place that is so many minutes ahead of UTC. */
export function wallClock(instant: Date, minutesAhead = -instant.getTimezoneOffset()): string {
  const offset = new Date(Math.abs(minutesAhead) * 60_000).toISOString().slice(11, 16);
  const local = new Date(instant.getTime() + minutesAhead * 60_000).toISOString().slice(0, -1);
  return `${local}${minutesAhead < 0 ? '-' : '+'}${offset}`;
}
