import { Readable } from 'node:stream';
import { createWriteStream } from 'node:fs';
import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { tileAt, type ForestHoldings } from '@trace/domain/due-diligence/reports';
import { input } from '@trace/domain/engine/input';
import { refuse } from '@trace/domain/engine/refusals';
import { MANAGER_ROLES } from '@trace/domain/engine/roles';
import { sum } from '@trace/domain/values/quantity';
import { sql } from 'kysely';
import { z } from 'zod';
import { readOrg } from '../database/database.ts';
import { addDataset, listDatasets, removeDataset, type ForestNeeds } from '../eudr/datasets.ts';
import { screenDuePlots, screeningFor, screeningOf, type PackedScreening } from '../eudr/screenings.ts';
import { HAS_BOUNDARY } from '../farms/boundary.ts';
import { idParams, recordId, type App, type Routes } from '../http/routes.ts';
import { readDeliveries } from './deliveries.ts';
/** The largest of Hansen's tiles is about a tenth of this. */
const MAX_FILE_BYTES = 1e9;
const MAX_OWN_BYTES = 4e9;

/** The plots of the organization, and those disclosed to it, that no data covers. */
async function readMissing(services: ForestNeeds, orgId: string): Promise<ForestHoldings['missing']> {
  await screenDuePlots(services, [orgId], orgId);
  const { rows } = await readOrg(services.db, orgId, (tx) =>
    sql<{ west: number; south: number; screening: PackedScreening }>`
      select west, south, ${screeningFor(orgId, orgId)} as screening from plots plot where deleted_at is null and ${HAS_BOUNDARY}`.execute(
      tx,
    ),
  );
  const own = rows.filter(({ screening }) => screeningOf(screening).result === 'not_screened');
  const counts = own.map(({ west, south }): [string, number] => [tileAt(west, south), 1]);
  // Deliveries of one supplier mostly come from the same plots. So for each tile, a supplier counts with its
  // largest delivery and not with their sum.
  for (const some of Map.groupBy(
    await readDeliveries(services, orgId),
    ({ supplier_id }) => supplier_id,
  ).values()) {
    const found = some.flatMap(({ summary }) => Object.entries(summary?.unscreened ?? {}));
    counts.push(...new Map(found.sort((a, b) => a[1] - b[1])));
  }
  return Array.from(
    Map.groupBy(counts, ([tile]) => tile),
    ([tile, some]) => ({ tile, plots: sum(some, ([, plots]) => plots) }),
  ).sort((a, b) => b.plots - a.plots);
}

async function receive(stream: Readable, path: string, room: number): Promise<void> {
  let bytes = 0;
  await pipeline(
    stream,
    async function* (chunks: AsyncIterable<Buffer>) {
      for await (const chunk of chunks)
        yield (bytes += chunk.length) > room ? refuse('forest_data_too_large') : chunk;
    },
    createWriteStream(path),
  );
}

/** An organization's own forest data. It fills gaps and can find more, but never clears what the operator's data found. */
export const forestRoutes: Routes<ForestNeeds> = (api, services) => {
  const config = { access: MANAGER_ROLES, module: 'eudr' } as const;

  api.get(
    '/api/eudr/forest',
    {
      config,
      schema: { summary: 'The forest data that plots are screened against, and the tiles that are missing' },
    },
    async ({ caller: { orgId } }): Promise<ForestHoldings> => ({
      datasets: [...(await listDatasets(services)), ...(await listDatasets(services, orgId))].map(
        ({ id, kind, name, org_id }) => ({ id, kind, name, is_own: org_id !== null }),
      ),
      missing: await readMissing(services, orgId),
    }),
  );

  api.delete(
    '/api/eudr/forest/:id',
    { config, schema: { summary: "Removes one of the organization's own datasets", params: idParams } },
    async ({ caller: { orgId }, params }) => {
      const own =
        (await listDatasets(services, orgId)).find(({ id }) => id === recordId(params)) ??
        refuse('no_such_record');
      await removeDataset(services, own.id, orgId);
      return {};
    },
  );

  // In a scope of its own, where a body is a stream: a tile is too large to hold in memory.
  void api.register(async (scope) => {
    const app = scope as unknown as App;
    app.removeAllContentTypeParsers();
    app.addContentTypeParser('application/octet-stream', (_, body, done) => done(null, body));
    app.post(
      '/api/eudr/forest',
      {
        config,
        schema: {
          summary: 'Adds a GeoTIFF, or a map file of protected areas, sent as application/octet-stream',
          querystring: z.object({
            kind: z.enum(['loss', 'forest', 'protected']),
            name: input.name.describe("The file's name."),
          }),
        },
      },
      async ({ caller: { orgId }, query: { kind, name }, body, headers }) => {
        const used = sum(await listDatasets(services, orgId), ({ bytes }) => bytes ?? 0);
        const room = Math.min(
          kind === 'protected' ? MAX_FILE_BYTES / 20 : MAX_FILE_BYTES,
          MAX_OWN_BYTES - used,
        );
        if (Number(headers['content-length']) > room) refuse('forest_data_too_large');
        if (!(body instanceof Readable)) refuse('field_required', { field: 'file' });
        await using folder = await mkdtempDisposable(join(tmpdir(), 'trace-forest-'));
        // A map file's reader goes by its ending.
        const path = join(folder.path, `upload${/\.\w{1,8}$/.exec(name)?.[0] ?? ''}`);
        await receive(body, path, room);
        await addDataset(services, { kind, name, path }, orgId).catch((error: Error) =>
          // An error with a severity comes from the database, and is passed on. Any other says what is wrong
          // with the file.
          'severity' in error
            ? Promise.reject(error)
            : refuse('forest_data_unfit', { problem: error.message }),
        );
        return {};
      },
    );
  });
};
