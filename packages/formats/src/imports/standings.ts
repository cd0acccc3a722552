import { isGood, type Status } from '@trace/domain/farms/producers/status';
import type { Standard } from '@trace/domain/standards/records';
import type { Standing } from '@trace/domain/standings/records';
import { setManyStandings, setStatus } from '@trace/domain/standings/set-status';
import { currentStandings, dayOfEntry, overallStatus } from '@trace/domain/standings/standings';
import { msg } from '@trace/domain/values/text';
import { vocabulary, type RowReader } from '../sheets/row-reader.ts';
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
const STANDING_REASON = 'Imported from a file';

/** Each applied standard once, across its versions. */
export const appliedStandards = ({ standards }: Held): Standard[] => [
  ...new Map(
    standards.filter(({ applied }) => applied).map((standard) => [standard.family_id, standard]),
  ).values(),
];

/** A column named after a standard gives the standing under it. Failing those, the status column counts. */
export function standingChanges(
  read: RowReader,
  standards: Standard[],
  chosenId: string | undefined,
  producer_id: string,
  history: Standing[],
): RowChange[] {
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
    // A file that came first without its dates can come again with them. "Certified" takes no date without a standard.
    const isDated = since && (standard_id || status !== 'certified');
    if (isDated ? said.some((entry) => dayOfEntry(entry) === since) : status === current) return [];
    const isSuperseded =
      since && currentStandings(history).some((entry) => isUnder(entry) && dayOfEntry(entry) > since);
    if (isSuperseded && status !== current)
      read.row.notes.push(msg('A later decision stands, so this one goes into the history only.'));
    if (isGood(status) && !since)
      read.row.notes.push(msg('Without an inspection date, the status counts from today.'));
    const decision = { status, reason: STANDING_REASON };
    return standard_id
      ? changeOf(read, setManyStandings, {
          ...decision,
          standard_id,
          producers: [{ producer_id, inspected_on: since }],
        })
      : changeOf(read, setStatus, { ...decision, producer_id, since });
  });
}
