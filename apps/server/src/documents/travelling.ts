import { travellingDocumentSchema, type TravellingDocument } from '@trace/domain/documents/records';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/database.ts';
import type { Upstream, UpstreamNode } from '../ledger/trace.ts';

/** A document with the key of its file, which must not leave the server. */
export type FoundDocument = TravellingDocument & { file_key: string };

export const withoutKey = (found: FoundDocument): TravellingDocument => travellingDocumentSchema.parse(found);

/** Read past row-level security, so each caller's condition must say whose documents it means. */
async function readWhere(db: Database, condition: RawBuilder<unknown>): Promise<FoundDocument[]> {
  const { rows } = await sql<FoundDocument>`
    select document.id, document.org_id, owner.name as owner, about, kind, title, valid_from, valid_until, extension, file_key
    from documents document join organizations owner on owner.id = document.org_id
    where document.deleted_at is null and file_key is not null and ${condition}
    order by owner.name, kind, title`.execute(db);
  return rows;
}

/** The sellers that let the buyer read their own papers: those that have sent it goods, or came by its link as suppliers. */
const sellersTo = (buyerId: string): RawBuilder<unknown> => sql`
  select partner_org_id from partners where org_id = ${buyerId} and added_by_us and added_by_them and partner_org_id in (
    select partner_org_id from shipments where org_id = ${buyerId} and direction = 'in'
    union select joined_org_id from invitations where org_id = ${buyerId} and invitee = 'supplier')`;

/** What direct suppliers let a buyer read of their organization. */
export const readSellersDocuments = (
  db: Database,
  buyerId: string,
  sellerId?: string,
): Promise<FoundDocument[]> =>
  readWhere(
    db,
    sql`travels and about = 'organization' and document.org_id in (${sellersTo(buyerId)})
      and ${sellerId ? sql`document.org_id = ${sellerId}` : sql`true`}`,
  );

/** What came with a shipment, which its buyer may read while it is still on the way. */
export const readShipmentDocuments = (
  db: Database,
  buyerId: string,
  shipmentId: string,
): Promise<FoundDocument[]> =>
  readWhere(
    db,
    sql`travels and exists (
      select from shipments sent where sent.org_id = ${buyerId} and sent.id = ${shipmentId} and direction = 'in'
        and state in ('sent', 'received') and document.org_id = partner_org_id
        and (document.shipment_id = sent.id or document.lot_id = sent.lot_id))`,
  );

/**
 * The lots whose holders' papers the buyer may read (`seen`), and those whose sources' papers it may read too
 * (`named`). A document names its owner, so an organization's papers pass only through later sellers that
 * disclosed names. Papers about its own sources also need its own disclosure of names.
 */
function reachOf({ root, graph }: Upstream): { seen: UpstreamNode[]; named: Set<UpstreamNode> } {
  const seen = new Set([root]);
  const named = new Set([root]);
  for (const key of named) {
    const { parents, disclose } = graph.get(key) as UpstreamNode;
    for (const parent of parents) {
      seen.add(parent);
      if (!disclose || disclose === 'producers') named.add(parent);
    }
  }
  // A lot that is not a purchase from a partner was made of its holder's own lots, so those are seen too.
  for (const key of seen) {
    const { parents, disclose } = graph.get(key) as UpstreamNode;
    if (!disclose) for (const parent of parents) seen.add(parent);
  }
  const nodeOf = (key: number): UpstreamNode => graph.get(key) as UpstreamNode;
  return { seen: [...seen].map(nodeOf), named: new Set([...named].map(nodeOf)) };
}

/** All that bears on a lot: its holder's own documents, and those that earlier holders let travel. */
export async function readLotDocuments(
  db: Database,
  holderId: string,
  upstream: Upstream,
): Promise<FoundDocument[]> {
  const { seen, named } = reachOf(upstream);
  const found: FoundDocument[][] = [];
  for (const [ownerId, nodes] of Map.groupBy(seen, ({ orgId }) => orgId)) {
    const ids = (some: readonly (string | undefined)[]): RawBuilder<unknown> =>
      sql`(select unnest(${[...new Set(some.filter(Boolean))]}::uuid[]))`;
    const lotIds = ids(nodes.map(({ lotId }) => lotId));
    const sources = nodes.filter((node) => named.has(node));
    const fromOutside = ids(
      sources.filter(({ declared, disclose }) => declared ?? disclose).map(({ lotId }) => lotId),
    );
    const condition = sql`document.org_id = ${ownerId} and (travels or ${ownerId === holderId}) and (
      about = 'organization' or lot_id in ${lotIds}
      or facility_id in ${ids(nodes.flatMap(({ siteIds }) => siteIds))}
      or shipment_id in (select id from shipments where org_id = ${ownerId} and state in ('sent', 'received')
        and ((direction = 'out' and lot_id in ${lotIds}) or received_lot_id in ${fromOutside}))
      or producer_id in ${ids(sources.map(({ origin }) => origin?.producer_id))}
      or supplier_id in (select id from suppliers where org_id = ${ownerId} and coalesce(merged_into, id) in (
        select coalesce(merged_into, supplier.id) from lots join suppliers supplier on (supplier.org_id, supplier.id) = (lots.org_id, lots.supplier_id)
        where lots.org_id = ${ownerId} and lots.id in ${fromOutside})))`;
    found.push(await readWhere(db, condition));
  }
  return found.flat();
}
