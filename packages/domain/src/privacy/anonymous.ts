import type { Command } from '../engine/command.ts';
import { personalFields } from '../engine/personal-fields.ts';
import { areaHa } from '../farms/plots/area.ts';
import type { PlotGeometry } from '../farms/plots/geometry.ts';
import { tidyGeometry } from '../farms/plots/tidy.ts';
import { aliasOf } from '../farms/producers/alias.ts';
import { noteImportRows, type NotedRow } from '../imports/commands.ts';
import type { Answer } from '../inspections/records.ts';
import { GONE } from '../values/text.ts';

type Data = Record<string, unknown>;

/** Metres in a degree of longitude and of latitude, on the equator. */
const DEGREE_M = [111_319.49, 110_574.28] as const;

/** A boundary of the same area, at sea off the Gulf of Guinea. A purchase's quota rests on the area alone. */
function nowhere(geometry: PlotGeometry): PlotGeometry {
  if (geometry.type === 'Point') return { type: 'Point', coordinates: [0.5, 0.5] };
  const side_m = Math.sqrt(areaHa(geometry) * 10_000);
  const [east, north] = [0.5 + side_m / DEGREE_M[0], 0.5 + side_m / DEGREE_M[1]];
  return {
    type: 'Polygon',
    coordinates: [
      [
        [0.5, 0.5],
        [east, 0.5],
        [east, north],
        [0.5, north],
        [0.5, 0.5],
      ],
    ],
  };
}

/**
 * A checklist's answers without their comments, photos and supporting answers. They are marked as erased, or
 * a checklist that demands evidence would refuse them.
 */
function bareAnswers(answers: readonly Answer[]): Answer[] {
  const hadEvidence = answers.some(({ comment, photo_keys, values, erased }) =>
    [comment, photo_keys?.length, values, erased].some(Boolean),
  );
  return answers.map(({ requirement_id, value }) => ({
    requirement_id,
    value,
    ...(hadEvidence && { erased: true }),
  }));
}

/** What is left of a change without the person. It can still be applied after a restore, so that no figure is lost. */
export function anonymous(command: Command, data: Data, theirs?: ReadonlySet<string>): Data {
  const { telling } = personalFields(command);
  const rest = Object.fromEntries(Object.entries(data).filter(([key]) => !telling.includes(key)));
  // A status or a ruling still decides claims, and cannot be sent without its reason.
  for (const key of ['reason', 'resolution', 'evidence']) if (data[key]) rest[key] = GONE;
  if (data.geometry) rest.geometry = nowhere(tidyGeometry(data.geometry as PlotGeometry).geometry);
  if (Array.isArray(data.answers)) rest.answers = bareAnswers(data.answers as Answer[]);
  if (command.type.startsWith('submission.') && data.answers) rest.erased = true;
  // An import's record has many people. Where it is known whose rows to blank, the others' can still be undone.
  if (command === noteImportRows)
    rest.rows = (data.rows as NotedRow[]).map((row) =>
      theirs?.has(row.producer_id ?? '') === false
        ? row
        : { ...row, title: undefined, cells: undefined, differences: undefined },
    );
  // Required texts get a placeholder. It is made from the record's id where there is one, since a code or a
  // payment's reference must be unique.
  const missing = command.schema.safeParse(rest).error?.issues.map(({ path }) => String(path[0])) ?? [];
  if (command.type === 'producer.create') missing.push('name', 'code');
  for (const key of missing)
    if (!(key in rest) && typeof data[key] === 'string')
      rest[key] = data.id ? aliasOf(data.id as string) : GONE;
  return rest;
}
