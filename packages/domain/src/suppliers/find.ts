import { partners } from '../base/organizations/records.ts';
import type { Books, Context, View } from '../engine/command.ts';
import { idFromName } from '../values/ids.ts';
import { fold } from '../values/text.ts';
import { suppliers, type Supplier } from './records.ts';

/** The record that stands for a supplier now. A merge points all of a family at one record, so one step is enough. */
export const keptRecordOf = (view: View, supplier: Supplier): Supplier =>
  view.get(suppliers, supplier.merged_into) ?? supplier;

export const needSupplier = (context: Context, id: string, field = 'supplier_id'): Supplier =>
  keptRecordOf(context, context.need(suppliers, id, field));

/** The supplier that goods have come from. One that was archived is restored. */
function inUse(books: Books, found: Supplier): Supplier {
  const supplier = keptRecordOf(books, found);
  return supplier.deleted_at ? books.update(suppliers, supplier.id, { deleted_at: null }) : supplier;
}

/** The id follows from the name, so that two phones that first type it offline make one record. */
export function supplierNamed(books: Books, name: string): Supplier {
  const id = idFromName(`supplier ${books.orgId} ${fold(name)}`);
  const namesakes = books.all(suppliers).filter((supplier) => fold(supplier.name) === fold(name));
  const found = namesakes.find(({ deleted_at }) => !deleted_at) ?? namesakes[0] ?? books.get(suppliers, id);
  return found ? inUse(books, found) : books.insert(suppliers, { id, name });
}

export function supplierOfPartner(books: Books, orgId: string): Supplier {
  const found = books.all(suppliers).find(({ partner_org_id }) => partner_org_id === orgId);
  if (found) return inUse(books, found);
  return books.insert(suppliers, {
    id: idFromName(`supplier ${books.orgId} ${orgId}`),
    name: books.where(partners, 'partner_org_id', orgId)[0]?.name ?? '',
    country: books.otherOrganization(orgId)?.org.country,
    partner_org_id: orgId,
  });
}
