import type { User } from '../base/organizations/records.ts';
import type { Command } from '../engine/command.ts';
import type { Organization } from '../engine/organization.ts';
import type { RecordType, Row } from '../engine/record-type.ts';
import { msg } from '../values/text.ts';

export const INBOX_PARTS = {
  waits: msg('Waits for you'),
  changed: msg('Changed lately'),
  expires: msg('Ends soon, or has ended'),
};
export type InboxPart = keyof typeof INBOX_PARTS;

/** Whose inbox it is, and the way to the records that they may read: a device's own, or the server's for the daily mail. */
export interface InboxReader {
  org: Organization;
  user: User;
  today: string;
  /** The live rows whose columns have one of the given values, with at least the columns named. */
  read: <R extends RecordType>(
    record: R,
    among?: Record<string, readonly string[]>,
    columns?: readonly string[],
  ) => Promise<Row<R>[]>;
}

/** One thing that a topic has found. */
export interface Matter {
  updated_at: string;
  /** The day by which it is due, or on which it ends. */
  due?: string | null;
}

/** One kind of thing in the inbox. Nothing is stored: a matter is there for as long as the records say so. */
export interface Topic {
  part: InboxPart;
  label: string;
  /** The screen that lists just these matters. */
  href: string | ((user: User) => string);
  /** It concerns those who may send this command. */
  concerns: Pick<Command, 'roles' | 'module'>;
  find: (reader: InboxReader) => Promise<Matter[]>;
}
