import type { ShapeFlaw } from '@trace/domain/eudr/quality';
import { sql } from 'kysely';
import type { Logger } from 'pino';
import {
  json,
  ownRows,
  readOrg,
  unseenOrg,
  type Database,
  type OrgTransaction,
} from '../database/database.ts';
import { eachAlone } from '../http/each-alone.ts';
import { fewAtOnce } from '../http/few-at-once.ts';
import { headOf } from '../sync/pull.ts';
import type { SentPlot } from './check-shapes.ts';
import type { ForestNeeds } from './datasets.ts';
import { inWorker } from './in-worker.ts';
import { screenDuePlots } from './screenings.ts';

/** With this many plots changed, it is quicker to look at all of them than to find the neighbours of each. */
const MANY = 5000;
/** More than the distance at which two points count as one. */
const MARGIN_DEGREES = 0.0001;

interface Due {
  /** The steps of the feed at the last check, and now. */
  from: number;
  to: number;
  /** The plots whose flaws may have changed. Undefined for all. */
  ids?: string[];
  shapes: SentPlot[];
}

/** These plots, and those whose boxes meet theirs. */
async function withNeighbours(tx: OrgTransaction, orgId: string, ids: string[]): Promise<string[]> {
  const margin = sql.lit(MARGIN_DEGREES);
  const { rows } = await sql<{ id: string }>`
    select distinct near.id from unnest(${ids}::uuid[]) as given (id),
      lateral (select * from plots where org_id = ${unseenOrg(orgId)} and id = given.id and deleted_at is null offset 0) plot,
      lateral (
        select id from plots where org_id = ${unseenOrg(orgId)}
          and west between plot.west - ${margin} - (select max(east - west) from plots where org_id = ${orgId}) and plot.east + ${margin}
          and south <= plot.north + ${margin} and east >= plot.west - ${margin} and north >= plot.south - ${margin} offset 0) near`.execute(
    tx,
  );
  return [...new Set([...ids, ...rows.map(({ id }) => id)])];
}

async function readShapes(tx: OrgTransaction, orgId: string, ids?: string[]): Promise<SentPlot[]> {
  const { rows } = await sql<SentPlot>`
    select id, geometry::text, area_ha, west, south, east, north,
      (select country from producers where org_id = ${unseenOrg(orgId)} and id = plot.producer_id)
    from ${ownRows(orgId, 'plots', 'plot')} where deleted_at is null and ${ids ? sql`id = any(${ids}::uuid[])` : sql`true`}
    order by created_at, id`.execute(tx);
  return rows;
}

async function readDue(tx: OrgTransaction, orgId: string): Promise<Due> {
  const { step: to } = await headOf(tx, orgId);
  const checked = await sql<{ step: number }>`select step from shape_checks where org_id = ${orgId}`.execute(
    tx,
  );
  const from = checked.rows[0]?.step ?? 0;
  // A plot is held against the country of its producer.
  const { rows } = await sql<{ id: string }>`
    select id from plots where org_id = ${orgId} and step > ${from}
    union all
    select plot.id from producers, lateral (select id from plots where org_id = ${unseenOrg(orgId)} and producer_id = producers.id offset 0) plot
    where org_id = ${orgId} and step > ${from} limit ${MANY}`.execute(tx);
  if (rows.length === 0) return { from, to, ids: [], shapes: [] };
  if (rows.length === MANY) return { from, to, shapes: await readShapes(tx, orgId) };

  const changed = rows.map(({ id }) => id);
  const former = await sql<{ plot_id: string }>`
    select plot_id from shape_flaws where org_id = ${orgId} and other_plot_id = any(${changed}::uuid[])`.execute(
    tx,
  );
  const ids = await withNeighbours(tx, orgId, [...changed, ...former.rows.map(({ plot_id }) => plot_id)]);
  return { from, to, ids, shapes: await readShapes(tx, orgId, await withNeighbours(tx, orgId, ids)) };
}

/**
 * Stores the flaws that a check found, and says whether it did. It stores nothing if another server has
 * stored a check meanwhile.
 */
function storeFlaws(
  db: Database,
  org_id: string,
  { from, to, ids }: Due,
  flaws: ShapeFlaw[],
): Promise<boolean> {
  return db.transaction().execute(async (tx) => {
    const moved = await sql`insert into shape_checks values (${org_id}, ${to})
      on conflict (org_id) do update set step = excluded.step where shape_checks.step = ${from} returning step`.execute(
      tx,
    );
    if (moved.rows.length === 0) return false;
    await sql`delete from shape_flaws where org_id = ${org_id} and ${ids ? sql`plot_id = any(${ids}::uuid[])` : sql`true`}`.execute(
      tx,
    );
    await sql`insert into shape_flaws select ${org_id}, * from jsonb_to_recordset(${json(flaws)})
      as found (plot_id uuid, kind text, other_plot_id uuid, ha float8)`.execute(tx);
    return true;
  });
}

const inTurnOf = fewAtOnce(1);

/** Brings the stored flaws of an organization's boundaries up to date, by looking at what has changed and around it. */
export function checkDueShapes(db: Database, orgId: string): Promise<void> {
  return inTurnOf(orgId, async () => {
    for (;;) {
      const due = await readOrg(db, orgId, (tx) => readDue(tx, orgId));
      if (due.ids?.length === 0) return;
      const found = due.shapes.length > 0 ? await inWorker('checkShapes', due.shapes) : [];
      // Only the flaws of the plots that were due are kept. The others were read as their neighbours, without
      // all neighbours of their own.
      const judged = due.ids && new Set(due.ids);
      if (
        await storeFlaws(
          db,
          orgId,
          due,
          found.filter(({ plot_id }) => judged?.has(plot_id) ?? true),
        )
      )
        return;
    }
  });
}

/** Screens and checks plots soon after they are mapped, so that nobody has to wait for it. */
export async function attendToNewPlots(services: ForestNeeds & { log: Logger }): Promise<void> {
  const { rows } = await sql<{ org_id: string }>`
    select org_id from feeds left join shape_checks checked using (org_id)
    where (select max(step) from plots where org_id = feeds.org_id) > coalesce(checked.step, 0)`.execute(
    services.db,
  );
  await eachAlone(services.log, rows, async ({ org_id }) => {
    await screenDuePlots(services, [org_id]);
    await checkDueShapes(services.db, org_id);
  });
}
