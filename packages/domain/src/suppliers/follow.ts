import { booksOf, storeVerdict, type Follower } from '../engine/follower.ts';
import { submissions } from '../forms/records.ts';
import { lots, shipments } from '../ledger/records.ts';
import { supplierNamed, supplierOfPartner } from './find.ts';

/** Gives a record to each partner that ships to the organization, and to each supplier that a form names. */
export const followSuppliers: Follower = {
  follow(written, context) {
    for (const { before, after } of written.of(shipments)) {
      if (after.direction !== 'in') continue;
      const buyer = booksOf(context, after);
      const lot = before?.received_lot_id ? undefined : buyer.get(lots, after.received_lot_id);
      if (before && !lot) continue;
      const { id: supplier_id } = supplierOfPartner(buyer, after.partner_org_id);
      if (lot) storeVerdict(buyer, lots, lot, { supplier_id });
    }
    for (const { before, after } of written.of(submissions)) {
      const { partner_org_id, supplier_name } = after;
      if (before || !supplier_name) continue;
      const { id } = partner_org_id
        ? supplierOfPartner(context, partner_org_id)
        : supplierNamed(context, supplier_name);
      storeVerdict(context, submissions, after, { supplier_id: id });
    }
  },
};
