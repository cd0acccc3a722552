import type { User } from '../base/organizations/records.ts';
import { isModuleOn, type Organization } from '../engine/organization.ts';
import type { RecordType, Row } from '../engine/record-type.ts';
import { hasAnyRole } from '../engine/roles.ts';
import type { Translator } from '../locales/catalogues.ts';
import type { InboxPart } from './topic.ts';
import { TOPICS } from './topics.ts';

/** All matters of one topic. It names no person, so it may go out by mail. */
export interface InboxLine {
  part: InboxPart;
  label: string;
  href: string;
  count: number;
  /** The earliest day that any of them is due. */
  due?: string;
  /** It changes when a matter comes or is changed, which makes the line new again. */
  latest: string;
}

/** Gives rows with at least their id and the columns asked for, archived ones included. */
export type ReadTable = (query: {
  table: string;
  columns?: readonly string[];
  among?: Record<string, readonly string[]>;
}) => Promise<{ id: string }[]>;

export async function readInbox(
  org: Organization,
  user: User,
  today: string,
  readTable: ReadTable,
): Promise<InboxLine[]> {
  async function read<R extends RecordType>(
    record: R,
    among = {},
    columns?: readonly string[],
  ): Promise<Row<R>[]> {
    const rows = await readTable({
      table: record.name,
      among,
      columns: columns && [...columns, 'updated_at', 'deleted_at'],
    });
    return (rows as Row<R>[]).filter(({ deleted_at }) => !deleted_at);
  }

  const lines: InboxLine[] = [];
  for (const {
    part,
    label,
    href,
    concerns: { roles, module },
    find,
  } of TOPICS) {
    if (!hasAnyRole(user.roles, roles) || (module && !isModuleOn(org, module))) continue;
    const matters = await find({ org, user, today, read });
    if (matters.length === 0) continue;
    lines.push({
      part,
      label,
      href: typeof href === 'string' ? href : href(user),
      count: matters.length,
      due: matters.flatMap(({ due }) => due ?? []).sort()[0],
      latest: matters.reduce((last, { updated_at }) => (updated_at > last ? updated_at : last), ''),
    });
  }
  return lines;
}

export function sayDeadline(
  { part, due }: InboxLine,
  today: string,
  t: Translator,
  formatDay: (day: string) => string,
): string | undefined {
  if (!due) return undefined;
  const day = formatDay(due);
  if (part === 'expires') return due < today ? t('Ended on {{day}}', { day }) : t('Until {{day}}', { day });
  return due < today ? t('Overdue since {{day}}', { day }) : t('Due {{day}}', { day });
}
