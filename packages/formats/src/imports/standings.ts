import { setManyStandings } from '@trace/domain/certification/certificates';
import type { Standard, Standing, Status } from '@trace/domain/certification/records';
import { setStatus } from '@trace/domain/certification/set-status';
import { countsFrom, currentStandings, isGood, overallStatus } from '@trace/domain/certification/standings';
import { msg } from '@trace/domain/text';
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
    const family = standard_id ?? null;
    const entry = currentStandings(history).find((standing) => standing.standard_id === family);
    const since = read.day('inspected_on');
    if (status === (standard_id ? entry?.status : overallStatus(history))) {
      // A file that came first without its dates can come again with them.
      const isUndated = entry && isGood(status) && !entry.inspection_id;
      if (!isUndated || !since || countsFrom(history, family, since) >= entry.decided_on) return [];
    }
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
