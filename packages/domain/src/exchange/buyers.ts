import { namesakes, nameKey, needOwnName } from '../base/names.ts';
import { needLive } from '../base/references.ts';
import { column, open, optional } from '../engine/column.ts';
import type { Context } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { plainCommands } from '../engine/plain.ts';
import { defineRecord, inputsOf, type Row } from '../engine/record-type.ts';
import { LOT_ROLES } from '../engine/roles.ts';
import { idFromName } from '../values/ids.ts';
import { msg } from '../values/text.ts';

/** A business that buys, and is not on the platform. */
export const buyers = defineRecord({
  name: 'buyers',
  columns: {
    name: open(column.text, msg('Name'), input.name),
    country: open(optional(column.text), msg('Country'), input.country.nullish()),
    address: open(optional(column.text), msg('Address'), input.text(500).nullish()),
    /** Where a recall is announced. */
    contact: open(optional(column.text), msg('Office phone or email'), input.name.nullish()),
  },
  readers: LOT_ROLES,
  module: 'traceability',
  searchable: ['name'],
});
export type Buyer = Row<typeof buyers>;

export const buyerCommands = plainCommands({
  noun: 'buyer',
  labels: { create: msg('New buyer'), update: msg('Buyer edited'), archive: msg('Buyer archived') },
  record: buyers,
  roles: ['admin', 'ims_manager', 'facility_operator'],
  module: 'traceability',
  fields: inputsOf(buyers),
  reads: (_, view) => view.all(buyers),
  settle(fields, context, stored) {
    needOwnName(context, buyers, fields, stored);
    return fields;
  },
});

/** A new name becomes a record. Its id follows from the name, so two devices that each add it mean the same one. */
export function buyerNamed(context: Context, name: string): Buyer {
  const [known] = namesakes(context, buyers, name);
  if (known) return known;
  const id = idFromName(`${context.orgId} buyer ${nameKey(name)}`);
  return context.insert(buyers, { name, id: context.get(buyers, id) ? undefined : id });
}

export function buyerOf(
  context: Context,
  named: { buyer_id?: string | null; buyer?: string | null },
): Buyer | undefined {
  if (named.buyer_id) return needLive(context, buyers, named.buyer_id, 'buyer_id');
  return named.buyer ? buyerNamed(context, named.buyer) : undefined;
}
