import type { SyncFailure } from '@trace/device/sync/status';
import { columnOfField } from '@trace/domain/engine/record-type';
import type { Details, RefusalCode } from '@trace/domain/engine/refusals';
import { commandOfType, RECORDS } from '@trace/domain/modules';
import { msg, sayProblemWithField, t } from '~/i18n/t';
import { entryFor, FIELD_LABELS } from './field-words';

export const FAILURES: Record<SyncFailure, { title: string; text: string }> = {
  offline: {
    title: msg('Offline'),
    text: msg('The server cannot be reached. Your work is saved here, and is sent when it can be.'),
  },
  signed_out: {
    title: msg('Signed out'),
    text: msg('Your session has ended. Sign in again; your unsent work is kept.'),
  },
  server: {
    title: msg('Server busy'),
    text: msg('The server could not take the sync. Nothing is lost, and it is tried again soon.'),
  },
  storage: {
    title: msg('Storage problem'),
    text: msg('This device could not store what came. Free some space, then sync again.'),
  },
};

export const commandLabel = (type: string): string => t(commandOfType(type)?.label ?? msg('Change'));

/**
 * A field's label. It comes from `FIELD_LABELS`, or else from the column that the field stands for in this
 * command, or else from any column of that name.
 */
export function labelOfField(type: string, field: string): string | undefined {
  const records = [...(commandOfType(type)?.writes ?? []), ...RECORDS];
  return (
    entryFor(FIELD_LABELS, type, field) ??
    records.map((record) => columnOfField([record], field)?.label).find(Boolean)
  );
}

/** Why a change was refused, with the label of the field that is to blame. */
export const sayRefusal = (type: string, code: RefusalCode, details: Details | null | undefined): string =>
  sayProblemWithField(
    { code, details: details ?? {} },
    labelOfField(type, details?.field?.split('.').at(-1) ?? ''),
  );
