import { upstreamOrder } from '@trace/domain/ledger/trace';
import type { History, HistoryLot } from '@trace/formats/epcis/document';
import { sql } from 'kysely';
import type { OrgTransaction } from '../database/database.ts';
import { firstLotsOf } from '../ledger/disclosure.ts';
import { originsOf } from '../ledger/origins.ts';
import { readUpstream } from '../ledger/trace.ts';

/** The caller's own lots behind one, as far back as the deliveries that brought them. */
export async function readHistory(
  tx: OrgTransaction,
  orgId: string,
  lotId: string,
): Promise<Omit<History, 'publicUrl'>> {
  const upstream = await readUpstream(tx, lotId);
  const { graph, root } = upstream;
  const untilSale = new Map([...graph].filter(([, node]) => !node.disclose));
  const nodes = upstreamOrder(untilSale, root)
    .toReversed()
    .flatMap((key) => graph.get(key) ?? []);
  const ids = nodes.map((node) => node.lotId);
  const among = (column: string): ReturnType<typeof sql<boolean>> =>
    sql<boolean>`${sql.ref(column)} = any(${ids}::uuid[])`;

  const { rows } = await sql<HistoryLot>`
    select id, code, qty_g, unit, made_by, made_at, facility_id, sources, batch, best_before, pack,
      (select gtin from products where org_id = ${orgId} and commodity_id = lots.commodity_id and deleted_at is null limit 1) as gtin,
      made_by = 'intake' and (declared_country is not null or
        exists (select from supplier_plots where org_id = ${orgId} and lot_id = lots.id) or
        exists (select from supplier_certificates where org_id = ${orgId} and lot_id = lots.id)) as is_declared
    from lots where org_id = ${orgId} and ${among('id')}`.execute(tx);
  const events = await tx
    .selectFrom('lot_events')
    .select(['id', 'lot_id', 'kind', 'at', 'qty_g', 'from_facility', 'to_facility', 'to_org_id'])
    .where('org_id', '=', orgId)
    .where(among('lot_id'))
    .where('kind', 'not in', ['transform_in', 'transform_out', 'process_in', 'split'])
    .orderBy('position')
    .execute();
  const shipments = await tx
    .selectFrom('shipments')
    .select(['received_lot_id', 'lot_id', 'partner_org_id', 'qty_g', 'unit', 'at'])
    .where('org_id', '=', orgId)
    .where(among('received_lot_id'))
    .execute();
  const lots = new Map(rows.map((lot) => [lot.id, lot]));
  return {
    orgId,
    events,
    lots: nodes.map((node) => ({ ...(lots.get(node.lotId) as HistoryLot), country: node.origin?.country })),
    deliveries: new Map(shipments.map((shipment) => [shipment.received_lot_id as string, shipment])),
    origins: originsOf(firstLotsOf(upstream)),
  };
}
