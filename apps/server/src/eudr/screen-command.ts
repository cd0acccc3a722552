import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { explain } from '@trace/domain/engine/refusals';
import { readPlots } from '@trace/formats/plots/read-plots';
import { screenAgainst } from './forest-files.ts';

export interface ScreenOptions {
  loss: string;
  forest?: string;
  crs?: string;
  json?: true;
}

export async function screenFile(file: string, { loss, forest, crs, json }: ScreenOptions): Promise<void> {
  const rows = await readPlots(await readFile(file), basename(file), { crs });
  const sound = rows.flatMap(({ geometry, area_ha }, index) =>
    geometry && area_ha ? [{ geometry, area_ha, index }] : [],
  );
  const findings = await screenAgainst({
    plots: sound,
    files: [
      { kind: 'loss', path: loss, name: basename(loss) },
      ...(forest ? [{ kind: 'forest' as const, path: forest, name: basename(forest) }] : []),
    ],
  });
  const byRow = new Map(sound.map(({ index }, place) => [index, findings[place]]));
  const plots = rows.map(({ ref, problems }, index) => {
    const { result = 'not_screened', loss_ha = 0, datasets = [] } = byRow.get(index) ?? {};
    return { ref, result, loss_ha, datasets, problems: problems.map((problem) => explain(problem)) };
  });
  const lines = plots.map(({ ref, result, loss_ha, problems }) =>
    [ref, result, ...(loss_ha ? [`${loss_ha} ha`] : []), ...problems].join('\t'),
  );
  console.log(
    json ? JSON.stringify({ screened_on: new Date().toISOString().slice(0, 10), plots }) : lines.join('\n'),
  );
}
