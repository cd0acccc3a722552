import { isGood, type Status } from '@trace/domain/farms/producers/status';
import { IMPORT_REASON, UNDO_REASON } from '@trace/domain/imports/kinds';
import type { Standard } from '@trace/domain/standards/records';
import type { Standing } from '@trace/domain/standings/records';
import { setManyStandings, setStatus } from '@trace/domain/standings/set-status';
import {
  currentStandings,
  dayOfEntry,
  inOrderOfEvents,
  overallStatus,
} from '@trace/domain/standings/standings';
import { compareKeys } from '@trace/domain/values/order';
import { msg } from '@trace/domain/values/text';
import { vocabulary, type RowReader } from '../sheets/row-reader.ts';
import { plain, type Field } from '../sheets/sheet.ts';
import { changeOf } from './changes.ts';
import type { Held, RowChange } from './importer.ts';
import { finder } from './names.ts';

export const STATUSES = vocabulary<Status>({
  registered: 'enregistré,enregistrée,inscrit,registrado,registrada',
  in_conversion: 'en conversión,en transición',
  compliant: 'conforme',
  suspended: 'suspendu,suspendue,suspendido,suspendida',
  certified: 'certifié,certifiée,certificado,certificada',
});

/** Each applied standard once, across its versions. */
export const appliedStandards = ({ standards }: Held): Standard[] => [
  ...new Map(
    standards
      .filter(({ applied, inspects }) => applied && inspects === 'producers')
      .map((standard) => [standard.family_id, standard]),
  ).values(),
];

export const historyKey = (family: string | null): string => `history.${family ?? 'own'}`;

/** The archive gives each standard's entries with their days, and those under the organization's own rules. */
export const historyFields = (held: Held): Field[] => [
  { key: historyKey(null), label: msg('Status history') },
  ...appliedStandards(held).map(({ family_id, name }) => ({
    key: historyKey(family_id),
    label: `${name} history`,
  })),
];

/** Such as "2025-03-01 compliant; 2026-02-14 certified (inspected)". A standing lasts from the last inspection. */
export const historyCell = (history: readonly Standing[], family: string | null): string =>
  history
    .filter(({ standard_id, kind, set_aside }) => standard_id === family && kind !== 'finding' && !set_aside)
    .sort(inOrderOfEvents)
    .map((entry) => `${dayOfEntry(entry)} ${entry.status}${entry.inspection_id ? ' (inspected)' : ''}`)
    .join('; ');

/** The entries of one standard's cell that the producer lacks. */
function historyChanges(
  read: RowReader,
  family: string | null,
  producer_id: string,
  history: Standing[],
): RowChange[] {
  const key = historyKey(family);
  const entries = (read.text(key)?.split(';') ?? []).flatMap((text) => {
    const [, day, word = '', inspected] = /^\s*(\d{4}-\d\d-\d\d) (.+?)( \(inspected\))?$/.exec(text) ?? [];
    const status = STATUSES.get(plain(word));
    return day && status ? { day, status, inspected } : (read.blame(key, 'cell_not_understood') ?? []);
  });
  const isHeld = ({ day, status }: (typeof entries)[number]): boolean =>
    history.some(
      (entry) =>
        (!family || entry.standard_id === family) && entry.status === status && dayOfEntry(entry) === day,
    );
  // The latest comes first, since an earlier year's certification is taken only beside a recent inspection.
  return entries
    .filter((entry) => !isHeld(entry))
    .sort((a, b) => compareKeys(b.day, a.day))
    .map(({ day, status, inspected }) => {
      const decision = { standard_id: family, status, reason: IMPORT_REASON };
      return family && (inspected || status === 'certified')
        ? changeOf(read, setManyStandings, { ...decision, producers: [{ producer_id, inspected_on: day }] })
        : changeOf(read, setStatus, { ...decision, producer_id, since: day });
    });
}

/** A history says most. Else a column named after a standard gives the standing under it, or else the status column. */
export function standingChanges(
  read: RowReader,
  standards: Standard[],
  chosenId: string | undefined,
  producer_id: string,
  entries: Standing[],
): RowChange[] {
  // A manager's retraction holds against the file, but an import that was undone can be made again.
  const history = entries.filter(({ retraction }) => retraction !== UNDO_REASON);
  const families = [null, ...standards.map(({ family_id }) => family_id)];
  if (families.some((family) => read.text(historyKey(family))))
    return families.flatMap((family) => historyChanges(read, family, producer_id, history));
  const wanted = standards
    .map(({ family_id }) => ({
      standard_id: family_id as string | undefined,
      status: read.oneOf(`standing.${family_id}`, STATUSES),
    }))
    .filter(({ status }) => status);
  if (wanted.length === 0) {
    const name = read.text('standard');
    const standard_id = name
      ? (finder(standards, (standard) => standard.name)(name)?.family_id ??
        read.blame('standard', 'cell_names_nothing'))
      : chosenId;
    wanted.push({ standard_id, status: read.oneOf('status', STATUSES) });
  }
  return wanted.flatMap(({ standard_id, status }) => {
    if (!status) return [];
    const since = read.day('inspected_on');
    const isUnder = (entry: Standing): boolean => !standard_id || entry.standard_id === standard_id;
    const current = standard_id ? currentStandings(history).find(isUnder)?.status : overallStatus(history);
    const said = history.filter(
      (entry) => isUnder(entry) && entry.kind !== 'finding' && entry.status === status,
    );
    // A file that was first imported without dates can be imported again with them. "Certified" takes a date
    // only under a standard.
    const isDated = since && (standard_id || status !== 'certified');
    if (isDated ? said.some((entry) => dayOfEntry(entry) === since) : status === current) return [];
    const isSuperseded =
      since && currentStandings(history).some((entry) => isUnder(entry) && dayOfEntry(entry) > since);
    if (isSuperseded && status !== current)
      read.row.notes.push(msg('A later decision stands, so this one goes into the history only.'));
    if (isGood(status) && !since)
      read.row.notes.push(msg('Without an inspection date, the status counts from today.'));
    const decision = { status, reason: IMPORT_REASON };
    return standard_id
      ? changeOf(read, setManyStandings, {
          ...decision,
          standard_id,
          producers: [{ producer_id, inspected_on: since }],
        })
      : changeOf(read, setStatus, { ...decision, producer_id, since });
  });
}
