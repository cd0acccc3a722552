import { z } from 'zod';
import { cursorInput } from './cursor.ts';
import { input } from './input.ts';
import type { PackedTable } from './packing.ts';
import type { Details, RefusalCode } from './refusals.ts';

export const MAX_CHANGES_PER_PUSH = 1000;

export const deviceIdSchema = input.text(100);

export const changeSchema = z.object({
  id: input.id,
  type: input.text(100),
  updated_at: z.iso
    .datetime({ offset: true })
    .refine((time) => time > '1000' && time < '9999')
    .describe('When the user acted.'),
  seen: cursorInput.nullish().describe('The last cursor that the device had applied by then.'),
  schema_version: z
    .int()
    .min(1)
    .optional()
    .describe("The version of the command's schema. The newest by default."),
  data: z.unknown(),
  receipt: z
    .string()
    .max(100_000)
    .nullish()
    .describe('When it is sent again after a restore: the receipt that it got when it was applied.'),
});
export type Change = z.output<typeof changeSchema>;

export const pushSchema = z.object({
  device_id: deviceIdSchema,
  changes: z.array(changeSchema).max(MAX_CHANGES_PER_PUSH),
  receipts: z.boolean().optional().describe('Asks for a receipt with each change that is applied.'),
  withdrawn: z
    .array(input.id)
    .max(MAX_CHANGES_PER_PUSH)
    .optional()
    .describe('Waiting or held changes that must no longer apply.'),
  follows: cursorInput
    .optional()
    .describe(
      'The `mark` of an earlier push whose rows have not been pulled. If a restore took it, nothing is applied.',
    ),
  sent_at: z.iso
    .datetime({ offset: true })
    .optional()
    .describe("The sender's clock, by which a server checks its own after a jump."),
});
export type Push = z.output<typeof pushSchema>;

export const APPLIED = 200;
export const WAITING = 202;
export const CONFLICT = 409;
export const HELD = 424;

/** Waiting and held changes are tried again; every other outcome is final. */
export const isOpen = (status: number): boolean => status === WAITING || status === HELD;

export interface Outcome {
  id: string;
  status: number;
  code?: RefusalCode;
  message?: string;
  details?: Details;
  receipt?: string;
}

export interface Pushed {
  results: Outcome[];
  now: string;
  /** Where the feed stands after the push. */
  mark: string;
  /** Nothing was applied, because a restore has taken the push that this one follows. */
  restored?: boolean;
}

export interface Pull {
  cursor: string;
  more: boolean;
  /**
   * The rows that follow replace all that the device holds. After `restored`, the server has gone back to a
   * backup, and the device sends again what it was told had been applied.
   */
  reset?: 'roles' | 'restored';
  tables: PackedTable[];
  /** By table, the ids of rows that are no longer in the caller's part. */
  gone?: Record<string, string[]>;
  /** The columns asked for as `lacks` that this pull has now filled. */
  filled?: string[];
  /** Only in a compact page. */
  ids?: string;
}

/** The addresses of a map's backgrounds. */
export type MapStyles = {
  satellite?: string;
  streets?: string;
  /** Their terms let a device store an area before a trip. */
  downloads?: true;
};

/** What a device needs to know about itself, from `POST /api/devices`. */
export interface Enrolment {
  /** Starts the serial of each lot code that the device makes. */
  prefix: string;
  public_url: string;
  map_styles: MapStyles;
  /** When the server last went back to a backup, if it ever has. */
  restored_at?: string;
}
