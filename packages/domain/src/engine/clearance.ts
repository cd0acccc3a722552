import type { Privacy } from './column.ts';
import { allColumns, COMMON_COLUMNS, type RecordType } from './record-type.ts';
import type { Role } from './roles.ts';

const EVERY_CLASS: readonly Privacy[] = ['open', 'commercial', 'personal', 'confidential'];

/** The privacy classes that each role reads, in its own organization's records. */
const CLEARANCE: Record<Role, readonly Privacy[]> = {
  admin: EVERY_CLASS,
  ims_manager: EVERY_CLASS,
  field_officer: EVERY_CLASS,
  facility_operator: ['open', 'commercial', 'personal'],
  project_manager: ['open', 'commercial', 'personal'],
  auditor: ['open', 'personal'],
  standard_setter: ['open'],
  case_worker: ['open', 'personal'],
};

const clearedFor = (record: RecordType, role: Role): string[] =>
  Object.entries(allColumns(record))
    .filter(([, { privacy }]) => CLEARANCE[role].includes(privacy))
    .map(([name]) => name);

/** The columns that these roles may read between them, or none. */
export function readableColumns(record: RecordType, roles: readonly Role[]): string[] {
  const readable = new Set(
    roles.flatMap((role) =>
      (role === 'admin' && !record.isSealed) || record.readers.includes(role)
        ? clearedFor(record, role)
        : (record.partialReaders?.[role] ?? []),
    ),
  );
  return readable.size > 0
    ? Object.keys(allColumns(record)).filter((name) => name in COMMON_COLUMNS || readable.has(name))
    : [];
}

/** What an `audit` grant opens of another organization's records. */
export const evidenceColumns = (record: RecordType): string[] =>
  record.isEvidence ? clearedFor(record, 'auditor') : [];
