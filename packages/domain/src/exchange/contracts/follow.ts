import { needLive } from '../../base/references.ts';
import type { Context } from '../../engine/command.ts';
import { booksOf, changes, storeVerdict, type Follower } from '../../engine/follower.ts';
import { refuse } from '../../engine/refusals.ts';
import { shipments, type Lot, type Shipment } from '../../ledger/records.ts';
import { introduceStandards } from '../../standards/standards.ts';
import { massOf } from '../../values/quantity.ts';
import { outsideShipments, type OutsideShipment } from '../outside-shipments.ts';
import { contracts, TERMS, type Contract } from './records.ts';

/** Refuses a contract that these goods cannot fill. A late or unclaimed shipment fills it all the same, and is marked. */
export function checkContractFits(
  context: Context,
  id: string,
  to: { to_org_id?: string | null; buyer_id?: string | null },
  lot: Pick<Lot, 'commodity_id' | 'code'>,
): void {
  const contract = needLive(context, contracts, id, 'contract_id');
  const details = { field: 'contract_id', code: lot.code };
  const isTheirs = to.to_org_id
    ? contract.partner_org_id === to.to_org_id
    : contract.buyer_id === (to.buyer_id ?? '');
  if (contract.direction !== 'out' || !isTheirs) refuse('contract_of_other_buyer', details);
  // The terms are not checked if the device had not heard of their latest change, since it has sent the goods
  // already.
  if (!context.knew(contract)) return;
  if (contract.state === 'declined') refuse('contract_declined', details);
  if (contract.commodity_id && contract.commodity_id !== lot.commodity_id)
    refuse('contract_of_other_goods', details);
}

/** Gives the partner their copy, and keeps it the same. */
function mirror(context: Context, contract: Contract): void {
  const { id, partner_org_id, standard_id, state, revision, deleted_at, qty_g } = contract;
  const partner = context.otherOrganization(partner_org_id);
  if (!partner) return;
  const terms = Object.fromEntries(TERMS.map((name) => [name, contract[name]])) as Pick<
    Contract,
    (typeof TERMS)[number]
  >;
  const copy = partner.get(contracts, id);
  if (copy && (copy.is_ours || copy.partner_org_id !== context.orgId)) refuse('id_taken', { field: 'id' });
  if (standard_id) introduceStandards(context, partner, { [standard_id]: 1 });
  const direction = contract.direction === 'out' ? 'in' : 'out';
  if (copy) {
    // The partner's own commodity was chosen for the goods that the contract named then, so it is dropped if
    // those change.
    const commodity_id = copy.commodity_name === terms.commodity_name ? copy.commodity_id : null;
    partner.update(contracts, id, {
      ...terms,
      state,
      revision,
      deleted_at,
      commodity_id,
      left_g: leftOf({ ...copy, qty_g }),
    });
  } else
    partner.insert(contracts, {
      ...terms,
      id,
      state,
      direction,
      partner_org_id: context.orgId,
      is_ours: false,
      left_g: qty_g,
    });
}

type Filled = Pick<Contract, 'delivered_g' | 'on_way_g'>;

const leftOf = ({ qty_g, delivered_g, on_way_g }: Filled & Pick<Contract, 'qty_g'>): number =>
  Math.max(0, qty_g - delivered_g - on_way_g);

/** The one place that says what a shipment counts for in its contract. */
export function filledBy(
  shipment: Pick<Shipment, 'state' | 'unit' | 'density' | 'qty_g'> & Partial<Pick<Shipment, 'received_g'>>,
  isOutside: boolean,
): Filled {
  const { state, qty_g, received_g } = shipment;
  // As in the buyer's stock, a gain on the road adds nothing.
  const mass_g = massOf(shipment, Math.min(qty_g, received_g ?? qty_g));
  const isDelivered = state === (isOutside ? 'sent' : 'received');
  return { delivered_g: isDelivered ? mass_g : 0, on_way_g: state === 'sent' && !isOutside ? mass_g : 0 };
}

/**
 * Adds a shipment to its contract's totals, or takes it off. This reads no other shipment, since a contract
 * has thousands and a device holds only some.
 */
function count(context: Context, shipment: Shipment | OutsideShipment | undefined, sign: 1 | -1): void {
  if (!shipment?.contract_id) return;
  const books = booksOf(context, shipment);
  const contract = books.get(contracts, shipment.contract_id);
  if (!contract) return;
  const part = filledBy(shipment, !('direction' in shipment));
  const filled = {
    delivered_g: contract.delivered_g + sign * part.delivered_g,
    on_way_g: contract.on_way_g + sign * part.on_way_g,
  };
  storeVerdict(books, contracts, contract, { ...filled, left_g: leftOf({ ...contract, ...filled }) });
}

export const followContracts: Follower = {
  follow(written, context) {
    for (const write of written.of(contracts)) {
      const { after } = write;
      if (after.org_id !== context.orgId || !after.is_ours || !changes(write, 'revision', 'deleted_at'))
        continue;
      mirror(context, storeVerdict(context, contracts, after, { left_g: leftOf(after) }));
    }
    const moved = [
      ...written.of(shipments).filter((write) => changes(write, 'contract_id', 'state', 'received_g')),
      ...written.of(outsideShipments).filter((write) => changes(write, 'contract_id', 'state')),
    ];
    for (const { before, after } of moved) {
      count(context, before, -1);
      count(context, after, 1);
    }
  },
};
